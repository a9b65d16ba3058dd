package ifc

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// maxMaterialDepth is the longest path to a material: usage, set, layer, material.
const maxMaterialDepth = 4

var (
	logicalLabels = map[string]string{"T": "Yes", "F": "No"}
	// materialParameters gives the parameter of each kind of material definition that leads towards its materials.
	materialParameters = map[string]int{
		"IFCMATERIALLIST": 0, "IFCMATERIALLAYERSETUSAGE": 0, "IFCMATERIALLAYERSET": 0, "IFCMATERIALLAYER": 0,
		"IFCMATERIALPROFILESETUSAGE": 0, "IFCMATERIALPROFILESET": 2, "IFCMATERIALPROFILE": 2,
		"IFCMATERIALCONSTITUENTSET": 2, "IFCMATERIALCONSTITUENT": 2,
	}
)

// readProperties returns the general properties, property sets and quantities of each object. An object's own
// property replaces that of its type.
func (m *model) readProperties() map[part21.Entity][]scene.Property {
	setsByObject := map[part21.Entity][]part21.Entity{}
	for relationship := range m.file.All("IFCRELDEFINESBYPROPERTIES") {
		set := relationship.Follow(secondEndParameter)
		for object := range relationship.FollowAll(firstEndParameter) {
			setsByObject[object] = append(setsByObject[object], set)
		}
	}
	propertiesBySet := map[part21.Entity][]scene.Property{}
	propertiesByObject := map[part21.Entity][]scene.Property{}
	isListed := map[[2]string]bool{}
	for _, object := range m.objects {
		properties := removeEmptyProperties([]scene.Property{
			{Name: "Type name", Value: m.types[object].At(nameParameter).Text()},
			{Name: "Material", Value: m.formatMaterial(object)},
			{Name: "Global ID", Value: object.At(globalIDParameter).Text()},
		})
		clear(isListed)
		const propertySetsParameter = 5
		for _, set := range slices.AppendSeq(setsByObject[object], m.types[object].FollowAll(propertySetsParameter)) {
			if _, found := propertiesBySet[set]; !found {
				propertiesBySet[set] = m.readPropertySet(set)
			}
			for _, property := range propertiesBySet[set] {
				if key := [2]string{property.Group, property.Name}; !isListed[key] {
					isListed[key], properties = true, append(properties, property)
				}
			}
		}
		propertiesByObject[object] = properties
	}
	return propertiesByObject
}

func (m *model) readPropertySet(set part21.Entity) []scene.Property {
	var members part21.Value
	switch set.Type() {
	case "IFCPROPERTYSET":
		members = set.At(4)
	case "IFCELEMENTQUANTITY":
		members = set.At(5)
	}
	var properties []scene.Property
	group := set.At(nameParameter).Text()
	for member := range members.Entities() {
		properties = append(properties, scene.Property{Group: group, Name: member.At(0).Text(), Value: m.formatMember(member)})
	}
	return removeEmptyProperties(properties)
}

func (m *model) formatMember(member part21.Entity) string {
	switch value := member.At(2); {
	case member.Type() == "IFCPROPERTYSINGLEVALUE":
		return formatValue(value, cmp.Or(formatUnit(member.Follow(3)), m.units.findSymbol(value.TypeName())))
	case strings.HasPrefix(member.Type(), "IFCQUANTITY"):
		return formatValue(member.At(3), cmp.Or(formatUnit(member.Follow(2)), m.units.findSymbol(member.Type())))
	case member.Type() == "IFCPROPERTYENUMERATEDVALUE" || member.Type() == "IFCPROPERTYLISTVALUE":
		var texts []string
		for item := range value.Items() {
			texts = append(texts, formatValue(item, m.units.findSymbol(item.TypeName())))
		}
		return strings.Join(texts, ", ")
	default:
		return ""
	}
}

// formatValue rounds numbers to six decimals.
func formatValue(value part21.Value, unitSymbol string) string {
	if text := cmp.Or(value.Text(), logicalLabels[value.Enum()]); text != "" {
		return text
	}
	number, isNumber := value.ParseFloat()
	if !isNumber {
		return ""
	}
	digits := strings.TrimSuffix(strings.TrimRight(strconv.FormatFloat(number, 'f', 6, 64), "0"), ".")
	return strings.TrimSpace(digits + " " + unitSymbol)
}

func (m *model) formatMaterial(object part21.Entity) string {
	return strings.Join(appendMaterialNames(nil, cmp.Or(m.materials[object], m.materials[m.types[object]]), maxMaterialDepth), ", ")
}

func appendMaterialNames(names []string, definition part21.Entity, remainingDepth int) []string {
	if name := definition.FindRecord("IFCMATERIAL").At(0).Text(); name != "" && !slices.Contains(names, name) {
		return append(names, name)
	}
	parameter, found := materialParameters[definition.Type()]
	if !found || remainingDepth == 0 {
		return names
	}
	for _, part := range append(slices.Collect(definition.FollowAll(parameter)), definition.Follow(parameter)) {
		names = appendMaterialNames(names, part, remainingDepth-1)
	}
	return names
}

func removeEmptyProperties(properties []scene.Property) []scene.Property {
	return slices.DeleteFunc(properties, func(property scene.Property) bool { return property.Name == "" || property.Value == "" })
}
