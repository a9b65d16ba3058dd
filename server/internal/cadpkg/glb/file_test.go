package glb_test

import (
	"encoding/binary"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/cadpkg/glb"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/scenetest"
)

func newPart(mesh *scene.Mesh, transform geom.Matrix) *scene.Node {
	return &scene.Node{Name: "Part", Mesh: mesh, Transform: &transform}
}

func newCube(size, x float64) *scene.Node {
	return newPart(scenetest.NewBox(geom.NewVec3(size, size, size)), geom.NewTranslation(geom.Vec3{X: x}))
}

// newRandomTransform rotates, moves and stretches. It mirrors half of the time, and shears a tenth of the time.
func newRandomTransform(random *rand.Rand) geom.Matrix {
	newVector := func() geom.Vec3 {
		return geom.NewVec3(random.NormFloat64(), random.NormFloat64(), random.NormFloat64())
	}
	stretch := geom.NewScale(geom.NewVec3(math.Copysign(1, random.NormFloat64()), 1+random.Float64(), 1+random.Float64()))
	if random.IntN(10) == 0 {
		stretch.ZAxis.X = 0.5
	}
	return geom.NewTranslation(newVector().Scale(30)).Multiply(geom.NewRotation(newVector(), 7*random.Float64())).Multiply(stretch)
}

func TestEveryComponentIsDrawnWhereItIsAndFacesOutwards(t *testing.T) {
	const segmentCount = 24
	cylinder := scenetest.NewCylinder(5, 20, segmentCount)
	cylinderVolume := 20 * segmentCount * 25 * math.Sin(2*math.Pi/segmentCount) / 2
	for seed := range uint64(12) {
		random := rand.New(rand.NewPCG(seed, 0))
		var nodes []*scene.Node
		for range 2 + 10*seed {
			nodes = append(nodes, newPart(cylinder, newRandomTransform(random)))
		}
		model := optimizeNodes(t, nodes...)

		components := encodeAndDecode(t, model).drawComponents(len(model.Components))

		for _, instance := range model.Instances {
			expected, actual := model.Components[instance.ComponentIndex], components[instance.ComponentIndex]
			require.Less(t, actual.bounds.Min.Sub(expected.Bounds.Min).Length(), 0.01, "seed %d", seed)
			require.Less(t, actual.bounds.Max.Sub(expected.Bounds.Max).Length(), 0.01, "seed %d", seed)
			require.InEpsilon(t, cylinderVolume*math.Abs(instance.Transform.Determinant()), actual.volume, 0.002, "seed %d", seed)
			require.Zero(t, actual.inwardNormalCount, "seed %d", seed)
		}
	}
}

func TestRepeatedGeometryIsStoredOncePerHandedness(t *testing.T) {
	cylinder := scenetest.NewCylinder(5, 20, 32)
	var nodes []*scene.Node
	for index := range 200 {
		mirror := geom.NewScale(geom.NewVec3(1, 1-2*(index%2), 1))
		nodes = append(nodes, newPart(cylinder, geom.NewTranslation(geom.NewVec3(index, 0, 0)).Multiply(mirror)))
	}
	model := optimizeNodes(t, nodes...)

	file := encodeAndDecode(t, model)

	require.Len(t, file.Meshes, 2)
	for _, mesh := range file.Meshes {
		assert.Len(t, file.readAccessor(mesh.Primitives[0].Attributes["POSITION"]), len(model.Instances[0].Geometry.Positions))
	}
}

func TestTwentyThousandDistinctPartsShareAFewBatches(t *testing.T) {
	var nodes []*scene.Node
	for index := range 20_000 {
		nodes = append(nodes, newCube(10+float64(index)/1000, float64(index%100)))
	}

	file := encodeAndDecode(t, optimizeNodes(t, nodes...))

	assert.Len(t, file.Meshes, int(math.Ceil(20_000*24/65_535.0)))
}

func TestLargeGeometryIsSplitWithoutLosingTrianglesOrEdges(t *testing.T) {
	model := optimizeNodes(t, newPart(scenetest.NewCylinder(500, 20, 40_000), geom.Identity()))

	file := encodeAndDecode(t, model)

	actual := file.drawComponents(1)[0]
	assert.Greater(t, len(file.Meshes), 2)
	assert.Equal(t, model.TriangleCount, actual.triangleCount)
	assert.Equal(t, len(model.Instances[0].Geometry.EdgeIndices)/2, actual.edgeCount)
	assert.InEpsilon(t, math.Pi*500*500*20, actual.volume, 1e-5)
}

func TestSmallPartInALargeModelKeepsItsShape(t *testing.T) {
	model := optimizeNodes(t, newCube(100_000, 0), newCube(5, 12_345.6))

	components := encodeAndDecode(t, model).drawComponents(len(model.Components))

	boltIndex := model.Instances[1].ComponentIndex
	assert.InEpsilon(t, model.Components[boltIndex].Bounds.Size().X, components[boltIndex].bounds.Size().X, 0.002)
}

func TestOnlyTransparentTrianglesAreBlended(t *testing.T) {
	window := newCube(10, 0)
	window.Mesh.Primitives[0].Color = &scene.Color{B: 255, A: 100}

	actual := encodeAndDecode(t, optimizeNodes(t, window)).drawComponents(1)[0]

	assert.Equal(t, 2, actual.transparentCount)
	assert.Equal(t, 12, actual.triangleCount)
	assert.Equal(t, 12, actual.edgeCount)
}

func TestOpenGeometryIsNotBatchedWithClosedGeometry(t *testing.T) {
	tray := newCube(10, 20)
	tray.Mesh.Primitives = tray.Mesh.Primitives[:5]
	model := optimizeNodes(t, newCube(10, 0), tray)

	components := encodeAndDecode(t, model).drawComponents(len(model.Components))

	assert.Equal(t, 12, components[model.Instances[0].ComponentIndex].closedCount)
	assert.Zero(t, components[model.Instances[1].ComponentIndex].closedCount)
}

func TestColorsAreStoredInLinearLight(t *testing.T) {
	cube := newCube(10, 0)
	cube.Color = &scene.Color{R: 255, G: 128, A: 255}

	file := encodeAndDecode(t, optimizeNodes(t, cube))

	assert.Equal(t, []float64{255, 55, 0, 255}, file.readAccessor(file.Meshes[0].Primitives[0].Attributes["COLOR_0"])[0])
}

func TestRootNodeStandsTheModelUprightInMetres(t *testing.T) {
	file := encodeAndDecode(t, optimizeNodes(t, newCube(10, 0)))

	root := file.Nodes[len(file.Nodes)-1]
	actual := composeTransform(root.Translation[:], root.Rotation[:], root.Scale[:]).TransformPoint(geom.NewVec3(1000, 2000, 3000))
	assert.Less(t, actual.Sub(geom.NewVec3(1, 3, -2)).Length(), 1e-9)
}

func TestTouchingPartsGetDifferentHatches(t *testing.T) {
	var nodes []*scene.Node
	for index := range 1000 {
		nodes = append(nodes, newCube(10, 10*float64(index)))
	}
	model := optimizeNodes(t, nodes...)

	table := glb.EncodeComponentTable(model)

	readHatch := func(instanceIndex int) uint32 {
		return binary.LittleEndian.Uint32(table[32*model.Instances[instanceIndex].ComponentIndex+12:])
	}
	for index := 1; index < len(nodes); index++ {
		require.NotEqual(t, readHatch(index-1), readHatch(index), "part %d", index)
	}
}
