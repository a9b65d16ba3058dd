package optimize

import (
	"context"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// Run optimizes source without changing it. modelName names a model whose only component has no name.
func Run(ctx context.Context, source *scene.Scene, modelName string) (*Model, error) {
	root := &scene.Node{Children: source.Roots}
	meshes, err := collectMeshes(root)
	if err != nil {
		return nil, err
	}
	shapes, err := buildShapes(ctx, meshes)
	if err != nil {
		return nil, err
	}
	mergeEqualShapes(shapes)

	model := &Model{Warnings: slices.Clone(source.Warnings)}
	shapesByMesh := make(map[*scene.Mesh]shape, len(meshes))
	invalidTriangleCount := 0
	for index, mesh := range meshes {
		shapesByMesh[mesh] = shapes[index]
		invalidTriangleCount += shapes[index].invalidTriangleCount
	}
	if invalidTriangleCount > 0 {
		model.Warnings.Add(warning.GeometrySkipped, "Left out %s with invalid coordinates.",
			warning.FormatCount(invalidTriangleCount, "triangle", "triangles"))
	}

	flattenTree(model, root, buildUpAxisRotation(source.UpAxis), shapesByMesh)
	if len(model.Instances) == 0 {
		return nil, failure.New(failure.NoGeometry, "scene has no visible triangle with an area")
	}
	nameComponents(model.Components, modelName)
	calculateBounds(model)
	convertUnit(model, source)
	moveNearOrigin(model)
	return model, nil
}

func buildShapes(ctx context.Context, meshes []*scene.Mesh) ([]shape, error) {
	shapes := make([]shape, len(meshes))
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, mesh := range meshes {
		group.Go(func() error {
			if err := groupContext.Err(); err != nil {
				return err
			}
			var err error
			shapes[index], err = buildShape(mesh)
			return err
		})
	}
	return shapes, group.Wait()
}
