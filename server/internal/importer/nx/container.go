package nx

import (
	"bytes"
	"fmt"
	"os"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/importer/partinfo"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

// masterStorageSignature starts the container of NX 12 and later. Earlier versions use a compound file.
const masterStorageSignature = "SPLMSSTR"

// The streams that the importer reads, in either container.
const (
	partStream              = "UG_PART/UG_PART"
	referencesStream        = "UG_PART/ExternalReferences"
	attributesStream        = "part/attrs"
	displayMeshStream       = "UG_PART/DisplayJT"
	lightweightStream       = "FastLoad/JT"
	legacyLightweightStream = "UG_PART/JT"
)

const (
	partHeaderSize = 540
	// Positions in the part header.
	versionOffset = 8
	unitOffset    = 408
	inchCode      = 2

	modelSegmentType    = 1
	assemblySegmentType = 6
)

// partFile is the content of a .prt file, which holds a part, an assembly or both.
type partFile struct {
	streams map[string][]byte
	version int
	unit    scene.Unit
	// segments is keyed by segment type.
	segments map[uint32]segment
}

// segment is a piece of the part stream. data runs to the end of the stream.
type segment struct {
	id   uint32
	data []byte
}

func readPartFile(path string) (*partFile, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	part := &partFile{streams: map[string][]byte{}, unit: scene.Millimetre, segments: map[uint32]segment{}}
	var header []byte
	segmentTableOffset := 0
	if cfb.HasSignature(data) {
		err = part.readCompoundFile(data)
		header, segmentTableOffset = part.streams[partStream], partHeaderSize
	} else {
		header, err = part.readMasterStorage(data)
	}
	if err != nil {
		return nil, err
	}
	if len(header) <= unitOffset {
		return nil, fmt.Errorf("part header has %d bytes, expected %d", len(header), partHeaderSize)
	}
	part.version = int(header[versionOffset])
	if header[unitOffset] == inchCode {
		part.unit = scene.Inch
	}
	return part, part.readSegmentTable(segmentTableOffset)
}

func (p *partFile) readCompoundFile(data []byte) error {
	container, err := cfb.Open(bytes.NewReader(data), int64(len(data)))
	for _, name := range []string{partStream, referencesStream, attributesStream, displayMeshStream, legacyLightweightStream} {
		if err == nil && container.HasEntry(name) {
			p.streams[name], err = container.ReadStream(name)
		}
	}
	return err
}

// readMasterStorage reads the directories at both ends of the file, and returns the part header that follows the first.
func (p *partFile) readMasterStorage(data []byte) ([]byte, error) {
	input := binread.NewLittleEndian(data)
	if string(input.ReadBytes(len(masterStorageSignature))) != masterStorageSignature {
		return nil, fmt.Errorf("file of %d bytes has neither NX container signature", len(data))
	}
	input.Skip(1 + 8) // Version, and the offset of the part stream.
	footerOffset := int(input.ReadInt64())
	p.readDirectory(input, data)
	header := input.ReadBytes(2 * int(input.ReadUint16()))
	if footerOffset > 0 {
		input.SeekTo(footerOffset)
		p.readDirectory(input, data)
	}
	return header, input.Err()
}

func (p *partFile) readDirectory(input *binread.Reader, data []byte) {
	input.Skip(len("HEADER"))
	for range input.ReadCount(20) {
		name, offset, size := string(input.ReadBytes(input.ReadCount(1))), input.ReadUint64(), input.ReadUint64()
		if strings.HasSuffix(name, "/") {
			continue
		}
		if fileSize := uint64(len(data)); offset > fileSize || size > fileSize-offset {
			input.Failf("stream %q of %d bytes at offset %d exceeds file size %d", name, size, offset, fileSize)
			return
		}
		p.streams[strings.TrimPrefix(name, "/Root/")] = data[offset : offset+size]
	}
}

func (p *partFile) readSegmentTable(tableOffset int) error {
	data := p.streams[partStream]
	input := binread.NewLittleEndian(data)
	input.Skip(tableOffset)
	hasWideOffsets, segmentCount := input.ReadUint32() >= 2, input.ReadCount(16)
	input.Skip(4) // Next free segment ID.
	for range segmentCount {
		id, segmentType, offset := input.ReadUint32(), input.ReadUint32(), int(input.ReadUint32())
		if hasWideOffsets {
			input.Skip(4) // The high half, which no upload is large enough to use.
		}
		input.Skip(4) // Reference.
		p.segments[segmentType] = segment{id: id, data: data[min(offset, len(data)):]}
	}
	if input.Err() != nil {
		return fmt.Errorf("segment table: %w", input.Err())
	}
	return nil
}

// readProperties returns the identifying part attributes. Unreadable attributes are the same as none.
func (p *partFile) readProperties() []scene.Property {
	root, _ := xmltree.Parse(p.streams[attributesStream])
	var attributes []scene.Property
	for attribute := range root.FindAll("Attribute") {
		// The UTF-8 form, which older files lack, comes last and so takes precedence.
		attributes = append(attributes,
			scene.Property{Name: attribute.Attribute("title"), Value: attribute.Attribute("value")},
			scene.Property{Name: attribute.Attribute("utf8title"), Value: attribute.Attribute("utf8value")})
	}
	return partinfo.SelectProperties(attributes)
}
