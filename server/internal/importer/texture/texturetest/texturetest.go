// Package texturetest makes texture images for tests.
package texturetest

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"
)

// BuildRedBluePNG returns an image with a red left half and a blue right half. Its mean colour is 800080.
func BuildRedBluePNG(t testing.TB) []byte {
	t.Helper()
	var buffer bytes.Buffer
	pixels := &image.NRGBA{Pix: []byte{255, 0, 0, 255, 0, 0, 255, 255}, Stride: 8, Rect: image.Rect(0, 0, 2, 1)}
	require.NoError(t, png.Encode(&buffer, pixels))
	return buffer.Bytes()
}
