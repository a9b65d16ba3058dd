package convert_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/convert"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/importertest"
)

func newBundleRequest(t *testing.T, files importertest.Files) convert.Request {
	return newRequest(t, "bundle.zip", importertest.BuildZIP(t, files))
}

func TestMetadataAndBackupFilesAreNotRootCandidates(t *testing.T) {
	request := newBundleRequest(t, importertest.Files{
		"job/plate.stl":             triangleSTL,
		"job/readme.txt":            []byte("Print twice."),
		"job/~$plate.stl":           {0},
		"job/OldVersions/plate.stl": triangleSTL,
		"__MACOSX/job/._plate.stl":  {0},
	})

	assert.Equal(t, "stl", convertToManifest(t, request).SourceFormat)
}

func TestSeveralUnreferencedFilesAreAmbiguous(t *testing.T) {
	request := newBundleRequest(t, importertest.Files{"a.stl": triangleSTL, "parts/b.stl": triangleSTL})

	actual := requireConversionFailure(t, failure.RootFileAmbiguous, request)

	assert.Equal(t, []string{"a.stl", "parts/b.stl"}, actual.RootCandidates)
}

func TestRootPathSelectsTheFileToConvert(t *testing.T) {
	request := newBundleRequest(t, importertest.Files{"a.glb": {0}, "parts/b.stl": triangleSTL})
	request.RootPath = "parts/b.stl"

	assert.Equal(t, "stl", convertToManifest(t, request).SourceFormat)
}

func TestUnknownRootPathIsNotFound(t *testing.T) {
	request := newBundleRequest(t, importertest.Files{"a.stl": triangleSTL})
	request.RootPath = "b.stl"

	requireConversionFailure(t, failure.RootFileNotFound, request)
}

func TestBundleWithoutAModelHasNoRoot(t *testing.T) {
	requireConversionFailure(t, failure.RootFileNotFound, newBundleRequest(t, importertest.Files{"photo.jpg": {0}}))
}

func TestDamagedBundleIsInvalid(t *testing.T) {
	data := importertest.BuildZIP(t, importertest.Files{"a.stl": triangleSTL})

	requireConversionFailure(t, failure.ArchiveInvalid, newRequest(t, "bundle.zip", data[:len(data)/2]))
}
