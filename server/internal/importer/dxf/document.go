package dxf

import (
	"strings"

	"cutaway/server/internal/drawing"
)

// document is the index of a file. Entities stay unparsed until they are drawn, which keeps large files small in memory.
type document struct {
	syntax  syntax
	decoder textDecoder
	// isFromDWG is true for the output of LibreDWG, whose viewport numbers and states are not reliable.
	isFromDWG bool
	// variables holds the header variables by name, such as "$INSUNITS".
	variables map[string]record

	layers          table[layer]
	lineTypes       table[lineType]
	textStyles      table[textStyle]
	dimensionStyles table[record]
	blocks          table[block]
	modelSpace      *block
	paperSpace      *block
	externalBlocks  []*block
	layouts         []record

	// sortKeys holds the handle that replaces an entity's own in the draw order.
	sortKeys         map[handle]handle
	dictionaryOwners map[handle]handle
	// spatialFilters holds the clip boundary of a block reference, by the reference's handle.
	spatialFilters map[handle]record
}

// entity is the unparsed tags of an entity, a table entry or an object.
type entity struct {
	kind           string
	data           []byte
	tagCount       int
	handle, owner  handle
	isInPaperSpace bool
	// children are the vertices of a POLYLINE, or the attributes of an INSERT.
	children []*entity
	// tags is kept once the entity has proved to be drawn repeatedly.
	tags      record
	readCount int
}

// block is a block definition, the model space or a paper space.
type block struct {
	name      string
	document  *document
	entities  []*entity
	isDefined bool
	// definition holds the tags of the BLOCK entity.
	definition   record
	externalPath string
	// isOpen is true while the block's entities are visited, so that a block that contains itself is not followed.
	isOpen bool
	counts *entityCounts
}

// table is a symbol table. Names match without case.
type table[T any] struct {
	entries  []*T
	byName   map[string]*T
	byHandle map[handle]*T
}

func (t *table[T]) add(name string, entryHandle handle, entry *T) *T {
	if t.byName == nil {
		t.byName, t.byHandle = map[string]*T{}, map[handle]*T{}
	}
	t.entries, t.byName[strings.ToUpper(name)] = append(t.entries, entry), entry
	if entryHandle != 0 {
		t.byHandle[entryHandle] = entry
	}
	return entry
}

// find returns nil if there is no such entry.
func (t *table[T]) find(name string) *T { return t.byName[strings.ToUpper(name)] }

func (d *document) readTags(source *entity) record {
	const maxUncachedReadCount = 2
	if source.tags != nil {
		return source.tags
	}
	tags := make(record, 0, source.tagCount)
	scanner := tagScanner{d.syntax, source.data}
	for code, value, ok := scanner.readTag(); ok; code, value, ok = scanner.readTag() {
		tags = append(tags, d.syntax.parseTag(code, value))
	}
	if source.readCount++; source.readCount > maxUncachedReadCount {
		source.tags = tags
	}
	return tags
}

func (d *document) getName(tags record, code int) string {
	return strings.TrimSpace(d.decoder.decode(tags.getText(code)))
}

// getVariable returns the value of a numeric header variable.
func (d *document) getVariable(name string, defaultValue float64) float64 {
	if tags := d.variables[name]; len(tags) > 0 {
		return tags[0].number
	}
	return defaultValue
}

// getLayer returns the layer of an entity. A file need not declare its layers.
func (d *document) getLayer(tags record) *layer {
	name := d.getName(tags, 8)
	if name == "" {
		name = defaultLayerName
	}
	if found := d.layers.find(name); found != nil {
		return found
	}
	return d.layers.add(name, 0, &layer{Layer: &drawing.Layer{Name: name, Color: drawing.Foreground, Visible: true}, weight: defaultWeight})
}

// getBlock returns the block called name, which is empty until the file defines it.
func (d *document) getBlock(name string) *block {
	if found := d.blocks.find(name); found != nil {
		return found
	}
	return d.blocks.add(name, 0, &block{name: name, document: d})
}
