// Package scene defines the neutral 3D document that every importer fills.
//
// An importer stores what the file says, in the file's own unit and axes. Unit conversion, the up axis, recentring,
// welding, normals, edges and the closed flag are the job of package optimize.
package scene

import (
	"cutaway/server/internal/geom"
	"cutaway/server/internal/warning"
)

// Unit is the length of one coordinate unit in millimetres.
type Unit float64

// Common units. Any positive value is valid.
const (
	// UnitUnknown is for files that declare no unit. They are taken as millimetres and marked as assumed.
	UnitUnknown Unit = 0
	Millimetre  Unit = 1
	Centimetre  Unit = 10
	Metre       Unit = 1000
	Inch        Unit = 25.4
	Foot        Unit = 304.8
)

// UpAxis is the axis of the file's right-handed coordinate system that points up.
type UpAxis int

// The up axes.
const (
	ZUp UpAxis = iota
	YUp
	XUp
)

// Scene is an imported 3D model.
type Scene struct {
	Roots []*Node
	Unit  Unit
	// DisplayUnit is the unit that the author worked in, where the file stores coordinates in another one.
	DisplayUnit Unit
	UpAxis      UpAxis
	Storeys     []Storey
	Warnings    warning.List
}

// Node is an assembly, a part or an occurrence of either. A node or a mesh may have several parents: each path from
// a root is a separate component. Nodes with no geometry below them are dropped.
type Node struct {
	// Name is UTF-8. An unnamed node takes the name of its mesh, or is merged into its parent.
	Name string
	// Transform maps this node's coordinates to its parent's. Nil is the identity.
	Transform *geom.Matrix
	Mesh      *Mesh
	Children  []*Node
	// Color applies to the primitives at and below this node that have no colour of their own.
	Color *Color
	// OverridesColor makes Color replace every colour at and below this node.
	OverridesColor bool
	// SingleComponent makes this node and all its descendants one leaf of the model tree.
	SingleComponent bool
	// Hidden nodes are left out, with their descendants.
	Hidden     bool
	Properties []Property
}

// Property is a fact about a component, formatted for display.
type Property struct {
	// Group is the heading, such as an IFC property set. It is empty for general properties.
	Group string
	Name  string
	Value string
}

// Storey is a floor of a building.
type Storey struct {
	Name string
	// Elevation is the floor's world coordinate along the up axis.
	Elevation float64
}
