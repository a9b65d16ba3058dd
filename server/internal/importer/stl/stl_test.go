package stl_test

import (
	"encoding/binary"
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/stl"
)

const twoSolids = `solid Écrou 螺母
facet normal 0 0 1
  outer loop
    vertex 0 0 0
    vertex 1.0e+1 0 0
    vertex 0 10 0
  endloop
endfacet
endsolid Écrou 螺母
SOLID Lid
FACET NORMAL 0 0 1 OUTER LOOP VERTEX 0 0 10,0 VERTEX 1 0 10 VERTEX 0 1 10 ENDLOOP ENDFACET
ENDSOLID
`

func buildBinary(comment string, attribute uint16) []byte {
	data := binary.LittleEndian.AppendUint32(append([]byte(comment), make([]byte, 80-len(comment))...), 1)
	for _, value := range []float32{0, 0, 1, 0, 0, 0, 10, 0, 0, 0, 20, 0} {
		data = binary.LittleEndian.AppendUint32(data, math.Float32bits(value))
	}
	return binary.LittleEndian.AppendUint16(data, attribute)
}

func TestSizeIsInAssumedMillimetres(t *testing.T) {
	model := importertest.MustImport(t, stl.Import, "parts.stl", []byte(twoSolids))

	importertest.RequireSize(t, geom.NewVec3(10, 10, 10), model)
	assert.True(t, model.UnitAssumed)
}

func TestEachSolidIsNamedComponent(t *testing.T) {
	model := importertest.MustImport(t, stl.Import, "parts.stl", []byte(twoSolids))

	assert.Equal(t, []string{"Écrou 螺母", "Lid"}, importertest.FormatTree(model))
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, stl.Import, "parts.stl", twoSolids)
}

func TestBinaryFileMayStartWithSolidAndHavePadding(t *testing.T) {
	model := importertest.MustImport(t, stl.Import, "part.stl", append(buildBinary("solid part", 0), 0, 0))

	importertest.RequireSize(t, geom.NewVec3(10, 20, 0), model)
}

func TestFacetColorFollowsConventionOfExporter(t *testing.T) {
	for expected, data := range map[string][]byte{
		"0000FFFF": buildBinary("VisCAM", 0x8000|31),
		"FF0000FF": buildBinary("COLOR=\x00\xFF\x00\xFF", 31),
		"00FF00FF": buildBinary("COLOR=\x00\xFF\x00\xFF", 0x8000),
	} {
		assert.Equal(t, []string{expected}, importertest.ListHexColors(importertest.MustImport(t, stl.Import, "part.stl", data)))
	}
}

func TestTruncatedFileIsCorrupt(t *testing.T) {
	for _, data := range [][]byte{buildBinary("", 0)[:120], []byte(twoSolids[:strings.Index(twoSolids, "endsolid")])} {
		_, err := importertest.Import(t, stl.Import, "part.stl", importertest.Files{"part.stl": data})

		importertest.RequireFailure(t, failure.FileCorrupt, err)
	}
}

func FuzzImport(f *testing.F) {
	importertest.FuzzImport(f, stl.Import, nil, twoSolids, string(buildBinary("COLOR=abcd", 31)))
}
