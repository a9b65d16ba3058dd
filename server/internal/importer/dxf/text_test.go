package dxf_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/drawingtest"
)

// listPaths identifies glyphs by their outlines.
func listPaths(shapes []*drawing.Shape) []*drawing.Path {
	var paths []*drawing.Path
	for _, shape := range shapes {
		paths = append(paths, shape.Path)
	}
	return paths
}

// An "H" of height 10 is about 10 wide, including about 1 of space on each side.
func TestTextPlacement(t *testing.T) {
	for name, testCase := range map[string]struct {
		entity   string
		expected [4]float64
	}{
		"top right":        {pen.Text(0, 0, 10, "HH", 72, 2, 73, 3, 11, 100, 21, 50), [4]float64{81, 40, 99, 50}},
		"fitted":           {pen.Text(0, 0, 10, "HH", 72, 5, 11, 10), [4]float64{0.5, 0, 9.5, 10}},
		"rotated":          {pen.Text(0, 0, 10, "HH", 50, 90), [4]float64{-10, 1, 0, 19}},
		"underlined":       {pen.Text(0, 0, 10, "%%uHH"), [4]float64{0, -2, 20, 10}},
		"centred MTEXT":    {pen.MText(0, 0, 10, "HH", 71, 5), [4]float64{-9, -5, 9, 5}},
		"paragraphs":       {pen.MText(0, 0, 10, `HH\PH`), [4]float64{1, -26.7, 19, 0}},
		"wrapped at space": {pen.MText(0, 0, 10, "HH HH", 41, 30), [4]float64{1, -26.7, 19, 0}},
		"larger span":      {pen.MText(0, 0, 10, `H{\H2x;H}H`), [4]float64{1, -20, 39, 0}},
	} {
		t.Run(name, func(t *testing.T) {
			drawingtest.RequireBounds(t, testCase.expected, plotEntities(t, testCase.entity), 0.9)
		})
	}
}

func TestCodesAreNotDrawnAsText(t *testing.T) {
	for coded, plain := range map[string]string{
		`\A1;\pxqc;{\C1;\W0.8;a}b`: "ab", `%%c5 %%p1%%d`: "Ø5 ±1°", `\U+00C4\{\\`: `Ä{\`, `1\S2^ 3;`: "132", `\M+182A0`: "あ",
	} {
		assert.Equal(t, listPaths(plotEntities(t, pen.Text(0, 0, 1, plain))), listPaths(plotEntities(t, pen.MText(0, 0, 1, coded))), coded)
	}
}

func TestTextUsesTheDeclaredCodePage(t *testing.T) {
	for codePage, testCase := range map[string]struct{ encoded, expected string }{
		"ANSI_1251": {"\xC6", "Ж"}, "ANSI_932": {"\x95\x5C", "表"}, "ANSI_936": {"\xCD\xBC", "图"},
		"ANSI_949": {"\xB5\xB5", "도"}, "ANSI_950": {"\xB9\xCF", "圖"},
	} {
		t.Run(codePage, func(t *testing.T) {
			file := newFile(pen.MText(0, 0, 1, testCase.encoded))
			file.Version = "AC1015"
			file.SetVariable("$DWGCODEPAGE", 3, codePage)

			actual := listPaths(plotFile(t, file).Sheets[0].Shapes)

			require.Len(t, actual, 1)
			assert.Equal(t, listPaths(plotEntities(t, pen.Text(0, 0, 1, testCase.expected))), actual)
		})
	}
}
