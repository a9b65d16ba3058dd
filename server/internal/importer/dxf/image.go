package dxf

import (
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// readImageOutline returns the boundary of an IMAGE or a WIPEOUT in pixel coordinates, and their frame. Pixels count
// from the centre of the top left one.
func readImageOutline(tags record, isClipped bool) (*drawing.Path, geom.Matrix) {
	size, column, row := tags.getPoint(13), tags.getVector(11), tags.getVector(12)
	outline := listValues(tags, 14, record.getPoint)
	if !isClipped || len(outline) < 2 {
		outline = []drawing.Point{{X: -0.5, Y: -0.5}, {X: size.X - 0.5, Y: size.Y - 0.5}}
	}
	origin := tags.getVector(10).Add(column.Scale(0.5)).Add(row.Scale(size.Y - 0.5))
	return drawing.NewPolygon(expandRectangle(outline)...), geom.Matrix{XAxis: column, YAxis: row.Scale(-1), Origin: origin}
}

// expandRectangle returns the four corners of a boundary that is given by two opposite ones.
func expandRectangle(outline []drawing.Point) []drawing.Point {
	if len(outline) == 2 {
		return drawing.NewRect(outline...).Corners()
	}
	return outline
}

func (p *pen) drawWipeout(tags record) {
	outline, frame := readImageOutline(tags, true)
	p.fillPath(drawing.Mask, outline, p.projectPlane(frame))
}

func (p *pen) drawImageFrame(tags record) {
	outline, frame := readImageOutline(tags, tags.hasFlag(280, 1))
	p.builder.Add(p.style, outline, p.projectPlane(frame))
	p.countSkipped("attached image")
}
