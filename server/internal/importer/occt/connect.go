package occt

import (
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/unionfind"
)

// connectionTolerance is the fraction of the overall size within which two vertices count as shared.
const connectionTolerance = 1e-5

// groupConnectedFaces returns one mesh for each set of faces that are connected through shared vertices.
func groupConnectedFaces(faces []scene.Primitive) []*scene.Mesh {
	bounds := geom.NewEmptyBox()
	for _, face := range faces {
		for _, position := range face.Positions {
			bounds = bounds.Extend(position)
		}
	}
	cellSize := bounds.Size().Length() * connectionTolerance
	sets := unionfind.NewForest[int](len(faces))
	facesByCell := map[geom.Vec3]int{}
	for faceIndex, face := range faces {
		for _, position := range face.Positions {
			cell := geom.NewVec3(math.Round(position.X/cellSize), math.Round(position.Y/cellSize), math.Round(position.Z/cellSize))
			if otherIndex, found := facesByCell[cell]; found {
				sets.MergeSets(faceIndex, otherIndex)
			}
			facesByCell[cell] = faceIndex
		}
	}

	var meshes []*scene.Mesh
	meshesByRoot := map[int]*scene.Mesh{}
	for faceIndex, face := range faces {
		root := sets.FindRoot(faceIndex)
		if meshesByRoot[root] == nil {
			meshesByRoot[root] = &scene.Mesh{}
			meshes = append(meshes, meshesByRoot[root])
		}
		meshesByRoot[root].Primitives = append(meshesByRoot[root].Primitives, face)
	}
	return meshes
}
