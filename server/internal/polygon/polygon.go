// Package polygon triangulates planar polygons, which may be concave and have holes, by ear clipping.
package polygon

import (
	"slices"

	"cutaway/server/internal/geom"
)

// Point is a position in the plane.
type Point struct{ X, Y float64 }

// Triangulate returns counter-clockwise triangles that cover outline minus holes. The indices count through outline
// and then each hole. Rings may have either winding and may repeat their first point. A self-intersecting ring gives
// an approximate cover. The worst-case time is quadratic in the point count.
func Triangulate(outline []Point, holes ...[]Point) []int {
	ring := buildRing(outline, 0, true)
	if ring == nil {
		return nil
	}
	firstIndex := len(outline)
	var holeRings []*vertex
	for _, hole := range holes {
		if holeRing := buildRing(hole, firstIndex, false); holeRing != nil {
			holeRings = append(holeRings, holeRing)
		}
		firstIndex += len(hole)
	}
	bridgeHoles(ring, holeRings)
	return clipEars(ring)
}

// AppendTriangles appends to indices the triangles of a polygon in space, wound like outline. The rings hold indices
// into positions, which the caller has checked.
func AppendTriangles(indices []uint32, positions []geom.Vec3, outline []uint32, holes ...[]uint32) []uint32 {
	if len(outline) < 3 {
		return indices
	}
	if len(outline) == 3 && len(holes) == 0 {
		return append(indices, outline...)
	}
	normal := calculateNormal(positions, outline)
	if len(holes) == 0 && isConvex(positions, outline, normal) {
		for index := 2; index < len(outline); index++ {
			indices = append(indices, outline[0], outline[index-1], outline[index])
		}
		return indices
	}
	xAxis := normal.Perpendicular()
	yAxis := normal.Cross(xAxis)
	rings := append([][]uint32{outline}, holes...)
	projected := make([][]Point, len(rings))
	for ringIndex, ring := range rings {
		for _, index := range ring {
			offset := positions[index].Sub(positions[outline[0]])
			projected[ringIndex] = append(projected[ringIndex], Point{offset.Dot(xAxis), offset.Dot(yAxis)})
		}
	}
	vertexIndices := slices.Concat(rings...)
	for _, index := range Triangulate(projected[0], projected[1:]...) {
		indices = append(indices, vertexIndices[index])
	}
	return indices
}

func calculateNormal(positions []geom.Vec3, ring []uint32) geom.Vec3 {
	var normal geom.Vec3
	origin := positions[ring[0]]
	for index := 2; index < len(ring); index++ {
		normal = normal.Add(positions[ring[index-1]].Sub(origin).Cross(positions[ring[index]].Sub(origin)))
	}
	return normal.Normalize()
}

func isConvex(positions []geom.Vec3, ring []uint32, normal geom.Vec3) bool {
	previous, current := positions[ring[len(ring)-2]], positions[ring[len(ring)-1]]
	for _, index := range ring {
		next := positions[index]
		if current.Sub(previous).Cross(next.Sub(current)).Dot(normal) <= 0 {
			return false
		}
		previous, current = current, next
	}
	return true
}
