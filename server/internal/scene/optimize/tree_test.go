package optimize_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
)

var (
	red  = scene.Color{R: 255, A: 255}
	blue = scene.Color{B: 255, A: 255}
)

func newPart(name string) *scene.Node { return &scene.Node{Name: name, Mesh: newCube()} }

func newGroup(name string, children ...*scene.Node) *scene.Node {
	return &scene.Node{Name: name, Children: children}
}

func TestModelTree(t *testing.T) {
	bolt := newPart("Bolt")
	for name, testCase := range map[string]struct {
		root     *scene.Node
		expected []string
	}{
		"each occurrence of a shared node is a component": {
			newGroup("Top", newGroup("Left", bolt), newGroup("Right", bolt)),
			[]string{"Top", "  Left", "    Bolt", "  Right", "    Bolt"},
		},
		"an unnamed group is merged into its parent": {
			newGroup("Top", newGroup("", newPart("A"), newPart("B"))), []string{"Top", "  A", "  B"},
		},
		"an only child with its parent's name is merged": {newGroup("Bolt", bolt), []string{"Bolt"}},
		"a group without geometry is dropped":            {newGroup("Top", newGroup("Empty"), bolt), []string{"Top", "  Bolt"}},
		"a hidden node is dropped": {
			newGroup("Top", &scene.Node{Name: "Cover", Mesh: newCube(), Hidden: true}, bolt), []string{"Top", "  Bolt"},
		},
		"the mesh of an assembly becomes a leaf": {
			&scene.Node{Name: "Arm", Mesh: newCube(), Children: []*scene.Node{bolt}}, []string{"Arm", "  Arm", "  Bolt"},
		},
		"a single component has no children": {
			&scene.Node{Name: "Door", SingleComponent: true, Children: []*scene.Node{bolt, bolt}}, []string{"Door"},
		},
		"the only unnamed part takes the model's name": {newPart(""), []string{"Model"}},
		"several unnamed parts are numbered":           {newGroup("", newPart(""), newPart("")), []string{"Part 1", "Part 2"}},
		"a name becomes one composed line":             {newPart(" Cafe\u0301\r\ntable\x00"), []string{"Café table"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, importertest.FormatTree(optimizeNodes(t, testCase.root)))
		})
	}
}

func TestAssemblyBoundsEncloseItsParts(t *testing.T) {
	moved := &scene.Node{Name: "B", Mesh: newCube(), Transform: new(geom.NewTranslation(geom.Vec3{Y: 20}))}

	model := optimizeNodes(t, newGroup("Top", newPart("A"), moved))

	assert.Equal(t, geom.Box{Max: geom.NewVec3(10, 30, 10)}, model.Components[0].Bounds)
}

func TestPartInheritsTheColourOfItsAssembly(t *testing.T) {
	model := optimizeNodes(t, &scene.Node{Color: &blue, Children: []*scene.Node{newPart("A")}})

	assert.Equal(t, []scene.Color{blue}, slices.Compact(model.Instances[0].Geometry.Colors))
}

func TestFaceColourOverridesBodyColour(t *testing.T) {
	mesh := newCube()
	mesh.Primitives[0].Color = &red

	model := optimizeNodes(t, &scene.Node{Color: &blue, Mesh: mesh})

	assert.Equal(t, []scene.Color{red, blue}, slices.Compact(model.Instances[0].Geometry.Colors))
}

func TestColourOverrideReplacesFaceColours(t *testing.T) {
	mesh := newCube()
	mesh.Primitives[0].Color = &red

	model := optimizeNodes(t, &scene.Node{Color: &blue, OverridesColor: true, Mesh: mesh})

	assert.Equal(t, []scene.Color{blue}, slices.Compact(model.Instances[0].Geometry.Colors))
}

func TestCyclicGraphIsCorrupt(t *testing.T) {
	node := newPart("Loop")
	node.Children = []*scene.Node{node}

	requireRefusal(t, failure.FileCorrupt, node)
}

func TestExponentialGraphIsRefusedBeforeExpansion(t *testing.T) {
	node := newPart("Leaf")
	for range 60 {
		node = newGroup("Pair", node, node)
	}

	requireRefusal(t, failure.ModelTooLarge, node)
}
