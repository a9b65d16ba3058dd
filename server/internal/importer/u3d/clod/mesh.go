// Package clod decodes the continuous-level-of-detail meshes of U3D (ECMA-363, 9.6.1) at their full resolution.
//
// Its functions take the reader of a block, positioned after the mesh name, and record failures in it.
package clod

import "cutaway/server/internal/binread"

// AttributeKind selects a pool of per-corner values.
type AttributeKind int

// The attribute kinds, in the order in which blocks store them.
const (
	DiffuseColor AttributeKind = iota
	specularColor
	TextureCoordinate
	attributeKindCount
)

const (
	excludeNormalsFlag   = 0x1
	maxTextureLayerCount = 8
)

// Vector is a position, a normal, an RGBA colour or a texture coordinate. Its arithmetic is single-precision like the
// encoder's, because each value is predicted from earlier ones.
type Vector [4]float32

func (v Vector) add(other Vector) Vector {
	return Vector{v[0] + other[0], v[1] + other[1], v[2] + other[2], v[3] + other[3]}
}

// channel is one attribute of a corner. Only texture coordinates have several layers.
type channel struct {
	kind  AttributeKind
	layer int
}

// Face is a triangle. Its position indices are valid.
type Face struct {
	ShadingIndex int
	Positions    [3]int
	normals      [3]int
	// attributes holds the pool indices of the corners, for each channel of the face's shading.
	attributes [][3]int
}

// Mesh is a triangle mesh.
type Mesh struct {
	Positions []Vector
	Faces     []Face
	// normals is empty for a progressive mesh.
	normals []Vector
	pools   [attributeKindCount][]Vector
	// facesByPosition is built by the first progressive block.
	facesByPosition []indexSet

	isCompressed      bool
	hasNormals        bool
	shadingChannels   [][]channel
	finalResolution   int
	positionStepSize  float32
	attributeStepSize [attributeKindCount]float32
}

// ReadDeclaration returns the empty mesh that a declaration block describes.
func ReadDeclaration(block *binread.Reader, isCompressed bool) *Mesh {
	block.Skip(4) // Index in the modifier chain.
	mesh := &Mesh{isCompressed: isCompressed, hasNormals: block.ReadUint32()&excludeNormalsFlag == 0}
	block.Skip(6 * 4) // Final counts of faces, positions, normals and attributes.
	mesh.shadingChannels = binread.ReadSlice(block, block.ReadCount(12), 12, readShadingChannels)
	block.Skip(4) // Minimum resolution.
	mesh.finalResolution = int(block.ReadUint32())
	block.Skip(3 * 4) // Quality factors.
	mesh.positionStepSize = block.ReadFloat32()
	block.Skip(4) // Step size of normals.
	for _, kind := range []AttributeKind{TextureCoordinate, DiffuseColor, specularColor} {
		mesh.attributeStepSize[kind] = block.ReadFloat32()
	}
	return mesh
}

func readShadingChannels(block *binread.Reader) []channel {
	var channels []channel
	colorFlags, layerCount := block.ReadUint32(), int(block.ReadUint32())
	for _, kind := range []AttributeKind{DiffuseColor, specularColor} {
		if colorFlags>>kind&1 == 1 {
			channels = append(channels, channel{kind: kind})
		}
	}
	if layerCount > maxTextureLayerCount {
		block.Failf("texture layer count %d exceeds %d", layerCount, maxTextureLayerCount)
		return nil
	}
	for layer := range layerCount {
		channels = append(channels, channel{kind: TextureCoordinate, layer: layer})
	}
	block.Skip(4*layerCount + 4) // Dimensions of each layer, and the original shading ID.
	return channels
}

// IsComplete reports whether the blocks read so far reach the declared resolution.
func (m *Mesh) IsComplete() bool { return len(m.Positions) >= m.finalResolution }

// GetNormal returns the normal of a corner, or the zero vector.
func (m *Mesh) GetNormal(face *Face, corner int) Vector {
	if index := face.normals[corner]; index < len(m.normals) {
		return m.normals[index]
	}
	return Vector{}
}

// GetAttribute returns the value of a corner in the first channel of a kind, and false if it has none.
func (m *Mesh) GetAttribute(face *Face, corner int, kind AttributeKind) (Vector, bool) {
	if indices := m.findAttributeIndices(face, channel{kind: kind}); indices != nil && indices[corner] < len(m.pools[kind]) {
		return m.pools[kind][indices[corner]], true
	}
	return Vector{}, false
}

func (m *Mesh) findAttributeIndices(face *Face, target channel) *[3]int {
	for index, candidate := range m.shadingChannels[face.ShadingIndex] {
		if candidate == target {
			return &face.attributes[index]
		}
	}
	return nil
}

// newFace returns a face with room for the attributes of its shading, and false if there is no such shading.
func (m *Mesh) newFace(block *binread.Reader, shadingIndex int) (Face, bool) {
	if shadingIndex >= len(m.shadingChannels) {
		block.Failf("shading index %d exceeds shading count %d", shadingIndex, len(m.shadingChannels))
		return Face{}, false
	}
	return Face{ShadingIndex: shadingIndex, attributes: make([][3]int, len(m.shadingChannels[shadingIndex]))}, block.Err() == nil
}

// ReadBaseMesh reads a base mesh block, which stores the lowest resolution as plain arrays.
func (m *Mesh) ReadBaseMesh(block *binread.Reader) {
	block.Skip(4) // Index in the modifier chain.
	faceCount, positionCount, normalCount := int(block.ReadUint32()), block.ReadCount(12), block.ReadCount(12)
	poolSizes := [attributeKindCount]int{block.ReadCount(16), block.ReadCount(16), block.ReadCount(16)}
	m.Faces, m.facesByPosition = nil, nil
	m.Positions, m.normals = readVectors(block, positionCount, 3), readVectors(block, normalCount, 3)
	for kind, poolSize := range poolSizes {
		m.pools[kind] = readVectors(block, poolSize, 4)
	}
	if !m.hasNormals {
		m.normals = nil
	}

	input := newStream(block, m.isCompressed)
	var shadingContext histogram
	for range faceCount {
		face, isValid := m.newFace(block, input.readValue(&shadingContext, uint32Size))
		if !isValid {
			return
		}
		for corner := range face.Positions {
			if face.Positions[corner] = input.readIndex(positionCount); face.Positions[corner] >= len(m.Positions) {
				block.Failf("position index %d exceeds position count %d", face.Positions[corner], len(m.Positions))
				return
			}
			if m.hasNormals {
				face.normals[corner] = input.readIndex(normalCount)
			}
			for index, current := range m.shadingChannels[face.ShadingIndex] {
				face.attributes[index][corner] = input.readIndex(poolSizes[current.kind])
			}
		}
		m.Faces = append(m.Faces, face)
	}
}

func readVectors(block *binread.Reader, vectorCount, componentCount int) []Vector {
	return binread.ReadSlice(block, vectorCount, 4*componentCount, func(*binread.Reader) (vector Vector) {
		for index := range componentCount {
			vector[index] = block.ReadFloat32()
		}
		return vector
	})
}
