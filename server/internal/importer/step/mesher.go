package step

import (
	"cmp"
	"context"
	"errors"
	"strconv"
	"strings"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/occt"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// retryShardCount is the number of parts into which a failed shard is split to isolate the body at fault.
const retryShardCount = 8

// mesher runs the shards of one session.
type mesher struct {
	*Session
	totalBytes int

	mutex           sync.Mutex
	finishedBytes   int
	failedFaceCount int
	lastFailure     error
}

// meshBodies gives each body's node its mesh. A body that crashes or stalls Open CASCADE is left out with a warning.
func (s *Session) meshBodies(ctx context.Context) error {
	run := &mesher{Session: s}
	for _, current := range s.bodies {
		current.resolveColors()
		current.offset = calculateOffset(current)
	}
	groups := s.splitLargeBodies(groupEqualBodies(s.bodies, s.workerCount))
	for _, group := range groups {
		run.totalBytes += group.byteCount
	}
	shardCount := max(1, min(s.workerCount, run.totalBytes/s.minShardBytes), run.totalBytes/maxShardBytes)
	workers, workerCtx := errgroup.WithContext(ctx)
	workers.SetLimit(s.workerCount)
	for _, current := range splitIntoShards(groups, shardCount) {
		workers.Go(func() error { return run.meshWithRetry(workerCtx, current) })
	}
	if err := workers.Wait(); err != nil {
		return err
	}
	return run.finishBodies()
}

func (m *mesher) meshWithRetry(ctx context.Context, current *shard) error {
	shardCtx, cancel := context.WithTimeout(ctx, m.shardTimeout*time.Duration(1+current.byteCount>>20))
	result, err := occt.Mesh(shardCtx, m.source, occt.STEP, current.writeText())
	cancel()
	if err != nil && (ctx.Err() != nil || !isCausedByInput(err)) {
		return err
	}
	if err != nil && len(current.groups) > 1 {
		for _, smaller := range splitIntoShards(current.groups, retryShardCount) {
			if err := m.meshWithRetry(ctx, smaller); err != nil {
				return err
			}
		}
		return nil
	}
	assignMeshes(current, result.Roots)

	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.lastFailure = cmp.Or(err, m.lastFailure)
	m.failedFaceCount += result.FailedFaceCount
	m.finishedBytes += current.byteCount
	m.source.ReportProgress(float64(m.finishedBytes) / float64(m.totalBytes))
	return nil
}

func isCausedByInput(err error) bool {
	code := failure.From(err, failure.FileCorrupt).Code
	return code == failure.FileCorrupt || code == failure.ConverterCrashed
}

func assignMeshes(current *shard, roots []*scene.Node) {
	for _, root := range roots {
		indexText, _, _ := strings.Cut(root.Name, " ")
		index, err := strconv.Atoi(indexText)
		mesh := &scene.Mesh{Primitives: occt.ListPrimitives(root)}
		if err != nil || index < 0 || index >= len(current.groups) || mesh.TriangleCount() == 0 {
			continue
		}
		for _, member := range current.groups[index].bodies {
			transform := geom.NewUniformScale(float64(scene.Metre))
			transform.Origin = member.offset.Scale(float64(member.space.unit))
			member.node.Mesh, member.node.Transform = mesh, &transform
		}
	}
}

// finishBodies joins split bodies. It adds a warning for each body without a mesh, or fails if that is every body.
func (m *mesher) finishBodies() error {
	failedBodyCount := 0
	for _, current := range m.bodies {
		if failedFaceCount := current.joinPieces(); current.node.Mesh != nil {
			m.failedFaceCount += failedFaceCount
		} else {
			failedBodyCount++
			m.result.Warnings.Add(warning.GeometrySkipped, "Left out a body of %s that could not be meshed.", current.partName)
		}
	}
	occt.AddFailedFaceWarning(&m.result.Warnings, m.failedFaceCount)
	switch {
	case failedBodyCount == 0 || failedBodyCount < len(m.bodies):
		return nil
	case errors.Is(m.lastFailure, context.DeadlineExceeded):
		return failure.New(failure.ConversionTimeout, "none of %d bodies was meshed in time", failedBodyCount)
	default:
		return failure.New(failure.GeometryNotSupported, "none of %d bodies could be meshed: %v", failedBodyCount, m.lastFailure)
	}
}
