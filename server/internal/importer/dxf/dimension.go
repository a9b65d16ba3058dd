package dxf

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// The types of a DIMENSION that can be drawn without its block.
const (
	rotatedDimension  = 0
	alignedDimension  = 1
	diameterDimension = 3
	radiusDimension   = 4
)

// dimensionStyle holds the settings of a dimension, a leader or a tolerance, with lengths in drawing units.
type dimensionStyle struct {
	tags                                        record
	scale, arrowSize, tickSize, gap, textHeight float64
	textStyle                                   *textStyle
}

// getDimensionStyle returns the style that an entity names, with the overrides in its extended data.
func (d *document) getDimensionStyle(entityTags record) dimensionStyle {
	var tags record
	overrides := entityTags.sliceFromText("DSTYLE").sliceFrom(1070).sliceBefore(1002)
	for ; len(overrides) >= 2; overrides = overrides[2:] {
		tags = append(tags, tag{code: int(overrides[0].number), number: overrides[1].number, text: overrides[1].text})
	}
	if named := d.dimensionStyles.find(d.getName(entityTags, 3)); named != nil {
		tags = slices.Concat(tags, *named)
	}
	scale := cmp.Or(tags.getFloat(40), 1)
	return dimensionStyle{
		tags:       tags,
		scale:      scale,
		arrowSize:  scale * tags.getFloatOr(41, d.getVariable("$DIMASZ", 0.18)),
		tickSize:   scale * tags.getFloat(142),
		gap:        scale * math.Abs(tags.getFloatOr(147, d.getVariable("$DIMGAP", 0.09))),
		textHeight: scale * tags.getFloatOr(140, d.getVariable("$DIMTXT", 0.18)),
		textStyle:  cmp.Or(d.textStyles.byHandle[tags.getHandle(340)], d.getTextStyle(nil)),
	}
}

// drawDimension draws the anonymous block in which a CAD program keeps the picture of a dimension. Some exporters
// write none, and leave the layout to the reader.
func (p *pen) drawDimension(tags record) {
	p.isInDimension = true
	if target := p.doc.getBlock(p.doc.getName(tags, 2)); len(target.entities) > 0 {
		p.enterBlock(geom.NewTranslation(tags.getObjectFrame(0).TransformVector(tags.getVector(12)))).drawBlock(target)
		return
	}
	style := p.doc.getDimensionStyle(tags)
	switch first, second := tags.getPoint(10), tags.getPoint(15); tags.getInt(70) & 15 {
	case rotatedDimension:
		p.drawLinearDimension(tags, style, drawing.NewDirection(tags.getAngle(50)))
	case alignedDimension:
		p.drawLinearDimension(tags, style, tags.getPoint(14).Sub(tags.getPoint(13)).Normalize())
	case diameterDimension:
		p.drawDimensionEnd(style, first, second)
		p.drawDimensionLine(tags, style, first, second, "Ø")
	case radiusDimension:
		p.drawDimensionLine(tags, style, first, second, "R")
	default:
		p.countSkipped("dimension")
	}
}

func (p *pen) drawLinearDimension(tags record, style dimensionStyle, direction drawing.Point) {
	var ends []drawing.Point
	for _, origin := range []drawing.Point{tags.getPoint(13), tags.getPoint(14)} {
		end := tags.getPoint(10).Add(direction.Scale(origin.Sub(tags.getPoint(10)).Dot(direction)))
		outward := end.Sub(origin).Normalize().Scale(style.scale)
		extensionLine := drawing.NewPolyline(origin.Add(outward.Scale(style.tags.getFloat(42))), end.Add(outward.Scale(style.tags.getFloat(44))))
		p.builder.Add(p.style, extensionLine, drawing.ProjectMatrix(p.transform))
		ends = append(ends, end)
	}
	p.drawDimensionEnd(style, ends[0], ends[1])
	p.drawDimensionLine(tags, style, ends[0], ends[1], "")
}

