package solidworks

import (
	"fmt"
	"hash/crc32"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	fixture "cutaway/server/internal/importer/assembly/assemblytest"
	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
)

// The archive indices that follow from appearanceIndex in an assembly whose first instance holds one coloured face.
const (
	appearanceIndex = 0x30
	instanceTag     = uint16(classTagFlag + appearanceIndex + 2)
	nullPointer     = "\x00\x00"
)

var (
	faceTables = fixture.Encode(1, 1, stripTableDescriptor, 1, 3, vectorTableDescriptor, 3, fixture.Triangle, vectorTableDescriptor, 0)
	prologue   = fixture.Encode(declareClass(appearanceClass), encodeAppearance("\x80\x80\x80")[2:])
)

func encodeString(text string) []byte {
	counted := fixture.EncodeUTF16(text)
	return fixture.Encode(stringMarker, counted[0], counted[4:])
}

func declareClass(name string) []byte {
	return fixture.Encode("\xFF\xFF\x01\x00", uint16(len(name)), name)
}

func encodeAppearance(color string) []byte {
	return fixture.Encode(uint16(classTagFlag+appearanceIndex), color, fixture.Pad(9),
		encodeString(""), encodeString("Library|Brass|1"), []float64{1, 1, 0.5, 0.3, 0, 0})
}

// encodeRedBody returns a body with one face, and the appearance of its part.
func encodeRedBody(tables []byte, faceAppearance any) []byte {
	return fixture.Encode(uint16(1), declareClass(bodyClass), uint16(1), declareClass(faceClass), tables, singleStateHeader, faceAppearance,
		singleStateHeader, declareClass(bodyPropertiesClass), nullPointer, 1, 6, 0, 1, 0, singleStateHeader, encodeAppearance("\xFF\x00\x00"))
}

func encodeInstance(path string, x float64, override any) []byte {
	return fixture.Encode(encodeString(path), "\x00", []float64{x, 0, 0, 1}, fixture.Pad(1+boundsSize), override)
}

func buildZIPContainer(streams importertest.Files) []byte {
	var members, directory []byte
	for name, data := range streams {
		member := fixture.CompressZlib(data)
		deflated := member[2 : len(member)-4]
		directory = fixture.Encode(directory, fixture.Pad(16), crc32.ChecksumIEEE(data), len(deflated), len(data), len(name),
			fixture.Pad(10), len(members), swapNibbles([]byte(name)))
		members = fixture.Encode(members, fixture.Pad(30), deflated)
	}
	count := uint16(len(streams))
	return fixture.Encode("file\x00\x00\x00\x04", members, directory, "sign", 0, count, count, len(directory), len(members), "\x00\x00decoy")
}

func buildPart(faceAppearance any) []byte {
	return buildZIPContainer(importertest.Files{displayListStream: fixture.Encode(prologue, encodeRedBody(faceTables, faceAppearance))})
}

// buildAssemblyStreams places a pin twice. The second is blue, 10 m along X, and has the given attributes.
func buildAssemblyStreams(tables []byte, firstAttributes, secondAttributes string) importertest.Files {
	const reference = `<swReference swName="Pin" swModelRef="4" swTransform="1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 1"`
	return importertest.Files{
		componentTreeStream: fmt.Appendf(nil, `<swSolidWorks>
			<swHeader><swFile id="1" swPath="Top.SLDASM"/><swFile id="2" swPath="C:\CAD\Pin.SLDPRT"/></swHeader>
			<swModelList><swModel id="4" swFileRef="2"/>
			<swModel id="3" swFileRef="1">%[1]s swReferenceNumber="1" %s/>%[1]s swReferenceNumber="2" %[3]s/></swModel></swModelList>
			<swConfigurationList><swConfiguration swModelRef="3"/></swConfigurationList></swSolidWorks>`,
			reference, firstAttributes, secondAttributes),
		displayListStream: fixture.Encode(prologue, declareClass("uoTemp"+instanceClassSuffix), encodeInstance("Pin-1@Top", 0, nullPointer),
			declareClass(partClass), encodeRedBody(tables, nullPointer),
			instanceTag, encodeInstance("Pin-2@Top", 10, encodeAppearance("\x00\x00\xFF"))),
	}
}

func TestPartIsInMetresWithYUp(t *testing.T) {
	importertest.RequireSize(t, geom.NewVec3(2000, 0, 1000), importertest.MustImport(t, Import, "Pin.SLDPRT", buildPart(nullPointer)))
}

