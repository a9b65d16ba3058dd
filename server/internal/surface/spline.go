package surface

import (
	"fmt"

	"cutaway/server/internal/geom"
)

// CalculateSplineTangents returns the derivative at each point of the cubic spline that passes through points at the
// given parameters, has continuous curvature, and has the given derivatives at its ends. It returns nil unless there
// are as many points as parameters, and at least two.
func CalculateSplineTangents(parameters []float64, points []geom.Vec3, startTangent, endTangent geom.Vec3) []geom.Vec3 {
	if len(points) < 2 || len(parameters) != len(points) {
		return nil
	}
	// The conditions form a tridiagonal system, which is solved by elimination and back substitution.
	last := len(points) - 1
	tangents, upperFactors := make([]geom.Vec3, len(points)), make([]float64, len(points))
	tangents[0], tangents[last] = startTangent, endTangent
	for index := 1; index < last; index++ {
		before, after := parameters[index]-parameters[index-1], parameters[index+1]-parameters[index]
		weightedSlopes := points[index].Sub(points[index-1]).Scale(3 * after / before).
			Add(points[index+1].Sub(points[index]).Scale(3 * before / after))
		pivot := 2*(before+after) - after*upperFactors[index-1]
		upperFactors[index] = before / pivot
		tangents[index] = weightedSlopes.Sub(tangents[index-1].Scale(after)).Scale(1 / pivot)
	}
	for index := last - 1; index > 0; index-- {
		tangents[index] = tangents[index].Sub(tangents[index+1].Scale(upperFactors[index]))
	}
	return tangents
}

type nurbsSurface struct {
	degrees [2]int
	knots   [2][]float64
	points  []geom.Vec3
	weights []float64
}

// NewNURBSSurface returns a rational B-spline surface. degrees and knots are for U and then V. In the grid of points,
// which are not multiplied by their weights, V varies fastest.
func NewNURBSSurface(degrees [2]int, knots [2][]float64, points []geom.Vec3, weights []float64) (Surface, error) {
	pointCount := 1
	for direction, degree := range degrees {
		if degree < 1 || degree > maxDegree || len(knots[direction]) < 2*(degree+1) {
			return nil, fmt.Errorf("spline surface of degree %d has %d knots", degree, len(knots[direction]))
		}
		pointCount *= len(knots[direction]) - degree - 1
	}
	if len(points) != pointCount || len(weights) != pointCount {
		return nil, fmt.Errorf("spline surface has %d points and %d weights, expected %d", len(points), len(weights), pointCount)
	}
	return nurbsSurface{degrees, knots, points, weights}, nil
}

func (n nurbsSurface) Evaluate(uv UV) geom.Vec3 {
	firstRow, uBasis := calculateBSplineBasis(n.degrees[0], n.knots[0], uv.U)
	firstColumn, vBasis := calculateBSplineBasis(n.degrees[1], n.knots[1], uv.V)
	columnCount := len(n.knots[1]) - n.degrees[1] - 1
	var sum geom.Vec3
	totalWeight := 0.0
	for row := range n.degrees[0] + 1 {
		for column := range n.degrees[1] + 1 {
			index := (firstRow+row)*columnCount + firstColumn + column
			weight := uBasis[row] * vBasis[column] * n.weights[index]
			sum, totalWeight = sum.Add(n.points[index].Scale(weight)), totalWeight+weight
		}
	}
	return sum.Scale(1 / totalWeight)
}

// calculateBSplineBasis returns the degree+1 basis functions that are not zero at parameter, and the index of the first.
func calculateBSplineBasis(degree int, knots []float64, parameter float64) (firstIndex int, basis [maxDegree + 1]float64) {
	firstIndex = findSpan(knots[degree:len(knots)-degree], parameter)
	geom.CalculateBSplineBasis(basis[:degree+1], knots, firstIndex, parameter)
	return firstIndex, basis
}
