package store

import (
	"errors"
	"fmt"
	"slices"

	"cutaway/server/internal/binread"
)

const (
	// A partition interleaves channels of records. Channel 101, a summary of each element, is not needed.
	elementChannel  = 102
	graphicsChannel = 103

	channelFieldSize = 8
	// continuesFlag marks a segment whose last record goes on in the next segment.
	continuesFlag = 0x2
	// endElementCount is the element count of the marker that ends a partition.
	endElementCount = -1
	classTagSize    = 2
)

// partitionIndexer adds the records of partitions to a document. A later record replaces an earlier one.
type partitionIndexer struct {
	document *Document
	// remainingBytes limits the decompressed size of all segments together.
	remainingBytes int64
	// pendingSegments hold a record that is not complete yet.
	pendingSegments [][]byte
}

func (p *partitionIndexer) addPartition(data []byte) error {
	reader := binread.NewLittleEndian(data)
	isEmbeddedFamily := false
	for reader.Err() == nil {
		marker, size, err := p.document.schema.decodeRecord(data[reader.Offset():])
		if err != nil {
			return fmt.Errorf("marker at offset %d: %w", reader.Offset(), err)
		}
		reader.Skip(size)
		switch marker.GetClassName() {
		case "ContentMarker":
			if marker.Get("m_nElementCount").Int() == endElementCount {
				return nil
			}
			isEmbeddedFamily = !marker.Get("m_oContentKey").IsNull()
		case "SegmentMarker":
			segmentSize := int(marker.Get("m_segmentSize").Int())
			if segmentSize == 0 {
				continue // The end of a document's segments.
			}
			channel, member := reader.ReadUint64(), reader.ReadBytes(segmentSize-channelFieldSize)
			if reader.Err() != nil || isEmbeddedFamily {
				continue
			}
			if err := p.addSegment(channel, member, marker.Get("m_continuationBits").Int()&continuesFlag != 0); err != nil {
				return fmt.Errorf("segment before offset %d: %w", reader.Offset(), err)
			}
		}
	}
	return reader.Err()
}

func (p *partitionIndexer) addSegment(channel uint64, member []byte, continues bool) error {
	if channel != elementChannel && channel != graphicsChannel {
		return nil
	}
	segment, err := inflateMember(member, p.remainingBytes)
	if err != nil {
		return err
	}
	p.remainingBytes -= int64(len(segment))
	if p.pendingSegments = append(p.pendingSegments, segment); continues {
		return nil
	}
	data := slices.Concat(p.pendingSegments...)
	p.pendingSegments = nil
	if channel == elementChannel {
		return p.addRecords(p.document.elementRecords, data)
	}
	return p.addRecords(p.document.graphicsRecords, data)
}

func (p *partitionIndexer) addRecords(recordsByID map[ID][]byte, data []byte) error {
	classes := p.document.schema.classes
	identifierIndex := slices.IndexFunc(classes, func(class *dataType) bool { return class.className == "Identifier" })
	if identifierIndex < 0 {
		return errors.New("schema has no class Identifier")
	}
	reader := binread.NewLittleEndian(data)
	for reader.Remaining() > 0 {
		var id ID
		if classes[identifierIndex].size == 8 { // From Revit 2024 on.
			id = ID(reader.ReadInt64())
		} else {
			id = ID(reader.ReadInt32())
		}
		reader.Skip(4) // Checksum.
		body := reader.ReadBytes(reader.ReadCount(1))
		if trailingSize := int(reader.ReadUint32()); trailingSize != len(body) {
			reader.Failf("record %d starts with size %d and ends with size %d", id, len(body), trailingSize)
		}
		if recordsByID[id] = body; len(body) < classTagSize {
			delete(recordsByID, id)
		}
	}
	return reader.Err()
}
