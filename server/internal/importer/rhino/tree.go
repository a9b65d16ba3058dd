package rhino

import (
	"cmp"
	"context"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// unmeshedBrep is a boundary representation whose mesh goes below node.
type unmeshedBrep struct {
	*brep
	node *scene.Node
}

type treeBuilder struct {
	*document
	source        importer.Source
	layersByIndex map[int]layer
	objectsByID   map[string]*object
	blocksByID    map[string]block
	// blockContents holds nil for a block that is being built, so a cycle ends there.
	blockContents map[string][]*scene.Node
	unmeshed      []unmeshedBrep
	warnings      warning.List
}

func newTreeBuilder(source importer.Source, parsed *document) *treeBuilder {
	builder := &treeBuilder{
		document: parsed, source: source, layersByIndex: map[int]layer{}, objectsByID: map[string]*object{},
		blocksByID: map[string]block{}, blockContents: map[string][]*scene.Node{},
	}
	for _, current := range parsed.Layers {
		builder.layersByIndex[current.Index] = current
	}
	for _, current := range parsed.objects {
		builder.objectsByID[current.ID] = current
	}
	for _, current := range parsed.Blocks {
		builder.blocksByID[current.ID] = current
	}
	return builder
}

// buildLayers returns the layer tree with the objects that are not part of a block.
func (b *treeBuilder) buildLayers(ctx context.Context) []*scene.Node {
	root := &scene.Node{}
	nodesByID := map[string]*scene.Node{}
	for _, current := range b.Layers {
		nodesByID[current.ID] = &scene.Node{Name: current.Name}
	}
	for _, current := range b.Layers {
		parent := cmp.Or(nodesByID[current.ParentID], root)
		parent.Children = append(parent.Children, nodesByID[current.ID])
	}
	isInBlock := map[string]bool{}
	for _, current := range b.Blocks {
		for _, id := range current.ObjectIDs {
			isInBlock[id] = true
		}
	}
	for _, current := range b.objects {
		if !isInBlock[current.ID] && b.isVisible(current) {
			parent := cmp.Or(nodesByID[b.layersByIndex[current.LayerIndex].ID], root)
			parent.Children = append(parent.Children, b.buildObject(ctx, current))
		}
	}
	return root.Children
}

func (b *treeBuilder) isVisible(current *object) bool {
	objectLayer, hasLayer := b.layersByIndex[current.LayerIndex]
	return current.Visible && (objectLayer.Visible || !hasLayer)
}

func (b *treeBuilder) buildObject(ctx context.Context, current *object) *scene.Node {
	definition, isInstance := b.blocksByID[current.BlockID]
	node := &scene.Node{Name: cmp.Or(current.Name, definition.Name, current.Kind), Color: b.selectColor(current)}
	if assigned := b.findMaterial(current); assigned != nil && assigned.Name != "" {
		node.Properties = []scene.Property{{Name: "Material", Value: assigned.Name}}
	}
	switch {
	case isInstance:
		node.Transform, node.Children = new(geom.NewColumnMajorMatrix(current.Transform)), b.getBlockContent(ctx, definition)
		node.SingleComponent = len(definition.ObjectIDs) == 1 && len(node.Children) == 1 && len(node.Children[0].Children) == 0
	case current.Brep != nil:
		b.unmeshed = append(b.unmeshed, unmeshedBrep{current.Brep, node})
	case current.Kind == "":
		b.warnings.Add(warning.GeometrySkipped, "Curves, points and annotations are not shown.")
	default:
		node.Mesh = &scene.Mesh{}
		for _, encoded := range current.Meshes {
			node.Mesh.Primitives = append(node.Mesh.Primitives, encoded.decode())
		}
	}
	return node
}

func (b *treeBuilder) getBlockContent(ctx context.Context, definition block) []*scene.Node {
	if content, visited := b.blockContents[definition.ID]; visited {
		return content
	}
	b.blockContents[definition.ID] = nil
	var content []*scene.Node
	for _, id := range definition.ObjectIDs {
		if member := b.objectsByID[id]; member != nil && b.isVisible(member) {
			content = append(content, b.buildObject(ctx, member))
		}
	}
	if len(definition.ObjectIDs) == 0 && definition.LinkedFile != "" {
		content = b.importLinkedFile(ctx, definition.LinkedFile)
	}
	b.blockContents[definition.ID] = content
	return content
}

func (b *treeBuilder) importLinkedFile(ctx context.Context, reference string) []*scene.Node {
	file, found := b.source.Upload.Resolve(b.source.File, reference)
	if !found {
		return nil
	}
	return []*scene.Node{b.source.ImportNode(ctx, file, unitsByName[b.Unit], &b.warnings)}
}

func (b *treeBuilder) findMaterial(current *object) *material {
	index := current.MaterialIndex
	if current.MaterialSource == "MaterialFromLayer" {
		index = b.layersByIndex[current.LayerIndex].MaterialIndex
	}
	if index < 0 || index >= len(b.Materials) || current.MaterialSource == "MaterialFromParent" {
		return nil
	}
	return &b.Materials[index]
}

// selectColor prefers the render material to the display colour. Rhino's defaults, a white material and a black layer,
// count as no colour, so the result is nil if the object takes the colour of its block instance or has none.
func (b *treeBuilder) selectColor(current *object) *scene.Color {
	white, black := scene.NewColor(1, 1, 1, 1), scene.NewColor(0, 0, 0, 1)
	if assigned := b.findMaterial(current); assigned != nil {
		color := assigned.Color
		if color.A = scene.NewColor(0, 0, 0, max(1-assigned.Transparency, 0.2)).A; color != white {
			return &color
		}
	}
	color := b.layersByIndex[current.LayerIndex].Color
	if current.ColorSource == "ColorFromObject" {
		color = current.Color
	}
	if color.A = 255; color == black || current.ColorSource == "ColorFromParent" {
		return nil
	}
	return &color
}
