// Package convert turns an uploaded file into a .cadpkg package: detect, import, optimize, write.
// The worker and the convert command both run it.
package convert

import (
	"cmp"
	"context"
	"os"
	"path/filepath"
	"runtime/debug"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/toolchain"
	"cutaway/server/internal/warning"
)

// Request describes one conversion.
type Request struct {
	InputPath string
	// FileName is the name under which the file was uploaded. It defaults to the base name of InputPath.
	FileName string
	// RootPath selects the root file of a ZIP. When it is empty, the root is detected.
	RootPath string
	// ModelName defaults to FileName without its extension.
	ModelName string
	// OutputPath is created or replaced only if the conversion succeeds.
	OutputPath string
	// WorkDirectory receives a temporary directory. It defaults to the system's.
	WorkDirectory string
	Tools         toolchain.Tools
	// OnProgress, if not nil, receives increasing percentages.
	OnProgress func(percent int) `json:"-"`
}

// Result describes the written package.
type Result struct {
	// SourceFormat is the lower-case extension of the root file, corrected by its content.
	SourceFormat string
	// Dimension is "2d" or "3d".
	Dimension string
	PackageID string
	// ComponentCount counts the leaves of the model tree.
	ComponentCount    int
	TriangleCount     int
	SheetCount        int
	UnpackedSizeBytes int64
	Warnings          warning.List
}

// conversion is the state of one Run.
type conversion struct {
	request       Request
	workDirectory string
	upload        *importer.Upload
	progress      progressReporter
}

// Run converts one file. It returns the error of ctx if ctx ended, and otherwise only *failure.Error values.
func Run(ctx context.Context, request Request) (result Result, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = failure.New(failure.ConverterCrashed, "panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	c, err := newConversion(request)
	if err != nil {
		return Result{}, failure.New(failure.StorageFailed, "%v", err)
	}
	defer os.RemoveAll(c.workDirectory)

	result, err = c.run(ctx)
	switch {
	case err == nil:
		c.progress.reportPercent(percentPackaged)
		return result, nil
	case ctx.Err() != nil:
		return Result{}, ctx.Err()
	default:
		return Result{}, failure.From(c.upload.ExplainFailure(err), failure.FileCorrupt)
	}
}

func newConversion(request Request) (*conversion, error) {
	request.FileName = cmp.Or(request.FileName, filepath.Base(request.InputPath))
	request.ModelName = cmp.Or(request.ModelName, importer.ParseFileName(request.FileName).Stem, request.FileName)
	// External programs run in other working directories, so both paths must be absolute.
	inputPath, err := filepath.Abs(request.InputPath)
	if err != nil {
		return nil, err
	}
	parentDirectory, err := filepath.Abs(cmp.Or(request.WorkDirectory, os.TempDir()))
	if err != nil {
		return nil, err
	}
	workDirectory, err := os.MkdirTemp(parentDirectory, "cutaway-convert-")
	if err != nil {
		return nil, err
	}
	return &conversion{
		request:       request,
		workDirectory: workDirectory,
		upload:        importer.NewUpload([]importer.File{{Name: request.FileName, Path: inputPath}}),
		progress:      progressReporter{onProgress: request.OnProgress},
	}, nil
}

func (c *conversion) run(ctx context.Context) (Result, error) {
	root, detected, err := c.openRoot(ctx)
	if err != nil {
		return Result{}, err
	}
	c.progress.reportPercent(percentDetected)
	source, err := c.newSource(root, detected.format)
	if err != nil {
		return Result{}, err
	}
	source.ReportProgress = c.progress.reportImportFraction
	imported, err := detected.format.importFile(ctx, source)
	if err != nil {
		return Result{}, err
	}
	c.progress.reportPercent(percentImported)
	return c.packageDocument(ctx, imported, detected.extension)
}

// openRoot returns the file to import. For a ZIP bundle, it first replaces the upload with the extracted files.
func (c *conversion) openRoot(ctx context.Context) (importer.File, detection, error) {
	root := c.upload.Files()[0]
	detected, err := detectFormat(root)
	if err != nil || !detected.isBundle {
		return root, detected, err
	}
	files, err := extractBundle(ctx, root.Path, c.workDirectory)
	if err != nil {
		return root, detected, err
	}
	c.upload = importer.NewUpload(files)
	if root, err = c.selectRoot(ctx, c.request.RootPath); err != nil {
		return root, detected, err
	}
	detected, err = detectFormat(root)
	if detected.isBundle {
		err = failure.New(failure.FormatNotSupported, "root file %q is a ZIP inside a ZIP", root.Name)
	}
	return root, detected, err
}
