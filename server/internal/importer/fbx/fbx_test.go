package fbx_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/fbx"
	"cutaway/server/internal/importer/importertest"
)

// sceneFormat takes the version, the index of the up axis and the centimetres per unit.
const sceneFormat = `; FBX project file
FBXHeaderExtension: {
	FBXVersion: %d
}
GlobalSettings: {
	Properties70: {
		P: "OriginalUpAxis", "int", "Integer", "",0
		P: "UpAxis", "int", "Integer", "",%d
		P: "UnitScaleFactor", "double", "Number", "",%g
	}
}
Objects: {
	Geometry: 1, "Geometry::", "Mesh" {
		Vertices: *9 {
			a: 0,0,0,1,2,0,0,0,3
		}
		PolygonVertexIndex: *3 {
			a: 0,1,-3
		}
	}
	Model: 2, "Model::Façade 墙", "Mesh" {
	}
}
Connections: {
	C: "OO",2,0
	C: "OO",1,2
}
`

func TestUnitAndUpAxisAreApplied(t *testing.T) {
	for text, expected := range map[string]geom.Vec3{
		fmt.Sprintf(sceneFormat, 7400, 1, 1.0):  {X: 10, Y: 30, Z: 20},
		fmt.Sprintf(sceneFormat, 7400, 2, 2.54): {X: 25.4, Y: 50.8, Z: 76.2},
	} {
		importertest.RequireSize(t, expected, importertest.MustImport(t, fbx.Import, "wall.fbx", []byte(text)))
	}
}

func TestTreeHasNoGeneratedRoot(t *testing.T) {
	model := importertest.MustImport(t, fbx.Import, "wall.fbx", fmt.Appendf(nil, sceneFormat, 7400, 1, 1.0))

	assert.Equal(t, []string{"Façade 墙"}, importertest.FormatTree(model))
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, fbx.Import, "wall.fbx", fmt.Sprintf(sceneFormat, 7400, 1, 1.0))
}

func TestVersion6IsNotSupported(t *testing.T) {
	_, err := importertest.Import(t, fbx.Import, "wall.fbx", importertest.Files{"wall.fbx": fmt.Appendf(nil, sceneFormat, 6100, 1, 1.0)})

	importertest.RequireFailure(t, failure.VersionNotSupported, err)
}

func TestProbeIgnoresFileStoredInZIP(t *testing.T) {
	text := fmt.Sprintf(sceneFormat, 7400, 1, 1.0)

	assert.True(t, fbx.Probe(importertest.NewContent([]byte(text))))
	assert.False(t, fbx.Probe(importertest.NewContent([]byte("PK\x03\x04"+text))))
}
