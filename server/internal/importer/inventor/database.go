package inventor

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"slices"
	"strings"

	"github.com/klauspost/compress/zstd"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/cfb"
)

const (
	// segmentStorage holds a metadata stream "M<token>" and a bulk stream "B<token>" for each segment.
	segmentStorage = "RSeStorage"
	// minMajorVersion is that of Inventor 2011. Earlier records have version words between their fields.
	minMajorVersion = 15

	bulkMethodOffset = 17
	methodZlib       = 1
	methodZstandard  = 2
	maxWindowSize    = 128 << 20
)

// database is the set of segments of a document.
type database struct {
	file *cfb.File
	// headers is keyed by lower-case segment name, because releases differ in case.
	headers map[string]segmentHeader
}

type segmentHeader struct {
	majorVersion int
	bulkStream   string
	// compressedTables starts with the compression method.
	compressedTables []byte
}

// listChildStreams returns the streams that start with prefix and are in no deeper storage.
func listChildStreams(file *cfb.File, prefix string) []string {
	return slices.DeleteFunc(file.ListStreams(prefix), func(path string) bool { return strings.Count(path, "/") > strings.Count(prefix, "/") })
}

func openDatabase(file *cfb.File) (database, error) {
	const metadataPrefix = segmentStorage + "/M"
	segments := database{file: file, headers: map[string]segmentHeader{}}
	streams := listChildStreams(file, metadataPrefix)
	if len(streams) == 0 && file.HasEntry(segmentStorage) {
		return segments, failure.New(failure.VersionNotSupported, "storage %q has no segment at its top level", segmentStorage)
	}
	for _, stream := range streams {
		data, err := file.ReadStream(stream)
		if err != nil {
			return segments, err
		}
		name, header, err := parseSegmentHeader(data)
		if err != nil {
			return segments, fmt.Errorf("read stream %q: %w", stream, err)
		}
		header.bulkStream = segmentStorage + "/B" + strings.TrimPrefix(stream, metadataPrefix)
		segments.headers[strings.ToLower(name)] = header
	}
	return segments, nil
}

func parseSegmentHeader(data []byte) (string, segmentHeader, error) {
	reader := binread.NewLittleEndian(data)
	reader.Skip(reader.ReadCount(1)) // "RSe Meta Stream Version 8".
	streamVersion := reader.ReadUint16()
	reader.Skip(10) // Four header values, the revision and the minor version.
	header := segmentHeader{majorVersion: int(reader.ReadUint8())}
	reader.Skip(5)
	name := readString(reader)
	reader.Skip(28) // The segment ID and three state words.
	for range 2 {   // Timestamps.
		if streamVersion < 7 {
			reader.Skip(4)
		}
		reader.Skip(reader.ReadCount(1))
	}
	header.compressedTables = reader.ReadBytes(reader.Remaining())
	return name, header, reader.Err()
}

func (d database) hasSegment(name string) bool {
	_, found := d.headers[strings.ToLower(name)]
	return found
}

// readSegment returns the records of a segment. An absent segment has none.
func (d database) readSegment(name string) (*segment, error) {
	header, found := d.headers[strings.ToLower(name)]
	if !found {
		return &segment{}, nil
	}
	if header.majorVersion < minMajorVersion {
		return nil, failure.New(failure.VersionNotSupported, "major version %d of %s is below %d", header.majorVersion, name, minMajorVersion)
	}
	bulk, err := d.file.ReadStream(header.bulkStream)
	if err != nil {
		return nil, err
	}
	tables, err := decompress(header.compressedTables)
	if err != nil {
		return nil, fmt.Errorf("read tables of %s: %w", name, err)
	}
	if bulk, err = decompress(bulk[min(bulkMethodOffset, len(bulk)):]); err != nil {
		return nil, fmt.Errorf("read records of %s: %w", name, err)
	}
	return parseSegment(tables, bulk, header.majorVersion)
}

func decompress(data []byte) ([]byte, error) {
	input := bytes.NewReader(data)
	switch method, _ := input.ReadByte(); method {
	case methodZlib:
		decoder, err := zlib.NewReader(input)
		if err != nil {
			return nil, err
		}
		return archive.ReadAll(decoder)
	case methodZstandard:
		decoder, err := zstd.NewReader(input, zstd.WithDecoderConcurrency(1), zstd.WithDecoderMaxWindow(maxWindowSize))
		if err != nil {
			return nil, err
		}
		defer decoder.Close()
		return archive.ReadAll(decoder)
	default:
		return nil, fmt.Errorf("compression method %d is unknown", method)
	}
}
