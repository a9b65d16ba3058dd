// Package u3d reads Universal 3D files (ECMA-363).
package u3d

import (
	"bytes"
	"context"
	"os"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// Probe reports whether content starts with a U3D header block.
func Probe(content importer.Content) bool { return bytes.HasPrefix(content.Header, []byte("U3D\x00")) }

// Import reads a U3D file.
func Import(_ context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	parsed, err := parseDocument(data)
	if err != nil {
		return nil, err
	}
	if parsed.vendorMeshCount > len(parsed.meshes) {
		return nil, failure.New(failure.GeometryNotSupported, "%d meshes use a vendor's compression", parsed.vendorMeshCount)
	}
	result := &scene.Scene{Unit: parsed.unit, UpAxis: scene.ZUp, Warnings: parsed.listWarnings()}
	result.Roots = parsed.buildTree(&meshBuilder{
		document: parsed, textureLoader: texture.NewLoader(source.Upload, &result.Warnings),
		textures: map[string]*texture.Texture{}, built: map[meshKey]*scene.Mesh{},
	})
	return result, nil
}

// buildTree turns the links from children to parents around. A parent that the file does not define is the world.
func (d *document) buildTree(meshes *meshBuilder) []*scene.Node {
	world := &scene.Node{}
	built := map[*node]*scene.Node{nil: world}
	for _, current := range d.nodes {
		built[current] = &scene.Node{Name: current.name, Mesh: meshes.buildMesh(current), Properties: current.properties}
	}
	for _, current := range d.nodes {
		for _, link := range current.parents {
			parent := world
			if link.name != "" {
				parent = built[d.nodesByName[link.name]]
			}
			parent.Children = append(parent.Children, &scene.Node{Transform: &link.transform, Children: []*scene.Node{built[current]}})
		}
	}
	return world.Children
}

func (d *document) listWarnings() warning.List {
	var warnings warning.List
	for _, mesh := range d.meshes {
		if !mesh.IsComplete() {
			warnings.Add(warning.GeometrySkipped, "The file holds only part of the detail of some meshes.")
		}
	}
	if d.vendorMeshCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s with proprietary compression.",
			warning.FormatCount(d.vendorMeshCount, "mesh", "meshes"))
	}
	if d.lineSetCount > 0 {
		warnings.Add(warning.EntityUnsupported, "Left out %s of lines or points.", warning.FormatCount(d.lineSetCount, "set", "sets"))
	}
	if d.fileReferenceCount > 0 {
		warnings.Add(warning.EntityUnsupported, "Left out %s.", warning.FormatCount(d.fileReferenceCount, "linked file", "linked files"))
	}
	return warnings
}
