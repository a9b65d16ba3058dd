package drawing

import (
	"iter"
	"math"
	"slices"
)

// Verb is a path command. The value of Line, Quadratic and Cubic is their degree, which is also their point count.
type Verb uint8

// The verbs. Move takes one point, and Close none.
const (
	Move Verb = iota
	Line
	Quadratic
	Cubic
	Close
)

// CountPoints returns the number of points that v takes.
func (v Verb) CountPoints() int { return [...]int{1, 1, 2, 3, 0}[v] }

// Path is a list of contours, each of which starts with Move. Curves stay Bézier curves, so they are smooth at any zoom.
type Path struct {
	Verbs  []Verb
	Points []Point
}

// NewPolyline returns the open contour through points.
func NewPolyline(points ...Point) *Path {
	verbs := make([]Verb, len(points), len(points)+1)
	for index := 1; index < len(verbs); index++ {
		verbs[index] = Line
	}
	return &Path{Verbs: verbs, Points: slices.Clip(points)}
}

// NewPolygon returns the closed contour through points.
func NewPolygon(points ...Point) *Path {
	path := NewPolyline(points...)
	path.Close()
	return path
}

// MoveTo starts a contour.
func (p *Path) MoveTo(point Point) { p.AppendVerb(Move, point) }

// LineTo continues the current contour.
func (p *Path) LineTo(point Point) { p.AppendVerb(Line, point) }

// AppendVerb adds a command with its points.
func (p *Path) AppendVerb(verb Verb, points ...Point) {
	p.Verbs, p.Points = append(p.Verbs, verb), append(p.Points, points...)
}

// ConnectTo continues an open contour to point unless it already ends there, and otherwise starts one at point.
func (p *Path) ConnectTo(point Point) {
	if !p.isOpen() {
		p.MoveTo(point)
	} else if !isCoincident(p.Points[len(p.Points)-1], point) {
		p.LineTo(point)
	}
}

// Close closes the current contour, if there is an open one.
func (p *Path) Close() {
	if p.isOpen() {
		p.AppendVerb(Close)
	}
}

func (p *Path) isOpen() bool { return len(p.Verbs) > 0 && p.Verbs[len(p.Verbs)-1] != Close }

// isCoincident reports whether two points differ only by rounding.
func isCoincident(first, second Point) bool {
	return math.Abs(first.X-second.X)+math.Abs(first.Y-second.Y) <= 1e-12*(math.Abs(first.X)+math.Abs(first.Y))
}

// Append adds the contours of other.
func (p *Path) Append(other *Path) {
	p.Verbs, p.Points = append(p.Verbs, other.Verbs...), append(p.Points, other.Points...)
}

// Connect continues the current contour with the segments of other.
func (p *Path) Connect(other *Path) {
	for segment := range other.Segments() {
		p.ConnectTo(segment.Points[0])
		p.appendSegment(segment)
	}
}

func (p *Path) appendSegment(segment Segment) {
	p.AppendVerb(segment.Verb, segment.Points[1:segment.Verb+1]...)
}

// Transform returns the transformed path, which may share memory with p.
func (p *Path) Transform(transform Affine) *Path {
	if transform == Identity {
		return p
	}
	points := make([]Point, len(p.Points))
	for index, point := range p.Points {
		points[index] = transform.TransformPoint(point)
	}
	return &Path{Verbs: slices.Clip(p.Verbs), Points: points}
}

// CalculateBounds returns the bounds of the transformed points, control points included.
func (p *Path) CalculateBounds(transform Affine) Rect {
	bounds := EmptyRect
	for _, point := range p.Points {
		point = transform.TransformPoint(point)
		bounds = bounds.Union(Rect{point, point})
	}
	return bounds
}

// Contours yields each contour as a path that shares memory with p.
func (p *Path) Contours() iter.Seq[Path] {
	return func(yield func(Path) bool) {
		firstVerb, firstPoint, pointCount := 0, 0, 0
		for index, verb := range p.Verbs {
			pointCount += verb.CountPoints()
			if end := index + 1; end == len(p.Verbs) || p.Verbs[end] == Move {
				if !yield(Path{p.Verbs[firstVerb:end:end], p.Points[firstPoint:pointCount:pointCount]}) {
					return
				}
				firstVerb, firstPoint = end, pointCount
			}
		}
	}
}

// Segments yields each line and curve, including the lines that Close implies.
func (p *Path) Segments() iter.Seq[Segment] {
	return func(yield func(Segment) bool) {
		var start Point
		offset := 0
		for _, verb := range p.Verbs {
			segment := Segment{Verb: verb}
			switch verb {
			case Move:
				start = p.Points[offset]
			case Close:
				segment = Segment{Verb: Line, Points: [4]Point{p.Points[offset-1], start}}
			default:
				copy(segment.Points[:verb+1], p.Points[offset-1:])
			}
			offset += verb.CountPoints()
			isEmpty := verb == Move || verb == Close && isCoincident(segment.Points[0], start)
			if !isEmpty && !yield(segment) {
				return
			}
		}
	}
}

// Reverse returns a copy in which each contour runs the other way.
func (p *Path) Reverse() *Path {
	reversed := &Path{Verbs: slices.Clone(p.Verbs), Points: slices.Clone(p.Points)}
	for contour := range reversed.Contours() {
		slices.Reverse(contour.Points)
		if contour.isOpen() {
			slices.Reverse(contour.Verbs[1:])
		} else {
			slices.Reverse(contour.Verbs[1 : len(contour.Verbs)-1])
		}
	}
	return reversed
}

// Flatten returns a path of one contour as a polyline that deviates from it by at most relativeTolerance of its size.
// A closed contour repeats its first point.
func (p *Path) Flatten(relativeTolerance float64) []Point {
	tolerance := p.CalculateBounds(Identity).LongSide() * relativeTolerance
	points := slices.Clone(p.Points[:min(len(p.Points), 1)])
	for segment := range p.Segments() {
		points = segment.AppendFlattened(points, tolerance)
	}
	return points
}
