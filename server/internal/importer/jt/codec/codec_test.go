package codec_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/arithmetic/arithmetictest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/jt/codec"
)

type fields = importertest.Fields

// formatBits returns the binary digits of values, each in two's complement of the given width.
func formatBits(width int, values ...int) string {
	var digits strings.Builder
	for _, value := range values {
		fmt.Fprintf(&digits, "%0*b", width, value&(1<<width-1))
	}
	return digits.String()
}

func packBits[Unit uint8 | uint32](unitWidth int, digits string) []Unit {
	units := make([]Unit, (len(digits)+unitWidth-1)/unitWidth)
	for index, digit := range digits {
		units[index/unitWidth] |= Unit(digit-'0') << (unitWidth - 1 - index%unitWidth)
	}
	return units
}

func encodeCodeText(digits string) fields { return fields{len(digits), packBits[uint32](32, digits)} }

func encodeVersion8CodeText(digits string) fields {
	words := packBits[uint32](32, digits)
	return fields{len(digits), len(expectedValues), len(words), words}
}

func encodeNullPacket(values ...int32) fields { return fields{len(values), uint8(0), 0, values} }

type packetCase struct {
	majorVersion int
	packet       fields
}

var expectedValues = []int32{5, 5, -2, 5}

// listPackets returns expectedValues in every codec.
func listPackets() map[string]packetCase {
	escape, five := arithmetictest.Symbol{Count: 1, TotalCount: 4}, arithmetictest.Symbol{CountBefore: 1, Count: 3, TotalCount: 4}
	arithmeticCode := formatBits(1, arithmetictest.Encode([]arithmetictest.Symbol{five, five, escape, five})...)
	minimumAndEntries := formatBits(32, 0) + formatBits(4, 0, 1, 0, 1, 3, 5)
	table8 := fields{uint8(1), packBits[uint8](8, formatBits(32, 2)+formatBits(6, 4, 4, 4, 0)+minimumAndEntries), 1, uint8(0), 1, -2}
	table9 := packBits[uint8](8, formatBits(16, 2)+formatBits(6, 4, 4, 4)+minimumAndEntries)
	table10 := packBits[uint8](8,
		formatBits(16, 2)+formatBits(6, 4)+formatBits(7, 4)+formatBits(32, 0)+"1"+formatBits(4, 1, 0)+"0"+formatBits(4, 3, 5))
	offsets := formatBits(3, 7, 7, 0, 7)
	return map[string]packetCase{
		"JT 8 null":         {8, fields{uint8(0), 4, expectedValues}},
		"JT 8 bitlength":    {8, fields{uint8(1), encodeVersion8CodeText("11100101" + "00101" + "01110" + "00101")}},
		"JT 8 Huffman":      {8, fields{uint8(2), table8, encodeVersion8CodeText("0010")}},
		"JT 8 arithmetic":   {8, fields{uint8(3), table8, encodeVersion8CodeText(arithmeticCode)}},
		"JT 9 fixed width":  {9, fields{4, uint8(1), encodeCodeText("0" + formatBits(6, 4, 4) + formatBits(4, -2, 5) + offsets)}},
		"JT 9 arithmetic":   {9, fields{4, uint8(3), encodeCodeText(arithmeticCode), table9, encodeNullPacket(-2)}},
		"JT 9 chopper":      {9, fields{4, uint8(4), uint8(1), -2, uint8(3), encodeNullPacket(1, 1, 0, 1), encodeNullPacket(3, 3, 0, 3)}},
		"JT 10 fixed width": {10, fields{4, uint8(1), encodeCodeText("0" + "11100" + "01010" + offsets)}},
		"JT 10 runs":        {10, fields{4, uint8(1), encodeCodeText("1" + "01010" + formatBits(4, 0, 2) + formatBits(4, 4, 2, -7, 0))}},
		"JT 10 arithmetic":  {10, fields{4, uint8(3), encodeCodeText(arithmeticCode), table10, encodeNullPacket(-2)}},
		"JT 10 window":      {10, fields{4, uint8(5), encodeNullPacket(5, -2), encodeNullPacket(-1, 0, -1, 1)}},
	}
}

func decodePacket(data []byte, majorVersion int, predictor codec.Predictor) ([]int32, error) {
	reader := binread.NewLittleEndian(data)
	values := codec.NewDecoder(reader, majorVersion).ReadVector(predictor)
	return values, reader.Err()
}

func TestReadVectorDecodesEveryCodec(t *testing.T) {
	for name, testCase := range listPackets() {
		actual, err := decodePacket(testCase.packet.Encode(), testCase.majorVersion, codec.NoPredictor)
		require.NoError(t, err, name)
		require.Equal(t, expectedValues, actual, name)
	}
}

func TestReadVectorRejectsEveryTruncation(t *testing.T) {
	for name, testCase := range listPackets() {
		data := testCase.packet.Encode()
		for size := range data {
			_, err := decodePacket(data[:size], testCase.majorVersion, codec.NoPredictor)
			require.Error(t, err, "%s at size %d", name, size)
		}
	}
}

func TestReadVectorReversesThePredictor(t *testing.T) {
	for predictor, expected := range map[codec.Predictor]int32{codec.NoPredictor: 1, codec.Lag1: 22, codec.Stride1: 39, codec.StripIndex: 8} {
		actual, err := decodePacket(encodeNullPacket(1, 20, 4, 21, 1).Encode(), 9, predictor)
		require.NoError(t, err)
		require.Equal(t, []int32{1, 20, 4, 21, expected}, actual)
	}
}

func TestReadVectorRejectsACountBeyondTheBudget(t *testing.T) {
	_, err := decodePacket(fields{1 << 30, uint8(1), encodeCodeText(formatBits(13, 0))}.Encode(), 9, codec.NoPredictor)
	require.ErrorContains(t, err, "budget")
}

func FuzzReadVector(f *testing.F) {
	for _, testCase := range listPackets() {
		f.Add(testCase.packet.Encode(), uint8(testCase.majorVersion-8))
	}
	f.Fuzz(func(t *testing.T, data []byte, versionIndex uint8) {
		if values, err := decodePacket(data, 8+int(versionIndex%3), codec.Lag1); err != nil {
			require.Empty(t, values)
		}
	})
}
