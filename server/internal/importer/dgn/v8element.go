package dgn

import (
	"math"
	"strconv"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// The flags beside a V8 element's type.
const (
	graphicalFlag = 0x10000000
	complexFlag   = 0x20000000
	componentFlag = 0x40000000
)

// v8HeaderSize is the size of the fields that all graphical elements have.
const v8HeaderSize = 0x68

// decodeRecords returns the elements that are not deleted, with their components.
func decodeRecords(records []v8Record) []*element {
	elements, _ := decodeSiblings(records, len(records), 0)
	return elements
}

// decodeSiblings decodes at most count records, nested ones included, and returns the records after them.
func decodeSiblings(records []v8Record, count, depth int) ([]*element, []v8Record) {
	var elements []*element
	for endLength := max(len(records)-count, 0); len(records) > endLength && (depth == 0 || records[0].typeAndFlags&componentFlag != 0); {
		record := records[0]
		current := decodeRecord(record)
		if records = records[1:]; record.typeAndFlags&complexFlag != 0 && depth < maxNestingDepth {
			current.children, records = decodeSiblings(records, int(record.readAt(v8HeaderSize).ReadUint32()), depth+1)
		}
		if !record.isDeleted() {
			elements = append(elements, current)
		}
	}
	return elements, records
}

func readV8Symbology(reader fieldReader) symbology {
	return symbology{lineStyle: reader.ReadUint32(), weight: reader.ReadUint32(), color: reader.ReadUint32()}
}

func decodeRecord(record v8Record) *element {
	const hiddenFlag, spatialFlag = 0x0080, 0x0800
	current := &element{elementType: record.getType(), levelID: record.getLevelID(), fillColor: findFillColor(record.linkages)}
	if record.typeAndFlags&graphicalFlag == 0 {
		readV8Data(record, current)
		return current
	}
	reader := record.readAt(0x28)
	current.properties, current.symbology = uint16(reader.ReadUint32()), readV8Symbology(reader)
	current.isHidden, reader.is3D = current.properties&hiddenFlag != 0, current.properties&spatialFlag != 0
	readRangePoint := func() drawing.Point {
		return drawing.ProjectPoint(geom.Vec3{X: float64(reader.ReadInt64()), Y: float64(reader.ReadInt64()), Z: float64(reader.ReadInt64())})
	}
	low, size := readRangePoint(), readRangePoint()
	current.extent = drawing.NewRect(low, low.Add(size))
	if !reader.readCommonGeometry(current) {
		readV8Geometry(reader, record, current)
	}
	if reader.Err() != nil {
		current.elementType = damagedType
	}
	return current
}

// readV8Data reads the components that hold the numbers of a B-spline or a mesh.
func readV8Data(record v8Record, target *element) {
	reader, count := record.readAt(0x78), int(record.readAt(0x6C).ReadUint32())
	switch target.elementType {
	case matrixType:
		target.rowLength = int(record.readAt(0x70).ReadInt32())
	case integerDataType:
		for range min(count, reader.Remaining()/4) {
			target.values = append(target.values, float64(reader.ReadInt32()))
		}
	case floatDataType, knotsType, weightsType:
		if target.elementType != floatDataType {
			reader, count = record.readAt(0x20), math.MaxInt
		}
		for range min(count, reader.Remaining()/8) {
			target.values = append(target.values, reader.ReadFloat64())
		}
	}
}

func readV8Geometry(reader fieldReader, record v8Record, target *element) {
	switch target.elementType {
	case textType:
		reader.Skip(6)
		byteCount, width, height := int(reader.ReadUint16()), reader.readCharacterSize(), reader.readCharacterSize()
		target.textLength = reader.ReadFloat64()
		reader.Skip(8)
		target.frame = reader.readFrame(width, height, reader.readLength)
		reader.Skip(2)
		target.text = decodeText(reader.ReadBytes(byteCount))
	case tagType:
		readV8Tag(reader, target)
	case cellDefinitionType, sharedCellType:
		reader.SeekTo(0xA0)
		target.frame, target.text = reader.readMatrix(), findName(record.linkages)
		target.frame.Origin = reader.ReadVec3Float64()
		// An anonymous cell is identified by its range, which an instance repeats.
		if target.text == "" {
			target.text = string(record.readAt(0x70).ReadBytes(6 * 8))
		}
	case splineCurveType, splineSurfaceType:
		target.splineAxes[0] = newSplineAxis(record.readAt(0x6C).ReadUint16(), 0x100)
		target.splineAxes[1] = newSplineAxis(record.readAt(0x7C).ReadUint16(), 0x40)
	case multilineType:
		reader.SeekTo(0x7C)
		pointCount, lineCount := reader.CheckCount(int(reader.ReadUint16()), 40), int(reader.ReadUint8())
		reader.SeekTo(0x100)
		for range lineCount {
			target.values = append(target.values, reader.ReadFloat64())
			reader.Skip(24)
		}
		for range pointCount {
			target.points = append(target.points, reader.ReadVec3Float64())
			reader.Skip(16)
		}
	}
}

func readV8Tag(reader fieldReader, target *element) {
	const integerTagType = 3
	reader.SeekTo(0xD2)
	valueType := reader.ReadUint16()
	reader.SeekTo(0xF0)
	target.frame = reader.readFrame(reader.readCharacterSize(), reader.readCharacterSize(), reader.readLength)
	reader.SeekTo(0x140)
	switch valueType {
	case textTagType:
		target.text = decodeText(reader.ReadBytes(reader.Remaining()))
	case integerTagType:
		target.text = strconv.Itoa(int(reader.ReadInt32()))
	}
}
