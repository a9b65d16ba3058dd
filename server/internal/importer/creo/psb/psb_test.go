package psb_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/importer/creo/psb"
)

// The definitions of a field named "x".
const (
	integerField = "\xE0\x01x\x00"
	doubleField  = "\xE0\x02x\x00"
	floatField   = "\xE0\x06x\x00"
)

// pointArray has three elements. The first defines the fields, the second selects one, and the third repeats the second.
const pointArray = "\xE0\x00points\x00\xF8\x03" + "\xE0\x00point(flat)\x00\xE3" + integerField + "\x01" +
	"\xF1\xF7\x02\xE3\x02" + "\xE3\x03"

func TestParseRepeatsTheSequenceOfFields(t *testing.T) {
	root, err := psb.Parse([]byte(pointArray))
	require.NoError(t, err)
	require.Len(t, root.Children(), 3)
	for index, point := range root.Children() {
		require.Equal(t, "flat", point.Variant())
		require.Equal(t, index+1, point.GetInt("x"))
	}
}

func TestParseDecodesEveryNumberForm(t *testing.T) {
	for data, expected := range map[string][]float64{
		integerField + "\xF8\x05\x7F\x81\x00\xC1\x00\x00\xF6\xF5\x96\x92":       {127, 256, 65536, -1, -5778},
		integerField + "\xF9\x02\x03\x07\xE5\x08\xE7\x02":                       {7, 7, 7, 8, 8, 8},
		doubleField + "\xF8\x04\x18\x0F\x13\x0A":                                {0, 1, 2 * math.Pi, 0.01},
		doubleField + "\xF8\x02\x2F\x31\x80\x48\x59\x00":                        {17.5, -100},
		doubleField + "\xF8\x02\x4B\x00\x00\x00\x00\x00\x00\xEE\x3F\xD5\x55":    {0.0625, 1.0 / 3},
		floatField + "\xF8\x05\x28\x3A\xC8\x00\x00\x98\x00\x00\xBC\x00\x00\x09": {-1, 25, 2.5, -0.25, 0.25},
	} {
		root, err := psb.Parse([]byte(data))
		require.NoError(t, err, "%x", data)
		require.Equal(t, expected, root.GetNumbers(), "%x", data)
	}
}

func TestParseGivesNaNForAnUnknownConstant(t *testing.T) {
	root, err := psb.Parse([]byte(floatField + "\x01"))
	require.NoError(t, err)
	require.True(t, math.IsNaN(root.GetNumber()))
}

func TestParseRejectsCorruptData(t *testing.T) {
	for name, data := range map[string]string{
		"undefined field":     "\xF7\x05\x01",
		"too many levels":     integerField + "\x01\xF3\xF7\x01\x01",
		"truncated number":    doubleField + "\xED\x00",
		"repeat at the start": integerField + "\xF8\x02\xE5",
		"count beyond budget": integerField + "\xF8\xEB\x7F\x00\x00\x00\x01",
	} {
		_, err := psb.Parse([]byte(data))
		require.Error(t, err, name)
	}
}

func FuzzParse(f *testing.F) {
	for _, seed := range []string{pointArray, doubleField + "\xF8\x02\x18\xE4", floatField + "\xFA\x02\x01\x01\x28"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(_ *testing.T, data []byte) {
		root, _ := psb.Parse(data) // The tree is usable after an error too.
		root.GetVector("x")
	})
}
