package partinfo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/importer/partinfo"
	"cutaway/server/internal/scene"
)

func TestKnownAttributesAreRenamedAndOthersDropped(t *testing.T) {
	actual := partinfo.SelectProperties([]scene.Property{
		{Name: "NX_Material", Value: "Steel"}, {Name: "Chordal", Value: "0.01"}, {Name: "PART NO", Value: " 827-904 "},
	})

	assert.Equal(t, []scene.Property{{Name: "Part number", Value: "827-904"}, {Name: "Material", Value: "Steel"}}, actual)
}

func TestEmptyAttributeGivesWayToAnotherSpelling(t *testing.T) {
	actual := partinfo.SelectProperties([]scene.Property{{Name: "Description::"}, {Name: "Title::", Value: "Base"}})

	assert.Equal(t, []scene.Property{{Name: "Description", Value: "Base"}}, actual)
}
