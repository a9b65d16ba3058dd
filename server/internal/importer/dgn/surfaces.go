package dgn

import (
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/faceset"
	"cutaway/server/internal/polygon"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/surface"
)

const (
	// curveStepCount is the number of lines for one cubic, which spans at most 60 degrees of an arc.
	curveStepCount = 5
	maxSweepStep   = math.Pi / 15
	// A B-spline surface gets samplesPerPole steps per control point in each direction, and at most maxSurfaceStepCount.
	samplesPerPole      = 4
	maxSurfaceStepCount = 192
)

// sideView swaps Y and Z.
var sideView = geom.Matrix{XAxis: geom.Vec3{X: 1}, YAxis: geom.Vec3{Z: 1}, ZAxis: geom.Vec3{Y: 1}}

// sampleCurve returns points along a curve element. Equal elements get equal counts wherever they lie.
func sampleCurve(source *element) []geom.Vec3 {
	var points []geom.Vec3
	switch source.elementType {
	case lineType, lineStringType, shapeType:
		return source.points
	case curveType:
		return source.points[min(2, len(source.points)/2) : len(source.points)-min(2, len(source.points)/2)]
	case complexChainType, complexShapeType:
		for _, child := range source.children {
			points = append(points, sampleCurve(child)...)
		}
	case arcType, ellipseType, splineCurveType:
		// The views from above and from the side together give all three coordinates.
		top, side := slices.Collect(projectCurve(source, geom.Identity()).Segments()), slices.Collect(projectCurve(source, sideView).Segments())
		for index := range min(len(top), len(side)) {
			for step := min(float64(index), 1); step <= curveStepCount; step++ {
				plan := top[index].Evaluate(step / curveStepCount)
				points = append(points, geom.Vec3{X: plan.X, Y: plan.Y, Z: side[index].Evaluate(step / curveStepCount).Y})
			}
		}
	}
	return points
}

func buildCap(outline []geom.Vec3) scene.Primitive {
	indices := make([]uint32, len(outline))
	for index := range indices {
		indices[index] = uint32(index)
	}
	return scene.Primitive{Positions: outline, Indices: polygon.AppendTriangles(nil, outline, indices)}
}

// meshSections joins each section to the next one of the same length, and optionally closes the two ends.
func meshSections(sections [][]geom.Vec3, isCapped bool) *scene.Mesh {
	var sides scene.Primitive
	for index, section := range sections {
		first := uint32(len(sides.Positions))
		if sides.Positions = append(sides.Positions, section...); index == 0 || len(section) != len(sections[index-1]) {
			continue
		}
		var strip []uint32
		for offset := range uint32(len(section)) {
			strip = append(strip, first+offset, first+offset-uint32(len(section)))
		}
		sides.AppendStrip(strip)
	}
	mesh := &scene.Mesh{Primitives: []scene.Primitive{sides}}
	if isCapped && len(sections) > 1 {
		start := buildCap(sections[0])
		slices.Reverse(start.Indices)
		mesh.Primitives = append(mesh.Primitives, start, buildCap(sections[len(sections)-1]))
	}
	return mesh
}

// meshSweep meshes profiles that are connected by rules: lines for an extrusion, and arcs for a revolution.
func meshSweep(source *element) *scene.Mesh {
	var profiles [][]geom.Vec3
	var ruleArc *element
	for _, child := range source.children {
		if points := sampleCurve(child); len(points) > 0 && !child.isRule() {
			profiles = append(profiles, points)
		} else if child.elementType == arcType {
			ruleArc = child
		}
	}
	if ruleArc == nil || len(profiles) < 2 {
		return meshSections(profiles, source.elementType == sweptSolidType)
	}
	angle := max(-2*math.Pi, min(ruleArc.sweepAngle*float64(len(profiles)-1), 2*math.Pi))
	stepCount, center := math.Ceil(math.Abs(angle)/maxSweepStep), ruleArc.frame.Origin
	var sections [][]geom.Vec3
	for step := 0.0; step <= stepCount; step++ {
		rotation, section := geom.NewRotation(ruleArc.frame.ZAxis, angle*step/stepCount), slices.Clone(profiles[0])
		for index, point := range section {
			section[index] = center.Add(rotation.TransformVector(point.Sub(center)))
		}
		sections = append(sections, section)
	}
	return meshSections(sections, source.elementType == sweptSolidType && math.Abs(angle) < 2*math.Pi-1e-6)
}

