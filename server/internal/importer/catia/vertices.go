package catia

import (
	"math"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
)

const (
	packedPositions = 0
	rawPositions    = 1
	// The 4-bit code of a normal is twice an axis plus a sign. From firstAxisCode on, the normal is that axis. Below it,
	// the components along the other two axes are stored.
	firstAxisCode = 6
)

// firstStoredAxes gives, for each 2-bit code, the first coordinate that differs from the previous position.
var firstStoredAxes = [4]int{0, 3, 2, 1}

// vertexTable is shared by the faces of a body. Vertices that only planar faces use come last, and have no normal.
type vertexTable struct{ positions, normals []geom.Vec3 }

func readVertexTable(reader *binread.Reader) vertexTable {
	positionCount, normalCount := readCount(reader, 1), readCount(reader, 1)
	hasTangents := reader.ReadUint8() != 0
	reader.Skip(1)
	if hasTextureCoordinates := reader.ReadUint8() != 0; hasTextureCoordinates {
		reader.Skip(4 * positionCount * int(reader.ReadUint8()))
	}
	var table vertexTable
	switch coding := reader.ReadUint8(); coding {
	case packedPositions:
		table.positions = readPackedPositions(reader, positionCount)
	case rawPositions:
		table.positions = binread.ReadSlice(reader, positionCount, 12, (*binread.Reader).ReadVec3Float32)
	default:
		reader.Failf("position coding %d is unknown", coding)
	}
	if normalCount > 0 {
		table.normals = readPackedNormals(reader, normalCount)
	}
	if hasTangents {
		reader.Skip(24 * positionCount)
	}
	return table
}

func readPackedPositions(reader *binread.Reader, count int) []geom.Vec3 {
	codes := reader.ReadBytes((count + 3) / 4)
	coordinates := binread.NewLittleEndian(reader.ReadBytes(4 * readCount(reader, 4)))
	if reader.Err() != nil {
		return nil
	}
	positions := make([]geom.Vec3, count)
	var position [3]float32
	for index := range positions {
		for axis := firstStoredAxes[codes[index/4]>>(index%4*2)&3]; axis < len(position); axis++ {
			position[axis] = coordinates.ReadFloat32()
		}
		positions[index] = geom.NewVec3(position[0], position[1], position[2])
	}
	if coordinates.Err() != nil || coordinates.Remaining() > 0 {
		reader.Failf("coordinate count does not match the codes of %d positions", count)
	}
	return positions
}

func readPackedNormals(reader *binread.Reader, count int) []geom.Vec3 {
	components := binread.NewLittleEndian(reader.ReadBytes(2 * readCount(reader, 2)))
	codes := reader.ReadBytes((count + 1) / 2)
	if reader.Err() != nil {
		return nil
	}
	normals := make([]geom.Vec3, count)
	for index := range normals {
		code := int(codes[index/2] >> (index % 2 * 4) & 0xF)
		var first, second float64
		if code < firstAxisCode {
			first, second = float64(components.ReadInt16())/math.MaxInt16, float64(components.ReadInt16())/math.MaxInt16
		}
		derived := math.Sqrt(max(0, 1-first*first-second*second)) * float64(1-code%2*2)
		normal := slices.Insert([]float64{first, second}, code%firstAxisCode/2, derived)
		normals[index] = geom.NewVec3(normal[0], normal[1], normal[2])
	}
	return normals
}
