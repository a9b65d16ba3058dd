package drawing

import (
	"cmp"
	"math"
	"slices"
)

const (
	maxSampleCount = 2000
	// coreFraction is the share of the content, nearest to its middle, that is never an outlier.
	coreFraction = 0.6
	// minorFraction is the share of the content below which the remainder must be near to count as main content.
	minorFraction = 0.02
	// The gaps that separate outliers from the main content, in multiples of its size.
	minorGapFactor = 1
	majorGapFactor = 10
	// maxGrowthFactor makes an outlier of a shape that starts near the main content but is this much larger.
	maxGrowthFactor = 50
)

// CalculateBounds returns the bounds of shapes.
func CalculateBounds(shapes []*Shape) Rect {
	bounds := EmptyRect
	for _, shape := range shapes {
		bounds = bounds.Union(shape.Bounds)
	}
	return bounds
}

// findMainBounds returns the bounds of the visible shapes without far-away outliers. It starts from the shapes around
// the median position, and adds what is near until only outliers remain. The result is larger than a point.
func findMainBounds(shapes []*Shape) Rect {
	remaining := slices.DeleteFunc(slices.Clone(shapes), func(shape *Shape) bool { return !shape.Style.Layer.Visible })
	if len(remaining) == 0 {
		remaining = slices.Clone(shapes)
	}
	totalWeight, bounds := sumWeights(remaining), findCoreBounds(remaining)
	if bounds.LongSide() == 0 {
		bounds = CalculateBounds(remaining)
	}
	absorbNeighbors := func(gapFactor float64) bool {
		previousCount, size := len(remaining), bounds.LongSide()
		neighborhood := bounds.Expand(size * gapFactor)
		remaining = slices.DeleteFunc(remaining, func(shape *Shape) bool {
			isNear := neighborhood.Intersects(shape.Bounds) && shape.Bounds.LongSide() <= size*maxGrowthFactor
			if isNear {
				bounds = bounds.Union(shape.Bounds)
			}
			return isNear
		})
		return len(remaining) < previousCount
	}
	for isGrowing := true; isGrowing; {
		isGrowing = absorbNeighbors(minorGapFactor) || sumWeights(remaining) > minorFraction*totalWeight && absorbNeighbors(majorGapFactor)
	}
	if minSize := max(1e-9, bounds.Center().Length()*1e-10); bounds.LongSide() < minSize {
		return bounds.Expand(max(1, minSize))
	}
	return bounds
}

func findCoreBounds(shapes []*Shape) Rect {
	var samples []*Shape
	for index := 0; index < len(shapes); index += len(shapes)/maxSampleCount + 1 {
		samples = append(samples, shapes[index])
	}
	// selectLowest returns the samples with the lowest keys that together have the given fraction of the weight.
	selectLowest := func(fraction float64, getKey func(bounds Rect) float64) []*Shape {
		slices.SortFunc(samples, func(left, right *Shape) int { return cmp.Compare(getKey(left.Bounds), getKey(right.Bounds)) })
		count := 0
		for weight := fraction * sumWeights(samples); weight > 0; count++ {
			weight -= getWeight(samples[count])
		}
		return samples[:count]
	}
	findMedian := func(getKey func(bounds Rect) float64) float64 {
		lowerHalf := selectLowest(0.5, getKey)
		return getKey(lowerHalf[len(lowerHalf)-1].Bounds)
	}
	middle := Point{
		X: findMedian(func(bounds Rect) float64 { return bounds.Center().X }),
		Y: findMedian(func(bounds Rect) float64 { return bounds.Center().Y }),
	}
	return CalculateBounds(selectLowest(coreFraction, func(bounds Rect) float64 {
		return bounds.Center().Sub(middle).Length() + bounds.LongSide()/2
	}))
}

// getWeight estimates how much of a drawing a shape is. A glyph or a dot counts for little.
func getWeight(shape *Shape) float64 {
	if shape.Style.Paint == Ink || shape.Bounds.Min == shape.Bounds.Max {
		return 0.25
	}
	return math.Min(float64(len(shape.Path.Points)), 8)
}

func sumWeights(shapes []*Shape) float64 {
	sum := 0.0
	for _, shape := range shapes {
		sum += getWeight(shape)
	}
	return sum
}
