package dxf

import (
	"cmp"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// The special values of a line weight.
const (
	weightByLayer = -1
	weightByBlock = -2
)

// appearance holds the properties of an entity, with BYLAYER and BYBLOCK resolved.
type appearance struct {
	layer *layer
	style drawing.Style
	// lineType is nil for a solid line.
	lineType *lineType
}

// scope is what the entities of a block inherit from the reference or the viewport through which they are drawn.
type scope struct {
	*plotter
	doc *document
	// transform maps block coordinates to the sheet.
	transform geom.Matrix
	// reference has a nil layer outside a block.
	reference appearance
	// frozenLayer, if not nil, is the frozen layer of an enclosing reference, on which everything is put.
	frozenLayer *drawing.Layer
	// viewportFrozenLayers are left out.
	viewportFrozenLayers map[*drawing.Layer]bool
	dashScale            float64
	isInDimension        bool
}

// pen draws one entity.
type pen struct {
	scope
	appearance
	entity *entity
	// patternScale multiplies the line type's lengths to give sheet units.
	patternScale float64
}

func (s scope) newPen(source *entity, tags record) pen {
	const transparencyByBlock = 0x01000000
	p := pen{scope: s, entity: source}
	p.setLayer(s.doc.getLayer(tags))
	// Some entities reuse the codes of the common properties after their own subclass marker.
	if subclass := tags.sliceFromText("AcDbEntity"); len(subclass) > 0 && reusesCommonCodes(source.kind) {
		tags = subclass[1:].sliceBefore(100)
	}
	p.style.Color = p.resolveColor(tags.getIntOr(62, colorByLayer))
	if tags.has(420) {
		p.style.Color = drawing.NewColor(tags.getInt(420))
	}
	p.style.Weight = p.resolveWeight(tags.getIntOr(370, weightByLayer))
	p.lineType = p.resolveLineType(s.doc.getName(tags, 6))
	p.patternScale = s.dashScale * cmp.Or(tags.getFloat(48), 1)
	switch value := tags.getInt(440); {
	case value&explicitAlphaFlag != 0:
		p.style.Transparency = convertTransparency(value)
	case value&transparencyByBlock != 0:
		p.style.Transparency = s.reference.style.Transparency
	default:
		p.style.Transparency = p.layer.transparency
	}
	return p
}

func reusesCommonCodes(kind string) bool {
	return kind == "ACAD_TABLE" || kind == "ATTRIB" || kind == "MTEXT" || kind == "VIEWPORT"
}

func (p *pen) setLayer(own *layer) {
	if p.layer = own; own.Name == defaultLayerName && p.reference.layer != nil {
		p.layer = p.reference.layer
	}
	p.style.Layer = cmp.Or(p.frozenLayer, p.layer.Layer)
}

func (p *pen) resolveColor(index int) drawing.Color {
	switch index {
	case colorByLayer:
		return p.layer.Color
	case colorByBlock:
		return p.reference.style.Color
	default:
		return convertColorIndex(index)
	}
}

// resolvePackedColor resolves a colour whose top byte tells its kind.
func (p *pen) resolvePackedColor(value int) drawing.Color {
	switch uint8(value >> 24) {
	case 0xC0:
		return p.layer.Color
	case 0xC2:
		return drawing.NewColor(value)
	case 0xC3:
		return p.resolveColor(value & 0x1FF)
	default:
		return p.reference.style.Color
	}
}

func (p *pen) resolveWeight(value int) float64 {
	switch value {
	case weightByLayer:
		return p.layer.weight
	case weightByBlock:
		return p.reference.style.Weight
	default:
		return convertWeight(value)
	}
}

func (p *pen) resolveLineType(name string) *lineType {
	switch {
	case name == "" || strings.EqualFold(name, "BYLAYER"):
		return p.doc.lineTypes.find(p.layer.lineTypeName)
	case strings.EqualFold(name, "BYBLOCK"):
		return p.reference.lineType
	default:
		return p.doc.lineTypes.find(name)
	}
}

// projectPoint maps a point in block coordinates to the sheet.
func (p *pen) projectPoint(point geom.Vec3) drawing.Point {
	return drawing.ProjectPoint(p.transform.TransformPoint(point))
}

func (p *pen) projectVector(vector geom.Vec3) drawing.Point {
	return drawing.ProjectPoint(p.transform.TransformVector(vector))
}

func (p *pen) projectPoints(points []geom.Vec3) []drawing.Point {
	return drawing.ProjectPoints(points, p.transform)
}

// projectPlane maps the XY plane of frame, which is in block coordinates, to the sheet.
func (p *pen) projectPlane(frame geom.Matrix) drawing.Affine {
	return drawing.ProjectMatrix(p.transform.Multiply(frame))
}

// strokePath draws path in the pen's line type.
func (p *pen) strokePath(path *drawing.Path, plane drawing.Affine) {
	if p.isDashed() {
		path, plane = path.Transform(plane).ApplyDashes(p.lineType.pattern, p.patternScale), drawing.Identity
		if p.lineType.hasSymbols {
			p.countSkipped("line's repeating symbol")
		}
	}
	p.builder.Add(p.style, path, plane)
}

func (p *pen) isDashed() bool { return p.lineType != nil && len(p.lineType.pattern) > 1 }

func (p *pen) fillPath(paint drawing.Paint, boundary *drawing.Path, plane drawing.Affine) {
	p.builder.Add(p.style.WithPaint(paint), drawing.NewFill(boundary), plane)
}

// countSkipped counts the entity once, however often it is drawn.
func (p *pen) countSkipped(noun string) {
	if !p.skippedEntities[p.entity] {
		p.skippedEntities[p.entity] = true
		p.builder.CountSkipped(noun)
	}
}
