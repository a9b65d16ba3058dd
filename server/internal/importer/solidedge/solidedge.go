// Package solidedge reads the display meshes of Solid Edge parts and sheet metal parts, and the assemblies that place them.
package solidedge

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/scene"
)

const (
	rootsStream      = "PSMroots"
	familyInfoStream = "FamilyInfo"
)

var family = assembly.Family{Extensions: []string{"par", "psm", "asm"}, Unit: scene.Metre, ReadDocument: readDocument}

// Probe reports whether content is a Solid Edge document.
func Probe(content importer.Content) bool {
	return cfb.ProbeEntry(content, rootsStream, "FOAPublishData")
}

// Import reads a part or an assembly.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	return family.Import(ctx, source)
}

// ListReferences returns the paths of the documents that an assembly places.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	current, err := openDocument(source.Path)
	// A part that was designed in place links back to its assembly, which must remain the root.
	if err != nil || !current.isAssembly() {
		return nil, err
	}
	return slices.Sorted(maps.Values(current.readSitePaths())), nil
}

// document is the storage of a part, an assembly or the active member of a family of assemblies.
type document struct {
	file    *cfb.File
	storage string
	objects objectTable
}

func openDocument(path string) (document, error) {
	file, err := cfb.ReadFile(path)
	if err != nil {
		return document{}, err
	}
	current := document{file: file}
	if !file.HasEntry(rootsStream) && file.HasEntry(familyInfoStream) {
		current.storage = readString(current.openStream(familyInfoStream)) + "/"
	}
	current.objects, err = current.readObjects()
	return current, err
}

func (d document) hasStream(name string) bool { return d.file.HasEntry(d.storage + name) }

func (d document) readStream(name string) ([]byte, error) { return d.file.ReadStream(d.storage + name) }

// openStream returns a reader that has already failed if the stream cannot be read.
func (d document) openStream(name string) *binread.Reader {
	data, err := d.readStream(name)
	reader := binread.NewLittleEndian(data)
	if err != nil {
		reader.Failf("%w", err)
	}
	return reader
}

func (d document) isAssembly() bool {
	return len(d.objects[occurrenceListClass]) > 0 && d.hasStream(displayStateStream)
}

func readDocument(ctx context.Context, loader *assembly.Loader, source importer.File) (assembly.Document, error) {
	current, err := openDocument(source.Path)
	if err != nil {
		return assembly.Document{}, err
	}
	result := assembly.Document{
		IsPart: !current.isAssembly(), UpAxis: scene.ZUp, DisplayUnit: cmp.Or(current.readDisplayUnit(), scene.Millimetre),
	}
	if result.IsPart {
		result.Node, err = current.readPart(source, &loader.Warnings)
	} else {
		result.Node, err = current.readAssembly(ctx, loader, source)
	}
	if err == nil {
		result.Node.Properties = current.readProperties()
	}
	return result, err
}

// readString reads a count of UTF-16 code units and the text, which may be padded with NULs.
func readString(reader *binread.Reader) string {
	return strings.TrimRight(reader.ReadUTF16(int(reader.ReadUint32())), "\x00")
}
