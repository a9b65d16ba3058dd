package codec

import "math/bits"

// decodeVersion8Bitlength reads values that are each preceded by a unary change of the field width.
func decodeVersion8Bitlength(codeText *bitReader, valueCount int) []int32 {
	const widthStep = 2
	values := make([]int32, valueCount)
	width := 0
	for index := 0; index < valueCount && !codeText.hasFailed(); index++ {
		if codeText.readFlag() {
			widens, step := codeText.readFlag(), -widthStep
			if widens {
				step = widthStep
			}
			width += step
			for codeText.readFlag() == widens && !codeText.hasFailed() {
				width += step
			}
		}
		values[index] = codeText.readSigned(width)
	}
	return values
}

func decodeBitlength(codeText *bitReader, valueCount, majorVersion int) []int32 {
	if hasVariableWidth := codeText.readFlag(); hasVariableWidth {
		if majorVersion >= 10 {
			return decodeRuns(codeText, valueCount, codeText.readNibbled(), 4, 4)
		}
		return decodeRuns(codeText, valueCount, codeText.readSigned(32), codeText.readUnsigned(3), codeText.readUnsigned(3))
	}
	if majorVersion >= 10 {
		return decodeFixedWidth(codeText, valueCount, codeText.readNibbled(), codeText.readNibbled())
	}
	minimumWidth, maximumWidth := codeText.readUnsigned(6), codeText.readUnsigned(6)
	return decodeFixedWidth(codeText, valueCount, codeText.readSigned(minimumWidth), codeText.readSigned(maximumWidth))
}

func decodeFixedWidth(codeText *bitReader, valueCount int, minimum, maximum int32) []int32 {
	width := bits.Len32(uint32(maximum - minimum))
	values := make([]int32, valueCount)
	for index := range values {
		values[index] = minimum + int32(codeText.readUnsigned(width))
	}
	return values
}

// decodeRuns reads runs of differences from mean. Each run starts with changes of the field width, of which the
// smallest and the greatest announce another.
func decodeRuns(codeText *bitReader, valueCount int, mean int32, changeWidth, runLengthWidth int) []int32 {
	maxChange := int32(1)<<changeWidth>>1 - 1
	values := make([]int32, 0, valueCount)
	width := 0
	for len(values) < valueCount && !codeText.hasFailed() {
		change := codeText.readSigned(changeWidth)
		width += int(change)
		if changeWidth > 0 && (change == maxChange || change == -maxChange-1) {
			continue
		}
		runLength := codeText.readUnsigned(runLengthWidth)
		if runLength == 0 || runLength > valueCount-len(values) {
			codeText.packet.Failf("run length %d is outside 1 to %d", runLength, valueCount-len(values))
			return nil
		}
		for range runLength {
			values = append(values, mean+codeText.readSigned(width))
		}
	}
	return values
}
