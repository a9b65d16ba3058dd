package rhino

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/step"
	"cutaway/server/internal/scene"
)

// meshBreps gives each node its mesh, and returns a scene that holds only the warnings.
func meshBreps(ctx context.Context, source importer.Source, parsed *document, breps []unmeshedBrep) (*scene.Scene, error) {
	writer := brepWriter{Writer: step.NewWriter(), scale: float64(cmp.Or(unitsByName[parsed.Unit], scene.Millimetre))}
	contextID := writer.AddMillimetreContext(parsed.Tolerance * writer.scale)
	for _, current := range breps {
		writer.AddProduct("", writer.AddEntity("SHAPE_REPRESENTATION('',(#%d),#%d)", writer.addBrep(current.brep), contextID))
	}
	session := step.NewSession(source)
	products, err := session.AddText(ctx, source.File, writer.Finish())
	if err != nil {
		return nil, err
	}
	for index, product := range products {
		node := breps[index].node
		node.Children, node.Transform, node.SingleComponent = product.Children, new(geom.NewUniformScale(1/writer.scale)), true
	}
	return session.Finish(ctx, nil)
}

// brepWriter writes boundary representations as STEP entities. Its methods return entity IDs.
type brepWriter struct {
	*step.Writer
	// scale converts coordinates to millimetres.
	scale float64
}

func (w brepWriter) addBrep(source *brep) int {
	vertexIDs := map[int]int{}
	for index, vertex := range source.Vertices {
		vertexIDs[index] = w.AddEntity("VERTEX_POINT('',%s)", w.addPoint(controlPoint{vertex[0], vertex[1], vertex[2], 1}))
	}
	edgeIDs := map[int]int{}
	addTrim := func(use trim) string {
		if edgeIDs[use.EdgeIndex] == 0 {
			startID, endID := vertexIDs[use.StartVertexIndex], vertexIDs[use.EndVertexIndex]
			if use.IsReversed {
				startID, endID = endID, startID
			}
			edgeIDs[use.EdgeIndex] = w.AddEntity("EDGE_CURVE('',#%d,#%d,#%d,.T.)", startID, endID, w.addCurve(source.Edges[use.EdgeIndex]))
		}
		return formatReference(w.AddEntity("ORIENTED_EDGE('',*,*,#%d,%s)", edgeIDs[use.EdgeIndex], formatBoolean(!use.IsReversed)))
	}
	faces := formatList(source.Faces, func(current face) string {
		// Rhino's loops turn about the surface normal, and STEP's about the face normal.
		sameSense := formatBoolean(!current.IsReversed)
		bounds := formatList(current.Loops, func(loop []trim) string {
			loop = slices.DeleteFunc(loop, func(use trim) bool { return use.EdgeIndex < 0 || use.EdgeIndex >= len(source.Edges) })
			return formatReference(w.AddEntity("FACE_BOUND('',#%d,%s)", w.AddEntity("EDGE_LOOP('',%s)", formatList(loop, addTrim)), sameSense))
		})
		return formatReference(w.AddEntity("ADVANCED_FACE('',%s,#%d,%s)", bounds, w.addSurface(current), sameSense))
	})
	return w.AddEntity("SHELL_BASED_SURFACE_MODEL('',(#%d))", w.AddEntity("OPEN_SHELL('',%s)", faces))
}

func (w brepWriter) addCurve(curve edge) int {
	return w.AddEntity("(BOUNDED_CURVE()B_SPLINE_CURVE(%d,%s,.UNSPECIFIED.,.F.,.F.)B_SPLINE_CURVE_WITH_KNOTS(%s,%s,.UNSPECIFIED.)"+
		"CURVE()GEOMETRIC_REPRESENTATION_ITEM()RATIONAL_B_SPLINE_CURVE(%s)REPRESENTATION_ITEM(''))",
		curve.Degree, formatList(curve.Points, w.addPoint), formatMultiplicities(curve.Knots), formatDistinctKnots(curve.Knots),
		formatWeights(curve.Points))
}

func (w brepWriter) addSurface(surface face) int {
	points := formatList(surface.Points, func(row []controlPoint) string { return formatList(row, w.addPoint) })
	return w.AddEntity("(BOUNDED_SURFACE()B_SPLINE_SURFACE(%d,%d,%s,.UNSPECIFIED.,.F.,.F.,.F.)"+
		"B_SPLINE_SURFACE_WITH_KNOTS(%s,%s,%s,%s,.UNSPECIFIED.)GEOMETRIC_REPRESENTATION_ITEM()"+
		"RATIONAL_B_SPLINE_SURFACE(%s)REPRESENTATION_ITEM('')SURFACE())",
		surface.Degrees[0], surface.Degrees[1], points,
		formatMultiplicities(surface.Knots[0]), formatMultiplicities(surface.Knots[1]),
		formatDistinctKnots(surface.Knots[0]), formatDistinctKnots(surface.Knots[1]), formatList(surface.Points, formatWeights))
}

// addPoint returns a reference rather than an ID, for use with formatList.
func (w brepWriter) addPoint(point controlPoint) string {
	position := geom.NewVec3(point[0], point[1], point[2]).Scale(w.scale / point[3]).Array()
	return formatReference(w.AddEntity("CARTESIAN_POINT('',%s)", formatList(position[:], formatReal)))
}

// formatMultiplicities counts equal knots, including the one at each end that Rhino leaves out.
func formatMultiplicities(knots []float64) string {
	counts := []int{1}
	for index := range knots {
		if index > 0 && knots[index] != knots[index-1] {
			counts = append(counts, 0)
		}
		counts[len(counts)-1]++
	}
	counts[len(counts)-1]++
	return formatList(counts, strconv.Itoa)
}

func formatDistinctKnots(knots []float64) string {
	return formatList(slices.Compact(slices.Clone(knots)), formatReal)
}

func formatWeights(points []controlPoint) string {
	return formatList(points, func(point controlPoint) string { return formatReal(point[3]) })
}

func formatList[T any](items []T, formatItem func(T) string) string {
	texts := make([]string, len(items))
	for index, item := range items {
		texts[index] = formatItem(item)
	}
	return "(" + strings.Join(texts, ",") + ")"
}

func formatReal(value float64) string { return fmt.Sprintf("%.16E", value) }

func formatReference(id int) string { return "#" + strconv.Itoa(id) }

func formatBoolean(value bool) string {
	if value {
		return ".T."
	}
	return ".F."
}
