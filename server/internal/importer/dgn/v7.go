package dgn

import (
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"math/bits"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	v7HeaderSize = 36
	paletteSize  = 3 * 255
	// maxNestingDepth bounds the recursion through complex elements.
	maxNestingDepth = 64
)

// The levels that tell the kinds of group data apart.
const (
	paletteLevel   = 1
	referenceLevel = 9
)

// unitsByLabel holds the usual two-letter labels of a master unit, which are all that V7 says about it.
var unitsByLabel = map[string]scene.Unit{
	"mm": scene.Millimetre, "cm": scene.Centimetre, "m": scene.Metre, "km": 1000 * scene.Metre,
	"in": scene.Inch, `"`: scene.Inch, "ft": scene.Foot, "'": scene.Foot,
}

// v7Parser reads the sequence of elements that a V7 file is.
type v7Parser struct {
	*design
	data   []byte
	offset int
	is3D   bool
	err    error
}

func parseV7(data []byte) (*design, error) {
	if !hasV7Signature(data) {
		return nil, errors.New("file starts with neither a V7 settings element nor a compound file header")
	}
	p := v7Parser{design: newDesign(), data: data}
	only := p.readSettings()
	only.elements = p.extractCellDefinitions(p.readElements(len(data), 0))
	p.models = []model{only}
	return p.design, p.err
}

func (p *v7Parser) readSettings() model {
	reader := fieldReader{Reader: binread.NewLittleEndian(p.data), is3D: true}
	reader.SeekTo(48)
	// The first view has a bit for each level that it shows.
	if shownLevels := reader.ReadUint64(); shownLevels != 0 {
		for id := range uint32(63) {
			p.getLevel(id + 1).Visible = shownLevels>>id&1 != 0
		}
	}
	reader.SeekTo(1112)
	masterLength, label := reader.readLength()*reader.readLength(), decodeText(reader.ReadBytes(2))
	reader.SeekTo(1214)
	p.is3D = reader.ReadUint8()&0x40 != 0
	reader.SeekTo(1240)
	transform := newModelTransform(reader.readVector(reader.readDouble), masterLength)
	p.err = reader.Err()
	return model{name: "Model", transform: transform, unit: unitsByLabel[strings.ToLower(strings.TrimSpace(label))]}
}

// readElements returns the graphical elements that start before endOffset.
func (p *v7Parser) readElements(endOffset, depth int) []*element {
	const endMarker, deletedBit, componentBit = 0xFFFF, 0x80, 0x80
	var elements []*element
	for p.err == nil && p.offset+4 <= min(endOffset, len(p.data)) && binary.LittleEndian.Uint16(p.data[p.offset:]) != endMarker {
		start, size := p.offset, 4+2*int(binary.LittleEndian.Uint16(p.data[p.offset+2:]))
		if depth > 0 && p.data[start]&componentBit == 0 {
			break
		}
		if p.offset += size; p.offset > len(p.data) {
			p.err = fmt.Errorf("element at offset %d exceeds the file", start)
			break
		}
		data := p.data[start:p.offset]
		current := p.readElement(data)
		if current == nil {
			continue
		}
		if depth < maxNestingDepth {
			current.children = p.readElements(start+measureComplexElement(current.elementType, data), depth+1)
		}
		if data[1]&deletedBit == 0 {
			elements = append(elements, current)
		}
	}
	return elements
}

// measureComplexElement returns the size of an element with its components, or 0 if its type has none.
func measureComplexElement(elementType int, data []byte) int {
	reader := fieldReader{Reader: binread.NewLittleEndian(data[v7HeaderSize:])}
	switch elementType {
	case cellType, textNodeType, complexChainType, complexShapeType, sweptSurfaceType, sweptSolidType, cellDefinitionType:
		return v7HeaderSize + 2 + 2*int(reader.ReadUint16())
	case splineCurveType, splineSurfaceType:
		return v7HeaderSize + 4 + 2*int(reader.readMiddleEndianInt())
	default:
		return 0
	}
}

