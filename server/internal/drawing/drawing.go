// Package drawing defines the neutral 2D document that the drawing importers fill, and the geometry that they share.
//
// A document is flat. Blocks, line types, hatch patterns, text and clipping are resolved to shapes as they are added
// to a Builder. Coordinates are the source's own, with Y up.
package drawing

import (
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// Drawing is an imported 2D document.
type Drawing struct {
	// Sheets has at least one element, and no sheet is empty.
	Sheets []Sheet
	// Layers lists the layers that hold shapes, by name.
	Layers   []*Layer
	Warnings warning.List
}

// Sheet is a model space or a paper layout.
type Sheet struct {
	Name     string
	IsLayout bool
	// Unit is the length of one coordinate unit: in the real world for a model, and on paper for a layout.
	Unit scene.Unit
	// UnitAssumed is true when the file declares no unit, or one that cannot be trusted.
	UnitAssumed bool
	Viewports   []Viewport
	// Shapes are in paint order.
	Shapes []*Shape
	// Bounds contains every shape.
	Bounds Rect
	// FitBounds contains the main content, without hidden layers and far-away outliers.
	FitBounds Rect
}

// Viewport is a region of a layout that shows the model.
type Viewport struct {
	Outline []Point
	// Scale is the length in layout units of one model unit.
	Scale float64
}

// Layer is a named set of shapes that the user can hide.
type Layer struct {
	Name    string
	Color   Color
	Visible bool
}

// Color is an sRGB colour, or the foreground colour, which is black on paper and white on a dark screen.
type Color struct {
	R, G, B      uint8
	IsForeground bool
}

// Foreground is the colour that contrasts with the background.
var Foreground = Color{IsForeground: true}

// NewColor returns the colour 0xRRGGBB. Higher bits are ignored.
func NewColor(rgb int) Color { return Color{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb)} }

// ToSurfaceColor returns the colour of a 3D surface that is drawn in c.
func (c Color) ToSurfaceColor() scene.Color {
	if c.IsForeground {
		return scene.DefaultColor
	}
	return scene.Color{R: c.R, G: c.G, B: c.B, A: 255}
}

// Paint is the way in which a path is drawn. All but Stroke fill it by the nonzero rule.
type Paint uint8

// The paints.
const (
	Stroke Paint = iota
	// Ink is a fill that must stay as readable as a line: text, arrowheads and wide polylines.
	Ink
	// Area is a fill that other shapes are drawn over.
	Area
	// Mask is a fill in the background colour.
	Mask
)

// Style is the appearance of a shape. A Builder gives equal styles the same address.
type Style struct {
	Layer *Layer
	// Weight is the plotted width of a stroke in millimetres.
	Weight float64
	Color  Color
	Paint  Paint
	// Transparency is 0 for opaque, and 255 for invisible.
	Transparency uint8
}

// WithPaint returns s for another paint.
func (s Style) WithPaint(paint Paint) Style {
	s.Paint = paint
	return s
}

// Shape is a placed path. Once transformed, the outer contours of a fill run counter-clockwise and its holes
// clockwise, so that overlapping fills can be merged into one path.
type Shape struct {
	Style *Style
	// Path may be shared between shapes, as a glyph's is.
	Path      *Path
	Transform Affine
	// Bounds contains the transformed points, control points included.
	Bounds Rect
}

// NewShape returns the shape of a path in sheet coordinates.
func NewShape(style *Style, path *Path) *Shape {
	return &Shape{Style: style, Path: path, Transform: Identity, Bounds: path.CalculateBounds(Identity)}
}
