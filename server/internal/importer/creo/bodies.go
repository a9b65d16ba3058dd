package creo

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/creo/geometry"
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/surface"
)

const (
	// maxSkippedFaceShare is the share of unreadable faces beyond which a part is not worth showing.
	maxSkippedFaceShare = 0.25
	// cosmeticQuiltFlag marks the cylinder of a cosmetic thread, which is an annotation.
	cosmeticQuiltFlag = 0x200
)

// partGeometry is the visible solids and quilts (open surfaces) of a part.
type partGeometry struct {
	bodies           []*scene.Node
	skippedFaceCount int
}

// triangulateBodies builds the bodies in the geometry table of a part. model has their colours and layers.
func triangulateBodies(ctx context.Context, table, model *psb.Node) (partGeometry, error) {
	faces, err := geometry.TriangulateFaces(ctx, table)
	if err != nil {
		return partGeometry{}, err
	}
	colors := readColors(model)
	bodies, bodiesByFace := listBodies(table, colors, readHiddenItems(model))
	var result partGeometry
	var faceError error
	for _, face := range faces {
		switch owner := bodies[bodiesByFace[face.StoredID]]; {
		case owner.Hidden || errors.Is(face.Err, surface.ErrNoArea):
		case face.Err != nil:
			result.skippedFaceCount, faceError = result.skippedFaceCount+1, face.Err
		default:
			face.Primitive.Color = colors[face.ID]
			owner.Mesh.Primitives = append(owner.Mesh.Primitives, face.Primitive)
		}
	}
	if float64(result.skippedFaceCount) > maxSkippedFaceShare*float64(len(faces)) {
		return result, failure.New(failure.GeometryNotSupported, "%d of %d faces are unreadable: %v",
			result.skippedFaceCount, len(faces), faceError)
	}
	for _, stored := range table.Find("new_faceted_qlt_array").Children() {
		bodies = append(bodies, &scene.Node{Name: "Facets", Mesh: readFacets(stored)})
	}
	result.bodies = slices.DeleteFunc(bodies, func(body *scene.Node) bool { return len(body.Mesh.Primitives) == 0 })
	return result, nil
}

// listBodies returns empty bodies, and the index of the body of each face. The faces of each stored body form a linked
// list, which an omitted face interrupts, and recent faces also name their body. The first body takes all other faces:
// it is the solid of a part from before Creo 7, which stores no bodies.
func listBodies(table *psb.Node, colors map[int]*scene.Color, isHidden map[modelItem]bool) ([]*scene.Node, map[int]int) {
	nextFaces, facesByOwner := map[int]int{}, map[int][]int{}
	for _, face := range table.Find("srf_array").Children() {
		id, ownerID := face.GetInt("geom_id"), face.GetInt("topol_ref_data", "list_id")
		nextFaces[id], facesByOwner[ownerID] = face.GetInt("next_geom_ptr"), append(facesByOwner[ownerID], id)
	}
	bodies, bodiesByFace := []*scene.Node{{Name: "Solid", Mesh: &scene.Mesh{}}}, map[int]int{}
	addBody := func(stored *psb.Node, bodyID int, name string, hidden bool) {
		for id := stored.GetInt("first_geom_ptr"); id != 0 && bodiesByFace[id] == 0; id = nextFaces[id] {
			bodiesByFace[id] = len(bodies)
		}
		for _, id := range facesByOwner[bodyID] {
			bodiesByFace[id] = len(bodies)
		}
		delete(facesByOwner, bodyID)
		bodies = append(bodies, &scene.Node{Name: name, Color: colors[bodyID], Hidden: hidden, Mesh: &scene.Mesh{}})
	}
	for index, stored := range table.Find("body_array").Children() {
		id := stored.GetInt("body_id")
		addBody(stored, id, fmt.Sprintf("Body %d", index+1), isHidden[modelItem{bodyItemType, id}])
	}
	for index, stored := range table.Find("qlt_array").Children() {
		// A quilt that a feature has used up still names faces, which now belong to that feature's result.
		if id := stored.GetInt("quilt_id"); stored.GetInt("used_by_feat_id") <= 0 {
			hidden := isHidden[modelItem{quiltItemType, id}] || isHidden[modelItem{featureItemType, stored.GetInt("feat_id")}]
			addBody(stored, id, fmt.Sprintf("Quilt %d", index+1), hidden || stored.GetInt("attr")&cosmeticQuiltFlag != 0)
		}
	}
	return bodies, bodiesByFace
}

// readFacets reads a mesh that was imported into the part, such as an STL file.
func readFacets(stored *psb.Node) *scene.Mesh {
	var primitive scene.Primitive
	for _, vertex := range stored.Find("vtx_har").Children() {
		primitive.Positions = append(primitive.Positions, vertex.GetVector("xyz"))
	}
	for _, facet := range stored.Find("facet_har").Children() {
		for _, name := range []string{"vtx_ptr[0]", "vtx_ptr[1]", "vtx_ptr[2]"} {
			primitive.Indices = append(primitive.Indices, uint32(facet.GetInt(name)))
		}
	}
	return &scene.Mesh{Primitives: []scene.Primitive{primitive}}
}
