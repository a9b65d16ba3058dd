// Package threemf imports 3D Manufacturing Format packages: the core specification, and the colours of the materials
// extension and the model parts of the production extension.
package threemf

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"slices"
	"strings"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const relationshipsPath = "_rels/.rels"

// Probe recognises a ZIP with package relationships and a model part.
func Probe(content importer.Content) bool {
	if !archive.HasZIPSignature(content.Header) {
		return false
	}
	container, err := archive.Open(content.Reader, content.Reader.Size())
	if err != nil {
		return false
	}
	_, hasRelationships := container.Find(relationshipsPath)
	return hasRelationships && slices.ContainsFunc(container.Entries, func(entry archive.Entry) bool {
		return importer.ParseFileName(entry.Name).Extension == "model"
	})
}

// Import reads the build items of a 3MF package.
func Import(_ context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	container, err := archive.Open(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, err
	}
	rootPath, err := findRootPath(container)
	if err != nil {
		return nil, err
	}
	result := &scene.Scene{}
	reader := &packageReader{
		container: container, warnings: &result.Warnings, textureLoader: texture.NewLoader(source.Upload, &result.Warnings),
		slicerNames: readSlicerNames(container), partsByPath: map[string]*modelPart{}, nodes: map[*xmltree.Element]*scene.Node{},
	}
	if reader.rootPart, err = reader.loadPart(rootPath); err != nil {
		return nil, err
	}
	result.Unit = reader.rootPart.unit
	if result.Roots, err = reader.buildReferences(reader.rootPart, reader.rootPart.root.Find("build")); err != nil {
		return nil, err
	}
	return result, nil
}

func findRootPath(container *archive.Archive) (string, error) {
	data, err := container.ReadFile(relationshipsPath)
	if err != nil {
		return "", err
	}
	relationships, err := xmltree.Parse(data)
	for relationship := range relationships.FindAll("Relationship") {
		if strings.HasSuffix(relationship.Attribute("Type"), "/3dmodel") {
			return relationship.Attribute("Target"), nil
		}
	}
	return "", cmp.Or(err, errors.New("3MF package has no relationship to a model"))
}

// readSlicerNames returns the object names, by ID, that Bambu Studio and OrcaSlicer keep outside the model.
func readSlicerNames(container *archive.Archive) map[string]string {
	data, _ := container.ReadFile("Metadata/model_settings.config") // The part is optional.
	settings, _ := xmltree.Parse(data)
	names := map[string]string{}
	for object := range settings.FindAll("object") {
		for entry := range object.FindAll("metadata") {
			if entry.Attribute("key") == "name" {
				names[object.Attribute("id")] = entry.Attribute("value")
			}
		}
	}
	return names
}

type packageReader struct {
	container     *archive.Archive
	warnings      *warning.List
	textureLoader *texture.Loader
	slicerNames   map[string]string
	rootPart      *modelPart
	partsByPath   map[string]*modelPart
	// nodes holds nil for an object whose components are being built.
	nodes map[*xmltree.Element]*scene.Node
}

// buildReferences returns a node for each build item or component in list.
func (r *packageReader) buildReferences(part *modelPart, list *xmltree.Element) ([]*scene.Node, error) {
	var nodes []*scene.Node
	for _, reference := range list.Children() {
		transform, err := parseTransform(reference.Attribute("transform"))
		if err != nil {
			return nil, err
		}
		targetPart := part
		if path := reference.Attribute("path"); path != "" {
			if targetPart, err = r.loadPart(path); err != nil {
				return nil, err
			}
		}
		object, err := r.buildObject(targetPart, reference.Attribute("objectid"))
		if err != nil {
			return nil, err
		}
		transform = transform.Multiply(geom.NewUniformScale(float64(targetPart.unit / part.unit)))
		nodes = append(nodes, &scene.Node{Transform: &transform, Children: []*scene.Node{object}})
	}
	return nodes, nil
}

func (r *packageReader) buildObject(part *modelPart, id string) (*scene.Node, error) {
	object, found := part.objectsByID[id]
	node, visited := r.nodes[object]
	if !found || (visited && node == nil) {
		return nil, fmt.Errorf("3MF object %q is missing or contains itself", id)
	}
	if visited {
		return node, nil
	}
	r.nodes[object] = nil
	children, err := r.buildReferences(part, object.Find("components"))
	node = &scene.Node{Name: object.Attribute("name"), Mesh: part.meshesByID[id], Children: children}
	if part == r.rootPart {
		node.Name = cmp.Or(node.Name, r.slicerNames[id])
	}
	if partNumber := object.Attribute("partnumber"); partNumber != "" {
		node.Properties = []scene.Property{{Name: "Part number", Value: partNumber}}
	}
	r.nodes[object] = node
	return node, err
}

func parseTransform(text string) (geom.Matrix, error) {
	words := textscan.NewScanner([]byte(text))
	if !words.HasWord() {
		return geom.Identity(), nil
	}
	return geom.Matrix{XAxis: words.ReadVec3(), YAxis: words.ReadVec3(), ZAxis: words.ReadVec3(), Origin: words.ReadVec3()}, words.Err()
}
