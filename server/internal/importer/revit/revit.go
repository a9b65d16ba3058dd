// Package revit imports Revit projects (RVT) and families (RFA) by triangulating the faces that they store for display.
package revit

import (
	"context"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// The finished fraction of an import after each stage.
const (
	progressIndexed      = 0.3
	progressTriangulated = 0.8
)

// Probe recognises a Revit file by its schema stream.
func Probe(content importer.Content) bool { return cfb.ProbeEntry(content, store.SchemaStream) }

// Import reads a Revit file, with the linked projects that are in the upload.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	opened, err := openModel(source.Path)
	if err != nil {
		return nil, err
	}
	source.ReportProgress(progressIndexed)
	ids := opened.listPhysicalElements()
	shapes, err := loadShapes(ctx, opened.Document, readStyles(opened.Document), ids)
	if err != nil {
		return nil, err
	}
	source.ReportProgress(progressTriangulated)

	result := &scene.Scene{Unit: scene.Foot, DisplayUnit: opened.readDisplayUnit(), UpAxis: scene.ZUp}
	tree := treeBuilder{
		model: opened, describer: newDescriber(opened.Document, result.DisplayUnit), branchesByLevel: map[int]map[string][]*scene.Node{},
	}
	if !opened.isFamily() {
		tree.levels = opened.readLevels()
	}
	for _, id := range ids {
		tree.addElement(id, shapes)
	}
	if err := tree.reportLosses(shapes.countFaces(), &result.Warnings); err != nil {
		return nil, err
	}
	result.Roots, result.Storeys = tree.buildRoots(), listStoreys(tree.levels)
	addLinks(ctx, source, opened.listLinks(), result)
	return result, nil
}

func openModel(path string) (model, error) {
	file, err := cfb.ReadFile(path)
	if err != nil {
		return model{}, err
	}
	document, err := store.Open(file)
	if err != nil {
		return model{}, err
	}
	return newModel(document), nil
}
