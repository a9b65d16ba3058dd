package step_test

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/step"
	"cutaway/server/internal/importer/step/steptest"
	"cutaway/server/internal/scene"
)

func TestSubassembliesShareOneBolt(t *testing.T) {
	file := steptest.NewFile()
	bolt, frame := addCube(file, "Bolt"), file.AddPart("Frame")
	for index, name := range []string{"Left", "Right"} {
		side := file.AddPart(name)
		file.Place(side, bolt, geom.Vec3{Y: 5})
		file.Place(frame, side, geom.Vec3{X: 30 * float64(index)})
	}

	model := importFile(t, file)

	assert.Equal(t, []string{"Frame", "  Left", "    Bolt", "  Right", "    Bolt"}, importertest.FormatTree(model))
	assert.Same(t, model.Instances[0].Geometry, model.Instances[1].Geometry)
}

func TestRelationshipThatListsParentFirstIsInverted(t *testing.T) {
	file := steptest.NewFile()
	cube, assembly := addCube(file, "Cube"), file.AddPart("Assembly")
	file.Relate(file.AddUsage(assembly, cube), assembly, cube, file.AddPlacement(geom.Vec3{X: 30}, geom.Vec3{Z: 1}), cube.OriginID)

	model := importFile(t, file)

	assert.InDelta(t, 30, model.Bounds.Min.Add(model.OriginOffset).X, 1e-3)
}

