package convert

import (
	"archive/zip"
	"context"
	"errors"
	"image"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"runtime/debug"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/lod"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/thumbnail"
)

// packageWriter streams a package and returns its manifest.
type packageWriter func(writer io.Writer) (*cadpkg.Manifest, error)

func (c *conversion) packageScene(ctx context.Context, imported *scene.Scene, sourceFormat string) (Result, error) {
	imported.Warnings.Merge(c.upload.ListWarnings())
	model, err := optimize.Run(ctx, imported, c.request.ModelName)
	if err != nil {
		return Result{}, err
	}
	c.progress.reportPercent(percentOptimized)
	debug.FreeOSMemory() // The imported scene is several times the size of the model, and the simplifier needs the room.
	picture := make(chan image.Image, 1)
	go func() { picture <- thumbnail.RenderModel(model) }()
	builder := lod.Builder{Tools: c.request.Tools, WorkDirectory: c.workDirectory}
	levels, err := builder.BuildLevels(ctx, model.Instances, lod.ChooseBudgets(model.TriangleCount))
	if ctx.Err() != nil {
		return Result{}, ctx.Err()
	}
	if err != nil {
		slog.Warn("packaging without levels of detail", "error", err)
		model.Warnings.Add(lod.WarningSkipped, "A lighter copy of this large model could not be prepared, so it may move slowly.")
	}
	thumbnailPNG, err := thumbnail.Encode(<-picture)
	if err != nil {
		return Result{}, err
	}
	options := cadpkg.Options{Name: c.request.ModelName, SourceFormat: sourceFormat, ThumbnailPNG: thumbnailPNG}
	result, err := c.writePackage(func(writer io.Writer) (*cadpkg.Manifest, error) {
		return cadpkg.WriteModel(writer, model, options, levels...)
	})
	result.ComponentCount = model.CountLeaves()
	return result, err
}

func (c *conversion) writePackage(write packageWriter) (Result, error) {
	manifest, err := writeAtomically(c.request.OutputPath, write)
	if err != nil {
		return Result{}, failure.From(err, failure.StorageFailed)
	}
	unpackedSize, err := readUnpackedSize(c.request.OutputPath)
	if err != nil {
		return Result{}, failure.From(err, failure.StorageFailed)
	}
	return Result{
		SourceFormat:      manifest.SourceFormat,
		Dimension:         manifest.Dimension,
		PackageID:         manifest.PackageID,
		TriangleCount:     manifest.TriangleCount,
		SheetCount:        len(manifest.Sheets),
		UnpackedSizeBytes: unpackedSize,
		Warnings:          manifest.Warnings,
	}, nil
}

// writeAtomically leaves an existing file at outputPath untouched unless write succeeds.
func writeAtomically(outputPath string, write packageWriter) (*cadpkg.Manifest, error) {
	file, err := os.CreateTemp(filepath.Dir(outputPath), ".cadpkg-*")
	if err != nil {
		return nil, err
	}
	defer os.Remove(file.Name())
	manifest, err := write(file)
	if err := errors.Join(err, file.Chmod(0o644), file.Close()); err != nil {
		return nil, err
	}
	return manifest, os.Rename(file.Name(), outputPath)
}

func readUnpackedSize(packagePath string) (int64, error) {
	reader, err := zip.OpenReader(packagePath)
	if err != nil {
		return 0, err
	}
	defer reader.Close()
	var size int64
	for _, entry := range reader.File {
		size += int64(entry.UncompressedSize64)
	}
	return size, nil
}
