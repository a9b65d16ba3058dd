// Package filestore keeps source files and packages on disk:
//
//	models/MODEL_ID/source
//	models/MODEL_ID/package.cadpkg
//	tmp/MODEL_ID.WRITER_ID/          one directory per upload or conversion in progress
//
// A file is written under tmp and then renamed, so a file under models is always complete.
package filestore

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
)

const directoryMode = 0o750

// ErrWriteFailed wraps every error of the disk, such as a full or read-only file system.
var ErrWriteFailed = errors.New("storage write failed")

// Store is one storage directory. Any number of processes may share it.
type Store struct {
	modelsDirectory    string
	temporaryDirectory string
}

// Open creates the layout under directory if it is missing.
func Open(directory string) (*Store, error) {
	root, err := filepath.Abs(directory)
	if err != nil {
		return nil, fmt.Errorf("resolve storage directory %q: %w", directory, err)
	}
	store := &Store{modelsDirectory: filepath.Join(root, "models"), temporaryDirectory: filepath.Join(root, "tmp")}
	for _, path := range []string{store.modelsDirectory, store.temporaryDirectory} {
		if err := os.MkdirAll(path, directoryMode); err != nil {
			return nil, fmt.Errorf("STORAGE_DIR is not writable: %w", err)
		}
	}
	return store, nil
}

// SourcePath is where the uploaded file of a model is stored.
func (s *Store) SourcePath(modelID uuid.UUID) string {
	return filepath.Join(s.modelsDirectory, modelID.String(), "source")
}

// PackagePath is where the package of a model is stored.
func (s *Store) PackagePath(modelID uuid.UUID) string {
	return filepath.Join(s.modelsDirectory, modelID.String(), "package.cadpkg")
}

// CreateTemporaryDirectory creates the private directory of one upload or conversion and returns its path.
func (s *Store) CreateTemporaryDirectory(modelID, writerID uuid.UUID) (string, error) {
	path := s.temporaryPath(modelID, writerID)
	return path, wrapWriteError(os.Mkdir(path, directoryMode))
}

// RemoveTemporaryDirectory removes what CreateTemporaryDirectory created.
func (s *Store) RemoveTemporaryDirectory(modelID, writerID uuid.UUID) error {
	return os.RemoveAll(s.temporaryPath(modelID, writerID))
}

func (s *Store) temporaryPath(modelID, writerID uuid.UUID) string {
	return filepath.Join(s.temporaryDirectory, modelID.String()+"."+writerID.String())
}

// RemoveModel removes the stored and the temporary files of a model.
func (s *Store) RemoveModel(modelID uuid.UUID) error {
	return errors.Join(
		os.RemoveAll(filepath.Join(s.modelsDirectory, modelID.String())),
		s.removeTemporaryEntries(func(entry fs.FileInfo) bool { return strings.HasPrefix(entry.Name(), modelID.String()) }),
	)
}

// RemoveStaleTemporaryFiles removes the temporary directories that were last modified more than maxAge ago.
func (s *Store) RemoveStaleTemporaryFiles(maxAge time.Duration) error {
	return s.removeTemporaryEntries(func(entry fs.FileInfo) bool { return time.Since(entry.ModTime()) > maxAge })
}

func (s *Store) removeTemporaryEntries(matches func(fs.FileInfo) bool) error {
	entries, err := os.ReadDir(s.temporaryDirectory)
	for _, entry := range entries {
		// Info fails for an entry that its writer has removed since ReadDir.
		if info, infoErr := entry.Info(); infoErr == nil && matches(info) {
			err = errors.Join(err, os.RemoveAll(filepath.Join(s.temporaryDirectory, entry.Name())))
		}
	}
	return err
}

// ListModelIDs returns the ID of every model that has a directory.
func (s *Store) ListModelIDs() ([]uuid.UUID, error) {
	entries, err := os.ReadDir(s.modelsDirectory)
	if err != nil {
		return nil, err
	}
	modelIDs := make([]uuid.UUID, 0, len(entries))
	for _, entry := range entries {
		if id, err := uuid.Parse(entry.Name()); err == nil {
			modelIDs = append(modelIDs, id)
		}
	}
	return modelIDs, nil
}

// CheckWritable creates and removes a temporary directory.
func (s *Store) CheckWritable() error {
	path, err := s.CreateTemporaryDirectory(uuid.Nil, uuid.New())
	if err != nil {
		return err
	}
	return os.Remove(path)
}
