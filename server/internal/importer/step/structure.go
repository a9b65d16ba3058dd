package step

import (
	"slices"

	"cutaway/server/internal/importer/part21"
)

var (
	definitionTypes = []string{"PRODUCT_DEFINITION", "PRODUCT_DEFINITION_WITH_ASSOCIATED_DOCUMENTS"}
	usageTypes      = []string{"NEXT_ASSEMBLY_USAGE_OCCURRENCE"}
)

// structure holds the relations of a file that are stored against the direction in which the tree is walked.
// A "definition" is a product definition, and a "usage" places one definition in another.
type structure struct {
	usagesByParent map[part21.Entity][]part21.Entity
	// representationsByOwner holds the shape representations of definitions and usages.
	representationsByOwner map[part21.Entity][]part21.Entity
	// aspectRepresentations holds the representations of a definition's shape aspects.
	aspectRepresentations      map[part21.Entity][]part21.Entity
	definitionByRepresentation map[part21.Entity]part21.Entity
	// relationshipByUsage holds the representation relationship that positions a usage.
	relationshipByUsage map[part21.Entity]relationship
	// links holds the other relationships of a representation, which add geometry to the same product.
	links map[part21.Entity][]relationship
}

// relationship is a representation relationship. Its transformation, if any, maps first into second.
type relationship struct{ entity, first, second, transformation part21.Entity }

func readRelationship(entity part21.Entity) relationship {
	parameters, transformation := entity.Parameters(), entity.Follow(4)
	if entity.Type() == part21.ComplexType {
		parameters = entity.FindRecord("REPRESENTATION_RELATIONSHIP")
		transformation = entity.FindRecord("REPRESENTATION_RELATIONSHIP_WITH_TRANSFORMATION").At(0).Entity()
	}
	return relationship{entity, parameters.At(2).Entity(), parameters.At(3).Entity(), transformation}
}

func indexStructure(file *part21.File) structure {
	index := structure{
		usagesByParent:             map[part21.Entity][]part21.Entity{},
		representationsByOwner:     map[part21.Entity][]part21.Entity{},
		aspectRepresentations:      map[part21.Entity][]part21.Entity{},
		definitionByRepresentation: map[part21.Entity]part21.Entity{},
		relationshipByUsage:        map[part21.Entity]relationship{},
		links:                      map[part21.Entity][]relationship{},
	}
	for usage := range file.All(usageTypes...) {
		index.usagesByParent[usage.Follow(3)] = append(index.usagesByParent[usage.Follow(3)], usage)
	}
	for assignment := range file.All("SHAPE_DEFINITION_REPRESENTATION") {
		index.addRepresentation(assignment.Follow(0).Follow(2), assignment.Follow(1))
	}
	positionsUsage := map[part21.Entity]bool{}
	for placement := range file.All("CONTEXT_DEPENDENT_SHAPE_REPRESENTATION") {
		index.relationshipByUsage[placement.Follow(1).Follow(2)] = readRelationship(placement.Follow(0))
		positionsUsage[placement.Follow(0)] = true
	}
	for entity := range file.All("SHAPE_REPRESENTATION_RELATIONSHIP", part21.ComplexType) {
		if !positionsUsage[entity] && entity.FindRecord("SHAPE_REPRESENTATION_RELATIONSHIP").IsSet() {
			link := readRelationship(entity)
			index.links[link.first] = append(index.links[link.first], link)
			index.links[link.second] = append(index.links[link.second], link)
		}
	}
	return index
}

func (s structure) addRepresentation(owner, representation part21.Entity) {
	if owner.Type() == "SHAPE_ASPECT" {
		definition := owner.Follow(2).Follow(2)
		s.aspectRepresentations[definition] = append(s.aspectRepresentations[definition], representation)
		return
	}
	s.representationsByOwner[owner] = append(s.representationsByOwner[owner], representation)
	if slices.Contains(definitionTypes, owner.Type()) {
		s.definitionByRepresentation[representation] = owner
	}
}

// getRepresentationParameters returns the name, items and context of a simple or complex representation.
func getRepresentationParameters(representation part21.Entity) part21.Value {
	if representation.Type() == part21.ComplexType {
		return representation.FindRecord("REPRESENTATION")
	}
	return representation.Parameters()
}

func listItems(representation part21.Entity) []part21.Entity {
	return slices.Collect(getRepresentationParameters(representation).At(1).Entities())
}

// getMappedRepresentation returns the representation that a MAPPED_ITEM instantiates.
func getMappedRepresentation(mappedItem part21.Entity) part21.Entity {
	return mappedItem.Follow(1).Follow(1)
}
