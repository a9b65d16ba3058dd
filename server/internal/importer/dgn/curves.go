package dgn

import (
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// splineAxis is one parameter direction of a B-spline. Its parameter runs from 0 to 1.
type splineAxis struct {
	degree     int
	isPeriodic bool
}

func newSplineAxis(flags, periodicFlag uint16) splineAxis {
	return splineAxis{degree: int(flags&15) + 1, isPeriodic: flags&periodicFlag != 0}
}

// countInteriorKnots returns the number of knots that a file stores, unless they are uniform.
func (a splineAxis) countInteriorKnots(poleCount int) int {
	if a.isPeriodic {
		return max(poleCount-1, 0)
	}
	return max(poleCount-a.degree-1, 0)
}

// expand returns the full knot vector, and the index of the stored pole for each control point. poleCount is positive.
func (a splineAxis) expand(poleCount int, storedKnots []float64) (knots []float64, poleIndices []int) {
	interior := make([]float64, a.countInteriorKnots(poleCount))
	if copy(interior, storedKnots) < len(interior) {
		for index := range interior {
			interior[index] = float64(index+1) / float64(len(interior)+1)
		}
	}
	firstPole := 0
	if a.isPeriodic {
		period := append([]float64{0}, interior...)
		for index := -a.degree; index <= poleCount+a.degree; index++ {
			position := (index%poleCount + poleCount) % poleCount
			knots = append(knots, period[position]+float64((index-position)/poleCount))
		}
		// A circle is stored with a multiple knot at its seam, and with its first pole on that seam.
		if len(interior) > 0 && interior[0] < 1e-8 {
			firstPole = poleCount - (a.degree+1)/2%poleCount
		}
	} else {
		knots = slices.Concat(make([]float64, a.degree+1), interior, slices.Repeat([]float64{1}, a.degree+1))
	}
	for index := range len(knots) - a.degree - 1 {
		poleIndices = append(poleIndices, (firstPole+index)%poleCount)
	}
	return knots, poleIndices
}

// joinComponents concatenates the points and the values of the components of one type.
func (e *element) joinComponents(elementType int) (points []geom.Vec3, values []float64) {
	for _, child := range e.listChildren(elementType) {
		points, values = append(points, child.points...), append(values, child.values...)
	}
	return points, values
}

// projectCurve returns a curve element, transformed and seen from above. It is empty for any other element.
func projectCurve(source *element, transform geom.Matrix) *drawing.Path {
	path, points := &drawing.Path{}, drawing.ProjectPoints(source.points, transform)
	switch source.elementType {
	case lineType, lineStringType, shapeType:
		path = drawing.NewPolyline(points...)
	case curveType:
		// The first two and the last two points only set the direction of the ends.
		if last := len(points) - 3; last > 2 {
			path = drawing.InterpolatePoints(points[2:last+1], points[3].Sub(points[1]), points[last+1].Sub(points[last-1]))
		}
	case pointStringType:
		for _, point := range points {
			path.Append(drawing.NewPolyline(point, point))
		}
	case arcType, ellipseType:
		path = drawing.NewArc(drawing.ProjectMatrix(transform.Multiply(source.frame)), source.startAngle, source.sweepAngle)
	case splineCurveType:
		path = projectSpline(source, transform)
	case multilineType:
		for _, offset := range source.values {
			path.Append(offsetPolyline(points, offset*transform.XAxis.Length()))
		}
	case complexChainType, complexShapeType:
		var edges []*drawing.Path
		for _, child := range source.children {
			if edge := projectCurve(child, transform); len(edge.Points) > 1 {
				edges = append(edges, edge)
			}
		}
		path = drawing.JoinEdges(edges)
	}
	if source.isClosed() {
		path.Close()
	}
	return path
}

func projectSpline(source *element, transform geom.Matrix) *drawing.Path {
	poles, _ := source.joinComponents(polesType)
	_, storedKnots := source.joinComponents(knotsType)
	_, weights := source.joinComponents(weightsType)
	if len(poles) == 0 {
		return &drawing.Path{}
	}
	knots, poleIndices := source.splineAxes[0].expand(len(poles), storedKnots)
	spline, points := drawing.Spline{Degree: source.splineAxes[0].degree, Knots: knots}, drawing.ProjectPoints(poles, transform)
	for _, index := range poleIndices {
		if spline.ControlPoints = append(spline.ControlPoints, points[index]); index < len(weights) {
			spline.Weights = append(spline.Weights, weights[index])
		}
	}
	return spline.ToPath()
}

// offsetPolyline returns the mitred polyline at distance to the left of points.
func offsetPolyline(points []drawing.Point, distance float64) *drawing.Path {
	path := &drawing.Path{}
	for index, point := range points {
		before, after := point.Sub(points[max(index-1, 0)]).Normalize(), points[min(index+1, len(points)-1)].Sub(point).Normalize()
		path.ConnectTo(point.Add(before.Add(after).Perpendicular().Scale(distance / max(1+before.Dot(after), 0.1))))
	}
	return path
}
