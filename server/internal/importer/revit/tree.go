package revit

import (
	"cmp"
	"maps"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// treeBuilder files the elements of a project under their level and category. A family is a flat list.
type treeBuilder struct {
	model     model
	levels    []level
	describer describer

	nodes []*scene.Node
	// branchesByLevel holds the nodes of each category name, for each level index.
	branchesByLevel map[int]map[string][]*scene.Node
	// lostCount counts the elements of which nothing could be drawn, and partialCount those that lack a part.
	lostCount, partialCount int
	// unsavedRebarCount counts reinforcement without stored faces, which does not count as lost geometry.
	unsavedRebarCount int
}

// addElement adds an element as one component. A stair gives one per run, landing and support, and a stair or railing
// that repeats on several storeys gives them for each storey.
func (b *treeBuilder) addElement(id store.ID, shapes shapeLibrary) {
	switch element := b.model.ReadElement(id); {
	case shapes.isDrawnByOwner[id]:
	case element.IsInstanceOf("StairsElement"):
		for _, part := range shapes.listPlacedShapes(id) {
			b.addComponent(part.id, b.model.ReadElement(part.id), part)
		}
	case element.IsInstanceOf("BaseRailing", "ContinuousRail"):
		for _, repeat := range shapes.listPlacedShapes(id) {
			b.addComponent(id, element, repeat)
		}
	default:
		b.addComponent(id, element, shapes.getShape(id, 0))
	}
}

func (b *treeBuilder) addComponent(id store.ID, element store.Value, elementShape shape) {
	if len(elementShape.nodes) == 0 {
		if elementShape.isIncomplete {
			b.lostCount++
		} else if element.IsInstanceOf("Rebar", "RebarInSystem", "FabricSheet") {
			b.unsavedRebarCount++
		}
		return
	}
	if elementShape.isIncomplete {
		b.partialCount++
	}
	elementCategory := elementShape.style.category
	node := &scene.Node{Children: elementShape.nodes, SingleComponent: true, Color: cmp.Or(elementShape.style.color, elementCategory.color)}
	node.Name, node.Properties = b.describer.describeElement(id, element, elementCategory.name)
	b.nodes = append(b.nodes, node)

	levelIndex, categoryName := findLevelIndex(b.levels, element, elementShape.bounds.Min.Z), cmp.Or(elementCategory.name, otherCategoryName)
	if b.branchesByLevel[levelIndex] == nil {
		b.branchesByLevel[levelIndex] = map[string][]*scene.Node{}
	}
	b.branchesByLevel[levelIndex][categoryName] = append(b.branchesByLevel[levelIndex][categoryName], node)
}

func (b *treeBuilder) buildRoots() []*scene.Node {
	if len(b.levels) == 0 {
		return b.nodes
	}
	var roots []*scene.Node
	for index, current := range b.levels {
		root, branches := &scene.Node{Name: current.Name}, b.branchesByLevel[index]
		for _, categoryName := range slices.Sorted(maps.Keys(branches)) {
			root.Children = append(root.Children, &scene.Node{Name: categoryName, Children: branches[categoryName]})
		}
		roots = append(roots, root)
	}
	return roots
}

// reportLosses adds warnings for what was left out, or fails if that is most of the model.
func (b *treeBuilder) reportLosses(faces faceTally, warnings *warning.List) error {
	if b.lostCount > len(b.nodes) || faces.skippedCount > faces.drawnCount {
		return failure.New(failure.GeometryNotSupported, "triangulated %d of %d elements and %d of %d faces",
			len(b.nodes), len(b.nodes)+b.lostCount, faces.drawnCount, faces.drawnCount+faces.skippedCount)
	}
	if b.lostCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s that could not be drawn.", warning.FormatCount(b.lostCount, "element", "elements"))
	}
	if b.partialCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s of %s.",
			warning.FormatCount(faces.skippedCount, "face", "faces"), warning.FormatCount(b.partialCount+b.lostCount, "element", "elements"))
	}
	if b.unsavedRebarCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s that the file stores without a solid shape.",
			warning.FormatCount(b.unsavedRebarCount, "rebar set", "rebar sets"))
	}
	return nil
}
