package catia

import (
	"bytes"
	"fmt"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

// The node types of a scene graph. A bag has no length; every other node has one.
const (
	sceneGraphStream = "MainDataStream"
	sceneGraphMagic  = "\xA3\xFF"

	bagNode        = 0x62
	surfaceNode    = 0x95
	symbolNode     = 0x64
	annotationNode = 0x73
	curveNode      = 0x78

	// One or two small bytes precede the type of a child.
	maxChildPrefix = 7
	wideCountTag   = 0xFF
	maxTrailerSize = 32
)

// body is a shown surface node.
type body struct {
	bag   *nodeHeader
	faces []scene.Primitive
}

type sceneGraphReader struct {
	*binread.Reader
	bodies []body
	// unreadErrors has one entry for each shown surface node that could not be read.
	unreadErrors []error
}

type nodeHeader struct {
	featureID            uint32
	isShown, hasMaterial bool
	parent               *nodeHeader
}

func readPart(document container, file importer.File, warnings *warning.List) (*scene.Node, error) {
	data, err := findSceneGraph(document)
	if err != nil {
		return nil, err
	}
	reader := sceneGraphReader{Reader: binread.NewLittleEndian(data)}
	reader.Skip(len(sceneGraphMagic) + 4)
	reader.readBag(&nodeHeader{isShown: true}, 0)
	if reader.Remaining() > maxTrailerSize {
		reader.Failf("%d bytes follow the root bag", reader.Remaining())
	}
	if err := reader.Err(); err != nil {
		return nil, fmt.Errorf("read scene graph: %w", err)
	}
	if count := len(reader.unreadErrors); count > 0 && len(reader.bodies) == 0 {
		return nil, failure.New(failure.GeometryNotSupported, "read surface node: %v", reader.unreadErrors[0])
	} else if count > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s of %s that could not be read.",
			warning.FormatCount(count, "body", "bodies"), importer.GetBaseName(file.Name))
	}

	var namesByFeature map[uint32]string
	if len(reader.bodies) > 1 {
		namesByFeature = readFeatureNames(document)
	}
	var meshes []*scene.Mesh
	for _, current := range reader.bodies {
		mesh := &scene.Mesh{Primitives: current.faces}
		for bag := current.bag; bag != nil && mesh.Name == ""; bag = bag.parent {
			mesh.Name = namesByFeature[bag.featureID]
		}
		meshes = append(meshes, mesh)
	}
	node, err := assembly.BuildPartNode(meshes)
	entities, _ := parseGraph(document.findStream(productStream)) // A model does not need its properties.
	if definition := findRootDefinition(entities); definition != nil && err == nil {
		node.Properties = definition.listProperties()
	}
	return node, err
}

// findSceneGraph looks in the nested container that holds the display data.
func findSceneGraph(document container) ([]byte, error) {
	for _, outer := range document {
		if !bytes.HasPrefix(outer.data, []byte(containerMagic)) {
			continue
		}
		nested, err := parseContainer(outer.data)
		if err != nil {
			return nil, fmt.Errorf("read container %q: %w", outer.name, err)
		}
		for _, inner := range nested {
			if inner.name == sceneGraphStream && bytes.HasPrefix(inner.data, []byte(sceneGraphMagic)) {
				return inner.data, nil
			}
		}
	}
	return nil, failure.New(failure.NoDisplayGeometry, "part has no scene graph")
}

// readFeatureNames returns the names that the author gave. Default names such as "PartBody" are not stored.
func readFeatureNames(document container) map[uint32]string {
	names := map[uint32]string{}
	for _, current := range document {
		if bytes.Contains(current.data, []byte("MechanicalPart")) {
			entities, _ := parseGraph(current.data) // Bodies without a name are numbered.
			for _, feature := range entities {
				names[feature.id] = feature.values["MMAlias"].text
			}
		}
	}
	return names
}

func readCount(reader *binread.Reader, minItemSize int) int {
	count := int(reader.ReadUint8())
	if count == wideCountTag {
		count = int(reader.ReadUint32())
	}
	return reader.CheckCount(count, minItemSize)
}

func readNodeHeader(reader *binread.Reader) *nodeHeader {
	reader.Skip(31) // Graphic attributes and the bounding sphere.
	header := &nodeHeader{featureID: reader.ReadUint32()}
	reader.Skip(2) // The layer.
	header.isShown, header.hasMaterial = reader.ReadUint8() != 0, reader.ReadUint8() != 0
	return header
}

func (r *sceneGraphReader) readBag(parent *nodeHeader, depth int) {
	header := readNodeHeader(r.Reader)
	header.parent, header.isShown = parent, header.isShown && parent.isShown
	for header.hasMaterial && r.Err() == nil && !isChildList(r.Peek(childListPrefixSize)) {
		r.Skip(1) // A rendering material is undocumented and has no length.
	}
	if hasMatrix := r.ReadUint8() != 0; hasMatrix {
		r.Failf("%w", failure.New(failure.GeometryNotSupported, "bag at offset %d has a matrix", r.Offset()))
	}
	if depth > optimize.MaxTreeDepth {
		r.Failf("bag depth exceeds %d", optimize.MaxTreeDepth)
	}
	for range readCount(r.Reader, 2) {
		r.Skip(1)
		nodeType := r.ReadUint8()
		if nodeType <= maxChildPrefix {
			nodeType = r.ReadUint8()
		}
		if nodeType == bagNode {
			r.readBag(header, depth+1)
		} else if content := r.readNodeContent(); nodeType == surfaceNode {
			r.addBody(header, content)
		}
	}
}

const childListPrefixSize = 9

// isChildList reports whether data is the flag for "no matrix", a small wide count and the start of a child.
func isChildList(data []byte) bool {
	if len(data) < childListPrefixSize || data[0] != 0 || data[1] != wideCountTag || string(data[4:7]) != "\x00\x00\x00" {
		return false
	}
	return data[7] == bagNode && data[8] == 0 ||
		slices.Contains([]byte{surfaceNode, symbolNode, annotationNode, curveNode}, data[7]) && data[8] == wideCountTag
}

// readNodeContent reads a length that counts itself, and if it is negative also the type and the tag before it.
func (r *sceneGraphReader) readNodeContent() []byte {
	size := int(r.ReadUint8())
	if size != wideCountTag {
		return r.ReadBytes(size)
	}
	if size = int(r.ReadInt32()); size < 0 {
		return r.ReadBytes(-size - 6)
	}
	return r.ReadBytes(size - 4)
}

func (r *sceneGraphReader) addBody(bag *nodeHeader, content []byte) {
	if bytes.HasSuffix(content, []byte{wideCountTag}) {
		r.Skip(4) // The node ends with a number, which its length counts as one byte even if it is wide.
	}
	if !bag.isShown {
		return
	}
	if faces, err := parseSurfaceNode(content); err != nil {
		r.unreadErrors = append(r.unreadErrors, err)
	} else if len(faces) > 0 {
		r.bodies = append(r.bodies, body{bag: bag, faces: faces})
	}
}
