package jt

import (
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/jt/codec"
	"cutaway/server/internal/scene"
)

// shapeReader reads the vertex arrays of a shape element. After a failure its methods return empty arrays.
type shapeReader struct {
	reader
	packets *codec.Decoder
}

// quantizer maps codes of bitCount bits evenly onto a range.
type quantizer struct {
	minimum, maximum float64
	bitCount         uint8
}

func (r shapeReader) readQuantizers(componentCount int) []quantizer {
	quantizers := make([]quantizer, componentCount)
	for index := range quantizers {
		quantizers[index] = quantizer{minimum: r.readFloat(), maximum: r.readFloat(), bitCount: r.ReadUint8()}
	}
	return quantizers
}

func (q quantizer) decodeValue(code int32) float64 {
	maxCode := uint32(1)<<q.bitCount - 1
	if maxCode == 0 {
		return q.maximum
	}
	return q.minimum + (q.maximum-q.minimum)*float64(uint32(code))/float64(maxCode)
}

// combineComponents calls combine with the values of all components at each index.
func combineComponents[T any](components [][]int32, combine func(values []int32) T) []T {
	if len(components) == 0 {
		return nil
	}
	items, values := make([]T, len(components[0])), make([]int32, len(components))
	for index := range items {
		for component := range components {
			values[component] = components[component][index]
		}
		items[index] = combine(values)
	}
	return items
}

// readBitFields reads one vector and splits its values into fields of the given widths, most significant first.
func (r shapeReader) readBitFields(itemCount int, widths ...uint8) [][]int32 {
	packed := r.packets.ReadVectors(codec.NoPredictor, 1, itemCount)
	components, shift := make([][]int32, len(widths)), uint8(0)
	for index := len(widths) - 1; index >= 0; index-- {
		components[index] = combineComponents(packed, func(values []int32) int32 { return values[0] >> shift & (1<<widths[index] - 1) })
		shift += widths[index]
	}
	return components
}

// readFloatBits reads unquantized components. JT 9 stores the sign and exponent apart from the mantissa.
func (r shapeReader) readFloatBits(predictor codec.Predictor, componentCount, itemCount int) [][]int32 {
	if r.majorVersion >= 10 {
		return r.packets.ReadVectors(predictor, componentCount, itemCount)
	}
	const mantissaWidth = 23
	var components [][]int32
	for parts := r.packets.ReadVectors(predictor, 2*componentCount, itemCount); len(parts) > 0; parts = parts[2:] {
		components = append(components, combineComponents(parts[:2], func(values []int32) int32 {
			return values[0]<<mantissaWidth | values[1]&(1<<mantissaWidth-1)
		}))
	}
	return components
}

func decodeFloat(bits int32) float64 { return float64(math.Float32frombits(uint32(bits))) }

func (r shapeReader) readExactVectors(predictor codec.Predictor, vectorCount int) []geom.Vec3 {
	return combineComponents(r.readFloatBits(predictor, 3, vectorCount), func(bits []int32) geom.Vec3 {
		return geom.NewVec3(decodeFloat(bits[0]), decodeFloat(bits[1]), decodeFloat(bits[2]))
	})
}

func (r shapeReader) readQuantizedPositions(axes []quantizer, positionCount int) []geom.Vec3 {
	return combineComponents(r.packets.ReadVectors(codec.Lag1, 3, positionCount), func(codes []int32) geom.Vec3 {
		return geom.NewVec3(axes[0].decodeValue(codes[0]), axes[1].decodeValue(codes[1]), axes[2].decodeValue(codes[2]))
	})
}

// sextantAxes gives, for each sextant, the order of the coordinates of a normal in the first one.
var sextantAxes = [...][3]int{{0, 1, 2}, {2, 1, 0}, {1, 2, 0}, {1, 0, 2}, {2, 0, 1}, {0, 2, 1}}

// decodeNormals reverses Deering's encoding: a sextant, an octant, and two angles of bitCount bits within the sextant.
func decodeNormals(components [][]int32, bitCount uint8) []geom.Vec3 {
	const maxElevation = 0.615479709 // asin(1/√3)
	angleStep := math.Ldexp(maxElevation, -int(bitCount))
	return combineComponents(components, func(codes []int32) geom.Vec3 {
		sextant, octant := codes[0], codes[1]
		if sextant < 0 || int(sextant) >= len(sextantAxes) {
			return geom.Vec3{}
		}
		sinAzimuth := math.Tan(maxElevation - angleStep*float64(codes[2]+sextant&1))
		sinElevation, cosElevation := math.Sincos(angleStep * float64(codes[3]))
		coordinates := [3]float64{math.Sqrt(1-sinAzimuth*sinAzimuth) * cosElevation, sinElevation, sinAzimuth * cosElevation}
		var normal [3]float64
		for axis, source := range sextantAxes[sextant] {
			normal[axis] = coordinates[source]
			if octant&(4>>axis) == 0 {
				normal[axis] = -normal[axis]
			}
		}
		return geom.NewVec3(normal[0], normal[1], normal[2])
	})
}

// colorQuantizer decodes RGBA or HSVA codes.
type colorQuantizer struct {
	isHSV    bool
	channels []quantizer
}

func (r shapeReader) readColorQuantizer() colorQuantizer {
	if r.ReadUint8() == 0 {
		return colorQuantizer{channels: r.readQuantizers(4)}
	}
	result := colorQuantizer{isHSV: true}
	for _, maximum := range []float64{6, 1, 1, 1} {
		result.channels = append(result.channels, quantizer{maximum: maximum, bitCount: r.ReadUint8()})
	}
	return result
}

// readQuantizedColors reads one vector of packed codes, or one vector per channel.
func (r shapeReader) readQuantizedColors(q colorQuantizer, colorCount int, isPacked bool) []scene.Color {
	if !isPacked {
		return combineComponents(r.packets.ReadVectors(codec.Lag1, 4, colorCount), q.decodeColor)
	}
	var widths []uint8
	for _, channel := range q.channels {
		widths = append(widths, channel.bitCount)
	}
	return combineComponents(r.readBitFields(colorCount, widths...), q.decodeColor)
}

// decodeColor returns an opaque colour, because writers of three-channel colours leave any value in the fourth.
func (q colorQuantizer) decodeColor(codes []int32) scene.Color {
	var values [3]float64
	for index := range values {
		values[index] = q.channels[index].decodeValue(codes[index])
	}
	if q.isHSV {
		hue, saturation, brightness := values[0], values[1], values[2]
		for index, sectorOffset := range []float64{5, 3, 1} {
			sector := math.Mod(hue+sectorOffset, 6)
			values[index] = brightness * (1 - saturation*max(min(sector, 4-sector, 1), 0))
		}
	}
	return scene.NewColor(values[0], values[1], values[2], 1)
}
