package revit_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/revit"
	"cutaway/server/internal/warning"
)

func TestSurfaceClassesHaveTheirSize(t *testing.T) {
	meridian := newObject("GArc", fields{"m_xVec": xAxis, "m_yVec": zAxis, "m_radius": 3.0})
	rail := newObject("GLine", fields{"m_dirVec": xAxis, "m_endParams": []any{1.0, 7.0}})
	var nodes []any
	for _, point := range []geom.Vec3{{}, xAxis, {Z: 1}, {X: 1, Z: 1}} {
		nodes = append(nodes, newObject("SplineSrfNode", fields{"m_iPoint": point, "m_iTangent": []any{xAxis, zAxis}}))
	}
	spline := newObject("HermiteSurf", fields{"m_NodeArray": nodes, "m_uParams": []any{0.0, 1.0}, "m_vParams": []any{0.0, 1.0}})
	ruled := newObject("RuledSurf", fields{"m_pProfileCurve1": rail, "m_Point2": geom.NewVec3(2, 3, 4)})
	for name, testCase := range map[string]struct {
		face     *object
		expected geom.Vec3
	}{
		"plane":    {newSquare(2), geom.NewVec3(2, 2, 0)},
		"cylinder": {newHalfCylinder(), geom.NewVec3(4, 2, 5)},
		"cone":     {newPatch(newObject("ConeSurf", worldFrame, fields{"m_halfAngle": math.Atan2(3, 4)}), math.Pi, 5), geom.NewVec3(6, 3, 4)},
		"revolved": {newPatch(newObject("SurfRev", worldFrame, fields{"m_pProfileCurve": meridian}), math.Pi, math.Pi/2), geom.NewVec3(6, 3, 3)},
		"ruled":    {newPatch(ruled, 1, 1), geom.NewVec3(6, 3, 4)},
		"spline":   {newPatch(spline, 1, 0.5), geom.NewVec3(1, 0, 0.5)},
	} {
		t.Run(name, func(t *testing.T) {
			requireSizeInFeet(t, testCase.expected, mustImport(t, newWall(1, nil, newBody(testCase.face))))
		})
	}
}

func newTerrainMesh() *object {
	topology := newObject("FacetedTopology0", fields{"m_pointsArr": []any{xAxis, yAxis, zAxis}, "m_facetsArr": []any{[]any{0, 1, 2}}})
	return newObject("GPolyMesh", fields{"m_pFacetedTopology": topology})
}

func TestTerrainMeshIsDrawn(t *testing.T) {
	model := mustImport(t, element{ID: 1, Data: newObject("SiteSurface"), Graphics: newGraphics(newTerrainMesh())})
	requireSizeInFeet(t, geom.NewVec3(1, 1, 1), model)
}

func TestOnlyTheFine3DViewIsDrawn(t *testing.T) {
	body := newBody(newSquare(9))
	newFilter := func(conditions ...any) *object {
		return newObject("GFilter<GGroup", fields{"m_subNodes": []any{body}, "m_oConditions": conditions})
	}
	newDetailCondition := func(comparison, level int) *object {
		return newObject("GConditionInt", fields{"m_param": 3, "m_comp": comparison, "m_value": level})
	}
	for name, testCase := range map[string]struct {
		node     *object
		expected bool
	}{
		"fine":           {newFilter(newDetailCondition(3, 3)), true},
		"medium or fine": {newFilter(newDetailCondition(3, 2), newDetailCondition(3, 3)), true},
		"not coarse":     {newFilter(newDetailCondition(0, 1)), true},
		"not in plan":    {newFilter(newObject("GConditionDir", fields{"m_negateDirCondition": true})), true},
		"coarse":         {newFilter(newDetailCondition(3, 1)), false},
		"in plan":        {newFilter(newObject("GConditionDir")), false},
		"void":           {extendObject(body, hiddenFlag), false},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, mustImport(t, newWall(1, nil, newBody(newSquare(1)), testCase.node)).TriangleCount == 4)
		})
	}
}

func TestReferenceFacesAreNotDrawn(t *testing.T) {
	gridFace := newSquare(9)
	gridFace.Fields["m_GInfo"] = hiddenFlag["m_GInfo"]
	requireSizeInFeet(t, geom.NewVec3(1, 1, 0), mustImport(t, newWall(1, nil, newBody(newSquare(1), gridFace))))
}

func newUnreadableFace() *object { return newPatch(newObject("FutureSurf"), 1, 1) }

func TestUnreadableFacesAreCounted(t *testing.T) {
	model := mustImport(t,
		newWall(1, nil, newBody(newSquare(1), newSquare(2), newUnreadableFace())), newWall(2, nil, newBody(newUnreadableFace())))
	require.Equal(t, warning.List{
		{Code: warning.GeometrySkipped, Detail: "Left out 1 element that could not be drawn."},
		{Code: warning.GeometrySkipped, Detail: "Left out 2 faces of 2 elements."},
	}, model.Warnings)
}

func TestRebarWithoutFacesIsAWarning(t *testing.T) {
	model := mustImport(t,
		newWall(1, nil, newBody(newSquare(1))), element{ID: 2, Data: newObject("Rebar")}, element{ID: 3, Data: newObject("Rebar")})
	require.Contains(t, model.Warnings[0].Detail, "2 rebar sets")
}

func TestLosingMostFacesFails(t *testing.T) {
	data := buildFile(t, newWall(1, nil, newBody(newSquare(1), newUnreadableFace(), newUnreadableFace())))
	_, err := importertest.Import(t, revit.Import, "house.rvt", importertest.Files{"house.rvt": data})
	importertest.RequireFailure(t, failure.GeometryNotSupported, err)
}
