// Package step imports STEP files: AP203, AP214 and AP242.
//
// The product tree, names, colours, properties, external references and tessellated geometry are read here. Open
// CASCADE only triangulates the exact bodies: each distinct body is copied once into a shard, a small STEP file of
// unrelated parts, and the shards are meshed in parallel processes.
package step

import (
	"context"
	"runtime"
	"strings"
	"time"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

// Probe recognises an exchange file whose schema is not IFC.
func Probe(content importer.Content) bool {
	schema, ok := part21.FindSchema(content.Header)
	return ok && schema != "" && !strings.HasPrefix(schema, "IFC")
}

// Import reads a STEP file and the files that it references.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	return NewSession(source).importSource(ctx)
}

// ListReferences returns the files that hold the geometry of the file's products.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	file, err := part21.Parse(data)
	if err != nil {
		return nil, err
	}
	var references []string
	for _, fileNames := range indexExternalFiles(file) {
		references = append(references, fileNames...)
	}
	return references, nil
}

// Session collects the bodies of any number of STEP files, so that they are meshed together. The nodes that it returns
// are in millimetres, and have no meshes until Finish.
type Session struct {
	source importer.Source
	result *scene.Scene
	bodies []*body
	// rootsByFile holds nil for a file that is being read, so a cycle of references ends there.
	rootsByFile map[importer.File][]*scene.Node

	workerCount   int
	minShardBytes int
	maxFaceCount  int
	maxBodyBytes  int
	// shardTimeout is allowed for every shard, and again for each MiB of it.
	shardTimeout time.Duration
}

// NewSession returns an empty session.
func NewSession(source importer.Source) *Session {
	return &Session{
		source:        source,
		result:        &scene.Scene{Unit: scene.Millimetre},
		rootsByFile:   map[importer.File][]*scene.Node{source.File: nil},
		workerCount:   runtime.GOMAXPROCS(0),
		minShardBytes: 128 << 10,
		maxFaceCount:  2000,
		maxBodyBytes:  2 * maxShardBytes,
		shardTimeout:  time.Minute,
	}
}

// AddText reads the STEP text data, which it overwrites, and returns its root products. References are resolved
// relative to file.
func (s *Session) AddText(ctx context.Context, file importer.File, data []byte) ([]*scene.Node, error) {
	parsed, err := part21.Parse(data)
	if err != nil {
		return nil, err
	}
	return newTreeBuilder(s, file, parsed).buildRoots(ctx), nil
}

// Finish meshes the bodies and returns the scene with the given roots.
func (s *Session) Finish(ctx context.Context, roots []*scene.Node) (*scene.Scene, error) {
	if err := s.meshBodies(ctx); err != nil {
		return nil, err
	}
	s.result.Roots = roots
	return s.result, nil
}

func (s *Session) importSource(ctx context.Context) (*scene.Scene, error) {
	data, err := textscan.ReadFile(s.source.Path)
	if err != nil {
		return nil, err
	}
	roots, err := s.AddText(ctx, s.source.File, data)
	if err != nil {
		return nil, err
	}
	return s.Finish(ctx, roots)
}
