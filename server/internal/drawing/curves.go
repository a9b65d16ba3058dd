package drawing

import (
	"math"
	"slices"

	"cutaway/server/internal/geom"
)

const (
	// maxArcPieceAngle keeps a cubic within 0.003% of the radius of the arc that it stands for.
	maxArcPieceAngle = math.Pi / 3
	maxSplineDegree  = 25
	// inexactSpanPieceCount is the number of cubics for a knot span that is rational or of a higher degree.
	inexactSpanPieceCount = 4
)

// AppendArc connects the path to an arc of the unit circle, transformed by frame. Angles are in radians.
func (p *Path) AppendArc(frame Affine, startAngle, sweepAngle float64) {
	sweepAngle = max(-2*math.Pi, min(sweepAngle, 2*math.Pi))
	pieceCount := math.Ceil(math.Abs(sweepAngle)/maxArcPieceAngle - 1e-9)
	handleLength := 4.0 / 3 * math.Tan(sweepAngle/pieceCount/4)
	start := NewDirection(startAngle)
	p.ConnectTo(frame.TransformPoint(start))
	for piece := 1.0; piece <= pieceCount; piece++ {
		end := NewDirection(startAngle + sweepAngle*piece/pieceCount)
		p.AppendVerb(Cubic,
			frame.TransformPoint(start.Add(start.Perpendicular().Scale(handleLength))),
			frame.TransformPoint(end.Sub(end.Perpendicular().Scale(handleLength))),
			frame.TransformPoint(end))
		start = end
	}
}

// NewArc returns an arc of the unit circle, transformed by frame. A full turn is closed.
func NewArc(frame Affine, startAngle, sweepAngle float64) *Path {
	path := &Path{}
	path.AppendArc(frame, startAngle, sweepAngle)
	if math.Abs(sweepAngle) > 2*math.Pi-1e-9 {
		path.Close()
	}
	return path
}

// NewCircle returns a counter-clockwise circle.
func NewCircle(center Point, radius float64) *Path {
	return NewArc(NewFrame(center, Point{X: radius}), 0, 2*math.Pi)
}

// AppendBulge connects the path to the arc from start to end. bulge is the tangent of a quarter of its
// counter-clockwise angle, so 0 gives a line.
func (p *Path) AppendBulge(start, end Point, bulge float64) {
	p.ConnectTo(start)
	if math.Abs(bulge) < 1e-7 || start == end {
		p.LineTo(end)
		return
	}
	center := start.Lerp(end, 0.5).Add(end.Sub(start).Perpendicular().Scale((1/bulge - bulge) / 4))
	arc := NewArc(NewFrame(center, start.Sub(center)), 0, 4*math.Atan(bulge))
	arc.Points[len(arc.Points)-1] = end
	for segment := range arc.Segments() {
		p.appendSegment(segment)
	}
}

// appendSampledCurve connects the path to the cubic through four evenly spaced samples of evaluate.
func (p *Path) appendSampledCurve(evaluate func(t float64) Point, start, end float64) {
	origin, last := evaluate(start), evaluate(end)
	first, second, chord := evaluate((2*start+end)/3).Sub(origin), evaluate((start+2*end)/3).Sub(origin), last.Sub(origin)
	p.ConnectTo(origin)
	p.AppendVerb(Cubic,
		origin.Add(first.Scale(3).Sub(second.Scale(1.5)).Add(chord.Scale(1.0/3))),
		origin.Add(second.Scale(3).Sub(first.Scale(1.5)).Sub(chord.Scale(5.0/6))),
		last)
}

// Spline is a NURBS curve.
type Spline struct {
	Degree        int
	ControlPoints []Point
	// Weights is empty for a polynomial curve.
	Weights []float64
	// Knots that do not suit the control points are replaced by uniform, clamped ones.
	Knots []float64
}

