package drawing

import "math"

// maxFlattenedStepCount bounds the lines that replace one curve.
const maxFlattenedStepCount = 64

// Segment is a line or a Bézier curve.
type Segment struct {
	Verb Verb
	// Points holds the start point, followed by the points of Verb.
	Points [4]Point
}

// End returns the last point.
func (s Segment) End() Point { return s.Points[s.Verb] }

// Evaluate returns the point at parameter t, from 0 to 1.
func (s Segment) Evaluate(t float64) Point { return s.trimStart(t).Points[0] }

// trimStart returns the part after parameter t, by de Casteljau's algorithm.
func (s Segment) trimStart(t float64) Segment {
	for count := int(s.Verb); count > 0; count-- {
		for index := range count {
			s.Points[index] = s.Points[index].Lerp(s.Points[index+1], t)
		}
	}
	return s
}

// slice returns the part between two parameters.
func (s Segment) slice(start, end float64) Segment {
	for first := 1; first <= int(s.Verb) && end < 1; first++ {
		for index := int(s.Verb); index >= first; index-- {
			s.Points[index] = s.Points[index-1].Lerp(s.Points[index], end)
		}
	}
	if start > 0 && end > 0 {
		return s.trimStart(start / end)
	}
	return s
}

// calculateTangent returns the unit direction at parameter t.
func (s Segment) calculateTangent(t float64) Point {
	const step = 1e-4
	return s.Evaluate(t + step).Sub(s.Evaluate(t - step)).Normalize()
}

// AppendFlattened appends the points after the first of a polyline that deviates from s by at most tolerance.
func (s Segment) AppendFlattened(points []Point, tolerance float64) []Point {
	secondDifference := 0.0
	for index := 2; index <= int(s.Verb); index++ {
		secondDifference = max(secondDifference, s.Points[index].Add(s.Points[index-2]).Sub(s.Points[index-1].Scale(2)).Length())
	}
	if deviation := secondDifference * float64(s.Verb*(s.Verb-1)) / 8; deviation > tolerance {
		stepCount := min(math.Ceil(math.Sqrt(deviation/tolerance)), maxFlattenedStepCount)
		for step := 1.0; step < stepCount; step++ {
			points = append(points, s.Evaluate(step/stepCount))
		}
	}
	return append(points, s.End())
}
