package dxf

import (
	"math"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
)

// textFormat is the state that the inline codes of MTEXT change.
type textFormat struct {
	textStyle
	color    drawing.Color
	tracking float64
	// verticalAlignment places text that is smaller than its line: 0 at the bottom, 0.5 in the middle, 1 at the top.
	verticalAlignment                           float64
	hasUnderline, hasOverline, hasStrikethrough bool
	paragraph                                   paragraphFormat
}

// paragraphFormat has its lengths in multiples of the entity's text height.
type paragraphFormat struct {
	firstIndent, leftIndent, rightIndent float64
	tabStops                             []float64
	// alignment is 'l', 'c' or 'r', or any other value to follow the entity's attachment point.
	alignment byte
}

type spanKind uint8

const (
	wordSpan spanKind = iota
	// ideographSpan is one CJK character, around which a line may break.
	ideographSpan
	spaceSpan
	tabSpan
	// stackSpan is a fraction or a tolerance: text over lowerText.
	stackSpan
	paragraphEnd
	columnEnd
)

// textSpan is a piece of MTEXT in one format that is never split over lines.
type textSpan struct {
	kind            spanKind
	format          *textFormat
	text, lowerText string
	hasFractionBar  bool
	// x and width are set by the layout.
	x, width float64
}

// mtextParser splits MTEXT into spans.
type mtextParser struct {
	remaining    string
	format       *textFormat
	outerFormats []*textFormat
	spans        []textSpan
	resolveColor func(index int) drawing.Color
}

// parseMText returns the spans of content. The last one is a paragraphEnd.
func parseMText(content string, format textFormat, resolveColor func(index int) drawing.Color) []textSpan {
	p := mtextParser{remaining: replaceSpecialCharacters(content), format: &format, resolveColor: resolveColor}
	for p.remaining != "" {
		p.readSpan()
	}
	p.addSpan(paragraphEnd, "")
	return p.spans
}

func isIdeograph(character rune) bool {
	return character >= 0x2E80 && unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana)
}

func (p *mtextParser) addSpan(kind spanKind, text string) {
	p.spans = append(p.spans, textSpan{kind: kind, format: p.format, text: text})
}

func (p *mtextParser) readRune() rune {
	character, size := utf8.DecodeRuneInString(p.remaining)
	p.remaining = p.remaining[size:]
	return character
}

func (p *mtextParser) readSpan() {
	wordLength := strings.IndexFunc(p.remaining, func(character rune) bool {
		return strings.ContainsRune("\\{} \t\n", character) || isIdeograph(character)
	})
	if wordLength < 0 {
		wordLength = len(p.remaining)
	}
	if wordLength > 0 {
		p.addSpan(wordSpan, p.remaining[:wordLength])
		p.remaining = p.remaining[wordLength:]
		return
	}
	switch character := p.readRune(); character {
	case '\\':
		p.readCode()
	case '{':
		p.outerFormats = append(p.outerFormats, p.format)
	case '}':
		if last := len(p.outerFormats) - 1; last >= 0 {
			p.format, p.outerFormats = p.outerFormats[last], p.outerFormats[:last]
		}
	case ' ':
		p.addSpan(spaceSpan, " ")
	case '\t':
		p.addSpan(tabSpan, "")
	case '\n':
		p.addSpan(paragraphEnd, "")
	default:
		p.addSpan(ideographSpan, string(character))
	}
}

// readCode reads what follows a backslash.
func (p *mtextParser) readCode() {
	if p.remaining == "" {
		return
	}
	// Earlier spans keep the old format.
	p.format = new(*p.format)
	switch code := p.readRune(); code {
	case 'P', 'X':
		p.addSpan(paragraphEnd, "")
	case 'N':
		p.addSpan(columnEnd, "")
	case '~':
		p.addSpan(wordSpan, " ")
	case 'L', 'l':
		p.format.hasUnderline = code == 'L'
	case 'O', 'o':
		p.format.hasOverline = code == 'O'
	case 'K', 'k':
		p.format.hasStrikethrough = code == 'K'
	case 'A', 'C', 'c', 'F', 'f', 'H', 'p', 'Q', 'S', 'T', 'W':
		var argument string
		argument, p.remaining, _ = strings.Cut(p.remaining, ";")
		p.applyCode(code, argument)
	case '\\', '{', '}':
		p.addSpan(wordSpan, string(code))
	default:
		p.addSpan(wordSpan, `\`+string(code))
	}
}

func (p *mtextParser) applyCode(code rune, argument string) {
	digits, isRelative := strings.CutSuffix(strings.ToLower(argument), "x")
	number := parseNumber([]byte(digits))
	applySize := func(size *float64) {
		if isRelative {
			number *= *size
		}
		if number > 0 {
			*size = number
		}
	}
	switch code {
	case 'A':
		p.format.verticalAlignment = min(max(number, 0), 2) / 2
	case 'C':
		p.format.color = p.resolveColor(int(number))
	case 'c':
		reversed := drawing.NewColor(int(number))
		p.format.color = drawing.Color{R: reversed.B, G: reversed.G, B: reversed.R}
	case 'F', 'f':
		p.format.font = parseFont(argument)
	case 'H':
		applySize(&p.format.height)
	case 'W':
		applySize(&p.format.widthFactor)
	case 'T':
		applySize(&p.format.tracking)
	case 'Q':
		p.format.obliqueAngle = number * math.Pi / 180
	case 'p':
		p.format.paragraph.applyProperties(argument)
	case 'S':
		p.addStack(argument)
	}
}

// parseFont reads an argument such as "Arial|b1|i0|c0|p34".
func parseFont(argument string) typeset.Font {
	name, _, _ := strings.Cut(argument, "|")
	font := typeset.MatchFont(name)
	font.IsBold = font.IsBold || strings.Contains(argument, "|b1")
	font.IsItalic = font.IsItalic || strings.Contains(argument, "|i1")
	return font
}

func (p *mtextParser) addStack(argument string) {
	index := strings.IndexAny(argument, "^/#")
	if index < 0 {
		p.addSpan(wordSpan, argument)
		return
	}
	p.spans = append(p.spans, textSpan{
		kind: stackSpan, format: p.format, text: argument[:index], lowerText: argument[index+1:], hasFractionBar: argument[index] != '^',
	})
}

// applyProperties reads an argument such as "xi-3,l3,qc,t4,8". A value of "*" resets a property.
func (f *paragraphFormat) applyProperties(argument string) {
	properties, tabStops, hasTabStops := strings.Cut(strings.TrimPrefix(argument, "x"), "t")
	for property := range strings.SplitSeq(properties, ",") {
		if len(property) < 2 {
			continue
		}
		switch value := parseNumber([]byte(property[1:])); property[0] {
		case 'i':
			f.firstIndent = value
		case 'l':
			f.leftIndent = value
		case 'r':
			f.rightIndent = value
		case 'q':
			f.alignment = property[1]
		}
	}
	if hasTabStops {
		f.tabStops = nil
		for text := range strings.SplitSeq(tabStops, ",") {
			if position, err := strconv.ParseFloat(strings.TrimLeft(text, "cr"), 64); err == nil {
				f.tabStops = append(f.tabStops, position)
			}
		}
	}
}
