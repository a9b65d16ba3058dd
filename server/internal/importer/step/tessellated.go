package step

import (
	"slices"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

var (
	triangulatedTypes = []string{
		"TRIANGULATED_FACE", "COMPLEX_TRIANGULATED_FACE", "TRIANGULATED_SURFACE_SET", "COMPLEX_TRIANGULATED_SURFACE_SET",
	}
	tessellatedTypes = append([]string{"TESSELLATED_SOLID", "TESSELLATED_SHELL"}, triangulatedTypes...)
)

// coordinateLists caches COORDINATES_LIST entities, which the faces of a body share.
type coordinateLists map[part21.Entity][]geom.Vec3

func (c coordinateLists) getPoints(list part21.Entity) []geom.Vec3 {
	if _, found := c[list]; !found {
		c[list] = readVectors(list.At(2))
	}
	return c[list]
}

// buildTessellation returns the mesh of an item of one of tessellatedTypes.
func (b *treeBuilder) buildTessellation(item part21.Entity) *scene.Mesh {
	mesh := &scene.Mesh{}
	for _, face := range append(slices.Collect(item.FollowAll(1)), item) {
		if !slices.Contains(triangulatedTypes, face.Type()) {
			continue
		}
		primitive, ok := readTriangulatedFace(face, b.coordinateLists.getPoints(face.Follow(1)))
		if !ok {
			b.session.result.Warnings.Add(warning.GeometrySkipped, "Left out tessellated faces with invalid points.")
			continue
		}
		primitive.Color = b.styles.colorsByItem[face]
		mesh.Primitives = append(mesh.Primitives, primitive)
	}
	return mesh
}

// readTriangulatedFace reports false if an index of face is outside points.
func readTriangulatedFace(face part21.Entity, points []geom.Vec3) (scene.Primitive, bool) {
	// A face has the parameter geometric_link before pnindex, and a surface set does not.
	pointIndexParameter := 4
	if strings.HasSuffix(face.Type(), "_FACE") {
		pointIndexParameter = 5
	}
	// A triangle is a strip of three, so one loop reads both "triangles" and "triangle_strips".
	var primitive scene.Primitive
	for strip := range face.At(pointIndexParameter + 1).Items() {
		primitive.AppendStrip(readIndices(strip))
	}
	for fan := range face.At(pointIndexParameter + 2).Items() {
		primitive.AppendFan(readIndices(fan))
	}

	pointIndices, normals := readIndices(face.At(pointIndexParameter)), readVectors(face.At(3))
	for corner, index := range primitive.Indices {
		pointIndex := index
		if int(index) < len(pointIndices) {
			pointIndex = pointIndices[index]
		}
		if int(pointIndex) >= len(points) {
			return primitive, false
		}
		primitive.Positions = append(primitive.Positions, points[pointIndex])
		if len(normals) > 0 {
			primitive.Normals = append(primitive.Normals, normals[min(int(index), len(normals)-1)])
		}
		primitive.Indices[corner] = uint32(corner)
	}
	orientByNormals(&primitive)
	return primitive, true
}

// orientByNormals flips the triangles that face away from their normals: exporters differ in the winding of strips.
// The primitive has one vertex for each corner.
func orientByNormals(primitive *scene.Primitive) {
	for first := 0; first < len(primitive.Normals); first += 3 {
		corners, normals := primitive.Positions[first:], primitive.Normals[first:]
		if corners[1].Sub(corners[0]).Cross(corners[2].Sub(corners[0])).Dot(normals[0].Add(normals[1]).Add(normals[2])) < 0 {
			slices.Reverse(primitive.Indices[first : first+3])
		}
	}
}

// readIndices converts a list of one-based indices to zero-based ones.
func readIndices(list part21.Value) []uint32 {
	var indices []uint32
	for item := range list.Items() {
		indices = append(indices, uint32(int64(item.Float())-1))
	}
	return indices
}

func readVectors(list part21.Value) []geom.Vec3 {
	var vectors []geom.Vec3
	for item := range list.Items() {
		vectors = append(vectors, item.Vec3())
	}
	return vectors
}
