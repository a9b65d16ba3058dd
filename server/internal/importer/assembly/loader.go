// Package assembly holds what the native CAD importers share: loading the documents that an assembly places, and
// building the node of a part.
package assembly

import (
	"cmp"
	"context"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// Family describes the documents of one CAD program.
type Family struct {
	// Extensions select the referenced files that ReadDocument reads. Others go through the format registry.
	Extensions []string
	Unit       scene.Unit
	// ReadDocument reads a part, or an assembly whose components it gets from loader.
	ReadDocument func(ctx context.Context, loader *Loader, file importer.File) (Document, error)
}

// Document is a part or an assembly.
type Document struct {
	// Node is unnamed, so that it takes the name of each occurrence.
	Node        *scene.Node
	DisplayUnit scene.Unit
	UpAxis      scene.UpAxis
	IsPart      bool
}

// Loader reads each document of an upload once, however many assemblies place it.
type Loader struct {
	// Warnings collects what any document leaves out.
	Warnings warning.List

	family Family
	source importer.Source
	// documents holds a zero Document for a file that is being read.
	documents     map[importer.File]Document
	occurrenceIDs map[*scene.Node]uint32
	firstError    error
}

// Import reads source and the documents that it places.
func (f Family) Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	loader := &Loader{
		family: f, source: source, documents: map[importer.File]Document{source.File: {}}, occurrenceIDs: map[*scene.Node]uint32{},
	}
	root, err := f.ReadDocument(ctx, loader, source.File)
	if err := cmp.Or(ctx.Err(), err); err != nil {
		return nil, err
	}
	isExplained := len(source.Upload.ListMissingFiles()) > 0
	if loader.firstError != nil && !isExplained && !hasMesh(root.Node, map[*scene.Node]bool{}) {
		return nil, loader.firstError
	}
	root.Node.Name = source.Stem()
	return &scene.Scene{
		Roots: []*scene.Node{root.Node}, Unit: f.Unit, DisplayUnit: root.DisplayUnit, UpAxis: root.UpAxis, Warnings: loader.Warnings,
	}, nil
}

// LoadOccurrence returns a new node for the document that reference names in referrer. The caller may set its fields,
// but its children are shared. A part is one component. A missing or unreadable document gives an empty node.
func (l *Loader) LoadOccurrence(ctx context.Context, referrer importer.File, reference string) *scene.Node {
	file, found := l.source.Upload.Resolve(referrer, reference)
	if !found || ctx.Err() != nil {
		return &scene.Node{}
	}
	document, isKnown := l.documents[file]
	if !isKnown {
		l.documents[file] = Document{}
		document = l.readDocument(ctx, file)
		l.documents[file] = document
		l.source.ReportProgress(float64(len(l.documents)) / float64(len(l.source.Upload.Files())))
	}
	if document.Node == nil {
		l.Warnings.Add(warning.FileUnreadable, "%s contains itself.", importer.GetBaseName(file.Name))
		return &scene.Node{}
	}
	occurrence := *document.Node
	occurrence.SingleComponent = document.IsPart
	return &occurrence
}

func (l *Loader) readDocument(ctx context.Context, file importer.File) Document {
	if !slices.Contains(l.family.Extensions, importer.ParseFileName(file.Name).Extension) {
		scaled := l.source.ImportNode(ctx, file, l.family.Unit, &l.Warnings)
		return Document{Node: &scene.Node{Children: []*scene.Node{scaled}}}
	}
	document, err := l.family.ReadDocument(ctx, l, file)
	switch {
	case err == nil:
		return document
	case failure.From(err, failure.FileCorrupt).Code == failure.NoDisplayGeometry:
		l.Warnings.Add(warning.GeometrySkipped, "%s has no display geometry.", importer.GetBaseName(file.Name))
	default:
		l.Warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(file.Name))
	}
	l.firstError = cmp.Or(l.firstError, err)
	return Document{Node: &scene.Node{}}
}

func hasMesh(node *scene.Node, visited map[*scene.Node]bool) bool {
	if visited[node] {
		return false
	}
	visited[node] = true
	return node.Mesh != nil || slices.ContainsFunc(node.Children, func(child *scene.Node) bool { return hasMesh(child, visited) })
}
