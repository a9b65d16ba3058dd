package store

import (
	"encoding/binary"
	"math"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
)

var byteOrder = binary.LittleEndian

// Value is an object, array, number or string in a record. Pointers are followed, and two values that stand for the
// same object are equal. The zero Value is a null pointer or a field that this release lacks; it reads as empty or 0.
type Value struct {
	graph    *graph
	dataType *dataType
	offset   int
}

// IsNull reports whether v is the zero Value.
func (v Value) IsNull() bool { return v.dataType == nil }

// GetClassName returns the name of an object's class.
func (v Value) GetClassName() string {
	if v.IsNull() {
		return ""
	}
	return v.dataType.className
}

// IsInstanceOf reports whether v is an object of one of the classes, or of a subclass.
func (v Value) IsInstanceOf(classNames ...string) bool { return v.dataType.inheritsFrom(classNames) }

func (t *dataType) inheritsFrom(classNames []string) bool {
	for class := t; class != nil; class = class.parent {
		if slices.Contains(classNames, class.className) {
			return true
		}
	}
	return false
}

// Get follows a path of field names.
func (v Value) Get(fieldNames ...string) Value {
	for _, fieldName := range fieldNames {
		fieldType, offset := v.findField(v.dataType, fieldName)
		if fieldType == nil {
			return Value{}
		}
		v = v.graph.getValue(fieldType, offset)
	}
	return v
}

// findField returns the type and offset of a field, or nil and the offset after the fields of class.
func (v Value) findField(class *dataType, fieldName string) (*dataType, int) {
	if class == nil {
		return nil, v.offset
	}
	inherited, offset := v.findField(class.parent, fieldName)
	if inherited != nil {
		return inherited, offset
	}
	for _, entry := range class.fields {
		if entry.name == fieldName {
			return entry.dataType, offset
		}
		offset = v.graph.findEnd(entry.dataType, offset)
	}
	return nil, offset
}

// unwrap returns the content of wrapper classes with a single inline field, such as ElementId and XYZ.
func (v Value) unwrap() Value {
	for !v.IsNull() && v.dataType.parent == nil && len(v.dataType.fields) == 1 {
		v.dataType = v.dataType.fields[0].dataType
	}
	return v
}

func (v Value) getKind() kind {
	if v.IsNull() {
		return 0
	}
	return v.dataType.kind
}

// Items yields the index and value of each item of an array.
func (v Value) Items(yield func(int, Value) bool) {
	itemCount, offset := 0, v.offset
	switch v.getKind() {
	case kindFixedArray:
		itemCount = v.dataType.itemCount
	case kindCountedArray:
		itemCount, offset = int(byteOrder.Uint32(v.graph.data[offset:])), offset+4
	}
	for index := range itemCount {
		if !yield(index, v.graph.getValue(v.dataType.item, offset)) {
			return
		}
		offset = v.graph.findEnd(v.dataType.item, offset)
	}
}

// GetItem returns one item of a short array.
func (v Value) GetItem(itemIndex int) Value {
	for index, item := range v.Items {
		if index == itemIndex {
			return item
		}
	}
	return Value{}
}

// MapItems converts each item of an array.
func MapItems[T any](array Value, convert func(Value) T) []T {
	var results []T
	for _, item := range array.Items {
		results = append(results, convert(item))
	}
	return results
}

// Int returns an integer. 16-bit integers are vertex indices, and are read without a sign.
func (v Value) Int() int64 {
	switch v = v.unwrap(); v.getKind() {
	case kindBool, kindByte:
		return int64(v.graph.data[v.offset])
	case kindInt16:
		return int64(byteOrder.Uint16(v.graph.data[v.offset:]))
	case kindInt32:
		return int64(int32(byteOrder.Uint32(v.graph.data[v.offset:])))
	case kindUint32:
		return int64(byteOrder.Uint32(v.graph.data[v.offset:]))
	case kindInt64:
		return int64(byteOrder.Uint64(v.graph.data[v.offset:]))
	}
	return 0
}

// Bool returns a flag.
func (v Value) Bool() bool { return v.Int() != 0 }

// ID returns an element ID, or NoID for the zero Value.
func (v Value) ID() ID {
	if v.IsNull() {
		return NoID
	}
	return ID(v.Int())
}

// Float returns a floating-point number.
func (v Value) Float() float64 {
	switch v.getKind() {
	case kindFloat32:
		return float64(math.Float32frombits(byteOrder.Uint32(v.graph.data[v.offset:])))
	case kindFloat64:
		return math.Float64frombits(byteOrder.Uint64(v.graph.data[v.offset:]))
	}
	return 0
}

// Vec3 returns an array of three numbers as a vector.
func (v Value) Vec3() geom.Vec3 {
	v = v.unwrap()
	return geom.NewVec3(v.GetItem(0).Float(), v.GetItem(1).Float(), v.GetItem(2).Float())
}

// Text returns a string.
func (v Value) Text() string {
	if v = v.unwrap(); v.getKind() != kindString {
		return ""
	}
	reader := binread.NewLittleEndian(v.graph.data[v.offset:])
	return reader.ReadUTF16(reader.ReadCount(2))
}
