package dgn

import (
	"fmt"
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// The element types, which both versions share.
const (
	cellType           = 2
	lineType           = 3
	lineStringType     = 4
	groupDataType      = 5
	shapeType          = 6
	textNodeType       = 7
	settingsType       = 9
	curveType          = 11
	complexChainType   = 12
	complexShapeType   = 14
	ellipseType        = 15
	arcType            = 16
	textType           = 17
	sweptSurfaceType   = 18
	sweptSolidType     = 19
	polesType          = 21
	pointStringType    = 22
	coneType           = 23
	splineSurfaceType  = 24
	trimBoundaryType   = 25
	knotsType          = 26
	splineCurveType    = 27
	weightsType        = 28
	dimensionType      = 33
	cellDefinitionType = 34
	sharedCellType     = 35
	multilineType      = 36
	tagType            = 37
	rasterType         = 87
	rasterFrameType    = 94
	tableEntryType     = 95
	referenceType      = 100
	matrixType         = 101
	integerDataType    = 102
	floatDataType      = 103
	meshType           = 105
	extendedType       = 106
	// damagedType replaces the type of an element that is too short for its fields.
	damagedType = -1
)

// textTagType is the value type of a tag that holds text.
const textTagType = 1

// The symbology values with which a V8 element inherits.
const (
	byLevel = 0xFFFFFFFF
	byCell  = 0xFFFFFFFE
)

// design is a parsed file of either version. Coordinates are in its units of resolution (UOR).
type design struct {
	models []model
	levels map[uint32]*level
	// cellDefinitions holds the shared cells by name.
	cellDefinitions map[string]*element
	// palette is empty, or holds 255 RGB triples.
	palette        []byte
	extendedColors []drawing.Color
	referenceCount int
}

type model struct {
	name     string
	elements []*element
	// transform converts UOR to master units.
	transform geom.Matrix
	// unit is the master unit.
	unit scene.Unit
}

type level struct {
	drawing.Layer
	symbology
}

type symbology struct{ color, weight, lineStyle uint32 }

// element holds the fields of all types. Each type uses some of them.
type element struct {
	elementType int
	levelID     uint32
	symbology
	// fillColor is nil for an unfilled element.
	fillColor *uint32
	// properties holds the class in its low four bits, and flags.
	properties uint16
	isHidden   bool
	// extent is the stored range in the XY plane.
	extent   drawing.Rect
	children []*element

	points []geom.Vec3
	// frame places the unit circle of an arc, the first character of a text, or the definition of a shared cell.
	frame                  geom.Matrix
	startAngle, sweepAngle float64
	// text is also the name of a shared cell.
	text string
	// textLength is 0 where the file does not store it.
	textLength float64
	// values are knots, weights, mesh data, the radii of a cone or the offsets of a multiline.
	values []float64
	// rowLength is the number of indices per face of a mesh, or at most 1 if a zero ends each face.
	rowLength int
	// splineAxes holds the U direction of a B-spline, and the V direction of a surface.
	splineAxes [2]splineAxis
	dimension  *dimension
}

func (e *element) isHole() bool { return e.properties&0x8000 != 0 }

// isRule reports whether a component of a swept surface connects two profiles, instead of being one.
func (e *element) isRule() bool { return e.properties&15 == 4 || e.properties&15 == 6 }

func (e *element) isClosed() bool {
	return e.elementType == shapeType || e.elementType == complexShapeType || e.elementType == ellipseType ||
		e.elementType == splineCurveType && e.splineAxes[0].isPeriodic
}

func (e *element) listChildren(types ...int) []*element {
	return slices.DeleteFunc(slices.Clone(e.children), func(child *element) bool { return !slices.Contains(types, child.elementType) })
}

func newDesign() *design {
	return &design{levels: map[uint32]*level{}, cellDefinitions: map[string]*element{}}
}

// newModelTransform takes the position of the global origin and the length of the master unit, both in UOR.
func newModelTransform(origin geom.Vec3, masterLength float64) geom.Matrix {
	transform := geom.NewUniformScale(1 / masterLength).Multiply(geom.NewTranslation(origin.Scale(-1)))
	if masterLength <= 0 || !transform.IsFinite() {
		return geom.Identity()
	}
	return transform
}

// getLevel returns the level with an ID, which the file need not declare.
func (d *design) getLevel(id uint32) *level {
	if d.levels[id] == nil {
		d.levels[id] = &level{Layer: drawing.Layer{Name: fmt.Sprintf("Level %d", id), Color: drawing.Foreground, Visible: true}}
	}
	return d.levels[id]
}

// extractCellDefinitions records the definitions among elements, and returns the other elements.
func (d *design) extractCellDefinitions(elements []*element) []*element {
	return slices.DeleteFunc(elements, func(current *element) bool {
		if current.elementType == cellDefinitionType {
			d.cellDefinitions[current.text] = current
		}
		return current.elementType == cellDefinitionType
	})
}

// resolveSymbology replaces the inherited values of source by those of its level, or by cell.
func (d *design) resolveSymbology(source *element, cell symbology) symbology {
	resolve := func(own, levelValue, cellValue uint32) uint32 {
		switch own {
		case byLevel:
			return levelValue
		case byCell:
			return cellValue
		default:
			return own
		}
	}
	own := d.getLevel(source.levelID)
	return symbology{
		color:     resolve(source.color, own.color, cell.color),
		weight:    resolve(source.weight, own.weight, cell.weight),
		lineStyle: resolve(source.lineStyle, own.lineStyle, cell.lineStyle),
	}
}

// firstDefaultColors starts the default palette. Each later row of 16 repeats the first eight twice, ever darker.
var firstDefaultColors = [16]int{
	0xFFFFFF, 0x0000FF, 0x00FF00, 0xFF0000, 0xFFFF00, 0xFF00FF, 0xFF7F00, 0x00FFFF,
	0x404040, 0xC0C0C0, 0xFE0060, 0xA0E000, 0x00FEA0, 0x8000A0, 0xB0B0B0, 0x00F0F0,
}

// getColor converts a colour value: a palette index in the low byte, and above it the number of an extended colour.
func (d *design) getColor(value uint32) drawing.Color {
	var color drawing.Color
	switch index, number := int(value&0xFF), int(value>>8); {
	case number > 0 && number <= len(d.extendedColors):
		color = d.extendedColors[number-1]
	case 3*index < len(d.palette):
		color = drawing.Color{R: d.palette[3*index], G: d.palette[3*index+1], B: d.palette[3*index+2]}
	case index < len(firstDefaultColors):
		color = drawing.NewColor(firstDefaultColors[index])
	default:
		darken := func(channel uint8) uint8 { return uint8(int(channel) * (255 - index/16*15) / 255) }
		color = drawing.NewColor(firstDefaultColors[index%8])
		color = drawing.Color{R: darken(color.R), G: darken(color.G), B: darken(color.B)}
	}
	// MicroStation plots white as black.
	if color == drawing.NewColor(0xFFFFFF) {
		return drawing.Foreground
	}
	return color
}
