// Package pdf validates a PDF document with PDFium, the engine that also draws it on Android.
package pdf

import (
	"bytes"
	"context"
	"encoding/json"
	"image"
	"os"
	"path/filepath"
	"strconv"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/thumbnail"
)

const (
	millimetresPerPoint = 25.4 / 72
	maxPageCount        = 20_000
)

// description is the output of the adapter.
type description struct {
	Error                 string
	PageCount             int
	PageWidth, PageHeight float64
	Width, Height         int
	Pixels                []byte
}

// Probe recognises a PDF file.
func Probe(content importer.Content) bool { return bytes.HasPrefix(content.Header, []byte("%PDF-")) }

// Import checks that the document opens without a password, and draws its first page.
func Import(ctx context.Context, source importer.Source) (importer.Document, error) {
	described, err := describeDocument(ctx, source)
	switch {
	case err != nil:
		return importer.Document{}, err
	case strings.Contains(described.Error, "Password") || strings.Contains(described.Error, "security"):
		return importer.Document{}, failure.New(failure.FileEncrypted, "PDFium: %s", described.Error)
	case described.PageCount == 0 || described.PageWidth <= 0 || len(described.Pixels) != 4*described.Width*described.Height:
		return importer.Document{}, failure.New(failure.FileCorrupt, "PDFium cannot draw the first page: %s", described.Error)
	case described.PageCount > maxPageCount:
		return importer.Document{}, failure.New(failure.ModelTooLarge, "page count %d exceeds %d", described.PageCount, maxPageCount)
	}
	return importer.Document{PDF: &drawing.PDF{
		Path:      source.Path,
		PageCount: described.PageCount,
		PageSize:  drawing.Point{X: described.PageWidth, Y: described.PageHeight}.Scale(millimetresPerPoint),
		Thumbnail: &image.NRGBA{Pix: described.Pixels, Stride: 4 * described.Width, Rect: image.Rect(0, 0, described.Width, described.Height)},
	}}, nil
}

func describeDocument(ctx context.Context, source importer.Source) (description, error) {
	var described description
	outputPath := filepath.Join(source.WorkDirectory, "document.json")
	arguments := []string{source.Path, strconv.Itoa(thumbnail.Width), strconv.Itoa(thumbnail.Height), outputPath}
	// Optimizing PDFium takes V8 longer than drawing one small page.
	command := importer.AdapterCommand{Name: "pdf", Arguments: arguments, NodeOptions: []string{"--liftoff-only"}}
	if _, err := source.RunAdapter(ctx, command); err != nil {
		return described, err
	}
	data, err := os.ReadFile(outputPath)
	if err == nil {
		err = json.Unmarshal(data, &described)
	}
	return described, err
}
