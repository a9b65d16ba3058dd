package geometry

import (
	"fmt"
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/surface"
)

const (
	// numbersPerEdgePoint counts U and V on the first face, and then on the second.
	numbersPerEdgePoint = 4

	// A part with a fine accuracy stores hundreds of points per arc. They are decimated to these limits.
	minSegmentCount = 12
	maxSegmentAngle = 6 * math.Pi / 180
)

type edge struct {
	sides     [2]edgeSide
	positions []geom.Vec3
	ends      [2]*surface.Corner
}

// edgeSide is an edge as one of its faces sees it.
type edgeSide struct {
	face       *face
	parameters []surface.UV
	isReversed bool
	nextEdgeID int
	isTraced   bool
}

// edgeUse is a step of a loop.
type edgeUse struct {
	*edge
	*edgeSide
}

// readEdges returns the edges that lie on at least one readable surface, keyed by ID.
func readEdges(table *psb.Node, faces map[int]*face) map[int]*edge {
	edges := map[int]*edge{}
	for _, stored := range table.Find("crv_array").Children() {
		points, directions := stored.GetNumbers("crv_pnt_arr"), stored.GetNumbers("crv_pnt_dir")
		if len(points) < 2*numbersPerEdgePoint || len(points)%numbersPerEdgePoint != 0 || len(directions) != 2 {
			continue
		}
		current := &edge{}
		for index, suffix := range []string{"[0]", "[1]"} {
			side := &current.sides[index]
			side.face, side.nextEdgeID = faces[stored.GetInt("crv_hdr_geom_ptr"+suffix)], stored.GetInt("next_crv_hdr_ptr"+suffix)
			side.isReversed = directions[index] < 0
			for point := range slices.Chunk(points, numbersPerEdgePoint) {
				side.parameters = append(side.parameters, surface.UV{U: point[2*index], V: point[2*index+1]})
			}
		}
		if current.evaluatePositions(); len(current.positions) > 0 {
			current.decimatePoints()
			current.ends = surface.NewCorners(current.positions)
			edges[stored.GetInt("crv_id")] = current
		}
	}
	return edges
}

// evaluatePositions prefers a planar face, so that it stays flat.
func (e *edge) evaluatePositions() {
	var chosen edgeSide
	for _, side := range e.sides {
		if side.face == nil || side.face.Err != nil {
			continue
		}
		if _, isPlanar := side.face.surface.(surface.Plane); isPlanar || chosen.face == nil {
			chosen = side
		}
	}
	for _, uv := range chosen.parameters {
		e.positions = append(e.positions, chosen.face.surface.Evaluate(uv))
	}
}

func (e *edge) decimatePoints() {
	last, maxStride := len(e.positions)-1, len(e.positions)/minSegmentCount
	keptIndices, angle := []int{0}, 0.0
	for index := 1; index < last; index++ {
		before, after := e.positions[index].Sub(e.positions[index-1]), e.positions[index+1].Sub(e.positions[index])
		turn := math.Atan2(before.Cross(after).Length(), before.Dot(after))
		if angle += turn; angle+turn > maxSegmentAngle || index-keptIndices[len(keptIndices)-1] >= maxStride {
			keptIndices, angle = append(keptIndices, index), 0
		}
	}
	keptIndices = append(keptIndices, last)
	e.positions = selectElements(e.positions, keptIndices)
	for index := range e.sides {
		e.sides[index].parameters = selectElements(e.sides[index].parameters, keptIndices)
	}
}

func selectElements[T any](elements []T, indices []int) []T {
	selected := make([]T, len(indices))
	for target, source := range indices {
		selected[target] = elements[source]
	}
	return selected
}

func (e *edge) snapEnds() {
	e.positions[0], e.positions[len(e.positions)-1] = e.ends[0].Position(), e.ends[1].Position()
}

// listVertices returns the points of the edge in the direction of the loop.
func (u edgeUse) listVertices() []surface.Vertex {
	vertices := make([]surface.Vertex, len(u.positions))
	for index, position := range u.positions {
		vertices[index] = surface.Vertex{UV: u.parameters[index], Position: position}
	}
	if u.isReversed {
		slices.Reverse(vertices)
	}
	return vertices
}

// getEnd returns the corner and the parameters at which the loop enters the edge, or leaves it.
func (u edgeUse) getEnd(isLeaving bool) (*surface.Corner, surface.UV) {
	if isLeaving == u.isReversed {
		return u.ends[0], u.parameters[0]
	}
	return u.ends[1], u.parameters[len(u.parameters)-1]
}

// traceLoops follows the edges of each contour, and joins the ends that meet.
func (f *face) traceLoops(edges map[int]*edge) error {
	for _, firstEdgeID := range f.firstEdgeIDs {
		var loop []edgeUse
		for edgeID := firstEdgeID; ; {
			use, found := f.selectSide(edges[edgeID], loop)
			if !found {
				if len(loop) == 0 || edgeID != firstEdgeID {
					return fmt.Errorf("contour from edge %d is open at edge %d", firstEdgeID, edgeID)
				}
				break
			}
			use.isTraced = true
			loop, edgeID = append(loop, use), use.nextEdgeID
		}
		for index, use := range loop {
			end, _ := use.getEnd(true)
			start, _ := loop[(index+1)%len(loop)].getEnd(false)
			end.Join(start)
		}
		f.loops = append(f.loops, loop)
	}
	return nil
}

// selectSide returns the untraced side of next that belongs to the face. Both sides of a seam do: then it is the one
// that starts nearer to the end of loop.
func (f *face) selectSide(next *edge, loop []edgeUse) (selected edgeUse, found bool) {
	if next == nil {
		return edgeUse{}, false
	}
	var loopEnd surface.UV
	if len(loop) > 0 {
		_, loopEnd = loop[len(loop)-1].getEnd(true)
	}
	var selectedGap float64
	for index := range next.sides {
		candidate := edgeUse{next, &next.sides[index]}
		_, start := candidate.getEnd(false)
		gap := math.Hypot(start.U-loopEnd.U, start.V-loopEnd.V)
		if candidate.face == f && !candidate.isTraced && (!found || gap < selectedGap) {
			selected, selectedGap, found = candidate, gap, true
		}
	}
	return selected, found
}
