// Package geometry triangulates the faces of a Creo part.
//
// Every edge stores a polyline in the parameters of both its faces, so the faces need no curve intersection, and meet
// without gaps.
package geometry

import (
	"context"
	"fmt"
	"math"
	"runtime"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/surface"
)

const (
	// minParameterGap is the share of a face's parameter range from which two consecutive edges are taken to end at
	// different parameters, as they do at a pole.
	minParameterGap = 1e-2
	// maxOutlineExcess is how far a face may leave its stored bounding box, as a share of the box's diagonal.
	maxOutlineExcess = 0.25
)

// Face is the result for one face.
type Face struct {
	ID        int
	Primitive scene.Primitive
	Err       error
}

type face struct {
	Face
	stored  *psb.Node
	surface surface.Surface
	loops   [][]edgeUse
}

// TriangulateFaces returns the bounded faces in the geometry table of a part. Datum planes have no boundary.
func TriangulateFaces(ctx context.Context, table *psb.Node) ([]Face, error) {
	var faces []*face
	facesByID := map[int]*face{}
	for _, stored := range table.Find("srf_array").Children() {
		current := &face{Face: Face{ID: stored.GetInt("geom_id")}, stored: stored}
		if len(stored.Find("frst_cntr_ptr").Children()) > 0 {
			current.surface, current.Err = readSurface(stored.Find("srf_prim_ptr"))
			faces, facesByID[current.ID] = append(faces, current), current
		}
	}
	edges := readEdges(table, facesByID)
	for _, current := range faces {
		if current.Err == nil {
			current.Err = current.traceLoops(edges)
		}
	}
	for _, current := range edges {
		current.snapEnds()
	}

	results := make([]Face, len(faces))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, current := range faces {
		group.Go(func() error {
			if current.Err == nil && ctx.Err() == nil {
				current.Primitive, current.Err = current.triangulate()
			}
			results[index] = current.Face
			return ctx.Err()
		})
	}
	return results, group.Wait()
}

func (f *face) triangulate() (scene.Primitive, error) {
	tolerance := surface.UV{}
	if limits := f.stored.GetNumbers("envlp"); len(limits) == 4 {
		tolerance = surface.UV{U: minParameterGap * (limits[2] - limits[0]), V: minParameterGap * (limits[3] - limits[1])}
	}
	trimmed := surface.Face{Surface: f.surface, Reversed: f.stored.GetInt("orient") < 0}
	for _, loop := range f.loops {
		trimmed.Loops = append(trimmed.Loops, listLoopVertices(loop, tolerance))
	}
	primitive, err := surface.Triangulate(trimmed)
	if err != nil {
		return primitive, err
	}
	return primitive, f.checkOutline(primitive.Positions)
}

// checkOutline detects a surface that was evaluated wrongly.
func (f *face) checkOutline(positions []geom.Vec3) error {
	corners := f.stored.GetVectors("outline")
	if len(corners) != 2 {
		return nil
	}
	outline := geom.Box{Min: corners[0], Max: corners[1]}
	bounds := outline
	for _, position := range positions {
		bounds = bounds.Extend(position)
	}
	if size := bounds.Size(); !size.IsFinite() || size.Sub(outline.Size()).Length() > maxOutlineExcess*outline.Size().Length() {
		return fmt.Errorf("bounds %v exceed the stored outline %v", bounds, outline)
	}
	return nil
}

func listLoopVertices(loop []edgeUse, tolerance surface.UV) []surface.Vertex {
	var vertices []surface.Vertex
	previous := loop[len(loop)-1].listVertices()
	for _, use := range loop {
		current := use.listVertices()
		start, end := current[0].UV, previous[len(previous)-1].UV
		previous = current
		if math.Abs(start.U-end.U) <= tolerance.U && math.Abs(start.V-end.V) <= tolerance.V {
			current = current[1:]
		}
		vertices = append(vertices, current...)
	}
	return vertices
}
