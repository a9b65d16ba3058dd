package glb

import (
	"math"
	"slices"

	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

// The glTF component types and buffer targets.
const (
	typeByte          = 5120
	typeUnsignedByte  = 5121
	typeUnsignedShort = 5123
	typeFloat         = 5126
	targetVertices    = 34962
	targetIndices     = 34963
)

const componentAttribute = "_FEATURE_ID_0"

// object is a JSON object of the glTF document.
type object = map[string]any

type bufferView struct {
	Buffer     int `json:"buffer"`
	ByteOffset int `json:"byteOffset"`
	ByteLength int `json:"byteLength"`
	ByteStride int `json:"byteStride,omitempty"`
	Target     int `json:"target,omitempty"`
}

type accessor struct {
	BufferView    int         `json:"bufferView"`
	ByteOffset    int         `json:"byteOffset,omitempty"`
	ComponentType int         `json:"componentType"`
	Normalized    bool        `json:"normalized,omitempty"`
	Count         int         `json:"count"`
	Type          string      `json:"type"`
	Min           *[3]float64 `json:"min,omitempty"`
	Max           *[3]float64 `json:"max,omitempty"`
}

// documentBuilder describes the binary chunk in the order in which File.Write emits it.
type documentBuilder struct {
	nodes, meshes    []object
	accessors        []accessor
	bufferViews      []bufferView
	binaryByteLength int
}

func buildDocument(batches []*batch, unit scene.Unit, componentTableByteLength int) (document object, binaryByteLength int) {
	builder := &documentBuilder{}
	builder.addBufferView(bufferView{ByteLength: componentTableByteLength})
	children := make([]int, len(batches))
	for index, batch := range batches {
		builder.addMesh(batch)
		builder.addNode(batch, index)
		children[index] = index
	}
	// glTF is Y up and in metres.
	metresPerUnit := float64(unit / scene.Metre)
	root := object{
		"rotation": [4]float64{-math.Sqrt2 / 2, 0, 0, math.Sqrt2 / 2},
		"scale":    [3]float64{metresPerUnit, metresPerUnit, metresPerUnit},
		"children": children,
	}

	requiredExtensions := []string{"KHR_mesh_quantization"}
	optionalExtensions := []string{"EXT_mesh_features"}
	if slices.ContainsFunc(batches, (*batch).isInstanced) {
		requiredExtensions = append(requiredExtensions, "EXT_mesh_gpu_instancing")
		optionalExtensions = append(optionalExtensions, "EXT_instance_features")
	}
	surface := object{"metallicFactor": 0, "roughnessFactor": 0.6}
	return object{
		"asset":              object{"version": "2.0", "generator": "Cutaway"},
		"extensionsRequired": requiredExtensions,
		"extensionsUsed":     slices.Concat(requiredExtensions, optionalExtensions),
		"scene":              0,
		"scenes":             []object{{"nodes": []int{len(batches)}}},
		"nodes":              append(builder.nodes, root),
		"meshes":             builder.meshes,
		"materials": []object{
			{"pbrMetallicRoughness": surface, "doubleSided": true},
			{"pbrMetallicRoughness": surface, "doubleSided": true, "alphaMode": "BLEND"},
		},
		"accessors":   builder.accessors,
		"bufferViews": builder.bufferViews,
		"buffers":     []object{{"byteLength": builder.binaryByteLength}},
		"extras":      object{"componentTable": 0},
	}, builder.binaryByteLength
}

func (d *documentBuilder) addBufferView(view bufferView) {
	view.ByteOffset = d.binaryByteLength
	d.bufferViews = append(d.bufferViews, view)
	d.binaryByteLength += (view.ByteLength + 3) &^ 3
}

// addAccessor adds an accessor into the most recent buffer view and returns its index.
func (d *documentBuilder) addAccessor(byteOffset, count int, format accessor) int {
	format.BufferView, format.ByteOffset, format.Count = len(d.bufferViews)-1, byteOffset, count
	d.accessors = append(d.accessors, format)
	return len(d.accessors) - 1
}

func (d *documentBuilder) addVertexAttributes(b *batch) object {
	positionFormat := accessor{
		ComponentType: typeFloat,
		Type:          "VEC3",
		Min:           new(b.positions.encode(b.positions.bounds.Min).Float64().Array()),
		Max:           new(b.positions.encode(b.positions.bounds.Max).Float64().Array()),
	}
	if b.positions.quantized {
		positionFormat.ComponentType = typeUnsignedShort
	}
	count, stride, normalOffset := b.vertexCount, b.getVertexStride(), b.getPositionByteLength()
	d.addBufferView(bufferView{ByteLength: count * stride, ByteStride: stride, Target: targetVertices})
	attributes := object{
		"POSITION": d.addAccessor(0, count, positionFormat),
		"NORMAL":   d.addAccessor(normalOffset, count, accessor{ComponentType: typeByte, Normalized: true, Type: "VEC3"}),
		"COLOR_0":  d.addAccessor(normalOffset+4, count, accessor{ComponentType: typeUnsignedByte, Normalized: true, Type: "VEC4"}),
	}
	if !b.isInstanced() {
		attributes[componentAttribute] = d.addAccessor(normalOffset+8, count, accessor{ComponentType: typeFloat, Type: "SCALAR"})
	}
	return attributes
}

func (d *documentBuilder) addMesh(b *batch) {
	primitive := object{"attributes": d.addVertexAttributes(b), "material": 0}
	material := b.members[0].getMaterial()
	if material.transparent {
		primitive["material"] = 1
	}
	if !b.isInstanced() {
		features := describeFeatures(b.members, func(item member) int { return item.componentIndex })
		primitive["extensions"] = object{"EXT_mesh_features": features}
	}

	indexFormat := accessor{ComponentType: typeUnsignedShort, Type: "SCALAR"}
	d.addBufferView(bufferView{ByteLength: 2 * (b.indexCount + b.edgeIndexCount), Target: targetIndices})
	primitive["indices"] = d.addAccessor(0, b.indexCount, indexFormat)
	extras := object{"closed": material.closed}
	if b.edgeIndexCount > 0 {
		extras["edges"] = d.addAccessor(2*b.indexCount, b.edgeIndexCount, indexFormat)
	}
	primitive["extras"] = extras
	d.meshes = append(d.meshes, object{"primitives": []object{primitive}})
}

func (d *documentBuilder) addNode(b *batch, meshIndex int) {
	if !b.isInstanced() {
		scale := [3]float64{b.positions.scale, b.positions.scale, b.positions.scale}
		d.nodes = append(d.nodes, object{"mesh": meshIndex, "translation": b.positions.origin.Array(), "scale": scale})
		return
	}
	count := len(b.instances)
	d.addBufferView(bufferView{ByteLength: count * instanceByteLength})
	d.nodes = append(d.nodes, object{"mesh": meshIndex, "extensions": object{
		"EXT_mesh_gpu_instancing": object{"attributes": object{
			"TRANSLATION":      d.addAccessor(0, count, accessor{ComponentType: typeFloat, Type: "VEC3"}),
			"ROTATION":         d.addAccessor(12*count, count, accessor{ComponentType: typeFloat, Type: "VEC4"}),
			"SCALE":            d.addAccessor(28*count, count, accessor{ComponentType: typeFloat, Type: "VEC3"}),
			componentAttribute: d.addAccessor(40*count, count, accessor{ComponentType: typeFloat, Type: "SCALAR"}),
		}},
		"EXT_instance_features": describeFeatures(b.instances, func(item optimize.Instance) int { return item.ComponentIndex }),
	}})
}

// describeFeatures declares componentAttribute as the feature ID of items.
func describeFeatures[T any](items []T, getComponentIndex func(T) int) object {
	componentIndices := map[int]bool{}
	for _, item := range items {
		componentIndices[getComponentIndex(item)] = true
	}
	return object{"featureIds": []object{{"featureCount": len(componentIndices), "attribute": 0}}}
}
