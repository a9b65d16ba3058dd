package geom

import (
	"cmp"
	"math"
)

// Matrix is an affine transform, stored as the images of the three unit axes and of the origin.
// The zero value collapses every point; use Identity for "no transform".
type Matrix struct{ XAxis, YAxis, ZAxis, Origin Vec3 }

// Identity returns the transform that changes nothing.
func Identity() Matrix { return NewScale(Vec3{1, 1, 1}) }

// NewTranslation returns the transform that adds offset.
func NewTranslation(offset Vec3) Matrix {
	matrix := Identity()
	matrix.Origin = offset
	return matrix
}

// NewScale returns the transform that multiplies each coordinate by the matching factor.
func NewScale(factors Vec3) Matrix {
	return Matrix{XAxis: Vec3{X: factors.X}, YAxis: Vec3{Y: factors.Y}, ZAxis: Vec3{Z: factors.Z}}
}

// NewUniformScale returns the transform that multiplies every coordinate by factor.
func NewUniformScale(factor float64) Matrix { return NewScale(Vec3{factor, factor, factor}) }

// NewRotation returns the right-handed rotation by angle, in radians, about axis.
func NewRotation(axis Vec3, angle float64) Matrix {
	sine, cosine := math.Sincos(angle / 2)
	vector := axis.Normalize().Scale(sine)
	return NewQuaternionRotation(vector.X, vector.Y, vector.Z, cosine)
}

// NewQuaternionRotation returns the rotation of the quaternion xi + yj + zk + w, which need not have unit length.
func NewQuaternionRotation(x, y, z, w float64) Matrix {
	squaredLength := x*x + y*y + z*z + w*w
	if squaredLength == 0 {
		return Identity()
	}
	s := 2 / squaredLength
	return Matrix{
		XAxis: Vec3{1 - s*(y*y+z*z), s * (x*y + z*w), s * (x*z - y*w)},
		YAxis: Vec3{s * (x*y - z*w), 1 - s*(x*x+z*z), s * (y*z + x*w)},
		ZAxis: Vec3{s * (x*z + y*w), s * (y*z - x*w), 1 - s*(x*x+y*y)},
	}
}

// NewFrame returns the right-handed orthonormal frame at origin with the given Z axis, whose X axis is as close as
// possible to xReference. A zero zAxis stands for +Z, and a zero xReference for +X.
func NewFrame(origin, zAxis, xReference Vec3) Matrix {
	zAxis = cmp.Or(zAxis.Normalize(), Vec3{Z: 1})
	yAxis := cmp.Or(zAxis.Cross(xReference), zAxis.Cross(Vec3{X: 1}), zAxis.Cross(Vec3{Y: 1})).Normalize()
	return Matrix{XAxis: yAxis.Cross(zAxis), YAxis: yAxis, ZAxis: zAxis, Origin: origin}
}

// NewColumnMajorMatrix reads a 4x4 matrix whose translation is in values[12:15]: column-major for column vectors,
// which is also row-major for row vectors. The projective part is ignored.
func NewColumnMajorMatrix(values [16]float64) Matrix {
	return Matrix{
		XAxis:  Vec3{values[0], values[1], values[2]},
		YAxis:  Vec3{values[4], values[5], values[6]},
		ZAxis:  Vec3{values[8], values[9], values[10]},
		Origin: Vec3{values[12], values[13], values[14]},
	}
}

// TransformVector applies the linear part to a direction.
func (m Matrix) TransformVector(v Vec3) Vec3 {
	return Vec3{
		m.XAxis.X*v.X + m.YAxis.X*v.Y + m.ZAxis.X*v.Z,
		m.XAxis.Y*v.X + m.YAxis.Y*v.Y + m.ZAxis.Y*v.Z,
		m.XAxis.Z*v.X + m.YAxis.Z*v.Y + m.ZAxis.Z*v.Z,
	}
}

// TransformPoint applies the transform to a point.
func (m Matrix) TransformPoint(point Vec3) Vec3 { return m.TransformVector(point).Add(m.Origin) }

// Multiply returns the transform that applies inner first, then m.
func (m Matrix) Multiply(inner Matrix) Matrix {
	return Matrix{
		XAxis:  m.TransformVector(inner.XAxis),
		YAxis:  m.TransformVector(inner.YAxis),
		ZAxis:  m.TransformVector(inner.ZAxis),
		Origin: m.TransformPoint(inner.Origin),
	}
}

// Determinant returns the volume scale, which is negative for a mirroring transform.
func (m Matrix) Determinant() float64 { return m.XAxis.Dot(m.YAxis.Cross(m.ZAxis)) }

// NormalMatrix returns the transform for surface normals: the inverse transpose up to a positive factor.
// Normalize its results.
func (m Matrix) NormalMatrix() Matrix {
	sign := math.Copysign(1, m.Determinant())
	return Matrix{
		XAxis: m.YAxis.Cross(m.ZAxis).Scale(sign),
		YAxis: m.ZAxis.Cross(m.XAxis).Scale(sign),
		ZAxis: m.XAxis.Cross(m.YAxis).Scale(sign),
	}
}

// Invert returns the inverse transform, and false if m is singular.
func (m Matrix) Invert() (Matrix, bool) {
	factor := 1 / m.Determinant()
	rowX := m.YAxis.Cross(m.ZAxis).Scale(factor)
	rowY := m.ZAxis.Cross(m.XAxis).Scale(factor)
	rowZ := m.XAxis.Cross(m.YAxis).Scale(factor)
	inverse := Matrix{
		XAxis: Vec3{rowX.X, rowY.X, rowZ.X},
		YAxis: Vec3{rowX.Y, rowY.Y, rowZ.Y},
		ZAxis: Vec3{rowX.Z, rowY.Z, rowZ.Z},
	}
	inverse.Origin = inverse.TransformVector(m.Origin).Scale(-1)
	return inverse, inverse.IsFinite()
}

// IsFinite reports whether no element is NaN or infinite.
func (m Matrix) IsFinite() bool {
	return m.XAxis.IsFinite() && m.YAxis.IsFinite() && m.ZAxis.IsFinite() && m.Origin.IsFinite()
}
