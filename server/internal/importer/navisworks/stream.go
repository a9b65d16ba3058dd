package navisworks

import (
	"encoding/binary"
	"math"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
)

const (
	wordSize   = 4
	doubleSize = 8
	nullLength = -1
)

// stream reads the values of a decompressed chunk, each of which is aligned to its own size.
type stream struct{ *binread.Reader }

func newStream(data []byte) stream { return stream{binread.NewLittleEndian(data)} }

func (s stream) alignTo(size int)        { s.Skip(-s.Offset() & (size - 1)) }
func (s stream) skipWords(wordCount int) { s.Skip(wordCount * wordSize) }
func (s stream) readInt() int            { return int(s.ReadInt32()) }
func (s stream) readFloat() float64      { return float64(s.ReadFloat32()) }
func (s stream) readDouble() float64     { return math.Float64frombits(uint64(s.readLong())) }

func (s stream) readLong() int64 {
	s.alignTo(doubleSize)
	return s.ReadInt64()
}

func (s stream) skipDoubles(doubleCount int) {
	if doubleCount > 0 {
		s.alignTo(doubleSize)
		s.Skip(doubleCount * doubleSize)
	}
}

func (s stream) readVector() geom.Vec3 {
	return geom.NewVec3(s.readDouble(), s.readDouble(), s.readDouble())
}

func (s stream) readPaddedBytes(byteCount int) []byte {
	if byteCount == nullLength {
		return nil
	}
	data := s.ReadBytes(byteCount)
	s.alignTo(wordSize)
	return data
}

func (s stream) readString() string {
	return strings.ToValidUTF8(string(s.readPaddedBytes(s.readInt())), "\uFFFD")
}

func (s stream) skipStrings(stringCount int) {
	for range stringCount {
		s.readPaddedBytes(s.readInt())
	}
}

// peekWord returns an unread word, or 0 beyond the end.
func (s stream) peekWord(wordIndex int) int {
	data := s.Peek((wordIndex + 1) * wordSize)
	if len(data) < (wordIndex+1)*wordSize {
		return 0
	}
	return int(int32(binary.LittleEndian.Uint32(data[wordIndex*wordSize:])))
}
