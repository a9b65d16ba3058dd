package jt_test

import (
	"encoding/binary"
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/jt"
	"cutaway/server/internal/importer/jt/jttest"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

type nodes = []*jttest.Node

func listFormats() (formats []jttest.Format) {
	for _, version := range []int{8, 9, 10} {
		for _, order := range []binary.ByteOrder{binary.LittleEndian, binary.BigEndian} {
			formats = append(formats, jttest.Format{MajorVersion: version, ByteOrder: order})
		}
	}
	return formats
}

func newAssembly() *jttest.Node {
	pin := jttest.NewPart("Pin.part;0;1:", 2)
	pin.RGBA = []float32{1, 0, 0, 1}
	return &jttest.Node{
		Kind: jttest.Group, Name: "Hinge.asm;0;0:", Properties: [][2]string{{"JT_PROP_MEASUREMENT_UNITS", "Centimeters"}},
		Children: nodes{{Kind: jttest.Instance, Children: nodes{pin}}, {Kind: jttest.Instance, OffsetX: 5, Children: nodes{pin}}},
	}
}

func importFile(t *testing.T, data []byte) error {
	_, err := importertest.Import(t, jt.Import, "a.jt", importertest.Files{"a.jt": data})
	return err
}

func TestImportReadsEveryVersionAndByteOrder(t *testing.T) {
	for _, format := range listFormats() {
		t.Run(fmt.Sprint(format), func(t *testing.T) {
			data := format.Build(t, newAssembly())
			model := importertest.MustImport(t, jt.Import, "a.jt", data)

			require.True(t, jt.Probe(importertest.NewContent(data)))
			require.Equal(t, []string{"Hinge", "  Pin", "  Pin"}, importertest.FormatTree(model))
			require.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model))
			require.True(t, importertest.FindComponent(t, model, "Pin").Closed)
			require.Same(t, model.Instances[0].Geometry, model.Instances[1].Geometry)
			importertest.RequireSize(t, geom.Vec3{X: 70, Y: 20, Z: 20}, model)
		})
	}
}

func TestImportUsesTheFinestLevelOfDetail(t *testing.T) {
	levels := &jttest.Node{Kind: jttest.RangeLOD, Children: nodes{{Kind: jttest.Shape, Size: 1}, {Kind: jttest.Shape, Size: 9}}}
	model := importertest.MustImport(t, jt.Import, "a.jt", jttest.Version9.Build(t, levels))
	importertest.RequireSize(t, geom.Vec3{X: 1, Y: 1, Z: 1}, model)
}

func TestImportScalesAPartInAnotherUnit(t *testing.T) {
	assembly := newAssembly()
	assembly.Children[0].Children[0].Properties = [][2]string{{"JT_PROP_MEASUREMENT_UNITS", "Inches"}}
	model := importertest.MustImport(t, jt.Import, "a.jt", jttest.Version9.Build(t, assembly))
	importertest.RequireSize(t, geom.Vec3{X: 100.8, Y: 50.8, Z: 50.8}, model)
}

func TestImportKeepsTheMaterialProperty(t *testing.T) {
	part := jttest.NewPart("Pin", 1)
	part.Properties = [][2]string{{"CAD_MATERIAL::", "Steel"}, {"Translator Version", "1"}}
	model := importertest.MustImport(t, jt.Import, "a.jt", jttest.Version9.Build(t, part))
	require.Equal(t, []scene.Property{{Name: "Material", Value: "Steel"}}, importertest.FindComponent(t, model, "Pin").Properties)
}

func TestImportFollowsPartitionsIntoOtherFiles(t *testing.T) {
	files := importertest.Files{
		"top.jt":     jttest.Version9.Build(t, &jttest.Node{Kind: jttest.Partition, FileName: "./top/pin.jt"}),
		"top/pin.jt": jttest.Version9.Build(t, jttest.NewPart("Pin", 3)),
	}
	references, err := jt.ListReferences(t.Context(), importertest.NewSource(t, "top.jt", files))
	require.NoError(t, err)
	require.Equal(t, []string{"./top/pin.jt"}, references)

	model, err := importertest.Import(t, jt.Import, "top.jt", files)
	require.NoError(t, err)
	importertest.RequireSize(t, geom.Vec3{X: 3, Y: 3, Z: 3}, model)
}

func TestImportWarnsOfWhatItLeavesOut(t *testing.T) {
	for expected, node := range map[warning.Code]*jttest.Node{
		warning.GeometrySkipped:   {Kind: jttest.Part, HasExactGeometry: true},
		warning.EntityUnsupported: {Kind: jttest.Polylines},
		warning.FileMissing:       {Kind: jttest.Partition, FileName: "absent.jt"},
	} {
		model := importertest.MustImport(t, jt.Import, "a.jt", jttest.Version9.Build(t, jttest.NewPart("Pin", 1), node))
		require.Len(t, model.Warnings, 1)
		require.Equal(t, expected, model.Warnings[0].Code)
	}
}

func TestImportFailsWithASpecificCode(t *testing.T) {
	cycle := &jttest.Node{Kind: jttest.Group}
	cycle.Children = nodes{cycle}
	for expected, data := range map[failure.Code][]byte{
		failure.NoDisplayGeometry:      jttest.Version9.Build(t, &jttest.Node{Kind: jttest.Part, HasExactGeometry: true}),
		failure.ReferencedFilesMissing: jttest.Version9.Build(t, &jttest.Node{Kind: jttest.Partition, FileName: "absent.jt"}),
		failure.VersionNotSupported:    jttest.Format{MajorVersion: 7, ByteOrder: binary.LittleEndian}.Build(t),
		failure.FileCorrupt:            jttest.Version9.Build(t, cycle),
	} {
		importertest.RequireFailure(t, expected, importFile(t, data))
	}
}

func TestReadEmbeddedRejectsEveryTruncation(t *testing.T) {
	data := jttest.Version9.Build(t, newAssembly())
	for size := range data {
		_, err := jt.ReadEmbedded(t.Context(), data[:size], nil)
		require.Error(t, err, "size %d", size)
	}
}

func FuzzImport(f *testing.F) {
	var seeds []string
	for _, format := range listFormats() {
		seeds = append(seeds, string(format.Build(f, newAssembly())), string(format.BuildUncompressed(newAssembly())))
	}
	importertest.FuzzImport(f, jt.Import, nil, seeds...)
}
