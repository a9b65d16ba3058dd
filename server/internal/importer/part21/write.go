package part21

import (
	"bytes"
	"slices"
	"strconv"
)

const (
	// HeaderFormat is the text before the entities of a file. Its argument is the schema name.
	HeaderFormat = `ISO-10303-21;
HEADER;
FILE_DESCRIPTION((''),'2;1');
FILE_NAME('','',(''),(''),'','','');
FILE_SCHEMA(('%s'));
ENDSEC;
DATA;
`
	// Footer is the text after the entities.
	Footer = "ENDSEC;\nEND-ISO-10303-21;\n"
)

// AppendEntities appends one line for each entity whose type isSelected accepts.
func (f *File) AppendEntities(output []byte, isSelected func(typeName string) bool) []byte {
	output = slices.Grow(output, len(f.text))
	typeNames := slices.DeleteFunc(slices.Clone(f.typeNames), func(typeName string) bool { return !isSelected(typeName) })
	for entity := range f.All(typeNames...) {
		output = append(strconv.AppendInt(append(output, '#'), int64(entity.ID()), 10), '=')
		output = append(output, entity.Type()...)
		for _, character := range entity.Parameters().text {
			switch character {
			case stringDelimiter:
				output = append(output, '\'')
			case '\'':
				output = append(output, "''"...)
			default:
				output = append(output, character)
			}
		}
		output = append(output, ";\n"...)
	}
	return output
}

// AppendCopy appends the type and parameters of e in exchange file syntax, with every string emptied and every
// reference replaced by the ID that mapReference returns. A reference to a missing entity becomes "$".
func (e Entity) AppendCopy(output []byte, mapReference func(Entity) int) []byte {
	output = append(output, e.Type()...)
	text := e.Parameters().text
	for offset := 0; offset < len(text); offset++ {
		switch text[offset] {
		case stringDelimiter:
			offset += bytes.IndexByte(text[offset+1:], stringDelimiter) + 1
			output = append(output, "''"...)
		case '#':
			id := 0
			for ; offset+1 < len(text) && text[offset+1] >= '0' && text[offset+1] <= '9'; offset++ {
				id = id*10 + int(text[offset+1]-'0')
			}
			if target := e.file.Find(id); target.Exists() {
				output = strconv.AppendInt(append(output, '#'), int64(mapReference(target)), 10)
			} else {
				output = append(output, '$')
			}
		default:
			output = append(output, text[offset])
		}
	}
	return output
}
