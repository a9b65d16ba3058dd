// Package vrml imports VRML 1.0, VRML 2.0 and the classic encoding of X3D. Package x3d reads the XML encoding into the
// same nodes.
package vrml

import (
	"context"
	"errors"
	"regexp"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

var headerPattern = regexp.MustCompile(`(?i)^\s*#(VRML\s+V1|VRML|X3D)\b`)

// Probe recognises the header comment.
func Probe(content importer.Content) bool {
	return headerPattern.Match(textscan.RemoveBOM(content.Header))
}

// Import reads a file, which may be compressed with gzip.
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

func readDocument(path string) (*Document, error) {
	data, err := textscan.ReadFile(path)
	if err != nil {
		return nil, err
	}
	header := headerPattern.Find(data)
	if header == nil {
		return nil, errors.New(`file does not start with "#VRML" or "#X3D"`)
	}
	document := &Document{Unit: scene.Metre, isVersion1: header[len(header)-1] == '1'}
	reader := parser{lexer: lexer{remaining: data}, document: document}
	reader.advance()
	document.Roots = reader.parseStatements(NewScope(), endOfText)
	return document, errors.Join(reader.err, document.Err())
}
