package pdf_test

import (
	"fmt"
	"image/color"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/pdf"
	"cutaway/server/internal/importer/pdf/pdftest"
)

var redPage = pdftest.Page{Width: 720, Height: 360, Content: "1 0 0 rg 0 0 720 360 re f"}

func TestImportDescribesTheDocumentAndDrawsItsFirstPage(t *testing.T) {
	document, err := importertest.ImportDocument(t, pdf.Import, pdftest.Build("", redPage, pdftest.Page{Width: 100, Height: 100}))

	require.NoError(t, err)
	assert.Equal(t, 2, document.PDF.PageCount)
	assert.InDelta(t, 254, document.PDF.PageSize.X, 0.01)
	assert.Equal(t, color.NRGBA{R: 255, A: 255}, document.PDF.Thumbnail.At(100, 100))
}

func TestPasswordProtectedDocumentFailsAsEncrypted(t *testing.T) {
	hash := strings.Repeat("5A", 32)
	trailerEntries := fmt.Sprintf("/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <%s> /U <%s> >> /ID [<00> <00>]", hash, hash)

	_, err := importertest.ImportDocument(t, pdf.Import, pdftest.Build(trailerEntries, redPage))

	importertest.RequireFailure(t, failure.FileEncrypted, err)
}

func TestUnusableDocumentFailsAsCorrupt(t *testing.T) {
	for name, data := range map[string][]byte{"truncated": pdftest.Build("", redPage)[:60], "without pages": pdftest.Build("")} {
		t.Run(name, func(t *testing.T) {
			_, err := importertest.ImportDocument(t, pdf.Import, data)

			importertest.RequireFailure(t, failure.FileCorrupt, err)
		})
	}
}
