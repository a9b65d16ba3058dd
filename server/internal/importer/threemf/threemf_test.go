package threemf_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/threemf"
	"cutaway/server/internal/scene/optimize"
)

const relationships = `<Relationships>
<Relationship Target="/3D/root.model" Type="http://schemas.microsoft.com/3dmanufacturing/2013/01/3dmodel"/>
</Relationships>`

const rootModel = `<model unit="inch" xmlns:p="urn:production" xmlns:m="urn:material"><resources>
<basematerials id="5"><base name="PLA" displaycolor="#ff0000"/></basematerials>
<m:colorgroup id="6"><m:color color="#00FF0099"/></m:colorgroup>
<object id="1" name="Équerre 角" pid="5" pindex="0"><mesh>
  <vertices><vertex x="0" y="0" z="0"/><vertex x="1" y="0" z="0"/><vertex x="0" y="1" z="0"/><vertex x="0" y="0" z="1"/></vertices>
  <triangles><triangle v1="0" v2="1" v3="2"/><triangle v1="0" v2="1" v3="3" pid="6" p1="0"/></triangles>
</mesh></object>
<object id="2" name="Set"><components>
  <component objectid="1"/>
  <component objectid="1" p:path="/3D/other%20part.model" transform="1 0 0 0 1 0 0 0 1 3 0 0"/>
</components></object>
</resources><build><item objectid="2"/></build></model>`

const otherModel = `<model unit="inch"><resources><object id="1" name="Shim"><mesh>
<vertices><vertex x="0" y="0" z="0"/><vertex x="2" y="0" z="0"/><vertex x="0" y="2" z="0"/></vertices>
<triangles><triangle v1="0" v2="1" v3="2"/></triangles>
</mesh></object></resources></model>`

func buildPackage(t *testing.T, model []byte) []byte {
	return importertest.BuildZIP(t, importertest.Files{
		"_rels/.rels": []byte(relationships), "3D/root.model": model, "3D/other part.model": []byte(otherModel),
	})
}

func importModel(t *testing.T, model string) (*optimize.Model, error) {
	return importertest.Import(t, threemf.Import, "set.3mf", importertest.Files{"set.3mf": buildPackage(t, []byte(model))})
}

func TestImport(t *testing.T) {
	model, err := importModel(t, "\uFEFF"+strings.ReplaceAll(rootModel, "\n", "\r\n"))
	require.NoError(t, err)

	t.Run("keeps equal IDs of different parts apart", func(t *testing.T) {
		assert.Equal(t, []string{"Set", "  Équerre 角", "  Shim"}, importertest.FormatTree(model))
	})
	t.Run("applies the unit and transforms", func(t *testing.T) { importertest.RequireSize(t, geom.NewVec3(127, 50.8, 25.4), model) })
	t.Run("lets a triangle override the object's colour", func(t *testing.T) {
		assert.Equal(t, []string{"00FF0099", "FF0000FF"}, importertest.ListHexColors(model, "Équerre 角"))
	})
}

func TestProbeTellsPackageFromOtherZIP(t *testing.T) {
	assert.True(t, threemf.Probe(importertest.NewContent(buildPackage(t, []byte(rootModel)))))
	assert.False(t, threemf.Probe(importertest.NewContent(importertest.BuildZIP(t, importertest.Files{"wing.model": nil}))))
}

func TestInvalidModelsAreCorrupt(t *testing.T) {
	for _, model := range []string{
		rootModel[:len(rootModel)/2],
		strings.Replace(rootModel, `v3="3"`, `v3="4"`, 1),
		strings.Replace(rootModel, `<component objectid="1"/>`, `<component objectid="2"/>`, 1),
	} {
		_, err := importModel(t, model)

		importertest.RequireFailure(t, failure.FileCorrupt, err)
	}
}

func FuzzImport(f *testing.F) { importertest.FuzzImport(f, threemf.Import, buildPackage, rootModel) }
