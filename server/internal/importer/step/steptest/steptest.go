// Package steptest writes small STEP files for tests.
package steptest

import (
	"fmt"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/step"
)

// File is a STEP file under construction.
type File struct {
	*step.Writer
	// ContextID is the representation context of the products that are added next. It starts as millimetres.
	ContextID int
}

// Box holds the IDs of a solid and of its faces.
type Box struct {
	SolidID int
	FaceIDs []int
}

// Product holds the IDs of a product's definition, its representation and the origin in that.
type Product struct{ DefinitionID, RepresentationID, OriginID int }

// NewFile returns a file without products.
func NewFile() *File {
	writer := step.NewWriter()
	return &File{Writer: writer, ContextID: writer.AddMillimetreContext(1e-6)}
}

// BuildBoxPart returns a file with one product, a box from the origin to size.
func BuildBoxPart(name string, size geom.Vec3) []byte {
	file := NewFile()
	file.AddPart(name, file.AddBox(geom.Vec3{}, size).SolidID)
	return file.Finish()
}

// SetLengthUnit makes the entity with the given text the unit of the products that are added next.
func (f *File) SetLengthUnit(unit string) {
	f.ContextID = f.AddEntity("(GEOMETRIC_REPRESENTATION_CONTEXT(3)GLOBAL_UNIT_ASSIGNED_CONTEXT((#%d))REPRESENTATION_CONTEXT('',''))",
		f.AddEntity("%s", unit))
}

// AddPlacement returns the ID of an axis placement.
func (f *File) AddPlacement(origin, zAxis geom.Vec3) int {
	return f.AddEntity("AXIS2_PLACEMENT_3D('',#%d,#%d,$)", f.addVector("CARTESIAN_POINT", origin), f.addVector("DIRECTION", zAxis))
}

// AddBox adds a faceted solid.
func (f *File) AddBox(origin, size geom.Vec3) Box {
	var corners []geom.Vec3
	var pointIDs []int
	for corner := range 8 {
		corners = append(corners, origin.Add(geom.NewScale(size).TransformVector(geom.NewVec3(corner&1, corner>>1&1, corner>>2))))
		pointIDs = append(pointIDs, f.addVector("CARTESIAN_POINT", corners[corner]))
	}
	var box Box
	for _, face := range [][4]int{{0, 2, 3, 1}, {4, 5, 7, 6}, {0, 1, 5, 4}, {2, 6, 7, 3}, {0, 4, 6, 2}, {1, 3, 7, 5}} {
		first := corners[face[0]]
		planeID := f.AddEntity("PLANE('',#%d)", f.AddPlacement(first, corners[face[1]].Sub(first).Cross(corners[face[2]].Sub(first)).Normalize()))
		loopID := f.AddEntity("POLY_LOOP('',%s)", formatReferences(pointIDs[face[0]], pointIDs[face[1]], pointIDs[face[2]], pointIDs[face[3]]))
		boundID := f.AddEntity("FACE_OUTER_BOUND('',#%d,.T.)", loopID)
		box.FaceIDs = append(box.FaceIDs, f.AddEntity("FACE_SURFACE('',(#%d),#%d,.T.)", boundID, planeID))
	}
	box.SolidID = f.AddEntity("FACETED_BREP('',#%d)", f.AddEntity("CLOSED_SHELL('',%s)", formatReferences(box.FaceIDs...)))
	return box
}

// AddPart adds a product with the given representation items. Without items it serves as an assembly.
func (f *File) AddPart(name string, itemIDs ...int) Product {
	originID := f.AddPlacement(geom.Vec3{}, geom.Vec3{Z: 1})
	representationID := f.AddEntity("SHAPE_REPRESENTATION('',%s,#%d)", formatReferences(append(itemIDs, originID)...), f.ContextID)
	return Product{f.AddProduct(name, representationID), representationID, originID}
}

// AddUsage makes child a component of parent, without a position, and returns the ID of the usage.
func (f *File) AddUsage(parent, child Product) int {
	return f.AddEntity("NEXT_ASSEMBLY_USAGE_OCCURRENCE('1','NAUO1','',#%d,#%d,$)", parent.DefinitionID, child.DefinitionID)
}

// Place makes child a component of parent at offset, and returns the ID of the relationship that positions it.
func (f *File) Place(parent, child Product, offset geom.Vec3) int {
	return f.Relate(f.AddUsage(parent, child), child, parent, child.OriginID, f.AddPlacement(offset, geom.Vec3{Z: 1}))
}

// Relate positions a usage by matching a placement in first with one in second.
func (f *File) Relate(usageID int, first, second Product, firstPlacementID, secondPlacementID int) int {
	transformationID := f.AddEntity("ITEM_DEFINED_TRANSFORMATION('','',#%d,#%d)", firstPlacementID, secondPlacementID)
	relationshipID := f.AddEntity("(REPRESENTATION_RELATIONSHIP('','',#%d,#%d)REPRESENTATION_RELATIONSHIP_WITH_TRANSFORMATION(#%d)"+
		"SHAPE_REPRESENTATION_RELATIONSHIP())", first.RepresentationID, second.RepresentationID, transformationID)
	f.AddEntity("CONTEXT_DEPENDENT_SHAPE_REPRESENTATION(#%d,#%d)", relationshipID, f.AddEntity("PRODUCT_DEFINITION_SHAPE('','',#%d)", usageID))
	return relationshipID
}

// AddStyle returns the ID of a style assignment with a predefined colour, such as "red".
func (f *File) AddStyle(colorName string) int {
	id := f.AddEntity("DRAUGHTING_PRE_DEFINED_COLOUR('%s')", colorName)
	for _, wrapper := range []string{
		"FILL_AREA_STYLE_COLOUR('',#%d)", "FILL_AREA_STYLE('',(#%d))", "SURFACE_STYLE_FILL_AREA(#%d)",
		"SURFACE_SIDE_STYLE('',(#%d))", "SURFACE_STYLE_USAGE(.BOTH.,#%d)", "PRESENTATION_STYLE_ASSIGNMENT((#%d))",
	} {
		id = f.AddEntity(wrapper, id)
	}
	return id
}

// SetColor colours a solid or a face, and returns the ID of the styled item.
func (f *File) SetColor(itemID int, colorName string) int {
	return f.AddEntity("STYLED_ITEM('',(#%d),#%d)", f.AddStyle(colorName), itemID)
}

func (f *File) addVector(typeName string, vector geom.Vec3) int {
	return f.AddEntity("%s('',(%f,%f,%f))", typeName, vector.X, vector.Y, vector.Z)
}

func formatReferences(ids ...int) string {
	references := make([]string, len(ids))
	for index, id := range ids {
		references[index] = fmt.Sprintf("#%d", id)
	}
	return "(" + strings.Join(references, ",") + ")"
}
