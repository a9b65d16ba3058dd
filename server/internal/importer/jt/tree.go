package jt

import (
	"cmp"
	"fmt"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const maxTreeDepth = 200

// document is a parsed file of the upload.
type document struct {
	*graph
	source importer.File
}

// nodeKey identifies a scene node: a graph node under the unit that it inherits.
type nodeKey struct {
	node *graphNode
	unit scene.Unit
}

// treeBuilder turns the scene graphs of a file, and of those that it references, into scene nodes. It leaves the
// meshes empty and queues their shapes in meshes.
type treeBuilder struct {
	upload *importer.Upload
	// documents is nil for an unreadable file.
	documents map[importer.File]*document
	// nodes is nil for a node whose descendants are being built.
	nodes  map[nodeKey]*scene.Node
	meshes meshQueue
	// unit is the first unit that a node declares. All others are scaled to it.
	unit              scene.Unit
	warnings          warning.List
	lineSetCount      int
	meshlessPartCount int
	err               error
}

func newTreeBuilder(upload *importer.Upload) *treeBuilder {
	return &treeBuilder{upload: upload, documents: map[importer.File]*document{}, nodes: map[nodeKey]*scene.Node{}}
}

func (b *treeBuilder) buildNode(owner *document, node *graphNode, unit scene.Unit, depth int) *scene.Node {
	unit = cmp.Or(node.getUnit(), unit)
	b.unit = cmp.Or(b.unit, unit)
	key := nodeKey{node, unit}
	built, isVisited := b.nodes[key]
	if built != nil {
		return built
	}
	if isVisited || depth > maxTreeDepth {
		b.err = fmt.Errorf("scene graph is cyclic or deeper than %d levels", maxTreeDepth)
		return &scene.Node{}
	}
	b.nodes[key] = nil

	built = &scene.Node{
		Name:            node.getName(),
		Properties:      owner.listProperties(node),
		SingleComponent: node.kind == lodNode || node.kind == rangeLODNode,
	}
	owner.applyAttributes(node, built, b.getScale(unit))
	if owner.isExternalReference(node) {
		if referenced := b.loadDocument(owner.source, node.fileName); referenced != nil {
			absorbChild(built, b.buildNode(referenced, referenced.root, unit, depth+1))
			built.Name = cmp.Or(built.Name, referenced.source.Stem())
		}
	}
	b.addChildren(owner, node, built, unit, depth)
	if node.hasExactGeometry() && owner.isEmpty(node) {
		b.meshlessPartCount++
	}
	b.nodes[key] = built
	return built
}

func (b *treeBuilder) addChildren(owner *document, node *graphNode, built *scene.Node, unit scene.Unit, depth int) {
	// Writers split a body into one shape per colour. Joining them in one mesh lets the body be closed.
	var sharedMesh *scene.Mesh
	for _, childID := range node.childIDs {
		child := owner.nodes[childID]
		if child == nil || child.isIgnored {
			continue
		}
		switch child.kind {
		case polylineSetNode, pointSetNode:
			b.lineSetCount++
		case stripSetNode, polygonSetNode, primitiveSetNode:
			var attributes scene.Node
			owner.applyAttributes(child, &attributes, b.getScale(unit))
			mesh := sharedMesh
			if mesh == nil || attributes.Transform != nil {
				mesh = addMeshNode(built, attributes.Transform, b.getScale(unit))
			}
			if attributes.Transform == nil {
				sharedMesh = mesh
			}
			b.meshes.addShape(mesh, owner.file, child, attributes.Color)
		default:
			builtChild := b.buildNode(owner, child, unit, depth+1)
			_, isSubnode := child.findProperty(subnodeKey)
			if len(node.childIDs) == 1 && (node.kind == instanceNode || node.kind == partitionNode || node.kind == partNode || isSubnode) {
				absorbChild(built, builtChild)
			} else {
				built.Children = append(built.Children, builtChild)
			}
		}
	}
}

func addMeshNode(parent *scene.Node, transform *geom.Matrix, scale float64) *scene.Mesh {
	scaled := cmp.Or(transform, new(geom.Identity())).Multiply(geom.NewUniformScale(scale))
	child := &scene.Node{Transform: &scaled, Mesh: &scene.Mesh{}}
	parent.Children = append(parent.Children, child)
	return child.Mesh
}

// absorbChild makes parent and its only child one component, such as an instance and the part that it places.
func absorbChild(parent, child *scene.Node) {
	parent.Name = cmp.Or(parent.Name, child.Name)
	for _, inherited := range child.Properties {
		if !slices.ContainsFunc(parent.Properties, func(own scene.Property) bool { return own.Name == inherited.Name }) {
			parent.Properties = append(parent.Properties, inherited)
		}
	}
	unnamed := *child
	unnamed.Name, unnamed.Properties = "", nil
	parent.Children = []*scene.Node{&unnamed}
}

func (b *treeBuilder) getScale(unit scene.Unit) float64 {
	if unit == scene.UnitUnknown {
		return 1
	}
	return float64(unit / b.unit)
}

// applyAttributes sets the colour and the transform of target. scale converts the translation to the scene's unit.
func (g *graph) applyAttributes(node *graphNode, target *scene.Node, scale float64) {
	for _, id := range node.attributeIDs {
		if assigned, found := g.materials[id]; found {
			target.Color, target.OverridesColor = &assigned.color, assigned.isFinal
		}
		if transform, found := g.transforms[id]; found && transform != geom.Identity() {
			transform.Origin = transform.Origin.Scale(scale)
			target.Transform = new(cmp.Or(target.Transform, new(geom.Identity())).Multiply(transform))
		}
	}
}

// loadDocument returns the file that a partition names, or nil if it is missing or unreadable.
func (b *treeBuilder) loadDocument(referrer importer.File, reference string) *document {
	source, found := b.upload.Resolve(referrer, reference)
	if !found {
		return nil
	}
	loaded, isLoaded := b.documents[source]
	if !isLoaded {
		var err error
		if loaded, err = readDocument(source); err != nil {
			b.warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(source.Name))
		}
		b.documents[source] = loaded
	}
	return loaded
}
