package fcstd_test

import (
	"bytes"
	"encoding/binary"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/fcstd"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/occt/occttest"
)

const documentXML = `<Document><ObjectData>
<Object name="Part"><Properties>
  <Property name="Label"><String value="Châssis"/></Property>
  <Property name="Origin"><Link value="Origin"/></Property>
  <Property name="Placement"><PropertyPlacement Pz="100" Q3="1"/></Property>
  <Property name="Group"><LinkList><Link value="Box"/><Link value="Tool"/></LinkList></Property>
</Properties></Object>
<Object name="Box"><Properties>
  <Property name="Placement"><PropertyPlacement Px="5" Q3="1"/></Property>
  <Property name="Shape"><Part file="Box.brp"/></Property>
</Properties></Object>
<Object name="Tool"><Properties><Property name="Shape"><Part file="Box.brp"/></Property></Properties></Object>
<Object name="Link"><Properties>
  <Property name="LinkedObject"><XLink file="" name="Box"/></Property>
  <Property name="LinkPlacement"><PropertyPlacement Px="45" Q3="1"/></Property>
</Properties></Object>
</ObjectData></Document>`

const viewXML = `<Document><ViewProviderData>
<ViewProvider name="Box"><Properties>
  <Property name="DiffuseColor"><ColorList file="Colors"/></Property>
  <Property name="Transparency"><Integer value="20"/></Property>
</Properties></ViewProvider>
<ViewProvider name="Tool"><Properties><Property name="Visibility"><Bool value="false"/></Property></Properties></ViewProvider>
</ViewProviderData></Document>`

const meshXML = `<Document><ObjectData><Object name="Scan"><Properties>
<Property name="Mesh"><Mesh file="Mesh.bms"/></Property>
</Properties></Object></ObjectData></Document>`

func encodeValues(t testing.TB, data []byte, values ...any) []byte {
	for _, value := range values {
		var err error
		data, err = binary.Append(data, binary.LittleEndian, value)
		require.NoError(t, err)
	}
	return data
}

func buildDocument(t *testing.T) []byte {
	const red, green = 0xFF000000, 0x00FF0000
	return importertest.BuildZIP(t, importertest.Files{
		"Document.xml":    []byte(documentXML),
		"GuiDocument.xml": []byte(viewXML),
		"Box.brp":         occttest.Generate(t, "box cube 10 10 10; ttranslate cube 5 0 0; save cube output"),
		"Colors":          encodeValues(t, nil, []uint32{6, red, green, green, green, green, green}),
	})
}

func buildMeshKernel(t testing.TB) []byte {
	return encodeValues(t, make([]byte, 264), []uint32{3, 1}, []float32{0, 0, 0, 4, 0, 0, 0, 3, 0}, []uint32{0, 1, 2, 0, 0, 0})
}

func TestImport(t *testing.T) {
	model := importertest.MustImport(t, fcstd.Import, "chassis.FCStd", buildDocument(t))

	t.Run("lists the visible objects by label", func(t *testing.T) {
		assert.Equal(t, []string{"Châssis", "  Box", "Link"}, importertest.FormatTree(model))
	})
	t.Run("applies the placements of parts and links", func(t *testing.T) {
		importertest.RequireSize(t, geom.NewVec3(50, 10, 110), model)
	})
	t.Run("keeps face colours and transparency", func(t *testing.T) {
		assert.Equal(t, []string{"00FF00CC", "FF0000CC"}, importertest.ListHexColors(model, "Box"))
	})
}

func TestLinkToAnotherDocumentIsReadFromUpload(t *testing.T) {
	linkXML := strings.Replace(meshXML, `"Mesh"><Mesh file="Mesh.bms"/>`, `"LinkedObject"><XLink file="../chassis.FCStd" name="Box"/>`, 1)

	model, err := importertest.Import(t, fcstd.Import, "assembly.FCStd", importertest.Files{
		"assembly.FCStd": importertest.BuildZIP(t, importertest.Files{"Document.xml": []byte(linkXML)}),
		"chassis.FCStd":  buildDocument(t),
	})

	require.NoError(t, err)
	importertest.RequireSize(t, geom.NewVec3(10, 10, 10), model)
}

func TestMeshObjectIsRead(t *testing.T) {
	data := importertest.BuildZIP(t, importertest.Files{"Document.xml": []byte(meshXML), "Mesh.bms": buildMeshKernel(t)})

	importertest.RequireSize(t, geom.NewVec3(4, 3, 0), importertest.MustImport(t, fcstd.Import, "scan.FCStd", data))
}

func FuzzImport(f *testing.F) {
	// The input is the document, a zero byte and the attachment.
	importertest.FuzzImport(f, fcstd.Import, func(t *testing.T, data []byte) []byte {
		document, attachment, _ := bytes.Cut(data, []byte{0})
		return importertest.BuildZIP(t, importertest.Files{
			"Document.xml": document, "GuiDocument.xml": []byte(viewXML), "Mesh.bms": attachment, "Colors": attachment,
		})
	}, documentXML+"\x00\x01\x00\x00\x00RGBA", meshXML+"\x00"+string(buildMeshKernel(f)))
}
