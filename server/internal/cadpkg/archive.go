package cadpkg

import (
	"archive/zip"
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/klauspost/compress/flate"
)

const (
	compressionLevel  = 4
	outputBufferBytes = 1 << 20
)

// Entry is a file of a package, whose content Write streams.
type Entry struct {
	Name  string
	Write func(writer io.Writer) error
}

// newBytesEntry returns the entry that holds data.
func newBytesEntry(name string, data []byte) Entry {
	return Entry{Name: name, Write: func(writer io.Writer) error {
		_, err := writer.Write(data)
		return err
	}}
}

// writeArchive writes a package: the manifest, the thumbnail unless thumbnailPNG is empty, then entries in order.
func writeArchive(writer io.Writer, manifest *Manifest, thumbnailPNG []byte, entries []Entry) error {
	allEntries := []Entry{{Name: ManifestEntry, Write: func(writer io.Writer) error {
		return json.NewEncoder(writer).Encode(manifest)
	}}}
	if len(thumbnailPNG) > 0 {
		allEntries = append(allEntries, newBytesEntry(ThumbnailEntry, thumbnailPNG))
	}
	allEntries = append(allEntries, entries...)

	output := bufio.NewWriterSize(writer, outputBufferBytes)
	archive := zip.NewWriter(output)
	archive.RegisterCompressor(zip.Deflate, func(writer io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(writer, compressionLevel)
	})
	for _, entry := range allEntries {
		// Compressed content is deflated too: Android's ZipInputStream rejects a streamed entry that is stored.
		entryWriter, err := archive.CreateHeader(&zip.FileHeader{Name: entry.Name, Method: zip.Deflate, Modified: time.Now()})
		if err == nil {
			err = entry.Write(entryWriter)
		}
		if err != nil {
			return fmt.Errorf("write package entry %q: %w", entry.Name, err)
		}
	}
	if err := archive.Close(); err != nil {
		return fmt.Errorf("write package directory: %w", err)
	}
	return output.Flush()
}

// ReadManifest returns the manifest of the package file at path.
func ReadManifest(path string) (*Manifest, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return nil, fmt.Errorf("open package %q: %w", path, err)
	}
	defer archive.Close()
	entry, err := archive.Open(ManifestEntry)
	if err != nil {
		return nil, fmt.Errorf("open manifest of %q: %w", path, err)
	}
	defer entry.Close()
	manifest := &Manifest{}
	if err := json.NewDecoder(entry).Decode(manifest); err != nil {
		return nil, fmt.Errorf("decode manifest of %q: %w", path, err)
	}
	return manifest, nil
}
