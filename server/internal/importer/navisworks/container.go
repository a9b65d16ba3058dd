package navisworks

import (
	"bytes"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/klauspost/compress/zlib"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
)

const (
	signature = "#LcUStream-"
	// The first line ends with the layout. The older one has its directory at the start of the file.
	leadingDirectoryLayout  = "lichunk-007"
	trailingDirectoryLayout = "lichunk-008"
	offsetSize              = 8
	checksumSize            = 8

	geometryChunk   = "LcOpNwdGeometry"
	fragmentsChunk  = "LcOpNwdFragments"
	hierarchyChunk  = "LcOpNwdLogicalHierarchy"
	partitionChunk  = "LcOpNwdPartition"
	propertiesChunk = "LcOaPartitionProps"
	guidChunk       = "LcOpGuidStore"
	publishChunk    = "LcOpNwdPublish"
)

var directoryHeaderPattern = regexp.MustCompile(`^` + signature + `[^\n]* navisworks:(\d{1,6}) lizlib\n`)

// chunk is one zlib stream, or a prefix, several streams and a last stream that indexes them.
type chunk struct{ offset, size, prefixSize, indexSize int }

type container struct {
	data         []byte
	version      int
	chunksByName map[string]chunk
	// remainingBytes limits the decompressed size of all chunks together.
	remainingBytes int64
}

func openContainer(data []byte) (*container, error) {
	firstLine, _, _ := bytes.Cut(data, []byte("\n"))
	if !bytes.HasPrefix(firstLine, []byte(signature)) {
		return nil, errors.New("file does not start with the Navisworks signature")
	}
	file := &container{data: data, chunksByName: map[string]chunk{}, remainingBytes: archive.MaxUncompressedBytes}
	reader, headerSize := binread.NewLittleEndian(data), len(firstLine)+1
	switch {
	case bytes.HasSuffix(firstLine, []byte(trailingDirectoryLayout)):
		reader.SeekTo(len(data) - headerSize - offsetSize) // The file ends with a copy of its first line.
		reader.SeekTo(int(reader.ReadInt64()))
		return file, file.readTrailingDirectory(reader)
	case bytes.HasSuffix(firstLine, []byte(leadingDirectoryLayout)):
		reader.SeekTo(headerSize)
		return file, file.readLeadingDirectory(reader)
	}
	return nil, failure.New(failure.VersionNotSupported, "layout of header %.80q is not supported", firstLine)
}

func (c *container) openDirectory(reader *binread.Reader) (stream, error) {
	section := reader.Peek(reader.Remaining())
	header := directoryHeaderPattern.FindSubmatch(section)
	if header == nil {
		return stream{}, fmt.Errorf("no directory header at offset %d", reader.Offset())
	}
	c.version, _ = strconv.Atoi(string(header[1])) // The pattern admits only valid numbers.
	data, err := c.inflate(bytes.TrimLeft(section[len(header[0]):], "\x00"))
	directory := newStream(data)
	directory.skipWords(1)
	return directory, err
}

func readChunkName(directory stream) string {
	path := directory.readString()
	directory.skipWords(1) // Storage flags.
	return path[strings.LastIndex(path, `\`)+1:]
}

func (c *container) readTrailingDirectory(reader *binread.Reader) error {
	directory, err := c.openDirectory(reader)
	if err != nil {
		return err
	}
	for range directory.ReadCount(wordSize) {
		name := readChunkName(directory)
		c.chunksByName[name] = chunk{
			offset: int(directory.readLong()), size: int(directory.readLong()), prefixSize: directory.readInt(), indexSize: directory.readInt(),
		}
	}
	return directory.Err()
}

// readLeadingDirectory pairs the compressed names with a plain table, whose last row marks the end of the last chunk.
func (c *container) readLeadingDirectory(table *binread.Reader) error {
	tableOffset := int(table.ReadInt64())
	directory, err := c.openDirectory(table)
	if err != nil {
		return err
	}
	table.SeekTo(tableOffset + checksumSize)
	offset := int(table.ReadInt64())
	for range directory.ReadCount(wordSize) {
		entry := chunk{offset: offset, prefixSize: int(table.ReadInt32()), indexSize: int(table.ReadInt32())}
		offset = int(table.ReadInt64())
		entry.size = offset - entry.offset
		c.chunksByName[readChunkName(directory)] = entry
	}
	return errors.Join(directory.Err(), table.Err())
}

func (c *container) hasChunk(name string) bool { return c.chunksByName[name].size != 0 }

// readChunk returns the content of a single-stream chunk. Of an indexed chunk it returns the index, and the
// compressed pages before it.
func (c *container) readChunk(name string) (content stream, pages *binread.Reader, err error) {
	entry, reader := c.chunksByName[name], binread.NewLittleEndian(c.data)
	if entry.indexSize == 0 {
		entry.indexSize = entry.size
	}
	reader.SeekTo(entry.offset + entry.prefixSize)
	pages = binread.NewLittleEndian(reader.ReadBytes(entry.size - entry.prefixSize - entry.indexSize))
	data, err := c.inflate(reader.ReadBytes(entry.indexSize))
	if errors.Is(err, zlib.ErrHeader) && c.hasChunk(publishChunk) {
		return stream{}, nil, failure.New(failure.FileEncrypted, "chunk %s of a published file is not a zlib stream", name)
	}
	if err := errors.Join(reader.Err(), err); err != nil {
		return stream{}, nil, fmt.Errorf("read chunk %s: %w", name, err)
	}
	return newStream(data), pages, nil
}

// readPages decompresses the pages whose count and sizes come next in index.
func (c *container) readPages(index stream, pages *binread.Reader) ([][]byte, error) {
	var contents [][]byte
	for pageIndex := range index.ReadCount(wordSize) {
		content, err := c.inflate(pages.ReadBytes(index.readInt()))
		if err != nil {
			return nil, fmt.Errorf("read page %d: %w", pageIndex, err)
		}
		contents = append(contents, content)
	}
	return contents, index.Err()
}

func (c *container) inflate(compressed []byte) ([]byte, error) {
	reader, err := zlib.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, err
	}
	data, err := archive.ReadAtMost(reader, c.remainingBytes)
	c.remainingBytes -= int64(len(data))
	return data, err
}
