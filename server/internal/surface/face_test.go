package surface_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/surface"
)

var (
	groundPlane = surface.Plane{XAxis: xAxis, YAxis: yAxis}
	unitSphere  = surface.Revolved{Frame: geom.Identity(), Profile: surface.Ellipse{XAxis: xAxis, YAxis: zAxis}}
)

func buildRectangle(carrier surface.Surface, minU, minV, maxU, maxV float64, stepCount int) []surface.Vertex {
	corners := []surface.UV{{U: minU, V: minV}, {U: maxU, V: minV}, {U: maxU, V: maxV}, {U: minU, V: maxV}}
	var loop []surface.Vertex
	for index, corner := range corners {
		for step := range stepCount {
			uv := corner.Lerp(corners[(index+1)%4], float64(step)/float64(stepCount))
			loop = append(loop, surface.Vertex{UV: uv, Position: carrier.Evaluate(uv)})
		}
	}
	return loop
}

func mustTriangulate(t *testing.T, carrier surface.Surface, loops ...[]surface.Vertex) scene.Primitive {
	t.Helper()
	primitive, err := surface.Triangulate(surface.Face{Surface: carrier, Loops: loops})
	require.NoError(t, err)
	return primitive
}

// calculateArea counts a triangle as negative if it is wound against its normals.
func calculateArea(primitive scene.Primitive) float64 {
	area := 0.0
	for triangle := range slices.Chunk(primitive.Indices, 3) {
		origin := primitive.Positions[triangle[0]]
		cross := primitive.Positions[triangle[1]].Sub(origin).Cross(primitive.Positions[triangle[2]].Sub(origin))
		area += math.Copysign(cross.Length()/2, cross.Dot(primitive.Normals[triangle[0]]))
	}
	return area
}

func TestNestedLoopsAlternateBetweenHolesAndIslands(t *testing.T) {
	island, hole := buildRectangle(groundPlane, 4, 4, 6, 6, 1), buildRectangle(groundPlane, 2, 2, 8, 8, 1)
	primitive := mustTriangulate(t, groundPlane, island, buildRectangle(groundPlane, 0, 0, 10, 10, 1), hole)
	require.InDelta(t, 100-36+4, calculateArea(primitive), 1e-9)
}

func TestReversedFacePointsToTheBack(t *testing.T) {
	loops := [][]surface.Vertex{buildRectangle(groundPlane, 0, 0, 1, 1, 1)}
	primitive, err := surface.Triangulate(surface.Face{Surface: groundPlane, Loops: loops, Reversed: true})
	require.NoError(t, err)
	requireNear(t, zAxis.Scale(-1), primitive.Normals[0])
	require.InDelta(t, 1, calculateArea(primitive), 1e-9)
}

func TestHemisphereGetsInteriorPoints(t *testing.T) {
	primitive := mustTriangulate(t, unitSphere, buildRectangle(unitSphere, 0, -math.Pi/2, math.Pi, math.Pi/2, 12))
	require.InEpsilon(t, 2*math.Pi, calculateArea(primitive), 0.02)
	require.Less(t, len(primitive.Indices)/3, 600)
}

func TestPiercedCylindersKeepTheirArea(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 50 {
		radius, height := 0.1+10*random.Float64(), 0.5+50*random.Float64()
		cylinder := surface.NewCylinder(geom.Identity(), radius)
		outline, hole := buildRectangle(cylinder, 0, 0, 3, height, 16), buildRectangle(cylinder, 1, height/4, 2, height/2, 6)
		require.InEpsilon(t, radius*height*(3-0.25), calculateArea(mustTriangulate(t, cylinder, outline, hole)), 0.02)
	}
}

func TestMitredPipeNeedsNoInteriorPoints(t *testing.T) {
	pipe := surface.NewCylinder(geom.Identity(), 1)
	var loop []surface.Vertex
	for step := range 18 {
		uv := surface.UV{U: float64(min(step, 17-step)) * math.Pi / 8}
		uv.V = float64(step/9)*100 + math.Sin(uv.U)
		loop = append(loop, surface.Vertex{UV: uv, Position: pipe.Evaluate(uv)})
	}
	require.Len(t, mustTriangulate(t, pipe, loop).Positions, len(loop))
}

func TestFaceWithoutAreaIsAnError(t *testing.T) {
	_, err := surface.Triangulate(surface.Face{Surface: groundPlane, Loops: [][]surface.Vertex{buildRectangle(groundPlane, 0, 0, 1, 0, 1)}})
	require.ErrorIs(t, err, surface.ErrNoArea)
}

func FuzzTriangulate(f *testing.F) {
	f.Add([]byte{0, 0, 90, 0, 90, 60, 0, 60}, []byte{20, 20, 40, 20, 30, 40})
	f.Fuzz(func(t *testing.T, outline, hole []byte) {
		face := surface.Face{Surface: unitSphere, Loops: make([][]surface.Vertex, 2)}
		for loopIndex, data := range [][]byte{outline, hole} {
			for index := 1; index < min(len(data), 128); index += 2 {
				uv := surface.UV{U: float64(data[index-1]) / 40, V: float64(data[index]) / 40}
				face.Loops[loopIndex] = append(face.Loops[loopIndex], surface.Vertex{UV: uv, Position: unitSphere.Evaluate(uv)})
			}
		}
		if primitive, err := surface.Triangulate(face); err == nil {
			require.NoError(t, primitive.Validate())
		}
	})
}
