package dxf

import (
	"cmp"
	"context"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
)

const (
	// maxVisitCount bounds the work on nested and arrayed blocks, even where they draw nothing.
	maxVisitCount = 50_000_000
	// limitCheckInterval is the number of visits between two checks of the limits and the context.
	limitCheckInterval = 64
)

// plotter draws the sheets of a document.
type plotter struct {
	ctx        context.Context
	builder    drawing.Builder
	typesetter *typeset.Typesetter
	// modelBounds holds the bounds of each entity of the model space, so that a viewport can skip those outside it.
	modelBounds     []drawing.Rect
	skippedEntities map[*entity]bool
	dimensionTexts  dimensionTextCounts
	hatchPointCount int
	visitCount      int
	err             error
}

func plotDocument(ctx context.Context, doc *document, typesetter *typeset.Typesetter) (*drawing.Drawing, error) {
	root := scope{
		plotter:   &plotter{ctx: ctx, typesetter: typesetter, skippedEntities: map[*entity]bool{}},
		doc:       doc,
		transform: geom.Identity(),
		reference: appearance{style: drawing.Style{Color: drawing.Foreground, Weight: defaultWeight}},
		dashScale: cmp.Or(doc.getVariable("$LTSCALE", 1), 1),
	}
	for _, current := range doc.modelSpace.entities {
		root.modelBounds = append(root.modelBounds, root.builder.MeasureBounds(func() { root.drawEntity(current) }))
	}
	unit, isAssumed := doc.chooseModelUnit(root.dimensionTexts)
	root.builder.FinishSheet(drawing.Sheet{Name: "Model", Unit: unit, UnitAssumed: isAssumed})
	for _, current := range doc.listLayouts() {
		root.drawLayout(current)
	}
	if root.err != nil {
		return nil, root.err
	}
	return root.builder.Finish()
}

// beginVisit reports whether drawing may continue.
func (p *plotter) beginVisit() bool {
	if p.visitCount++; p.visitCount > maxVisitCount {
		p.err = failure.New(failure.ModelTooLarge, "blocks expand to more than %d entities", maxVisitCount)
	} else if p.visitCount%limitCheckInterval == 0 {
		p.err = cmp.Or(p.err, p.ctx.Err(), p.builder.Err())
	}
	return p.err == nil
}

func (s scope) drawEntity(source *entity) {
	if !s.beginVisit() {
		return
	}
	// LibreDWG writes no tags for an entity that it cannot convert.
	tags := s.doc.readTags(source)
	if len(tags) == 0 || tags.getInt(60) != 0 || isInvisibleKind(source.kind) {
		return
	}
	if p := s.newPen(source, tags); !s.viewportFrozenLayers[p.layer.Layer] {
		p.draw(tags)
	}
}

// isInvisibleKind reports whether entities of a kind put nothing on a plot by themselves.
func isInvisibleKind(kind string) bool {
	return kind == "VIEWPORT" || kind == "LIGHT" || kind == "CAMERA" || kind == "SUN" || kind == "SECTIONOBJECT" ||
		strings.HasSuffix(kind, "PARAMETERENTITY") || strings.HasSuffix(kind, "GRIPENTITY")
}

func (p *pen) draw(tags record) {
	switch p.entity.kind {
	case "LINE", "3DLINE":
		p.strokePath(drawing.NewPolyline(p.projectPoint(tags.getVector(10)), p.projectPoint(tags.getVector(11))), drawing.Identity)
	case "POINT":
		p.drawPoint(tags)
	case "CIRCLE", "ARC":
		p.drawArc(tags)
	case "ELLIPSE":
		p.drawEllipse(tags)
	case "SPLINE", "HELIX":
		p.drawSpline(tags)
	case "RAY", "XLINE":
		p.drawConstructionLine(tags)
	case "SOLID", "TRACE":
		p.drawSolid(tags)
	case "LWPOLYLINE":
		p.drawPolyline(readLightweightPolyline(tags))
	case "POLYLINE":
		p.drawHeavyPolyline(tags)
	case "MLINE":
		p.drawMultiline(tags)
	case "3DFACE", "MESH":
		p.drawSurfaceEdges(p.doc.readSurface(p.entity, tags))
	case "HATCH", "MPOLYGON":
		p.drawHatch(tags)
	case "WIPEOUT":
		p.drawWipeout(tags)
	case "IMAGE":
		p.drawImageFrame(tags)
	case "TEXT":
		p.drawText(tags, p.doc.decoder.decode(tags.getText(1)), tags.getInt(73))
	case "ATTRIB", "ATTDEF":
		p.drawAttribute(tags)
	case "MTEXT":
		p.drawMText(tags, p.doc.getTextStyle(tags))
	case "INSERT", "MINSERT":
		p.drawInsert(tags)
	case "ACAD_TABLE":
		p.drawTable(tags)
	case "DIMENSION", "ARC_DIMENSION", "LARGE_RADIAL_DIMENSION":
		p.drawDimension(tags)
	case "LEADER":
		p.drawLeader(tags)
	case "MULTILEADER", "MLEADER":
		p.drawMultileader(tags)
	case "TOLERANCE":
		p.drawTolerance(tags)
	default:
		p.drawUnknownEntity(tags)
	}
}

// unsupportedNouns names, for the warnings, the entities whose content is not stored as graphics.
var unsupportedNouns = map[string]string{
	"OLEFRAME": "embedded document", "OLE2FRAME": "embedded document", "SHAPE": "shape symbol", "REGION": "region",
	"PDFUNDERLAY": "underlay", "DWFUNDERLAY": "underlay", "DGNUNDERLAY": "underlay",
}

func (p *pen) drawUnknownEntity(tags record) {
	if isSolidKind(p.entity.kind) {
		p.countSkipped(solidNoun)
	} else if noun, found := unsupportedNouns[p.entity.kind]; found {
		p.countSkipped(noun)
	} else if !p.drawProxyGraphics(tags.joinTexts(310)) {
		p.countSkipped("add-on object")
	}
}
