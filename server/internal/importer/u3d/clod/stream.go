package clod

import (
	"math/bits"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/arithmetic"
)

const (
	// maxStaticRange is the number of equally likely values from which an index is stored uncompressed.
	maxStaticRange = 0x3FFF
	// maxOverrunBitCount is how far the arithmetic decoder may read ahead of the last byte.
	maxOverrunBitCount = 32

	// A predictable symbol takes almost no bits, so counts cannot be checked against the remaining bytes. Instead each
	// block has a budget of work that is linear in its size.
	baseWorkBudget    = 1 << 16
	workBudgetPerByte = 1024
)

// The sizes in bytes of an uncompressed value.
const (
	uint8Size  = 1
	uint16Size = 2
	uint32Size = 4
)

// stream reads the compressed values at the end of a block. After a failure, which it records in the block's reader,
// every value is 0.
type stream struct {
	block *binread.Reader
	// decoder is nil in a file without compression.
	decoder    *arithmetic.Decoder
	workBudget int
}

func newStream(block *binread.Reader, isCompressed bool) *stream {
	result := &stream{block: block, workBudget: baseWorkBudget + workBudgetPerByte*block.Remaining()}
	if !isCompressed {
		return result
	}
	data, bitIndex := block.ReadBytes(block.Remaining()), -1
	result.decoder = arithmetic.NewDecoder(func() int {
		if bitIndex++; bitIndex < 8*len(data) {
			return int(data[bitIndex/8] >> (bitIndex % 8) & 1)
		}
		if bitIndex >= 8*len(data)+maxOverrunBitCount {
			block.Failf("compressed data of %d bytes ends before the last value", len(data))
		}
		return 0
	})
	return result
}

// spendWork reports whether decoding may continue after stepCount more steps.
func (s *stream) spendWork(stepCount int) bool {
	if s.workBudget -= stepCount; s.workBudget < 0 {
		s.block.Failf("mesh needs more decoding steps than its size allows")
	}
	return s.block.Err() == nil
}

func (s *stream) readUncompressed(size int) int {
	value := 0
	for index := range size {
		if s.decoder == nil {
			value |= int(s.block.ReadUint8()) << (8 * index)
		} else {
			value |= int(bits.Reverse8(uint8(s.decodeUniform(256)))) << (8 * index)
		}
	}
	return value
}

func (s *stream) decodeUniform(valueCount int) int {
	value := s.decoder.PeekCount(valueCount)
	s.decoder.RemoveSymbol(value, 1, valueCount)
	return value
}

// readValue reads a value with the adaptive frequencies of context. A value's first occurrence follows an escape
// symbol, uncompressed in size bytes.
func (s *stream) readValue(context *histogram, size int) int {
	if !s.spendWork(1) {
		return 0
	}
	if s.decoder == nil {
		return s.readUncompressed(size)
	}
	if context.totalCount == 0 {
		context.addSymbol(escapeSymbol)
	}
	symbol, countBefore, count := context.findSymbol(s.decoder.PeekCount(context.totalCount))
	s.decoder.RemoveSymbol(countBefore, count, context.totalCount)
	context.addSymbol(symbol)
	if symbol == escapeSymbol {
		symbol = s.readUncompressed(size) + 1
		context.addSymbol(symbol)
	}
	return symbol - 1
}

// readCount is readValue for the length of a list.
func (s *stream) readCount(context *histogram, size int) int {
	if count := s.readValue(context, size); s.spendWork(count) {
		return count
	}
	return 0
}

// readIndex reads one of valueCount equally likely indices. It does not check the range.
func (s *stream) readIndex(valueCount int) int {
	switch {
	case !s.spendWork(1):
		return 0
	case valueCount == 0:
		return s.readValue(&histogram{}, uint32Size)
	case s.decoder == nil || valueCount >= maxStaticRange:
		return s.readUncompressed(uint32Size)
	default:
		return s.decodeUniform(valueCount)
	}
}

// readDifference reads the signs and the quantized magnitudes of a vector with one component per context.
func (s *stream) readDifference(signContext *histogram, magnitudeContexts []histogram, stepSize float32) (difference Vector) {
	signs := s.readValue(signContext, uint8Size)
	for index := range magnitudeContexts {
		difference[index] = float32(stepSize * float32(s.readValue(&magnitudeContexts[index], uint32Size)))
		if signs>>index&1 == 1 {
			difference[index] = -difference[index]
		}
	}
	return difference
}
