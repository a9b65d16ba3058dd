package jt

import (
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/jt/codec"
	"cutaway/server/internal/importer/jt/topology"
	"cutaway/server/internal/polygon"
	"cutaway/server/internal/scene"
)

// Bits of the vertex bindings of a JT 9 or JT 10 shape.
const (
	normalBinding = 0x08
	colorBindings = 0x30
)

const (
	bindingsSize               = 8
	quantizationParametersSize = 4
	hashSize                   = 4
)

// readShape decodes the surface in a shape segment, as one primitive for each of the faceColors that it uses.
func (f *file) readShape(segmentID guid, faceColors []*scene.Color) ([]scene.Primitive, error) {
	segment := f.openSegment(segmentID)
	kind, body := segment.readElement()
	if segment.Err() != nil {
		return nil, segment.Err()
	}
	if f.majorVersion >= 9 {
		body.Skip(4) // Object ID.
		body.skipLocalVersion()
		body.skipLocalVersion()
		body.Skip(bindingsSize)
	}
	if f.majorVersion >= 10 && (kind == stripSetShape || kind == polygonSetShape) {
		kind, body = body.readElement()
		body.Skip(4) // Object ID.
	}

	input := shapeReader{reader: body, packets: codec.NewDecoder(body.Reader, f.majorVersion)}
	var primitives []scene.Primitive
	switch {
	case body.Err() != nil:
	case f.majorVersion == 8 && kind == stripSetShape:
		primitives = []scene.Primitive{input.readStripSet()}
	case f.majorVersion >= 9 && (kind == stripSetShape || kind == polygonSetShape || kind == topologicalMesh):
		primitives = input.readTopologicalMesh(faceColors)
	default:
		return nil, failure.New(failure.GeometryNotSupported, "shape element has type %#x", kind)
	}
	return primitives, body.Err()
}

func (r shapeReader) readTopologicalMesh(faceColors []*scene.Color) []scene.Primitive {
	r.skipLocalVersion()
	r.Skip(4) // Object ID of the vertex records.
	r.skipLocalVersion()
	mesh := topology.Read(r.Reader, r.packets, r.majorVersion)
	if mesh.PositionCount == 0 {
		return nil
	}
	bindings := r.ReadUint64()
	r.Skip(quantizationParametersSize + 4 + 4) // The position and attribute counts follow from the topology.
	positions := r.readPositions(mesh.PositionCount)
	var normals []geom.Vec3
	if bindings&normalBinding != 0 {
		normals = r.readNormals(mesh.AttributeCount)
	}
	var colors []scene.Color
	if bindings&colorBindings != 0 {
		colors = r.readColors(mesh.AttributeCount)
	}
	if r.Err() != nil {
		return nil
	}

	vertices := scene.Primitive{
		Positions:    make([]geom.Vec3, len(mesh.Records)),
		Normals:      gatherAttributes(normals, mesh.Records),
		VertexColors: gatherAttributes(colors, mesh.Records),
	}
	for index, record := range mesh.Records {
		vertices.Positions[index] = positions[record.PositionIndex]
	}
	return triangulateByColor(vertices, mesh, faceColors)
}

func triangulateByColor(vertices scene.Primitive, mesh topology.Mesh, faceColors []*scene.Color) []scene.Primitive {
	var primitives []scene.Primitive
	for polygonIndex, outline := range mesh.Polygons {
		vertices.Color = nil
		if faceGroup := int(mesh.FaceGroups[polygonIndex]); faceGroup < len(faceColors) {
			vertices.Color = faceColors[faceGroup]
		}
		index := slices.IndexFunc(primitives, func(existing scene.Primitive) bool { return existing.Color == vertices.Color })
		if index < 0 {
			index, primitives = len(primitives), append(primitives, vertices)
		}
		primitives[index].Indices = polygon.AppendTriangles(primitives[index].Indices, vertices.Positions, outline)
	}
	return primitives
}

func gatherAttributes[T any](attributes []T, records []topology.Record) []T {
	if len(attributes) == 0 {
		return nil
	}
	gathered := make([]T, len(records))
	for index, record := range records {
		if record.AttributeIndex != topology.NoAttribute {
			gathered[index] = attributes[record.AttributeIndex]
		}
	}
	return gathered
}

// readArrayHeader checks the item count of a vertex array and returns its component count, which is at least 3.
func (r shapeReader) readArrayHeader(expectedCount, maxComponentCount int) int {
	itemCount, componentCount := int(r.ReadInt32()), int(r.ReadUint8())
	if itemCount != expectedCount || componentCount < 3 || componentCount > maxComponentCount {
		r.Failf("vertex array has %d items of %d components, expected %d items", itemCount, componentCount, expectedCount)
	}
	return componentCount
}

func (r shapeReader) readPositions(positionCount int) []geom.Vec3 {
	defer r.Skip(hashSize)
	r.readArrayHeader(positionCount, 3)
	if axes := r.readQuantizers(3); axes[0].bitCount > 0 {
		return r.readQuantizedPositions(axes, positionCount)
	}
	return r.readExactVectors(codec.Lag1, positionCount)
}

func (r shapeReader) readNormals(normalCount int) []geom.Vec3 {
	defer r.Skip(hashSize)
	r.readArrayHeader(normalCount, 3)
	switch bitCount := r.ReadUint8(); {
	case bitCount == 0:
		return r.readExactVectors(codec.NoPredictor, normalCount)
	case r.majorVersion >= 10:
		return decodeNormals(r.readBitFields(normalCount, 3, 3, bitCount, bitCount), bitCount)
	default:
		return decodeNormals(r.packets.ReadVectors(codec.NoPredictor, 4, normalCount), bitCount)
	}
}

func (r shapeReader) readColors(colorCount int) []scene.Color {
	componentCount := r.readArrayHeader(colorCount, 4)
	if bitCount := r.ReadUint8(); bitCount > 0 {
		return r.readQuantizedColors(r.readColorQuantizer(), colorCount, r.majorVersion >= 10)
	}
	return combineComponents(r.readFloatBits(codec.Lag1, componentCount, colorCount), func(bits []int32) scene.Color {
		return scene.NewColor(decodeFloat(bits[0]), decodeFloat(bits[1]), decodeFloat(bits[2]), 1)
	})
}
