package lod

import (
	"slices"

	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

// maxEdgeGrowth limits the total length of a result's edges, relative to its source's. Beyond it most of the creases
// are folds and facets that simplification has made, and would be drawn as noise.
const maxEdgeGrowth = 2

// buildResult optimizes the remaining triangles again, which gives them their own normals, edges and closed flag.
func (r *reduction) buildResult(indices []uint32) error {
	var err error
	r.result, r.center, err = optimize.BuildGeometry(extractMesh(r.source, indices))
	if r.result != nil && measureEdgeLength(r.result) > maxEdgeGrowth*measureEdgeLength(r.source) {
		r.result.EdgeIndices = nil
	}
	return err
}

func measureEdgeLength(geometry *optimize.Geometry) float64 {
	length := 0.0
	for edge := range slices.Chunk(geometry.EdgeIndices, 2) {
		length += geometry.Positions[edge[0]].Float64().Sub(geometry.Positions[edge[1]].Float64()).Length()
	}
	return length
}

// extractMesh returns the triangles that indices forms from the vertices of source. It renumbers indices in place.
func extractMesh(source *optimize.Geometry, indices []uint32) *scene.Mesh {
	primitive := scene.Primitive{Indices: indices}
	// vertexNumbers holds the new index of each vertex plus 1.
	vertexNumbers := make([]uint32, len(source.Positions))
	for corner, vertex := range indices {
		if vertexNumbers[vertex] == 0 {
			primitive.Positions = append(primitive.Positions, source.Positions[vertex].Float64())
			primitive.VertexColors = append(primitive.VertexColors, source.Colors[vertex])
			vertexNumbers[vertex] = uint32(len(primitive.Positions))
		}
		indices[corner] = vertexNumbers[vertex] - 1
	}
	return &scene.Mesh{Primitives: []scene.Primitive{primitive}}
}
