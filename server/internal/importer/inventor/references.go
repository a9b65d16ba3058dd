package inventor

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"strings"
	"unicode"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/cfb"
)

const (
	referencesStream = "UFRxDoc"
	// designViewKind ends each entry of the list of design views.
	designViewKind = "\x0A\x00\x00\x00D\x00e\x00s\x00i\x00g\x00n\x00V\x00i\x00e\x00w\x00"

	familyMemberFlag = 0x20
	maxTextLength    = 1024
	maxID            = 1 << 24
	// The header of an occurrence ends with zeros and one of these.
	occurrenceMarker         = "\x01"
	extendedOccurrenceMarker = "\x80\x20"
)

// references is the content of the UFRxDoc stream.
//
// The model states before its reference table, and the properties that follow the header of each occurrence, have no
// length and are not fully documented. Entries and headers are therefore found as the next bytes that are valid as one.
type references struct {
	pathsByID      map[uint32]string
	activeViewName string
	// occurrenceTable is the rest of the stream after the reference table.
	occurrenceTable []byte
}

type occurrence struct {
	id   uint32
	name string
	path string
}

func readReferences(file *cfb.File) (references, error) {
	data, err := file.ReadStream(referencesStream)
	if err != nil {
		return references{}, err
	}
	header := binread.NewLittleEndian(data)
	header.Skip(2)                            // The schema.
	header.Skip(2 * int(header.ReadUint16())) // Section versions.
	header.Skip(32)                           // Two versions with their times.
	readString(header)                        // A note.
	header.Skip(68)                           // Two more, and the IDs of the document.
	readString(header)                        // The document's own path.
	if err := header.Err(); err != nil {
		return references{}, fmt.Errorf("read stream %q: %w", referencesStream, err)
	}

	result := references{pathsByID: map[uint32]string{}}
	offset := header.Offset()
	for offset < len(data) {
		id, path, size := parseReferenceEntry(data[offset:])
		if size > 0 {
			result.pathsByID[id] = path
		} else if len(result.pathsByID) > 0 {
			break
		}
		offset += max(size, 1)
	}
	result.occurrenceTable = data[offset:]
	if index := bytes.LastIndex(data[:offset], []byte(designViewKind)); index >= 0 {
		header.SeekTo(index + len(designViewKind) + 4)
		result.activeViewName = readString(header)
	}
	return result, nil
}

// parseReferenceEntry returns a size of 0 if data does not start with an entry.
func parseReferenceEntry(data []byte) (id uint32, path string, size int) {
	const minPathLength, maxExtensionLength, stateGroupSize = 3, 10, 6
	reader := binread.NewLittleEndian(data)
	length := int(reader.ReadUint32())
	if length < minPathLength || length > maxTextLength {
		return 0, "", 0
	}
	path = reader.ReadUTF16(length)
	extension := importer.ParseFileName(path).Extension
	if extension == "" || len(extension) > maxExtensionLength || strings.ContainsFunc(path, unicode.IsControl) {
		return 0, "", 0
	}
	reader.Skip(4)                         // The library ID.
	reader.Skip(2*reader.ReadCount(2) + 2) // The library name and a state.
	reader.Skip(2 * reader.ReadCount(2))   // The display name.
	reader.Skip(stateGroupSize * reader.ReadCount(stateGroupSize))
	reader.Skip(36) // A state, the document ID and the database ID.
	id, occurrenceCount := reader.ReadUint32(), reader.ReadUint32()
	reader.Skip(4) // The version.
	if reader.ReadUint32()&familyMemberFlag != 0 {
		reader.Skip(2*reader.ReadCount(2) + 4) // The table row and the ID of the factory.
	}
	if reader.Err() != nil || id == 0 || id > maxID || occurrenceCount > maxID {
		return 0, "", 0
	}
	return id, path, reader.Offset()
}

// listOccurrences returns, in stored order, the first occurrence with each ID for which isPlaced is true.
func (r references) listOccurrences(isPlaced func(id uint32) bool) []occurrence {
	const headerSize = 24
	var occurrences []occurrence
	isListed := map[uint32]bool{}
	for data := r.occurrenceTable; len(data) >= headerSize; data = data[1:] {
		kind, referenceID, id := binary.LittleEndian.Uint32(data), binary.LittleEndian.Uint32(data[4:]), binary.LittleEndian.Uint32(data[8:])
		if kind != 0 || r.pathsByID[referenceID] == "" || !isPlaced(id) || isListed[id] {
			continue
		}
		reader := binread.NewLittleEndian(data[12:])
		key, instanceNumber, titleLength := reader.ReadUint32(), reader.ReadUint32(), int(reader.ReadUint32())
		if key == 0 || key > maxID || instanceNumber > maxID || titleLength > maxTextLength {
			continue
		}
		current := occurrence{id: id, name: reader.ReadUTF16(titleLength), path: r.pathsByID[referenceID]}
		if !hasOccurrenceMarker(reader) {
			continue
		}
		if current.name == "" {
			current.name = fmt.Sprintf("%s:%d", importer.ParseFileName(current.path).Stem, instanceNumber)
		}
		isListed[id] = true
		occurrences = append(occurrences, current)
	}
	return occurrences
}

func hasOccurrenceMarker(reader *binread.Reader) bool {
	const maxPaddingSize = 16
	tail := reader.Peek(maxPaddingSize + len(extendedOccurrenceMarker))
	return bytes.HasPrefix(tail, []byte("\x00\x00\x00\x00"+occurrenceMarker)) ||
		bytes.HasPrefix(bytes.TrimLeft(tail, "\x00"), []byte(extendedOccurrenceMarker))
}
