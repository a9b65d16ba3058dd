package dxf

import (
	"cmp"
	"math"
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// outlineTolerance is the error of a flattened viewport boundary, relative to its size.
const outlineTolerance = 2e-4

// layout is a paper space with its page setup.
type layout struct {
	name     string
	tabOrder int
	block    *block
	// plotSettings is empty for the paper space of a file that predates layouts.
	plotSettings record
}

// view is what a VIEWPORT shows of the model.
type view struct {
	target, direction geom.Vec3
	// center is relative to target, in the plane of the view.
	center        drawing.Point
	height, twist float64
	frozenLayers  map[*drawing.Layer]bool
}

// listLayouts returns the layouts in the order of their tabs.
func (d *document) listLayouts() []layout {
	var layouts []layout
	for _, tags := range d.layouts {
		own := tags.sliceFromText("AcDbLayout")
		if target := d.blocks.byHandle[own.getHandle(330)]; target != nil && target != d.modelSpace {
			layouts = append(layouts, layout{cmp.Or(d.getName(own, 1), "Layout"), own.getInt(71), target, tags[:len(tags)-len(own)]})
		}
	}
	if !slices.ContainsFunc(layouts, func(current layout) bool { return current.block == d.paperSpace }) {
		layouts = append(layouts, layout{name: "Layout", block: d.paperSpace})
	}
	slices.SortStableFunc(layouts, func(left, right layout) int { return cmp.Compare(left.tabOrder, right.tabOrder) })
	return layouts
}

func (s scope) drawLayout(current layout) {
	sheet := drawing.Sheet{Name: current.name, IsLayout: true}
	sheet.Unit, sheet.UnitAssumed = s.doc.choosePaperUnit(current.plotSettings)
	var frames []func()
	for _, viewport := range s.doc.listViewports(current.block) {
		tags := s.doc.readTags(viewport)
		p, shown := s.newPen(viewport, tags), s.doc.readView(tags)
		scale, outline := tags.getFloat(41)/shown.height, p.readViewportOutline(tags, current.block)
		if isFinite := scale > 0 && scale+drawing.NewRect(outline...).LongSide() < math.MaxFloat32; !isFinite || len(outline) < 3 {
			continue
		}
		if s.doc.isViewportOn(tags) {
			s.drawView(shown, tags.getPoint(10), scale, outline)
			sheet.Viewports = append(sheet.Viewports, drawing.Viewport{Outline: outline, Scale: scale})
		}
		if !p.layer.isUnplotted {
			frames = append(frames, func() { p.strokePath(drawing.NewPolygon(outline...), drawing.Identity) })
		}
	}
	s.drawBlock(current.block)
	// A layout of nothing but empty viewports is a leftover of the template.
	for _, drawFrame := range frames {
		if !s.builder.IsSheetEmpty() {
			drawFrame()
		}
	}
	s.builder.FinishSheet(sheet)
}

// listViewports leaves out the viewport through which the paper itself is seen.
func (d *document) listViewports(paper *block) []*entity {
	viewports := slices.DeleteFunc(slices.Clone(paper.entities), func(current *entity) bool { return current.kind != "VIEWPORT" })
	index := slices.IndexFunc(viewports, func(viewport *entity) bool {
		tags := d.readTags(viewport)
		showsItself := d.readView(tags).center.Sub(tags.getPoint(10)).Length() <= 1e-6*tags.getFloat(41)
		return showsItself || tags.getInt(69) == 1 && !d.isFromDWG
	})
	if index < 0 {
		return viewports
	}
	return slices.Delete(viewports, index, index+1)
}

// isViewportOn uses the status only where there are no flags, since it is also 0 in every layout but the active one.
func (d *document) isViewportOn(tags record) bool {
	const offFlag = 0x20000
	if tags.has(90) || d.isFromDWG {
		return !tags.hasFlag(90, offFlag)
	}
	return tags.getIntOr(68, 1) != 0
}

func (d *document) readView(tags record) view {
	shown := view{tags.getVector(17), tags.getVector(16), tags.getPoint(12), tags.getFloat(45), tags.getAngle(51), map[*drawing.Layer]bool{}}
	// Up to R14 the view is in the extended data.
	extendedData := tags.sliceFromText("MVIEW")
	vectors, numbers := listValues(extendedData, 1010, record.getVector), listValues(extendedData, 1040, record.getFloat)
	if shown.height == 0 && len(vectors) >= 2 && len(numbers) >= 4 {
		shown.target, shown.direction, shown.center = vectors[0], vectors[1], drawing.Point{X: numbers[2], Y: numbers[3]}
		shown.twist, shown.height = numbers[0]*math.Pi/180, numbers[1]
	}
	for index, current := range tags {
		var frozen *layer
		switch current.code {
		case 331, 341:
			frozen = d.layers.byHandle[parseHandle(current.text)]
		case 1003:
			frozen = d.layers.find(d.getName(tags[index:], 1003))
		}
		if frozen != nil {
			shown.frozenLayers[frozen.Layer] = true
		}
	}
	return shown
}

// readViewportOutline returns the entity of paper that clips a viewport, or else the viewport's rectangle.
func (p *pen) readViewportOutline(viewportTags record, paper *block) []drawing.Point {
	boundaryHandle := viewportTags.getHandle(340)
	index := slices.IndexFunc(paper.entities, func(current *entity) bool { return current.handle == boundaryHandle })
	if boundaryHandle != 0 && index >= 0 {
		if path, frame := p.readBoundary(paper.entities[index]); path != nil {
			return path.Transform(drawing.ProjectMatrix(frame)).Flatten(outlineTolerance)
		}
	}
	center, halfSize := viewportTags.getPoint(10), drawing.Point{X: viewportTags.getFloat(40) / 2, Y: viewportTags.getFloat(41) / 2}
	return drawing.NewRect(center.Sub(halfSize), center.Add(halfSize)).Corners()
}

// readBoundary returns a nil path if source is not a curve.
func (p *pen) readBoundary(source *entity) (*drawing.Path, geom.Matrix) {
	switch tags := p.doc.readTags(source); source.kind {
	case "LWPOLYLINE":
		line := readLightweightPolyline(tags)
		return line.toPath(), line.frame
	case "POLYLINE":
		line := p.doc.readHeavyPolyline(source, tags)
		return line.toPath(), line.frame
	case "CIRCLE":
		return readArc(tags)
	case "ELLIPSE":
		return readEllipse(tags)
	case "SPLINE":
		return p.projectSpline(tags), geom.Identity()
	default:
		return nil, geom.Matrix{}
	}
}

// drawView draws the model so that the centre of the view is at paperCenter.
func (s scope) drawView(shown view, paperCenter drawing.Point, scale float64, outline []drawing.Point) {
	worldToView, _ := geom.NewFrame(shown.target, shown.direction, geom.Vec3{Z: 1}.Cross(shown.direction)).Invert()
	isPlan := worldToView.ZAxis.Z > 1-1e-9
	if isPlan {
		worldToView = geom.NewTranslation(shown.target.Scale(-1))
	}
	offset := paperCenter.Sub(shown.center.Scale(scale))
	s.transform = geom.NewTranslation(geom.Vec3{X: offset.X, Y: offset.Y}).
		Multiply(geom.NewUniformScale(scale)).
		Multiply(geom.NewRotation(geom.Vec3{Z: 1}, shown.twist)).
		Multiply(worldToView)
	s.viewportFrozenLayers = shown.frozenLayers
	if s.doc.getVariable("$PSLTSCALE", 1) == 0 {
		s.dashScale *= scale
	}

	plane, outlineBounds := drawing.ProjectMatrix(s.transform), drawing.NewRect(outline...)
	s.builder.DrawClipped(outline, func() {
		for index, current := range s.doc.modelSpace.entities {
			bounds := s.modelBounds[index]
			center, radius := plane.TransformPoint(bounds.Center()), bounds.Size().Length()/2*scale
			if !isPlan || bounds.IsEmpty() || outlineBounds.Intersects(drawing.NewRect(center).Expand(radius)) {
				s.drawEntity(current)
			}
		}
	})
}
