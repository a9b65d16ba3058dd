package geometry

import (
	"fmt"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/surface"
)

const ellipseType = 30

// ReadFrame reads a local coordinate system: a rotation whose columns are the axes, and then the origin.
func ReadFrame(owner *psb.Node) geom.Matrix {
	rows := owner.GetVectors("local_sys")
	if len(rows) != 4 {
		return geom.Identity()
	}
	return geom.Matrix{
		XAxis:  geom.NewVec3(rows[0].X, rows[1].X, rows[2].X),
		YAxis:  geom.NewVec3(rows[0].Y, rows[1].Y, rows[2].Y),
		ZAxis:  geom.NewVec3(rows[0].Z, rows[1].Z, rows[2].Z),
		Origin: rows[3],
	}
}

// readProfile reads the curve that generates a surface, with parameters from 0 to 1.
func readProfile(stored *psb.Node) (surface.Curve, error) {
	segment := surface.Segment{Start: stored.GetNumber("t0"), End: stored.GetNumber("t1")}
	if parameters := stored.GetNumbers("params"); len(parameters) > 0 {
		segment.Start, segment.End = parameters[0], parameters[len(parameters)-1]
	}
	var err error
	switch kind := stored.Variant(); {
	case kind == "line":
		start := stored.GetVector("end1")
		return surface.Line{Origin: start, Direction: stored.GetVector("end2").Sub(start)}, nil
	case kind == "point":
		return surface.Line{Origin: stored.GetVector("pnt")}, nil
	case kind == "trf_arc":
		radius := stored.GetNumber("radius")
		segment.Curve = surface.Ellipse{
			Center: stored.GetVector("center"), XAxis: stored.GetVector("x_vec").Scale(radius), YAxis: stored.GetVector("y_vec").Scale(radius),
		}
	case kind == "conic" && stored.GetInt("type") == ellipseType:
		frame := ReadFrame(stored)
		segment.Curve = surface.Ellipse{
			Center: frame.Origin, XAxis: frame.XAxis.Scale(stored.GetNumber("c1")), YAxis: frame.YAxis.Scale(stored.GetNumber("c2")),
		}
	case kind == "spline":
		segment.Curve, err = readSpline(stored)
	case kind == "b_spline":
		var points []geom.Vec3
		for _, point := range stored.Find("c_pnts").Children() {
			points = append(points, point.GetVector("dum_array"))
		}
		points, weights := separateWeights(points, stored.GetNumbers("weights"))
		segment.Curve, err = surface.NewNURBSCurve(stored.GetInt("degree"), stored.GetNumbers("params"), points, weights)
	default:
		err = fmt.Errorf("curve kind %q of type %d is not supported", kind, stored.GetInt("type"))
	}
	if stored.GetInt("flip") < 0 {
		segment.Start, segment.End = segment.End, segment.Start
	}
	return segment, err
}

// readSpline reads an interpolating cubic spline, which stores all its tangents or only those at its ends.
func readSpline(stored *psb.Node) (surface.Curve, error) {
	parameters, points, tangents := stored.GetNumbers("params"), stored.GetVectors("i_pnts"), stored.GetVectors("tangts")
	if ends := stored.GetVectors("end_tangts"); len(ends) == 2 {
		tangents = surface.CalculateSplineTangents(parameters, points, ends[0], ends[1])
	}
	return surface.NewHermiteCurve(parameters, points, tangents)
}

// separateWeights divides control points by the weights that they are stored multiplied by. A polynomial spline stores none.
func separateWeights(weightedPoints []geom.Vec3, storedWeights []float64) (points []geom.Vec3, weights []float64) {
	if len(storedWeights) != len(weightedPoints) {
		return weightedPoints, slices.Repeat([]float64{1}, len(weightedPoints))
	}
	for index, point := range weightedPoints {
		points = append(points, point.Scale(1/storedWeights[index]))
	}
	return points, storedWeights
}
