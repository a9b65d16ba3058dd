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

	straightEdgeType = 1
	// inactiveBoundaryType marks a face of a feature's tool that is not part of the result.
	inactiveBoundaryType = -1
)

// Face is the result for one face.
type Face struct {
	ID int
	// StoredID is the face whose record describes this one. It differs from ID for a face that the table omits.
	StoredID  int
	Primitive scene.Primitive
	Err       error
}

type face struct {
	Face
	stored  *psb.Node
	surface surface.Surface
	// firstEdgeIDs holds one edge of each loop.
	firstEdgeIDs []int
	loops        [][]edgeUse
}

// TriangulateFaces returns the faces in the geometry table of a part.
func TriangulateFaces(ctx context.Context, table *psb.Node) ([]Face, error) {
	var faces []*face
	facesByID := map[int]*face{}
	for _, stored := range table.Find("srf_array").Children() {
		current := readFace(stored)
		if facesByID[stored.GetInt("geom_id")] = current; current != nil {
			faces = append(faces, current)
		}
	}
	faces = append(faces, addOmittedFaces(table, facesByID)...)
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

// readFace returns nil for a construction surface, such as a datum plane.
func readFace(stored *psb.Node) *face {
	id := stored.GetInt("geom_id")
	result := &face{Face: Face{ID: id, StoredID: id}, stored: stored}
	for _, contour := range stored.Children() {
		if firstEdge := contour.Find("frst_cntr_crv_hdr_ptr"); firstEdge != nil {
			result.firstEdgeIDs = append(result.firstEdgeIDs, firstEdge.GetInt())
		}
	}
	if len(result.firstEdgeIDs) == 0 || stored.GetInt("boundary_type") == inactiveBoundaryType {
		return nil
	}
	result.surface, result.Err = readSurface(stored.Find("srf_prim_ptr"))
	return result
}

// addOmittedFaces adds and returns the faces that only edges name. Creo splits a cylinder in two halves, and may store
// only one. The other has the same surface, and meets it at straight edges.
func addOmittedFaces(table *psb.Node, facesByID map[int]*face) []*face {
	var added []*face
	for _, stored := range table.Find("crv_array").Children() {
		ids := [2]int{stored.GetInt("crv_hdr_geom_ptr[0]"), stored.GetInt("crv_hdr_geom_ptr[1]")}
		for index, id := range ids {
			_, isKnown := facesByID[id]
			sibling := facesByID[ids[1-index]]
			if id <= 0 || isKnown || sibling == nil || stored.GetInt("type") != straightEdgeType {
				continue
			}
			half := *sibling
			half.ID, half.firstEdgeIDs = id, []int{stored.GetInt("crv_id")}
			if _, isRevolved := half.surface.(surface.Revolved); !isRevolved {
				half.Err = fmt.Errorf("face %d has no stored surface", id)
			}
			added, facesByID[id] = append(added, &half), &half
		}
	}
	return added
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
	if len(corners) != 2 || f.ID != f.StoredID {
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
