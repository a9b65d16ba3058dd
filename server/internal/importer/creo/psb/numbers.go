package psb

import "math"

// Tokens that introduce a number.
const (
	escapedByte    = 0xE8
	twoBytes       = 0xE9
	threeBytes     = 0xEA
	fourBytes      = 0xEB
	sevenBytes     = 0xEC
	eightBytes     = 0xED
	repeatingBytes = 0xEE
	negated        = 0xF5
	minusOne       = 0xF6
)

// The ranges of the first byte of a double.
const (
	firstDoubleConstant  = 0x03
	firstPositiveLattice = 0x19
	firstNegativeLattice = 0x32
	firstDoublePrefix    = 0x4B
)

// doubleConstants are the doubles that take one byte. Those whose value is unknown are NaN.
var doubleConstants = [firstPositiveLattice - firstDoubleConstant]float64{
	0.125, math.Nextafter(1, 0), math.NaN(), math.NaN(), 0.001, 0.003, 0.005, 0.01, 0.06, 0.1, 0.25, 0.5, 1, -1,
	math.Pi, math.Pi / 2, 2 * math.Pi, 3 * math.Pi / 2, -math.Pi, -math.Pi / 2, -2 * math.Pi, 0,
}

// doublePrefixes are the common first two bytes of a double, each of which has a token.
var doublePrefixes = expandRanges([][2]uint64{
	{0x3FB0, 0x3FB1}, {0x3FB5, 0x3FB5}, {0x3FC0, 0x3FC5}, {0x3FC7, 0x3FCA}, {0x3FCC, 0x3FCD}, {0x3FCF, 0x4018},
	{0xBFC0, 0xBFC0}, {0xBFD0, 0xBFD1}, {0xBFD3, 0xBFDE}, {0xBFE0, 0xBFFC}, {0xBFFE, 0xC00A}, {0xC00C, 0xC00C}, {0xC010, 0xC011},
})

func expandRanges(ranges [][2]uint64) []uint64 {
	var values []uint64
	for _, bounds := range ranges {
		for value := bounds[0]; value <= bounds[1]; value++ {
			values = append(values, value)
		}
	}
	return values
}

func (p *parser) readNumber(valueType uint8) float64 {
	switch valueType {
	case doubleType:
		return math.Float64frombits(p.readDoubleBits())
	case floatType:
		return float64(math.Float32frombits(p.readFloatBits()))
	case characterType, byteType:
		if p.peekToken() == escapedByte {
			p.Skip(1)
		}
		return float64(p.ReadUint8())
	default:
		return float64(p.readInteger())
	}
}

// appendBytes shifts the next byteCount bytes into value.
func (p *parser) appendBytes(value uint64, byteCount int) uint64 {
	for _, next := range p.ReadBytes(byteCount) {
		value = value<<8 | uint64(next)
	}
	return value
}

func (p *parser) readInteger() int {
	sign, token := 1, uint64(p.ReadUint8())
	if token == negated {
		sign, token = -1, uint64(p.ReadUint8())
	}
	switch {
	case token < 0x80:
		return sign * int(token)
	case token < 0xC0:
		return sign * int(p.appendBytes(token&0x3F, 1))
	case token < 0xE0:
		return sign * int(p.appendBytes(token&0x1F, 2))
	case token >= escapedByte && token <= fourBytes:
		return sign * int(p.appendBytes(0, int(token-escapedByte)+1))
	case token == minusOne:
		return -1
	default:
		p.Failf("integer starts with token %#x", token)
		return 0
	}
}

func (p *parser) readDoubleBits() uint64 {
	switch token := int(p.ReadUint8()); {
	case token < firstDoubleConstant: // A constant whose last one to three bytes are replaced.
		return p.appendBytes(p.getConstantBits(int(p.ReadUint8()))>>(8*(token+1)), token+1)
	case token < firstPositiveLattice:
		return p.getConstantBits(token)
	case token < firstNegativeLattice:
		return p.readLatticeBits(0x3C, token-firstPositiveLattice)
	case token < firstDoublePrefix:
		return p.readLatticeBits(0xBC, token-firstNegativeLattice)
	case token < firstDoublePrefix+len(doublePrefixes):
		return p.appendBytes(doublePrefixes[token-firstDoublePrefix], 6)
	case token >= twoBytes && token <= fourBytes:
		byteCount := token - twoBytes + 2
		return p.appendBytes(0, byteCount) << (64 - 8*byteCount)
	case token == sevenBytes:
		return p.appendBytes(0, 7) << 8
	case token == eightBytes:
		return p.appendBytes(0, 8)
	case token == repeatingBytes:
		return repeatLastByte(p.appendBytes(0, 3))
	default:
		p.Failf("double starts with token %#x", token)
		return 0
	}
}

func (p *parser) getConstantBits(token int) uint64 {
	if token < firstDoubleConstant || token >= firstPositiveLattice {
		p.Failf("token %#x is not a constant", token)
		return 0
	}
	return math.Float64bits(doubleConstants[token-firstDoubleConstant])
}

// readLatticeBits reads a double whose token gives its first byte and one of five forms for the others.
func (p *parser) readLatticeBits(lowestFirstByte, tokenIndex int) uint64 {
	firstByte := uint64(lowestFirstByte + tokenIndex/5)
	switch tokenIndex % 5 {
	case 0:
		return p.appendBytes(firstByte, 7)
	case 1:
		return repeatLastByte(p.appendBytes(firstByte, 2))
	case 2:
		return p.appendBytes(firstByte, 2) << 40
	case 3:
		return p.appendBytes(firstByte, 3) << 32
	default:
		return p.appendBytes(firstByte, 6) << 8
	}
}

// repeatLastByte extends three bytes to eight.
func repeatLastByte(value uint64) uint64 { return value<<40 | value&0xFF*0x0101010101 }
