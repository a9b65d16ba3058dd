// Package catia reads the display meshes of CATIA V5 parts, and the products that place them.
package catia

import (
	"bytes"
	"context"
	"maps"
	"os"
	"slices"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
)

// Probe reports whether content is a CATIA V5 document.
func Probe(content importer.Content) bool {
	return bytes.HasPrefix(content.Header, []byte(containerMagic))
}

// Import reads a CATPart or a CATProduct.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	documents := documentReader{upload: source.Upload, pathsByFile: map[importer.File]instancePaths{}}
	family := assembly.Family{Extensions: []string{"catpart", "catproduct"}, Unit: scene.Millimetre, ReadDocument: documents.readDocument}
	return family.Import(ctx, source)
}

// ListReferences returns the paths of the documents that a product links to.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	document, err := openDocument(source.Path)
	// A part that was designed in context links back to its product, which must remain the root.
	if err != nil || document.isPart() {
		return nil, err
	}
	return slices.Sorted(maps.Values(document.readLinks())), nil
}

// documentReader holds what the documents of one import share.
type documentReader struct {
	upload      *importer.Upload
	pathsByFile map[importer.File]instancePaths
}

func openDocument(path string) (container, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return parseContainer(data)
}

// isPart reports whether the document declares a container of part features.
func (c container) isPart() bool {
	declarations, _, _ := bytes.Cut(c.findStream(productStream), []byte(graphMagic))
	return bytes.Contains(declarations, []byte("CATPrtCont\x00"))
}

func (r documentReader) readDocument(ctx context.Context, loader *assembly.Loader, file importer.File) (assembly.Document, error) {
	document, err := openDocument(file.Path)
	if err != nil {
		return assembly.Document{}, err
	}
	result := assembly.Document{IsPart: document.isPart(), UpAxis: scene.ZUp}
	if result.IsPart {
		result.Node, err = readPart(document, file, &loader.Warnings)
	} else {
		result.Node, err = r.readProduct(ctx, loader, file, document)
	}
	return result, err
}
