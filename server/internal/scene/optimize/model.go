// Package optimize turns an imported scene into a model that is ready to package: Z up, in a display unit, near the
// origin, with welded geometry, normals, feature edges and closed flags.
package optimize

import (
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// NoParent is the ParentIndex of a root component.
const NoParent = -1

// Model is an optimized scene. World coordinates are Z up, in Unit, with OriginOffset subtracted.
type Model struct {
	// Components is the model tree in depth-first pre-order. Only leaves have geometry.
	Components []Component
	// Instances is ordered by ComponentIndex. A leaf has one or more.
	Instances []Instance
	// Unit is scene.Millimetre, scene.Metre or scene.Inch.
	Unit        scene.Unit
	UnitAssumed bool
	Bounds      geom.Box
	// OriginOffset, added to a world coordinate, gives the source coordinate.
	OriginOffset geom.Vec3
	// Storeys is ordered by elevation.
	Storeys  []scene.Storey
	Warnings warning.List
	// TriangleCount counts every instance.
	TriangleCount int
}

// Component is a row of the model tree.
type Component struct {
	Name        string
	ParentIndex int
	IsLeaf      bool
	// Bounds is the tight world-space box of the component and its descendants.
	Bounds geom.Box
	// Closed is true for a leaf whose geometries are all closed.
	Closed     bool
	Properties []scene.Property
}

// Instance places a geometry in the world. Instances of equal shape and colour share one *Geometry.
type Instance struct {
	ComponentIndex int
	Geometry       *Geometry
	// Transform may scale, shear or mirror.
	Transform geom.Matrix
}

// Geometry is a welded triangle mesh, centred on its own origin, without degenerate triangles.
// Geometries that differ only in colour share their other slices, so treat all slices as read-only.
type Geometry struct {
	Positions []geom.Vec3f
	// Normals has one unit vector per position.
	Normals []geom.Vec3f
	// Colors has one entry per position.
	Colors  []scene.Color
	Indices []uint32
	// EdgeIndices holds a vertex pair for each crease and boundary edge. Each pair is a side of a triangle in Indices.
	EdgeIndices []uint32
	// Closed is true when the triangles enclose a volume. They then face outwards.
	Closed bool
}

// CountLeaves returns the number of leaf components.
func (m *Model) CountLeaves() int {
	leafCount := 0
	for index := range m.Components {
		if m.Components[index].IsLeaf {
			leafCount++
		}
	}
	return leafCount
}
