package glb

import (
	"math"

	"cutaway/server/internal/geom"
)

// maxAxisCosine is the shear that float32 rounding in a source file can explain.
const maxAxisCosine = 1e-6

// hasOrthogonalAxes reports whether transform is a translation, rotation and scale, with no shear.
func hasOrthogonalAxes(transform geom.Matrix) bool {
	x, y, z := transform.XAxis.Normalize(), transform.YAxis.Normalize(), transform.ZAxis.Normalize()
	return transform.Determinant() != 0 && max(math.Abs(x.Dot(y)), math.Abs(y.Dot(z)), math.Abs(z.Dot(x))) < maxAxisCosine
}

func extractScale(transform geom.Matrix) geom.Vec3 {
	return geom.NewVec3(transform.XAxis.Length(), transform.YAxis.Length(), transform.ZAxis.Length())
}

// extractRotation returns the unit quaternion (x, y, z, w) of a transform with orthogonal, right-handed axes.
func extractRotation(transform geom.Matrix) [4]float64 {
	x, y, z := transform.XAxis.Normalize(), transform.YAxis.Normalize(), transform.ZAxis.Normalize()
	// Each row is a multiple of the quaternion. The one with the largest diagonal element is best conditioned.
	rows := [4][4]float64{
		{1 + x.X - y.Y - z.Z, x.Y + y.X, z.X + x.Z, y.Z - z.Y},
		{x.Y + y.X, 1 - x.X + y.Y - z.Z, y.Z + z.Y, z.X - x.Z},
		{z.X + x.Z, y.Z + z.Y, 1 - x.X - y.Y + z.Z, x.Y - y.X},
		{y.Z - z.Y, z.X - x.Z, x.Y - y.X, 1 + x.X + y.Y + z.Z},
	}
	bestIndex := 0
	for index, row := range rows {
		if row[index] > rows[bestIndex][bestIndex] {
			bestIndex = index
		}
	}
	row := rows[bestIndex]
	length := math.Sqrt(row[0]*row[0] + row[1]*row[1] + row[2]*row[2] + row[3]*row[3])
	return [4]float64{row[0] / length, row[1] / length, row[2] / length, row[3] / length}
}
