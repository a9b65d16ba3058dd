package cfb_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
)

var streams = map[string][]byte{
	"Header":         []byte("short"),
	"Contents/Empty": {},
	"Contents/Mesh":  bytes.Repeat([]byte("0123456"), 30_000),
}

func openFixture(t *testing.T) *cfb.File {
	data := cfbtest.Build(streams)
	file, err := cfb.Open(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	return file
}

func TestStreamsCanBeReadRepeatedly(t *testing.T) {
	file := openFixture(t)

	for range 2 {
		for path, expected := range streams {
			actual, err := file.ReadStream(path)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		}
	}
}

func TestListStreamsMatchesThePrefixWithoutCase(t *testing.T) {
	assert.Equal(t, []string{"Contents/Empty", "Contents/Mesh"}, openFixture(t).ListStreams("CONTENTS/"))
}

func TestProbeEntryNeedsOneOfThePaths(t *testing.T) {
	content := importertest.NewContent(cfbtest.Build(streams))

	assert.True(t, cfb.ProbeEntry(content, "Other", "Contents"))
	assert.False(t, cfb.ProbeEntry(content, "Other"))
}

func FuzzStreamsAreNoLargerThanTheFile(f *testing.F) {
	f.Add(cfbtest.Build(map[string][]byte{"A/B": []byte("short"), "C": make([]byte, 4096)}))
	f.Fuzz(func(t *testing.T, data []byte) {
		file, err := cfb.Open(bytes.NewReader(data), int64(len(data)))
		if err != nil {
			return
		}
		for _, path := range file.ListStreams("") {
			stream, _ := file.ReadStream(path)
			require.LessOrEqual(t, len(stream), len(data))
		}
	})
}
