package dxf

import (
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// The flags of a POLYLINE.
const (
	closedFlag       = 1
	spatialFlag      = 8
	gridMeshFlag     = 16
	closedColumnFlag = 32
	polyfaceFlag     = 64
)

// controlPointFlag marks a VERTEX of the frame of a spline-fit polyline, which is not drawn.
const controlPointFlag = 16

// polyline is a planar LWPOLYLINE or POLYLINE.
type polyline struct {
	vertices []polylineVertex
	isClosed bool
	frame    geom.Matrix
}

// polylineVertex also describes the segment that starts at it.
type polylineVertex struct {
	position                    drawing.Point
	bulge, startWidth, endWidth float64
}

func readVertex(tags record, defaultStartWidth, defaultEndWidth float64) polylineVertex {
	return polylineVertex{tags.getPoint(10), tags.getFloat(42), tags.getFloatOr(40, defaultStartWidth), tags.getFloatOr(41, defaultEndWidth)}
}

func readLightweightPolyline(tags record) polyline {
	width := tags.getFloat(43)
	vertices := listValues(tags, 10, func(vertex record, _ int) polylineVertex { return readVertex(vertex, width, width) })
	return polyline{vertices, tags.hasFlag(70, closedFlag), tags.getObjectFrame(tags.getFloat(38))}
}

// listVertexTags returns the tags of the vertices that a POLYLINE draws.
func (d *document) listVertexTags(source *entity) []record {
	vertices := make([]record, 0, len(source.children))
	for _, child := range source.children {
		if tags := d.readTags(child); !tags.hasFlag(70, controlPointFlag) {
			vertices = append(vertices, tags)
		}
	}
	return vertices
}

func (d *document) readHeavyPolyline(source *entity, tags record) polyline {
	line := polyline{isClosed: tags.hasFlag(70, closedFlag), frame: tags.getObjectFrame(tags.getFloat(30))}
	for _, vertex := range d.listVertexTags(source) {
		line.vertices = append(line.vertices, readVertex(vertex, tags.getFloat(40), tags.getFloat(41)))
	}
	return line
}

func (l polyline) visitSegments(visit func(start polylineVertex, end drawing.Point)) {
	for index, vertex := range l.vertices {
		if index+1 < len(l.vertices) || l.isClosed {
			visit(vertex, l.vertices[(index+1)%len(l.vertices)].position)
		}
	}
}

func (l polyline) toPath() *drawing.Path {
	path := &drawing.Path{Verbs: make([]drawing.Verb, 0, len(l.vertices)+2), Points: make([]drawing.Point, 0, len(l.vertices)+1)}
	l.visitSegments(func(start polylineVertex, end drawing.Point) { path.AppendBulge(start.position, end, start.bulge) })
	if l.isClosed {
		path.Close()
	}
	return path
}

func (p *pen) drawHeavyPolyline(tags record) {
	switch {
	case tags.hasFlag(70, gridMeshFlag|polyfaceFlag):
		p.drawSurfaceEdges(p.doc.readSurface(p.entity, tags))
	case tags.hasFlag(70, spatialFlag):
		path := &drawing.Path{}
		for _, vertex := range p.doc.listVertexTags(p.entity) {
			path.ConnectTo(p.projectPoint(vertex.getVector(10)))
		}
		if tags.hasFlag(70, closedFlag) {
			path.Close()
		}
		p.strokePath(path, drawing.Identity)
	default:
		p.drawPolyline(p.doc.readHeavyPolyline(p.entity, tags))
	}
}

func (p *pen) drawPolyline(line polyline) {
	path, plane := line.toPath(), p.projectPlane(line.frame)
	if slices.ContainsFunc(line.vertices, func(vertex polylineVertex) bool { return vertex.startWidth > 0 || vertex.endWidth > 0 }) {
		p.builder.Add(p.style.WithPaint(drawing.Ink), p.buildBand(line, path, plane), plane)
		// A thin centre line keeps the polyline visible where its width is less than a pixel.
		p.style.Weight = 0
	}
	p.strokePath(path, plane)
}

// buildBand returns the fill of a wide polyline, whose centre line is path. Only a constant width is dashed.
func (p *pen) buildBand(line polyline, path *drawing.Path, plane drawing.Affine) *drawing.Path {
	var band drawing.Band
	width := line.vertices[0].startWidth
	hasOtherWidth := func(vertex polylineVertex) bool { return vertex.startWidth != width || vertex.endWidth != width }
	if p.isDashed() && !slices.ContainsFunc(line.vertices, hasOtherWidth) {
		band.Append(path.ApplyDashes(p.lineType.pattern, p.patternScale/plane.XAxis.Length()), width, width)
		return band.Finish()
	}
	line.visitSegments(func(start polylineVertex, end drawing.Point) {
		segment := &drawing.Path{}
		segment.AppendBulge(start.position, end, start.bulge)
		band.Append(segment, max(start.startWidth, 0), max(start.endWidth, 0))
	})
	return band.Finish()
}
