package surface

import (
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/polygon"
)

const (
	noTwin = -1

	// minRelativeSag is the finest tolerance, as a share of the diagonal of the face.
	minRelativeSag = 0.001
	// maxNormalAngle is the angle that an interior edge may span, in radians, unless boundary edges span more.
	maxNormalAngle = 35 * math.Pi / 180
	// boundaryMargin lets the diagonals of a cell deviate more than the boundary edges beside them.
	boundaryMargin = 1.5
	// negligibleSagShare is the share of the sag tolerance below which the angle is ignored, as at the apex of a cone.
	negligibleSagShare = 0.05

	// These bound the work per vertex, whatever the surface.
	maxVerticesPerBoundaryVertex = 32
	maxFlipsPerVertex            = 256
)

// tolerance says when an edge is too far from the surface.
type tolerance struct{ sag, minNormalCosine float64 }

func getNextEdge(edge int) int     { return edge - edge%3 + (edge+1)%3 }
func getPreviousEdge(edge int) int { return edge - edge%3 + (edge+2)%3 }

// refine makes the mesh a constrained Delaunay triangulation, and splits its interior edges until they meet the tolerance.
func (m *faceMesh) refine() {
	m.restoreDelaunay(m.linkTwins())
	limit := m.measureBoundary()
	maxVertexCount := maxVerticesPerBoundaryVertex * len(m.vertices)
	for previousCount := 0; previousCount < len(m.vertices); {
		previousCount = len(m.vertices)
		for edge := range len(m.corners) {
			if m.twins[edge] < edge || len(m.vertices) >= maxVertexCount {
				continue
			}
			midpoint, sag, normalCosine := m.measureEdge(edge)
			if sag > limit.sag || (normalCosine < limit.minNormalCosine && sag > negligibleSagShare*limit.sag) {
				m.restoreDelaunay(m.splitEdge(edge, m.addVertex(midpoint)))
			}
		}
	}
}

// linkTwins fills twins and returns one half of each interior edge.
func (m *faceMesh) linkTwins() []int {
	var interiorEdges []int
	m.twins = make([]int, len(m.corners))
	edgesByEnds := make(map[[2]int]int, len(m.corners))
	for edge, start := range m.corners {
		end := m.corners[getNextEdge(edge)]
		m.twins[edge] = noTwin
		if twin, found := edgesByEnds[[2]int{end, start}]; found && m.twins[twin] == noTwin {
			m.linkEdges(edge, twin)
			interiorEdges = append(interiorEdges, edge)
		}
		edgesByEnds[[2]int{start, end}] = edge
	}
	return interiorEdges
}

func (m *faceMesh) linkEdges(edge, twin int) {
	m.twins[edge] = twin
	if twin != noTwin {
		m.twins[twin] = edge
	}
}

// measureBoundary derives the tolerance from the boundary, since a finer interior would only add creases beside it.
func (m *faceMesh) measureBoundary() tolerance {
	bounds := geom.NewEmptyBox()
	maxSag, minCosine := 0.0, 1.0
	for edge, twin := range m.twins {
		if twin != noTwin {
			continue
		}
		start, end := m.vertices[m.corners[edge]].Position, m.vertices[m.corners[getNextEdge(edge)]].Position
		bounds = bounds.Extend(start)
		if _, sag, normalCosine := m.measureEdge(edge); start != end {
			maxSag, minCosine = max(maxSag, sag), min(minCosine, normalCosine)
		}
	}
	angle := min(max(boundaryMargin*math.Acos(max(minCosine, 0)), maxNormalAngle), 2*maxNormalAngle)
	return tolerance{sag: max(boundaryMargin*maxSag, minRelativeSag*bounds.Size().Length()), minNormalCosine: math.Cos(angle)}
}

