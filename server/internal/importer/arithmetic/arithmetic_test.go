package arithmetic_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/importer/arithmetic"
	"cutaway/server/internal/importer/arithmetic/arithmetictest"
)

func TestDecoderFindsTheRangeOfEveryEncodedSymbol(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	symbols := make([]arithmetictest.Symbol, 2000)
	for index := range symbols {
		totalCount := 1 + random.IntN(0x3FFF)
		countBefore := random.IntN(totalCount)
		symbols[index] = arithmetictest.Symbol{CountBefore: countBefore, Count: 1 + random.IntN(totalCount-countBefore), TotalCount: totalCount}
	}
	bits := arithmetictest.Encode(symbols)
	decoder := arithmetic.NewDecoder(func() (bit int) {
		bit, bits = bits[0], bits[1:]
		return bit
	})

	for _, expected := range symbols {
		actual := decoder.PeekCount(expected.TotalCount)
		require.GreaterOrEqual(t, actual, expected.CountBefore)
		require.Less(t, actual, expected.CountBefore+expected.Count)
		decoder.RemoveSymbol(expected.CountBefore, expected.Count, expected.TotalCount)
	}
}
