package step

import (
	"cmp"
	"context"
	"slices"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// AttachFile fills node from the first of references, which referrer names, that is in the upload. The file may be in
// any 3D format. A missing or unreadable file gives a warning.
func (s *Session) AttachFile(ctx context.Context, node *scene.Node, referrer importer.File, references []string) {
	if len(references) == 0 {
		return
	}
	index := slices.IndexFunc(references, func(reference string) bool {
		_, found := s.source.Upload.Find(referrer, reference)
		return found
	})
	roots := s.readReference(ctx, referrer, references[max(index, 0)])
	if len(roots) != 1 || roots[0].Transform != nil {
		node.Children = roots
		return
	}
	// The root product of a STEP file is the product that refers to it.
	root := roots[0]
	node.Name, node.Children, node.SingleComponent = cmp.Or(node.Name, root.Name), root.Children, root.SingleComponent
	for _, property := range root.Properties {
		if !slices.ContainsFunc(node.Properties, func(other scene.Property) bool { return other.Name == property.Name }) {
			node.Properties = append(node.Properties, property)
		}
	}
}

func (s *Session) readReference(ctx context.Context, referrer importer.File, reference string) []*scene.Node {
	file, found := s.source.Upload.Resolve(referrer, reference)
	if !found {
		return nil
	}
	if roots, visited := s.rootsByFile[file]; visited {
		return roots
	}
	s.rootsByFile[file] = nil
	roots, err := s.readReferencedFile(ctx, file)
	if err != nil {
		s.result.Warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(file.Name))
	}
	s.rootsByFile[file] = roots
	return roots
}

func (s *Session) readReferencedFile(ctx context.Context, file importer.File) ([]*scene.Node, error) {
	if extension := importer.ParseFileName(file.Name).Extension; extension == "stp" || extension == "step" {
		data, err := textscan.ReadFile(file.Path)
		if err != nil {
			return nil, err
		}
		return s.AddText(ctx, file, data)
	}
	return []*scene.Node{s.source.ImportNode(ctx, file, scene.Millimetre, &s.result.Warnings)}, nil
}

// indexExternalFiles returns the names of the files that are attached to each product definition.
func indexExternalFiles(file *part21.File) map[part21.Entity][]string {
	assignedNames := map[part21.Entity]string{}
	for assignment := range file.All("APPLIED_EXTERNAL_IDENTIFICATION_ASSIGNMENT") {
		for document := range assignment.FollowAll(3) {
			assignedNames[document] = findFileName(assignment.At(0).Text(), assignment.Follow(2).At(0).Text())
		}
	}
	fileNames := map[part21.Entity][]string{}
	attachDocument := func(definition, document part21.Entity) {
		if name := findFileName(assignedNames[document], document.At(0).Text(), document.At(1).Text()); name != "" {
			fileNames[definition] = append(fileNames[definition], name)
		}
	}
	for reference := range file.All("APPLIED_DOCUMENT_REFERENCE") {
		for definition := range reference.FollowAll(2) {
			attachDocument(definition, reference.Follow(0))
		}
	}
	for definition := range file.All("PRODUCT_DEFINITION_WITH_ASSOCIATED_DOCUMENTS") {
		for document := range definition.FollowAll(4) {
			attachDocument(definition, document)
		}
	}
	return fileNames
}

// findFileName returns the first of candidates that has an extension. Exporters differ in where they put the name.
func findFileName(candidates ...string) string {
	index := slices.IndexFunc(candidates, func(name string) bool { return importer.ParseFileName(name).Extension != "" })
	if index < 0 {
		return ""
	}
	return candidates[index]
}
