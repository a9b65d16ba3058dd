// Package propertyset reads the text and integer values of an OLE property set stream (MS-OLEPS).
//
// It stands in for the msoleps library, which panics on a bad offset and does not expose property identifiers.
package propertyset

import (
	"bytes"
	"strconv"
	"strings"

	"golang.org/x/text/encoding/htmlindex"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/textscan"
)

// UserDefinedFormatID identifies the section of custom properties, in stored byte order.
const UserDefinedFormatID = "\x05\xD5\xCD\xD5\x9C\x2E\x1B\x10\x93\x97\x08\x00\x2B\x2C\xF9\xAE"

const (
	byteOrderMark      = 0xFFFE
	sectionCountOffset = 24
	maxSectionCount    = 2
	// maxTextSize bounds one value, because any number of properties may point to the same bytes.
	maxTextSize = 1024

	dictionaryID  = 0
	codePageID    = 1
	codePageUTF16 = 1200

	typeInt16    = 2
	typeInt32    = 3
	typeText     = 30
	typeWideText = 31
)

var multiByteEncodingNames = map[int]string{932: "shift_jis", 936: "gbk", 949: "euc-kr", 950: "big5"}

// Property is one value that is not empty.
type Property struct {
	// FormatID is the 16 stored bytes that identify the section.
	FormatID string
	ID       uint32
	// Name is empty unless the section has a dictionary.
	Name  string
	Value string
}

// Parse returns the readable properties of data, in stored order. A model does not need its properties, so damage
// leaves them out and is no error.
func Parse(data []byte) []Property {
	header := binread.NewLittleEndian(data)
	if header.ReadUint16() != byteOrderMark {
		return nil
	}
	header.SeekTo(sectionCountOffset)
	var properties []Property
	for range min(header.ReadUint32(), maxSectionCount) {
		formatID, offset := string(header.ReadBytes(16)), int(header.ReadUint32())
		if header.Err() == nil && offset < len(data) {
			properties = append(properties, parseSection(formatID, data[offset:])...)
		}
	}
	return properties
}

type section struct {
	data     []byte
	offsets  map[uint32]int
	codePage int
}

func parseSection(formatID string, data []byte) []Property {
	current := section{data: data, offsets: map[uint32]int{}}
	table := binread.NewLittleEndian(data)
	table.Skip(4) // The size of the section.
	ids := binread.ReadSlice(table, int(table.ReadUint32()), 8, func(entry *binread.Reader) uint32 {
		id := entry.ReadUint32()
		current.offsets[id] = int(entry.ReadUint32())
		return id
	})
	current.codePage, _ = strconv.Atoi(current.readValue(codePageID)) // Without one, text is UTF-8 or Windows-1252.
	names := current.readDictionary()
	var properties []Property
	for _, id := range ids {
		if value := current.readValue(id); id > codePageID && value != "" {
			properties = append(properties, Property{FormatID: formatID, ID: id, Name: names[id], Value: value})
		}
	}
	return properties
}

func (s section) openValue(id uint32) *binread.Reader {
	offset, found := s.offsets[id]
	if !found || offset > len(s.data) {
		return binread.NewLittleEndian(nil)
	}
	return binread.NewLittleEndian(s.data[offset:])
}

func (s section) readValue(id uint32) string {
	reader := s.openValue(id)
	switch uint16(reader.ReadUint32()) {
	case typeInt16:
		return strconv.Itoa(int(reader.ReadInt16()))
	case typeInt32:
		return strconv.Itoa(int(reader.ReadInt32()))
	case typeText:
		return decodeText(reader.ReadBytes(reader.ReadCount(1)), s.codePage)
	case typeWideText:
		return decodeText(reader.ReadBytes(2*reader.ReadCount(2)), codePageUTF16)
	}
	return ""
}

func (s section) readDictionary() map[uint32]string {
	names := map[uint32]string{}
	reader := s.openValue(dictionaryID)
	for range reader.ReadCount(8) {
		id, size := reader.ReadUint32(), reader.ReadCount(1)
		if s.codePage == codePageUTF16 {
			size = 2 * (size + size%2) // The count is in code units, and entries are aligned to 4 bytes.
		}
		names[id] = decodeText(reader.ReadBytes(size), s.codePage)
	}
	return names
}

func decodeText(data []byte, codePage int) string {
	encodingName := multiByteEncodingNames[codePage]
	if codePage == codePageUTF16 {
		encodingName = "utf-16le"
	} else if encodingName == "" {
		encodingName = "windows-" + strconv.Itoa(codePage)
	}
	data = data[:min(len(data), maxTextSize)]
	if encoding, err := htmlindex.Get(encodingName); err == nil {
		data, _ = encoding.NewDecoder().Bytes(data) // These decoders replace invalid input.
	}
	data, _, _ = bytes.Cut(data, []byte{0})
	return strings.TrimSpace(textscan.DecodeName(data))
}
