package revit_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/revit"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/importer/revit/store/storetest"
	"cutaway/server/internal/scene"
)

const (
	groundLevelID store.ID = 100 + iota
	upperLevelID
	wallStyleID
	doorStyleID
	doorFamilyID
	doorTypeID
	wallTypeID
)

func newDoor(id store.ID, origin geom.Vec3, data fields) element {
	return element{
		ID: id, Data: newObject("FamilyInstance", data, fields{"m_masterSymbolId": doorTypeID}),
		Graphics: newGraphics(newInstanceNode(doorTypeID, origin)),
	}
}

func listHouseElements() []element {
	width := newObject("NamedParam", fields{"m_paramId": store.ID(-1001301), "m_value": 3.0})
	doorType := newObject("FamilySymbol", fields{
		"m_familyId": doorFamilyID, "m_symbolInfo": newObject("SymbolInfo", fields{"m_name": "Wide"}),
		"m_pParams": newObject("FamilyParams", fields{"m_params": []any{width}}),
	})
	return []element{
		newLevel(upperLevelID, "Upper", 10), newLevel(groundLevelID, "Ground", 0),
		newStyle(wallStyleID, -2000011), newStyle(doorStyleID, -2000023),
		{ID: doorFamilyID, Data: newObject("Family", fields{"m_name": "Flush"})},
		{ID: doorTypeID, Data: doorType, Graphics: applyStyle(newGraphics(newBody(newSquare(3))), doorStyleID)},
		{ID: wallTypeID, Data: newObject("BasicWallType", fields{"m_symbolInfo": newObject("SymbolInfo", fields{"m_name": "Brick"})})},
		newWall(1, fields{"m_WallAttributesId": wallTypeID}, applyStyle(newBody(newSquare(1)), wallStyleID)),
		newDoor(2, geom.Vec3{Z: 12}, fields{"m_assocLevelId": groundLevelID}),
		newDoor(3, geom.Vec3{Z: 10}, nil),
	}
}

func TestTreeIsLevelCategoryElement(t *testing.T) {
	expected := []string{"Ground", "  Doors", "    Flush: Wide", "  Walls", "    Brick", "Upper", "  Doors", "    Flush: Wide"}
	require.Equal(t, expected, importertest.FormatTree(mustImport(t, listHouseElements()...)))
}

func TestInstancesPlaceTheirTypeGeometry(t *testing.T) {
	requireSizeInFeet(t, geom.NewVec3(4, 3, 12), mustImport(t, listHouseElements()...))
}

func TestLevelsBecomeStoreys(t *testing.T) {
	model := mustImport(t, listHouseElements()...)
	require.Len(t, model.Storeys, 2)
	require.InDelta(t, 3048, (model.Storeys[1].Elevation-model.Storeys[0].Elevation)*float64(model.Unit), 0.01)
}

func TestElementsHaveProperties(t *testing.T) {
	require.Equal(t, []scene.Property{
		{Name: "Category", Value: "Doors"}, {Name: "Family", Value: "Flush"}, {Name: "Type", Value: "Wide"},
		{Name: "Element ID", Value: "2"}, {Group: "Type parameters", Name: "Width", Value: "914.4 mm"},
	}, importertest.FindComponent(t, mustImport(t, listHouseElements()...), "Flush: Wide").Properties)
}

func TestImperialProjectIsShownInInches(t *testing.T) {
	lengthFormat := newObject("Pair", fields{
		"first":  "autodesk.spec.aec:length-2.0.0",
		"second": newObject("FormatOptions", fields{"m_unitTypeId": "autodesk.unit.unit:feetFractionalInches-1.0.1"}),
	})
	units := newObject("UnitsElem", fields{"m_units": newObject("AUnits", fields{"m_formatOptionsMap": []any{lengthFormat}})})
	require.Equal(t, scene.Inch, mustImport(t, element{ID: 9, Data: units}, newWall(1, nil, newBody(newSquare(1)))).Unit)
}

func TestFaceTakesTheColourOfItsMaterial(t *testing.T) {
	material := newObject("MaterialElem", fields{"m_pMaterial": newObject("Material", fields{"m_color": 0x332211, "m_transparency": 0.5})})
	face := newSquare(1)
	face.Fields["m_renderStyleId"] = store.ID(9)
	model := mustImport(t, element{ID: 9, Data: material}, newWall(1, nil, newBody(face)))
	require.Equal(t, []string{"11223380"}, importertest.ListHexColors(model))
}

func TestGlazingWithoutAMaterialIsTransparent(t *testing.T) {
	model := mustImport(t, newStyle(9, -2000031), newWall(1, nil, applyStyle(newBody(newSquare(1)), 9)))
	require.Less(t, model.Instances[0].Geometry.Colors[0].A, uint8(128))
}

