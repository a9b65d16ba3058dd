// Package brep imports Open CASCADE's own text format for shapes.
package brep

import (
	"context"
	"errors"
	"regexp"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/occt"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

var (
	signaturePattern = regexp.MustCompile(`^\s*(DBRep_DrawableShape\s+)?CASCADE Topology V`)
	// rootRecordPattern matches the last record, which gives the orientation and location of the root shape.
	rootRecordPattern = regexp.MustCompile(`\*\s+[-+ie]1 \d+[\s\d]*$`)
)

// Probe recognises the signature.
func Probe(content importer.Content) bool {
	return signaturePattern.Match(textscan.RemoveBOM(content.Header))
}

// Import reads a BREP file. The format has no unit, names or colours.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	if !signaturePattern.Match(data) || !rootRecordPattern.Match(data[max(0, len(data)-256):]) {
		return nil, errors.New("file is not a complete BREP shape in text form")
	}
	meshed, err := occt.Mesh(ctx, source, occt.BREP, data)
	if err != nil {
		return nil, err
	}
	for _, shape := range meshed.Roots {
		shape.Name = source.Stem()
	}
	root := &scene.Node{Children: meshed.Roots, Transform: new(geom.NewUniformScale(float64(scene.Metre)))}
	occt.TidyTree(root)
	result := &scene.Scene{Roots: []*scene.Node{root}}
	occt.AddFailedFaceWarning(&result.Warnings, meshed.FailedFaceCount)
	return result, nil
}
