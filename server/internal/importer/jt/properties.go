package jt

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/importer/partinfo"
	"cutaway/server/internal/scene"
)

// Property keys that the standard defines.
const (
	nameKey            = "JT_PROP_NAME"
	unitKey            = "JT_PROP_MEASUREMENT_UNITS"
	subnodeKey         = "SUBNODE"
	shapeSegmentKey    = "JT_LLPROP_SHAPEIMPL"
	metadataSegmentKey = "JT_LLPROP_METADATA"
	// visibleKeySuffix ends the key of a property that is meant for the user.
	visibleKeySuffix = "::"
)

// Value types of a metadata segment.
const (
	stringValue  = 1
	integerValue = 2
	floatValue   = 3
	dateValue    = 4
)

// exactGeometrySegmentTypes are JT B-rep, XT B-rep, ULP, multi-body XT B-rep and STEP B-rep.
var exactGeometrySegmentTypes = []int32{2, 17, 20, 30, 33}

var unitsByName = map[string]scene.Unit{
	"micrometers": scene.Millimetre / 1000, "millimeters": scene.Millimetre, "centimeters": scene.Centimetre,
	"decimeters": scene.Metre / 10, "meters": scene.Metre, "kilometers": 1000 * scene.Metre,
	"mils": scene.Inch / 1000, "inches": scene.Inch, "feet": scene.Foot, "yards": 3 * scene.Foot, "miles": 5280 * scene.Foot,
}

// nameSuffixPattern matches what follows the name in "AlignmentPin.part;0;1:".
var nameSuffixPattern = regexp.MustCompile(`(\.(part|asm))?;-?\d+;-?\d+:?$`)

// atom is a property key or value: a text, or a reference to a segment.
type atom struct {
	text        string
	segmentID   guid
	segmentType int32
}

type property struct {
	key string
	atom
}

func readAtom(kind elementType, body reader) atom {
	body.skipLocalVersion()
	body.Skip(4) // State flags.
	body.skipLocalVersion()
	switch kind {
	case stringAtom:
		return atom{text: readValue(stringValue, body)}
	case integerAtom:
		return atom{text: readValue(integerValue, body)}
	case floatAtom:
		return atom{text: readValue(floatValue, body)}
	default:
		return atom{segmentID: body.readGUID(), segmentType: body.ReadInt32()}
	}
}

// readValue returns a value as text. Dates, which say when the file was written, are left empty.
func readValue(valueType uint8, body reader) string {
	switch valueType {
	case stringValue:
		return body.readString()
	case integerValue:
		return strconv.Itoa(int(body.ReadInt32()))
	case floatValue:
		return strconv.FormatFloat(body.readFloat(), 'g', -1, 32)
	case dateValue:
		body.Skip(12)
	}
	return ""
}

func (g *graph) readPropertyTable(input reader, atoms map[int32]atom) {
	input.Skip(2) // Version.
	for range input.ReadCount(8) {
		node := g.nodes[input.ReadInt32()]
		for keyID := input.ReadInt32(); keyID != 0; keyID = input.ReadInt32() {
			if value := atoms[input.ReadInt32()]; node != nil {
				node.properties = append(node.properties, property{key: atoms[keyID].text, atom: value})
			}
		}
	}
}

func (n *graphNode) findProperty(key string) (atom, bool) {
	index := slices.IndexFunc(n.properties, func(candidate property) bool {
		return strings.TrimSuffix(candidate.key, visibleKeySuffix) == key
	})
	if index < 0 {
		return atom{}, false
	}
	return n.properties[index].atom, true
}

func (n *graphNode) getName() string {
	name, _ := n.findProperty(nameKey)
	return nameSuffixPattern.ReplaceAllString(name.text, "")
}

func (n *graphNode) getUnit() scene.Unit {
	unitName, _ := n.findProperty(unitKey)
	return unitsByName[strings.ToLower(unitName.text)]
}

func (n *graphNode) hasExactGeometry() bool {
	return slices.ContainsFunc(n.properties, func(candidate property) bool {
		return slices.Contains(exactGeometrySegmentTypes, candidate.segmentType)
	})
}

// readMetadata returns the properties of a metadata segment, as far as it is readable.
func (f *file) readMetadata(segmentID guid) []property {
	kind, body := f.openCompressedSegment(segmentID).readElement()
	if kind != propertyProxy {
		return nil
	}
	if f.majorVersion >= 9 {
		body.Skip(4) // Object ID.
	}
	body.skipLocalVersion()
	var properties []property
	for key := body.readString(); key != ""; key = body.readString() {
		properties = append(properties, property{key: key, atom: atom{text: readValue(body.ReadUint8(), body)}})
	}
	return properties
}

func (g *graph) listProperties(node *graphNode) []scene.Property {
	properties := node.properties
	if metadata, found := node.findProperty(metadataSegmentKey); found {
		properties = slices.Concat(properties, g.readMetadata(metadata.segmentID))
	}
	attributes := make([]scene.Property, len(properties))
	for index, current := range properties {
		attributes[index] = scene.Property{Name: current.key, Value: current.text}
	}
	return partinfo.SelectProperties(attributes)
}
