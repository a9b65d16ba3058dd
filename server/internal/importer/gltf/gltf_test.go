package gltf_test

import (
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/gltf"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/texture/texturetest"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

// documentFormat takes the members of a node, a material, and the buffer's URI.
const documentFormat = `{
"asset": {"version": "2.0"},
"scenes": [{"nodes": [0]}],
"nodes": [{"name": "Façade 墙", "children": [1, 2]}, {"mesh": 0}, {"name": "Copy", "mesh": 0, %s}],
"meshes": [{"name": "Panel", "primitives": [{"attributes": {"POSITION": 0}, "material": 0}]}],
"materials": [%s],
"textures": [{"source": 0}],
"images": [{"uri": "two%%20tone.png"}],
"accessors": [{"bufferView": 0, "componentType": 5126, "count": 3, "type": "VEC3"}],
"bufferViews": [{"buffer": 0, "byteLength": 36}],
"buffers": [{"byteLength": 36, "uri": "%s"}]
}`

const (
	translation  = `"translation": [0, 0, 1]`
	greyMaterial = `{"pbrMetallicRoughness": {"baseColorFactor": [0.5, 0.5, 0.5, 0.6]}, "alphaMode": "BLEND"}`
)

var (
	triangle, _ = binary.Append(nil, binary.LittleEndian, []float32{0, 0, 0, 2, 0, 0, 0, 3, 0})
	dataURI     = "data:application/octet-stream;base64," + base64.StdEncoding.EncodeToString(triangle)
	facade      = fmt.Sprintf(documentFormat, translation, greyMaterial, dataURI)
)

func buildGLB(jsonText string, binaryChunk []byte) []byte {
	data := binary.LittleEndian.AppendUint32([]byte("glTF\x02\x00\x00\x00"), uint32(28+len(jsonText)+len(binaryChunk)))
	data = append(binary.LittleEndian.AppendUint32(data, uint32(len(jsonText))), "JSON"+jsonText...)
	return append(binary.LittleEndian.AppendUint32(data, uint32(len(binaryChunk))), "BIN\x00"+string(binaryChunk)...)
}

func importText(t *testing.T, text string) *optimize.Model {
	return importertest.MustImport(t, gltf.Import, "facade.gltf", []byte(text))
}

func TestMetresWithYUpStandUpright(t *testing.T) {
	importertest.RequireSize(t, geom.NewVec3(2000, 1000, 3000), importText(t, facade))
}

func TestNodesKeepNamesAndShareMesh(t *testing.T) {
	model := importText(t, facade)

	assert.Equal(t, []string{"Façade 墙", "  Panel", "  Copy"}, importertest.FormatTree(model))
	assert.Same(t, model.Instances[0].Geometry, model.Instances[1].Geometry)
}

func TestLinearColorBecomesSRGB(t *testing.T) {
	assert.Equal(t, []string{"BCBCBC99"}, importertest.ListHexColors(importText(t, facade)))
}

func TestGLBEqualsEmbeddedDocument(t *testing.T) {
	glb := buildGLB(fmt.Sprintf(documentFormat, translation, greyMaterial, ""), triangle)

	assert.Equal(t, importText(t, facade), importText(t, string(glb)))
}

func TestTextureGivesItsMeanColorAndWarning(t *testing.T) {
	model, err := importertest.Import(t, gltf.Import, "facade.gltf", importertest.Files{
		"facade.gltf":  fmt.Appendf(nil, documentFormat, translation, `{"pbrMetallicRoughness": {"baseColorTexture": {"index": 0}}}`, "a.bin"),
		"a.bin":        triangle,
		"two tone.png": texturetest.BuildRedBluePNG(t),
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"800080FF"}, importertest.ListHexColors(model))
	assert.Equal(t, warning.TextureApproximated, model.Warnings[0].Code)
}

func TestGPUInstancingPlacesEachInstance(t *testing.T) {
	instancing := `"extensions": {"EXT_mesh_gpu_instancing": {"attributes": {"TRANSLATION": 0}}}`

	importertest.RequireSize(t, geom.NewVec3(4000, 0, 6000), importText(t, fmt.Sprintf(documentFormat, instancing, greyMaterial, dataURI)))
}

func TestSparseAccessorReplacesElements(t *testing.T) {
	// The first byte of the buffer is the index 0, and its floats 5 to 7 are the point (0, 0, 3).
	sparse := `"sparse": {"count": 1, "indices": {"bufferView": 0, "componentType": 5121}, "values": {"bufferView": 0, "byteOffset": 20}}`

	model := importText(t, strings.Replace(facade, `"count": 3`, `"count": 3, `+sparse, 1))

	importertest.RequireSize(t, geom.NewVec3(2000, 4000, 3000), model)
}

func TestCompressedDocumentIsDecoded(t *testing.T) {
	selfContained := strings.Replace(facade, "two%20tone.png", "data:image/png;base64,AAAA", 1)
	source := importertest.NewSource(t, "facade.gltf", importertest.Files{"facade.gltf": []byte(selfContained)})
	for _, extension := range []string{"KHRDracoMeshCompression", "EXTMeshoptCompression"} {
		t.Run(extension, func(t *testing.T) {
			arguments := []string{"testdata/compress.mjs", source.Tools.AdapterPath("gltf"), source.Path, extension}
			compressed, err := exec.CommandContext(t.Context(), source.Tools.Node, arguments...).Output()
			require.NoError(t, err)
			require.Contains(t, string(compressed), `_compression":{`)

			importertest.RequireSize(t, geom.NewVec3(2000, 1000, 3000), importText(t, string(compressed)))
		})
	}
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, gltf.Import, "facade.gltf", facade)
}

func TestBufferOutsideUploadIsNotRead(t *testing.T) {
	outsidePath := filepath.Join(t.TempDir(), "outside.bin")
	require.NoError(t, os.WriteFile(outsidePath, triangle, 0o600))
	files := importertest.Files{"facade.gltf": fmt.Appendf(nil, documentFormat, translation, greyMaterial, outsidePath)}

	_, err := importertest.Import(t, gltf.Import, "facade.gltf", files)

	importertest.RequireFailure(t, failure.ReferencedFilesMissing, err)
}

func TestInvalidDocumentsFail(t *testing.T) {
	zeroPositions := buildGLB(fmt.Sprintf(documentFormat, translation, greyMaterial, ""), make([]byte, 36))
	for name, testCase := range map[string]struct {
		text     string
		expected failure.Code
	}{
		"cycle":              {fmt.Sprintf(documentFormat, `"children": [0]`, greyMaterial, dataURI), failure.FileCorrupt},
		"count beyond view":  {strings.Replace(facade, `"count": 3`, `"count": 4000000000`, 1), failure.FileCorrupt},
		"version 1":          {`{"accessors": {"a": {}}, "asset": {"version": "1.0"}}`, failure.VersionNotSupported},
		"all-zero positions": {string(zeroPositions), failure.NoGeometry},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := importertest.Import(t, gltf.Import, "a.gltf", importertest.Files{"a.gltf": []byte(testCase.text)})

			importertest.RequireFailure(t, testCase.expected, err)
		})
	}
}

func FuzzImport(f *testing.F) {
	importertest.FuzzImport(f, gltf.Import, nil, facade, string(buildGLB(fmt.Sprintf(documentFormat, translation, "{}", ""), triangle)))
}
