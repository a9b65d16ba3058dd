package filestore

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
)

const copyBufferSize = 256 << 10

// WriteFile streams content into a new file and returns the number of bytes written. An error of the disk wraps
// ErrWriteFailed; an error of content is returned unchanged.
func WriteFile(path string, content io.Reader) (int64, error) {
	file, err := os.Create(path)
	if err != nil {
		return 0, wrapWriteError(err)
	}
	byteCount, err := io.CopyBuffer(diskWriter{file}, content, make([]byte, copyBufferSize))
	return byteCount, errors.Join(err, wrapWriteError(file.Close()))
}

// Sync flushes a file or directory to the disk. It can take seconds, so callers hold no database lock.
func Sync(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return wrapWriteError(err)
	}
	return wrapWriteError(errors.Join(file.Sync(), file.Close()))
}

// Publish atomically and durably moves a synced temporary file to storedPath, which is a SourcePath or PackagePath.
// Callers hold the model's lock, so that no file appears after the model is deleted.
func Publish(temporaryPath, storedPath string) error {
	modelDirectory := filepath.Dir(storedPath)
	if err := os.MkdirAll(modelDirectory, directoryMode); err != nil {
		return wrapWriteError(err)
	}
	if err := os.Rename(temporaryPath, storedPath); err != nil {
		return wrapWriteError(err)
	}
	return errors.Join(Sync(modelDirectory), Sync(filepath.Dir(modelDirectory)))
}

// diskWriter marks write errors, which io.Copy does not distinguish from read errors.
type diskWriter struct {
	file *os.File
}

func (w diskWriter) Write(data []byte) (int, error) {
	byteCount, err := w.file.Write(data)
	return byteCount, wrapWriteError(err)
}

func wrapWriteError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", ErrWriteFailed, err)
}
