package catia

import (
	"bytes"
	"cmp"
	"fmt"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/textscan"
)

// graphMagic precedes the chunks of an object graph. A chunk is chunkMarker, its type and its total size.
const (
	graphMagic      = "OSMX"
	chunkMarker     = 0x7C
	chunkHeaderSize = 6

	catalogChunk    = 0x02
	entityListChunk = 0x04
	entityChunk     = 0x05
	definitionChunk = 0x06
	valuesChunk     = 0x07
	headListChunk   = 0x08
	headChunk       = 0x09
	displayChunk    = 0x0B

	entityIDTag  = 0xEA
	hasOwnerFlag = 0x10
)

// entity is a feature of a document, such as a product, an instance or a body.
type entity struct {
	id      uint32
	ownerID uint32
	class   string
	name    string
	// prototypeID is what the entity is an instance of: in this graph, or in the document that linkNumber selects.
	prototypeID uint32
	linkNumber  *uint32
	values      map[string]value
	display     displayAttributes
}

// readChunk returns a reader of the content of the next chunk.
func readChunk(reader *binread.Reader, expectedType byte) *binread.Reader {
	if marker, chunkType := reader.ReadUint8(), reader.ReadUint8(); marker != chunkMarker || chunkType != expectedType {
		reader.Failf("chunk type is %02x%02x, expected %02x%02x", marker, chunkType, chunkMarker, expectedType)
	}
	return binread.NewLittleEndian(reader.ReadBytes(int(reader.ReadUint32()) - chunkHeaderSize))
}

// findEntityList passes the undocumented header of a graph, and returns nil if data holds none.
func findEntityList(data []byte) []byte {
	for _, data, _ = bytes.Cut(data, []byte(graphMagic)); len(data) > chunkHeaderSize; data = data[1:] {
		if bytes.HasPrefix(data, []byte{chunkMarker, entityListChunk}) &&
			bytes.HasPrefix(data[chunkHeaderSize:], []byte{chunkMarker, entityChunk}) {
			return data
		}
	}
	return nil
}

// parseGraph joins three lists that have one item for each entity: definitions and values, heads, display attributes.
func parseGraph(data []byte) ([]*entity, error) {
	if data = findEntityList(data); data == nil {
		return nil, failure.New(failure.VersionNotSupported, "stream has no object graph")
	}
	reader := binread.NewLittleEndian(data)
	entityList, headList, displayList := readChunk(reader, entityListChunk), readChunk(reader, headListChunk), readChunk(reader, displayChunk)
	reader.Skip(1) // The size of the display chunk omits its end tag.
	catalog, catalogErr := readCatalog(readChunk(reader, catalogChunk))
	var entities []*entity
	for entityList.Remaining() > chunkHeaderSize { // One byte follows the last entity.
		current := readEntity(readChunk(entityList, entityChunk), catalog)
		current.readHead(tokenReader{readChunk(headList, headChunk), catalog})
		current.display = readDisplayAttributes(tokenReader{displayList, catalog})
		entities = append(entities, current)
	}
	if err := cmp.Or(reader.Err(), catalogErr, entityList.Err(), headList.Err()); err != nil {
		return nil, fmt.Errorf("read object graph: %w", err)
	}
	return entities, nil
}

func readCatalog(reader *binread.Reader) ([]string, error) {
	catalog := binread.ReadSlice(reader, tokenReader{Reader: reader}.readItemCount(), 1, func(*binread.Reader) string {
		size := int(reader.ReadUint8()) - 1
		if size < 0 {
			size = int(reader.ReadUint32())
		}
		return textscan.DecodeName(reader.ReadBytes(size))
	})
	return catalog, reader.Err()
}

// readEntity returns an entity without an ID for the forms that parameters use, which have no class and name.
func readEntity(reader *binread.Reader, catalog []string) *entity {
	reader.Skip(1) // The form.
	definition := tokenReader{readChunk(reader, definitionChunk), catalog}
	definition.Skip(2) // Flags.
	current := &entity{class: definition.readText(), name: definition.readText()}
	if !definition.skipTag(entityIDTag) {
		return &entity{}
	}
	current.id = definition.ReadUint32()
	current.values = readValues(tokenReader{readChunk(reader, valuesChunk), catalog})
	return current
}

func (e *entity) readHead(reader tokenReader) {
	flags := reader.ReadUint16()
	if reader.skipTag(bytesTag) {
		e.prototypeID = readLinkedEntityID(binread.NewLittleEndian(reader.ReadBytes(reader.ReadCount(1))))
		e.linkNumber = new(reader.readInteger())
	} else {
		e.prototypeID = reader.readInteger()
	}
	if flags&hasOwnerFlag != 0 {
		e.ownerID = reader.readInteger()
	}
}
