package step

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// maxUnshiftedDistance is how far from its origin, in millimetres, a body is meshed where it is. Open CASCADE writes
// single precision, so a body further out is moved to the origin and back.
const maxUnshiftedDistance = 10_000

// body is a solid or surface model that Open CASCADE has to triangulate.
type body struct {
	// node receives the mesh.
	node     *scene.Node
	partName string
	item     part21.Entity
	space    coordinateSpace
	styles   styles

	// faceColors lists the faces whose colour is not the node's.
	faceColors []faceColor
	// offset is subtracted from the body's points, in the unit of space.
	offset geom.Vec3

	// A split body has pieces. A piece has faces in place of item, and the diagonal of the whole body in millimetres, so
	// that all pieces divide their common edges alike.
	pieces   []*body
	faces    []part21.Entity
	diagonal float64
}

type faceColor struct {
	face  part21.Entity
	color scene.Color
}

// resolveColors fills faceColors. If every face has a colour, the commonest moves to the node, so that bodies which
// differ only in that colour have equal text.
func (b *body) resolveColors() {
	faceCount := 0
	faceCountsByColor := map[scene.Color]int{}
	for _, shell := range listShells(b.item) {
		for face := range shell.FollowAll(1) {
			faceCount++
			if color := cmp.Or(b.styles.colorsByItem[face], b.styles.colorsByItem[shell], b.styles.colorsByItem[b.item]); color != nil {
				b.faceColors = append(b.faceColors, faceColor{face, *color})
				faceCountsByColor[*color]++
			}
		}
	}
	if faceCount == 0 || len(b.faceColors) < faceCount {
		return
	}
	commonest := slices.MaxFunc(b.faceColors, func(left, right faceColor) int {
		return faceCountsByColor[left.color] - faceCountsByColor[right.color]
	})
	b.node.Color = &commonest.color
	b.faceColors = slices.DeleteFunc(b.faceColors, func(entry faceColor) bool { return entry.color == commonest.color })
}

// listShells returns the outer shell and voids of a solid, or the shells of a surface model.
func listShells(item part21.Entity) []part21.Entity {
	shells := slices.AppendSeq([]part21.Entity{item.Follow(1)}, item.FollowAll(1))
	for orientedShell := range item.FollowAll(2) {
		shells = append(shells, orientedShell.Follow(2))
	}
	return shells
}

// addBody appends a shape representation that holds source, and returns its ID. It renumbers entities in the order
// of discovery and drops their names, so equal bodies give equal text wherever they stand in their files.
func (w *Writer) addBody(source *body) int {
	idsByEntity := map[part21.Entity]int{}
	var queue []part21.Entity
	mapReference := func(entity part21.Entity) int {
		id, found := idsByEntity[entity]
		if !found {
			w.lastID++
			id, idsByEntity[entity] = w.lastID, w.lastID
			queue = append(queue, entity)
		}
		return id
	}
	firstID := w.lastID + 1
	var faceReferences []byte
	for _, face := range source.faces {
		faceReferences = fmt.Appendf(faceReferences, ",#%d", mapReference(face))
	}
	if source.faces == nil {
		mapReference(source.item)
	}
	contextID := defaultContextID
	if source.space.context.Exists() {
		contextID = mapReference(source.space.context)
	}
	for id := firstID; id <= w.lastID; id++ {
		entity := queue[id-firstID]
		w.text = append(strconv.AppendInt(append(w.text, '#'), int64(id), 10), '=')
		if source.offset != (geom.Vec3{}) && isSpatialPoint(entity) {
			point := entity.At(1).Vec3().Sub(source.offset)
			w.text = fmt.Appendf(w.text, "CARTESIAN_POINT('',(%.15E,%.15E,%.15E))", point.X, point.Y, point.Z)
		} else {
			w.text = entity.AppendCopy(w.text, mapReference)
		}
		w.text = append(w.text, ";\n"...)
	}
	itemID := firstID
	if source.faces != nil {
		itemID = w.AddEntity("SHELL_BASED_SURFACE_MODEL('',(#%d))", w.AddEntity("OPEN_SHELL('',(%s))", faceReferences[1:]))
	}
	w.addFaceColors(source.faceColors, idsByEntity, contextID)
	return w.AddEntity("SHAPE_REPRESENTATION('',(#%d),#%d)", itemID, contextID)
}

func (w *Writer) addFaceColors(faceColors []faceColor, idsByEntity map[part21.Entity]int, contextID int) {
	if len(faceColors) == 0 {
		return
	}
	styleIDs := map[scene.Color]int{}
	var styledItems []byte
	for _, entry := range faceColors {
		if styleIDs[entry.color] == 0 {
			styleIDs[entry.color] = w.addStyle(entry.color)
		}
		styledItems = fmt.Appendf(styledItems, ",#%d", w.AddEntity("STYLED_ITEM('',(#%d),#%d)", styleIDs[entry.color], idsByEntity[entry.face]))
	}
	w.AddEntity("MECHANICAL_DESIGN_GEOMETRIC_PRESENTATION_REPRESENTATION('',(%s),#%d)", styledItems[1:], contextID)
}

func (w *Writer) addStyle(color scene.Color) int {
	colorID := w.AddEntity("COLOUR_RGB('',%f,%f,%f)", float64(color.R)/255, float64(color.G)/255, float64(color.B)/255)
	fillStyleID := w.AddEntity("FILL_AREA_STYLE('',(#%d))", w.AddEntity("FILL_AREA_STYLE_COLOUR('',#%d)", colorID))
	fillID := w.AddEntity("SURFACE_STYLE_FILL_AREA(#%d)", fillStyleID)
	transparencyID := w.AddEntity("SURFACE_STYLE_TRANSPARENT(%f)", 1-float64(color.A)/255)
	renderingID := w.AddEntity("SURFACE_STYLE_RENDERING_WITH_PROPERTIES(.NORMAL_SHADING.,#%d,(#%d))", colorID, transparencyID)
	sideID := w.AddEntity("SURFACE_SIDE_STYLE('',(#%d,#%d))", fillID, renderingID)
	return w.AddEntity("PRESENTATION_STYLE_ASSIGNMENT((#%d))", w.AddEntity("SURFACE_STYLE_USAGE(.BOTH.,#%d)", sideID))
}

func isSpatialPoint(entity part21.Entity) bool {
	return entity.Type() == "CARTESIAN_POINT" && entity.At(1).Len() == 3
}

// calculateOffset returns the first vertex of source if that is far from the origin, and otherwise the zero vector.
func calculateOffset(source *body) geom.Vec3 {
	for _, shell := range listShells(source.item) {
		if position := readFirstVertex(shell.At(1).At(0).Entity()); position.Length()*float64(source.space.unit) > maxUnshiftedDistance {
			return position
		}
	}
	return geom.Vec3{}
}
