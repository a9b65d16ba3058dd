package step

import (
	"cmp"
	"crypto/sha256"
	"slices"

	"golang.org/x/sync/errgroup"
)

const (
	// maxShardBytes bounds the memory of one occt-draw process, and lets the shards of a large file balance the workers.
	maxShardBytes = 2 << 20

	shardHeader = `ISO-10303-21;
HEADER;
FILE_DESCRIPTION((''),'2;1');
FILE_NAME('','',(''),(''),'','','');
FILE_SCHEMA(('AUTOMOTIVE_DESIGN'));
ENDSEC;
DATA;
#1=APPLICATION_CONTEXT('');
#2=PRODUCT_CONTEXT('',#1,'mechanical');
#3=PRODUCT_DEFINITION_CONTEXT('part definition',#1,'design');
#4=GEOMETRIC_REPRESENTATION_CONTEXT('','',3);
`
	// defaultContextID is the last entity of shardHeader.
	defaultContextID = 4
	shardFooter      = "ENDSEC;\nEND-ISO-10303-21;\n"
)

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

// groupEqualBodies prepares bodies for writing and groups them. Many exporters repeat a part for each occurrence.
func groupEqualBodies(bodies []*body, workerCount int) []*bodyGroup {
	digests, byteCounts := make([][sha256.Size]byte, len(bodies)), make([]int, len(bodies))
	var workers errgroup.Group
	workers.SetLimit(workerCount)
	for index, current := range bodies {
		workers.Go(func() error {
			current.resolveColors()
			current.offset = calculateOffset(current)
			writer := bodyWriter{lastID: defaultContextID}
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

// writeText returns a STEP file with one product for each group, named by its index.
func (s *shard) writeText() []byte {
	writer := bodyWriter{text: append(make([]byte, 0, s.byteCount*5/4), shardHeader...), lastID: defaultContextID}
	for index, group := range s.groups {
		representationID := writer.addBody(group.bodies[0])
		productID := writer.addEntity("PRODUCT('%d','%[1]d','',(#2))", index)
		formationID := writer.addEntity("PRODUCT_DEFINITION_FORMATION('','',#%d)", productID)
		definitionID := writer.addEntity("PRODUCT_DEFINITION('design','',#%d,#3)", formationID)
		shapeID := writer.addEntity("PRODUCT_DEFINITION_SHAPE('','',#%d)", definitionID)
		writer.addEntity("SHAPE_DEFINITION_REPRESENTATION(#%d,#%d)", shapeID, representationID)
	}
	return append(writer.text, shardFooter...)
}
