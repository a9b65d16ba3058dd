package jt

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"

	"github.com/klauspost/compress/zlib"
	"github.com/ulikunitz/xz"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
)

const (
	versionFieldSize  = 80
	minMajorVersion   = 8
	maxMajorVersion   = 10
	bigEndianFlag     = 1
	segmentHeaderSize = 24

	sceneGraphSegmentType = 1

	zlibAlgorithm = 2
	xzAlgorithm   = 3
)

var versionPattern = regexp.MustCompile(`^Version (\d{1,2})\.\d`)

type guid [16]byte

// file is the container of a JT document.
type file struct {
	majorVersion int
	byteOrder    binary.ByteOrder
	// segments holds the data after each segment's header.
	segments     map[guid][]byte
	sceneGraphID guid
}

func parseFile(data []byte) (*file, error) {
	match := versionPattern.FindSubmatch(data)
	if match == nil || len(data) <= versionFieldSize {
		return nil, fmt.Errorf("data of %d bytes does not start with a JT header", len(data))
	}
	result := &file{byteOrder: binary.LittleEndian, segments: map[guid][]byte{}}
	result.majorVersion, _ = strconv.Atoi(string(match[1])) // The pattern admits only valid numbers.
	if result.majorVersion < minMajorVersion || result.majorVersion > maxMajorVersion {
		return nil, failure.New(failure.VersionNotSupported, "JT major version is %d", result.majorVersion)
	}
	if data[versionFieldSize] == bigEndianFlag {
		result.byteOrder = binary.BigEndian
	}

	input := result.newReader(data)
	input.Skip(versionFieldSize + 1 + 4) // Version, byte order and a reserved field.
	tableOffset := input.readOffset()
	result.sceneGraphID = input.readGUID()
	input.SeekTo(tableOffset)
	var listedSceneGraphID guid
	for range input.ReadCount(len(guid{})) {
		id, offset, size, segmentType := input.readGUID(), input.readOffset(), int(input.ReadUint32()), input.ReadUint32()>>24
		if offset < 0 || size < segmentHeaderSize || size > len(data)-offset {
			input.Failf("segment of %d bytes at offset %d exceeds file size %d", size, offset, len(data))
			break
		}
		result.segments[id] = data[offset+segmentHeaderSize : offset+size]
		if segmentType == sceneGraphSegmentType {
			listedSceneGraphID = id
		}
	}
	if result.segments[result.sceneGraphID] == nil {
		result.sceneGraphID = listedSceneGraphID // The header field is optional.
	}
	return result, input.Err()
}

// openSegment returns a reader of a segment type that is never compressed.
func (f *file) openSegment(id guid) reader {
	data, found := f.segments[id]
	input := f.newReader(data)
	if !found {
		input.Failf("table of contents has no segment %x", id)
	}
	return input
}

// openCompressedSegment returns a reader of a segment type that starts with a compression header.
func (f *file) openCompressedSegment(id guid) reader {
	input := f.openSegment(id)
	flag, size, algorithm := input.ReadUint32(), int(input.ReadInt32()), input.ReadUint8()
	if flag != uint32(algorithm) || algorithm != zlibAlgorithm && algorithm != xzAlgorithm {
		return input
	}
	// The size includes the algorithm byte, but some writers count without it.
	data, err := decompress(input.ReadBytes(min(size, input.Remaining())), algorithm)
	if err != nil {
		input.Failf("decompress segment %x: %w", id, err)
		return input
	}
	return f.newReader(data)
}

func decompress(data []byte, algorithm uint8) ([]byte, error) {
	var stream io.Reader
	var err error
	if algorithm == zlibAlgorithm {
		stream, err = zlib.NewReader(bytes.NewReader(data))
	} else if err = checkXZDictionarySize(data); err == nil {
		stream, err = xz.ReaderConfig{SingleStream: true}.NewReader(bytes.NewReader(data))
	}
	if err != nil {
		return nil, err
	}
	return archive.ReadAll(unterminatedStream{stream})
}

// unterminatedStream accepts a stream that was flushed but never closed, as HOOPS Exchange writes them. Truncated data
// is still detected, by the element sizes.
type unterminatedStream struct{ io.Reader }

func (s unterminatedStream) Read(buffer []byte) (int, error) {
	byteCount, err := s.Reader.Read(buffer)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		err = io.EOF
	}
	return byteCount, err
}

// checkXZDictionarySize refuses a block header that makes the library allocate more than the highest XZ preset needs.
func checkXZDictionarySize(data []byte) error {
	const blockFlagsOffset, maxSizeCode = 13, 28 // The code stands for 64 MiB.
	input := binread.NewLittleEndian(data)
	input.Skip(blockFlagsOffset)
	// Each of the two highest flags announces a size, as a variable-length integer.
	for sizeFlags := input.ReadUint8() >> 6; sizeFlags != 0; {
		if isLastByte := input.ReadUint8() < 0x80; isLastByte {
			sizeFlags &= sizeFlags - 1
		}
	}
	input.Skip(2) // Filter ID and property size.
	if sizeCode := input.ReadUint8(); sizeCode > maxSizeCode {
		return fmt.Errorf("XZ dictionary size code %d exceeds %d", sizeCode, maxSizeCode)
	}
	return input.Err()
}

// reader adds JT's data types to a binary reader.
type reader struct {
	*binread.Reader
	*file
}

func (f *file) newReader(data []byte) reader { return reader{binread.New(data, f.byteOrder), f} }

func (r reader) readGUID() (id guid) {
	copy(id[:], r.ReadBytes(len(id)))
	return id
}

func (r reader) readOffset() int {
	if r.majorVersion >= 10 {
		return int(r.ReadInt64())
	}
	return int(r.ReadUint32())
}

// skipLocalVersion skips the version number of a data collection, which JT 8 does not store.
func (r reader) skipLocalVersion() {
	switch r.majorVersion {
	case 9:
		r.Skip(2)
	case 10:
		r.Skip(1)
	}
}

// readString reads a UTF-16 string, without the terminator that some writers include.
func (r reader) readString() string { return strings.TrimRight(r.ReadUTF16(r.ReadCount(2)), "\x00") }

func (r reader) readObjectIDs() []int32 {
	return binread.ReadSlice(r.Reader, r.ReadCount(4), 4, (*binread.Reader).ReadInt32)
}

func (r reader) readFloat() float64 { return float64(r.ReadFloat32()) }

// readElement returns the type of the next element and a reader of its data, which starts after the base type.
func (r reader) readElement() (elementType, reader) {
	body := r.newReader(r.ReadBytes(int(r.ReadInt32())))
	kind := elementType(body.ReadUint32())
	if r.Err() != nil || kind == endOfElements {
		return endOfElements, body
	}
	body.Skip(12 + 1) // The rest of the type's GUID, and the base type.
	return kind, body
}
