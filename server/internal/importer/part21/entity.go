package part21

import (
	"bytes"
	"iter"
)

// ComplexType is the Type of a complex entity, which lists one record of parameters for each of its types.
const ComplexType = ""

// Entity is an instance in a File. It is comparable, and the zero value stands for a missing entity.
type Entity struct {
	file  *File
	index int
}

// Exists reports whether e is an entity of a file.
func (e Entity) Exists() bool { return e.file != nil }

// ID returns the number after the "#".
func (e Entity) ID() int {
	if e.file == nil {
		return 0
	}
	return e.file.records[e.index].id
}

// Type returns the upper-case type name.
func (e Entity) Type() string {
	if e.file == nil {
		return ""
	}
	return e.file.typeNames[e.file.records[e.index].typeIndex]
}

// Parameters returns the list of all parameters.
func (e Entity) Parameters() Value {
	if e.file == nil {
		return Value{}
	}
	entry := e.file.records[e.index]
	return Value{file: e.file, text: e.file.text[entry.start:entry.end]}
}

// At returns the parameter at index.
func (e Entity) At(index int) Value { return e.Parameters().At(index) }

// Follow returns the entity to which the parameter at index refers.
func (e Entity) Follow(index int) Entity { return e.At(index).Entity() }

// FollowAll yields the entities to which the list parameter at index refers.
func (e Entity) FollowAll(index int) iter.Seq[Entity] { return e.At(index).Entities() }

// FindRecord returns the parameters that a complex entity lists under typeName, or all parameters of a simple entity
// of that type.
func (e Entity) FindRecord(typeName string) Value {
	parameters := e.Parameters()
	if e.Type() == typeName {
		return parameters
	}
	if e.Type() != ComplexType {
		return Value{}
	}
	for text := parameters.getContent(); len(text) > 0; {
		length := max(measureValue(text), 1)
		if name, _, found := bytes.Cut(text[:length], []byte("(")); found && string(name) == typeName {
			return Value{file: e.file, text: text[len(name):length]}
		}
		text = text[length:]
	}
	return Value{}
}
