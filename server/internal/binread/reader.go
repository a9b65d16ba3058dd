// Package binread reads binary records from untrusted data without panics or unchecked allocations.
package binread

import (
	"encoding/binary"
	"fmt"
	"math"
	"unicode/utf16"

	"cutaway/server/internal/geom"
)

// Reader reads consecutive values from a byte slice. Its error is sticky: after the first failure every read returns
// a zero value and Remaining returns 0, so a parser may read a whole record and check Err once.
type Reader struct {
	data   []byte
	offset int
	order  binary.ByteOrder
	err    error
}

// New returns a reader of data in the given byte order.
func New(data []byte, order binary.ByteOrder) *Reader { return &Reader{data: data, order: order} }

// NewLittleEndian returns a little-endian reader of data.
func NewLittleEndian(data []byte) *Reader { return New(data, binary.LittleEndian) }

// NewBigEndian returns a big-endian reader of data.
func NewBigEndian(data []byte) *Reader { return New(data, binary.BigEndian) }

// Err returns the first failure.
func (r *Reader) Err() error { return r.err }

// Failf records a failure at the current offset, unless there already is one.
func (r *Reader) Failf(format string, arguments ...any) {
	if r.err == nil {
		r.err = fmt.Errorf("offset %d: %w", r.offset, fmt.Errorf(format, arguments...))
	}
}

// Offset returns the position of the next read.
func (r *Reader) Offset() int { return r.offset }

// Remaining returns the number of unread bytes.
func (r *Reader) Remaining() int {
	if r.err != nil {
		return 0
	}
	return len(r.data) - r.offset
}

// SeekTo moves to an absolute offset.
func (r *Reader) SeekTo(offset int) {
	if offset < 0 || offset > len(r.data) {
		r.Failf("seek target %d is outside the %d bytes of data", offset, len(r.data))
		return
	}
	r.offset = offset
}

// Skip advances by byteCount bytes.
func (r *Reader) Skip(byteCount int) { r.ReadBytes(byteCount) }

// Peek returns up to byteCount unread bytes without advancing.
func (r *Reader) Peek(byteCount int) []byte {
	return r.data[r.offset : r.offset+max(0, min(byteCount, r.Remaining()))]
}

// ReadBytes returns the next byteCount bytes without copying them, or nil on failure.
func (r *Reader) ReadBytes(byteCount int) []byte {
	if r.err != nil {
		return nil
	}
	if byteCount < 0 || byteCount > r.Remaining() {
		r.Failf("read of %d bytes exceeds the remaining %d", byteCount, r.Remaining())
		return nil
	}
	r.offset += byteCount
	return r.data[r.offset-byteCount : r.offset : r.offset]
}

// CheckCount returns itemCount if that many items of at least minItemSize bytes fit in the unread data.
// Otherwise it fails and returns 0. Pass every count from the file through it before allocating or looping.
func (r *Reader) CheckCount(itemCount, minItemSize int) int {
	if itemCount < 0 || itemCount > r.Remaining()/max(minItemSize, 1) {
		r.Failf("%d items of %d bytes exceed the remaining %d bytes", itemCount, minItemSize, r.Remaining())
		return 0
	}
	return itemCount
}

// ReadCount reads a uint32 item count and checks it with CheckCount.
func (r *Reader) ReadCount(minItemSize int) int {
	return r.CheckCount(int(r.ReadUint32()), minItemSize)
}

var zeroBytes [8]byte

// readScalar returns the next byteCount bytes, or zeros on failure.
func (r *Reader) readScalar(byteCount int) []byte {
	if data := r.ReadBytes(byteCount); data != nil {
		return data
	}
	return zeroBytes[:byteCount]
}

// ReadUint8 reads one byte.
func (r *Reader) ReadUint8() uint8 { return r.readScalar(1)[0] }

// ReadUint16 reads an unsigned 16-bit integer.
func (r *Reader) ReadUint16() uint16 { return r.order.Uint16(r.readScalar(2)) }

// ReadUint32 reads an unsigned 32-bit integer.
func (r *Reader) ReadUint32() uint32 { return r.order.Uint32(r.readScalar(4)) }

// ReadUint64 reads an unsigned 64-bit integer.
func (r *Reader) ReadUint64() uint64 { return r.order.Uint64(r.readScalar(8)) }

// ReadInt16 reads a signed 16-bit integer.
func (r *Reader) ReadInt16() int16 { return int16(r.ReadUint16()) }

// ReadInt32 reads a signed 32-bit integer.
func (r *Reader) ReadInt32() int32 { return int32(r.ReadUint32()) }

// ReadInt64 reads a signed 64-bit integer.
func (r *Reader) ReadInt64() int64 { return int64(r.ReadUint64()) }

// ReadFloat32 reads an IEEE 754 single.
func (r *Reader) ReadFloat32() float32 { return math.Float32frombits(r.ReadUint32()) }

// ReadFloat64 reads an IEEE 754 double.
func (r *Reader) ReadFloat64() float64 { return math.Float64frombits(r.ReadUint64()) }

// ReadVec3Float32 reads three singles.
func (r *Reader) ReadVec3Float32() geom.Vec3 {
	return geom.NewVec3(r.ReadFloat32(), r.ReadFloat32(), r.ReadFloat32())
}

// ReadVec3Float64 reads three doubles.
func (r *Reader) ReadVec3Float64() geom.Vec3 {
	return geom.NewVec3(r.ReadFloat64(), r.ReadFloat64(), r.ReadFloat64())
}

// ReadUTF16 reads a string of codeUnitCount UTF-16 code units.
func (r *Reader) ReadUTF16(codeUnitCount int) string {
	return string(utf16.Decode(ReadSlice(r, codeUnitCount, 2, (*Reader).ReadUint16)))
}

// ReadSlice reads itemCount items of at least minItemSize bytes each, after checking that they fit.
func ReadSlice[T any](r *Reader, itemCount, minItemSize int, readItem func(*Reader) T) []T {
	items := make([]T, r.CheckCount(itemCount, minItemSize))
	for index := range items {
		items[index] = readItem(r)
	}
	return items
}
