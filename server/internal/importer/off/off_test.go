package off_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/off"
)

const tetrahedron = `# Tétraèdre
OFF 4 4 6
0 0 0
1 0 0

0 2 0
0 0 3 # The apex.
3 0 2 1 255 0 0
3 0 1 3 0.0 1.0 0.0 0.6
3 1 2 3 255 0 0
3 0 3 2 255 0 0
`

func TestFacesFormClosedSolid(t *testing.T) {
	model := importertest.MustImport(t, off.Import, "solid.off", []byte(strings.ToLower(tetrahedron)))

	importertest.RequireSize(t, geom.NewVec3(1, 2, 3), model)
	assert.True(t, model.Components[0].Closed)
}

func TestFaceColorsAreIntegersOrFractions(t *testing.T) {
	model := importertest.MustImport(t, off.Import, "solid.off", []byte(tetrahedron))

	assert.Equal(t, []string{"00FF0099", "FF0000FF"}, importertest.ListHexColors(model))
}

func TestVertexColorsAreRead(t *testing.T) {
	model := importertest.MustImport(t, off.Import, "face.off", []byte("COFF\n3 1 0\n0 0 0 0 0 255\n1 0 0 0 0 255\n0 1 0 255 0 0\n3 0 1 2"))

	assert.Equal(t, []string{"0000FFFF", "FF0000FF"}, importertest.ListHexColors(model))
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, off.Import, "solid.off", tetrahedron)
}

func TestCountBeyondContentIsCorrupt(t *testing.T) {
	_, err := importertest.Import(t, off.Import, "solid.off", importertest.Files{"solid.off": []byte("OFF 4000000000 1 0\n0 0 0\n")})

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func FuzzImport(f *testing.F) { importertest.FuzzImport(f, off.Import, nil, tetrahedron) }
