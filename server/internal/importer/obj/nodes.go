package obj

import (
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/polygon"
	"cutaway/server/internal/scene"
)

// vertexEntry is the vertex that was last made from a position.
type vertexEntry struct {
	group       *faceGroup
	corner      corner
	vertexIndex uint32
}

// buildNodes returns a node for each object, with a child for each of its groups.
func (g *geometry) buildNodes(materials *materialSet) []*scene.Node {
	var roots []*scene.Node
	objectsByName := map[string]*scene.Node{}
	meshesByKey := map[groupKey]*scene.Mesh{}
	lastVertices := make([]vertexEntry, len(g.positions))
	for _, group := range g.groups {
		object := objectsByName[group.objectName]
		if object == nil {
			object = &scene.Node{Name: group.objectName}
			objectsByName[group.objectName] = object
			roots = append(roots, object)
		}
		meshKey := groupKey{objectName: group.objectName, groupName: group.groupName}
		if meshKey.groupName == "default" || meshKey.groupName == "(null)" {
			meshKey.groupName = ""
		}
		mesh := meshesByKey[meshKey]
		if mesh == nil {
			mesh = &scene.Mesh{}
			meshesByKey[meshKey] = mesh
			object.Children = append(object.Children, &scene.Node{Name: meshKey.groupName, Mesh: mesh})
		}
		primitive, coordinates := g.buildPrimitive(group, lastVertices)
		materials.applyMaterial(group.materialName, &primitive, coordinates)
		mesh.Primitives = append(mesh.Primitives, primitive)
	}
	return roots
}

// buildPrimitive triangulates group. lastVertices, which has an entry per position, saves most repeated vertices.
func (g *geometry) buildPrimitive(group *faceGroup, lastVertices []vertexEntry) (scene.Primitive, []texture.Coordinate) {
	var primitive scene.Primitive
	var coordinates []texture.Coordinate
	var outline []uint32
	corners := group.corners
	for _, cornerCount := range group.cornerCounts {
		outline = outline[:0]
		for _, current := range corners[:cornerCount] {
			entry := &lastVertices[current.position-1]
			if entry.group != group || entry.corner != current {
				*entry = vertexEntry{group, current, uint32(len(primitive.Positions))}
				primitive.Positions = appendElement(primitive.Positions, g.positions, current.position)
				primitive.VertexColors = appendElement(primitive.VertexColors, g.colors, current.position)
				primitive.Normals = appendElement(primitive.Normals, g.normals, current.normal)
				coordinates = appendElement(coordinates, g.coordinates, current.coordinate)
			}
			outline = append(outline, entry.vertexIndex)
		}
		corners = corners[cornerCount:]
		primitive.Indices = polygon.AppendTriangles(primitive.Indices, primitive.Positions, outline)
	}
	if len(primitive.Normals) < len(primitive.Positions) {
		primitive.Normals = nil
	}
	if len(g.colors) < len(g.positions) {
		primitive.VertexColors = nil
	}
	return primitive, coordinates
}

// appendElement appends the element of source at a one-based index, if there is one.
func appendElement[T any](target, source []T, index int32) []T {
	if index < 1 || int(index) > len(source) {
		return target
	}
	return append(target, source[index-1])
}
