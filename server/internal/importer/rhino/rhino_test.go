package rhino_test

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/rhino"
	"cutaway/server/internal/scene"
)

func generateModel(t *testing.T) []byte {
	tools := importertest.DiscoverTools(t)
	data, err := exec.CommandContext(t.Context(), tools.Node, "testdata/generate.mjs", tools.AdapterPath("rhino")).Output()
	require.NoError(t, err)
	return data
}

func TestImport(t *testing.T) {
	data := generateModel(t)
	model := importertest.MustImport(t, rhino.Import, "model.3dm", data)
	requireComponentSize := func(t *testing.T, name string, expectedCentimetres geom.Vec3) {
		actual := importertest.FindComponent(t, model, name).Bounds.Size().Scale(float64(model.Unit / scene.Centimetre))
		require.InDelta(t, 0, actual.Sub(expectedCentimetres).Length(), 0.1, "actual %v", actual)
	}

	t.Run("is recognised", func(t *testing.T) { assert.True(t, rhino.Probe(importertest.NewContent(data))) })
	t.Run("lists visible objects under their layers", func(t *testing.T) {
		assert.Equal(t, []string{"Pièces", "  球", "  Pipe", "  Sheet", "  Peg", "  Peg"}, importertest.FormatTree(model))
	})
	t.Run("meshes a surface with poles and a seam", func(t *testing.T) {
		requireComponentSize(t, "球", geom.NewVec3(10, 10, 10))
		assert.True(t, importertest.FindComponent(t, model, "球").Closed)
	})
	t.Run("meshes an extrusion", func(t *testing.T) {
		requireComponentSize(t, "Pipe", geom.NewVec3(4, 4, 7))
		assert.True(t, importertest.FindComponent(t, model, "Pipe").Closed)
	})
	t.Run("reads a saved mesh", func(t *testing.T) { requireComponentSize(t, "Sheet", geom.NewVec3(3, 2, 0)) })
	t.Run("instances a block", func(t *testing.T) {
		assert.Same(t, model.Instances[3].Geometry, model.Instances[4].Geometry)
		importertest.RequireSize(t, geom.NewVec3(460, 100, 120), model)
	})
	t.Run("takes colours from objects and layers", func(t *testing.T) {
		assert.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model, "球"))
		assert.Equal(t, []string{"0000FFFF"}, importertest.ListHexColors(model, "Pipe"))
	})
	t.Run("rejects a truncated file", func(t *testing.T) {
		_, err := importertest.Import(t, rhino.Import, "model.3dm", importertest.Files{"model.3dm": data[:len(data)*9/10]})

		importertest.RequireFailure(t, failure.FileCorrupt, err)
	})
}
