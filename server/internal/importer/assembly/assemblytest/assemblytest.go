// Package assemblytest encodes the binary fixtures of the native CAD importers.
package assemblytest

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"unicode/utf16"
)

// Triangle holds the coordinates of a triangle in the XY plane, 2 units wide and 1 unit high.
var Triangle = []float32{0, 0, 0, 2, 0, 0, 0, 1, 0}

// Encode joins little-endian values. An int takes 4 bytes, and a string is its bytes.
func Encode(values ...any) []byte { return encode(binary.LittleEndian, values) }

// EncodeBigEndian is Encode in the other byte order.
func EncodeBigEndian(values ...any) []byte { return encode(binary.BigEndian, values) }

func encode(order binary.ByteOrder, values []any) []byte {
	data := []byte{}
	for _, value := range values {
		switch typed := value.(type) {
		case int:
			value = uint32(typed)
		case string:
			value = []byte(typed)
		}
		var err error
		if data, err = binary.Append(data, order, value); err != nil {
			panic(err)
		}
	}
	return data
}

// Pad returns byteCount zeros.
func Pad(byteCount int) []byte { return make([]byte, byteCount) }

// EncodeUTF16 returns a 4-byte count of code units, and the code units of text.
func EncodeUTF16(text string) []byte {
	codeUnits := utf16.Encode([]rune(text))
	return Encode(len(codeUnits), codeUnits)
}

// CompressZlib returns data as one zlib member.
func CompressZlib(data []byte) []byte {
	var buffer bytes.Buffer
	writer, _ := zlib.NewWriterLevel(&buffer, zlib.HuffmanOnly) // The level is valid, and a buffer does not fail.
	_, _ = writer.Write(data)
	_ = writer.Close()
	return buffer.Bytes()
}

// EncodeFrame returns data as one frame of package zlibframe.
func EncodeFrame(data []byte) []byte {
	member := CompressZlib(data)
	return Encode(len(data), len(member), member)
}

// EncodePropertySet returns an OLE property set with one text value.
func EncodePropertySet(formatID string, id int, text string) []byte {
	return Encode("\xFE\xFF", Pad(22), 1, formatID, 48, 0, 1, id, 16, 31, EncodeUTF16(text+"\x00"))
}
