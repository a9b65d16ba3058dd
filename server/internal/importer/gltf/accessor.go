package gltf

import (
	"cmp"
	"encoding/binary"
	"fmt"
	"math"

	"cutaway/server/internal/geom"
)

// Values of accessor.ComponentType.
const (
	componentInt8    = 5120
	componentUint8   = 5121
	componentInt16   = 5122
	componentUint16  = 5123
	componentUint32  = 5125
	componentFloat32 = 5126
)

// maxUnbackedCount bounds an accessor without a buffer view, whose size no file content limits.
const maxUnbackedCount = 1 << 20

var (
	componentSizes = map[int]int{
		componentInt8: 1, componentUint8: 1, componentInt16: 2, componentUint16: 2, componentUint32: 4, componentFloat32: 4,
	}
	componentCounts = map[string]int{"SCALAR": 1, "VEC2": 2, "VEC3": 3, "VEC4": 4}
)

// array is an accessor whose elements are known to lie within data.
type array struct {
	accessor
	data           []byte
	stride         int
	componentSize  int
	componentCount int
}

func (a *array) getComponent(elementIndex, componentIndex int) float64 {
	data := a.data[elementIndex*a.stride+componentIndex*a.componentSize:]
	var value, maxValue float64
	switch a.ComponentType {
	case componentFloat32:
		return float64(math.Float32frombits(binary.LittleEndian.Uint32(data)))
	case componentUint32:
		return float64(binary.LittleEndian.Uint32(data))
	case componentUint16:
		value, maxValue = float64(binary.LittleEndian.Uint16(data)), math.MaxUint16
	case componentInt16:
		value, maxValue = float64(int16(binary.LittleEndian.Uint16(data))), math.MaxInt16
	case componentUint8:
		value, maxValue = float64(data[0]), math.MaxUint8
	case componentInt8:
		value, maxValue = float64(int8(data[0])), math.MaxInt8
	}
	if a.Normalized {
		return max(value/maxValue, -1)
	}
	return value
}

func (a *array) getVector(index int) geom.Vec3 {
	return geom.Vec3{X: a.getComponent(index, 0), Y: a.getComponent(index, 1), Z: a.getComponent(index, 2)}
}

func (a *array) getElementBytes(index int) []byte {
	return a.data[index*a.stride:][:a.componentSize*a.componentCount]
}

// mapElements returns convert(index) for each element of values, which may be nil.
func mapElements[T any](values *array, convert func(index int) T) []T {
	if values == nil {
		return nil
	}
	elements := make([]T, values.Count)
	for index := range elements {
		elements[index] = convert(index)
	}
	return elements
}

// openAttribute returns the accessor attributes[name], or nil if there is none.
func (b *builder) openAttribute(attributes map[string]int, name string, minComponentCount int) (*array, error) {
	index, found := attributes[name]
	if !found {
		return nil, nil
	}
	return b.openAccessor(index, minComponentCount)
}

func (b *builder) openAccessor(index, minComponentCount int) (*array, error) {
	definition, err := getElement(b.Accessors, index, "accessors")
	if err != nil {
		return nil, err
	}
	if componentCounts[definition.Type] < minComponentCount {
		return nil, fmt.Errorf("accessor %d has type %q, expected %d components", index, definition.Type, minComponentCount)
	}
	values, err := b.openDense(definition)
	if err == nil && definition.Sparse != nil {
		err = b.applySparse(values)
	}
	if err != nil {
		return nil, fmt.Errorf("accessor %d: %w", index, err)
	}
	return values, nil
}

func (b *builder) openDense(definition accessor) (*array, error) {
	values := &array{
		accessor:       definition,
		componentSize:  componentSizes[definition.ComponentType],
		componentCount: componentCounts[definition.Type],
	}
	elementSize := values.componentSize * values.componentCount
	if elementSize == 0 || definition.Count < 0 {
		return nil, fmt.Errorf("componentType %d or count %d is invalid", definition.ComponentType, definition.Count)
	}
	if definition.BufferView == nil || definition.Count == 0 {
		if definition.Count > maxUnbackedCount {
			return nil, fmt.Errorf("count %d without a bufferView exceeds %d", definition.Count, maxUnbackedCount)
		}
		values.data = make([]byte, elementSize) // With a stride of 0, every element reads these zeros.
		return values, nil
	}
	data, stride, err := b.readBufferView(*definition.BufferView)
	if err != nil {
		return nil, err
	}
	values.stride = cmp.Or(stride, elementSize)
	offset := definition.ByteOffset
	if offset < 0 || offset > len(data)-elementSize || values.stride < elementSize ||
		definition.Count-1 > (len(data)-elementSize-offset)/values.stride {
		return nil, fmt.Errorf("%d elements at offset %d exceed the bufferView length %d", definition.Count, offset, len(data))
	}
	values.data = data[offset:]
	return values, nil
}

// applySparse replaces the data of values by a packed copy with the sparse substitutions.
func (b *builder) applySparse(values *array) error {
	sparse := *values.Sparse
	sparse.Indices.Count, sparse.Indices.Type = sparse.Count, "SCALAR"
	sparse.Values.Count, sparse.Values.Type, sparse.Values.ComponentType = sparse.Count, values.Type, values.ComponentType
	indices, err := b.openDense(sparse.Indices)
	if err != nil {
		return err
	}
	substitutes, err := b.openDense(sparse.Values)
	if err != nil {
		return err
	}
	var packed []byte
	for index := range values.Count {
		packed = append(packed, values.getElementBytes(index)...)
	}
	values.data, values.stride = packed, values.componentSize*values.componentCount
	for index := range sparse.Count {
		target := int(indices.getComponent(index, 0))
		if target < 0 || target >= values.Count {
			return fmt.Errorf("sparse index %d exceeds count %d", target, values.Count)
		}
		copy(values.getElementBytes(target), substitutes.getElementBytes(index))
	}
	return nil
}

func (b *builder) readBufferView(index int) (data []byte, stride int, err error) {
	view, err := getElement(b.BufferViews, index, "bufferViews")
	if err != nil {
		return nil, 0, err
	}
	buffer, err := getElement(b.buffers, view.Buffer, "buffers")
	if err != nil {
		return nil, 0, err
	}
	if view.ByteOffset < 0 || view.ByteLength < 0 || view.ByteLength > len(buffer)-view.ByteOffset {
		return nil, 0, fmt.Errorf("bufferView %d exceeds the buffer length %d", index, len(buffer))
	}
	return buffer[view.ByteOffset:][:view.ByteLength], view.ByteStride, nil
}
