package fbx

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var binarySettings = []byte(string(binarySignature) + "GlobalSettings" +
	"S\x0E\x00\x00\x00OriginalUpAxisS\x03\x00\x00\x00intI\x01\x00\x00\x00" +
	"S\x06\x00\x00\x00UpAxisS\x03\x00\x00\x00intI\x02\x00\x00\x00" +
	"S\x0F\x00\x00\x00UnitScaleFactorS\x06\x00\x00\x00doubleD\x00\x00\x00\x00\x00\x00\x59\x40")

func TestFindSettingReadsBinaryRecords(t *testing.T) {
	for name, expected := range map[string]float64{"UpAxis": 2, "UnitScaleFactor": 100} {
		actual, found := findSetting(binarySettings, name)

		require.True(t, found)
		require.InDelta(t, expected, actual, 0)
	}
}

func FuzzFindSetting(f *testing.F) {
	f.Add([]byte(`GlobalSettings P: "UpAxis", "int", "Integer", "",2`))
	f.Add(binarySettings)
	f.Fuzz(func(t *testing.T, data []byte) {
		if _, found := findSetting(data, "UpAxis"); found {
			require.Contains(t, string(data), "UpAxis")
		}
	})
}
