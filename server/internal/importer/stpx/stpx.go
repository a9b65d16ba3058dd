// Package stpx imports STEP AP242 XML files, which hold an assembly tree and place other files in it.
package stpx

import (
	"cmp"
	"context"
	"slices"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/step"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

// Probe recognises the root element, the "unit of serialization".
func Probe(content importer.Content) bool { return xmltree.FindRootName(content.Header) == "Uos" }

// Import reads the assembly tree and the files of its parts.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	parsed, err := readDocument(source.Path)
	if err != nil {
		return nil, err
	}
	session := step.NewSession(source)
	nodes := map[*xmltree.Element]*scene.Node{}
	for _, view := range parsed.views {
		part := parsed.findAncestor(view, "Part")
		partNumber := readIdentifier(part.Find("Id"))
		nodes[view] = &scene.Node{Name: cmp.Or(readString(part.Find("Name")), partNumber)}
		if partNumber != "" {
			nodes[view].Properties = []scene.Property{{Name: "Part number", Value: partNumber}}
		}
	}
	isChild := map[*xmltree.Element]bool{}
	for _, view := range parsed.views {
		node := nodes[view]
		for usage := range view.FindAll("ViewOccurrenceRelationship") {
			childView := parsed.findAncestor(parsed.resolveReference(usage, "Related"), "PartView")
			if child := nodes[childView]; child != nil {
				isChild[childView] = true
				node.Children = append(node.Children, &scene.Node{Transform: parsed.readPlacement(view, usage), Children: []*scene.Node{child}})
			}
		}
		if len(node.Children) == 0 {
			session.AttachFile(ctx, node, source.File, parsed.listFileNames(view))
		}
	}
	if err := parsed.numbers.Err(); err != nil {
		return nil, err
	}
	var roots []*scene.Node
	for _, view := range slices.DeleteFunc(parsed.views, func(view *xmltree.Element) bool { return isChild[view] }) {
		roots = append(roots, nodes[view])
	}
	return session.Finish(ctx, roots)
}

// ListReferences returns the files of all parts.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	parsed, err := readDocument(source.Path)
	if err != nil {
		return nil, err
	}
	var references []string
	for _, view := range parsed.views {
		references = append(references, parsed.listFileNames(view)...)
	}
	return references, nil
}