// drawDimensionLine draws the line from start to end, the arrowhead at end, and the measurement.
func (p *pen) drawDimensionLine(tags record, style dimensionStyle, start, end drawing.Point, prefix string) {
	plane := drawing.ProjectMatrix(p.transform)
	p.builder.Add(p.style, drawing.NewPolyline(start, end), plane)
	p.drawDimensionEnd(style, end, start)

	length := end.Sub(start).Length() * math.Abs(style.tags.getFloatOr(144, 1))
	factor := math.Pow10(min(max(style.tags.getIntOr(271, 2), 0), 8))
	measurement := prefix + strconv.FormatFloat(math.Round(length*factor)/factor, 'f', -1, 64)
	content := strings.Replace(cmp.Or(p.doc.decoder.decode(tags.getText(1)), "<>"), "<>", measurement, 1)

	direction := end.Sub(start).Normalize()
	if direction.X < -1e-9 || direction.X < 1e-9 && direction.Y < 0 {
		direction = direction.Scale(-1)
	}
	position := cmp.Or(tags.getPoint(11), start.Lerp(end, 0.5).Add(direction.Perpendicular().Scale(style.gap+style.textHeight/2)))
	text := p.layOutText(content, style.textStyle, textLayout{baseHeight: style.textHeight}, attachMiddleCenter)
	p.drawTextBlock(text, plane.Multiply(drawing.NewFrame(position, direction)))
}

func (p *pen) drawDimensionEnd(style dimensionStyle, tip, tail drawing.Point) {
	if style.tickSize > 0 {
		frame := drawing.ProjectMatrix(p.transform).Multiply(drawing.NewFrame(tip, tip.Sub(tail).Normalize().Scale(style.tickSize)))
		p.builder.Add(p.style, drawing.NewPolyline(drawing.Point{X: -1, Y: -1}, drawing.Point{X: 1, Y: 1}), frame)
		return
	}
	p.drawArrowhead(style.tags.getHandle(342), geom.Vec3{X: tip.X, Y: tip.Y}, geom.Vec3{X: tail.X, Y: tail.Y}, style.arrowSize)
}

// drawArrowhead draws the block blockHandle, or the default filled triangle, pointing from tail to tip.
func (p *pen) drawArrowhead(blockHandle handle, tip, tail geom.Vec3, size float64) {
	placement := geom.NewFrame(tip, geom.Vec3{Z: 1}, tip.Sub(tail)).Multiply(geom.NewUniformScale(size))
	if target := p.doc.blocks.byHandle[blockHandle]; target != nil {
		p.enterBlock(placement).drawBlock(target)
		return
	}
	triangle := drawing.NewPolygon(drawing.Point{}, drawing.Point{X: -1, Y: 1.0 / 6}, drawing.Point{X: -1, Y: -1.0 / 6})
	p.fillPath(drawing.Ink, triangle, p.projectPlane(placement))
}

// drawTolerance draws a feature control frame: rows of boxed cells, of which the first starts at the insertion point.
func (p *pen) drawTolerance(tags record) {
	style := p.doc.getDimensionStyle(tags)
	frame := p.projectPlane(geom.NewFrame(tags.getVector(10), tags.getVector(210), tags.getVector(11)))
	height := style.textHeight
	for row := range strings.SplitSeq(replaceSpecialCharacters(p.doc.decoder.decode(tags.getText(1))), "\n") {
		cellFrame := frame
		for content := range strings.SplitSeq(row, "%%v") {
			text := p.layOutText(content, style.textStyle, textLayout{baseHeight: height}, attachMiddleLeft)
			if text.size.X > 0 {
				box := drawing.NewRect(drawing.Point{Y: -height}, drawing.Point{X: text.size.X + height, Y: height})
				p.builder.Add(p.style, drawing.NewPolygon(box.Corners()...), cellFrame)
				p.drawTextBlock(text, cellFrame.Translate(height/2, 0))
				cellFrame = cellFrame.Translate(box.Max.X, 0)
			}
		}
		frame = frame.Translate(0, -2*height)
	}
}
