// Package importertest runs importers on fixtures that tests build in memory.
package importertest

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"io"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/toolchain"
)

// Files maps the names of an upload to their content.
type Files map[string][]byte

// FindServerDirectory returns the directory that holds go.mod.
func FindServerDirectory(t testing.TB) string {
	t.Helper()
	directory, err := os.Getwd()
	require.NoError(t, err)
	for ; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "go.mod")); err == nil {
			return directory
		}
	}
	require.FailNow(t, "no go.mod above the working directory")
	return ""
}

// DiscoverTools returns the installed converter programs and the repository's adapters.
func DiscoverTools(t testing.TB) toolchain.Tools {
	t.Helper()
	return toolchain.Discover(filepath.Join(FindServerDirectory(t), "adapters"))
}

// NewSource writes files to a temporary directory and returns the source for rootName. Its ImportScene is nil.
func NewSource(t testing.TB, rootName string, files Files) importer.Source {
	t.Helper()
	source := importer.Source{WorkDirectory: t.TempDir(), Tools: DiscoverTools(t), ReportProgress: func(float64) {}}
	uploadDirectory := t.TempDir()
	var uploadFiles []importer.File
	for index, name := range slices.Sorted(maps.Keys(files)) {
		file := importer.File{Name: name, Path: filepath.Join(uploadDirectory, fmt.Sprint(index))}
		require.NoError(t, os.WriteFile(file.Path, files[name], 0o600))
		uploadFiles = append(uploadFiles, file)
		if name == rootName {
			source.File = file
		}
	}
	source.Upload = importer.NewUpload(uploadFiles)
	return source
}

// Import runs importScene on rootName, and on the files that it imports in turn, and optimizes the result.
func Import(t testing.TB, importScene importer.SceneFunc, rootName string, files Files) (*optimize.Model, error) {
	t.Helper()
	source := NewSource(t, rootName, files)
	source.ImportScene = func(ctx context.Context, file importer.File) (*scene.Scene, error) {
		nested := source
		nested.File, nested.WorkDirectory = file, t.TempDir()
		return importScene(ctx, nested)
	}
	imported, err := importScene(t.Context(), source)
	if err != nil {
		return nil, source.Upload.ExplainFailure(err)
	}
	imported.Warnings.Merge(source.Upload.ListWarnings())
	model, err := optimize.Run(t.Context(), imported, source.Stem())
	if err != nil {
		return nil, source.Upload.ExplainFailure(err)
	}
	return model, nil
}

// MustImport is Import for a single file that must convert.
func MustImport(t testing.TB, importScene importer.SceneFunc, name string, data []byte) *optimize.Model {
	t.Helper()
	model, err := Import(t, importScene, name, Files{name: data})
	require.NoError(t, err)
	return model
}

// RequireFailure asserts that err is reported to the user with the expected code.
func RequireFailure(t testing.TB, expected failure.Code, err error) {
	t.Helper()
	require.Error(t, err)
	require.Equal(t, expected, failure.From(err, failure.FileCorrupt).Code, err.Error())
}

// RequireSize asserts the bounding size of model in millimetres, within 0.5% of its diagonal.
func RequireSize(t testing.TB, expected geom.Vec3, model *optimize.Model) {
	t.Helper()
	actual := model.Bounds.Size().Scale(float64(model.Unit))
	require.InDelta(t, 0, actual.Sub(expected).Length(), 0.005*expected.Length(), "expected %v, actual %v", expected, actual)
}

// FormatTree returns one line per component, indented by two spaces per level.
func FormatTree(model *optimize.Model) []string {
	depths := make([]int, len(model.Components))
	lines := make([]string, len(model.Components))
	for index, component := range model.Components {
		if component.ParentIndex != optimize.NoParent {
			depths[index] = depths[component.ParentIndex] + 1
		}
		lines[index] = strings.Repeat("  ", depths[index]) + component.Name
	}
	return lines
}

// NewContent returns the probe input for data.
func NewContent(data []byte) importer.Content {
	return importer.Content{
		Header: data[:min(len(data), importer.HeaderSize)],
		Reader: io.NewSectionReader(bytes.NewReader(data), 0, int64(len(data))),
	}
}

// BuildZIP returns a ZIP archive of files, in name order.
func BuildZIP(t testing.TB, files Files) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	for _, name := range slices.Sorted(maps.Keys(files)) {
		entry, err := writer.Create(name)
		require.NoError(t, err)
		_, err = entry.Write(files[name])
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}