func TestNonPhysicalElementsAreNotDrawn(t *testing.T) {
	for name, data := range map[string]*object{
		"room":             newObject("RoomElem"),
		"opening":          newObject("SWallRectOpening"),
		"reference plane":  newObject("RefPlane"),
		"annotation":       newObject("FamilyInstance", fields{"m_ownerDBViewId": store.ID(7)}),
		"group definition": newObject("FamilyInstance", fields{"m_unplacedOwnerId": store.ID(7)}),
		"demolished":       newObject("FamilyInstance", fields{"m_demolishedPhaseId": store.ID(7)}),
		"secondary option": newObject("FamilyInstance", fields{"m_designOptionId": store.ID(8)}),
	} {
		t.Run(name, func(t *testing.T) {
			model := mustImport(t, newWall(1, nil, newBody(newSquare(1))),
				element{ID: 2, Data: data, Graphics: newGraphics(newBody(newSquare(9)))},
				element{ID: 8, Data: newObject("DesignOption", fields{"m_DesignOptionSetId": store.ID(9)})},
				element{ID: 9, Data: newObject("DesignOptionSet", fields{"m_mainDesignOption": store.ID(7)})})
			requireSizeInFeet(t, geom.NewVec3(1, 1, 0), model)
		})
	}
}

func TestRepeatedStairHasOneRunPerStorey(t *testing.T) {
	model := mustImport(t, newLevel(groundLevelID, "Ground", 0), newLevel(upperLevelID, "Upper", 10), newStyle(9, -2000120),
		element{ID: 1, Data: newObject("StairsRun<StairsRunAndLanding"), Graphics: applyStyle(newGraphics(newBody(newSquare(1))), 9)},
		element{
			ID: 2, Data: newObject("StairsElement"), Graphics: newGraphics(newInstanceNode(1, geom.Vec3{}), newInstanceNode(1, geom.Vec3{Z: 10})),
		})
	require.Equal(t, []string{"Ground", "  Stairs", "    Run", "Upper", "  Stairs", "    Run"}, importertest.FormatTree(model))
}

func TestFamilyOmitsItsHostAndVoids(t *testing.T) {
	inFamily, large := fields{"m_famId": store.ID(9)}, newBody(newSquare(9))
	model := mustImport(t, element{ID: 9, Data: newObject("Family")}, newWall(1, inFamily, large),
		element{ID: 2, Data: newObject("ExtrusionElem<GenSweep", inFamily, fields{"m_cutting": true}), Graphics: newGraphics(large)},
		element{ID: 3, Data: newObject("ExtrusionElem<GenSweep", inFamily), Graphics: newGraphics(newBody(newSquare(1)))})
	require.Equal(t, []string{"Extrusion"}, importertest.FormatTree(model))
}

func buildHostFile(t *testing.T) []byte {
	t.Helper()
	location := newObject("Location", fields{"m_lastKnownModelPath": newObject("ModelPath", fields{"m_path": `C:\Site\Wing.rvt`})})
	return buildFile(t, newWall(1, nil, newBody(newSquare(1))),
		element{ID: 2, Data: newObject("RvtLinkSymbol", fields{"m_otherDocModelLocation": location})},
		element{ID: 3, Data: newObject("RvtLinkInstance", fields{"m_pInstanceInfo": newPlacement(2, geom.Vec3{Z: 5})})})
}

func TestLinkedProjectIsPlaced(t *testing.T) {
	files := importertest.Files{"host.rvt": buildHostFile(t), "wing.rvt": buildFile(t, newWall(1, nil, newBody(newSquare(2))))}
	model, err := importertest.Import(t, revit.Import, "host.rvt", files)
	require.NoError(t, err)
	requireSizeInFeet(t, geom.NewVec3(3, 2, 5), model)
}

func TestMissingLinkIsAWarning(t *testing.T) {
	model := importertest.MustImport(t, revit.Import, "host.rvt", buildHostFile(t))
	require.Equal(t, "Wing.rvt was not in the upload.", model.Warnings[0].Detail)
}

func TestListReferencesNamesLinks(t *testing.T) {
	paths, err := revit.ListReferences(t.Context(), importertest.NewSource(t, "host.rvt", importertest.Files{"host.rvt": buildHostFile(t)}))
	require.NoError(t, err)
	require.Equal(t, []string{`C:\Site\Wing.rvt`}, paths)
}

func TestProbeTellsRevitFromOtherCompoundFiles(t *testing.T) {
	require.True(t, revit.Probe(importertest.NewContent(buildHostFile(t))))
	require.False(t, revit.Probe(importertest.NewContent(cfbtest.Build(map[string][]byte{"Contents": {1}}))))
}

func TestTruncatedFileIsCorrupt(t *testing.T) {
	data := buildHostFile(t)
	_, err := importertest.Import(t, revit.Import, "host.rvt", importertest.Files{"host.rvt": data[:len(data)/2]})
	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

// FuzzImport mutates the schema and the records before compression, since a gzip checksum would reject every change.
func FuzzImport(f *testing.F) {
	file := storetest.File{Release: 2026, Elements: append(listHouseElements(), newWall(4, nil, newBody(newHalfCylinder()), newTerrainMesh()))}
	var seed []byte
	file.EditPayload = func(payload []byte) []byte {
		seed = append(seed, payload...)
		return payload
	}
	file.Build(f)
	importertest.FuzzImport(f, revit.Import, func(t *testing.T, data []byte) []byte {
		payloads := bytes.NewBuffer(data)
		file.EditPayload = func(payload []byte) []byte { return payloads.Next(len(payload)) }
		return file.Build(t)
	}, string(seed))
}
