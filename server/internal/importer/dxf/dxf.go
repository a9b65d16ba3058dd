// Package dxf imports AutoCAD drawings: DXF from R12 to 2018, in text and binary, and DWG by way of DXF.
//
// The numbers in this package are the group codes and flags of Autodesk's DXF Reference.
package dxf

import (
	"bytes"
	"context"
	"regexp"

	"cutaway/server/internal/drawing/typeset"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
)

// minAnnotationCount is the number of other entities that make a file of mostly solids worth showing as a drawing.
const minAnnotationCount = 20

var textStartPattern = regexp.MustCompile(`^\s*(999[ \t]*\r?\n[^\n]*\n\s*)*0\s+SECTION\s`)

// Probe recognises a text or binary DXF file.
func Probe(content importer.Content) bool {
	return bytes.HasPrefix(content.Header, []byte(binarySignature)) || textStartPattern.Match(textscan.RemoveBOM(content.Header))
}

// ListReferences returns the paths of the external references of a DXF or DWG file.
func ListReferences(ctx context.Context, source importer.Source) ([]string, error) {
	doc, err := readDocument(ctx, source, source.File)
	if err != nil {
		return nil, err
	}
	var paths []string
	for _, reference := range doc.externalBlocks {
		paths = append(paths, reference.externalPath, getExportedName(reference.externalPath))
	}
	return paths, nil
}

// Import reads a DXF or DWG file as a drawing, or as a scene if its content is mostly surfaces in space.
func Import(ctx context.Context, source importer.Source) (importer.Document, error) {
	doc, err := readDocument(ctx, source, source.File)
	if err != nil {
		return importer.Document{}, err
	}
	warnings := attachReferences(ctx, source, doc)
	source.ReportProgress(0.5)

	if counts := doc.countEntities(doc.modelSpace); counts.surfaceWeight+counts.solidCount > counts.otherCount {
		if model := buildScene(doc); model != nil {
			model.Warnings.Merge(warnings)
			return importer.Document{Scene: model}, nil
		}
		if counts.surfaceWeight == 0 && counts.otherCount < minAnnotationCount {
			return importer.Document{}, failure.New(failure.GeometryNotSupported, "model space holds %.0f ACIS solids", counts.solidCount)
		}
	}
	plotted, err := plotDocument(ctx, doc, typeset.New(source.Tools.ListCJKFontPaths()))
	if err != nil {
		return importer.Document{}, err
	}
	plotted.Warnings.Merge(warnings)
	return importer.Document{Drawing: plotted}, nil
}

func readDocument(ctx context.Context, source importer.Source, file importer.File) (*document, error) {
	data, err := textscan.ReadFile(file.Path)
	if err != nil {
		return nil, err
	}
	if dwgSignaturePattern.Match(data) {
		return readDWG(ctx, source, file, data)
	}
	return parseDocument(data)
}
