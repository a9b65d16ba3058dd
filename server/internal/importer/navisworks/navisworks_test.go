package navisworks_test

import (
	"bytes"
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/navisworks"
	"cutaway/server/internal/scene"
)

var (
	unknownRecord  = encode(newObject(181))
	cylinderRecord = encode(newObject(105), 0x30003, floats{0, 0, 0, 0, 0, 5, 1, 0, 0, 0, 1, 0, 2})
	// quantizedRecord has steps of 1 m, and the 2-bit X and Y codes (0, 0), (2, 0), (0, 3) and (2, 3).
	quantizedRecord = encode(newObject(94), newObject(60), -4, floats{1, 5, 5, 5, 7, 8, 5}, []byte{2, 2, 0}, 4, uint32(0x083B<<16),
		0, 0, 0, oneStripOfFour)
	// indexedRecord has two triangles, whose corners are a run of three, two copies and a run of one.
	indexedRecord = encode(newObject(94), newObject(60), 4, 12, panelPositions, 0, 0, 0,
		2, 2, 2, uint32(0xF<<28), 6, []byte{0x02, 0x80, 0x43, 0x00})
	uncompressedRecord = encode(newObject(94), newObject(60), 4, panelPositions, 0, 0, 0, 1, []uint16{4}, 0)
)

func requireSizeInMetres(t *testing.T, expected geom.Vec3, file document) {
	t.Helper()
	importertest.RequireSize(t, expected.Scale(1000), file.mustImport(t))
}

func requireImportFailure(t *testing.T, expected failure.Code, data []byte) {
	t.Helper()
	_, err := importertest.Import(t, navisworks.Import, "site.nwd", importertest.Files{"site.nwd": data})
	importertest.RequireFailure(t, expected, err)
}

func TestGeometryRecordsHaveTheirSize(t *testing.T) {
	panelSize := geom.NewVec3(2, 3, 0)
	for name, testCase := range map[string]struct {
		record   []byte
		expected geom.Vec3
	}{
		"quantized":    {quantizedRecord, panelSize},
		"indexed":      {indexedRecord, panelSize},
		"uncompressed": {uncompressedRecord, panelSize},
		"textured":     {newPackedPanel(values{newObject(61), 4, 2, floats{0, 0}, []byte{0x00, 0x82}}, 0, 0), panelSize},
		"cylinder":     {cylinderRecord, geom.NewVec3(4, 4, 5)},
		"disk":         {encode(newObject(104), 3, floats{0, 0, 0, 1, 0, 0, 0, 0, 1, 2}), geom.NewVec3(4, 0, 4)},
	} {
		t.Run(name, func(t *testing.T) {
			file := newDocument()
			file.records[0] = testCase.record
			requireSizeInMetres(t, testCase.expected, file)
		})
	}
}

func TestNormalsAreReadAtEitherWidth(t *testing.T) {
	for name, palette := range map[string][]uint32{"8 bits": {0x1E002800}, "16 bits": {0x1E000000, 0x28000000}} {
		t.Run(name, func(t *testing.T) {
			file := newDocument()
			file.records[0] = newPackedPanel(0, values{newObject(100), -4, 1, palette, []byte{0x00, 0x82}}, 0)
			require.InDelta(t, 0.6, file.mustImport(t).Instances[0].Geometry.Normals[0].X, 0.01)
		})
	}
}

func TestPosesPlaceAnInstance(t *testing.T) {
	offset, quarterTurn := doubles{0, 0, 4}, doubles{0, 0, math.Sqrt2 / 2, math.Sqrt2 / 2}
	for name, testCase := range map[string]struct {
		pose     values
		expected geom.Vec3
	}{
		"moved":  {values{newObject(14), offset}, geom.NewVec3(2, 3, 4)},
		"turned": {values{newObject(15), offset, quarterTurn}, geom.NewVec3(5, 3, 4)},
		"scaled": {values{newObject(16), offset, quarterTurn, doubles{2}}, geom.NewVec3(8, 4, 4)},
		"affine": {values{newObject(17), floats{0, 5, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 1}, offset}, geom.NewVec3(3, 10, 4)},
	} {
		t.Run(name, func(t *testing.T) {
			file := newDocument()
			file.fragments = append(file.fragments, newFragment(1, 1, testCase.pose))
			requireSizeInMetres(t, testCase.expected, file)
		})
	}
}

func TestUnitAndUpAxisComeFromThePartition(t *testing.T) {
	file := newDocument()
	file.unitCode, file.up = 3, doubles{0, 1, 0}
	requireSizeInMetres(t, geom.NewVec3(2, 0, 3).Scale(0.3048), file)
}

func TestMaterialGivesColourAndTransparency(t *testing.T) {
	require.Equal(t, []string{"FF000080"}, importertest.ListHexColors(newDocument().mustImport(t)))
}

func TestVertexColoursReplaceTheMaterial(t *testing.T) {
	file := newDocument()
	file.records[0] = newPackedPanel(0, 0, values{newObject(58), 5634, -4, 1, uint32(0x112233FF), []byte{0x00, 0x82}})
	require.Equal(t, []string{"112233FF"}, importertest.ListHexColors(file.mustImport(t)))
}

