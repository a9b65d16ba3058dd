// Package partinfo picks the facts that identify a part out of the many attributes that CAD systems attach to it.
package partinfo

import (
	"strings"
	"unicode"

	"cutaway/server/internal/scene"
)

// fields lists the spellings of each fact in order of preference, as lower-case letters only.
var fields = []struct {
	name      string
	spellings []string
}{
	{"Part number", []string{"partnumber", "partno", "dbpartno", "documentnumber", "ptcwmnumber"}},
	{"Description", []string{"description", "dbpartdesc", "nomenclature", "title"}},
	{"Revision", []string{"revision", "rev", "dbpartrev", "ptcwmrevision"}},
	{"Material", []string{"material", "cadmaterial", "nxmaterial", "ptcmaterialname"}},
}

// SelectProperties returns the part number, description, revision and material among attributes, under those names.
func SelectProperties(attributes []scene.Property) []scene.Property {
	valuesBySpelling := make(map[string]string, len(attributes))
	for _, attribute := range attributes {
		if value := strings.TrimSpace(attribute.Value); value != "" {
			valuesBySpelling[strings.Map(foldLetter, attribute.Name)] = value
		}
	}
	var selected []scene.Property
	for _, field := range fields {
		for _, spelling := range field.spellings {
			if value, found := valuesBySpelling[spelling]; found {
				selected = append(selected, scene.Property{Name: field.name, Value: value})
				break
			}
		}
	}
	return selected
}

func foldLetter(character rune) rune {
	if !unicode.IsLetter(character) {
		return -1
	}
	return unicode.ToLower(character)
}
