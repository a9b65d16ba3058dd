package creo

import (
	"fmt"

	"cutaway/server/internal/archive"
)

// compressSignature starts the output of Unix compress, whose code widths and padding compress/lzw does not support.
const compressSignature = "\x1F\x9D"

const (
	blockModeFlag = 0x80
	maxWidthMask  = 0x1F
	minCodeWidth  = 9
	maxCodeWidth  = 16
	literalCount  = 256
	clearCode     = 256
)

// codeReader reads LZW codes, which are written in groups of eight of the same width.
type codeReader struct {
	data                         []byte
	bitOffset, groupStart, width int
}

func (r *codeReader) readCode() (int, bool) {
	if r.bitOffset+r.width > 8*len(r.data) {
		return 0, false
	}
	code := 0
	for index := (r.bitOffset + r.width - 1) / 8; index >= r.bitOffset/8; index-- {
		code = code<<8 | int(r.data[index])
	}
	code = code >> (r.bitOffset % 8) & (1<<r.width - 1)
	r.bitOffset += r.width
	return code, true
}

// setWidth skips the rest of the current group.
func (r *codeReader) setWidth(width int) {
	groupSize := 8 * r.width
	r.bitOffset += (groupSize - (r.bitOffset-r.groupStart)%groupSize) % groupSize
	r.groupStart, r.width = r.bitOffset, width
}

// uncompress expands data, which starts with compressSignature, to expectedSize bytes.
func uncompress(data []byte, expectedSize int) ([]byte, error) {
	if len(data) <= len(compressSignature) || expectedSize > archive.MaxUncompressedBytes {
		return nil, fmt.Errorf("%d compressed bytes cannot expand to %d", len(data), expectedSize)
	}
	flags := data[len(compressSignature)]
	widthLimit, firstFreeCode := min(int(flags&maxWidthMask), maxCodeWidth), literalCount
	if flags&blockModeFlag != 0 {
		firstFreeCode = clearCode + 1
	}
	input := codeReader{data: data[len(compressSignature)+1:], width: minCodeWidth}
	var output []byte
	// Dictionary entry i is the output of the i-th code since the last reset, plus the byte after it.
	var starts []int
	for code, found := input.readCode(); found && len(output) < expectedSize; code, found = input.readCode() {
		if len(starts) <= 1<<widthLimit {
			starts = append(starts, len(output))
		}
		switch entry := code - firstFreeCode; {
		case code < literalCount:
			output = append(output, byte(code))
		case entry < 0:
			starts = starts[:0]
			input.setWidth(minCodeWidth)
		case entry+1 < len(starts):
			output = append(output, output[starts[entry]:starts[entry+1]]...)
			output = append(output, output[starts[entry+1]])
		default:
			return nil, fmt.Errorf("LZW code %d is not defined at output offset %d", code, len(output))
		}
		if firstFreeCode+len(starts) > 1<<input.width && input.width < widthLimit {
			input.setWidth(input.width + 1)
		}
	}
	if len(output) != expectedSize {
		return nil, fmt.Errorf("LZW data expands to %d bytes, expected %d", len(output), expectedSize)
	}
	return output, nil
}
