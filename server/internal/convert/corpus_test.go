package convert_test

import (
	"archive/zip"
	"encoding/csv"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/convert"
	"cutaway/server/internal/importer/importertest"
)

// corpusRow is a row of index.tsv, keyed by column name.
type corpusRow map[string]string

// TestCorpus converts each file that $CORPUS_DIR/index.tsv lists and compares it with the row's expected values.
// With CORPUS_OUTPUT_DIR it keeps the packages there.
func TestCorpus(t *testing.T) {
	corpusDirectory := os.Getenv("CORPUS_DIR")
	if corpusDirectory == "" {
		t.Skip("CORPUS_DIR is not set")
	}
	for _, row := range readCorpusIndex(t, corpusDirectory) {
		t.Run(row["path"], func(t *testing.T) {
			if extension, registered := convert.MatchFileName(row["path"]); !registered {
				t.Skipf("format %q is not registered", extension)
			}
			t.Parallel()
			request := buildCorpusRequest(t, corpusDirectory, row)

			result, err := convert.Run(t.Context(), request)

			if expectedCode, fails := expectedCorpusFailures[row["path"]]; fails {
				importertest.RequireFailure(t, expectedCode, err)
				return
			}
			require.NoError(t, err)
			manifest, err := cadpkg.ReadManifest(request.OutputPath)
			require.NoError(t, err)
			assert.Equal(t, row["dimension"], result.Dimension)
			assertCorpusSize(t, row, manifest)
			assertCorpusCount(t, row, "leaf_count", result.ComponentCount, 0)
			assertCorpusCount(t, row, "triangle_count", result.TriangleCount, 0.01)
			assertCorpusCount(t, row, "sheet_count", result.SheetCount, 0)
			if result.Dimension == cadpkg.Dimension2D {
				assertCorpusCount(t, row, "layer_count", len(manifest.Layers), 0)
			}
		})
	}
}

func readCorpusIndex(t *testing.T, corpusDirectory string) []corpusRow {
	file, err := os.Open(filepath.Join(corpusDirectory, "index.tsv"))
	require.NoError(t, err)
	defer file.Close()
	reader := csv.NewReader(file)
	reader.Comma, reader.LazyQuotes = '\t', true
	records, err := reader.ReadAll()
	require.NoError(t, err)

	var rows []corpusRow
	for _, record := range records[1:] {
		row := corpusRow{}
		for index, column := range records[0] {
			row[column] = record[index]
		}
		maps.Copy(row, corpusCorrections[row["path"]])
		rows = append(rows, row)
	}
	return rows
}

func buildCorpusRequest(t *testing.T, corpusDirectory string, row corpusRow) convert.Request {
	outputDirectory := os.Getenv("CORPUS_OUTPUT_DIR")
	if outputDirectory == "" {
		outputDirectory = t.TempDir()
	}
	request := convert.Request{
		InputPath:  filepath.Join(corpusDirectory, row["path"]),
		OutputPath: filepath.Join(outputDirectory, strings.ReplaceAll(row["path"], "/", "_")+".cadpkg"),
		Tools:      importertest.DiscoverTools(t),
	}
	if bundleDirectory := row["bundle_directory"]; bundleDirectory != "" {
		request.InputPath = zipDirectory(t, filepath.Join(corpusDirectory, bundleDirectory))
		request.RootPath = strings.TrimPrefix(row["path"], bundleDirectory+"/")
	}
	return request
}

func zipDirectory(t *testing.T, directory string) string {
	file, err := os.Create(filepath.Join(t.TempDir(), "bundle.zip"))
	require.NoError(t, err)
	defer file.Close()
	writer := zip.NewWriter(file)
	require.NoError(t, writer.AddFS(os.DirFS(directory)))
	require.NoError(t, writer.Close())
	return file.Name()
}

func assertCorpusSize(t *testing.T, row corpusRow, manifest *cadpkg.Manifest) {
	if row["size_mm"] == "" {
		return
	}
	millimetresPerUnit := map[string]float64{"mm": 1, "m": 1000, "in": 25.4}[manifest.Unit]
	var expected, actual []float64
	for axis, text := range strings.Split(row["size_mm"], ",") {
		size, err := strconv.ParseFloat(text, 64)
		require.NoError(t, err)
		expected = append(expected, size)
		actual = append(actual, (manifest.BBox[axis+3]-manifest.BBox[axis])*millimetresPerUnit)
	}
	if directory, _, _ := strings.Cut(row["path"], "/"); slices.Contains(nativeFormatDirectories, directory) {
		slices.Sort(expected)
		slices.Sort(actual)
	}
	for axis := range expected {
		tolerance := 0.01*expected[axis] + 1e-4*slices.Max(expected)
		require.InDelta(t, expected[axis], actual[axis], tolerance, "size_mm: expected %v, actual %v", expected, actual)
	}
}

func assertCorpusCount(t *testing.T, row corpusRow, column string, actual int, relativeTolerance float64) {
	if row[column] == "" {
		return
	}
	expected, err := strconv.Atoi(row[column])
	require.NoError(t, err)
	assert.InDelta(t, expected, actual, relativeTolerance*float64(expected), column)
}
