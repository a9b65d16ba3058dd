package gltf

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"os"
	"regexp"
	"strings"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
)

const (
	glbHeaderSize   = 12
	chunkHeaderSize = 8
)

var (
	glbSignature = []byte("glTF")
	// version1Pattern matches glTF 1.0, whose collections are objects rather than arrays.
	version1Pattern = regexp.MustCompile(`"accessors"\s*:\s*\{`)
)

// container is a parsed .gltf or .glb file.
type container struct {
	document
	jsonText    []byte
	binaryChunk []byte
}

func parseContainer(data []byte) (*container, error) {
	content := &container{}
	if !bytes.HasPrefix(data, glbSignature) {
		content.jsonText = textscan.RemoveBOM(data)
	} else if err := content.splitChunks(data); err != nil {
		return nil, err
	}
	if err := json.Unmarshal(content.jsonText, &content.document); err != nil {
		if version1Pattern.Match(content.jsonText) {
			return nil, failure.New(failure.VersionNotSupported, "glTF version 1 is not supported")
		}
		return nil, fmt.Errorf("parse glTF JSON: %w", err)
	}
	return content, nil
}

func (c *container) splitChunks(data []byte) error {
	if len(data) < glbHeaderSize {
		return fmt.Errorf("file size %d is less than the GLB header size", len(data))
	}
	if version := binary.LittleEndian.Uint32(data[4:]); version != 2 {
		return failure.New(failure.VersionNotSupported, "GLB version %d is not supported", version)
	}
	for data = data[glbHeaderSize:]; len(data) >= chunkHeaderSize && c.binaryChunk == nil; {
		length, chunkType, body := int(binary.LittleEndian.Uint32(data)), string(data[4:chunkHeaderSize]), data[chunkHeaderSize:]
		if length > len(body) {
			return fmt.Errorf("GLB chunk length %d exceeds the remaining %d bytes", length, len(body))
		}
		switch chunkType {
		case "JSON":
			c.jsonText = bytes.TrimRight(body[:length], "\x00")
		case "BIN\x00":
			c.binaryChunk = body[:length]
		}
		data = body[length:]
	}
	return nil
}

// loadBuffers returns the content of every buffer.
func (c *container) loadBuffers(source importer.Source) ([][]byte, error) {
	buffers := make([][]byte, len(c.Buffers))
	buffersByURI := map[string][]byte{"": c.binaryChunk}
	for index, buffer := range c.Buffers {
		if _, loaded := buffersByURI[buffer.URI]; !loaded {
			data, err := loadURI(source, buffer.URI)
			if err != nil {
				return nil, fmt.Errorf("buffer %d: %w", index, err)
			}
			buffersByURI[buffer.URI] = data
		}
		buffers[index] = buffersByURI[buffer.URI]
	}
	return buffers, nil
}

// loadURI returns the content of a data URI or of a file of the upload.
func loadURI(source importer.Source, uri string) ([]byte, error) {
	if isDataURI(uri) {
		_, payload, _ := strings.Cut(uri, ",")
		return base64.RawStdEncoding.DecodeString(strings.TrimRight(payload, "="))
	}
	reference := importer.UnescapeURI(uri)
	file, found := source.Upload.Resolve(source.File, reference)
	if !found {
		return nil, failure.NewMissingFiles([]string{importer.GetBaseName(reference)})
	}
	return os.ReadFile(file.Path)
}

func isDataURI(uri string) bool { return strings.HasPrefix(uri, "data:") }

// getElement returns elements[index], or an error that names the collection.
func getElement[T any](elements []T, index int, collectionName string) (T, error) {
	if index < 0 || index >= len(elements) {
		var zero T
		return zero, fmt.Errorf("index %d is outside the %d %s", index, len(elements), collectionName)
	}
	return elements[index], nil
}
