package u3d_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/u3d"
	"cutaway/server/internal/warning"
)

var (
	rootNode    = encodeModelNode(encodeParent("", 0))
	plainMesh   = fields{encodeDeclaration(4), encodeBaseMesh(false)}
	redMaterial = fields{
		encodeBlock(0xFFFFFF45, encodeString("Plate"), 1, 1, 1, 1, encodeString("shader")),
		encodeBlock(0xFFFFFF53, encodeString("shader"), [7]int32{}, encodeString("red")),
		encodeBlock(0xFFFFFF54, encodeString("red"), 0, [14]float32{3: 1, 13: 0.2}),
	}
)

func listMeshVariants() map[string][]byte {
	declarations := fields{rootNode, redMaterial, encodeDeclaration(4)}
	return map[string][]byte{
		"plain base":             buildFile(false, declarations, encodeBaseMesh(false)),
		"compressed base":        buildFile(true, declarations, encodeBaseMesh(true)),
		"plain progressive":      buildFile(false, declarations, encodeProgressiveMesh(false)),
		"compressed progressive": buildFile(true, declarations, encodeProgressiveMesh(true)),
	}
}

func TestImportReadsEveryMeshVariant(t *testing.T) {
	for name, data := range listMeshVariants() {
		t.Run(name, func(t *testing.T) {
			model := importertest.MustImport(t, u3d.Import, "a.u3d", data)

			require.True(t, u3d.Probe(importertest.NewContent(data)))
			require.EqualValues(t, 2, model.TriangleCount)
			require.Empty(t, model.Warnings)
			importertest.RequireSize(t, geom.Vec3{X: 20, Y: 30, Z: 40}, model)
		})
	}
}

func TestImportAppliesTheMaterialOfTheShader(t *testing.T) {
	model := importertest.MustImport(t, u3d.Import, "a.u3d", buildFile(false, rootNode, plainMesh, redMaterial))
	require.Equal(t, []string{"FF000033"}, importertest.ListHexColors(model))
}

func TestImportPlacesANodeUnderEachParent(t *testing.T) {
	group := encodeBlock(0xFFFFFF21, encodeString("Frame"), 1, encodeParent("", 0))
	plate := encodeModelNode(encodeParent("Frame", 0), encodeParent("Frame", 5))
	model := importertest.MustImport(t, u3d.Import, "a.u3d", buildFile(false, group, plate, plainMesh))

	require.Equal(t, []string{"Frame", "  Plate", "  Plate"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.Vec3{X: 70, Y: 30, Z: 40}, model)
}

func TestImportWarnsOfWhatItLeavesOut(t *testing.T) {
	for expected, blocks := range map[warning.Code]fields{
		warning.GeometrySkipped:   {encodeDeclaration(5), encodeBaseMesh(false)},
		warning.EntityUnsupported: {plainMesh, encodeBlock(0xFFFFFF37)},
	} {
		model := importertest.MustImport(t, u3d.Import, "a.u3d", buildFile(false, rootNode, blocks))
		require.Len(t, model.Warnings, 1)
		require.Equal(t, expected, model.Warnings[0].Code)
	}
}

func TestImportFailsWithASpecificCode(t *testing.T) {
	for expected, data := range map[failure.Code][]byte{
		failure.GeometryNotSupported: buildFile(false, rootNode, encodeResourceChain(encodeBlock(0x100))),
		failure.NoGeometry:           buildFile(false, rootNode),
		failure.FileCorrupt:          buildFile(false, rootNode, plainMesh)[:200],
	} {
		_, err := importertest.Import(t, u3d.Import, "a.u3d", importertest.Files{"a.u3d": data})
		importertest.RequireFailure(t, expected, err)
	}
}

func FuzzImport(f *testing.F) {
	var seeds []string
	for _, data := range listMeshVariants() {
		seeds = append(seeds, string(data))
	}
	importertest.FuzzImport(f, u3d.Import, nil, seeds...)
}
