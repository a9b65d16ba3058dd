package step

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"
)

// maxShardBytes bounds the memory of one occt-draw process, and lets the shards of a large file balance the workers.
const maxShardBytes = 2 << 20

// bodyGroup is a set of bodies with equal text, which share one mesh.
type bodyGroup struct {
	bodies    []*body
	byteCount int
}

// shard is the input of one occt-draw process.
type shard struct {
	groups    []*bodyGroup
	byteCount int
}

// groupEqualBodies groups bodies by their text. Many exporters repeat a part for each occurrence.
func groupEqualBodies(bodies []*body, workerCount int) []*bodyGroup {
	digests, byteCounts := make([][sha256.Size]byte, len(bodies)), make([]int, len(bodies))
	var workers errgroup.Group
	workers.SetLimit(workerCount)
	for index, current := range bodies {
		workers.Go(func() error {
			writer := NewWriter()
			writer.addBody(current)
			digests[index], byteCounts[index] = sha256.Sum256(writer.text), len(writer.text)
			return nil
		})
	}
	_ = workers.Wait() // No worker fails.

	var groups []*bodyGroup
	groupsByDigest := map[[sha256.Size]byte]*bodyGroup{}
	for index, digest := range digests {
		if groupsByDigest[digest] == nil {
			groupsByDigest[digest] = &bodyGroup{byteCount: byteCounts[index]}
			groups = append(groups, groupsByDigest[digest])
		}
		groupsByDigest[digest].bodies = append(groupsByDigest[digest].bodies, bodies[index])
	}
	return groups
}

// splitIntoShards distributes groups over at most shardCount shards of similar size, and returns the largest first.
func splitIntoShards(groups []*bodyGroup, shardCount int) []*shard {
	shards := make([]*shard, min(shardCount, len(groups)))
	for index := range shards {
		shards[index] = &shard{}
	}
	compareSize := func(left, right *shard) int { return cmp.Compare(left.byteCount, right.byteCount) }
	slices.SortStableFunc(groups, func(left, right *bodyGroup) int { return cmp.Compare(right.byteCount, left.byteCount) })
	for _, group := range groups {
		smallest := slices.MinFunc(shards, compareSize)
		smallest.groups = append(smallest.groups, group)
		smallest.byteCount += group.byteCount
	}
	slices.SortFunc(shards, compareSize)
	slices.Reverse(shards)
	return shards
}

// writeText returns a STEP file with one product for each group, named by its index and its diagonal.
func (s *shard) writeText() []byte {
	writer := NewWriter()
	for index, group := range s.groups {
		writer.AddProduct(fmt.Sprintf("%d %g", index, group.bodies[0].diagonal), writer.addBody(group.bodies[0]))
	}
	return writer.Finish()
}
