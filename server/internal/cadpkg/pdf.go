package cadpkg

import (
	"fmt"
	"io"
	"os"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/scene"
)

// WritePDF writes the package of a PDF document and returns its manifest.
func WritePDF(writer io.Writer, source *drawing.PDF, options Options) (*Manifest, error) {
	file, err := os.Open(source.Path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	manifest := newManifest(Dimension2D, scene.Millimetre, options)
	manifest.DocumentPath = DocumentEntry
	manifest.BBox = [6]float64{3: source.PageSize.X, 4: source.PageSize.Y}
	for index := range source.PageCount {
		manifest.Sheets = append(manifest.Sheets, Sheet{Name: fmt.Sprintf("Page %d", index+1)})
	}
	entry := Entry{Name: DocumentEntry, Write: func(writer io.Writer) error {
		_, err := io.Copy(writer, file)
		return err
	}}
	return manifest, writeArchive(writer, manifest, options.ThumbnailPNG, []Entry{entry})
}
