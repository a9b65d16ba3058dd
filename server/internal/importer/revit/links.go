package revit

import (
	"context"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// link places another project in this one.
type link struct {
	path      string
	transform geom.Matrix
}

// ListReferences returns the paths of the projects that a project links.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	opened, err := openModel(source.Path)
	if err != nil {
		return nil, err
	}
	var paths []string
	for _, linked := range opened.listLinks() {
		paths = append(paths, linked.path)
	}
	slices.Sort(paths)
	return slices.Compact(paths), nil
}

// listLinks returns the direct links. Each linked project places its own links in turn.
func (m model) listLinks() []link {
	var links []link
	for _, id := range m.listPlacedElements("RvtLinkInstance") {
		element := m.ReadElement(id)
		info := element.Get("m_pInstanceInfo")
		path := m.ReadElement(info.Get("m_symbolId").ID()).Get("m_otherDocModelLocation", "m_lastKnownModelPath", "m_path").Text()
		if element.Get("m_parentInstanceId").ID() == store.NoID {
			links = append(links, link{path: path, transform: readTransform(info.Get("m_Trf"))})
		}
	}
	return links
}

func addLinks(ctx context.Context, source importer.Source, links []link, result *scene.Scene) {
	nodesByFile := map[importer.File]*scene.Node{}
	for _, linked := range links {
		file, found := source.Upload.Resolve(source.File, linked.path)
		if !found {
			continue
		}
		if nodesByFile[file] == nil {
			nodesByFile[file] = source.ImportNode(ctx, file, scene.Foot, &result.Warnings)
		}
		placed := &scene.Node{Name: file.Stem(), Transform: &linked.transform, Children: []*scene.Node{nodesByFile[file]}}
		result.Roots = append(result.Roots, placed)
	}
}
