package optimize

import (
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	// weldGridBits sets the welding tolerance: positions in one cell of a 2^21 grid over the mesh become one point.
	weldGridBits = 21
	// maxCoordinate rejects the sentinel values and garbage that would overflow float32 arithmetic.
	maxCoordinate = 1e15
	// reversedNormalCosine is the cosine below which the file's normals contradict its winding. The normals win.
	reversedNormalCosine = -0.5
	// equalNormalCosine is the cosine of 0.8 degrees, about the precision of the packaged normals.
	equalNormalCosine = 0.9999
	// maxVertexSearchLength bounds the search for an equal vertex, at points such as the apex of a cone.
	maxVertexSearchLength = 16

	noIndex = math.MaxUint32
)

// surface is a mesh whose triangles share points. Corner 3t+k is vertex k of triangle t.
type surface struct {
	// points are relative to center.
	points       []geom.Vec3f
	center       geom.Vec3
	cornerPoints []uint32
	// cornerNormals is zero for all corners of a triangle that has no usable normals.
	cornerNormals        []geom.Vec3f
	cornerColors         []scene.Color
	invalidTriangleCount int
}

func (s *surface) getCornerPosition(corner uint32) geom.Vec3 {
	return s.points[s.cornerPoints[corner]].Float64()
}

func getNextCorner(corner uint32) uint32 {
	if corner%3 == 2 {
		return corner - 2
	}
	return corner + 1
}

// calculateAreaVector returns the normal of a triangle scaled by twice its area.
func calculateAreaVector(points []geom.Vec3f, triangle []uint32) geom.Vec3 {
	first := points[triangle[0]].Float64()
	return points[triangle[1]].Float64().Sub(first).Cross(points[triangle[2]].Float64().Sub(first))
}

type welder struct {
	surface
	gridOrigin   geom.Vec3
	cellsPerUnit float64
	pointsByCell map[uint64]uint32
}

// weldMesh joins the primitives of mesh into one surface, without degenerate or invalid triangles.
func weldMesh(mesh *scene.Mesh) *surface {
	bounds := geom.NewEmptyBox()
	for _, primitive := range mesh.Primitives {
		isUsed := make([]bool, len(primitive.Positions))
		for _, vertex := range primitive.Indices {
			isUsed[vertex] = true
		}
		for vertex, position := range primitive.Positions {
			if isUsed[vertex] && isValidPosition(position) {
				bounds = bounds.Extend(position)
			}
		}
	}
	size := bounds.Size()
	cornerCount := 3 * mesh.TriangleCount()
	w := welder{
		surface: surface{
			center:        bounds.Center(),
			cornerPoints:  make([]uint32, 0, cornerCount),
			cornerNormals: make([]geom.Vec3f, 0, cornerCount),
			cornerColors:  make([]scene.Color, 0, cornerCount),
		},
		gridOrigin:   bounds.Min,
		cellsPerUnit: (1<<weldGridBits - 2) / max(size.X, size.Y, size.Z, math.SmallestNonzeroFloat32),
		pointsByCell: make(map[uint64]uint32, cornerCount/6),
	}
	for index := range mesh.Primitives {
		w.addPrimitive(&mesh.Primitives[index])
	}
	return new(w.surface)
}

func isValidPosition(position geom.Vec3) bool {
	return math.Abs(position.X) < maxCoordinate && math.Abs(position.Y) < maxCoordinate &&
		math.Abs(position.Z) < maxCoordinate
}

func (w *welder) addPrimitive(primitive *scene.Primitive) {
	vertexPoints := slices.Repeat([]uint32{noIndex}, len(primitive.Positions))
	for _, vertex := range primitive.Indices {
		if vertexPoints[vertex] == noIndex && isValidPosition(primitive.Positions[vertex]) {
			vertexPoints[vertex] = w.addPoint(primitive.Positions[vertex])
		}
	}
	for triangle := range slices.Chunk(primitive.Indices, 3) {
		points := [3]uint32{vertexPoints[triangle[0]], vertexPoints[triangle[1]], vertexPoints[triangle[2]]}
		if slices.Contains(points[:], noIndex) {
			w.invalidTriangleCount++
		} else if points[0] != points[1] && points[1] != points[2] && points[2] != points[0] {
			w.addTriangle(primitive, triangle, points)
		}
	}
}

