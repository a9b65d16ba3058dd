package glb

import (
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

const (
	// minStepsPerPart and minStepsPerTriangle are the resolutions below which a batch keeps float32 positions.
	minStepsPerPart     = 500
	minStepsPerTriangle = 4
	triangleSampleCount = 32
	float32Epsilon      = 1.0 / (1 << 23)
)

// calculateMaxStep returns the largest quantization step that keeps the shape of geometry. The size of its small
// triangles counts too, because one geometry can hold a whole building with its bolts.
func calculateMaxStep(geometry *optimize.Geometry) float64 {
	var triangleSizes [triangleSampleCount]float64
	for sampleIndex := range triangleSizes {
		triangle := geometry.Indices[len(geometry.Indices)/3*sampleIndex/triangleSampleCount*3:][:3]
		bounds := geom.NewEmptyBox()
		for _, vertex := range triangle {
			bounds = bounds.Extend(geometry.Positions[vertex].Float64())
		}
		triangleSizes[sampleIndex] = getLargestExtent(bounds)
	}
	slices.Sort(triangleSizes[:])
	firstDecile := triangleSizes[triangleSampleCount/10]
	return min(getLargestExtent(geometry.CalculateBounds())/minStepsPerPart, firstDecile/minStepsPerTriangle)
}

// positionEncoding maps the positions of a batch to stored values: position = origin + value * scale.
type positionEncoding struct {
	// quantized selects uint16 values instead of float32.
	quantized bool
	origin    geom.Vec3
	scale     float64
	bounds    geom.Box
}

func choosePositionEncoding(members []member) positionEncoding {
	bounds := geom.NewEmptyBox()
	maxStep := math.Inf(1)
	for _, member := range members {
		for _, vertex := range member.submesh.sourceVertices {
			bounds = bounds.Extend(member.getPosition(vertex))
		}
		maxStep = min(maxStep, member.submesh.maxStep*math.Cbrt(math.Abs(member.transform.Determinant())))
	}
	if step := getLargestExtent(bounds) / math.MaxUint16; step > 0 && step <= maxStep {
		return positionEncoding{quantized: true, origin: bounds.Min, scale: step, bounds: bounds}
	}
	return positionEncoding{scale: 1, bounds: bounds}
}

func (e *positionEncoding) encode(position geom.Vec3) geom.Vec3f {
	if !e.quantized {
		return position.Float32()
	}
	value := position.Sub(e.origin).Scale(1 / e.scale)
	return geom.NewVec3(math.Floor(value.X+0.5), math.Floor(value.Y+0.5), math.Floor(value.Z+0.5)).Float32()
}

// getResolution returns the distance between adjacent representable positions.
func (e *positionEncoding) getResolution() float64 {
	if e.quantized {
		return e.scale
	}
	return max(e.bounds.Min.Length(), e.bounds.Max.Length()) * float32Epsilon
}
