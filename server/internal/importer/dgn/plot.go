package dgn

import (
	"cmp"
	"context"
	"math"
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	// maxVisitCount bounds the work on nested shared cells, even where they draw nothing.
	maxVisitCount = 50_000_000
	// weightStep is the plotted width, in millimetres, of weight 0 and of each step above it.
	weightStep = 0.13
	maxWeight  = 15
	// dashUnitFraction is the unit of linePatterns, relative to the size of a model. MicroStation defines them in pixels.
	dashUnitFraction = 1.0 / 700
	backgroundColor  = 255
	referenceNoun    = "attached reference"
	extendedNoun     = "parametric solid or add-on object"
)

// linePatterns holds the eight standard line styles. Custom ones are drawn solid.
var linePatterns = map[uint32]drawing.DashPattern{
	1: {0, -1}, 2: {2, -1.2}, 3: {5, -1.5}, 4: {3.5, -1, 0.5, -1}, 5: {1.2, -1.2}, 6: {2.5, -1, 0.5, -1, 0.5, -1}, 7: {4, -1, 1.5, -1},
}

type plotter struct {
	*design
	ctx        context.Context
	builder    drawing.Builder
	typesetter *typeset.Typesetter
	dashUnit   float64
	// openDefinitions are being drawn, so that a cell that contains itself is not followed.
	openDefinitions map[*element]bool
	visitCount      int
	err             error
}

// placement is what the elements of a shared cell inherit from its instance.
type placement struct {
	transform geom.Matrix
	symbology symbology
	// layer is nil outside a shared cell.
	layer *drawing.Layer
}

func plotDesign(ctx context.Context, file *design, typesetter *typeset.Typesetter) (*drawing.Drawing, error) {
	p := &plotter{design: file, ctx: ctx, typesetter: typesetter, openDefinitions: map[*element]bool{}}
	for _, current := range file.models {
		p.dashUnit = estimateSize(current.elements) * current.transform.XAxis.X * dashUnitFraction
		p.drawElements(current.elements, placement{transform: current.transform})
		unit := cmp.Or(current.unit, scene.Millimetre)
		p.builder.FinishSheet(drawing.Sheet{Name: current.name, Unit: unit, UnitAssumed: current.unit == scene.UnitUnknown})
	}
	for range file.referenceCount {
		p.builder.CountSkipped(referenceNoun)
	}
	if p.err != nil {
		return nil, p.err
	}
	return p.builder.Finish()
}

// estimateSize returns the long side of the range of elements without its outermost twentieths.
func estimateSize(elements []*element) float64 {
	var columns, rows []float64
	for _, current := range elements {
		columns, rows = append(columns, current.extent.Min.X, current.extent.Max.X), append(rows, current.extent.Min.Y, current.extent.Max.Y)
	}
	slices.Sort(columns)
	slices.Sort(rows)
	first, last := len(rows)/20, len(rows)-1-len(rows)/20
	return max(columns[last]-columns[first], rows[last]-rows[first])
}

func (p *plotter) drawElements(elements []*element, parent placement) {
	for _, current := range elements {
		if p.visitCount++; p.visitCount > maxVisitCount {
			p.err = failure.New(failure.ModelTooLarge, "shared cells expand to more than %d elements", maxVisitCount)
		}
		if p.err = cmp.Or(p.err, p.ctx.Err(), p.builder.Err()); p.err != nil {
			return
		}
		if !current.isHidden {
			p.drawElement(current, parent)
		}
	}
}

