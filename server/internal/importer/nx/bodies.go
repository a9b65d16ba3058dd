package nx

import (
	"context"
	"fmt"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/jt"
	"cutaway/server/internal/importer/nx/objectmodel"
	"cutaway/server/internal/scene"
)

const (
	bodyClass            = "UGS::Solid::Body"
	faceClass            = "UGS::Solid::Face"
	displayMeshClass     = "UGS::Facet::JT::DisplayBody"
	lightweightMeshClass = "UGS::Facet::JT::Body"
	// meshSourceAttachment links a lightweight mesh to its body.
	meshSourceAttachment = 0x4016AA1

	paddedMeshIndexVersion = 8
	wideMeshIndexVersion   = 9
)

var (
	bodyEntity            = objectmodel.EntityType{Type: 70, Subtype: 0}
	faceEntity            = objectmodel.EntityType{Type: 70, Subtype: 2}
	lightweightMeshEntity = objectmodel.EntityType{Type: 139, Subtype: 3}
)

// storedMesh is the JT document of one body, in metres.
type storedMesh struct {
	objectID int
	document []byte
	// faceIDs gives the object ID of each face group.
	faceIDs []int
}

// body is a solid or sheet. document is nil if the file stores no mesh of it.
type body struct {
	name       string
	color      *scene.Color
	faceColors []*scene.Color
	document   []byte
	isHidden   bool
}

func newBody(record *objectmodel.Record, state objectmodel.DisplayState, colors palette, mesh storedMesh) body {
	return body{name: readEntityName(record), color: colors.getColor(state.ColorIndex), document: mesh.document, isHidden: state.IsHidden}
}

func readMeshIndex(stream []byte) ([]storedMesh, error) {
	if len(stream) == 0 {
		return nil, nil
	}
	input := binread.NewLittleEndian(stream)
	version, meshCount := input.ReadUint32(), input.ReadCount(8)
	if version >= paddedMeshIndexVersion {
		input.Skip(4)
	}
	readField := func() int { return int(input.ReadInt32()) }
	if version >= wideMeshIndexVersion {
		readField = func() int { return int(input.ReadInt64()) }
	}
	meshes, offsets := make([]storedMesh, meshCount), make([]int, meshCount)
	for index := range meshes {
		meshes[index].objectID, offsets[index] = readField(), readField()
	}
	offsets = append(offsets, len(stream))
	if offsets[0] < 0 || !slices.IsSorted(offsets) {
		return nil, fmt.Errorf("offsets of %d meshes do not ascend within the %d bytes of their stream", meshCount, len(stream))
	}
	for index := range meshes {
		meshes[index].document = stream[offsets[index]:offsets[index+1]]
	}
	return slices.DeleteFunc(meshes, func(mesh storedMesh) bool { return len(mesh.document) == 0 }), input.Err()
}

// listBodies returns the bodies, or one for each mesh if model is nil.
func (p *partFile) listBodies(model *objectmodel.Section, colors palette) ([]body, error) {
	lightweightMeshes, err := readMeshIndex(slices.Concat(p.streams[lightweightStream], p.streams[legacyLightweightStream]))
	if err != nil {
		return nil, err
	}
	displayMeshes, err := readMeshIndex(p.streams[displayMeshStream])
	if err != nil {
		return nil, err
	}
	if model != nil {
		return matchBodies(model, colors, slices.Concat(displayMeshes, lightweightMeshes)), nil
	}
	bodies := make([]body, len(lightweightMeshes))
	for index, mesh := range lightweightMeshes {
		bodies[index].document = mesh.document
	}
	return bodies, nil
}

// matchBodies gives each body the last of meshes that shows it. A body may have a lightweight mesh, which NX
// regenerates on saving, and a display mesh, which is a cache of the screen and may lack faces.
func matchBodies(model *objectmodel.Section, colors palette, meshes []storedMesh) []body {
	faceCounts := map[*objectmodel.Record]int{}
	for _, record := range model.ListRecords(faceClass) {
		_, owner := readFace(record)
		faceCounts[owner]++
	}
	var bodies []body
	meshesByBody := map[*objectmodel.Record]storedMesh{}
	for _, mesh := range meshes {
		switch record := model.FindRecord(mesh.objectID); {
		case record.IsInstanceOf(displayMeshClass):
			mesh.faceIDs = readFaceIDs(record.ReadFields())
			if owner, faceCount := findOwningBody(model, mesh.faceIDs); faceCount == faceCounts[owner] {
				meshesByBody[owner] = mesh
			}
		case record.IsInstanceOf(lightweightMeshClass):
			fields := record.ReadEntityFields(lightweightMeshEntity)
			state := fields.ReadDisplayState()
			skipFacetBodyFields(fields)
			mesh.faceIDs = readFaceIDs(fields)
			if source := record.ReadAttachment(meshSourceAttachment).ReadLink().Record; source.IsInstanceOf(bodyClass) {
				meshesByBody[source] = mesh
			} else if state.IsInModel { // An imported mesh, such as an STL file, is a body of its own.
				bodies = append(bodies, newBody(record, state, colors, mesh))
			}
		}
	}
	for _, record := range model.ListRecords(bodyClass) {
		state, mesh := record.ReadEntityFields(bodyEntity).ReadDisplayState(), meshesByBody[record]
		if !state.IsInModel {
			continue
		}
		matched := newBody(record, state, colors, mesh)
		for _, faceID := range mesh.faceIDs {
			faceState, _ := readFace(model.FindRecord(faceID))
			matched.faceColors = append(matched.faceColors, colors.getColor(faceState.ColorIndex))
		}
		bodies = append(bodies, matched)
	}
	return bodies
}

func skipFacetBodyFields(fields objectmodel.FieldReader) {
	fields.ReadNumber()
	fields.ReadShort()
	fields.ReadShort()
	fields.Skip(3)
}

// readFaceIDs reads a list of levels of detail as far as the faces of the first.
func readFaceIDs(fields objectmodel.FieldReader) []int {
	if fields.ReadListLength() == 0 {
		return nil
	}
	fields.ReadShort() // Class of the level.
	return fields.ReadNumbers()
}

// findOwningBody returns the body of the faces that still exist, and their number.
func findOwningBody(model *objectmodel.Section, faceIDs []int) (owningBody *objectmodel.Record, faceCount int) {
	for _, faceID := range faceIDs {
		if _, owner := readFace(model.FindRecord(faceID)); owner != nil {
			owningBody, faceCount = owner, faceCount+1
		}
	}
	return owningBody, faceCount
}

// readFace returns the state and the body of a face, or zero values if record is not a live face.
func readFace(record *objectmodel.Record) (objectmodel.DisplayState, *objectmodel.Record) {
	if !record.IsInstanceOf(faceClass) {
		return objectmodel.DisplayState{}, nil
	}
	fields := record.ReadEntityFields(faceEntity)
	state := fields.ReadDisplayState()
	fields.ReadNumber() // Parasolid partition.
	fields.ReadNumber() // Parasolid node.
	fields.ReadShort()  // Parasolid class.
	fields.ReadShort()  // Surface type.
	return state, fields.ReadLink().Record
}

func (b body) buildNode(ctx context.Context) (*scene.Node, error) {
	embedded, err := jt.ReadEmbedded(ctx, b.document, b.faceColors)
	if err != nil {
		return nil, err
	}
	return &scene.Node{Name: b.name, Color: b.color, SingleComponent: true, Children: embedded.Roots}, nil
}
