package thumbnail

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/tiling"
)

// Lengths are in pixels.
const (
	sheetMargin    = 12
	sheetTolerance = 0.4
	// A line of weight w millimetres is minLineWidth + w*lineWidthPerWeight wide.
	minLineWidth       = 1
	lineWidthPerWeight = 2
	maxSheetPointCount = 150_000
)

// Colours are moved into this range of luma, in which they stand out from both a dark and a light background.
const (
	minLuma = 120
	maxLuma = 140
	// areaOpacity keeps lines visible over fills of the same luma.
	areaOpacity = 0.55
)

// RenderSheet draws the visible layers of the main content of sheet.
func RenderSheet(sheet drawing.Sheet) image.Image {
	size, center := sheet.FitBounds.Size(), sheet.FitBounds.Center()
	scale := min((Width-2*sheetMargin)/size.X, (Height-2*sheetMargin)/size.Y)
	flip := drawing.Affine{XAxis: drawing.Point{X: scale}, YAxis: drawing.Point{Y: -scale}}
	camera := drawing.Identity.Translate(Width/2, Height/2).Multiply(flip).Translate(-center.X, -center.Y)

	var shapes []*drawing.Shape
	for _, shape := range sheet.Shapes {
		if shape.Style.Layer.Visible && sheet.FitBounds.Contains(shape.Bounds) {
			shapes = append(shapes, shape)
		}
	}
	shapes, _ = tiling.Simplify(shapes, sheetTolerance/scale, maxSheetPointCount)
	target := sheetCanvas{picture: image.NewRGBA(image.Rect(0, 0, Width, Height))}
	for _, shape := range shapes {
		target.setStyle(shape.Style)
		path := shape.Path.Transform(camera)
		if shape.Style.Paint != drawing.Stroke {
			target.fillPolygons(path)
			continue
		}
		for line := range path.Segments() {
			target.strokeLine(line.Points[0], line.End(), minLineWidth+shape.Style.Weight*lineWidthPerWeight)
		}
	}
	return target.picture
}

type sheetCanvas struct {
	picture    *image.RGBA
	rasterizer vector.Rasterizer
	// color is opaque, or transparent to erase.
	color   color.RGBA
	opacity float64
}

func (c *sheetCanvas) setStyle(style *drawing.Style) {
	c.color, c.opacity = adaptColor(style.Color), 1-float64(style.Transparency)/255
	if style.Paint == drawing.Mask || style.Paint == drawing.Area && style.Color == drawing.NewColor(0xFFFFFF) {
		c.color = color.RGBA{}
	} else if style.Paint == drawing.Area && !style.Color.IsForeground {
		c.opacity *= areaOpacity
	}
}

func adaptColor(source drawing.Color) color.RGBA {
	if source.IsForeground {
		return color.RGBA{R: 134, G: 142, B: 154, A: 255}
	}
	luma := 0.2126*float64(source.R) + 0.7152*float64(source.G) + 0.0722*float64(source.B)
	adapt := func(channel uint8) uint8 {
		if luma < minLuma {
			return uint8(255 - float64(255-channel)*(255-minLuma)/(255-luma))
		}
		return uint8(float64(channel) * min(1, maxLuma/luma))
	}
	return color.RGBA{R: adapt(source.R), G: adapt(source.G), B: adapt(source.B), A: 255}
}

func (c *sheetCanvas) blendPixel(x, y int, coverage float64) {
	if coverage <= 0 || !image.Pt(x, y).In(c.picture.Rect) {
		return
	}
	pixel, weight := c.picture.Pix[c.picture.PixOffset(x, y):], int(coverage*c.opacity*256)
	for index, channel := range [4]uint8{c.color.R, c.color.G, c.color.B, c.color.A} {
		pixel[index] = uint8((int(pixel[index])*(256-weight) + int(channel)*weight) >> 8)
	}
}

// strokeLine covers, in each column of a shallow line or each row of a steep one, the pixels that the line crosses.
func (c *sheetCanvas) strokeLine(start, end drawing.Point, width float64) {
	isSteep := math.Abs(end.Y-start.Y) > math.Abs(end.X-start.X)
	if isSteep {
		start, end = drawing.Point{X: start.Y, Y: start.X}, drawing.Point{X: end.Y, Y: end.X}
	}
	if start.X > end.X {
		start, end = end, start
	}
	slope := (end.Y - start.Y) / max(end.X-start.X, 1e-9)
	halfHeight := width / 2 * math.Sqrt(1+slope*slope)
	left, right := start.X-width/4, end.X+width/4
	for column := math.Floor(left); column < right; column++ {
		middle := start.Y + (column+0.5-start.X)*slope
		for row := math.Floor(middle - halfHeight); row < middle+halfHeight; row++ {
			coverage := (min(column+1, right) - max(column, left)) * (min(row+1, middle+halfHeight) - max(row, middle-halfHeight))
			if isSteep {
				c.blendPixel(int(row), int(column), coverage)
			} else {
				c.blendPixel(int(column), int(row), coverage)
			}
		}
	}
}

func (c *sheetCanvas) fillPolygons(path *drawing.Path) {
	bounds := path.CalculateBounds(drawing.Identity)
	left, top := int(bounds.Min.X), int(bounds.Min.Y)
	c.rasterizer.Reset(int(bounds.Max.X)+1-left, int(bounds.Max.Y)+1-top)
	c.rasterizer.DrawOp = draw.Src
	for contour := range path.Transform(drawing.Identity.Translate(-float64(left), -float64(top))).Contours() {
		c.rasterizer.MoveTo(float32(contour.Points[0].X), float32(contour.Points[0].Y))
		for _, point := range contour.Points[1:] {
			c.rasterizer.LineTo(float32(point.X), float32(point.Y))
		}
		c.rasterizer.ClosePath()
	}
	mask := image.NewAlpha(c.rasterizer.Bounds())
	c.rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
	for offset, alpha := range mask.Pix {
		if alpha > 0 {
			c.blendPixel(left+offset%mask.Stride, top+offset/mask.Stride, float64(alpha)/255)
		}
	}
}
