package rhino

import (
	"cutaway/server/internal/binread"
	"cutaway/server/internal/scene"
)

// The types of this file mirror the output of adapters/src/rhino.ts.

type document struct {
	Unit      string
	Tolerance float64
	Layers    []layer
	Materials []material
	Blocks    []block
	objects   []*object
}

type layer struct {
	ID, ParentID, Name   string
	Index, MaterialIndex int
	Visible              bool
	Color                scene.Color
}

type material struct {
	Name         string
	Color        scene.Color
	Transparency float64
}

type block struct {
	ID, Name, LinkedFile string
	ObjectIDs            []string
}

type object struct {
	ID, Name, Kind              string
	LayerIndex, MaterialIndex   int
	Visible                     bool
	Color                       scene.Color
	ColorSource, MaterialSource string

	// An object has meshes, a boundary representation or a block with its transform.
	Meshes    []encodedMesh
	Brep      *brep
	BlockID   string
	Transform [16]float64
}

// encodedMesh holds little-endian arrays: float64 positions, float32 normals and colours, and uint32 indices.
type encodedMesh struct{ Positions, Normals, Colors, Indices []byte }

type brep struct {
	Vertices [][3]float64
	Edges    []edge
	Faces    []face
}

// controlPoint is homogeneous: X, Y and Z are multiplied by the weight, which comes last.
type controlPoint [4]float64

// edge is a NURBS curve. As in a face, Knots lacks the first and last knot of the usual vector.
type edge struct {
	Degree int
	Knots  []float64
	Points []controlPoint
}

type face struct {
	IsReversed bool
	Degrees    [2]int
	Knots      [2][]float64
	Points     [][]controlPoint
	Loops      [][]trim
}

// trim is the use of an edge in a loop. Its EdgeIndex is -1 at a pole of the surface.
type trim struct {
	EdgeIndex, StartVertexIndex, EndVertexIndex int
	IsReversed                                  bool
}

func (m encodedMesh) decode() scene.Primitive {
	return scene.Primitive{
		Positions: decodeArray(m.Positions, 24, (*binread.Reader).ReadVec3Float64),
		Normals:   decodeArray(m.Normals, 12, (*binread.Reader).ReadVec3Float32),
		Indices:   decodeArray(m.Indices, 4, (*binread.Reader).ReadUint32),
		VertexColors: decodeArray(m.Colors, 12, func(reader *binread.Reader) scene.Color {
			channels := reader.ReadVec3Float32()
			return scene.NewColor(channels.X, channels.Y, channels.Z, 1)
		}),
	}
}

func decodeArray[T any](data []byte, itemSize int, readItem func(*binread.Reader) T) []T {
	return binread.ReadSlice(binread.NewLittleEndian(data), len(data)/itemSize, itemSize, readItem)
}
