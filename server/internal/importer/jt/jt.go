// Package jt reads JT 8, 9 and 10 files (ISO 14306) at their finest level of detail.
package jt

import (
	"context"
	"os"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// Probe reports whether content starts with a JT header: the version text, then the byte order flag.
func Probe(content importer.Content) bool {
	header := content.Header
	return versionPattern.Match(header) && len(header) > versionFieldSize && header[versionFieldSize] <= bigEndianFlag
}

// ListReferences returns the files that the partitions of an assembly name.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	root, err := readDocument(source.File)
	if err != nil {
		return nil, err
	}
	var references []string
	for _, node := range root.nodes {
		if root.isExternalReference(node) {
			references = append(references, node.fileName)
		}
	}
	slices.Sort(references)
	return slices.Compact(references), nil
}

// Import reads a JT file and the files that it references.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	root, err := readDocument(source.File)
	if err != nil {
		return nil, err
	}
	return buildScene(ctx, root, source.Upload, nil)
}

// ReadEmbedded reads a self-contained JT document that another format carries. faceColors gives the colour of each
// face group, or nil where it has none.
func ReadEmbedded(ctx context.Context, data []byte, faceColors []*scene.Color) (*scene.Scene, error) {
	parsed, err := parseGraph(data)
	if err != nil {
		return nil, err
	}
	return buildScene(ctx, &document{graph: parsed}, importer.NewUpload(nil), faceColors)
}

func readDocument(source importer.File) (*document, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	parsed, err := parseGraph(data)
	if err != nil {
		return nil, err
	}
	return &document{graph: parsed, source: source}, nil
}

func buildScene(ctx context.Context, root *document, upload *importer.Upload, faceColors []*scene.Color) (*scene.Scene, error) {
	builder := newTreeBuilder(upload)
	rootNode := builder.buildNode(root, root.root, scene.UnitUnknown, 0)
	if builder.err != nil {
		return nil, builder.err
	}
	if len(builder.meshes.uses) == 0 && builder.meshlessPartCount > 0 {
		return nil, failure.New(failure.NoDisplayGeometry, "all %d parts have exact geometry only", builder.meshlessPartCount)
	}
	if err := builder.meshes.fillMeshes(ctx, faceColors, &builder.warnings); err != nil {
		return nil, err
	}
	if builder.meshlessPartCount > 0 {
		builder.warnings.Add(warning.GeometrySkipped, "Left out %s saved without display geometry.",
			warning.FormatCount(builder.meshlessPartCount, "part", "parts"))
	}
	if builder.lineSetCount > 0 {
		builder.warnings.Add(warning.EntityUnsupported, "Left out %s of lines or points.",
			warning.FormatCount(builder.lineSetCount, "set", "sets"))
	}
	return &scene.Scene{Roots: []*scene.Node{rootNode}, Unit: builder.unit, UpAxis: scene.ZUp, Warnings: builder.warnings}, nil
}
