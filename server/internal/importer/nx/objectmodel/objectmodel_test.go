package objectmodel_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/nx/objectmodel"
)

const legacyFileVersion = 40

var bodyEntity = objectmodel.EntityType{Type: 70}

func newCompactReader(data string) objectmodel.FieldReader {
	return (&objectmodel.Section{IsCompact: true}).NewFieldReader([]byte(data))
}

// buildLegacySection returns a section in the fixed-size coding, with one hidden body of object ID 42.
func buildLegacySection(version byte) []byte {
	classes := importertest.Fields{[]int16{-1, 0, 1}}
	for _, name := range []string{"UGS::OM::StorableObject", "UGS::OM::TaggedObject", "Body"} {
		classes = append(classes, [7]byte{}, uint16(len(name)), name, 1)
	}
	tables := importertest.Fields{"OM\x01\x01", [4]byte{3: version}, [19]byte{}, 1, [8]byte{}, 3, [16]byte{}, classes, 0, 0, 1}.Encode()
	return importertest.Fields{0, tables, len(tables) + 12, 1, 42, []int16{70, 0, 3, 0, 186, 1, 4}}.Encode()
}

func TestParseReadsALegacySection(t *testing.T) {
	section, err := objectmodel.Parse(buildLegacySection(7), legacyFileVersion)
	require.NoError(t, err)
	require.Equal(t, []*objectmodel.Record{section.FindRecord(42)}, section.ListRecords("Body"))

	expected := objectmodel.DisplayState{IsInModel: true, IsHidden: true, ColorIndex: 186}
	require.Equal(t, expected, section.FindRecord(42).ReadEntityFields(bodyEntity).ReadDisplayState())
}

func TestParseRejectsAnOldVersion(t *testing.T) {
	_, err := objectmodel.Parse(buildLegacySection(6), legacyFileVersion)
	importertest.RequireFailure(t, failure.VersionNotSupported, err)
}

func TestReadNumberDecodesEveryLength(t *testing.T) {
	for data, expected := range map[string]int{
		"\x00": -1, "\x7F": 126, "\x81\x00": 256, "\x9F\xFE": -2, "\xA1\x00\x00": 1 << 16, "\xC1\x00\x00\x00": 1 << 24,
		"\xE0\x40\x00\x00\x00": 1 << 30,
	} {
		require.Equal(t, expected, newCompactReader(data).ReadNumber(), "%x", data)
	}
}

func TestReadRealDecodesEveryForm(t *testing.T) {
	for data, expected := range map[string]float64{"\x03": 0.5, "\x81": -1, "\x50\x44\x00\x00": 10, "\x2F\xD9\x99\x99\x99\x99\x99\x9A": 0.1} {
		require.InDelta(t, expected, newCompactReader(data).ReadReal(), 0, "%x", data)
	}
}

func FuzzParse(f *testing.F) {
	f.Add(buildLegacySection(8))
	f.Fuzz(func(_ *testing.T, data []byte) {
		if section, err := objectmodel.Parse(data, legacyFileVersion); err == nil {
			for _, record := range section.ListRecords("Body") {
				fields := record.ReadEntityFields(bodyEntity)
				fields.ReadLink()
				fields.ReadString()
			}
		}
	})
}
