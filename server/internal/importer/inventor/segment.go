package inventor

import (
	"cmp"
	"encoding/binary"
	"encoding/hex"
	"iter"
	"strings"

	"cutaway/server/internal/binread"
)

const (
	// storedFlag marks a block that has a record. The same bit of a reference is not part of its index.
	storedFlag = 1 << 31
	listMarker = 0x30000002
	// recordHeaderSize covers the value and the ID with which most payloads start.
	recordHeaderSize = 6
	// firstTypeSelector selects the first entry of the type table.
	firstTypeSelector = 0x100
)

// recordType is the 16 stored bytes of a type ID, in hexadecimal.
type recordType string

type record struct {
	recordType recordType
	payload    []byte
}

// segment is a table of records that refer to each other by one-based index.
type segment struct {
	majorVersion int
	records      []record
}

func parseSegment(tableData, bulkData []byte, majorVersion int) (*segment, error) {
	tables := binread.NewLittleEndian(tableData)
	tables.Skip(14) // Seven header values.
	blocks := readTable(tables, 4, binary.LittleEndian.Uint32)
	for _, itemSize := range []int{10, 28} {
		tables.Skip(itemSize*tables.ReadCount(itemSize) + 4)
	}
	types := readTable(tables, 28, func(item []byte) recordType { return recordType(hex.EncodeToString(item[:16])) })

	result := &segment{majorVersion: majorVersion}
	bulk := binread.NewLittleEndian(bulkData)
	hasProperties := false
	for _, block := range blocks {
		if block&storedFlag == 0 {
			if majorVersion > 15 {
				result.records = append(result.records, record{})
			}
			continue
		}
		size := int(block &^ storedFlag)
		if hasProperties {
			skipToRecord(bulk, size, len(types))
		}
		typeIndex := int(bulk.ReadUint32() - firstTypeSelector)
		if typeIndex >= len(types) {
			bulk.Failf("type index %d exceeds type count %d", typeIndex, len(types))
			break
		}
		result.records = append(result.records, record{recordType: types[typeIndex], payload: bulk.ReadBytes(size)})
		bulk.Skip(4) // The size again.
		hasProperties = majorVersion > 18 && bulk.ReadUint8() != 0
	}
	return result, cmp.Or(tables.Err(), bulk.Err())
}

// readTable reads a count, the items and their total size.
func readTable[T any](reader *binread.Reader, itemSize int, parseItem func([]byte) T) []T {
	items := binread.ReadSlice(reader, int(reader.ReadUint32()), itemSize, func(*binread.Reader) T {
		return parseItem(reader.ReadBytes(itemSize))
	})
	reader.Skip(4)
	return items
}

// skipToRecord passes the undocumented property list of a record, up to the frame of the next, whose size is known.
func skipToRecord(bulk *binread.Reader, size, typeCount int) {
	for frame := bulk.Peek(size + 8); len(frame) == size+8; frame = bulk.Peek(size + 8) {
		if int(binary.LittleEndian.Uint32(frame)-firstTypeSelector) < typeCount && int(binary.LittleEndian.Uint32(frame[size+4:])) == size {
			return
		}
		bulk.Skip(1)
	}
}

// getRecord returns the record that reference selects, or one without a type.
func (s *segment) getRecord(reference uint32) record {
	if index := int(reference&^storedFlag) - 1; index >= 0 && index < len(s.records) {
		return s.records[index]
	}
	return record{}
}

// findRecords yields the reference and the fields of each record of one type.
func (s *segment) findRecords(expected recordType) iter.Seq2[uint32, *binread.Reader] {
	return func(yield func(uint32, *binread.Reader) bool) {
		for index, current := range s.records {
			if current.recordType == expected && !yield(uint32(index+1), current.openAt(recordHeaderSize)) {
				return
			}
		}
	}
}

func (r record) openAt(offset int) *binread.Reader {
	reader := binread.NewLittleEndian(r.payload)
	reader.Skip(offset)
	return reader
}

func readReference(reader *binread.Reader) uint32 { return reader.ReadUint32() &^ storedFlag }

func readString(reader *binread.Reader) string {
	return strings.TrimRight(reader.ReadUTF16(int(reader.ReadUint32())), "\x00")
}

func readList[T any](reader *binread.Reader, itemSize int, readItem func(*binread.Reader) T) []T {
	if marker := reader.ReadUint32(); marker != listMarker {
		reader.Failf("list marker is %#x, expected %#x", marker, listMarker)
	}
	count := int(reader.ReadUint32())
	if count > 0 {
		reader.Skip(8) // The capacity and the item type.
	}
	return binread.ReadSlice(reader, count, itemSize, readItem)
}

func readReferenceList(reader *binread.Reader) []uint32 { return readList(reader, 4, readReference) }
