package drawing

import (
	"slices"

	"cutaway/server/internal/polygon"
)

const (
	// curveSampleCount is the number of intervals in which a curve is searched for crossings.
	curveSampleCount = 12
	bisectionCount   = 30
)

// Clip is a polygon outside which nothing is drawn. Shapes are cut to it, so sheets need no SVG clip paths.
type Clip struct {
	Bounds Rect
	pieces []convexPolygon
}

type convexPolygon struct {
	bounds Rect
	sides  []halfPlane
}

// halfPlane is what lies to the left of a line.
type halfPlane struct{ origin, direction Point }

// NewClip returns the clip of a polygon of either winding, which may be concave.
func NewClip(outline []Point) *Clip {
	outline = slices.CompactFunc(slices.Clone(outline), isCoincident)
	if last := len(outline) - 1; last > 0 && isCoincident(outline[0], outline[last]) {
		outline = outline[:last]
	}
	clip := &Clip{Bounds: NewRect(outline...)}
	if len(outline) < 3 || !coordinateRange.Contains(clip.Bounds) {
		return clip
	}
	if CalculateArea(outline) < 0 {
		slices.Reverse(outline)
	}
	if whole := newConvexPolygon(outline...); whole.turnsLeftOnly() {
		clip.pieces = []convexPolygon{whole}
		return clip
	}
	vertices := make([]polygon.Point, len(outline))
	for index, point := range outline {
		vertices[index] = polygon.Point(point)
	}
	for corners := range slices.Chunk(polygon.Triangulate(vertices), 3) {
		clip.pieces = append(clip.pieces, newConvexPolygon(outline[corners[0]], outline[corners[1]], outline[corners[2]]))
	}
	return clip
}

func newConvexPolygon(corners ...Point) convexPolygon {
	sides := make([]halfPlane, len(corners))
	for index, corner := range corners {
		sides[index] = halfPlane{corner, corners[(index+1)%len(corners)].Sub(corner).Normalize()}
	}
	return convexPolygon{NewRect(corners...), sides}
}

func (c convexPolygon) turnsLeftOnly() bool {
	for index, side := range c.sides {
		if side.direction.Cross(c.sides[(index+1)%len(c.sides)].direction) < -1e-9 {
			return false
		}
	}
	return true
}

// Apply returns the part of shape inside c: shape itself if that is all of it, and nil if there is none.
func (c *Clip) Apply(shape *Shape) *Shape {
	var inside *Path
	for _, piece := range c.pieces {
		if !piece.bounds.Intersects(shape.Bounds) {
			continue
		}
		path, transform := shape.Path, shape.Transform
		for _, side := range piece.sides {
			if !side.containsRect(shape.Bounds) {
				path, transform = side.clipPath(path.Transform(transform), shape.Style.Paint != Stroke), Identity
			}
		}
		switch {
		case path == shape.Path:
			return shape
		case inside == nil:
			inside = path
		default:
			inside.Append(path)
		}
	}
	if inside == nil || len(inside.Points) == 0 {
		return nil
	}
	return NewShape(shape.Style, inside)
}

// measureDepth returns the distance of point from the line, which is negative outside h.
func (h halfPlane) measureDepth(point Point) float64 { return h.direction.Cross(point.Sub(h.origin)) }

func (h halfPlane) containsRect(rect Rect) bool {
	outermost := rect.Min
	if h.direction.Y > 0 {
		outermost.X = rect.Max.X
	}
	if h.direction.X < 0 {
		outermost.Y = rect.Max.Y
	}
	return h.measureDepth(outermost) >= 0
}

// clipPath keeps the parts of path inside h. Those of a filled contour are joined along the line, as in the
// Sutherland-Hodgman algorithm.
func (h halfPlane) clipPath(path *Path, isFilled bool) *Path {
	clipped := &Path{}
	var parameters []float64
	for contour := range path.Contours() {
		isStarted := false
		for segment := range contour.Segments() {
			start := 0.0
			parameters = append(h.appendCrossings(parameters[:0], segment), 1)
			for _, end := range parameters {
				if part := segment.slice(start, end); h.measureDepth(part.Evaluate(0.5)) >= 0 {
					if !isStarted || !isFilled && !isCoincident(clipped.Points[len(clipped.Points)-1], part.Points[0]) {
						clipped.MoveTo(part.Points[0])
					}
					clipped.ConnectTo(part.Points[0])
					clipped.appendSegment(part)
					isStarted = true
				}
				start = end
			}
		}
		if isFilled {
			clipped.Close()
		}
	}
	return clipped
}

// appendCrossings appends the parameters at which segment crosses the line, in increasing order.
func (h halfPlane) appendCrossings(parameters []float64, segment Segment) []float64 {
	hasInsidePoint, hasOutsidePoint := false, false
	for _, point := range segment.Points[:segment.Verb+1] {
		depth := h.measureDepth(point)
		hasInsidePoint, hasOutsidePoint = hasInsidePoint || depth > 0, hasOutsidePoint || depth < 0
	}
	if !hasInsidePoint || !hasOutsidePoint {
		return parameters
	}
	if segment.Verb == Line {
		startDepth := h.measureDepth(segment.Points[0])
		return append(parameters, startDepth/(startDepth-h.measureDepth(segment.End())))
	}
	isInside := func(t float64) bool { return h.measureDepth(segment.Evaluate(t)) >= 0 }
	for sample := 0.0; sample < curveSampleCount; sample++ {
		low, high := sample/curveSampleCount, (sample+1)/curveSampleCount
		startsInside := isInside(low)
		if startsInside == isInside(high) {
			continue
		}
		for range bisectionCount {
			if middle := (low + high) / 2; isInside(middle) == startsInside {
				low = middle
			} else {
				high = middle
			}
		}
		parameters = append(parameters, high)
	}
	return parameters
}
