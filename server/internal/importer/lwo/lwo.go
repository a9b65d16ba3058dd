// Package lwo imports LightWave objects.
package lwo

import (
	"bytes"
	"context"
	"os"
	"slices"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assimp"
	"cutaway/server/internal/scene"
)

// Probe recognises the form types of LightWave and Modo.
func Probe(content importer.Content) bool {
	header := content.Header
	return len(header) >= 12 && bytes.HasPrefix(header, []byte("FORM")) &&
		slices.Contains([]string{"LWOB", "LWO2", "LWO3", "LXOB"}, string(header[8:12]))
}

// Import reads an LWO file, which is in metres and Y up.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	return assimp.Convert(ctx, source, "lwo", data)
}
