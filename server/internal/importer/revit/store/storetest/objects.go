// Package storetest builds Revit files for tests. It derives their schema from the objects in them.
package storetest

import (
	"encoding/binary"
	"maps"
	"slices"
	"strings"
	"unicode/utf16"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/revit/store"
)

// Fields holds values of type bool, int, float64, string, store.ID, geom.Vec3, *Object, Reference or non-empty []any.
type Fields map[string]any

// Object is an instance of a class.
type Object struct {
	// Lineage is the class name followed by its ancestors, separated by "<".
	Lineage string
	Fields  Fields
}

// Reference points to an object that another field owns.
type Reference struct{ Target *Object }

// NewObject returns an object with the union of fieldSets.
func NewObject(lineage string, fieldSets ...Fields) *Object {
	object := &Object{Lineage: lineage, Fields: Fields{}}
	for _, fields := range fieldSets {
		maps.Copy(object.Fields, fields)
	}
	return object
}

const (
	firstClassTag = 12
	identifierTag = uint16(firstClassTag)
)

type schema struct {
	lineages []string
	// examplesByLineage holds one value of each field of a class.
	examplesByLineage map[string]Fields
	visited           map[*Object]bool
	hasLongIDs        bool
}

func encode(values ...any) []byte {
	var data []byte
	for _, value := range values {
		var err error
		if data, err = binary.Append(data, binary.LittleEndian, value); err != nil {
			panic(err)
		}
	}
	return data
}

func (s *schema) getTag(lineage string) uint16 {
	if lineage == "" {
		return 0
	}
	if s.examplesByLineage[lineage] == nil {
		_, parent, _ := strings.Cut(lineage, "<")
		s.getTag(parent)
		s.lineages, s.examplesByLineage[lineage] = append(s.lineages, lineage), Fields{}
	}
	return uint16(firstClassTag + slices.Index(s.lineages, lineage))
}

func (s *schema) addClasses(value any) {
	switch typed := value.(type) {
	case []any:
		for _, item := range typed {
			s.addClasses(item)
		}
	case *Object:
		if typed == nil || s.visited[typed] {
			return
		}
		s.visited[typed] = true
		s.getTag(typed.Lineage)
		maps.Copy(s.examplesByLineage[typed.Lineage], typed.Fields)
		for _, name := range slices.Sorted(maps.Keys(typed.Fields)) {
			s.addClasses(typed.Fields[name])
		}
	}
}

func (s *schema) encodeClasses(hasGUIDLists bool) []byte {
	var data []byte
	for _, lineage := range s.lineages {
		name, parent, _ := strings.Cut(lineage, "<")
		examples := s.examplesByLineage[lineage]
		data = encode(data, uint16(0), uint16(len(name)), []byte(name), s.getTag(parent), int32(1), int32(len(examples)))
		for _, fieldName := range slices.Sorted(maps.Keys(examples)) {
			descriptor, _ := describeType(examples[fieldName])
			data = encode(data, int32(len(fieldName)), []byte(fieldName), descriptor)
		}
		if hasGUIDLists {
			data = encode(data, int32(0))
		}
	}
	return encode(data, int64(0))
}

// describeType returns the schema entry for the type of example, and the value of a field of that type that is not set.
func describeType(example any) (descriptor []byte, unset any) {
	switch typed := example.(type) {
	case bool:
		return []byte{1, 0, 0, 0}, false
	case int:
		return []byte{4, 0, 0, 0}, 0
	case float64:
		return []byte{7, 0, 0, 0}, 0.0
	case string:
		return []byte{8, 0x60, 0, 0}, ""
	case int64:
		return []byte{11, 0, 0, 0}, int64(0)
	case geom.Vec3:
		return encode([]byte{7, 0x10, 0, 0}, int32(3)), geom.Vec3{}
	case store.ID:
		return encode([]byte{14, 0, 0, 0}, identifierTag), store.NoID
	case Reference:
		return []byte{14, 3, 0, 0}, 0
	case []any:
		item, _ := describeType(typed[0])
		if item[1]>>4 != 0 {
			return encode([]byte{13, 0x50, 0, 0}, int32(1), []byte(" "), item), 0
		}
		item[1] |= 0x50
		return item, 0
	}
	return []byte{14, 1, 0, 0}, 0
}

type recordEncoder struct {
	*schema
	queue, tokens []*Object
}

func (s *schema) encodeRecord(root *Object) []byte {
	encoder := recordEncoder{schema: s, queue: []*Object{root}}
	data := encode(s.getTag(root.Lineage))
	for writtenCount := 0; writtenCount < len(encoder.queue); { // Writing an object may queue more.
		object := encoder.queue[writtenCount]
		writtenCount++
		examples := s.examplesByLineage[object.Lineage]
		for _, name := range slices.Sorted(maps.Keys(examples)) {
			value, isSet := object.Fields[name]
			if !isSet {
				_, value = describeType(examples[name])
			}
			data = append(data, encoder.encodeValue(value)...)
		}
	}
	return data
}

func (s *schema) encodeID(id store.ID) []byte {
	if s.hasLongIDs {
		return encode(int64(id))
	}
	return encode(int32(id))
}

func (e *recordEncoder) getToken(object *Object) int32 {
	if !slices.Contains(e.tokens, object) {
		e.tokens = append(e.tokens, object)
	}
	return int32(1 + slices.Index(e.tokens, object))
}

func (e *recordEncoder) encodeValue(value any) []byte {
	switch typed := value.(type) {
	case int:
		return encode(int32(typed))
	case string:
		codeUnits := utf16.Encode([]rune(typed))
		return encode(int32(len(codeUnits)), codeUnits)
	case store.ID:
		return e.encodeID(typed)
	case Reference:
		return encode(e.getToken(typed.Target))
	case *Object:
		if !slices.Contains(e.queue, typed) {
			e.queue = append(e.queue, typed)
		}
		return encode(e.getToken(typed), e.getTag(typed.Lineage))
	case []any:
		data := encode(int32(len(typed)))
		for _, item := range typed {
			data = append(data, e.encodeValue(item)...)
		}
		return data
	}
	return encode(value)
}
