// Package dae imports COLLADA documents.
package dae

import (
	"cmp"
	"context"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assimp"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

// Probe recognises the root element.
func Probe(content importer.Content) bool { return xmltree.FindRootName(content.Header) == "COLLADA" }

// Import reads a COLLADA document. Assimp applies its unit and up axis.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	// Assimp names a node by its ID, such as "ID27", rather than by its name.
	options := assimp.Options{Extension: "dae", HasNormals: true, NodeNames: map[string]string{}}
	hasMesh := false
	_, err = xmltree.ParseStream(data, func(element *xmltree.Element) bool {
		switch id, name := element.Attribute("id"), element.Attribute("name"); element.Name() {
		case "node":
			options.NodeNames[id] = cmp.Or(name, id)
		case "visual_scene":
			options.NodeNames[id] = ""
		case "mesh":
			hasMesh = true
		}
		return true
	})
	if err != nil {
		return nil, err
	}
	if !hasMesh {
		return nil, failure.New(failure.NoGeometry, "COLLADA document has no mesh") // Assimp would draw a skeleton.
	}
	return assimp.Convert(ctx, source, data, options)
}
