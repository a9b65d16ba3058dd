// Package inventor reads the display meshes of Autodesk Inventor parts, and the assemblies that place them.
package inventor

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/importer/propertyset"
	"cutaway/server/internal/scene"
)

var family = assembly.Family{Extensions: []string{"ipt", "iam"}, Unit: scene.Centimetre, ReadDocument: readDocument}

// Probe reports whether content is an Inventor document.
func Probe(content importer.Content) bool { return cfb.ProbeEntry(content, segmentStorage) }

// Import reads a part or an assembly.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	return family.Import(ctx, source)
}

// ListReferences returns the paths of the documents that an assembly places, or of the parts that a part derives from.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	file, err := cfb.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	references, err := readReferences(file)
	paths := slices.Sorted(maps.Values(references.pathsByID))
	if importer.ParseFileName(source.Name).Extension == "ipt" {
		// A simplified copy of an assembly must not take its place as the root.
		paths = slices.DeleteFunc(paths, func(path string) bool { return importer.ParseFileName(path).Extension == "iam" })
	}
	return paths, err
}

func readDocument(ctx context.Context, loader *assembly.Loader, source importer.File) (assembly.Document, error) {
	file, err := cfb.ReadFile(source.Path)
	if err != nil {
		return assembly.Document{}, err
	}
	segments, err := openDatabase(file)
	if err != nil {
		return assembly.Document{}, err
	}
	document := assembly.Document{IsPart: segments.hasSegment(partGraphicsSegment), UpAxis: readUpAxis(segments)}
	switch {
	case segments.hasSegment(assemblyGraphicsSegment):
		document.Node, err = readAssembly(ctx, loader, source, segments)
	case document.IsPart:
		document.Node, err = readPart(segments, source, &loader.Warnings)
	default:
		err = failure.New(failure.NoDisplayGeometry, "document has no graphics segment of a part or an assembly")
	}
	if err == nil {
		document.Node.Properties, document.DisplayUnit = readProperties(file)
	}
	return document, err
}

// The property sets, in stored byte order.
const (
	designTrackingFormatID   = "\x0F\x3F\x85\x32\x44\x34\xD1\x11\x9E\x93\x00\x60\xB0\x3C\x1C\xA6"
	modelInformationFormatID = "\x90\x69\x58\xBB\x3E\xAF\xD3\x11\x95\xA9\x00\xA0\xC9\xB6\xE3\x7A"
	lengthUnitID             = 8
)

var (
	designTrackingNames = map[uint32]string{5: assembly.PartNumberProperty, 20: assembly.MaterialProperty, 29: assembly.DescriptionProperty}
	// unitsByCode maps the values of UnitsTypeEnum that are not shown as millimetres.
	unitsByCode = map[string]scene.Unit{"11270": scene.Metre, "11272": scene.Inch, "11273": scene.Foot}
)

// readProperties tries every root stream, because the name of a property stream is an encoding of its format ID.
func readProperties(file *cfb.File) (properties []scene.Property, displayUnit scene.Unit) {
	for _, stream := range listChildStreams(file, "") {
		data, _ := file.ReadStream(stream) // A model does not need its properties.
		for _, property := range propertyset.Parse(data) {
			if name := designTrackingNames[property.ID]; name != "" && property.FormatID == designTrackingFormatID {
				properties = assembly.AppendProperty(properties, name, property.Value)
			}
			if property.ID == lengthUnitID && property.FormatID == modelInformationFormatID {
				displayUnit = unitsByCode[property.Value]
			}
		}
	}
	return properties, cmp.Or(displayUnit, scene.Millimetre)
}
