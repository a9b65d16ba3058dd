package optimize

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const maxNameLength = 200

// occurrence is one path to a node of the scene graph. It has either instances or children.
type occurrence struct {
	name       string
	properties []scene.Property
	instances  []Instance
	children   []*occurrence
}

type treeExpander struct {
	shapes            map[*scene.Mesh]shape
	coloredGeometries coloredGeometryCache
	warnings          *warning.List
}

// flattenTree fills the components and instances of model from the scene graph below root.
func flattenTree(model *Model, root *scene.Node, transform geom.Matrix, shapes map[*scene.Mesh]shape) {
	expander := treeExpander{shapes: shapes, coloredGeometries: coloredGeometryCache{}, warnings: &model.Warnings}
	for _, rootOccurrence := range expander.expandNode(root, transform, nodeColor{color: scene.DefaultColor}) {
		appendComponents(model, rootOccurrence, NoParent)
	}
}

// expandNode returns what node contributes to its parent: nothing, itself, or its children if it is an unnamed group.
func (e *treeExpander) expandNode(node *scene.Node, transform geom.Matrix, color nodeColor) []*occurrence {
	if node.Hidden {
		return nil
	}
	if node.Transform != nil {
		transform = transform.Multiply(*node.Transform)
	}
	color = color.resolveChildColor(node)
	current := &occurrence{name: cleanName(node.Name), properties: node.Properties}
	for _, child := range node.Children {
		current.children = append(current.children, e.expandNode(child, transform, color)...)
	}
	if instance, ok := e.buildInstance(node.Mesh, transform, color); ok {
		meshName := cleanName(node.Mesh.Name)
		if len(current.children) == 0 {
			current.name = cmp.Or(current.name, meshName)
			current.instances = []Instance{instance}
			return []*occurrence{current}
		}
		body := &occurrence{name: cmp.Or(meshName, current.name), instances: []Instance{instance}}
		current.children = slices.Insert(current.children, 0, body)
	}

	switch {
	case len(current.children) == 0:
		return nil
	case node.SingleComponent:
		current.name = cmp.Or(current.name, current.children[0].name)
		current.instances, current.children = appendInstances(nil, current), nil
	case current.name == "":
		return current.children
	case len(current.children) == 1 && (current.children[0].name == "" || current.children[0].name == current.name):
		child := current.children[0]
		current.properties = mergeProperties(current.properties, child.properties)
		current.instances, current.children = child.instances, child.children
	}
	return []*occurrence{current}
}

func (e *treeExpander) buildInstance(mesh *scene.Mesh, transform geom.Matrix, color nodeColor) (Instance, bool) {
	meshShape := e.shapes[mesh]
	if meshShape.geometry == nil {
		return Instance{}, false
	}
	if !isValidTransform(transform) {
		e.warnings.Add(warning.GeometrySkipped, "Left out components whose position or scale is invalid.")
		return Instance{}, false
	}
	return Instance{
		Geometry:  e.coloredGeometries.applyColor(meshShape.geometry, color),
		Transform: transform.Multiply(geom.NewTranslation(meshShape.center)),
	}, true
}

func isValidTransform(transform geom.Matrix) bool {
	return isValidPosition(transform.XAxis) && isValidPosition(transform.YAxis) && isValidPosition(transform.ZAxis) &&
		isValidPosition(transform.Origin) && transform.Determinant() != 0
}

func mergeProperties(outer, inner []scene.Property) []scene.Property {
	if len(outer) == 0 || slices.Equal(outer, inner) {
		return inner
	}
	return slices.Concat(outer, inner)
}

func appendInstances(instances []Instance, current *occurrence) []Instance {
	instances = append(instances, current.instances...)
	for _, child := range current.children {
		instances = appendInstances(instances, child)
	}
	return instances
}

func appendComponents(model *Model, current *occurrence, parentIndex int) {
	componentIndex := len(model.Components)
	model.Components = append(model.Components, Component{
		Name:        current.name,
		ParentIndex: parentIndex,
		IsLeaf:      len(current.instances) > 0,
		Closed:      len(current.instances) > 0,
		Properties:  current.properties,
	})
	for _, instance := range current.instances {
		instance.ComponentIndex = componentIndex
		model.Instances = append(model.Instances, instance)
		model.TriangleCount += len(instance.Geometry.Indices) / 3
		if !instance.Geometry.Closed {
			model.Components[componentIndex].Closed = false
		}
	}
	for _, child := range current.children {
		appendComponents(model, child, componentIndex)
	}
}

// nameComponents names the leaves that the file left unnamed.
func nameComponents(components []Component, modelName string) {
	if len(components) == 1 {
		components[0].Name = cmp.Or(components[0].Name, cleanName(modelName))
	}
	unnamedCount := 0
	for index := range components {
		if components[index].Name == "" {
			unnamedCount++
			components[index].Name = fmt.Sprintf("Part %d", unnamedCount)
		}
	}
}

// cleanName returns name as one line of composed, valid UTF-8, of at most maxNameLength characters.
func cleanName(name string) string {
	words := strings.FieldsFunc(strings.ToValidUTF8(name, "\uFFFD"), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return fmt.Sprintf("%.*s", maxNameLength, norm.NFC.String(strings.Join(words, " ")))
}
