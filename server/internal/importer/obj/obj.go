// Package obj imports Wavefront OBJ files with their MTL material libraries.
package obj

import (
	"bytes"
	"context"
	"regexp"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

var (
	// unitPattern matches the comments in which SketchUp, Maya and others state the unit.
	unitPattern = regexp.MustCompile(`(?im)^#\s*(?:file units\s*=|units\s*[:=]?|this file uses)\s*(millimet|centimet|met|inch|f[eo]+t)`)
	// yUpPattern matches the comments of programs that export with Y up.
	yUpPattern = regexp.MustCompile(`(?im)^#.*\b(blender|3ds max|maya|sketchup|cinema 4d|zbrush|this file uses \w+ as units)\b`)

	unitsByPrefix = map[string]scene.Unit{
		"millimet": scene.Millimetre, "centimet": scene.Centimetre, "met": scene.Metre,
		"inch": scene.Inch, "feet": scene.Foot, "foot": scene.Foot,
	}
)

// Import reads an OBJ file. The format has no unit or up axis, so both come from the exporter's comments, if any.
func Import(_ context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	result := &scene.Scene{}
	header := data[:min(len(data), 512)]
	if match := unitPattern.FindSubmatch(header); match != nil {
		result.Unit = unitsByPrefix[string(bytes.ToLower(match[1]))]
	}
	if yUpPattern.Match(header) {
		result.UpAxis = scene.YUp
	}
	parsed, err := parseGeometry(data)
	if err != nil {
		return nil, err
	}
	if parsed.hasFreeFormSurfaces && len(parsed.groups) == 0 {
		return nil, failure.New(failure.GeometryNotSupported, "OBJ file holds only free-form surfaces")
	}
	if parsed.hasFreeFormSurfaces {
		result.Warnings.Add(warning.EntityUnsupported, "Free-form surfaces are not shown.")
	}
	result.Roots = parsed.buildNodes(loadMaterials(source, parsed.libraryNames, &result.Warnings))
	return result, nil
}
