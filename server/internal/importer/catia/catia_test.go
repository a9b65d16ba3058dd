package catia

import (
	"slices"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	fixture "cutaway/server/internal/importer/assembly/assemblytest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene/optimize"
)

func buildContainer(streams ...stream) []byte {
	var content, entries []byte
	for _, current := range streams {
		entries = fixture.EncodeBigEndian(entries, 0, streamEntryType, fixture.Pad(68), 2*len(current.name), utf16.Encode([]rune(current.name)),
			fixture.Pad(descriptorHeaderSize), 1, 12+len(content), len(current.data), len(current.data), 0, 0)
		content = append(content, current.data...)
	}
	return fixture.EncodeBigEndian(containerMagic, 12+len(content), content, directoryMagic, fixture.Pad(57), entries, 0, directoryEnd)
}

// redSurface has one red triangle with packed positions, and ends with a wide number.
var redSurface = fixture.Encode(fixture.Pad(39), "\x01\x03\x00", 0, "\x01\x06", fixture.Triangle[3:], fixture.Pad(5),
	"\x01\x02\x0A\x01", "\x01\x41\x01\x03\x00\x01\x02", "\x30\x04\x04\xFF\xFF\x00\x00\xFF", "\xFF")

func encodeBag(isShown bool, material string, children ...[]byte) []byte {
	return fixture.Encode("\x00\x62", fixture.Pad(37), isShown, material != "", material,
		"\x00\xFF", len(children), slices.Concat(children...))
}

func encodeSurfaceNode(content []byte) []byte {
	return fixture.Encode("\x00\x95\xFF", len(content)+4, content, 300)
}

func buildPart(rootBag []byte) []byte {
	display := buildContainer(stream{sceneGraphStream, fixture.Encode(sceneGraphMagic, "\x00\x00", rootBag)})
	return buildContainer(stream{productStream, []byte("CATPrtCont\x00")}, stream{"Display", display})
}

var (
	surface     = encodeSurfaceNode(redSurface)
	testCatalog = []string{productClass, representationClass, "Top", "First", "Second", "_Position", showStateKey, componentColorKey}
)

func encodeText(text string) uint8 { return uint8(firstTextTag + slices.Index(testCatalog, text)) }

func encodeInteger(number int) uint8 { return uint8(firstIntegerTag + number) }

func encodeChunk(chunkType uint8, values ...any) []byte {
	content := fixture.Encode(values...)
	return fixture.Encode(uint8(chunkMarker), chunkType, chunkHeaderSize+len(content), content)
}

// testEntity has its position in the graph, from 1, as its ID. Its prototype is in the linked document.
type testEntity struct {
	class, name          string
	ownerID, prototypeID int
	values, display      []byte
}

func newPosition(ownerID int, x float64) testEntity {
	values := fixture.Encode(encodeText("_Position"),
		"\x81\xE8\x20\x07\x34\x8D\x81\xE7\xE8\xE8\xE8\xE7\xE8\xE8\xE8\xE7\xE6", x, "\xE8\xE8\xFE")
	return testEntity{class: representationClass, name: "Top", ownerID: ownerID, values: values}
}

// buildProduct places path as the entities 2 and 3, the latter at X = 10 with the given display attribute.
func buildProduct(path string, display []byte, more ...testEntity) []byte {
	const linkNumber = 7
	var entities, heads, displays, catalog, octets []byte
	for index, current := range append([]testEntity{
		{class: productClass, name: "Top"}, {class: productClass, name: "First", ownerID: 1},
		{class: productClass, name: "Second", ownerID: 1, display: display}, newPosition(3, 10),
	}, more...) {
		definition := encodeChunk(definitionChunk, "\x00\x00",
			encodeText(current.class), encodeText(current.name), uint8(entityIDTag), index+1)
		entities = append(entities, encodeChunk(entityChunk, "\x00", definition, encodeChunk(valuesChunk, current.values))...)
		heads = append(heads, encodeChunk(headChunk, uint16(hasOwnerFlag), "\xE5", 12, "\x00", 7, "\x05\x00\x09", current.prototypeID,
			encodeInteger(linkNumber), encodeInteger(current.ownerID))...)
		displays = fixture.Encode(displays, encodeInteger(min(len(current.display), 1)), current.display)
	}
	for _, text := range testCatalog {
		catalog = fixture.Encode(catalog, uint8(len(text)+1), text)
	}
	for _, octet := range fixture.Encode("\x00", 0, "\x05CATIA", fixture.Pad(10), uint16(len(path)), path) {
		octets = append(octets, 0x3B, 1, octet)
	}
	return buildContainer(
		stream{linksStream, fixture.Encode(octetArrayStart, 0, octetArrayStart, len(octets)/3, octets, fixture.Pad(24), linkNumber)},
		stream{productStream, fixture.Encode(graphMagic, encodeChunk(entityListChunk, entities), encodeChunk(headListChunk, heads),
			encodeChunk(displayChunk, displays), "\xFE", encodeChunk(catalogChunk, encodeInteger(len(testCatalog)), catalog))})
}

