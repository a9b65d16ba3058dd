package dgn_test

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"errors"
	"math"
	"math/bits"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/importer/cfb/cfbtest"
)

// encode concatenates fixed-size values in little-endian order.
func encode(values ...any) []byte {
	var data []byte
	for _, value := range values {
		data, _ = binary.Append(data, binary.LittleEndian, value)
	}
	return data
}

func encodeV7Integers(values ...int32) []byte {
	var data []byte
	for _, value := range values {
		data = encode(data, bits.RotateLeft32(uint32(value), 16))
	}
	return data
}

// encodeVAXDoubles keeps the precision of a float32, whose layout a VAX double starts with, at 4 times the value.
func encodeVAXDoubles(values ...float32) []byte {
	var data []byte
	for _, value := range values {
		data = append(data, encodeV7Integers(int32(math.Float32bits(4*value)), 0)...)
	}
	return data
}

const v7Component = 0x80

// buildV7Element returns an element in colour 3.
func buildV7Element(elementType, levelByte byte, fields ...any) []byte {
	body := encode(fields...)
	return encode(levelByte, elementType, uint16(16+len(body)/2), [26]byte{}, uint16(2+len(body)/2), [4]byte{3: 3}, body)
}

// buildV7 returns a 2D file with 100 UOR per metre, in which level 2 is off.
func buildV7(elements ...[]byte) []byte {
	settings := make([]byte, 1536)
	copy(settings, "\x08\x09\xFE\x02")
	copy(settings[48:], encode(^uint64(2)))
	copy(settings[1112:], append(encodeV7Integers(10, 10), 'm'))
	return slices.Concat(settings, slices.Concat(elements...), []byte{0xFF, 0xFF})
}

const (
	v8Graphical = 0x10000000
	v8Complex   = 0x20000000
	v8Component = 0x40000000
)

func buildV8Record(typeAndFlags, levelID uint32, name string, fields ...any) []byte {
	body := encode(fields...)
	linkage := encode(uint16(0x100F), uint16(0x56D2), uint32(1), uint32(len(name)), []byte(name), make([]byte, 20-len(name)))
	return encode(uint32(0), typeAndFlags, uint32(32+len(body)/2), uint32(16+len(body)/2), levelID, [16]byte{}, body, linkage)
}

// buildV8Element returns a 3D element that takes its colour from level 7.
func buildV8Element(typeAndFlags uint32, name string, fields ...any) []byte {
	header := encode([8]byte{}, uint32(0x800), [8]byte{}, int32(-1), [48]byte{})
	return buildV8Record(typeAndFlags|v8Graphical, 7, name, header, encode(fields...))
}

// buildV8 returns a file with 1000 UOR per metre, the green level "Kerbs", and a shared cell "Post" of one line.
func buildV8(t *testing.T, elements []byte) []byte {
	compress := func(headerSize int, data ...[]byte) []byte {
		buffer := bytes.NewBuffer(make([]byte, headerSize))
		writer := zlib.NewWriter(buffer)
		_, err := writer.Write(slices.Concat(data...))
		require.NoError(t, errors.Join(err, writer.Close()))
		return buffer.Bytes()
	}
	modelHeader := buildV8Record(66, 0, "Site", [0x30]byte{}, []float64{1, 1}, [0x80]byte{}, []float64{1000, 1, 1})
	return cfbtest.Build(map[string][]byte{
		"Dgn~H":                   {1},
		"Dgn-Md/#000000/Dgn~Mh":   compress(0, make([]byte, 0x1000), modelHeader),
		"Dgn-Md/#000000/Dgn^G/$1": compress(16, elements),
		"Dgn^Nm/$1": compress(16,
			buildV8Record(95, 1, "Kerbs", uint32(7), [0x24]byte{}, uint32(2)),
			buildV8Element(34|v8Complex, "Post", uint64(1), [18]float64{}),
			buildV8Element(3|v8Component, "", []float64{0, 0, 0, 1000, 0, 0})),
	})
}
