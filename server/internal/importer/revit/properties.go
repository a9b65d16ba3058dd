package revit

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// typeFields are the fields in which the element classes name their type.
var typeFields = []string{
	"m_masterSymbolId", "m_WallAttributesId", "m_floorAttributesId", "m_ceilingAttributesId", "m_roofAttributesId",
	"m_typeId", "m_idType", "m_stairsRailingAttrId", "m_stairsAttrId", "m_buildingPadTypeId",
}

// namesByClass names the elements that have no type.
var namesByClass = map[string]string{
	"ExtrusionElem": "Extrusion", "BlendElem": "Blend", "RevolutionElem": "Revolve", "SweepElem": "Sweep",
	"SweptBlendElem": "Swept Blend", "FormElem": "Form", "FreeFormElement": "Free Form", "FamilyGeomCombination": "Joined Solid",
	"ImportInstance": "Import", "Text3dElem": "Model Text", "SiteSurface": "Surface", "DirectShape": "Shape",
	"StairsRun": "Run", "StairsLanding": "Landing",
}

type parameterDefinition struct {
	caption  string
	isLength bool
}

// builtInParameters is keyed by the BuiltInParameter values of the Revit API. Files do not store their captions.
var builtInParameters = map[store.ID]parameterDefinition{
	-1001203: {"Mark", false},
	-1001405: {"Type Mark", false},
	-1010103: {"Description", false},
	-1010106: {"Comments", false},
	-1010108: {"Manufacturer", false},
	-1010109: {"Model", false},
	-1001105: {"Unconnected Height", true},
	-1001108: {"Base Offset", true},
	-1001300: {"Height", true},
	-1001301: {"Width", true},
	-1001302: {"Thickness", true},
}

type elementType struct {
	familyName, name string
	properties       []scene.Property
}

// describer names elements and lists their properties.
type describer struct {
	document        *store.Document
	unit            scene.Unit
	typesByID       map[store.ID]elementType
	definitionsByID map[store.ID]parameterDefinition
}

func newDescriber(document *store.Document, unit scene.Unit) describer {
	definitionsByID := map[store.ID]parameterDefinition{}
	for _, id := range document.ListElements("ParamElem") {
		definition := document.ReadElement(id).Get("m_pParamDef")
		definitionsByID[id] = parameterDefinition{caption: definition.Get("m_caption").Text(), isLength: isLengthDefinition(definition)}
	}
	return describer{document: document, unit: unit, typesByID: map[store.ID]elementType{}, definitionsByID: definitionsByID}
}

func (d describer) describeElement(id store.ID, element store.Value, categoryName string) (name string, properties []scene.Property) {
	found := d.findType(element)
	name = cmp.Or(found.name, found.familyName, namesByClass[element.GetClassName()], categoryName, "Element")
	if found.familyName != "" && found.familyName != name {
		name = found.familyName + ": " + name
	}
	general := slices.DeleteFunc([]scene.Property{
		{Name: "Category", Value: categoryName},
		{Name: "Family", Value: found.familyName},
		{Name: "Type", Value: found.name},
		{Name: "Element ID", Value: strconv.FormatInt(int64(id), 10)},
	}, func(property scene.Property) bool { return property.Value == "" })
	return name, slices.Concat(general, d.listParameters(element, "Instance parameters"), found.properties)
}

func (d describer) findType(element store.Value) elementType {
	index := slices.IndexFunc(typeFields, func(fieldName string) bool { return element.Get(fieldName).ID() > store.NoID })
	if index < 0 {
		return elementType{}
	}
	id := element.Get(typeFields[index]).ID()
	found, isKnown := d.typesByID[id]
	if !isKnown {
		found = d.readType(d.document.ReadElement(id))
		d.typesByID[id] = found
	}
	return found
}

func (d describer) readType(symbol store.Value) elementType {
	// Each curtain panel and mullion has an unnamed type of its own, derived from the named one.
	master := d.document.ReadElement(symbol.Get("m_masterId").ID())
	return elementType{
		familyName: d.document.ReadElement(symbol.Get("m_familyId").ID()).Get("m_name").Text(),
		name:       strings.TrimSpace(cmp.Or(symbol.Get("m_symbolInfo", "m_name").Text(), master.Get("m_symbolInfo", "m_name").Text())),
		properties: d.listParameters(symbol, "Type parameters"),
	}
}

// listParameters returns the text parameters and the non-zero lengths of an element.
func (d describer) listParameters(element store.Value, group string) []scene.Property {
	var properties []scene.Property
	for _, parameters := range []store.Value{
		element.Get("m_pParamValueSetAString", "m_paramSet"), element.Get("m_pParamValueSetDouble", "m_paramSet"),
		element.Get("m_pInstParams", "m_params"), element.Get("m_pParams", "m_params"),
	} {
		for _, parameter := range parameters.Items {
			id, value := parameter.Get("m_paramId").ID(), parameter.Get("m_value")
			definition := cmp.Or(builtInParameters[id], d.definitionsByID[id])
			text := strings.TrimSpace(cmp.Or(value.Text(), parameter.Get("m_str").Text()))
			if definition.isLength && value.Float() != 0 {
				text = formatLength(value.Float(), d.unit)
			}
			if definition.caption != "" && text != "" {
				properties = append(properties, scene.Property{Group: group, Name: definition.caption, Value: text})
			}
		}
	}
	slices.SortStableFunc(properties, func(left, right scene.Property) int { return strings.Compare(left.Name, right.Name) })
	return slices.Compact(properties)
}
