// Package ifc imports IFC 2x3, 4 and 4.3 building models. The spatial tree, storeys and properties are read here, and
// the web-ifc adapter triangulates the elements.
package ifc

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

// propertyTypePattern matches the entities that hold properties, which are half of many files.
var propertyTypePattern = regexp.MustCompile(`^IFC(PROPERTY|QUANTITY|ELEMENTQUANTITY|RELDEFINESBYPROPERTIES)`)

// Probe recognises an exchange file with an IFC schema.
func Probe(content importer.Content) bool {
	schema, _ := part21.FindSchema(content.Header)
	return strings.HasPrefix(schema, "IFC")
}

// Import reads an IFC file.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	return importWith(ctx, newMesher(source))
}

func importWith(ctx context.Context, elementMesher *mesher) (*scene.Scene, error) {
	source := elementMesher.source
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	schema, isExchangeFile := part21.FindSchema(data[:min(len(data), 1<<20)])
	if !isExchangeFile || schema == "" {
		return nil, errors.New("file has no ISO 10303-21 header with a schema")
	}
	if !strings.HasPrefix(schema, "IFC2X") && !strings.HasPrefix(schema, "IFC4") {
		return nil, failure.New(failure.VersionNotSupported, "schema %.40q is not supported", schema)
	}
	file, err := part21.Parse(data)
	if err != nil {
		return nil, err
	}
	geometryText := extractGeometry(file, schema)
	if err := os.WriteFile(filepath.Join(source.WorkDirectory, inputName), geometryText, 0o600); err != nil {
		return nil, failure.New(failure.StorageFailed, "%v", err)
	}

	building := newModel(file)
	result := &scene.Scene{Unit: scene.Metre, UpAxis: scene.YUp, Storeys: building.listStoreys()}
	properties := make(chan map[part21.Entity][]scene.Property, 1)
	go func() { properties <- building.readProperties() }()
	elements, err := elementMesher.meshElements(ctx, building, len(geometryText), &result.Warnings)
	if err != nil {
		return nil, err
	}
	result.Roots = building.buildTree(elements, <-properties)
	return result, nil
}

// extractGeometry returns the adapter's input: file in canonical syntax, without its properties.
func extractGeometry(file *part21.File, schema string) []byte {
	text := fmt.Appendf(nil, part21.HeaderFormat, schema)
	text = file.AppendEntities(text, func(typeName string) bool { return !propertyTypePattern.MatchString(typeName) })
	return append(text, part21.Footer...)
}
