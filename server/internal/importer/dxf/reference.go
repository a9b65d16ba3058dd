package dxf

import (
	"context"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/warning"
)

// referenceLoader reads the external references (xrefs) of a drawing from its upload, each file once.
type referenceLoader struct {
	source    importer.Source
	host      *document
	documents map[importer.File]*document
	warnings  warning.List
}

// attachReferences gives each external block of host the model space of the file that it names.
func attachReferences(ctx context.Context, source importer.Source, host *document) warning.List {
	loader := referenceLoader{source: source, host: host, documents: map[importer.File]*document{source.File: nil}}
	loader.attachBlocks(ctx, source.File, host)
	return loader.warnings
}

func (l *referenceLoader) attachBlocks(ctx context.Context, referrer importer.File, doc *document) {
	const overlayFlag = 8
	for _, reference := range doc.externalBlocks {
		// An overlay shows only in the drawing that names it.
		if len(reference.entities) > 0 || doc != l.host && reference.definition.hasFlag(70, overlayFlag) {
			continue
		}
		if target := l.loadDocument(ctx, referrer, reference); target != nil {
			reference.document, reference.entities, reference.definition = target, target.modelSpace.entities, target.variables["$INSBASE"]
		}
	}
}

// loadDocument returns nil for a file that is missing, unreadable or the host itself.
func (l *referenceLoader) loadDocument(ctx context.Context, referrer importer.File, reference *block) *document {
	file, found := l.source.Upload.Find(referrer, getExportedName(reference.externalPath))
	if !found {
		if file, found = l.source.Upload.Resolve(referrer, reference.externalPath); !found {
			return nil
		}
	}
	doc, isLoaded := l.documents[file]
	if isLoaded {
		return doc
	}
	doc, err := readDocument(ctx, l.source, file)
	if l.documents[file] = doc; err != nil {
		l.warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(file.Name))
		return nil
	}
	l.mergeLayers(doc, reference.name)
	l.attachBlocks(ctx, file, doc)
	return doc
}

// mergeLayers renames the layers of doc to "referenceName|layer", and applies what the host stores under those names.
func (l *referenceLoader) mergeLayers(doc *document, referenceName string) {
	for _, current := range doc.layers.entries {
		if current.Name == defaultLayerName {
			continue
		}
		current.Name = referenceName + "|" + current.Name
		if override := l.host.layers.find(current.Name); override != nil {
			current.Layer, current.isFrozen, current.weight = override.Layer, override.isFrozen, override.weight
		}
	}
}

// getExportedName returns the name that a referenced DWG has when a whole project was exported as DXF.
func getExportedName(path string) string { return importer.ParseFileName(path).Stem + ".dxf" }
