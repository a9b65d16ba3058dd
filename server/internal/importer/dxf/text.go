package dxf

import (
	"cmp"
	"math"
	"regexp"
	"strconv"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
)

// The horizontal alignments of TEXT.
const (
	alignLeft = iota
	alignCenter
	alignRight
	// alignBetween scales the text to fit between two points, and alignStretched changes only its width.
	alignBetween
	alignMiddle
	alignStretched
)

// The heights of rules above the baseline, in text heights.
const (
	underlineHeight     = -0.2
	strikethroughHeight = 0.45
	overlineHeight      = 1.2
)

// anchorHeights is indexed by vertical alignment: baseline, bottom, middle and top.
var anchorHeights = [...]float64{0, -typeset.DescenderDepth, 0.5, 1}

var (
	specialCharacterPattern = regexp.MustCompile(`%%([cdpCDP%]|\d{3})|\^[ IJM]`)
	ruleTogglePattern       = regexp.MustCompile(`%%[uokUOK]`)
	specialCharacters       = map[string]string{"%%c": "Ø", "%%d": "°", "%%p": "±", "%%%": "%", "^ ": "^", "^i": "\t", "^j": "\n"}
	ruleHeights             = map[string]float64{"%%u": underlineHeight, "%%k": strikethroughHeight, "%%o": overlineHeight}
)

// replaceSpecialCharacters resolves the %% codes of symbols and the ^ codes of control characters.
func replaceSpecialCharacters(text string) string {
	if !strings.ContainsAny(text, "%^") {
		return text
	}
	return specialCharacterPattern.ReplaceAllStringFunc(text, func(code string) string {
		if number, err := strconv.Atoi(code[2:]); err == nil {
			return string(rune(number))
		}
		return specialCharacters[strings.ToLower(code)]
	})
}

// drawText draws the single line of a TEXT, ATTRIB or ATTDEF.
func (p *pen) drawText(tags record, content string, verticalAlignment int) {
	const backwardFlag, upsideDownFlag = 2, 4
	style := p.doc.getTextStyle(tags)
	content = replaceSpecialCharacters(content)
	text := ruleTogglePattern.ReplaceAllString(content, "")
	width := p.typesetter.Measure(style.font, text)
	if width == 0 {
		return
	}
	height := cmp.Or(tags.getFloat(40), style.height, p.doc.getVariable("$TEXTSIZE", 1))
	scale := drawing.Point{X: height * cmp.Or(tags.getFloat(41), 1), Y: height}
	origin, direction := tags.getPoint(10), drawing.NewDirection(tags.getAngle(50))
	anchor := drawing.Point{Y: anchorHeights[verticalAlignment&3]}

	alignment, span := tags.getInt(72), tags.getPoint(11).Sub(origin)
	if (alignment == alignBetween || alignment == alignStretched) && tags.has(11) && span.Length() > 0 {
		factor := span.Length() / (width * scale.X)
		if direction, scale.X = span.Normalize(), scale.X*factor; alignment == alignBetween {
			scale.Y *= factor
		}
	} else if (alignment != alignLeft || verticalAlignment != 0) && tags.has(11) {
		origin = tags.getPoint(11)
	}
	switch alignment {
	case alignCenter:
		anchor.X = width / 2
	case alignRight:
		anchor.X = width
	case alignMiddle:
		anchor = drawing.Point{X: width / 2, Y: 0.5}
	}

	local := drawing.Affine{XAxis: drawing.Point{X: scale.X}, YAxis: drawing.Point{X: scale.Y * math.Tan(tags.getAngle(51)), Y: scale.Y}}
	placement := drawing.NewFrame(origin, direction)
	if tags.hasFlag(71, backwardFlag) {
		placement.XAxis = placement.XAxis.Scale(-1)
	}
	if tags.hasFlag(71, upsideDownFlag) {
		placement.YAxis = placement.YAxis.Scale(-1)
	}
	frame := p.projectPlane(tags.getObjectFrame(tags.getFloat(30))).Multiply(placement).Multiply(local).Translate(-anchor.X, -anchor.Y)
	p.typesetter.Draw(&p.builder, p.style, style.font, text, frame)
	if len(text) < len(content) {
		p.drawToggledRules(content, style.font, frame)
	}
	p.countDimensionText(text)
}

// drawToggledRules draws the rules that codes such as %%u turn on and off in content.
func (p *pen) drawToggledRules(content string, font typeset.Font, frame drawing.Affine) {
	measurePrefix := func(length int) float64 {
		return p.typesetter.Measure(font, ruleTogglePattern.ReplaceAllString(content[:length], ""))
	}
	for _, height := range []float64{underlineHeight, strikethroughHeight, overlineHeight} {
		var positions []float64
		for _, match := range ruleTogglePattern.FindAllStringIndex(content, -1) {
			if ruleHeights[strings.ToLower(content[match[0]:match[1]])] == height {
				positions = append(positions, measurePrefix(match[0]))
			}
		}
		for positions = append(positions, measurePrefix(len(content))); len(positions) >= 2; positions = positions[2:] {
			p.builder.Add(p.style, newRule(positions[0], positions[1], height), frame)
		}
	}
}

func newRule(startX, endX, y float64) *drawing.Path {
	return drawing.NewPolyline(drawing.Point{X: startX, Y: y}, drawing.Point{X: endX, Y: y})
}

func (p *pen) drawAttribute(tags record) {
	const invisibleFlag, constantFlag = 1, 2
	own, embeddedText := tags.sliceBefore(101), tags.sliceFrom(101)
	// A definition is a template. Its block shows it only if it is constant, and outside a block it shows its tag.
	isTemplate := p.entity.kind == "ATTDEF" && !own.hasFlag(70, constantFlag)
	switch {
	case own.hasFlag(70, invisibleFlag) || isTemplate && p.reference.layer != nil:
	case isTemplate:
		p.drawText(own, p.doc.getName(own, 2), own.getInt(74))
	case embeddedText.has(1):
		p.drawMText(embeddedText[1:], p.doc.getTextStyle(own))
	default:
		p.drawText(own, p.doc.decoder.decode(own.getText(1)), own.getInt(74))
	}
}
