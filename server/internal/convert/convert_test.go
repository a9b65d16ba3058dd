package convert_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/convert"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/toolchain"
)

var triangleSTL = []byte(`solid plate
facet normal 0 0 1
outer loop
vertex 0 0 0
vertex 10 0 0
vertex 0 20 0
endloop
endfacet
endsolid plate
`)

func newRequest(t *testing.T, fileName string, data []byte) convert.Request {
	inputPath := filepath.Join(t.TempDir(), "source")
	require.NoError(t, os.WriteFile(inputPath, data, 0o600))
	return convert.Request{
		InputPath:     inputPath,
		FileName:      fileName,
		OutputPath:    filepath.Join(t.TempDir(), "output.cadpkg"),
		WorkDirectory: t.TempDir(),
		Tools:         importertest.DiscoverTools(t),
	}
}

func convertToManifest(t *testing.T, request convert.Request) *cadpkg.Manifest {
	t.Helper()
	_, err := convert.Run(t.Context(), request)
	require.NoError(t, err)
	manifest, err := cadpkg.ReadManifest(request.OutputPath)
	require.NoError(t, err)
	return manifest
}

func requireConversionFailure(t *testing.T, expected failure.Code, request convert.Request) failure.Error {
	t.Helper()
	_, err := convert.Run(t.Context(), request)
	var actual *failure.Error
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expected, actual.Code, actual.Detail)
	return *actual
}

func TestModelIsNamedAfterItsFile(t *testing.T) {
	assert.Equal(t, "Base plate", convertToManifest(t, newRequest(t, "Base plate.STL", triangleSTL)).Name)
}

func TestContentCorrectsAWrongExtension(t *testing.T) {
	assert.Equal(t, "stl", convertToManifest(t, newRequest(t, "plate.step", triangleSTL)).SourceFormat)
}

func TestUnknownContentAndExtensionIsNotSupported(t *testing.T) {
	requireConversionFailure(t, failure.FormatNotSupported, newRequest(t, "notes.txt", []byte("Call the supplier.")))
}

func TestEmptyFileIsCorrupt(t *testing.T) {
	requireConversionFailure(t, failure.FileCorrupt, newRequest(t, "plate.stl", nil))
}

func TestMissingProgramMakesItsFormatUnavailable(t *testing.T) {
	request := newRequest(t, "part.step", []byte("ISO-10303-21;"))
	request.Tools = toolchain.Tools{}

	requireConversionFailure(t, failure.ConverterUnavailable, request)
}

func TestUnwritableOutputIsAStorageFailure(t *testing.T) {
	request := newRequest(t, "plate.stl", triangleSTL)
	request.OutputPath = filepath.Join(t.TempDir(), "missing", "output.cadpkg")

	requireConversionFailure(t, failure.StorageFailed, request)
}

func TestFailureKeepsAnExistingOutputFile(t *testing.T) {
	request := newRequest(t, "plate.stl", triangleSTL[:60])
	require.NoError(t, os.WriteFile(request.OutputPath, []byte("previous"), 0o600))

	requireConversionFailure(t, failure.FileCorrupt, request)

	actual, err := os.ReadFile(request.OutputPath)
	require.NoError(t, err)
	assert.Equal(t, "previous", string(actual))
}

func TestIntermediateFilesAreRemoved(t *testing.T) {
	request := newBundleRequest(t, importertest.Files{"plate.stl": triangleSTL})

	convertToManifest(t, request)

	entries, err := os.ReadDir(request.WorkDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestProgressIncreasesToOneHundred(t *testing.T) {
	var percentages []int
	request := newRequest(t, "plate.stl", triangleSTL)
	request.OnProgress = func(percent int) { percentages = append(percentages, percent) }

	convertToManifest(t, request)

	assert.IsIncreasing(t, percentages)
	assert.Equal(t, 100, percentages[len(percentages)-1])
}

func TestCancellationIsNotBlamedOnTheFile(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := convert.Run(ctx, newRequest(t, "plate.stl", triangleSTL))

	assert.ErrorIs(t, err, context.Canceled)
}
