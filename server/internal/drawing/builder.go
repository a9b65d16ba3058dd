package drawing

import (
	"maps"
	"slices"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/warning"
)

// The limits of a drawing, over all its sheets. They keep its package within what the app unpacks.
const (
	maxShapeCount = 8_000_000
	maxPointCount = 100_000_000
)

// coordinateRange excludes infinities, NaN, and the 1e20 that CAD programs write for "unset".
var coordinateRange = Rect{}.Expand(1e14)

// Builder collects the shapes of one sheet after another. The zero value is ready to use.
type Builder struct {
	drawing       Drawing
	shapes        []*Shape
	rays          []ray
	clips         []*Clip
	styles        map[Style]*Style
	lastStyle     *Style
	skippedCounts map[string]int
	shapeCount    int
	pointCount    int
}

// ray is a half-infinite line, which is drawn once the extent of its sheet is known.
type ray struct {
	style             Style
	origin, direction Point
	clips             []*Clip
}

// Add places path on the current sheet, above the earlier shapes. The path of a fill comes from NewFill, a Region or
// a Band. The builder keeps path, which must not change afterwards.
func (b *Builder) Add(style Style, path *Path, transform Affine) {
	if len(path.Points) < 2 || b.isFull() {
		return
	}
	shape := &Shape{Style: b.internStyle(style), Path: path, Transform: transform, Bounds: path.CalculateBounds(transform)}
	if !coordinateRange.Contains(shape.Bounds) {
		b.CountSkipped("damaged object")
		return
	}
	if style.Paint != Stroke && transform.XAxis.Cross(transform.YAxis) < 0 {
		shape.Path = path.Reverse()
	}
	for _, clip := range b.clips {
		if shape = clip.Apply(shape); shape == nil {
			return
		}
	}
	b.shapes = append(b.shapes, shape)
	b.shapeCount++
	b.pointCount += len(shape.Path.Points)
}

// AddRay adds a stroke from origin along direction to the edge of the sheet's main content.
func (b *Builder) AddRay(style Style, origin, direction Point) {
	b.rays = append(b.rays, ray{style, origin, direction.Normalize(), slices.Clone(b.clips)})
	b.shapeCount++
}

func (b *Builder) internStyle(style Style) *Style {
	if style.Paint != Stroke {
		style.Weight = 0
	}
	if style.Paint == Mask {
		style.Color, style.Transparency = NewColor(0xFFFFFF), 0
	}
	if b.lastStyle != nil && *b.lastStyle == style {
		return b.lastStyle
	}
	if b.styles == nil {
		b.styles = map[Style]*Style{}
	}
	if b.lastStyle = b.styles[style]; b.lastStyle == nil {
		b.lastStyle = new(style)
		b.styles[style] = b.lastStyle
	}
	return b.lastStyle
}

// DrawClipped cuts the shapes that draw adds to outline.
func (b *Builder) DrawClipped(outline []Point, draw func()) {
	b.clips = append(b.clips, NewClip(outline))
	draw()
	b.clips = b.clips[:len(b.clips)-1]
}

// MeasureBounds returns the bounds of the shapes that draw adds.
func (b *Builder) MeasureBounds(draw func()) Rect {
	firstIndex := len(b.shapes)
	draw()
	return CalculateBounds(b.shapes[firstIndex:])
}

// IsSheetEmpty reports whether the current sheet has no shape yet.
func (b *Builder) IsSheetEmpty() bool { return len(b.shapes) == 0 }

// CountSkipped records an omission for the warnings. noun is singular, and forms its plural with "s".
func (b *Builder) CountSkipped(noun string) {
	if b.skippedCounts == nil {
		b.skippedCounts = map[string]int{}
	}
	b.skippedCounts[noun]++
}

func (b *Builder) isFull() bool { return b.shapeCount > maxShapeCount || b.pointCount > maxPointCount }

// Err returns a failure once the drawing has exceeded its limits.
func (b *Builder) Err() error {
	if b.isFull() {
		return failure.New(failure.ModelTooLarge, "drawing exceeds %d shapes or %d points", maxShapeCount, maxPointCount)
	}
	return nil
}

// FinishSheet gives sheet the shapes added since the previous call, and keeps it unless there are none.
func (b *Builder) FinishSheet(sheet Sheet) {
	if !b.IsSheetEmpty() {
		sheet.FitBounds = findMainBounds(b.shapes)
		frame := NewClip(sheet.FitBounds.Expand(sheet.FitBounds.LongSide() / 20).Corners())
		for _, current := range b.rays {
			length := current.origin.Sub(frame.Bounds.Center()).Length() + frame.Bounds.LongSide()
			b.clips = append(current.clips, frame)
			b.Add(current.style, NewPolyline(current.origin, current.origin.Add(current.direction.Scale(length))), Identity)
		}
		sheet.Shapes, sheet.Bounds = b.shapes, CalculateBounds(b.shapes).Union(sheet.FitBounds)
		b.drawing.Sheets = append(b.drawing.Sheets, sheet)
	}
	b.shapes, b.rays, b.clips = nil, nil, nil
}

// Finish returns the drawing, or a failure if it has no sheet.
func (b *Builder) Finish() (*Drawing, error) {
	switch {
	case b.isFull():
		return nil, b.Err()
	case len(b.drawing.Sheets) == 0 && len(b.skippedCounts) > 0:
		return nil, failure.New(failure.GeometryNotSupported, "drawing holds only unsupported objects: %v", b.skippedCounts)
	case len(b.drawing.Sheets) == 0:
		return nil, failure.New(failure.NoGeometry, "drawing has no shape")
	}
	isListed := map[*Layer]bool{}
	for _, sheet := range b.drawing.Sheets {
		for _, shape := range sheet.Shapes {
			if layer := shape.Style.Layer; !isListed[layer] {
				isListed[layer], b.drawing.Layers = true, append(b.drawing.Layers, layer)
			}
		}
	}
	collator := collate.New(language.Und, collate.Numeric)
	slices.SortStableFunc(b.drawing.Layers, func(left, right *Layer) int { return collator.CompareString(left.Name, right.Name) })
	b.drawing.Warnings = DescribeSkipped(b.skippedCounts)
	return &b.drawing, nil
}

// DescribeSkipped returns a warning for the count of each singular noun.
func DescribeSkipped(counts map[string]int) warning.List {
	var warnings warning.List
	for _, noun := range slices.Sorted(maps.Keys(counts)) {
		if counts[noun] > 0 {
			warnings.Add(warning.EntityUnsupported, "Left out %s.", warning.FormatCount(counts[noun], noun, noun+"s"))
		}
	}
	return warnings
}
