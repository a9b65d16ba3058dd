package psb

import "cutaway/server/internal/geom"

// Node is a named value: a structure, an array of structures, numbers or a text. Every method accepts a nil receiver,
// which has no content.
type Node struct {
	field *field
	// children are the members of a structure or the elements of an array.
	children []*Node
	numbers  []float64
	text     string
}

// Variant returns which member of a union the node is: "plane" for the field "srf_prim_ptr(plane)".
func (n *Node) Variant() string {
	if n == nil {
		return ""
	}
	return n.field.variant
}

// Children returns the members of a structure, or the elements of an array.
func (n *Node) Children() []*Node {
	if n == nil {
		return nil
	}
	return n.children
}

// Find returns the first descendant that path, a sequence of field names, reaches, or nil.
func (n *Node) Find(path ...string) *Node {
	if len(path) == 0 {
		return n
	}
	for _, child := range n.Children() {
		if child.field.name == path[0] {
			return child.Find(path[1:]...)
		}
	}
	return nil
}

// GetText returns the text at path, or "".
func (n *Node) GetText(path ...string) string {
	if found := n.Find(path...); found != nil {
		return found.text
	}
	return ""
}

// GetNumbers returns the numbers at path, with the last dimension varying fastest.
func (n *Node) GetNumbers(path ...string) []float64 {
	if found := n.Find(path...); found != nil {
		return found.numbers
	}
	return nil
}

// GetNumber returns the first number at path, or 0.
func (n *Node) GetNumber(path ...string) float64 {
	if numbers := n.GetNumbers(path...); len(numbers) > 0 {
		return numbers[0]
	}
	return 0
}

// GetInt returns the first number at path as an integer, or 0.
func (n *Node) GetInt(path ...string) int { return int(n.GetNumber(path...)) }

// GetVectors returns the numbers at path in groups of three.
func (n *Node) GetVectors(path ...string) []geom.Vec3 {
	numbers := n.GetNumbers(path...)
	vectors := make([]geom.Vec3, len(numbers)/3)
	for index := range vectors {
		vectors[index] = geom.NewVec3(numbers[3*index], numbers[3*index+1], numbers[3*index+2])
	}
	return vectors
}

// GetVector returns the first three numbers at path, or the zero vector.
func (n *Node) GetVector(path ...string) geom.Vec3 {
	return append(n.GetVectors(path...), geom.Vec3{})[0]
}
