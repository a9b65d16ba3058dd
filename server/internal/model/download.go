package model

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"cutaway/server/internal/cadpkg"
)

const maxThumbnailSizeBytes = 4 << 20

// OpenPackage opens the package file of a ready model. The caller closes it.
func (s *Service) OpenPackage(ctx context.Context, key Key) (Model, *os.File, error) {
	ready, err := s.getReady(ctx, key)
	if err != nil {
		return Model{}, nil, err
	}
	file, err := os.Open(s.Files.PackagePath(key.ModelID))
	if errors.Is(err, fs.ErrNotExist) {
		return Model{}, nil, ErrNotFound
	}
	return ready, file, err
}

// GetThumbnail returns the PNG thumbnail of a ready model.
func (s *Service) GetThumbnail(ctx context.Context, key Key) (Model, []byte, error) {
	ready, err := s.getReady(ctx, key)
	if err != nil {
		return Model{}, nil, err
	}
	image, err := ReadThumbnail(s.Files.PackagePath(key.ModelID))
	if errors.Is(err, fs.ErrNotExist) {
		return Model{}, nil, ErrNotFound
	}
	return ready, image, err
}

func (s *Service) getReady(ctx context.Context, key Key) (Model, error) {
	found, err := s.Get(ctx, key)
	if err == nil && found.Status != StatusReady {
		return Model{}, fmt.Errorf("%w: status is %s", ErrNotReady, found.Status)
	}
	return found, err
}

// ReadThumbnail extracts the thumbnail of a package file. The error wraps fs.ErrNotExist if the package has none.
func ReadThumbnail(packagePath string) ([]byte, error) {
	archive, err := zip.OpenReader(packagePath)
	if err != nil {
		return nil, fmt.Errorf("open package: %w", err)
	}
	defer archive.Close()
	entry, err := archive.Open(cadpkg.ThumbnailEntry)
	if err != nil {
		return nil, err
	}
	defer entry.Close()
	return io.ReadAll(io.LimitReader(entry, maxThumbnailSizeBytes))
}
