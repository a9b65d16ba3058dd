package navisworks

import "encoding/binary"

const (
	bitsPerWord = 32
	// maxItemsPerByte is the best that an index map compresses. It bounds the counts of packed arrays.
	maxItemsPerByte = 64
)

// bitReader reads values from the most significant bit of each little-endian word.
type bitReader struct {
	data      []byte
	bitOffset int
}

// readPackedArray returns the bits of itemCount items, each made of fields of the given widths, and the checked count.
func (s stream) readPackedArray(itemCount int, widths ...int) (*bitReader, int) {
	itemWidth := 0
	for _, width := range widths {
		if itemWidth += width; width < 0 || width > bitsPerWord {
			s.Failf("field width %d is outside the range 0 to %d", width, bitsPerWord)
		}
	}
	itemCount = s.checkPackedCount(itemCount)
	data := s.ReadBytes((itemCount*itemWidth + bitsPerWord - 1) / bitsPerWord * wordSize)
	if s.Err() != nil {
		return &bitReader{}, 0
	}
	return &bitReader{data: data}, itemCount
}

func (s stream) checkPackedCount(itemCount int) int {
	if itemCount < 0 || itemCount > maxItemsPerByte*s.Remaining() {
		s.Failf("%d packed items exceed the remaining %d bytes", itemCount, s.Remaining())
		return 0
	}
	return itemCount
}

func (b *bitReader) readUnsigned(width int) int {
	if width == 0 {
		return 0
	}
	words := b.data[b.bitOffset/bitsPerWord*wordSize:]
	window := uint64(binary.LittleEndian.Uint32(words)) << bitsPerWord
	if len(words) > wordSize {
		window |= uint64(binary.LittleEndian.Uint32(words[wordSize:]))
	}
	value := window << (b.bitOffset % bitsPerWord) >> (2*bitsPerWord - width)
	b.bitOffset += width
	return int(value)
}

func (b *bitReader) readSigned(width int) int {
	signBit := 1 << (width - 1)
	return (b.readUnsigned(width) ^ signBit) - signBit
}

// The first byte of each kind of token in an index map. The rest of its range is the token's argument.
const (
	tokenNearCopy = 0x40
	tokenRepeat   = 0x80
	tokenUnknown  = 0xC0
	tokenAxis     = 0xD0
	tokenFarCopy  = 0xE0
	tokenLiteral  = 0xF0
)

// readIndexMap returns itemCount indices into a palette. An index from paletteSize on is one of extraCount constants
// that tokenAxis selects.
func (s stream) readIndexMap(itemCount, paletteSize, extraCount int) []int {
	indices := make([]int, 0, s.checkPackedCount(itemCount))
	for nextIndex := 0; len(indices) < itemCount && s.Err() == nil; {
		token := int(s.ReadUint8())
		switch {
		case token < tokenNearCopy && nextIndex+token < paletteSize:
			for range token + 1 {
				indices = append(indices, nextIndex)
				nextIndex++
			}
		case token >= tokenNearCopy && token < tokenRepeat:
			indices = s.appendCopies(indices, token-tokenNearCopy, 1)
		case token >= tokenRepeat && token < tokenUnknown:
			indices = s.appendCopies(indices, 1, token-tokenRepeat+1)
		case token >= tokenAxis && token < tokenAxis+extraCount:
			indices = append(indices, paletteSize+token-tokenAxis)
		case token >= tokenFarCopy && token < tokenLiteral:
			indices = s.appendCopies(indices, (token-tokenFarCopy)<<8|int(s.ReadUint8()), 1)
		case token >= tokenLiteral:
			literal := (token-tokenLiteral)<<16 | int(s.ReadUint8())<<8 | int(s.ReadUint8())
			if indices = append(indices, literal); literal >= paletteSize {
				s.Failf("index %d exceeds palette size %d", literal, paletteSize)
			}
		default:
			s.Failf("index token %#x is invalid after %d of %d palette entries", token, nextIndex, paletteSize)
		}
	}
	if s.alignTo(wordSize); s.Err() != nil {
		return nil
	}
	return indices[:itemCount]
}

func (s stream) appendCopies(indices []int, distance, copyCount int) []int {
	if distance < 1 || distance > len(indices) {
		s.Failf("copy distance %d is outside the range 1 to %d", distance, len(indices))
		return indices
	}
	for range copyCount {
		indices = append(indices, indices[len(indices)-distance])
	}
	return indices
}

// expandPalette returns one value per vertex. An index map follows a palette unless it has one entry per vertex.
func expandPalette[T any](s stream, vertexCount int, palette []T, constants ...T) []T {
	if len(palette) == vertexCount {
		return palette
	}
	indices := s.readIndexMap(vertexCount, len(palette), len(constants))
	palette = append(palette, constants...)
	values := make([]T, len(indices))
	for vertexIndex, paletteIndex := range indices {
		values[vertexIndex] = palette[paletteIndex]
	}
	return values
}
