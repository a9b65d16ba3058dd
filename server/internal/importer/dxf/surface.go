package dxf

import (
	"slices"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// surface is the polygons of a 3DFACE, a MESH, or a POLYLINE that is a mesh.
type surface struct {
	positions []geom.Vec3
	faces     []face
}

type face struct {
	// indices are in the range of the surface's positions.
	indices []int
	// hiddenEdges has bit i set if the edge that starts at corner i is not drawn.
	hiddenEdges int
	// colorIndex is 0 unless the face has a colour of its own.
	colorIndex int
}

// addFace ignores a face that refers to a missing position.
func (s *surface) addFace(added face) {
	if len(added.indices) > 1 && slices.Min(added.indices) >= 0 && slices.Max(added.indices) < len(s.positions) {
		s.faces = append(s.faces, added)
	}
}

func (d *document) readSurface(source *entity, tags record) surface {
	switch {
	case source.kind == "3DFACE":
		corners := []geom.Vec3{tags.getVector(10), tags.getVector(11), tags.getVector(12), tags.getVector(13)}
		hiddenEdges := tags.getInt(70)
		if !tags.has(13) || corners[3] == corners[2] {
			corners, hiddenEdges = corners[:3], hiddenEdges&3|hiddenEdges&8>>1
		}
		return surface{corners, []face{{indices: []int{0, 1, 2, 3}[:len(corners)], hiddenEdges: hiddenEdges}}}
	case source.kind == "MESH":
		tags = tags.sliceFromText("AcDbSubDMesh")
		faceList := listValues(tags.sliceFrom(93).sliceBefore(94), 90, record.getInt)
		return newListedSurface(listValues(tags.sliceBefore(93), 10, record.getVector), faceList)
	case tags.hasFlag(70, polyfaceFlag):
		return readPolyface(d.listVertexTags(source))
	default:
		var positions []geom.Vec3
		for _, vertex := range d.listVertexTags(source) {
			positions = append(positions, vertex.getVector(10))
		}
		columnCount := tags.getInt(72)
		if isSmoothed := tags.getInt(73)*tags.getInt(74) == len(positions); isSmoothed {
			columnCount = tags.getInt(74)
		}
		return newGridSurface(positions, columnCount, tags.hasFlag(70, closedFlag), tags.hasFlag(70, closedColumnFlag))
	}
}

// readPolyface reads vertices that are positions, followed by vertices that are faces. A face counts positions from 1,
// and negates the number where a hidden edge starts.
func readPolyface(vertices []record) surface {
	const positionFlag = 64
	var mesh surface
	for _, vertex := range vertices {
		if vertex.hasFlag(70, positionFlag) {
			mesh.positions = append(mesh.positions, vertex.getVector(10))
			continue
		}
		added := face{colorIndex: vertex.getInt(62) % colorByLayer}
		for corner := 0; corner < 4 && vertex.getInt(71+corner) != 0; corner++ {
			number := vertex.getInt(71 + corner)
			if added.indices = append(added.indices, max(number, -number)-1); number < 0 {
				added.hiddenEdges |= 1 << corner
			}
		}
		mesh.addFace(added)
	}
	return mesh
}

// newListedSurface reads faceList, in which each face is its corner count followed by its indices.
func newListedSurface(positions []geom.Vec3, faceList []int) surface {
	mesh := surface{positions: positions}
	for len(faceList) > 0 {
		// A negative count marks a hole.
		cornerCount := min(max(faceList[0], -faceList[0], 0), len(faceList)-1)
		mesh.addFace(face{indices: faceList[1 : 1+cornerCount]})
		faceList = faceList[1+cornerCount:]
	}
	return mesh
}

// newGridSurface joins positions, which are given row by row, with quadrilaterals.
func newGridSurface(positions []geom.Vec3, columnCount int, wrapsRows, wrapsColumns bool) surface {
	mesh := surface{positions: positions}
	rowCount := len(positions) / max(columnCount, 1)
	for row := range rowCount {
		for column := range columnCount {
			nextRow, nextColumn := (row+1)%rowCount, (column+1)%columnCount
			if (nextRow > 0 || wrapsRows) && (nextColumn > 0 || wrapsColumns) {
				start, nextStart := row*columnCount, nextRow*columnCount
				mesh.addFace(face{indices: []int{start + column, nextStart + column, nextStart + nextColumn, start + nextColumn}})
			}
		}
	}
	return mesh
}

func (p *pen) drawSurfaceEdges(mesh surface) {
	points, path, isDrawn := p.projectPoints(mesh.positions), &drawing.Path{}, map[[2]int]bool{}
	for _, current := range mesh.faces {
		for corner, start := range current.indices {
			end := current.indices[(corner+1)%len(current.indices)]
			if edge := [2]int{min(start, end), max(start, end)}; current.hiddenEdges>>corner&1 == 0 && !isDrawn[edge] {
				isDrawn[edge] = true
				path.MoveTo(points[start])
				path.LineTo(points[end])
			}
		}
	}
	p.strokePath(path, drawing.Identity)
}
