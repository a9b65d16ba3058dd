package vrml

import (
	"cmp"
	"iter"
	"slices"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/faceset"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// faceSet is an IndexedFaceSet, to which the other geometry nodes are reduced.
type faceSet struct {
	points []geom.Vec3
	// pointIndices lists the faces, each ended by -1.
	pointIndices []float64
	isClockwise  bool

	palette          []scene.Color
	isColorPerVertex bool
	// colorIndices selects from palette. Without it, the point index or the face number does.
	colorIndices []float64
}

func (f *faceSet) addFace(pointIndices ...int) {
	for _, index := range pointIndices {
		f.pointIndices = append(f.pointIndices, float64(index))
	}
	f.pointIndices = append(f.pointIndices, -1)
}

// addGrid adds the quadrilaterals between rows of points.
func (f *faceSet) addGrid(rowCount, columnCount int) {
	for row := range rowCount - 1 {
		for column := range columnCount - 1 {
			first := row*columnCount + column
			f.addFace(first, first+1, first+columnCount+1, first+columnCount)
		}
	}
}

// getColor returns the colour of a corner. offset is the corner's position in pointIndices.
func (f *faceSet) getColor(faceIndex, offset int) scene.Color {
	position, index := faceIndex, faceIndex
	if f.isColorPerVertex {
		position, index = offset, int(f.pointIndices[offset])
	}
	if position < len(f.colorIndices) {
		index = int(f.colorIndices[position])
	}
	return f.palette[min(max(index, 0), len(f.palette)-1)]
}

func (b *builder) triangulate(faces faceSet) *scene.Mesh {
	mesh := faceset.Builder{Positions: faces.points}
	var colors []scene.Color
	faceIndex := 0
	for firstOffset, face := range splitFaces(faces.pointIndices) {
		colors = colors[:0]
		for corner := 0; corner < len(face) && len(faces.palette) > 0; corner++ {
			colors = append(colors, faces.getColor(faceIndex, firstOffset+corner))
		}
		if faces.isClockwise {
			slices.Reverse(face)
			slices.Reverse(colors)
		}
		if mesh.AddFace(face, colors...) != nil {
			b.result.Warnings.Add(warning.GeometrySkipped, "Left out faces that refer to missing points.")
		}
		faceIndex++
	}
	return mesh.Build()
}

// splitFaces yields the offset and the indices of each run that a negative number ends. It reuses the yielded slice.
func splitFaces(indices []float64) iter.Seq2[int, []int] {
	return func(yield func(int, []int) bool) {
		var face []int
		for offset := 0; offset <= len(indices); offset++ {
			if offset < len(indices) && indices[offset] >= 0 {
				face = append(face, int(indices[offset]))
				continue
			}
			if len(face) > 0 && !yield(offset-len(face), face) {
				return
			}
			face = face[:0]
		}
	}
}

func (b *builder) buildGeometry(node *Node) *scene.Mesh {
	if _, built := b.meshes[node]; !built && node != nil {
		faces := b.reduceGeometry(node)
		if !node.isEnabled("ccw") {
			faces.isClockwise = !faces.isClockwise
		}
		faces.palette, faces.isColorPerVertex = readPalette(node.getChild("color")), node.isEnabled("colorPerVertex")
		faces.colorIndices = node.getField("colorIndex").Numbers
		b.meshes[node] = b.triangulate(faces)
	}
	return b.meshes[node]
}

func (b *builder) reduceGeometry(node *Node) faceSet {
	switch node.Type {
	case "IndexedFaceSet":
		return faceSet{points: b.getPoints(node.getChild("coord")), pointIndices: node.getField("coordIndex").Numbers}
	case "IndexedTriangleSet", "IndexedQuadSet", "IndexedTriangleFanSet", "IndexedTriangleStripSet",
		"TriangleSet", "QuadSet", "TriangleFanSet", "TriangleStripSet":
		return reduceTriangleSet(node, b.getPoints(node.getChild("coord")))
	case "Box":
		return buildBox(node.getVector("size", unitScale.Scale(2)))
	case "Sphere":
		return buildSphere(node.getNumber("radius", 1))
	case "Cylinder", "Cone":
		return buildCylinder(node, node.isEnabled("bottom"), node.isEnabled("side"), node.isEnabled("top"))
	case "Extrusion":
		faces, err := buildExtrusion(node)
		b.err = cmp.Or(b.err, err)
		return faces
	case "ElevationGrid":
		return buildElevationGrid(node)
	case "IndexedLineSet", "LineSet", "PointSet":
		b.result.Warnings.Add(warning.GeometrySkipped, "Points and lines are not shown.")
	default:
		b.result.Warnings.Add(warning.EntityUnsupported, "%.60s shapes are not shown.", node.Type)
	}
	return faceSet{}
}

func (b *builder) getPoints(coordinateNode *Node) []geom.Vec3 {
	if _, found := b.points[coordinateNode]; !found {
		b.points[coordinateNode] = coordinateNode.listVectors("point")
	}
	return b.points[coordinateNode]
}

// reduceTriangleSet handles the triangle, quadrilateral, fan and strip sets of X3D.
func reduceTriangleSet(node *Node, points []geom.Vec3) faceSet {
	runs := faceSet{pointIndices: node.getField("index").Numbers}
	if !strings.HasPrefix(node.Type, "Indexed") {
		runs.pointIndices = nil
		remaining := listRange(0, len(points))
		for _, count := range slices.Concat(node.getField("stripCount").Numbers, node.getField("fanCount").Numbers) {
			length := min(max(int(count), 0), len(remaining))
			runs.addFace(remaining[:length]...)
			remaining = remaining[length:]
		}
		if len(runs.pointIndices) == 0 {
			runs.addFace(remaining...)
		}
	}
	faces := faceSet{points: points}
	kind := strings.TrimPrefix(node.Type, "Indexed")
	for _, run := range splitFaces(runs.pointIndices) {
		for last := 2; last < len(run); last++ {
			switch {
			case kind == "TriangleFanSet":
				faces.addFace(run[0], run[last-1], run[last])
			case kind == "TriangleStripSet":
				faces.addFace(run[last-2+last%2], run[last-1-last%2], run[last])
			case kind == "TriangleSet" && last%3 == 2:
				faces.addFace(run[last-2 : last+1]...)
			case kind == "QuadSet" && last%4 == 3:
				faces.addFace(run[last-3 : last+1]...)
			}
		}
	}
	return faces
}

func readPalette(colorNode *Node) []scene.Color {
	channelCount := 3
	if colorNode != nil && colorNode.Type == "ColorRGBA" {
		channelCount = 4
	}
	var palette []scene.Color
	for entry := range slices.Chunk(colorNode.getField("color").Numbers, channelCount) {
		channels := [4]float64{3: 1}
		copy(channels[:], entry)
		palette = append(palette, scene.NewColor(channels[0], channels[1], channels[2], channels[3]))
	}
	return palette
}

// listRange returns count consecutive integers from first.
func listRange(first, count int) []int {
	values := make([]int, count)
	for offset := range values {
		values[offset] = first + offset
	}
	return values
}
