package creo

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"
)

// compress is Unix compress with codes of up to 11 bits. It clears the dictionary whenever that is full.
func compress(data []byte) []byte {
	const widthLimit = 11
	output := append([]byte(compressSignature), blockModeFlag|widthLimit)
	dictionary, width, codeCount := map[[2]int]int{}, minCodeWidth, 0
	writeCode := func(code int) {
		if codeCount%8 == 0 {
			output = append(output, make([]byte, width)...)
		}
		for bit := range width {
			bitOffset := codeCount%8*width + bit
			output[len(output)-width+bitOffset/8] |= byte(code>>bit&1) << (bitOffset % 8)
		}
		codeCount++
	}
	prefix := int(data[0])
	for _, next := range data[1:] {
		key := [2]int{prefix, int(next)}
		if code, found := dictionary[key]; found {
			prefix = code
			continue
		}
		writeCode(prefix)
		prefix, dictionary[key] = int(next), clearCode+1+len(dictionary)
		switch dictionary[key] {
		case 1 << widthLimit:
			writeCode(clearCode)
			dictionary, width, codeCount = map[[2]int]int{}, minCodeWidth, 0
		case 1 << width:
			width, codeCount = width+1, 0
		}
	}
	writeCode(prefix)
	return output
}

func TestUncompressRestoresRandomData(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for _, alphabetSize := range []int{1, 2, 16, 256} {
		expected := make([]byte, 30000)
		for index := range expected {
			expected[index] = byte(random.IntN(alphabetSize))
		}
		actual, err := uncompress(compress(expected), len(expected))
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	}
}

func TestUncompressRejectsTooLittleData(t *testing.T) {
	_, err := uncompress(compress([]byte("abab")), 100)
	require.ErrorContains(t, err, "expected 100")
}

func FuzzUncompress(f *testing.F) {
	f.Add(compress([]byte("abababab")), uint16(8))
	f.Fuzz(func(t *testing.T, data []byte, expectedSize uint16) {
		if output, err := uncompress(data, int(expectedSize)); err == nil {
			require.Len(t, output, int(expectedSize))
		}
	})
}
