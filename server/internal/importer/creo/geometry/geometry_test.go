package geometry_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/creo/creotest"
	"cutaway/server/internal/importer/creo/geometry"
	"cutaway/server/internal/importer/creo/psb"
)

var (
	newStructure, newSurface = creotest.NewStructure, creotest.NewSurface
	newDoubles, newIntegers  = creotest.NewDoubles, creotest.NewIntegers

	cylinder = newSurface("cylinder", newDoubles("radius", 2))
)

// surfaceCase is a surface whose points with U from 0 to maxU and V from 0 to 1 reach expectedMax.
type surfaceCase struct {
	surface     creotest.Value
	maxU        float64
	expectedMax [3]float64
}

func (c surfaceCase) encode(segmentCount int) []byte {
	var table creotest.Table
	table.AddPatch(creotest.Patch{ID: 1, Surface: c.surface, MaxU: c.maxU, MaxV: 1}, segmentCount)
	return table.Encode()
}

// newVerticalSpline returns a straight spline that rises by height over the parameters 0 to 5.
func newVerticalSpline(name string, x, z, height float64) creotest.Value {
	return newStructure(name,
		newDoubles("params", 0, 5), newDoubles("i_pnts", x, 0, z, x, 0, z+height), newDoubles("end_tangts", 0, 0, height/5, 0, 0, height/5))
}

func listSurfaceCases() map[string]surfaceCase {
	const quarterTurn, weight = math.Pi / 2, math.Sqrt2 / 2
	newPoint := func(x, y float64) creotest.Value { return newStructure("c_pnts", newDoubles("dum_array", x, y, 0)) }
	rationalArc := newStructure("curve(b_spline)", newIntegers("degree", 2), newDoubles("params", 0, 0, 0, 1, 1, 1),
		newDoubles("weights", 1, weight, 1), newStructure("c_pnts", newPoint(1, 1), newPoint(0, 2*weight), newPoint(-1, 1)))
	ellipse := newStructure("curve(conic)", newIntegers("type", 30), newDoubles("t1", quarterTurn), newDoubles("c1", 3), newDoubles("c2", 2))
	arc := newStructure("curve_1(trf_arc)",
		newDoubles("radius", 2), newDoubles("t1", quarterTurn), newDoubles("x_vec", 1, 0, 0), newDoubles("y_vec", 0, 1, 0))
	line := newStructure("curve(line)", newDoubles("end1", 1, 0, 0), newDoubles("end2", 2, 0, 3))
	torus := newSurface("torus", newDoubles("radius1", 3), newDoubles("radius2", 1))
	fillet := newSurface("fillet_srf", newDoubles("par_v_1", 5),
		newVerticalSpline("pnt_spline", 2, 0, 3), newVerticalSpline("ctr_spline", 0, 0, 3), newVerticalSpline("tan_spline", 0, 1, 0))
	corners := []float64{0, 0, 0, 0, 3, 0, 2, 0, 0, 2, 3, 0}
	bicubic := newSurface("splsrf", newDoubles("u_params", 0, 1), newDoubles("v_params", 0, 1), newDoubles("i_points", corners...),
		newDoubles("end_u_tangts", slices.Repeat([]float64{2, 0, 0}, 4)...), newDoubles("end_v_tangts", slices.Repeat([]float64{0, 3, 0}, 4)...),
		newDoubles("end_uv_deriv", make([]float64, 12)...))
	bilinear := newSurface("b_splsrf",
		newIntegers("degree", 1, 1), newDoubles("u_params", 0, 0, 1, 1), newDoubles("v_params", 0, 0, 1, 1), newDoubles("c_pnts", corners...))
	return map[string]surfaceCase{
		"rotated plane":    {newSurface("plane", newDoubles("local_sys", 0, 0, 1, 1, 0, 0, 0, 1, 0, 7, 0, 0)), 2, [3]float64{7, 2, 1}},
		"cylinder":         {cylinder, math.Pi, [3]float64{2, 2, 1}},
		"cone":             {newSurface("cone", newDoubles("half_angle", math.Atan(2))), quarterTurn, [3]float64{2, 2, 1}},
		"torus":            {torus, quarterTurn, [3]float64{4, 4, math.Sin(1)}},
		"revolved line":    {newSurface("srf_rev", line), quarterTurn, [3]float64{2, 2, 3}},
		"extruded ellipse": {newSurface("tab_cyl", ellipse), 1, [3]float64{3, 2, 1}},
		"extruded NURBS":   {newSurface("tab_cyl", rationalArc), 1, [3]float64{1, math.Sqrt2, 1}},
		"ruled":            {newSurface("ruled_srf", arc, newStructure("curve_2(point)", newDoubles("pnt", 0, 0, 3))), 1, [3]float64{2, 2, 3}},
		"fillet":           {fillet, quarterTurn, [3]float64{2, 2, 3}},
		"bicubic spline":   {bicubic, 0.5, [3]float64{1, 3, 0}},
		"B-spline":         {bilinear, 0.5, [3]float64{1, 3, 0}},
	}
}

