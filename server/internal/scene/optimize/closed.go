package optimize

import (
	"cmp"
	"math"
	"slices"
	"sort"

	"cutaway/server/internal/geom"
)

const (
	linesPerDirection = 67
	// maxUnbalancedFraction tolerates the hairline cracks that CAD tessellators leave between faces.
	maxUnbalancedFraction = 0.02
	// minRelativeVolume separates a thin solid from a double-sided sheet, relative to area^1.5.
	minRelativeVolume = 1e-7
)

// lineDirections are roughly orthogonal, and parallel to no face of an axis-aligned model.
var lineDirections = []geom.Vec3{{X: 0.87, Y: 0.41, Z: 0.27}, {X: -0.47, Y: 0.83, Z: 0.3}, {X: -0.13, Y: -0.37, Z: 0.92}}

// measureTriangles returns the signed enclosed volume and the surface area.
func measureTriangles(positions []geom.Vec3f, indices []uint32) (volume, area float64) {
	for triangle := range slices.Chunk(indices, 3) {
		areaVector := calculateAreaVector(positions, triangle)
		volume += positions[triangle[0]].Float64().Dot(areaVector) / 6
		area += areaVector.Length() / 2
	}
	return volume, area
}

func hasVolume(volume, area float64) bool {
	return math.Abs(volume) > minRelativeVolume*math.Pow(area, 1.5)
}

// testLine is a line along the projection direction, through the projected point (u, v).
type testLine struct {
	u, v float64
	// balance is the number of entries minus the number of exits.
	balance int
}

// hasBalancedCrossings casts lines through the surface and reports whether nearly all exit as often as they enter.
func hasBalancedCrossings(positions []geom.Vec3f, indices []uint32, area float64) bool {
	projected := make([][2]float64, len(positions))
	samplePoints := sampleSurface(positions, indices, area, linesPerDirection*len(lineDirections))
	unbalancedCount := 0
	for directionIndex, direction := range lineDirections {
		uAxis := direction.Perpendicular()
		vAxis := direction.Cross(uAxis)
		for index, position := range positions {
			projected[index] = [2]float64{position.Float64().Dot(uAxis), position.Float64().Dot(vAxis)}
		}
		var lines []testLine
		for index := directionIndex; index < len(samplePoints); index += len(lineDirections) {
			lines = append(lines, testLine{u: samplePoints[index].Dot(uAxis), v: samplePoints[index].Dot(vAxis)})
		}
		slices.SortFunc(lines, func(left, right testLine) int { return cmp.Compare(left.u, right.u) })
		for triangle := range slices.Chunk(indices, 3) {
			addCrossings(lines, projected[triangle[0]], projected[triangle[1]], projected[triangle[2]])
		}
		for _, line := range lines {
			if line.balance != 0 {
				unbalancedCount++
			}
		}
		if float64(unbalancedCount) > maxUnbalancedFraction*float64(len(samplePoints)) {
			return false
		}
	}
	return true
}

// sampleSurface returns about sampleCount points spread evenly over the area of the triangles.
func sampleSurface(positions []geom.Vec3f, indices []uint32, area float64, sampleCount int) []geom.Vec3 {
	// The steps of the R2 low-discrepancy sequence.
	const uStep, vStep = 0.7548776662466927, 0.5698402909980532
	var points []geom.Vec3
	cumulativeArea := 0.0
	for triangle := range slices.Chunk(indices, 3) {
		cumulativeArea += calculateAreaVector(positions, triangle).Length() / 2
		for float64(len(points))+0.5 < cumulativeArea/area*float64(sampleCount) {
			u := math.Mod(float64(len(points)+1)*uStep, 1)
			v := math.Mod(float64(len(points)+1)*vStep, 1)
			sidePoint := positions[triangle[1]].Float64().Lerp(positions[triangle[2]].Float64(), v)
			points = append(points, positions[triangle[0]].Float64().Lerp(sidePoint, math.Sqrt(u)))
		}
	}
	return points
}

// addCrossings updates the balance of each line, sorted by u, that passes through the projected triangle abc.
func addCrossings(lines []testLine, a, b, c [2]float64) {
	minU, maxU := min(a[0], b[0], c[0]), max(a[0], b[0], c[0])
	index := sort.Search(len(lines), func(index int) bool { return lines[index].u >= minU })
	for ; index < len(lines) && lines[index].u <= maxU; index++ {
		line := &lines[index]
		ab, bc, ca := line.calculateSide(a, b), line.calculateSide(b, c), line.calculateSide(c, a)
		if ab > 0 && bc > 0 && ca > 0 {
			line.balance++
		} else if ab < 0 && bc < 0 && ca < 0 {
			line.balance--
		}
	}
}

// calculateSide is positive if the line passes to the left of the segment from start to end.
func (l *testLine) calculateSide(start, end [2]float64) float64 {
	return (start[0]-l.u)*(end[1]-l.v) - (start[1]-l.v)*(end[0]-l.u)
}