func (w *welder) addPoint(position geom.Vec3) uint32 {
	cell := position.Sub(w.gridOrigin).Scale(w.cellsPerUnit)
	key := uint64(cell.X+0.5) | uint64(cell.Y+0.5)<<weldGridBits | uint64(cell.Z+0.5)<<(2*weldGridBits)
	point, found := w.pointsByCell[key]
	if !found {
		point = uint32(len(w.points))
		w.pointsByCell[key] = point
		w.points = append(w.points, position.Sub(w.center).Float32())
	}
	return point
}

func (w *welder) addTriangle(primitive *scene.Primitive, vertices []uint32, points [3]uint32) {
	order := [3]int{0, 1, 2}
	normals, hasNormals := readTriangleNormals(primitive, vertices)
	if hasNormals {
		meanNormal := normals[0].Add(normals[1]).Add(normals[2]).Normalize()
		if calculateAreaVector(w.points, points[:]).Normalize().Dot(meanNormal) < reversedNormalCosine {
			order = [3]int{0, 2, 1}
		}
	}
	for _, corner := range order {
		w.cornerPoints = append(w.cornerPoints, points[corner])
		w.cornerNormals = append(w.cornerNormals, normals[corner].Float32())
		w.cornerColors = append(w.cornerColors, readVertexColor(primitive, vertices[corner]))
	}
}

// readTriangleNormals returns the unit normals of three vertices, or zero vectors and false if any is unusable.
func readTriangleNormals(primitive *scene.Primitive, vertices []uint32) ([3]geom.Vec3, bool) {
	var normals [3]geom.Vec3
	if len(primitive.Normals) == 0 {
		return normals, false
	}
	for corner, vertex := range vertices {
		normals[corner] = primitive.Normals[vertex].Normalize()
		if normals[corner] == (geom.Vec3{}) || !normals[corner].IsFinite() {
			return [3]geom.Vec3{}, false
		}
	}
	return normals, true
}

// mergeCorners builds one vertex for the corners that agree in point, normal and colour.
// Index c of the result is the vertex of corner c.
func mergeCorners(s *surface) *Geometry {
	geometry := &Geometry{
		Positions: make([]geom.Vec3f, 0, len(s.points)),
		Normals:   make([]geom.Vec3f, 0, len(s.points)),
		Colors:    make([]scene.Color, 0, len(s.points)),
		Indices:   make([]uint32, len(s.cornerPoints)),
	}
	// The vertices of each point form a linked list, newest first.
	lastVertices := slices.Repeat([]uint32{noIndex}, len(s.points))
	previousVertices := make([]uint32, 0, len(s.points))
	findVertex := func(point uint32, normal geom.Vec3, color scene.Color) uint32 {
		vertex := lastVertices[point]
		for step := 0; vertex != noIndex && step < maxVertexSearchLength; step++ {
			if geometry.Colors[vertex] == color && geometry.Normals[vertex].Float64().Dot(normal) > equalNormalCosine {
				return vertex
			}
			vertex = previousVertices[vertex]
		}
		return noIndex
	}
	for corner, point := range s.cornerPoints {
		vertex := findVertex(point, s.cornerNormals[corner].Float64(), s.cornerColors[corner])
		if vertex == noIndex {
			vertex = uint32(len(geometry.Positions))
			geometry.Positions = append(geometry.Positions, s.points[point])
			geometry.Normals = append(geometry.Normals, s.cornerNormals[corner])
			geometry.Colors = append(geometry.Colors, s.cornerColors[corner])
			previousVertices = append(previousVertices, lastVertices[point])
			lastVertices[point] = vertex
		}
		geometry.Indices[corner] = vertex
	}
	return geometry
}
