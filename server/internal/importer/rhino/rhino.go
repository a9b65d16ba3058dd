// Package rhino imports Rhino's 3DM files. The rhino3dm adapter reads them. Surfaces that were saved without a render
// mesh are rewritten as STEP and meshed by package step.
package rhino

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
)

var unitsByName = map[string]scene.Unit{
	"Nanometers": 1e-6, "Microns": 1e-3, "Millimeters": scene.Millimetre, "Centimeters": scene.Centimetre,
	"Decimeters": 100, "Meters": scene.Metre, "Dekameters": 1e4, "Hectometers": 1e5, "Kilometers": 1e6,
	"Microinches": scene.Inch / 1e6, "Mils": scene.Inch / 1e3, "Inches": scene.Inch, "Feet": scene.Foot,
	"Yards": 3 * scene.Foot, "Miles": 5280 * scene.Foot,
}

// Probe recognises the signature.
func Probe(content importer.Content) bool {
	return bytes.HasPrefix(content.Header, []byte("3D Geometry File Format "))
}

// Import reads the visible objects of a 3DM file, grouped by layer.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	parsed, err := readDocument(ctx, source)
	if err != nil {
		return nil, err
	}
	builder := newTreeBuilder(source, parsed)
	roots := builder.buildLayers(ctx)
	result, err := meshBreps(ctx, source, parsed, builder.unmeshed)
	if err != nil {
		return nil, err
	}
	result.Warnings.Merge(builder.warnings)
	return &scene.Scene{Roots: roots, Unit: unitsByName[parsed.Unit], Warnings: result.Warnings}, nil
}

func readDocument(ctx context.Context, source importer.Source) (*document, error) {
	const outputName = "objects.jsonl"
	if _, err := source.RunAdapter(ctx, importer.AdapterCommand{Name: "rhino", Arguments: []string{source.Path, outputName}}); err != nil {
		return nil, err
	}
	output, err := os.Open(filepath.Join(source.WorkDirectory, outputName))
	if err != nil {
		return nil, err
	}
	defer output.Close()
	parsed := &document{}
	decoder := json.NewDecoder(output)
	if err := decoder.Decode(parsed); err != nil {
		return nil, fmt.Errorf("rhino3dm could not read the file: %w", err)
	}
	for decoder.More() {
		current := &object{}
		if err := decoder.Decode(current); err != nil {
			return nil, fmt.Errorf("object %d: %w", len(parsed.objects), err)
		}
		parsed.objects = append(parsed.objects, current)
	}
	return parsed, nil
}
