package vrml

import (
	"cmp"
	"context"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

var (
	unitScale      = geom.Vec3{X: 1, Y: 1, Z: 1}
	defaultDiffuse = geom.Vec3{X: 0.8, Y: 0.8, Z: 0.8}
)

// builder converts nodes to the neutral scene. Its caches make USE an instance.
type builder struct {
	source         importer.Source
	result         *scene.Scene
	textureLoader  *texture.Loader
	nodes          map[*Node]*scene.Node
	meshes         map[*Node]*scene.Mesh
	points         map[*Node][]geom.Vec3
	inlinedFiles   map[importer.File]*scene.Node
	version1Shapes map[shapeState]*scene.Node
	// visitCount counts the nodes that a VRML 1.0 traversal has met.
	visitCount int
	err        error
}

// BuildScene converts the document, which was read from source.
func (d *Document) BuildScene(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	result := &scene.Scene{Unit: d.Unit, UpAxis: scene.YUp}
	b := &builder{
		source: source, result: result, textureLoader: texture.NewLoader(source.Upload, &result.Warnings),
		nodes: map[*Node]*scene.Node{}, meshes: map[*Node]*scene.Mesh{}, points: map[*Node][]geom.Vec3{},
		inlinedFiles: map[importer.File]*scene.Node{}, version1Shapes: map[shapeState]*scene.Node{},
	}
	if d.isVersion1 {
		result.Roots = b.traverseChildren(ctx, d.Roots, &traversalState{transform: geom.Identity()})
	} else {
		result.Roots = b.buildChildren(ctx, d.Roots)
	}
	return result, b.err
}

func (b *builder) buildChildren(ctx context.Context, children []*Node) []*scene.Node {
	var nodes []*scene.Node
	for _, child := range children {
		if b.nodes[child] == nil {
			b.nodes[child] = b.buildNode(ctx, child)
		}
		nodes = append(nodes, b.nodes[child])
	}
	return mergeUnnamedShapes(nodes)
}

func (b *builder) buildNode(ctx context.Context, node *Node) *scene.Node {
	// The CAD nodes of X3D have a name field.
	built := &scene.Node{Name: cmp.Or(cmp.Or(node.getField("name").Words...), node.Name)}
	children := slices.Concat(
		node.getField("children").Nodes, node.getField("choice").Nodes, node.getField("level").Nodes, node.getField("shape").Nodes)
	if node.isExternal {
		b.result.Warnings.Add(warning.EntityUnsupported, "%.60s is defined in another file and is not shown.", node.Type)
	}
	switch node.Type {
	case "Shape":
		built.Mesh, built.Color = b.buildGeometry(node.getChild("geometry")), b.readAppearance(node.getChild("appearance"))
	case "Inline":
		built.Children = b.importInline(ctx, node)
	case "Switch":
		built.Children = b.buildChildren(ctx, selectChild(children, node.getNumber("whichChoice", -1)))
	case "LOD":
		built.Children = b.buildChildren(ctx, selectChild(children, 0))
	default:
		built.Transform, built.Children = new(calculateTransform(node, "scale")), b.buildChildren(ctx, children)
	}
	return built
}

// mergeUnnamedShapes joins the unnamed shapes among nodes into one body: exporters write a shape per face or colour.
func mergeUnnamedShapes(nodes []*scene.Node) []*scene.Node {
	var others, shapes []*scene.Node
	for _, node := range nodes {
		if node.Mesh != nil && node.Name == "" && node.Transform == nil {
			shapes = append(shapes, node)
		} else {
			others = append(others, node)
		}
	}
	if len(shapes) < 2 {
		return nodes
	}
	body := &scene.Mesh{}
	for _, shape := range shapes {
		for _, primitive := range shape.Mesh.Primitives {
			primitive.Color = cmp.Or(primitive.Color, shape.Color)
			body.Primitives = append(body.Primitives, primitive)
		}
	}
	return append(others, &scene.Node{Mesh: body})
}

func selectChild(children []*Node, index float64) []*Node {
	if index >= 0 && index < float64(len(children)) {
		return children[int(index):][:1]
	}
	return nil
}

// calculateTransform returns T × C × R × SR × S × -SR × -C, the identity for a node without those fields.
func calculateTransform(node *Node, scaleFieldName string) geom.Matrix {
	center, scaleOrientation := node.getVector("center", geom.Vec3{}), node.getRotation("scaleOrientation", 0)
	inverseScaleOrientation, _ := scaleOrientation.Invert() // A rotation is never singular.
	return geom.NewTranslation(node.getVector("translation", geom.Vec3{}).Add(center)).
		Multiply(node.getRotation("rotation", 0)).
		Multiply(scaleOrientation).
		Multiply(geom.NewScale(node.getVector(scaleFieldName, unitScale))).
		Multiply(inverseScaleOrientation).
		Multiply(geom.NewTranslation(center.Scale(-1)))
}

func (b *builder) readAppearance(appearance *Node) *scene.Color {
	material := appearance.getChild("material")
	opacity := 1 - material.getNumber("transparency", 0)
	if color := b.readTextureColor(appearance.getChild("texture"), opacity); color != nil || material == nil {
		return color
	}
	diffuse := material.getVector("diffuseColor", material.getVector("baseColor", defaultDiffuse))
	if diffuse == (geom.Vec3{}) || material.Type == "UnlitMaterial" {
		diffuse = material.getVector("emissiveColor", diffuse)
	}
	return new(scene.NewColor(diffuse.X, diffuse.Y, diffuse.Z, opacity))
}

func (b *builder) readTextureColor(textureNode *Node, opacity float64) *scene.Color {
	if url := b.selectURL(textureNode); url != "" {
		if image := b.textureLoader.LoadFile(b.source.File, url); image != nil {
			return new(image.MeanColor(scene.NewColor(1, 1, 1, opacity)))
		}
	}
	return nil
}

// selectURL returns the first URL of node that is in the upload, or else its first URL.
func (b *builder) selectURL(node *Node) string {
	for _, url := range node.listURLs() {
		if _, found := b.source.Upload.Find(b.source.File, url); found {
			return url
		}
	}
	return cmp.Or(node.listURLs()...)
}

func (b *builder) importInline(ctx context.Context, node *Node) []*scene.Node {
	url := b.selectURL(node)
	if url == "" {
		return nil
	}
	file, found := b.source.Upload.Resolve(b.source.File, url)
	if !found {
		return nil
	}
	if b.inlinedFiles[file] == nil {
		b.inlinedFiles[file] = b.source.ImportNode(ctx, file, b.result.Unit, &b.result.Warnings)
		b.inlinedFiles[file].Name = file.Stem()
	}
	return []*scene.Node{b.inlinedFiles[file]}
}
