// Package dgn imports MicroStation design files, V7 and V8. docs/formats/drawings.md credits the descriptions of
// their layouts.
package dgn

import (
	"bytes"
	"context"
	"os"
	"slices"

	"cutaway/server/internal/drawing/typeset"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/cfb"
)

// Probe recognises a V7 or V8 design file.
func Probe(content importer.Content) bool {
	return hasV7Signature(content.Header) || cfb.ProbeEntry(content, fileHeaderStream)
}

// hasV7Signature matches the header of the settings element with which a V7 file starts.
func hasV7Signature(header []byte) bool {
	return len(header) > 0 && header[0]&0x3F == 8 && bytes.HasPrefix(header[1:], []byte{settingsType, 0xFE, 0x02})
}

// Import reads a design file as a drawing with a sheet per model, or as a scene if its first model is mostly surfaces.
func Import(ctx context.Context, source importer.Source) (importer.Document, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return importer.Document{}, err
	}
	parse := parseV7
	if cfb.HasSignature(data) {
		parse = parseV8
	}
	file, err := parse(data)
	if err != nil {
		return importer.Document{}, err
	}
	if file.models = slices.DeleteFunc(file.models, func(current model) bool { return len(current.elements) == 0 }); len(file.models) == 0 {
		return importer.Document{}, failure.New(failure.NoGeometry, "design file has no graphical element")
	}
	source.ReportProgress(0.5)

	if imported := buildScene(file); imported != nil {
		return importer.Document{Scene: imported}, nil
	}
	plotted, err := plotDesign(ctx, file, typeset.New(source.Tools.ListCJKFontPaths()))
	return importer.Document{Drawing: plotted}, err
}
