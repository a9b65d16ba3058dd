package vrml

import (
	"cmp"
	"context"
	"strings"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	// maxVisitCount bounds a traversal, which USE can make exponential in the file size.
	maxVisitCount = 1_000_000
	// allChildren is the whichChild of a Switch that acts as a Group.
	allChildren = -3
)

// traversalState holds the properties that a VRML 1.0 node leaves to the nodes after it.
type traversalState struct {
	transform geom.Matrix
	shapeState
}

// shapeState holds the nodes that determine a mesh and its colour.
type shapeState struct {
	shape, coordinates, material, materialBinding, shapeHints, texture *Node
}

// traverseChildren returns the shapes and groups among children, and applies the other nodes to state.
func (b *builder) traverseChildren(ctx context.Context, children []*Node, state *traversalState) []*scene.Node {
	var nodes []*scene.Node
	for _, child := range children {
		if b.visitCount++; b.visitCount > maxVisitCount {
			b.err = failure.New(failure.ModelTooLarge, "scene graph expands to more than %d nodes", maxVisitCount)
			return nil
		}
		if node := b.visitNode(ctx, child, state); node != nil {
			node.Name = child.Name
			nodes = append(nodes, node)
		}
	}
	return mergeUnnamedShapes(nodes)
}

func (b *builder) visitNode(ctx context.Context, node *Node, state *traversalState) *scene.Node {
	children := node.getField("children").Nodes
	var transform *geom.Matrix
	if state.transform != geom.Identity() {
		transform = new(state.transform)
	}
	switch node.Type {
	case "Separator", "WWWAnchor", "TransformSeparator", "LOD":
		if node.Type == "LOD" {
			children = selectChild(children, 0)
		}
		inner := traversalState{transform: geom.Identity(), shapeState: state.shapeState}
		group := &scene.Node{Transform: transform, Children: b.traverseChildren(ctx, children, &inner)}
		if node.Type == "TransformSeparator" {
			state.shapeState = inner.shapeState
		}
		return group
	case "Group", "Switch":
		if selected := node.getNumber("whichChild", -1); node.Type == "Switch" && selected != allChildren {
			children = selectChild(children, selected)
		}
		return &scene.Node{Children: b.traverseChildren(ctx, children, state)}
	case "WWWInline":
		return &scene.Node{Transform: transform, Children: b.importInline(ctx, node)}
	case "IndexedFaceSet", "Cube", "Sphere", "Cylinder", "Cone", "IndexedLineSet", "PointSet", "AsciiText":
		key := state.shapeState
		key.shape = node
		if b.version1Shapes[key] == nil {
			b.version1Shapes[key] = b.buildVersion1Shape(key)
		}
		shape := *b.version1Shapes[key]
		shape.Transform = transform
		return &shape
	default:
		state.applyProperty(node)
		return nil
	}
}

func (s *traversalState) applyProperty(node *Node) {
	switch node.Type {
	case "Transform", "Translation", "Rotation", "Scale":
		s.transform = s.transform.Multiply(calculateTransform(node, "scaleFactor"))
	case "MatrixTransform":
		if numbers := node.getField("matrix").Numbers; len(numbers) == 16 {
			s.transform = s.transform.Multiply(geom.NewColumnMajorMatrix([16]float64(numbers)))
		}
	case "Coordinate3":
		s.coordinates = node
	case "Material":
		s.material = node
	case "MaterialBinding":
		s.materialBinding = node
	case "ShapeHints":
		s.shapeHints = node
	case "Texture2":
		s.texture = node
	}
}

func (b *builder) buildVersion1Shape(state shapeState) *scene.Node {
	node, opacity := state.shape, 1-state.material.getNumber("transparency", 0)
	var palette []scene.Color
	for _, diffuse := range state.material.listVectors("diffuseColor") {
		palette = append(palette, scene.NewColor(diffuse.X, diffuse.Y, diffuse.Z, opacity))
	}
	var faces faceSet
	switch node.Type {
	case "IndexedFaceSet":
		faces = faceSet{points: b.getPoints(state.coordinates), pointIndices: node.getField("coordIndex").Numbers}
		faces.isClockwise = state.shapeHints.getKeyword("vertexOrdering") == "CLOCKWISE"
		bindMaterials(&faces, palette, state.materialBinding.getKeyword("value"), node.getField("materialIndex").Numbers)
	case "Cube":
		faces = buildBox(geom.NewVec3(node.getNumber("width", 2), node.getNumber("height", 2), node.getNumber("depth", 2)))
	case "Cylinder", "Cone":
		parts := strings.Replace(cmp.Or(node.getKeyword("parts"), "ALL"), "ALL", "BOTTOM SIDES TOP", 1)
		faces = buildCylinder(node, strings.Contains(parts, "BOTTOM"), strings.Contains(parts, "SIDES"), strings.Contains(parts, "TOP"))
	default:
		faces = b.reduceGeometry(node)
	}
	shape := &scene.Node{Mesh: b.triangulate(faces), Color: b.readTextureColor(state.texture, opacity)}
	if shape.Color == nil && len(palette) > 0 {
		shape.Color = &palette[0]
	}
	return shape
}

func bindMaterials(faces *faceSet, palette []scene.Color, binding string, materialIndices []float64) {
	if !strings.HasPrefix(binding, "PER_") {
		return
	}
	faces.palette, faces.isColorPerVertex = palette, strings.HasPrefix(binding, "PER_VERTEX")
	if strings.HasSuffix(binding, "_INDEXED") && len(materialIndices) > 0 && materialIndices[0] >= 0 {
		faces.colorIndices = materialIndices
	}
}
