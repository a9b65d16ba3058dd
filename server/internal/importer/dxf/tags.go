package dxf

import (
	"bytes"
	"encoding/binary"
	"encoding/hex"
	"math"
	"strconv"
)

const binarySignature = "AutoCAD Binary DXF\r\n\x1a\x00"

// syntax is the way in which a file stores its tags.
type syntax uint8

const (
	textSyntax syntax = iota
	binarySyntax
	// binaryR12Syntax has one-byte group codes.
	binaryR12Syntax
)

type valueType uint8

const (
	stringValue valueType = iota
	bytesValue
	floatValue
	int8Value
	int16Value
	int32Value
	int64Value
)

var binaryValueSizes = [...]int{floatValue: 8, int8Value: 1, int16Value: 2, int32Value: 4, int64Value: 8}

// valueTypes is indexed by group code.
var valueTypes = func() (types [1072]valueType) {
	rangesByType := map[valueType][][2]int{
		bytesValue: {{310, 319}, {1004, 1004}},
		floatValue: {{10, 59}, {110, 149}, {210, 239}, {460, 469}, {1010, 1059}},
		int8Value:  {{290, 299}},
		int16Value: {{60, 79}, {170, 179}, {270, 289}, {370, 389}, {400, 409}, {1060, 1070}},
		int32Value: {{90, 99}, {420, 429}, {440, 459}, {1071, 1071}},
		int64Value: {{160, 169}},
	}
	for current, ranges := range rangesByType {
		for _, codeRange := range ranges {
			for code := codeRange[0]; code <= codeRange[1]; code++ {
				types[code] = current
			}
		}
	}
	return types
}()

func getValueType(code int) valueType {
	if code < len(valueTypes) {
		return valueTypes[code]
	}
	return stringValue
}

// tagScanner splits a file into group codes and unparsed values.
type tagScanner struct {
	syntax    syntax
	remaining []byte
}

func newTagScanner(data []byte) tagScanner {
	body, isBinary := bytes.CutPrefix(data, []byte(binarySignature))
	switch {
	case isBinary && bytes.HasPrefix(body, []byte{0, 0}):
		return tagScanner{binarySyntax, body}
	case isBinary:
		return tagScanner{binaryR12Syntax, body}
	case bytes.IndexByte(data, '\n') < 0:
		return tagScanner{textSyntax, bytes.ReplaceAll(data, []byte("\r"), []byte("\n"))}
	default:
		return tagScanner{textSyntax, data}
	}
}

// readTag returns false at the end of the data.
func (s *tagScanner) readTag() (code int, value []byte, ok bool) {
	if s.syntax != textSyntax {
		return s.readBinaryTag()
	}
	for len(s.remaining) > 0 {
		// A line that is no group code is the rest of a value into which a writer put a line break.
		if code, ok = parseGroupCode(s.readLine()); ok {
			return code, s.readLine(), true
		}
	}
	return 0, nil, false
}

func (s *tagScanner) readLine() []byte {
	line := s.remaining
	if length := bytes.IndexByte(line, '\n'); length >= 0 {
		line, s.remaining = line[:length], line[length+1:]
	} else {
		s.remaining = nil
	}
	for len(line) > 0 && line[len(line)-1] == '\r' {
		line = line[:len(line)-1]
	}
	return line
}

func parseGroupCode(line []byte) (code int, ok bool) {
	for _, character := range line {
		if character >= '0' && character <= '9' && code < 1000 {
			code, ok = code*10+int(character-'0'), true
		} else if character > ' ' {
			return 0, false
		}
	}
	return code, ok
}

func (s *tagScanner) readBinaryTag() (code int, value []byte, ok bool) {
	data := s.remaining
	switch {
	case len(data) < 2:
		return 0, nil, false
	case s.syntax == binarySyntax:
		code, data = int(binary.LittleEndian.Uint16(data)), data[2:]
	case data[0] == 255 && len(data) >= 3:
		code, data = int(binary.LittleEndian.Uint16(data[1:])), data[3:]
	default:
		code, data = int(data[0]), data[1:]
	}
	current := getValueType(code)
	if current == stringValue {
		value, s.remaining, ok = bytes.Cut(data, []byte{0})
		return code, value, ok
	}
	size := binaryValueSizes[current]
	if current == bytesValue && len(data) > 0 {
		size, data = int(data[0]), data[1:]
	}
	if size > len(data) {
		return 0, nil, false
	}
	s.remaining = data[size:]
	return code, data[:size], true
}

// parseTag converts a value to the type of its group code. A malformed number is 0.
func (s syntax) parseTag(code int, value []byte) tag {
	parsed, current := tag{code: code}, getValueType(code)
	switch {
	case current == bytesValue && s == textSyntax:
		parsed.text, _ = hex.AppendDecode(nil, bytes.TrimSpace(value))
	case current == stringValue || current == bytesValue:
		parsed.text = value
	case s == textSyntax:
		parsed.number = parseNumber(value)
	case current == floatValue:
		parsed.number = math.Float64frombits(binary.LittleEndian.Uint64(value))
	case current == int8Value:
		parsed.number = float64(value[0])
	case current == int16Value:
		parsed.number = float64(int16(binary.LittleEndian.Uint16(value)))
	default:
		parsed.number = float64(int32(binary.LittleEndian.Uint32(value)))
	}
	if math.IsNaN(parsed.number) || math.IsInf(parsed.number, 0) {
		parsed.number = 0
	}
	return parsed
}

// parseNumber accepts the decimal comma that exporters write in some locales.
func parseNumber(value []byte) float64 {
	value = bytes.TrimSpace(value)
	number, err := strconv.ParseFloat(string(value), 64)
	if err != nil {
		number, _ = strconv.ParseFloat(string(bytes.Replace(value, []byte(","), []byte("."), 1)), 64)
	}
	return number
}
