package thumbnail_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/scene/scenetest"
	"cutaway/server/internal/thumbnail"
)

func renderNodes(t *testing.T, roots ...*scene.Node) image.Image {
	model, err := optimize.Run(t.Context(), &scene.Scene{Roots: roots}, "Model")
	require.NoError(t, err)
	return thumbnail.RenderModel(model)
}

// newCentredCube returns a cube about the origin.
func newCentredCube(size float64, cubeColor scene.Color) *scene.Node {
	diagonal := geom.NewVec3(size, size, size)
	return &scene.Node{Mesh: scenetest.NewBox(diagonal), Color: &cubeColor, Transform: new(geom.NewTranslation(diagonal.Scale(-0.5)))}
}

func readCentrePixel(picture image.Image) color.RGBA {
	return picture.(*image.RGBA).RGBAAt(thumbnail.Width/2, thumbnail.Height/2)
}

// measureCoverage returns the bounds of the drawn pixels and the number that are partly transparent.
func measureCoverage(picture image.Image) (bounds image.Rectangle, partialCount int) {
	for y := range thumbnail.Height {
		for x := range thumbnail.Width {
			if _, _, _, alpha := picture.At(x, y).RGBA(); alpha > 0 {
				bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
				if alpha < 0xFFFF {
					partialCount++
				}
			}
		}
	}
	return bounds, partialCount
}

func TestTowerFillsTheHeightOfThePicture(t *testing.T) {
	bounds, _ := measureCoverage(renderNodes(t, &scene.Node{Mesh: scenetest.NewBox(geom.NewVec3(1, 1, 5))}))

	assert.InDelta(t, 0.92*thumbnail.Height, bounds.Dy(), 4)
	assert.Less(t, bounds.Dx(), bounds.Dy()/2)
}

func TestOutlineIsAntiAliased(t *testing.T) {
	_, partialCount := measureCoverage(renderNodes(t, newCentredCube(1, scene.DefaultColor)))

	assert.Greater(t, partialCount, 500)
}

func TestOpaquePartHidesWhatIsInside(t *testing.T) {
	pixel := readCentrePixel(renderNodes(t, newCentredCube(2, scene.Color{B: 255, A: 255}), newCentredCube(1, scene.Color{R: 255, A: 255})))

	assert.Greater(t, int(pixel.B), 4*int(pixel.R))
}

func TestGlassShowsWhatIsInside(t *testing.T) {
	pixel := readCentrePixel(renderNodes(t, newCentredCube(2, scene.Color{B: 255, A: 64}), newCentredCube(1, scene.Color{R: 255, A: 255})))

	assert.Greater(t, pixel.R, pixel.B)
}
