package navisworks

import (
	"context"
	"errors"
	"fmt"
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/surface"
)

// geometryRecord has no mesh if it holds lines, points or text, or if it could not be read.
type geometryRecord struct {
	mesh *scene.Mesh
	err  error
}

// geometryDecoder finds the encoding by trial, because the chunk that states it is not publicly described.
type geometryDecoder struct {
	// encodings starts with the one that last read a record to its exact end.
	encodings []encoding
}

func readGeometry(ctx context.Context, file *container) ([]geometryRecord, error) {
	index, compressed, err := file.readChunk(geometryChunk)
	if err != nil {
		return nil, err
	}
	records := make([]geometryRecord, index.ReadCount(wordSize))
	pages, err := file.readPages(index, compressed)
	if err != nil {
		return nil, fmt.Errorf("read geometry: %w", err)
	}
	content := newStream(slices.Concat(pages...))
	decoder := geometryDecoder{encodings: []encoding{{isPacked: true, normalWidth: 8}, {isPacked: true, normalWidth: 16}, {normalWidth: 16}}}
	for recordIndex := 0; recordIndex < len(records) && ctx.Err() == nil; recordIndex++ {
		primitive, err := decoder.decodeRecord(content.ReadBytes(index.readInt()))
		if records[recordIndex].err = err; err == nil && len(primitive.Indices) > 0 {
			records[recordIndex].mesh = &scene.Mesh{Primitives: []scene.Primitive{primitive}}
		}
	}
	return records, errors.Join(ctx.Err(), index.Err(), content.Err())
}

func (d geometryDecoder) decodeRecord(data []byte) (scene.Primitive, error) {
	record := newStream(data)
	record.skipWords(1) // Object ID.
	switch class := record.readInt(); class {
	case classTriangles:
		return d.decodeTriangles(record)
	case classCylinder:
		return readCylinder(record), record.Err()
	case classCircle:
		return readDisk(record), record.Err()
	case classLines, classPoints, classText:
		return scene.Primitive{}, nil
	default:
		return scene.Primitive{}, fmt.Errorf("geometry class %d is not supported", class)
	}
}

func (d geometryDecoder) decodeTriangles(record stream) (scene.Primitive, error) {
	var errs []error
	for index, candidate := range d.encodings {
		primitive, err := triangleReader{stream{new(*record.Reader)}, candidate}.readPrimitive()
		if err == nil {
			d.encodings[0], d.encodings[index] = candidate, d.encodings[0]
			return primitive, nil
		}
		errs = append(errs, err)
	}
	return scene.Primitive{}, errors.Join(errs...)
}

const circleSegmentCount = 24

// readCircleOffsets reads two axes and a radius, and returns the points of that circle about the origin.
func readCircleOffsets(record stream) []geom.Vec3 {
	xAxis, yAxis, radius := record.ReadVec3Float32(), record.ReadVec3Float32(), record.readFloat()
	circle := surface.Ellipse{XAxis: xAxis.Scale(radius), YAxis: yAxis.Scale(radius)}
	offsets := make([]geom.Vec3, circleSegmentCount)
	for index := range offsets {
		offsets[index] = circle.Evaluate(2 * math.Pi * float64(index) / circleSegmentCount)
	}
	return offsets
}

// readCylinder returns the side of a cylinder. Its caps are records of their own.
func readCylinder(record stream) scene.Primitive {
	record.skipWords(1) // Subdivision.
	start, end, offsets := record.ReadVec3Float32(), record.ReadVec3Float32(), readCircleOffsets(record)
	if offsets[0].Cross(offsets[1]).Dot(end.Sub(start)) < 0 {
		start, end = end, start
	}
	var primitive scene.Primitive
	for _, offset := range append(offsets, offsets[0]) {
		primitive.Positions = append(primitive.Positions, end.Add(offset), start.Add(offset))
	}
	primitive.AppendSequentialStrip(0, len(primitive.Positions))
	return primitive
}

func readDisk(record stream) scene.Primitive {
	record.skipWords(1) // Subdivision.
	center := record.ReadVec3Float32()
	var primitive scene.Primitive
	var fan []uint32
	for index, offset := range readCircleOffsets(record) {
		primitive.Positions, fan = append(primitive.Positions, center.Add(offset)), append(fan, uint32(index))
	}
	primitive.AppendFan(fan)
	return primitive
}
