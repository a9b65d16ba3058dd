package lod

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

const (
	// boxTriangleCount is the least that a geometry is reduced to.
	boxTriangleCount = 12
	// maxBoxFraction is the part of a budget that boxes may take. The rest keeps the shape of the large parts.
	maxBoxFraction = 0.8
	bisectionCount = 40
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
	return int(min(float64(len(u.geometry.Indices)/3), max(density*u.worldSize, boxTriangleCount)))
}

// selectLargestInstances leaves out the smallest instances where the budget cannot give every one a box.
func selectLargestInstances(instances []optimize.Instance, budget int) []optimize.Instance {
	maxInstanceCount := int(maxBoxFraction*float64(budget)) / boxTriangleCount
	if len(instances) <= maxInstanceCount {
		return instances
	}
	worldSizes := map[*optimize.Geometry]float64{}
	for _, item := range collectUsages(instances) {
		worldSizes[item.geometry] = item.worldSize
	}
	// Shuffling first thins out equal parts evenly, instead of removing one end of the model.
	selected := slices.Clone(instances)
	rand.New(rand.NewPCG(0, 0)).Shuffle(len(selected), func(a, b int) { selected[a], selected[b] = selected[b], selected[a] })
	slices.SortStableFunc(selected, func(a, b optimize.Instance) int { return cmp.Compare(worldSizes[b.Geometry], worldSizes[a.Geometry]) })
	return selected[:maxInstanceCount]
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
