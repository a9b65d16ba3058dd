package vrml

import (
	"cmp"
	"math"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
)

// maxExtrusionPointCount bounds the product of the spine and cross-section lengths.
const maxExtrusionPointCount = 4_000_000

// buildExtrusion follows ISO/IEC 14772-1, clause 6.18.
func buildExtrusion(node *Node) (faceSet, error) {
	section := listPlanarVectors(node.getField("crossSection").Numbers, []float64{1, 1, 1, -1, -1, -1, -1, 1, 1, 1})
	scales := listPlanarVectors(node.getField("scale").Numbers, []float64{1, 1})
	spine := node.listVectors("spine")
	if len(spine) < 2 {
		spine = []geom.Vec3{{}, {Y: 1}}
	}
	var faces faceSet
	if len(spine)*len(section) > maxExtrusionPointCount {
		return faces, failure.New(failure.ModelTooLarge, "extrusion has %d x %d points", len(spine), len(section))
	}
	for index, frame := range calculateSpineFrames(spine) {
		transform := frame.Multiply(node.getRotation("orientation", index)).Multiply(geom.NewScale(scales[min(index, len(scales)-1)]))
		for _, point := range section {
			faces.points = append(faces.points, transform.TransformPoint(point))
		}
	}
	faces.addGrid(len(spine), len(section))
	if node.isEnabled("beginCap") {
		outline := listRange(0, len(section))
		slices.Reverse(outline)
		faces.addFace(outline...)
	}
	if node.isEnabled("endCap") {
		faces.addFace(listRange(len(faces.points)-len(section), len(section))...)
	}
	return faces, nil
}

// listPlanarVectors returns pairs of numbers as vectors in the XZ plane.
func listPlanarVectors(numbers, defaultNumbers []float64) []geom.Vec3 {
	if len(numbers) < 2 {
		numbers = defaultNumbers
	}
	vectors := make([]geom.Vec3, len(numbers)/2)
	for index := range vectors {
		vectors[index] = geom.Vec3{X: numbers[2*index], Z: numbers[2*index+1]}
	}
	return vectors
}

// calculateSpineFrames returns the frame at each spine point: Y along the spine, and Z normal to its bend.
func calculateSpineFrames(spine []geom.Vec3) []geom.Matrix {
	last := len(spine) - 1
	frames := make([]geom.Matrix, len(spine))
	var zAxis geom.Vec3
	for index, point := range spine {
		previous, next := spine[max(index-1, 0)], spine[min(index+1, last)]
		if spine[0] == spine[last] && (index == 0 || index == last) {
			previous, next = spine[last-1], spine[1]
		}
		frames[index] = geom.Matrix{YAxis: next.Sub(previous).Normalize(), Origin: point}
		if bend := next.Sub(point).Normalize().Cross(previous.Sub(point).Normalize()); bend.Length() > 1e-6 {
			frames[index].ZAxis = bend.Normalize()
			zAxis = cmp.Or(zAxis, frames[index].ZAxis)
		}
	}

	up := geom.Vec3{Y: 1}
	yAxis := cmp.Or(frames[0].YAxis, spine[last].Sub(spine[0]).Normalize(), up)
	if zAxis == (geom.Vec3{}) {
		// A straight spine takes the rotation that turns +Y into its direction.
		zAxis = geom.NewRotation(cmp.Or(up.Cross(yAxis), geom.Vec3{X: 1}), math.Acos(min(max(yAxis.Y, -1), 1))).ZAxis
	}
	for index := range frames {
		frame := &frames[index]
		yAxis = cmp.Or(frame.YAxis, yAxis)
		zAxis = cmp.Or(frame.ZAxis.Scale(math.Copysign(1, frame.ZAxis.Dot(zAxis))), zAxis)
		frame.XAxis, frame.YAxis, frame.ZAxis = yAxis.Cross(zAxis), yAxis, zAxis
	}
	return frames
}
