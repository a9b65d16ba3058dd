// Package thumbnail draws the preview picture of a package in software.
package thumbnail

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
)

// The size of a thumbnail in pixels. Its background is transparent, so it suits both themes of the app.
const (
	Width  = 720
	Height = 540
)

// Encode returns picture as a PNG file.
func Encode(picture image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&buffer, picture); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return buffer.Bytes(), nil
}