// ToPath returns the curve as cubics. They are exact for a polynomial curve of degree 3 or less.
func (s Spline) ToPath() *Path {
	pointCount := len(s.ControlPoints)
	s.Degree = min(s.Degree, pointCount-1, maxSplineDegree)
	if s.Degree <= 1 {
		return NewPolyline(s.ControlPoints...)
	}
	if len(s.Knots) != pointCount+s.Degree+1 || !slices.IsSorted(s.Knots) {
		s.Knots = make([]float64, pointCount+s.Degree+1)
		for index := range s.Knots {
			s.Knots[index] = float64(min(max(index, s.Degree), pointCount))
		}
	}
	if len(s.Weights) != pointCount {
		s.Weights = slices.Repeat([]float64{1}, pointCount)
	}
	pieceCount := 1.0
	if s.Degree > 3 || slices.Min(s.Weights) != slices.Max(s.Weights) {
		pieceCount = inexactSpanPieceCount
	}
	path := &Path{}
	for span := s.Degree; span < pointCount; span++ {
		start, step := s.Knots[span], (s.Knots[span+1]-s.Knots[span])/pieceCount
		for piece := 0.0; piece < pieceCount && step > 0; piece++ {
			path.appendSampledCurve(func(t float64) Point { return s.evaluate(span, t) }, start+piece*step, start+(piece+1)*step)
		}
	}
	return path
}

// evaluate returns the point at t, which lies in the knot span that starts at Knots[span].
func (s Spline) evaluate(span int, t float64) Point {
	var basis [maxSplineDegree + 1]float64
	first := span - s.Degree
	geom.CalculateBSplineBasis(basis[:s.Degree+1], s.Knots, first, t)
	var sum Point
	weightSum := 0.0
	for index := range s.Degree + 1 {
		weight := basis[index] * s.Weights[first+index]
		sum = sum.Add(s.ControlPoints[first+index].Scale(weight))
		weightSum += weight
	}
	return sum.Scale(1 / weightSum)
}

// InterpolatePoints returns the cubic spline through points, parameterized by chord length. An end whose tangent is
// the zero vector has no curvature.
func InterpolatePoints(points []Point, startTangent, endTangent Point) *Path {
	points = slices.Compact(slices.Clone(points))
	last := len(points) - 1
	if last < 1 {
		return NewPolyline(points...)
	}
	getChord := func(index int) Point { return points[index+1].Sub(points[index]) }
	// The derivatives solve a tridiagonal system: forward elimination, then back substitution.
	derivatives, upperFactors := make([]Point, last+1), make([]float64, last+1)
	derivatives[0] = startTangent.Normalize()
	if startTangent == (Point{}) {
		derivatives[0], upperFactors[0] = getChord(0).Normalize().Scale(1.5), 0.5
	}
	for index := 1; index < last; index++ {
		before, after := getChord(index-1).Length(), getChord(index).Length()
		rightSide := getChord(index - 1).Scale(3 * after / before).Add(getChord(index).Scale(3 * before / after))
		pivot := 2*(before+after) - after*upperFactors[index-1]
		derivatives[index], upperFactors[index] = rightSide.Sub(derivatives[index-1].Scale(after)).Scale(1/pivot), before/pivot
	}
	derivatives[last] = endTangent.Normalize()
	if endTangent == (Point{}) {
		derivatives[last] = getChord(last - 1).Normalize().Scale(3).Sub(derivatives[last-1]).Scale(1 / (2 - upperFactors[last-1]))
	}
	for index := last - 1; index >= 0; index-- {
		derivatives[index] = derivatives[index].Sub(derivatives[index+1].Scale(upperFactors[index]))
	}

	path := NewPolyline(points[0])
	for index := range last {
		handleLength, end := getChord(index).Length()/3, points[index+1]
		path.AppendVerb(Cubic, points[index].Add(derivatives[index].Scale(handleLength)), end.Sub(derivatives[index+1].Scale(handleLength)), end)
	}
	return path
}
