// Package fcstd imports the visible objects of FreeCAD documents, from the shapes that FreeCAD saved with them.
package fcstd

import (
	"context"
	"strconv"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/occt"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// Probe recognises a ZIP with a document part.
func Probe(content importer.Content) bool {
	if !archive.HasZIPSignature(content.Header) {
		return false
	}
	container, err := archive.Open(content.Reader, content.Reader.Size())
	if err != nil {
		return false
	}
	_, found := container.Find(documentPath)
	return found
}

// Import reads a document and the documents that it links to.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	root, err := readDocument(source.File)
	if err != nil {
		return nil, err
	}
	builder := &treeBuilder{
		upload: source.Upload, result: &scene.Scene{Unit: scene.Millimetre},
		documents: map[importer.File]*document{source.File: root}, nodes: map[*object]*scene.Node{},
	}
	builder.result.Roots = builder.buildVisible(root.listRoots())
	if len(builder.shapes) == 0 {
		return builder.result, nil
	}
	return builder.result, builder.meshShapes(ctx, source)
}

// ListReferences returns the linked documents.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	parsed, err := readDocument(source.File)
	if err != nil {
		return nil, err
	}
	var references []string
	for _, current := range parsed.objects {
		if fileName := current.properties["LinkedObject"].Attribute("file"); fileName != "" {
			references = append(references, fileName)
		}
	}
	return references, nil
}

func (b *treeBuilder) meshShapes(ctx context.Context, source importer.Source) error {
	var inputs [][]byte
	for _, pending := range b.shapes {
		inputs = append(inputs, pending.data)
	}
	meshed, err := occt.Mesh(ctx, source, occt.BREP, inputs...)
	if err != nil {
		return err
	}
	rootsByName := map[string]*scene.Node{}
	for _, root := range meshed.Roots {
		rootsByName[root.Name] = root
	}
	for index, pending := range b.shapes {
		root := rootsByName[strconv.Itoa(index)]
		if root == nil {
			b.result.Warnings.Add(warning.GeometrySkipped, "Left out %s, which could not be meshed.", pending.owner.getLabel())
			continue
		}
		if colors := pending.owner.listFaceColors(); len(colors) == len(occt.ListPrimitives(root)) {
			applyFaceColors(root, colors)
		}
		pending.node.Children = []*scene.Node{root}
	}
	occt.AddFailedFaceWarning(&b.result.Warnings, meshed.FailedFaceCount)
	return nil
}

// applyFaceColors colours the primitives below node in order, and returns the colours that are left.
func applyFaceColors(node *scene.Node, colors []scene.Color) []scene.Color {
	if node.Mesh != nil {
		for index := range node.Mesh.Primitives {
			node.Mesh.Primitives[index].Color, colors = &colors[0], colors[1:]
		}
	}
	for _, child := range node.Children {
		colors = applyFaceColors(child, colors)
	}
	return colors
}
