package step_test

import (
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/step"
	"cutaway/server/internal/importer/step/steptest"
	"cutaway/server/internal/scene/optimize"
)

var cubeSize = geom.NewVec3(10, 10, 10)

func importFile(t *testing.T, file *steptest.File) *optimize.Model {
	return importertest.MustImport(t, step.Import, "model.step", file.Finish())
}

func addCube(file *steptest.File, name string) steptest.Product {
	return file.AddPart(name, file.AddBox(geom.Vec3{}, cubeSize).SolidID)
}

func TestMillimetreCubeHasDeclaredUnit(t *testing.T) {
	model := importertest.MustImport(t, step.Import, "cube.step", steptest.BuildBoxPart("Cube", cubeSize))

	importertest.RequireSize(t, cubeSize, model)
	assert.False(t, model.UnitAssumed)
}

func TestMetrePlateHasTrueSize(t *testing.T) {
	file := steptest.NewFile()
	file.SetLengthUnit("(LENGTH_UNIT()NAMED_UNIT(*)SI_UNIT($,.METRE.))")
	file.AddPart("Plate", file.AddBox(geom.Vec3{}, geom.NewVec3(0.38, 0.8, 0.01)).SolidID)

	importertest.RequireSize(t, geom.NewVec3(380, 800, 10), importFile(t, file))
}

func TestInchAssemblyPlacesMillimetrePartInInches(t *testing.T) {
	file := steptest.NewFile()
	cube := addCube(file, "Cube")
	millimetreID := file.AddEntity("(LENGTH_UNIT()NAMED_UNIT(*)SI_UNIT(.MILLI.,.METRE.))")
	factorID := file.AddEntity("LENGTH_MEASURE_WITH_UNIT(LENGTH_MEASURE(25.4),#%d)", millimetreID)
	file.SetLengthUnit(fmt.Sprintf("(CONVERSION_BASED_UNIT('INCH',#%d)LENGTH_UNIT()NAMED_UNIT(*))", factorID))
	assembly := file.AddPart("Pair")
	file.Place(assembly, cube, geom.Vec3{})
	file.Place(assembly, cube, geom.Vec3{X: 2})

	importertest.RequireSize(t, geom.NewVec3(60.8, 10, 10), importFile(t, file))
}

func TestTowerAlongZStandsUpright(t *testing.T) {
	model := importertest.MustImport(t, step.Import, "tower.step", steptest.BuildBoxPart("Tower", geom.NewVec3(1, 1, 3)))

	importertest.RequireSize(t, geom.NewVec3(1, 1, 3), model)
}

func TestNameEscapesAreDecoded(t *testing.T) {
	model := importertest.MustImport(t, step.Import, "cafe.step", steptest.BuildBoxPart(`Caf\X\E9`, cubeSize))

	assert.Equal(t, []string{"Café"}, importertest.FormatTree(model))
}

func TestDistantWallKeepsItsSizeAndSourcePosition(t *testing.T) {
	origin, size := geom.NewVec3(500_000_000, 6_000_000_000, 0), geom.NewVec3(4000, 115, 2500)
	file := steptest.NewFile()
	file.AddPart("Wall", file.AddBox(origin, size).SolidID)

	model := importFile(t, file)

	assert.InDelta(t, 0, model.Bounds.Size().Scale(float64(model.Unit)).Sub(size).Length(), 0.01)
	assert.InDelta(t, 0, model.Bounds.Min.Add(model.OriginOffset).Scale(float64(model.Unit)).Sub(origin).Length(), 0.01)
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, step.Import, "gear.step", string(steptest.BuildBoxPart("齿轮 é", cubeSize)))
}

func TestLowerCaseKeywordsAreRead(t *testing.T) {
	model := importertest.MustImport(t, step.Import, "cube.step", bytes.ToLower(steptest.BuildBoxPart("Cube", cubeSize)))

	importertest.RequireSize(t, cubeSize, model)
}

func TestGzipCompressedFileIsRead(t *testing.T) {
	model := importertest.MustImport(t, step.Import, "cube.stpz", importertest.BuildGzip(t, steptest.BuildBoxPart("Cube", cubeSize)))

	importertest.RequireSize(t, cubeSize, model)
}

func TestTruncatedFileIsCorrupt(t *testing.T) {
	data := steptest.BuildBoxPart("Cube", cubeSize)

	_, err := importertest.Import(t, step.Import, "cube.step", importertest.Files{"cube.step": data[:len(data)/2]})

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func TestProductWithoutBodiesHasNoGeometry(t *testing.T) {
	file := steptest.NewFile()
	file.AddPart("Empty")

	_, err := importertest.Import(t, step.Import, "empty.step", importertest.Files{"empty.step": file.Finish()})

	importertest.RequireFailure(t, failure.NoGeometry, err)
}

func TestBodyThatYieldsNoTrianglesFails(t *testing.T) {
	file := steptest.NewFile()
	file.AddPart("Hollow", file.AddEntity("MANIFOLD_SOLID_BREP('',#%d)", file.AddEntity("CLOSED_SHELL('',(#9999))")))

	_, err := importertest.Import(t, step.Import, "hollow.step", importertest.Files{"hollow.step": file.Finish()})

	importertest.RequireFailure(t, failure.GeometryNotSupported, err)
}

func addTessellatedTetrahedron(file *steptest.File) int {
	pointsID := file.AddEntity("COORDINATES_LIST('',4,((0.,0.,0.),(4.,0.,0.),(0.,5.,0.),(0.,0.,6.)))")
	baseID := file.AddEntity("TRIANGULATED_FACE('',#%d,3,((0.,0.,-1.)),$,(1,3,2),((1,2,3)))", pointsID)
	sidesID := file.AddEntity("COMPLEX_TRIANGULATED_FACE('',#%d,4,(),$,(),((1,2,4,3)),((4,3,1)))", pointsID)
	return file.AddEntity("TESSELLATED_SOLID('',(#%d,#%d),$)", baseID, sidesID)
}

func TestTessellatedSolidIsClosed(t *testing.T) {
	file := steptest.NewFile()
	file.AddPart("Tetrahedron", addTessellatedTetrahedron(file))

	model := importFile(t, file)

	importertest.RequireSize(t, geom.NewVec3(4, 5, 6), model)
	assert.Equal(t, 4, model.TriangleCount)
	assert.True(t, model.Components[0].Closed)
}

func TestExactGeometryReplacesItsTessellatedCopy(t *testing.T) {
	file := steptest.NewFile()
	file.AddPart("Both", addTessellatedTetrahedron(file), file.AddBox(geom.Vec3{}, cubeSize).SolidID)

	assert.Equal(t, 12, importFile(t, file).TriangleCount)
}

func TestProbeTellsSTEPFromIFC(t *testing.T) {
	data := steptest.BuildBoxPart("Cube", cubeSize)

	assert.True(t, step.Probe(importertest.NewContent(data)))
	assert.False(t, step.Probe(importertest.NewContent(bytes.Replace(data, []byte("AUTOMOTIVE_DESIGN"), []byte("IFC4"), 1))))
}

func FuzzImport(f *testing.F) {
	file := steptest.NewFile()
	box := file.AddBox(geom.Vec3{X: 1e6}, cubeSize)
	file.SetColor(box.FaceIDs[0], "red")
	assembly := file.AddPart("Assembly", box.SolidID)
	file.Place(assembly, file.AddPart("Tetrahedron", addTessellatedTetrahedron(file)), geom.Vec3{X: 1})
	importertest.FuzzImport(f, step.Import, nil, string(file.Finish()))
}
