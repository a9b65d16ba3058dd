package brep_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/brep"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/occt/occttest"
)

const twoBoxesScript = "box first 10 20 30; copy first second; ttranslate second 50 0 0; compound first second both; save both output"

func TestImport(t *testing.T) {
	data := occttest.Generate(t, twoBoxesScript)
	model := importertest.MustImport(t, brep.Import, "boxes.brep", data)

	t.Run("assumes millimetres", func(t *testing.T) {
		importertest.RequireSize(t, geom.NewVec3(60, 20, 30), model)
		assert.True(t, model.UnitAssumed)
	})
	t.Run("makes each solid a component", func(t *testing.T) {
		assert.Equal(t, []string{"boxes", "  Part 1", "  Part 2"}, importertest.FormatTree(model))
	})
	t.Run("reads a shape without the Draw header", func(t *testing.T) {
		assert.Equal(t, model, importertest.MustImport(t, brep.Import, "boxes.brep", bytes.TrimPrefix(data, []byte("DBRep_DrawableShape\n"))))
	})
	t.Run("reads text variants", func(t *testing.T) { importertest.RunTextVariants(t, brep.Import, "boxes.brep", string(data)) })
	t.Run("rejects a truncated file", func(t *testing.T) {
		_, err := importertest.Import(t, brep.Import, "boxes.brep", importertest.Files{"boxes.brep": data[:len(data)*3/4]})

		importertest.RequireFailure(t, failure.FileCorrupt, err)
	})
}
