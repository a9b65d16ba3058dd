package storetest

import (
	"maps"
	"slices"
	"strconv"
	"testing"

	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/revit/store"
)

const (
	pagePayloadSize = 64_896
	pageCheckSize   = 353
	maxSegmentSize  = 128 << 10
)

// Element is one saved state of an element.
type Element struct {
	ID             store.ID
	Data, Graphics *Object
	// Partition is the number of the save that wrote it.
	Partition int
	// IsDeleted leaves the element out of the element table.
	IsDeleted bool
	// IsEmbedded puts the element in the document of a loaded family.
	IsEmbedded bool
}

// File describes a Revit file.
type File struct {
	// Release is the year whose layout to write.
	Release  int
	Elements []Element
	// EditPayload, if not nil, may change each block of data before it is compressed.
	EditPayload func(payload []byte) []byte
}

type fileEncoder struct {
	*schema
	compress func(payload []byte) []byte
}

func newSegmentMarker(continuationBits, segmentSize int) *Object {
	return NewObject("SegmentMarker", Fields{"m_continuationBits": continuationBits, "m_segmentSize": segmentSize})
}

// Build returns the bytes of the file.
func (f File) Build(t testing.TB) []byte {
	t.Helper()
	encoder := fileEncoder{schema: &schema{examplesByLineage: map[string]Fields{}, visited: map[*Object]bool{}, hasLongIDs: f.Release >= 2024}}
	encoder.compress = func(payload []byte) []byte {
		if f.EditPayload != nil {
			payload = f.EditPayload(payload)
		}
		return importertest.BuildGzip(t, payload)
	}
	identifier := NewObject("Identifier", Fields{"m_id": 0})
	if encoder.hasLongIDs {
		identifier.Fields = Fields{"m_id64": int64(0)}
	}
	familyMarker := NewObject("ContentMarker", Fields{"m_oContentKey": NewObject("ContentKey")})
	endMarker := NewObject("ContentMarker", Fields{"m_nElementCount": -1})
	encoder.addClasses([]any{identifier, familyMarker, endMarker, newSegmentMarker(0, 0)})
	var rows []any
	elementsByPartition := map[int][]Element{}
	for _, element := range f.Elements {
		encoder.addClasses([]any{element.Data, element.Graphics})
		elementsByPartition[element.Partition] = append(elementsByPartition[element.Partition], element)
		if !element.IsDeleted {
			rows = append(rows, NewObject("ElemRec", Fields{"m_id": element.ID}))
		}
	}
	table := NewObject("ElemTable", Fields{"m_elemArr": rows})
	encoder.addClasses(table)

	streams := map[string][]byte{
		store.SchemaStream: addPageChecks(encoder.compress(encoder.encodeClasses(f.Release >= 2014))),
		"Global/ElemTable": addPageChecks(encode(int64(0), encoder.compress(encoder.encodeRecord(table)))),
	}
	partitionVersion := int64(min(f.Release-2005, 9))
	for _, number := range slices.Sorted(maps.Keys(elementsByPartition)) {
		elements := elementsByPartition[number]
		streams["Partitions/"+strconv.Itoa(number)] = addPageChecks(encode(partitionVersion,
			encoder.encodeDocument(elements, false), encoder.encodeRecord(familyMarker),
			encoder.encodeDocument(elements, true), encoder.encodeRecord(endMarker)))
	}
	return cfbtest.Build(streams)
}

func (e fileEncoder) encodeDocument(elements []Element, isEmbedded bool) []byte {
	var elementRecords, graphicsRecords []byte
	for _, element := range elements {
		if element.IsEmbedded == isEmbedded {
			elementRecords = append(elementRecords, e.frameRecord(element.ID, element.Data)...)
			graphicsRecords = append(graphicsRecords, e.frameRecord(element.ID, element.Graphics)...)
		}
	}
	return encode(e.encodeSegments(102, elementRecords), e.encodeSegments(103, graphicsRecords), e.encodeRecord(newSegmentMarker(0, 0)))
}

func (e fileEncoder) frameRecord(id store.ID, root *Object) []byte {
	if root == nil {
		return nil
	}
	body := e.encodeRecord(root)
	return encode(e.encodeID(id), int32(0), int32(len(body)), body, int32(len(body)))
}

func (e fileEncoder) encodeSegments(channel int64, records []byte) []byte {
	var data []byte
	for len(records) > 0 {
		size := min(len(records), maxSegmentSize)
		member := e.compress(records[:size])
		records = records[size:]
		data = encode(data, e.encodeRecord(newSegmentMarker(2*min(len(records), 1), 8+len(member))), channel, member)
	}
	return data
}

func addPageChecks(payload []byte) []byte {
	var data []byte
	for page := range slices.Chunk(payload, pagePayloadSize) {
		data = encode(data, page, make([]byte, pageCheckSize))
	}
	return data
}
