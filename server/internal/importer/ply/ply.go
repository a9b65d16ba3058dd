// Package ply imports Stanford polygon files, in text and binary form.
package ply

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/faceset"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/scene"
)

var signaturePattern = regexp.MustCompile(`(?i)^\s*ply\s+(format|comment)\b`)

// Probe recognises the signature.
func Probe(content importer.Content) bool {
	return signaturePattern.Match(textscan.RemoveBOM(content.Header))
}

// Import reads a PLY file. The format has no unit.
func Import(_ context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	fileHeader, body, err := parseHeader(data)
	if err != nil {
		return nil, err
	}
	reader := meshReader{}
	for _, current := range fileHeader.elements {
		if err := reader.readElement(current, body); err != nil {
			return nil, fmt.Errorf("PLY element %q: %w", current.name, err)
		}
	}
	mesh := reader.builder.Build()
	if len(mesh.Primitives) == 0 && len(reader.builder.Positions) > 0 {
		return nil, failure.New(failure.GeometryNotSupported, "PLY file holds %d points and no faces", len(reader.builder.Positions))
	}
	result := &scene.Scene{Roots: []*scene.Node{{Name: source.Stem(), Mesh: mesh}}}
	if fileHeader.textureName != "" {
		if image := texture.NewLoader(source.Upload, &result.Warnings).LoadFile(source.File, fileHeader.textureName); image != nil {
			result.Roots[0].Color = new(image.MeanColor(scene.NewColor(1, 1, 1, 1)))
		}
	}
	return result, nil
}

type meshReader struct {
	builder faceset.Builder
	// scalars and vertexIndices hold the current record.
	scalars       [roleCount]float64
	vertexIndices []int
}

func (r *meshReader) readElement(definition element, body valueReader) error {
	if len(definition.properties) == 0 {
		return nil
	}
	hasRole := func(role propertyRole) bool {
		return slices.ContainsFunc(definition.properties, func(current property) bool { return current.role == role })
	}
	hasNormal, hasColor := hasRole(roleNormalX), hasRole(roleRed)
	var colors []scene.Color
	for range definition.count {
		if err := r.readRecord(definition, body); err != nil {
			return err
		}
		if hasColor {
			// Scanners that do not use the alpha channel write zeros to it.
			opacity := cmp.Or(r.scalars[roleAlpha], 1)
			colors = append(colors[:0], scene.NewColor(r.scalars[roleRed], r.scalars[roleGreen], r.scalars[roleBlue], opacity))
		}
		if err := r.addRecord(definition.name, hasNormal, colors); err != nil {
			return err
		}
	}
	return nil
}

func (r *meshReader) readRecord(definition element, body valueReader) error {
	r.scalars, r.vertexIndices = [roleCount]float64{}, r.vertexIndices[:0]
	for _, current := range definition.properties {
		if current.countType == typeNone {
			r.scalars[current.role] = body.readValue(current.valueType) * current.scale
			continue
		}
		for count := body.readValue(current.countType); count > 0 && body.Err() == nil; count-- {
			if value := body.readValue(current.valueType); current.role == roleVertexIndices {
				r.vertexIndices = append(r.vertexIndices, int(value))
			}
		}
	}
	body.endRecord()
	return body.Err()
}

func (r *meshReader) addRecord(elementName string, hasNormal bool, colors []scene.Color) error {
	switch elementName {
	case "vertex":
		r.builder.Positions = append(r.builder.Positions, geom.NewVec3(r.scalars[roleX], r.scalars[roleY], r.scalars[roleZ]))
		r.builder.Colors = append(r.builder.Colors, colors...)
		if hasNormal {
			r.builder.Normals = append(r.builder.Normals, geom.NewVec3(r.scalars[roleNormalX], r.scalars[roleNormalY], r.scalars[roleNormalZ]))
		}
	case "face":
		return r.builder.AddFace(r.vertexIndices, colors...)
	case "tristrips":
		return r.addStrips()
	}
	return nil
}

// addStrips adds the triangle strips of the current record, which -1 separates.
func (r *meshReader) addStrips() error {
	stripLength := 0
	for offset, index := range r.vertexIndices {
		if stripLength++; index < 0 {
			stripLength = 0
		}
		if stripLength < 3 {
			continue
		}
		triangle := []int{r.vertexIndices[offset-2], r.vertexIndices[offset-1], index}
		if stripLength%2 == 0 {
			slices.Reverse(triangle)
		}
		if err := r.builder.AddFace(triangle); err != nil {
			return err
		}
	}
	return nil
}
