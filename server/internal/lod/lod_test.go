package lod_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/lod"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/scene/scenetest"
)

func newCopies(mesh *scene.Mesh, copyCount int) []*scene.Node {
	nodes := make([]*scene.Node, copyCount)
	for index := range nodes {
		nodes[index] = &scene.Node{Name: "Part", Mesh: mesh, Transform: new(geom.NewTranslation(geom.NewVec3(30*index, 0, 0)))}
	}
	return nodes
}

func optimizeNodes(t *testing.T, nodes []*scene.Node) *optimize.Model {
	t.Helper()
	model, err := optimize.Run(t.Context(), &scene.Scene{Roots: nodes}, "Model")
	require.NoError(t, err)
	return model
}

func buildLevels(t *testing.T, model *optimize.Model, budgets ...int) [][]optimize.Instance {
	t.Helper()
	builder := lod.Builder{Tools: importertest.DiscoverTools(t), WorkDirectory: t.TempDir()}
	levels, err := builder.BuildLevels(t.Context(), model.Instances, budgets)
	require.NoError(t, err)
	require.Len(t, levels, len(budgets))
	return levels
}

func countTriangles(instances []optimize.Instance) int {
	triangleCount := 0
	for _, instance := range instances {
		triangleCount += len(instance.Geometry.Indices) / 3
	}
	return triangleCount
}

func TestOnlyModelsAboveTwoMillionTrianglesGetLevels(t *testing.T) {
	assert.Empty(t, lod.ChooseBudgets(2_000_000))
	assert.Equal(t, []int{1_000_000}, lod.ChooseBudgets(2_000_001))
	assert.Equal(t, []int{1_500_000}, lod.ChooseBudgets(10_000_000))
	assert.Equal(t, []int{6_000_000, 1_500_000}, lod.ChooseBudgets(50_000_000))
}

func TestEachLevelUsesMostOfItsBudgetAndNoMore(t *testing.T) {
	budgets := []int{8000, 2000}
	model := optimizeNodes(t, newCopies(scenetest.NewCylinder(10, 40, 256), 20))

	for index, level := range buildLevels(t, model, budgets...) {
		assert.LessOrEqual(t, countTriangles(level), budgets[index])
		assert.Greater(t, countTriangles(level), budgets[index]*8/10)
	}
}

func TestReducedPartKeepsItsPositionColorAndClosedFlag(t *testing.T) {
	nodes := newCopies(scenetest.NewCylinder(10, 40, 256), 2)
	nodes[1].Color = &scene.Color{R: 200, A: 255}
	model := optimizeNodes(t, nodes)

	actual := buildLevels(t, model, 200)[0][1]

	expectedBounds := model.Components[actual.ComponentIndex].Bounds
	assert.Less(t, actual.Transform.TransformPoint(actual.Geometry.CalculateBounds().Max).Sub(expectedBounds.Max).Length(), 0.5)
	assert.Equal(t, *nodes[1].Color, actual.Geometry.Colors[0])
	assert.True(t, actual.Geometry.Closed)
	assert.NotEmpty(t, actual.Geometry.EdgeIndices)
}

func TestFacetsMadeBySimplificationAreNotOutlined(t *testing.T) {
	model := optimizeNodes(t, newCopies(scenetest.NewCylinder(10, 400, 256), 1))

	assert.Empty(t, buildLevels(t, model, 24)[0][0].Geometry.EdgeIndices)
}

func TestLargeSimplePartStaysWholeBesideSmallIntricateOnes(t *testing.T) {
	column := newCopies(scenetest.NewCylinder(300, 3000, 24), 1)
	model := optimizeNodes(t, append(column, newCopies(scenetest.NewCylinder(3, 20, 256), 30)...))

	level := buildLevels(t, model, 1000)[0]

	assert.Same(t, model.Instances[0].Geometry, level[0].Geometry)
	assert.Len(t, level, 31)
}

func TestSmallestPartsAreLeftOutWhenTheBudgetCannotHoldThemAll(t *testing.T) {
	wall := newCopies(scenetest.NewBox(geom.NewVec3(3000, 200, 2400)), 1)
	model := optimizeNodes(t, append(wall, newCopies(scenetest.NewBox(geom.NewVec3(1, 1, 1)), 100)...))

	level := buildLevels(t, model, 100)[0]

	assert.Contains(t, level, model.Instances[0])
	assert.LessOrEqual(t, countTriangles(level), 100)
}

func TestEqualPartsAreThinnedOutWhenTheBudgetCannotHoldThemAll(t *testing.T) {
	model := optimizeNodes(t, newCopies(scenetest.NewBox(geom.NewVec3(1, 1, 1)), 100))

	assert.Len(t, buildLevels(t, model, 600)[0], 40)
}

func TestMissingAdapterIsAnError(t *testing.T) {
	model := optimizeNodes(t, newCopies(scenetest.NewCylinder(10, 40, 256), 1))

	_, err := lod.Builder{WorkDirectory: t.TempDir()}.BuildLevels(t.Context(), model.Instances, []int{100})

	assert.ErrorContains(t, err, "reduce to 100 triangles")
}