func (p *plotter) drawElement(source *element, parent placement) {
	resolved := p.resolveSymbology(source, parent.symbology)
	style := drawing.Style{
		Layer:  cmp.Or(parent.layer, &p.getLevel(source.levelID).Layer),
		Color:  p.getColor(resolved.color),
		Weight: weightStep * float64(min(resolved.weight, maxWeight)+1),
	}
	switch source.elementType {
	case cellType:
		p.drawCell(source, parent)
	case textNodeType, sweptSurfaceType, sweptSolidType:
		p.drawElements(source.children, parent)
	case sharedCellType:
		p.drawSharedCell(source, placement{parent.transform.Multiply(source.frame), resolved, style.Layer})
	case textType, tagType:
		p.drawText(source, style, parent.transform)
	case dimensionType:
		p.drawDimension(source.dimension, style, parent.transform)
	case coneType, splineSurfaceType, meshType:
		p.builder.CountSkipped("3D surface")
	case rasterType, rasterFrameType:
		p.builder.CountSkipped("attached image")
	case extendedType:
		p.builder.CountSkipped(extendedNoun)
	default:
		path := projectCurve(source, parent.transform)
		if len(path.Points) == 0 {
			p.builder.CountSkipped("unsupported element")
		}
		p.fillBoundary(source, path, parent)
		p.builder.Add(style, path.ApplyDashes(linePatterns[resolved.lineStyle], p.dashUnit), drawing.Identity)
	}
}

// fillBoundary fills boundary in the fill colour of source, if it has one.
func (p *plotter) fillBoundary(source *element, boundary *drawing.Path, parent placement) {
	if source.fillColor == nil || !source.isClosed() {
		return
	}
	color := p.resolveSymbology(&element{levelID: source.levelID, symbology: symbology{color: *source.fillColor}}, parent.symbology).color
	style := drawing.Style{Layer: cmp.Or(parent.layer, &p.getLevel(source.levelID).Layer), Color: p.getColor(color), Paint: drawing.Area}
	if color == backgroundColor {
		style.Paint = drawing.Mask
	}
	p.builder.Add(style, drawing.NewFill(boundary), drawing.Identity)
}

// drawCell draws components that are already in the coordinates around the cell. A cell of a shape followed by holes
// is filled as one region.
func (p *plotter) drawCell(cell *element, parent placement) {
	isSolid := func(child *element) bool { return !child.isClosed() || !child.isHole() }
	if len(cell.children) < 2 || slices.ContainsFunc(cell.children[1:], isSolid) {
		p.drawElements(cell.children, parent)
		return
	}
	boundary := &drawing.Path{}
	var outlines []*element
	for _, child := range cell.children {
		boundary.Append(projectCurve(child, parent.transform))
		outline := *child
		outline.fillColor, outlines = nil, append(outlines, &outline)
	}
	p.fillBoundary(cell.children[0], boundary, parent)
	p.drawElements(outlines, parent)
}

func (p *plotter) drawSharedCell(instance *element, inner placement) {
	definition := p.cellDefinitions[instance.text]
	if definition == nil || p.openDefinitions[definition] {
		p.builder.CountSkipped("undefined cell")
		return
	}
	p.openDefinitions[definition] = true
	p.drawElements(definition.children, inner)
	p.openDefinitions[definition] = false
}

// drawText stretches the substitute font to the length that the text has in its own.
func (p *plotter) drawText(source *element, style drawing.Style, transform geom.Matrix) {
	const minStretch, maxStretch = 0.5, 1.5
	var font typeset.Font
	frame, width := source.frame, p.typesetter.Measure(font, source.text)
	stretch := cmp.Or(source.textLength, estimateTextLength(source)) / (width * frame.XAxis.Length())
	if stretch > minStretch && stretch < maxStretch {
		frame.XAxis = frame.XAxis.Scale(stretch)
	}
	// A tag's origin depends on its host and its justification. Its range does not.
	if center := source.extent.Center(); source.elementType == tagType {
		frame.Origin = geom.Vec3{X: center.X, Y: center.Y}.Sub(frame.TransformVector(geom.Vec3{X: width / 2, Y: 0.5}))
	}
	if source.elementType == textType || source.extent.LongSide() > 0 {
		p.typesetter.Draw(&p.builder, style, font, source.text, drawing.ProjectMatrix(transform.Multiply(frame)))
	}
}

// estimateTextLength derives the length of a text from the range of its rotated rectangle.
func estimateTextLength(source *element) float64 {
	direction, size := source.frame.XAxis.Normalize(), source.extent.Size()
	if math.Abs(direction.X) > math.Abs(direction.Y) {
		return (size.X - math.Abs(source.frame.YAxis.X)) / math.Abs(direction.X)
	}
	return (size.Y - math.Abs(source.frame.YAxis.Y)) / math.Abs(direction.Y)
}
