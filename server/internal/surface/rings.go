package surface

import (
	"cmp"
	"math"
	"slices"

	"cutaway/server/internal/polygon"
)

// ring is a loop in the plane.
type ring struct {
	points []polygon.Point
	// firstIndex is the vertex index of points[0].
	firstIndex int
	area       float64
	isHole     bool
	holes      []*ring
}

func newRing(points []polygon.Point, firstIndex int) ring {
	area := 0.0
	for index := 2; index < len(points); index++ {
		area += calculateSignedArea(points[0], points[index-1], points[index])
	}
	return ring{points: points, firstIndex: firstIndex, area: math.Abs(area)}
}

func calculateSignedArea(a, b, c polygon.Point) float64 {
	return ((b.X-a.X)*(c.Y-a.Y) - (b.Y-a.Y)*(c.X-a.X)) / 2
}

func (r *ring) containsPoint(point polygon.Point) bool {
	isInside := false
	start := r.points[len(r.points)-1]
	for _, end := range r.points {
		if (start.Y > point.Y) != (end.Y > point.Y) && point.X < start.X+(point.Y-start.Y)/(end.Y-start.Y)*(end.X-start.X) {
			isInside = !isInside
		}
		start = end
	}
	return isInside
}

// containsRing takes the majority of three edge midpoints, because rings may touch.
func (r *ring) containsRing(other *ring) bool {
	insideCount := 0
	for sample := range 3 {
		index := sample * len(other.points) / 3
		start, end := other.points[index], other.points[(index+1)%len(other.points)]
		if r.containsPoint(polygon.Point{X: (start.X + end.X) / 2, Y: (start.Y + end.Y) / 2}) {
			insideCount++
		}
	}
	return insideCount >= 2
}

// triangulateRings returns counter-clockwise triangles that cover the points inside an odd number of rings.
func triangulateRings(rings []ring) []int {
	rings = slices.DeleteFunc(rings, func(candidate ring) bool { return candidate.area == 0 || math.IsNaN(candidate.area) })
	slices.SortStableFunc(rings, func(left, right ring) int { return cmp.Compare(right.area, left.area) })
	for index := range rings {
		for parentIndex := index - 1; parentIndex >= 0; parentIndex-- {
			if parent := &rings[parentIndex]; parent.containsRing(&rings[index]) {
				rings[index].isHole = !parent.isHole
				parent.holes = append(parent.holes, &rings[index])
				break
			}
		}
	}
	var corners []int
	for index := range rings {
		if !rings[index].isHole {
			corners = rings[index].appendTriangles(corners)
		}
	}
	return corners
}

func (r *ring) appendTriangles(corners []int) []int {
	var vertexIndices []int
	var boundaries [][]polygon.Point
	for _, boundary := range append([]*ring{r}, r.holes...) {
		boundaries = append(boundaries, boundary.points)
		for offset := range boundary.points {
			vertexIndices = append(vertexIndices, boundary.firstIndex+offset)
		}
	}
	for _, index := range polygon.Triangulate(boundaries[0], boundaries[1:]...) {
		corners = append(corners, vertexIndices[index])
	}
	return corners
}
