package x3d_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/x3d"
)

const panels = `<?xml version="1.0"?>
<!DOCTYPE X3D PUBLIC "ISO//Web3D//DTD X3D 3.3//EN" "x3d-3.3.dtd">
<X3D><head><unit category="length" name="mm" conversionFactor="0.001"/></head><Scene>
<ProtoDeclare name="Panel">
  <ProtoInterface><field name="paint" type="SFColor" value="0 0 1"/></ProtoInterface>
  <ProtoBody><Shape>
    <MetadataString name="note"/>
    <Appearance><Material><IS><connect nodeField="diffuseColor" protoField="paint"/></IS></Material></Appearance>
    <IndexedTriangleStripSet index="0 1 2 3 -1"><Coordinate point="0 0 0, 2 0 0, 0 3 0, 2 3 0"/></IndexedTriangleStripSet>
  </Shape></ProtoBody>
</ProtoDeclare>
<CADAssembly name="Façade 墙">
  <ProtoInstance DEF="Red" name="Panel"><fieldValue name="paint" value="1 0 0"/></ProtoInstance>
  <Transform translation="0 0 1"><ProtoInstance USE="Red"/></Transform>
  <Transform DEF="Blue" translation="5 0 0"><ProtoInstance name="Panel"/></Transform>
</CADAssembly>
</Scene></X3D>`

func TestImport(t *testing.T) {
	model := importertest.MustImport(t, x3d.Import, "panels.x3d", []byte(panels))

	t.Run("keeps the tree", func(t *testing.T) {
		assert.Equal(t, []string{"Façade 墙", "  Red", "  Red", "  Blue"}, importertest.FormatTree(model))
	})
	t.Run("applies the declared unit", func(t *testing.T) { importertest.RequireSize(t, geom.NewVec3(7, 1, 3), model) })
	t.Run("expands prototypes", func(t *testing.T) {
		assert.Equal(t, []string{"0000FFFF", "FF0000FF"}, importertest.ListHexColors(model))
	})
	t.Run("reads text variants", func(t *testing.T) { importertest.RunTextVariants(t, x3d.Import, "panels.x3d", panels) })
}

func FuzzImport(f *testing.F) { importertest.FuzzImport(f, x3d.Import, nil, panels) }
