package ifc

import (
	"cmp"
	"slices"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// Parameter positions that all IFC versions share.
const (
	globalIDParameter       = 0
	nameParameter           = 2
	placementParameter      = 5
	representationParameter = 6
	elevationParameter      = 9
	// A relationship has its two ends after the four parameters of IfcRoot.
	firstEndParameter, secondEndParameter = 4, 5
)

// maxChainLength bounds a chain of placements, parents or units, which a damaged file can close into a cycle.
const maxChainLength = 100

// undrawnTypes are the products whose geometry is not physical.
var undrawnTypes = []string{
	"IFCSPACE", "IFCEXTERNALSPATIALELEMENT", "IFCOPENINGELEMENT", "IFCOPENINGSTANDARDCASE",
	"IFCVOIDINGFEATURE", "IFCVIRTUALELEMENT", "IFCANNOTATION", "IFCGRID",
}

// model holds the relationships of a file.
type model struct {
	file  *part21.File
	units units
	// objects holds the products to draw and their ancestors, in order of ID.
	objects []part21.Entity
	// parents, types and materials are keyed by object.
	parents, types, materials map[part21.Entity]part21.Entity
}

func newModel(file *part21.File) *model {
	building := &model{
		file: file, units: readUnits(file),
		parents:   indexRelationship(file, "IFCRELCONTAINEDINSPATIALSTRUCTURE"),
		types:     indexRelationship(file, "IFCRELDEFINESBYTYPE"),
		materials: indexRelationship(file, "IFCRELASSOCIATESMATERIAL"),
	}
	for relationship := range file.All("IFCRELAGGREGATES", "IFCRELNESTS") {
		for part := range relationship.FollowAll(secondEndParameter) {
			building.parents[part] = relationship.Follow(firstEndParameter)
		}
	}
	isListed := map[part21.Entity]bool{}
	for product := range file.AllReferringTo(representationParameter, "IFCPRODUCTDEFINITIONSHAPE") {
		if !isDrawn(product) {
			continue
		}
		for object := product; object.Exists() && !isListed[object]; object = building.parents[object] {
			isListed[object] = true
			building.objects = append(building.objects, object)
		}
	}
	slices.SortFunc(building.objects, func(left, right part21.Entity) int { return cmp.Compare(left.ID(), right.ID()) })
	return building
}

// indexRelationship maps each object in the first end of the relationships of a type to their second end.
func indexRelationship(file *part21.File, typeName string) map[part21.Entity]part21.Entity {
	targets := map[part21.Entity]part21.Entity{}
	for relationship := range file.All(typeName) {
		target := relationship.Follow(secondEndParameter)
		for object := range relationship.FollowAll(firstEndParameter) {
			targets[object] = target
		}
	}
	return targets
}

func isDrawn(object part21.Entity) bool { return !slices.Contains(undrawnTypes, object.Type()) }

// hasBody reports whether object has a representation of its solid shape, rather than only an axis or a footprint.
func hasBody(object part21.Entity) bool {
	for representation := range object.Follow(representationParameter).FollowAll(2) {
		if strings.EqualFold(representation.At(1).Text(), "Body") {
			return true
		}
	}
	return false
}

// getName returns the name of object or of its type, or else defaultName.
func (m *model) getName(object part21.Entity, defaultName string) string {
	return cmp.Or(object.At(nameParameter).Text(), m.types[object].At(nameParameter).Text(), defaultName)
}

func (m *model) listStoreys() []scene.Storey {
	entities := slices.Collect(m.file.All("IFCBUILDINGSTOREY"))
	var storeys []scene.Storey
	for _, entity := range entities {
		height := readPlacement(entity.Follow(placementParameter), maxChainLength).Origin.Z
		storeys = append(storeys, scene.Storey{Name: m.getName(entity, "Storey"), Elevation: height * m.units.metresPerLengthUnit})
	}
	// Some exporters place every storey at the building's origin, and give its height only as an attribute.
	if len(storeys) > 1 && !slices.ContainsFunc(storeys, func(storey scene.Storey) bool { return storey.Elevation != storeys[0].Elevation }) {
		for index, entity := range entities {
			storeys[index].Elevation += entity.At(elevationParameter).Float() * m.units.metresPerLengthUnit
		}
	}
	return storeys
}

// readPlacement returns the world transform of an IfcLocalPlacement, in the file's length unit.
func readPlacement(placement part21.Entity, remainingDepth int) geom.Matrix {
	if placement.Type() != "IFCLOCALPLACEMENT" || remainingDepth == 0 {
		return geom.Identity()
	}
	axes := placement.Follow(1)
	frame := geom.NewFrame(axes.Follow(0).At(0).Vec3(), axes.Follow(1).At(0).Vec3(), axes.Follow(2).At(0).Vec3())
	return readPlacement(placement.Follow(0), remainingDepth-1).Multiply(frame)
}
