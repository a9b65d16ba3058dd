package catia

import (
	"math/bits"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
)

// A surface node is a vertex table and sets of faces, edges and points, in that order.
const (
	faceSetKind = 0x0A
	// A set has one graphic attribute, or one for each of its elements.
	perElementAttributes = 2

	// The low bits of the type of a face say what it holds.
	faceTypeBase  = 0x40
	trianglesFlag = 0x01
	stripsFlag    = 0x02
	fansFlag      = 0x04
	planarFlag    = 0x08

	// trueColorIndex in a graphic attribute selects its colour instead of an entry of the user's palette.
	trueColorIndex = 0xFF
)

// parseSurfaceNode returns no faces for a node that holds only curves and points.
func parseSurfaceNode(content []byte) ([]scene.Primitive, error) {
	reader := binread.NewLittleEndian(content)
	if readNodeHeader(reader).hasMaterial {
		reader.Failf("surface node has a material")
	}
	if hasVertexTable := reader.ReadUint8() != 0; !hasVertexTable {
		return nil, reader.Err()
	}
	vertices := readVertexTable(reader)
	reader.Skip(5) // The chord tolerance and a flag.
	var faces []scene.Primitive
	for range readCount(reader, 2) {
		attributeMode, kind := reader.ReadUint8(), reader.ReadUint8()
		if kind != faceSetKind {
			break
		}
		set := binread.ReadSlice(reader, readCount(reader, 1), 3, vertices.readFace)
		var color *scene.Color
		for index := range set {
			if index == 0 || attributeMode == perElementAttributes {
				color = readColor(reader)
			}
			set[index].Color = color
		}
		faces = append(faces, set...)
	}
	if len(faces) == 0 && len(vertices.normals) > 0 {
		reader.Failf("surface node has %d normals and no face", len(vertices.normals))
	}
	return faces, reader.Err()
}

func readColor(reader *binread.Reader) *scene.Color {
	reader.Skip(3) // Flags, the line type and the line width.
	colorIndex := reader.ReadUint8()
	color := scene.Color{A: reader.ReadUint8(), B: reader.ReadUint8(), G: reader.ReadUint8(), R: reader.ReadUint8()}
	if colorIndex != trueColorIndex {
		return nil
	}
	return &color
}

func (t vertexTable) readFace(reader *binread.Reader) scene.Primitive {
	levelCount, faceType := reader.ReadUint8(), reader.ReadUint8()
	if levelCount != 1 || faceType&0xF0 != faceTypeBase {
		reader.Failf("face starts with %02x %02x", levelCount, faceType)
	}
	readOptionalCount := func(flag uint8) int {
		if faceType&flag == 0 {
			return 0
		}
		return readCount(reader, 1)
	}
	triangleCount, stripCount, fanCount := readOptionalCount(trianglesFlag), readOptionalCount(stripsFlag), readOptionalCount(fansFlag)
	readCount(reader, 1) // The index count.
	var planeNormal geom.Vec3
	if faceType&planarFlag != 0 {
		planeNormal = reader.ReadVec3Float32()
	}
	lengths := binread.ReadSlice(reader, stripCount+fanCount, 1, func(*binread.Reader) int { return readCount(reader, 1) })
	face := scene.Primitive{Positions: t.positions, Normals: t.normals, Indices: t.readIndices(reader, 3*triangleCount)}
	for index, length := range lengths {
		if index < stripCount {
			face.AppendStrip(t.readIndices(reader, length))
		} else {
			face.AppendFan(t.readIndices(reader, length))
		}
	}
	if reader.Err() != nil {
		return scene.Primitive{}
	}
	face = assembly.SelectVertices(face)
	if faceType&planarFlag != 0 {
		face.Normals = slices.Repeat([]geom.Vec3{planeNormal}, len(face.Positions))
	}
	return face
}

// readIndices reads big-endian indices of the least size that holds the vertex count.
func (t vertexTable) readIndices(reader *binread.Reader, count int) []uint32 {
	indexSize := (bits.Len(uint(len(t.positions))) + 7) / 8
	return binread.ReadSlice(reader, count, indexSize, func(*binread.Reader) uint32 {
		var index uint32
		for _, digit := range reader.ReadBytes(indexSize) {
			index = index<<8 | uint32(digit)
		}
		if int(index) >= len(t.positions) {
			reader.Failf("vertex index %d exceeds vertex count %d", index, len(t.positions))
		}
		return index
	})
}
