package catia

import (
	"bytes"
	"encoding/binary"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/textscan"
)

const (
	linksStream = "CATDocumentProperty"
	// octetArrayStart is the class reference of CATOctetArray and the tag of its count.
	octetArrayStart = "\xE0\x03\x00\x00\x00\x00\x22"
	// Each octet follows two bytes that give its type.
	encodedOctetSize = 3
	entityNameTag    = 9
)

// readLinkedEntityID reads the start of a stored identity: the ID of a document, and the names of an entity in it.
func readLinkedEntityID(reader *binread.Reader) uint32 {
	readShortString(reader)
	if names := reader.ReadBytes(reader.ReadCount(1)); len(names) == 7 && names[2] == entityNameTag {
		return binary.LittleEndian.Uint32(names[3:])
	}
	return 0
}

func readShortString(reader *binread.Reader) string {
	return string(reader.ReadBytes(int(reader.ReadUint8())))
}

// readLinks returns the path of each linked document, by link number. Document IDs cannot serve as keys, because a copy
// of a file keeps its ID.
func (c container) readLinks() map[uint32]string {
	const linkTrailerSize, firstLinkIndex = 23, 2 // The first array names the document itself.
	arrays := bytes.Split(c.findStream(linksStream), []byte(octetArrayStart))
	var paths []string
	var reader *binread.Reader
	for _, array := range arrays[min(firstLinkIndex, len(arrays)):] {
		reader = binread.NewLittleEndian(array)
		paths = append(paths, parseLinkPath(binread.ReadSlice(reader, int(reader.ReadUint32()), encodedOctetSize, readOctet)))
		reader.Skip(linkTrailerSize)
	}
	// The numbers of all links follow the last one.
	pathsByNumber := map[uint32]string{}
	for _, path := range paths {
		reader.Skip(1)
		if number := reader.ReadUint32(); path != "" && reader.Err() == nil {
			pathsByNumber[number] = path
		}
	}
	return pathsByNumber
}

func readOctet(reader *binread.Reader) byte {
	reader.Skip(encodedOctetSize - 1)
	return reader.ReadUint8()
}

// parseLinkPath returns "" for the links of other applications, which name catalogs.
func parseLinkPath(data []byte) string {
	reader := binread.NewLittleEndian(data)
	readLinkedEntityID(reader)
	if application := readShortString(reader); application != "CATIA" {
		return ""
	}
	reader.Skip(4)          // The size of the locator.
	readShortString(reader) // "DocId".
	reader.Skip(3)
	readShortString(reader) // "File".
	readShortString(reader) // The document type.
	return textscan.DecodeName(reader.ReadBytes(int(reader.ReadUint16())))
}
