package ifc

import (
	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

const (
	minPlacementSize = 20*8 + 4*4
	vertexSize       = 6 * 4
)

// element is what the adapter reports about an object. The record layout is described in adapters/src/ifc.ts.
type element struct {
	// className is in the schema's own case, such as "IfcWallStandardCase".
	className  string
	placements []*scene.Node
}

// readRecords stores the complete records of output, which belong to the first objects of queue, and returns their count.
func (m *mesher) readRecords(output []byte, queue []part21.Entity) int {
	reader := binread.NewLittleEndian(output)
	meshesByID := map[uint32]*scene.Mesh{}
	readNode := func(reader *binread.Reader) *scene.Node { return readPlacedGeometry(reader, meshesByID) }
	for index, object := range queue {
		className := string(reader.ReadBytes(reader.ReadCount(1)))
		placements := binread.ReadSlice(reader, int(reader.ReadUint32()), minPlacementSize, readNode)
		if reader.Err() != nil {
			return index
		}
		m.elements[object] = element{className, placements}
	}
	return len(queue)
}

func readPlacedGeometry(reader *binread.Reader, meshesByID map[uint32]*scene.Mesh) *scene.Node {
	var matrix [16]float64
	for index := range matrix {
		matrix[index] = reader.ReadFloat64()
	}
	node := &scene.Node{Transform: new(geom.NewColumnMajorMatrix(matrix))}
	// Glass that is styled as fully transparent must still be visible.
	color := scene.NewColor(reader.ReadFloat64(), reader.ReadFloat64(), reader.ReadFloat64(), max(reader.ReadFloat64(), minOpacity))
	if reader.ReadUint32() != 0 {
		node.Color = &color
	}

	geometryID, vertexCount, indexCount := reader.ReadUint32(), reader.ReadCount(vertexSize), int(reader.ReadUint32())
	primitive := scene.Primitive{Positions: make([]geom.Vec3, vertexCount)}
	for index := range vertexCount {
		primitive.Positions[index] = reader.ReadVec3Float32()
		reader.Skip(vertexSize / 2) // web-ifc's normals are flat, which would show every facet of a pipe.
	}
	primitive.Indices = binread.ReadSlice(reader, indexCount, 4, (*binread.Reader).ReadUint32)
	if meshesByID[geometryID] == nil && reader.Err() == nil {
		meshesByID[geometryID] = &scene.Mesh{Primitives: []scene.Primitive{primitive}}
	}
	node.Mesh = meshesByID[geometryID]
	return node
}
