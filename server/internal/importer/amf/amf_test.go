package amf_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/amf"
	"cutaway/server/internal/importer/importertest"
)

const plate = `<?xml version="1.0" encoding="UTF-8"?>
<amf unit="inch">
<object id="1"><metadata type="name">Flèche 箭</metadata><mesh>
  <vertices>
    <vertex><coordinates><x>0</x><y>0</y><z>0</z></coordinates></vertex>
    <vertex><coordinates><x>2</x><y>0</y><z>0</z></coordinates></vertex>
    <vertex><coordinates><x>0</x><y>1</y><z>0</z></coordinates></vertex>
  </vertices>
  <volume materialid="7"><triangle><v1>0</v1><v2>1</v2><v3>2</v3></triangle></volume>
</mesh></object>
<material id="7"><color><r>1</r><g>0</g><b>0</b></color></material>
<constellation id="2"><metadata type="name">Plate</metadata>
  <instance objectid="1"/>
  <instance objectid="1"><deltaz>3</deltaz><rz>90</rz></instance>
</constellation>
</amf>`

func TestImport(t *testing.T) {
	model := importertest.MustImport(t, amf.Import, "plate.amf", []byte(plate))

	t.Run("draws a placed object only in its constellation", func(t *testing.T) {
		assert.Equal(t, []string{"Plate", "  Flèche 箭", "  Flèche 箭"}, importertest.FormatTree(model))
	})
	t.Run("applies the unit and placements", func(t *testing.T) { importertest.RequireSize(t, geom.NewVec3(76.2, 50.8, 76.2), model) })
	t.Run("colours by material", func(t *testing.T) { assert.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model)) })
}

func TestDeclaredEncodingIsDecoded(t *testing.T) {
	text := strings.NewReplacer("UTF-8", "ISO-8859-1", "Flèche 箭", "Fl\xE8che").Replace(plate)

	assert.Contains(t, importertest.FormatTree(importertest.MustImport(t, amf.Import, "plate.amf", []byte(text))), "  Flèche")
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, amf.Import, "plate.amf", plate)
}

func TestExcessiveNestingIsCorrupt(t *testing.T) {
	text := "<amf>" + strings.Repeat("<a>", 1000) + strings.Repeat("</a>", 1000) + "</amf>"

	_, err := importertest.Import(t, amf.Import, "deep.amf", importertest.Files{"deep.amf": []byte(text)})

	importertest.RequireFailure(t, failure.FileCorrupt, err)
}

func FuzzImport(f *testing.F) { importertest.FuzzImport(f, amf.Import, nil, plate) }
