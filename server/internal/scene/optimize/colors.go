package optimize

import (
	"slices"

	"cutaway/server/internal/scene"
)

// minAlpha keeps fully transparent materials faintly visible, since they can still be selected and cut.
const minAlpha = 40

// inheritedColor marks a vertex that takes the colour of its node. No real colour equals it, because of minAlpha.
var inheritedColor = scene.Color{}

func clampAlpha(color scene.Color) scene.Color {
	color.A = max(color.A, minAlpha)
	return color
}

func readVertexColor(primitive *scene.Primitive, vertex uint32) scene.Color {
	switch {
	case len(primitive.VertexColors) > 0:
		return clampAlpha(primitive.VertexColors[vertex])
	case primitive.Color != nil:
		return clampAlpha(*primitive.Color)
	default:
		return inheritedColor
	}
}

// nodeColor is the colour that applies at a position in the tree.
type nodeColor struct {
	color     scene.Color
	overrides bool
}

// resolveChildColor returns the colour that applies below node. The outermost override wins.
func (c nodeColor) resolveChildColor(node *scene.Node) nodeColor {
	if c.overrides || node.Color == nil {
		return c
	}
	return nodeColor{color: clampAlpha(*node.Color), overrides: node.OverridesColor}
}

type coloredGeometryKey struct {
	geometry *Geometry
	color    nodeColor
}

// coloredGeometryCache shares one geometry between the occurrences of a shape that have the same colour.
type coloredGeometryCache map[coloredGeometryKey]*Geometry

func (cache coloredGeometryCache) applyColor(geometry *Geometry, color nodeColor) *Geometry {
	key := coloredGeometryKey{geometry, color}
	if colored, found := cache[key]; found {
		return colored
	}
	colored := geometry
	if color.overrides || slices.Contains(geometry.Colors, inheritedColor) {
		colored = new(*geometry)
		colored.Colors = slices.Clone(geometry.Colors)
		for index, vertexColor := range colored.Colors {
			if color.overrides || vertexColor == inheritedColor {
				colored.Colors[index] = color.color
			}
		}
	}
	cache[key] = colored
	return colored
}
