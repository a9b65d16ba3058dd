package codec

import "cutaway/server/internal/binread"

const maxFieldWidth = 32

// bitReader reads bit fields, most significant bit first. It records failures in the reader of its packet.
type bitReader struct {
	packet *binread.Reader
	// readUnit returns the next unitWidth bits.
	readUnit      func() uint32
	unitWidth     int
	buffer        uint64
	bufferedWidth int
}

// newByteBitReader consumes bytes of packet as they are needed.
func newByteBitReader(packet *binread.Reader) *bitReader {
	return &bitReader{packet: packet, unitWidth: 8, readUnit: func() uint32 { return uint32(packet.ReadUint8()) }}
}

// newWordBitReader consumes wordCount words of packet at once. One more word of zeros follows them, because the
// arithmetic decoder reads ahead.
func newWordBitReader(packet *binread.Reader, wordCount int) *bitReader {
	words := append(binread.ReadSlice(packet, wordCount, 4, (*binread.Reader).ReadUint32), 0)
	return &bitReader{packet: packet, unitWidth: 32, readUnit: func() uint32 {
		if len(words) == 0 {
			packet.Failf("code text of %d words ends before the last value", wordCount)
			return 0
		}
		word := words[0]
		words = words[1:]
		return word
	}}
}

func (b *bitReader) hasFailed() bool { return b.packet.Err() != nil }

func (b *bitReader) readUnsigned(width int) int {
	if width < 0 || width > maxFieldWidth {
		b.packet.Failf("field width %d is outside 0 to %d", width, maxFieldWidth)
		return 0
	}
	for b.bufferedWidth < width {
		b.buffer = b.buffer<<b.unitWidth | uint64(b.readUnit())
		b.bufferedWidth += b.unitWidth
	}
	b.bufferedWidth -= width
	return int(b.buffer >> b.bufferedWidth & (1<<width - 1))
}

func (b *bitReader) readSigned(width int) int32 {
	shift := uint(maxFieldWidth - width)
	return int32(b.readUnsigned(width)) << shift >> shift
}

func (b *bitReader) readFlag() bool { return b.readUnsigned(1) == 1 }

// readNibbled reads a signed integer as groups of 4 bits, lowest first, each followed by a continuation flag.
func (b *bitReader) readNibbled() int32 {
	value, width := 0, 0
	for continues := true; continues && width < maxFieldWidth; continues = b.readFlag() {
		value |= b.readUnsigned(4) << width
		width += 4
	}
	return int32(value) << (maxFieldWidth - width) >> (maxFieldWidth - width)
}
