package creo_test

import (
	"fmt"
	"maps"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/creo"
	"cutaway/server/internal/importer/creo/creotest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

var newStructure, newText, newDoubles, newIntegers = creotest.NewStructure, creotest.NewText, creotest.NewDoubles, creotest.NewIntegers

// Units, in inches.
const (
	inch       = 1
	millimetre = 1 / 25.4
)

type sections map[string][]byte

func (s sections) buildFile(unit float64) []byte {
	const banner, rowSize = "#Creo\n", 41
	s["BasicText"] = newStructure("Sld_BasicText", newStructure("unit_arr", newStructure("unit_arr", newDoubles("factor", unit)))).Encode()
	table := fmt.Appendf(nil, "%-40s\n", fmt.Sprintf("#UGC_TOC 2 %d %d", len(s), rowSize))
	var body []byte
	for _, name := range slices.Sorted(maps.Keys(s)) {
		content, offset := fmt.Appendf(nil, "#%s\n%s", name, s[name]), len(banner)+(len(s)+1)*rowSize+len(body)
		table = fmt.Appendf(table, "%-40s\n", fmt.Sprintf("%s %x %x %x", name, offset, len(content), len(s[name])))
		body = append(body, content...)
	}
	return slices.Concat([]byte("#UGC:2 PART\n"+banner), table, body)
}

// newTable returns one face of each surface kind. Face n spans 2n by 1.
func newTable(surfaceKinds ...string) *creotest.Table {
	var table creotest.Table
	for index, kind := range surfaceKinds {
		table.AddPatch(creotest.Patch{ID: index + 1, Surface: creotest.NewSurface(kind), MaxU: float64(2*index + 2), MaxV: 1}, 1)
	}
	return &table
}

func buildPlate() []byte {
	colors := newStructure("colors",
		newStructure("color_tab", newStructure("color_tab", newDoubles("color_rgb", 1, 0, 0))),
		newStructure("element_colors", newStructure("element_colors", newIntegers("element_id", -1), newIntegers("color_inds", 0))))
	description := newStructure("Sld_NeutPart", newStructure("neut_part", colors, newText("current_material", "STEEL")))
	return sections{"VisibGeom": newTable("plane").Encode(), "NeuPrtSld": description.Encode()}.buildFile(inch)
}

// buildWildfirePart returns a part with one strip of each width, whose geometry section is unreadable.
func buildWildfirePart(widths ...float32) []byte {
	var strips []creotest.Value
	for _, width := range widths {
		vertices := creotest.NewFloats("mv_p_NxNyNzxyz", 0, 0, 1, 0, 0, 0, 0, 0, 1, width, 0, 0, 0, 0, 1, 0, 1, 0)
		strips = append(strips, newStructure("item", newStructure("value", newIntegers("p_accum_set_size", 3), vertices)))
	}
	display := newStructure("pgl_primdata", strips...)
	for _, name := range []string{
		"primdata_container", "pgl_segref", "item", "segref_array", "pgl_primdata_group", "item", "pgl_primdata_groups_arr", "root",
	} {
		display = newStructure(name, display)
	}
	return sections{"VisibGeom": {1, 2, 3}, "SolidPrimdata": display.Encode()}.buildFile(millimetre)
}

func newMember(featureID int, name string, offsetX float64) creotest.Value {
	return newStructure("members", newIntegers("id", featureID), newIntegers("type", 2),
		newText("name", name), newText("family_name", "PLATE"),
		newDoubles("e1", 1, 0, 0), newDoubles("e2", 0, 1, 0), newDoubles("e3", 0, 0, 1), newDoubles("origin", offsetX, 0, 0))
}

// newAssembly returns a plate, and a second member at an offset of 100.
func newAssembly(secondName string) sections {
	members := newStructure("members", newMember(1, "PLATE", 0), newMember(2, secondName, 100))
	return sections{"NeuAsmSld": newStructure("Sld_NeutAssem", newStructure("neut_assem", newStructure("assem_top"), members)).Encode()}
}

func importAssembly(t *testing.T, assembly sections) *optimize.Model {
	t.Helper()
	files := importertest.Files{"top.asm.1": assembly.buildFile(millimetre), "plate.prt.9": nil, "plate.prt.10": buildPlate()}
	model, err := importertest.Import(t, creo.Import, "top.asm.1", files)
	require.NoError(t, err)
	return model
}

func TestImportReadsAPart(t *testing.T) {
	model := importertest.MustImport(t, creo.Import, "plate.prt.3", buildPlate())

	require.Equal(t, []string{"plate"}, importertest.FormatTree(model))
	require.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model))
	require.Equal(t, []scene.Property{{Name: "Material", Value: "STEEL"}}, model.Components[0].Properties)
	importertest.RequireSize(t, geom.Vec3{X: 50.8, Z: 25.4}, model)
}

