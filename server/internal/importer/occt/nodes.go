package occt

import (
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// ListPrimitives returns the primitives of node and its descendants, without their transforms.
func ListPrimitives(node *scene.Node) []scene.Primitive {
	var primitives []scene.Primitive
	if node.Mesh != nil {
		primitives = append(primitives, node.Mesh.Primitives...)
	}
	for _, child := range node.Children {
		primitives = append(primitives, ListPrimitives(child)...)
	}
	return primitives
}

// TidyTree removes the generated names at and below node, and joins the loose faces of each node into bodies.
func TidyTree(node *scene.Node) {
	var faces []scene.Primitive
	node.Children = slices.DeleteFunc(node.Children, func(child *scene.Node) bool {
		isLooseFace := child.Name == "FACE" && child.Mesh != nil && *child.Transform == geom.Identity()
		if isLooseFace {
			faces = append(faces, child.Mesh.Primitives...)
		}
		return isLooseFace
	})
	for _, child := range node.Children {
		TidyTree(child)
	}
	for _, body := range groupConnectedFaces(faces) {
		node.Children = append(node.Children, &scene.Node{Mesh: body})
	}
	if IsGeneratedName(node.Name) {
		node.Name = ""
	}
}
