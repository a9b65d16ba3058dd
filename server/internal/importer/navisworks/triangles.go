package navisworks

import (
	"math"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const vectorSize = 3 * wordSize

// encoding is the compression setting with which a file's triangle records were written.
type encoding struct {
	isPacked    bool
	normalWidth int
}

// axisNormals are the normals that a packed record names without a palette entry.
var axisNormals = []geom.Vec3{{X: 1}, {X: -1}, {Y: 1}, {Y: -1}, {Z: 1}, {Z: -1}}

// triangleReader reads the body of a record of triangle strips. In a packed record, a negative vertex count marks a
// quantized array.
type triangleReader struct {
	stream
	encoding
}

func (r triangleReader) readPrimitive() (scene.Primitive, error) {
	var primitive scene.Primitive
	if r.readArrayClass() != 0 {
		primitive.Positions = r.readPositions()
	}
	if r.readArrayClass() != 0 {
		r.skipTextureCoordinates()
	}
	if class := r.readArrayClass(); class != 0 {
		primitive.Normals = r.readNormals(class)
	}
	if r.readArrayClass() != 0 {
		primitive.VertexColors = r.readColors()
	}
	stripLengths, corners := r.readStripLengths(), r.readCorners(len(primitive.Positions))
	for _, length := range stripLengths {
		if length > len(corners) {
			r.Failf("strip length %d exceeds the remaining %d corners", length, len(corners))
			break
		}
		primitive.AppendStrip(corners[:length])
		corners = corners[length:]
	}
	if len(corners) > 0 || r.Remaining() >= doubleSize {
		r.Failf("record has %d unused corners and %d unread bytes", len(corners), r.Remaining())
	}
	if r.Err() != nil {
		return scene.Primitive{}, r.Err()
	}
	return primitive, primitive.Validate()
}

// readArrayClass reads the pointer to a vertex array, and returns its class or 0.
func (r triangleReader) readArrayClass() int {
	if r.readInt() == nullPointer {
		return 0
	}
	return r.readInt()
}

func (r triangleReader) readVectors(vectorCount int) []geom.Vec3 {
	return binread.ReadSlice(r.Reader, vectorCount, vectorSize, (*binread.Reader).ReadVec3Float32)
}

func (r triangleReader) readPositions() []geom.Vec3 {
	vertexCount := r.readInt()
	switch {
	case !r.isPacked:
		return r.readVectors(vertexCount)
	case vertexCount < 0:
		return expandPalette(r.stream, -vertexCount, r.readQuantizedPositions())
	}
	return expandPalette(r.stream, vertexCount, r.readVectors(r.readInt()/3))
}

func (r triangleReader) readQuantizedPositions() []geom.Vec3 {
	precision, minimum, maximum := r.ReadFloat32(), r.ReadVec3Float32(), r.ReadVec3Float32()
	widths := []int{int(r.ReadUint8()), int(r.ReadUint8()), int(r.ReadUint8())}
	r.alignTo(wordSize)
	steps := maximum.Sub(minimum).Array()
	for axis, extent := range steps {
		if widths[axis] > 1 {
			steps[axis] /= max(math.Trunc(float64(float32(extent)/precision)), 1)
		}
	}
	codes, positionCount := r.readPackedArray(r.readInt(), widths...)
	readOffset := func(axis int) float64 { return float64(codes.readUnsigned(widths[axis])) * steps[axis] }
	positions := make([]geom.Vec3, positionCount)
	for index := range positions {
		positions[index] = minimum.Add(geom.NewVec3(readOffset(0), readOffset(1), readOffset(2)))
	}
	return positions
}

func (r triangleReader) skipTextureCoordinates() {
	vertexCount, paletteSize := r.readInt(), 0
	switch {
	case !r.isPacked:
		r.skipWords(2 * vertexCount)
		return
	case vertexCount < 0:
		vertexCount = -vertexCount
		r.skipWords(4) // Bounds.
		widths := []int{int(r.ReadUint8()), int(r.ReadUint8())}
		r.alignTo(wordSize)
		_, paletteSize = r.readPackedArray(r.readInt(), widths...)
	default:
		paletteSize = r.readInt() / 2
		r.skipWords(2 * paletteSize)
	}
	if paletteSize != vertexCount {
		r.readIndexMap(vertexCount, paletteSize, 0)
	}
}

func (r triangleReader) readNormals(class int) []geom.Vec3 {
	vertexCount := r.readInt()
	if class == classFloatNormals {
		return r.readVectors(vertexCount)
	}
	if vertexCount >= 0 {
		defer r.alignTo(wordSize)
		return binread.ReadSlice(r.Reader, vertexCount, 6, func(reader *binread.Reader) geom.Vec3 {
			return geom.NewVec3(int(reader.ReadInt16()), int(reader.ReadInt16()), int(reader.ReadInt16())).Normalize()
		})
	}
	width := r.normalWidth
	codes, paletteSize := r.readPackedArray(r.readInt(), width, width, width)
	palette := make([]geom.Vec3, paletteSize)
	for index := range palette {
		palette[index] = geom.NewVec3(codes.readSigned(width), codes.readSigned(width), codes.readSigned(width)).Normalize()
	}
	return expandPalette(r.stream, -vertexCount, palette, axisNormals...)
}

func (r triangleReader) readColors() []scene.Color {
	r.skipWords(1) // The material property that the colours replace.
	vertexCount := r.readInt()
	if vertexCount >= 0 {
		return binread.ReadSlice(r.Reader, vertexCount, wordSize, func(reader *binread.Reader) scene.Color {
			return scene.Color{R: reader.ReadUint8(), G: reader.ReadUint8(), B: reader.ReadUint8(), A: reader.ReadUint8()}
		})
	}
	return expandPalette(r.stream, -vertexCount, binread.ReadSlice(r.Reader, r.readInt(), wordSize, func(reader *binread.Reader) scene.Color {
		return scene.Color{A: reader.ReadUint8(), B: reader.ReadUint8(), G: reader.ReadUint8(), R: reader.ReadUint8()}
	}))
}

func (r triangleReader) readShorts(itemCount int) []int {
	defer r.alignTo(wordSize)
	return binread.ReadSlice(r.Reader, itemCount, 2, func(reader *binread.Reader) int { return int(reader.ReadUint16()) })
}

func (r triangleReader) readStripLengths() []int {
	if stripCount := r.readInt(); !r.isPacked {
		return r.readShorts(stripCount)
	}
	width := r.readInt()
	codes, stripCount := r.readPackedArray(r.readInt(), width)
	lengths := make([]int, stripCount)
	for index := range lengths {
		lengths[index] = codes.readUnsigned(width)
	}
	return lengths
}

// readCorners returns the vertex indices of all strips. Without a list of them, the strips take the vertices in order.
func (r triangleReader) readCorners(vertexCount int) []uint32 {
	var indices []int
	switch cornerCount := r.readInt(); {
	case cornerCount == 0:
		for index := range vertexCount {
			indices = append(indices, index)
		}
	case r.isPacked:
		indices = r.readIndexMap(cornerCount, vertexCount, 0)
	default:
		indices = r.readShorts(cornerCount)
	}
	corners := make([]uint32, len(indices))
	for position, index := range indices {
		corners[position] = uint32(index)
	}
	return corners
}
