package convert

import (
	"context"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
)

// maxRootCandidateCount bounds the list from which the user chooses.
const maxRootCandidateCount = 200

// selectRoot returns the file of a bundle that rootPath names, or without rootPath the only model file that no other
// file references.
func (c *conversion) selectRoot(ctx context.Context, rootPath string) (importer.File, error) {
	if rootPath != "" {
		return findRequestedRoot(c.upload, rootPath)
	}
	modelFiles := listModelFiles(c.upload)
	if len(modelFiles) == 0 {
		return importer.File{}, failure.New(failure.RootFileNotFound, "ZIP holds no file with a registered extension")
	}
	candidates := modelFiles
	if len(modelFiles) > 1 {
		if unreferenced := c.removeReferencedFiles(ctx, modelFiles); len(unreferenced) > 0 {
			candidates = unreferenced
		}
	}
	if len(candidates) == 1 {
		return candidates[0], nil
	}
	var names []string
	for _, candidate := range candidates[:min(len(candidates), maxRootCandidateCount)] {
		names = append(names, candidate.Name)
	}
	ambiguity := failure.New(failure.RootFileAmbiguous, "%d files qualify as the root: %q", len(candidates), names)
	ambiguity.RootCandidates = names
	return importer.File{}, ambiguity
}

func findRequestedRoot(upload *importer.Upload, rootPath string) (importer.File, error) {
	if index := slices.IndexFunc(upload.Files(), func(file importer.File) bool { return file.Name == rootPath }); index >= 0 {
		return upload.Files()[index], nil
	}
	if file, found := upload.Find(importer.File{}, rootPath); found {
		return file, nil
	}
	return importer.File{}, failure.New(failure.RootFileNotFound, "ZIP has no file %q", rootPath)
}

// listModelFiles returns the files with a registered extension, without superseded Creo revisions.
func listModelFiles(upload *importer.Upload) []importer.File {
	var modelFiles []importer.File
	for _, file := range upload.Files() {
		name := importer.ParseFileName(file.Name)
		if len(findFormatsByExtension(name.Extension)) == 0 {
			continue
		}
		if name.Revision > 0 {
			if latest, _ := upload.Find(file, importer.GetBaseName(file.Name)); latest != file {
				continue
			}
		}
		modelFiles = append(modelFiles, file)
	}
	return modelFiles
}

// removeReferencedFiles returns the files that no other file references, those with the most references first.
func (c *conversion) removeReferencedFiles(ctx context.Context, files []importer.File) []importer.File {
	isReferenced := map[importer.File]bool{}
	referenceCounts := map[importer.File]int{}
	for _, file := range files {
		// An unreadable file references nothing here. Importing it reports the cause.
		references, _ := c.listReferences(ctx, file)
		for _, reference := range references {
			if target, found := c.upload.Find(file, reference); found && target != file {
				isReferenced[target] = true
				referenceCounts[file]++
			}
		}
	}
	unreferenced := slices.DeleteFunc(slices.Clone(files), func(file importer.File) bool { return isReferenced[file] })
	slices.SortStableFunc(unreferenced, func(left, right importer.File) int {
		return referenceCounts[right] - referenceCounts[left]
	})
	return unreferenced
}

func (c *conversion) listReferences(ctx context.Context, file importer.File) ([]string, error) {
	detected, err := detectFormat(file)
	if err != nil || detected.format.listReferences == nil {
		return nil, err
	}
	source, err := c.newSource(file, detected.format)
	if err != nil {
		return nil, err
	}
	return detected.format.listReferences(ctx, source)
}
