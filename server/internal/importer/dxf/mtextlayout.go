package dxf

import (
	"math"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
)

// Lengths are in text heights.
const (
	lineSpacing     = 5.0 / 3
	defaultTabWidth = 4
	// stackOffset is the distance between the baselines of the two parts of a stack.
	stackOffset = 1.4
)

// wrapTolerance lets a line exceed its box a little, since the substitute font can be wider than the drawing's own.
const wrapTolerance = 1.03

// textLayout arranges the spans of one MTEXT. Its origin is the top left corner, and lengths are in drawing units.
type textLayout struct {
	typesetter *typeset.Typesetter
	baseHeight float64
	// boxWidth is the width of a column, or 0 if lines do not wrap.
	boxWidth      float64
	spacingFactor float64
	// hasExactSpacing spaces lines by baseHeight, whatever they contain.
	hasExactSpacing bool
	// alignment is 0 for left, 0.5 for centred and 1 for right.
	alignment float64
	// columnHeights holds the height of each column but the last.
	columnHeights []float64
	columnGap     float64
}

type textLine struct {
	spans []textSpan
	// origin is the start of the baseline.
	origin        drawing.Point
	width, height float64
}

// arrangeLines returns the positioned lines and the size of the whole text.
func (l textLayout) arrangeLines(spans []textSpan) ([]textLine, drawing.Point) {
	var lines []textLine
	columnWidth := l.boxWidth
	for isParagraphStart := true; len(spans) > 0; {
		line := l.fillLine(spans, isParagraphStart)
		lines, spans = append(lines, line), spans[len(line.spans):]
		isParagraphStart = line.spans[len(line.spans)-1].kind >= paragraphEnd
		if l.boxWidth == 0 {
			columnWidth = max(columnWidth, line.width)
		}
	}

	var size drawing.Point
	columnIndex, depth, previousHeight := 0, 0.0, 0.0
	for index := range lines {
		line := &lines[index]
		step := (line.height*4 + previousHeight) / 5 * lineSpacing * l.spacingFactor
		if l.hasExactSpacing {
			step = l.baseHeight * lineSpacing * l.spacingFactor
		}
		depth, previousHeight = depth+step, line.height
		if index == 0 {
			depth = line.height
		} else if previous := lines[index-1].spans; columnIndex < len(l.columnHeights) &&
			(previous[len(previous)-1].kind == columnEnd || depth > l.columnHeights[columnIndex]) {
			columnIndex, depth = columnIndex+1, line.height
		}
		paragraph, columnX := line.spans[0].format.paragraph, float64(columnIndex)*(columnWidth+l.columnGap)
		slack := columnWidth - paragraph.rightIndent*l.baseHeight - line.width
		line.origin = drawing.Point{X: columnX + slack*l.getAlignment(paragraph), Y: -depth}
		size = drawing.Point{X: columnX + columnWidth, Y: max(size.Y, depth)}
	}
	return lines, size
}

func (l textLayout) getAlignment(paragraph paragraphFormat) float64 {
	switch paragraph.alignment {
	case 'l', 'j':
		return 0
	case 'c':
		return 0.5
	case 'r':
		return 1
	default:
		return l.alignment
	}
}

// fillLine returns the line that starts with the first of spans. It has at least one span.
func (l textLayout) fillLine(spans []textSpan, isParagraphStart bool) textLine {
	paragraph := spans[0].format.paragraph
	x := paragraph.leftIndent * l.baseHeight
	if isParagraphStart {
		x += paragraph.firstIndent * l.baseHeight
	}
	maxX := l.boxWidth*wrapTolerance - paragraph.rightIndent*l.baseHeight
	// lineAtBreak is the line up to the latest position at which it may break.
	var line, lineAtBreak textLine
	for index := range spans {
		span := &spans[index]
		span.x, span.width = x, l.measureSpan(span, x)
		x += span.width
		if span.kind == wordSpan || span.kind == ideographSpan || span.kind == stackSpan {
			if line.width != 0 && (span.kind == ideographSpan || spans[index-1].kind != wordSpan && spans[index-1].kind != stackSpan) {
				lineAtBreak = line
			}
			if l.boxWidth > 0 && x > maxX && len(lineAtBreak.spans) > 0 {
				return lineAtBreak
			}
			line.width, line.height = x, max(line.height, span.format.height)
		}
		if line.spans = spans[:index+1]; span.kind >= paragraphEnd {
			break
		}
	}
	if line.height == 0 {
		line.height = spans[0].format.height
	}
	return line
}

// measureSpan returns the width of span when it starts at x.
func (l textLayout) measureSpan(span *textSpan, x float64) float64 {
	format := span.format
	if span.kind != tabSpan {
		width := max(l.typesetter.Measure(format.font, span.text), l.typesetter.Measure(format.font, span.lowerText))
		return width * format.height * format.widthFactor * format.tracking
	}
	position := x/l.baseHeight + 1e-6
	nextStop := math.Inf(1)
	for _, stop := range append([]float64{format.paragraph.leftIndent}, format.paragraph.tabStops...) {
		if stop > position {
			nextStop = min(nextStop, stop)
		}
	}
	if math.IsInf(nextStop, 1) {
		nextStop = math.Ceil(position/defaultTabWidth) * defaultTabWidth
	}
	return nextStop*l.baseHeight - x
}
