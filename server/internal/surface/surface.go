// Package surface evaluates parametric curves and surfaces, and triangulates faces that are trimmed by polylines in
// parameter space. It serves the formats that store such faces in place of meshes.
package surface

import (
	"fmt"
	"math"

	"cutaway/server/internal/geom"
)

// derivativeStep is the parameter step of the central differences that stand for derivatives.
const derivativeStep = 1e-5

// UV is a point in the parameter space of a surface.
type UV struct{ U, V float64 }

// Lerp interpolates linearly from uv at fraction 0 to other at fraction 1.
func (uv UV) Lerp(other UV, fraction float64) UV {
	return UV{uv.U + (other.U-uv.U)*fraction, uv.V + (other.V-uv.V)*fraction}
}

// Surface is a parametric surface. Its front is the side of the cross product of its U and V derivatives.
type Surface interface {
	Evaluate(uv UV) geom.Vec3
}

// CalculateNormal returns the unit normal on the front of surface. It is undefined at a pole or an apex.
func CalculateNormal(surface Surface, uv UV) geom.Vec3 {
	uDerivative, vDerivative := calculateDerivatives(surface, uv)
	return uDerivative.Cross(vDerivative).Normalize()
}

func calculateDerivatives(surface Surface, uv UV) (uDerivative, vDerivative geom.Vec3) {
	uDerivative = surface.Evaluate(UV{uv.U + derivativeStep, uv.V}).Sub(surface.Evaluate(UV{uv.U - derivativeStep, uv.V}))
	vDerivative = surface.Evaluate(UV{uv.U, uv.V + derivativeStep}).Sub(surface.Evaluate(UV{uv.U, uv.V - derivativeStep}))
	return uDerivative.Scale(0.5 / derivativeStep), vDerivative.Scale(0.5 / derivativeStep)
}

// Plane is Origin + U * XAxis + V * YAxis.
type Plane struct{ Origin, XAxis, YAxis geom.Vec3 }

// Evaluate implements Surface.
func (p Plane) Evaluate(uv UV) geom.Vec3 {
	return p.Origin.Add(p.XAxis.Scale(uv.U)).Add(p.YAxis.Scale(uv.V))
}

// Revolved turns Profile, evaluated at V in the coordinates of Frame, about the frame's Z axis by U radians.
// A sphere or a torus has an Ellipse as its profile.
type Revolved struct {
	Frame   geom.Matrix
	Profile Curve
}

// NewCylinder returns the cylinder about the Z axis of frame. V is the height.
func NewCylinder(frame geom.Matrix, radius float64) Revolved {
	return Revolved{frame, Line{Origin: geom.Vec3{X: radius}, Direction: geom.Vec3{Z: 1}}}
}

// NewCone returns the cone about the Z axis of frame with its apex at the origin. V is the distance from the apex.
func NewCone(frame geom.Matrix, halfAngle float64) Revolved {
	return Revolved{frame, Line{Direction: geom.Vec3{X: math.Sin(halfAngle), Z: math.Cos(halfAngle)}}}
}

// Evaluate implements Surface.
func (r Revolved) Evaluate(uv UV) geom.Vec3 {
	point := r.Profile.Evaluate(uv.V)
	sine, cosine := math.Sincos(uv.U)
	return r.Frame.TransformPoint(geom.Vec3{X: point.X*cosine - point.Y*sine, Y: point.X*sine + point.Y*cosine, Z: point.Z})
}

// Ruled joins the points of two curves at U by a line, from Start at V = 0 to End at V = 1.
type Ruled struct{ Start, End Curve }

// Evaluate implements Surface.
func (r Ruled) Evaluate(uv UV) geom.Vec3 {
	return r.Start.Evaluate(uv.U).Lerp(r.End.Evaluate(uv.U), uv.V)
}

// Offset is Base moved by Distance along its normal.
type Offset struct {
	Base     Surface
	Distance float64
}

// Evaluate implements Surface.
func (o Offset) Evaluate(uv UV) geom.Vec3 {
	return o.Base.Evaluate(uv).Add(CalculateNormal(o.Base, uv).Scale(o.Distance))
}

// HermiteNode is a grid point of a bicubic spline surface.
type HermiteNode struct{ Point, UDerivative, VDerivative, MixedDerivative geom.Vec3 }

type hermiteSurface struct {
	uParameters, vParameters []float64
	nodes                    []HermiteNode
}

// NewHermiteSurface returns the bicubic spline through a grid of nodes, in which U varies fastest.
func NewHermiteSurface(uParameters, vParameters []float64, nodes []HermiteNode) (Surface, error) {
	if len(uParameters) < 2 || len(vParameters) < 2 || len(nodes) != len(uParameters)*len(vParameters) {
		return nil, fmt.Errorf("spline surface has %d nodes for a grid of %d by %d", len(nodes), len(uParameters), len(vParameters))
	}
	return hermiteSurface{uParameters, vParameters, nodes}, nil
}

func (h hermiteSurface) Evaluate(uv UV) geom.Vec3 {
	column, uBasis := calculateHermiteBasis(h.uParameters, uv.U)
	row, vBasis := calculateHermiteBasis(h.vParameters, uv.V)
	var points, tangents [2]geom.Vec3
	for rowOffset := range 2 {
		index := (row+rowOffset)*len(h.uParameters) + column
		start, end := &h.nodes[index], &h.nodes[index+1]
		points[rowOffset] = uBasis.interpolate(start.Point, start.UDerivative, end.Point, end.UDerivative)
		tangents[rowOffset] = uBasis.interpolate(start.VDerivative, start.MixedDerivative, end.VDerivative, end.MixedDerivative)
	}
	return vBasis.interpolate(points[0], tangents[0], points[1], tangents[1])
}
