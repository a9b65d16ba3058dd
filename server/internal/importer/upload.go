package importer

import (
	"cmp"
	"maps"
	"path"
	"slices"
	"strings"
	"sync"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/warning"
)

// File is a file of an upload.
type File struct {
	// Name is the slash-separated path inside the ZIP, or the name of a file uploaded alone.
	Name string
	// Path is the absolute location on disk. Its base name need not match Name.
	Path string
}

// Stem returns the base name without its extension, which is the default name of a part.
func (f File) Stem() string { return ParseFileName(f.Name).Stem }

// Upload is the set of files that a conversion may read. References are looked up in its index and never used as
// paths, so none can reach another file of the server. It is safe for concurrent use.
type Upload struct {
	files      []File
	filesByKey map[string][]File

	mutex        sync.Mutex
	missingNames map[string]string
}

// NewUpload indexes files.
func NewUpload(files []File) *Upload {
	upload := &Upload{files: files, filesByKey: map[string][]File{}, missingNames: map[string]string{}}
	for _, file := range files {
		key := buildLookupKey(file.Name)
		upload.filesByKey[key] = append(upload.filesByKey[key], file)
	}
	return upload
}

// Files returns all files of the upload.
func (u *Upload) Files() []File { return u.files }

// Find returns the file that reference names in referrer. Files carry their author's paths, so a reference matches by
// base name, without case. Of several matches it prefers the exact relative path, then the most trailing directories
// in common with the reference, then the nearest to referrer, then the highest Creo revision.
func (u *Upload) Find(referrer File, reference string) (File, bool) {
	candidates := u.filesByKey[buildLookupKey(reference)]
	if len(candidates) == 0 {
		return File{}, false
	}
	return slices.MaxFunc(candidates, func(left, right File) int {
		return cmp.Or(
			slices.Compare(rankMatch(left, referrer, reference), rankMatch(right, referrer, reference)),
			strings.Compare(right.Name, left.Name),
		)
	}), true
}

// Resolve is Find for a file that the model needs. It records a miss, which the pipeline reports as a warning, or as
// failure.ReferencedFilesMissing if the import yields no geometry.
func (u *Upload) Resolve(referrer File, reference string) (File, bool) {
	file, found := u.Find(referrer, reference)
	if !found {
		u.mutex.Lock()
		defer u.mutex.Unlock()
		u.missingNames[buildLookupKey(reference)] = strings.ToValidUTF8(GetBaseName(reference), "\uFFFD")
	}
	return file, found
}

// ListMissingFiles returns the sorted base names that Resolve did not find.
func (u *Upload) ListMissingFiles() []string {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	return slices.Sorted(maps.Values(u.missingNames))
}

// ListWarnings returns a warning for each file that Resolve did not find.
func (u *Upload) ListWarnings() warning.List {
	var warnings warning.List
	for _, name := range u.ListMissingFiles() {
		warnings.Add(warning.FileMissing, "%s was not in the upload.", name)
	}
	return warnings
}

// ExplainFailure turns a failure.NoGeometry error into failure.ReferencedFilesMissing if Resolve missed a file.
// It returns any other error unchanged.
func (u *Upload) ExplainFailure(err error) error {
	missingFiles := u.ListMissingFiles()
	if len(missingFiles) > 0 && failure.From(err, failure.FileCorrupt).Code == failure.NoGeometry {
		return failure.NewMissingFiles(missingFiles)
	}
	return err
}

// rankMatch returns the criteria of Find in order of precedence. Greater is better.
func rankMatch(candidate, referrer File, reference string) []int {
	reference = strings.ReplaceAll(reference, `\`, "/")
	directories := splitDirectories(candidate.Name)
	exactMatch := 0
	if slices.Equal(directories, splitDirectories(path.Join(path.Dir(referrer.Name), reference))) {
		exactMatch = 1
	}
	referrerOverlap := countCommonPrefix(directories, splitDirectories(referrer.Name))
	referenceDirectories := splitDirectories(reference)
	slices.Reverse(directories)
	slices.Reverse(referenceDirectories)
	referenceOverlap := countCommonPrefix(directories, referenceDirectories)
	return []int{exactMatch, referenceOverlap, referrerOverlap, -len(directories), ParseFileName(candidate.Name).Revision}
}

func splitDirectories(filePath string) []string {
	elements := strings.Split(foldName(filePath), "/")
	return elements[:len(elements)-1]
}

func countCommonPrefix(left, right []string) int {
	count := 0
	for count < min(len(left), len(right)) && left[count] == right[count] {
		count++
	}
	return count
}
