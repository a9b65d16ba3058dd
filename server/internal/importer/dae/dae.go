// Package dae imports COLLADA documents.
package dae

import (
	"bytes"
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
	// Assimp would draw the nodes of a document without meshes as a skeleton.
	if bytes.Contains(data, []byte("</COLLADA>")) && !bytes.Contains(data, []byte("<mesh")) {
		return nil, failure.New(failure.NoGeometry, "COLLADA document has no mesh")
	}
	return assimp.Convert(ctx, source, "dae", data)
}
