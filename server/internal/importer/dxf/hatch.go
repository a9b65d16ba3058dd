package dxf

import (
	"math"

	"cutaway/server/internal/drawing"
)

const (
	// tintTransparency is that of the fill that stands for a pattern too dense to draw.
	tintTransparency = 150
	// maxHatchPointCount bounds the pattern points of a drawing. Later hatches are tinted.
	maxHatchPointCount = 20_000_000
)

// The types of a boundary edge.
const (
	lineEdge = iota + 1
	circleEdge
	ellipseEdge
	splineEdge
)

// maxIslandDepths is indexed by hatch style: normal, outer and ignore.
var maxIslandDepths = [...]int{drawing.AllIslands, 1, 0}

func (p *pen) drawHatch(tags record) {
	boundaryTags, patternTags := tags.sliceFrom(91).sliceBefore(75).sliceBefore(76), tags.sliceFrom(78)
	boundary := &drawing.Path{}
	for loop := range boundaryTags.split(92) {
		appendLoop(boundary, loop)
	}
	region := drawing.NewRegion(boundary, maxIslandDepths[min(max(tags.getInt(75), 0), 2)])
	plane := p.projectPlane(tags.getObjectFrame(tags.getFloat(30)))
	fillStyle := p.style.WithPaint(drawing.Area)
	if p.entity.kind == "MPOLYGON" {
		p.strokePath(boundary, plane)
	}

	switch isSolid := tags.hasFlag(70, 1) && p.entity.kind == "HATCH" || len(patternTags) == 0; {
	case tags.hasFlag(450, 1):
		fillStyle.Color = p.blendGradient(tags.sliceFrom(450))
	case isSolid:
	case p.drawPattern(region, patternTags, plane):
		return
	default:
		fillStyle.Transparency = max(fillStyle.Transparency, tintTransparency)
	}
	p.builder.Add(fillStyle, region.ToPath(), plane)
}

// drawPattern reports false, and draws nothing, if the pattern is too dense.
func (p *pen) drawPattern(region drawing.Region, tags record, plane drawing.Affine) bool {
	if p.hatchPointCount > maxHatchPointCount {
		return false
	}
	strokes, ok := region.Hatch(listValues(tags, 53, func(line record, _ int) drawing.HatchLine {
		return drawing.HatchLine{
			Angle:  line.getAngle(53),
			Origin: drawing.Point{X: line.getFloat(43), Y: line.getFloat(44)},
			Offset: drawing.Point{X: line.getFloat(45), Y: line.getFloat(46)},
			Dashes: listValues(line, 49, record.getFloat),
		}
	}))
	if ok {
		p.hatchPointCount += len(strokes.Points)
		p.builder.Add(p.style, strokes, plane)
	}
	return ok
}

// blendGradient returns the mean of a gradient's two colours.
func (p *pen) blendGradient(tags record) drawing.Color {
	stops := listValues(tags, 421, record.getInt)
	if len(stops) != 2 {
		return p.style.Color
	}
	return drawing.NewColor(stops[0]&0xFEFEFE/2 + stops[1]&0xFEFEFE/2)
}

func appendLoop(boundary *drawing.Path, loop record) {
	const polylineFlag = 2
	if loop.hasFlag(92, polylineFlag) {
		line := readLightweightPolyline(loop)
		line.isClosed = true
		boundary.Append(line.toPath())
		return
	}
	var edges []*drawing.Path
	for tags := range loop.split(72) {
		if edge := readEdge(tags); len(edge.Points) > 1 {
			edges = append(edges, edge)
		}
	}
	boundary.Append(drawing.JoinEdges(edges))
	boundary.Close()
}

func readEdge(tags record) *drawing.Path {
	switch tags.getInt(72) {
	case lineEdge:
		return drawing.NewPolyline(tags.getPoint(10), tags.getPoint(11))
	case circleEdge:
		return readArcEdge(tags, drawing.Point{X: tags.getFloat(40)}, 1)
	case ellipseEdge:
		return readArcEdge(tags, tags.getPoint(11), tags.getFloat(40))
	case splineEdge:
		if !tags.has(10) {
			return drawing.InterpolatePoints(listValues(tags, 11, record.getPoint), tags.getPoint(12), tags.getPoint(13))
		}
		return drawing.Spline{
			Degree:        tags.getInt(94),
			ControlPoints: listValues(tags, 10, record.getPoint),
			Weights:       listValues(tags, 42, record.getFloat),
			Knots:         listValues(tags, 40, record.getFloat),
		}.ToPath()
	default:
		return &drawing.Path{}
	}
}

// readArcEdge reads true angles, not the parameters of an ellipse. Those of a clockwise edge are measured clockwise.
func readArcEdge(tags record, majorAxis drawing.Point, axisRatio float64) *drawing.Path {
	frame := drawing.NewFrame(tags.getPoint(10), majorAxis)
	if frame.YAxis = frame.YAxis.Scale(axisRatio); tags.getIntOr(73, 1) == 0 {
		frame.YAxis = frame.YAxis.Scale(-1)
	}
	readParameter := func(code int) float64 {
		direction := drawing.NewDirection(tags.getAngle(code))
		return math.Atan2(direction.Y, direction.X*axisRatio)
	}
	start, sweep := readParameter(50), calculateSweep(tags.getAngle(50), tags.getAngle(51))
	if sweep < 2*math.Pi {
		sweep = calculateSweep(start, readParameter(51))
	}
	return drawing.NewArc(frame, start, sweep)
}
