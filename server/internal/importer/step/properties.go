package step

import (
	"slices"
	"strings"

	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// placeholderRevisions are what exporters write for a product without a revision.
var placeholderRevisions = []string{"any", "unknown", "1", "0", "-"}

// indexMaterials returns the material name of each product definition.
func indexMaterials(file *part21.File) map[part21.Entity]string {
	materials := map[part21.Entity]string{}
	for assignment := range file.All("PROPERTY_DEFINITION_REPRESENTATION") {
		property := assignment.Follow(0)
		if !strings.EqualFold(property.At(0).Text(), "material property") {
			continue
		}
		for _, item := range listItems(assignment.Follow(1)) {
			if item.Type() == "DESCRIPTIVE_REPRESENTATION_ITEM" {
				materials[property.Follow(2)] = selectName(item.At(0).Text(), item.At(1).Text())
			}
		}
	}
	for option := range file.All("MAKE_FROM_USAGE_OPTION") {
		rawProduct := option.Follow(4).Follow(2).Follow(2)
		materials[option.Follow(3)] = selectName(rawProduct.At(1).Text(), rawProduct.At(0).Text())
	}
	for designation := range file.All("MATERIAL_DESIGNATION") {
		for definition := range designation.FollowAll(1) {
			materials[definition] = designation.At(0).Text()
		}
	}
	return materials
}

func (b *treeBuilder) listProperties(definition part21.Entity) []scene.Property {
	formation := definition.Follow(2)
	product := formation.Follow(2)
	partNumber, description, revision := product.At(0).Text(), product.At(2).Text(), formation.At(0).Text()
	if description == partNumber || description == product.At(1).Text() {
		description = ""
	}
	if slices.Contains(placeholderRevisions, strings.ToLower(revision)) {
		revision = ""
	}
	return slices.DeleteFunc([]scene.Property{
		{Name: "Part number", Value: partNumber},
		{Name: "Description", Value: description},
		{Name: "Revision", Value: revision},
		{Name: "Material", Value: b.materials[definition]},
	}, func(property scene.Property) bool {
		return selectName(property.Value) == "" || strings.EqualFold(property.Value, "not specified")
	})
}
