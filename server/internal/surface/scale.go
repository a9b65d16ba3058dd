package surface

import "math"

const (
	scaleSampleCount = 8
	// bendStep is the step of the second differences, as a share of the parameter range of the face.
	bendStep = 0.1
	// minAspectRatio keeps a face from collapsing along a direction in which it is straight.
	minAspectRatio = 0.01
)

// calculateScale returns the factors for U and V that stretch a face where it bends. A Delaunay triangulation of the
// result has long, thin triangles along the straight direction of a cylinder, and needs no interior points there.
func calculateScale(surface Surface, boundary []Vertex, center UV) UV {
	var extent, bend UV
	for _, vertex := range boundary {
		extent = UV{max(extent.U, math.Abs(vertex.UV.U-center.U)), max(extent.V, math.Abs(vertex.UV.V-center.V))}
	}
	for index := 0; index < len(boundary); index += len(boundary)/scaleSampleCount + 1 {
		sample := measureBend(surface, boundary[index].UV.Lerp(center, 0.5), UV{bendStep * extent.U, bendStep * extent.V})
		bend = UV{bend.U + sample.U, bend.V + sample.V}
	}
	aspectRatio := 1.0
	if bend != (UV{}) {
		// The deviation of an edge grows with the square of its length.
		aspectRatio = min(max(math.Sqrt(bend.V/bend.U), minAspectRatio), 1/minAspectRatio)
	}
	return UV{1 / extent.U, aspectRatio / extent.V}
}

// measureBend returns how far the surface departs from a straight line over one step along U and along V.
// Twist counts for both.
func measureBend(surface Surface, uv, step UV) UV {
	origin := surface.Evaluate(uv)
	uForward, uBackward := surface.Evaluate(UV{uv.U + step.U, uv.V}).Sub(origin), surface.Evaluate(UV{uv.U - step.U, uv.V}).Sub(origin)
	vForward, vBackward := surface.Evaluate(UV{uv.U, uv.V + step.V}).Sub(origin), surface.Evaluate(UV{uv.U, uv.V - step.V}).Sub(origin)
	diagonal := surface.Evaluate(UV{uv.U + step.U, uv.V + step.V}).Sub(origin)
	twist := math.Abs(diagonal.Dot(uForward.Cross(vForward).Normalize()))
	return UV{uForward.Cross(uBackward.Normalize()).Length() + twist, vForward.Cross(vBackward.Normalize()).Length() + twist}
}
