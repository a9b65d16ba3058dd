// Package archive reads untrusted ZIP files and compressed streams within fixed limits.
package archive

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"path"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"

	"cutaway/server/internal/failure"
)

// Limits of one archive or compressed stream.
const (
	MaxEntryCount        = 20_000
	MaxUncompressedBytes = 2 << 30
)

const encryptedFlag = 1

// Entry is a regular file of an archive.
type Entry struct {
	// Name is a clean, relative, slash-separated UTF-8 path.
	Name string
	file *zip.File
}

// Archive is a ZIP file whose directory has passed the limits.
type Archive struct {
	Entries []Entry
	// entriesByName is keyed by lower-case name.
	entriesByName map[string]Entry
}

// HasZIPSignature reports whether header is the start of a ZIP file that has an entry.
func HasZIPSignature(header []byte) bool { return bytes.HasPrefix(header, []byte("PK\x03\x04")) }

// Open reads and checks the directory of a ZIP file. archive/zip refuses data beyond an entry's declared size, so the
// declared sizes bound what is read later.
func Open(reader io.ReaderAt, size int64) (*Archive, error) {
	zipReader, err := zip.NewReader(reader, size)
	if err != nil {
		return nil, failure.New(failure.ArchiveInvalid, "%v", err)
	}
	if len(zipReader.File) > MaxEntryCount {
		return nil, failure.New(failure.ArchiveTooLarge, "entry count %d exceeds %d", len(zipReader.File), MaxEntryCount)
	}
	archive := &Archive{entriesByName: map[string]Entry{}}
	var totalSize uint64
	for _, file := range zipReader.File {
		name := decodeEntryName(file.Name)
		if path.IsAbs(name) || name == ".." || strings.HasPrefix(name, "../") {
			if name == "/" && file.Mode().IsDir() {
				continue // Dropbox writes an entry for the root directory.
			}
			return nil, failure.New(failure.ArchiveInvalid, "entry %q escapes the archive", file.Name)
		}
		if !file.Mode().IsRegular() {
			continue
		}
		if file.Flags&encryptedFlag != 0 {
			return nil, failure.New(failure.FileEncrypted, "entry %q is encrypted", name)
		}
		if file.UncompressedSize64 > MaxUncompressedBytes-totalSize {
			return nil, failure.New(failure.ArchiveTooLarge, "uncompressed size exceeds %d bytes", MaxUncompressedBytes)
		}
		totalSize += file.UncompressedSize64
		entry := Entry{Name: name, file: file}
		archive.Entries = append(archive.Entries, entry)
		archive.entriesByName[strings.ToLower(name)] = entry
	}
	return archive, nil
}

// decodeEntryName normalizes a stored name. Names that are not UTF-8 are in code page 437, by the ZIP specification.
func decodeEntryName(name string) string {
	if !utf8.ValidString(name) {
		name, _ = charmap.CodePage437.NewDecoder().String(name) // Every byte has a mapping.
	}
	return path.Clean(strings.ReplaceAll(name, `\`, "/"))
}

// Find returns the entry with the given path, compared without case or a leading slash.
func (a *Archive) Find(name string) (Entry, bool) {
	entry, found := a.entriesByName[strings.ToLower(strings.TrimPrefix(decodeEntryName(name), "/"))]
	return entry, found
}

// ReadFile returns the content of the entry that Find selects.
func (a *Archive) ReadFile(name string) ([]byte, error) {
	entry, found := a.Find(name)
	if !found {
		return nil, fmt.Errorf("archive has no entry %q", name)
	}
	return entry.ReadAll()
}

// Open returns a stream of the entry's content.
func (e Entry) Open() (io.ReadCloser, error) {
	reader, err := e.file.Open()
	if err != nil {
		return nil, failure.New(failure.ArchiveInvalid, "entry %q: %v", e.Name, err)
	}
	return reader, nil
}

// ReadAll returns the entry's content.
func (e Entry) ReadAll() ([]byte, error) {
	reader, err := e.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return ReadAll(reader)
}

// ReadAll reads a decompressor to its end, up to MaxUncompressedBytes.
func ReadAll(reader io.Reader) ([]byte, error) { return ReadAtMost(reader, MaxUncompressedBytes) }

// ReadAtMost reads a decompressor to its end, and fails if it yields more than maxBytes or MaxUncompressedBytes.
// Memory grows with the data actually read, so maxBytes may be an unchecked size from the file.
func ReadAtMost(reader io.Reader, maxBytes int64) ([]byte, error) {
	maxBytes = min(maxBytes, MaxUncompressedBytes)
	data, err := io.ReadAll(io.LimitReader(reader, maxBytes+1))
	switch {
	case err != nil:
		return nil, fmt.Errorf("decompress: %w", err)
	case len(data) > MaxUncompressedBytes:
		return nil, failure.New(failure.ArchiveTooLarge, "uncompressed size exceeds %d bytes", maxBytes)
	case int64(len(data)) > maxBytes:
		return nil, fmt.Errorf("uncompressed size exceeds the expected %d bytes", maxBytes)
	}
	return data, nil
}
