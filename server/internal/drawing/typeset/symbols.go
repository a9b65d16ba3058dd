package typeset

import (
	"math"
	"slices"

	"cutaway/server/internal/drawing"
)

const (
	symbolStrokeWidth = 0.08
	symbolAdvance     = 1.5
)

// symbol is a drafting symbol that no font here has. Its coordinates are relative to its centre.
type symbol struct {
	// polylines hold X, Y pairs.
	polylines   [][]float64
	circleRadii []float64
	// hasDome adds the upper half of a circle.
	hasDome bool
}

// symbols holds the geometric tolerance and hole symbols of ISO 1101 and ASME Y14.5.
var symbols = map[rune]symbol{
	'⏤': {polylines: [][]float64{{-.6, 0, .6, 0}}},
	'⏥': {polylines: [][]float64{{-.65, -.35, .3, -.35, .65, .35, -.3, .35, -.65, -.35}}},
	'◯': {circleRadii: []float64{.5}},
	'⌭': {circleRadii: []float64{.33}, polylines: [][]float64{{-.65, -.5, -.1, .5}, {.1, -.5, .65, .5}}},
	'⌒': {hasDome: true},
	'⌓': {hasDome: true, polylines: [][]float64{{-.6, -.3, .6, -.3}}},
	'∠': {polylines: [][]float64{{.5, .4, -.6, -.4, .6, -.4}}},
	'⟂': {polylines: [][]float64{{-.6, -.5, .6, -.5}, {0, -.5, 0, .5}}},
	'⫽': {polylines: [][]float64{{-.5, -.5, 0, .5}, {0, -.5, .5, .5}}},
	'⌖': {circleRadii: []float64{.35}, polylines: [][]float64{{-.6, 0, .6, 0}, {0, -.6, 0, .6}}},
	'◎': {circleRadii: []float64{.28, .52}},
	'⌯': {polylines: [][]float64{{-.6, 0, .6, 0}, {-.35, .3, .35, .3}, {-.35, -.3, .35, -.3}}},
	'↗': {polylines: [][]float64{{-.3, -.5, .3, .5}, {-.05, .25, .3, .5, .27, .07}}},
	'⌰': {polylines: [][]float64{{0, .5, -.6, -.5, 0, -.5, .6, .5}, {-.35, .25, 0, .5, -.03, .07}, {.25, .25, .6, .5, .57, .07}}},
	'Ⓜ': {circleRadii: []float64{.6}, polylines: [][]float64{{-.27, -.3, -.27, .3, 0, -.1, .27, .3, .27, -.3}}},
	'Ⓛ': {circleRadii: []float64{.6}, polylines: [][]float64{{-.17, .33, -.17, -.3, .25, -.3}}},
	'Ⓟ': {circleRadii: []float64{.6}, polylines: [][]float64{{-.17, -.35, -.17, .3, .13, .3, .23, .2, .23, .07, .13, -.03, -.17, -.03}}},
	'Ⓢ': {circleRadii: []float64{.6}, polylines: [][]float64{{.2, .3, -.1, .3, -.2, .15, -.1, 0, .1, 0, .2, -.15, .1, -.3, -.2, -.3}}},
	'⌴': {polylines: [][]float64{{-.55, .4, -.55, -.45, .55, -.45, .55, .4}}},
	'⌵': {polylines: [][]float64{{-.6, .3, 0, -.4, .6, .3}}},
	'↧': {polylines: [][]float64{{-.45, .5, .45, .5}, {0, .5, 0, -.45}, {-.3, -.05, 0, -.45, .3, -.05}}},
	'℄': {polylines: [][]float64{{0, .6, 0, -.6, .5, -.6}, {.3, .3, -.2, .3, -.35, .15, -.35, -.15, -.2, -.3, .3, -.3}}},
}

// toleranceFontLetters holds what "a" to "z" stand for in a tolerance font.
var toleranceFontLetters = []rune("∠⟂⏥⌓◯⫽⌭↗⌯⌖⌒ⓁⓂ⌀□Ⓟ℄◎Ⓢ⌰⌴⌵↧►∠")

// buildSymbol returns nil if character is not a drafting symbol.
func buildSymbol(character rune) *glyph {
	definition, found := symbols[character]
	if !found {
		return nil
	}
	centerLines := &drawing.Path{}
	for _, coordinates := range definition.polylines {
		var points []drawing.Point
		for pair := range slices.Chunk(coordinates, 2) {
			points = append(points, drawing.Point{X: pair[0], Y: pair[1]})
		}
		centerLines.Append(drawing.NewPolyline(points...))
	}
	for _, radius := range definition.circleRadii {
		centerLines.Append(drawing.NewCircle(drawing.Point{}, radius))
	}
	if definition.hasDome {
		centerLines.Append(drawing.NewArc(drawing.NewFrame(drawing.Point{Y: -.3}, drawing.Point{X: .6}), 0, math.Pi))
	}
	var band drawing.Band
	band.Append(centerLines, symbolStrokeWidth, symbolStrokeWidth)
	return &glyph{outline: band.Finish().Transform(drawing.Identity.Translate(symbolAdvance/2, 0.5)), advance: symbolAdvance}
}
