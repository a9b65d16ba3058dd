package optimize

import (
	"cmp"
	"iter"
	"math"
	"slices"
)

// creaseCosine is the cosine of the angle between shading normals above which an edge is drawn.
var creaseCosine = math.Cos(20 * math.Pi / 180)

// halfEdge is the side of a triangle from corner to the next corner.
type halfEdge struct {
	corner uint32
	// highPoint is the greater of its two point indices.
	highPoint uint32
}

// edgeTable groups the half-edges of a surface by the pair of points that they join.
type edgeTable struct {
	cornerPoints []uint32
	// halfEdges is sorted by low point, then by high point.
	halfEdges []halfEdge
	// offsets[p] is the index of the first half-edge whose low point is p.
	offsets []uint32
}

func buildEdgeTable(s *surface) *edgeTable {
	table := &edgeTable{
		cornerPoints: s.cornerPoints,
		halfEdges:    make([]halfEdge, len(s.cornerPoints)),
		offsets:      make([]uint32, len(s.points)+1),
	}
	for corner, start := range s.cornerPoints {
		table.offsets[min(start, s.cornerPoints[getNextCorner(uint32(corner))])+1]++
	}
	for point := range s.points {
		table.offsets[point+1] += table.offsets[point]
	}
	writeOffsets := slices.Clone(table.offsets)
	for corner, start := range s.cornerPoints {
		end := s.cornerPoints[getNextCorner(uint32(corner))]
		table.halfEdges[writeOffsets[min(start, end)]] = halfEdge{corner: uint32(corner), highPoint: max(start, end)}
		writeOffsets[min(start, end)]++
	}
	for point := range s.points {
		slices.SortFunc(table.halfEdges[table.offsets[point]:table.offsets[point+1]], func(left, right halfEdge) int {
			return cmp.Compare(left.highPoint, right.highPoint)
		})
	}
	return table
}

// all yields the half-edges of each edge: one on a boundary, two inside a manifold surface.
func (t *edgeTable) all() iter.Seq[[]halfEdge] {
	return func(yield func([]halfEdge) bool) {
		for point := range len(t.offsets) - 1 {
			remaining := t.halfEdges[t.offsets[point]:t.offsets[point+1]]
			for len(remaining) > 0 {
				count := 1
				for count < len(remaining) && remaining[count].highPoint == remaining[0].highPoint {
					count++
				}
				if !yield(remaining[:count]) {
					return
				}
				remaining = remaining[count:]
			}
		}
	}
}

// getDirection returns 1 for a half-edge that runs from its low point to its high point, and -1 otherwise.
func (t *edgeTable) getDirection(side halfEdge) int {
	if t.cornerPoints[side.corner] == side.highPoint {
		return -1
	}
	return 1
}

// getEndCorners returns the corners of a half-edge at its low point and its high point.
func (t *edgeTable) getEndCorners(side halfEdge) [2]uint32 {
	if t.getDirection(side) < 0 {
		return [2]uint32{getNextCorner(side.corner), side.corner}
	}
	return [2]uint32{side.corner, getNextCorner(side.corner)}
}

// isWatertight reports whether every edge is traversed equally often in both directions.
func (t *edgeTable) isWatertight() bool {
	for sides := range t.all() {
		balance := 0
		for _, side := range sides {
			balance += t.getDirection(side)
		}
		if balance != 0 {
			return false
		}
	}
	return true
}

// findFeatureEdges returns a vertex pair for each boundary and crease. It compares shading normals, not triangle
// normals, so the facets of a coarsely tessellated cylinder are not outlined.
func findFeatureEdges(s *surface, edges *edgeTable, cornerVertices []uint32) []uint32 {
	var edgeIndices []uint32
	for sides := range edges.all() {
		isFeature := len(sides) == 1
		for _, other := range sides[1:] {
			isFeature = isFeature || isCrease(s, edges, sides[0], other)
		}
		if isFeature {
			corner := sides[0].corner
			edgeIndices = append(edgeIndices, cornerVertices[corner], cornerVertices[getNextCorner(corner)])
		}
	}
	return edgeIndices
}

// isCrease reports whether the normals on the two sides of an edge differ at both of its ends.
func isCrease(s *surface, edges *edgeTable, left, right halfEdge) bool {
	// Neighbours that traverse their edge in the same direction have opposite windings.
	sign := float64(-edges.getDirection(left) * edges.getDirection(right))
	rightCorners := edges.getEndCorners(right)
	for end, leftCorner := range edges.getEndCorners(left) {
		if sign*s.cornerNormals[leftCorner].Float64().Dot(s.cornerNormals[rightCorners[end]].Float64()) > creaseCosine {
			return false
		}
	}
	return true
}
