package revit

import (
	"cmp"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// maxNodeDepth bounds the nesting of graphics nodes, and of families.
const maxNodeDepth = 64

// graphics is the triangulated 3D view of one element or family type.
type graphics struct {
	meshes     []*scene.Mesh
	placements []placement
	// rootStyle is the first style that a node names.
	rootStyle style
	faces     faceTally
}

// placement draws the graphics of another element, usually a family type.
type placement struct {
	id        store.ID
	transform geom.Matrix
}

type faceTally struct{ drawnCount, skippedCount int }

type graphicsReader struct {
	graphics
	styles  styleTable
	visited map[store.Value]bool
}

func readGraphics(document *store.Document, styles styleTable, id store.ID) *graphics {
	if !document.HasGraphics(id) {
		return &graphics{}
	}
	root, err := document.ReadGraphics(id)
	if err != nil {
		return &graphics{faces: faceTally{skippedCount: 1}} // At least one.
	}
	reader := graphicsReader{styles: styles, visited: map[store.Value]bool{}}
	reader.addNode(root, style{}, 0)
	return new(reader.graphics)
}

func (r *graphicsReader) addNode(node store.Value, inherited style, depth int) {
	own := r.styles.stylesByID[node.Get("m_GInfo", "m_categoryId").ID()]
	if depth > maxNodeDepth || r.visited[node] || own.isHidden || !isNodeVisible(node) {
		return
	}
	r.visited[node] = true
	r.rootStyle = cmp.Or(r.rootStyle, own)
	own.color = cmp.Or(own.color, inherited.color)
	switch {
	case node.IsInstanceOf("GGroup"):
		for _, child := range node.Get("m_subNodes").Items {
			r.addNode(child, own, depth+1)
		}
	case node.IsInstanceOf("Geometry"):
		r.addBody(node, own.color)
	case node.IsInstanceOf("GPolyMesh"):
		r.addFacets(node, own.color)
	case node.IsInstanceOf("GInstance"):
		r.addInstance(node)
	}
}

// maxArraySize bounds the copies of one array node.
const maxArraySize = 10_000

func (r *graphicsReader) addInstance(node store.Value) {
	// An instance that is cut or joined has its own body beside this node, and embeds only the rest of its type.
	if !node.Get("m_oEmbeddedSymbolGRep").IsNull() {
		return
	}
	info := node.Get("m_instanceInfo")
	next := placement{id: info.Get("m_symbolId").ID(), transform: readTransform(info.Get("m_Trf"))}
	for range min(max(node.Get("m_numInstances").Int(), 1), maxArraySize) {
		r.placements = append(r.placements, next)
		next.transform = readTransform(node.Get("m_stepTrf")).Multiply(next.transform)
	}
}

func (r *graphicsReader) addBody(body store.Value, color *scene.Color) {
	mesh := &scene.Mesh{}
	for _, face := range readBodyFaces(body) {
		primitive, err := face.triangulate()
		if err == nil {
			primitive.Color = cmp.Or(r.styles.colorsByMaterial[face.value.Get("m_renderStyleId").ID()], color)
			mesh.Primitives = append(mesh.Primitives, primitive)
		} else {
			r.faces.skippedCount++
		}
	}
	r.addMesh(mesh)
}

// addFacets reads the triangle mesh of a terrain or an import.
func (r *graphicsReader) addFacets(node store.Value, color *scene.Color) {
	topology := node.Get("m_pFacetedTopology")
	offset := topology.Get("m_offset").Vec3()
	primitive := scene.Primitive{
		Positions: store.MapItems(topology.Get("m_pointsArr"), func(point store.Value) geom.Vec3 { return point.Vec3().Add(offset) }),
		Color:     cmp.Or(r.styles.colorsByMaterial[node.Get("m_materialID").ID()], color),
	}
	for _, facet := range topology.Get("m_facetsArr").Items {
		primitive.AppendFan(store.MapItems(facet, func(index store.Value) uint32 { return uint32(index.Int()) }))
	}
	if topology.Get("m_facetsArr").IsNull() || primitive.Validate() != nil {
		r.faces.skippedCount++
		return
	}
	r.addMesh(&scene.Mesh{Primitives: []scene.Primitive{primitive}})
}

func (r *graphicsReader) addMesh(mesh *scene.Mesh) {
	if mesh.TriangleCount() > 0 {
		r.meshes = append(r.meshes, mesh)
		r.faces.drawnCount += len(mesh.Primitives)
	}
}
