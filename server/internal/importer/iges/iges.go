// Package iges imports the surfaces and solids of IGES files.
package iges

import (
	"bytes"
	"context"
	"errors"
	"regexp"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/occt"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

// Column 73 of each 80-column record holds the letter of its section.
var (
	firstRecordPattern     = regexp.MustCompile(`^[^\r\n]{24,72}[SG][ 0]{6}1\s`)
	terminateRecordPattern = regexp.MustCompile(`S[ \d]{7}G[ \d]{7}D[ \d]{7}P[ \d]{7}`)
	inchPattern            = regexp.MustCompile(`,\s*(4HINCH|2HIN),`)
)

// Probe recognises the first record.
func Probe(content importer.Content) bool {
	return firstRecordPattern.Match(textscan.RemoveBOM(content.Header))
}

// Import reads an IGES file.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	if trimmed := bytes.TrimRight(data, "\x00\x1A \r\n"); !terminateRecordPattern.Match(trimmed[max(0, len(trimmed)-1024):]) {
		return nil, errors.New("IGES file ends without its terminate record")
	}
	meshed, err := occt.Mesh(ctx, source, occt.IGES, data)
	if err != nil {
		return nil, err
	}
	root := &scene.Node{Children: meshed.Roots}
	occt.TidyTree(root)
	result := &scene.Scene{Roots: []*scene.Node{root}, Unit: scene.Metre, DisplayUnit: scene.Millimetre}
	if inchPattern.Match(data[:min(len(data), importer.HeaderSize)]) {
		result.DisplayUnit = scene.Inch
	}
	occt.AddFailedFaceWarning(&result.Warnings, meshed.FailedFaceCount)
	return result, nil
}
