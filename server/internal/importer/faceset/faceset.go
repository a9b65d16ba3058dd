// Package faceset builds a primitive from polygons over a shared vertex list, as PLY, OFF, 3MF, AMF and VRML store them.
package faceset

import (
	"fmt"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/polygon"
	"cutaway/server/internal/scene"
)

// Builder collects faces. Set the exported fields, then add the faces.
type Builder struct {
	Positions []geom.Vec3
	// Normals and Colors are used only if they have an entry per position.
	Normals []geom.Vec3
	Colors  []scene.Color
	// BaseColor applies where neither a face nor its vertices have a colour. It may be nil.
	BaseColor *scene.Color

	indices []uint32
	// copies holds the vertices that were duplicated to take a face's colour. They are numbered after Positions.
	copies          []coloredVertex
	copyIndices     map[coloredVertex]uint32
	outline         []uint32
	cornerPositions []geom.Vec3
}

type coloredVertex struct {
	index int
	color scene.Color
}

// AddFace triangulates a polygon. cornerColors is empty, one colour for the whole face, or one per corner.
func (b *Builder) AddFace(vertexIndices []int, cornerColors ...scene.Color) error {
	b.outline, b.cornerPositions = b.outline[:0], b.cornerPositions[:0]
	for corner, index := range vertexIndices {
		if index < 0 || index >= len(b.Positions) {
			return fmt.Errorf("vertex index %d is outside the %d vertices", index, len(b.Positions))
		}
		b.outline, b.cornerPositions = append(b.outline, uint32(corner)), append(b.cornerPositions, b.Positions[index])
	}
	firstOffset := len(b.indices)
	b.indices = polygon.AppendTriangles(b.indices, b.cornerPositions, b.outline)
	for offset := firstOffset; offset < len(b.indices); offset++ {
		corner := int(b.indices[offset])
		b.indices[offset] = uint32(vertexIndices[corner])
		if len(cornerColors) > 0 {
			b.indices[offset] = b.copyVertex(coloredVertex{vertexIndices[corner], cornerColors[min(corner, len(cornerColors)-1)]})
		}
	}
	return nil
}

func (b *Builder) copyVertex(vertex coloredVertex) uint32 {
	index, found := b.copyIndices[vertex]
	if !found {
		if b.copyIndices == nil {
			b.copyIndices = map[coloredVertex]uint32{}
		}
		index = uint32(len(b.Positions) + len(b.copies))
		b.copyIndices[vertex] = index
		b.copies = append(b.copies, vertex)
	}
	return index
}

// Build returns the faces as a mesh, with only the vertices that they use. Call it once.
func (b *Builder) Build() *scene.Mesh {
	primitive := scene.Primitive{Indices: b.indices, Color: b.BaseColor}
	if len(b.indices) == 0 {
		return &scene.Mesh{}
	}
	hasNormals, hasColors := len(b.Normals) == len(b.Positions), len(b.Colors) == len(b.Positions)
	firstIndex := slices.Min(b.indices)
	// newIndices holds each used vertex's index in primitive plus 1.
	newIndices := make([]uint32, slices.Max(b.indices)-firstIndex+1)
	for offset, index := range b.indices {
		if newIndices[index-firstIndex] == 0 {
			vertex := b.getVertex(int(index), hasColors)
			primitive.Positions = append(primitive.Positions, b.Positions[vertex.index])
			if hasNormals {
				primitive.Normals = append(primitive.Normals, b.Normals[vertex.index])
			}
			if hasColors || len(b.copies) > 0 {
				primitive.VertexColors = append(primitive.VertexColors, vertex.color)
			}
			newIndices[index-firstIndex] = uint32(len(primitive.Positions))
		}
		primitive.Indices[offset] = newIndices[index-firstIndex] - 1
	}
	return &scene.Mesh{Primitives: []scene.Primitive{primitive}}
}

func (b *Builder) getVertex(index int, hasColors bool) coloredVertex {
	switch {
	case index >= len(b.Positions):
		return b.copies[index-len(b.Positions)]
	case hasColors:
		return coloredVertex{index, b.Colors[index]}
	case b.BaseColor != nil:
		return coloredVertex{index, *b.BaseColor}
	default:
		return coloredVertex{index, scene.DefaultColor}
	}
}
