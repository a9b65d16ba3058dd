package dxf

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/typeset"
)

const (
	// defaultLayerName is the layer whose entities, inside a block, take the layer of the block reference.
	defaultLayerName = "0"
	// defaultWeight is AutoCAD's default line weight in millimetres.
	defaultWeight = 0.25
	maxWeight     = 2.11
)

// The special values of a colour index.
const (
	colorByBlock    = 0
	colorForeground = 7
	colorByLayer    = 256
)

type layer struct {
	*drawing.Layer
	// isFrozen hides a block reference whole. A layer that is merely off hides only the entities on it.
	isFrozen     bool
	isUnplotted  bool
	lineTypeName string
	weight       float64
	transparency uint8
}

type lineType struct {
	pattern drawing.DashPattern
	// hasSymbols is true if text or shapes lie between the dashes.
	hasSymbols bool
}

type textStyle struct {
	font                              typeset.Font
	height, widthFactor, obliqueAngle float64
}

var defaultTextStyle = &textStyle{font: typeset.MatchFont("txt.shx"), widthFactor: 1}

func (d *document) addTableEntry(entry *entity) {
	tags := d.readTags(entry)
	name := d.getName(tags, 2)
	switch entry.kind {
	case "LAYER":
		d.layers.add(name, entry.handle, d.readLayer(name, tags))
	case "LTYPE":
		hasSymbols := slices.ContainsFunc(tags, func(current tag) bool { return current.code == 74 && current.number != 0 })
		d.lineTypes.add(name, entry.handle, &lineType{listValues(tags, 49, record.getFloat), hasSymbols})
	case "STYLE":
		if name != "" {
			d.textStyles.add(name, entry.handle, d.readTextStyle(tags))
		}
	case "DIMSTYLE":
		d.dimensionStyles.add(name, 0, &tags)
	case "BLOCK_RECORD":
		if entry.handle != 0 {
			d.blocks.byHandle[entry.handle] = d.getBlock(name)
		}
	}
}

func (d *document) readLayer(name string, tags record) *layer {
	colorIndex, isFrozen := tags.getIntOr(62, colorForeground), tags.hasFlag(70, 1)
	color := convertColorIndex(max(colorIndex, -colorIndex))
	if tags.has(420) {
		color = drawing.NewColor(tags.getInt(420))
	}
	return &layer{
		// A negative colour index turns a layer off.
		Layer:        &drawing.Layer{Name: name, Color: color, Visible: colorIndex >= 0 && !isFrozen},
		isFrozen:     isFrozen,
		isUnplotted:  tags.getIntOr(290, 1) == 0 || strings.EqualFold(name, "Defpoints"),
		lineTypeName: d.getName(tags, 6),
		weight:       convertWeight(tags.getIntOr(370, -1)),
		transparency: convertTransparency(tags.sliceFromText("AcCmTransparency").getInt(1071)),
	}
}

func (d *document) readTextStyle(tags record) *textStyle {
	const italicFlag, boldFlag = 1 << 24, 1 << 25
	extendedData := tags.sliceFromText("ACAD")
	fileName := d.getName(tags, 3)
	if !strings.Contains(fileName, ".") {
		fileName += ".shx"
	}
	font := typeset.MatchFont(cmp.Or(d.getName(extendedData, 1000), fileName))
	font.IsBold = font.IsBold || extendedData.hasFlag(1071, boldFlag)
	font.IsItalic = font.IsItalic || extendedData.hasFlag(1071, italicFlag)
	return &textStyle{font: font, height: tags.getFloat(40), widthFactor: cmp.Or(tags.getFloat(41), 1), obliqueAngle: tags.getAngle(50)}
}

func (d *document) getTextStyle(tags record) *textStyle {
	return cmp.Or(d.textStyles.find(d.getName(tags, 7)), d.textStyles.find("STANDARD"), defaultTextStyle)
}

// convertWeight converts hundredths of a millimetre. Negative values stand for the default.
func convertWeight(value int) float64 {
	if value < 0 {
		return defaultWeight
	}
	return min(float64(value)/100, maxWeight)
}

// explicitAlphaFlag marks a transparency value whose low byte is an opacity.
const explicitAlphaFlag = 0x02000000

func convertTransparency(value int) uint8 {
	if value&explicitAlphaFlag == 0 {
		return 0
	}
	return math.MaxUint8 - uint8(value)
}

// convertColorIndex returns a colour of the AutoCAD Color Index. Indices 10 to 249 are 24 hues, each in five
// brightnesses at full and at half saturation.
func convertColorIndex(index int) drawing.Color {
	switch {
	case index <= 0 || index == colorForeground || index > 255:
		return drawing.Foreground
	case index < 10:
		return drawing.NewColor([]int{1: 0xFF0000, 0xFFFF00, 0x00FF00, 0x00FFFF, 0x0000FF, 0xFF00FF, 8: 0x808080, 0xC0C0C0}[index])
	case index >= 250:
		return drawing.NewColor([]int{0x33, 0x5B, 0x84, 0xAD, 0xD6, 0xFF}[index-250] * 0x010101)
	}
	hue := float64(index/10-1) / 4
	saturation := 1 - float64(index%2)/2
	brightness := []float64{255, 204, 153, 127, 76}[index%10/2]
	getChannel := func(offset float64) uint8 {
		sector := math.Mod(offset+hue, 6)
		return uint8(brightness * (1 - saturation*max(0, min(sector, 4-sector, 1))))
	}
	return drawing.Color{R: getChannel(5), G: getChannel(3), B: getChannel(1)}
}
