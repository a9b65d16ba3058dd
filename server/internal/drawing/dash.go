package drawing

import "math"

const (
	// maxDashPeriodCount is the number of repeats beyond which a contour is drawn solid, as CAD programs draw it.
	maxDashPeriodCount = 2000
	// curveDashPieceCount is the number of pieces of a curve within which its parameter is taken as proportional to length.
	curveDashPieceCount = 4
)

// DashPattern lists lengths: positive for a dash, negative for a gap and zero for a dot. An empty pattern is solid.
type DashPattern []float64

// CalculatePeriod returns the length of one repeat.
func (d DashPattern) CalculatePeriod() float64 {
	period := 0.0
	for _, length := range d {
		period += math.Abs(length)
	}
	return period
}

// ApplyDashes returns the dashes of p. The pattern is multiplied by scale, and adjusted so that each contour starts and
// ends in the middle of a dash. A contour shorter than one repeat stays solid.
func (p *Path) ApplyDashes(pattern DashPattern, scale float64) *Path {
	if len(pattern) < 2 {
		return p
	}
	dashes, period := &Path{}, pattern.CalculatePeriod()
	for contour := range p.Contours() {
		pieces, length := splitForDashing(&contour)
		if periodCount := length / (period * scale); periodCount >= 1 && periodCount <= maxDashPeriodCount {
			dashes.appendDashes(pieces, pattern, length/math.Round(periodCount)/period)
		} else {
			dashes.Append(&contour)
		}
	}
	return dashes
}

func splitForDashing(contour *Path) (pieces []Segment, length float64) {
	for segment := range contour.Segments() {
		pieceCount := 1.0
		if segment.Verb != Line {
			pieceCount = curveDashPieceCount
		}
		for index := 0.0; index < pieceCount; index++ {
			piece := segment.slice(index/pieceCount, (index+1)/pieceCount)
			if chordLength := piece.End().Sub(piece.Points[0]).Length(); chordLength > 0 {
				pieces, length = append(pieces, piece), length+chordLength
			}
		}
	}
	return pieces, length
}

func (p *Path) appendDashes(pieces []Segment, pattern DashPattern, scale float64) {
	patternIndex, remainingLength, isDashOpen := 0, math.Abs(pattern[0])*scale/2, false
	for _, piece := range pieces {
		pieceLength := piece.End().Sub(piece.Points[0]).Length()
		for position := 0.0; ; {
			end := position + remainingLength
			if pattern[patternIndex] >= 0 {
				dash := piece.slice(position/pieceLength, min(end/pieceLength, 1))
				if !isDashOpen {
					p.MoveTo(dash.Points[0])
				}
				p.appendSegment(dash)
			}
			if isDashOpen = end >= pieceLength; isDashOpen {
				remainingLength = end - pieceLength
				break
			}
			patternIndex = (patternIndex + 1) % len(pattern)
			position, remainingLength = end, math.Abs(pattern[patternIndex])*scale
		}
	}
}
