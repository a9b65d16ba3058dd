package glb_test

import (
	"bytes"
	"encoding/binary"
	"encoding/json"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/cadpkg/glb"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

// decodedFile reads a GLB by the glTF specification, sharing no code with the writer.
type decodedFile struct {
	Nodes []struct {
		Mesh               *int
		Translation, Scale [3]float64
		Rotation           [4]float64
		Extensions         map[string]struct{ Attributes map[string]int }
	}
	Meshes    []struct{ Primitives [1]decodedPrimitive }
	Materials []struct{ AlphaMode string }
	Accessors []struct {
		BufferView, ByteOffset, ComponentType, Count int
		Type                                         string
	}
	BufferViews []struct{ ByteOffset, ByteStride int }
	binaryChunk []byte
}

type decodedPrimitive struct {
	Attributes        map[string]int
	Indices, Material int
	Extras            struct {
		Closed bool
		Edges  *int
	}
}

// drawnComponent sums what a file draws for one component.
type drawnComponent struct {
	bounds                                       geom.Box
	volume                                       float64
	triangleCount, transparentCount, closedCount int
	edgeCount, inwardNormalCount                 int
}

func optimizeNodes(t *testing.T, nodes ...*scene.Node) *optimize.Model {
	t.Helper()
	model, err := optimize.Run(t.Context(), &scene.Scene{Roots: nodes, Unit: scene.Millimetre, DisplayUnit: scene.Millimetre}, "Model")
	require.NoError(t, err)
	return model
}

func encodeAndDecode(t *testing.T, model *optimize.Model) *decodedFile {
	t.Helper()
	file, err := glb.NewFile(model.Instances, model.Unit, glb.EncodeComponentTable(model))
	require.NoError(t, err)
	var buffer bytes.Buffer
	require.NoError(t, file.Write(&buffer))
	require.Equal(t, file.ByteLength, buffer.Len())
	require.Equal(t, model.TriangleCount, file.TriangleCount)

	data := buffer.Bytes()
	jsonEnd := 20 + binary.LittleEndian.Uint32(data[12:])
	decoded := &decodedFile{binaryChunk: data[jsonEnd+8:]}
	require.NoError(t, json.Unmarshal(data[20:jsonEnd], decoded))
	return decoded
}

func (f *decodedFile) readAccessor(index int) [][]float64 {
	accessor := f.Accessors[index]
	view := f.BufferViews[accessor.BufferView]
	width := map[string]int{"SCALAR": 1, "VEC3": 3, "VEC4": 4}[accessor.Type]
	byteCount := map[int]int{5120: 1, 5121: 1, 5123: 2, 5126: 4}[accessor.ComponentType]
	elements := make([][]float64, accessor.Count)
	for element := range elements {
		for column := range width {
			data := f.binaryChunk[view.ByteOffset+accessor.ByteOffset+element*max(view.ByteStride, width*byteCount)+column*byteCount:]
			value := float64(data[0])
			switch accessor.ComponentType {
			case 5120:
				value = float64(int8(data[0]))
			case 5123:
				value = float64(binary.LittleEndian.Uint16(data))
			case 5126:
				value = float64(math.Float32frombits(binary.LittleEndian.Uint32(data)))
			}
			elements[element] = append(elements[element], value)
		}
	}
	return elements
}

func toVector(values []float64) geom.Vec3 { return geom.NewVec3(values[0], values[1], values[2]) }

func composeTransform(translation, rotation, scale []float64) geom.Matrix {
	return geom.NewTranslation(toVector(translation)).
		Multiply(geom.NewQuaternionRotation(rotation[0], rotation[1], rotation[2], rotation[3])).
		Multiply(geom.NewScale(toVector(scale)))
}

// drawComponents evaluates every batch, in package coordinates.
func (f *decodedFile) drawComponents(componentCount int) []drawnComponent {
	components := slices.Repeat([]drawnComponent{{bounds: geom.NewEmptyBox()}}, componentCount)
	for _, node := range f.Nodes {
		if node.Mesh == nil {
			continue
		}
		primitive := f.Meshes[*node.Mesh].Primitives[0]
		attributes := node.Extensions["EXT_mesh_gpu_instancing"].Attributes
		if attributes == nil {
			ids := f.readAccessor(primitive.Attributes["_FEATURE_ID_0"])
			transform := composeTransform(node.Translation[:], node.Rotation[:], node.Scale[:])
			f.drawPrimitive(primitive, transform, func(vertex int) *drawnComponent { return &components[int(ids[vertex][0])] })
			continue
		}
		translations, rotations := f.readAccessor(attributes["TRANSLATION"]), f.readAccessor(attributes["ROTATION"])
		scales := f.readAccessor(attributes["SCALE"])
		for index, id := range f.readAccessor(attributes["_FEATURE_ID_0"]) {
			transform := composeTransform(translations[index], rotations[index], scales[index])
			f.drawPrimitive(primitive, transform, func(int) *drawnComponent { return &components[int(id[0])] })
		}
	}
	return components
}

func (f *decodedFile) drawPrimitive(primitive decodedPrimitive, transform geom.Matrix, getComponent func(vertex int) *drawnComponent) {
	positions, normals := f.readAccessor(primitive.Attributes["POSITION"]), f.readAccessor(primitive.Attributes["NORMAL"])
	for triangle := range slices.Chunk(f.readAccessor(primitive.Indices), 3) {
		firstVertex := int(triangle[0][0])
		component := getComponent(firstVertex)
		var corners [3]geom.Vec3
		for corner, vertex := range triangle {
			corners[corner] = transform.TransformPoint(toVector(positions[int(vertex[0])]))
			component.bounds = component.bounds.Extend(corners[corner])
		}
		areaVector := corners[1].Sub(corners[0]).Cross(corners[2].Sub(corners[0]))
		component.volume += corners[0].Dot(areaVector) / 6
		component.triangleCount++
		if transform.NormalMatrix().TransformVector(toVector(normals[firstVertex])).Dot(areaVector) < 0 {
			component.inwardNormalCount++
		}
		if f.Materials[primitive.Material].AlphaMode == "BLEND" {
			component.transparentCount++
		}
		if primitive.Extras.Closed {
			component.closedCount++
		}
	}
	if primitive.Extras.Edges != nil {
		for edge := range slices.Chunk(f.readAccessor(*primitive.Extras.Edges), 2) {
			getComponent(int(edge[0][0])).edgeCount++
		}
	}
}
