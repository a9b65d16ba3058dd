package unionfind_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/unionfind"
)

func TestRootIsTheLowestElementOfItsSet(t *testing.T) {
	forest := unionfind.NewForest[int](6)
	forest.MergeSets(4, 5)
	forest.MergeSets(3, 1)
	forest.MergeSets(5, 3)

	var actualRoots []int
	for element := range forest {
		actualRoots = append(actualRoots, forest.FindRoot(element))
	}
	require.Equal(t, []int{0, 1, 2, 1, 1, 1}, actualRoots)
}
