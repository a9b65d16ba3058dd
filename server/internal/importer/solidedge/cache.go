package solidedge

import (
	"bytes"
	"cmp"
	"fmt"
	"math"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/importer/zlibframe"
	"cutaway/server/internal/scene"
)

const (
	// cachePrefix, with a number, names the storage or the nested compound file that holds the mesh of one body.
	cachePrefix   = "Display/Cache"
	maxLevelCount = 8
	sectorSize    = 4096

	levelMagic = 4
	faceMagic  = 3
	meshMagic  = 2
	endMarker  = 0xED

	// The sizes of the face headers that have one and two style keys.
	styledHeaderSize    = 65
	inheritedHeaderSize = 69

	texturedVertexFormat = 0x52
	coloredVertexFormat  = 0x92
	extraLaneFlag        = 0x02
	meshTailSize         = 51
)

// readCache returns the faces of the finest level of detail.
func (d document) readCache(name string, styles styleLibrary) ([]scene.Primitive, error) {
	levels, prefix := d.file, d.storage+name+"/"
	if len(d.file.ListStreams(prefix)) == 0 {
		data, err := d.readStream(name)
		if err != nil {
			return nil, err
		}
		data = append(data, make([]byte, sectorSize)...) // The last sector is stored without its padding.
		if levels, err = cfb.Open(bytes.NewReader(data), int64(len(data))); err != nil {
			return nil, err
		}
		prefix = ""
	}
	for level := range maxLevelCount {
		if stream := fmt.Sprintf("%sL%d-T1", prefix, level); levels.HasEntry(stream) {
			data, err := levels.ReadStream(stream)
			if err != nil {
				return nil, err
			}
			if data, err = zlibframe.Inflate(data); err != nil {
				return nil, err
			}
			return parseLevel(data, styles)
		}
	}
	return nil, nil
}

func parseLevel(data []byte, styles styleLibrary) ([]scene.Primitive, error) {
	reader := binread.NewLittleEndian(data)
	readRecordHeader(reader, levelMagic)
	var faces []scene.Primitive
	for reader.Err() == nil && !bytes.Equal(reader.Peek(1), []byte{endMarker}) {
		readRecordHeader(reader, faceMagic)
		headerSize := int(reader.ReadUint32())
		header := binread.NewLittleEndian(reader.ReadBytes(headerSize - 1))
		header.Skip(8) // A constant and the face number.
		face := readMesh(reader)
		switch firstKey, secondKey := header.ReadUint32(), header.ReadUint32(); headerSize {
		case styledHeaderSize:
			face.Color = styles.findColor(firstKey)
		case inheritedHeaderSize:
			face.Color = cmp.Or(styles.findColor(secondKey), styles.findColor(firstKey))
		}
		if end := reader.ReadBytes(2); !bytes.Equal(end, []byte{endMarker, endMarker}) {
			reader.Failf("face ends with %x instead of two end markers", end)
		}
		faces = append(faces, face)
	}
	return faces, reader.Err()
}

// readRecordHeader returns the version of the record.
func readRecordHeader(reader *binread.Reader, expectedMagic uint16) uint8 {
	if magic := reader.ReadUint16(); magic != expectedMagic {
		reader.Failf("record magic is %d, expected %d", magic, expectedMagic)
	}
	version := reader.ReadUint8()
	reader.Skip(1)
	return version
}

// readMesh reads triangle strips. Each attribute is one array, and a vertex at the greatest X ends a strip.
func readMesh(reader *binread.Reader) scene.Primitive {
	version := readRecordHeader(reader, meshMagic)
	reader.Skip(4) // The size, which version 1 overstates.
	vertexCount := reader.ReadCount(1)
	reader.Skip(4) // The strip count.
	format, flags := reader.ReadUint8(), reader.ReadUint8()
	reader.Skip(2)
	positions := binread.ReadSlice(reader, vertexCount, 24, (*binread.Reader).ReadVec3Float64)
	normals := binread.ReadSlice(reader, vertexCount, 12, (*binread.Reader).ReadVec3Float32)
	switch {
	case version > 3 || format != texturedVertexFormat && format != coloredVertexFormat:
		reader.Failf("%w", failure.New(failure.VersionNotSupported, "mesh version %d with vertex format %#x is unknown", version, format))
	case format == texturedVertexFormat:
		reader.Skip(9 * vertexCount)
	default:
		reader.Skip(5 * vertexCount)
	}
	if version == 3 {
		if flags&extraLaneFlag != 0 {
			reader.Skip(4 * vertexCount)
		}
		reader.Skip(meshTailSize)
	}

	var face scene.Primitive
	stripStart := 0
	for index, normal := range normals {
		if positions[index].X != math.MaxFloat64 {
			face.Positions, face.Normals = append(face.Positions, positions[index]), append(face.Normals, normal)
			continue
		}
		face.AppendSequentialStrip(stripStart, len(face.Positions)-stripStart)
		stripStart = len(face.Positions)
	}
	face.AppendSequentialStrip(stripStart, len(face.Positions)-stripStart)
	return face
}
