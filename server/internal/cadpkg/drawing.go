package cadpkg

import (
	"context"
	"fmt"
	"io"
	"math"

	"cutaway/server/internal/cadpkg/svg"
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/tiling"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/scene"
)

// Numbers of grid steps along the long side.
const (
	// minSheetStepCount keeps a sheet sharp at several hundred times its fitted size.
	minSheetStepCount = 1 << 19
	minTileStepCount  = 1 << 15
	// maxTileStepCount keeps coordinates exact in the float32 arithmetic of a phone's renderer.
	maxTileStepCount = 1 << 21
)

// maxTileCount keeps a package within the 10,000 entries that the app accepts.
const maxTileCount = 9900

// SheetGeometry holds the fields that a drawing's sheet has and a PDF page lacks. Lengths are in sheet units.
type SheetGeometry struct {
	// Kind is "model" or "layout".
	Kind               string     `json:"kind"`
	MillimetresPerUnit float64    `json:"millimetresPerUnit"`
	UnitAssumed        bool       `json:"unitAssumed"`
	Precision          float64    `json:"precision"`
	Bounds             [4]float64 `json:"bounds"`
	FitBounds          [4]float64 `json:"fitBounds"`
	Viewports          []Viewport `json:"viewports"`
	Tiles              []Tile     `json:"tiles"`
}

// Viewport is a region of a layout in which one model unit is Scale sheet units long.
type Viewport struct {
	Outline [][2]float64 `json:"outline"`
	Scale   float64      `json:"scale"`
}

// Tile describes one SVG entry. A parent precedes its children.
type Tile struct {
	Path         string     `json:"path"`
	ParentIndex  *int       `json:"parentIndex"`
	Bounds       [4]float64 `json:"bounds"`
	Origin       [2]float64 `json:"origin"`
	Step         float64    `json:"step"`
	Tolerance    float64    `json:"tolerance"`
	PointCount   int        `json:"pointCount"`
	ElementCount int        `json:"elementCount"`
}

// WriteDrawing writes the package of a drawing and returns its manifest.
func WriteDrawing(ctx context.Context, writer io.Writer, source *drawing.Drawing, options Options) (*Manifest, error) {
	manifest := describeDrawing(source, options)
	layerIndices := map[*drawing.Layer]int{}
	for index, layer := range source.Layers {
		layerIndices[layer] = index
	}
	var entries []Entry
	for sheetIndex, sheet := range source.Sheets {
		roots, err := tiling.Build(ctx, sheet)
		if err != nil {
			return nil, err
		}
		encoder := sheetEncoder{
			sheetIndex: sheetIndex, sheetSide: sheet.FitBounds.LongSide(), layerIndices: layerIndices, geometry: describeSheet(sheet),
		}
		for _, root := range roots {
			encoder.addTile(root, nil)
		}
		if entries = append(entries, encoder.entries...); len(entries) > maxTileCount {
			return nil, failure.New(failure.ModelTooLarge, "tile count %d exceeds %d", len(entries), maxTileCount)
		}
		manifest.Sheets = append(manifest.Sheets, Sheet{Name: sheet.Name, Path: encoder.entries[0].Name, SheetGeometry: encoder.geometry})
	}
	return manifest, writeArchive(writer, manifest, options.ThumbnailPNG, entries)
}

// describeDrawing returns the manifest without its sheets. Its unit and bounding box are those of the first sheet.
func describeDrawing(source *drawing.Drawing, options Options) *Manifest {
	first := source.Sheets[0]
	unit := scene.Millimetre
	if first.Unit == scene.Inch || first.Unit == scene.Foot {
		unit = scene.Inch
	} else if first.Unit >= scene.Metre {
		unit = scene.Metre
	}
	manifest := newManifest(Dimension2D, unit, options)
	manifest.UnitAssumed = first.UnitAssumed
	minimum, maximum := first.Bounds.Min.Scale(float64(first.Unit/unit)), first.Bounds.Max.Scale(float64(first.Unit/unit))
	manifest.BBox = [6]float64{minimum.X, minimum.Y, 0, maximum.X, maximum.Y, 0}
	manifest.Warnings = append(manifest.Warnings, source.Warnings...)
	for _, layer := range source.Layers {
		described := Layer{Name: layer.Name, Visible: layer.Visible}
		if !layer.Color.IsForeground {
			described.Color = svg.FormatColor(layer.Color)
		}
		manifest.Layers = append(manifest.Layers, described)
	}
	return manifest
}

