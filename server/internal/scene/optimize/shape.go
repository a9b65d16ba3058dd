package optimize

import (
	"hash/maphash"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// shape is the optimized form of a scene.Mesh, before node colours are applied.
type shape struct {
	// geometry is nil if no triangle is left. Its vertices without a colour hold inheritedColor.
	geometry *Geometry
	// center is the origin of geometry in the coordinates of the mesh.
	center               geom.Vec3
	invalidTriangleCount int
}

func buildShape(mesh *scene.Mesh) (shape, error) {
	for index := range mesh.Primitives {
		if err := mesh.Primitives[index].Validate(); err != nil {
			return shape{}, failure.New(failure.FileCorrupt, "mesh %q, primitive %d: %v", mesh.Name, index, err)
		}
	}
	surface := weldMesh(mesh)
	result := shape{center: surface.center, invalidTriangleCount: surface.invalidTriangleCount}
	volume, area := measureTriangles(surface.points, surface.cornerPoints)
	if area == 0 {
		return result, nil
	}

	edges := buildEdgeTable(surface)
	calculateMissingNormals(surface, edges)
	geometry := mergeCorners(surface)
	geometry.EdgeIndices = findFeatureEdges(surface, edges, geometry.Indices)
	geometry.Closed = hasVolume(volume, area) &&
		(edges.isWatertight() || hasBalancedCrossings(surface.points, surface.cornerPoints, area))
	if geometry.Closed && volume < 0 {
		reverseOrientation(geometry)
	}
	result.geometry = geometry
	return result, nil
}

func reverseOrientation(geometry *Geometry) {
	for triangle := range slices.Chunk(geometry.Indices, 3) {
		triangle[1], triangle[2] = triangle[2], triangle[1]
	}
	for index, normal := range geometry.Normals {
		geometry.Normals[index] = geom.Vec3f{X: -normal.X, Y: -normal.Y, Z: -normal.Z}
	}
}

// mergeEqualShapes makes shapes that are translated copies of each other share one geometry, which recovers the
// instancing of formats that do not store it.
func mergeEqualShapes(shapes []shape) {
	geometriesByHash := map[uint64]*Geometry{}
	seed := maphash.MakeSeed()
	for index := range shapes {
		geometry := shapes[index].geometry
		if geometry == nil {
			continue
		}
		hash := hashGeometry(seed, geometry)
		if first, found := geometriesByHash[hash]; !found {
			geometriesByHash[hash] = geometry
		} else if areGeometriesEqual(first, geometry) {
			shapes[index].geometry = first
		}
	}
}

func hashGeometry(seed maphash.Seed, geometry *Geometry) uint64 {
	const maxSampleCount = 256
	var hash maphash.Hash
	hash.SetSeed(seed)
	maphash.WriteComparable(&hash, len(geometry.Indices))
	for index := 0; index < len(geometry.Positions); index += 1 + len(geometry.Positions)/maxSampleCount {
		maphash.WriteComparable(&hash, geometry.Positions[index])
		maphash.WriteComparable(&hash, geometry.Colors[index])
	}
	return hash.Sum64()
}

func areGeometriesEqual(left, right *Geometry) bool {
	return slices.Equal(left.Positions, right.Positions) && slices.Equal(left.Indices, right.Indices) &&
		slices.Equal(left.Colors, right.Colors) && slices.Equal(left.Normals, right.Normals)
}
