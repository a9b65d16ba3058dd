package inventor

import (
	"encoding/hex"
	"testing"

	"github.com/klauspost/compress/zstd"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	fixture "cutaway/server/internal/importer/assembly/assemblytest"
	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

func encodeList(count int, items ...any) []byte {
	return fixture.Encode(listMarker, count, fixture.Pad(8*min(count, 1)), fixture.Encode(items...))
}

func newRecord(recordType recordType, fields ...any) record {
	return record{recordType, fixture.Encode(fields...)}
}

func addSegment(streams importertest.Files, name string, majorVersion uint8, records ...record) {
	var blocks, types, bulk []byte
	for index, current := range records {
		typeID, _ := hex.DecodeString(string(current.recordType))
		blocks = fixture.Encode(blocks, storedFlag|len(current.payload))
		types = fixture.Encode(types, typeID, fixture.Pad(28-len(typeID)))
		bulk = fixture.Encode(bulk, firstTypeSelector+index, current.payload, len(current.payload), "\x00")
	}
	tables := fixture.Encode(fixture.Pad(14), len(records), blocks, fixture.Pad(20), len(records), types, 0)
	streams[segmentStorage+"/M"+name] = fixture.Encode(0, uint16(8), fixture.Pad(10), majorVersion, fixture.Pad(5),
		fixture.EncodeUTF16(name), fixture.Pad(36), uint8(methodZlib), fixture.CompressZlib(tables))
	streams[segmentStorage+"/B"+name] = zstd.EncodeTo(fixture.Encode(fixture.Pad(bulkMethodOffset), uint8(methodZstandard)), bulk)
}

var triangleMesh = fixture.Encode(fixture.Pad(nodeParentOffset), 2, 0, encodeList(3, fixture.Triangle), encodeList(3, 0, 1, 2))

// buildPart returns a part with one red face.
func buildPart(majorVersion uint8, mesh []byte, isVisible bool) []byte {
	streams := importertest.Files{"Tracking": fixture.EncodePropertySet(designTrackingFormatID, 5, "PN-7")}
	addSegment(streams, partGraphicsSegment, majorVersion,
		newRecord("", fixture.Pad(nodeStylesOffset), 4, 0, 99),
		newRecord(faceType, fixture.Pad(nodeParentOffset), 1, 0, encodeList(1, 3)),
		newRecord(fineMeshType, mesh),
		newRecord("", encodeList(1, 5)),
		newRecord(bodyColorType, fixture.Pad(diffuseColorOffset), []float32{1, 0, 0, 1}),
		newRecord(bodyObjectType, fixture.Pad(bodyAttributesOffset), 7, fixture.Pad(14), 99),
		newRecord("", fixture.Pad(attributeListOffset), encodeList(1, 8)),
		newRecord(visibilityType, fixture.Pad(visibilityListOffset), encodeList(0), isVisible))
	return cfbtest.Build(streams)
}

// buildAssembly places path as the occurrences 1 and 2, at X = 10 and X = 20.
func buildAssembly(path string, suppressedID int, hiddenPath ...any) []byte {
	table := fixture.Encode(fixture.Pad(112), designViewKind, 0, fixture.EncodeUTF16("Default"), 0,
		fixture.EncodeUTF16(path), fixture.Pad(54), 5, 2, 1, 1, 2)
	var placements []record
	for id := 1; id <= 2; id++ {
		table = fixture.Encode(table, 0, 5, id, id, id, 0, 0, occurrenceMarker, "properties")
		placements = append(placements, newRecord(partPlacementType, fixture.Pad(15), "\x21\x84\xD6\x7B", float64(10*id), "\x00\x07", id))
	}
	streams := importertest.Files{referencesStream: table}
	addSegment(streams, assemblyGraphicsSegment, 25, placements...)
	addSegment(streams, assemblyDesignSegment, 25,
		newRecord(occurrenceType, fixture.Pad(42), encodeList(1, 2), fixture.Pad(6), suppressedID),
		newRecord(occurrenceStateType, fixture.Pad(stateFlagsOffset), suppressedFlag))
	addSegment(streams, designViewSegment, 25,
		newRecord(designViewType, fixture.Pad(recordHeaderSize), fixture.EncodeUTF16("Default"), encodeList(1, 2)),
		newRecord(visibilityOverrideType, fixture.Pad(recordHeaderSize), encodeList(len(hiddenPath), hiddenPath...), false))
	return cfbtest.Build(streams)
}

// importTop imports top beside an assembly of two pins.
func importTop(t *testing.T, top []byte) *optimize.Model {
	model, err := importertest.Import(t, Import, "Top.iam", importertest.Files{
		"Top.iam": top, "Pair.iam": buildAssembly(`C:\CAD\Pin.ipt`, 0), "Pin.ipt": buildPart(25, triangleMesh, true),
	})
	require.NoError(t, err)
	return model
}

func TestPartHasItsSizeColorAndNumber(t *testing.T) {
	model := importertest.MustImport(t, Import, "Pin.ipt", buildPart(25, triangleMesh, true))
	importertest.RequireSize(t, geom.NewVec3(20, 0, 10), model)
	require.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model))
	require.Equal(t, []scene.Property{{Name: "Part number", Value: "PN-7"}}, model.Components[0].Properties)
}