func TestProbeTellsCreoFromNX(t *testing.T) {
	require.True(t, creo.Probe(importertest.NewContent(buildPlate())))
	require.False(t, creo.Probe(importertest.NewContent([]byte("SPLMSSTR"))))
}

func TestImportUsesTheStripsOfAWildfirePart(t *testing.T) {
	importertest.RequireSize(t, geom.Vec3{X: 3, Z: 1}, importertest.MustImport(t, creo.Import, "a.prt", buildWildfirePart(3)))
}

func TestImportLeavesOutACosmeticThread(t *testing.T) {
	thread := newStructure("qlt_array", newIntegers("quilt_id", 7), newIntegers("attr", 0x201), newIntegers("first_geom_ptr", 2))
	part := sections{"VisibGeom": newTable("plane", "plane").Encode(newStructure("qlt_array", thread))}
	importertest.RequireSize(t, geom.Vec3{X: 2, Z: 1}, importertest.MustImport(t, creo.Import, "a.prt", part.buildFile(millimetre)))
}

func TestImportWarnsOfAnUnreadableFace(t *testing.T) {
	for _, data := range [][]byte{
		sections{"VisibGeom": newTable("plane", "plane", "plane", "coons_patch").Encode()}.buildFile(inch),
		buildWildfirePart(3, float32(math.NaN())),
	} {
		require.Equal(t, warning.GeometrySkipped, importertest.MustImport(t, creo.Import, "a.prt", data).Warnings[0].Code)
	}
}

func TestImportPlacesTheNewestVersionOfEachComponentInItsOwnUnit(t *testing.T) {
	model := importAssembly(t, newAssembly("PLATE"))
	require.Equal(t, []string{"top", "  plate", "  plate"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.Vec3{X: 150.8, Z: 25.4}, model)
}

func TestImportPrefersTheAssembledToTheExplodedPosition(t *testing.T) {
	placement := newStructure("place_rec_ptr", newDoubles("local_sys", 25.4, 0, 0, 0, 25.4, 0, 0, 0, 25.4, 10, 0, 0))
	feature := newStructure("feat_defs_1000", newIntegers("id", 2), placement)
	assembly := newAssembly("PLATE")
	assembly["FeatDefsCmp"] = newStructure("Sld_FeatDefsCmp", newStructure("feat_defs_1000", feature)).Encode()
	importertest.RequireSize(t, geom.Vec3{X: 60.8, Z: 25.4}, importAssembly(t, assembly))
}

func TestImportWarnsOfAFamilyTableInstance(t *testing.T) {
	model := importAssembly(t, newAssembly("LONG_PLATE"))
	require.Len(t, model.Instances, 1)
	require.Equal(t, warning.GeometrySkipped, model.Warnings[0].Code)
}

func TestListReferencesNamesTheComponentFiles(t *testing.T) {
	source := importertest.NewSource(t, "top.asm", importertest.Files{"top.asm": newAssembly("PLATE").buildFile(inch)})
	actual, err := creo.ListReferences(t.Context(), source)
	require.NoError(t, err)
	require.Equal(t, []string{"plate.prt", "plate.prt"}, actual)
}

func TestImportFailsWithASpecificCode(t *testing.T) {
	for expected, data := range map[failure.Code][]byte{
		failure.NoDisplayGeometry:      buildWildfirePart(),
		failure.GeometryNotSupported:   sections{"VisibGeom": newTable("plane", "coons_patch").Encode()}.buildFile(inch),
		failure.ReferencedFilesMissing: newAssembly("PLATE").buildFile(inch),
		failure.VersionNotSupported:    []byte("#UGC:2 PART\n"),
		failure.FileCorrupt:            buildPlate()[:500],
	} {
		_, err := importertest.Import(t, creo.Import, "a.prt", importertest.Files{"a.prt": data})
		importertest.RequireFailure(t, expected, err)
	}
}

func FuzzImport(f *testing.F) {
	assembly := newAssembly("PLATE").buildFile(inch)
	importertest.FuzzImport(f, creo.Import, nil, string(buildPlate()), string(buildWildfirePart(3)), string(assembly))
}
