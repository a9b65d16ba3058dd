package gltf

import (
	"errors"
	"fmt"

	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

func (b *builder) buildMesh(index int) (*scene.Mesh, error) {
	if built, found := b.builtMeshes[index]; found {
		return built, nil
	}
	definition, err := getElement(b.Meshes, index, "meshes")
	if err != nil {
		return nil, err
	}
	built := &scene.Mesh{Name: definition.Name}
	for _, primitiveDefinition := range definition.Primitives {
		if primitiveDefinition.getMode() < modeTriangles {
			b.result.Warnings.Add(warning.GeometrySkipped, "Points and lines are not shown.")
			continue
		}
		builtPrimitive, err := b.buildPrimitive(primitiveDefinition)
		if err != nil {
			return nil, fmt.Errorf("mesh %d: %w", index, err)
		}
		built.Primitives = append(built.Primitives, builtPrimitive)
	}
	b.builtMeshes[index] = built
	return built, nil
}

func (b *builder) buildPrimitive(definition primitive) (scene.Primitive, error) {
	positions, positionErr := b.openAttribute(definition.Attributes, "POSITION", 3)
	normals, normalErr := b.openAttribute(definition.Attributes, "NORMAL", 3)
	if err := errors.Join(positionErr, normalErr); err != nil || positions == nil {
		return scene.Primitive{}, err
	}
	built := scene.Primitive{
		Positions: mapElements(positions, positions.getVector),
		Normals:   mapElements(normals, normals.getVector),
	}
	indices, err := b.readIndices(definition, positions)
	if err != nil {
		return built, err
	}
	switch definition.getMode() {
	case modeTriangleStrip:
		built.AppendStrip(indices)
	case modeTriangleFan:
		built.AppendFan(indices)
	default:
		built.Indices = indices[:len(indices)/3*3]
	}
	if err := built.Validate(); err != nil {
		return built, err
	}
	err = b.applyMaterial(&built, definition)
	return built, err
}

func (b *builder) readIndices(definition primitive, positions *array) ([]uint32, error) {
	if definition.Indices == nil {
		return mapElements(positions, func(index int) uint32 { return uint32(index) }), nil
	}
	indices, err := b.openAccessor(*definition.Indices, 1)
	if err != nil {
		return nil, err
	}
	return mapElements(indices, func(index int) uint32 { return uint32(indices.getComponent(index, 0)) }), nil
}

func (p primitive) getMode() int {
	if p.Mode == nil {
		return modeTriangles
	}
	return *p.Mode
}
