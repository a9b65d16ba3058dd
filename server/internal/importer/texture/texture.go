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

// Apply colours a valid primitive with the image multiplied by tint. Given a coordinate per vertex, each vertex takes
// the mean colour under its triangles. Otherwise the primitive takes the mean colour of the image.
func (t *Texture) Apply(primitive *scene.Primitive, coordinates []Coordinate, tint scene.Color) {
	primitive.Color = new(t.MeanColor(tint))
	if len(coordinates) == len(primitive.Positions) {
		primitive.VertexColors = t.calculateVertexColors(primitive.Indices, coordinates, tint)
	}
}

func (t *Texture) calculateVertexColors(indices []uint32, coordinates []Coordinate, tint scene.Color) []scene.Color {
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
		sum = sum.Add(convertPixel(t.getPixel(Coordinate{
			U: (a.U*weights[0] + b.U*weights[1] + c.U*weights[2]) / 6,
			V: (a.V*weights[0] + b.V*weights[1] + c.V*weights[2]) / 6,
		})))
	}
	return sum.Scale(1 / float64(len(sampleWeights)))
}

// SampleColor returns the opaque colour at a coordinate.
func (t *Texture) SampleColor(coordinate Coordinate) scene.Color {
	pixel := t.getPixel(coordinate)
	return scene.Color{R: pixel.R, G: pixel.G, B: pixel.B, A: 255}
}

func (t *Texture) getPixel(coordinate Coordinate) color.NRGBA {
	return t.pixels.NRGBAAt(wrapCoordinate(coordinate.U, t.pixels.Rect.Dx()), wrapCoordinate(coordinate.V, t.pixels.Rect.Dy()))
}

// wrapCoordinate returns a pixel index. The coordinate 1 is the far edge of the image, not the start of its repeat.
func wrapCoordinate(value float64, pixelCount int) int {
	if value != 1 {
		value -= math.Floor(value)
	}
	return min(int(value*float64(pixelCount)), pixelCount-1)
}

func convertPixel(pixel color.NRGBA) geom.Vec3 {
	return geom.NewVec3(int(pixel.R), int(pixel.G), int(pixel.B)).Scale(1.0 / 255)
}

func applyTint(channels geom.Vec3, tint scene.Color) scene.Color {
	channels = channels.Scale(1.0 / 255)
	return scene.NewColor(channels.X*float64(tint.R), channels.Y*float64(tint.G), channels.Z*float64(tint.B), float64(tint.A)/255)
}
