package zlibframe

import (
	"testing"

	"github.com/stretchr/testify/require"

	fixture "cutaway/server/internal/importer/assembly/assemblytest"
)

func TestInflateJoinsFramesUpToTheTerminator(t *testing.T) {
	actual, err := Inflate(fixture.Encode(fixture.EncodeFrame([]byte("ab")), fixture.EncodeFrame([]byte("cd")), 0, "trailer"))
	require.NoError(t, err)
	require.Equal(t, "abcd", string(actual))
}

func TestInflateRefusesAFrameAboveItsDeclaredSize(t *testing.T) {
	_, err := Inflate(fixture.Encode(1, fixture.EncodeFrame([]byte("ab"))[4:]))
	require.ErrorContains(t, err, "exceeds")
}
