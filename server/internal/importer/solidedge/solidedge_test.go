package solidedge

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	fixture "cutaway/server/internal/importer/assembly/assemblytest"
	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

const redKey, packedGreenKey = 0x80000001, 0x4006F0F0

var classNames = []string{occurrenceListClass, "CLSID_" + siteClass, "CLSID_" + occurrenceClass, "CLSID_" + occurrenceClass}

// buildStreams returns a document whose object N, from 1, has the Nth class of classNames.
func buildStreams(objects ...[]byte) importertest.Files {
	var types, items, cluster []byte
	for index, data := range objects {
		types = fixture.Encode(types, fixture.Pad(28), uint16(len(classNames[index])), classNames[index], uint16(0))
		items = fixture.Encode(items, uint16(16), len(cluster), index+1, uint16(index<<formShift), fixture.Pad(6))
		cluster = append(cluster, data...)
	}
	return importertest.Files{
		rootsStream: {0}, mainClusterStream: cluster,
		"PSMtypetable":           fixture.Encode(fixture.Pad(10), len(objects), fixture.Pad(6), types, fixture.Pad(20)),
		"PSMspacemap/0x00000000": fixture.Encode("sseg", len(objects), 0, items),
		"Display/Styles/Library0": fixture.EncodeFrame(fixture.Encode(styleMagic, "\x02\x02", 5, 5, redKey, fixture.EncodeUTF16("Red"),
			fixture.Pad(32), []float32{1, 0, 0}, fixture.Pad(60))),
	}
}

func encodeLevel(styleKey int) []byte {
	positions := []float64{0, 0, 0, 2, 0, 0, 0, 1, 0, math.MaxFloat64, 0, 0}
	return fixture.Encode(levelMagic, faceMagic, styledHeaderSize, 0, 1, styleKey, fixture.Pad(52),
		meshMagic, 0, 4, 1, texturedVertexFormat, positions, fixture.Pad(4*21), "\xED\xED\xED")
}

// buildPart returns a part with a design body and a sketch region.
func buildPart(level []byte) []byte {
	const sketchKind, flags = 8, displayedFlag | activeFlag
	streams := buildStreams()
	streams["PartsLiteData"] = fixture.Encode(entryMarker, 8, flags, 0, firstDesignBodyKind, 1, entryMarker, 8, flags, 0, sketchKind, 7)
	streams[cachePrefix+"0"] = cfbtest.Build(map[string][]byte{"L0-T1": fixture.EncodeFrame(level)})
	streams[cachePrefix+"7/L0-T1"] = fixture.EncodeFrame(encodeLevel(0))
	streams["Display/Styles/DefaultStyles"] = fixture.Encode(1, redKey, 0)
	streams[materialKey.stream] = fixture.EncodePropertySet(string(fixture.Pad(16)), 3, "Steel")
	return cfbtest.Build(streams)
}

// buildAssembly places a pin as the occurrences 3 and 4. secondState is the display state of the latter.
func buildAssembly(secondState []byte, activeIDs ...int) []byte {
	encodeOccurrence := func(x float64) []byte {
		return fixture.Encode(fixture.Pad(113), 2, fixture.Pad(8), []float64{1, 0, 0, 0, 1, 0, 0, 0, 1, x, 0, 0, 1})
	}
	list := fixture.Encode(fixture.Pad(listFormOffset), "\x03", 2, "\x01", 3, 4, "\x14Axle\x00")
	streams := buildStreams(list, fixture.Pad(8), encodeOccurrence(0), encodeOccurrence(10))
	streams["JSite2/\x01Ole"] = fixture.Encode(fileMonikerID, uint16(0), 9, "PIN~1.PAR", fixture.Pad(28),
		fileMonikerID, uint16(1), 7, "Pin.par", fixture.Pad(28))
	streams[displayStateStream] = fixture.Encode(2, subassemblyFlag, 0, 0, 0, 1, secondState)
	streams[structureStream] = fixture.Encode(fixture.Pad(16), len(activeIDs))
	for _, id := range activeIDs {
		streams[structureStream] = fixture.Encode(streams[structureStream], 0, 0, id)
	}
	return cfbtest.Build(streams)
}

func importTop(t *testing.T, top []byte) *optimize.Model {
	model, err := importertest.Import(t, Import, "Top.asm", importertest.Files{"Top.asm": top, "Pin.par": buildPart(encodeLevel(0))})
	require.NoError(t, err)
	require.Empty(t, model.Warnings)
	return model
}

func TestPartShowsItsBodyAndNotItsSketchRegion(t *testing.T) {
	model := importertest.MustImport(t, Import, "Pin.psm", buildPart(encodeLevel(0)))
	importertest.RequireSize(t, geom.NewVec3(2000, 1000, 0), model)
	require.Equal(t, 1, model.TriangleCount)
	require.Equal(t, []scene.Property{{Name: "Material", Value: "Steel"}}, model.Components[0].Properties)
}

func TestFaceStyleOverridesTheDefaultStyle(t *testing.T) {
	for key, expected := range map[int]string{0: "FF0000FF", packedGreenKey: "00FF00FF"} {
		model := importertest.MustImport(t, Import, "Pin.par", buildPart(encodeLevel(key)))
		require.Equal(t, []string{expected}, importertest.ListHexColors(model))
	}
}

func TestAssemblyHasItsNamesPositionsAndStyles(t *testing.T) {
	model := importTop(t, buildAssembly(fixture.Encode(styleFlag, propertyListDetail, 4, packedGreenKey, 1, 7, 0), 3, 4))
	require.Equal(t, []string{"Top", "  Pin:1", "  Axle"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.NewVec3(12000, 1000, 0), model)
	require.Equal(t, []string{"00FF00FF"}, importertest.ListHexColors(model, "Axle"))
}

func TestHiddenOccurrenceIsLeftOut(t *testing.T) {
	require.Equal(t, []string{"Top", "  Pin:1"}, importertest.FormatTree(importTop(t, buildAssembly(fixture.Encode(hiddenFlag, 0, 4), 3, 4))))
}

func TestSuppressedOccurrenceIsLeftOut(t *testing.T) {
	require.Equal(t, []string{"Top", "  Axle"}, importertest.FormatTree(importTop(t, buildAssembly(fixture.Encode(0, 0, 4), 4))))
}

func TestListReferencesGivesTheLongFileName(t *testing.T) {
	source := importertest.NewSource(t, "Top.asm", importertest.Files{"Top.asm": buildAssembly(nil)})
	actual, err := ListReferences(t.Context(), source)
	require.NoError(t, err)
	require.Equal(t, []string{"Pin.par"}, actual)
}

func TestTruncatedMeshFails(t *testing.T) {
	_, err := importertest.Import(t, Import, "Pin.par", importertest.Files{"Pin.par": buildPart(encodeLevel(0)[:150])})
	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func FuzzDocument(f *testing.F) {
	importertest.FuzzImport(f, Import, nil, string(buildPart(encodeLevel(0))), string(buildAssembly(fixture.Encode(0, 0, 4), 3, 4)))
}

func FuzzLevel(f *testing.F) {
	importertest.FuzzImport(f, Import, func(_ *testing.T, level []byte) []byte { return buildPart(level) }, string(encodeLevel(0)))
}
