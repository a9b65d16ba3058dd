package threeds_test

import (
	"bytes"
	"encoding/binary"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/threeds"
)

func buildChunk(t *testing.T, id uint16, values ...any) []byte {
	var body bytes.Buffer
	for _, value := range values {
		require.NoError(t, binary.Write(&body, binary.LittleEndian, value))
	}
	return append(binary.LittleEndian.AppendUint32(binary.LittleEndian.AppendUint16(nil, id), uint32(6+body.Len())), body.Bytes()...)
}

func TestImport(t *testing.T) {
	vertices := buildChunk(t, 0x4110, uint16(3), []float32{0, 0, 0, 1, 2, 0, 0, 0, 3})
	faces := buildChunk(t, 0x4120, []uint16{1, 0, 1, 2, 0})
	object := buildChunk(t, 0x4000, []byte("Sail\x00"), buildChunk(t, 0x4100, vertices, faces))
	data := buildChunk(t, 0x4D4D, buildChunk(t, 0x3D3D, object))

	model := importertest.MustImport(t, threeds.Import, "boat.3ds", data)

	t.Run("is recognised", func(t *testing.T) { assert.True(t, threeds.Probe(importertest.NewContent(data))) })
	t.Run("keeps the name", func(t *testing.T) { assert.Equal(t, []string{"Sail"}, importertest.FormatTree(model)) })
	t.Run("is Z up in assumed millimetres", func(t *testing.T) {
		importertest.RequireSize(t, geom.NewVec3(1, 2, 3), model)
		assert.True(t, model.UnitAssumed)
	})
}

func FuzzImport(f *testing.F) {
	importertest.FuzzImport(f, threeds.Import, nil, "MM\x16\x00\x00\x00==\x10\x00\x00\x00\x00\x40\x0A\x00\x00\x00A\x00\x00\x41")
}
