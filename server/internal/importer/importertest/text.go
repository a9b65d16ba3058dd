package importertest

import (
	"bytes"
	"compress/gzip"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"cutaway/server/internal/importer"
)

// RunTextVariants asserts that text gives the same model with CRLF line ends, with a byte order mark and as UTF-16.
func RunTextVariants(t *testing.T, importScene importer.SceneFunc, name, text string) {
	t.Helper()
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
	require.NoError(t, err)
	expected := MustImport(t, importScene, name, []byte(text))
	variants := map[string]string{"CRLF": strings.ReplaceAll(text, "\n", "\r\n"), "BOM": "\uFEFF" + text, "UTF-16": utf16Text}
	for variantName, variant := range variants {
		t.Run(variantName, func(t *testing.T) {
			require.Equal(t, expected, MustImport(t, importScene, name, []byte(variant)))
		})
	}
}

// BuildGzip returns data compressed with gzip.
func BuildGzip(t testing.TB, data []byte) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write(data)
	require.NoError(t, errors.Join(err, writer.Close()))
	return buffer.Bytes()
}
