// Package cfb reads the streams of a Microsoft Compound File, the container of several native CAD formats.
package cfb

import (
	"bytes"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"
	"sync"

	"github.com/richardlehane/mscfb"

	"cutaway/server/internal/importer"
)

// Signature is the start of every compound file.
const Signature = "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"

// readChunkSize bounds one read, because the time of an mscfb read is quadratic in its sector count.
const readChunkSize = 64 << 10

// File is an open compound file. It is safe for concurrent use.
//
// A path joins storage and stream names with "/", omits the control character that starts some names ("\x01Ole" is
// "Ole"), and is compared without case.
type File struct {
	size          int64
	streamPaths   []string
	entriesByPath map[string]*mscfb.File
	mutex         sync.Mutex
}

// HasSignature reports whether header is the start of a compound file.
func HasSignature(header []byte) bool { return bytes.HasPrefix(header, []byte(Signature)) }

// ProbeEntry reports whether content is a compound file that has a stream or storage at one of paths.
func ProbeEntry(content importer.Content, paths ...string) bool {
	if !HasSignature(content.Header) {
		return false
	}
	file, err := Open(content.Reader, content.Reader.Size())
	return err == nil && slices.ContainsFunc(paths, file.HasEntry)
}

// ReadFile loads the compound file at filePath into memory.
func ReadFile(filePath string) (*File, error) {
	data, err := os.ReadFile(filePath)
	if err != nil {
		return nil, err
	}
	return Open(bytes.NewReader(data), int64(len(data)))
}

// Open reads the directory of a compound file of size bytes.
func Open(reader io.ReaderAt, size int64) (*File, error) {
	directory, err := mscfb.New(reader)
	if err != nil {
		return nil, fmt.Errorf("read compound file directory: %w", err)
	}
	file := &File{size: size, entriesByPath: map[string]*mscfb.File{}}
	for _, entry := range directory.File[1:] {
		path := strings.Join(append(slices.Clone(entry.Path), entry.Name), "/")
		file.entriesByPath[strings.ToLower(path)] = entry
		if !entry.FileInfo().IsDir() {
			file.streamPaths = append(file.streamPaths, path)
		}
	}
	return file, nil
}

// HasEntry reports whether there is a stream or storage at path.
func (f *File) HasEntry(path string) bool { return f.entriesByPath[strings.ToLower(path)] != nil }

// ListStreams returns the paths of the streams that start with prefix, in directory order: shorter names first.
func (f *File) ListStreams(prefix string) []string {
	return slices.DeleteFunc(slices.Clone(f.streamPaths), func(path string) bool {
		return !strings.HasPrefix(strings.ToLower(path), strings.ToLower(prefix))
	})
}

// ReadStream returns the content of the stream at path.
func (f *File) ReadStream(path string) ([]byte, error) {
	entry := f.entriesByPath[strings.ToLower(path)]
	if entry == nil {
		return nil, fmt.Errorf("compound file has no stream %q", path)
	}
	if entry.Size > f.size {
		return nil, fmt.Errorf("size %d of stream %q exceeds file size %d", entry.Size, path, f.size)
	}
	f.mutex.Lock()
	defer f.mutex.Unlock()
	// Reading from a copy keeps the entry's own position at the start of the stream.
	stream := *entry
	data := make([]byte, entry.Size)
	for chunk := range slices.Chunk(data, readChunkSize) {
		if _, err := io.ReadFull(&stream, chunk); err != nil {
			return nil, fmt.Errorf("read stream %q: %w", path, err)
		}
	}
	return data, nil
}
