package dxf

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"iter"
	"slices"
	"strings"
)

// parser sorts the entities of a file into a document.
type parser struct {
	*document
	section      string
	currentBlock *block
	// parent is the latest entity that vertices or attributes can follow.
	parent  *entity
	filters []*entity
}

func parseDocument(data []byte) (*document, error) {
	scanner := newTagScanner(data)
	doc := &document{
		syntax:           scanner.syntax,
		variables:        map[string]record{},
		sortKeys:         map[handle]handle{},
		dictionaryOwners: map[handle]handle{},
		spatialFilters:   map[handle]record{},
	}
	// R12 spells the names of the two spaces with "$".
	doc.modelSpace, doc.paperSpace = doc.getBlock("*Model_Space"), doc.getBlock("*Paper_Space")
	doc.blocks.byName["$MODEL_SPACE"], doc.blocks.byName["$PAPER_SPACE"] = doc.modelSpace, doc.paperSpace

	p, hasSection := parser{document: doc}, false
	for current := range splitEntities(scanner) {
		p.addEntity(current)
		hasSection = hasSection || p.section != ""
	}
	if !hasSection {
		return nil, errors.New("file has no DXF section")
	}
	// The sections after ENTITIES hold no geometry, so a file that ends within them is still usable.
	if slices.Contains([]string{"HEADER", "CLASSES", "TABLES", "BLOCKS", "ENTITIES"}, p.section) {
		return nil, fmt.Errorf("file ends inside its %s section", p.section)
	}
	for _, filter := range p.filters {
		// A filter is in a dictionary in the extension dictionary of its block reference.
		doc.spatialFilters[doc.dictionaryOwners[doc.dictionaryOwners[filter.owner]]] = doc.readTags(filter)
	}
	delete(doc.spatialFilters, 0)
	for _, current := range doc.blocks.entries {
		doc.applyDrawOrder(current)
	}
	return doc, nil
}

// splitEntities yields the runs of tags that start with group code 0.
func splitEntities(scanner tagScanner) iter.Seq[*entity] {
	return func(yield func(*entity) bool) {
		kinds := map[string]string{}
		current, start, isInSubclass := &entity{}, scanner.remaining, false
		for {
			current.data = start[:len(start)-len(scanner.remaining)]
			code, value, ok := scanner.readTag()
			if (!ok || code == 0) && (!yield(current) || !ok) {
				return
			}
			switch current.tagCount++; {
			case code == 0:
				if kinds[string(value)] == "" {
					kinds[string(value)] = strings.ToUpper(string(bytes.TrimSpace(value)))
				}
				current, start, isInSubclass = &entity{kind: kinds[string(value)]}, scanner.remaining, false
			case code == 5 && current.handle == 0:
				current.handle = parseHandle(value)
			case code == 67:
				current.isInPaperSpace = scanner.syntax.parseTag(code, value).number != 0
			case code == 100:
				isInSubclass = true
			case code == 330 && !isInSubclass:
				current.owner = parseHandle(value)
			}
		}
	}
}

func (p *parser) addEntity(current *entity) {
	switch {
	case current.kind == "SECTION":
		tags := p.readTags(current)
		if p.section = strings.ToUpper(p.getName(tags, 2)); p.section == "HEADER" {
			p.readHeader(tags)
		}
	case current.kind == "ENDSEC" || current.kind == "EOF":
		p.section = ""
	case p.section == "TABLES":
		p.addTableEntry(current)
	case p.section == "OBJECTS":
		p.addObject(current)
	case p.section == "BLOCKS" || p.section == "ENTITIES":
		p.addGraphicalEntity(current)
	}
}

func (p *parser) readHeader(tags record) {
	for variable := range tags.split(9) {
		p.variables[strings.ToUpper(p.getName(variable, 9))] = variable[1:]
	}
	p.decoder = newTextDecoder(p.getName(p.variables["$ACADVER"], 1), p.getName(p.variables["$DWGCODEPAGE"], 3))
}

func (p *parser) addGraphicalEntity(current *entity) {
	switch {
	case current.kind == "BLOCK":
		p.beginBlock(p.readTags(current))
	case current.kind == "ENDBLK":
		p.currentBlock, p.parent = nil, nil
	case current.kind == "SEQEND":
		p.parent = nil
	case (current.kind == "VERTEX" || current.kind == "ATTRIB") && p.parent != nil:
		p.parent.children = append(p.parent.children, current)
	default:
		owner := p.findOwner(current)
		owner.entities, p.parent = append(owner.entities, current), nil
		if current.kind == "POLYLINE" || current.kind == "INSERT" || current.kind == "MINSERT" {
			p.parent = current
		}
	}
}

func (p *parser) findOwner(current *entity) *block {
	switch {
	case p.section == "BLOCKS":
		return cmp.Or(p.currentBlock, &block{})
	case current.isInPaperSpace:
		return cmp.Or(p.blocks.byHandle[current.owner], p.paperSpace)
	case p.blocks.byHandle[current.owner] == p.paperSpace:
		return p.paperSpace
	default:
		return p.modelSpace
	}
}

func (p *parser) beginBlock(tags record) {
	const externalFlags = 4 | 8
	p.currentBlock = p.getBlock(p.getName(tags, 2))
	p.currentBlock.definition, p.currentBlock.isDefined = tags, true
	if path := p.getName(tags, 1); path != "" && tags.hasFlag(70, externalFlags) {
		p.currentBlock.externalPath, p.externalBlocks = path, append(p.externalBlocks, p.currentBlock)
	}
}

func (p *parser) addObject(object *entity) {
	switch object.kind {
	case "DICTIONARY":
		p.dictionaryOwners[object.handle] = object.owner
	case "SPATIAL_FILTER":
		p.filters = append(p.filters, object)
	case "LAYOUT":
		p.layouts = append(p.layouts, p.readTags(object))
	case "SORTENTSTABLE":
		for pair := range p.readTags(object).split(331) {
			p.sortKeys[pair.getHandle(331)] = pair.getHandle(5)
		}
	}
}

func (d *document) applyDrawOrder(target *block) {
	if slices.ContainsFunc(target.entities, func(current *entity) bool { return d.sortKeys[current.handle] != 0 }) {
		slices.SortStableFunc(target.entities, func(left, right *entity) int {
			return cmp.Compare(cmp.Or(d.sortKeys[left.handle], left.handle), cmp.Or(d.sortKeys[right.handle], right.handle))
		})
	}
}
