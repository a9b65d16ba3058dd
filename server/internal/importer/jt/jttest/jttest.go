// Package jttest builds JT files.
package jttest

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/require"
	"github.com/ulikunitz/xz"

	"cutaway/server/internal/importer/importertest"
)

type fields = importertest.Fields

// Kind is the element type of a node.
type Kind uint32

// The kinds of nodes.
const (
	Partition Kind = 0x10dd103e
	Group     Kind = 0x10dd101b
	Instance  Kind = 0x10dd102a
	Part      Kind = 0xce357244
	RangeLOD  Kind = 0x10dd104c
	Shape     Kind = 0x10dd1077
	Polylines Kind = 0x10dd1046
)

// Node is a node of the scene graph. It may have several parents.
type Node struct {
	Kind Kind
	Name string
	// Properties holds pairs of a key and a value.
	Properties [][2]string
	Children   []*Node
	FileName   string
	RGBA       []float32
	OffsetX    float32
	// Size is the extent of a shape, which is a tetrahedron with one face group per face.
	Size             float32
	HasExactGeometry bool
}

// NewPart returns a part with one shape.
func NewPart(name string, size float32) *Node {
	return &Node{Kind: Part, Name: name, Children: []*Node{{Kind: Shape, Size: size}}}
}

// Format selects the variant of a file.
type Format struct {
	MajorVersion int
	ByteOrder    binary.ByteOrder
}

// Version9 is the most common format.
var Version9 = Format{MajorVersion: 9, ByteOrder: binary.LittleEndian}

type writer struct {
	Format
	nodeIDs                                  map[*Node]int
	lastObjectID                             int
	elements, atoms, propertyLists, segments fields
}

// Build returns a file whose root partition has the given children.
func (f Format) Build(t testing.TB, children ...*Node) []byte {
	t.Helper()
	return f.buildFile(children, func(sceneGraph []byte) fields {
		var buffer bytes.Buffer
		algorithm, stream := 2, io.WriteCloser(zlib.NewWriter(&buffer))
		var err error
		if f.MajorVersion >= 10 {
			algorithm = 3
			stream, err = xz.WriterConfig{DictCap: 1 << 12}.NewWriter(&buffer)
			require.NoError(t, err)
		}
		_, err = stream.Write(sceneGraph)
		require.NoError(t, errors.Join(err, stream.Close()))
		return fields{algorithm, buffer.Len(), uint8(algorithm), buffer.Bytes()}
	})
}

// BuildUncompressed is Build with a plain scene graph, which a fuzzer can mutate.
func (f Format) BuildUncompressed(children ...*Node) []byte {
	return f.buildFile(children, func(sceneGraph []byte) fields { return fields{0, 0, uint8(1), sceneGraph} })
}

func (f Format) buildFile(children []*Node, compress func([]byte) fields) []byte {
	w := writer{Format: f, nodeIDs: map[*Node]int{}}
	w.addNode(&Node{Kind: Partition, Children: children})
	end := w.encodeElement(0xffffffff)
	sceneGraphID := w.addSegment(compress(w.encode(w.elements, end, w.atoms, end, uint16(1), len(w.propertyLists), w.propertyLists)))

	encodeHeader := func(tableOffset int) []byte {
		version := fmt.Sprintf("%-80s", fmt.Sprintf("Version %d.0 JT", f.MajorVersion))
		return w.encode(version, f.ByteOrder == binary.BigEndian, 0, w.encodeOffset(tableOffset), sceneGraphID)
	}
	body, table, offset := fields{}, fields{len(w.segments)}, len(encodeHeader(0))
	for index, segment := range w.segments {
		data := w.encode([24]byte{}, segment)
		body, table = append(body, data), append(table, [4]int32{int32(index + 1)}, w.encodeOffset(offset), len(data), 0)
		offset += len(data)
	}
	return w.encode(encodeHeader(offset), body, table)
}

func (w *writer) encode(values ...any) []byte { return fields(values).AppendTo(nil, w.ByteOrder) }

// selectByVersion returns the fields for JT 8, 9 or 10.
func (w *writer) selectByVersion(variants ...fields) fields {
	return variants[max(w.MajorVersion-8, 0)]
}

func (w *writer) encodeLocalVersion() fields {
	return w.selectByVersion(nil, fields{uint16(1)}, fields{uint8(1)})
}

func (w *writer) encodeOffset(offset int) fields {
	return w.selectByVersion(fields{offset}, fields{offset}, fields{int64(offset)})
}

func (w *writer) encodeElement(kind Kind, values ...any) fields {
	body := w.encode(kind, [13]byte{}, fields(values))
	return fields{len(body), body}
}

func encodeString(text string) fields {
	units := utf16.Encode([]rune(text))
	return fields{len(units), units}
}

func (w *writer) addSegment(content fields) (id [4]int32) {
	w.segments = append(w.segments, content)
	return [4]int32{int32(len(w.segments))}
}

func (w *writer) addObject(list *fields, kind Kind, baseFields fields, values ...any) int {
	w.lastObjectID++
	*list = append(*list, w.encodeElement(kind, w.lastObjectID, w.encodeLocalVersion(), baseFields, w.encodeLocalVersion(), fields(values)))
	return w.lastObjectID
}

func (w *writer) addNode(node *Node) int {
	if id, found := w.nodeIDs[node]; found {
		return id
	}
	// The element is reserved first, because a node precedes its children and a cyclic child needs its ID.
	id := w.addObject(&w.elements, node.Kind, nil)
	index := len(w.elements) - 1
	w.nodeIDs[node] = id
	var content fields
	for _, child := range node.Children {
		content = append(content, w.addNode(child))
	}
	if node.Kind != Instance {
		content = fields{len(content), content, w.selectByVersion(nil, nil, w.encodeLocalVersion()), 0, encodeString(node.FileName)}
	}
	attributeIDs := w.addAttributes(node)
	version := w.encodeLocalVersion()
	w.elements[index] = w.encodeElement(node.Kind, id, version, 0, len(attributeIDs), attributeIDs, version, content)
	w.propertyLists = append(w.propertyLists, fields{id, w.addProperties(node), 0})
	return id
}

func (w *writer) addAttributes(node *Node) (ids fields) {
	flags := fields{uint8(0), 0, w.selectByVersion(nil, nil, fields{0})}
	if node.RGBA != nil {
		ids = append(ids, w.addObject(&w.elements, 0x10dd1030, flags, uint16(0), [4]float32{}, node.RGBA))
	}
	if node.OffsetX != 0 {
		ids = append(ids, w.addObject(&w.elements, 0x10dd1083, flags, uint16(0x8), node.OffsetX))
	}
	return ids
}

func (w *writer) addProperties(node *Node) (atomIDs fields) {
	addText := func(text string) int { return w.addObject(&w.atoms, 0x10dd106e, fields{0}, encodeString(text)) }
	addLateLoaded := func(key string, segmentType int, content fields) {
		atomIDs = append(atomIDs, addText(key), w.addObject(&w.atoms, 0xe0b05be5, fields{0}, w.addSegment(content), segmentType))
	}
	for _, pair := range append([][2]string{{"JT_PROP_NAME", node.Name}}, node.Properties...) {
		atomIDs = append(atomIDs, addText(pair[0]), addText(pair[1]))
	}
	if node.Kind == Shape {
		addLateLoaded("JT_LLPROP_SHAPEIMPL", 7, w.encodeShape(node.Size))
	}
	if node.HasExactGeometry {
		addLateLoaded("JT_LLPROP_XTBREP", 17, nil)
	}
	return atomIDs
}
