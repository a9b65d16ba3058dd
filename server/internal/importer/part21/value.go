package part21

import (
	"bytes"
	"iter"
	"strconv"

	"cutaway/server/internal/geom"
)

// Value is a parameter: a number, string, enumeration, reference, list, or typed value such as LENGTH_MEASURE(2.).
// Reading it as another kind gives that kind's zero value.
type Value struct {
	file *File
	text []byte
}

// IsSet reports whether the parameter is present and is neither "$" nor "*".
func (v Value) IsSet() bool { return len(v.text) > 0 && v.text[0] != '$' && v.text[0] != '*' }

// TypeName returns the type of a typed value.
func (v Value) TypeName() string { return string(v.text[:v.measureTypeName()]) }

// Items yields the elements of a list.
func (v Value) Items() iter.Seq[Value] {
	return func(yield func(Value) bool) {
		for text := v.getContent(); len(text) > 0; {
			length := measureValue(text)
			if !yield(Value{file: v.file, text: text[:length]}) {
				return
			}
			text = text[min(length+1, len(text)):]
		}
	}
}

// Len returns the number of elements of a list.
func (v Value) Len() int {
	count := 0
	for range v.Items() {
		count++
	}
	return count
}

// At returns the list element at index.
func (v Value) At(index int) Value {
	for item := range v.Items() {
		if index == 0 {
			return item
		}
		index--
	}
	return Value{}
}

// Entity returns the target of a reference.
func (v Value) Entity() Entity {
	if len(v.text) == 0 || v.text[0] != '#' {
		return Entity{}
	}
	id, err := strconv.Atoi(string(v.text[1:]))
	if err != nil {
		return Entity{}
	}
	return v.file.Find(id)
}

// Entities yields the existing targets of a list of references.
func (v Value) Entities() iter.Seq[Entity] {
	return func(yield func(Entity) bool) {
		for item := range v.Items() {
			if target := item.Entity(); target.Exists() && !yield(target) {
				return
			}
		}
	}
}

// ParseFloat returns a plain or typed number, and whether v is one.
func (v Value) ParseFloat() (float64, bool) {
	number, err := strconv.ParseFloat(string(v.unwrap()), 64)
	if err != nil {
		return 0, false
	}
	return number, true
}

// Float returns a plain or typed number.
func (v Value) Float() float64 {
	number, _ := v.ParseFloat()
	return number
}

// Vec3 returns a list of up to three numbers.
func (v Value) Vec3() geom.Vec3 {
	return geom.Vec3{X: v.At(0).Float(), Y: v.At(1).Float(), Z: v.At(2).Float()}
}

// Enum returns a plain or typed enumeration value without its dots.
func (v Value) Enum() string {
	if text := v.unwrap(); len(text) > 2 && text[0] == '.' && text[len(text)-1] == '.' {
		return string(text[1 : len(text)-1])
	}
	return ""
}

// Text returns a plain or typed string, trimmed and with its escapes decoded.
func (v Value) Text() string {
	if text := v.unwrap(); len(text) > 2 && text[0] == stringDelimiter {
		return decodeString(text[1 : len(text)-1])
	}
	return ""
}

func (v Value) measureTypeName() int {
	if len(v.text) == 0 || v.text[0] < 'A' || v.text[0] > 'Z' {
		return 0
	}
	return max(bytes.IndexByte(v.text, '('), 0)
}

// unwrap returns the content of a typed value, and any other value as it is.
func (v Value) unwrap() []byte {
	if v.measureTypeName() > 0 {
		return v.getContent()
	}
	return v.text
}

// getContent returns the text between the parentheses of a list or typed value.
func (v Value) getContent() []byte {
	text := v.text[v.measureTypeName():]
	if len(text) < 2 || text[0] != '(' {
		return nil
	}
	return text[1 : len(text)-1]
}

// measureValue returns the length of the value at the start of text.
func measureValue(text []byte) int {
	depth := 0
	for offset := 0; offset < len(text); offset++ {
		switch text[offset] {
		case stringDelimiter:
			offset += bytes.IndexByte(text[offset+1:], stringDelimiter) + 1
		case '(':
			depth++
		case ')':
			if depth--; depth <= 0 {
				return offset + 1
			}
		case ',':
			if depth == 0 {
				return offset
			}
		}
	}
	return len(text)
}
