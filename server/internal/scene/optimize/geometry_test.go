package optimize_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/scene/scenetest"
	"cutaway/server/internal/warning"
)

func newCube() *scene.Mesh { return scenetest.NewBox(geom.NewVec3(10, 10, 10)) }

func optimizeScene(t *testing.T, source *scene.Scene) *optimize.Model {
	t.Helper()
	model, err := optimize.Run(t.Context(), source, "Model")
	require.NoError(t, err)
	return model
}

func optimizeNodes(t *testing.T, roots ...*scene.Node) *optimize.Model {
	t.Helper()
	return optimizeScene(t, &scene.Scene{Roots: roots})
}

func optimizeMesh(t *testing.T, mesh *scene.Mesh) *optimize.Geometry {
	t.Helper()
	return optimizeNodes(t, &scene.Node{Mesh: mesh}).Instances[0].Geometry
}

func requireRefusal(t *testing.T, expected failure.Code, roots ...*scene.Node) {
	t.Helper()
	_, err := optimize.Run(t.Context(), &scene.Scene{Roots: roots}, "Model")
	importertest.RequireFailure(t, expected, err)
}

func assertNormalsFaceOutwards(t *testing.T, geometry *optimize.Geometry) {
	t.Helper()
	for triangle := range slices.Chunk(geometry.Indices, 3) {
		first := geometry.Positions[triangle[0]].Float64()
		second, third := geometry.Positions[triangle[1]].Float64(), geometry.Positions[triangle[2]].Float64()
		assert.Positive(t, second.Sub(first).Cross(third.Sub(first)).Dot(first), "winding")
		assert.Positive(t, geometry.Normals[triangle[0]].Float64().Dot(first), "normal")
	}
}

func TestCubeHasTwelveFeatureEdges(t *testing.T) {
	assert.Len(t, optimizeMesh(t, newCube()).EdgeIndices, 2*12)
}

func TestCylinderIsOutlinedOnlyAtItsRims(t *testing.T) {
	assert.Len(t, optimizeMesh(t, scenetest.NewCylinder(5, 10, 16)).EdgeIndices, 2*2*16)
}

func TestCylinderWallHasRadialNormals(t *testing.T) {
	geometry := optimizeMesh(t, scenetest.NewCylinder(5, 10, 16))

	radialCount := 0
	for index, position := range geometry.Positions {
		radial := geom.NewVec3(position.X, position.Y, 0).Normalize()
		if geometry.Normals[index].Float64().Dot(radial) > 0.9999 {
			radialCount++
		}
	}
	assert.Equal(t, 2*16, radialCount)
}

func TestNormalsOfTheFileAreKept(t *testing.T) {
	normal := geom.NewVec3(0, 3, 4)
	mesh := &scene.Mesh{Primitives: newCube().Primitives[5:]}
	mesh.Primitives[0].Normals = slices.Repeat([]geom.Vec3{normal}, 4)

	assert.Equal(t, normal.Normalize().Float32(), optimizeMesh(t, mesh).Normals[0])
}

func TestWindingFollowsTheNormalsOfTheFile(t *testing.T) {
	mesh := newCube()
	mesh.Primitives[5].Normals = slices.Repeat([]geom.Vec3{{Z: 1}}, 4)
	slices.Reverse(mesh.Primitives[5].Indices)

	assertNormalsFaceOutwards(t, optimizeMesh(t, mesh))
}

func TestInsideOutSolidIsReversed(t *testing.T) {
	mesh := newCube()
	for _, primitive := range mesh.Primitives {
		slices.Reverse(primitive.Indices)
	}

	assertNormalsFaceOutwards(t, optimizeMesh(t, mesh))
}

func TestClosedFlag(t *testing.T) {
	cracked := newCube()
	for index := range cracked.Primitives[5].Positions {
		cracked.Primitives[5].Positions[index].Z += 0.002
	}
	doubleSided := &scene.Mesh{Primitives: newCube().Primitives[:1]}
	doubleSided.Primitives[0].AppendFan([]uint32{0, 3, 2, 1})

	for name, testCase := range map[string]struct {
		mesh     *scene.Mesh
		expected bool
	}{
		"watertight cube":            {newCube(), true},
		"cube with a hairline crack": {cracked, true},
		"box without a lid":          {&scene.Mesh{Primitives: newCube().Primitives[:5]}, false},
		"double-sided sheet":         {doubleSided, false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, optimizeMesh(t, testCase.mesh).Closed)
		})
	}
}

func TestTranslatedCopiesShareOneGeometry(t *testing.T) {
	moved := newCube()
	for _, primitive := range moved.Primitives {
		for index := range primitive.Positions {
			primitive.Positions[index].X += 25
		}
	}

	model := optimizeNodes(t, &scene.Node{Mesh: newCube()}, &scene.Node{Mesh: moved})

	assert.Same(t, model.Instances[0].Geometry, model.Instances[1].Geometry)
	assert.Equal(t, geom.NewVec3(35, 10, 10), model.Bounds.Size())
}

func TestInvalidCoordinatesAreLeftOutWithAWarning(t *testing.T) {
	mesh := newCube()
	mesh.Primitives[0].Positions[1].X = math.NaN()

	model := optimizeNodes(t, &scene.Node{Mesh: mesh})

	assert.Equal(t, 11, model.TriangleCount)
	assert.Equal(t, warning.List{{Code: warning.GeometrySkipped, Detail: "Left out 1 triangle with invalid coordinates."}}, model.Warnings)
}

func TestAllZeroPositionsAreNoGeometry(t *testing.T) {
	requireRefusal(t, failure.NoGeometry, &scene.Node{Mesh: scenetest.NewBox(geom.Vec3{})})
}

func TestEmptySceneIsNoGeometry(t *testing.T) {
	requireRefusal(t, failure.NoGeometry, &scene.Node{Name: "Empty", Mesh: &scene.Mesh{}})
}

func TestIndexOutOfRangeIsCorrupt(t *testing.T) {
	mesh := newCube()
	mesh.Primitives[0].Indices[0] = 4

	requireRefusal(t, failure.FileCorrupt, &scene.Node{Mesh: mesh})
}

func TestRandomTrianglesGetUnitNormals(t *testing.T) {
	random := rand.New(rand.NewPCG(4, 4))
	for range 200 {
		mesh := newCube()
		var primitive scene.Primitive
		for range 12 {
			primitive.Positions = append(primitive.Positions, geom.NewVec3(random.IntN(3), random.IntN(3), random.IntN(3)).Scale(5))
		}
		for range 3 * 30 {
			primitive.Indices = append(primitive.Indices, random.Uint32N(12))
		}
		mesh.Primitives = append(mesh.Primitives, primitive)

		for _, normal := range optimizeMesh(t, mesh).Normals {
			require.InDelta(t, 1, normal.Float64().Length(), 1e-6)
		}
	}
}
