package vrml_test

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/vrml"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

const version2Header = "#VRML V2.0 utf8\n"

const fence = version2Header + `WorldInfo { info [ "a { string # with \" marks" ] }
PROTO Post [ field SFColor paint 0 0 1 eventIn SFBool unused ] {
  Shape { appearance Appearance { material Material { diffuseColor IS paint transparency 0.4 } } geometry Box { size 1 3 1 } }
}
DEF Clôture_栏 Group { children [
  DEF Red Post { paint 1 0 0 }
  DEF Second Transform { translation 4 0 0 children USE Red }
  DEF Blue Transform { translation 0 0 2, rotation 1 0 0 1.5707963 children Post {} }
] }
DEF Logic Script { eventIn SFTime start field SFInt32 count 0x10 url "javascript: function start() {}" }
ROUTE Logic.a TO Logic.b
`

const version1Scene = `#VRML V1.0 ascii
Separator {
  Material { diffuseColor [ 1 0 0, 0 1 0 ] }
  DEF Raised Separator { Translation { translation 0 5 0 } Cube { width 1 height 1 depth 1 } }
  DEF Tube Separator { Cylinder { parts (SIDES | TOP) radius 0.5 height 1 } }
  DEF Sheet Separator {
    MaterialBinding { value PER_FACE_INDEXED }
    Coordinate3 { point [ 0 0 0, 3 0 0, 3 1 0, 0 1 0 ] }
    IndexedFaceSet { coordIndex [ 0, 1, 2, 3, -1 ] materialIndex 1 }
  }
}`

func importText(t *testing.T, text string) *optimize.Model {
	return importertest.MustImport(t, vrml.Import, "scene.wrl", []byte(text))
}

func TestVersion2(t *testing.T) {
	model := importText(t, fence)

	t.Run("names components by DEF", func(t *testing.T) {
		assert.Equal(t, []string{"Clôture_栏", "  Red", "  Second", "    Red", "  Blue"}, importertest.FormatTree(model))
	})
	t.Run("is in metres with Y up", func(t *testing.T) { importertest.RequireSize(t, geom.NewVec3(5000, 4000, 3000), model) })
	t.Run("expands prototypes with arguments and defaults", func(t *testing.T) {
		assert.Equal(t, []string{"0000FF99", "FF000099"}, importertest.ListHexColors(model))
	})
	t.Run("reads gzip", func(t *testing.T) {
		assert.Equal(t, model, importText(t, string(importertest.BuildGzip(t, []byte(fence)))))
	})
	t.Run("reads text variants", func(t *testing.T) { importertest.RunTextVariants(t, vrml.Import, "scene.wrl", fence) })
}

func TestVersion1(t *testing.T) {
	model := importText(t, version1Scene)

	t.Run("confines a transform to its separator", func(t *testing.T) {
		importertest.RequireSize(t, geom.NewVec3(3500, 1000, 6000), model)
	})
	t.Run("inherits the material", func(t *testing.T) { assert.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model, "Raised")) })
	t.Run("binds materials to faces", func(t *testing.T) { assert.Equal(t, []string{"00FF00FF"}, importertest.ListHexColors(model, "Sheet")) })
	t.Run("draws only the listed parts", func(t *testing.T) { assert.False(t, importertest.FindComponent(t, model, "Tube").Closed) })
}

func TestSolidGeometryNodesEncloseTheirVolume(t *testing.T) {
	for geometry, expected := range map[string]float64{
		"Box {}":                             8,
		"Sphere {}":                          4 * math.Pi / 3,
		"Cylinder {}":                        2 * math.Pi,
		"Cone {}":                            2 * math.Pi / 3,
		"Extrusion {}":                       4,
		"Extrusion { spine [0 0 0, 3 0 0] }": 12,
	} {
		files := importertest.Files{"a.wrl": []byte(version2Header + "Shape { geometry " + geometry + " }")}
		imported, err := vrml.Import(t.Context(), importertest.NewSource(t, "a.wrl", files))
		require.NoError(t, err)

		primitive, actual := imported.Roots[0].Mesh.Primitives[0], 0.0
		for corners := range slices.Chunk(primitive.Indices, 3) {
			actual += primitive.Positions[corners[0]].Dot(primitive.Positions[corners[1]].Cross(primitive.Positions[corners[2]])) / 6
		}
		assert.InEpsilon(t, expected, actual, 0.02, geometry)
	}
}

