package jt

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

func TestDecodeNormalsReachesTheCornersOfASextant(t *testing.T) {
	sextants, octants, azimuths, elevations := []int32{0, 0, 4}, []int32{7, 3, 0}, []int32{256, 0, 256}, []int32{0, 256, 0}
	expected := []geom.Vec3{{X: 1}, geom.Vec3{X: -1, Y: 1, Z: 1}.Scale(1 / math.Sqrt(3)), {Y: -1}}
	for index, actual := range decodeNormals([][]int32{sextants, octants, azimuths, elevations}, 8) {
		require.InDelta(t, 0, actual.Sub(expected[index]).Length(), 1e-6, "normal %d is %v", index, actual)
	}
}

func TestDecodeColorConvertsHSV(t *testing.T) {
	hue, fraction := quantizer{maximum: 6, bitCount: 2}, quantizer{maximum: 1, bitCount: 1}
	actual := colorQuantizer{isHSV: true, channels: []quantizer{hue, fraction, fraction}}.decodeColor([]int32{1, 1, 1})
	require.Equal(t, scene.Color{G: 255, A: 255}, actual)
}
