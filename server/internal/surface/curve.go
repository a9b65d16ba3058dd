package surface

import (
	"fmt"
	"math"
	"sort"

	"cutaway/server/internal/geom"
)

// Curve is a parametric curve in space.
type Curve interface {
	Evaluate(parameter float64) geom.Vec3
}

// Line is Origin + parameter * Direction.
type Line struct{ Origin, Direction geom.Vec3 }

// Evaluate implements Curve.
func (l Line) Evaluate(parameter float64) geom.Vec3 {
	return l.Origin.Add(l.Direction.Scale(parameter))
}

// Ellipse is a circle or an ellipse by angle in radians. The lengths of its axes are its radii.
type Ellipse struct{ Center, XAxis, YAxis geom.Vec3 }

// Evaluate implements Curve.
func (e Ellipse) Evaluate(angle float64) geom.Vec3 {
	sine, cosine := math.Sincos(angle)
	return e.Center.Add(e.XAxis.Scale(cosine)).Add(e.YAxis.Scale(sine))
}

// Helix is a circle that advances as it turns.
type Helix struct {
	Circle           Ellipse
	AdvancePerRadian geom.Vec3
}

// Evaluate implements Curve.
func (h Helix) Evaluate(angle float64) geom.Vec3 {
	return h.Circle.Evaluate(angle).Add(h.AdvancePerRadian.Scale(angle))
}

// Segment maps the parameters 0 to 1 onto the range from Start to End of Curve.
type Segment struct {
	Curve      Curve
	Start, End float64
}

// Evaluate implements Curve.
func (s Segment) Evaluate(fraction float64) geom.Vec3 {
	return s.Curve.Evaluate(s.Start + fraction*(s.End-s.Start))
}

// OffsetCurve is Base moved by Distance along the cross product of its tangent and Reference.
type OffsetCurve struct {
	Base      Curve
	Reference geom.Vec3
	Distance  float64
}

// Evaluate implements Curve.
func (o OffsetCurve) Evaluate(parameter float64) geom.Vec3 {
	tangent := o.Base.Evaluate(parameter + derivativeStep).Sub(o.Base.Evaluate(parameter - derivativeStep))
	return o.Base.Evaluate(parameter).Add(tangent.Cross(o.Reference).Normalize().Scale(o.Distance))
}

type hermiteCurve struct {
	parameters       []float64
	points, tangents []geom.Vec3
}

// NewHermiteCurve returns the cubic spline that has the given point and derivative at each ascending parameter.
func NewHermiteCurve(parameters []float64, points, tangents []geom.Vec3) (Curve, error) {
	if len(parameters) < 2 || len(points) != len(parameters) || len(tangents) != len(parameters) {
		return nil, fmt.Errorf("spline has %d parameters, %d points and %d tangents", len(parameters), len(points), len(tangents))
	}
	return hermiteCurve{parameters, points, tangents}, nil
}

func (h hermiteCurve) Evaluate(parameter float64) geom.Vec3 {
	index, basis := calculateHermiteBasis(h.parameters, parameter)
	return basis.interpolate(h.points[index], h.tangents[index], h.points[index+1], h.tangents[index+1])
}

// hermiteBasis holds the weights of the start point, start tangent, end point and end tangent of a span.
type hermiteBasis [4]float64

func calculateHermiteBasis(parameters []float64, parameter float64) (spanIndex int, basis hermiteBasis) {
	spanIndex = findSpan(parameters, parameter)
	width := parameters[spanIndex+1] - parameters[spanIndex]
	t := (parameter - parameters[spanIndex]) / width
	return spanIndex, hermiteBasis{(1 + 2*t) * (1 - t) * (1 - t), width * t * (1 - t) * (1 - t), t * t * (3 - 2*t), width * t * t * (t - 1)}
}

func (b hermiteBasis) interpolate(start, startTangent, end, endTangent geom.Vec3) geom.Vec3 {
	return start.Scale(b[0]).Add(startTangent.Scale(b[1])).Add(end.Scale(b[2])).Add(endTangent.Scale(b[3]))
}

// findSpan returns the index of the interval of knots that holds parameter, or of the nearest one.
func findSpan(knots []float64, parameter float64) int {
	return min(max(sort.SearchFloat64s(knots, parameter)-1, 0), len(knots)-2)
}

// maxDegree bounds the cost of evaluating a NURBS curve.
const maxDegree = 25

type nurbsCurve struct {
	degree         int
	knots, weights []float64
	points         []geom.Vec3
}

// NewNURBSCurve returns a rational B-spline. The points are not multiplied by their weights.
func NewNURBSCurve(degree int, knots []float64, points []geom.Vec3, weights []float64) (Curve, error) {
	if degree < 1 || degree > maxDegree || len(points) <= degree || len(weights) != len(points) || len(knots) != len(points)+degree+1 {
		return nil, fmt.Errorf("spline of degree %d has %d knots, %d points and %d weights", degree, len(knots), len(points), len(weights))
	}
	return nurbsCurve{degree, knots, weights, points}, nil
}

func (n nurbsCurve) Evaluate(parameter float64) geom.Vec3 {
	first, basis := calculateBSplineBasis(n.degree, n.knots, parameter)
	var sum geom.Vec3
	weightSum := 0.0
	for index := range n.degree + 1 {
		weight := basis[index] * n.weights[first+index]
		sum = sum.Add(n.points[first+index].Scale(weight))
		weightSum += weight
	}
	return sum.Scale(1 / weightSum)
}
