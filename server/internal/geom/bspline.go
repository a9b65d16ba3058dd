package geom

// CalculateBSplineBasis fills basis with the basis functions of degree len(basis)-1 that are not zero at parameter,
// by the Cox-de Boor recurrence. firstIndex is the control point that basis[0] belongs to.
func CalculateBSplineBasis(basis, knots []float64, firstIndex int, parameter float64) {
	basis[0] = 1
	for level := 1; level < len(basis); level++ {
		carried := 0.0
		for index := range level {
			end := firstIndex + len(basis) + index
			share := basis[index] / (knots[end] - knots[end-level])
			basis[index], carried = carried+(knots[end]-parameter)*share, (parameter-knots[end-level])*share
		}
		basis[level] = carried
	}
}
