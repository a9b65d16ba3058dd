package optimize

import (
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// BuildGeometry optimizes one mesh whose primitives all have colours. center is the geometry's origin in the
// coordinates of mesh. geometry is nil if no triangle has an area.
func BuildGeometry(mesh *scene.Mesh) (geometry *Geometry, center geom.Vec3, err error) {
	result, err := buildShape(mesh)
	return result.geometry, result.center, err
}

// CalculateBounds returns the box of the geometry's positions.
func (g *Geometry) CalculateBounds() geom.Box {
	bounds := geom.NewEmptyBox()
	for _, position := range g.Positions {
		bounds = bounds.Extend(position.Float64())
	}
	return bounds
}
