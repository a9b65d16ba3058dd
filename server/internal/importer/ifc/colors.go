package ifc

import (
	"regexp"
	"strings"

	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

const minOpacity = 0.2

var (
	glassPattern = regexp.MustCompile(`(?i)\b(glass?|glazing|glazed|verre|vidrio|vetro)\b`)
	glassColor   = scene.Color{R: 170, G: 205, B: 225, A: 100}

	colorsByType = map[string]scene.Color{
		"IFCWALL":   {R: 232, G: 228, B: 220, A: 255},
		"IFCSLAB":   {R: 186, G: 184, B: 180, A: 255},
		"IFCROOF":   {R: 150, G: 92, B: 76, A: 255},
		"IFCDOOR":   {R: 176, G: 132, B: 90, A: 255},
		"IFCSITE":   {R: 150, G: 176, B: 128, A: 255},
		"IFCWINDOW": glassColor,
	}
)

// selectDefaultColor returns the colour for the geometry of object that has no style, or nil.
func (m *model) selectDefaultColor(object part21.Entity) *scene.Color {
	typeName := strings.TrimSuffix(object.Type(), "STANDARDCASE")
	if typeName == "IFCPLATE" && glassPattern.MatchString(m.getName(object, "")+" "+m.formatMaterial(object)) {
		return new(glassColor)
	}
	if color, found := colorsByType[typeName]; found {
		return &color
	}
	return nil
}
