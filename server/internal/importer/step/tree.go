package step

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/occt"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// looseRepresentationTypes are drawn when a file has no product with geometry.
var looseRepresentationTypes = []string{
	"ADVANCED_BREP_SHAPE_REPRESENTATION", "FACETED_BREP_SHAPE_REPRESENTATION", "MANIFOLD_SURFACE_SHAPE_REPRESENTATION",
	"TESSELLATED_SHAPE_REPRESENTATION", "SHAPE_REPRESENTATION",
}

// treeBuilder builds the nodes of one file.
type treeBuilder struct {
	structure
	session       *Session
	uploadFile    importer.File
	file          *part21.File
	styles        styles
	materials     map[part21.Entity]string
	externalFiles map[part21.Entity][]string

	spaces          map[part21.Entity]coordinateSpace
	coordinateLists coordinateLists
	// nodes caches the nodes of definitions, mapped representations and bodies. It holds nil for one that is being
	// built, so a cycle ends there.
	nodes     map[part21.Entity]*scene.Node
	isChild   map[part21.Entity]bool
	bodyCount int
}

func newTreeBuilder(session *Session, uploadFile importer.File, file *part21.File) *treeBuilder {
	return &treeBuilder{
		structure: indexStructure(file), session: session, uploadFile: uploadFile, file: file,
		styles: indexStyles(file), materials: indexMaterials(file), externalFiles: indexExternalFiles(file),
		spaces: map[part21.Entity]coordinateSpace{}, coordinateLists: coordinateLists{},
		nodes: map[part21.Entity]*scene.Node{}, isChild: map[part21.Entity]bool{},
	}
}

func (b *treeBuilder) buildRoots(ctx context.Context) []*scene.Node {
	for definition := range b.file.All(definitionTypes...) {
		b.buildDefinition(ctx, definition)
	}
	var roots []*scene.Node
	for definition := range b.file.All(definitionTypes...) {
		if node := b.nodes[definition]; !b.isChild[definition] && len(node.Children) > 0 {
			node.Name = cmp.Or(node.Name, b.uploadFile.Stem())
			roots = append(roots, node)
		}
	}
	if b.bodyCount == 0 {
		shapes := newShapeCollector(b, "").collectShapes(ctx, slices.Collect(b.file.All(looseRepresentationTypes...)))
		if b.bodyCount > 0 {
			roots = append(roots, &scene.Node{Name: b.uploadFile.Stem(), Children: shapes})
		}
	}
	// The bodies of a part that is uploaded alone are its components.
	if len(roots) == 1 && len(roots[0].Children) > 1 && b.uploadFile == b.session.source.File {
		roots[0].SingleComponent = false
	}
	return roots
}

func (b *treeBuilder) buildDefinition(ctx context.Context, definition part21.Entity) *scene.Node {
	return b.buildOnce(definition, func() *scene.Node {
		product := definition.Follow(2).Follow(2)
		node := &scene.Node{
			Name:       selectName(product.At(1).Text(), product.At(0).Text()),
			Properties: b.listProperties(definition),
		}
		shapes := newShapeCollector(b, node.Name)
		usages := b.usagesByParent[definition]
		for _, usage := range usages {
			if b.findUsageTransform(usage) != nil {
				shapes.isPlacedByUsage[usage.Follow(4)] = true
			}
		}
		node.Children = shapes.collectShapes(ctx, b.representationsByOwner[definition])
		for _, usage := range usages {
			if !shapes.isPlacedByMapping[usage.Follow(4)] {
				node.Children = append(node.Children, b.buildUsage(ctx, usage))
			}
		}
		if len(node.Children) == 0 {
			node.Children = shapes.collectShapes(ctx, b.aspectRepresentations[definition])
		}
		node.SingleComponent = len(node.Children) > 0 && len(usages) == 0 && len(shapes.isPlacedByMapping) == 0
		if len(node.Children) == 0 {
			b.session.AttachFile(ctx, node, b.uploadFile, b.externalFiles[definition])
		}
		return node
	})
}

func (b *treeBuilder) buildUsage(ctx context.Context, usage part21.Entity) *scene.Node {
	occurrence := b.buildOccurrence(ctx, usage.Follow(4))
	occurrence.Name = cmp.Or(occurrence.Name, selectName(usage.At(1).Text()))
	occurrence.Transform = b.findUsageTransform(usage)
	for _, styleContext := range append([]part21.Entity{usage, b.relationshipByUsage[usage].entity}, b.representationsByOwner[usage]...) {
		if color := b.styles.colorsByContext[styleContext]; color != nil {
			occurrence.Color, occurrence.OverridesColor = color, true
		}
	}
	return occurrence
}

// buildOccurrence returns a copy of the node of definition, to be positioned in a parent.
func (b *treeBuilder) buildOccurrence(ctx context.Context, definition part21.Entity) *scene.Node {
	b.isChild[definition] = true
	return new(*b.buildDefinition(ctx, definition))
}

// buildOnce returns the cached node of entity, or an empty node if entity contains itself.
func (b *treeBuilder) buildOnce(entity part21.Entity, build func() *scene.Node) *scene.Node {
	if _, visited := b.nodes[entity]; !visited {
		b.nodes[entity] = nil
		b.nodes[entity] = build()
	}
	return cmp.Or(b.nodes[entity], &scene.Node{})
}

// selectName returns the first of candidates that an author chose.
func selectName(candidates ...string) string {
	for _, name := range candidates {
		if name != "" && !strings.EqualFold(name, "none") && !occt.IsGeneratedName(name) {
			return name
		}
	}
	return ""
}
