package dgn

import (
	"bytes"
	"cmp"
	"math"
	"math/bits"
	"strconv"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
	"cutaway/server/internal/geom"
)

// The kinds of dimension that are drawn. A size is measured from the previous point, and a location from the first.
const (
	sizeWithArrows  = 1
	sizeWithStrokes = 2
	singleLocation  = 3
	customLinear    = 15
	noteLeader      = 53
)

// dimension is what a dimension is made from. The file holds no picture of it.
type dimension struct {
	kind   int
	points []dimensionPoint
	// direction runs along the dimension line, and witnessDirection along the witness lines.
	direction, witnessDirection                drawing.Point
	valueScale                                 float64
	decimalCount                               int
	characterSize, arrowSize                   drawing.Point
	witnessGap, witnessOvershoot, textDistance float64
}

type dimensionPoint struct {
	position drawing.Point
	// offset, at the first point, is the distance to the dimension line.
	offset float64
	// label is empty, or text in which "*" stands for the measured value.
	label string
}

// dimensionLayout holds the offsets of a dimension's fields.
type dimensionLayout struct {
	valueScale, kind, characterSize, accuracy, sizes, orientation int
	// pointFlags is relative to the start of a point.
	pointSize, pointFlags int
}

var (
	v7DimensionLayout = dimensionLayout{36, 47, 56, 68, 72, 120, 20, 18}
	v8DimensionLayout = dimensionLayout{0x78, 0x85, 0x98, 0xB8, 0xC0, 0x110, 48, 0x2A}
)

// readDimension returns nil for a dimension in a 3D V7 file, whose layout is not known.
func (r fieldReader) readDimension() *dimension {
	const labelFlags, decimalFlag = 0x0900, 0x80
	layout, readNumber := v8DimensionLayout, r.ReadFloat64
	if !r.isV8 {
		if r.is3D {
			return nil
		}
		layout, readNumber = v7DimensionLayout, func() float64 { return float64(r.ReadInt32()) }
	}
	readPair := func() drawing.Point { return drawing.Point{X: readNumber(), Y: readNumber()} }
	result := &dimension{}
	r.SeekTo(layout.valueScale)
	result.valueScale = cmp.Or(r.readDouble(), 1)
	r.SeekTo(layout.kind)
	result.kind = int(r.ReadUint16() & 0xFF)
	result.points = make([]dimensionPoint, r.ReadUint8())
	r.SeekTo(layout.characterSize)
	result.characterSize = readPair()
	r.SeekTo(layout.accuracy)
	result.decimalCount = bits.Len8(r.ReadUint8() &^ decimalFlag)
	r.SeekTo(layout.sizes)
	result.witnessGap, result.witnessOvershoot, result.textDistance = readNumber(), readNumber(), readNumber()
	_, result.arrowSize = readPair(), readPair()
	if r.SeekTo(layout.orientation); r.is3D {
		plane := drawing.ProjectMatrix(r.readRotation())
		result.direction, result.witnessDirection = plane.XAxis, plane.YAxis
	} else {
		cosines, sines := readPair(), readPair()
		result.direction = drawing.Point{X: cosines.X, Y: sines.X}.Normalize()
		result.witnessDirection = drawing.Point{X: cosines.Y, Y: sines.Y}.Normalize()
	}

	start, labelCounts := r.Offset(), make([]int, len(result.points))
	for index := range result.points {
		result.points[index] = dimensionPoint{position: readPair(), offset: readPair().Y}
		r.SeekTo(start + index*layout.pointSize + layout.pointFlags)
		labelCounts[index] = bits.OnesCount16(r.ReadUint16() & labelFlags)
		r.SeekTo(start + (index+1)*layout.pointSize)
	}
	labels := splitLabels(r.ReadBytes(r.Remaining()))
	for index, count := range labelCounts {
		if count > 0 && count <= len(labels) {
			result.points[index].label, labels = decodeText(labels[0]), labels[count:]
		}
	}
	return result
}

