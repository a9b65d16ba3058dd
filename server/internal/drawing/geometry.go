package drawing

import (
	"math"

	"cutaway/server/internal/geom"
)

// Point is a position or a direction in the plane.
type Point struct{ X, Y float64 }

// NewDirection returns the unit vector at angle radians from the X axis.
func NewDirection(angle float64) Point {
	sine, cosine := math.Sincos(angle)
	return Point{cosine, sine}
}

// ProjectPoint drops the Z coordinate.
func ProjectPoint(point geom.Vec3) Point { return Point{point.X, point.Y} }

// ProjectPoints transforms points and drops their Z coordinates.
func ProjectPoints(points []geom.Vec3, transform geom.Matrix) []Point {
	projected := make([]Point, len(points))
	for index, point := range points {
		projected[index] = ProjectPoint(transform.TransformPoint(point))
	}
	return projected
}

// Add returns p + other.
func (p Point) Add(other Point) Point { return Point{p.X + other.X, p.Y + other.Y} }

// Sub returns p - other.
func (p Point) Sub(other Point) Point { return Point{p.X - other.X, p.Y - other.Y} }

// Scale returns p * factor.
func (p Point) Scale(factor float64) Point { return Point{p.X * factor, p.Y * factor} }

// Dot returns the dot product.
func (p Point) Dot(other Point) float64 { return p.X*other.X + p.Y*other.Y }

// Cross returns the cross product, which is positive if other points to the left of p.
func (p Point) Cross(other Point) float64 { return p.X*other.Y - p.Y*other.X }

// Length returns the Euclidean norm.
func (p Point) Length() float64 { return math.Sqrt(p.Dot(p)) }

// Angle returns the angle from the X axis in radians.
func (p Point) Angle() float64 { return math.Atan2(p.Y, p.X) }

// Perpendicular returns p turned a quarter turn counter-clockwise.
func (p Point) Perpendicular() Point { return Point{-p.Y, p.X} }

// Normalize returns the unit vector along p, or the zero vector if p has no length.
func (p Point) Normalize() Point {
	if length := p.Length(); length > 0 {
		return p.Scale(1 / length)
	}
	return Point{}
}

// Lerp interpolates linearly from p at fraction 0 to other at fraction 1.
func (p Point) Lerp(other Point, fraction float64) Point { return p.Add(other.Sub(p).Scale(fraction)) }

// Affine is a transform, stored as the images of the unit axes and of the origin.
type Affine struct{ XAxis, YAxis, Origin Point }

// Identity is the transform that changes nothing.
var Identity = Affine{XAxis: Point{X: 1}, YAxis: Point{Y: 1}}

// NewFrame returns the rotation and uniform scale that map the unit X axis to xAxis, followed by a move to origin.
func NewFrame(origin, xAxis Point) Affine { return Affine{xAxis, xAxis.Perpendicular(), origin} }

// ProjectMatrix returns the transform that places the XY plane with matrix and then drops Z.
func ProjectMatrix(matrix geom.Matrix) Affine {
	return Affine{ProjectPoint(matrix.XAxis), ProjectPoint(matrix.YAxis), ProjectPoint(matrix.Origin)}
}

// TransformVector applies the linear part to a direction.
func (a Affine) TransformVector(v Point) Point {
	return Point{a.XAxis.X*v.X + a.YAxis.X*v.Y, a.XAxis.Y*v.X + a.YAxis.Y*v.Y}
}

// TransformPoint applies the transform to a point.
func (a Affine) TransformPoint(point Point) Point { return a.TransformVector(point).Add(a.Origin) }

// Multiply returns the transform that applies inner first, then a.
func (a Affine) Multiply(inner Affine) Affine {
	return Affine{a.TransformVector(inner.XAxis), a.TransformVector(inner.YAxis), a.TransformPoint(inner.Origin)}
}

// Translate returns the transform that moves by (x, y) first, then applies a.
func (a Affine) Translate(x, y float64) Affine {
	a.Origin = a.TransformPoint(Point{x, y})
	return a
}

// Rect is an axis-aligned rectangle.
type Rect struct{ Min, Max Point }

// EmptyRect contains no point.
var EmptyRect = Rect{Min: Point{math.Inf(1), math.Inf(1)}, Max: Point{math.Inf(-1), math.Inf(-1)}}

// NewRect returns the smallest rectangle that contains points.
func NewRect(points ...Point) Rect {
	rect := EmptyRect
	for _, point := range points {
		rect = rect.Union(Rect{point, point})
	}
	return rect
}

// IsEmpty reports whether r contains no point.
func (r Rect) IsEmpty() bool { return r.Min.X > r.Max.X }

// Union returns the smallest rectangle that contains r and other.
func (r Rect) Union(other Rect) Rect {
	return Rect{
		Min: Point{min(r.Min.X, other.Min.X), min(r.Min.Y, other.Min.Y)},
		Max: Point{max(r.Max.X, other.Max.X), max(r.Max.Y, other.Max.Y)},
	}
}

// Expand returns r with each side moved outwards by margin.
func (r Rect) Expand(margin float64) Rect {
	return Rect{r.Min.Sub(Point{margin, margin}), r.Max.Add(Point{margin, margin})}
}

// Intersects reports whether r and other have a point in common.
func (r Rect) Intersects(other Rect) bool {
	return r.Min.X <= other.Max.X && other.Min.X <= r.Max.X && r.Min.Y <= other.Max.Y && other.Min.Y <= r.Max.Y
}

// Contains reports whether all of other lies in r.
func (r Rect) Contains(other Rect) bool {
	return r.Min.X <= other.Min.X && other.Max.X <= r.Max.X && r.Min.Y <= other.Min.Y && other.Max.Y <= r.Max.Y
}

// Center returns the midpoint.
func (r Rect) Center() Point { return r.Min.Lerp(r.Max, 0.5) }

// Size returns the width and the height.
func (r Rect) Size() Point { return r.Max.Sub(r.Min) }

// LongSide returns the greater of the width and the height.
func (r Rect) LongSide() float64 { return max(r.Max.X-r.Min.X, r.Max.Y-r.Min.Y) }

// Corners returns the corners counter-clockwise from Min.
func (r Rect) Corners() []Point { return []Point{r.Min, {r.Max.X, r.Min.Y}, r.Max, {r.Min.X, r.Max.Y}} }
