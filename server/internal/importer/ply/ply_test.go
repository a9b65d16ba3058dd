package ply_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/ply"
)

const headerFormat = `ply
format %s 1.0
comment Scanné 扫描
element vertex 4
property float x
property float y
property float z
element face 1
property list uchar int vertex_indices
property uchar red
property uchar green
property uchar blue
end_header
`

var textQuad = fmt.Sprintf(headerFormat, "ascii") + "0 0 0\n2 0 0\ncomment in the body\n2 3 0\n0 3 0\n4 0 1 2 3 255 0 0\n"

func buildBinaryQuad(t testing.TB, encoding string, order binary.ByteOrder) []byte {
	buffer := bytes.NewBufferString(fmt.Sprintf(headerFormat, encoding))
	for _, values := range []any{[]float32{0, 0, 0, 2, 0, 0, 2, 3, 0, 0, 3, 0}, uint8(4), []int32{0, 1, 2, 3}, []uint8{255, 0, 0}} {
		require.NoError(t, binary.Write(buffer, order, values))
	}
	return buffer.Bytes()
}

func TestEveryEncodingGivesColoredFace(t *testing.T) {
	for _, data := range [][]byte{
		[]byte(textQuad),
		[]byte(strings.ToUpper(textQuad)),
		buildBinaryQuad(t, "binary_little_endian", binary.LittleEndian),
		buildBinaryQuad(t, "binary_big_endian", binary.BigEndian),
	} {
		model := importertest.MustImport(t, ply.Import, "quad.ply", data)

		importertest.RequireSize(t, geom.NewVec3(2, 3, 0), model)
		assert.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model))
	}
}

func TestTriangleStripsAreRead(t *testing.T) {
	text := strings.NewReplacer("element face", "element tristrips", "4 0 1 2 3", "5 0 1 3 2 -1").Replace(textQuad)

	assert.Equal(t, 2, importertest.MustImport(t, ply.Import, "quad.ply", []byte(text)).TriangleCount)
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, ply.Import, "quad.ply", textQuad)
}

func TestPointCloudIsNotSupported(t *testing.T) {
	text := strings.Replace(textQuad, "face 1", "face 0", 1)

	_, err := importertest.Import(t, ply.Import, "cloud.ply", importertest.Files{"cloud.ply": []byte(text)})

	importertest.RequireFailure(t, failure.GeometryNotSupported, err)
}

func TestTruncatedFileIsCorrupt(t *testing.T) {
	data := buildBinaryQuad(t, "binary_little_endian", binary.LittleEndian)

	_, err := importertest.Import(t, ply.Import, "quad.ply", importertest.Files{"quad.ply": data[:len(data)-5]})

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func FuzzImport(f *testing.F) {
	importertest.FuzzImport(f, ply.Import, nil, textQuad, string(buildBinaryQuad(f, "binary_big_endian", binary.BigEndian)))
}
