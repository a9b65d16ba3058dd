// Package codec decodes the compressed integer packets of JT 8, 9 and 10 (ISO 14306, "Int32 Compressed Data Packet").
package codec

import (
	"slices"

	"cutaway/server/internal/binread"
)

// The algorithms of a packet.
const (
	nullCodec        = 0
	bitlengthCodec   = 1
	huffmanCodec     = 2
	arithmeticCodec  = 3
	chopperCodec     = 4
	moveToFrontCodec = 5
)

const (
	maxNestingDepth       = 16
	moveToFrontWindowSize = 16
	moveToFrontEscape     = -1

	// A run of equal values takes no bits, so a count cannot be checked against the remaining bytes. Instead all the
	// packets of a Decoder share a budget of values that is linear in the input size.
	baseValueBudget    = 1 << 16
	valueBudgetPerByte = 512
	maxValueBudget     = 1 << 28
)

// Decoder reads consecutive packets. It records failures in its reader, and then returns empty vectors.
type Decoder struct {
	reader       *binread.Reader
	majorVersion int
	valueBudget  int
}

// NewDecoder returns a decoder for the packets of a file with the given major version.
func NewDecoder(reader *binread.Reader, majorVersion int) *Decoder {
	valueBudget := min(baseValueBudget+valueBudgetPerByte*reader.Remaining(), maxValueBudget)
	return &Decoder{reader: reader, majorVersion: majorVersion, valueBudget: valueBudget}
}

// ReserveValues returns valueCount if it fits the remaining budget. Otherwise it fails and returns 0.
func (d *Decoder) ReserveValues(valueCount int) int {
	if valueCount < 0 || valueCount > d.valueBudget {
		d.reader.Failf("value count %d exceeds the remaining budget of %d", valueCount, d.valueBudget)
		return 0
	}
	d.valueBudget -= valueCount
	return valueCount
}

// ReadVector reads one packet and reverses its prediction.
func (d *Decoder) ReadVector(predictor Predictor) []int32 {
	values := d.readPacket(0)
	if d.reader.Err() != nil {
		return nil
	}
	predictor.restoreValues(values)
	return values
}

// ReadVectors reads vectorCount packets of valueCount values each, or returns nil on failure.
func (d *Decoder) ReadVectors(predictor Predictor, vectorCount, valueCount int) [][]int32 {
	vectors := make([][]int32, vectorCount)
	for index := range vectors {
		vectors[index] = d.ReadVector(predictor)
		if len(vectors[index]) != valueCount {
			d.reader.Failf("packet has %d values, expected %d", len(vectors[index]), valueCount)
		}
	}
	if d.reader.Err() != nil {
		return nil
	}
	return vectors
}

func (d *Decoder) readPacket(depth int) []int32 {
	if depth > maxNestingDepth {
		d.reader.Failf("packets are nested deeper than %d levels", maxNestingDepth)
		return nil
	}
	if d.majorVersion <= 8 {
		return d.readVersion8Packet(depth)
	}
	valueCount := d.ReserveValues(int(d.reader.ReadInt32()))
	if valueCount == 0 {
		return nil
	}
	switch codecType := d.reader.ReadUint8(); codecType {
	case nullCodec:
		d.reader.Skip(4) // Code text length.
		return binread.ReadSlice(d.reader, valueCount, 4, (*binread.Reader).ReadInt32)
	case bitlengthCodec:
		return decodeBitlength(d.readCodeText(), valueCount, d.majorVersion)
	case arithmeticCodec:
		return d.readArithmeticPacket(valueCount, depth)
	case chopperCodec:
		return d.readChopperPacket(valueCount, depth)
	case moveToFrontCodec:
		return d.readMoveToFrontPacket(depth)
	default:
		d.reader.Failf("unknown codec type %d", codecType)
		return nil
	}
}

func (d *Decoder) readVersion8Packet(depth int) []int32 {
	codecType := d.reader.ReadUint8()
	if codecType == nullCodec {
		return binread.ReadSlice(d.reader, d.reader.ReadCount(4), 4, (*binread.Reader).ReadInt32)
	}
	var tables []probabilityTable
	var outOfBandValues []int32
	if codecType == huffmanCodec || codecType == arithmeticCodec {
		tables = d.readVersion8Tables()
		if d.reader.ReadInt32() > 0 {
			outOfBandValues = d.readPacket(depth + 1)
		}
	}
	bitCount := d.reader.ReadInt32()
	valueCount := d.ReserveValues(int(d.reader.ReadInt32()))
	if len(tables) > 1 {
		d.reader.Skip(4) // Symbol count.
	}
	codeText := newWordBitReader(d.reader, d.reader.ReadCount(4))
	switch {
	case d.reader.Err() != nil || valueCount == 0:
		return nil
	case bitCount == 0 && len(outOfBandValues) == valueCount:
		return outOfBandValues
	case codecType == bitlengthCodec:
		return decodeVersion8Bitlength(codeText, valueCount)
	case codecType == huffmanCodec:
		return decodeHuffman(codeText, tables[0], outOfBandValues, valueCount)
	case codecType == arithmeticCodec:
		return decodeArithmetic(codeText, tables, outOfBandValues, valueCount)
	default:
		d.reader.Failf("unknown codec type %d", codecType)
		return nil
	}
}

func (d *Decoder) readCodeText() *bitReader {
	return newWordBitReader(d.reader, (int(d.reader.ReadUint32())+31)/32)
}

func (d *Decoder) readArithmeticPacket(valueCount, depth int) []int32 {
	codeText := d.readCodeText()
	table := d.readTable()
	var outOfBandValues []int32
	if d.majorVersion == 9 || slices.ContainsFunc(table, tableEntry.isEscape) {
		outOfBandValues = d.readPacket(depth + 1)
	}
	if d.reader.Err() != nil || len(outOfBandValues) == valueCount {
		return outOfBandValues
	}
	return decodeArithmetic(codeText, []probabilityTable{table}, outOfBandValues, valueCount)
}

// readChopperPacket joins the high and the low bits of the values, which are stored as two packets.
func (d *Decoder) readChopperPacket(valueCount, depth int) []int32 {
	highBitCount := d.reader.ReadUint8()
	if highBitCount == 0 {
		return d.readPacket(depth + 1)
	}
	bias, totalBitCount := d.reader.ReadInt32(), d.reader.ReadUint8()
	highParts, values := d.readPacket(depth+1), d.readPacket(depth+1)
	if len(highParts) != valueCount || len(values) != valueCount {
		d.reader.Failf("chopped packets have %d and %d values, expected %d", len(highParts), len(values), valueCount)
		return nil
	}
	for index, highPart := range highParts {
		values[index] = (values[index] | highPart<<(totalBitCount-highBitCount)) + bias
	}
	return values
}

// readMoveToFrontPacket resolves offsets into a window of the most recent values.
func (d *Decoder) readMoveToFrontPacket(depth int) []int32 {
	newValues, values := d.readPacket(depth+1), d.readPacket(depth+1)
	var window [moveToFrontWindowSize]int32
	for index, offset := range values {
		switch {
		case offset == moveToFrontEscape && len(newValues) > 0:
			values[index], newValues, offset = newValues[0], newValues[1:], moveToFrontWindowSize-1
		case offset >= 0 && offset < moveToFrontWindowSize:
			values[index] = window[offset]
		default:
			d.reader.Failf("move-to-front offset %d selects no value", offset)
			return nil
		}
		copy(window[1:], window[:offset])
		window[0] = values[index]
	}
	return values
}
