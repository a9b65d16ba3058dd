package convert

import (
	"slices"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/toolchain"
)

// bundleExtension is the extension of a ZIP that holds a model with the files that it references.
const bundleExtension = "zip"

// format is a row of the registry.
type format struct {
	name     string
	category string
	// extensions are lower case. The first is reported when the content corrects a wrong extension.
	extensions []string
	// dimension is the usual dimension of the format's files.
	dimension     string
	requiredTools []toolchain.Tool
	// probe is nil for a format that has no reliable signature.
	probe importer.ProbeFunc
	// listReferences is nil for a format that names no other model file.
	listReferences importer.ReferencesFunc
	// A format has either importScene or importDocument.
	importScene    importer.SceneFunc
	importDocument importer.DocumentFunc
}

// FormatInfo describes a registered format.
type FormatInfo struct {
	Name       string
	Category   string
	Extensions []string
	// Dimension is the usual dimension of the format's files: "2d" or "3d".
	Dimension string
	// MissingTools names the programs that must be installed before the format converts.
	MissingTools []string
}

// ListFormats returns every registered format, followed by the ZIP bundle.
func ListFormats(tools toolchain.Tools) []FormatInfo {
	infos := make([]FormatInfo, 0, len(formats)+1)
	for _, row := range formats {
		infos = append(infos, FormatInfo{
			Name:         row.name,
			Category:     row.category,
			Extensions:   row.extensions,
			Dimension:    row.dimension,
			MissingTools: tools.ListMissing(row.requiredTools),
		})
	}
	return append(infos, FormatInfo{
		Name:       "ZIP of an assembly and its parts",
		Category:   categoryBundle,
		Extensions: []string{bundleExtension},
		Dimension:  cadpkg.Dimension3D,
	})
}

// MatchFileName returns the lower-case extension of fileName, and whether it is registered.
func MatchFileName(fileName string) (extension string, ok bool) {
	extension = importer.ParseFileName(fileName).Extension
	return extension, extension == bundleExtension || len(findFormatsByExtension(extension)) > 0
}

func findFormatsByExtension(extension string) []format {
	var matches []format
	for _, row := range formats {
		if slices.Contains(row.extensions, extension) {
			matches = append(matches, row)
		}
	}
	return matches
}
