package gltf

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"cutaway/server/internal/importer"
)

func (c *container) isCompressed() bool {
	return slices.Contains(c.ExtensionsRequired, "KHR_draco_mesh_compression") ||
		slices.Contains(c.ExtensionsRequired, "EXT_meshopt_compression")
}

// decompressContainer decodes content with the gltf adapter. The adapter's copy of the document has every URI replaced by the
// name of a file in the work directory, so that it opens nothing else.
func decompressContainer(ctx context.Context, source importer.Source, content *container) (*container, error) {
	const inputName, outputName = "compressed.gltf", "decompressed.glb"
	var members map[string]any
	if err := json.Unmarshal(content.jsonText, &members); err != nil {
		return nil, err
	}
	for _, collectionName := range []string{"buffers", "images"} {
		resources, _ := members[collectionName].([]any)
		for index, element := range resources {
			resource, _ := element.(map[string]any)
			if resource == nil || (collectionName == "images" && resource["uri"] == nil) {
				continue
			}
			data, err := content.binaryChunk, error(nil)
			if uri, ok := resource["uri"].(string); ok {
				data, err = loadURI(source, uri)
			}
			// A missing image is only a warning, which the upload has recorded.
			if err != nil && collectionName == "buffers" {
				return nil, err
			}
			fileName := fmt.Sprintf("%s-%d.bin", collectionName, index)
			resource["uri"] = fileName
			if err := os.WriteFile(filepath.Join(source.WorkDirectory, fileName), data, 0o600); err != nil {
				return nil, err
			}
		}
	}
	jsonText, err := json.Marshal(members)
	if err != nil {
		return nil, err
	}
	if err := os.WriteFile(filepath.Join(source.WorkDirectory, inputName), jsonText, 0o600); err != nil {
		return nil, err
	}
	command := importer.AdapterCommand{Name: "gltf", Arguments: []string{inputName, outputName}}
	if _, err := source.RunAdapter(ctx, command); err != nil {
		return nil, err
	}
	return readContainer(filepath.Join(source.WorkDirectory, outputName))
}
