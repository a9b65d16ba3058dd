package importertest

import "encoding/binary"

// Fields are consecutive values of a binary fixture: an int takes 4 bytes, a string its bytes, nested Fields their
// values, and any other value its fixed size.
type Fields []any

// Encode returns the fields in little-endian order.
func (f Fields) Encode() []byte { return f.AppendTo(nil, binary.LittleEndian) }

// AppendTo appends the fields to data. It panics for a value that has no fixed size.
func (f Fields) AppendTo(data []byte, order binary.ByteOrder) []byte {
	for _, field := range f {
		switch value := field.(type) {
		case Fields:
			field = value.AppendTo(nil, order)
		case string:
			field = []byte(value)
		case int:
			field = int32(value)
		}
		var err error
		if data, err = binary.Append(data, order, field); err != nil {
			panic(err)
		}
	}
	return data
}