func newFederatedDocument() document {
	file := newDocument()
	door := newGroup("Door", 1, newLeaf("Frame"), newLeaf("Leaf"))
	file.nodes = values{
		newPartition("house.nwc", 0, file.up, values{1, newGroup("Level 1", 0, door, newLeaf(""))}),
		newPartition("pipes.nwc", 0, file.up, values{1, newGroup("", 0, newLeaf("Valve"))}),
	}
	file.fragments = values{newFragment(4, 1, 0), newFragment(5, 1, 0), newFragment(6, 1, 0), newFragment(9, 1, 0)}
	return file
}

func TestSelectionTreeEndsAtElements(t *testing.T) {
	expected := []string{"house.nwc", "  Level 1", "    Door", "    Solid", "pipes.nwc", "  Valve"}
	require.Equal(t, expected, importertest.FormatTree(newFederatedDocument().mustImport(t)))
}

func TestSharedNodeAppearsUnderEachParent(t *testing.T) {
	file := newDocument()
	const boltID = 103
	file.nodes = values{newGroup("Left", 0, newLeaf("Bolt")), newGroup("Right", 0, values{1, boltID})}
	file.fragments = values{newFragment(2, 1, 0), newFragment(4, 1, 0)}
	require.Equal(t, []string{"Left", "  Bolt", "Right", "  Bolt"}, importertest.FormatTree(file.mustImport(t)))
}

func TestLegacyLayoutIsRead(t *testing.T) {
	file := newDocument()
	file.isLegacy, file.nodes = true, values{values{newObject(22), "Slab", newLabel("Solid"), 0, 0}}
	require.Equal(t, []string{"Slab"}, importertest.FormatTree(file.mustImport(t)))
}

func TestDetachedPropertiesFillEmptySlots(t *testing.T) {
	file := newDocument()
	file.nodes = values{newLeaf("Panel", values{newObject(66), -1, newLabel("Element ID"), 0, int64(42)}, 0)}
	file.detachedAttributes = values{values{newObject(86), -1, newLabel("Element"), 0, 2, newLabel("Mark"), 4, "P1", newLabel("Fixed"), 3, 1}}
	require.Equal(t, []scene.Property{
		{Name: "Element ID", Value: "42"}, {Group: "Element", Name: "Mark", Value: "P1"}, {Group: "Element", Name: "Fixed", Value: "Yes"},
	}, file.mustImport(t).Components[0].Properties)
}

func TestUnreadableTreeKeepsTheGeometry(t *testing.T) {
	file := newDocument()
	file.nodes = values{newLeaf("Panel", values{newObject(999), -1, 0, 0})}
	model := file.mustImport(t)
	require.Equal(t, []string{"Object 1"}, importertest.FormatTree(model))
	require.Contains(t, model.Warnings[0].Detail, "selection tree")
}

func TestUnreadableRecordIsAWarning(t *testing.T) {
	file := newDocument()
	file.records, file.fragments = append(file.records, unknownRecord), append(file.fragments, newFragment(1, 2, 0))
	require.Equal(t, "Left out 1 shape that could not be drawn.", file.mustImport(t).Warnings[0].Detail)
}

func TestMostlyUnreadableRecordsFail(t *testing.T) {
	file := newDocument()
	file.records[0] = unknownRecord
	requireImportFailure(t, failure.GeometryNotSupported, file.build(t))
}

func TestProtectedFileIsRefused(t *testing.T) {
	file := newDocument()
	file.isEncrypted = true
	requireImportFailure(t, failure.FileEncrypted, file.build(t))
}

func TestUnknownLayoutIsRefused(t *testing.T) {
	requireImportFailure(t, failure.VersionNotSupported, []byte("#LcUStream-V1.1 binary double release C lichunk-009\n"))
}

func TestTruncatedFileIsCorrupt(t *testing.T) {
	data := newDocument().build(t)
	requireImportFailure(t, failure.FileCorrupt, data[:len(data)/2])
}

func FuzzContainer(f *testing.F) {
	legacy := newDocument()
	legacy.isLegacy = true
	importertest.FuzzImport(f, navisworks.Import, nil, string(newDocument().build(f)), string(legacy.build(f)))
}

// FuzzChunks mutates the chunks before compression, since a zlib checksum would reject every change.
func FuzzChunks(f *testing.F) {
	file := newFederatedDocument()
	file.records = [][]byte{indexedRecord, quantizedRecord, uncompressedRecord, cylinderRecord}
	var seed []byte
	file.editPayload = func(payload []byte) []byte {
		seed = append(seed, payload...)
		return payload
	}
	file.build(f)
	importertest.FuzzImport(f, navisworks.Import, func(t *testing.T, data []byte) []byte {
		payloads := bytes.NewBuffer(data)
		file.editPayload = func(payload []byte) []byte { return payloads.Next(len(payload)) }
		return file.build(t)
	}, string(seed))
}
