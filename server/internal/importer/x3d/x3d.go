// Package x3d imports the XML encoding of X3D, whose nodes package vrml converts.
package x3d

import (
	"cmp"
	"context"
	"strings"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/vrml"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

// containerFields gives the field of its parent that an element fills, where that is not "children" or "geometry".
var containerFields = map[string]string{
	"Appearance": "appearance", "ImageTexture": "texture",
	"Material": "material", "TwoSidedMaterial": "material", "PhysicalMaterial": "material", "UnlitMaterial": "material",
	"Coordinate": "coord", "CoordinateDouble": "coord", "Color": "color", "ColorRGBA": "color",
}

// Probe recognises the root element.
func Probe(content importer.Content) bool { return xmltree.FindRootName(content.Header) == "X3D" }

// Import reads a document, which may be compressed with gzip.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	document, err := readDocument(source.Path)
	if err != nil {
		return nil, err
	}
	return document.BuildScene(ctx, source)
}

// ListReferences returns the inlined files.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	document, err := readDocument(source.Path)
	if err != nil {
		return nil, err
	}
	return document.ListInlinedFiles(), nil
}

func readDocument(path string) (*vrml.Document, error) {
	data, err := textscan.ReadFile(path)
	if err != nil {
		return nil, err
	}
	root, err := xmltree.Parse(data)
	if err != nil {
		return nil, err
	}
	document := &vrml.Document{Unit: scene.Metre}
	for unit := range root.FindAll("head", "unit") {
		if factor := vrml.ParseValues(unit.Attribute("conversionFactor")).Numbers; unit.Attribute("category") == "length" && len(factor) > 0 {
			document.Unit *= scene.Unit(factor[0])
		}
	}
	document.Roots = readChildren(document, root.Find("Scene"), vrml.NewScope())
	return document, document.Err()
}

func readChildren(document *vrml.Document, parent *xmltree.Element, scope vrml.Scope) []*vrml.Node {
	var nodes []*vrml.Node
	for _, element := range parent.Children() {
		if node := readStatement(document, element, scope); node != nil {
			nodes = append(nodes, node)
		}
	}
	return nodes
}

// readStatement returns nil for a prototype declaration and for the USE of an unknown name.
func readStatement(document *vrml.Document, element *xmltree.Element, scope vrml.Scope) *vrml.Node {
	if name := element.Attribute("USE"); name != "" {
		return scope.Nodes[name]
	}
	node := &vrml.Node{Type: element.Name(), Name: element.Attribute("DEF")}
	switch element.Name() {
	case "ProtoDeclare", "ExternProtoDeclare":
		scope.Prototypes[element.Attribute("name")] = vrml.Prototype{
			Defaults: readNamedValues(document, element.Find("ProtoInterface"), scope),
			Body:     readChildren(document, element.Find("ProtoBody"), scope.NewBodyScope()),
		}
		return nil
	case "ProtoInstance":
		node.Type, node.Fields = element.Attribute("name"), readNamedValues(document, element, scope)
	default:
		node.Fields = readFields(document, element, scope)
	}
	for connection := range element.FindAll("IS", "connect") {
		node.Fields[connection.Attribute("nodeField")] = vrml.Field{Parameter: connection.Attribute("protoField")}
	}
	return document.FinishNode(node, scope)
}

func readFields(document *vrml.Document, element *xmltree.Element, scope vrml.Scope) map[string]vrml.Field {
	fields := map[string]vrml.Field{}
	for _, attribute := range element.Attributes() {
		fields[attribute.Name.Local] = vrml.ParseValues(attribute.Value)
	}
	if name := element.Attribute("name"); name != "" {
		fields["name"] = vrml.Field{Words: []string{name}} // A single string has no quotes.
	}
	for _, child := range element.Children() {
		fieldName := cmp.Or(child.Attribute("containerField"), containerFields[child.Name()], "children")
		if fieldName == "children" && element.Name() == "Shape" {
			fieldName = "geometry"
		}
		if node := readStatement(document, child, scope); node != nil && node.Type != "IS" && !strings.HasPrefix(node.Type, "Metadata") {
			fields[fieldName] = vrml.Field{Nodes: append(fields[fieldName].Nodes, node)}
		}
	}
	return fields
}

// readNamedValues reads the "field" elements of an interface or the "fieldValue" elements of an instance.
func readNamedValues(document *vrml.Document, parent *xmltree.Element, scope vrml.Scope) map[string]vrml.Field {
	fields := map[string]vrml.Field{}
	for _, element := range parent.Children() {
		field := vrml.ParseValues(element.Attribute("value"))
		field.Nodes = readChildren(document, element, scope)
		fields[element.Attribute("name")] = field
	}
	return fields
}
