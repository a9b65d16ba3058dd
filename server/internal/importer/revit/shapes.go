package revit

import (
	"cmp"
	"context"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// shape is graphics with its placements resolved.
type shape struct {
	id    store.ID
	nodes []*scene.Node
	// bounds encloses the nodes, though not tightly if one is rotated.
	bounds geom.Box
	style  style
	// isIncomplete is set if a face or a record in it could not be read.
	isIncomplete bool
}

type shapeLibrary struct {
	graphicsByID map[store.ID]*graphics
	shapesByID   map[store.ID]shape
	// isDrawnByOwner holds the IDs whose graphics another element draws.
	isDrawnByOwner map[store.ID]bool
}

// loadShapes triangulates the given elements, and once each the family types that they place.
func loadShapes(ctx context.Context, document *store.Document, styles styleTable, ids []store.ID) (shapeLibrary, error) {
	library := shapeLibrary{graphicsByID: map[store.ID]*graphics{}, shapesByID: map[store.ID]shape{}, isDrawnByOwner: map[store.ID]bool{}}
	for len(ids) > 0 {
		results := make([]*graphics, len(ids))
		var group errgroup.Group
		group.SetLimit(runtime.GOMAXPROCS(0))
		for index, id := range ids {
			group.Go(func() error {
				if ctx.Err() == nil {
					results[index] = readGraphics(document, styles, id)
				}
				return ctx.Err()
			})
		}
		if err := group.Wait(); err != nil {
			return shapeLibrary{}, err
		}
		var placedIDs []store.ID
		for index, result := range results {
			library.graphicsByID[ids[index]] = result
			for _, placed := range result.placements {
				placedIDs, library.isDrawnByOwner[placed.id] = append(placedIDs, placed.id), true
			}
		}
		slices.Sort(placedIDs)
		ids = slices.DeleteFunc(slices.Compact(placedIDs), func(id store.ID) bool { return library.graphicsByID[id] != nil })
	}
	return library, nil
}

func (l shapeLibrary) countFaces() faceTally {
	var total faceTally
	for _, entry := range l.graphicsByID {
		total.drawnCount += entry.faces.drawnCount
		total.skippedCount += entry.faces.skippedCount
	}
	return total
}

func (l shapeLibrary) getShape(id store.ID, depth int) shape {
	if known, isKnown := l.shapesByID[id]; isKnown || depth > maxNodeDepth {
		return known
	}
	l.shapesByID[id] = shape{isIncomplete: true} // What a cyclic placement gets.
	source := l.graphicsByID[id]
	result := shape{id: id, bounds: geom.NewEmptyBox(), style: source.rootStyle, isIncomplete: source.faces.skippedCount > 0}
	for _, mesh := range source.meshes {
		result.addMesh(mesh)
	}
	for _, placed := range source.placements {
		result.addInstance(l.getShape(placed.id, depth+1), placed.transform)
	}
	l.shapesByID[id] = result
	return result
}

// listPlacedShapes returns a shape for each placement of an element that has no geometry of its own.
func (l shapeLibrary) listPlacedShapes(id store.ID) []shape {
	source := l.graphicsByID[id]
	if len(source.placements) == 0 || source.faces != (faceTally{}) {
		return []shape{l.getShape(id, 0)}
	}
	shapes := make([]shape, len(source.placements))
	for index, placed := range source.placements {
		shapes[index] = shape{id: placed.id, bounds: geom.NewEmptyBox(), style: source.rootStyle}
		shapes[index].addInstance(l.getShape(placed.id, 1), placed.transform)
	}
	return shapes
}

func (s *shape) addMesh(mesh *scene.Mesh) {
	s.nodes = append(s.nodes, &scene.Node{Mesh: mesh})
	for _, primitive := range mesh.Primitives {
		for _, position := range primitive.Positions {
			s.bounds = s.bounds.Extend(position)
		}
	}
}

func (s *shape) addInstance(placed shape, transform geom.Matrix) {
	s.isIncomplete = s.isIncomplete || placed.isIncomplete
	if len(placed.nodes) == 0 {
		return
	}
	s.style = cmp.Or(s.style, placed.style)
	s.nodes = append(s.nodes, &scene.Node{Transform: &transform, Children: placed.nodes})
	limits := [2]geom.Vec3{placed.bounds.Min, placed.bounds.Max}
	for bits := range 8 {
		s.bounds = s.bounds.Extend(transform.TransformPoint(geom.NewVec3(limits[bits&1].X, limits[bits>>1&1].Y, limits[bits>>2].Z)))
	}
}