func TestMappedItemsPlaceComponents(t *testing.T) {
	file := steptest.NewFile()
	cube := addCube(file, "Cube")
	mapID := file.AddEntity("REPRESENTATION_MAP(#%d,#%d)", cube.OriginID, cube.RepresentationID)
	addMappedItem := func(y float64) int {
		return file.AddEntity("MAPPED_ITEM('',#%d,#%d)", mapID, file.AddPlacement(geom.Vec3{Y: y}, geom.Vec3{Z: 1}))
	}
	assembly := file.AddPart("Assembly", addMappedItem(20), addMappedItem(50))
	file.AddUsage(assembly, cube)
	file.AddUsage(assembly, cube)

	model := importFile(t, file)

	assert.Equal(t, []string{"Assembly", "  Cube", "  Cube"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.NewVec3(10, 40, 10), model)
}

func addRedAndBluePart(file *steptest.File) steptest.Product {
	red, blue := file.AddBox(geom.Vec3{}, cubeSize), file.AddBox(geom.Vec3{X: 20}, cubeSize)
	file.SetColor(red.SolidID, "red")
	file.SetColor(blue.SolidID, "blue")
	return file.AddPart("Pair", red.SolidID, blue.SolidID)
}

func TestSolidsHaveSameColorsAloneAndAssembled(t *testing.T) {
	alone, assembled := steptest.NewFile(), steptest.NewFile()
	addRedAndBluePart(alone)
	inner := assembled.AddPart("Inner")
	assembled.Place(inner, addRedAndBluePart(assembled), geom.Vec3{})
	assembled.Place(assembled.AddPart("Outer"), inner, geom.Vec3{})

	expected := []string{"0000FFFF", "FF0000FF"}
	assert.Equal(t, expected, importertest.ListHexColors(importFile(t, alone)))
	assert.Equal(t, expected, importertest.ListHexColors(importFile(t, assembled)))
}

func TestBodiesOfLonePartAreComponents(t *testing.T) {
	file := steptest.NewFile()
	addRedAndBluePart(file)

	assert.Equal(t, 2, importFile(t, file).CountLeaves())
}

func TestFaceColorOverridesBodyColor(t *testing.T) {
	file := steptest.NewFile()
	box := file.AddBox(geom.Vec3{}, cubeSize)
	file.SetColor(box.SolidID, "white")
	file.SetColor(box.FaceIDs[1], "red")
	file.AddPart("Cube", box.SolidID)

	geometry := importFile(t, file).Instances[0].Geometry

	for index, normal := range geometry.Normals {
		expected := scene.NewColor(1, 1, 1, 1)
		if normal.Z > 0.9 {
			expected = scene.NewColor(1, 0, 0, 1)
		}
		assert.Equal(t, expected, geometry.Colors[index])
	}
}

func TestOccurrenceColorAppliesToOneOccurrence(t *testing.T) {
	file := steptest.NewFile()
	box := file.AddBox(geom.Vec3{}, cubeSize)
	cube, assembly := file.AddPart("Cube", box.SolidID), file.AddPart("Assembly")
	file.Place(assembly, cube, geom.Vec3{})
	file.AddEntity("CONTEXT_DEPENDENT_OVER_RIDING_STYLED_ITEM('',(#%d),#%d,#%d,(#%d))",
		file.AddStyle("green"), box.SolidID, file.SetColor(box.SolidID, "red"), file.Place(assembly, cube, geom.Vec3{X: 20}))

	assert.Equal(t, []string{"00FF00FF", "FF0000FF"}, importertest.ListHexColors(importFile(t, file)))
}

func TestInvisibleBodyIsLeftOut(t *testing.T) {
	file := steptest.NewFile()
	stock := file.AddBox(geom.Vec3{}, cubeSize.Scale(3))
	file.AddEntity("INVISIBILITY((#%d))", file.SetColor(stock.SolidID, "yellow"))
	file.AddPart("Part", stock.SolidID, file.AddBox(geom.Vec3{}, cubeSize).SolidID)

	importertest.RequireSize(t, cubeSize, importFile(t, file))
}

func TestOnlyBodyOfPartIsShownDespiteInvisibility(t *testing.T) {
	file := steptest.NewFile()
	box := file.AddBox(geom.Vec3{}, cubeSize)
	file.AddEntity("INVISIBILITY((#%d))", file.SetColor(box.SolidID, "yellow"))
	file.AddPart("Part", box.SolidID)

	importertest.RequireSize(t, cubeSize, importFile(t, file))
}

func buildRootFile(references ...string) []byte {
	file := steptest.NewFile()
	assembly := file.AddPart("Assembly")
	for index, reference := range references {
		part := file.AddPart(fmt.Sprintf("Part %c", 'A'+index))
		documentID := file.AddEntity("DOCUMENT_FILE('%s','','',$,'',$)", reference)
		file.AddEntity("APPLIED_DOCUMENT_REFERENCE(#%d,'',(#%d))", documentID, part.DefinitionID)
		file.Place(assembly, part, geom.Vec3{X: 20 * float64(index)})
	}
	return file.Finish()
}

func TestExternalReferencesAreReadFromUpload(t *testing.T) {
	model, err := importertest.Import(t, step.Import, "root.stp", importertest.Files{
		"root.stp":    buildRootFile(`C:\\Work\\A.STP`, "b.stp"),
		"parts/a.stp": steptest.BuildBoxPart("a", cubeSize),
		"parts/b.stp": steptest.BuildBoxPart("b", geom.NewVec3(10, 10, 40)),
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"Assembly", "  Part A", "  Part B"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.NewVec3(30, 10, 40), model)
}

func TestLoneRootNamesItsMissingFiles(t *testing.T) {
	_, err := importertest.Import(t, step.Import, "root.stp", importertest.Files{"root.stp": buildRootFile("a.stp", "b.stp")})

	importertest.RequireFailure(t, failure.ReferencedFilesMissing, err)
	assert.Equal(t, []string{"a.stp", "b.stp"}, failure.From(err, failure.FileCorrupt).MissingFiles)
}

func TestReferenceOutsideUploadIsNotRead(t *testing.T) {
	outsidePath := filepath.Join(t.TempDir(), "outside.stp")
	require.NoError(t, os.WriteFile(outsidePath, steptest.BuildBoxPart("Outside", cubeSize), 0o600))

	_, err := importertest.Import(t, step.Import, "root.stp", importertest.Files{"root.stp": buildRootFile(outsidePath)})

	importertest.RequireFailure(t, failure.ReferencedFilesMissing, err)
}

func TestCycleOfReferencesEnds(t *testing.T) {
	files := importertest.Files{"a.stp": buildRootFile("b.stp"), "b.stp": buildRootFile("a.stp")}

	_, err := importertest.Import(t, step.Import, "a.stp", files)

	importertest.RequireFailure(t, failure.NoGeometry, err)
}

func TestListReferencesReturnsPartFiles(t *testing.T) {
	source := importertest.NewSource(t, "root.stp", importertest.Files{"root.stp": buildRootFile("a.stp", "b.stp")})

	actual, err := step.ListReferences(t.Context(), source)

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{"a.stp", "b.stp"}, actual)
}
