package jt

import (
	"cutaway/server/internal/importer/jt/codec"
	"cutaway/server/internal/scene"
)

// How a JT 8 shape binds an attribute. Greater values bind it per facet or per strip.
const (
	unbound        = 0
	boundPerVertex = 1
)

type stripBindings struct{ hasNormals, hasTextureCoordinates, hasColors bool }

// readStripSet reads the triangle strips of a JT 8 shape.
func (r shapeReader) readStripSet() scene.Primitive {
	r.Skip(2 + 4 + quantizationParametersSize) // A version, and a summary of the bindings and parameters below.
	r.Skip(2 + 2)                              // The versions of the strip set and of its vertex data.
	bindings := stripBindings{hasNormals: r.readBinding(), hasTextureCoordinates: r.readBinding(), hasColors: r.readBinding()}
	isQuantized := r.ReadUint8() > 0
	r.Skip(quantizationParametersSize - 1)
	stripStarts := r.packets.ReadVector(codec.Stride1)

	var primitive scene.Primitive
	var vertexIndices []uint32
	if isQuantized {
		primitive, vertexIndices = r.readQuantizedVertices(bindings)
	} else {
		primitive, vertexIndices = r.readRawVertices(bindings)
	}
	for index := 1; index < len(stripStarts) && r.Err() == nil; index++ {
		start, end := stripStarts[index-1], stripStarts[index]
		if start < 0 || start > end || int(end) > len(vertexIndices) {
			r.Failf("strip from %d to %d is outside the %d vertices", start, end, len(vertexIndices))
			break
		}
		primitive.AppendStrip(vertexIndices[start:end])
	}
	return primitive
}

func (r shapeReader) readBinding() bool {
	binding := r.ReadUint8()
	if binding > boundPerVertex {
		r.Failf("attribute binding %d is not per vertex", binding)
	}
	return binding != unbound
}

// readRawVertices reads interleaved vertices, one for each position in the strips.
func (r shapeReader) readRawVertices(bindings stripBindings) (primitive scene.Primitive, vertexIndices []uint32) {
	rawSize, compressedSize := int(r.ReadInt32()), int(r.ReadInt32())
	var data []byte
	var err error
	if compressedSize <= 0 {
		data = r.ReadBytes(rawSize)
	} else if data, err = decompress(r.ReadBytes(compressedSize), zlibAlgorithm); err != nil {
		r.Failf("decompress vertices: %w", err)
	}
	vertices := r.newReader(data)
	for vertices.Remaining() > 0 {
		if bindings.hasTextureCoordinates {
			vertices.Skip(8)
		}
		if bindings.hasColors {
			color := vertices.ReadVec3Float32()
			primitive.VertexColors = append(primitive.VertexColors, scene.NewColor(color.X, color.Y, color.Z, 1))
		}
		if bindings.hasNormals {
			primitive.Normals = append(primitive.Normals, vertices.ReadVec3Float32())
		}
		primitive.Positions = append(primitive.Positions, vertices.ReadVec3Float32())
		vertexIndices = append(vertexIndices, uint32(len(vertexIndices)))
	}
	if vertices.Err() != nil {
		r.Failf("raw vertices: %w", vertices.Err())
	}
	return primitive, vertexIndices
}

// readQuantizedVertices reads the distinct vertices, and the index of one for each position in the strips.
func (r shapeReader) readQuantizedVertices(bindings stripBindings) (primitive scene.Primitive, vertexIndices []uint32) {
	primitive.Positions = r.readQuantizedPositions(r.readQuantizers(3), int(r.ReadInt32()))
	vertexCount := len(primitive.Positions)
	if bindings.hasNormals {
		bitCount := r.ReadUint8()
		r.Skip(4) // Normal count.
		primitive.Normals = decodeNormals(r.packets.ReadVectors(codec.Lag1, 4, vertexCount), bitCount)
	}
	if bindings.hasTextureCoordinates {
		r.readQuantizers(2)
		r.Skip(1) // Suggested bit count.
		r.packets.ReadVectors(codec.Lag1, 2, vertexCount)
	}
	if bindings.hasColors {
		channels := r.readColorQuantizer()
		r.Skip(2) // Bit count and component count.
		primitive.VertexColors = r.readQuantizedColors(channels, vertexCount, r.ReadUint8() == 0)
	}
	for _, vertexIndex := range r.packets.ReadVector(codec.StripIndex) {
		if vertexIndex < 0 || int(vertexIndex) >= vertexCount {
			r.Failf("vertex index %d exceeds vertex count %d", vertexIndex, vertexCount)
		}
		vertexIndices = append(vertexIndices, uint32(vertexIndex))
	}
	return primitive, vertexIndices
}