func TestUnreadablePartNamesTheCauseAloneAndInAnAssembly(t *testing.T) {
	for expected, part := range map[failure.Code][]byte{
		failure.VersionNotSupported: buildPart(11, triangleMesh, true),
		failure.NoDisplayGeometry:   buildPart(25, triangleMesh, false),
		failure.FileCorrupt:         buildPart(25, triangleMesh[:60], true),
	} {
		for _, root := range []string{"Pin.ipt", "Top.iam"} {
			_, err := importertest.Import(t, Import, root, importertest.Files{"Pin.ipt": part, "Top.iam": buildAssembly("Pin.ipt", 0)})
			importertest.RequireFailure(t, expected, err)
		}
	}
}

func TestNestedAssemblySharesOneGeometry(t *testing.T) {
	model := importTop(t, buildAssembly("Pair.iam", 0))
	importertest.RequireSize(t, geom.NewVec3(220, 0, 10), model)
	require.Same(t, model.Instances[0].Geometry, model.Instances[3].Geometry)
}

func TestDesignViewHidesAComponentInOneSubassemblyOnly(t *testing.T) {
	expected := []string{"Top", "  Pair:1", "    Pin:1", "  Pair:2", "    Pin:1", "    Pin:2"}
	require.Equal(t, expected, importertest.FormatTree(importTop(t, buildAssembly("Pair.iam", 0, 1, 2))))
}

func TestSuppressedOccurrenceIsLeftOut(t *testing.T) {
	require.Equal(t, []string{"Top", "  Pin:2"}, importertest.FormatTree(importTop(t, buildAssembly("Pin.ipt", 1))))
}

func TestLoneAssemblyNamesItsMissingParts(t *testing.T) {
	_, err := importertest.Import(t, Import, "Top.iam", importertest.Files{"Top.iam": buildAssembly(`C:\CAD\Pin.ipt`, 0)})
	require.Equal(t, []string{"Pin.ipt"}, failure.From(err, failure.FileCorrupt).MissingFiles)
}

func TestAssemblyThatPlacesItselfFails(t *testing.T) {
	_, err := importertest.Import(t, Import, "Top.iam", importertest.Files{"Top.iam": buildAssembly("Top.iam", 0)})
	importertest.RequireFailure(t, failure.NoGeometry, err)
}

func FuzzDocument(f *testing.F) {
	importertest.FuzzImport(f, Import, nil, string(buildPart(25, triangleMesh, true)), string(buildAssembly("Pin.ipt", 0, 1)))
}

func FuzzMesh(f *testing.F) {
	importertest.FuzzImport(f, Import, func(_ *testing.T, mesh []byte) []byte { return buildPart(25, mesh, true) }, string(triangleMesh))
}
