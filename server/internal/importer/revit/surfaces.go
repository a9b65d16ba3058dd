package revit

import (
	"errors"
	"fmt"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/surface"
)

// readSurface also takes the body, which holds the surfaces that several of its faces share.
func readSurface(value, body store.Value) (surface.Surface, error) {
	if value.IsInstanceOf("SharedSurface") {
		value = body.Get("m_sharedSurfInfo").GetItem(int(value.Get("m_sharedSurfInfoIdx").Int())).Get("m_oSurf")
	}
	if value.IsInstanceOf("OffsetSurf") {
		base, err := readBaseSurface(value.Get("m_pBasisSurface"))
		return surface.Offset{Base: base, Distance: value.Get("m_distance").Float()}, err
	}
	return readBaseSurface(value)
}

func readBaseSurface(value store.Value) (surface.Surface, error) {
	switch value.GetClassName() {
	case "Plane":
		return surface.Plane{Origin: value.Get("m_origin").Vec3(), XAxis: value.Get("m_xVec").Vec3(), YAxis: value.Get("m_yVec").Vec3()}, nil
	case "CylSurf":
		return surface.NewCylinder(readFrame(value), value.Get("m_radius").Float()), nil
	case "ConeSurf":
		return surface.NewCone(readFrame(value), value.Get("m_halfAngle").Float()), nil
	case "SurfRev":
		profile, err := readCurve(value.Get("m_pProfileCurve"))
		return surface.Revolved{Frame: readFrame(value), Profile: profile}, err
	case "RuledSurf":
		start, startError := readRail(value.Get("m_pProfileCurve1"), value.Get("m_Point1"))
		end, endError := readRail(value.Get("m_pProfileCurve2"), value.Get("m_Point2"))
		return surface.Ruled{Start: start, End: end}, errors.Join(startError, endError)
	case "HermiteSurf":
		nodes := store.MapItems(value.Get("m_NodeArray"), readHermiteNode)
		return surface.NewHermiteSurface(readFloats(value.Get("m_uParams")), readFloats(value.Get("m_vParams")), nodes)
	}
	return nil, fmt.Errorf("surface class %q is not supported", value.GetClassName())
}

func readFloats(array store.Value) []float64 { return store.MapItems(array, store.Value.Float) }

func readFrame(value store.Value) geom.Matrix {
	return geom.Matrix{
		XAxis: value.Get("m_xVec").Vec3(), YAxis: value.Get("m_yVec").Vec3(), ZAxis: value.Get("m_zVec").Vec3(),
		Origin: value.Get("m_center").Vec3(),
	}
}

// readTransform reads the class Trf, which stores its matrix by rows.
func readTransform(value store.Value) geom.Matrix {
	rows := value.Get("m_3x3")
	x, y, z := rows.GetItem(0).Vec3(), rows.GetItem(1).Vec3(), rows.GetItem(2).Vec3()
	return geom.Matrix{
		XAxis: geom.NewVec3(x.X, y.X, z.X), YAxis: geom.NewVec3(x.Y, y.Y, z.Y), ZAxis: geom.NewVec3(x.Z, y.Z, z.Z),
		Origin: value.Get("m_or").Vec3(),
	}
}

func readHermiteNode(node store.Value) surface.HermiteNode {
	tangents := node.Get("m_iTangent")
	return surface.HermiteNode{
		Point: node.Get("m_iPoint").Vec3(), MixedDerivative: node.Get("m_iMixedDer").Vec3(),
		UDerivative: tangents.GetItem(0).Vec3(), VDerivative: tangents.GetItem(1).Vec3(),
	}
}

// readRail returns one side of a ruled surface, which is a single point if it has no curve.
func readRail(curve, point store.Value) (surface.Curve, error) {
	if curve.IsNull() {
		return surface.Line{Origin: point.Vec3()}, nil
	}
	rail, err := readCurve(curve)
	ends := curve.Get("m_endParams")
	return surface.Segment{Curve: rail, Start: ends.GetItem(0).Float(), End: ends.GetItem(1).Float()}, err
}

func readCurve(value store.Value) (surface.Curve, error) {
	if !value.IsInstanceOf("GOffsetCurve") {
		return readBaseCurve(value)
	}
	base, err := readBaseCurve(value.Get("m_oBaseCurve"))
	return surface.OffsetCurve{
		Base: base, Reference: value.Get("m_referenceVector").Vec3(), Distance: value.Get("m_signedOffsetDistance").Float(),
	}, err
}

func readBaseCurve(value store.Value) (surface.Curve, error) {
	switch value.GetClassName() {
	case "GLine":
		return surface.Line{Origin: value.Get("m_origin").Vec3(), Direction: value.Get("m_dirVec").Vec3()}, nil
	case "GArc":
		return readEllipse(value, "m_center", "m_radius", "m_radius"), nil
	case "GEllipse":
		return readEllipse(value, "m_center", "m_xLen", "m_yLen"), nil
	case "GCylindricalHelix":
		advance := value.Get("m_zVec").Vec3().Scale(value.Get("m_pitchOver2PI").Float())
		return surface.Helix{Circle: readEllipse(value, "m_basePnt", "m_radius", "m_radius"), AdvancePerRadian: advance}, nil
	case "GHermiteSpline":
		nodes := value.Get("m_NodeArray")
		return surface.NewHermiteCurve(
			store.MapItems(nodes, func(node store.Value) float64 { return node.Get("m_iParametr").Float() }),
			store.MapItems(nodes, func(node store.Value) geom.Vec3 { return node.Get("m_iPoint").Vec3() }),
			store.MapItems(nodes, func(node store.Value) geom.Vec3 { return node.Get("m_iTangent").Vec3() }),
		)
	case "GNurbSpline":
		points := value.Get("m_ctrlPoints")
		return surface.NewNURBSCurve(
			int(value.Get("m_Degree").Int()), readFloats(value.Get("m_Knots")),
			store.MapItems(points, func(point store.Value) geom.Vec3 { return point.Get("m_Point").Vec3() }),
			store.MapItems(points, func(point store.Value) float64 { return point.Get("m_w").Float() }),
		)
	}
	return nil, fmt.Errorf("curve class %q is not supported", value.GetClassName())
}

func readEllipse(value store.Value, centerField, xRadiusField, yRadiusField string) surface.Ellipse {
	return surface.Ellipse{
		Center: value.Get(centerField).Vec3(),
		XAxis:  value.Get("m_xVec").Vec3().Scale(value.Get(xRadiusField).Float()),
		YAxis:  value.Get("m_yVec").Vec3().Scale(value.Get(yRadiusField).Float()),
	}
}
