package surface

import (
	"errors"
	"fmt"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/polygon"
	"cutaway/server/internal/scene"
)

// Vertex is a point of a face. Its position is given, not evaluated, so that the two faces at an edge can share
// positions exactly and the body stays closed.
type Vertex struct {
	UV       UV
	Position geom.Vec3
}

// Face is a trimmed surface.
type Face struct {
	Surface Surface
	// Loops are closed polylines that do not jump across a seam of the surface. They may have any order and winding:
	// a loop inside another is a hole, and a loop inside a hole is an island.
	Loops [][]Vertex
	// Reversed makes the back of the surface the outside of the face.
	Reversed bool
}

// ErrNoArea is the error for a face whose loops enclose nothing.
var ErrNoArea = errors.New("face loops enclose no area")

// Triangulate returns the triangles of face, with normals. It keeps the boundary as it is given, and adds interior
// points until a curved face follows its surface about as closely as its boundary does.
func Triangulate(face Face) (scene.Primitive, error) {
	vertices := slices.Concat(face.Loops...)
	for index, vertex := range vertices {
		if !vertex.Position.IsFinite() || !geom.NewVec3(vertex.UV.U, vertex.UV.V, 0).IsFinite() {
			return scene.Primitive{}, fmt.Errorf("boundary vertex %d is not finite", index)
		}
	}
	mesh := newFaceMesh(face.Surface, vertices)
	rings := make([]ring, len(face.Loops))
	firstIndex := 0
	for index, loop := range face.Loops {
		rings[index] = newRing(mesh.points[firstIndex:firstIndex+len(loop)], firstIndex)
		firstIndex += len(loop)
	}
	if mesh.corners = triangulateRings(rings); len(mesh.corners) == 0 {
		return scene.Primitive{}, ErrNoArea
	}
	if !mesh.isPlanar {
		mesh.refine()
	}
	return mesh.buildPrimitive(face.Reversed), nil
}

// faceMesh is a triangulation in parameter space. Half-edge i runs from corner i to the next corner of its triangle.
type faceMesh struct {
	surface  Surface
	isPlanar bool
	// center and scale map UV to points, in which equally long edges deviate about equally from the surface.
	center, scale UV

	vertices []Vertex
	points   []polygon.Point
	normals  []geom.Vec3

	// corners holds three vertex indices per triangle.
	corners []int
	// twins holds the opposite of each half-edge, or noTwin on the boundary.
	twins     []int
	flipCount int
}

// normalInset moves the point at which a normal is taken towards the middle of the face, away from a pole.
const normalInset = 1e-4

func newFaceMesh(surface Surface, vertices []Vertex) *faceMesh {
	_, isPlanar := surface.(Plane)
	mesh := &faceMesh{surface: surface, isPlanar: isPlanar, scale: UV{1, 1}}
	for index, vertex := range vertices {
		mesh.center = mesh.center.Lerp(vertex.UV, 1/float64(index+1))
	}
	if !isPlanar {
		mesh.scale = calculateScale(surface, vertices, mesh.center)
	}
	for _, vertex := range vertices {
		mesh.addVertex(vertex)
	}
	return mesh
}

func (m *faceMesh) addVertex(vertex Vertex) int {
	m.vertices = append(m.vertices, vertex)
	m.points = append(m.points, polygon.Point{X: (vertex.UV.U - m.center.U) * m.scale.U, Y: (vertex.UV.V - m.center.V) * m.scale.V})
	if m.isPlanar && len(m.normals) > 0 {
		m.normals = append(m.normals, m.normals[0])
	} else {
		m.normals = append(m.normals, CalculateNormal(m.surface, vertex.UV.Lerp(m.center, normalInset)))
	}
	return len(m.vertices) - 1
}

func (m *faceMesh) buildPrimitive(reversed bool) scene.Primitive {
	primitive := scene.Primitive{Positions: make([]geom.Vec3, len(m.vertices)), Normals: m.normals, Indices: make([]uint32, len(m.corners))}
	for index, vertex := range m.vertices {
		primitive.Positions[index] = vertex.Position
	}
	for index, corner := range m.corners {
		primitive.Indices[index] = uint32(corner)
	}
	if reversed {
		slices.Reverse(primitive.Indices)
		for index, normal := range primitive.Normals {
			primitive.Normals[index] = normal.Scale(-1)
		}
	}
	return primitive
}
