package revit_test

import (
	"math"
	"testing"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/revit"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/importer/revit/store/storetest"
	"cutaway/server/internal/scene/optimize"
)

type (
	fields    = storetest.Fields
	element   = storetest.Element
	object    = storetest.Object
	reference = storetest.Reference
	// polyline holds the U and V of each point of an edge.
	polyline [][2]float64
)

const millimetresPerFoot = 304.8

var (
	newObject           = storetest.NewObject
	xAxis, yAxis, zAxis = geom.Vec3{X: 1}, geom.Vec3{Y: 1}, geom.Vec3{Z: 1}
	worldFrame          = fields{"m_xVec": xAxis, "m_yVec": yAxis, "m_zVec": zAxis}
	hiddenFlag          = fields{"m_GInfo": newObject("GInfo", fields{"m_flags": 0x20})}
)

func newEdgePoint(uv [2]float64) *object {
	return newObject("EdgePnt", fields{"uv": []any{[]any{uv[0], uv[1]}, []any{0.0, 0.0}}})
}

// newFace returns a face with one loop.
func newFace(surface *object, edges ...polyline) *object {
	loop := newObject("EdgeLoop")
	face := newObject("Face", fields{"m_pSurf": surface, "m_pFirstLoop": loop})
	var edgeObjects []any
	previous := loop
	link := func(next *object) {
		if previous.Fields["m_next"] = []any{reference{Target: next}}; previous == loop {
			loop.Fields["m_next"] = reference{Target: next}
		}
		previous = next
	}
	for _, points := range edges {
		edge := newObject("Edge", fields{
			"m_pFace":                []any{reference{Target: face}},
			"m_firstAndLastEdgePnts": []any{newEdgePoint(points[0]), newEdgePoint(points[len(points)-1])},
		})
		var interior []any
		for _, uv := range points[1 : len(points)-1] {
			interior = append(interior, newEdgePoint(uv))
			edge.Fields["m_interiorEdgePnts"] = interior
		}
		link(edge)
		edgeObjects = append(edgeObjects, edge)
	}
	link(loop)
	face.Fields["m_pEdges"] = edgeObjects
	return face
}

// newPatch returns the face from (0, 0) to (maxU, maxV). Two of its edges run against the loop.
func newPatch(surface *object, maxU, maxV float64) *object {
	edges := make([]polyline, 4)
	for step := range 9 {
		u, v := maxU*float64(step)/8, maxV*float64(step)/8
		for index, uv := range (polyline{{u, maxV}, {0, v}, {u, 0}, {maxU, v}}) {
			if step%8 == 0 || surface.Lineage != "Plane" {
				edges[index] = append(edges[index], uv)
			}
		}
	}
	return newFace(surface, edges...)
}

func newSquare(size float64) *object { return newPatch(newObject("Plane", worldFrame), size, size) }

func newHalfCylinder() *object {
	return newPatch(newObject("CylSurf", worldFrame, fields{"m_radius": 2.0}), math.Pi, 5)
}

func newBody(faces ...any) *object { return newObject("Geometry", fields{"m_pFaces": faces}) }
func newGraphics(nodes ...any) *object {
	return newObject("GElement<GGroup", fields{"m_subNodes": nodes})
}

func extendObject(base *object, extra fields) *object {
	return newObject(base.Lineage, base.Fields, extra)
}

func applyStyle(node *object, styleID store.ID) *object {
	return extendObject(node, fields{"m_GInfo": newObject("GInfo", fields{"m_categoryId": styleID})})
}

// newPlacement turns a symbol a quarter turn about Z, and moves it to origin.
func newPlacement(symbolID store.ID, origin geom.Vec3) *object {
	transform := newObject("Trf", fields{"m_3x3": []any{yAxis.Scale(-1), xAxis, zAxis}, "m_or": origin})
	return newObject("InstanceInfo", fields{"m_symbolId": symbolID, "m_Trf": transform})
}

func newInstanceNode(symbolID store.ID, origin geom.Vec3) *object {
	return newObject("GInstance", fields{"m_instanceInfo": newPlacement(symbolID, origin)})
}

func newWall(id store.ID, data fields, nodes ...any) element {
	return element{ID: id, Data: newObject("SWall<HostObj", data), Graphics: newGraphics(nodes...)}
}

func newLevel(id store.ID, name string, elevation float64) element {
	plane := newObject("Plane", fields{"m_origin": geom.Vec3{Z: elevation}})
	return element{ID: id, Data: newObject("Level", fields{"m_text": name, "m_pSurface": plane, "m_isBuildingStory": true})}
}

func newStyle(id, categoryID store.ID) element {
	return element{ID: id, Data: newObject("GStyleElem", fields{"m_categoryId": categoryID})}
}

func buildFile(t testing.TB, elements ...element) []byte {
	t.Helper()
	return storetest.File{Release: 2026, Elements: elements}.Build(t)
}

func mustImport(t *testing.T, elements ...element) *optimize.Model {
	t.Helper()
	return importertest.MustImport(t, revit.Import, "house.rvt", buildFile(t, elements...))
}

func requireSizeInFeet(t *testing.T, expected geom.Vec3, model *optimize.Model) {
	t.Helper()
	importertest.RequireSize(t, expected.Scale(millimetresPerFoot), model)
}
