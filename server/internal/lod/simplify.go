package lod

import (
	"bufio"
	"cmp"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"os"
	"path/filepath"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/subprocess"
)

// maxCollapsedTriangleCount is the largest geometry that is simplified by edge collapses, which keep its topology.
// A larger one has its vertices clustered, in about a tenth of the time and memory.
const maxCollapsedTriangleCount = 1_000_000

// runReductions fills in the result of each reduction, using one adapter process per core.
func (b Builder) runReductions(ctx context.Context, reductions []*reduction) error {
	pending := slices.Clone(reductions)
	slices.SortStableFunc(pending, func(a, b *reduction) int { return cmp.Compare(len(b.source.Indices), len(a.source.Indices)) })
	shards := make([][]*reduction, min(len(pending), runtime.GOMAXPROCS(0)))
	for index, item := range pending {
		shards[index%len(shards)] = append(shards[index%len(shards)], item)
	}
	group, groupContext := errgroup.WithContext(ctx)
	for shardIndex, shard := range shards {
		group.Go(func() error { return b.runShard(groupContext, shardIndex, shard) })
	}
	return group.Wait()
}

func (b Builder) runShard(ctx context.Context, shardIndex int, reductions []*reduction) error {
	inputPath := filepath.Join(b.WorkDirectory, fmt.Sprintf("simplify-%d.input", shardIndex))
	outputPath := filepath.Join(b.WorkDirectory, fmt.Sprintf("simplify-%d.output", shardIndex))
	if err := writeInput(inputPath, reductions); err != nil {
		return err
	}
	_, err := subprocess.Run(ctx, subprocess.Command{
		Path:      b.Tools.Node,
		Arguments: []string{b.Tools.AdapterPath("simplify"), inputPath, outputPath},
		Directory: b.WorkDirectory,
	})
	if err != nil {
		return err
	}
	return readOutput(outputPath, reductions)
}

// writeInput writes the records that adapters/src/simplify.ts documents.
func writeInput(path string, reductions []*reduction) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	writer := bufio.NewWriterSize(file, 1<<20)
	writeWords := func(words ...uint32) {
		for _, word := range words {
			// The writer keeps its first error, and Flush returns it.
			_, _ = writer.Write(binary.LittleEndian.AppendUint32(writer.AvailableBuffer(), word))
		}
	}
	for _, item := range reductions {
		indices, keepsTopology := item.source.Indices, uint32(0)
		if len(indices)/3 <= maxCollapsedTriangleCount {
			indices, keepsTopology = joinCreases(item.source), 1
		}
		writeWords(uint32(len(item.source.Positions)), uint32(len(indices)), uint32(3*item.maxTriangleCount), keepsTopology)
		for _, position := range item.source.Positions {
			writeWords(math.Float32bits(position.X), math.Float32bits(position.Y), math.Float32bits(position.Z))
		}
		writeWords(indices...)
	}
	return errors.Join(writer.Flush(), file.Close())
}

// joinCreases returns the indices of geometry with vertices merged that differ only in their normals. The simplifier
// does not move a vertex at which three or more seams meet, which is every corner of a machined part.
func joinCreases(geometry *optimize.Geometry) []uint32 {
	type vertexKey struct {
		position geom.Vec3f
		color    scene.Color
	}
	firstVertices := make(map[vertexKey]uint32, len(geometry.Positions))
	replacements := make([]uint32, len(geometry.Positions))
	for vertex, position := range geometry.Positions {
		key := vertexKey{position, geometry.Colors[vertex]}
		first, found := firstVertices[key]
		if !found {
			first = uint32(vertex)
			firstVertices[key] = first
		}
		replacements[vertex] = first
	}
	indices := make([]uint32, len(geometry.Indices))
	for corner, vertex := range geometry.Indices {
		indices[corner] = replacements[vertex]
	}
	return indices
}

func readOutput(path string, reductions []*reduction) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	reader := bufio.NewReader(file)
	for _, item := range reductions {
		var indexCount uint32
		if err := binary.Read(reader, binary.LittleEndian, &indexCount); err != nil {
			return fmt.Errorf("read simplified index count: %w", err)
		}
		indices := make([]uint32, indexCount)
		if err := binary.Read(reader, binary.LittleEndian, indices); err != nil {
			return fmt.Errorf("read %d simplified indices: %w", indexCount, err)
		}
		if err := item.buildResult(indices); err != nil {
			return err
		}
	}
	return nil
}
