package codec

// Predictor is the estimate that a writer subtracts from each value before it compresses a vector.
type Predictor int

// The predictors that shapes use.
const (
	NoPredictor Predictor = iota
	// Lag1 repeats the previous value.
	Lag1
	// Stride1 repeats the previous difference.
	Stride1
	// StripIndex follows the two interleaved sides of a triangle strip.
	StripIndex
)

// literalCount is the number of leading values that are stored without prediction.
const literalCount = 4

// restoreValues replaces residuals with the original values.
func (p Predictor) restoreValues(values []int32) {
	for index := literalCount; index < len(values); index++ {
		switch p {
		case NoPredictor:
			return
		case Lag1:
			values[index] += values[index-1]
		case Stride1:
			values[index] += 2*values[index-1] - values[index-2]
		case StripIndex:
			stride := values[index-2] - values[index-4]
			if stride <= -8 || stride >= 8 {
				stride = 2
			}
			values[index] += values[index-2] + stride
		}
	}
}
