package glb

import (
	"encoding/binary"
	"math"

	"cutaway/server/internal/geom"
)

// instanceByteLength covers a translation, a rotation, a scale and a component index, all float32.
const instanceByteLength = 4 * (3 + 4 + 3 + 1)

// linearChannels maps an sRGB channel to the linear-light value that glTF's COLOR_0 requires.
var linearChannels = func() (table [256]uint8) {
	for channel := range table {
		encoded := float64(channel) / 255
		linear := encoded / 12.92
		if encoded > 0.04045 {
			linear = math.Pow((encoded+0.055)/1.055, 2.4)
		}
		table[channel] = uint8(math.Round(linear * 255))
	}
	return table
}()

// getPositionByteLength includes the padding that aligns the next attribute to 4 bytes.
func (b *batch) getPositionByteLength() int {
	if b.positions.quantized {
		return 8
	}
	return 12
}

func (b *batch) getVertexStride() int {
	if b.isInstanced() {
		return b.getPositionByteLength() + 8
	}
	return b.getPositionByteLength() + 12
}

// appendVertices interleaves position, normal, colour and, unless the batch is instanced, component index.
func (b *batch) appendVertices(data []byte) []byte {
	for _, member := range b.members {
		geometry := member.submesh.geometry
		normalMatrix := member.transform.NormalMatrix()
		for _, vertex := range member.submesh.sourceVertices {
			position := b.positions.encode(member.getPosition(vertex))
			if b.positions.quantized {
				data = binary.LittleEndian.AppendUint64(data, uint64(position.X)|uint64(position.Y)<<16|uint64(position.Z)<<32)
			} else {
				data = appendVector(data, position.Float64())
			}
			data = appendNormal(data, normalMatrix.TransformVector(geometry.Normals[vertex].Float64()).Normalize())
			color := geometry.Colors[vertex]
			data = append(data, linearChannels[color.R], linearChannels[color.G], linearChannels[color.B], color.A)
			if !b.isInstanced() {
				data = appendFloat(data, float64(member.componentIndex))
			}
		}
	}
	return data
}

// appendIndices appends the triangle indices, then the edge indices.
func (b *batch) appendIndices(data []byte) []byte {
	var edgeData []byte
	var firstVertex uint32
	for _, member := range b.members {
		cornerOrder := [3]int{0, 1, 2}
		if member.transform.Determinant() < 0 {
			cornerOrder = [3]int{0, 2, 1}
		}
		for offset := 0; offset < len(member.submesh.indices); offset += 3 {
			for _, corner := range cornerOrder {
				data = binary.LittleEndian.AppendUint16(data, uint16(firstVertex+member.submesh.indices[offset+corner]))
			}
		}
		for _, index := range member.submesh.edgeIndices {
			edgeData = binary.LittleEndian.AppendUint16(edgeData, uint16(firstVertex+index))
		}
		firstVertex += uint32(len(member.submesh.sourceVertices))
	}
	return appendPadding(append(data, edgeData...), 0)
}

// appendInstances appends all translations, then all rotations, scales and component indices.
// The transforms include the dequantization of the positions.
func (b *batch) appendInstances(data []byte) []byte {
	for _, instance := range b.instances {
		data = appendVector(data, instance.Transform.TransformPoint(b.positions.origin))
	}
	for _, instance := range b.instances {
		for _, element := range extractRotation(instance.Transform) {
			data = appendFloat(data, element)
		}
	}
	for _, instance := range b.instances {
		data = appendVector(data, extractScale(instance.Transform).Scale(b.positions.scale))
	}
	for _, instance := range b.instances {
		data = appendFloat(data, float64(instance.ComponentIndex))
	}
	return data
}

func appendNormal(data []byte, normal geom.Vec3) []byte {
	// A singular transform collapses some normals, and glTF requires unit length.
	if normal == (geom.Vec3{}) {
		normal.Z = 1
	}
	quantize := func(coordinate float64) byte { return byte(int8(math.Floor(coordinate*127 + 0.5))) }
	return append(data, quantize(normal.X), quantize(normal.Y), quantize(normal.Z), 0)
}

func appendVector(data []byte, vector geom.Vec3) []byte {
	return appendFloat(appendFloat(appendFloat(data, vector.X), vector.Y), vector.Z)
}

func appendFloat(data []byte, value float64) []byte {
	return binary.LittleEndian.AppendUint32(data, math.Float32bits(float32(value)))
}

// appendPadding extends data to a multiple of 4 bytes.
func appendPadding(data []byte, padding byte) []byte {
	for len(data)%4 != 0 {
		data = append(data, padding)
	}
	return data
}
