package geom

import "math"

// Box is an axis-aligned bounding box.
type Box struct{ Min, Max Vec3 }

// NewEmptyBox returns a box that contains no point.
func NewEmptyBox() Box {
	infinity := math.Inf(1)
	return Box{Min: Vec3{infinity, infinity, infinity}, Max: Vec3{-infinity, -infinity, -infinity}}
}

// IsEmpty reports whether the box contains no point.
func (b Box) IsEmpty() bool { return b.Min.X > b.Max.X }

// Extend returns the smallest box that contains b and point.
func (b Box) Extend(point Vec3) Box { return b.Union(Box{point, point}) }

// Union returns the smallest box that contains b and other.
func (b Box) Union(other Box) Box {
	return Box{
		Min: Vec3{min(b.Min.X, other.Min.X), min(b.Min.Y, other.Min.Y), min(b.Min.Z, other.Min.Z)},
		Max: Vec3{max(b.Max.X, other.Max.X), max(b.Max.Y, other.Max.Y), max(b.Max.Z, other.Max.Z)},
	}
}

// Translate returns the box moved by offset.
func (b Box) Translate(offset Vec3) Box { return Box{b.Min.Add(offset), b.Max.Add(offset)} }

// Center returns the midpoint.
func (b Box) Center() Vec3 { return b.Min.Add(b.Max).Scale(0.5) }

// Size returns the extent along each axis.
func (b Box) Size() Vec3 { return b.Max.Sub(b.Min) }