// measureEdge returns the surface point halfway along edge, its distance from the edge, and the cosine of the angle
// between the normals at the ends.
func (m *faceMesh) measureEdge(edge int) (midpoint Vertex, sag, normalCosine float64) {
	startIndex, endIndex := m.corners[edge], m.corners[getNextEdge(edge)]
	start, end := m.vertices[startIndex], m.vertices[endIndex]
	midpoint.UV = start.UV.Lerp(end.UV, 0.5)
	midpoint.Position = m.surface.Evaluate(midpoint.UV)
	offset := midpoint.Position.Sub(start.Position.Lerp(end.Position, 0.5))
	normalCosine = m.normals[startIndex].Dot(m.normals[endIndex])
	if normalCosine <= 0 {
		return midpoint, offset.Length(), normalCosine
	}
	return midpoint, offset.Cross(end.Position.Sub(start.Position).Normalize()).Length(), normalCosine
}

// splitEdge puts vertex on an interior edge, and returns the outer edges of the four resulting triangles.
func (m *faceMesh) splitEdge(edge, vertex int) []int {
	twin := m.twins[edge]
	edgeRemainder, twinRemainder := m.splitTriangle(edge, vertex), m.splitTriangle(twin, vertex)
	m.linkEdges(edge, twinRemainder)
	m.linkEdges(twin, edgeRemainder)
	return []int{getPreviousEdge(edge), getPreviousEdge(twin), getNextEdge(edgeRemainder), getNextEdge(twinRemainder)}
}

// splitTriangle ends edge at vertex, and returns the remainder of the edge, which belongs to a new triangle.
func (m *faceMesh) splitTriangle(edge, vertex int) int {
	next, remainder := getNextEdge(edge), len(m.corners)
	m.corners = append(m.corners, vertex, m.corners[next], m.corners[getPreviousEdge(edge)])
	m.twins = append(m.twins, noTwin, noTwin, noTwin)
	m.corners[next] = vertex
	m.linkEdges(getNextEdge(remainder), m.twins[next])
	m.linkEdges(getPreviousEdge(remainder), next)
	return remainder
}

// restoreDelaunay flips the pending edges, and those that this affects, until each is locally Delaunay.
func (m *faceMesh) restoreDelaunay(pending []int) {
	for len(pending) > 0 && m.flipCount < maxFlipsPerVertex*len(m.vertices) {
		edge := pending[len(pending)-1]
		pending = pending[:len(pending)-1]
		twin := m.twins[edge]
		if twin == noTwin {
			continue
		}
		edgePrevious, twinPrevious := getPreviousEdge(edge), getPreviousEdge(twin)
		left, right := m.corners[edgePrevious], m.corners[twinPrevious]
		if !needsFlip(m.points[m.corners[edge]], m.points[m.corners[twin]], m.points[left], m.points[right]) {
			continue
		}
		m.corners[edge], m.corners[twin] = right, left
		m.linkEdges(edge, m.twins[twinPrevious])
		m.linkEdges(twin, m.twins[edgePrevious])
		m.linkEdges(edgePrevious, twinPrevious)
		pending = append(pending, edge, getNextEdge(edge), twin, getNextEdge(twin))
		m.flipCount++
	}
}

// needsFlip reports whether the angles at left and right, opposite the edge from start to end, sum to more than 180°.
func needsFlip(start, end, left, right polygon.Point) bool {
	leftSine, leftCosine := calculateCornerAngle(left, start, end)
	rightSine, rightCosine := calculateCornerAngle(right, end, start)
	const margin = 1e-9 // Keeps the diagonal of a rectangle from flipping back and forth.
	exceedsHalfTurn := leftSine*rightCosine+leftCosine*rightSine < -margin || leftCosine+rightCosine < -margin
	return exceedsHalfTurn && calculateSignedArea(left, start, right) > 0 && calculateSignedArea(right, end, left) > 0
}

func calculateCornerAngle(corner, from, to polygon.Point) (sine, cosine float64) {
	sine = 2 * calculateSignedArea(corner, from, to)
	cosine = (from.X-corner.X)*(to.X-corner.X) + (from.Y-corner.Y)*(to.Y-corner.Y)
	length := math.Sqrt(sine*sine + cosine*cosine)
	return sine / length, cosine / length
}
