package thumbnail

import (
	"image"
	"image/color"
	"math"

	"cutaway/server/internal/geom"
)

const (
	samplesPerAxis = 2
	sampleWidth    = Width * samplesPerAxis
	sampleHeight   = Height * samplesPerAxis

	// edgeDepthBias lifts an edge above its own faces, in samples.
	edgeDepthBias = 2.5
	// silhouetteDepthStep is the jump in depth between adjacent samples that is outlined.
	silhouetteDepthStep = 24
	silhouetteOpacity   = 0.55
)

var edgeColor = sampleColor{red: 0.07, green: 0.08, blue: 0.1, alpha: 1}

// sampleColor is sRGB with premultiplied alpha, in the range 0 to 1.
type sampleColor struct{ red, green, blue, alpha float32 }

func (c sampleColor) scale(factor float32) sampleColor {
	return sampleColor{c.red * factor, c.green * factor, c.blue * factor, c.alpha * factor}
}

func (c sampleColor) add(other sampleColor) sampleColor {
	return sampleColor{c.red + other.red, c.green + other.green, c.blue + other.blue, c.alpha + other.alpha}
}

func (c sampleColor) blendOver(background sampleColor) sampleColor {
	return c.add(background.scale(1 - c.alpha))
}

type vertex struct {
	position geom.Vec3
	color    sampleColor
}

type sample struct {
	color       sampleColor
	depth       float32
	edgeOpacity float32
}

// framebuffer is a supersampled colour and depth buffer, in row-major order.
type framebuffer struct{ samples []sample }

func newFramebuffer() *framebuffer {
	samples := make([]sample, sampleWidth*sampleHeight)
	for index := range samples {
		samples[index].depth = math.MaxFloat32
	}
	return &framebuffer{samples: samples}
}

// drawTriangle fills the samples, at integer coordinates, that the triangle covers and that pass the depth test.
// An opaque triangle replaces colour and depth. Any other is blended.
func (f *framebuffer) drawTriangle(a, b, c *vertex, opaque bool) {
	ab, ac := b.position.Sub(a.position), c.position.Sub(a.position)
	doubleArea := ab.X*ac.Y - ab.Y*ac.X
	if math.Abs(doubleArea) < 1e-9 {
		return
	}
	// The barycentric weights of b and c are linear in x along each row.
	bSlope, cSlope := ac.Y/doubleArea, -ab.Y/doubleArea
	firstRow := max(int(math.Ceil(min(a.position.Y, b.position.Y, c.position.Y))), 0)
	lastRow := min(int(max(a.position.Y, b.position.Y, c.position.Y)), sampleHeight-1)
	for row := firstRow; row <= lastRow; row++ {
		offsetY := float64(row) - a.position.Y
		bStart := -offsetY*ac.X/doubleArea - a.position.X*bSlope
		cStart := offsetY*ab.X/doubleArea - a.position.X*cSlope
		covered := span{0, sampleWidth - 1}.clip(bStart, bSlope).clip(cStart, cSlope).clip(1-bStart-cStart, -bSlope-cSlope)
		for column := math.Ceil(covered.first); column <= covered.last; column++ {
			bWeight, cWeight := bStart+column*bSlope, cStart+column*cSlope
			depth := float32(a.position.Z + bWeight*ab.Z + cWeight*ac.Z)
			target := &f.samples[row*sampleWidth+int(column)]
			if depth >= target.depth {
				continue
			}
			shaded := a.color.scale(float32(1 - bWeight - cWeight)).
				add(b.color.scale(float32(bWeight))).add(c.color.scale(float32(cWeight)))
			if opaque {
				target.color, target.depth = shaded, depth
			} else {
				target.color = shaded.blendOver(target.color)
			}
		}
	}
}

// span is a range of x within a row. It is empty when first exceeds last.
type span struct{ first, last float64 }

// clip returns the part of the span where start + slope*x is not negative.
func (s span) clip(start, slope float64) span {
	const tolerance = 1e-7 // Leaves no gap between triangles that share a side.
	switch {
	case slope > 0:
		s.first = max(s.first, -start/slope-tolerance)
	case slope < 0:
		s.last = min(s.last, -start/slope+tolerance)
	case start < -tolerance:
		s.last = -1
	}
	return s
}

// drawEdge marks the visible samples of a line two samples wide.
func (f *framebuffer) drawEdge(start, end geom.Vec3, opacity float32) {
	stepCount := int(max(math.Abs(end.X-start.X), math.Abs(end.Y-start.Y))) + 1
	for step := range stepCount + 1 {
		point := start.Lerp(end, float64(step)/float64(stepCount))
		column, row := int(point.X), int(point.Y)
		if column < 0 || row < 0 || column >= sampleWidth-1 || row >= sampleHeight-1 {
			continue
		}
		for _, offset := range [...]int{0, 1, sampleWidth, sampleWidth + 1} {
			if target := &f.samples[row*sampleWidth+column+offset]; float32(point.Z-edgeDepthBias) < target.depth {
				target.edgeOpacity = max(target.edgeOpacity, opacity)
			}
		}
	}
}

// drawSilhouettes outlines curved surfaces, which have no feature edge where they turn away from the camera.
func (f *framebuffer) drawSilhouettes() {
	for index := sampleWidth; index < len(f.samples)-sampleWidth; index++ {
		threshold := f.samples[index].depth + silhouetteDepthStep
		if f.samples[index-1].depth > threshold || f.samples[index+1].depth > threshold ||
			f.samples[index-sampleWidth].depth > threshold || f.samples[index+sampleWidth].depth > threshold {
			f.samples[index].edgeOpacity = silhouetteOpacity
		}
	}
}

// resolveSamples averages the samples of each pixel.
func (f *framebuffer) resolveSamples() image.Image {
	picture := image.NewRGBA(image.Rect(0, 0, Width, Height))
	for y := range Height {
		for x := range Width {
			var sum sampleColor
			for row := y * samplesPerAxis; row < (y+1)*samplesPerAxis; row++ {
				for _, source := range f.samples[row*sampleWidth+x*samplesPerAxis:][:samplesPerAxis] {
					sum = sum.add(edgeColor.scale(source.edgeOpacity).blendOver(source.color))
				}
			}
			mean := sum.scale(255.0 / (samplesPerAxis * samplesPerAxis)).add(sampleColor{0.5, 0.5, 0.5, 0.5})
			picture.SetRGBA(x, y, color.RGBA{R: uint8(mean.red), G: uint8(mean.green), B: uint8(mean.blue), A: uint8(mean.alpha)})
		}
	}
	return picture
}
