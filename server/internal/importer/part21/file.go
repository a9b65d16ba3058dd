// Package part21 reads ISO 10303-21 exchange files, the text encoding of STEP and IFC.
//
// Parse only indexes the entities. Parameters are scanned when they are asked for. A missing entity or parameter is a
// zero value on which every method works, so a chain of look-ups needs no checks in between.
package part21

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"iter"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/importer/textscan"
)

var (
	signaturePattern = regexp.MustCompile(`(?is)^\s*(?:/\*.*?\*/\s*)*ISO-10303-21\s*;`)
	schemaPattern    = regexp.MustCompile(`(?is)FILE_SCHEMA\s*\([^']*'\s*([^']*)`)
)

// FindSchema returns the upper-case schema name in header, which is the start of a file. It reports false if that is
// not an exchange file.
func FindSchema(header []byte) (string, bool) {
	header = textscan.RemoveBOM(header)
	if !signaturePattern.Match(header) {
		return "", false
	}
	if match := schemaPattern.FindSubmatch(header); match != nil {
		return strings.ToUpper(string(match[1])), true
	}
	return "", true
}

// File is an indexed exchange file. It is safe for concurrent use.
type File struct {
	text []byte
	// records is sorted by ID.
	records   []record
	typeNames []string
}

// record locates the parenthesised parameters of an entity in File.text.
type record struct {
	id         int
	start, end uint32
	typeIndex  uint32
}

// Parse indexes data, which has no byte order mark. It takes ownership of data and overwrites it.
func Parse(data []byte) (*File, error) {
	if len(data) > math.MaxUint32 {
		return nil, fmt.Errorf("file size %d exceeds 4 GiB", len(data))
	}
	file := &File{text: data, records: make([]record, 0, min(bytes.Count(data, []byte(";")), len(data)/16))}
	typeIndices := map[string]uint32{}
	statements := lexer{data: data}
	if start, end, ok := statements.readStatement(); !ok || string(data[start:end]) != "ISO-10303-21" {
		return nil, errors.New(`file does not start with "ISO-10303-21;"`)
	}
	isComplete := false
	for {
		start, end, ok := statements.readStatement()
		if !ok {
			break
		}
		statement := data[start:end]
		if string(statement) == "END-ISO-10303-21" {
			isComplete = true
			break
		}
		if !bytes.HasPrefix(statement, []byte("#")) {
			isComplete = string(statement) == "ENDSEC" && len(file.records) > 0
			continue
		}
		typeStart, typeEnd := bytes.IndexByte(statement, '=')+1, bytes.IndexByte(statement, '(')
		if typeStart == 0 || typeEnd < typeStart {
			continue // Like other readers, skip a malformed entity: references to it are then missing.
		}
		id, err := strconv.Atoi(string(statement[1 : typeStart-1]))
		if err != nil {
			continue
		}
		typeIndex, known := typeIndices[string(statement[typeStart:typeEnd])]
		if !known {
			typeIndex = uint32(len(file.typeNames))
			file.typeNames = append(file.typeNames, string(statement[typeStart:typeEnd]))
			typeIndices[file.typeNames[typeIndex]] = typeIndex
		}
		file.records = append(file.records, record{id: id, start: uint32(start + typeEnd), end: uint32(end), typeIndex: typeIndex})
	}
	if !isComplete {
		return nil, fmt.Errorf("file is truncated after %d entities", len(file.records))
	}
	slices.SortFunc(file.records, func(left, right record) int { return cmp.Compare(left.id, right.id) })
	return file, nil
}

// Find returns the entity #id, or the zero Entity.
func (f *File) Find(id int) Entity {
	if len(f.records) == 0 {
		return Entity{}
	}
	// Most files number their entities consecutively.
	index := id - f.records[0].id
	if index < 0 || index >= len(f.records) || f.records[index].id != id {
		var found bool
		index, found = slices.BinarySearchFunc(f.records, id, func(entry record, id int) int { return cmp.Compare(entry.id, id) })
		if !found {
			return Entity{}
		}
	}
	return Entity{file: f, index: index}
}

// All yields the entities whose Type is one of typeNames, in order of ID.
func (f *File) All(typeNames ...string) iter.Seq[Entity] {
	isSelected := make([]bool, len(f.typeNames))
	for index, typeName := range f.typeNames {
		isSelected[index] = slices.Contains(typeNames, typeName)
	}
	return func(yield func(Entity) bool) {
		if !slices.Contains(isSelected, true) {
			return
		}
		for index := range f.records {
			if isSelected[f.records[index].typeIndex] && !yield(Entity{file: f, index: index}) {
				return
			}
		}
	}
}

// AllReferringTo yields the entities, of any type, whose parameter at index refers to an entity of targetType.
func (f *File) AllReferringTo(index int, targetType string) iter.Seq[Entity] {
	return func(yield func(Entity) bool) {
		for recordIndex, entry := range f.records {
			hasEnoughParameters := bytes.Count(f.text[entry.start:entry.end], []byte(",")) >= index
			entity := Entity{file: f, index: recordIndex}
			if hasEnoughParameters && entity.Follow(index).Type() == targetType && !yield(entity) {
				return
			}
		}
	}
}
