// Package off imports Geomview's Object File Format, in its text form.
package off

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"regexp"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/faceset"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

// keywordPattern matches the header. Its prefixes announce texture coordinates, colours and normals for each vertex.
var keywordPattern = regexp.MustCompile(`(?i)^(?:\s|#[^\r\n]*[\r\n])*(ST)?(C)?(N)?OFF(\s+BINARY)?(\s|\d)`)

// Probe recognises the keyword.
func Probe(content importer.Content) bool {
	return keywordPattern.Match(textscan.RemoveBOM(content.Header))
}

// Import reads an OFF file. The format has no unit.
func Import(_ context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	mesh, err := parseMesh(data)
	if err != nil {
		return nil, err
	}
	return &scene.Scene{Roots: []*scene.Node{{Name: source.Stem(), Mesh: mesh}}}, nil
}

func parseMesh(data []byte) (*scene.Mesh, error) {
	var hasColors, hasNormals bool
	if match := keywordPattern.FindSubmatch(data); match != nil {
		if match[4] != nil {
			return nil, failure.New(failure.VersionNotSupported, "binary OFF is not supported")
		}
		hasColors, hasNormals = match[2] != nil, match[3] != nil
		data = data[len(match[0])-1:]
	}
	lines := textscan.NewScanner(data)
	counts := readRecord(lines)
	vertexCount, faceCount := counts.ReadInt(), counts.ReadInt()
	if err := counts.Err(); err != nil {
		return nil, fmt.Errorf("OFF header: %w", err)
	}

	var builder faceset.Builder
	for vertexIndex := range vertexCount {
		words := readRecord(lines)
		builder.Positions = append(builder.Positions, words.ReadVec3())
		if hasNormals {
			builder.Normals = append(builder.Normals, words.ReadVec3())
		}
		if err := words.Err(); err != nil {
			return nil, fmt.Errorf("OFF vertex %d of %d: %w", vertexIndex, vertexCount, err)
		}
		if hasColors {
			builder.Colors = append(builder.Colors, readOptionalColor(*words)...)
		}
	}
	var vertexIndices []int
	for faceIndex := range faceCount {
		words := readRecord(lines)
		vertexIndices = vertexIndices[:0]
		for cornerCount := words.ReadInt(); len(vertexIndices) < cornerCount && words.Err() == nil; {
			vertexIndices = append(vertexIndices, words.ReadInt())
		}
		if err := cmp.Or(words.Err(), builder.AddFace(vertexIndices, readOptionalColor(*words)...)); err != nil {
			return nil, fmt.Errorf("OFF face %d of %d: %w", faceIndex, faceCount, err)
		}
	}
	return builder.Build(), nil
}

// readRecord returns the next line that is not blank, without its comment.
func readRecord(lines *textscan.Scanner) *textscan.Scanner {
	var line []byte
	for len(line) == 0 && lines.HasWord() {
		line, _, _ = bytes.Cut(lines.ReadLine(), []byte("#"))
	}
	return textscan.NewScanner(line)
}

// readOptionalColor returns no colour or one. Integer channels go to 255, and decimal ones to 1.
func readOptionalColor(words textscan.Scanner) []scene.Color {
	if !words.HasWord() {
		return nil
	}
	maxValue := 255.0
	if bytes.ContainsRune(words.Remaining(), '.') {
		maxValue = 1
	}
	channels := words.ReadVec3().Scale(1 / maxValue)
	if words.Err() != nil {
		return nil
	}
	opacity := 1.0
	if words.HasWord() {
		opacity = cmp.Or(words.ReadFloat()/maxValue, 1)
	}
	return []scene.Color{scene.NewColor(channels.X, channels.Y, channels.Z, opacity)}
}
