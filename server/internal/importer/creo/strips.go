package creo

import (
	"fmt"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/scene"
)

func readDisplayGeometry(display *psb.Node) (partGeometry, error) {
	mesh, err := readDisplayMesh(display)
	if err != nil {
		return partGeometry{}, err
	}
	faceCount := len(mesh.Primitives)
	mesh.Primitives = slices.DeleteFunc(mesh.Primitives, func(face scene.Primitive) bool { return hasUnknownNumber(face.Positions) })
	if len(mesh.Primitives) == 0 {
		return partGeometry{}, failure.New(failure.NoDisplayGeometry, "part has neither readable faces nor triangle strips")
	}
	return partGeometry{bodies: []*scene.Node{{Mesh: mesh}}, skippedFaceCount: faceCount - len(mesh.Primitives)}, nil
}

func hasUnknownNumber(vectors []geom.Vec3) bool {
	return slices.ContainsFunc(vectors, func(vector geom.Vec3) bool { return !vector.IsFinite() })
}

// readDisplayMesh returns the finest level of detail of the triangle strips that store positions. Since Creo 3, strips
// store only surface parameters, and the mesh is empty.
func readDisplayMesh(display *psb.Node) (*scene.Mesh, error) {
	finest := &scene.Mesh{}
	for _, level := range display.Find("pgl_primdata_groups_arr").Children() {
		mesh := &scene.Mesh{}
		for _, segment := range level.Find("pgl_primdata_group", "segref_array").Children() {
			for _, item := range segment.Find("pgl_segref", "primdata_container", "pgl_primdata").Children() {
				primitive, err := readStripSet(item.Find("value"))
				if err != nil {
					return nil, err
				}
				if len(primitive.Indices) > 0 {
					mesh.Primitives = append(mesh.Primitives, primitive)
				}
			}
		}
		if mesh.TriangleCount() > finest.TriangleCount() {
			finest = mesh
		}
	}
	return finest, nil
}

func readStripSet(stored *psb.Node) (scene.Primitive, error) {
	var primitive scene.Primitive
	for vectors := stored.GetVectors("mv_p_NxNyNzxyz"); len(vectors) >= 2; vectors = vectors[2:] {
		primitive.Normals, primitive.Positions = append(primitive.Normals, vectors[0]), append(primitive.Positions, vectors[1])
	}
	if len(primitive.Positions) == 0 {
		return primitive, nil
	}
	if hasUnknownNumber(primitive.Normals) {
		primitive.Normals = nil
	}
	start := 0
	for _, accumulatedSize := range stored.GetNumbers("p_accum_set_size") {
		end := int(accumulatedSize)
		if end < start || end > len(primitive.Positions) {
			return primitive, fmt.Errorf("strip from %d to %d is outside the %d vertices", start, end, len(primitive.Positions))
		}
		primitive.AppendSequentialStrip(start, end-start)
		start = end
	}
	return primitive, nil
}