func triangulateSection(t *testing.T, section []byte) []geometry.Face {
	t.Helper()
	root, _ := psb.Parse(section) // A fuzzed section is used as far as it is readable.
	faces, err := geometry.TriangulateFaces(t.Context(), root.Find("active_geom"))
	require.NoError(t, err)
	return faces
}

func calculateBounds(face geometry.Face) geom.Box {
	bounds := geom.NewEmptyBox()
	for _, index := range face.Primitive.Indices {
		bounds = bounds.Extend(face.Primitive.Positions[index])
	}
	return bounds
}

func TestTriangulateFacesEvaluatesEverySurfaceKind(t *testing.T) {
	for name, testCase := range listSurfaceCases() {
		t.Run(name, func(t *testing.T) {
			face := triangulateSection(t, testCase.encode(8))[0]
			require.NoError(t, face.Err)
			actual := calculateBounds(face).Max
			require.InDeltaSlice(t, testCase.expectedMax[:], []float64{actual.X, actual.Y, actual.Z}, 1e-9)
		})
	}
}

func TestTriangulateFacesRestoresTheOmittedHalfOfACylinder(t *testing.T) {
	var table creotest.Table
	table.AddPatch(creotest.Patch{ID: 1, Surface: cylinder, MaxU: math.Pi, MaxV: 1}, 8)
	table.AddPatch(creotest.Patch{ID: 2, MinU: math.Pi, MaxU: 2 * math.Pi, MaxV: 1, NeighbourID: 1}, 8)
	table.Faces = table.Faces[:1]

	faces := triangulateSection(t, table.Encode())
	require.Len(t, faces, 2)
	require.InDelta(t, -2, calculateBounds(faces[1]).Min.Y, 1e-9)
}

func TestTriangulateFacesDecimatesDenseEdges(t *testing.T) {
	face := triangulateSection(t, listSurfaceCases()["cylinder"].encode(1000))[0]
	require.Less(t, len(face.Primitive.Positions), 200)
	require.InDelta(t, 2, calculateBounds(face).Max.Y, 0.005)
}

func TestTriangulateFacesReportsAnOpenContour(t *testing.T) {
	var table creotest.Table
	table.AddPatch(creotest.Patch{ID: 1, Surface: cylinder, MaxU: 1, MaxV: 1}, 1)
	table.Edges = table.Edges[:3]
	require.ErrorContains(t, triangulateSection(t, table.Encode())[0].Err, "is open")
}

func FuzzTriangulateFaces(f *testing.F) {
	for _, testCase := range listSurfaceCases() {
		f.Add(testCase.encode(1))
	}
	f.Fuzz(func(t *testing.T, section []byte) {
		for _, face := range triangulateSection(t, section) {
			calculateBounds(face)
		}
	})
}
