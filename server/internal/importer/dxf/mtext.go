package dxf

import (
	"cmp"
	"math"
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// Attachment points count row by row, from 1 at the top left to 9 at the bottom right.
const (
	attachMiddleLeft   = 4
	attachMiddleCenter = 5
)

const maxColumnCount = 100

// textBlock is laid-out MTEXT.
type textBlock struct {
	lines []textLine
	size  drawing.Point
	// anchor is the attachment point, relative to the top left corner.
	anchor drawing.Point
}

// layOutText needs the baseHeight of layout. Its other fields are optional.
func (p *pen) layOutText(content string, style *textStyle, layout textLayout, attachment int) textBlock {
	attachmentIndex := min(max(attachment, 1), 9) - 1
	layout.typesetter, layout.alignment, layout.spacingFactor = p.typesetter, float64(attachmentIndex%3)/2, cmp.Or(layout.spacingFactor, 1)
	format := textFormat{textStyle: *style, color: p.style.Color, tracking: 1}
	format.height = layout.baseHeight
	lines, size := layout.arrangeLines(parseMText(content, format, p.resolveColor))
	return textBlock{lines, size, drawing.Point{X: size.X * layout.alignment, Y: -size.Y * float64(attachmentIndex/3) / 2}}
}

func (p *pen) drawMText(allTags record, style *textStyle) {
	tags := allTags.sliceBefore(101)
	layout := textLayout{
		baseHeight:      cmp.Or(tags.getFloat(40), style.height, 1),
		boxWidth:        max(tags.getFloat(41), 0),
		spacingFactor:   tags.getFloat(44),
		hasExactSpacing: tags.getInt(73) == 2,
	}
	readColumns(&layout, allTags.sliceFrom(101))
	content := p.doc.decoder.decode(append(tags.joinTexts(3), tags.joinTexts(1)...))
	text := p.layOutText(content, style, layout, tags.getInt(71))

	direction := tags.getVector(11)
	if direction == (geom.Vec3{}) {
		direction = tags.getObjectFrame(0).Multiply(geom.NewRotation(geom.Vec3{Z: 1}, tags.getAngle(50))).XAxis
	}
	frame := p.projectPlane(geom.NewFrame(tags.getVector(10), tags.getVector(210), direction))
	p.drawTextBackground(tags, text, frame)
	p.drawTextBlock(text, frame)
	p.countDimensionText(content)
}

// readColumns reads the embedded object in which AutoCAD 2018 describes the columns of MTEXT.
func readColumns(layout *textLayout, tags record) {
	if tags.getInt(71) == 0 || tags.getFloat(44) <= 0 {
		return
	}
	layout.boxWidth, layout.columnGap = tags.getFloat(44), tags.getFloat(45)
	if heights := listValues(tags, 46, record.getFloat); len(heights) > 0 {
		layout.columnHeights = heights[:len(heights)-1]
	} else if height := tags.getFloat(41); height > 0 {
		layout.columnHeights = slices.Repeat([]float64{height}, maxColumnCount)
	}
}

func (p *pen) drawTextBackground(tags record, text textBlock, frame drawing.Affine) {
	const fillFlag, windowColorFlag, frameFlag = 1, 2, 16
	if !tags.hasFlag(90, fillFlag|frameFlag) {
		return
	}
	margin := (min(max(tags.getFloatOr(45, 1.5), 1), 5) - 1) * tags.getFloat(40)
	box := drawing.NewPolygon(drawing.NewRect(drawing.Point{}, drawing.Point{X: text.size.X, Y: -text.size.Y}).Expand(margin).Corners()...)
	frame = frame.Translate(-text.anchor.X, -text.anchor.Y)
	if tags.hasFlag(90, fillFlag) {
		style := p.style.WithPaint(drawing.Mask)
		if !tags.hasFlag(90, windowColorFlag) {
			style.Paint, style.Color = drawing.Area, p.resolveColor(tags.getInt(63))
		}
		p.builder.Add(style, box, frame)
	}
	if tags.hasFlag(90, frameFlag) {
		p.builder.Add(p.style, box, frame)
	}
}

// drawTextBlock puts the attachment point of text at the origin of frame.
func (p *pen) drawTextBlock(text textBlock, frame drawing.Affine) {
	for _, line := range text.lines {
		origin := line.origin.Sub(text.anchor)
		for _, span := range line.spans {
			format := span.format
			if span.kind != stackSpan {
				rise := (line.height - format.height) * format.verticalAlignment
				p.drawSpan(span, frame.Translate(origin.X+span.x, origin.Y+rise))
				continue
			}
			// A stack is centred on its line.
			rise := (line.height - (1+stackOffset)*format.height) / 2
			p.drawStack(span, frame.Translate(origin.X+span.x, origin.Y+rise))
		}
	}
}

func (p *pen) drawSpan(span textSpan, frame drawing.Affine) {
	format := span.format
	p.drawFormattedText(span.text, format, frame)
	if format.hasUnderline {
		p.drawSpanRule(span, underlineHeight, frame)
	}
	if format.hasStrikethrough {
		p.drawSpanRule(span, strikethroughHeight, frame)
	}
	if format.hasOverline {
		p.drawSpanRule(span, overlineHeight, frame)
	}
}

func (p *pen) drawStack(span textSpan, frame drawing.Affine) {
	format := span.format
	for row, text := range []string{span.lowerText, span.text} {
		indent := 0.0
		if span.hasFractionBar {
			indent = (span.width - p.typesetter.Measure(format.font, text)*format.height*format.widthFactor*format.tracking) / 2
		}
		p.drawFormattedText(text, format, frame.Translate(indent, float64(row)*stackOffset*format.height))
	}
	if span.hasFractionBar {
		p.drawSpanRule(span, (1+stackOffset)/2, frame)
	}
}

func (p *pen) drawSpanRule(span textSpan, relativeHeight float64, frame drawing.Affine) {
	style := p.style
	style.Color = span.format.color
	p.builder.Add(style, newRule(0, span.width, relativeHeight*span.format.height), frame)
}

func (p *pen) drawFormattedText(text string, format *textFormat, frame drawing.Affine) {
	style := p.style
	style.Color = format.color
	frame = frame.Multiply(drawing.Affine{
		XAxis: drawing.Point{X: format.height * format.widthFactor},
		YAxis: drawing.Point{X: format.height * math.Tan(format.obliqueAngle), Y: format.height},
	})
	for _, character := range text {
		p.typesetter.Draw(&p.builder, style, format.font, string(character), frame)
		frame = frame.Translate(p.typesetter.Measure(format.font, string(character))*format.tracking, 0)
	}
}