// readElement returns nil for an element that is not graphical.
func (p *v7Parser) readElement(data []byte) *element {
	const digitizerType, levelSymbologyType, paletteOffset = 8, 10, 41
	current := &element{elementType: int(data[1] & 0x7F), levelID: uint32(data[0] & 0x3F)}
	if data[1] == groupDataType && current.levelID == paletteLevel && len(data) >= paletteOffset+paletteSize {
		p.palette = data[paletteOffset:][:paletteSize]
	} else if data[1] == groupDataType && current.levelID == referenceLevel {
		p.referenceCount++
	}
	isControl := current.elementType == groupDataType || current.elementType >= digitizerType && current.elementType <= levelSymbologyType
	isGraphical := current.elementType >= cellType && current.elementType <= tagType && !isControl || current.elementType == rasterType
	if !isGraphical || len(data) < v7HeaderSize {
		return nil
	}

	reader := fieldReader{Reader: binread.NewLittleEndian(data), is3D: true}
	reader.SeekTo(4)
	// The range is stored with its sign bits inverted.
	readRangeValue := func() float64 { return float64(reader.readMiddleEndianInt() ^ math.MinInt32) }
	low, high := reader.readVector(readRangeValue), reader.readVector(readRangeValue)
	current.extent = drawing.NewRect(drawing.ProjectPoint(low), drawing.ProjectPoint(high))
	reader.Skip(2)
	linkageOffset := min(32+2*int(reader.ReadUint16()), len(data))
	current.properties = reader.ReadUint16()
	current.symbology = symbology{color: uint32(data[35]), weight: uint32(data[34] >> 3), lineStyle: uint32(data[34] & 7)}
	if current.fillColor = findFillColor(data[linkageOffset:]); current.fillColor != nil {
		*current.fillColor &= 0xFF
	}

	reader.SeekTo(v7HeaderSize)
	if reader.is3D = p.is3D; !reader.readCommonGeometry(current) {
		readV7Geometry(reader, current, linkageOffset)
	}
	if reader.Err() != nil {
		current.elementType = damagedType
	}
	return current
}

// expandFractions spells out the characters from 129 on, which in MicroStation's fonts are 1/2, 1/4, 3/4, 1/8 and so on.
func expandFractions(text []byte) []byte {
	const firstCode, lastCode = 129, 159
	if len(text) > 0 && text[0] == 0xFF {
		return text
	}
	var expanded []byte
	for _, code := range text {
		if code < firstCode || code > lastCode {
			expanded = append(expanded, code)
			continue
		}
		position := code - firstCode + 1
		denominator := uint8(1) << bits.Len8(position)
		expanded = fmt.Appendf(expanded, " %d/%d", 2*position-denominator+1, denominator)
	}
	return expanded
}

func readV7Geometry(reader fieldReader, target *element, linkageOffset int) {
	// The types that MicroStation added to the original format store plain little-endian integers.
	readPlainInt := func() float64 { return float64(reader.ReadInt32()) }
	switch target.elementType {
	case textType:
		reader.Skip(2)
		target.frame = reader.readFrame(reader.readCharacterSize(), reader.readCharacterSize(), reader.readLength)
		target.text = decodeText(expandFractions(reader.ReadBytes(int(reader.ReadUint16() & 0xFF))))
	case tagType:
		reader.SeekTo(74)
		if reader.ReadUint16() == textTagType {
			reader.SeekTo(108)
			target.frame = geom.NewScale(geom.Vec3{X: readPlainInt(), Y: readPlainInt()}.Scale(characterSizeFactor))
			reader.SeekTo(154)
			target.text = decodeText(reader.ReadBytes(reader.Remaining()))
		}
	case cellDefinitionType, sharedCellType:
		reader.SeekTo(76)
		target.frame = reader.readMatrix()
		target.frame.Origin = reader.readVector(readPlainInt)
		reader.SeekTo(164)
		target.text = decodeText(reader.ReadBytes(min(reader.Remaining(), 16)))
	case splineCurveType, splineSurfaceType:
		reader.Skip(4)
		target.splineAxes[0] = newSplineAxis(reader.ReadUint16(), 0x80)
		if target.elementType == splineSurfaceType {
			reader.Skip(6)
			target.splineAxes[1] = newSplineAxis(reader.ReadUint16(), 0x80)
		}
	case knotsType, weightsType:
		for reader.Offset()+4 <= linkageOffset {
			target.values = append(target.values, reader.readFraction())
		}
	}
}
