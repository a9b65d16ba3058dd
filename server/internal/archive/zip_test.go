package archive_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/importertest"
)

// openHeaders opens an archive whose entries have the given headers and no data.
func openHeaders(t *testing.T, headers ...*zip.FileHeader) (*archive.Archive, error) {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	for _, header := range headers {
		_, err := writer.CreateRaw(header)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return archive.Open(bytes.NewReader(buffer.Bytes()), int64(buffer.Len()))
}

func TestOpenRefuses(t *testing.T) {
	var manyHeaders []*zip.FileHeader
	for index := range archive.MaxEntryCount + 1 {
		manyHeaders = append(manyHeaders, &zip.FileHeader{Name: strconv.Itoa(index)})
	}
	for name, testCase := range map[string]struct {
		headers  []*zip.FileHeader
		expected failure.Code
	}{
		"a parent path":         {[]*zip.FileHeader{{Name: "a/../../b"}}, failure.ArchiveInvalid},
		"a Windows parent path": {[]*zip.FileHeader{{Name: `..\b`}}, failure.ArchiveInvalid},
		"an absolute path":      {[]*zip.FileHeader{{Name: "/b"}}, failure.ArchiveInvalid},
		"an encrypted entry":    {[]*zip.FileHeader{{Name: "a", Flags: 1}}, failure.FileEncrypted},
		"too many entries":      {manyHeaders, failure.ArchiveTooLarge},
		"too many bytes in total": {
			[]*zip.FileHeader{{Name: "a", UncompressedSize64: archive.MaxUncompressedBytes}, {Name: "b", UncompressedSize64: 1}},
			failure.ArchiveTooLarge,
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := openHeaders(t, testCase.headers...)

			importertest.RequireFailure(t, testCase.expected, err)
		})
	}
}

func TestSymbolicLinksAreIgnored(t *testing.T) {
	link := &zip.FileHeader{Name: "link"}
	link.SetMode(fs.ModeSymlink)

	opened, err := openHeaders(t, link)

	require.NoError(t, err)
	assert.Empty(t, opened.Entries)
}

func TestLegacyNamesAreDecoded(t *testing.T) {
	opened, err := openHeaders(t, &zip.FileHeader{Name: "pi\x8aces\\\x82crou.stp"})

	require.NoError(t, err)
	assert.Equal(t, "pièces/écrou.stp", opened.Entries[0].Name)
}

func TestReadAtMostRefusesMoreThanTheLimit(t *testing.T) {
	_, err := archive.ReadAtMost(strings.NewReader("12345"), 4)

	assert.EqualError(t, err, "uncompressed size exceeds the expected 4 bytes")
}
