// Package stl imports binary and text STL files.
package stl

import (
	"bytes"
	"context"
	"os"
	"regexp"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

var (
	solidPattern = regexp.MustCompile(`(?i)^(\s|#.*)*solid`)
	textPattern  = regexp.MustCompile(`(?is)^\s*solid.*\bfacet\s+normal\b`)
)

// Probe recognises text STL by its keywords, and binary STL by a triangle count that matches the file size.
func Probe(content importer.Content) bool {
	return hasBinarySize(content.Header, content.Reader.Size()) || textPattern.Match(textscan.RemoveBOM(content.Header))
}

// Import reads an STL file. The format has no unit.
func Import(_ context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	parse := parseBinary
	if isText(data) {
		parse = parseText
	}
	roots, err := parse(data, source.Stem())
	if err != nil {
		return nil, err
	}
	return &scene.Scene{Roots: roots}, nil
}

// isText tells the encodings apart. Many binary files also start with "solid", but their triangle count has a zero byte.
func isText(data []byte) bool {
	if hasBinarySize(data, int64(len(data))) {
		return false
	}
	header := textscan.RemoveBOM(data[:min(len(data), importer.HeaderSize)])
	return solidPattern.Match(header) && bytes.IndexByte(header[:min(len(header), headerSize)], 0) < 0
}
