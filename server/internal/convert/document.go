package convert

import (
	"context"
	"image"
	"io"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/thumbnail"
)

// importFile runs whichever kind of importer the format has.
func (f format) importFile(ctx context.Context, source importer.Source) (importer.Document, error) {
	if f.importDocument != nil {
		return f.importDocument(ctx, source)
	}
	imported, err := f.importScene(ctx, source)
	return importer.Document{Scene: imported}, err
}

func (c *conversion) packageDocument(ctx context.Context, document importer.Document, sourceFormat string) (Result, error) {
	var picture image.Image
	switch {
	case document.PDF != nil:
		picture = document.PDF.Thumbnail
	case document.Drawing != nil:
		document.Drawing.Warnings.Merge(c.upload.ListWarnings())
		picture = thumbnail.RenderSheet(document.Drawing.Sheets[0])
	default:
		return c.packageScene(ctx, document.Scene, sourceFormat)
	}
	thumbnailPNG, err := thumbnail.Encode(picture)
	if err != nil {
		return Result{}, err
	}
	c.progress.reportPercent(percentOptimized)
	options := cadpkg.Options{Name: c.request.ModelName, SourceFormat: sourceFormat, ThumbnailPNG: thumbnailPNG}
	return c.writePackage(func(writer io.Writer) (*cadpkg.Manifest, error) {
		if document.PDF != nil {
			return cadpkg.WritePDF(writer, document.PDF, options)
		}
		return cadpkg.WriteDrawing(ctx, writer, document.Drawing, options)
	})
}
