package archive

import (
	"errors"
	"io"
	"io/fs"
	"os"

	"cutaway/server/internal/failure"
)

// Extract writes the entry's content to outputPath. The caller chooses that path, never the archive.
func (e Entry) Extract(outputPath string) error {
	reader, err := e.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	output, err := os.Create(outputPath)
	if err != nil {
		return failure.New(failure.StorageFailed, "%v", err)
	}
	_, err = io.Copy(output, reader)
	err = errors.Join(err, output.Close())
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return failure.New(failure.StorageFailed, "%v", err)
	}
	if err != nil {
		return failure.New(failure.ArchiveInvalid, "entry %q: %v", e.Name, err)
	}
	return nil
}
