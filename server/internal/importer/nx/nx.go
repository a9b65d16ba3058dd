// Package nx reads Siemens NX parts, through the JT meshes that they embed, and assemblies of such parts.
package nx

import (
	"bytes"
	"context"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/scene"
)

// Probe reports whether content is in one of the two NX containers.
func Probe(content importer.Content) bool {
	return bytes.HasPrefix(content.Header, []byte(masterStorageSignature)) || cfb.ProbeEntry(content, partStream)
}

// ListReferences returns the files of the components of an assembly.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	stored, err := readPartFile(source.Path)
	if err != nil {
		return nil, err
	}
	structure, err := stored.readAssembly()
	references := make([]string, len(structure.instances))
	for index, placed := range structure.instances {
		references[index] = placed.fileName
	}
	return references, err
}

// Import reads a part, or an assembly with its components.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	parts := loader{upload: source.Upload, parts: map[importer.File]*loadedPart{}}
	root, err := parts.loadPart(ctx, source.File)
	if err != nil {
		return nil, err
	}
	if parts.bodyCount == 0 && parts.meshlessBodyCount > 0 {
		return nil, failure.New(failure.NoDisplayGeometry, "none of %d bodies has a stored mesh", parts.meshlessBodyCount)
	}
	return &scene.Scene{
		Roots: []*scene.Node{root.node}, Unit: scene.Metre, DisplayUnit: root.unit, UpAxis: scene.ZUp, Warnings: parts.warnings,
	}, nil
}
