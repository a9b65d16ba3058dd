package tiling

import (
	"cmp"
	"slices"

	"cutaway/server/internal/drawing"
)

// gridSide is the number of cells along each side of the grid on which overlaps are detected.
const gridSide = 48

// Batch is the shapes that one SVG element draws.
type Batch struct {
	Style  *drawing.Style
	Shapes []*drawing.Shape
}

// gridCell holds the highest index of the batches that paint in a cell.
type gridCell struct{ topIndex, topCoveringIndex int }

// isCovering reports whether a style hides what lies below it. The order among lines and text is not noticeable.
func isCovering(style *drawing.Style) bool {
	return style.Paint == drawing.Area || style.Paint == drawing.Mask
}

// mergeInPaintOrder puts each shape in the earliest batch of its style that keeps its order with the fills and masks
// that it may overlap.
func mergeInPaintOrder(shapes []*drawing.Shape, bounds drawing.Rect) []Batch {
	var batches []Batch
	var grid [gridSide][gridSide]gridCell
	indicesByStyle := map[*drawing.Style][]int{}
	cellSize := cmp.Or(bounds.LongSide()/gridSide, 1)
	findCell := func(point drawing.Point) (column, row int) {
		offset := point.Sub(bounds.Min).Scale(1 / cellSize)
		return max(0, min(int(offset.X), gridSide-1)), max(0, min(int(offset.Y), gridSide-1))
	}
	for _, shape := range shapes {
		firstColumn, firstRow := findCell(shape.Bounds.Min)
		lastColumn, lastRow := findCell(shape.Bounds.Max)
		visitCells := func(visit func(cell *gridCell)) {
			for row := firstRow; row <= lastRow; row++ {
				for column := firstColumn; column <= lastColumn; column++ {
					visit(&grid[row][column])
				}
			}
		}
		covers, minIndex := isCovering(shape.Style), 0
		visitCells(func(cell *gridCell) {
			if minIndex = max(minIndex, cell.topCoveringIndex); covers {
				minIndex = max(minIndex, cell.topIndex)
			}
		})

		indices := indicesByStyle[shape.Style]
		position, _ := slices.BinarySearch(indices, minIndex)
		if position == len(indices) {
			indices, batches = append(indices, len(batches)), append(batches, Batch{Style: shape.Style})
			indicesByStyle[shape.Style] = indices
		}
		index := indices[position]
		batches[index].Shapes = append(batches[index].Shapes, shape)
		visitCells(func(cell *gridCell) {
			if cell.topIndex = max(cell.topIndex, index); covers {
				cell.topCoveringIndex = index
			}
		})
	}
	return batches
}

// mergeWithinLimit returns at most maxBatchCount batches. If the paint order needs more, it puts all fills below all
// lines. If there are more styles than that, it drops those with the fewest points.
func mergeWithinLimit(shapes []*drawing.Shape, bounds drawing.Rect, maxBatchCount int) []Batch {
	ordered := mergeInPaintOrder(shapes, bounds)
	if len(ordered) <= maxBatchCount {
		return ordered
	}
	var batches []Batch
	indicesByStyle := map[*drawing.Style]int{}
	for _, batch := range ordered {
		if index, found := indicesByStyle[batch.Style]; found {
			batches[index].Shapes = append(batches[index].Shapes, batch.Shapes...)
		} else {
			indicesByStyle[batch.Style], batches = len(batches), append(batches, batch)
		}
	}
	slices.SortStableFunc(batches, func(left, right Batch) int { return countPoints(right.Shapes) - countPoints(left.Shapes) })
	batches = batches[:min(len(batches), maxBatchCount)]
	paintRanks := [...]int{drawing.Area: 0, drawing.Mask: 1, drawing.Stroke: 2, drawing.Ink: 3}
	slices.SortStableFunc(batches, func(left, right Batch) int { return paintRanks[left.Style.Paint] - paintRanks[right.Style.Paint] })
	return batches
}
