package ifc

import (
	"cmp"
	"strings"

	"cutaway/server/internal/importer/part21"
)

var (
	prefixFactors = map[string]float64{"": 1, "KILO": 1e3, "DECI": 1e-1, "CENTI": 1e-2, "MILLI": 1e-3, "MICRO": 1e-6}
	symbolsByName = map[string]string{
		"KILO": "k", "MEGA": "M", "DECI": "d", "CENTI": "c", "MILLI": "m", "MICRO": "µ",
		"METRE": "m", "SQUARE_METRE": "m²", "CUBIC_METRE": "m³", "GRAM": "g", "SECOND": "s", "RADIAN": "rad", "WATT": "W",
		"VOLT": "V", "AMPERE": "A", "NEWTON": "N", "PASCAL": "Pa", "HERTZ": "Hz", "KELVIN": "K", "DEGREE_CELSIUS": "°C",
		"DEGREE": "°", "INCH": "in", "FOOT": "ft", "SQUARE FOOT": "ft²", "CUBIC FOOT": "ft³", "POUND": "lb",
	}
)

// units holds the project's default units.
type units struct {
	metresPerLengthUnit float64
	// symbolsByQuantity has keys such as "LENGTH" and "AREA".
	symbolsByQuantity map[string]string
}

func readUnits(file *part21.File) units {
	const unitsParameter = 8
	projectUnits := units{metresPerLengthUnit: 1, symbolsByQuantity: map[string]string{}}
	for project := range file.All("IFCPROJECT") {
		for unit := range project.Follow(unitsParameter).FollowAll(0) {
			quantity := strings.TrimSuffix(unit.At(1).Enum(), "UNIT")
			projectUnits.symbolsByQuantity[quantity] = formatUnit(unit)
			if quantity == "LENGTH" {
				projectUnits.metresPerLengthUnit = cmp.Or(readSIFactor(unit, maxChainLength), 1)
			}
		}
	}
	projectUnits.symbolsByQuantity["WEIGHT"] = projectUnits.symbolsByQuantity["MASS"]
	return projectUnits
}

func readSIFactor(unit part21.Entity, remainingDepth int) float64 {
	if unit.Type() != "IFCCONVERSIONBASEDUNIT" || remainingDepth == 0 {
		return prefixFactors[unit.At(2).Enum()]
	}
	return unit.Follow(3).At(0).Float() * readSIFactor(unit.Follow(3).Follow(1), remainingDepth-1)
}

// formatUnit returns the symbol of a named unit, or "".
func formatUnit(unit part21.Entity) string {
	if symbol := symbolsByName[unit.At(3).Enum()]; symbol != "" {
		return symbolsByName[unit.At(2).Enum()] + symbol
	}
	return symbolsByName[strings.ToUpper(unit.At(2).Text())]
}

// findSymbol returns the default unit of a measure or quantity type, such as IFCPOSITIVELENGTHMEASURE, or "".
func (u units) findSymbol(typeName string) string {
	for _, prefix := range []string{"IFC", "POSITIVE", "NONNEGATIVE", "QUANTITY"} {
		typeName = strings.TrimPrefix(typeName, prefix)
	}
	return u.symbolsByQuantity[strings.TrimSuffix(typeName, "MEASURE")]
}
