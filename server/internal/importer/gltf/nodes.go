package gltf

import (
	"cmp"
	"errors"
	"fmt"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/scene"
)

// builder converts a document to a scene. Its maps cache results by their index in the document.
type builder struct {
	*document
	source        importer.Source
	options       Options
	buffers       [][]byte
	result        *scene.Scene
	textureLoader *texture.Loader
	// builtNodes holds nil for a node whose descendants are being built.
	builtNodes   map[int]*scene.Node
	builtMeshes  map[int]*scene.Mesh
	loadedImages map[int]*texture.Texture
}

func buildScene(source importer.Source, content *container, options Options) (*scene.Scene, error) {
	buffers, err := content.loadBuffers(source)
	if err != nil {
		return nil, err
	}
	result := &scene.Scene{Unit: scene.Metre, UpAxis: scene.YUp}
	b := &builder{
		document: &content.document, source: source, options: options, buffers: buffers, result: result,
		textureLoader: texture.NewLoader(source.Upload, &result.Warnings),
		builtNodes:    map[int]*scene.Node{},
		builtMeshes:   map[int]*scene.Mesh{},
		loadedImages:  map[int]*texture.Texture{},
	}
	if result.Roots, err = b.buildNodes(b.listRootIndices()); err != nil {
		return nil, err
	}
	return result, nil
}

// listRootIndices returns the nodes of the default scene or, without one, the nodes that have no parent.
func (b *builder) listRootIndices() []int {
	if b.Scene >= 0 && b.Scene < len(b.Scenes) {
		return b.Scenes[b.Scene].Nodes
	}
	hasParent := map[int]bool{}
	for _, definition := range b.Nodes {
		for _, childIndex := range definition.Children {
			hasParent[childIndex] = true
		}
	}
	var rootIndices []int
	for index := range b.Nodes {
		if !hasParent[index] {
			rootIndices = append(rootIndices, index)
		}
	}
	return rootIndices
}

func (b *builder) buildNodes(indices []int) ([]*scene.Node, error) {
	var nodes []*scene.Node
	for _, index := range indices {
		built, visited := b.builtNodes[index]
		if visited && built == nil {
			return nil, fmt.Errorf("node %d is its own ancestor", index)
		}
		if !visited {
			b.builtNodes[index] = nil
			var err error
			if built, err = b.buildNode(index); err != nil {
				return nil, err
			}
			b.builtNodes[index] = built
		}
		nodes = append(nodes, built)
	}
	return nodes, nil
}

func (b *builder) buildNode(index int) (*scene.Node, error) {
	definition, err := getElement(b.Nodes, index, "nodes")
	if err != nil {
		return nil, err
	}
	built := &scene.Node{Name: definition.Name, Transform: definition.calculateTransform()}
	if built.Children, err = b.buildNodes(definition.Children); err != nil || definition.Mesh == nil {
		return built, err
	}
	builtMesh, err := b.buildMesh(*definition.Mesh)
	if err != nil {
		return nil, err
	}
	built.Name = cmp.Or(built.Name, builtMesh.Name)
	instancing := definition.Extensions.Instancing.Attributes
	if len(instancing) == 0 {
		built.Mesh = builtMesh
		return built, nil
	}
	transforms, err := b.readInstanceTransforms(instancing)
	for _, transform := range transforms {
		built.Children = append(built.Children, &scene.Node{Name: built.Name, Transform: transform, Mesh: builtMesh})
	}
	return built, err
}

func (b *builder) readInstanceTransforms(attributes map[string]int) ([]*geom.Matrix, error) {
	translations, translationErr := b.openAttribute(attributes, "TRANSLATION", 3)
	rotations, rotationErr := b.openAttribute(attributes, "ROTATION", 4)
	scales, scaleErr := b.openAttribute(attributes, "SCALE", 3)
	if err := errors.Join(translationErr, rotationErr, scaleErr); err != nil {
		return nil, err
	}
	return mapElements(cmp.Or(translations, rotations, scales), func(index int) *geom.Matrix {
		instance := node{Scale: &[3]float64{1, 1, 1}}
		copyElement(instance.Translation[:], translations, index)
		copyElement(instance.Rotation[:], rotations, index)
		copyElement(instance.Scale[:], scales, index)
		return instance.calculateTransform()
	}), nil
}

// copyElement fills target from an element of values. It leaves target unchanged if there is no such element.
func copyElement(target []float64, values *array, index int) {
	if values == nil || index >= values.Count {
		return
	}
	for componentIndex := range min(len(target), values.componentCount) {
		target[componentIndex] = values.getComponent(index, componentIndex)
	}
}

func (n *node) calculateTransform() *geom.Matrix {
	if n.Matrix != nil {
		return new(geom.NewColumnMajorMatrix(*n.Matrix))
	}
	transform := geom.NewQuaternionRotation(n.Rotation[0], n.Rotation[1], n.Rotation[2], n.Rotation[3])
	if n.Scale != nil {
		transform = transform.Multiply(geom.NewScale(geom.NewVec3(n.Scale[0], n.Scale[1], n.Scale[2])))
	}
	transform.Origin = geom.NewVec3(n.Translation[0], n.Translation[1], n.Translation[2])
	return &transform
}
