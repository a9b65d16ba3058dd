package importertest

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/scene/optimize"
)

// FindComponent returns the first component of model with the given name.
func FindComponent(t testing.TB, model *optimize.Model, name string) optimize.Component {
	t.Helper()
	index := slices.IndexFunc(model.Components, func(component optimize.Component) bool { return component.Name == name })
	require.GreaterOrEqual(t, index, 0, "no component %q in %q", name, FormatTree(model))
	return model.Components[index]
}

// ListHexColors returns the sorted, distinct RRGGBBAA colours of the leaves with the given names, or of all leaves.
func ListHexColors(model *optimize.Model, names ...string) []string {
	var colors []string
	for _, instance := range model.Instances {
		if len(names) > 0 && !slices.Contains(names, model.Components[instance.ComponentIndex].Name) {
			continue
		}
		for _, color := range instance.Geometry.Colors {
			colors = append(colors, fmt.Sprintf("%02X%02X%02X%02X", color.R, color.G, color.B, color.A))
		}
	}
	slices.Sort(colors)
	return slices.Compact(colors)
}
