package obj_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/obj"
	"cutaway/server/internal/importer/texture/texturetest"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

const table = `mtllib My Materials.mtl
v 0 0 0
v 2 0 0
v 2 1 0
v 1 1 0
v 1 2 0
v 0 2 0
v 0 0 3
vt 0.6 0.5
o Tisch 桌
g Top
usemtl Red
f 2 3 4 \
  5 6 1
g Leg
usemtl Wood
f 1/1 2/1 -1/1 # A comment.
`

const library = "newmtl red\nKd 1 0 0\nd 0.6\nnewmtl wood\nKd 0 0 0\nmap_Kd -s 1 1 1 C:\\maps\\two tone.png\n"

func importTable(t *testing.T) *optimize.Model {
	model, err := importertest.Import(t, obj.Import, "table.obj", importertest.Files{
		"table.obj": []byte(table), "my materials.mtl": []byte(library), "two tone.png": texturetest.BuildRedBluePNG(t),
	})
	require.NoError(t, err)
	return model
}

func TestObjectsHoldTheirGroups(t *testing.T) {
	assert.Equal(t, []string{"Tisch 桌", "  Top", "  Leg"}, importertest.FormatTree(importTable(t)))
}

func TestConcaveFaceHasNoFlippedTriangle(t *testing.T) {
	for _, normal := range importTable(t).Instances[0].Geometry.Normals {
		assert.InDelta(t, 1, normal.Z, 1e-6)
	}
}

func TestMaterialGivesColorAndOpacity(t *testing.T) {
	assert.Equal(t, []string{"FF000099"}, importertest.ListHexColors(importTable(t), "Top"))
}

func TestTextureGivesItsColorAndWarning(t *testing.T) {
	model := importTable(t)

	assert.Equal(t, []string{"0000FFFF"}, importertest.ListHexColors(model, "Leg"))
	require.Len(t, model.Warnings, 1)
	assert.Equal(t, warning.TextureApproximated, model.Warnings[0].Code)
}

func TestMissingLibraryIsWarning(t *testing.T) {
	model := importertest.MustImport(t, obj.Import, "table.obj", []byte(table))

	assert.Equal(t, warning.List{{Code: warning.FileMissing, Detail: "My Materials.mtl was not in the upload."}}, model.Warnings)
}

func TestExporterCommentsGiveUnitAndUpAxis(t *testing.T) {
	model := importertest.MustImport(t, obj.Import, "table.obj", []byte("# Exported from SketchUp\n# File units = meters\n"+table))

	importertest.RequireSize(t, geom.NewVec3(2000, 3000, 2000), model)
}

func TestUpperCaseKeywordsAreRead(t *testing.T) {
	assert.Equal(t, 5, importertest.MustImport(t, obj.Import, "table.obj", []byte(strings.ToUpper(table))).TriangleCount)
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, obj.Import, "table.obj", table)
}

func TestIndexBeyondVerticesIsCorrupt(t *testing.T) {
	_, err := importertest.Import(t, obj.Import, "table.obj", importertest.Files{"table.obj": []byte(table + "f 1 2 8\n")})

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func FuzzImport(f *testing.F) {
	// The input names itself as its material library, so both parsers read it.
	importertest.FuzzImport(f, obj.Import, nil, table, "mtllib input\n"+library+"v 0 0 0 1 0 0\nvn 0 0 1\nf 1//1 1//1 1//1\n")
}
