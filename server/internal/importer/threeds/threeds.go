// Package threeds imports 3D Studio files.
package threeds

import (
	"context"
	"os"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assimp"
	"cutaway/server/internal/scene"
)

const mainChunkID = 0x4D4D

// Probe recognises a main chunk that spans the file.
func Probe(content importer.Content) bool {
	header := binread.NewLittleEndian(content.Header)
	return header.ReadUint16() == mainChunkID && int64(header.ReadUint32()) == content.Reader.Size()
}

// Import reads a 3DS file. The format has no unit. It is Z up, which Assimp turns to Y up.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	result, err := assimp.Convert(ctx, source, "3ds", data)
	if err != nil {
		return nil, err
	}
	result.Unit = scene.UnitUnknown
	return result, nil
}
