// Package glb encodes a model as binary glTF whose buffers the app uploads to the GPU unchanged.
package glb

import (
	"encoding/binary"
	"encoding/json"
	"fmt"
	"io"
	"math"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

const (
	fileHeaderByteLength  = 12
	chunkHeaderByteLength = 8
)

// File is a planned GLB. Write encodes one batch at a time, so the binary chunk is never held in memory.
type File struct {
	ByteLength int
	// TriangleCount counts every instance.
	TriangleCount int
	// Precision is the coarsest resolution of any stored position, in the model's unit.
	Precision float64

	batches          []*batch
	jsonChunk        []byte
	componentTable   []byte
	binaryByteLength int
}

// NewFile batches instances, whose coordinates are in unit. componentTable is the result of EncodeComponentTable.
func NewFile(instances []optimize.Instance, unit scene.Unit, componentTable []byte) (*File, error) {
	batches := buildBatches(instances)
	document, binaryByteLength := buildDocument(batches, unit, len(componentTable))
	jsonChunk, err := json.Marshal(document)
	if err != nil {
		return nil, fmt.Errorf("encode glTF document: %w", err)
	}
	file := &File{
		batches:          batches,
		jsonChunk:        appendPadding(jsonChunk, ' '),
		componentTable:   componentTable,
		binaryByteLength: binaryByteLength,
	}
	file.ByteLength = fileHeaderByteLength + 2*chunkHeaderByteLength + len(file.jsonChunk) + binaryByteLength
	if file.ByteLength > math.MaxUint32 {
		return nil, failure.New(failure.ModelTooLarge, "GLB length %d exceeds the format's 32-bit limit", file.ByteLength)
	}
	for _, batch := range batches {
		file.TriangleCount += batch.indexCount / 3 * max(1, len(batch.instances))
		file.Precision = max(file.Precision, calculatePrecision(batch))
	}
	return file, nil
}

func calculatePrecision(b *batch) float64 {
	if !b.isInstanced() {
		return b.positions.getResolution()
	}
	precision := 0.0
	for _, instance := range b.instances {
		scale := extractScale(instance.Transform)
		translationResolution := instance.Transform.Origin.Length() * float32Epsilon
		precision = max(precision, b.positions.getResolution()*max(scale.X, scale.Y, scale.Z), translationResolution)
	}
	return precision
}

// Write writes the ByteLength bytes of the file.
func (f *File) Write(writer io.Writer) error {
	data := binary.LittleEndian.AppendUint32([]byte("glTF"), 2)
	data = binary.LittleEndian.AppendUint32(data, uint32(f.ByteLength))
	data = append(binary.LittleEndian.AppendUint32(data, uint32(len(f.jsonChunk))), "JSON"...)
	data = append(data, f.jsonChunk...)
	data = append(binary.LittleEndian.AppendUint32(data, uint32(f.binaryByteLength)), "BIN\x00"...)
	data = append(data, f.componentTable...)
	if _, err := writer.Write(data); err != nil {
		return err
	}
	for _, batch := range f.batches {
		data = batch.appendVertices(data[:0])
		data = batch.appendIndices(data)
		data = batch.appendInstances(data)
		if _, err := writer.Write(data); err != nil {
			return err
		}
	}
	return nil
}
