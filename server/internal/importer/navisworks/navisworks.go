// Package navisworks imports Navisworks documents (NWD) and caches (NWC), which store meshes under a selection tree.
package navisworks

import (
	"bytes"
	"context"
	"fmt"
	"os"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// progressGeometryRead is the finished fraction of an import once the meshes are decoded.
const progressGeometryRead = 0.7

// Probe recognises a Navisworks file by its first line.
func Probe(content importer.Content) bool { return bytes.HasPrefix(content.Header, []byte(signature)) }

// Import reads an NWD or NWC file.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	file, err := openContainer(data)
	if err != nil {
		return nil, err
	}
	if !file.hasChunk(geometryChunk) || !file.hasChunk(fragmentsChunk) {
		return nil, failure.New(failure.VersionNotSupported, "file of format %d has no geometry chunks", file.version)
	}
	records, err := readGeometry(ctx, file)
	if err != nil {
		return nil, err
	}
	source.ReportProgress(progressGeometryRead)
	fragments, err := readFragments(file)
	if err != nil {
		return nil, err
	}
	result := &scene.Scene{UpAxis: scene.ZUp}
	if fragments, err = selectSurfaces(fragments, records, &result.Warnings); err != nil {
		return nil, err
	}
	root := buildTree(file, &treeBuilder{records: records, pending: fragments}, &result.Warnings)
	result.Roots = []*scene.Node{root}
	// Without a coordinate system the unit stays unknown, which the viewer shows and lets the user correct.
	if system, err := readFileCoordinateSystem(file); err == nil {
		rotation, _ := geom.NewFrame(geom.Vec3{}, system.up, geom.Vec3{X: 1}).Invert()
		result.Unit, root.Transform = system.unit, &rotation
	}
	return result, nil
}

func buildTree(file *container, builder *treeBuilder, warnings *warning.List) *scene.Node {
	root := &scene.Node{}
	if hierarchy, err := readHierarchy(file, warnings); err == nil {
		root.Children = builder.buildChildren(hierarchy, 0)
	}
	if unnamed := builder.buildUnnamedNodes(); len(unnamed) > 0 {
		warnings.Add(warning.EntityUnsupported, "The selection tree could not be read, so objects are numbered instead of named.")
		root.Children = append(root.Children, unnamed...)
	}
	return root
}

// selectSurfaces returns the fragments that have a mesh. It fails if more could not be read than could.
func selectSurfaces(fragments []*fragment, records []geometryRecord, warnings *warning.List) ([]*fragment, error) {
	var surfaces []*fragment
	var lastError error
	skippedCount := 0
	for _, candidate := range fragments {
		if candidate.recordIndex < 0 || candidate.recordIndex >= len(records) {
			return nil, fmt.Errorf("geometry index %d is outside the %d records", candidate.recordIndex, len(records))
		}
		if record := records[candidate.recordIndex]; record.err != nil {
			skippedCount, lastError = skippedCount+1, record.err
		} else if record.mesh != nil {
			surfaces = append(surfaces, candidate)
		}
	}
	if skippedCount > len(surfaces) {
		return nil, failure.New(failure.GeometryNotSupported, "%d of %d fragments are unreadable: %v", skippedCount, len(fragments), lastError)
	}
	if skippedCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s that could not be drawn.", warning.FormatCount(skippedCount, "shape", "shapes"))
	}
	return surfaces, nil
}