func importTop(t *testing.T, top []byte) *optimize.Model {
	model, err := importertest.Import(t, Import, "Top.CATProduct", importertest.Files{
		"Top.CATProduct": top, "Pair.CATProduct": buildProduct("Pin.CATPart", nil), "Pin.CATPart": buildPart(encodeBag(true, "", surface)),
	})
	require.NoError(t, err)
	return model
}

func TestPartHasItsSizeAndColor(t *testing.T) {
	model := importertest.MustImport(t, Import, "Pin.CATPart", buildPart(encodeBag(true, "a material", surface)))
	importertest.RequireSize(t, geom.NewVec3(2, 1, 0), model)
	require.Equal(t, []string{"FF0000FF"}, importertest.ListHexColors(model))
}

func TestPartHasALeafForEachShownBody(t *testing.T) {
	model := importertest.MustImport(t, Import, "Pin.CATPart", buildPart(encodeBag(true, "", surface, encodeBag(false, "", surface), surface)))
	require.Equal(t, []string{"Pin", "  Body 1", "  Body 2"}, importertest.FormatTree(model))
}

func TestUnreadablePartNamesTheCause(t *testing.T) {
	for expected, bag := range map[failure.Code][]byte{
		failure.NoDisplayGeometry:    encodeBag(true, ""),
		failure.GeometryNotSupported: encodeBag(true, "", encodeSurfaceNode(redSurface[:50])),
		failure.FileCorrupt:          encodeBag(true, "", surface)[:80],
	} {
		_, err := importertest.Import(t, Import, "Pin.CATPart", importertest.Files{"Pin.CATPart": buildPart(bag)})
		importertest.RequireFailure(t, expected, err)
	}
}

func TestPackedNormalsHaveAnAxisAndASign(t *testing.T) {
	actual := readPackedNormals(binread.NewLittleEndian(fixture.Encode("\x02", []int16{0, 32767}, "\x92")), 2)
	require.Equal(t, []geom.Vec3{{Z: 1}, {Y: -1}}, actual)
}

func TestProductPlacesAndColorsItsInstances(t *testing.T) {
	model := importTop(t, buildProduct(`C:\CAD\Pin.CATPart`, fixture.Encode(encodeText(componentColorKey), "\x8E\xEB\x00\x01\x00\x00\xFF")))
	importertest.RequireSize(t, geom.NewVec3(12, 1, 0), model)
	require.Equal(t, []string{"0000FFFF"}, importertest.ListHexColors(model, "Second"))
}

func TestHiddenInstanceIsLeftOut(t *testing.T) {
	model := importTop(t, buildProduct("Pin.CATPart", fixture.Encode(encodeText(showStateKey), "\x8E\xE8\x00\x09")))
	require.Equal(t, []string{"Top", "  First"}, importertest.FormatTree(model))
}

func TestNestedInstanceMovesAComponentOfAFlexibleProduct(t *testing.T) {
	nested := testEntity{class: productClass, name: "Second", ownerID: 2, prototypeID: 3}
	importertest.RequireSize(t, geom.NewVec3(102, 1, 0), importTop(t, buildProduct("Pair.CATProduct", nil, nested, newPosition(5, 100))))
}

func FuzzDocument(f *testing.F) {
	importertest.FuzzImport(f, Import, nil, string(buildPart(encodeBag(true, "m", surface))), string(buildProduct("Pin.CATPart", nil)))
}
