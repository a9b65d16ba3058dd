package tiling_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/drawingtest"
	"cutaway/server/internal/drawing/tiling"
)

var (
	stroke     = drawing.Style{Layer: &drawing.Layer{Visible: true}}
	unitSquare = drawing.NewPolygon(drawing.Rect{}.Expand(0.5).Corners()...)
)

func buildRoots(t *testing.T, draw func(builder *drawing.Builder)) []*tiling.Tile {
	var builder drawing.Builder
	draw(&builder)
	builder.FinishSheet(drawing.Sheet{})
	built, err := builder.Finish()
	require.NoError(t, err)
	roots, err := tiling.Build(t.Context(), built.Sheets[0])
	require.NoError(t, err)
	return roots
}

func listDescendants(tile *tiling.Tile) []*tiling.Tile {
	var descendants []*tiling.Tile
	for _, child := range tile.Children {
		descendants = append(append(descendants, child), listDescendants(child)...)
	}
	return descendants
}

func requireWithinBudget(t *testing.T, budget tiling.Budget, tile *tiling.Tile) {
	require.NotEmpty(t, tile.Batches)
	require.LessOrEqual(t, tile.CountPoints(), budget.PointCount)
	require.LessOrEqual(t, len(tile.Batches), budget.BatchCount)
}

func TestLargeSheet(t *testing.T) {
	const squareCount = 70_000
	random := rand.New(rand.NewPCG(1, 1))
	root := buildRoots(t, func(builder *drawing.Builder) {
		for range squareCount {
			builder.Add(stroke, unitSquare, drawing.Identity.Translate(random.Float64()*1000, random.Float64()*1000))
		}
	})[0]

	t.Run("keeps every tile within its budget", func(t *testing.T) {
		requireWithinBudget(t, tiling.RootBudget, root)
		for _, tile := range listDescendants(root) {
			requireWithinBudget(t, tiling.TileBudget, tile)
		}
	})
	t.Run("keeps every line in its leaves", func(t *testing.T) {
		length := 0.0
		for _, tile := range listDescendants(root) {
			if tile.Tolerance == 0 {
				length += drawingtest.MeasureLength(tile.Batches[0].Shapes...)
			}
		}
		assert.InEpsilon(t, 4*squareCount, length, 0.01)
	})
}

func TestCoincidentFillsInThousandsOfColoursStayWithinBudget(t *testing.T) {
	root := buildRoots(t, func(builder *drawing.Builder) {
		for index := range 3000 {
			builder.Add(drawing.Style{Layer: stroke.Layer, Color: drawing.NewColor(index), Paint: drawing.Area}, unitSquare, drawing.Identity)
		}
	})[0]

	requireWithinBudget(t, tiling.RootBudget, root)
}

func TestMergingKeepsLinesOnTheirSideOfAMask(t *testing.T) {
	root := buildRoots(t, func(builder *drawing.Builder) {
		for index := range 10 {
			for _, paint := range []drawing.Paint{drawing.Stroke, drawing.Mask, drawing.Stroke} {
				builder.Add(stroke.WithPaint(paint), unitSquare, drawing.Identity.Translate(float64(3*index), 0))
			}
		}
	})[0]

	var actual []drawing.Paint
	for _, batch := range root.Batches {
		actual = append(actual, batch.Style.Paint)
	}
	assert.Equal(t, []drawing.Paint{drawing.Stroke, drawing.Mask, drawing.Stroke}, actual)
}

func TestOutliersGetTheirOwnRoot(t *testing.T) {
	roots := buildRoots(t, func(builder *drawing.Builder) {
		for _, x := range []float64{0, 1, 2, 1e9} {
			builder.Add(stroke, unitSquare, drawing.Identity.Translate(x, 0))
		}
	})

	require.Len(t, roots, 2)
	assert.InDelta(t, 3, roots[0].Bounds.LongSide(), 1e-9)
}
