// Package store reads the object database inside a Revit file. A file carries the schema of its own release, so
// fields are addressed by name and one reader serves every release.
package store

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/klauspost/compress/gzip"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/cfb"
)

// SchemaStream is the stream that marks a compound file as a Revit file.
const SchemaStream = "Formats/Latest"

const (
	elementTableStream = "Global/ElemTable"
	partitionStorage   = "Partitions/"
	streamHeaderSize   = 8

	// Each full page of a stream is followed by check bytes.
	pagePayloadSize = 64_896
	pageCheckSize   = 353

	// minPartitionVersion is the framing that Revit 2012 introduced.
	minPartitionVersion = 7
)

// ID identifies an element. Values below NoID stand for built-in categories and parameters.
type ID int64

// NoID is the value of an unset ID field.
const NoID ID = -1

// Document holds the elements of a project or family, without those of the families that it embeds.
// It is safe for concurrent use.
type Document struct {
	schema                          *schema
	ids                             []ID
	elementRecords, graphicsRecords map[ID][]byte
}

// Open reads the schema and indexes the elements of file.
func Open(file *cfb.File) (*Document, error) {
	partitions, err := readPartitions(file)
	if err != nil {
		return nil, err
	}
	document := &Document{elementRecords: map[ID][]byte{}, graphicsRecords: map[ID][]byte{}}
	if document.schema, err = readSchema(file); err != nil {
		return nil, err
	}
	indexer := partitionIndexer{document: document, remainingBytes: archive.MaxUncompressedBytes}
	for index, partition := range partitions {
		if err := indexer.addPartition(partition); err != nil {
			return nil, fmt.Errorf("read partition %d: %w", index, err)
		}
	}
	if err := document.removeDeletedElements(file); err != nil {
		return nil, fmt.Errorf("read element table: %w", err)
	}
	document.ids = slices.Sorted(maps.Keys(document.elementRecords))
	return document, nil
}

// ListElements returns the ascending IDs of the elements of the given classes and their subclasses.
func (d *Document) ListElements(classNames ...string) []ID {
	var ids []ID
	for _, id := range d.ids {
		if d.schema.findClass(byteOrder.Uint16(d.elementRecords[id])).inheritsFrom(classNames) {
			ids = append(ids, id)
		}
	}
	return ids
}

// ReadElement returns the data of an element, or the zero Value. Add-ins attach data in schemas of their own, which
// ends decoding early; it comes after the objects that the element points to directly, so that is not an error.
func (d *Document) ReadElement(id ID) Value {
	root, _, _ := d.schema.decodeRecord(d.elementRecords[id])
	return root
}

// HasGraphics reports whether the file stores graphics for an element.
func (d *Document) HasGraphics(id ID) bool { return d.graphicsRecords[id] != nil }

// ReadGraphics returns the root of the graphics of an element.
func (d *Document) ReadGraphics(id ID) (Value, error) {
	root, _, err := d.schema.decodeRecord(d.graphicsRecords[id])
	if err != nil {
		return Value{}, fmt.Errorf("read graphics of element %d: %w", id, err)
	}
	return root, nil
}

// readPartitions returns the partition streams from the oldest save to the newest.
func readPartitions(file *cfb.File) ([][]byte, error) {
	paths := file.ListStreams(partitionStorage)
	if len(paths) == 0 {
		return nil, failure.New(failure.VersionNotSupported, "file has no partition stream")
	}
	slices.SortFunc(paths, func(left, right string) int { return cmp.Or(len(left)-len(right), strings.Compare(left, right)) })
	var partitions [][]byte
	for _, path := range paths {
		data, err := readPagedStream(file, path)
		if err != nil {
			return nil, err
		}
		if version := byteOrder.Uint32(data); version < minPartitionVersion {
			return nil, failure.New(failure.VersionNotSupported, "partition version %d is below %d", version, minPartitionVersion)
		}
		partitions = append(partitions, data[streamHeaderSize:])
	}
	return partitions, nil
}

func readSchema(file *cfb.File) (*schema, error) {
	data, err := readCompressedStream(file, SchemaStream, 0)
	if err != nil {
		return nil, err
	}
	current, currentError := parseSchema(data, true)
	if currentError == nil {
		return current, nil
	}
	// The schema does not state its own layout, and the partition version is the same from 2012 to 2017.
	legacy, legacyError := parseSchema(data, false)
	if legacyError != nil {
		return nil, errors.Join(currentError, legacyError)
	}
	return legacy, nil
}

// removeDeletedElements drops the records that earlier saves left in their partitions.
func (d *Document) removeDeletedElements(file *cfb.File) error {
	data, err := readCompressedStream(file, elementTableStream, streamHeaderSize)
	if err != nil {
		return err
	}
	table, _, err := d.schema.decodeRecord(data)
	if err != nil {
		return err
	}
	isLive := map[ID]bool{}
	for _, row := range table.Get("m_elemArr").Items {
		isLive[row.Get("m_id").ID()] = true
	}
	maps.DeleteFunc(d.elementRecords, func(id ID, _ []byte) bool { return !isLive[id] })
	return nil
}

// readPagedStream returns the payload of a stream, which has at least streamHeaderSize bytes.
func readPagedStream(file *cfb.File, path string) ([]byte, error) {
	data, err := file.ReadStream(path)
	if err != nil {
		return nil, err
	}
	if len(data) < streamHeaderSize {
		return nil, fmt.Errorf("stream %q has only %d bytes", path, len(data))
	}
	payload := data[:0]
	for page := range slices.Chunk(data, pagePayloadSize+pageCheckSize) {
		payload = append(payload, page[:min(len(page), pagePayloadSize)]...)
	}
	return payload, nil
}

func readCompressedStream(file *cfb.File, path string, headerSize int) ([]byte, error) {
	data, err := readPagedStream(file, path)
	if err != nil {
		return nil, err
	}
	return inflateMember(data[headerSize:], archive.MaxUncompressedBytes)
}

// inflateMember decompresses the gzip member at the start of data.
func inflateMember(data []byte, maxBytes int64) ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	reader.Multistream(false)
	return archive.ReadAtMost(reader, maxBytes)
}
