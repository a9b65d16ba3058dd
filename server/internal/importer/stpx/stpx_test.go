package stpx_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/step/steptest"
	"cutaway/server/internal/importer/stpx"
	"cutaway/server/internal/scene"
)

const assembly = `<?xml version="1.0"?>
<n0:Uos xmlns:n0="urn:domain_model" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
<DataContainer>
  <File xsi:type="n0:DigitalFile" uid="file"><Locations><ExternalItem><Id id="parts/post.stp"/></ExternalItem></Locations></File>
  <Unit uid="unit"><Name><ClassString>metre</ClassString></Name><Prefix><ClassString>centi</ClassString></Prefix></Unit>
  <RepresentationContext uid="context">
    <Units><Unit uidRef="unit"/></Units>
    <Representations>
      <Representation uid="gate-geometry">
        <RepresentationRelationship uid="placement"><Origin uidRef="origin"/><Target uidRef="target"/></RepresentationRelationship>
      </Representation>
      <Representation uid="post-geometry"><ExternalFile uidRef="file"/></Representation>
    </Representations>
    <Items>
      <RepresentationItem uid="origin"><Position>0,0,0</Position></RepresentationItem>
      <RepresentationItem uid="target"><Axis>0 0 1</Axis><Position>0 5 0</Position></RepresentationItem>
    </Items>
  </RepresentationContext>
  <Part uid="gate"><Id id="G-1"/><Name><CharacterString>Portail é 门</CharacterString></Name>
    <Versions><PartVersion><Views><PartView uid="gate-view">
      <DefiningGeometry uidRef="gate-geometry"/>
      <ViewOccurrenceRelationship><Related uidRef="first"/>
        <Placement><GeometricRepresentationRelationship uidRef="placement"/></Placement>
      </ViewOccurrenceRelationship>
      <ViewOccurrenceRelationship><Related uidRef="second"/>
        <Placement><CartesianTransformation>
          <RotationMatrix>0 0 -1 0 1 0 1 0 0</RotationMatrix><TranslationVector>2 0 1</TranslationVector>
        </CartesianTransformation></Placement>
      </ViewOccurrenceRelationship>
    </PartView></Views></PartVersion></Versions>
  </Part>
  <Part uid="post"><Id><Identifier id="P-7"/></Id><Name><CharacterString>Post</CharacterString></Name>
    <Versions><PartVersion><Views><PartView uid="post-view">
      <DefiningGeometry uidRef="post-geometry"/><Occurrence uid="first"/><Occurrence uid="second"/>
    </PartView></Views></PartVersion></Versions>
  </Part>
</DataContainer>
</n0:Uos>`

func TestAssemblyPlacesItsPartFiles(t *testing.T) {
	model, err := importertest.Import(t, stpx.Import, "gate.stpx", importertest.Files{
		"gate.stpx": []byte("\uFEFF" + strings.ReplaceAll(assembly, "\n", "\r\n")),
		"post.stp":  steptest.BuildBoxPart("post", geom.NewVec3(10, 10, 100)),
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"Portail é 门", "  Post", "  Post"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.NewVec3(120, 60, 100), model)
	assert.Equal(t, []scene.Property{{Name: "Part number", Value: "P-7"}}, model.Components[1].Properties)
}

func TestLoneAssemblyNamesItsMissingFile(t *testing.T) {
	_, err := importertest.Import(t, stpx.Import, "gate.stpx", importertest.Files{"gate.stpx": []byte(assembly)})

	importertest.RequireFailure(t, failure.ReferencedFilesMissing, err)
	assert.Equal(t, []string{"post.stp"}, failure.From(err, failure.FileCorrupt).MissingFiles)
}

func FuzzImport(f *testing.F) { importertest.FuzzImport(f, stpx.Import, nil, assembly) }
