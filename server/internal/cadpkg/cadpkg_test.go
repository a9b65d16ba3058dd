package cadpkg_test

import (
	"archive/zip"
	"bytes"
	"encoding/binary"
	"encoding/json"
	"io"
	"io/fs"
	"testing"

	"github.com/santhosh-tekuri/jsonschema/v6"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/scene/scenetest"
	"cutaway/server/internal/warning"
)

var options = cadpkg.Options{Name: "Café <table>", SourceFormat: "step", ThumbnailPNG: []byte("png")}

// newModel returns an assembly of a 10 x 20 x 30 mm block, a copy that is twice as long, and an open tray.
func newModel(t *testing.T) *optimize.Model {
	t.Helper()
	box := scenetest.NewBox(geom.NewVec3(10, 20, 30))
	source := &scene.Scene{
		Unit: scene.Millimetre,
		Roots: []*scene.Node{{Name: "Assembly", Children: []*scene.Node{
			{Name: "Block", Mesh: box, Properties: []scene.Property{{Group: "General", Name: "Material", Value: "Chêne"}}},
			{Name: "Long block", Mesh: box, Transform: new(geom.NewScale(geom.NewVec3(2, 1, 1)))},
			{Name: "Tray", Mesh: &scene.Mesh{Primitives: box.Primitives[:5]}},
		}}},
	}
	source.Warnings.Add(warning.FileMissing, "A file is missing.")
	model, err := optimize.Run(t.Context(), source, "Model")
	require.NoError(t, err)
	return model
}

func openArchive(t *testing.T, buffer *bytes.Buffer) *zip.Reader {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(buffer.Bytes()), int64(buffer.Len()))
	require.NoError(t, err)
	return archive
}

func writeModel(t *testing.T, model *optimize.Model, levels ...[]optimize.Instance) (*cadpkg.Manifest, *zip.Reader) {
	t.Helper()
	var buffer bytes.Buffer
	manifest, err := cadpkg.WriteModel(&buffer, model, options, levels...)
	require.NoError(t, err)
	return manifest, openArchive(t, &buffer)
}

func readEntry(t *testing.T, archive *zip.Reader, name string) []byte {
	t.Helper()
	data, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return data
}

func requireValidManifest(t *testing.T, archive *zip.Reader) {
	t.Helper()
	schema, err := jsonschema.NewCompiler().Compile("../../../docs/manifest.schema.json")
	require.NoError(t, err)
	manifest, err := jsonschema.UnmarshalJSON(bytes.NewReader(readEntry(t, archive, cadpkg.ManifestEntry)))
	require.NoError(t, err)
	require.NoError(t, schema.Validate(manifest))
}

func readProperties(t *testing.T, archive *zip.Reader, componentIndex int) string {
	t.Helper()
	offsets := readEntry(t, archive, cadpkg.PropertyIndexEntry)[4*componentIndex:]
	start, nextStart := binary.LittleEndian.Uint32(offsets), binary.LittleEndian.Uint32(offsets[4:])
	return string(readEntry(t, archive, cadpkg.PropertiesEntry)[start : nextStart-1])
}

func TestModelManifestMatchesTheSchema(t *testing.T) {
	model := newModel(t)
	model.Storeys = []scene.Storey{{Name: "Ground floor"}}
	_, archive := writeModel(t, model, model.Instances[:1])
	requireValidManifest(t, archive)
}

func TestManifestIsTheFirstEntry(t *testing.T) {
	_, archive := writeModel(t, newModel(t))
	assert.Equal(t, cadpkg.ManifestEntry, archive.File[0].Name)
}

func TestManifestDescribesTheTree(t *testing.T) {
	manifest, _ := writeModel(t, newModel(t))

	assert.Equal(t, [6]float64{0, 0, 0, 20, 20, 30}, manifest.BBox)
	assert.Equal(t, []cadpkg.Component{
		{ID: "0", Name: "Assembly", Center: [3]float64{10, 10, 15}, BoundingSize: [3]float64{20, 20, 30}},
		{ID: "1", Name: "Block", ParentID: new("0"), Center: [3]float64{5, 10, 15}, BoundingSize: [3]float64{10, 20, 30}},
	}, manifest.Components[:2])
}

func TestEachConversionHasItsOwnPackageID(t *testing.T) {
	first, _ := writeModel(t, newModel(t))
	second, _ := writeModel(t, newModel(t))
	assert.NotEqual(t, first.PackageID, second.PackageID)
}

func TestLevelsDescribeTheirEntries(t *testing.T) {
	model := newModel(t)
	manifest, archive := writeModel(t, model, model.Instances[:1])

	assert.Equal(t, []cadpkg.Level{
		{Path: "geometry.glb", TriangleCount: 34, ByteLength: len(readEntry(t, archive, "geometry.glb"))},
		{Path: "levels/1.glb", TriangleCount: 12, ByteLength: len(readEntry(t, archive, "levels/1.glb"))},
	}, manifest.Levels)
}

func TestPropertiesOfOneComponentCanBeReadThroughTheIndex(t *testing.T) {
	_, archive := writeModel(t, newModel(t))

	expected := `{"volume": 6000, "area": 2200, "properties": [{"group": "General", "name": "Material", "value": "Chêne"}]}`
	assert.JSONEq(t, expected, readProperties(t, archive, 1))
	assert.True(t, json.Valid(readEntry(t, archive, cadpkg.PropertiesEntry)))
}

func TestVolumeAndAreaFollowTheInstanceTransform(t *testing.T) {
	_, archive := writeModel(t, newModel(t))
	assert.JSONEq(t, `{"volume": 12000, "area": 3200}`, readProperties(t, archive, 2))
}

func TestOpenPartHasNoVolume(t *testing.T) {
	_, archive := writeModel(t, newModel(t))
	assert.JSONEq(t, `{}`, readProperties(t, archive, 3))
}

func TestWriteErrorIsReturned(t *testing.T) {
	reader, writer := io.Pipe()
	require.NoError(t, reader.Close())

	_, err := cadpkg.WriteModel(writer, newModel(t), options)

	assert.ErrorIs(t, err, io.ErrClosedPipe)
}
