package vrml

import (
	"math"

	"cutaway/server/internal/geom"
)

// circleSegmentCount gives steps of 11.25 degrees, which package optimize shades as smooth.
const circleSegmentCount = 32

func buildBox(size geom.Vec3) faceSet {
	var faces faceSet
	for corner := range 8 {
		offset := geom.NewVec3(corner&1, corner>>1&1, corner>>2).Sub(unitScale.Scale(0.5))
		faces.points = append(faces.points, geom.NewScale(size).TransformVector(offset))
	}
	for _, face := range [][]int{{0, 2, 3, 1}, {4, 5, 7, 6}, {0, 1, 5, 4}, {2, 6, 7, 3}, {0, 4, 6, 2}, {1, 3, 7, 5}} {
		faces.addFace(face...)
	}
	return faces
}

func buildSphere(radius float64) faceSet {
	profile := []geom.Vec3{{Y: -radius}}
	for step := 1; step < circleSegmentCount/2; step++ {
		sine, cosine := math.Sincos(2 * math.Pi * float64(step) / circleSegmentCount)
		profile = append(profile, geom.Vec3{X: radius * sine, Y: -radius * cosine})
	}
	return revolveProfile(append(profile, geom.Vec3{Y: radius}))
}

// buildCylinder returns the selected parts of a Cylinder or Cone node.
func buildCylinder(node *Node, hasBottom, hasSide, hasTop bool) faceSet {
	halfHeight := node.getNumber("height", 2) / 2
	bottomRadius, topRadius := node.getNumber("radius", 1), node.getNumber("radius", 1)
	if node.Type == "Cone" {
		bottomRadius, topRadius = node.getNumber("bottomRadius", 1), 0
	}
	faces := revolveProfile([]geom.Vec3{{Y: -halfHeight}, {X: bottomRadius, Y: -halfHeight}, {X: topRadius, Y: halfHeight}, {Y: halfHeight}})
	allIndices, partLength := faces.pointIndices, len(faces.pointIndices)/3
	faces.pointIndices = nil
	for part, isSelected := range []bool{hasBottom, hasSide, hasTop} {
		if isSelected {
			faces.pointIndices = append(faces.pointIndices, allIndices[part*partLength:][:partLength]...)
		}
	}
	return faces
}

// revolveProfile turns a profile in the XY plane, listed from the bottom up, about Y.
func revolveProfile(profile []geom.Vec3) faceSet {
	var faces faceSet
	for _, point := range profile {
		for step := range circleSegmentCount + 1 {
			sine, cosine := math.Sincos(2 * math.Pi * float64(step%circleSegmentCount) / circleSegmentCount)
			faces.points = append(faces.points, geom.NewVec3(point.X*sine, point.Y, point.X*cosine))
		}
	}
	faces.addGrid(len(profile), circleSegmentCount+1)
	return faces
}

func buildElevationGrid(node *Node) faceSet {
	faces := faceSet{isClockwise: true}
	heights, columnCount := node.getField("height").Numbers, int(node.getNumber("xDimension", 0))
	if columnCount < 2 {
		return faces
	}
	xSpacing, zSpacing := node.getNumber("xSpacing", 1), node.getNumber("zSpacing", 1)
	for index, height := range heights {
		faces.points = append(faces.points, geom.NewVec3(float64(index%columnCount)*xSpacing, height, float64(index/columnCount)*zSpacing))
	}
	faces.addGrid(len(heights)/columnCount, columnCount)
	return faces
}
