// Package solidworks reads the display meshes of SolidWorks parts and assemblies.
package solidworks

import (
	"context"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/scene"
)

var family = assembly.Family{Extensions: []string{"sldprt", "sldasm"}, Unit: scene.Metre, ReadDocument: readDocument}

// Probe reports whether content is a SolidWorks document.
func Probe(content importer.Content) bool {
	if cfb.HasSignature(content.Header) {
		return cfb.ProbeEntry(content, "ISolidWorksInformation", "Contents/CMgr")
	}
	_, err := findDirectory(content.Header, content.Reader)
	return err == nil
}

// Import reads a part or an assembly.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	return family.Import(ctx, source)
}

// ListReferences returns the paths of the documents that an assembly uses, at any depth.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	streams, err := openContainer(source.Path)
	if err != nil {
		return nil, err
	}
	tree, err := readXML(streams, componentTreeStream)
	var paths []string
	for file := range tree.FindAll("swHeader", "swFile") {
		paths = append(paths, file.Attribute("swPath"))
	}
	// The first is the assembly itself, under the name that it had when it was saved.
	return paths[min(1, len(paths)):], err
}

func readDocument(ctx context.Context, loader *assembly.Loader, file importer.File) (assembly.Document, error) {
	streams, err := openContainer(file.Path)
	if err != nil {
		return assembly.Document{}, err
	}
	tree, err := readXML(streams, componentTreeStream)
	if err != nil {
		return assembly.Document{}, err
	}
	display, err := readDisplayList(streams)
	if err != nil {
		return assembly.Document{}, err
	}
	document := assembly.Document{DisplayUnit: readDisplayUnit(streams), UpAxis: scene.YUp, IsPart: tree == nil}
	switch {
	case tree != nil:
		document.Node, err = buildAssembly(ctx, loader, file, tree, display)
	case len(display.instances) > 0:
		err = failure.New(failure.VersionNotSupported, "assembly has no stream %q", componentTreeStream)
	default:
		document.Node, err = display.part.buildNode()
	}
	if err != nil {
		return assembly.Document{}, err
	}
	assembly.WarnOfSkippedFaces(&loader.Warnings, file, display.unreadFaceCount)
	document.Node.Properties = readProperties(streams)
	return document, nil
}
