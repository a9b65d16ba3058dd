package drawing

import (
	"math"
	"slices"
)

// ringTolerance is the error of a flattened boundary, relative to its size.
const ringTolerance = 1e-4

// AllIslands is the island depth of a Region that keeps every contour.
const AllIslands = math.MaxInt

// Region is the area that an odd number of contours enclose.
type Region struct{ rings []ring }

type ring struct {
	contour Path
	points  []Point
	bounds  Rect
	// area is positive for a counter-clockwise ring.
	area float64
	// depth is the number of rings that enclose this one.
	depth int
}

// NewRegion closes the contours of boundary, and drops those that more than maxIslandDepth others enclose.
func NewRegion(boundary *Path, maxIslandDepth int) Region {
	var rings []ring
	for contour := range boundary.Contours() {
		contour.Close()
		if points := contour.Flatten(ringTolerance); len(points) > 3 {
			rings = append(rings, ring{contour: contour, points: points, bounds: NewRect(points...), area: CalculateArea(points)})
		}
	}
	for index := range rings {
		inner := &rings[index]
		innerBounds := inner.bounds.Expand(-inner.bounds.LongSide() / 100)
		for outerIndex := range rings {
			outer := &rings[outerIndex]
			if outer.bounds.Contains(innerBounds) && math.Abs(outer.area) > math.Abs(inner.area) && outer.contains(inner.findInteriorPoint()) {
				inner.depth++
			}
		}
	}
	return Region{slices.DeleteFunc(rings, func(candidate ring) bool { return candidate.depth > maxIslandDepth })}
}

// NewFill returns the contours of boundary, closed and oriented as a Shape needs them.
func NewFill(boundary *Path) *Path { return NewRegion(boundary, AllIslands).ToPath() }

// ToPath returns the contours, oriented as a Shape needs them.
func (r Region) ToPath() *Path {
	path := &Path{}
	for _, current := range r.rings {
		if isHole := current.depth%2 == 1; isHole == (current.area < 0) {
			path.Append(&current.contour)
		} else {
			path.Append(current.contour.Reverse())
		}
	}
	return path
}

// CalculateArea returns the area of a polygon, which is negative if it runs clockwise.
func CalculateArea(points []Point) float64 {
	area := 0.0
	for index := 2; index < len(points); index++ {
		area += points[index-1].Sub(points[0]).Cross(points[index].Sub(points[0]))
	}
	return area / 2
}

// findInteriorPoint returns a point just inside the longest edge. A vertex would not do, since rings can touch.
func (r *ring) findInteriorPoint() Point {
	var start, longestEdge Point
	for index, end := range r.points[1:] {
		if edge := end.Sub(r.points[index]); edge.Dot(edge) > longestEdge.Dot(longestEdge) {
			start, longestEdge = r.points[index], edge
		}
	}
	return NewFrame(start, longestEdge).TransformPoint(Point{0.5, math.Copysign(1e-4, r.area)})
}

func (r *ring) contains(point Point) bool {
	isInside := false
	for index, end := range r.points[1:] {
		start := r.points[index]
		if (start.Y > point.Y) != (end.Y > point.Y) && point.X < start.X+(point.Y-start.Y)/(end.Y-start.Y)*(end.X-start.X) {
			isInside = !isInside
		}
	}
	return isInside
}

// JoinEdges returns the contour through edges, none of which is empty. Files do not keep the edges of a boundary in one
// direction, so each is reversed where that continues the contour.
func JoinEdges(edges []*Path) *Path {
	getEnds := func(path *Path) (start, end Point) { return path.Points[0], path.Points[len(path.Points)-1] }
	contour := &Path{}
	for index, edge := range edges {
		start, end := getEnds(edge)
		isReversed := false
		if len(contour.Points) > 0 {
			_, current := getEnds(contour)
			isReversed = end.Sub(current).Length() < start.Sub(current).Length()/2
		} else if index+1 < len(edges) {
			nextStart, nextEnd := getEnds(edges[index+1])
			measureGap := func(point Point) float64 { return min(point.Sub(nextStart).Length(), point.Sub(nextEnd).Length()) }
			isReversed = measureGap(start) < measureGap(end)/2
		}
		if isReversed {
			edge = edge.Reverse()
		}
		contour.Connect(edge)
	}
	return contour
}