func TestElevationGridHasItsHeights(t *testing.T) {
	grid := "Shape { geometry ElevationGrid { xDimension 3 zDimension 2 zSpacing 4 height [0 1 0 0 5 0] } }"

	importertest.RequireSize(t, geom.NewVec3(2000, 4000, 5000), importText(t, version2Header+grid))
}

func TestFaceColorsFollowColorIndex(t *testing.T) {
	model := importText(t, version2Header+`Shape { geometry IndexedFaceSet {
		coord Coordinate { point [0 0 0, 1 0 0, 1 1 0, 0 1 0] } coordIndex [0 1 2 -1 0 2 3]
		color Color { color [1 0 0, 0 1 0, 0 0 1] } colorIndex [2 1] colorPerVertex FALSE } }`)

	assert.Equal(t, []string{"0000FFFF", "00FF00FF"}, importertest.ListHexColors(model))
}

func TestSwitchAndLODDrawOneChild(t *testing.T) {
	children := "[ Shape { geometry Box {} } Shape { geometry Sphere {} } ]"

	model := importText(t, version2Header+"Switch { whichChoice 0 choice "+children+" } LOD { center 9 9 9 level "+children+" }")

	assert.Equal(t, 24, model.TriangleCount)
}

func TestInlineIsReadFromUpload(t *testing.T) {
	model, err := importertest.Import(t, vrml.Import, "site.wrl", importertest.Files{
		"site.wrl":     []byte(version2Header + `Inline { url ["missing.wrl" "parts/my%20fence.wrl"] }`),
		"my fence.wrl": []byte(fence),
	})

	require.NoError(t, err)
	assert.Equal(t, 3, model.CountLeaves())
	assert.Empty(t, model.Warnings)
}

func TestUnsupportedNodesAreListed(t *testing.T) {
	model := importText(t, fence+`EXTERNPROTO Tree [ field SFFloat height ] "trees.wrl" Tree {} Shape { geometry Text { string "A" } }`)

	assert.Equal(t, warning.List{
		{Code: warning.EntityUnsupported, Detail: "Tree is defined in another file and is not shown."},
		{Code: warning.EntityUnsupported, Detail: "Text shapes are not shown."},
	}, model.Warnings)
}

func TestExponentialPrototypesAreRefused(t *testing.T) {
	text := []byte(version2Header + "PROTO P0 [] { Group {} }\n")
	for level := range 60 {
		text = fmt.Appendf(text, "PROTO P%d [] { Group { children [ P%d {} P%[2]d {} ] } }\n", level+1, level)
	}

	_, err := importertest.Import(t, vrml.Import, "a.wrl", importertest.Files{"a.wrl": text})

	importertest.RequireFailure(t, failure.ModelTooLarge, err)
}

func TestTruncatedFileIsCorrupt(t *testing.T) {
	_, err := importertest.Import(t, vrml.Import, "a.wrl", importertest.Files{"a.wrl": []byte(fence[:strings.Index(fence, "DEF Blue")])})

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func FuzzImport(f *testing.F) {
	importertest.FuzzImport(f, vrml.Import, nil, fence, version1Scene, version2Header+`
		Shape { geometry Extrusion { spine [0 0 0 0 1 0 1 2 0] scale [1 1 2 2] orientation 0 1 0 1 } }
		Shape { geometry ElevationGrid { xDimension 2 height [0 1 2 3] color Color { color 1 0 0 } } }
		Shape { geometry TriangleStripSet { stripCount 3 coord Coordinate { point [0 0 0 1 0 0 0 1 0] } } }`)
}
