package threedxml

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
)

const (
	polygons = `<Rep><Faces><Face strips="0 1 2"/><SurfaceAttributes><Color red="1" green="0" blue="0"/></SurfaceAttributes></Faces>
<VertexBuffer><Positions>0 0 0,2 0 0,0 1 0</Positions></VertexBuffer></Rep>`

	// inlineModel is in schema 3, which keeps its representations in the same document.
	inlineModel = `<Model_3dxml><ProductStructure root="1"><Reference3D id="1" name="Top"/><Reference3D id="2" name="Pin"/>
<ReferenceRep id="3" associatedFile="urn:3DXML:Representation:loc:1"/>
<InstanceRep id="4"><IsAggregatedBy>2</IsAggregatedBy><IsInstanceOf>urn:3DXML:Reference:loc:3</IsInstanceOf></InstanceRep>
<Instance3D id="5" name="Pin.1"><IsAggregatedBy>1</IsAggregatedBy><IsInstanceOf>2</IsInstanceOf></Instance3D>
<Instance3D id="6" name="Pin.2"><IsAggregatedBy>1</IsAggregatedBy><IsInstanceOf>2</IsInstanceOf>
<RelativeMatrix>0 1 0 -1 0 0 0 0 1 10 0 0</RelativeMatrix></Instance3D></ProductStructure><DefaultView/>
<GeometricRepresentationSet><Representation id="1"><AssociatedXML>` + polygons + `</AssociatedXML></Representation>
</GeometricRepresentationSet></Model_3dxml>`
)

func buildArchive(t *testing.T, representation string) []byte {
	return importertest.BuildZIP(t, importertest.Files{
		manifestMember: []byte("<Manifest><Root>Top.3dxml</Root></Manifest>"),
		"Top.3dxml":    []byte(strings.Replace(inlineModel, "Representation:loc:1", "Pin.3DRep", 1)),
		"Pin.3DRep":    []byte(representation),
	})
}

func TestArchiveHasItsTreePositionsAndColors(t *testing.T) {
	model := importertest.MustImport(t, Import, "Top.3dxml", buildArchive(t, "<XMLRepresentation>"+polygons+"</XMLRepresentation>"))
	require.Equal(t, []string{"Top", "  Pin.1", "  Pin.2"}, importertest.FormatTree(model))
	importertest.RequireSize(t, geom.NewVec3(10, 2, 0), model)
	require.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model))
}

func TestProbeTellsAnArchiveFromOtherZIPFiles(t *testing.T) {
	require.True(t, Probe(importertest.NewContent(buildArchive(t, ""))))
	require.False(t, Probe(importertest.NewContent(importertest.BuildZIP(t, importertest.Files{manifestMember: []byte("<a/>")}))))
}

func TestBinaryRepresentationFails(t *testing.T) {
	_, err := importertest.Import(t, Import, "Top.3dxml", importertest.Files{"Top.3dxml": buildArchive(t, "V5_CFV3\x00")})
	importertest.RequireFailure(t, failure.GeometryNotSupported, err)
}

func TestDefaultViewHidesAnOccurrence(t *testing.T) {
	text := strings.Replace(inlineModel, "<DefaultView/>", `<DefaultView><DefaultViewProperty>
		<OccurenceId><id>urn:3DXML:Top.3dxml#1</id><id>urn:3DXML:Top.3dxml#5</id></OccurenceId>
		<GraphicProperties><GeneralAttributes visible="false"/></GraphicProperties></DefaultViewProperty></DefaultView>`, 1)
	require.Equal(t, []string{"Top", "  Pin.2"}, importertest.FormatTree(importertest.MustImport(t, Import, "Top.3dxml", []byte(text))))
}

func TestInvalidModelFails(t *testing.T) {
	for valid, invalid := range map[string]string{`"0 1 2"`: `"0 1 3"`, "2 0 0": "2 x 0", "<IsInstanceOf>2": "<IsInstanceOf>1"} {
		_, err := importertest.Import(t, Import, "a", importertest.Files{"a": []byte(strings.ReplaceAll(inlineModel, valid, invalid))})
		importertest.RequireFailure(t, failure.FileCorrupt, err)
	}
}

func TestTextVariants(t *testing.T) {
	importertest.RunTextVariants(t, Import, "Top.3dxml", inlineModel)
}

func FuzzImport(f *testing.F) { importertest.FuzzImport(f, Import, nil, inlineModel) }
