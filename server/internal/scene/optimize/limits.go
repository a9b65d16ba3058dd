package optimize

import (
	"cutaway/server/internal/failure"
	"cutaway/server/internal/scene"
)

// Limits of a model, counting every occurrence of a shared node.
const (
	MaxNodeCount     = 2_000_000
	maxTriangleCount = 200_000_000
	MaxTreeDepth     = 256
)

type subtreeSize struct{ nodeCount, triangleCount int }

// graphWalker visits each node once, so a small file that describes a huge tree is refused before it is expanded.
type graphWalker struct {
	sizes      map[*scene.Node]subtreeSize
	seenMeshes map[*scene.Mesh]bool
	meshes     []*scene.Mesh
}

// collectMeshes returns the distinct visible meshes below root, after checking the limits.
func collectMeshes(root *scene.Node) ([]*scene.Mesh, error) {
	walker := graphWalker{sizes: map[*scene.Node]subtreeSize{}, seenMeshes: map[*scene.Mesh]bool{}}
	_, err := walker.measureSubtree(root, 0)
	return walker.meshes, err
}

func (w *graphWalker) measureSubtree(node *scene.Node, depth int) (subtreeSize, error) {
	if size, visited := w.sizes[node]; visited || node.Hidden {
		return size, nil
	}
	size := subtreeSize{nodeCount: 1}
	if depth > MaxTreeDepth {
		return size, failure.New(failure.FileCorrupt, "tree is cyclic or deeper than %d levels", MaxTreeDepth)
	}
	if node.Mesh != nil {
		size.triangleCount = node.Mesh.TriangleCount()
		if !w.seenMeshes[node.Mesh] {
			w.seenMeshes[node.Mesh] = true
			w.meshes = append(w.meshes, node.Mesh)
		}
	}
	for _, child := range node.Children {
		childSize, err := w.measureSubtree(child, depth+1)
		if err != nil {
			return size, err
		}
		size.nodeCount += childSize.nodeCount
		size.triangleCount += childSize.triangleCount
	}
	if size.nodeCount > MaxNodeCount {
		return size, failure.New(failure.ModelTooLarge, "node count %d exceeds %d", size.nodeCount, MaxNodeCount)
	}
	if size.triangleCount > maxTriangleCount {
		return size, failure.New(failure.ModelTooLarge, "triangle count %d exceeds %d", size.triangleCount, maxTriangleCount)
	}
	w.sizes[node] = size
	return size, nil
}
