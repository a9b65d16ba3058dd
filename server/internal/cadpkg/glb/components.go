package glb

import (
	"cmp"
	"math/bits"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

const (
	// A hatch index selects one of hatchColorCount colours and one of two line directions.
	hatchColorCount = 4
	hatchCount      = 2 * hatchColorCount
	// maxVisitedNodeCount bounds a neighbour search, so that assigning hatches stays linear when all boxes overlap.
	maxVisitedNodeCount = 256
	// neighborMargin is the gap, relative to a part's size, across which another part counts as touching it.
	neighborMargin = 0.01
)

// EncodeComponentTable returns two RGBA32F texels per component: (centre, hatch index) and (half-extents, closed).
func EncodeComponentTable(model *optimize.Model) []byte {
	hatchIndices := assignHatchIndices(model.Components)
	data := make([]byte, 0, 32*len(model.Components))
	for index, component := range model.Components {
		closed := 0.0
		if component.Closed {
			closed = 1
		}
		data = appendFloat(appendVector(data, component.Bounds.Center()), float64(hatchIndices[index]))
		data = appendFloat(appendVector(data, component.Bounds.Size().Scale(0.5)), closed)
	}
	return data
}

// assignHatchIndices colours the leaves greedily, largest first, so that those whose boxes touch differ.
func assignHatchIndices(components []optimize.Component) []int {
	var leaves []int
	for index := range components {
		if components[index].IsLeaf {
			leaves = append(leaves, index)
		}
	}
	leaves = sortSpatially(leaves, func(index int) geom.Vec3 { return components[index].Bounds.Center() })
	slots, diagonals := make([]int, len(leaves)), make([]float64, len(leaves))
	for slot, index := range leaves {
		slots[slot], diagonals[slot] = slot, components[index].Bounds.Size().Length()
	}
	slices.SortFunc(slots, func(a, b int) int { return cmp.Or(cmp.Compare(diagonals[b], diagonals[a]), a-b) })

	hatchIndices := make([]int, len(components))
	tree := newBoxTree(len(leaves))
	for _, slot := range slots {
		bounds := components[leaves[slot]].Bounds
		margin := geom.NewVec3(1, 1, 1).Scale(neighborMargin * diagonals[slot])
		var costs [hatchCount]int
		tree.visitOverlaps(geom.Box{Min: bounds.Min.Sub(margin), Max: bounds.Max.Add(margin)}, func(neighborSlot int) {
			neighborHatch := hatchIndices[leaves[neighborSlot]]
			costs[neighborHatch] += maxVisitedNodeCount
			costs[(neighborHatch+hatchColorCount)%hatchCount]++
		})
		hatchIndices[leaves[slot]] = slices.Index(costs[:], slices.Min(costs[:]))
		tree.insert(slot, bounds)
	}
	return hatchIndices
}

// boxTree is a complete binary tree of bounding boxes: node n has children 2n and 2n+1, and the second half holds the
// slots.
type boxTree []geom.Box

func newBoxTree(slotCount int) boxTree {
	return slices.Repeat(boxTree{geom.NewEmptyBox()}, 2<<bits.Len(uint(slotCount)))
}

func (t boxTree) insert(slot int, bounds geom.Box) {
	for node := len(t)/2 + slot; node > 0; node /= 2 {
		t[node] = t[node].Union(bounds)
	}
}

func (t boxTree) visitOverlaps(bounds geom.Box, visit func(slot int)) {
	stack := append(make([]int, 0, 64), 1)
	for visitedCount := 0; len(stack) > 0 && visitedCount < maxVisitedNodeCount; {
		node := stack[len(stack)-1]
		stack = stack[:len(stack)-1]
		if !haveOverlap(t[node], bounds) {
			continue
		}
		visitedCount++
		if node >= len(t)/2 {
			visit(node - len(t)/2)
		} else {
			stack = append(stack, 2*node, 2*node+1)
		}
	}
}

func haveOverlap(a, b geom.Box) bool {
	return a.Min.X <= b.Max.X && b.Min.X <= a.Max.X &&
		a.Min.Y <= b.Max.Y && b.Min.Y <= a.Max.Y &&
		a.Min.Z <= b.Max.Z && b.Min.Z <= a.Max.Z
}
