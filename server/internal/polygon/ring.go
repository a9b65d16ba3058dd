package polygon

import (
	"cmp"
	"iter"
	"math"
	"slices"
)

// vertex is an element of a circular doubly linked list. The polygon's interior is to the left of each edge.
type vertex struct {
	Point
	index          int
	previous, next *vertex
}

// all yields each vertex of the ring once, starting at v.
func (v *vertex) all() iter.Seq[*vertex] {
	return func(yield func(*vertex) bool) {
		for current := v; yield(current) && current.next != v; {
			current = current.next
		}
	}
}

func (v *vertex) calculateTurn() float64 {
	return calculateOrientation(v.previous.Point, v.Point, v.next.Point)
}

// facesPoint reports whether a segment from v to target starts into the polygon's interior.
func (v *vertex) facesPoint(target Point) bool {
	leftOfIncoming := calculateOrientation(v.previous.Point, v.Point, target) >= 0
	leftOfOutgoing := calculateOrientation(v.Point, v.next.Point, target) >= 0
	if v.calculateTurn() > 0 {
		return leftOfIncoming && leftOfOutgoing
	}
	return leftOfIncoming || leftOfOutgoing
}

// calculateOrientation returns twice the signed area of a triangle, which is positive if it is counter-clockwise.
func calculateOrientation(a, b, c Point) float64 { return (b.X-a.X)*(c.Y-a.Y) - (b.Y-a.Y)*(c.X-a.X) }

// containsPoint reports whether point is inside or on the counter-clockwise triangle a, b, c.
func containsPoint(a, b, c, point Point) bool {
	return calculateOrientation(a, b, point) >= 0 && calculateOrientation(b, c, point) >= 0 && calculateOrientation(c, a, point) >= 0
}

func linkVertices(from, to *vertex) { from.next, to.previous = to, from }

// buildRing links points in the requested winding, without repeats. It returns nil for fewer than 3 points.
func buildRing(points []Point, firstIndex int, counterClockwise bool) *vertex {
	vertices := make([]vertex, 0, len(points))
	area := 0.0
	for index, point := range points {
		next := points[(index+1)%len(points)]
		area += calculateOrientation(points[0], point, next)
		if point != next {
			vertices = append(vertices, vertex{Point: point, index: firstIndex + index})
		}
	}
	if len(vertices) < 3 {
		return nil
	}
	if (area > 0) != counterClockwise {
		slices.Reverse(vertices)
	}
	for index := range vertices {
		linkVertices(&vertices[index], &vertices[(index+1)%len(vertices)])
	}
	return &vertices[0]
}

// bridgeHoles splices each hole into outline along a pair of opposite edges, from right to left.
func bridgeHoles(outline *vertex, holes []*vertex) {
	for index, hole := range holes {
		for candidate := range hole.all() {
			if candidate.X > holes[index].X {
				holes[index] = candidate
			}
		}
	}
	slices.SortFunc(holes, func(left, right *vertex) int { return cmp.Compare(right.X, left.X) })
	for _, start := range holes {
		end := findVisibleVertex(outline, start.Point)
		if end == nil {
			continue // The hole lies outside the outline.
		}
		startCopy, endCopy := *start, *end
		linkVertices(start.previous, &startCopy)
		linkVertices(&startCopy, &endCopy)
		linkVertices(&endCopy, end.next)
		linkVertices(end, start)
	}
}

// findVisibleVertex returns a vertex of ring that a segment from origin reaches without crossing an edge. It casts a
// ray along +X, and takes the vertex closest in angle to the ray within the triangle that the edge hit spans.
func findVisibleVertex(ring *vertex, origin Point) *vertex {
	var visible *vertex
	hit := Point{math.Inf(1), origin.Y}
	for start := range ring.all() {
		end := start.next
		if start.Y > origin.Y || end.Y < origin.Y || start.Y == end.Y {
			continue
		}
		x := start.X + (origin.Y-start.Y)/(end.Y-start.Y)*(end.X-start.X)
		if x >= origin.X && x < hit.X {
			hit.X, visible = x, start
			if end.X > start.X {
				visible = end
			}
		}
	}
	if visible == nil {
		return nil
	}
	second, third, maxX := hit, visible.Point, visible.X
	if third.Y < origin.Y {
		second, third = third, second
	}
	minSlope := math.Inf(1)
	for candidate := range ring.all() {
		if candidate.X <= origin.X || candidate.X > maxX || !containsPoint(origin, second, third, candidate.Point) {
			continue
		}
		slope := math.Abs(candidate.Y-origin.Y) / (candidate.X - origin.X)
		if candidate.facesPoint(origin) && (slope < minSlope || (slope == minSlope && candidate.X < visible.X)) {
			visible, minSlope = candidate, slope
		}
	}
	return visible
}

// clipEars consumes ring and returns its triangles.
func clipEars(ring *vertex) []int {
	var reflexVertices []*vertex
	for candidate := range ring.all() {
		if candidate.calculateTurn() <= 0 {
			reflexVertices = append(reflexVertices, candidate)
		}
	}
	var triangles []int
	// A ring without an ear is degenerate or intersects itself. Its remainder is clipped without the ear test.
	hasEars := true
	for current, roundStart := ring, ring; current.next != current.previous; {
		if hasEars && !isEar(current, reflexVertices) {
			current = current.next
			hasEars = current != roundStart
			continue
		}
		previous, next := current.previous, current.next
		if current.calculateTurn() > 0 {
			triangles = append(triangles, previous.index, current.index, next.index)
		}
		linkVertices(previous, next)
		current.next = nil
		// Skipping a vertex avoids fans of slivers.
		current, roundStart = next.next, next.next
	}
	return triangles
}

func isEar(tip *vertex, reflexVertices []*vertex) bool {
	a, b, c := tip.previous.Point, tip.Point, tip.next.Point
	if a == c || a == b || b == c {
		return true // The remains of a bridge.
	}
	if tip.calculateTurn() <= 0 {
		return false
	}
	for _, other := range reflexVertices {
		if other.next != nil && other.Point != a && other.Point != b && other.Point != c && containsPoint(a, b, c, other.Point) {
			return false
		}
	}
	return true
}
