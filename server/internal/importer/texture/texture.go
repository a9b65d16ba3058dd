// Package texture approximates image textures by colours, since packages hold no images.
package texture

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	_ "image/gif"  // Registers the decoder.
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
	"math"
	"os"

	_ "golang.org/x/image/bmp"  // Registers the decoder.
	_ "golang.org/x/image/tiff" // Registers the decoder.
	_ "golang.org/x/image/webp" // Registers the decoder.

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const (
	maxPixelCount = 8192 * 8192
	// maxSampleSide is the greatest width and height at which a decoded image is kept.
	maxSampleSide = 256
	// maxSampledArea is the fraction of the image above which a triangle takes the image's mean colour.
	maxSampledArea = 1.0 / 32
)

// Coordinate is a position in an image, from (0, 0) at the top left to (1, 1). The image repeats outside that range.
type Coordinate struct{ U, V float64 }

// Texture is a decoded image at reduced resolution.
type Texture struct {
	pixels *image.NRGBA
	// mean holds the sRGB channels, from 0 to 1.
	mean geom.Vec3
}

// Loader reads the textures of one imported file and records the warnings about them.
type Loader struct {
	upload         *importer.Upload
	warnings       *warning.List
	texturesByFile map[importer.File]*Texture
}

// NewLoader returns a Loader that finds images in upload.
func NewLoader(upload *importer.Upload, warnings *warning.List) *Loader {
	return &Loader{upload: upload, warnings: warnings, texturesByFile: map[importer.File]*Texture{}}
}

// LoadFile returns the image that reference names in referrer, or nil if it is missing or unreadable.
func (l *Loader) LoadFile(referrer importer.File, reference string) *Texture {
	file, found := l.upload.Resolve(referrer, reference)
	if !found {
		return nil
	}
	if _, loaded := l.texturesByFile[file]; !loaded {
		data, _ := os.ReadFile(file.Path) // LoadBytes reports the empty result as unreadable.
		l.texturesByFile[file] = l.LoadBytes(data)
	}
	return l.texturesByFile[file]
}

// LoadBytes returns an embedded image, or nil if it is unreadable.
func (l *Loader) LoadBytes(data []byte) *Texture {
	texture, err := decodeTexture(data)
	if err != nil {
		l.warnings.Add(warning.TextureApproximated, "A texture image could not be read, so its surfaces have a plain colour.")
		return nil
	}
	l.warnings.Add(warning.TextureApproximated, "Textures are shown as their colours, without fine detail.")
	return texture
}

func decodeTexture(data []byte) (*Texture, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	if config.Width <= 0 || config.Height <= 0 || config.Width > maxPixelCount/config.Height {
		return nil, fmt.Errorf("image size %d x %d is outside 1 to %d pixels", config.Width, config.Height, maxPixelCount)
	}
	decoded, _, err := image.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	width, height := min(config.Width, maxSampleSide), min(config.Height, maxSampleSide)
	pixels := image.NewNRGBA(image.Rect(0, 0, width, height))
	var sum geom.Vec3
	totalWeight := 0.0
	for y := range height {
		for x := range width {
			pixels.Set(x, y, decoded.At(x*config.Width/width, y*config.Height/height))
			pixel := pixels.NRGBAAt(x, y)
			sum = sum.Add(convertPixel(pixel).Scale(float64(pixel.A)))
			totalWeight += float64(pixel.A)
		}
	}
	return &Texture{pixels: pixels, mean: sum.Scale(1 / max(totalWeight, 1))}, nil
}

// MeanColor returns the mean colour of the image multiplied by tint.
func (t *Texture) MeanColor(tint scene.Color) scene.Color { return applyTint(t.mean, tint) }

// CalculateVertexColors gives each vertex the mean colour of the image under its triangles, multiplied by tint.
// The indices of the triangles must be in range of coordinates.
func (t *Texture) CalculateVertexColors(indices []uint32, coordinates []Coordinate, tint scene.Color) []scene.Color {
	sums := make([]geom.Vec3, len(coordinates))
	triangleCounts := make([]float64, len(coordinates))
	for offset := 0; offset+3 <= len(indices); offset += 3 {
		triangle := indices[offset : offset+3]
		sample := t.sampleTriangle(coordinates[triangle[0]], coordinates[triangle[1]], coordinates[triangle[2]])
		for _, index := range triangle {
			sums[index] = sums[index].Add(sample)
			triangleCounts[index]++
		}
	}
	colors := make([]scene.Color, len(coordinates))
	for index, sum := range sums {
		colors[index] = applyTint(sum.Scale(1/max(triangleCounts[index], 1)), tint)
	}
	return colors
}

var sampleWeights = [][3]float64{{2, 2, 2}, {4, 1, 1}, {1, 4, 1}, {1, 1, 4}}

func (t *Texture) sampleTriangle(a, b, c Coordinate) geom.Vec3 {
	if math.Abs((b.U-a.U)*(c.V-a.V)-(b.V-a.V)*(c.U-a.U))/2 > maxSampledArea {
		return t.mean
	}
	var sum geom.Vec3
	for _, weights := range sampleWeights {
		u := (a.U*weights[0] + b.U*weights[1] + c.U*weights[2]) / 6
		v := (a.V*weights[0] + b.V*weights[1] + c.V*weights[2]) / 6
		x := int((u - math.Floor(u)) * float64(t.pixels.Rect.Dx()))
		y := int((v - math.Floor(v)) * float64(t.pixels.Rect.Dy()))
		sum = sum.Add(convertPixel(t.pixels.NRGBAAt(x, y)))
	}
	return sum.Scale(1 / float64(len(sampleWeights)))
}

func convertPixel(pixel color.NRGBA) geom.Vec3 {
	return geom.NewVec3(int(pixel.R), int(pixel.G), int(pixel.B)).Scale(1.0 / 255)
}

func applyTint(channels geom.Vec3, tint scene.Color) scene.Color {
	channels = channels.Scale(1.0 / 255)
	return scene.NewColor(channels.X*float64(tint.R), channels.Y*float64(tint.G), channels.Z*float64(tint.B), float64(tint.A)/255)
}