func describeSheet(sheet drawing.Sheet) *SheetGeometry {
	geometry := &SheetGeometry{
		Kind:               "model",
		MillimetresPerUnit: float64(sheet.Unit),
		UnitAssumed:        sheet.UnitAssumed,
		Precision:          roundStep(sheet.FitBounds.LongSide() / minSheetStepCount),
		Bounds:             convertRect(sheet.Bounds),
		FitBounds:          convertRect(sheet.FitBounds),
		Viewports:          []Viewport{},
	}
	if sheet.IsLayout {
		geometry.Kind = "layout"
	}
	for _, viewport := range sheet.Viewports {
		described := Viewport{Scale: viewport.Scale}
		for _, point := range viewport.Outline {
			described.Outline = append(described.Outline, [2]float64{point.X, point.Y})
		}
		geometry.Viewports = append(geometry.Viewports, described)
	}
	return geometry
}

// sheetEncoder lists the tiles of one sheet in geometry, and their files in entries.
type sheetEncoder struct {
	sheetIndex   int
	sheetSide    float64
	layerIndices map[*drawing.Layer]int
	geometry     *SheetGeometry
	entries      []Entry
}

func (e *sheetEncoder) addTile(tile *tiling.Tile, parentIndex *int) {
	index := len(e.entries)
	path := fmt.Sprintf("tiles/%d-%d.svg", e.sheetIndex, index)
	if index == 0 {
		path = fmt.Sprintf("sheets/%d.svg", e.sheetIndex)
	}
	step := e.chooseStep(tile)
	origin := drawing.Point{X: math.Floor(tile.Bounds.Min.X/step) * step, Y: math.Ceil(tile.Bounds.Max.Y/step) * step}
	file := svg.File{Tile: tile, Origin: origin, Step: step, SheetSide: e.sheetSide, LayerIndices: e.layerIndices}
	e.entries = append(e.entries, Entry{Name: path, Write: file.Write})
	e.geometry.Tiles = append(e.geometry.Tiles, Tile{
		Path:         path,
		ParentIndex:  parentIndex,
		Bounds:       convertRect(tile.Bounds),
		Origin:       [2]float64{origin.X, origin.Y},
		Step:         step,
		Tolerance:    tile.Tolerance,
		PointCount:   tile.CountPoints(),
		ElementCount: len(tile.Batches),
	})
	for _, child := range tile.Children {
		e.addTile(child, &index)
	}
}

func (e *sheetEncoder) chooseStep(tile *tiling.Tile) float64 {
	side := max(tile.Bounds.LongSide(), e.geometry.Precision)
	step := roundStep(side / minTileStepCount)
	if tile.Tolerance == 0 {
		step = min(step, e.geometry.Precision)
	}
	return max(step, roundStep(side/maxTileStepCount))
}

// roundStep rounds down to 1, 2 or 5 times a power of ten, so that round coordinates stay exact.
func roundStep(step float64) float64 {
	power := math.Pow10(int(math.Floor(math.Log10(step))))
	for _, multiple := range []float64{5, 2} {
		if multiple*power <= step {
			return multiple * power
		}
	}
	return power
}

func convertRect(rect drawing.Rect) [4]float64 {
	return [4]float64{rect.Min.X, rect.Min.Y, rect.Max.X, rect.Max.Y}
}
