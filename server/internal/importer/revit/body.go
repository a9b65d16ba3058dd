package revit

import (
	"errors"
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/surface"
)

const (
	// uvDistanceWeight lets parameter distance decide between edge ends that coincide in space.
	uvDistanceWeight = 1e-4
	// minPoleGap is the parameter distance beyond which two edges meet at a pole or an apex, not at a plain corner.
	minPoleGap = 0.01
)

var errBrokenLoop = errors.New("edge loop does not close")

// bodyFace is a face of a boundary representation.
type bodyFace struct {
	value   store.Value
	surface surface.Surface
	loops   [][]coedge
	err     error
}

// edge is a polyline with parameters on each of its two faces. The file stores no positions.
type edge struct {
	uvsBySide [2][]surface.UV
	positions []geom.Vec3
	ends      [2]*surface.Corner
}

// coedge is the use of an edge by one face.
type coedge struct {
	vertices   []surface.Vertex
	start, end *surface.Corner
}

func (c *coedge) reverse() {
	slices.Reverse(c.vertices)
	c.start, c.end = c.end, c.start
}

func (c *coedge) getFirstVertex() surface.Vertex { return c.vertices[0] }
func (c *coedge) getLastVertex() surface.Vertex  { return c.vertices[len(c.vertices)-1] }

// bodyReader gives the faces of one body the same positions along their shared edges, so that the mesh is closed.
type bodyReader struct {
	edges map[store.Value]*edge
	// visited holds the loops and edge sides already used, which ends a cycle in a corrupt file.
	visited map[edgeSide]bool
}

type edgeSide struct {
	edge store.Value
	side int
}

// readBodyFaces reads the class Geometry.
func readBodyFaces(body store.Value) []bodyFace {
	reader := bodyReader{edges: map[store.Value]*edge{}, visited: map[edgeSide]bool{}}
	var faces []bodyFace
	for _, value := range body.Get("m_pFaces").Items {
		if !isFaceVisible(value) {
			continue
		}
		face := bodyFace{value: value}
		if face.surface, face.err = readSurface(value.Get("m_pSurf"), body); face.err == nil {
			face.loops, face.err = reader.readLoops(face)
		}
		faces = append(faces, face)
	}
	return faces
}

func (r bodyReader) readLoops(face bodyFace) ([][]coedge, error) {
	var loops [][]coedge
	for loop := face.value.Get("m_pFirstLoop"); !loop.IsNull(); loop = loop.Get("m_nextLoop") {
		var coedges []coedge
		for previous, current := loop, loop.Get("m_next"); current != loop; {
			use := edgeSide{current, findSide(current, face.value, previous)}
			if current.IsNull() || r.visited[use] {
				return nil, errBrokenLoop
			}
			r.visited[use] = true
			coedges = append(coedges, r.readCoedge(use, face.surface))
			previous, current = current, current.Get("m_next").GetItem(use.side)
		}
		if len(coedges) == 0 {
			return nil, errBrokenLoop
		}
		chainCoedges(coedges)
		loops = append(loops, coedges)
	}
	return loops, nil
}

// findSide returns the side of an edge that follows previous in a loop of face. A seam has the face on both sides.
func findSide(edgeValue, face, previous store.Value) int {
	faces := edgeValue.Get("m_pFace")
	if faces.GetItem(1) == face && (faces.GetItem(0) != face || edgeValue.Get("m_prev").GetItem(1) == previous) {
		return 1
	}
	return 0
}

func (r bodyReader) readCoedge(use edgeSide, carrier surface.Surface) coedge {
	shared := r.edges[use.edge]
	if shared == nil {
		shared = readEdge(use, carrier)
		r.edges[use.edge] = shared
	}
	vertices := make([]surface.Vertex, len(shared.positions))
	for index, position := range shared.positions {
		vertices[index] = surface.Vertex{UV: shared.uvsBySide[use.side][index], Position: position}
	}
	return coedge{vertices: vertices, start: shared.ends[0], end: shared.ends[1]}
}

func readEdge(use edgeSide, carrier surface.Surface) *edge {
	result := &edge{}
	addPoint := func(point store.Value) {
		for side := range result.uvsBySide {
			uv := point.Get("uv").GetItem(side)
			result.uvsBySide[side] = append(result.uvsBySide[side], surface.UV{U: uv.GetItem(0).Float(), V: uv.GetItem(1).Float()})
		}
		result.positions = append(result.positions, carrier.Evaluate(result.uvsBySide[use.side][len(result.positions)]))
	}
	endPoints := use.edge.Get("m_firstAndLastEdgePnts")
	addPoint(endPoints.GetItem(0))
	for _, point := range use.edge.Get("m_interiorEdgePnts").Items {
		addPoint(point)
	}
	addPoint(endPoints.GetItem(1))
	result.ends = surface.NewCorners(result.positions)
	return result
}

// chainCoedges turns each coedge to start where the previous one ends, and merges the corners there.
func chainCoedges(loop []coedge) {
	first, second := &loop[0], &loop[1%len(loop)]
	measureGap := func(vertex surface.Vertex) float64 {
		return min(measureDistance(vertex, second.getFirstVertex()), measureDistance(vertex, second.getLastVertex()))
	}
	if measureGap(first.getFirstVertex()) < measureGap(first.getLastVertex()) {
		first.reverse()
	}
	for index := range loop {
		joint, next := loop[index].getLastVertex(), &loop[(index+1)%len(loop)]
		if next != first && measureDistance(joint, next.getLastVertex()) < measureDistance(joint, next.getFirstVertex()) {
			next.reverse()
		}
		loop[index].end.Join(next.start)
	}
}

func measureDistance(from, to surface.Vertex) float64 {
	return to.Position.Sub(from.Position).Length() + uvDistanceWeight*measureUVDistance(from, to)
}

func measureUVDistance(from, to surface.Vertex) float64 {
	return math.Hypot(to.UV.U-from.UV.U, to.UV.V-from.UV.V)
}

const faceReversedFlag = 0x2

func (f bodyFace) triangulate() (scene.Primitive, error) {
	if f.err != nil {
		return scene.Primitive{}, f.err
	}
	flags := f.value.Get("m_faceFlags_v9").Int() | f.value.Get("m_faceFlags").Int() // Renamed in Revit 2014.
	trimmed := surface.Face{Surface: f.surface, Reversed: f.value.Get("m_pSurf", "m_orientFlag").Bool() == (flags&faceReversedFlag != 0)}
	for _, loop := range f.loops {
		var vertices []surface.Vertex
		for index, use := range loop {
			vertices = append(vertices, surface.Vertex{UV: use.getFirstVertex().UV, Position: use.start.Position()})
			vertices = append(vertices, use.vertices[1:len(use.vertices)-1]...)
			if last := use.getLastVertex(); measureUVDistance(last, loop[(index+1)%len(loop)].getFirstVertex()) > minPoleGap {
				vertices = append(vertices, surface.Vertex{UV: last.UV, Position: use.end.Position()})
			}
		}
		trimmed.Loops = append(trimmed.Loops, vertices)
	}
	return surface.Triangulate(trimmed)
}
