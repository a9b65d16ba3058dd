package step

import (
	"context"
	"time"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
)

// NewImporter returns Import with the given sharding limits and Draw program.
func NewImporter(workerCount int, shardTimeout time.Duration, drawPath string) importer.SceneFunc {
	return func(ctx context.Context, source importer.Source) (*scene.Scene, error) {
		source.Tools.OCCTDraw = drawPath
		session := NewSession(source)
		session.workerCount, session.minShardBytes, session.shardTimeout = workerCount, 1, shardTimeout
		return session.importSource(ctx)
	}
}

// ImportSplit is Import with every body of more than four faces split.
func ImportSplit(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	session := NewSession(source)
	session.maxFaceCount = 4
	return session.importSource(ctx)
}

// CountPieces returns the number of distinct pieces that Open CASCADE would be given under a body size limit.
func CountPieces(ctx context.Context, source importer.Source, data []byte, maxBodyBytes int) (int, error) {
	session := NewSession(source)
	session.maxBodyBytes = maxBodyBytes
	_, err := session.AddText(ctx, source.File, data)
	return len(session.splitLargeBodies(groupEqualBodies(session.bodies, 1))), err
}
