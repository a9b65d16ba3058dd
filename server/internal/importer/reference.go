package importer

import (
	"cmp"
	"context"
	"net/url"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// ImportNode imports another file of the upload as an unnamed node in unit, and adds its warnings to warnings.
// A file that cannot be read gives an empty node and a warning.
func (s Source) ImportNode(ctx context.Context, file File, unit scene.Unit, warnings *warning.List) *scene.Node {
	imported, err := s.ImportScene(ctx, file)
	if err != nil {
		warnings.Add(warning.FileUnreadable, "%s could not be read.", GetBaseName(file.Name))
		return &scene.Node{}
	}
	warnings.Merge(imported.Warnings)
	unit = cmp.Or(unit, scene.Millimetre)
	return &scene.Node{Transform: new(geom.NewUniformScale(float64(cmp.Or(imported.Unit, unit) / unit))), Children: imported.Roots}
}

// UnescapeURI decodes the percent escapes of a reference. Some exporters write plain file names, which may hold a bare
// "%": those are returned as they are.
func UnescapeURI(uri string) string {
	if unescaped, err := url.PathUnescape(uri); err == nil {
		return unescaped
	}
	return uri
}
