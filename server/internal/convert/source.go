package convert

import (
	"context"
	"os"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
)

// newSource returns the importer's input for file, which is in fileFormat. referrers are the files whose imports led
// to it. The source discards progress.
func (c *conversion) newSource(file importer.File, fileFormat format, referrers ...importer.File) (importer.Source, error) {
	if missingTools := c.request.Tools.ListMissing(fileFormat.requiredTools); len(missingTools) > 0 {
		return importer.Source{}, failure.New(failure.ConverterUnavailable, "format %s needs %q", fileFormat.name, missingTools)
	}
	workDirectory, err := os.MkdirTemp(c.workDirectory, "import-")
	if err != nil {
		return importer.Source{}, failure.New(failure.StorageFailed, "%v", err)
	}
	return importer.Source{
		File:           file,
		Upload:         c.upload,
		WorkDirectory:  workDirectory,
		Tools:          c.request.Tools,
		ReportProgress: func(float64) {},
		ImportScene: func(ctx context.Context, target importer.File) (*scene.Scene, error) {
			return c.importReferencedScene(ctx, target, append(slices.Clone(referrers), file))
		},
	}, nil
}

func (c *conversion) importReferencedScene(ctx context.Context, file importer.File, referrers []importer.File) (*scene.Scene, error) {
	if slices.Contains(referrers, file) {
		return nil, failure.New(failure.FileCorrupt, "file %q references itself", file.Name)
	}
	detected, err := detectFormat(file)
	if err != nil {
		return nil, err
	}
	if detected.format.importScene == nil {
		return nil, failure.New(failure.FormatNotSupported, "referenced file %q is not in a 3D format", file.Name)
	}
	source, err := c.newSource(file, detected.format, referrers...)
	if err != nil {
		return nil, err
	}
	return detected.format.importScene(ctx, source)
}
