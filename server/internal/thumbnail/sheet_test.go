package thumbnail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/thumbnail"
)

func TestSheetShowsFillsButNotWhatIsMaskedOrHidden(t *testing.T) {
	var builder drawing.Builder
	shown := drawing.Style{Layer: &drawing.Layer{Visible: true}, Color: drawing.Foreground, Paint: drawing.Area}
	builder.Add(shown, drawing.NewCircle(drawing.Point{}, 10), drawing.Identity)
	builder.Add(shown.WithPaint(drawing.Mask), drawing.NewCircle(drawing.Point{}, 2), drawing.Identity)
	builder.Add(drawing.Style{Layer: &drawing.Layer{}, Paint: drawing.Area}, drawing.NewCircle(drawing.Point{}, 1), drawing.Identity)
	builder.FinishSheet(drawing.Sheet{})
	built, err := builder.Finish()
	require.NoError(t, err)

	picture := thumbnail.RenderSheet(built.Sheets[0])

	_, _, _, centerAlpha := picture.At(thumbnail.Width/2, thumbnail.Height/2).RGBA()
	_, _, _, ringAlpha := picture.At(thumbnail.Width/2, thumbnail.Height/4).RGBA()
	assert.Equal(t, []uint32{0, 0xFFFF}, []uint32{centerAlpha, ringAlpha})
}
