package ifc

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// maxUngroupedCount is the number of elements in a storey or other container above which they are grouped by class.
const maxUngroupedCount = 12

var (
	spatialTypes = []string{
		"IFCPROJECT", "IFCSITE", "IFCBUILDING", "IFCBUILDINGSTOREY", "IFCFACILITY", "IFCFACILITYPART", "IFCBRIDGE",
		"IFCBRIDGEPART", "IFCROAD", "IFCROADPART", "IFCRAILWAY", "IFCRAILWAYPART", "IFCMARINEFACILITY", "IFCMARINEPART",
	}
	classNamePattern = regexp.MustCompile(`^Ifc(.)(.*?)(?:StandardCase|ElementedCase)?$`)
	capitalPattern   = regexp.MustCompile(`[A-Z]`)
	pluralLabels     = map[string]string{
		"Building element proxy": "Other elements", "Element assembly": "Assemblies", "Furniture": "Furniture",
		"Reinforcing mesh": "Reinforcing meshes", "Discrete accessory": "Accessories", "Junction box": "Junction boxes",
		"Air terminal box": "Air terminal boxes",
	}
)

type treeBuilder struct {
	*model
	elements      map[part21.Entity]element
	properties    map[part21.Entity][]scene.Property
	children      map[part21.Entity][]part21.Entity
	labelsByClass map[string]string
}

// buildTree returns the project with its sites, buildings and storeys, and any elements outside it.
func (m *model) buildTree(elements map[part21.Entity]element, properties map[part21.Entity][]scene.Property) []*scene.Node {
	builder := treeBuilder{m, elements, properties, map[part21.Entity][]part21.Entity{}, map[string]string{}}
	for _, object := range m.objects {
		parent := m.parents[object]
		if m.isOwnAncestor(object) {
			parent = part21.Entity{}
		}
		builder.children[parent] = append(builder.children[parent], object)
	}
	return builder.buildChildren(part21.Entity{})
}

func (m *model) isOwnAncestor(object part21.Entity) bool {
	ancestor := m.parents[object]
	for depth := 0; ancestor.Exists() && ancestor != object && depth < maxChainLength; depth++ {
		ancestor = m.parents[ancestor]
	}
	return ancestor == object
}

func (b *treeBuilder) buildNode(object part21.Entity) *scene.Node {
	meshed := b.elements[object]
	node := &scene.Node{
		Name:       b.getName(object, b.getClassLabel(object)),
		Properties: append([]scene.Property{{Name: "IFC type", Value: cmp.Or(meshed.className, object.Type())}}, b.properties[object]...),
		Children:   b.buildChildren(object),
	}
	if len(meshed.placements) > 0 && isDrawn(object) {
		body := &scene.Node{
			Name: node.Name, Properties: node.Properties, Color: b.selectDefaultColor(object), Children: meshed.placements, SingleComponent: true,
		}
		node.Children = slices.Insert(node.Children, 0, body)
	}
	return node
}

func (b *treeBuilder) buildChildren(parent part21.Entity) []*scene.Node {
	children := b.children[parent]
	isGrouped := len(children) > maxUngroupedCount && (!parent.Exists() || slices.Contains(spatialTypes, parent.Type()))
	var nodes []*scene.Node
	nodesByLabel := map[string][]*scene.Node{}
	for _, child := range children {
		if label := b.getClassLabel(child); isGrouped && !slices.Contains(spatialTypes, child.Type()) {
			nodesByLabel[label] = append(nodesByLabel[label], b.buildNode(child))
		} else {
			nodes = append(nodes, b.buildNode(child))
		}
	}
	for _, label := range slices.Sorted(maps.Keys(nodesByLabel)) {
		nodes = append(nodes, &scene.Node{Name: cmp.Or(pluralLabels[label], label+"s"), Children: nodesByLabel[label]})
	}
	return nodes
}

// getClassLabel returns the class of object in plain words: "Stair flight" for IfcStairFlight.
func (b *treeBuilder) getClassLabel(object part21.Entity) string {
	className := b.elements[object].className
	if b.labelsByClass[className] == "" {
		b.labelsByClass[className] = "Element"
		if match := classNamePattern.FindStringSubmatch(className); match != nil {
			b.labelsByClass[className] = match[1] + strings.ToLower(capitalPattern.ReplaceAllString(match[2], " $0"))
		}
	}
	return b.labelsByClass[className]
}
