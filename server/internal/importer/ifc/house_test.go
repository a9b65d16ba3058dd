package ifc_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/ifc"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
)

func TestHouse(t *testing.T) {
	data, err := os.ReadFile(filepath.Join(importertest.FindServerDirectory(t), "dev", "samples", "house.ifc"))
	require.NoError(t, err)
	model := importertest.MustImport(t, ifc.Import, "house.ifc", data)
	tree := importertest.FormatTree(model)

	t.Run("stands upright at its true size", func(t *testing.T) {
		importertest.RequireSize(t, geom.NewVec3(15500, 14500, 9030), model)
	})
	t.Run("has the spatial tree, with elements grouped by class", func(t *testing.T) {
		expected := []string{"Garden house", "  Site", "    House", "      Ground floor", "        Columns", "          Balcony post"}
		assert.Equal(t, expected, tree[:len(expected)])
	})
	t.Run("has storeys", func(t *testing.T) {
		require.Len(t, model.Storeys, 2)
		assert.Equal(t, "Upper floor", model.Storeys[1].Name)
		assert.InDelta(t, 3, model.Storeys[1].Elevation+model.OriginOffset.Z, 1e-6)
	})
	t.Run("has transparent glazing in opaque frames", func(t *testing.T) {
		assert.Equal(t, []string{"343A42FF", "AAD2E861"}, importertest.ListHexColors(model, "Window 2100 x 1200"))
	})
	t.Run("draws no space or opening", func(t *testing.T) {
		for _, component := range model.Components {
			assert.NotContains(t, []string{"Living room", "Opening"}, component.Name)
		}
	})
	t.Run("has closed walls", func(t *testing.T) {
		assert.True(t, importertest.FindComponent(t, model, "South wall").Closed)
	})
	t.Run("has types, materials and property sets", func(t *testing.T) {
		assert.Subset(t, importertest.FindComponent(t, model, "South wall").Properties, []scene.Property{
			{Name: "IFC type", Value: "IfcWall"},
			{Name: "Material", Value: "Rendered masonry"},
			{Group: "Pset_WallCommon", Name: "IsExternal", Value: "Yes"},
			{Group: "Dimensions", Name: "Length", Value: "10.4 m"},
		})
	})
}
