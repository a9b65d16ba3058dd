package u3d

import (
	"cutaway/server/internal/binread"
	"cutaway/server/internal/scene"
)

const useVertexColorFlag = 0x4

type shader struct {
	materialName string
	// textureName is that of the first texture layer, or "".
	textureName         string
	ignoresVertexColors bool
}

// readShadingModifier returns the first shader of the list for each shading index.
func readShadingModifier(input *binread.Reader) []string {
	input.Skip(4 + 4) // Index in the modifier chain, and the kinds of geometry that it applies to.
	return binread.ReadSlice(input, input.ReadCount(4), 4, func(*binread.Reader) string {
		return append(binread.ReadSlice(input, input.ReadCount(2), 2, readString), "")[0]
	})
}

func readShader(input *binread.Reader) shader {
	result := shader{ignoresVertexColors: input.ReadUint32()&useVertexColorFlag == 0}
	input.Skip(4 * 4) // Alpha test reference and function, blend function and render passes.
	textureLayerMask := input.ReadUint32()
	input.Skip(4) // Mask of the layers with alpha.
	result.materialName = readString(input)
	if textureLayerMask != 0 {
		result.textureName = readString(input)
	}
	return result
}

// readMaterial adds the emissive to the diffuse colour, because unlit models have only the former.
func readMaterial(input *binread.Reader) scene.Color {
	input.Skip(4 + 12) // Flags and ambient colour.
	diffuse := input.ReadVec3Float32()
	input.Skip(12) // Specular colour.
	color := diffuse.Add(input.ReadVec3Float32())
	input.Skip(4) // Reflectivity.
	return scene.NewColor(color.X, color.Y, color.Z, float64(input.ReadFloat32()))
}
