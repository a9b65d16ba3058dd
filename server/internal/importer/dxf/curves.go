package dxf

import (
	"math"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// calculateSweep returns the counter-clockwise angle from start to end, above 0 and at most a full turn.
func calculateSweep(start, end float64) float64 {
	sweep := math.Mod(end-start, 2*math.Pi)
	// A full turn whose end was rounded up must not become a sliver.
	if isFullTurn := math.Abs(end-start-2*math.Pi) < 1e-4; sweep <= 1e-12 || isFullTurn {
		sweep += 2 * math.Pi
	}
	return min(sweep, 2*math.Pi)
}

// readArc returns a CIRCLE or an ARC, and the frame of its plane.
func readArc(tags record) (*drawing.Path, geom.Matrix) {
	start, end := tags.getAngle(50), tags.getAngle(51)
	circle := drawing.NewFrame(tags.getPoint(10), drawing.Point{X: math.Abs(tags.getFloat(40))})
	return drawing.NewArc(circle, start, calculateSweep(start, end)), tags.getObjectFrame(tags.getFloat(30))
}

func (p *pen) drawArc(tags record) {
	if isEmpty := tags.has(51) && tags.getFloat(50) == tags.getFloat(51); !isEmpty {
		path, frame := readArc(tags)
		p.strokePath(path, p.projectPlane(frame))
	}
}

// readEllipse returns an arc of the unit circle, and the frame that makes it the ELLIPSE.
func readEllipse(tags record) (*drawing.Path, geom.Matrix) {
	majorAxis, start := tags.getVector(11), tags.getFloat(41)
	minorAxis := tags.getObjectFrame(0).ZAxis.Cross(majorAxis).Scale(tags.getFloatOr(40, 1))
	path := drawing.NewArc(drawing.Identity, start, calculateSweep(start, tags.getFloat(42)))
	return path, geom.Matrix{XAxis: majorAxis, YAxis: minorAxis, Origin: tags.getVector(10)}
}

func (p *pen) drawEllipse(tags record) {
	path, frame := readEllipse(tags)
	p.strokePath(path, p.projectPlane(frame))
}

// projectSpline returns a SPLINE in sheet coordinates.
func (p *pen) projectSpline(tags record) *drawing.Path {
	tags = tags[:len(tags)-len(tags.sliceFromText("AcDbHelix"))]
	if tags.has(10) {
		return drawing.Spline{
			Degree:        tags.getIntOr(71, 3),
			ControlPoints: p.projectPoints(listValues(tags, 10, record.getVector)),
			Weights:       listValues(tags, 41, record.getFloat),
			Knots:         listValues(tags, 40, record.getFloat),
		}.ToPath()
	}
	fitPoints := p.projectPoints(listValues(tags, 11, record.getVector))
	startTangent, endTangent := p.projectVector(tags.getVector(12)), p.projectVector(tags.getVector(13))
	if last := len(fitPoints) - 1; tags.hasFlag(70, 1) && last >= 2 && fitPoints[0] != fitPoints[last] {
		startTangent = fitPoints[1].Sub(fitPoints[last])
		fitPoints, endTangent = append(fitPoints, fitPoints[0]), startTangent
	}
	return drawing.InterpolatePoints(fitPoints, startTangent, endTangent)
}

func (p *pen) drawSpline(tags record) { p.strokePath(p.projectSpline(tags), drawing.Identity) }

func (p *pen) drawConstructionLine(tags record) {
	origin, direction := p.projectPoint(tags.getVector(10)), p.projectVector(tags.getVector(11))
	p.builder.AddRay(p.style, origin, direction)
	if p.entity.kind == "XLINE" {
		p.builder.AddRay(p.style, origin, direction.Scale(-1))
	}
}

// drawPoint draws the marker that $PDMODE selects. A marker whose size is relative to the screen becomes a dot.
func (p *pen) drawPoint(tags record) {
	const circleFlag, squareFlag = 32, 64
	mode := int(p.doc.getVariable("$PDMODE", 0))
	if p.isInDimension || mode == 1 || strings.EqualFold(p.layer.Name, "Defpoints") {
		return
	}
	marker := drawing.NewPolyline(drawing.Point{}, drawing.Point{})
	radius := p.doc.getVariable("$PDSIZE", 0) / 2
	if radius > 0 {
		arm := map[int]drawing.Point{2: {X: 2}, 3: {X: math.Sqrt2, Y: math.Sqrt2}}[mode&7]
		marker.Append(drawing.NewPolyline(arm, arm.Scale(-1)))
		marker.Append(drawing.NewPolyline(arm.Perpendicular(), arm.Perpendicular().Scale(-1)))
		if mode&circleFlag != 0 {
			marker.Append(drawing.NewCircle(drawing.Point{}, 1))
		}
		if mode&squareFlag != 0 {
			marker.Append(drawing.NewPolygon(drawing.Rect{}.Expand(1).Corners()...))
		}
	}
	p.builder.Add(p.style, marker, drawing.NewFrame(p.projectPoint(tags.getVector(10)), p.projectVector(geom.Vec3{X: radius})))
}

func (p *pen) drawSolid(tags record) {
	// The corners are stored in zigzag order, and a triangle repeats or omits the fourth.
	corners := []drawing.Point{tags.getPoint(12), tags.getPoint(10), tags.getPoint(11)}
	if tags.has(13) && tags.getPoint(13) != corners[0] {
		corners = append(corners, tags.getPoint(13))
	}
	paint := drawing.Area
	if p.isInDimension || p.entity.kind == "TRACE" {
		paint = drawing.Ink
	}
	p.fillPath(paint, drawing.NewPolygon(corners...), p.projectPlane(tags.getObjectFrame(tags.getFloat(30))))
}

// drawMultiline draws the parallel lines of an MLINE. Each vertex stores where each line crosses its mitre.
func (p *pen) drawMultiline(tags record) {
	var lines []*drawing.Path
	for vertex := range tags.split(11) {
		for index, offset := range listValues(vertex, 74, func(line record, _ int) float64 { return line.getFloat(41) }) {
			if index == len(lines) {
				lines = append(lines, &drawing.Path{})
			}
			lines[index].ConnectTo(p.projectPoint(vertex.getVector(11).Add(vertex.getVector(13).Scale(offset))))
		}
	}
	for _, line := range lines {
		if tags.hasFlag(71, 2) {
			line.Close()
		}
		p.strokePath(line, drawing.Identity)
	}
}
