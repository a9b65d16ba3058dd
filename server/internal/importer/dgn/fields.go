package dgn

import (
	"bytes"
	"math"
	"math/bits"
	"strings"

	"golang.org/x/text/encoding/unicode"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/textscan"
)

// fieldReader reads the fields of one element. Both versions store most elements as the same sequence of fields: V8 as
// IEEE doubles, and V7 as middle-endian integers and VAX doubles.
type fieldReader struct {
	*binread.Reader
	isV8, is3D bool
}

func (r fieldReader) readMiddleEndianInt() int32 { return int32(bits.RotateLeft32(r.ReadUint32(), 16)) }

// readLength reads what V7 stores as a whole number of UOR.
func (r fieldReader) readLength() float64 {
	if r.isV8 {
		return r.ReadFloat64()
	}
	return float64(r.readMiddleEndianInt())
}

// readFraction reads a number from -1 to 1.
func (r fieldReader) readFraction() float64 {
	if r.isV8 {
		return r.ReadFloat64()
	}
	return r.readLength() / math.MaxInt32
}

// readAngle returns radians. V7 counts 360,000 steps per degree.
func (r fieldReader) readAngle() float64 {
	if r.isV8 {
		return r.ReadFloat64()
	}
	return r.readLength() * radiansPerAngleStep
}

const radiansPerAngleStep = math.Pi / 180 / 360_000

// readSweepAngle reads an angle for which V7 stores a sign and a magnitude, and 0 stands for a full turn.
func (r fieldReader) readSweepAngle() float64 {
	angle := r.readAngle()
	if !r.isV8 && angle < 0 {
		angle = math.MinInt32*radiansPerAngleStep - angle
	}
	if math.Abs(angle) < 1e-12 {
		return 2 * math.Pi
	}
	return angle
}

// readDouble reads what V7 stores in VAX D format: a sign, an 8-bit exponent and a 55-bit fraction, in 16-bit words.
func (r fieldReader) readDouble() float64 {
	if r.isV8 {
		return r.ReadFloat64()
	}
	value := uint64(uint32(r.readMiddleEndianInt()))<<32 | uint64(uint32(r.readMiddleEndianInt()))
	exponent := int(value >> 55 & 0xFF)
	if exponent == 0 {
		return 0
	}
	return math.Copysign(math.Ldexp(float64(value&(1<<55-1)|1<<55), exponent-128-56), float64(int64(value)))
}

func (r fieldReader) readVector(readCoordinate func() float64) geom.Vec3 {
	vector := geom.Vec3{X: readCoordinate(), Y: readCoordinate()}
	if r.is3D {
		vector.Z = readCoordinate()
	}
	return vector
}

func (r fieldReader) readPoints(count int) []geom.Vec3 {
	return binread.ReadSlice(r.Reader, count, 8, func(*binread.Reader) geom.Vec3 { return r.readVector(r.readLength) })
}

// readWord reads a count or a set of flags, which V8 pads to eight bytes.
func (r fieldReader) readWord() int {
	if r.isV8 {
		return int(uint32(r.ReadUint64()))
	}
	return int(r.ReadUint16())
}

// readRotation reads an angle in 2D, and in 3D a quaternion that starts with its scalar and rotates the other way.
func (r fieldReader) readRotation() geom.Matrix {
	if !r.is3D {
		return geom.NewRotation(geom.Vec3{Z: 1}, r.readAngle())
	}
	scalar := r.readFraction()
	return geom.NewQuaternionRotation(r.readFraction(), r.readFraction(), r.readFraction(), -scalar)
}

// readFrame reads a rotation and an origin, and scales the X and Y axes.
func (r fieldReader) readFrame(width, height float64, readCoordinate func() float64) geom.Matrix {
	frame := r.readRotation().Multiply(geom.NewScale(geom.Vec3{X: width, Y: height, Z: 1}))
	frame.Origin = r.readVector(readCoordinate)
	return frame
}

// readMatrix reads three rows of three doubles.
func (r fieldReader) readMatrix() geom.Matrix {
	var values [16]float64
	for index := range 9 {
		values[index%3*4+index/3] = r.readDouble()
	}
	return geom.NewColumnMajorMatrix(values)
}

// readCharacterSize converts the multiplier in which a text stores its width or height to UOR.
func (r fieldReader) readCharacterSize() float64 { return r.readLength() * characterSizeFactor }

const characterSizeFactor = 0.006

// readCommonGeometry reads the types whose fields are the same in both versions, and reports whether target is one.
func (r fieldReader) readCommonGeometry(target *element) bool {
	switch target.elementType {
	case lineType:
		target.points = r.readPoints(2)
	case lineStringType, shapeType, curveType, polesType, pointStringType:
		target.points = r.readPoints(r.readWord())
	case arcType, ellipseType:
		if target.sweepAngle = 2 * math.Pi; target.elementType == arcType {
			target.startAngle, target.sweepAngle = r.readAngle(), r.readSweepAngle()
		}
		target.frame = r.readFrame(r.readDouble(), r.readDouble(), r.readDouble)
	case coneType:
		_, target.frame = r.readWord(), r.readRotation()
		for range 2 {
			target.points, target.values = append(target.points, r.readVector(r.readDouble)), append(target.values, r.readDouble())
		}
	case dimensionType:
		target.dimension = r.readDimension()
	default:
		return false
	}
	return true
}

// narrowTextMarker precedes an 8-bit string where a 16-bit one could stand.
const narrowTextMarker = "\xFF\xFE\x01\x00"

func decodeText(data []byte) string {
	if narrowText, isNarrow := bytes.CutPrefix(data, []byte(narrowTextMarker)); isNarrow {
		data = narrowText
	} else if len(data) >= 2 && data[0] == 0xFF && data[1] >= 0xFD {
		data, _ = unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM).NewDecoder().Bytes(data[2:]) // Invalid input becomes U+FFFD.
	}
	data, _, _ = bytes.Cut(data, []byte{0})
	// Leading spaces position a text.
	return strings.Repeat(" ", len(data)-len(bytes.TrimLeft(data, " "))) + textscan.DecodeName(data)
}

// The IDs of linkages, which are the records of extra data after an element's own fields.
const (
	fillLinkageID   = 0x0041
	stringLinkageID = 0x56D2
)

// findLinkages returns the data of each linkage with an ID.
func findLinkages(data []byte, id uint16) []*binread.Reader {
	const userLinkageFlag, databaseLinkageSize = 0x1000, 8
	var linkages []*binread.Reader
	for reader := binread.NewLittleEndian(data); reader.Remaining() >= 4 && reader.Err() == nil; {
		header, currentID, size := reader.ReadUint16(), reader.ReadUint16(), databaseLinkageSize
		if header&userLinkageFlag != 0 {
			size = 2 * (int(header&0xFF) + 1)
		}
		if payload := reader.ReadBytes(size - 4); currentID == id && reader.Err() == nil {
			linkages = append(linkages, binread.NewLittleEndian(payload))
		}
	}
	return linkages
}

func findFillColor(linkageData []byte) *uint32 {
	linkages := findLinkages(linkageData, fillLinkageID)
	if len(linkages) == 0 {
		return nil
	}
	linkages[0].Skip(4)
	return new(linkages[0].ReadUint32())
}

// findName returns the name of a V8 model, level or cell.
func findName(linkageData []byte) string {
	const nameKey = 1
	for _, linkage := range findLinkages(linkageData, stringLinkageID) {
		if uint16(linkage.ReadUint32()) == nameKey {
			return decodeText(linkage.ReadBytes(int(linkage.ReadUint32())))
		}
	}
	return ""
}
