// Package tiling divides a sheet into a tree of tiles, each of which is small enough for a phone to draw.
// A leaf has the full detail of its area. Every other tile is a simplified picture of its children.
package tiling

import (
	"context"
	"runtime"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/drawing"
)

// Budget bounds the content of a tile.
type Budget struct{ PointCount, BatchCount int }

// The app mounts at most 300,000 points and 1,500 elements. That holds the four tiles that meet at a corner together
// with a tile of outliers, so zooming in always reaches full detail.
var (
	RootBudget = Budget{PointCount: 150_000, BatchCount: 1000}
	TileBudget = Budget{PointCount: 60_000, BatchCount: 295}
)

const (
	maxDepth = 16
	// overlapFraction is the overlap of neighbouring tiles, relative to their parent's size. It hides the anti-aliased
	// seam in a fill that they share.
	overlapFraction = 1.0 / 2048
)

// Tile is a node of the tree.
type Tile struct {
	Bounds  drawing.Rect
	Batches []Batch
	// Tolerance is the size of the detail that was left out. It is 0 for full detail.
	Tolerance float64
	Children  []*Tile
}

// Build returns the root of the main content of sheet, followed by the root of its outliers if it has any.
// Keeping those apart leaves the main content its coordinate precision.
func Build(ctx context.Context, sheet drawing.Sheet) ([]*Tile, error) {
	mainArea := sheet.FitBounds.Expand(sheet.FitBounds.LongSide() / 2)
	var mainShapes, outliers []*drawing.Shape
	for _, shape := range sheet.Shapes {
		if mainArea.Contains(shape.Bounds) {
			mainShapes = append(mainShapes, shape)
		} else {
			outliers = append(outliers, shape)
		}
	}
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	roots := []*Tile{buildTile(ctx, &group, mainShapes, RootBudget, 0)}
	if len(outliers) > 0 {
		roots = append(roots, buildTile(ctx, &group, outliers, TileBudget, 0))
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return roots, nil
}

// buildTile returns the subtree of shapes. The batches of simplified tiles are complete once group has finished.
func buildTile(ctx context.Context, group *errgroup.Group, shapes []*drawing.Shape, budget Budget, depth int) *Tile {
	tile := &Tile{Bounds: drawing.CalculateBounds(shapes)}
	if countPoints(shapes) <= budget.PointCount {
		if tile.Batches = mergeInPaintOrder(shapes, tile.Bounds); len(tile.Batches) <= budget.BatchCount {
			return tile
		}
	}
	group.Go(func() error {
		if err := ctx.Err(); err != nil {
			return err
		}
		simplified, tolerance := Simplify(shapes, tile.Bounds.LongSide()*minToleranceFraction, budget.PointCount)
		tile.Batches, tile.Tolerance = mergeWithinLimit(simplified, tile.Bounds, budget.BatchCount), tolerance
		return nil
	})
	if depth < maxDepth && ctx.Err() == nil {
		for _, part := range splitShapes(shapes, tile.Bounds) {
			tile.Children = append(tile.Children, buildTile(ctx, group, part, TileBudget, depth+1))
		}
	}
	return tile
}

// splitShapes cuts shapes into the non-empty cells of bounds. It returns nothing where that does not reduce them, as
// with a stack of coincident shapes.
func splitShapes(shapes []*drawing.Shape, bounds drawing.Rect) [][]*drawing.Shape {
	var parts [][]*drawing.Shape
	pointCount, unreducedCount := countPoints(shapes), 0
	overlap := bounds.LongSide() * overlapFraction
	for _, cell := range splitRect(bounds.Expand(overlap)) {
		exactClip, overlappingClip := drawing.NewClip(cell.Corners()), drawing.NewClip(cell.Expand(overlap).Corners())
		var part []*drawing.Shape
		for _, shape := range shapes {
			clip := overlappingClip
			// An overlap would show as a darker stripe in a transparent shape.
			if shape.Style.Transparency > 0 {
				clip = exactClip
			}
			if inside := clip.Apply(shape); inside != nil {
				part = append(part, inside)
			}
		}
		if len(part) > 0 {
			parts = append(parts, part)
		}
		if countPoints(part) > pointCount*9/10 {
			unreducedCount++
		}
	}
	if unreducedCount > 1 {
		return nil
	}
	return parts
}

// splitRect returns the quarters of rect, or the halves of an elongated one.
func splitRect(rect drawing.Rect) []drawing.Rect {
	center, size := rect.Center(), rect.Size()
	first, second := rect, rect
	switch {
	case size.X > 2*size.Y:
		first.Max.X, second.Min.X = center.X, center.X
	case size.Y > 2*size.X:
		first.Max.Y, second.Min.Y = center.Y, center.Y
	default:
		var quarters []drawing.Rect
		for _, corner := range rect.Corners() {
			quarters = append(quarters, drawing.NewRect(corner, center))
		}
		return quarters
	}
	return []drawing.Rect{first, second}
}

// CountPoints returns the number of points in the tile itself, control points included.
func (t *Tile) CountPoints() int {
	pointCount := 0
	for _, batch := range t.Batches {
		pointCount += countPoints(batch.Shapes)
	}
	return pointCount
}

func countPoints(shapes []*drawing.Shape) int {
	pointCount := 0
	for _, shape := range shapes {
		pointCount += len(shape.Path.Points)
	}
	return pointCount
}
