package threemf

import (
	"cmp"
	"encoding/hex"
	"strings"

	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

// consumeProperties turns a property group into a palette, and reports whether element is one.
func (p *partParser) consumeProperties(element *xmltree.Element) bool {
	var palette []scene.Color
	switch element.Name() {
	case "basematerials", "colorgroup":
		for _, entry := range element.Children() {
			palette = append(palette, parseColor(cmp.Or(entry.Attribute("displaycolor"), entry.Attribute("color"))))
		}
	case "texture2d":
		p.textures[p.readIndex(element, "id")] = element
	case "texture2dgroup":
		palette = p.sampleTexture(element)
	case "multiproperties":
		// Of the layers, the first is shown. readIndex reads the first number of a list.
		for _, entry := range element.Children() {
			palette = append(palette, p.getPaletteColor(p.readIndex(element, "pids"), p.readIndex(entry, "pindices")))
		}
	case "compositematerials":
		for range element.Children() {
			palette = append(palette, p.getPaletteColor(p.readIndex(element, "matid"), p.readIndex(element, "matindices")))
		}
	default:
		return false
	}
	p.palettes[p.readIndex(element, "id")] = palette
	return true
}

func (p *partParser) getPaletteColor(propertyID, index int) scene.Color {
	if palette := p.palettes[propertyID]; index >= 0 && index < len(palette) {
		return palette[index]
	}
	return scene.DefaultColor
}

func (p *partParser) sampleTexture(group *xmltree.Element) []scene.Color {
	data, _ := p.readEntry(p.textures[p.readIndex(group, "texid")].Attribute("path")) // LoadBytes warns about no data.
	image := p.textureLoader.LoadBytes(data)
	if image == nil {
		return nil
	}
	var palette []scene.Color
	for _, entry := range group.Children() {
		palette = append(palette, image.SampleColor(texture.Coordinate{U: p.readFloat(entry, "u"), V: 1 - p.readFloat(entry, "v")}))
	}
	return palette
}

// parseColor reads "#RRGGBB" or "#RRGGBBAA". Exporters that ignore the alpha channel write zero to it.
func parseColor(text string) scene.Color {
	channels, err := hex.DecodeString(strings.TrimPrefix(strings.TrimSpace(text), "#") + "FF")
	if err != nil || len(channels) < 4 {
		return scene.DefaultColor
	}
	return scene.Color{R: channels[0], G: channels[1], B: channels[2], A: cmp.Or(channels[3], 255)}
}
