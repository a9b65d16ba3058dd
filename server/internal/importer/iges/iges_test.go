package iges_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/iges"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/occt/occttest"
	"cutaway/server/internal/scene"
)

const twoBoxesScript = `box first 10 20 30; box second 50 0 0 10 20 30; XNewDoc document
XSetColor document [XAddShape document first] 1 0 0 s; XSetColor document [XAddShape document second] 0 0 1 s
WriteIges document output`

func TestImport(t *testing.T) {
	data := occttest.Generate(t, twoBoxesScript)
	model := importertest.MustImport(t, iges.Import, "boxes.igs", data)

	t.Run("is recognised", func(t *testing.T) { assert.True(t, iges.Probe(importertest.NewContent(data))) })
	t.Run("keeps the size", func(t *testing.T) { importertest.RequireSize(t, geom.NewVec3(60, 20, 30), model) })
	t.Run("keeps the colours", func(t *testing.T) {
		assert.Equal(t, []string{"0000FFFF", "FF0000FF"}, importertest.ListHexColors(model))
	})
	t.Run("joins faces into closed bodies", func(t *testing.T) {
		require.Len(t, model.Instances, 2)
		assert.True(t, model.Instances[0].Geometry.Closed)
	})
	t.Run("reads text variants", func(t *testing.T) { importertest.RunTextVariants(t, iges.Import, "boxes.igs", string(data)) })
	t.Run("rejects a truncated file", func(t *testing.T) {
		_, err := importertest.Import(t, iges.Import, "boxes.igs", importertest.Files{"boxes.igs": data[:len(data)*3/4]})

		importertest.RequireFailure(t, failure.FileCorrupt, err)
	})
}

func TestInchFileHasTrueSize(t *testing.T) {
	data := occttest.Generate(t, "param write.iges.unit INCH; box cube 25.4 25.4 50.8; brepiges cube output")

	model := importertest.MustImport(t, iges.Import, "cube.igs", data)

	assert.Equal(t, scene.Inch, model.Unit)
	importertest.RequireSize(t, geom.NewVec3(25.4, 25.4, 50.8), model)
}
