package propertyset

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	fixture "cutaway/server/internal/importer/assembly/assemblytest"
)

// cyrillicSet has a dictionary, the code page 1251 and one text.
var cyrillicSet = fixture.Encode("\xFE\xFF", fixture.Pad(22), 1, UserDefinedFormatID, 48,
	0, 3, 0, 32, 1, 48, 2, 56, 1, 2, 4, "Own\x00", typeInt16, 1251, typeText, 3, "\xC4\xE0\x00")

func TestParseUsesTheDictionaryAndTheCodePage(t *testing.T) {
	require.Equal(t, []Property{{FormatID: UserDefinedFormatID, ID: 2, Name: "Own", Value: "Да"}}, Parse(cyrillicSet))
}

func FuzzParse(f *testing.F) {
	f.Add(cyrillicSet)
	f.Fuzz(func(t *testing.T, data []byte) {
		for _, property := range Parse(data) {
			require.True(t, utf8.ValidString(property.Value))
		}
	})
}
