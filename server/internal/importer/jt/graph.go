package jt

import (
	"errors"
	"fmt"
	"math/bits"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	nodeIgnoredFlag = 0x1

	attributeFinalFlag   = 0x1
	attributeIgnoredFlag = 0x4

	// The bits of the diffuse colour in the field masks of a material.
	version8DiffuseField  = 1 << 1
	version9DiffuseField  = 1 << 7
	version10DiffuseField = 1 << 6
	// version8GreyAmbientFlags mark an ambient colour that is stored as one value.
	version8GreyAmbientFlags = 0x3
)

// graph is the logical scene graph of one file. Its maps are keyed by object ID.
type graph struct {
	*file
	root       *graphNode
	nodes      map[int32]*graphNode
	materials  map[int32]material
	transforms map[int32]geom.Matrix
}

type graphNode struct {
	kind         elementType
	isIgnored    bool
	attributeIDs []int32
	// childIDs holds the children that are drawn: the finest of an LOD node, and the selected one of a switch.
	childIDs []int32
	// fileName is set for a partition. Any partition but the root refers to another file.
	fileName   string
	properties []property
}

type material struct {
	color scene.Color
	// isFinal stops the materials below from replacing this one.
	isFinal bool
}

func parseGraph(data []byte) (*graph, error) {
	container, err := parseFile(data)
	if err != nil {
		return nil, err
	}
	result := &graph{file: container, nodes: map[int32]*graphNode{}, materials: map[int32]material{}, transforms: map[int32]geom.Matrix{}}
	input := container.openCompressedSegment(container.sceneGraphID)
	atoms := map[int32]atom{}
	// The first list holds the nodes and attributes. The atoms follow in a second list, unless the first had them too.
	for listIndex := 0; listIndex < 2 && len(atoms) == 0; listIndex++ {
		for kind, body := input.readElement(); kind != endOfElements; kind, body = input.readElement() {
			if result.addElement(kind, body, atoms); body.Err() != nil {
				return nil, fmt.Errorf("scene graph element of type %#x: %w", kind, body.Err())
			}
		}
	}
	result.readPropertyTable(input, atoms)
	if input.Err() != nil {
		return nil, fmt.Errorf("scene graph: %w", input.Err())
	}
	if result.root == nil {
		return nil, errors.New("scene graph has no node")
	}
	return result, nil
}

func (g *graph) addElement(kind elementType, body reader, atoms map[int32]atom) {
	switch kind {
	case partitionNode, groupNode, instanceNode, partNode, metadataNode, lodNode, rangeLODNode, switchNode,
		stripSetNode, polygonSetNode, polylineSetNode, pointSetNode, primitiveSetNode:
		id := body.ReadInt32()
		g.nodes[id] = readNode(kind, body)
		if g.root == nil {
			g.root = g.nodes[id]
		}
	case materialAttribute, transformAttribute:
		g.addAttribute(kind, body)
	case stringAtom, integerAtom, floatAtom, lateLoadedAtom:
		id := body.ReadInt32()
		atoms[id] = readAtom(kind, body)
	}
}

func readNode(kind elementType, body reader) *graphNode {
	body.skipLocalVersion()
	node := &graphNode{kind: kind, isIgnored: body.ReadUint32()&nodeIgnoredFlag != 0, attributeIDs: body.readObjectIDs()}
	body.skipLocalVersion()
	switch kind {
	case groupNode, partNode, metadataNode:
		node.childIDs = body.readObjectIDs()
	case instanceNode:
		node.childIDs = []int32{body.ReadInt32()}
	case lodNode, rangeLODNode:
		node.childIDs = selectChild(body.readObjectIDs(), 0)
	case switchNode:
		childIDs := body.readObjectIDs()
		body.skipLocalVersion()
		node.childIDs = selectChild(childIDs, int(body.ReadInt32()))
	case partitionNode:
		node.childIDs = body.readObjectIDs()
		if body.majorVersion >= 10 {
			body.skipLocalVersion()
		}
		body.Skip(4) // Partition flags.
		node.fileName = body.readString()
	}
	return node
}

func selectChild(childIDs []int32, index int) []int32 {
	if index < 0 || index >= len(childIDs) {
		return nil
	}
	return childIDs[index : index+1]
}

func (g *graph) isExternalReference(node *graphNode) bool {
	return node != g.root && node.fileName != "" && len(node.childIDs) == 0
}

// isEmpty reports whether node leads only to a chain of groups that ends without a shape.
func (g *graph) isEmpty(node *graphNode) bool {
	for depth := 0; depth < maxTreeDepth && node != nil && len(node.childIDs) == 1; depth++ {
		node = g.nodes[node.childIDs[0]]
	}
	if node == nil {
		return true
	}
	_, hasShape := node.findProperty(shapeSegmentKey)
	return len(node.childIDs) == 0 && !hasShape && !g.isExternalReference(node)
}

func (g *graph) addAttribute(kind elementType, body reader) {
	id := body.ReadInt32()
	body.skipLocalVersion()
	stateFlags, inhibitedFields := body.ReadUint8(), body.ReadUint32()
	isFinal := stateFlags&attributeFinalFlag != 0
	diffuseField := map[int]uint32{8: version8DiffuseField, 9: version9DiffuseField, 10: version10DiffuseField}[body.majorVersion]
	if body.majorVersion >= 10 {
		isFinal = body.ReadUint32()&diffuseField != 0
	}
	body.skipLocalVersion()
	switch {
	case stateFlags&attributeIgnoredFlag != 0:
	case kind == transformAttribute:
		g.transforms[id] = readTransform(body)
	case inhibitedFields&diffuseField == 0:
		g.materials[id] = material{color: readDiffuseColor(body), isFinal: isFinal}
	}
}

func readDiffuseColor(body reader) scene.Color {
	ambientSize := 16
	if dataFlags := body.ReadUint16(); body.majorVersion == 8 && dataFlags&version8GreyAmbientFlags == version8GreyAmbientFlags {
		ambientSize = 4
	}
	body.Skip(ambientSize)
	return scene.NewColor(body.readFloat(), body.readFloat(), body.readFloat(), body.readFloat())
}

// readTransform reads the elements that differ from the identity. JT 9 writers store either singles or doubles, which
// only the size of the element tells apart.
func readTransform(body reader) geom.Matrix {
	storedMask := body.ReadUint16()
	readValue := body.readFloat
	if body.Remaining() >= 8*bits.OnesCount16(storedMask) {
		readValue = body.ReadFloat64
	}
	values := [16]float64{0: 1, 5: 1, 10: 1, 15: 1}
	for index := range values {
		if storedMask&(0x8000>>index) != 0 {
			values[index] = readValue()
		}
	}
	return geom.NewColumnMajorMatrix(values)
}
