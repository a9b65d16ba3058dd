package tiling

import (
	"math"
	"slices"

	"cutaway/server/internal/drawing"
)

const (
	// minToleranceFraction is the finest tolerance of a simplified tile, relative to its size.
	minToleranceFraction = 1.0 / 16384
	// minFillSize is the size, in tolerances, below which a fill has no recognisable outline.
	minFillSize = 6
	// cellSize is the distance, in tolerances, within which two strokes look like one.
	cellSize = 2
)

// Simplify returns polylines and polygons that look like shapes, with at most maxPointCount points, and the tolerance
// that this took. It is at least minTolerance.
func Simplify(shapes []*drawing.Shape, minTolerance float64, maxPointCount int) ([]*drawing.Shape, float64) {
	bounds, pointCount := drawing.CalculateBounds(shapes), countPoints(shapes)
	s := simplifier{
		origin: bounds.Min,
		// A tolerance that is too fine for so many points would only waste an attempt.
		tolerance:    max(minTolerance, bounds.LongSide()*minToleranceFraction*float64(min(pointCount/maxPointCount, 32)), 1e-12),
		drawnLines:   make(map[lineKey]struct{}, min(pointCount, maxPointCount)/2),
		strokeStyles: map[*drawing.Style]*drawing.Style{},
	}
	for {
		shapeCount := s.addShapes(shapes, maxPointCount)
		if len(s.output.Points) <= maxPointCount || s.tolerance > bounds.LongSide() {
			return s.buildShapes(), s.tolerance
		}
		excessFactor := float64(len(s.output.Points)) / float64(maxPointCount) * float64(len(shapes)) / float64(shapeCount)
		s.tolerance *= max(1.5, min(excessFactor, 3))
	}
}

type simplifier struct {
	origin    drawing.Point
	tolerance float64
	// strokeStyles holds the stroke that stands for each style of fill.
	strokeStyles map[*drawing.Style]*drawing.Style

	// output holds the paths of all pieces. Attempts reuse it, and only the last one becomes shapes.
	output     drawing.Path
	pieces     []piece
	drawnLines map[lineKey]struct{}
	// chain is the polyline that the next stroke continues, if it has chainStyle and starts at its end.
	chain      []drawing.Point
	chainStyle *drawing.Style

	flattened, reduced []drawing.Point
}

// piece is a simplified shape, given by the ends of its ranges in the simplifier's output.
type piece struct {
	style             *drawing.Style
	verbEnd, pointEnd int
}

// lineKey identifies the lines of a style that connect the same two cells.
type lineKey struct {
	style      *drawing.Style
	start, end [2]int32
}

// addShapes starts over, and returns the number of shapes that it added before it exceeded maxPointCount.
func (s *simplifier) addShapes(shapes []*drawing.Shape, maxPointCount int) int {
	s.output.Verbs, s.output.Points, s.pieces = s.output.Verbs[:0], s.output.Points[:0], s.pieces[:0]
	clear(s.drawnLines)
	defer s.flushChain()
	for index, shape := range shapes {
		if s.addShape(shape); len(s.output.Points) > maxPointCount {
			return index + 1
		}
	}
	return len(shapes)
}

func (s *simplifier) addShape(shape *drawing.Shape) {
	size, isStroke := shape.Bounds.LongSide(), shape.Style.Paint == drawing.Stroke
	switch {
	case isStroke && size < s.tolerance:
		s.extendChain(shape.Style, s.tolerance, shape.Bounds.Center())
	case isStroke:
		for contour := range shape.Path.Contours() {
			s.extendChain(shape.Style, s.tolerance, s.flatten(contour, shape.Transform)...)
		}
	case size < minFillSize*s.tolerance:
		// The glyphs of small text chain into one stroke per word or line.
		s.extendChain(s.getStrokeStyle(shape.Style), 2*size, shape.Bounds.Center())
	default:
		s.addFill(shape)
	}
}

func (s *simplifier) getStrokeStyle(fillStyle *drawing.Style) *drawing.Style {
	style := s.strokeStyles[fillStyle]
	if style == nil {
		style = new(fillStyle.WithPaint(drawing.Stroke))
		// The thinnest stroke is heavier than the small text that it stands for.
		style.Transparency = max(style.Transparency, 100)
		if fillStyle.Paint == drawing.Mask {
			style.Transparency = math.MaxUint8
		}
		s.strokeStyles[fillStyle] = style
	}
	return style
}

func (s *simplifier) addFill(shape *drawing.Shape) {
	s.flushChain()
	previousCount := len(s.output.Points)
	for contour := range shape.Path.Contours() {
		// A glyph's stems are thinner than the tolerance long before the glyph is.
		points := s.reduce(s.flatten(contour, shape.Transform), min(s.tolerance, shape.Bounds.LongSide()/16))
		if len(points) > 3 {
			s.appendPolyline(points[:len(points)-1])
			s.output.Close()
		}
	}
	if len(s.output.Points) > previousCount {
		s.finishPiece(shape.Style)
	}
}

