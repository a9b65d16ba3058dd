// Package lod builds the reduced levels of detail of a large model.
package lod

import (
	"context"
	"fmt"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/toolchain"
	"cutaway/server/internal/warning"
)

// WarningSkipped marks a large model that was packaged without reduced levels.
const WarningSkipped warning.Code = "LEVELS_SKIPPED"

const (
	// maxMotionTriangleCount is the most that the app draws while the camera moves.
	maxMotionTriangleCount = 2_000_000
	motionBudget           = 1_500_000
	// intermediateBudget is for devices whose memory does not hold the full model.
	intermediateBudget = 6_000_000
)

// Builder simplifies geometry with the meshoptimizer adapter.
type Builder struct {
	Tools toolchain.Tools
	// WorkDirectory receives the adapter's temporary files.
	WorkDirectory string
}

// ChooseBudgets returns the triangle budget of each reduced level of a model, from the finest to the coarsest.
func ChooseBudgets(triangleCount int) []int {
	switch {
	case triangleCount <= maxMotionTriangleCount:
		return nil
	case triangleCount <= 2*intermediateBudget:
		return []int{min(triangleCount/2, motionBudget)}
	default:
		return []int{intermediateBudget, motionBudget}
	}
}

// BuildLevels returns, for each of the decreasing budgets, a replacement for instances that draws at most that many
// triangles.
func (b Builder) BuildLevels(ctx context.Context, instances []optimize.Instance, budgets []int) ([][]optimize.Instance, error) {
	var levels [][]optimize.Instance
	for _, budget := range budgets {
		instances = selectLargestInstances(instances, budget)
		reductions := planReductions(instances, budget)
		if err := b.runReductions(ctx, reductions); err != nil {
			return nil, fmt.Errorf("reduce to %d triangles: %w", budget, err)
		}
		if instances = applyReductions(instances, reductions); len(instances) == 0 {
			return nil, fmt.Errorf("no geometry is left at %d triangles", budget)
		}
		levels = append(levels, instances)
	}
	return levels, nil
}

// reduction is the simplification of one geometry.
type reduction struct {
	source           *optimize.Geometry
	maxTriangleCount int
	// result is nil where no triangle is left. center is its origin in the coordinates of source.
	result *optimize.Geometry
	center geom.Vec3
}

func applyReductions(instances []optimize.Instance, reductions []*reduction) []optimize.Instance {
	reductionsBySource := make(map[*optimize.Geometry]*reduction, len(reductions))
	for _, item := range reductions {
		reductionsBySource[item.source] = item
	}
	reduced := make([]optimize.Instance, 0, len(instances))
	for _, instance := range instances {
		if item := reductionsBySource[instance.Geometry]; item != nil {
			instance.Geometry = item.result
			instance.Transform = instance.Transform.Multiply(geom.NewTranslation(item.center))
		}
		if instance.Geometry != nil {
			reduced = append(reduced, instance)
		}
	}
	return reduced
}
