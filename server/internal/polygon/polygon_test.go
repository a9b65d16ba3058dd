package polygon_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/polygon"
)

func buildRectangle(x, y, width, height float64) []polygon.Point {
	return []polygon.Point{{X: x, Y: y}, {X: x + width, Y: y}, {X: x + width, Y: y + height}, {X: x, Y: y + height}}
}

func calculateArea(ring ...polygon.Point) float64 {
	area := 0.0
	for index, point := range ring {
		next := ring[(index+1)%len(ring)]
		area += (point.X*next.Y - next.X*point.Y) / 2
	}
	return area
}

// calculateCoveredArea sums unsigned areas, so an overlapping or flipped triangle makes the result too large.
func calculateCoveredArea(outline []polygon.Point, holes ...[]polygon.Point) float64 {
	points := slices.Concat(outline, slices.Concat(holes...))
	area := 0.0
	for triangle := range slices.Chunk(polygon.Triangulate(outline, holes...), 3) {
		area += math.Abs(calculateArea(points[triangle[0]], points[triangle[1]], points[triangle[2]]))
	}
	return area
}

func buildStar(random *rand.Rand, x, y, minRadius, maxRadius float64) []polygon.Point {
	ring := make([]polygon.Point, 8+random.IntN(30))
	for index := range ring {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / float64(len(ring)))
		radius := minRadius + random.Float64()*(maxRadius-minRadius)
		ring[index] = polygon.Point{X: x + radius*cosine, Y: y + radius*sine}
	}
	return ring
}

func TestTriangulateCoversRandomConcavePolygonsWithHoles(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		outline := buildStar(random, 0, 0, 10, 30)
		expected := calculateArea(outline...)
		var holes [][]polygon.Point
		for _, cell := range random.Perm(9)[:random.IntN(10)] {
			hole := buildStar(random, float64(cell%3*4-4), float64(cell/3*4-4), 0.3, 1.9)
			holes, expected = append(holes, hole), expected-calculateArea(hole...)
		}

		require.InDelta(t, expected, calculateCoveredArea(outline, holes...), 1e-6)
	}
}

func TestTriangulateCoversPlatesWithAlignedHoles(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	for range 500 {
		var holes [][]polygon.Point
		for _, cell := range random.Perm(16)[:random.IntN(17)] {
			holes = append(holes, buildRectangle(float64(cell%4*2+1), float64(cell/4*2+1), 1, 1))
		}

		require.InDelta(t, 81-len(holes), calculateCoveredArea(buildRectangle(0, 0, 9, 9), holes...), 1e-9, "%v", holes)
	}
}

func TestTriangulateAcceptsClockwiseRingThatRepeatsItsFirstPoint(t *testing.T) {
	ring := append(buildRectangle(0, 0, 2, 3), polygon.Point{})
	slices.Reverse(ring)

	assert.InDelta(t, 6, calculateCoveredArea(ring), 1e-9)
}

func TestAppendTrianglesKeepsWindingOfConcavePolygonInSpace(t *testing.T) {
	positions := []geom.Vec3{{Y: 2}, {Y: 2, Z: 1}, {Y: 1, Z: 1}, {Y: 1, Z: 2}, {Z: 2}, {}}

	indices := polygon.AppendTriangles(nil, positions, []uint32{0, 1, 2, 3, 4, 5})

	area := 0.0
	for triangle := range slices.Chunk(indices, 3) {
		normal := positions[triangle[1]].Sub(positions[triangle[0]]).Cross(positions[triangle[2]].Sub(positions[triangle[0]]))
		assert.Positive(t, normal.X)
		area += normal.Length() / 2
	}
	assert.InDelta(t, 3, area, 1e-9)
}

func FuzzTriangulate(f *testing.F) {
	f.Add([]byte{0, 0, 9, 0, 9, 9, 0, 9}, []byte{1, 1, 2, 1, 2, 2})
	decodeRing := func(data []byte) []polygon.Point {
		ring := make([]polygon.Point, len(data)/2)
		for index := range ring {
			ring[index] = polygon.Point{X: float64(data[2*index]), Y: float64(data[2*index+1])}
		}
		return ring
	}
	f.Fuzz(func(t *testing.T, outline, hole []byte) {
		for _, index := range polygon.Triangulate(decodeRing(outline), decodeRing(hole)) {
			require.Less(t, index, len(outline)/2+len(hole)/2)
		}
	})
}
