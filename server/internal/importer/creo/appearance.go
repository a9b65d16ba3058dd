package creo

import (
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/importer/partinfo"
	"cutaway/server/internal/scene"
)

const (
	// wholeModelID is the owner of a colour or a parameter that applies to the model itself.
	wholeModelID = -1

	hiddenLayerOperation = 3
	featureItemType      = 3
	quiltItemType        = 57
	bodyItemType         = 98

	// placeholderMaterial is the material of a part that has none assigned.
	placeholderMaterial = "PTC_SYSTEM_MTRL_PROPS"
)

// readColors returns the colours of the model, and of its faces, quilts and bodies, keyed by ID.
func readColors(model *psb.Node) map[int]*scene.Color {
	table := model.Find("colors", "color_tab").Children()
	colors := map[int]*scene.Color{}
	for _, element := range model.Find("colors", "element_colors").Children() {
		// The first index is that of the outside of a face.
		if index := element.GetInt("color_inds"); index >= 0 && index < len(table) {
			channels := table[index].GetVector("color_rgb")
			colors[element.GetInt("element_id")] = new(scene.NewColor(channels.X, channels.Y, channels.Z, 1-table[index].GetNumber("transmission")))
		}
	}
	return colors
}

type modelItem struct{ itemType, id int }

// readHiddenItems returns the items on hidden layers. Hiding a single item puts it on such a layer too.
func readHiddenItems(model *psb.Node) map[modelItem]bool {
	isHidden := map[modelItem]bool{}
	for _, layer := range model.Find("layers").Children() {
		ids, itemTypes := layer.GetNumbers("ids"), layer.GetNumbers("types")
		if layer.GetInt("operation") != hiddenLayerOperation || len(ids) != len(itemTypes) {
			continue
		}
		for index, id := range ids {
			isHidden[modelItem{int(itemTypes[index]), int(id)}] = true
		}
	}
	return isHidden
}

func readProperties(model *psb.Node) []scene.Property {
	var attributes []scene.Property
	addAttribute := func(name, value string) {
		if value != placeholderMaterial {
			attributes = append(attributes, scene.Property{Name: name, Value: value})
		}
	}
	for _, parameter := range model.Find("attributes").Children() {
		if parameter.GetInt("ref_id") == wholeModelID {
			addAttribute(parameter.GetText("name"), parameter.GetText("value", "value"))
		}
	}
	addAttribute("Material", model.GetText("current_material"))
	return partinfo.SelectProperties(attributes)
}
