package jttest

import "math"

const stripSetShape Kind = 0x10dd10ab

// encodeShape writes raw strips for JT 8, quantized positions for JT 9, and exact positions for JT 10.
func (w *writer) encodeShape(size float32) fields {
	corners := [4][3]float32{{0, 0, 0}, {0, size, 0}, {size, 0, 0}, {0, 0, size}}
	if w.MajorVersion <= 8 {
		vertices := w.encode(corners, corners[:2])
		return w.encodeElement(stripSetShape, [21]byte{}, uint8(0), 2, 0, 6, len(vertices), -1, vertices)
	}
	code, bitCount := 255, uint8(8)
	if w.MajorVersion >= 10 {
		code, bitCount = int(math.Float32bits(size)), 0
	}
	quantizer, version := fields{float32(0), size, bitCount}, w.encodeLocalVersion()
	mesh := fields{
		version, 0, version, w.encodeTopology(), uint64(0x2), [12]byte{},
		len(corners), uint8(3), quantizer, quantizer, quantizer,
		encodePacket(0, 0, code, 0), encodePacket(0, code, 0, 0), encodePacket(0, 0, 0, code), 0,
	}
	if w.MajorVersion >= 10 {
		mesh = w.encodeElement(0xf830a5ad, 0, mesh)
	}
	return w.encodeElement(stripSetShape, 0, version, version, uint64(0x2), mesh)
}

func (w *writer) encodeTopology() fields {
	emptyPackets := func(count int) []int32 { return make([]int32, count) }
	vertexDegrees := fields{encodePacket(3, 3, 3), encodePacket(3), emptyPackets(6)}
	sizes, faceGroups, coverFlags := encodePacket(3, 3, 3, 3), encodePacket(0, 1, 2, 3), encodePacket(0, 0, 0, 0)
	attributeMasks := fields{emptyPackets(1), encodePacket(0, 0, 0, 0), emptyPackets(8), w.selectByVersion(nil, fields{0}, nil)}
	splits, hash := emptyPackets(2), 0
	return fields{vertexDegrees, sizes, faceGroups, coverFlags, attributeMasks, splits, hash}
}

// encodePacket uses the null codec.
func encodePacket(values ...any) fields {
	return fields{len(values), uint8(0), 4 * len(values), fields(values)}
}
