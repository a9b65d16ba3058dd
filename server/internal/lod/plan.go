package lod

import (
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

const (
	// boxTriangleCount is the least that a geometry is reduced to.
	boxTriangleCount = 12
	// A geometry whose share of the budget is below minTriangleShare is too small to be missed, and is left out.
	minTriangleShare = 2
	bisectionCount   = 40
)

// usage describes how a model uses one geometry.
type usage struct {
	geometry      *optimize.Geometry
	localSize     geom.Vec3
	instanceCount int
	// worldSize is the diagonal of its largest instance.
	worldSize float64
}

// allowTriangles returns the geometry's triangle count at density, in triangles per unit of size. A large, simple
// part such as a wall therefore stays whole, and small, intricate parts give up the most.
func (u *usage) allowTriangles(density float64) int {
	share := density * u.worldSize
	if share < minTriangleShare {
		return 0
	}
	return int(min(float64(len(u.geometry.Indices)/3), max(share, boxTriangleCount)))
}

// planReductions returns the geometries that must lose triangles for instances to fit budget.
func planReductions(instances []optimize.Instance, budget int) []*reduction {
	usages := collectUsages(instances)
	density := findMaxDensity(usages, budget)
	var reductions []*reduction
	for _, item := range usages {
		if triangleCount := item.allowTriangles(density); triangleCount < len(item.geometry.Indices)/3 {
			reductions = append(reductions, &reduction{source: item.geometry, maxTriangleCount: triangleCount})
		}
	}
	return reductions
}

func collectUsages(instances []optimize.Instance) []*usage {
	var usages []*usage
	usagesByGeometry := map[*optimize.Geometry]*usage{}
	for _, instance := range instances {
		item := usagesByGeometry[instance.Geometry]
		if item == nil {
			item = &usage{geometry: instance.Geometry, localSize: instance.Geometry.CalculateBounds().Size()}
			usagesByGeometry[instance.Geometry] = item
			usages = append(usages, item)
		}
		item.instanceCount++
		item.worldSize = max(item.worldSize, instance.Transform.TransformVector(item.localSize).Length())
	}
	return usages
}

// findMaxDensity bisects geometrically, since sizes span many orders of magnitude.
func findMaxDensity(usages []*usage, budget int) float64 {
	low, high := 1e-30, 1e30
	for range bisectionCount {
		middle := math.Sqrt(low * high)
		triangleCount := 0
		for _, item := range usages {
			triangleCount += item.instanceCount * item.allowTriangles(middle)
		}
		if triangleCount <= budget {
			low = middle
		} else {
			high = middle
		}
	}
	return low
}
