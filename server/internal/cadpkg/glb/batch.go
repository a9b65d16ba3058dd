package glb

import (
	"cmp"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

const (
	// An instanced geometry costs a draw call of its own. The preferredGroupCount most profitable ones must save
	// minSavedVertexCount vertices, and the others minSavedVertexCountBeyondLimit.
	preferredGroupCount            = 500
	minSavedVertexCount            = 2000
	minSavedVertexCountBeyondLimit = maxVertexCount / 4
)

var mirrorX = geom.NewScale(geom.NewVec3(-1, 1, 1))

// material holds what all triangles of a batch have in common.
type material struct{ transparent, closed bool }

// member is a submesh whose vertices a batch stores after applying transform.
type member struct {
	submesh        *submesh
	transform      *geom.Matrix
	componentIndex int
}

func (m member) getPosition(vertex uint32) geom.Vec3 {
	return m.transform.TransformPoint(m.submesh.geometry.Positions[vertex].Float64())
}

func (m member) getMaterial() material {
	return material{transparent: m.submesh.transparent, closed: m.submesh.geometry.Closed}
}

// batch is the content of one draw call.
type batch struct {
	members []member
	// instances places the only member. It is empty where the members are stored in world coordinates.
	instances                               []optimize.Instance
	vertexCount, indexCount, edgeIndexCount int
	positions                               positionEncoding
}

func (b *batch) isInstanced() bool { return len(b.instances) > 0 }

func (b *batch) addMember(added member) {
	b.members = append(b.members, added)
	b.vertexCount += len(added.submesh.sourceVertices)
	b.indexCount += len(added.submesh.indices)
	b.edgeIndexCount += len(added.submesh.edgeIndices)
}

// instanceGroup holds the instances that can share one stored copy of a geometry, or of its mirror image.
type instanceGroup struct {
	geometry  *optimize.Geometry
	mirrored  bool
	instances []*optimize.Instance
}

func (g *instanceGroup) countSavedVertices() int {
	return (len(g.instances) - 1) * len(g.geometry.Positions)
}

func buildBatches(instances []optimize.Instance) []*batch {
	submeshes := map[*optimize.Geometry][]*submesh{}
	for _, instance := range instances {
		if submeshes[instance.Geometry] == nil {
			submeshes[instance.Geometry] = splitGeometry(instance.Geometry)
		}
	}
	groups, singles := groupInstances(instances)
	batches := mergeInstances(singles, submeshes)
	for _, group := range groups {
		batches = append(batches, buildInstancedBatches(group, submeshes[group.geometry])...)
	}
	for _, batch := range batches {
		batch.positions = choosePositionEncoding(batch.members)
	}
	return batches
}

// groupInstances returns the groups that are worth instancing, and the remaining instances.
func groupInstances(instances []optimize.Instance) (groups []*instanceGroup, singles []*optimize.Instance) {
	type groupKey struct {
		geometry *optimize.Geometry
		mirrored bool
	}
	var candidates []*instanceGroup
	candidatesByKey := map[groupKey]*instanceGroup{}
	for index := range instances {
		instance := &instances[index]
		if !hasOrthogonalAxes(instance.Transform) {
			singles = append(singles, instance)
			continue
		}
		key := groupKey{instance.Geometry, instance.Transform.Determinant() < 0}
		group := candidatesByKey[key]
		if group == nil {
			group = &instanceGroup{geometry: key.geometry, mirrored: key.mirrored}
			candidatesByKey[key] = group
			candidates = append(candidates, group)
		}
		group.instances = append(group.instances, instance)
	}

	slices.SortStableFunc(candidates, func(a, b *instanceGroup) int {
		return cmp.Compare(b.countSavedVertices(), a.countSavedVertices())
	})
	for rank, group := range candidates {
		savedVertexCount := group.countSavedVertices()
		if savedVertexCount >= minSavedVertexCountBeyondLimit || (rank < preferredGroupCount && savedVertexCount >= minSavedVertexCount) {
			groups = append(groups, group)
		} else {
			singles = append(singles, group.instances...)
		}
	}
	return groups, singles
}

// mergeInstances packs neighbouring instances of equal material into batches.
func mergeInstances(instances []*optimize.Instance, submeshes map[*optimize.Geometry][]*submesh) []*batch {
	var batches []*batch
	openBatches := map[material]*batch{}
	for _, instance := range sortSpatially(instances, func(item *optimize.Instance) geom.Vec3 { return item.Transform.Origin }) {
		for _, submesh := range submeshes[instance.Geometry] {
			added := member{submesh: submesh, transform: &instance.Transform, componentIndex: instance.ComponentIndex}
			target := openBatches[added.getMaterial()]
			if target == nil || target.vertexCount+len(submesh.sourceVertices) > maxVertexCount {
				target = &batch{}
				openBatches[added.getMaterial()] = target
				batches = append(batches, target)
			}
			target.addMember(added)
		}
	}
	return batches
}

// buildInstancedBatches stores a mirrored group's geometry mirrored, so that no instance reverses the winding.
func buildInstancedBatches(group *instanceGroup, submeshes []*submesh) []*batch {
	storedTransform := geom.Identity()
	if group.mirrored {
		storedTransform = mirrorX
	}
	instances := make([]optimize.Instance, len(group.instances))
	for index, instance := range group.instances {
		instances[index] = *instance
		instances[index].Transform = instance.Transform.Multiply(storedTransform)
	}
	batches := make([]*batch, len(submeshes))
	for index, submesh := range submeshes {
		batches[index] = &batch{instances: instances}
		batches[index].addMember(member{submesh: submesh, transform: &storedTransform})
	}
	return batches
}
