package revit

import (
	"math"
	"strconv"
	"strings"

	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

const (
	// Until Revit 2020 quantities and units are numbered. Units 3 to 6 are the forms of feet and inches.
	legacyLengthQuantity    = 0
	legacyFirstImperialUnit = 3
	legacyLastImperialUnit  = 6
	lengthQuantityPrefix    = "autodesk.spec.aec:length"
)

// readDisplayUnit returns the unit for the author's system of lengths. Coordinates are always in feet.
func (m model) readDisplayUnit() scene.Unit {
	for _, id := range m.ListElements("UnitsElem") {
		element := m.ReadElement(id)
		if ownerID := element.Get("m_famId").ID(); (ownerID == m.familyID || ownerID == store.NoID) && isImperial(element.Get("m_units")) {
			return scene.Inch
		}
	}
	return scene.Millimetre
}

func isImperial(units store.Value) bool {
	for _, entry := range units.Get("m_formatOptionsMap").Items {
		if strings.HasPrefix(entry.Get("first").Text(), lengthQuantityPrefix) {
			unitName := strings.ToLower(entry.Get("second", "m_unitTypeId").Text())
			return strings.Contains(unitName, "feet") || strings.Contains(unitName, "inches")
		}
	}
	unit := units.Get("m_formatOptionsArr").GetItem(legacyLengthQuantity).Get("m_displayUnits").Int()
	return unit >= legacyFirstImperialUnit && unit <= legacyLastImperialUnit
}

func isLengthDefinition(definition store.Value) bool {
	if quantity := definition.Get("m_unitType"); !quantity.IsNull() {
		return quantity.Int() == legacyLengthQuantity
	}
	return strings.HasPrefix(definition.Get("m_specTypeId").Text(), lengthQuantityPrefix)
}

func formatLength(feet float64, unit scene.Unit) string {
	number := strconv.FormatFloat(math.Round(feet*float64(scene.Foot/unit)*100)/100, 'f', -1, 64)
	if unit == scene.Inch {
		return number + " in"
	}
	return number + " mm"
}