// flatten returns the transformed polyline of contour, which is valid until the next call.
func (s *simplifier) flatten(contour drawing.Path, transform drawing.Affine) []drawing.Point {
	s.flattened = append(s.flattened[:0], transform.TransformPoint(contour.Points[0]))
	for segment := range contour.Segments() {
		for index := range segment.Verb + 1 {
			segment.Points[index] = transform.TransformPoint(segment.Points[index])
		}
		s.flattened = segment.AppendFlattened(s.flattened, s.tolerance/2)
	}
	return s.flattened
}

func (s *simplifier) extendChain(style *drawing.Style, maxGap float64, points ...drawing.Point) {
	if style != s.chainStyle || points[0].Sub(s.chain[len(s.chain)-1]).Length() > maxGap {
		s.flushChain()
	}
	s.chain, s.chainStyle = append(s.chain, points...), style
}

// flushChain emits the chain, unless it is invisible or each of its lines repeats an earlier one.
func (s *simplifier) flushChain() {
	chain, style := s.chain, s.chainStyle
	s.chain, s.chainStyle = s.chain[:0], nil
	if style == nil || style.Transparency == math.MaxUint8 {
		return
	}
	points, previousCount := s.reduce(chain, s.tolerance), len(s.drawnLines)
	for index, end := range points[1:] {
		s.drawnLines[lineKey{style, s.findCell(points[index]), s.findCell(end)}] = struct{}{}
	}
	if len(s.drawnLines) > previousCount {
		s.appendPolyline(points)
		s.finishPiece(style)
	}
}

func (s *simplifier) findCell(point drawing.Point) [2]int32 {
	offset := point.Sub(s.origin).Scale(1 / (cellSize * s.tolerance))
	return [2]int32{int32(offset.X), int32(offset.Y)}
}

func (s *simplifier) appendPolyline(points []drawing.Point) {
	s.output.MoveTo(points[0])
	for _, point := range points[1:] {
		s.output.LineTo(point)
	}
}

// finishPiece ends a piece, or extends the previous one if that is a short one of the same style.
func (s *simplifier) finishPiece(style *drawing.Style) {
	const maxMergedPointCount = 32
	finished, last := piece{style, len(s.output.Verbs), len(s.output.Points)}, len(s.pieces)-1
	if last > 0 && s.pieces[last].style == style && !isCovering(style) && finished.pointEnd-s.pieces[last-1].pointEnd <= maxMergedPointCount {
		s.pieces = s.pieces[:last]
	}
	s.pieces = append(s.pieces, finished)
}

func (s *simplifier) buildShapes() []*drawing.Shape {
	shapes := make([]*drawing.Shape, len(s.pieces))
	var previous piece
	for index, current := range s.pieces {
		verbs, points := s.output.Verbs[previous.verbEnd:current.verbEnd], s.output.Points[previous.pointEnd:current.pointEnd]
		shapes[index], previous = drawing.NewShape(current.style, &drawing.Path{Verbs: slices.Clip(verbs), Points: slices.Clip(points)}), current
	}
	return shapes
}

// reduce applies the Douglas-Peucker algorithm. The result has at least two points, and is valid until the next call.
func (s *simplifier) reduce(points []drawing.Point, tolerance float64) []drawing.Point {
	// Limiting the run length bounds the algorithm's quadratic worst case.
	const maxRunLength = 1024
	s.reduced = append(s.reduced[:0], points[0])
	for ; len(points) > maxRunLength+1; points = points[maxRunLength:] {
		s.appendReduced(points[:maxRunLength+1], tolerance)
	}
	s.appendReduced(points, tolerance)
	return s.reduced
}

func (s *simplifier) appendReduced(points []drawing.Point, tolerance float64) {
	last := len(points) - 1
	chord := points[last].Sub(points[0])
	inverseSquaredLength := 1 / max(chord.Dot(chord), 1e-300)
	farthestIndex, maxSquaredDistance := 0, tolerance*tolerance
	for index := 1; index < last; index++ {
		offset := points[index].Sub(points[0])
		offset = offset.Sub(chord.Scale(max(0, min(offset.Dot(chord)*inverseSquaredLength, 1))))
		if squaredDistance := offset.Dot(offset); squaredDistance > maxSquaredDistance {
			farthestIndex, maxSquaredDistance = index, squaredDistance
		}
	}
	if farthestIndex == 0 {
		s.reduced = append(s.reduced, points[last])
		return
	}
	s.appendReduced(points[:farthestIndex+1], tolerance)
	s.appendReduced(points[farthestIndex:], tolerance)
}
