package optimize

import (
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/unionfind"
)

var (
	// smoothingCosine is the cosine of the angle between triangles up to which they are shaded as one smooth surface.
	// It is just below 30 degrees, a common chamfer angle.
	smoothingCosine = math.Cos(29 * math.Pi / 180)
	// maxTiltCosine bounds the angle between a triangle and its normals, which matters at the apex of a cone.
	maxTiltCosine = math.Cos(45 * math.Pi / 180)
)

// calculateMissingNormals gives smooth normals to the triangles that have none. Each triangle is weighted by its area
// and its corner angle, so a large flat face stays flat beside a fillet.
func calculateMissingNormals(s *surface, edges *edgeTable) {
	if !slices.Contains(s.cornerNormals, geom.Vec3f{}) {
		return
	}
	// faceNormals stays zero for the triangles that already have normals.
	faceNormals := make([]geom.Vec3f, len(s.cornerPoints)/3)
	var triangles []uint32
	for triangle := range faceNormals {
		if s.cornerNormals[3*triangle] == (geom.Vec3f{}) {
			triangles = append(triangles, uint32(triangle))
			faceNormals[triangle] = calculateAreaVector(s.points, s.cornerPoints[3*triangle:]).Normalize().Float32()
		}
	}
	groups := groupSmoothCorners(edges, faceNormals)

	// Each group accumulates its normal in the slot of its root, which is its lowest corner.
	for _, triangle := range triangles {
		areaVector := calculateAreaVector(s.points, s.cornerPoints[3*triangle:])
		doubleArea := areaVector.Length()
		for corner := 3 * triangle; corner < 3*triangle+3; corner++ {
			sum := &s.cornerNormals[groups.FindRoot(corner)]
			*sum = sum.Float64().Add(areaVector.Scale(calculateCornerAngle(s, corner, doubleArea))).Float32()
		}
	}
	// Descending order overwrites each root after the other corners of its group have read it.
	for _, triangle := range slices.Backward(triangles) {
		faceNormal := faceNormals[triangle]
		if faceNormal == (geom.Vec3f{}) {
			faceNormal = geom.Vec3f{Z: 1} // A triangle with collinear points covers no pixel.
		}
		for corner := 3 * triangle; corner < 3*triangle+3; corner++ {
			normal := s.cornerNormals[groups.FindRoot(corner)].Float64().Normalize()
			if normal.Dot(faceNormal.Float64()) > maxTiltCosine {
				s.cornerNormals[corner] = normal.Float32()
			} else {
				s.cornerNormals[corner] = faceNormal
			}
		}
	}
}

func calculateCornerAngle(s *surface, corner uint32, doubleArea float64) float64 {
	position := s.getCornerPosition(corner)
	next := getNextCorner(corner)
	toNext := s.getCornerPosition(next).Sub(position)
	toPrevious := s.getCornerPosition(getNextCorner(next)).Sub(position)
	return math.Atan2(doubleArea, toNext.Dot(toPrevious))
}

// groupSmoothCorners joins the corners at each point that are connected across smooth manifold edges.
func groupSmoothCorners(edges *edgeTable, faceNormals []geom.Vec3f) unionfind.Forest[uint32] {
	groups := unionfind.NewForest[uint32](3 * len(faceNormals))
	for sides := range edges.all() {
		if len(sides) != 2 {
			continue
		}
		if faceNormals[sides[0].corner/3].Float64().Dot(faceNormals[sides[1].corner/3].Float64()) > smoothingCosine {
			left, right := edges.getEndCorners(sides[0]), edges.getEndCorners(sides[1])
			groups.MergeSets(left[0], right[0])
			groups.MergeSets(left[1], right[1])
		}
	}
	return groups
}
