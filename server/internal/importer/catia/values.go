package catia

import (
	"cutaway/server/internal/binread"
	"cutaway/server/internal/scene"
)

// The type of a value is its flags, its kind and an optional layout.
const (
	listFlag       = 0x20
	hasStateLayout = 0x01

	realKind     = 0x07
	octetKind    = 0x0A
	textKind     = 0x12
	identityKind = 0x18
	nameKind     = 0x1D
)

// value is an attribute of an entity. Only the field of its kind is set.
type value struct {
	text    string
	integer uint32
	reals   []float64
}

// readValues returns the attributes that are set, up to the first that cannot be read.
func readValues(reader tokenReader) map[string]value {
	values := map[string]value{}
	for reader.Remaining() > 0 {
		if reader.skipTag(unsetTag) {
			continue
		}
		name := reader.readText()
		reader.readInteger() // The update stamp.
		valueType := binread.NewLittleEndian(reader.readByteString())
		flags, kind, layout := valueType.ReadUint8(), valueType.ReadUint8(), valueType.ReadUint8()
		reader.readText() // The class.
		if !reader.skipTag(unsetTag) {
			if current := readValue(reader, kind, flags&listFlag != 0); reader.Err() == nil {
				values[name] = current
			}
		}
		if layout&hasStateLayout != 0 {
			skipState(reader)
		}
		if !reader.skipTag(unsetTag) {
			reader.readText()
		}
	}
	return values
}

func readValue(reader tokenReader, kind byte, isList bool) value {
	itemCount := 1
	if isList {
		itemCount = reader.readItemCount()
		reader.skipTag(firstIntegerTag)
	}
	var result value
	for range itemCount {
		switch {
		case kind == octetKind && isList:
			reader.Skip(1)
		case reader.skipTag(unsetTag):
		case kind == realKind:
			result.reals = append(result.reals, reader.readReal())
		case kind == textKind || kind == nameKind:
			result.text = reader.readText()
		case kind == identityKind:
			reader.readInteger()
			reader.readByteString()
			if isList {
				reader.readInteger()
			}
		default:
			result.integer = reader.readInteger()
		}
	}
	return result
}

func skipState(reader tokenReader) {
	skipTexts := func() {
		for range reader.CheckCount(-int(int32(reader.readInteger())), 1) {
			reader.readText()
		}
	}
	reader.Skip(5)
	skipTexts()
	for range reader.readItemCount() {
		reader.readReal()
	}
	skipTexts()
}

// displayAttributes is the graphic properties of a component.
type displayAttributes struct {
	// isHidden is nil if the entity does not say.
	isHidden *bool
	color    *scene.Color
}

const (
	showStateKey = "VPGlobal"
	hasShowFlag  = 0x01
	noShowFlag   = 0x08

	componentColorKey = "VPAsm"
	hasColorFlag      = 0x01
	hasOpacityFlag    = 0x02

	// The types of a display value. The types 2 to 5 are integers.
	nullType  = 0
	realType  = 6
	textType  = 11
	listType  = 12
	bytesType = 13
	nameType  = 14
)

func readDisplayAttributes(reader tokenReader) displayAttributes {
	var attributes displayAttributes
	for range reader.readItemCount() {
		key, content := reader.readText(), binread.NewLittleEndian(readDisplayValue(reader))
		content.Skip(1) // The version.
		switch flags := content.ReadUint8(); {
		case key == showStateKey && flags&hasShowFlag != 0:
			attributes.isHidden = new(flags&noShowFlag != 0)
		case key == componentColorKey && flags&hasColorFlag != 0:
			attributes.color = &scene.Color{R: content.ReadUint8(), G: content.ReadUint8(), B: content.ReadUint8(), A: 255}
			if flags&hasOpacityFlag != 0 {
				attributes.color.A = content.ReadUint8()
			}
		}
	}
	return attributes
}

// readDisplayValue returns the content of a byte string, and skips a value of any other type.
func readDisplayValue(reader tokenReader) []byte {
	var content []byte
	for pendingCount := 1; pendingCount > 0 && reader.Err() == nil; pendingCount-- {
		if reader.skipTag(bytesTag) {
			reader.Skip(reader.ReadCount(1))
			continue
		}
		switch reader.readInteger() {
		case nullType:
		case realType:
			reader.readReal()
		case textType, nameType:
			reader.readText()
		case listType:
			pendingCount += reader.readItemCount()
		case bytesType:
			content = reader.readByteString()
		default:
			reader.readInteger()
		}
	}
	return content
}
