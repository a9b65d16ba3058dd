package surface_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/surface"
)

func TestCalculateSplineTangentsReproducesACubic(t *testing.T) {
	parameters := []float64{0, 0.5, 2, 3, 7}
	var points, expected []geom.Vec3
	for _, x := range parameters {
		points, expected = append(points, geom.NewVec3(x, x*x, x*x*x)), append(expected, geom.NewVec3(1, 2*x, 3*x*x))
	}
	actual := surface.CalculateSplineTangents(parameters, points, expected[0], expected[4])
	for index := range expected {
		require.InDelta(t, 0, actual[index].Sub(expected[index]).Length(), 1e-9)
	}
}

func TestNURBSSurfaceRepresentsACylinderExactly(t *testing.T) {
	const weight = math.Sqrt2 / 2
	points := []geom.Vec3{{X: 1}, {X: 1, Z: 2}, {X: 1, Y: 1}, {X: 1, Y: 1, Z: 2}, {Y: 1}, {Y: 1, Z: 2}}
	knots := [2][]float64{{0, 0, 0, 1, 1, 1}, {0, 0, 1, 1}}
	cylinder, err := surface.NewNURBSSurface([2]int{2, 1}, knots, points, []float64{1, 1, weight, weight, 1, 1})
	require.NoError(t, err)
	for _, parameter := range []float64{0, 0.3, 1} {
		actual := cylinder.Evaluate(surface.UV{U: parameter, V: parameter})
		require.InDelta(t, 1, math.Hypot(actual.X, actual.Y), 1e-12)
		require.InDelta(t, 2*parameter, actual.Z, 1e-12)
	}
}
