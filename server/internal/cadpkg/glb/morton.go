package glb

import (
	"slices"

	"cutaway/server/internal/geom"
)

const mortonCodeBits = 30

// calculateMortonCode returns the position of point on the Z-order curve through the cube that encloses bounds.
func calculateMortonCode(point geom.Vec3, bounds geom.Box) uint32 {
	extent := getLargestExtent(bounds)
	if extent == 0 {
		return 0
	}
	cell := point.Sub(bounds.Min).Scale(1023 / extent)
	return spreadBits(uint32(cell.X)) | spreadBits(uint32(cell.Y))<<1 | spreadBits(uint32(cell.Z))<<2
}

// spreadBits inserts two zero bits after each of the low 10 bits of value.
func spreadBits(value uint32) uint32 {
	value = (value | value<<16) & 0x030000ff
	value = (value | value<<8) & 0x0300f00f
	value = (value | value<<4) & 0x030c30c3
	return (value | value<<2) & 0x09249249
}

// sortSpatially returns items in the Z-order of their positions.
func sortSpatially[T any](items []T, getPosition func(T) geom.Vec3) []T {
	bounds := geom.NewEmptyBox()
	for _, item := range items {
		bounds = bounds.Extend(getPosition(item))
	}
	keys := make([]uint64, len(items))
	for index, item := range items {
		keys[index] = uint64(calculateMortonCode(getPosition(item), bounds))<<32 | uint64(index)
	}
	slices.Sort(keys)
	sorted := make([]T, len(items))
	for index, key := range keys {
		sorted[index] = items[uint32(key)]
	}
	return sorted
}

func getLargestExtent(bounds geom.Box) float64 {
	size := bounds.Size()
	return max(size.X, size.Y, size.Z)
}