func meshCone(source *element) *scene.Mesh {
	var sections [][]geom.Vec3
	for index, center := range source.points {
		circle := &element{elementType: ellipseType, frame: source.frame.Multiply(geom.NewUniformScale(source.values[index]))}
		circle.frame.Origin, circle.sweepAngle = center, 2*math.Pi
		sections = append(sections, sampleCurve(circle))
	}
	return meshSections(sections, true)
}

// meshFaces reads the first matrix of coordinates and the first of indices. Indices count from 1, and are negative
// where a hidden edge starts.
func meshFaces(source *element) *scene.Mesh {
	var matrix *element
	firstMatrices, values := map[int]*element{}, map[int][]float64{}
	for _, child := range source.listChildren(matrixType, floatDataType, integerDataType) {
		if child.elementType == matrixType {
			matrix = child
		}
		for _, data := range append([]*element{child}, child.children...) {
			if first := firstMatrices[data.elementType]; first == nil || first == matrix {
				firstMatrices[data.elementType], values[data.elementType] = matrix, append(values[data.elementType], data.values...)
			}
		}
	}
	var faces faceset.Builder
	for coordinates := values[floatDataType]; len(coordinates) >= 3; coordinates = coordinates[3:] {
		faces.Positions = append(faces.Positions, geom.NewVec3(coordinates[0], coordinates[1], coordinates[2]))
	}
	var corners []int
	for offset, number := range values[integerDataType] {
		if number != 0 {
			corners = append(corners, int(math.Abs(number))-1)
		}
		if header := firstMatrices[integerDataType]; number == 0 || header != nil && header.rowLength > 1 && (offset+1)%header.rowLength == 0 {
			if faces.AddFace(corners) != nil {
				return &scene.Mesh{}
			}
			corners = corners[:0]
		}
	}
	return faces.Build()
}

// meshSplineSurface samples each row of poles, and then each column of those samples. It ignores trims.
func meshSplineSurface(source *element) *scene.Mesh {
	rows, weightRows := source.listChildren(polesType), source.listChildren(weightsType)
	if len(rows) < 2 || slices.ContainsFunc(rows, func(row *element) bool { return len(row.points) != max(len(rows[0].points), 2) }) {
		return &scene.Mesh{}
	}
	_, knots := source.joinComponents(knotsType)
	columnKnots := knots[min(source.splineAxes[0].countInteriorKnots(len(rows[0].points)), len(knots)):]
	// sampleGrid evaluates the polynomial surface whose control points are the weighted values of the poles.
	sampleGrid := func(getValue func(pole geom.Vec3) geom.Vec3) (grid [][]geom.Vec3) {
		var sampledRows [][]geom.Vec3
		for rowIndex, row := range rows {
			values := make([]geom.Vec3, len(row.points))
			for index, pole := range row.points {
				if values[index] = getValue(pole); rowIndex < len(weightRows) && index < len(weightRows[rowIndex].values) {
					values[index] = values[index].Scale(weightRows[rowIndex].values[index])
				}
			}
			sampledRows = append(sampledRows, sampleSpline(source.splineAxes[0], knots, values))
		}
		for index := range sampledRows[0] {
			var column []geom.Vec3
			for _, row := range sampledRows {
				column = append(column, row[index])
			}
			grid = append(grid, sampleSpline(source.splineAxes[1], columnKnots, column))
		}
		return grid
	}
	sections := sampleGrid(func(pole geom.Vec3) geom.Vec3 { return pole })
	for sectionIndex, weights := range sampleGrid(func(geom.Vec3) geom.Vec3 { return geom.Vec3{X: 1} }) {
		for index, weight := range weights {
			sections[sectionIndex][index] = sections[sectionIndex][index].Scale(1 / weight.X)
		}
	}
	return meshSections(sections, false)
}

// sampleSpline returns nothing if the knots do not suit the poles.
func sampleSpline(axis splineAxis, storedKnots []float64, poles []geom.Vec3) []geom.Vec3 {
	knots, poleIndices := axis.expand(len(poles), storedKnots)
	var controlPoints, samples []geom.Vec3
	for _, index := range poleIndices {
		controlPoints = append(controlPoints, poles[index])
	}
	if axis.degree == 1 {
		return controlPoints
	}
	curve, err := surface.NewNURBSCurve(axis.degree, knots, controlPoints, slices.Repeat([]float64{1}, len(controlPoints)))
	stepCount := min(samplesPerPole*len(controlPoints), maxSurfaceStepCount)
	for step := 0; step <= stepCount && err == nil; step++ {
		samples = append(samples, curve.Evaluate(float64(step)/float64(stepCount)))
	}
	return samples
}
