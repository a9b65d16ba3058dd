package nx_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/nx"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

func importAssembly(t *testing.T, top part) *optimize.Model {
	t.Helper()
	files := importertest.Files{"top.prt": top.buildFile(), "pin.prt": newPart().buildFile()}
	model, err := importertest.Import(t, nx.Import, "top.prt", files)
	require.NoError(t, err)
	return model
}

func TestImportReadsBothContainers(t *testing.T) {
	for name, data := range map[string][]byte{"master storage": newPart().buildFile(), "compound file": newPart().buildCompoundFile()} {
		t.Run(name, func(t *testing.T) {
			model := importertest.MustImport(t, nx.Import, "pin.prt", data)

			require.True(t, nx.Probe(importertest.NewContent(data)))
			require.Equal(t, []string{"pin"}, importertest.FormatTree(model))
			require.Equal(t, []string{"0000FFFF", "FF0000FF"}, importertest.ListHexColors(model))
			require.Equal(t, []scene.Property{{Name: "Material", Value: "Steel"}}, model.Components[0].Properties)
			importertest.RequireSize(t, geom.Vec3{X: 10, Y: 10, Z: 10}, model)
		})
	}
}

func TestProbeRejectsOtherPartFiles(t *testing.T) {
	require.False(t, nx.Probe(importertest.NewContent([]byte("#UGC:2 PART"))))
	require.False(t, nx.Probe(importertest.NewContent(cfbtest.Build(map[string][]byte{"Contents": {1}}))))
}

func TestImportLeavesOutAHiddenBody(t *testing.T) {
	stored := newPart()
	stored.model, stored.meshIndices = append(stored.model, newBody(hiddenFlag), newLightweightMesh(4, 1)), []int{2, 5}
	require.EqualValues(t, 4, importertest.MustImport(t, nx.Import, "pin.prt", stored.buildFile()).TriangleCount)
}

func TestImportWarnsOfABodyWithoutAMesh(t *testing.T) {
	stored := newPart()
	stored.model = append(stored.model, newBody(0))
	require.Equal(t, warning.GeometrySkipped, importertest.MustImport(t, nx.Import, "pin.prt", stored.buildFile()).Warnings[0].Code)
}

func TestImportUsesADisplayMeshThatHasAllFaces(t *testing.T) {
	stored := newPart()
	stored.model[2] = newDisplayMesh(1)
	require.Empty(t, importertest.MustImport(t, nx.Import, "pin.prt", stored.buildFile()).Warnings)
}

func TestImportPlacesComponentsInTheUnitOfTheAssembly(t *testing.T) {
	model := importAssembly(t, part{isInInches: true, assembly: []record{newInstance(0, "MODEL"), newInstance(2, "MODEL")}})
	require.Equal(t, []string{"top", "  pin", "  pin"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.Vec3{X: 60.8, Y: 10, Z: 10}, model)
}

func TestImportLeavesOutTheEmptyReferenceSet(t *testing.T) {
	require.Len(t, importAssembly(t, part{assembly: []record{newInstance(0, "MODEL"), newInstance(2, "Empty")}}).Instances, 1)
}

func TestImportAppliesTheOverridesOfAnOccurrence(t *testing.T) {
	model := importAssembly(t, part{model: []record{newColorTable()}, assembly: []record{
		newInstance(0, "MODEL"), newInstance(0, "MODEL"), newBlueOccurrence(0, nullLink, nullLink),
		newBlueOccurrence(0, encodeLink(2), encodeLink(0)), newBlueOccurrence(2, encodeLink(2), encodeLink(1)),
	}})
	require.Equal(t, []string{"0000FFFF"}, importertest.ListHexColors(model))
	importertest.RequireSize(t, geom.Vec3{X: 12, Y: 10, Z: 10}, model)
}

func TestListReferencesNamesTheComponentFiles(t *testing.T) {
	files := importertest.Files{"top.prt": part{assembly: []record{newInstance(0, "MODEL")}}.buildFile()}
	actual, err := nx.ListReferences(t.Context(), importertest.NewSource(t, "top.prt", files))
	require.NoError(t, err)
	require.Equal(t, []string{"pin.prt"}, actual)
}

func TestImportFailsWithASpecificCode(t *testing.T) {
	incompleteMesh := part{model: []record{newBody(0), newBlueFace(0), newBlueFace(0), newDisplayMesh(1)}, meshIndices: []int{3}}
	for expected, data := range map[failure.Code][]byte{
		failure.NoDisplayGeometry:      incompleteMesh.buildFile(),
		failure.ReferencedFilesMissing: part{assembly: []record{newInstance(0, "MODEL")}}.buildFile(),
		failure.FileCorrupt:            newPart().buildFile()[:1000],
	} {
		_, err := importertest.Import(t, nx.Import, "a.prt", importertest.Files{"a.prt": data})
		importertest.RequireFailure(t, expected, err)
	}
}

func FuzzImport(f *testing.F) {
	stored := newPart()
	stored.assembly = []record{
		newInstance(0, ""), newBlueOccurrence(0, nullLink, nullLink), newBlueOccurrence(1, encodeLink(1), encodeLink(0)),
	}
	importertest.FuzzImport(f, nx.Import, nil, string(stored.buildFile()), string(part{}.buildFile()))
}
