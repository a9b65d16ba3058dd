package revit

import (
	"slices"

	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// minOpacity keeps clear glass visible.
const minOpacity = 0.2

// style is what a graphics style says about the nodes that name it.
type style struct {
	category category
	// color is that of the style's material, or nil.
	color    *scene.Color
	isHidden bool
}

type styleTable struct {
	stylesByID       map[store.ID]style
	colorsByMaterial map[store.ID]*scene.Color
}

func readStyles(document *store.Document) styleTable {
	table := styleTable{stylesByID: map[store.ID]style{}, colorsByMaterial: map[store.ID]*scene.Color{}}
	for _, id := range document.ListElements("MaterialElem") {
		if material := document.ReadElement(id).Get("m_pMaterial"); !material.IsNull() {
			table.colorsByMaterial[id] = new(readMaterialColor(material))
		}
	}
	for _, id := range document.ListElements("GStyleElem") {
		element := document.ReadElement(id)
		categoryID := element.Get("m_categoryId").ID()
		entry := style{
			category: findCategory(document, categoryID),
			color:    table.colorsByMaterial[element.Get("m_pGStyle", "m_materialElemId").ID()],
			isHidden: slices.Contains(hiddenCategoryIDs, categoryID),
		}
		if entry.color == nil && slices.Contains(glazingCategoryIDs, categoryID) {
			entry.color = &glassColor
		}
		table.stylesByID[id] = entry
	}
	return table
}

// readMaterialColor reads the shading colour, which is packed as 0x00BBGGRR.
func readMaterialColor(material store.Value) scene.Color {
	packed := material.Get("m_color").Int()
	color := scene.NewColor(0, 0, 0, max(1-material.Get("m_transparency").Float(), minOpacity))
	color.R, color.G, color.B = uint8(packed), uint8(packed>>8), uint8(packed>>16)
	return color
}

// findCategory returns a built-in category, or the one above a subcategory that the author defined.
func findCategory(document *store.Document, id store.ID) category {
	if id > store.NoID {
		id = document.ReadElement(id).Get("m_pCategory", "m_parentCategoryId").ID()
	}
	return categoriesByID[id]
}
