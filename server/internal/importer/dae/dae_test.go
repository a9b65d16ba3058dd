package dae_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/dae"
	"cutaway/server/internal/importer/importertest"
)

const panels = `<?xml version="1.0"?>
<COLLADA xmlns="http://www.collada.org/2005/11/COLLADASchema" version="1.4.1">
<asset><unit meter="0.0254"/><up_axis>Z_UP</up_axis></asset>
<library_effects><effect id="effect"><profile_COMMON><technique sid="common">
  <lambert><diffuse><color>1 0.4 0 1</color></diffuse></lambert>
</technique></profile_COMMON></effect></library_effects>
<library_materials><material id="paint"><instance_effect url="#effect"/></material></library_materials>
<library_geometries><geometry id="triangle"><mesh>
  <source id="points"><float_array id="numbers" count="9">0 0 0 2 0 0 0 0 3</float_array><technique_common>
    <accessor source="#numbers" count="3" stride="3">
      <param name="X" type="float"/><param name="Y" type="float"/><param name="Z" type="float"/>
    </accessor>
  </technique_common></source>
  <vertices id="vertices"><input semantic="POSITION" source="#points"/></vertices>
  <triangles count="1" material="slot"><input semantic="VERTEX" source="#vertices" offset="0"/><p>0 1 2</p></triangles>
</mesh></geometry></library_geometries>
<library_nodes><node id="ID2" name="Panel"><instance_geometry url="#triangle"><bind_material><technique_common>
  <instance_material symbol="slot" target="#paint"/>
</technique_common></bind_material></instance_geometry></node></library_nodes>
<library_visual_scenes><visual_scene id="ID1"><node id="ID3" name="Façade 墙">
  <node><instance_node url="#ID2"/></node>
  <node><translate>0 1 0</translate><instance_node url="#ID2"/></node>
</node></visual_scene></library_visual_scenes>
<scene><instance_visual_scene url="#ID1"/></scene>
</COLLADA>`

func TestImport(t *testing.T) {
	model := importertest.MustImport(t, dae.Import, "panels.dae", []byte(panels))

	t.Run("names nodes by their name rather than their ID", func(t *testing.T) {
		assert.Equal(t, []string{"Façade 墙", "  Panel", "  Panel"}, importertest.FormatTree(model))
	})
	t.Run("applies the unit and up axis", func(t *testing.T) { importertest.RequireSize(t, geom.NewVec3(50.8, 25.4, 76.2), model) })
	t.Run("keeps the colour", func(t *testing.T) { assert.Equal(t, []string{"FF6600FF"}, importertest.ListHexColors(model)) })
	t.Run("reads text variants", func(t *testing.T) { importertest.RunTextVariants(t, dae.Import, "panels.dae", panels) })
}

func TestTruncatedFileIsCorrupt(t *testing.T) {
	_, err := importertest.Import(t, dae.Import, "panels.dae", importertest.Files{"panels.dae": []byte(panels[:900])})

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func FuzzImport(f *testing.F) { importertest.FuzzImport(f, dae.Import, nil, panels) }
