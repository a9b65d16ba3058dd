package objectmodel

import (
	"encoding/binary"
	"math"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/textscan"
)

// Tags of a string field.
const (
	noString     = 0
	sharedString = 5
)

// First bytes of a compact link.
const (
	shortRowLink = 0xF0
	longRowLink  = 0xF1
	nullLink     = 0xFF
	// relativeLinkBias is added to the distance of a nearby record.
	relativeLinkBias = 0x40
)

// smallReals are the magnitudes that a compact real stores in one byte.
var smallReals = [...]float64{0, 1, 2, 0.5, 0.25}

// FieldReader reads the fields of a record, in their compact forms or as fixed-size little-endian values.
type FieldReader struct {
	*binread.Reader
	isCompact bool
	// record is nil outside a record, where there are no links or shared strings.
	record *Record
}

// NewFieldReader returns a reader of data that uses the coding of the section, but is not one of its records.
func (s *Section) NewFieldReader(data []byte) FieldReader {
	return FieldReader{Reader: binread.NewLittleEndian(data), isCompact: s.IsCompact}
}

// ReadNumber reads a 32-bit integer. The high bits of the first byte select the length and the sign.
func (r FieldReader) ReadNumber() int {
	if !r.isCompact {
		return int(r.ReadInt32())
	}
	first := int(r.ReadUint8())
	switch {
	case first < 0x80:
		return first - 1
	case first >= 0xE0:
		return int(int32(r.appendBytes(0, 4)))
	default:
		return r.appendBytes(first&0x0F-first&0x10, first>>5-3)
	}
}

// appendBytes shifts the next byteCount bytes into value.
func (r FieldReader) appendBytes(value, byteCount int) int {
	for range byteCount {
		value = value<<8 | int(r.ReadUint8())
	}
	return value
}

// ReadShort reads a 16-bit integer.
func (r FieldReader) ReadShort() int {
	if !r.isCompact {
		return int(r.ReadInt16())
	}
	if next := r.Peek(1); len(next) == 1 && next[0] >= 0xC0 {
		r.Skip(1)
		return int(int16(r.appendBytes(0, 2)))
	}
	return r.ReadNumber()
}

// ReadReal reads a double. The compact form stores four times the value with a shifted first byte, and only one of the
// third to seventh bytes if they are equal.
func (r FieldReader) ReadReal() float64 {
	if !r.isCompact {
		return r.ReadFloat64()
	}
	first := int(r.ReadUint8())
	var bits int
	switch magnitude := first & 0x7F; {
	case magnitude < len(smallReals):
		return math.Copysign(smallReals[magnitude], float64(int8(first)))
	case magnitude>>5 == 1:
		bits = r.appendBytes(first+0x10, 7)
	case magnitude>>5 == 2:
		bits = r.appendBytes(first-0x10, 1)<<48 | int(r.ReadUint8())*0x010101010100 | int(r.ReadUint8())
	default:
		r.Failf("real starts with unknown byte %#x", first)
	}
	return math.Float64frombits(uint64(bits)) / 4
}

// ReadListLength reads the start of a list and checks that its items can fit.
func (r FieldReader) ReadListLength() int {
	if r.ReadUint8() == 0 {
		return 0
	}
	return r.CheckCount(r.ReadNumber(), 1)
}

// ReadNumbers reads a list of numbers.
func (r FieldReader) ReadNumbers() []int {
	numbers := make([]int, r.ReadListLength())
	for index := range numbers {
		numbers[index] = r.ReadNumber()
	}
	return numbers
}

// ReadString reads a string that is stored in place or in the table of the record's class.
func (r FieldReader) ReadString() string {
	switch r.ReadUint8() {
	case noString:
		return ""
	case sharedString:
		if index, table := r.ReadNumber(), r.record.class.getStrings(); index >= 0 && index < len(table) {
			return table[index]
		}
		return ""
	default:
		return r.readText()
	}
}

func (r FieldReader) readText() string {
	return strings.TrimSuffix(textscan.DecodeName(r.ReadBytes(r.ReadNumber())), "\x00")
}

// Link is a reference to a record of the same section, to an object of another section, or to nothing.
type Link struct {
	Record   *Record
	External *ExternalObject
}

// GetObjectID returns the ID of the target, or 0.
func (l Link) GetObjectID() int {
	switch {
	case l.Record != nil:
		return l.Record.objectID
	case l.External != nil:
		return l.External.objectID
	default:
		return 0
	}
}

// ReadLink reads a reference.
func (r FieldReader) ReadLink() Link {
	section := r.record.section
	if !r.isCompact {
		return Link{Record: getElement(section.records, int(r.ReadInt32()))}
	}
	switch first := int(r.ReadUint8()); {
	case first == nullLink || r.Err() != nil:
		return Link{}
	case first == shortRowLink || first == longRowLink:
		return Link{External: getElement(section.externalObjects, r.appendBytes(0, 1+first-shortRowLink))}
	case first < 0x80:
		return Link{Record: getElement(section.records, r.record.index+first-relativeLinkBias)}
	case first < 0x90:
		return Link{Record: getElement(section.records, r.appendBytes(first&0x0F, 1))}
	default:
		return Link{Record: getElement(section.records, r.appendBytes(first&0x0F, 2))}
	}
}

func getElement[T any](elements []T, index int) *T {
	if index < 0 || index >= len(elements) {
		return nil
	}
	return &elements[index]
}

// encodeIntegers returns the stored form of non-negative values below 2^28, whose fixed form has byteCount bytes.
func (s *Section) encodeIntegers(byteCount int, values ...int) []byte {
	var encoded []byte
	for _, value := range values {
		switch {
		case !s.IsCompact:
			encoded = binary.LittleEndian.AppendUint32(encoded, uint32(value))[:len(encoded)+byteCount]
		case value < 0x7F:
			encoded = append(encoded, byte(value+1))
		case value < 1<<12:
			encoded = binary.BigEndian.AppendUint16(encoded, 0x8000|uint16(value))
		case value < 1<<20:
			encoded = append(encoded, 0xA0|byte(value>>16), byte(value>>8), byte(value))
		default:
			encoded = binary.BigEndian.AppendUint32(encoded, 0xC0000000|uint32(value))
		}
	}
	return encoded
}
