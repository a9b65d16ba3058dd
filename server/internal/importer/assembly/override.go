package assembly

import (
	"cmp"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// Override is how an assembly displays one occurrence, at any depth. Nil fields keep what the placed document says.
type Override struct {
	Hidden    *bool
	Color     *scene.Color
	Transform *geom.Matrix
	members   map[uint32]*Override
}

// GetMember returns the override of the occurrence that idPath reaches, after creating it if need be.
func (o *Override) GetMember(idPath ...uint32) *Override {
	for _, id := range idPath {
		if o.members == nil {
			o.members = map[uint32]*Override{}
		}
		if o.members[id] == nil {
			o.members[id] = &Override{}
		}
		o = o.members[id]
	}
	return o
}

// AddOccurrence appends occurrence to parent, under the ID by which overrides name it.
func (l *Loader) AddOccurrence(parent, occurrence *scene.Node, id uint32) {
	parent.Children = append(parent.Children, occurrence)
	l.occurrenceIDs[occurrence] = id
}

// ApplyOverride changes node, and copies of its descendants, so that other uses of a subassembly stay as they are.
func (l *Loader) ApplyOverride(node *scene.Node, override *Override) {
	if override.Hidden != nil {
		node.Hidden = *override.Hidden
	}
	if override.Color != nil {
		node.Color, node.OverridesColor = override.Color, true
	}
	node.Transform = cmp.Or(override.Transform, node.Transform)
	node.Children = slices.Clone(node.Children)
	for index, child := range node.Children {
		if id, found := l.occurrenceIDs[child]; found && override.members[id] != nil {
			node.Children[index] = new(*child)
			l.occurrenceIDs[node.Children[index]] = id
			l.ApplyOverride(node.Children[index], override.members[id])
		}
	}
}
