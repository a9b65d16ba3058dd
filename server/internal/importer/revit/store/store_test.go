package store_test

import (
	"bytes"
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/importer/revit/store/storetest"
)

type (
	fields  = storetest.Fields
	element = storetest.Element
)

func openFile(t *testing.T, file storetest.File) (*store.Document, error) {
	t.Helper()
	data := file.Build(t)
	container, err := cfb.Open(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	return store.Open(container)
}

func mustOpen(t *testing.T, elements ...element) *store.Document {
	t.Helper()
	document, err := openFile(t, storetest.File{Release: 2026, Elements: elements})
	require.NoError(t, err)
	return document
}

func newNote(text string) *storetest.Object {
	return storetest.NewObject("Note<Element", fields{"m_text": text})
}

func TestFieldsAreReadByNameInEveryLayout(t *testing.T) {
	for _, release := range []int{2013, 2019, 2024} {
		t.Run(strconv.Itoa(release), func(t *testing.T) {
			data := storetest.NewObject("Wall", fields{"m_note": newNote("Étage"), "m_origin": geom.NewVec3(1, 2, 3), "m_typeId": store.ID(-7)})
			document, err := openFile(t, storetest.File{Release: release, Elements: []element{{ID: 5, Data: data}}})
			require.NoError(t, err)
			wall := document.ReadElement(5)
			require.Equal(t, "Étage", wall.Get("m_note", "m_text").Text())
			require.Equal(t, geom.NewVec3(1, 2, 3), wall.Get("m_origin").Vec3())
			require.Equal(t, store.ID(-7), wall.Get("m_typeId").ID())
		})
	}
}

func TestMissingFieldReadsAsUnset(t *testing.T) {
	missing := mustOpen(t, element{ID: 1, Data: newNote("")}).ReadElement(1).Get("m_absent", "m_id")
	require.Equal(t, store.NoID, missing.ID())
	require.Empty(t, missing.Text())
}

func TestReferenceEqualsTheOwnedObject(t *testing.T) {
	second := newNote("second")
	data := storetest.NewObject("List", fields{"m_current": storetest.Reference{Target: second}, "m_notes": []any{newNote("first"), second}})
	list := mustOpen(t, element{ID: 1, Data: data}).ReadElement(1)
	require.Equal(t, list.Get("m_notes").GetItem(1), list.Get("m_current"))
	require.Equal(t, "second", list.Get("m_current", "m_text").Text())
}

func TestListElementsIncludesSubclassesAndOmitsDeletedElements(t *testing.T) {
	document := mustOpen(t,
		element{ID: 1, Data: newNote("")}, element{ID: 2, Data: storetest.NewObject("View")}, element{ID: 3, Data: newNote(""), IsDeleted: true})
	require.Equal(t, []store.ID{1}, document.ListElements("Element"))
}

func TestNewestPartitionWins(t *testing.T) {
	document := mustOpen(t, element{ID: 1, Data: newNote("new"), Partition: 10}, element{ID: 1, Data: newNote("old"), Partition: 9})
	require.Equal(t, "new", document.ReadElement(1).Get("m_text").Text())
}

func TestEmbeddedFamilyDoesNotReplaceProjectElements(t *testing.T) {
	document := mustOpen(t, element{ID: 1, Data: newNote("project")}, element{ID: 1, Data: newNote("family"), IsEmbedded: true})
	require.Equal(t, "project", document.ReadElement(1).Get("m_text").Text())
}

func TestRecordSpansSegmentsAndPages(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	expected := make([]rune, 100_000)
	for index := range expected {
		expected[index] = 1 + random.Int32N(0xD000)
	}
	document := mustOpen(t, element{ID: 1, Data: newNote(string(expected))})
	require.Equal(t, string(expected), document.ReadElement(1).Get("m_text").Text())
}

func TestReleaseBefore2012IsRefused(t *testing.T) {
	_, err := openFile(t, storetest.File{Release: 2011, Elements: []element{{ID: 1, Data: newNote("")}}})
	importertest.RequireFailure(t, failure.VersionNotSupported, err)
}
