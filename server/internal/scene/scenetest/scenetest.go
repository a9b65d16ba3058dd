// Package scenetest builds small scenes for tests.
package scenetest

import (
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// NewBox returns a closed box from the origin to size, with one primitive per face and no normals.
// The faces are in the order -X, +X, -Y, +Y, -Z, +Z.
func NewBox(size geom.Vec3) *scene.Mesh {
	// Bits 0, 1 and 2 of a corner number select its X, Y and Z.
	faces := [6][4]int{{0, 4, 6, 2}, {1, 3, 7, 5}, {0, 1, 5, 4}, {2, 6, 7, 3}, {0, 2, 3, 1}, {4, 5, 7, 6}}
	mesh := &scene.Mesh{}
	for _, face := range faces {
		var primitive scene.Primitive
		for _, corner := range face {
			position := geom.NewScale(size).TransformPoint(geom.NewVec3(corner&1, corner>>1&1, corner>>2))
			primitive.Positions = append(primitive.Positions, position)
		}
		primitive.AppendFan([]uint32{0, 1, 2, 3})
		mesh.Primitives = append(mesh.Primitives, primitive)
	}
	return mesh
}

// NewCylinder returns a closed prism about the Z axis, from 0 to height, as one primitive with no normals.
func NewCylinder(radius, height float64, segmentCount int) *scene.Mesh {
	var primitive scene.Primitive
	bottom, top := make([]uint32, segmentCount), make([]uint32, segmentCount)
	for segment := range segmentCount {
		sine, cosine := math.Sincos(2 * math.Pi * float64(segment) / float64(segmentCount))
		primitive.Positions = append(primitive.Positions,
			geom.NewVec3(radius*cosine, radius*sine, 0), geom.NewVec3(radius*cosine, radius*sine, height))
		current, next := uint32(2*segment), uint32(2*((segment+1)%segmentCount))
		primitive.AppendFan([]uint32{current, next, next + 1, current + 1})
		bottom[segmentCount-1-segment], top[segment] = current, current+1
	}
	primitive.AppendFan(bottom)
	primitive.AppendFan(top)
	return &scene.Mesh{Primitives: []scene.Primitive{primitive}}
}
