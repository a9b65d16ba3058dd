package typeset

import (
	"path"
	"slices"
	"strings"

	"codeberg.org/go-fonts/liberation/liberationmonobold"
	"codeberg.org/go-fonts/liberation/liberationmonoregular"
	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-fonts/liberation/liberationserifbold"
	"codeberg.org/go-fonts/liberation/liberationserifregular"
)

type family uint8

const (
	sans family = iota
	serif
	monospace
)

// The Liberation fonts have the character widths of Arial, Times New Roman and Courier New.
var (
	regularFiles = [...][]byte{sans: liberationsansregular.TTF, serif: liberationserifregular.TTF, monospace: liberationmonoregular.TTF}
	boldFiles    = [...][]byte{sans: liberationsansbold.TTF, serif: liberationserifbold.TTF, monospace: liberationmonobold.TTF}
)

// Font is the substitute for a font that a drawing names. The zero value stands for Arial.
type Font struct {
	IsBold, IsItalic bool
	family           family
	isNarrow         bool
	// isStrokeFont is true for a CAD program's own fonts, whose CJK characters are only as tall as their capitals.
	isStrokeFont bool
	// isToleranceFont is true for the fonts whose lower-case letters are geometric tolerance symbols.
	isToleranceFont bool
}

// MatchFont returns the substitute for a font's family name or file name. Drawings do not embed their fonts.
func MatchFont(name string) Font {
	name = path.Base(strings.ToLower(strings.ReplaceAll(name, `\`, "/")))
	containsAny := func(parts ...string) bool {
		return slices.ContainsFunc(parts, func(part string) bool { return strings.Contains(name, part) })
	}
	font := Font{
		IsBold:          containsAny("bold", "black", "bd.", "bi.", "ariblk", "arialnb"),
		IsItalic:        containsAny("italic", "oblique", "bi.", "ariali", "timesi"),
		isNarrow:        containsAny("narrow", "cond", "arialn", "isocp", "gbenor", "gbeitc", "tssd", "simsun", "simhei", "simfang", "宋"),
		isStrokeFont:    strings.HasSuffix(name, ".shx"),
		isToleranceFont: containsAny("gdt"),
	}
	switch {
	case containsAny("cour", "consol", "monotxt", "monos", " mono"):
		font.family = monospace
	case containsAny("times", "georgia", "garamond", "cambria", "romant", "romanc", "serif") && !containsAny("sans"):
		font.family = serif
	}
	return font
}
