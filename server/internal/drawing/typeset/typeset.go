// Package typeset draws text as glyph outlines. Lengths are in multiples of the height of a capital letter, which is
// what CAD programs call the text height.
package typeset

import (
	"os"
	"sync"
	"unicode"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"

	"cutaway/server/internal/drawing"
)

const (
	// emSize is the size at which outlines are loaded, in the 26.6 fixed-point units of package sfnt.
	emSize = fixed.Int26_6(1 << 14)
	// DescenderDepth is the distance from the baseline to the bottom of a "g".
	DescenderDepth = 0.3
	narrowWidth    = 0.82
	italicSlant    = 0.21
	// The height of an em of a fallback font, for a TrueType font and for a stroke font.
	fallbackEmHeight       = 1.36
	strokeFallbackEmHeight = 1.05
)

// capitalHeights holds the height of "H" in ems.
var capitalHeights = [...]float64{sans: 0.716, serif: 0.662, monospace: 0.659}

// substitutes replaces characters that the Liberation fonts lack by ones that look the same.
var substitutes = map[rune]rune{'⌀': 'Ø', '∅': 'Ø', '\t': ' '}

// Typesetter caches fonts and glyphs. It is not safe for concurrent use.
type Typesetter struct {
	fallbackLoaders []func() *sfnt.Font
	faces           map[Font]*sfnt.Font
	glyphs          map[glyphKey]*glyph
	buffer          sfnt.Buffer
}

type glyphKey struct {
	font      Font
	character rune
}

type glyph struct {
	outline   *drawing.Path
	advance   float64
	isMissing bool
}

// New returns a Typesetter. The font files at fallbackPaths are read when a character needs them.
func New(fallbackPaths []string) *Typesetter {
	typesetter := &Typesetter{faces: map[Font]*sfnt.Font{}, glyphs: map[glyphKey]*glyph{}}
	for _, path := range fallbackPaths {
		typesetter.fallbackLoaders = append(typesetter.fallbackLoaders, sync.OnceValue(func() *sfnt.Font {
			// Without the file there is no face, and Draw reports the characters that needed it.
			data, _ := os.ReadFile(path)
			face, _ := sfnt.Parse(data)
			return face
		}))
	}
	return typesetter
}

// Measure returns the width of a line of text.
func (t *Typesetter) Measure(textFont Font, text string) float64 {
	width := 0.0
	for _, character := range text {
		width += t.getGlyph(textFont, character).advance
	}
	return width
}

// Draw adds a line of text whose baseline starts at the origin of frame.
func (t *Typesetter) Draw(builder *drawing.Builder, style drawing.Style, textFont Font, text string, frame drawing.Affine) {
	for _, character := range text {
		current := t.getGlyph(textFont, character)
		if current.isMissing {
			builder.CountSkipped("unknown text character")
		}
		builder.Add(style.WithPaint(drawing.Ink), current.outline, frame)
		frame = frame.Translate(current.advance, 0)
	}
}

func (t *Typesetter) getGlyph(textFont Font, character rune) *glyph {
	key := glyphKey{textFont, character}
	cached := t.glyphs[key]
	if cached == nil {
		cached = t.findGlyph(textFont, character)
		t.glyphs[key] = cached
	}
	return cached
}

func (t *Typesetter) findGlyph(textFont Font, character rune) *glyph {
	if textFont.isToleranceFont && character >= 'a' && character <= 'z' {
		character = toleranceFontLetters[character-'a']
	}
	if substitute, found := substitutes[character]; found {
		character = substitute
	}
	if unicode.In(character, unicode.Cc, unicode.Cf) {
		return &glyph{outline: &drawing.Path{}}
	}
	if symbol := buildSymbol(character); symbol != nil {
		return symbol
	}
	emHeight := 1 / capitalHeights[textFont.family]
	emWidth := emHeight
	if textFont.isNarrow {
		emWidth *= narrowWidth
	}
	if found := t.loadGlyph(t.getFace(textFont), character, emWidth, emHeight, textFont.IsItalic); found != nil {
		return found
	}
	emHeight = fallbackEmHeight
	if textFont.isStrokeFont {
		emHeight = strokeFallbackEmHeight
	}
	for _, loadFace := range t.fallbackLoaders {
		if found := t.loadGlyph(loadFace(), character, emHeight, emHeight, textFont.IsItalic); found != nil {
			return found
		}
	}
	return &glyph{outline: &drawing.Path{}, advance: 1, isMissing: true}
}

func (t *Typesetter) getFace(textFont Font) *sfnt.Font {
	if t.faces[textFont] == nil {
		files := regularFiles
		if textFont.IsBold {
			files = boldFiles
		}
		t.faces[textFont], _ = sfnt.Parse(files[textFont.family]) // The embedded files are valid.
	}
	return t.faces[textFont]
}

// loadGlyph returns nil if face is nil or lacks character.
func (t *Typesetter) loadGlyph(face *sfnt.Font, character rune, emWidth, emHeight float64, isItalic bool) *glyph {
	if face == nil {
		return nil
	}
	index, err := face.GlyphIndex(&t.buffer, character)
	if index == 0 || err != nil {
		return nil
	}
	advance, advanceErr := face.GlyphAdvance(&t.buffer, index, emSize, font.HintingNone)
	segments, err := face.LoadGlyph(&t.buffer, index, emSize, nil)
	if advanceErr != nil || err != nil {
		return nil
	}
	// The Y axis of package sfnt points down.
	transform := drawing.Affine{XAxis: drawing.Point{X: emWidth / float64(emSize)}, YAxis: drawing.Point{Y: -emHeight / float64(emSize)}}
	if isItalic {
		transform.YAxis.X = transform.YAxis.Y * italicSlant
	}
	return &glyph{outline: orientOutline(convertOutline(segments).Transform(transform)), advance: float64(advance) * transform.XAxis.X}
}

func convertOutline(segments sfnt.Segments) *drawing.Path {
	verbs := [...]drawing.Verb{
		sfnt.SegmentOpMoveTo: drawing.Move, sfnt.SegmentOpLineTo: drawing.Line,
		sfnt.SegmentOpQuadTo: drawing.Quadratic, sfnt.SegmentOpCubeTo: drawing.Cubic,
	}
	outline := &drawing.Path{}
	for _, segment := range segments {
		verb := verbs[segment.Op]
		if verb == drawing.Move {
			outline.Close()
		}
		var points []drawing.Point
		for _, argument := range segment.Args[:verb.CountPoints()] {
			points = append(points, drawing.Point{X: float64(argument.X), Y: float64(argument.Y)})
		}
		outline.AppendVerb(verb, points...)
	}
	outline.Close()
	return outline
}

// orientOutline makes outer contours run counter-clockwise. They do in PostScript fonts, but not in TrueType fonts.
func orientOutline(outline *drawing.Path) *drawing.Path {
	area := 0.0
	for contour := range outline.Contours() {
		area += drawing.CalculateArea(contour.Points)
	}
	if area < 0 {
		return outline.Reverse()
	}
	return outline
}
