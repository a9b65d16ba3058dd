package geom_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
)

func generateVector(random *rand.Rand) geom.Vec3 {
	return geom.NewVec3(random.NormFloat64(), random.NormFloat64(), random.NormFloat64())
}

func generateMatrix(random *rand.Rand) geom.Matrix {
	return geom.Matrix{
		XAxis: generateVector(random), YAxis: generateVector(random), ZAxis: generateVector(random),
		Origin: generateVector(random),
	}
}

func requireNear(t *testing.T, expected, actual geom.Vec3) {
	t.Helper()
	require.InDelta(t, 0, expected.Sub(actual).Length(), 1e-8, "expected %v, actual %v", expected, actual)
}

func TestRotationIsRightHanded(t *testing.T) {
	requireNear(t, geom.Vec3{Y: 1}, geom.NewRotation(geom.Vec3{Z: 2}, math.Pi/2).TransformPoint(geom.Vec3{X: 1}))
}

func TestMultiplyAppliesInnerTransformFirst(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 100 {
		outer, inner, point := generateMatrix(random), generateMatrix(random), generateVector(random)
		requireNear(t, outer.TransformPoint(inner.TransformPoint(point)), outer.Multiply(inner).TransformPoint(point))
	}
}

func TestInverseUndoesTransform(t *testing.T) {
	random := rand.New(rand.NewPCG(2, 2))
	for range 100 {
		matrix, point := generateMatrix(random), generateVector(random)
		inverse, ok := matrix.Invert()
		require.True(t, ok)
		requireNear(t, point, inverse.TransformPoint(matrix.TransformPoint(point)))
	}
}

func TestSingularMatrixHasNoInverse(t *testing.T) {
	_, ok := geom.NewScale(geom.NewVec3(1, 1, 0)).Invert()
	assert.False(t, ok)
}

func TestNormalMatrixKeepsVectorsOnTheirSideOfASurface(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 3))
	for range 100 {
		matrix, normal, vector := generateMatrix(random), generateVector(random), generateVector(random)
		actual := matrix.NormalMatrix().TransformVector(normal).Dot(matrix.TransformVector(vector))
		require.Equal(t, normal.Dot(vector) > 0, actual > 0)
	}
}
