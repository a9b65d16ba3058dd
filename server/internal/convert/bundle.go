package convert

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
)

// extractBundle writes the files of the ZIP at zipPath to outputDirectory, under numbers, so that no name from the
// archive reaches the file system.
func extractBundle(ctx context.Context, zipPath, outputDirectory string) ([]importer.File, error) {
	input, err := os.Open(zipPath)
	if err != nil {
		return nil, failure.New(failure.StorageFailed, "%v", err)
	}
	defer input.Close()
	info, err := input.Stat()
	if err != nil {
		return nil, failure.New(failure.StorageFailed, "%v", err)
	}
	bundle, err := archive.Open(input, info.Size())
	if err != nil {
		return nil, err
	}
	var files []importer.File
	for index, entry := range bundle.Entries {
		if slices.ContainsFunc(strings.Split(entry.Name, "/"), isIgnoredName) {
			continue
		}
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		file := importer.File{Name: entry.Name, Path: filepath.Join(outputDirectory, strconv.Itoa(index))}
		if err := entry.Extract(file.Path); err != nil {
			return nil, err
		}
		files = append(files, file)
	}
	return files, nil
}

// isIgnoredName matches what operating systems and CAD programs leave beside a user's files: macOS metadata, hidden
// files, SolidWorks lock files and Inventor's backup directory.
func isIgnoredName(name string) bool {
	return name == "__MACOSX" || strings.HasPrefix(name, ".") || strings.HasPrefix(name, "~$") ||
		strings.EqualFold(name, "OldVersions")
}
