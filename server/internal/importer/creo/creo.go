// Package creo reads PTC Creo and Pro/ENGINEER Wildfire parts, and assemblies of such parts.
package creo

import (
	"bytes"
	"context"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
)

// Probe reports whether content starts with a Creo header.
func Probe(content importer.Content) bool {
	return bytes.HasPrefix(content.Header, []byte(fileSignature))
}

// ListReferences returns the files of the components of an assembly.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	sections, err := readContainer(source.Path)
	if err != nil {
		return nil, err
	}
	assembly, err := sections.parseSection(assemblySection)
	var references []string
	for _, component := range readMembers(assembly) {
		references = append(references, component.fileName)
	}
	return references, err
}

// Import reads a part, or an assembly with its components.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	models := loader{upload: source.Upload, models: map[importer.File]*model{}}
	root, err := models.loadModel(ctx, source.File)
	if err != nil {
		return nil, err
	}
	if models.bodyCount == 0 && models.memberError != nil {
		return nil, models.memberError
	}
	return &scene.Scene{Roots: []*scene.Node{root.node}, Unit: root.unit, UpAxis: scene.YUp, Warnings: models.warnings}, nil
}
