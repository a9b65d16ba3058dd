package occt

import "cutaway/server/internal/scene"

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
