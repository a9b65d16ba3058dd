// Package threeds imports 3D Studio files.
package threeds

import (
	"bytes"
	"context"
	"os"
	"strconv"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assimp"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

const (
	mainChunkID     = 0x4D4D
	editorChunkID   = 0x3D3D
	objectChunkID   = 0x4000
	meshChunkID     = 0x4100
	chunkHeaderSize = 6
)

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
	result, err := assimp.Convert(ctx, source, data, assimp.Options{Extension: "3ds", MeshNames: readObjectNames(data)})
	if err != nil {
		return nil, err
	}
	result.Unit = scene.UnitUnknown
	return result, nil
}

// readObjectNames returns the name of each mesh object by its index, which is all that Assimp keeps of it in a file
// without keyframes.
func readObjectNames(data []byte) map[string]string {
	names := map[string]string{}
	for reader := binread.NewLittleEndian(data); reader.Remaining() > 0; {
		id, length := reader.ReadUint16(), int(reader.ReadUint32())
		if id == mainChunkID || id == editorChunkID {
			continue // Their children follow the header.
		}
		name, content, _ := bytes.Cut(reader.ReadBytes(length-chunkHeaderSize), []byte{0})
		if id == objectChunkID && binread.NewLittleEndian(content).ReadUint16() == meshChunkID {
			names[strconv.Itoa(len(names))] = textscan.DecodeName(name)
		}
	}
	return names
}
