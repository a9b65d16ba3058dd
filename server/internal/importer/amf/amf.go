// Package amf imports Additive Manufacturing File Format documents (ISO/ASTM 52915).
package amf

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

var unitsByName = map[string]scene.Unit{
	"micron": 0.001, "micrometer": 0.001, "millimeter": scene.Millimetre, "meter": scene.Metre, "inch": scene.Inch, "feet": scene.Foot,
}

// Probe recognises the root element.
func Probe(content importer.Content) bool { return xmltree.FindRootName(content.Header) == "amf" }

// Import reads an AMF document. The pipeline unpacks a zipped one.
func Import(_ context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	reader := &documentReader{meshes: map[*xmltree.Element]*scene.Mesh{}}
	root, err := xmltree.ParseStream(data, reader.consumeElement)
	if err != nil {
		return nil, err
	}
	roots := reader.buildRoots(root)
	if err := cmp.Or(reader.numbers.Err(), reader.err); err != nil {
		return nil, fmt.Errorf("AMF document: %w", err)
	}
	unit := cmp.Or(unitsByName[strings.ToLower(root.Attribute("unit"))], scene.Millimetre)
	return &scene.Scene{Roots: roots, Unit: unit, Warnings: reader.warnings}, nil
}

// buildRoots returns the objects and constellations that no constellation places.
func (r *documentReader) buildRoots(root *xmltree.Element) []*scene.Node {
	materialsByID := map[string]*xmltree.Element{}
	for material := range root.FindAll("material") {
		materialsByID[material.Attribute("id")] = material
	}
	var nodes []*scene.Node
	nodesByID := map[string]*scene.Node{}
	addNode := func(element *xmltree.Element, node *scene.Node) {
		nodes = append(nodes, node)
		// Slic3r gives its constellation the ID of an object.
		nodesByID[element.Attribute("id")] = cmp.Or(nodesByID[element.Attribute("id")], node)
	}
	for object := range root.FindAll("object") {
		addNode(object, r.buildObject(object, materialsByID))
	}
	constellations := map[*xmltree.Element]*scene.Node{}
	for constellation := range root.FindAll("constellation") {
		constellations[constellation] = &scene.Node{Name: findName(constellation)}
		addNode(constellation, constellations[constellation])
	}

	isPlaced := map[*scene.Node]bool{}
	for constellation, parent := range constellations {
		for instance := range constellation.FindAll("instance") {
			if child := nodesByID[instance.Attribute("objectid")]; child != nil {
				isPlaced[child] = true
				parent.Children = append(parent.Children, &scene.Node{Transform: r.readPlacement(instance), Children: []*scene.Node{child}})
			}
		}
	}
	return slices.DeleteFunc(nodes, func(node *scene.Node) bool { return isPlaced[node] })
}

func (r *documentReader) buildObject(object *xmltree.Element, materialsByID map[string]*xmltree.Element) *scene.Node {
	node := &scene.Node{Name: findName(object)}
	for volume := range object.FindAll("mesh", "volume") {
		material := materialsByID[volume.Attribute("materialid")]
		child := &scene.Node{
			Name:  findName(volume),
			Mesh:  r.meshes[volume],
			Color: cmp.Or(readColor(volume), readColor(object), readColor(material)),
		}
		if materialName := findName(material); materialName != "" {
			child.Properties = []scene.Property{{Name: "Material", Value: materialName}}
		}
		node.Children = append(node.Children, child)
	}
	return node
}

// readPlacement returns the rotations about X, Y and Z, in that order, followed by the translation.
func (r *documentReader) readPlacement(instance *xmltree.Element) *geom.Matrix {
	angles := r.readVector(instance, "rx", "ry", "rz").Scale(math.Pi / 180)
	transform := geom.NewTranslation(r.readVector(instance, "deltax", "deltay", "deltaz")).
		Multiply(geom.NewRotation(geom.Vec3{Z: 1}, angles.Z)).
		Multiply(geom.NewRotation(geom.Vec3{Y: 1}, angles.Y)).
		Multiply(geom.NewRotation(geom.Vec3{X: 1}, angles.X))
	return &transform
}

func findName(element *xmltree.Element) string {
	for metadata := range element.FindAll("metadata") {
		if strings.EqualFold(metadata.Attribute("type"), "name") {
			return metadata.Text()
		}
	}
	return ""
}
