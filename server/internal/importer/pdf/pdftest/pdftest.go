// Package pdftest writes the PDF files of tests and samples.
package pdftest

import (
	"bytes"
	"compress/zlib"
	"fmt"
)

// Page is one page. Its size is in points, and Content holds PDF drawing operators.
type Page struct {
	Width, Height float64
	Content       string
}

// Build returns a document of pages. trailerEntries is added to its trailer dictionary.
func Build(trailerEntries string, pages ...Page) []byte {
	objects := []string{"<< /Type /Catalog /Pages 2 0 R >>", ""}
	var references []byte
	for _, page := range pages {
		var stream bytes.Buffer
		compressor := zlib.NewWriter(&stream)
		_, _ = compressor.Write([]byte(page.Content)) // Writing to a buffer cannot fail.
		_ = compressor.Close()
		references = fmt.Appendf(references, "%d 0 R ", len(objects)+1)
		objects = append(objects,
			fmt.Sprintf("<< /Type /Page /Parent 2 0 R /MediaBox [0 0 %.2f %.2f] /Resources << >> /Contents %d 0 R >>",
				page.Width, page.Height, len(objects)+2),
			fmt.Sprintf("<< /Filter /FlateDecode /Length %d >>\nstream\n%s\nendstream", stream.Len(), stream.Bytes()))
	}
	objects[1] = fmt.Sprintf("<< /Type /Pages /Kids [%s] /Count %d >>", references, len(pages))

	data := []byte("%PDF-1.4\n%\xE2\xE3\xCF\xD3\n")
	table := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		table = fmt.Appendf(table, "%010d 00000 n \n", len(data))
		data = fmt.Appendf(data, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(data, "%strailer\n<< /Size %d /Root 1 0 R %s>>\nstartxref\n%d\n%%%%EOF\n",
		table, len(objects)+1, trailerEntries, len(data))
}
