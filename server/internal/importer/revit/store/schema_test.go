package store

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// buildSchema returns the class "A" with one field "f".
func buildSchema(descriptor string) []byte {
	const header, terminator = "\x00\x00\x01\x00A\x00\x00\x01\x00\x00\x00\x01\x00\x00\x00\x01\x00\x00\x00f", "\x00\x00\x00\x00\x00\x00\x00\x00"
	return []byte(header + descriptor + terminator)
}

const (
	pointerArrayDescriptor = "\x0e\x51\x00\x00"
	// unsharedRecord is an A that points to two others, of which the second points to a fourth.
	unsharedRecord = "\x0c\x00" + "\x02\x00\x00\x00\xff\xff\xff\xff\x0c\x00\xff\xff\xff\xff\x0c\x00" +
		"\x00\x00\x00\x00" + "\x01\x00\x00\x00\xff\xff\xff\xff\x0c\x00" + "\x00\x00\x00\x00"
)

func TestUnsharedPointersGetTheirObjectsInOrder(t *testing.T) {
	parsed, err := parseSchema(buildSchema(pointerArrayDescriptor), false)
	require.NoError(t, err)
	root, size, err := parsed.decodeRecord([]byte(unsharedRecord))
	require.NoError(t, err)
	require.Len(t, unsharedRecord, size)
	require.Equal(t, []bool{true, false}, MapItems(root.Get("f"), func(item Value) bool { return item.Get("f").GetItem(0).IsNull() }))
}

func TestClassThatContainsItselfIsAnError(t *testing.T) {
	_, err := parseSchema(buildSchema("\x0e\x00\x00\x00\x0c\x00"), false)
	require.ErrorContains(t, err, "nesting")
}

func FuzzDecodeRecord(f *testing.F) {
	f.Add(buildSchema(pointerArrayDescriptor), []byte(unsharedRecord))
	f.Add(buildSchema("\x0e\x50\x00\x00\x0c\x00"), []byte("\x0c\x00\x01\x00\x00\x00\x00\x00\x00\x00"))
	f.Fuzz(func(t *testing.T, schemaData, record []byte) {
		parsed, err := parseSchema(schemaData, false)
		if err != nil {
			return
		}
		root, size, _ := parsed.decodeRecord(record)
		require.LessOrEqual(t, size, len(record))
		for _, item := range append(MapItems(root.Get("f"), func(item Value) Value { return item.Get("f") }), root) {
			_, _, _ = item.Int(), item.Vec3(), item.Text()
		}
	})
}
