package fcstd

import (
	"cmp"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	// meshHeaderSize covers a signature, a version and a comment.
	meshHeaderSize = 4 + 4 + 256
	// materialSize covers the ambient, diffuse, specular and emissive colours, shininess and transparency.
	materialSize = 6 * 4
)

// getColor returns the colour of the whole object, or nil.
func (o *object) getColor() *scene.Color {
	colors := o.listFaceColors()
	if shapeColor := o.viewProperties["ShapeColor"]; shapeColor != nil && len(colors) != 1 {
		return new(o.unpackColor(uint32(readNumber(shapeColor, "value"))))
	}
	if len(colors) == 0 {
		return nil
	}
	return &colors[0]
}

// listFaceColors returns no colour, one for the object, or one per face. A damaged list gives none.
func (o *object) listFaceColors() []scene.Color {
	// FreeCAD 1.0 replaced DiffuseColor by ShapeAppearance.
	if data, _ := o.readAttachment(o.viewProperties["ShapeAppearance"]); data != nil {
		reader := binread.NewLittleEndian(data)
		return binread.ReadSlice(reader, int(reader.ReadUint32()), materialSize, func(reader *binread.Reader) scene.Color {
			material := binread.NewLittleEndian(reader.ReadBytes(materialSize))
			material.Skip(4)
			return o.unpackColor(material.ReadUint32())
		})
	}
	data, _ := o.readAttachment(o.viewProperties["DiffuseColor"])
	reader := binread.NewLittleEndian(data)
	return binread.ReadSlice(reader, int(reader.ReadUint32()), 4, func(reader *binread.Reader) scene.Color {
		return o.unpackColor(reader.ReadUint32())
	})
}

// unpackColor reads 0xRRGGBBAA. The meaning of AA differs between versions, so opacity comes from Transparency.
func (o *object) unpackColor(packed uint32) scene.Color {
	color := scene.NewColor(0, 0, 0, 1-readNumber(o.viewProperties["Transparency"], "value")/100)
	color.R, color.G, color.B = uint8(packed>>24), uint8(packed>>16), uint8(packed>>8)
	return color
}

// listArrayPlacements returns the placements of a link array whose elements are not objects of their own.
func (o *object) listArrayPlacements() []geom.Matrix {
	data, _ := o.readAttachment(o.properties["PlacementList"]) // A plain link has none.
	reader := binread.NewLittleEndian(data)
	return binread.ReadSlice(reader, int(reader.ReadUint32()), 7*8, func(reader *binread.Reader) geom.Matrix {
		origin := reader.ReadVec3Float64()
		rotation := geom.NewQuaternionRotation(reader.ReadFloat64(), reader.ReadFloat64(), reader.ReadFloat64(), reader.ReadFloat64())
		return geom.NewTranslation(origin).Multiply(rotation)
	})
}

// parseMeshKernel reads the triangles of a Mesh workbench object.
func parseMeshKernel(data []byte) (*scene.Mesh, error) {
	reader := binread.NewLittleEndian(data)
	reader.Skip(meshHeaderSize)
	pointCount, facetCount := reader.ReadCount(12), reader.ReadCount(24)
	primitive := scene.Primitive{Positions: binread.ReadSlice(reader, pointCount, 12, (*binread.Reader).ReadVec3Float32)}
	for range facetCount {
		primitive.Indices = append(primitive.Indices, reader.ReadUint32(), reader.ReadUint32(), reader.ReadUint32())
		reader.Skip(12) // The three neighbouring facets.
	}
	if err := cmp.Or(reader.Err(), primitive.Validate()); err != nil {
		return nil, err
	}
	return &scene.Mesh{Primitives: []scene.Primitive{primitive}}, nil
}
