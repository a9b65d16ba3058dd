package jt

import (
	"cmp"
	"context"
	"fmt"
	"runtime"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

type segmentKey struct {
	file      *file
	segmentID guid
}

type decodedShape struct {
	primitives []scene.Primitive
	err        error
}

// shapeUse is a shape that belongs in a mesh.
type shapeUse struct {
	shape *decodedShape
	mesh  *scene.Mesh
	color *scene.Color
}

// meshQueue collects the shapes of a model, so that each segment is decoded once and all are decoded in parallel.
type meshQueue struct {
	shapes map[segmentKey]*decodedShape
	uses   []shapeUse
}

func (q *meshQueue) addShape(mesh *scene.Mesh, container *file, node *graphNode, color *scene.Color) {
	segment, found := node.findProperty(shapeSegmentKey)
	if !found {
		return
	}
	if q.shapes == nil {
		q.shapes = map[segmentKey]*decodedShape{}
	}
	key := segmentKey{container, segment.segmentID}
	if q.shapes[key] == nil {
		q.shapes[key] = &decodedShape{}
	}
	q.uses = append(q.uses, shapeUse{shape: q.shapes[key], mesh: mesh, color: color})
}

// fillMeshes decodes the shapes. Unreadable ones are a warning, unless they are the majority.
func (q *meshQueue) fillMeshes(ctx context.Context, faceColors []*scene.Color, warnings *warning.List) error {
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for key, shape := range q.shapes {
		group.Go(func() error {
			if ctx.Err() == nil {
				shape.primitives, shape.err = key.file.readShape(key.segmentID, faceColors)
			}
			return ctx.Err()
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}

	var firstError error
	failureCount := 0
	for _, use := range q.uses {
		if use.shape.err != nil {
			firstError = cmp.Or(firstError, use.shape.err)
			failureCount++
			continue
		}
		for _, primitive := range use.shape.primitives {
			primitive.Color = cmp.Or(primitive.Color, use.color)
			use.mesh.Primitives = append(use.mesh.Primitives, primitive)
		}
	}
	if 2*failureCount > len(q.uses) {
		return fmt.Errorf("%d of %d shapes are unreadable: %w", failureCount, len(q.uses), failure.From(firstError, failure.FileCorrupt))
	}
	if failureCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s that could not be read.", warning.FormatCount(failureCount, "shape", "shapes"))
	}
	return nil
}
