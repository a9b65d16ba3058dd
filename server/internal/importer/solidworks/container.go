package solidworks

import (
	"bytes"
	"compress/flate"
	"encoding/binary"
	"errors"
	"fmt"
	"hash/crc32"
	"io"
	"math/bits"
	"os"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/importer/zlibframe"
)

// container is the outer file: a compound file up to SolidWorks 2014, and a variant of ZIP since.
type container interface {
	// readStream returns the uncompressed content of a stream, or nil if there is none.
	readStream(name string) ([]byte, error)
}

func openContainer(path string) (container, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	if !cfb.HasSignature(data) {
		return openZIPContainer(data)
	}
	file, err := cfb.Open(bytes.NewReader(data), int64(len(data)))
	return compoundContainer{file}, err
}

// readXML returns the root element of a stream, or nil if the stream is absent or empty.
func readXML(streams container, name string) (*xmltree.Element, error) {
	data, err := streams.readStream(name)
	if err != nil || len(data) == 0 {
		return nil, err
	}
	// The keywords stream has a byte before its declaration.
	return xmltree.Parse(data[max(0, bytes.Index(data, []byte("<?xml"))):])
}

const (
	compressedStreamSuffix = "__ZLB"
	compressedMagicSize    = 16
)

type compoundContainer struct{ file *cfb.File }

func (c compoundContainer) readStream(name string) ([]byte, error) {
	if c.file.HasEntry(name + compressedStreamSuffix) {
		data, err := c.file.ReadStream(name + compressedStreamSuffix)
		if err != nil {
			return nil, err
		}
		return zlibframe.Inflate(data[min(compressedMagicSize, len(data)):])
	}
	if !c.file.HasEntry(name) {
		return nil, nil
	}
	return c.file.ReadStream(name)
}

// The ZIP variant has an 8-byte header, signatures that differ from file to file, nibble-swapped names, and decoy
// records around its end record, so archive/zip cannot read it.
const (
	zipHeaderSize     = 8
	zipVersion        = 4
	signatureSize     = 4
	endRecordSize     = 22
	centralHeaderSize = 46
	localNameOffset   = 26
	maxFooterSize     = 1 << 20
)

type zipDirectory struct{ offset, entryCount int }

type zipEntry struct {
	checksum                          uint32
	compressedSize, size, localOffset int
}

type zipContainer struct {
	data    []byte
	entries map[string]zipEntry
}

// findDirectory returns the directory of the last end record whose directory offset and size lead to the record itself.
func findDirectory(header []byte, file *io.SectionReader) (zipDirectory, error) {
	if len(header) < zipHeaderSize || binary.BigEndian.Uint32(header[4:]) != zipVersion {
		return zipDirectory{}, errors.New("file has the header of neither SolidWorks container")
	}
	footer := make([]byte, min(file.Size(), maxFooterSize))
	footerOffset := int(file.Size()) - len(footer)
	if _, err := file.ReadAt(footer, int64(footerOffset)); err != nil {
		return zipDirectory{}, err
	}
	for start := len(footer) - endRecordSize; start >= 0; start-- {
		record := binread.NewLittleEndian(footer[start+signatureSize:])
		diskNumbers, diskEntryCount, entryCount := record.ReadUint32(), record.ReadUint16(), record.ReadUint16()
		size, offset := int(record.ReadUint32()), zipHeaderSize+int(record.ReadUint32())
		if diskNumbers == 0 && entryCount > 0 && entryCount == diskEntryCount && offset+size == footerOffset+start {
			return zipDirectory{offset: offset, entryCount: int(entryCount)}, nil
		}
	}
	return zipDirectory{}, errors.New("file has no end of central directory record")
}

func openZIPContainer(data []byte) (container, error) {
	directory, err := findDirectory(data, io.NewSectionReader(bytes.NewReader(data), 0, int64(len(data))))
	if err != nil {
		return nil, err
	}
	entries := map[string]zipEntry{}
	reader := binread.NewLittleEndian(data)
	reader.SeekTo(directory.offset)
	for range reader.CheckCount(directory.entryCount, centralHeaderSize) {
		reader.Skip(16) // Signature, versions, flags, method and time.
		entry := zipEntry{checksum: reader.ReadUint32(), compressedSize: int(reader.ReadUint32()), size: int(reader.ReadUint32())}
		nameSize, trailerSize := int(reader.ReadUint16()), int(reader.ReadUint16())+int(reader.ReadUint16())
		reader.Skip(8) // Disk number and attributes.
		entry.localOffset = zipHeaderSize + int(reader.ReadUint32())
		entries[swapNibbles(reader.ReadBytes(nameSize))] = entry
		reader.Skip(trailerSize)
	}
	return zipContainer{data: data, entries: entries}, reader.Err()
}

func swapNibbles(name []byte) string {
	swapped := make([]byte, len(name))
	for index, value := range name {
		swapped[index] = bits.RotateLeft8(value, 4)
	}
	return string(swapped)
}

func (c zipContainer) readStream(name string) ([]byte, error) {
	entry, found := c.entries[name]
	if !found {
		return nil, nil
	}
	reader := binread.NewLittleEndian(c.data)
	reader.SeekTo(entry.localOffset + localNameOffset)
	reader.Skip(int(reader.ReadUint16()) + int(reader.ReadUint16()))
	data, err := archive.ReadAtMost(flate.NewReader(bytes.NewReader(reader.ReadBytes(entry.compressedSize))), int64(entry.size))
	if err != nil {
		return nil, fmt.Errorf("read stream %q: %w", name, err)
	}
	if entry.checksum != 0 && entry.checksum != crc32.ChecksumIEEE(data) {
		return nil, fmt.Errorf("stream %q does not match its checksum %08x", name, entry.checksum)
	}
	return data, nil
}
