package thumbnail

import (
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

// frameFraction is the share of the picture's width or height that the model fills.
const frameFraction = 0.92

// viewDirection points from the model to the camera: front, right and above.
var viewDirection = geom.Vec3{X: 0.55, Y: -0.7, Z: 0.46}.Normalize()

// fitCamera returns the orthographic projection that frames model. It maps world coordinates to sample coordinates:
// X right, Y down, and Z away from the camera, all at one scale.
func fitCamera(model *optimize.Model) geom.Matrix {
	right := geom.Vec3{Z: 1}.Cross(viewDirection).Normalize()
	cameraAxes := geom.Matrix{XAxis: right, YAxis: right.Cross(viewDirection), ZAxis: viewDirection.Scale(-1)}
	view, _ := cameraAxes.Invert() // The axes are orthonormal.

	bounds := geom.NewEmptyBox()
	for _, instance := range model.Instances {
		transform := view.Multiply(instance.Transform)
		for _, position := range instance.Geometry.Positions {
			bounds = bounds.Extend(transform.TransformPoint(position.Float64()))
		}
	}
	size := bounds.Size()
	scale := frameFraction / max(size.X/sampleWidth, size.Y/sampleHeight, math.SmallestNonzeroFloat32)
	return geom.NewTranslation(geom.Vec3{X: sampleWidth / 2, Y: sampleHeight / 2}).
		Multiply(geom.NewUniformScale(scale)).
		Multiply(geom.NewTranslation(bounds.Center().Scale(-1))).
		Multiply(view)
}
