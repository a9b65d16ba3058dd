// Package objectmodel reads the object stores ("OM sections") of an NX part file.
package objectmodel

import (
	"fmt"
	"math/bits"
	"slices"
	"sync"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
)

const (
	signature = "OM\x01\x01"
	// minVersion is the section version of NX 5 to 7.5.
	minVersion = 7
	// ModernVersion is the section version of NX 12 and later.
	ModernVersion = 10

	compactCodingFlag = 0x04
	memberTableFlag   = 0x01

	// storableClass is the base of the classes whose objects are records. Other objects are fields of a record.
	storableClass = "UGS::OM::StorableObject"
	// taggedClass is the base of the classes whose objects have an ID.
	taggedClass = "UGS::OM::TaggedObject"
)

// Section is an object store.
type Section struct {
	Version int
	// IsCompact is true for NX 9 and later, which store fields in variable-length forms.
	IsCompact       bool
	fileVersion     int
	records         []Record
	recordsByID     map[int]*Record
	externalObjects []ExternalObject
}

// ExternalObject is an object of another section, which may be in another file.
type ExternalObject struct {
	// SectionIndex selects an entry in the external references of the referring section.
	SectionIndex int
	objectID     int
}

// Parse reads the section at the start of data. fileVersion is the version in the header of the part.
func Parse(data []byte, fileVersion int) (*Section, error) {
	// The signature follows the size of the section, which newer files mark as a 64-bit value.
	framing := binread.NewLittleEndian(data)
	if framing.ReadInt32() == -1 {
		framing.Skip(8)
	}
	data = framing.ReadBytes(framing.Remaining())
	header := binread.NewLittleEndian(data)
	if string(header.ReadBytes(len(signature))) != signature {
		return nil, fmt.Errorf("object store does not start with %q", signature)
	}
	section := &Section{Version: int(bits.ReverseBytes32(header.ReadUint32())), fileVersion: fileVersion, recordsByID: map[int]*Record{}}
	if section.Version < minVersion {
		return nil, failure.New(failure.VersionNotSupported, "object store version %d is below %d", section.Version, minVersion)
	}
	section.IsCompact = bits.ReverseBytes32(header.ReadUint32())&compactCodingFlag != 0
	if section.readTables(FieldReader{Reader: header, isCompact: section.IsCompact}, data); header.Err() != nil {
		return nil, fmt.Errorf("object store: %w", header.Err())
	}
	return section, nil
}

func (s *Section) readTables(input FieldReader, data []byte) {
	hasMembers := input.ReadUint8()&memberTableFlag != 0
	input.Skip(2 + 4)              // More flags, and the time of the save.
	input.Skip(input.ReadCount(1)) // Platform name.
	input.Skip(input.ReadCount(1)) // File name.
	recordCount := input.ReadCount(4)
	input.Skip(8) // Index of the main record, and a reserved word.
	classCount, externalObjectCount := input.ReadCount(1), input.ReadCount(6)
	input.Skip(8) // Counts of referenced sections.
	if s.Version >= ModernVersion {
		input.Skip(4)
	}
	externalTableOffset := int(input.ReadUint32())

	var classes []class
	var classOffsets []int
	if s.Version >= ModernVersion {
		classes = readClasses(input, classCount, hasMembers)
		classOffsets = readOffsets(input, len(classes), len(data))
	} else {
		classes = readLegacyClasses(input, classCount, hasMembers)
		classOffsets = make([]int, len(classes))
	}
	recordOffsets := readOffsets(input, recordCount, len(data))
	objectIDs := binread.ReadSlice(input.Reader, input.ReadCount(4), 4, (*binread.Reader).ReadInt32)

	// No size is stored: the data of a record or a class ends where the next one starts.
	boundaries := slices.Concat(classOffsets, recordOffsets, []int{min(externalTableOffset, len(data)), len(data)})
	slices.Sort(boundaries)
	sliceData := func(offset int) []byte {
		next, _ := slices.BinarySearch(boundaries, offset+1)
		return data[offset:boundaries[next]]
	}
	for index, offset := range classOffsets {
		classes[index].getStrings = sync.OnceValue(func() []string { return readSharedStrings(s.NewFieldReader(sliceData(offset))) })
	}
	s.records = make([]Record, len(recordOffsets))
	for index, offset := range recordOffsets {
		s.records[index] = Record{section: s, index: index, data: sliceData(offset)}
	}
	s.assignClasses(input, classes, objectIDs)
	if s.IsCompact {
		input.SeekTo(externalTableOffset)
		s.readExternalObjects(input, externalObjectCount)
	}
}

func (s *Section) readExternalObjects(input FieldReader, objectCount int) {
	for range objectCount {
		input.Skip(1) // Tag.
		s.externalObjects = append(s.externalObjects, ExternalObject{SectionIndex: input.ReadNumber(), objectID: input.ReadNumber()})
		input.ReadNumber() // The save that created the object.
		input.ReadNumber() // The save that last changed it.
		input.Skip(1)
	}
}

func readOffsets(input FieldReader, offsetCount, dataSize int) []int {
	return binread.ReadSlice(input.Reader, offsetCount, 4, func(reader *binread.Reader) int {
		offset := int(reader.ReadUint32())
		if offset >= dataSize {
			reader.Failf("offset %d exceeds section size %d", offset, dataSize)
			return 0
		}
		return offset
	})
}

// assignClasses gives the records, which are sorted by class, their classes and IDs.
func (s *Section) assignClasses(input FieldReader, classes []class, objectIDs []int32) {
	unassigned := s.records
	for index := range classes {
		current := &classes[index]
		if !current.derivesFrom(storableClass) {
			continue
		}
		isTagged := current.derivesFrom(taggedClass)
		for range min(current.objectCount, len(unassigned)) {
			record := &unassigned[0]
			record.class, unassigned = current, unassigned[1:]
			if isTagged && len(objectIDs) > 0 {
				record.objectID, objectIDs = int(objectIDs[0]), objectIDs[1:]
				s.recordsByID[record.objectID] = record
			}
		}
	}
	if len(unassigned) > 0 || len(objectIDs) > 0 {
		input.Failf("%d records and %d object IDs belong to no class", len(unassigned), len(objectIDs))
	}
}

// FindRecord returns the record with the given object ID, or nil.
func (s *Section) FindRecord(objectID int) *Record { return s.recordsByID[objectID] }

// ListRecords returns the records of the named class and of those derived from it.
func (s *Section) ListRecords(className string) []*Record {
	var records []*Record
	for index := range s.records {
		if s.records[index].IsInstanceOf(className) {
			records = append(records, &s.records[index])
		}
	}
	return records
}
