// Package creotest builds the sections of Creo files.
package creotest

import (
	"encoding/binary"

	"cutaway/server/internal/importer/importertest"
)

type fields = importertest.Fields

// Value is a named value of a section.
type Value struct {
	name      string
	valueType uint8
	content   fields
	children  []Value
}

// NewStructure returns a structure, or an array of structures.
func NewStructure(name string, children ...Value) Value {
	return Value{name: name, content: fields{"\xE3"}, children: children}
}

// NewText returns a string.
func NewText(name, text string) Value {
	return Value{name: name, valueType: 3, content: fields{text, uint8(0)}}
}

// NewIntegers returns an array of integers.
func NewIntegers(name string, values ...int) Value {
	return newArray(name, 1, values, func(value int) fields {
		if value < 0 {
			return fields{"\xF5\xEB", -value}
		}
		return fields{"\xEB", value}
	})
}

// NewDoubles returns an array of doubles.
func NewDoubles(name string, values ...float64) Value {
	return newArray(name, 2, values, func(value float64) fields { return fields{"\xED", value} })
}

// NewFloats returns an array of floats.
func NewFloats(name string, values ...float32) Value {
	return newArray(name, 6, values, func(value float32) fields { return fields{"\xEB", value} })
}

func newArray[T any](name string, valueType uint8, values []T, encode func(T) fields) Value {
	content := fields{"\xF8\xEB", len(values)}
	for _, value := range values {
		content = append(content, encode(value))
	}
	return Value{name: name, valueType: valueType, content: content}
}

// Encode returns the section whose top-level value is v. Every value defines a field of its own.
func (v Value) Encode() []byte {
	var data []byte
	openLevelCount := 0
	var appendValue func(Value, int)
	appendValue = func(value Value, depth int) {
		header := fields{"\xF4", uint8(openLevelCount - depth), "\xE0", value.valueType, value.name, uint8(0)}
		if openLevelCount == depth {
			header = header[2:]
		}
		data, openLevelCount = fields{header, value.content}.AppendTo(data, binary.BigEndian), depth
		if value.valueType == 0 {
			openLevelCount++
		}
		for _, child := range value.children {
			appendValue(child, depth+1)
		}
	}
	appendValue(v, 0)
	return data
}
