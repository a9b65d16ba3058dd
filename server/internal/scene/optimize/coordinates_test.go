package optimize_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/scenetest"
)

func newBoxRoots(size geom.Vec3) []*scene.Node { return []*scene.Node{{Mesh: scenetest.NewBox(size)}} }

func TestDisplayUnit(t *testing.T) {
	for name, testCase := range map[string]struct {
		source       scene.Scene
		length       float64
		expectedUnit scene.Unit
		expectedSize float64
	}{
		"part in metres":             {scene.Scene{Unit: scene.Metre}, 0.38, scene.Millimetre, 380},
		"site in millimetres":        {scene.Scene{Unit: scene.Millimetre}, 50_000, scene.Metre, 50},
		"room in feet":               {scene.Scene{Unit: scene.Foot}, 10, scene.Inch, 120},
		"inch part stored in metres": {scene.Scene{Unit: scene.Metre, DisplayUnit: scene.Inch}, 0.254, scene.Inch, 10},
		"large file without a unit":  {scene.Scene{}, 50_000, scene.Millimetre, 50_000},
	} {
		t.Run(name, func(t *testing.T) {
			testCase.source.Roots = newBoxRoots(geom.NewVec3(1, 1, 1).Scale(testCase.length))

			model := optimizeScene(t, &testCase.source)

			assert.Equal(t, testCase.expectedUnit, model.Unit)
			assert.InEpsilon(t, testCase.expectedSize, model.Bounds.Size().X, 1e-6)
		})
	}
}

func TestMissingUnitIsMarkedAsAssumed(t *testing.T) {
	assert.True(t, optimizeNodes(t, newPart("Cube")).UnitAssumed)
}

func TestTowerStandsUprightWhateverTheUpAxis(t *testing.T) {
	for upAxis, size := range map[scene.UpAxis]geom.Vec3{
		scene.XUp: geom.NewVec3(3, 1, 1),
		scene.YUp: geom.NewVec3(1, 3, 1),
		scene.ZUp: geom.NewVec3(1, 1, 3),
	} {
		model := optimizeScene(t, &scene.Scene{UpAxis: upAxis, Roots: newBoxRoots(size)})

		assert.InDelta(t, 3, model.Bounds.Max.Z, 1e-9)
		assert.Positive(t, model.Instances[0].Transform.Determinant(), "the model must not be mirrored")
	}
}

func TestDistantModelIsMovedToTheOriginWithoutLosingPrecision(t *testing.T) {
	corner := geom.NewVec3(500_000.123, 6_000_000.456, 0)
	wall := scenetest.NewBox(geom.NewVec3(12, 0.2, 3))
	for _, primitive := range wall.Primitives {
		for index, position := range primitive.Positions {
			primitive.Positions[index] = position.Add(corner)
		}
	}

	model := optimizeScene(t, &scene.Scene{Unit: scene.Metre, Roots: []*scene.Node{{Mesh: wall}}})

	assert.Equal(t, geom.NewVec3(500_000, 6_000_000, 0), model.OriginOffset)
	assert.InDelta(t, 0, model.Bounds.Min.Sub(geom.NewVec3(0.123, 0.456, 0)).Length(), 1e-6)
}

func TestStoreysAreSortedAndConvertedWithTheGeometry(t *testing.T) {
	model := optimizeScene(t, &scene.Scene{
		Unit:    scene.Millimetre,
		Roots:   newBoxRoots(geom.NewVec3(8000, 8000, 6000)),
		Storeys: []scene.Storey{{Name: "First", Elevation: 3000}, {Name: "Ground"}},
	})

	assert.Equal(t, []scene.Storey{{Name: "Ground"}, {Name: "First", Elevation: 3}}, model.Storeys)
}
