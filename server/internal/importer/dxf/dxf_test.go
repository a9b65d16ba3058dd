package dxf_test

import (
	"bytes"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/dev/floorplan"
	"cutaway/server/internal/drawing/drawingtest"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/dxf"
	"cutaway/server/internal/importer/dxf/dxftest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
)

func TestEverySyntaxGivesTheSameDrawing(t *testing.T) {
	const signature, oneAndAHalf = "AutoCAD Binary DXF\r\n\x1a\x00", "\x00\x00\x00\x00\x00\x00\xF8\x3F"
	text := newFile(pen.Line(0, 0, 1.5, 0)).Bytes()
	for name, data := range map[string][]byte{
		"CRLF":          bytes.ReplaceAll(text, []byte("\n"), []byte("\r\n")),
		"CR":            bytes.ReplaceAll(text, []byte("\n"), []byte("\r")),
		"BOM":           append([]byte("\uFEFF"), text...),
		"comment":       append([]byte("999\nexported\n"), text...),
		"decimal comma": bytes.ReplaceAll(text, []byte("."), []byte(",")),
		"binary R12":    []byte(signature + "\x00SECTION\x00\x02ENTITIES\x00\x00LINE\x00\x0B" + oneAndAHalf + "\x00ENDSEC\x00"),
		"binary": []byte(
			signature + "\x00\x00SECTION\x00\x02\x00ENTITIES\x00\x00\x00LINE\x00\x0B\x00" + oneAndAHalf + "\x00\x00ENDSEC\x00"),
	} {
		t.Run(name, func(t *testing.T) {
			assert.True(t, dxf.Probe(importertest.NewContent(data)))
			assert.Equal(t, importertest.MustImportDrawing(t, dxf.Import, text), importertest.MustImportDrawing(t, dxf.Import, data))
		})
	}
}

func TestFailures(t *testing.T) {
	complete := newFile(pen.Line(0, 0, 1, 1), pen.Circle(0, 0, 1)).Bytes()
	for expected, data := range map[failure.Code][]byte{
		failure.FileCorrupt:          complete[:bytes.Index(complete, []byte("CIRCLE"))],
		failure.NoGeometry:           newFile().Bytes(),
		failure.GeometryNotSupported: newFile(pen.Entity("3DSOLID", "AcDbModelerGeometry")).Bytes(),
		failure.VersionNotSupported:  []byte("AC1009\x00\x00"),
		failure.FileEncrypted:        append([]byte("AC1018"), []byte{18: 1}...),
	} {
		_, err := importertest.ImportDocument(t, dxf.Import, data)

		importertest.RequireFailure(t, expected, err)
	}
}

