// Package gltf imports glTF 2.0 and GLB files, and reads the GLB output of the converter programs.
package gltf

import (
	"bytes"
	"context"
	"os"
	"regexp"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

var assetPattern = regexp.MustCompile(`(?s)^\s*\{.*"asset"\s*:\s*\{`)

// Options describes how a converter program's output departs from the specification.
type Options struct {
	// LegacyMaterials is for materials copied from an older format: colours are sRGB rather than linear, a texture
	// replaces the material's colour rather than multiplying it, and an opacity of 0 is an inverted 1.
	LegacyMaterials bool
}

// Probe recognises the GLB signature, and JSON with an asset member.
func Probe(content importer.Content) bool {
	return bytes.HasPrefix(content.Header, glbSignature) || assetPattern.Match(textscan.RemoveBOM(content.Header))
}

// Import reads a glTF or GLB file.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	content, err := readContainer(source.Path)
	if err != nil {
		return nil, err
	}
	if content.isCompressed() {
		if content, err = decompressContainer(ctx, source, content); err != nil {
			return nil, err
		}
	}
	return buildScene(source, content, Options{})
}

// ReadConverted reads the GLB file at path, which a converter program wrote from source.
func ReadConverted(source importer.Source, path string, options Options) (*scene.Scene, error) {
	content, err := readContainer(path)
	if err != nil {
		return nil, err
	}
	return buildScene(source, content, options)
}

// ListReferences returns the external buffers and images.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	content, err := readContainer(source.Path)
	if err != nil {
		return nil, err
	}
	var references []string
	addReference := func(uri string) {
		if uri != "" && !isDataURI(uri) {
			references = append(references, importer.UnescapeURI(uri))
		}
	}
	for _, buffer := range content.Buffers {
		addReference(buffer.URI)
	}
	for _, image := range content.Images {
		addReference(image.URI)
	}
	return references, nil
}

func readContainer(path string) (*container, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return parseContainer(data)
}
