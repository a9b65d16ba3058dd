package revit

import (
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// category is a branch of the model tree.
type category struct {
	name string
	// color applies to faces without a material. Nil is the scene's default.
	color *scene.Color
}

const otherCategoryName = "Other"

var (
	glassColor    = scene.Color{R: 150, G: 195, B: 220, A: 90}
	plasterColor  = scene.Color{R: 226, G: 222, B: 213, A: 255}
	concreteColor = scene.Color{R: 178, G: 178, B: 174, A: 255}
	roofColor     = scene.Color{R: 112, G: 116, B: 124, A: 255}
	timberColor   = scene.Color{R: 170, G: 138, B: 102, A: 255}
	steelColor    = scene.Color{R: 132, G: 142, B: 154, A: 255}
	plantColor    = scene.Color{R: 128, G: 158, B: 106, A: 255}
)

// glazingCategoryIDs are the glass subcategories of windows and doors.
var glazingCategoryIDs = []store.ID{-2000016, -2000031}

// hiddenCategoryIDs are the subcategories of wall layer planes and of light sources.
var hiddenCategoryIDs = []store.ID{-2000896, -2001121}

// categoriesByID is keyed by the BuiltInCategory values of the Revit API. Files do not store their names.
var categoriesByID = map[store.ID]category{
	-2000011: {"Walls", &plasterColor},
	-2000014: {"Windows", &glassColor},
	-2000023: {"Doors", &timberColor},
	-2000032: {"Floors", &concreteColor},
	-2000035: {"Roofs", &roofColor},
	-2000038: {"Ceilings", &plasterColor},
	-2000080: {"Furniture", &timberColor},
	-2000100: {"Columns", &plasterColor},
	-2000120: {"Stairs", &concreteColor},
	-2000126: {"Railings", &steelColor},
	-2000127: {"Railings", &steelColor},
	-2000151: {"Generic Models", nil},
	-2000170: {"Curtain Panels", &glassColor},
	-2000171: {"Curtain Wall Mullions", &steelColor},
	-2000180: {"Ramps", &concreteColor},
	-2000181: {"Wall Sweeps", &plasterColor},
	-2000196: {"Imports", nil},
	-2000946: {"Railings", &steelColor},
	-2000947: {"Railings", &steelColor},
	-2000948: {"Railings", &steelColor},
	-2000949: {"Railings", &steelColor},
	-2000952: {"Stairs", &steelColor},
	-2001000: {"Casework", &timberColor},
	-2001040: {"Electrical Equipment", nil},
	-2001060: {"Electrical Fixtures", nil},
	-2001100: {"Furniture Systems", &timberColor},
	-2001120: {"Lighting Fixtures", nil},
	-2001140: {"Mechanical Equipment", nil},
	-2001160: {"Plumbing Fixtures", nil},
	-2001180: {"Parking", nil},
	-2001220: {"Roads", &roofColor},
	-2001260: {"Site", nil},
	-2001263: {"Pads", &concreteColor},
	-2001300: {"Structural Foundations", &concreteColor},
	-2001320: {"Structural Framing", &steelColor},
	-2001330: {"Structural Columns", &steelColor},
	-2001340: {"Topography", &plantColor},
	-2001079: {"Topography", &plantColor},
	-2001350: {"Specialty Equipment", nil},
	-2001354: {"Structural Stiffeners", &steelColor},
	-2001360: {"Planting", &plantColor},
	-2001370: {"Entourage", nil},
	-2001390: {"Fascias", &roofColor},
	-2001391: {"Gutters", &steelColor},
	-2001392: {"Slab Edges", &concreteColor},
	-2001393: {"Roof Soffits", &plasterColor},
	-2003400: {"Mass", nil},
	-2008000: {"Ducts", nil},
	-2008010: {"Duct Fittings", nil},
	-2008013: {"Air Terminals", nil},
	-2008016: {"Duct Accessories", nil},
	-2008020: {"Flex Ducts", nil},
	-2008044: {"Pipes", &steelColor},
	-2008049: {"Pipe Fittings", &steelColor},
	-2008050: {"Flex Pipes", &steelColor},
	-2008055: {"Pipe Accessories", &steelColor},
	-2008085: {"Fire Alarm Devices", nil},
	-2008087: {"Lighting Devices", nil},
	-2008099: {"Sprinklers", nil},
	-2008122: {"Pipe Insulations", nil},
	-2008123: {"Duct Insulations", nil},
	-2008126: {"Cable Tray Fittings", &steelColor},
	-2008128: {"Conduit Fittings", &steelColor},
	-2008130: {"Cable Trays", &steelColor},
	-2008132: {"Conduits", &steelColor},
	-2009000: {"Structural Rebar", &steelColor},
	-2009030: {"Structural Connections", &steelColor},
}
