package dxftest

import "slices"

// Pen formats entities that share a layer and other common properties.
type Pen struct{ handle, properties string }

// NewPen returns the pen for a layer.
func NewPen(layer string, tags ...any) Pen {
	return Pen{properties: FormatTags(100, "AcDbEntity", 8, layer) + FormatTags(tags...)}
}

// WithHandle returns a pen for one entity to which other objects refer.
func (p Pen) WithHandle(handle string) Pen {
	p.handle = FormatTags(5, handle)
	return p
}

// Entity returns an entity of any kind.
func (p Pen) Entity(kind, subclass string, tags ...any) string {
	return FormatTags(0, kind) + p.handle + p.properties + FormatTags(100, subclass) + FormatTags(tags...)
}

// Line returns a LINE.
func (p Pen) Line(startX, startY, endX, endY float64) string {
	return p.Entity("LINE", "AcDbLine", 10, startX, 20, startY, 11, endX, 21, endY)
}

// Circle returns a CIRCLE.
func (p Pen) Circle(x, y, radius float64) string {
	return p.Entity("CIRCLE", "AcDbCircle", 10, x, 20, y, 40, radius)
}

// Arc returns an ARC. Angles are in degrees.
func (p Pen) Arc(x, y, radius, startAngle, endAngle float64) string {
	return p.Entity("ARC", "AcDbCircle", 10, x, 20, y, 40, radius, 100, "AcDbArc", 50, startAngle, 51, endAngle)
}

// Polygon returns a closed LWPOLYLINE through X, Y pairs.
func (p Pen) Polygon(coordinates ...float64) string {
	return p.Entity("LWPOLYLINE", "AcDbPolyline", 90, len(coordinates)/2, 70, 1) + formatVertices(coordinates)
}

// Rectangle returns a closed LWPOLYLINE.
func (p Pen) Rectangle(x, y, width, height float64) string {
	return p.Polygon(ListCorners(x, y, width, height)...)
}

// ListCorners returns the X, Y pairs of a rectangle.
func ListCorners(x, y, width, height float64) []float64 {
	return []float64{x, y, x + width, y, x + width, y + height, x, y + height}
}

func formatVertices(coordinates []float64) string {
	var tags []any
	for pair := range slices.Chunk(coordinates, 2) {
		tags = append(tags, 10, pair[0], 20, pair[1])
	}
	return FormatTags(tags...)
}

// Text returns a TEXT.
func (p Pen) Text(x, y, height float64, text string, tags ...any) string {
	return p.Entity("TEXT", "AcDbText", 10, x, 20, y, 40, height, 1, text) + FormatTags(tags...)
}

// MText returns an MTEXT.
func (p Pen) MText(x, y, height float64, text string, tags ...any) string {
	return p.Entity("MTEXT", "AcDbMText", 10, x, 20, y, 40, height, 1, text) + FormatTags(tags...)
}

// Insert returns an INSERT.
func (p Pen) Insert(blockName string, x, y float64, tags ...any) string {
	return p.Entity("INSERT", "AcDbBlockReference", 2, blockName, 10, x, 20, y) + FormatTags(tags...)
}

// Hatch returns a HATCH inside loops of X, Y pairs. pattern holds the tags of one line family, or is empty for a solid fill.
func (p Pen) Hatch(pattern []any, loops ...[]float64) string {
	name, solidFlag, definition := "SOLID", 1, ""
	if len(pattern) > 0 {
		name, solidFlag, definition = "_USER", 0, FormatTags(52, 0, 41, 1, 77, 0, 78, 1)+FormatTags(pattern...)
	}
	text := []byte(p.Entity("HATCH", "AcDbHatch", 10, 0, 20, 0, 30, 0, 2, name, 70, solidFlag, 71, 0, 91, len(loops)))
	for _, loop := range loops {
		text = append(text, FormatTags(92, 2, 72, 0, 73, 1, 93, len(loop)/2)+formatVertices(loop)+FormatTags(97, 0)...)
	}
	return string(text) + FormatTags(75, 0, 76, 0) + definition + FormatTags(98, 0)
}

// Viewport returns a VIEWPORT centred at (x, y) that shows the model around (modelX, modelY) at 1:scaleDivisor.
func (p Pen) Viewport(x, y, width, height, modelX, modelY, scaleDivisor float64, tags ...any) string {
	return p.Entity("VIEWPORT", "AcDbViewport", 10, x, 20, y, 40, width, 41, height, 68, 2, 69, 2,
		12, modelX, 22, modelY, 45, height*scaleDivisor) + FormatTags(tags...)
}
