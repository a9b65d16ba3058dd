package credit

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCostIsOneCreditPerStartedFiftyMegabytes(t *testing.T) {
	const megabyte = 1_048_576
	for sizeBytes, expected := range map[int64]int{0: 1, 1: 1, 50 * megabyte: 1, 50*megabyte + 1: 2, 120 * megabyte: 3, 500 * megabyte: 10} {
		assert.Equal(t, expected, CalculateCost(sizeBytes), "%d bytes", sizeBytes)
	}
}
