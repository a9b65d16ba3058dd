// Package svg writes a tile of a sheet in the subset of SVG that docs/package-format.md specifies.
package svg

import (
	"fmt"
	"io"
	"math"
	"strconv"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/tiling"
)

const (
	// pictureSide is the long side, in pixels, at which a stock viewer shows a file.
	pictureSide = 2048
	// plotSide is the long side, in millimetres, of the paper for which a stock viewer gets its stroke widths.
	plotSide = 594
	// minWeight is the plotted width, in millimetres, of a line of weight 0.
	minWeight = 0.18
)

var paintNames = [...]string{drawing.Stroke: "stroke", drawing.Ink: "ink", drawing.Area: "area", drawing.Mask: "mask"}

// File is a tile on an integer grid, whose point (i, j) is at (Origin.X + i*Step, Origin.Y - j*Step) on the sheet.
type File struct {
	Tile   *tiling.Tile
	Origin drawing.Point
	Step   float64
	// SheetSide is the long side of the sheet's main content.
	SheetSide    float64
	LayerIndices map[*drawing.Layer]int
}

// FormatColor returns color as an SVG paint.
func FormatColor(color drawing.Color) string {
	if color.IsForeground {
		return "currentColor"
	}
	return fmt.Sprintf("#%02x%02x%02x", color.R, color.G, color.B)
}

// Write writes one line per element. No text of the source file reaches the output.
func (f File) Write(writer io.Writer) error {
	width, height := f.quantize(drawing.Point{X: f.Tile.Bounds.Max.X, Y: f.Tile.Bounds.Min.Y})
	margin := max(width, height)/100 + 1
	width, height = width+2*margin, height+2*margin
	text := fmt.Appendf(nil, `<svg xmlns="http://www.w3.org/2000/svg" width="%d" height="%d" viewBox="%d %d %d %d"`,
		width*pictureSide/max(width, height), height*pictureSide/max(width, height), -margin, -margin, width, height)
	text = append(text, ` fill="none" stroke-linecap="round" stroke-linejoin="round">`+"\n"...)
	for _, batch := range f.Tile.Batches {
		text = append(f.appendAttributes(append(text, "<path"...), batch.Style), ` d="`...)
		text = append(f.appendPathData(text, batch.Shapes), "\"/>\n"...)
		if _, err := writer.Write(text); err != nil {
			return err
		}
		text = text[:0]
	}
	_, err := writer.Write(append(text, "</svg>\n"...))
	return err
}

func (f File) appendAttributes(text []byte, style *drawing.Style) []byte {
	text = fmt.Appendf(text, ` data-layer="%d" data-paint="%s"`, f.LayerIndices[style.Layer], paintNames[style.Paint])
	property := "fill"
	if style.Paint == drawing.Stroke {
		property = "stroke"
		strokeWidth := math.Ceil(max(style.Weight, minWeight) / plotSide * f.SheetSide / f.Step)
		text = fmt.Appendf(text, ` data-weight="%.2f" stroke-width="%.0f"`, style.Weight, strokeWidth)
	}
	text = fmt.Appendf(text, ` %s="%s"`, property, FormatColor(style.Color))
	if style.Transparency > 0 {
		text = fmt.Appendf(text, ` %s-opacity="%.2f"`, property, 1-float64(style.Transparency)/math.MaxUint8)
	}
	if !style.Layer.Visible {
		text = append(text, ` display="none"`...)
	}
	return text
}

// appendPathData writes one absolute move, and then relative commands, each with its letter.
func (f File) appendPathData(text []byte, shapes []*drawing.Shape) []byte {
	firstOffset := len(text)
	var currentX, currentY, startX, startY int64
	for _, shape := range shapes {
		points := shape.Path.Points
		for _, verb := range shape.Path.Verbs {
			text = append(text, "mlqcz"[verb])
			x, y := startX, startY
			for index, point := range points[:verb.CountPoints()] {
				x, y = f.quantize(shape.Transform.TransformPoint(point))
				text = appendNumber(appendNumber(text, x-currentX, index > 0), y-currentY, true)
			}
			points, currentX, currentY = points[verb.CountPoints():], x, y
			if verb == drawing.Move {
				startX, startY = x, y
			}
		}
	}
	text[firstOffset] = 'M'
	return text
}

func (f File) quantize(point drawing.Point) (x, y int64) {
	return int64(math.Floor((point.X-f.Origin.X)/f.Step + 0.5)), int64(math.Floor((f.Origin.Y-point.Y)/f.Step + 0.5))
}

func appendNumber(text []byte, value int64, followsNumber bool) []byte {
	if followsNumber && value >= 0 {
		text = append(text, ' ')
	}
	return strconv.AppendInt(text, value, 10)
}
