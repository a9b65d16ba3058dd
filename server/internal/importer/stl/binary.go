package stl

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	commentSize = 80
	headerSize  = commentSize + 4
	vectorSize  = 12
	// recordSize covers a normal, three vertices and a 16-bit attribute.
	recordSize = 4*vectorSize + 2
	colorFlag  = 0x8000
)

func hasBinarySize(header []byte, fileSize int64) bool {
	return len(header) > headerSize && fileSize == headerSize+recordSize*int64(binary.LittleEndian.Uint32(header[commentSize:]))
}

func parseBinary(data []byte, name string) ([]*scene.Node, error) {
	if len(data) < headerSize {
		return nil, fmt.Errorf("file size %d is less than the binary STL header size %d", len(data), headerSize)
	}
	records := data[headerSize:]
	triangleCount := int(binary.LittleEndian.Uint32(data[commentSize:]))
	if triangleCount == 0 && len(records)%recordSize == 0 {
		triangleCount = len(records) / recordSize // Streaming writers leave the count at zero.
	}
	if triangleCount > len(records)/recordSize {
		return nil, fmt.Errorf("binary STL declares %d triangles but holds %d", triangleCount, len(records)/recordSize)
	}

	primitive := scene.Primitive{
		Positions: make([]geom.Vec3, 3*triangleCount),
		Indices:   make([]uint32, 3*triangleCount),
		Color:     findMagicsColor(data[:commentSize]),
	}
	for triangleIndex := range triangleCount {
		record := records[triangleIndex*recordSize:][:recordSize]
		for corner := range 3 {
			vertexIndex := 3*triangleIndex + corner
			primitive.Positions[vertexIndex] = decodeVector(record[(corner+1)*vectorSize:])
			primitive.Indices[vertexIndex] = uint32(vertexIndex)
		}
		if color, ok := decodeFacetColor(binary.LittleEndian.Uint16(record[4*vectorSize:]), primitive.Color != nil); ok {
			setFacetColor(&primitive, triangleIndex, color)
		}
	}
	return []*scene.Node{{Name: name, Mesh: &scene.Mesh{Primitives: []scene.Primitive{primitive}}}}, nil
}

func decodeVector(data []byte) geom.Vec3 {
	return geom.NewVec3(
		math.Float32frombits(binary.LittleEndian.Uint32(data)),
		math.Float32frombits(binary.LittleEndian.Uint32(data[4:])),
		math.Float32frombits(binary.LittleEndian.Uint32(data[8:])),
	)
}

// findMagicsColor returns the part colour that Materialise Magics writes into the comment, or nil.
func findMagicsColor(comment []byte) *scene.Color {
	_, channels, _ := bytes.Cut(comment, []byte("COLOR="))
	if len(channels) < 3 {
		return nil
	}
	return &scene.Color{R: channels[0], G: channels[1], B: channels[2], A: 255}
}

// decodeFacetColor reads 5 bits per channel. Magics clears colorFlag on a coloured facet and stores red lowest;
// VisCAM sets it and stores blue lowest.
func decodeFacetColor(attribute uint16, isMagics bool) (scene.Color, bool) {
	if (attribute&colorFlag != 0) == isMagics {
		return scene.Color{}, false
	}
	low, middle, high := float64(attribute&31)/31, float64(attribute>>5&31)/31, float64(attribute>>10&31)/31
	if isMagics {
		return scene.NewColor(low, middle, high, 1), true
	}
	return scene.NewColor(high, middle, low, 1), true
}

func setFacetColor(primitive *scene.Primitive, triangleIndex int, color scene.Color) {
	if primitive.VertexColors == nil {
		partColor := scene.DefaultColor
		if primitive.Color != nil {
			partColor = *primitive.Color
		}
		primitive.VertexColors = slices.Repeat([]scene.Color{partColor}, len(primitive.Positions))
	}
	copy(primitive.VertexColors[3*triangleIndex:], []scene.Color{color, color, color})
}
