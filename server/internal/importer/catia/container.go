package catia

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"strings"

	"cutaway/server/internal/binread"
)

const (
	containerMagic = "V5_CFV2\x00"
	directoryMagic = "CATIA_V5 CB0001"
	directoryEnd   = "CB__END"

	// A descriptor ends with the count of its extents and the extents.
	descriptorHeaderSize = 82
	extentSize           = 20
	entryHeaderSize      = 76
	streamEntryType      = 2
)

// container is the streams of a V5_CFV2 file. Their storages are not needed, so names may repeat.
type container []stream

type stream struct {
	name string
	data []byte
}

type extent struct{ fileOffset, size, streamOffset int }

func parseContainer(data []byte) (container, error) {
	reader := binread.NewBigEndian(data)
	magic := reader.ReadBytes(len(containerMagic))
	reader.SeekTo(int(reader.ReadUint32()))
	if string(magic) != containerMagic || string(reader.ReadBytes(len(directoryMagic))) != directoryMagic {
		return nil, errors.New("file has no V5_CFV2 directory")
	}
	reader.Skip(49)                           // Counts, sizes and reserved bytes.
	reader.Skip(int(reader.ReadUint32()) + 4) // The descriptor of the root storage.

	var streams container
	remainingSize := len(data)
	for reader.Err() == nil && !bytes.Contains(reader.Peek(entryHeaderSize), []byte(directoryEnd)) {
		reader.Skip(4) // The parent.
		isStream := reader.ReadUint32() == streamEntryType
		reader.Skip(entryHeaderSize - 8)
		current := stream{name: strings.TrimFunc(reader.ReadUTF16(reader.ReadCount(1)/2), func(character rune) bool { return character < ' ' })}
		for _, part := range readExtents(reader) {
			if remainingSize -= part.size; remainingSize < 0 || part.fileOffset+part.size > len(data) {
				return nil, fmt.Errorf("extents of stream %q exceed file size %d", current.name, len(data))
			}
			current.data = append(current.data, data[part.fileOffset:part.fileOffset+part.size]...)
		}
		if isStream {
			streams = append(streams, current)
		}
	}
	return streams, reader.Err()
}

func readExtents(reader *binread.Reader) []extent {
	reader.Skip(descriptorHeaderSize)
	extents := binread.ReadSlice(reader, int(reader.ReadUint32()), extentSize, func(*binread.Reader) extent {
		current := extent{fileOffset: int(reader.ReadUint32()), size: int(reader.ReadUint32())}
		reader.Skip(4) // The size again.
		current.streamOffset = int(reader.ReadUint32())
		reader.Skip(4) // The ordinal.
		return current
	})
	slices.SortFunc(extents, func(left, right extent) int { return left.streamOffset - right.streamOffset })
	return extents
}

// findStream returns the content of the first stream with the given name, or nil.
func (c container) findStream(name string) []byte {
	if index := slices.IndexFunc(c, func(current stream) bool { return current.name == name }); index >= 0 {
		return c[index].data
	}
	return nil
}
