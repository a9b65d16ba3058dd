package catia

import (
	"cutaway/server/internal/binread"
)

// The first bytes of the tokens of an object graph.
const (
	wideTextTag     = 0x32
	firstTextTag    = 0x34
	wideIntegerTag  = 0x80
	firstIntegerTag = 0x81
	firstPagedTag   = 0xD1
	bytesTag        = 0xE5
	realTag         = 0xE6
	realOneTag      = 0xE7
	realZeroTag     = 0xE8
	realMinusOneTag = 0xE9
	// A tag above shortBytesTag is followed by as many bytes as it exceeds it, and one more.
	shortBytesTag = 0xE7
	unsetTag      = 0xFE
)

// tokenReader reads the tokens of one chunk. Their type is known only from their position.
type tokenReader struct {
	*binread.Reader
	// catalog holds every name and text of the graph.
	catalog []string
}

// skipTag passes the next byte if it is tag.
func (r tokenReader) skipTag(tag byte) bool {
	next := r.Peek(1)
	if len(next) == 0 || next[0] != tag {
		return false
	}
	r.Skip(1)
	return true
}

func (r tokenReader) readInteger() uint32 {
	switch tag := uint32(r.ReadUint8()); {
	case tag == wideIntegerTag:
		return r.ReadUint32()
	case tag >= firstIntegerTag && tag < firstPagedTag:
		return tag - firstIntegerTag
	case tag >= firstPagedTag && tag < bytesTag:
		return (tag-firstPagedTag)<<8 | uint32(r.ReadUint8())
	default:
		r.Failf("tag %#x is no integer", tag)
		return 0
	}
}

func (r tokenReader) readItemCount() int { return r.CheckCount(int(r.readInteger()), 1) }

func (r tokenReader) readText() string {
	index := int(r.ReadUint8()) - firstTextTag
	if index == wideTextTag-firstTextTag {
		index = int(r.ReadUint32()) - 1
	}
	if index < 0 || index >= len(r.catalog) {
		r.Failf("text index %d is outside the catalog of %d entries", index, len(r.catalog))
		return ""
	}
	return r.catalog[index]
}

func (r tokenReader) readReal() float64 {
	switch tag := r.ReadUint8(); tag {
	case realTag:
		return r.ReadFloat64()
	case realOneTag:
		return 1
	case realMinusOneTag:
		return -1
	case realZeroTag:
	default:
		r.Failf("tag %#x is no real", tag)
	}
	return 0
}

func (r tokenReader) readByteString() []byte {
	if r.skipTag(bytesTag) {
		return r.ReadBytes(r.ReadCount(1))
	}
	return r.ReadBytes(int(r.ReadUint8()) - shortBytesTag + 1)
}
