package step

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

var (
	solidTypes   = []string{"MANIFOLD_SOLID_BREP", "BREP_WITH_VOIDS", "FACETED_BREP"}
	surfaceTypes = []string{"SHELL_BASED_SURFACE_MODEL", "FACE_BASED_SURFACE_MODEL", "ADVANCED_FACE", "FACE_SURFACE"}
)

// shapeCollector gathers the geometry of one product from its representations and those linked to them.
type shapeCollector struct {
	*treeBuilder
	partName  string
	isVisited map[part21.Entity]bool
	// A child definition can be placed by a usage or by a mapped item. A file that has both means one occurrence.
	isPlacedByUsage, isPlacedByMapping map[part21.Entity]bool

	solids, surfaces, tessellations, occurrences []*scene.Node
}

func newShapeCollector(builder *treeBuilder, partName string) *shapeCollector {
	return &shapeCollector{
		treeBuilder: builder, partName: cmp.Or(partName, builder.uploadFile.Stem()), isVisited: map[part21.Entity]bool{},
		isPlacedByUsage: map[part21.Entity]bool{}, isPlacedByMapping: map[part21.Entity]bool{},
	}
}

// collectShapes returns a node for each solid and mapped item, and one for all surfaces. Tessellated geometry is used only
// in the absence of exact geometry, of which it is otherwise a copy.
func (c *shapeCollector) collectShapes(ctx context.Context, representations []part21.Entity) []*scene.Node {
	for _, representation := range representations {
		c.addRepresentation(ctx, representation, geom.Identity())
	}
	// Invisibility is for construction bodies. A part that is hidden as a whole is shown: the viewer can hide it.
	all := slices.Concat(c.solids, c.surfaces, c.tessellations, c.occurrences)
	if !slices.ContainsFunc(all, func(node *scene.Node) bool { return !node.Hidden }) {
		for _, node := range all {
			node.Hidden = false
		}
	}
	nodes := c.solids
	if len(c.surfaces) > 0 {
		nodes = append(nodes, &scene.Node{Children: c.surfaces, SingleComponent: true})
	}
	if len(nodes) == 0 {
		nodes = c.tessellations
	}
	return append(nodes, c.occurrences...)
}

func (c *shapeCollector) addRepresentation(ctx context.Context, representation part21.Entity, transform geom.Matrix) {
	if c.isVisited[representation] {
		return
	}
	c.isVisited[representation] = true
	for _, item := range listItems(representation) {
		if !c.isVisited[item] {
			c.isVisited[item] = true
			c.addItem(ctx, item, representation, transform)
		}
	}
	for _, link := range c.links[representation] {
		other, isReversed := link.first, link.first == representation
		if isReversed {
			other = link.second
		}
		if !c.definitionByRepresentation[other].Exists() {
			c.addRepresentation(ctx, other, transform.Multiply(c.calculateRelationshipTransform(link, isReversed)))
		}
	}
}

func (c *shapeCollector) addItem(ctx context.Context, item, representation part21.Entity, transform geom.Matrix) {
	placeNode := func(node *scene.Node) *scene.Node {
		color := cmp.Or(c.styles.colorsByItem[item], c.styles.colorsByItem[representation])
		isHidden := c.styles.isInvisible[item] || c.styles.isInvisible[representation]
		return &scene.Node{Transform: &transform, Color: color, Hidden: isHidden, Children: []*scene.Node{node}}
	}
	switch {
	case item.Type() == "MAPPED_ITEM":
		if node := c.buildMappedItem(ctx, item, representation); node != nil {
			c.occurrences = append(c.occurrences, placeNode(node))
		}
	case slices.Contains(solidTypes, item.Type()) || item.FindRecord("MANIFOLD_SOLID_BREP").IsSet():
		c.solids = append(c.solids, placeNode(c.buildBody(item, representation)))
	case slices.Contains(surfaceTypes, item.Type()) || isSurfaceSet(item):
		c.surfaces = append(c.surfaces, placeNode(c.buildBody(item, representation)))
	case slices.Contains(tessellatedTypes, item.Type()):
		c.tessellations = append(c.tessellations, placeNode(c.buildBody(item, representation)))
	}
}

// buildMappedItem returns nil for an item that repeats a usage.
func (c *shapeCollector) buildMappedItem(ctx context.Context, item, representation part21.Entity) *scene.Node {
	mapped, transform := getMappedRepresentation(item), c.calculateMappedTransform(item, representation)
	if definition, isProduct := c.definitionByRepresentation[mapped]; isProduct {
		if c.isPlacedByUsage[definition] {
			return nil
		}
		c.isPlacedByMapping[definition] = true
		occurrence := c.buildOccurrence(ctx, definition)
		occurrence.Transform = &transform
		return occurrence
	}
	shape := c.buildOnce(mapped, func() *scene.Node {
		return &scene.Node{Children: newShapeCollector(c.treeBuilder, c.partName).collectShapes(ctx, []part21.Entity{mapped})}
	})
	return &scene.Node{Transform: &transform, Children: []*scene.Node{shape}}
}

// buildBody returns the node of a solid, surface model or tessellation. Session.Finish fills the first two.
func (c *shapeCollector) buildBody(item, representation part21.Entity) *scene.Node {
	return c.buildOnce(item, func() *scene.Node {
		space := c.getSpace(representation)
		c.bodyCount++
		c.session.result.DisplayUnit = cmp.Or(c.session.result.DisplayUnit, space.unit)
		node := &scene.Node{Name: selectName(item.At(0).Text())}
		if slices.Contains(tessellatedTypes, item.Type()) {
			node.Mesh, node.Transform = c.buildTessellation(item), new(geom.NewUniformScale(float64(space.unit)))
		} else {
			c.session.bodies = append(c.session.bodies, &body{node: node, partName: c.partName, item: item, space: space, styles: c.styles})
		}
		return node
	})
}

// isSurfaceSet reports whether item is a geometric set with a bounded surface. Most hold only construction geometry.
func isSurfaceSet(item part21.Entity) bool {
	return item.Type() == "GEOMETRIC_SET" && slices.ContainsFunc(slices.Collect(item.FollowAll(1)), func(element part21.Entity) bool {
		return element.Type() == "CURVE_BOUNDED_SURFACE" || element.Type() == "RECTANGULAR_TRIMMED_SURFACE" ||
			strings.HasPrefix(element.Type(), "B_SPLINE_SURFACE") || element.FindRecord("B_SPLINE_SURFACE").IsSet()
	})
}
