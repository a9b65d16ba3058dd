package store

import (
	"sort"

	"cutaway/server/internal/binread"
)

const (
	nullToken = 0
	// unsharedToken marks a pointer to an object that nothing else refers to.
	unsharedToken = 0xFFFFFFFF
)

// graph indexes one record: a root object, followed by the objects of its pointers in breadth-first order.
// Values are decoded from data when they are asked for.
type graph struct {
	schema  *schema
	data    []byte
	objects []object
	// completeCount is the number of objects, from the first, whose extent is known to be valid.
	completeCount  int
	indicesByToken map[uint32]int
}

type object struct {
	class                 *dataType
	pointerOffset, offset int
}

// scanner steps over values. It queues the objects of pointers if isIndexing is set.
type scanner struct {
	*binread.Reader
	graph      *graph
	isIndexing bool
}

// decodeRecord returns the root of the record at the start of data, and the record's size. With an error, the objects
// before the faulty one are still readable.
func (s *schema) decodeRecord(data []byte) (root Value, size int, err error) {
	record := &graph{schema: s, data: data, indicesByToken: map[uint32]int{}}
	indexer := scanner{Reader: binread.NewLittleEndian(data), graph: record, isIndexing: true}
	indexer.queueObject(unsharedToken, -1)
	for record.completeCount < len(record.objects) {
		record.objects[record.completeCount].offset = indexer.Offset()
		if indexer.skipValue(record.objects[record.completeCount].class, 0); indexer.Err() != nil {
			break
		}
		record.completeCount++
	}
	return record.getObject(0), indexer.Offset(), indexer.Err()
}

func (g *graph) getObject(index int) Value {
	if index >= g.completeCount {
		return Value{}
	}
	return Value{graph: g, dataType: g.objects[index].class, offset: g.objects[index].offset}
}

// getValue returns the value at offset, or the object that it points to.
func (g *graph) getValue(valueType *dataType, offset int) Value {
	if valueType.kind != kindPointer && valueType.kind != kindReference {
		return Value{graph: g, dataType: valueType, offset: offset}
	}
	token := byteOrder.Uint32(g.data[offset:])
	if token == unsharedToken && valueType.kind == kindPointer {
		return g.getObject(sort.Search(len(g.objects), func(index int) bool { return g.objects[index].pointerOffset >= offset }))
	}
	if index, found := g.indicesByToken[token]; found {
		return g.getObject(index)
	}
	return Value{}
}

// findEnd returns the offset after the value at offset.
func (g *graph) findEnd(valueType *dataType, offset int) int {
	if valueType.size != variableSize {
		return offset + valueType.size
	}
	cursor := scanner{Reader: binread.NewLittleEndian(g.data[offset:])}
	cursor.skipValue(valueType, 0)
	return offset + cursor.Offset()
}

func (s scanner) skipValue(valueType *dataType, depth int) {
	switch {
	case s.Err() != nil:
	case depth > maxNestingDepth:
		s.Failf("value nesting exceeds depth %d", maxNestingDepth)
	case valueType.size != variableSize:
		s.Skip(valueType.size)
	case valueType.kind == kindString:
		s.Skip(2 * s.ReadCount(2))
	case valueType.kind == kindPointer:
		s.skipPointer()
	case valueType.kind == kindFixedArray:
		s.skipItems(valueType.item, s.CheckCount(valueType.itemCount, 1), depth)
	case valueType.kind == kindCountedArray:
		s.skipItems(valueType.item, s.ReadCount(valueType.item.size), depth)
	default:
		if valueType.parent != nil {
			s.skipValue(valueType.parent, depth+1)
		}
		for _, entry := range valueType.fields {
			s.skipValue(entry.dataType, depth+1)
		}
	}
}

func (s scanner) skipItems(item *dataType, itemCount, depth int) {
	if item.size != variableSize {
		s.Skip(itemCount * item.size)
		return
	}
	for range itemCount {
		s.skipValue(item, depth+1)
	}
}

func (s scanner) skipPointer() {
	pointerOffset := s.Offset()
	switch token := s.ReadUint32(); {
	case token == nullToken:
	case s.isIndexing:
		s.queueObject(token, pointerOffset)
	default:
		s.Skip(2)
	}
}

func (s scanner) queueObject(token uint32, pointerOffset int) {
	tag := s.ReadUint16()
	class := s.graph.schema.findClass(tag)
	if class == nil {
		s.Failf("class tag %d is not in the schema", tag)
		return
	}
	if token != unsharedToken {
		if _, isQueued := s.graph.indicesByToken[token]; isQueued {
			return
		}
		s.graph.indicesByToken[token] = len(s.graph.objects)
	}
	s.graph.objects = append(s.graph.objects, object{class: class, pointerOffset: pointerOffset})
}