func TestBothContainersGiveTheSameModel(t *testing.T) {
	frame := fixture.EncodeFrame(fixture.Encode(prologue, encodeRedBody(faceTables, nullPointer)))
	compound := cfbtest.Build(map[string][]byte{displayListStream + compressedStreamSuffix: fixture.Encode(fixture.Pad(16), frame)})
	expected := importertest.MustImport(t, Import, "Pin.SLDPRT", buildPart(nullPointer))
	require.Equal(t, expected, importertest.MustImport(t, Import, "Pin.SLDPRT", compound))
}

func TestFaceTakesTheNearestAppearance(t *testing.T) {
	pointersByColor := map[string]any{
		"FF0000FF": nullPointer, "00FF00FF": encodeAppearance("\x00\xFF\x00"), "808080FF": uint16(appearanceIndex + 1),
	}
	for expected, pointer := range pointersByColor {
		require.Equal(t, []string{expected}, importertest.ListHexColors(importertest.MustImport(t, Import, "Pin.SLDPRT", buildPart(pointer))))
	}
}

func TestLoneAssemblyHasItsTreePositionsAndColors(t *testing.T) {
	model := importertest.MustImport(t, Import, "Top.SLDASM", buildZIPContainer(buildAssemblyStreams(faceTables, "", "")))
	require.Equal(t, []string{"Top", "  Pin-1", "  Pin-2"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.NewVec3(12000, 0, 1000), model)
	require.Equal(t, []string{"0000FFFF"}, importertest.ListHexColors(model, "Pin-2"))
	require.Contains(t, importertest.FindComponent(t, model, "Pin-1").Properties, scene.Property{Name: "Material", Value: "Brass"})
	require.Empty(t, model.Warnings)
}

func TestAssemblyReadsMeshesFromFaceTessellations(t *testing.T) {
	streams := buildAssemblyStreams(nil, "", "")
	streams[tessellationStorage+"Directory"] = fixture.Encode(2, 1, 1, 1, encodeString("Pin-1@Top"), fixture.Pad(20), "stamp-01",
		encodeString("000"), 0, 0)
	streams[tessellationStorage+"000"] = fixture.Encode(0, "stamp-01", 1, faceTables)
	require.Equal(t, 2, importertest.MustImport(t, Import, "Top.SLDASM", buildZIPContainer(streams)).TriangleCount)
}

func TestVisibleComponentUsesTheMeshOfAHiddenOne(t *testing.T) {
	model := importertest.MustImport(t, Import, "Top.SLDASM", buildZIPContainer(buildAssemblyStreams(faceTables, `swHidden="YES"`, "")))
	require.Equal(t, []string{"Top", "  Pin-2"}, importertest.FormatTree(model))
}

func TestSuppressedComponentIsLeftOut(t *testing.T) {
	model := importertest.MustImport(t, Import, "Top.SLDASM", buildZIPContainer(buildAssemblyStreams(faceTables, "", `swSuppressed="YES"`)))
	require.Equal(t, []string{"Top", "  Pin-1"}, importertest.FormatTree(model))
}

func TestAssemblyWithoutMeshesNeedsItsPartFiles(t *testing.T) {
	files := importertest.Files{"Top.SLDASM": buildZIPContainer(buildAssemblyStreams(nil, "", ""))}
	_, err := importertest.Import(t, Import, "Top.SLDASM", files)
	importertest.RequireFailure(t, failure.ReferencedFilesMissing, err)

	files["parts/pin.sldprt"] = buildPart(nullPointer)
	model, err := importertest.Import(t, Import, "Top.SLDASM", files)
	require.NoError(t, err)
	require.Equal(t, 2, model.TriangleCount)
}

func TestPartWithoutDisplayListFails(t *testing.T) {
	_, err := importertest.Import(t, Import, "a.sldprt", importertest.Files{"a.sldprt": buildZIPContainer(importertest.Files{"Header2": {1}})})
	importertest.RequireFailure(t, failure.NoDisplayGeometry, err)
}

func TestProbeNeedsTheWholeDirectory(t *testing.T) {
	data := buildPart(nullPointer)
	require.True(t, Probe(importertest.NewContent(data)))
	require.False(t, Probe(importertest.NewContent(data[:len(data)/2])))
}

func FuzzContainer(f *testing.F) {
	importertest.FuzzImport(f, Import, nil, string(buildPart(nullPointer)))
}

func FuzzDisplayList(f *testing.F) {
	streams := buildAssemblyStreams(faceTables, "", "")
	importertest.FuzzImport(f, Import, func(_ *testing.T, data []byte) []byte {
		return cfbtest.Build(map[string][]byte{componentTreeStream: streams[componentTreeStream], displayListStream: data})
	}, string(streams[displayListStream]))
}
