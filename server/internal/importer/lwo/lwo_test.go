package lwo_test

import (
	"bytes"
	"encoding/binary"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/lwo"
)

func buildChunk(t *testing.T, id string, values ...any) []byte {
	var body bytes.Buffer
	for _, value := range values {
		require.NoError(t, binary.Write(&body, binary.BigEndian, value))
	}
	return append(binary.BigEndian.AppendUint32([]byte(id), uint32(body.Len())), body.Bytes()...)
}

func TestImport(t *testing.T) {
	data := buildChunk(t, "FORM", []byte("LWO2"),
		buildChunk(t, "LAYR", make([]byte, 16), []byte("Sail\x00\x00")),
		buildChunk(t, "PNTS", []float32{0, 0, 0, 1, 2, 0, 0, 0, 3}),
		buildChunk(t, "POLS", []byte("FACE"), []uint16{3, 0, 1, 2}))

	model := importertest.MustImport(t, lwo.Import, "boat.lwo", data)

	t.Run("is recognised", func(t *testing.T) { assert.True(t, lwo.Probe(importertest.NewContent(data))) })
	t.Run("keeps the layer name", func(t *testing.T) { assert.Equal(t, []string{"Sail"}, importertest.FormatTree(model)) })
	t.Run("is in metres with Y up", func(t *testing.T) { importertest.RequireSize(t, geom.NewVec3(1000, 3000, 2000), model) })
}
