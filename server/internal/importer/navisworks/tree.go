package navisworks

import (
	"cmp"
	"fmt"
	"slices"

	"cutaway/server/internal/scene"
)

// treeBuilder hangs fragments on the paths of the selection tree. Fragments are in world coordinates, so the nodes
// above them have no transform.
type treeBuilder struct {
	records []geometryRecord
	// pending holds the fragments not yet placed, ordered by path index.
	pending []*fragment
}

// takeFragments returns the nodes of the next fragments that belong to pathIndex.
func (b *treeBuilder) takeFragments(pathIndex int) []*scene.Node {
	var nodes []*scene.Node
	for ; len(b.pending) > 0 && b.pending[0].pathIndex <= pathIndex; b.pending = b.pending[1:] {
		next := b.pending[0]
		nodes = append(nodes, &scene.Node{Mesh: b.records[next.recordIndex].mesh, Transform: &next.transform, Color: next.color})
	}
	return nodes
}

func (b *treeBuilder) buildChildren(parent *node, pathIndex int) []*scene.Node {
	children := b.takeFragments(pathIndex)
	childPathIndex := pathIndex + 1
	for _, child := range parent.children {
		if len(b.pending) > 0 && b.pending[0].pathIndex < childPathIndex+child.pathCount {
			children = append(children, b.buildNode(child, childPathIndex))
		}
		childPathIndex += child.pathCount
	}
	return children
}

func (b *treeBuilder) buildNode(source *node, pathIndex int) *scene.Node {
	properties, isElement := slices.Concat(source.attributes...), source.isElement
	// An unnamed node with one child, such as the insert of a block, is shown as that child.
	for source.name == "" && len(source.children) == 1 {
		source, pathIndex = source.children[0], pathIndex+1
		properties, isElement = append(properties, slices.Concat(source.attributes...)...), isElement || source.isElement
	}
	result := &scene.Node{Name: cmp.Or(source.name, source.typeName), Properties: properties, Children: b.buildChildren(source, pathIndex)}
	result.SingleComponent = len(source.children) == 0 || (isElement && !source.containsElement)
	if len(result.Children) == 1 && !slices.ContainsFunc(source.children, isNamedOrGroup) {
		result.SingleComponent, result.Properties = true, append(properties, result.Children[0].Properties...)
	}
	return result
}

func isNamedOrGroup(candidate *node) bool { return candidate.name != "" || len(candidate.children) > 0 }

// buildUnnamedNodes returns a numbered component for each path that the selection tree does not have.
func (b *treeBuilder) buildUnnamedNodes() []*scene.Node {
	var nodes []*scene.Node
	for len(b.pending) > 0 {
		name := fmt.Sprintf("Object %d", len(nodes)+1)
		nodes = append(nodes, &scene.Node{Name: name, SingleComponent: true, Children: b.takeFragments(b.pending[0].pathIndex)})
	}
	return nodes
}
