package navisworks_test

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"errors"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/navisworks"
	"cutaway/server/internal/scene/optimize"
)

type (
	values  []any
	floats  = []float32
	doubles []float64
	// newObject starts an object of that class, with the next ID.
	newObject int
)

type encoder struct {
	data   []byte
	nextID int
}

func encode(items ...any) []byte {
	writer := encoder{nextID: 100}
	writer.write(values(items))
	return writer.data
}

func (e *encoder) alignTo(size int) { e.data = append(e.data, make([]byte, -len(e.data)&(size-1))...) }

func (e *encoder) write(item any) {
	switch typed := item.(type) {
	case values:
		for _, nested := range typed {
			e.write(nested)
		}
	case newObject:
		e.nextID++
		e.write(values{e.nextID - 1, int(typed)})
	case int:
		e.write(int32(typed))
	case string:
		e.write(values{len(typed), []byte(typed)})
	case int64, doubles:
		e.alignTo(8)
		e.data, _ = binary.Append(e.data, binary.LittleEndian, typed)
	default:
		e.data, _ = binary.Append(e.data, binary.LittleEndian, typed)
		e.alignTo(4)
	}
}

// document is a file with one red 2 x 3 m panel, which tests change.
type document struct {
	isLegacy           bool
	unitCode           int
	up                 doubles
	records            [][]byte
	nodes, fragments   values
	detachedAttributes values
	editPayload        func(payload []byte) []byte
	isEncrypted        bool
}

var (
	panelPositions = floats{0, 0, 0, 2, 0, 0, 0, 3, 0, 2, 3, 0}
	// oneStripOfFour is a packed list of strip lengths, followed by an empty list of corners.
	oneStripOfFour = values{1, 4, 1, uint32(4 << 28), 0}
)

func newPackedPanel(textureCoordinates, normals, colors any) []byte {
	return encode(newObject(94), newObject(60), 4, 12, panelPositions, textureCoordinates, normals, colors, oneStripOfFour)
}

func newDocument() document {
	return document{
		up: doubles{0, 0, 1}, records: [][]byte{newPackedPanel(0, 0, 0)},
		nodes: values{newLeaf("Panel")}, fragments: values{newFragment(1, 1, 0)},
	}
}

func newLabel(name string) values { return values{newObject(52), name, "internal"} }

func newLeaf(name string, attributes ...any) values {
	return values{newObject(22), name, newLabel("Solid"), 0, 0, len(attributes), values(attributes)}
}

func newGroup(name string, elementNumber int, children ...any) values {
	return values{newObject(53), name, newLabel("Group"), 0, elementNumber, 0, len(children), values(children)}
}