// splitLabels returns the zero-terminated strings after the option blocks, each of which starts with its size and kind.
func splitLabels(data []byte) [][]byte {
	const maxBlockKind = 0x20
	for len(data) >= 2 && data[0] > 0 && data[1] <= maxBlockKind && 2*int(data[0]) <= len(data) {
		data = data[2*int(data[0]):]
	}
	return bytes.FieldsFunc(bytes.ReplaceAll(data, []byte(narrowTextMarker), nil), func(character rune) bool { return character == 0 })
}

func (p *plotter) drawDimension(source *dimension, style drawing.Style, transform geom.Matrix) {
	plane := drawing.ProjectMatrix(transform)
	switch {
	case source == nil || len(source.points) < 2 || source.direction.Length() < 0.999:
		p.builder.CountSkipped("dimension")
	case source.kind == noteLeader:
		leader := &drawing.Path{}
		for _, point := range source.points {
			leader.ConnectTo(point.position)
		}
		p.builder.Add(style, leader, plane)
		p.drawTerminator(source, source.points[0].position, source.points[1].position, style, plane)
	case source.kind >= sizeWithArrows && source.kind <= singleLocation || source.kind == customLinear:
		p.drawLinearDimension(source, style, plane)
	default:
		p.builder.CountSkipped("dimension")
	}
}

func (p *plotter) drawLinearDimension(source *dimension, style drawing.Style, plane drawing.Affine) {
	first := source.points[0].position.Add(source.witnessDirection.Scale(source.points[0].offset))
	start := first
	for index, point := range source.points {
		distance := point.position.Sub(first).Cross(source.witnessDirection) / source.direction.Cross(source.witnessDirection)
		end := first.Add(source.direction.Scale(distance))
		outward := end.Sub(point.position).Normalize()
		witnessLine := drawing.NewPolyline(point.position.Add(outward.Scale(source.witnessGap)), end.Add(outward.Scale(source.witnessOvershoot)))
		if p.builder.Add(style, witnessLine, plane); index == 0 {
			continue
		}
		p.builder.Add(style, drawing.NewPolyline(start, end), plane)
		if p.drawTerminator(source, end, start, style, plane); source.kind != singleLocation {
			p.drawTerminator(source, start, end, style, plane)
			distance = end.Sub(start).Length()
		}
		value := strconv.FormatFloat(math.Abs(distance)*plane.XAxis.Length()*source.valueScale, 'f', source.decimalCount, 64)
		p.drawDimensionLabel(source, strings.Replace(cmp.Or(point.label, "*"), "*", value, 1), start.Lerp(end, 0.5), style, plane)
		start = end
	}
}

func (p *plotter) drawDimensionLabel(source *dimension, text string, center drawing.Point, style drawing.Style, plane drawing.Affine) {
	var font typeset.Font
	direction := source.direction
	if direction.X < -1e-6 || direction.X < 1e-6 && direction.Y < 0 {
		direction = direction.Scale(-1)
	}
	frame := plane.Multiply(drawing.NewFrame(center, direction)).Translate(0, source.textDistance)
	frame.XAxis, frame.YAxis = frame.XAxis.Scale(source.characterSize.X), frame.YAxis.Scale(source.characterSize.Y)
	p.typesetter.Draw(&p.builder, style, font, text, frame.Translate(-p.typesetter.Measure(font, text)/2, 0))
}

func (p *plotter) drawTerminator(source *dimension, tip, tail drawing.Point, style drawing.Style, plane drawing.Affine) {
	length, halfWidth := source.arrowSize.X, source.arrowSize.Y/2
	path := drawing.NewPolyline(drawing.Point{X: length, Y: halfWidth}, drawing.Point{}, drawing.Point{X: length, Y: -halfWidth})
	if source.kind == sizeWithStrokes {
		path = drawing.NewPolyline(drawing.Point{X: -halfWidth, Y: -halfWidth}, drawing.Point{X: halfWidth, Y: halfWidth})
	}
	p.builder.Add(style, path, plane.Multiply(drawing.NewFrame(tip, tail.Sub(tip).Normalize())))
}
