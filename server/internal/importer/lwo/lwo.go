// Package lwo imports LightWave objects.
package lwo

import (
	"bytes"
	"context"
	"os"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assimp"
	"cutaway/server/internal/scene"
)

// Probe recognises the form types of LightWave and Modo.
func Probe(content importer.Content) bool {
	return slices.Contains([]string{"LWOB", "LWO2", "LWO3", "LXOB"}, readFormType(content.Header))
}

// Import reads an LWO file, which is in metres and Y up.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	result, err := assimp.Convert(ctx, source, data, assimp.Options{Extension: "lwo"})
	// Assimp reads the form types before LightWave 6 and after LightWave 2015 only in some of its releases.
	if formType := readFormType(data); err != nil && ctx.Err() == nil && (formType == "LWOB" || formType == "LWO3") {
		return nil, failure.New(failure.VersionNotSupported, "form type %s: %v", formType, err)
	}
	return result, err
}

func readFormType(header []byte) string {
	if len(header) < 12 || !bytes.HasPrefix(header, []byte("FORM")) {
		return ""
	}
	return string(header[8:12])
}
