package step

import (
	"cmp"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// maxUnitDepth bounds a chain of units that are defined by other units.
const maxUnitDepth = 8

var metreUnitsByPrefix = map[string]scene.Unit{"": 1e3, "KILO": 1e6, "DECI": 1e2, "CENTI": 10, "MILLI": 1, "MICRO": 1e-3, "NANO": 1e-6}

// coordinateSpace describes the coordinates of a representation.
type coordinateSpace struct {
	context part21.Entity
	unit    scene.Unit
	hasItem map[part21.Entity]bool
}

func (b *treeBuilder) getSpace(representation part21.Entity) coordinateSpace {
	if space, found := b.spaces[representation]; found {
		return space
	}
	space := coordinateSpace{context: getRepresentationParameters(representation).At(2).Entity(), hasItem: map[part21.Entity]bool{}}
	for unit := range space.context.FindRecord("GLOBAL_UNIT_ASSIGNED_CONTEXT").At(0).Entities() {
		space.unit = cmp.Or(space.unit, readLengthUnit(unit, maxUnitDepth))
	}
	space.unit = cmp.Or(space.unit, scene.Millimetre)
	for _, item := range listItems(representation) {
		space.hasItem[item] = true
	}
	b.spaces[representation] = space
	return space
}

// readLengthUnit returns the size of unit, or 0 if it does not measure length.
func readLengthUnit(unit part21.Entity, remainingDepth int) scene.Unit {
	if siUnit := unit.FindRecord("SI_UNIT"); siUnit.At(1).Enum() == "METRE" {
		return metreUnitsByPrefix[siUnit.At(0).Enum()]
	}
	factor := unit.FindRecord("CONVERSION_BASED_UNIT").At(1).Entity()
	if !factor.Exists() || remainingDepth == 0 {
		return 0
	}
	measure := factor.Parameters()
	if factor.Type() == part21.ComplexType {
		measure = factor.FindRecord("MEASURE_WITH_UNIT")
	}
	return max(0, scene.Unit(measure.At(0).Float())) * readLengthUnit(measure.At(1).Entity(), remainingDepth-1)
}

// readPlacement returns the frame of an axis placement or a transformation operator, with its origin in millimetres.
func readPlacement(placement part21.Entity, unit scene.Unit) geom.Matrix {
	readVector := func(index int) geom.Vec3 { return placement.Follow(index).At(1).Vec3() }
	switch placement.Type() {
	case "AXIS2_PLACEMENT_3D":
		return geom.NewFrame(readVector(1).Scale(float64(unit)), readVector(2), readVector(3))
	case "CARTESIAN_TRANSFORMATION_OPERATOR_3D":
		// Exporters write one to three names first, so the parameters are counted from the end.
		count := placement.Parameters().Len()
		frame := geom.NewFrame(readVector(count-3).Scale(float64(unit)), readVector(count-1), readVector(count-5))
		if frame.YAxis.Dot(readVector(count-4)) < 0 {
			frame.YAxis = frame.YAxis.Scale(-1)
		}
		return frame.Multiply(geom.NewUniformScale(cmp.Or(placement.At(count-2).Float(), 1)))
	default:
		return geom.Identity()
	}
}

// calculateFrameChange returns the transform that moves the frame origin onto the frame target.
func calculateFrameChange(origin, target geom.Matrix) geom.Matrix {
	inverse, _ := origin.Invert() // Package optimize leaves out, with a warning, what an invalid transform places.
	return target.Multiply(inverse)
}

// calculateRelationshipTransform returns the transform from link.first into link.second, or the reverse.
func (b *treeBuilder) calculateRelationshipTransform(link relationship, isReversed bool) geom.Matrix {
	firstSpace, secondSpace := b.getSpace(link.first), b.getSpace(link.second)
	origin, target := geom.Identity(), readPlacement(link.transformation, secondSpace.unit)
	if link.transformation.Type() == "ITEM_DEFINED_TRANSFORMATION" {
		firstItem, secondItem := link.transformation.Follow(2), link.transformation.Follow(3)
		isOrdered := firstSpace.hasItem[firstItem] && secondSpace.hasItem[secondItem]
		if !isOrdered && firstSpace.hasItem[secondItem] && secondSpace.hasItem[firstItem] {
			firstItem, secondItem = secondItem, firstItem
		}
		origin, target = readPlacement(firstItem, firstSpace.unit), readPlacement(secondItem, secondSpace.unit)
	}
	if isReversed {
		origin, target = target, origin
	}
	return calculateFrameChange(origin, target)
}

// calculateMappedTransform returns the transform of a MAPPED_ITEM that is an item of representation.
func (b *treeBuilder) calculateMappedTransform(mappedItem, representation part21.Entity) geom.Matrix {
	origin := readPlacement(mappedItem.Follow(1).Follow(0), b.getSpace(getMappedRepresentation(mappedItem)).unit)
	return calculateFrameChange(origin, readPlacement(mappedItem.Follow(2), b.getSpace(representation).unit))
}

// findUsageTransform returns the position of a usage in its parent, or nil if the usage itself has none.
func (b *treeBuilder) findUsageTransform(usage part21.Entity) *geom.Matrix {
	if link, found := b.relationshipByUsage[usage]; found {
		// The standard lists the child's representation first, but some exporters list the parent's.
		isReversed := b.definitionByRepresentation[link.first] == usage.Follow(3) ||
			b.definitionByRepresentation[link.second] == usage.Follow(4)
		return new(b.calculateRelationshipTransform(link, isReversed))
	}
	for _, representation := range b.representationsByOwner[usage] {
		for _, item := range listItems(representation) {
			if item.Type() == "MAPPED_ITEM" {
				return new(b.calculateMappedTransform(item, representation))
			}
		}
	}
	return nil
}
