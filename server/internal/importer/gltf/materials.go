package gltf

import (
	"cmp"
	"fmt"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/scene"
)

// glassOpacity is the opacity that stands for full transmission.
const glassOpacity = 0.3

var white = [4]float64{1, 1, 1, 1}

// applyMaterial sets the colours of target from the material, vertex colours and base colour texture of definition.
func (b *builder) applyMaterial(target *scene.Primitive, definition primitive) error {
	var surface material
	if definition.Material != nil {
		var err error
		if surface, err = getElement(b.Materials, *definition.Material, "materials"); err != nil {
			return err
		}
	}
	factor := surface.calculateFactor()
	if b.options.LegacyMaterials && factor[3] == 0 {
		factor[3] = 1
	}
	if definition.Material != nil {
		target.Color = new(b.convertColor(factor))
	}
	reference := cmp.Or(surface.PBRMetallicRoughness.BaseColorTexture, surface.Extensions.SpecularGlossiness.DiffuseTexture)
	if image := b.loadTexture(reference); image != nil {
		if b.options.LegacyMaterials {
			copy(factor[:3], white[:])
		}
		coordinates, err := b.readTextureCoordinates(definition, reference)
		image.Apply(target, coordinates, b.convertColor(factor))
		return err
	}

	colors, err := b.openAttribute(definition.Attributes, "COLOR_0", 3)
	if err != nil {
		return err
	}
	if b.options.LegacyMaterials {
		copy(factor[:3], white[:])
	}
	target.VertexColors = mapElements(colors, func(index int) scene.Color {
		channels := white
		copyElement(channels[:], colors, index)
		if surface.AlphaMode != "BLEND" {
			channels[3] = 1
		}
		for channelIndex := range channels {
			channels[channelIndex] *= factor[channelIndex]
		}
		return b.convertColor(channels)
	})
	return target.Validate()
}

// calculateFactor returns the base colour, with the opacity that the alpha mode and transmission give.
func (m *material) calculateFactor() [4]float64 {
	factor := *cmp.Or(m.PBRMetallicRoughness.BaseColorFactor, m.Extensions.SpecularGlossiness.DiffuseFactor, &white)
	if m.AlphaMode != "BLEND" {
		factor[3] = 1
	}
	factor[3] *= 1 - (1-glassOpacity)*m.Extensions.Transmission.TransmissionFactor
	return factor
}

func (b *builder) convertColor(channels [4]float64) scene.Color {
	if b.options.LegacyMaterials {
		return scene.NewColor(channels[0], channels[1], channels[2], channels[3])
	}
	return scene.NewColorFromLinear(channels[0], channels[1], channels[2], channels[3])
}

func (b *builder) readTextureCoordinates(definition primitive, reference *textureReference) ([]texture.Coordinate, error) {
	coordinates, err := b.openAttribute(definition.Attributes, fmt.Sprintf("TEXCOORD_%d", reference.TexCoord), 2)
	offset, scale := reference.Extensions.Transform.Offset, cmp.Or(reference.Extensions.Transform.Scale, &[2]float64{1, 1})
	return mapElements(coordinates, func(index int) texture.Coordinate {
		return texture.Coordinate{
			U: offset[0] + scale[0]*coordinates.getComponent(index, 0),
			V: offset[1] + scale[1]*coordinates.getComponent(index, 1),
		}
	}), err
}

// loadTexture returns the image of reference, or nil if there is none that can be read.
func (b *builder) loadTexture(reference *textureReference) *texture.Texture {
	if reference == nil {
		return nil
	}
	definition, err := getElement(b.Textures, reference.Index, "textures")
	imageIndex := cmp.Or(definition.Source, definition.Extensions.WebP.Source)
	if err != nil || imageIndex == nil {
		return b.textureLoader.LoadBytes(nil)
	}
	if _, loaded := b.loadedImages[*imageIndex]; !loaded {
		b.loadedImages[*imageIndex] = b.loadImage(*imageIndex)
	}
	return b.loadedImages[*imageIndex]
}

// loadImage ignores errors, which leave no image data: the loader reports that as a warning.
func (b *builder) loadImage(index int) *texture.Texture {
	image, _ := getElement(b.Images, index, "images")
	var data []byte
	switch {
	case image.BufferView != nil:
		data, _, _ = b.readBufferView(*image.BufferView)
	case isDataURI(image.URI):
		data, _ = loadURI(b.source, image.URI)
	case image.URI != "":
		return b.textureLoader.LoadFile(b.source.File, importer.UnescapeURI(image.URI))
	}
	return b.textureLoader.LoadBytes(data)
}