func newPartition(name string, unitCode int, up doubles, children values) values {
	light := values{newObject(27), 1, 0, make(doubles, 12)}
	return values{
		newObject(32), "", name, newLabel("File"), 0, 0, 0, children, 2, 1, light, doubles{0.3, 0.3, 0.3},
		0, "loader", 448, unitCode, 1, up, doubles{1, 0, 0}, 0, -1, 1, `C:\` + name, make(doubles, 7), 1, 0,
	}
}

func newFragment(pathIndex, recordNumber int, pose any) values {
	material := values{newObject(54), floats{0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.5}}
	asset := values{newObject(185), "{}", "", 1, "image", 1, "brick.png", "png", int64(3), []byte{1, 2, 3}}
	return values{
		newObject(13), doubles{1}, 2, 4, 0, pathIndex, pose, newObject(55), 0x61, material, asset, 0,
		newObject(93), make(floats, 6), doubles{0, 0, 0}, floats{1}, 0, recordNumber,
	}
}

type chunk struct {
	data                  []byte
	prefixSize, indexSize int
}

func (d document) compress(t testing.TB, payload []byte) []byte {
	t.Helper()
	if d.editPayload != nil {
		payload = d.editPayload(payload)
	}
	var buffer bytes.Buffer
	writer := zlib.NewWriter(&buffer)
	_, err := writer.Write(payload)
	require.NoError(t, errors.Join(err, writer.Close()))
	return buffer.Bytes()
}

func (d document) buildChunks(t testing.TB) map[string]chunk {
	t.Helper()
	buildIndexed := func(payload []byte, before, after values) chunk {
		page := d.compress(t, payload)
		index := document{}.compress(t, encode(before, 1, len(page), after))
		return chunk{data: slices.Concat(encode(0), page, index), prefixSize: 4, indexSize: len(index)}
	}
	var recordSizes values
	for _, record := range d.records {
		recordSizes = append(recordSizes, len(record))
	}
	chunks := map[string]chunk{
		"LcOpNwdGeometry":    buildIndexed(slices.Concat(d.records...), values{len(d.records)}, recordSizes),
		"LcOaPartitionProps": buildIndexed(encode(d.detachedAttributes), nil, nil),
		"LcOpNwdFragments":   {data: d.compress(t, encode(len(d.fragments), d.fragments))},
		"LcOpNwdPartition":   {data: d.compress(t, encode(newPartition("site.nwd", d.unitCode, d.up, nil)))},
		// The root has an ID and a child count, but no class.
		"LcOpNwdLogicalHierarchy": {data: d.compress(t, encode(1, len(d.detachedAttributes), newObject(len(d.nodes)), d.nodes))},
	}
	if !d.isLegacy {
		chunks["LcOpGuidStore"] = chunk{data: encode(0)}
	}
	if d.isEncrypted {
		chunks["LcOpNwdPublish"], chunks["LcOpNwdGeometry"] = chunk{data: encode(0)}, chunk{data: []byte("ciphertext")}
	}
	return chunks
}

func (d document) build(t testing.TB) []byte {
	t.Helper()
	if d.isLegacy {
		return buildLeadingLayout(t, d.buildChunks(t))
	}
	header, chunks := []byte("#LcUStream-V1.1 binary double release C lichunk-008\n"), d.buildChunks(t)
	data, entries := slices.Clone(header), values{-1, len(chunks)}
	for _, name := range slices.Sorted(maps.Keys(chunks)) {
		entry := chunks[name]
		entries = append(entries, `cache\`+name, 1, int64(len(data)), int64(len(entry.data)), entry.prefixSize, entry.indexSize)
		data = append(data, entry.data...)
	}
	return slices.Concat(data, buildDirectory(t, "448", entries), make([]byte, 8), encode(int64(len(data))), header)
}

func buildLeadingLayout(t testing.TB, chunks map[string]chunk) []byte {
	t.Helper()
	header, names := []byte("#LcUStream-V1.1 binary double release C lichunk-007\n"), slices.Sorted(maps.Keys(chunks))
	entries := values{-1, len(names)}
	for _, name := range names {
		entries = append(entries, name, 1)
	}
	directory := buildDirectory(t, "114", entries)
	tableOffset := len(header) + 8 + len(directory)
	var content []byte
	table := values{int64(0)}
	for _, name := range append(names, "end") {
		table = append(table, int64(tableOffset+8+16*(len(names)+1)+len(content)), chunks[name].prefixSize, chunks[name].indexSize)
		content = append(content, chunks[name].data...)
	}
	return slices.Concat(header, encode(int64(tableOffset)), directory, encode(table), content)
}

func buildDirectory(t testing.TB, version string, entries values) []byte {
	t.Helper()
	header := "#LcUStream-V1.1 binary double release utf8 navisworks:" + version + " lizlib\n"
	return slices.Concat([]byte(header), make([]byte, 7), document{}.compress(t, encode(entries)))
}

func (d document) mustImport(t *testing.T) *optimize.Model {
	t.Helper()
	return importertest.MustImport(t, navisworks.Import, "site.nwd", d.build(t))
}
