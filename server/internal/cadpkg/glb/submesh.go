package glb

import (
	"slices"

	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

// maxVertexCount keeps indices in 16 bits, and below 65535, which restarts a primitive.
const maxVertexCount = 65535

// submesh is a part of a geometry that fits one batch: at most maxVertexCount vertices, and one material.
type submesh struct {
	geometry *optimize.Geometry
	// sourceVertices maps each vertex to its index in geometry.
	sourceVertices []uint32
	indices        []uint32
	edgeIndices    []uint32
	transparent    bool
	// maxStep is the largest acceptable quantization step, in the geometry's coordinates.
	maxStep float64
}

var sequentialIndices = func() []uint32 {
	indices := make([]uint32, maxVertexCount)
	for index := range indices {
		indices[index] = uint32(index)
	}
	return indices
}()

func isTransparent(color scene.Color) bool { return color.A < 255 }

func isOpaque(color scene.Color) bool { return color.A == 255 }

// splitGeometry partitions the triangles and edges of geometry. Where it returns several submeshes their maxStep is 0,
// since different quantization grids would open cracks between them.
func splitGeometry(geometry *optimize.Geometry) []*submesh {
	hasTransparentVertex := slices.ContainsFunc(geometry.Colors, isTransparent)
	hasOneMaterial := !hasTransparentVertex || !slices.ContainsFunc(geometry.Colors, isOpaque)
	if hasOneMaterial && len(geometry.Positions) <= maxVertexCount {
		return []*submesh{{
			geometry:       geometry,
			sourceVertices: sequentialIndices[:len(geometry.Positions)],
			indices:        geometry.Indices,
			edgeIndices:    geometry.EdgeIndices,
			transparent:    hasTransparentVertex,
			maxStep:        calculateMaxStep(geometry),
		}}
	}

	splitter := newSplitter(geometry)
	triangleOrder := sortTriangles(geometry)
	for _, transparent := range []bool{false, true} {
		if transparent && !hasTransparentVertex {
			break
		}
		for _, triangleIndex := range triangleOrder {
			triangle := geometry.Indices[3*triangleIndex:][:3]
			if hasTransparentVertex && isTransparent(geometry.Colors[triangle[0]]) != transparent {
				continue
			}
			if len(splitter.sourceVertices)+3 > maxVertexCount {
				splitter.finishSubmesh(transparent)
			}
			splitter.addTriangle(triangle)
		}
		splitter.finishSubmesh(transparent)
	}
	return splitter.submeshes
}

// sortTriangles returns the triangle indices grouped by grid cell, so that consecutive triangles share vertices.
func sortTriangles(geometry *optimize.Geometry) []uint32 {
	const cellBits = 15
	bounds := geometry.CalculateBounds()
	cells := make([]uint16, len(geometry.Indices)/3)
	cellOffsets := make([]uint32, 1<<cellBits+1)
	for triangleIndex := range cells {
		corner := geometry.Positions[geometry.Indices[3*triangleIndex]].Float64()
		cells[triangleIndex] = uint16(calculateMortonCode(corner, bounds) >> (mortonCodeBits - cellBits))
		cellOffsets[cells[triangleIndex]+1]++
	}
	for cell := 1; cell < len(cellOffsets); cell++ {
		cellOffsets[cell] += cellOffsets[cell-1]
	}
	order := make([]uint32, len(cells))
	for triangleIndex, cell := range cells {
		order[cellOffsets[cell]] = uint32(triangleIndex)
		cellOffsets[cell]++
	}
	return order
}

const noIndex = ^uint32(0)

// splitter accumulates the submeshes of one geometry.
type splitter struct {
	geometry  *optimize.Geometry
	submeshes []*submesh
	// sourceVertices and indices belong to the unfinished submesh. localVertices is the inverse of sourceVertices.
	sourceVertices, indices, localVertices []uint32
	// firstEdges and nextEdges link the unassigned edges that start at each vertex.
	firstEdges, nextEdges []uint32
}

func newSplitter(geometry *optimize.Geometry) *splitter {
	s := &splitter{
		geometry:      geometry,
		localVertices: slices.Repeat([]uint32{noIndex}, len(geometry.Positions)),
		firstEdges:    slices.Repeat([]uint32{noIndex}, len(geometry.Positions)),
		nextEdges:     make([]uint32, len(geometry.EdgeIndices)/2),
	}
	for edge := range s.nextEdges {
		start := geometry.EdgeIndices[2*edge]
		s.nextEdges[edge], s.firstEdges[start] = s.firstEdges[start], uint32(edge)
	}
	return s
}

func (s *splitter) addTriangle(triangle []uint32) {
	for _, vertex := range triangle {
		if s.localVertices[vertex] == noIndex {
			s.localVertices[vertex] = uint32(len(s.sourceVertices))
			s.sourceVertices = append(s.sourceVertices, vertex)
		}
		s.indices = append(s.indices, s.localVertices[vertex])
	}
}

func (s *splitter) finishSubmesh(transparent bool) {
	if len(s.indices) == 0 {
		return
	}
	s.submeshes = append(s.submeshes, &submesh{
		geometry:       s.geometry,
		sourceVertices: slices.Clone(s.sourceVertices),
		indices:        slices.Clone(s.indices),
		edgeIndices:    s.extractEdges(),
		transparent:    transparent,
	})
	for _, vertex := range s.sourceVertices {
		s.localVertices[vertex] = noIndex
	}
	s.sourceVertices, s.indices = s.sourceVertices[:0], s.indices[:0]
}

// extractEdges unlinks and returns the edges that have both vertices in the unfinished submesh.
func (s *splitter) extractEdges() []uint32 {
	var edgeIndices []uint32
	for localStart, start := range s.sourceVertices {
		for link := &s.firstEdges[start]; *link != noIndex; {
			edge := *link
			if localEnd := s.localVertices[s.geometry.EdgeIndices[2*edge+1]]; localEnd != noIndex {
				edgeIndices = append(edgeIndices, uint32(localStart), localEnd)
				*link = s.nextEdges[edge]
			} else {
				link = &s.nextEdges[edge]
			}
		}
	}
	return edgeIndices
}
