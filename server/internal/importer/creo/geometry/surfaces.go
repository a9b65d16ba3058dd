package geometry

import (
	"errors"
	"fmt"
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/surface"
)

// surfaceFunc is a surface given by its formula.
type surfaceFunc func(uv surface.UV) geom.Vec3

func (f surfaceFunc) Evaluate(uv surface.UV) geom.Vec3 { return f(uv) }

// readSurface returns a surface with the parametrization that PTC documents under "Geometry Representations".
func readSurface(stored *psb.Node) (surface.Surface, error) {
	frame := ReadFrame(stored)
	switch stored.Variant() {
	case "plane":
		return surface.Plane{Origin: frame.Origin, XAxis: frame.XAxis, YAxis: frame.YAxis}, nil
	case "cylinder":
		return surface.NewCylinder(frame, stored.GetNumber("radius")), nil
	case "cone":
		slope := geom.NewVec3(math.Tan(stored.GetNumber("half_angle")), 0, 1)
		return surface.Revolved{Frame: frame, Profile: surface.Line{Direction: slope}}, nil
	case "torus":
		radius := stored.GetNumber("radius2")
		circle := surface.Ellipse{Center: geom.Vec3{X: stored.GetNumber("radius1")}, XAxis: geom.Vec3{X: radius}, YAxis: geom.Vec3{Z: radius}}
		return surface.Revolved{Frame: frame, Profile: circle}, nil
	case "srf_rev":
		profile, err := readProfile(stored.Find("curve"))
		return surface.Revolved{Frame: frame, Profile: profile}, err
	case "tab_cyl":
		profile, err := readProfile(stored.Find("curve"))
		return surfaceFunc(func(uv surface.UV) geom.Vec3 {
			return frame.TransformPoint(profile.Evaluate(uv.U).Add(geom.Vec3{Z: uv.V}))
		}), err
	case "ruled_srf":
		start, startError := readProfile(stored.Find("curve_1"))
		end, endError := readProfile(stored.Find("curve_2"))
		return surfaceFunc(func(uv surface.UV) geom.Vec3 {
			return frame.TransformPoint(surface.Ruled{Start: start, End: end}.Evaluate(uv))
		}), errors.Join(startError, endError)
	case "fillet_srf":
		return readFillet(stored)
	case "splsrf":
		return readSplineSurface(stored)
	case "cyl_splsrf":
		cylindrical, err := readSplineSurface(stored.Find("splsrf"))
		return surfaceFunc(func(uv surface.UV) geom.Vec3 {
			point := cylindrical.Evaluate(uv) // Radius, angle and height.
			return frame.TransformPoint(geom.NewVec3(point.X*math.Cos(point.Y), point.X*math.Sin(point.Y), point.Z))
		}), err
	case "b_splsrf":
		var degrees [2]int
		if numbers := stored.GetNumbers("degree"); len(numbers) == len(degrees) {
			degrees = [2]int{int(numbers[0]), int(numbers[1])}
		}
		points, weights := separateWeights(stored.GetVectors("c_pnts"), stored.GetNumbers("weights"))
		return surface.NewNURBSSurface(degrees, [2][]float64{stored.GetNumbers("u_params"), stored.GetNumbers("v_params")}, points, weights)
	default:
		return nil, fmt.Errorf("surface kind %q is not supported", stored.Variant())
	}
}

// readFillet reads the surface of a rolling ball. At V, a point of one edge turns by U radians about the tangent of the
// path of the centre.
func readFillet(stored *psb.Node) (surface.Surface, error) {
	edge, edgeError := readSpline(stored.Find("pnt_spline"))
	centers, centerError := readSpline(stored.Find("ctr_spline"))
	tangents, tangentError := readSpline(stored.Find("tan_spline"))
	start, end := stored.GetNumber("par_v_0"), stored.GetNumber("par_v_1")
	return surfaceFunc(func(uv surface.UV) geom.Vec3 {
		parameter := start + uv.V*(end-start)
		center := centers.Evaluate(parameter)
		radius := edge.Evaluate(parameter).Sub(center)
		return surface.Ellipse{Center: center, XAxis: radius, YAxis: tangents.Evaluate(parameter).Cross(radius)}.Evaluate(uv.U)
	}), errors.Join(edgeError, centerError, tangentError)
}

// grid holds a vector for each pair of parameters, indexed by U and then V.
type grid [][]geom.Vec3

// newGrid returns nil unless there are rowCount times columnCount vectors.
func newGrid(vectors []geom.Vec3, rowCount, columnCount int) grid {
	if rowCount < 2 || columnCount < 2 || len(vectors) != rowCount*columnCount {
		return nil
	}
	rows := make(grid, rowCount)
	for index := range rows {
		rows[index] = vectors[index*columnCount : (index+1)*columnCount]
	}
	return rows
}

func (g grid) transpose() grid {
	transposed := make(grid, len(g[0]))
	for _, row := range g {
		for column, vector := range row {
			transposed[column] = append(transposed[column], vector)
		}
	}
	return transposed
}

// differentiateRows returns the tangents of the spline through each row. ends holds those at the start of every row,
// and then those at the end.
func (g grid) differentiateRows(parameters []float64, ends grid) grid {
	tangents := make(grid, len(g))
	for index, row := range g {
		tangents[index] = surface.CalculateSplineTangents(parameters, row, ends[0][index], ends[1][index])
	}
	return tangents
}

// readSplineSurface reads an interpolating bicubic spline, which stores all its derivatives or only those at its border.
func readSplineSurface(stored *psb.Node) (surface.Surface, error) {
	uParameters, vParameters := stored.GetNumbers("u_params"), stored.GetNumbers("v_params")
	readGrid := func(name string) grid { return newGrid(stored.GetVectors(name), len(uParameters), len(vParameters)) }
	points, uTangents, vTangents, twists := readGrid("i_points"), readGrid("u_tangts"), readGrid("v_tangts"), readGrid("uv_deriv")
	uEnds := newGrid(stored.GetVectors("end_u_tangts"), 2, len(vParameters))
	vEnds := newGrid(stored.GetVectors("end_v_tangts"), 2, len(uParameters))
	cornerTwists := newGrid(stored.GetVectors("end_uv_deriv"), 2, 2)
	if points != nil && uEnds != nil && vEnds != nil && cornerTwists != nil {
		uTangents = points.transpose().differentiateRows(uParameters, uEnds).transpose()
		vTangents = points.differentiateRows(vParameters, vEnds)
		twists = uTangents.differentiateRows(vParameters, vEnds.differentiateRows(uParameters, cornerTwists))
	}
	if points == nil || uTangents == nil || vTangents == nil || twists == nil {
		return nil, fmt.Errorf("spline surface lacks points or derivatives for a grid of %d by %d", len(uParameters), len(vParameters))
	}
	var nodes []surface.HermiteNode
	for v := range vParameters {
		for u := range uParameters {
			nodes = append(nodes, surface.HermiteNode{
				Point: points[u][v], UDerivative: uTangents[u][v], VDerivative: vTangents[u][v], MixedDerivative: twists[u][v],
			})
		}
	}
	return surface.NewHermiteSurface(uParameters, vParameters, nodes)
}
