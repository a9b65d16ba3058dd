package topology

import (
	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/jt/codec"
)

const (
	contextCount = 8
	// maxPackedMaskDegree is the greatest vertex degree whose attribute mask is stored in the compressed vectors.
	maxPackedMaskDegree = 64
)

// symbols are the streams that the encoder wrote while it traversed the mesh. Decoding consumes them.
type symbols struct {
	vertexDegrees [contextCount][]int32
	polygonSizes  []int32
	polygonGroups []int32
	// coverFlags marks the polygons that the encoder added to close the mesh.
	coverFlags []int32
	masks      [contextCount][]int32
	// maskExtensions holds the higher bits of the masks of the last context, maskWidth bits per vector.
	maskExtensions [][]int32
	maskWidth      int
	largeMaskWords []int32
	splitOffsets   []int32
	splitSlots     []int32
}

func readSymbols(reader *binread.Reader, packets *codec.Decoder, majorVersion int) symbols {
	var result symbols
	for context := range contextCount {
		result.vertexDegrees[context] = packets.ReadVector(codec.NoPredictor)
	}
	result.polygonSizes = packets.ReadVector(codec.NoPredictor)
	result.polygonGroups = packets.ReadVector(codec.NoPredictor)
	result.coverFlags = packets.ReadVector(codec.Lag1)
	for context := range contextCount {
		result.masks[context] = packets.ReadVector(codec.NoPredictor)
	}
	result.maskWidth = 32
	if majorVersion == 9 {
		result.maskWidth = 30
	}
	for width := result.maskWidth; width < maxPackedMaskDegree; width += result.maskWidth {
		result.maskExtensions = append(result.maskExtensions, packets.ReadVector(codec.NoPredictor))
	}
	result.largeMaskWords = binread.ReadSlice(reader, reader.ReadCount(4), 4, (*binread.Reader).ReadInt32)
	result.splitOffsets = packets.ReadVector(codec.Lag1)
	result.splitSlots = packets.ReadVector(codec.NoPredictor)
	reader.Skip(4) // Hash.
	if polygonCount := len(result.polygonSizes); len(result.polygonGroups) != polygonCount || len(result.coverFlags) != polygonCount {
		reader.Failf("%d polygons have %d groups and %d flags", polygonCount, len(result.polygonGroups), len(result.coverFlags))
	}
	return result
}

// takeSymbol removes and returns the first symbol of stream.
func (d *decoder) takeSymbol(stream *[]int32) int32 {
	if len(*stream) == 0 {
		d.reader.Failf("topology symbols end at polygon %d", len(d.polygons))
		return 0
	}
	symbol := (*stream)[0]
	*stream = (*stream)[1:]
	return symbol
}

// takeAttributeMask returns the words of a vertex's mask and the number of bits in each. A set bit marks a slot of the
// vertex's ring at which a new attribute record starts.
func (d *decoder) takeAttributeMask(degree int) (words []int32, wordWidth int) {
	words = d.maskBuffer[:0]
	if degree > maxPackedMaskDegree {
		for 32*len(words) < degree {
			words = append(words, d.takeSymbol(&d.largeMaskWords))
		}
		return words, 32
	}
	context := min(max(degree-2, 0), contextCount-1)
	words = append(words, d.takeSymbol(&d.masks[context]))
	if context == contextCount-1 {
		for index := range d.maskExtensions {
			words = append(words, d.takeSymbol(&d.maskExtensions[index]))
		}
	}
	return words, d.maskWidth
}
