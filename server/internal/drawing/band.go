package drawing

import "math"

// minMiterCosine is the cosine of the sharpest turn that is mitred. Sharper turns are bevelled.
const minMiterCosine = -0.88

// Band builds the fill of a line that has a width in drawing units. The zero value is ready to use.
type Band struct {
	outline     Path
	first, last bandEnd
}

type bandEnd struct {
	position, tangent Point
	width             float64
}

// Append adds centerLine, whose width changes evenly from startWidth to endWidth over its segments.
func (b *Band) Append(centerLine *Path, startWidth, endWidth float64) {
	if startWidth == 0 && endWidth == 0 {
		return
	}
	widthStep := (endWidth - startWidth) / float64(len(centerLine.Verbs)-1)
	for segment := range centerLine.Segments() {
		if segment.Points[0] != segment.End() {
			b.appendSegment(segment, startWidth, startWidth+widthStep)
		}
		startWidth += widthStep
	}
}

// Finish returns the fill. It joins the two ends if they meet.
func (b *Band) Finish() *Path {
	b.appendJoin(b.last, b.first)
	return &b.outline
}

func (b *Band) appendSegment(segment Segment, startWidth, endWidth float64) {
	start := bandEnd{segment.Points[0], segment.calculateTangent(0), startWidth}
	if len(b.outline.Verbs) == 0 {
		b.first = start
	}
	b.appendJoin(b.last, start)
	b.last = bandEnd{segment.End(), segment.calculateTangent(1), endWidth}

	getOffset := func(t float64) Point {
		return segment.calculateTangent(t).Perpendicular().Scale((startWidth + (endWidth-startWidth)*t) / 2)
	}
	evaluateRight := func(t float64) Point { return segment.Evaluate(t).Sub(getOffset(t)) }
	evaluateLeft := func(t float64) Point { return segment.Evaluate(t).Add(getOffset(t)) }
	if segment.Verb == Line {
		b.outline.Append(NewPolygon(evaluateRight(0), evaluateRight(1), evaluateLeft(1), evaluateLeft(0)))
		return
	}
	b.outline.appendSampledCurve(evaluateRight, 0, 1)
	b.outline.appendSampledCurve(evaluateLeft, 1, 0)
	b.outline.Close()
}

// appendJoin fills the wedge on the outside of the turn between two segments that meet.
func (b *Band) appendJoin(before, after bandEnd) {
	sine, cosine := before.tangent.Cross(after.tangent), before.tangent.Dot(after.tangent)
	if !isCoincident(before.position, after.position) || math.Abs(sine) < 1e-3 {
		return
	}
	outwardOffset := math.Copysign(min(before.width, after.width)/2, -sine)
	first, second := before.tangent.Perpendicular().Scale(outwardOffset), after.tangent.Perpendicular().Scale(outwardOffset)
	if sine < 0 {
		first, second = second, first
	}
	tip := first.Lerp(second, 0.5)
	if cosine > minMiterCosine {
		tip = first.Add(second).Scale(1 / (1 + cosine))
	}
	corner := after.position
	b.outline.Append(NewPolygon(corner, corner.Add(first), corner.Add(tip), corner.Add(second)))
}
