// Package geom provides the float64 vectors, affine transforms and bounding boxes of the conversion pipeline.
package geom

import "math"

// Vec3 is a point or a direction.
type Vec3 struct{ X, Y, Z float64 }

// NewVec3 returns the vector (x, y, z).
func NewVec3[T float32 | float64 | int](x, y, z T) Vec3 {
	return Vec3{float64(x), float64(y), float64(z)}
}

// Add returns v + other.
func (v Vec3) Add(other Vec3) Vec3 { return Vec3{v.X + other.X, v.Y + other.Y, v.Z + other.Z} }

// Sub returns v - other.
func (v Vec3) Sub(other Vec3) Vec3 { return Vec3{v.X - other.X, v.Y - other.Y, v.Z - other.Z} }

// Scale returns v * factor.
func (v Vec3) Scale(factor float64) Vec3 { return Vec3{v.X * factor, v.Y * factor, v.Z * factor} }

// Dot returns the dot product.
func (v Vec3) Dot(other Vec3) float64 { return v.X*other.X + v.Y*other.Y + v.Z*other.Z }

// Cross returns the right-handed cross product.
func (v Vec3) Cross(other Vec3) Vec3 {
	return Vec3{v.Y*other.Z - v.Z*other.Y, v.Z*other.X - v.X*other.Z, v.X*other.Y - v.Y*other.X}
}

// Length returns the Euclidean norm.
func (v Vec3) Length() float64 { return math.Sqrt(v.Dot(v)) }

// Normalize returns the unit vector along v, or the zero vector if v has no length.
func (v Vec3) Normalize() Vec3 {
	length := v.Length()
	if length == 0 {
		return Vec3{}
	}
	return v.Scale(1 / length)
}

// Lerp interpolates linearly from v at fraction 0 to other at fraction 1.
func (v Vec3) Lerp(other Vec3, fraction float64) Vec3 { return v.Add(other.Sub(v).Scale(fraction)) }

// Perpendicular returns a unit vector at right angles to v.
func (v Vec3) Perpendicular() Vec3 {
	if math.Abs(v.X) > math.Abs(v.Z) {
		return Vec3{-v.Y, v.X, 0}.Normalize()
	}
	return Vec3{0, -v.Z, v.Y}.Normalize()
}

// IsFinite reports whether no coordinate is NaN or infinite.
func (v Vec3) IsFinite() bool {
	sum := v.X + v.Y + v.Z
	return !math.IsNaN(sum) && !math.IsInf(sum, 0)
}

// Array returns the coordinates in X, Y, Z order.
func (v Vec3) Array() [3]float64 { return [3]float64{v.X, v.Y, v.Z} }

// Float32 returns v in single precision.
func (v Vec3) Float32() Vec3f { return Vec3f{float32(v.X), float32(v.Y), float32(v.Z)} }

// Vec3f is the single-precision storage form of Vec3.
type Vec3f struct{ X, Y, Z float32 }

// Float64 returns v in double precision.
func (v Vec3f) Float64() Vec3 { return Vec3{float64(v.X), float64(v.Y), float64(v.Z)} }