func TestDamagedDWGFailsAsCorrupt(t *testing.T) {
	_, err := importertest.ImportDocument(t, dxf.Import, append([]byte("AC1015"), make([]byte, 200)...))

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

// No program here writes DWG, so a stand-in adapter gives what LibreDWG would. The corpus test covers the real one.
func TestDWGSupplementRestoresLayerStatesAndCustomEntities(t *testing.T) {
	converted := newFile(dxftest.NewPen("Shown").Line(0, 0, 1, 0), dxftest.NewPen("Off").Line(0, 0, 1, 0))
	converted.AddLayer("Shown", -1, 5, "A")
	converted.AddLayer("Off", -1, 5, "B")
	source := importertest.NewSource(t, "plan.dwg", importertest.Files{"plan.dwg": []byte("AC1032\x00")})
	source.Tools.AdaptersDirectory = t.TempDir()
	script := fmt.Sprintf(`const { writeFileSync } = require('fs');
		const wall = { handle: 'F', space: 2, layerHandle: 'A', graphics: Buffer.from(%q, 'hex').toString('base64') };
		writeFileSync(process.argv[3], %q);
		writeFileSync(process.argv[4], JSON.stringify({ offLayerHandles: ['B'], customEntities: [wall] }));`, proxyLine, converted.Bytes())
	require.NoError(t, os.Mkdir(filepath.Dir(source.Tools.AdapterPath("dwg")), 0o700))
	require.NoError(t, os.WriteFile(source.Tools.AdapterPath("dwg"), []byte(script), 0o600))

	document, err := dxf.Import(t.Context(), source)

	require.NoError(t, err)
	assert.Equal(t, []bool{false, true}, []bool{document.Drawing.Layers[0].Visible, document.Drawing.Layers[1].Visible})
	drawingtest.RequireBounds(t, [4]float64{0, 0, 2, 1}, document.Drawing.Sheets[0].Shapes, 0)
}

func TestLayersKeepTheFilesVisibility(t *testing.T) {
	file := newFile()
	file.AddLayer("Frozen", 1, 70, 1)
	file.AddLayer("Off", -1)
	file.AddLayer("Unused", 1)
	for _, name := range []string{"Frozen", "Off", "Undeclared"} {
		file.Add(dxftest.NewPen(name).Line(0, 0, 1, 1))
	}

	actual := map[string]bool{}
	for _, layer := range plotFile(t, file).Layers {
		actual[layer.Name] = layer.Visible
	}

	assert.Equal(t, map[string]bool{"Frozen": false, "Off": false, "Undeclared": true}, actual)
}

func TestUnitIsTrustedOnlyWhereTheDrawingAgrees(t *testing.T) {
	for name, testCase := range map[string]struct {
		declaredUnit  int
		dimensionText string
		expected      []any
	}{
		"no unit":                         {0, "300", []any{scene.Millimetre, true}},
		"metres":                          {6, "3.00", []any{scene.Metre, false}},
		"inches with inch marks":          {1, `9'-10"`, []any{scene.Inch, false}},
		"inches from a template":          {1, "300", []any{scene.Inch, true}},
		"millimetres, but has inch marks": {4, `9'-10"`, []any{scene.Inch, true}},
	} {
		t.Run(name, func(t *testing.T) {
			file := newFile(pen.Entity("DIMENSION", "AcDbDimension", 2, "*D1"))
			file.AddBlock("*D1", pen.MText(0, 0, 1, testCase.dimensionText))
			file.SetVariable("$INSUNITS", 70, testCase.declaredUnit)

			sheet := plotFile(t, file).Sheets[0]

			assert.Equal(t, testCase.expected, []any{sheet.Unit, sheet.UnitAssumed})
		})
	}
}

var surfaceCases = map[string]string{
	"3DFACE": pen.Entity("3DFACE", "AcDbFace", 11, 1, 22, 2, 32, 3),
	"MESH":   pen.Entity("MESH", "AcDbSubDMesh", 92, 3, 10, 0, 10, 1, 10, 0, 20, 2, 30, 3, 93, 4, 90, 3, 90, 0, 90, 1, 90, 2, 94, 0),
	"polyface": pen.Entity("POLYLINE", "AcDbPolyFaceMesh", 70, 64) + formatVertex(0, 0, 0, 70, 192) + formatVertex(1, 0, 0, 70, 192) +
		formatVertex(0, 2, 3, 70, 192) + formatVertex(0, 0, 0, 70, 128, 71, 1, 72, -2, 73, 3),
}

func TestSurfacesInSpaceBecomeAModel(t *testing.T) {
	for name, entity := range surfaceCases {
		t.Run(name, func(t *testing.T) {
			file := newFile(pen.Insert("Part", 0, 0, 70, 2, 44, 10))
			file.AddBlock("Part", entity)

			importertest.RequireSize(t, geom.NewVec3(11, 2, 3), importertest.MustImportModel(t, dxf.Import, file.Bytes()))
		})
	}
}

func FuzzImport(f *testing.F) {
	annotated := newFile(pen.MText(0, 0, 1, `\pi-1,l1,t2;{\H2x;a}^Ib\P\S1/2;`, 41, 3), pen.Entity("DIMENSION", "AcDbDimension", 20, 2, 14, 5),
		dxftest.NewPen("0", 6, "D").Insert("B", 1, 1, 70, 2, 44, 5),
		pen.Hatch([]any{53, 45, 46, 1, 49, 1, 49, -1}, dxftest.ListCorners(0, 0, 5, 5)))
	annotated.AddLineType("D", 0.5, -0.25, 0, -0.25)
	annotated.AddBlock("B", dxftest.NewPen("0", 6, "BYBLOCK").Circle(0, 0, 2))
	annotated.AddLayout("L", pen.Viewport(5, 5, 4, 4, 2, 2, 1, 51, 30))
	seeds := [][]byte{annotated.Bytes()}
	for _, testCase := range boundsCases {
		seeds = append(seeds, []byte(dxftest.FormatTags(0, "SECTION", 2, "ENTITIES")+testCase.entity+dxftest.FormatTags(0, "EOF")))
	}
	for _, entity := range surfaceCases {
		seeds = append(seeds, newFile(entity).Bytes())
	}
	importertest.FuzzDocument(f, dxf.Import, nil, seeds...)
}

func TestTrailingSpacesKeepTheLayouts(t *testing.T) {
	padded := bytes.ReplaceAll(floorplan.Build(1), []byte("\n"), []byte(" \n"))

	assert.Len(t, importertest.MustImportDrawing(t, dxf.Import, padded).Sheets, 3)
}
