package store

import (
	"fmt"

	"cutaway/server/internal/binread"
)

// kind says how a value is stored. The values below 100 are the schema's own type codes.
type kind uint8

const (
	kindBool     kind = 1
	kindByte     kind = 2
	kindInt16    kind = 3
	kindInt32    kind = 4
	kindUint32   kind = 5
	kindFloat32  kind = 6
	kindFloat64  kind = 7
	kindString   kind = 8
	kindGUID     kind = 9
	kindClassTag kind = 10
	kindInt64    kind = 11
	kindNested   kind = 13
	kindObject   kind = 14

	// kindPointer is a token and a class tag. Its object follows those already queued.
	kindPointer kind = 100
	// kindReference is the token of an object that a pointer owns.
	kindReference    kind = 101
	kindFixedArray   kind = 102
	kindCountedArray kind = 103
)

var scalarSizes = map[kind]int{
	kindBool: 1, kindByte: 1, kindInt16: 2, kindInt32: 4, kindUint32: 4, kindFloat32: 4, kindFloat64: 8,
	kindGUID: 16, kindClassTag: 2, kindInt64: 8, kindString: variableSize,
}

const (
	firstClassTag        = 12
	inlineDefinitionFlag = 0x8000
	runtimeOnlyFlag      = 0x02
	schemaTerminatorSize = 8

	// The high half of a field's modifier is its shape, and the low half its kind of pointer.
	shapeFixedArray   = 1
	shapeCountedArray = 5
	pointerNone       = 0
	pointerReference  = 3

	variableSize = -1
	// unmeasuredSize marks a type whose size depends on classes that are not read yet.
	unmeasuredSize = -2

	maxNestingDepth = 200
	maxFixedSize    = 1 << 24
)

type dataType struct {
	kind kind
	// size is in bytes, or variableSize.
	size int
	// item and itemCount describe an array.
	item      *dataType
	itemCount int
	// className, parent and fields describe a class.
	className string
	parent    *dataType
	fields    []field
}

type field struct {
	name     string
	dataType *dataType
}

// schema is the dictionary of classes that a file carries for its own records.
type schema struct{ classes []*dataType }

func (s *schema) findClass(tag uint16) *dataType {
	if index := int(tag) - firstClassTag; index >= 0 && index < len(s.classes) {
		return s.classes[index]
	}
	return nil
}

type schemaParser struct {
	*binread.Reader
	schema
	hasGUIDLists bool
}

// parseSchema reads the stream Formats/Latest. Each class ends with a list of GUIDs from Revit 2014 on.
func parseSchema(data []byte, hasGUIDLists bool) (*schema, error) {
	parser := schemaParser{Reader: binread.NewLittleEndian(data), hasGUIDLists: hasGUIDLists}
	for parser.Remaining() > schemaTerminatorSize {
		parser.readClass(0)
	}
	for _, class := range parser.classes {
		parser.measureType(class, 0)
	}
	if err := parser.Err(); err != nil {
		return nil, fmt.Errorf("read schema: %w", err)
	}
	return &parser.schema, nil
}

func (p *schemaParser) checkDepth(depth int) bool {
	if depth > maxNestingDepth {
		p.Failf("type nesting exceeds depth %d", maxNestingDepth)
	}
	return p.Err() == nil
}

func (p *schemaParser) readClass(depth int) {
	if !p.checkDepth(depth) {
		return
	}
	class := &dataType{kind: kindObject, size: unmeasuredSize}
	p.classes = append(p.classes, class)
	p.Skip(2)
	class.className = string(p.ReadBytes(int(p.ReadUint16())))
	class.parent = p.readClassReference(depth)
	p.Skip(4) // Class version.
	for range p.ReadCount(8) {
		if entry, isStored := p.readField(depth); isStored {
			class.fields = append(class.fields, entry)
		}
	}
	if p.hasGUIDLists {
		p.Skip(16 * p.ReadCount(16))
	}
}

func (p *schemaParser) readClassReference(depth int) *dataType {
	tag := p.ReadUint16()
	if tag&inlineDefinitionFlag != 0 {
		p.readClass(depth + 1)
	}
	return p.findClass(tag &^ inlineDefinitionFlag)
}

func (p *schemaParser) readField(depth int) (entry field, isStored bool) {
	if !p.checkDepth(depth) {
		return field{}, false
	}
	entry.name = string(p.ReadBytes(p.ReadCount(1)))
	base, modifier, flags := kind(p.ReadUint8()), p.ReadUint8(), p.ReadUint16()
	itemCount := 0
	if modifier>>4 == shapeFixedArray {
		itemCount = int(p.ReadUint32())
	}
	item := p.readItemType(base, modifier&0x0F, depth)
	switch {
	case item == nil:
		p.Failf("field %q has unknown type %d with modifier %#x", entry.name, base, modifier)
	case modifier>>4 == shapeFixedArray:
		entry.dataType = &dataType{kind: kindFixedArray, size: unmeasuredSize, item: item, itemCount: itemCount}
	case modifier>>4 == shapeCountedArray:
		entry.dataType = &dataType{kind: kindCountedArray, size: unmeasuredSize, item: item}
	default:
		entry.dataType = item
	}
	return entry, p.Err() == nil && flags&runtimeOnlyFlag == 0
}

func (p *schemaParser) readItemType(base kind, pointerMode uint8, depth int) *dataType {
	switch {
	case base == kindNested:
		nested, _ := p.readField(depth + 1)
		innermost := nested.dataType
		for innermost != nil && innermost.item != nil {
			innermost = innermost.item
		}
		if innermost != nil && innermost.kind == kindObject {
			p.Skip(2) // The wrapper repeats the class tag.
		}
		return nested.dataType
	case base == kindObject && pointerMode == pointerNone:
		return p.readClassReference(depth)
	case base == kindObject && pointerMode == pointerReference:
		return &dataType{kind: kindReference, size: 4}
	case base == kindObject:
		return &dataType{kind: kindPointer, size: variableSize}
	case scalarSizes[base] != 0:
		return &dataType{kind: base, size: scalarSizes[base]}
	}
	return nil
}

// measureType stores and returns the size of a type. A class that contains itself fails the depth check.
func (p *schemaParser) measureType(measured *dataType, depth int) int {
	if measured == nil || !p.checkDepth(depth) {
		return 0
	}
	if measured.size != unmeasuredSize {
		return measured.size
	}
	size, isVariable := 0, measured.kind == kindCountedArray
	addPart := func(part *dataType, count int) {
		partSize := p.measureType(part, depth+1)
		size, isVariable = size+count*partSize, isVariable || partSize == variableSize
	}
	addPart(measured.parent, 1)
	for _, entry := range measured.fields {
		addPart(entry.dataType, 1)
	}
	// A class may hold a counted array of itself. It is measured in its own turn.
	if measured.kind != kindCountedArray || measured.item.kind != kindObject {
		addPart(measured.item, measured.itemCount)
	}
	if size > maxFixedSize || measured.itemCount > maxFixedSize || (measured.kind == kindFixedArray && measured.itemCount == 0) {
		p.Failf("type has %d bytes and %d items, outside the range 1 to %d", size, measured.itemCount, maxFixedSize)
	}
	if measured.size = size; isVariable {
		measured.size = variableSize
	}
	return measured.size
}
