package drawing

import (
	"math"
	"slices"
)

// maxHatchStrokeCount bounds the strokes of one hatch.
const maxHatchStrokeCount = 200_000

// HatchLine is a family of parallel lines of a hatch pattern.
type HatchLine struct {
	// Angle is in radians.
	Angle float64
	// Origin is where the dashes of one line start, and Offset leads from there to the start of the next line.
	Origin, Offset Point
	Dashes         DashPattern
}

// Hatch returns the strokes of pattern inside r, or false if the pattern is too dense to draw.
func (r Region) Hatch(pattern []HatchLine) (*Path, bool) {
	strokes := &Path{}
	for _, family := range pattern {
		if len(r.rings) > 0 && !r.appendHatchLines(strokes, family) {
			return nil, false
		}
	}
	return strokes, true
}

func (r Region) appendHatchLines(strokes *Path, family HatchLine) bool {
	direction := NewDirection(family.Angle)
	// In this frame, X is the distance along a line from the start of its dashes, and Y is the line's number.
	frame := Affine{XAxis: direction, YAxis: family.Offset, Origin: family.Origin}
	firstLine, crossings, ok := r.findCrossings(frame)
	if !ok {
		return false
	}
	period := family.Dashes.CalculatePeriod()
	for index, positions := range crossings {
		appendStroke := func(start, end float64) {
			strokes.MoveTo(frame.TransformPoint(Point{start, firstLine + float64(index)}))
			strokes.LineTo(frame.TransformPoint(Point{end, firstLine + float64(index)}))
		}
		slices.Sort(positions)
		for ; len(positions) >= 2; positions = positions[2:] {
			start, end := positions[0], positions[1]
			remainingCount := float64(maxHatchStrokeCount - len(strokes.Points)/2)
			switch {
			case period == 0 && remainingCount > 0:
				appendStroke(start, end)
			case (end-start)/period*float64(len(family.Dashes))/2 < remainingCount:
				visitDashes(family.Dashes, start, end, appendStroke)
			default:
				return false
			}
		}
	}
	return true
}

// findCrossings returns the X coordinates in frame at which each line from firstLine on crosses the boundary.
func (r Region) findCrossings(frame Affine) (firstLine float64, crossings [][]float64, ok bool) {
	spacing := frame.XAxis.Cross(frame.YAxis)
	convertToFrame := func(point Point) Point {
		relative := point.Sub(frame.Origin)
		return Point{relative.Cross(frame.YAxis) / spacing, frame.XAxis.Cross(relative) / spacing}
	}
	var edges [][2]Point
	bounds, crossingCount := EmptyRect, 0.0
	for _, current := range r.rings {
		vertices := current.points[:len(current.points)-1]
		for index, vertex := range vertices {
			low, high := convertToFrame(vertex), convertToFrame(vertices[(index+1)%len(vertices)])
			if low.Y > high.Y {
				low, high = high, low
			}
			edges, bounds, crossingCount = append(edges, [2]Point{low, high}), bounds.Union(NewRect(low, high)), crossingCount+high.Y-low.Y
		}
	}
	if isDrawable := max(crossingCount/2, bounds.Size().Y) < maxHatchStrokeCount && coordinateRange.Contains(bounds); !isDrawable {
		return 0, nil, false
	}
	firstLine = math.Floor(bounds.Min.Y)
	crossings = make([][]float64, int(bounds.Max.Y-firstLine)+1)
	for _, edge := range edges {
		low, high := edge[0], edge[1]
		for line := math.Ceil(low.Y); line < high.Y; line++ {
			index := int(line - firstLine)
			crossings[index] = append(crossings[index], low.Lerp(high, (line-low.Y)/(high.Y-low.Y)).X)
		}
	}
	return firstLine, crossings, true
}

// visitDashes reports the parts between start and end of the dashes of a pattern that repeats from position 0.
func visitDashes(pattern DashPattern, start, end float64, visit func(start, end float64)) {
	period := pattern.CalculatePeriod()
	position := math.Floor(start/period) * period
	for range int((end-start)/period) + 2 {
		for _, length := range pattern {
			if length >= 0 && position+length >= start && position <= end {
				visit(max(position, start), min(position+length, end))
			}
			position += math.Abs(length)
		}
	}
}
