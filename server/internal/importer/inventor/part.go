package inventor

import (
	"cmp"
	"fmt"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const partGraphicsSegment = "PmGraphicsSegment"

// A body object owns a group, whose children are the groups of its faces, edges and vertices.
const (
	bodyObjectType recordType = "506a679ad411a65d6000e3b81269f1b0"
	visibilityType recordType = "d1259718d211846f49dedebc48511055"
	faceType       recordType = "a3e99451d2119b2860006ab72c39cdb0"
	fineMeshType   recordType = "f3d39ad77547afda0ca83a8b8b4c69c0"
	coarseMeshType recordType = "d2ac9ea7d11181c26000a38ab46bceb0"
	bodyColorType  recordType = "0886eb48d2110c076000f99ac5361ab0"
	faceColorType  recordType = "0f5648afd411c78d1000d58dc04a0ab5"
)

// Offsets in the payloads.
const (
	nodeStylesOffset     = 10
	nodeParentOffset     = 18
	nodeContentOffset    = 26
	bodyAttributesOffset = 10
	bodyGroupOffset      = 28
	attributeListOffset  = 5
	visibilityListOffset = 9
	diffuseColorOffset   = 36
)

// maxLinkCount bounds the styles, attributes and meshes that are followed from one record.
const maxLinkCount = 32

func readPart(segments database, source importer.File, warnings *warning.List) (*scene.Node, error) {
	graphics, err := segments.readSegment(partGraphicsSegment)
	if err != nil {
		return nil, err
	}
	isHidden := findHiddenBodies(graphics)
	var bodies []*scene.Mesh
	bodiesByGroup := map[uint32]*scene.Mesh{}
	emptyFaceCounts := map[uint32]int{}
	for reference := range graphics.findRecords(faceType) {
		face := graphics.getRecord(reference)
		groupReference := readReference(face.openAt(nodeParentOffset))
		group := graphics.getRecord(groupReference)
		if isHidden[readReference(group.openAt(nodeParentOffset))] {
			continue
		}
		mesh, found := findFaceMesh(graphics, reference)
		if !found {
			emptyFaceCounts[groupReference]++ // Edges and vertices have the type of a face too.
			continue
		}
		primitive, err := readMesh(mesh)
		if err != nil {
			return nil, fmt.Errorf("read mesh of face %d: %w", reference, err)
		}
		primitive.Color = cmp.Or(findColor(graphics, face), findColor(graphics, group))
		if bodiesByGroup[groupReference] == nil {
			bodiesByGroup[groupReference] = &scene.Mesh{}
			bodies = append(bodies, bodiesByGroup[groupReference])
		}
		bodiesByGroup[groupReference].Primitives = append(bodiesByGroup[groupReference].Primitives, primitive)
	}
	skippedFaceCount := 0
	for groupReference := range bodiesByGroup {
		skippedFaceCount += emptyFaceCounts[groupReference]
	}
	assembly.WarnOfSkippedFaces(warnings, source, skippedFaceCount)
	return assembly.BuildPartNode(bodies)
}

// listLinks returns the records of the reference list at offset in owner.
func listLinks(graphics *segment, owner record, offset int) []record {
	const listHeaderSize = 16
	owner.payload = owner.payload[:min(len(owner.payload), offset+listHeaderSize+4*maxLinkCount)]
	if len(owner.payload) == 0 {
		return nil
	}
	return readList(owner.openAt(offset), 4, func(reader *binread.Reader) record { return graphics.getRecord(reader.ReadUint32()) })
}

// findHiddenBodies returns the references of the groups of the hidden bodies.
func findHiddenBodies(graphics *segment) map[uint32]bool {
	isHidden := map[uint32]bool{}
	for reference := range graphics.findRecords(bodyObjectType) {
		body := graphics.getRecord(reference)
		attributes := graphics.getRecord(readReference(body.openAt(bodyAttributesOffset)))
		for _, attribute := range listLinks(graphics, attributes, attributeListOffset) {
			if attribute.recordType == visibilityType {
				reader := attribute.openAt(visibilityListOffset)
				readReferenceList(reader)
				isHidden[readReference(body.openAt(bodyGroupOffset))] = reader.ReadUint8() == 0 && reader.Err() == nil
			}
		}
	}
	return isHidden
}

func findFaceMesh(graphics *segment, faceReference uint32) (mesh record, found bool) {
	for _, child := range listLinks(graphics, graphics.getRecord(faceReference), nodeContentOffset) {
		isBetter := child.recordType == fineMeshType || child.recordType == coarseMeshType && mesh.recordType != fineMeshType
		if child.recordType == mesh.recordType {
			isBetter = len(child.payload) > len(mesh.payload)
		}
		if isBetter && readReference(child.openAt(nodeParentOffset)) == faceReference {
			mesh, found = child, true
		}
	}
	return mesh, found
}

func readMesh(mesh record) (scene.Primitive, error) {
	reader := mesh.openAt(nodeContentOffset)
	primitive := scene.Primitive{
		Positions: readList(reader, 12, (*binread.Reader).ReadVec3Float32),
		Indices:   readList(reader, 4, (*binread.Reader).ReadUint32),
	}
	if err := reader.Err(); err != nil {
		return primitive, err
	}
	// A plane stores one normal, or none.
	if normals := readList(reader, 12, (*binread.Reader).ReadVec3Float32); len(normals) == len(primitive.Positions) {
		primitive.Normals = normals
	}
	return primitive, primitive.Validate()
}

// findColor returns the colour among the styles of a node, or nil.
func findColor(graphics *segment, node record) *scene.Color {
	styles := graphics.getRecord(readReference(node.openAt(nodeStylesOffset)))
	for _, style := range listLinks(graphics, styles, 0) {
		if style.recordType == faceColorType || style.recordType == bodyColorType {
			return readColor(style.openAt(diffuseColorOffset))
		}
	}
	return nil
}

// readColor returns nil if the colour is truncated.
func readColor(reader *binread.Reader) *scene.Color {
	channels, opacity := reader.ReadVec3Float32(), float64(reader.ReadFloat32())
	if reader.Err() != nil {
		return nil
	}
	return new(scene.NewColor(channels.X, channels.Y, channels.Z, opacity))
}
