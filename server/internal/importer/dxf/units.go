package dxf

import (
	"cmp"
	"strings"

	"cutaway/server/internal/scene"
)

// insertionUnits holds the unit of each value of $INSUNITS.
var insertionUnits = map[int]scene.Unit{
	1: scene.Inch, 2: scene.Foot, 3: 5280 * scene.Foot, 4: scene.Millimetre, 5: scene.Centimetre, 6: scene.Metre,
	7: 1000 * scene.Metre, 8: scene.Inch / 1e6, 9: scene.Inch / 1000, 10: 3 * scene.Foot, 12: 1e-6, 13: 1e-3,
	14: 100, 21: scene.Metre * 1200 / 3937,
}

// dimensionTextCounts is the evidence that a drawing's dimensions give about its unit.
type dimensionTextCounts struct{ totalCount, inchMarkCount int }

func (p *pen) countDimensionText(text string) {
	if p.isInDimension {
		p.dimensionTexts.totalCount++
		if strings.Contains(text, `"`) && !strings.Contains(text, "°") {
			p.dimensionTexts.inchMarkCount++
		}
	}
}

func (d *document) getDeclaredUnit() scene.Unit {
	return insertionUnits[int(d.getVariable("$INSUNITS", 0))]
}

// chooseModelUnit distrusts the header where it often holds only a template's default: inches in a drawing that never
// writes a length in inches, and any other unit in a drawing that does.
func (d *document) chooseModelUnit(texts dimensionTextCounts) (unit scene.Unit, isAssumed bool) {
	const engineeringFormat, fractionalFormat = 3, 5
	declared, lengthFormat := d.getDeclaredUnit(), d.getVariable("$LUNITS", 2)
	showsInches := lengthFormat >= engineeringFormat && lengthFormat <= fractionalFormat || 2*texts.inchMarkCount > texts.totalCount
	switch {
	case declared == scene.Inch:
		return declared, !showsInches
	case showsInches && declared != scene.Foot:
		return scene.Inch, true
	default:
		return cmp.Or(declared, scene.Millimetre), declared == scene.UnitUnknown
	}
}

// choosePaperUnit returns the plotted length of one unit of a layout.
func (d *document) choosePaperUnit(plotSettings record) (unit scene.Unit, isAssumed bool) {
	const inchPlotUnit, minScale, maxScale = 0, 1e-6, 1e6
	scale := plotSettings.getFloat(142) / plotSettings.getFloat(143)
	hasPageSetup := plotSettings.getFloat(44) > 0 && scale > minScale && scale < maxScale
	switch {
	case !hasPageSetup && d.getVariable("$MEASUREMENT", 1) == 0:
		return scene.Inch, true
	case !hasPageSetup:
		return scene.Millimetre, true
	case plotSettings.getInt(72) == inchPlotUnit:
		return scene.Inch * scene.Unit(scale), false
	default:
		return scene.Unit(scale), false
	}
}
