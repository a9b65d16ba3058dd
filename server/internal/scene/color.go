package scene

import "math"

// Color is an sRGB colour with straight alpha, where 255 is opaque.
type Color struct{ R, G, B, A uint8 }

// DefaultColor is the colour of geometry for which the file gives none.
var DefaultColor = Color{R: 190, G: 195, B: 203, A: 255}

// NewColor converts sRGB channels and an opacity in the range 0 to 1.
func NewColor(red, green, blue, opacity float64) Color {
	return Color{R: quantizeChannel(red), G: quantizeChannel(green), B: quantizeChannel(blue), A: quantizeChannel(opacity)}
}

// NewColorFromLinear converts linear-light channels, as glTF stores them, and an opacity in the range 0 to 1.
func NewColorFromLinear(red, green, blue, opacity float64) Color {
	return NewColor(encodeSRGB(red), encodeSRGB(green), encodeSRGB(blue), opacity)
}

func quantizeChannel(value float64) uint8 {
	if math.IsNaN(value) {
		return 0
	}
	return uint8(math.Round(min(max(value, 0), 1) * 255))
}

func encodeSRGB(linear float64) float64 {
	if linear <= 0.0031308 {
		return linear * 12.92
	}
	return 1.055*math.Pow(linear, 1/2.4) - 0.055
}
