package navisworks

import (
	"cmp"
	"strconv"
	"time"

	"cutaway/server/internal/scene"
)

// attribute holds the properties that an attribute of a node shows. Most kinds show none.
type attribute []scene.Property

// The types of property values.
const (
	valueNone       = 0
	valueDouble     = 1
	valueInteger    = 2
	valueBool       = 3
	valueString     = 4
	valueTime       = 5
	valueLength     = 6
	valueAngle      = 7
	valueLabel      = 8
	valueIdentifier = 9
	valueArea       = 10
	valueVolume     = 11
	valuePoint3D    = 12
	valuePoint2D    = 13
	valueLong       = 15
)

// doubleCountsByClass sizes the attributes whose effect the fragments already hold.
var doubleCountsByClass = map[int]int{classMaterialAttribute: 14, classOffsetAttribute: 3, classRotationAttribute: 7}

func (r *objectReader) readAttribute(class int) attribute {
	name, label := r.readString(), readPointer[string](r)
	r.skipWords(1) // Flags.
	switch class {
	case classPropertiesAttribute:
		return r.readProperties(cmp.Or(label, name))
	case classIntegerAttribute:
		return attribute{{Name: label, Value: strconv.FormatInt(r.readLong(), 10)}}
	case classNameAttribute:
		return attribute{{Name: label, Value: name}}
	case classTextAttribute:
		return attribute{{Name: cmp.Or(name, label), Value: r.readString()}}
	case classMaterialAttribute, classOffsetAttribute, classRotationAttribute:
		r.skipDoubles(doubleCountsByClass[class])
	case classMatrixAttribute:
		r.skipDoubles(12)
		r.skipWords(1) // Whether it mirrors.
	case classLinksAttribute:
		r.skipLinks()
	case classPublishAttribute:
		r.skipWords(1)
		r.skipStrings(4)
		r.skipDoubles(2) // Two 64-bit dates.
		r.skipStrings(4)
	case classShaderAttribute:
		r.skipShaders()
	case classGUIDAttribute:
		r.Skip(guidSize)
	case classAssetAttribute:
		r.skipAssetSlot()
	default:
		r.Failf("object class %d is not supported", class)
	}
	return attribute{}
}

func (r *objectReader) skipLinks() {
	for range r.ReadCount(wordSize) {
		r.skipStrings(2) // Name and URL.
		r.readObject()   // Category.
		r.skipDoubles(3 * r.ReadCount(doubleSize))
	}
}

func (r *objectReader) readProperties(group string) attribute {
	properties := attribute{}
	for range r.ReadCount(wordSize) {
		if property := (scene.Property{Group: group, Name: readPointer[string](r), Value: r.readValue()}); property.Value != "" {
			properties = append(properties, property)
		}
	}
	return properties
}

// readValue returns a value as text. It returns no text for a measure, because its unit is not stored with it.
func (r *objectReader) readValue() string {
	switch valueType := r.readInt(); valueType {
	case valueNone:
	case valueDouble:
		return strconv.FormatFloat(r.readDouble(), 'g', 10, 64)
	case valueInteger:
		return strconv.Itoa(r.readInt())
	case valueLong:
		return strconv.FormatInt(r.readLong(), 10)
	case valueBool:
		if r.readInt() == 0 {
			return "No"
		}
		return "Yes"
	case valueString, valueIdentifier:
		return r.readString()
	case valueTime:
		return time.Unix(r.readLong(), 0).UTC().Format(time.DateOnly)
	case valueLabel:
		return readPointer[string](r)
	case valueLength, valueAngle, valueArea, valueVolume:
		r.skipDoubles(1)
	case valuePoint2D:
		r.skipDoubles(2)
	case valuePoint3D:
		r.skipDoubles(3)
	default:
		r.Failf("property value type %d is not supported", valueType)
	}
	return ""
}
