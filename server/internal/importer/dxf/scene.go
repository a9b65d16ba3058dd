package dxf

import (
	"strings"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/faceset"
	"cutaway/server/internal/scene"
)

const (
	solidNoun = "3D solid"
	// meshWeight is the number of other entities that one mesh outweighs when a file is classified as 2D or 3D.
	meshWeight = 20
	// minDepthFraction is the extent along Z, relative to the diagonal, below which surfaces are a flat drawing.
	minDepthFraction = 1e-4
	// maxPlacementCount bounds the nodes that arrayed blocks create. It is above the pipeline's component limit.
	maxPlacementCount = 2_000_000
)

// entityCounts classifies the entities of a block, those of nested blocks included. They are floats because nesting
// multiplies them beyond the range of an integer.
type entityCounts struct{ surfaceWeight, solidCount, otherCount float64 }

// isSolidKind reports whether entities of a kind store their geometry as ACIS data.
func isSolidKind(kind string) bool {
	return kind == "3DSOLID" || kind == "BODY" || strings.HasSuffix(kind, "SURFACE") && !strings.Contains(kind, "_")
}

func (d *document) isMesh(source *entity) bool {
	return source.kind == "MESH" || source.kind == "POLYLINE" && d.readTags(source).hasFlag(70, gridMeshFlag|polyfaceFlag)
}

func (d *document) countEntities(target *block) entityCounts {
	if target.counts != nil {
		return *target.counts
	}
	var counts entityCounts
	// A block that contains itself finds these empty counts.
	target.counts = &entityCounts{}
	for _, current := range target.entities {
		switch {
		case current.kind == "INSERT" || current.kind == "MINSERT":
			inner := d.getBlock(d.getName(d.readTags(current), 2))
			nested := inner.document.countEntities(inner)
			counts.surfaceWeight += nested.surfaceWeight
			counts.solidCount += nested.solidCount
			counts.otherCount += nested.otherCount
		case current.kind == "3DFACE":
			counts.surfaceWeight++
		case d.isMesh(current):
			counts.surfaceWeight += meshWeight
		case isSolidKind(current.kind):
			counts.solidCount++
		case !isInvisibleKind(current.kind):
			counts.otherCount++
		}
	}
	*target.counts = counts
	return counts
}

// sceneBuilder converts each block once, so that its references become instances.
type sceneBuilder struct {
	contents       map[*block]blockContent
	placementCount int
}

type blockContent struct {
	nodes  []*scene.Node
	bounds geom.Box
}

// buildScene returns the surfaces of the model space, or nil if there are none or they are flat.
func buildScene(doc *document) *scene.Scene {
	builder := sceneBuilder{contents: map[*block]blockContent{}}
	content := builder.convertBlock(doc.modelSpace)
	if size := content.bounds.Size(); content.bounds.IsEmpty() || size.Z <= minDepthFraction*size.Length() {
		return nil
	}
	counts := doc.countEntities(doc.modelSpace)
	warnings := drawing.DescribeSkipped(map[string]int{solidNoun: int(counts.solidCount), "2D object": int(counts.otherCount)})
	return &scene.Scene{Roots: content.nodes, Unit: doc.getDeclaredUnit(), Warnings: warnings}
}

func (b *sceneBuilder) convertBlock(target *block) blockContent {
	content, isConverted := b.contents[target]
	if isConverted {
		return content
	}
	content.bounds = geom.NewEmptyBox()
	b.contents[target] = content

	doc := target.document
	// Each mesh is a component, and so are all the single faces of a layer.
	faceSets, layerNodes := map[*scene.Node]*faceset.Builder{}, map[*layer]*scene.Node{}
	for _, current := range target.entities {
		isInsert := current.kind == "INSERT" || current.kind == "MINSERT"
		if !isInsert && current.kind != "3DFACE" && !doc.isMesh(current) {
			continue
		}
		tags := doc.readTags(current)
		own := doc.getLayer(tags)
		if !own.Visible || tags.getInt(60) != 0 {
			continue
		}
		if isInsert {
			b.addInstances(&content, doc.getBlock(doc.getName(tags, 2)), tags, readSurfaceColor(tags, own))
			continue
		}
		node := layerNodes[own]
		if node == nil || current.kind != "3DFACE" {
			node = &scene.Node{Name: "Layer " + own.Name}
			content.nodes, faceSets[node] = append(content.nodes, node), &faceset.Builder{BaseColor: readSurfaceColor(tags, own)}
		}
		if current.kind == "3DFACE" {
			layerNodes[own] = node
		}
		mesh := doc.readSurface(current, tags)
		addSurface(faceSets[node], mesh, readSurfaceColor(tags, own))
		for _, position := range mesh.positions {
			content.bounds = content.bounds.Extend(position)
		}
	}
	for node, faces := range faceSets {
		node.Mesh = faces.Build()
	}
	b.contents[target] = content
	return content
}

func (b *sceneBuilder) addInstances(content *blockContent, target *block, tags record, color *scene.Color) {
	inner := b.convertBlock(target)
	if inner.bounds.IsEmpty() {
		return
	}
	visitPlacements(tags, target, func(placement geom.Matrix) bool {
		content.nodes = append(content.nodes, &scene.Node{Name: target.name, Transform: &placement, Children: inner.nodes, Color: color})
		size := inner.bounds.Size()
		for corner := range 8 {
			offset := geom.Vec3{X: size.X * float64(corner&1), Y: size.Y * float64(corner>>1&1), Z: size.Z * float64(corner>>2)}
			content.bounds = content.bounds.Extend(placement.TransformPoint(inner.bounds.Min.Add(offset)))
		}
		b.placementCount++
		return b.placementCount < maxPlacementCount
	})
}

func addSurface(faces *faceset.Builder, mesh surface, color *scene.Color) {
	firstIndex := len(faces.Positions)
	faces.Positions = append(faces.Positions, mesh.positions...)
	for _, current := range mesh.faces {
		var colors []scene.Color
		if current.colorIndex > 0 {
			colors = append(colors, convertColorIndex(current.colorIndex).ToSurfaceColor())
		} else if color != nil && (faces.BaseColor == nil || *color != *faces.BaseColor) {
			colors = append(colors, *color)
		}
		for corner := range current.indices {
			current.indices[corner] += firstIndex
		}
		_ = faces.AddFace(current.indices, colors...) // The indices of a surface are in range.
	}
}

// readSurfaceColor returns nil for an entity that takes the colour of its block reference.
func readSurfaceColor(tags record, own *layer) *scene.Color {
	switch index := tags.getIntOr(62, colorByLayer); {
	case tags.has(420):
		return new(drawing.NewColor(tags.getInt(420)).ToSurfaceColor())
	case index == colorByBlock || index == colorByLayer && own.Name == defaultLayerName && own.Color.IsForeground:
		return nil
	case index == colorByLayer:
		return new(own.Color.ToSurfaceColor())
	default:
		return new(convertColorIndex(index).ToSurfaceColor())
	}
}
