package topology_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/jt/codec"
	"cutaway/server/internal/importer/jt/topology"
)

// solid is a regular polyhedron, whose traversal needs no split symbol and so has equal symbols throughout.
type solid struct {
	vertexCount, polygonCount int
	degree, polygonSize       int32
}

var (
	cube   = solid{8, 6, 3, 4}
	solids = map[string]solid{"cube": cube, "octahedron": {6, 8, 4, 3}, "icosahedron": {12, 20, 5, 3}}
)

// encode returns the JT 10 symbols. Every context has enough for all vertices, and the first polygon may be a cover.
func (s solid) encode(attributeMask, firstCoverFlag int32) []byte {
	repeatPacket := func(packetCount int, values []int32) importertest.Fields {
		return slices.Repeat(importertest.Fields{len(values), uint8(0), 0, values}, packetCount)
	}
	coverFlags := make([]int32, s.polygonCount)
	coverFlags[0] = firstCoverFlag
	return importertest.Fields{
		repeatPacket(8, slices.Repeat([]int32{s.degree}, s.vertexCount)), repeatPacket(1, slices.Repeat([]int32{s.polygonSize}, s.polygonCount)),
		repeatPacket(1, make([]int32, s.polygonCount)), repeatPacket(1, coverFlags),
		repeatPacket(8, slices.Repeat([]int32{attributeMask}, s.vertexCount)), [5]int32{},
	}.Encode()
}

func readMesh(data []byte) (topology.Mesh, error) {
	reader := binread.NewLittleEndian(data)
	mesh := topology.Read(reader, codec.NewDecoder(reader, 10), 10)
	return mesh, reader.Err()
}

func TestReadClosesEveryRegularSolid(t *testing.T) {
	for name, expected := range solids {
		mesh, err := readMesh(expected.encode(1, 0))
		require.NoError(t, err, name)
		require.Equal(t, expected.vertexCount, mesh.PositionCount, name)
		require.Len(t, mesh.Polygons, expected.polygonCount, name)

		edgeCounts := map[[2]uint32]int{}
		for _, polygon := range mesh.Polygons {
			for index, start := range polygon {
				edgeCounts[[2]uint32{start, polygon[(index+1)%len(polygon)]}]++
			}
		}
		for edge := range edgeCounts {
			require.Equal(t, 1, edgeCounts[[2]uint32{edge[1], edge[0]}], "%s edge %v", name, edge)
		}
	}
}

func TestReadStartsARecordAtEachMaskBit(t *testing.T) {
	mesh, err := readMesh(cube.encode(0b111, 0))
	require.NoError(t, err)
	require.Equal(t, 24, mesh.AttributeCount)
	require.Len(t, slices.Compact(slices.Sorted(slices.Values(slices.Concat(mesh.Polygons...)))), 24)
}

func TestReadDropsCoverPolygons(t *testing.T) {
	mesh, err := readMesh(cube.encode(1, 1))
	require.NoError(t, err)
	require.Len(t, mesh.Polygons, 5)
}

func TestReadRejectsTooFewPolygons(t *testing.T) {
	_, err := readMesh(solid{8, 5, 3, 4}.encode(1, 0))
	require.Error(t, err)
}

func FuzzRead(f *testing.F) {
	for _, seed := range solids {
		f.Add(seed.encode(1, 0))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		mesh, _ := readMesh(data) // The mesh is empty after an error.
		for _, recordIndex := range slices.Concat(mesh.Polygons...) {
			require.Less(t, int(mesh.Records[recordIndex].PositionIndex), mesh.PositionCount)
		}
	})
}
