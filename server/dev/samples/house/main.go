// Command house prints house.ifc, a furnished two-storey house in IFC4. In the server directory:
//
//	go run ./dev/samples/house > dev/samples/house.ifc
//
// Lengths are in metres. The garden front faces south, which is -Y.
package main

import (
	"fmt"

	"cutaway/server/internal/geom"
)

const (
	houseLength, houseDepth = 11.0, 8.0
	storeyHeight            = 3.0
	slabThickness           = 0.25
	wallHeight              = storeyHeight - slabThickness
	eavesHeight             = 2.6
	gableHeight             = 2.2
	// innerLength is that of the walls between the gable walls.
	innerLength = houseLength - 2*exteriorThickness
)

func main() {
	b := newBuilder()
	units := b.add("IFCUNITASSIGNMENT((%s,%s))",
		b.add("IFCSIUNIT(*,.LENGTHUNIT.,$,.METRE.)"), b.add("IFCSIUNIT(*,.PLANEANGLEUNIT.,$,.RADIAN.)"))
	project := product{entity: b.addRooted("IFCPROJECT", "Garden house", "$,$,$,(%s),%s", b.context, units), placement: "$"}
	site := b.addContainer(project, "IFCSITE", "Site", 0, ".ELEMENT.,$,$,$,$,$")
	building := b.addContainer(site, "IFCBUILDING", "House", 0, ".ELEMENT.,$,$,$")
	b.addGarden(site)
	b.addGroundFloor(b.addContainer(building, "IFCBUILDINGSTOREY", "Ground floor", 0, ".ELEMENT.,0."))
	upperFloor := b.addContainer(building, "IFCBUILDINGSTOREY", "Upper floor", storeyHeight, ".ELEMENT.,"+formatReals(storeyHeight))
	b.addUpperFloor(upperFloor)
	b.addRoof(upperFloor)
	fmt.Print(fileHeader + b.text.String() + "ENDSEC;\nEND-ISO-10303-21;\n")
}

func newBuilder() *builder {
	w := &writer{referencesByText: map[string]string{}}
	w.context = w.add("IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-5,%s,$)", w.addAxes(geom.Vec3{}, up, east))
	return &builder{
		writer:   w,
		plaster:  w.addFinish("Rendered masonry", 242, 239, 232, 0),
		cladding: w.addFinish("Painted timber cladding", 168, 204, 226, 0),
		concrete: w.addFinish("Concrete", 204, 202, 197, 0),
		slate:    w.addFinish("Slate", 84, 94, 108, 0),
		oak:      w.addFinish("Oak", 204, 176, 132, 0),
		frame:    w.addFinish("Coated aluminium", 52, 58, 66, 0),
		glass:    w.addFinish("Glass", 170, 210, 232, 0.62),
		lawn:     w.addFinish("Grass", 140, 180, 112, 0),
		foliage:  w.addFinish("Beech hedge", 84, 136, 88, 0),
		fabric:   w.addFinish("Wool fabric", 58, 132, 140, 0),
		linen:    w.addFinish("White lacquer", 248, 248, 246, 0),
	}
}

func (b *builder) moveOnFloor(floor product, x, y float64, xAxis geom.Vec3) product {
	return b.moveTo(floor, geom.Vec3{X: x, Y: y}, xAxis)
}

func (b *builder) addSpace(floor product, name string, x0, y0, x1, y1 float64) {
	b.addContainer(floor, "IFCSPACE", name, 0, ".ELEMENT.,.INTERNAL.,$", b.addBox(finish{}, x0, y0, 0, x1, y1, eavesHeight))
}

// addExteriorWalls returns the south, east, north and west walls. Each runs to the right as seen from outside.
func (b *builder) addExteriorWalls(floor product, surface finish, height, rise float64) (wall, wall, wall, wall) {
	const thickness = exteriorThickness
	return b.addWall(b.moveOnFloor(floor, thickness, 0, east), "South wall", surface, thickness, innerLength, height, 0),
		b.addWall(b.moveOnFloor(floor, houseLength, 0, north), "East wall", surface, thickness, houseDepth, height, rise),
		b.addWall(b.moveOnFloor(floor, houseLength-thickness, houseDepth, west), "North wall", surface, thickness, innerLength, height, 0),
		b.addWall(b.moveOnFloor(floor, 0, houseDepth, south), "West wall", surface, thickness, houseDepth, height, rise)
}

func (b *builder) addGarden(site product) {
	b.addElement(site, "IFCGEOGRAPHICELEMENT", "Lawn", b.lawn, b.addBox(b.lawn, -2, -5, -0.35, 13.5, 9.5, -0.15))
	b.addElement(site, "IFCGEOGRAPHICELEMENT", "Hedge", b.foliage,
		b.addBox(b.foliage, -1.8, -4.8, -0.15, -1.2, 9.3, 0.9), b.addBox(b.foliage, -1.2, -4.8, -0.15, 3.6, -4.2, 0.9))
	b.addElement(site, "IFCSLAB", "Terrace", b.oak, b.addBox(b.oak, 5.8, -3.2, -0.15, houseLength, 0, -0.02))
	var stones []string
	for y := -4.9; y < -0.5; y++ {
		stones = append(stones, b.addBox(b.concrete, 4, y, -0.15, 5.3, y+0.8, -0.1))
	}
	b.addElement(site, "IFCSLAB", "Path", b.concrete, stones...)
}

func (b *builder) addGroundFloor(floor product) {
	b.addElement(floor, "IFCSLAB", "Ground slab", b.concrete, b.addBox(b.concrete, 0, 0, -0.15, houseLength, houseDepth, 0))
	southWall, eastWall, northWall, westWall := b.addExteriorWalls(floor, b.plaster, wallHeight, 0)
	b.addWindow(southWall, 0.6, 0.95, 2.1, 1.2)
	b.addDoor(southWall, "Front door", b.oak, 3.8, 1.1)
	b.addDoor(southWall, "Terrace door", b.glass, 6.3, 3.4)
	b.addWindow(eastWall, 1.2, 0.45, 3.2, 1.7)
	b.addWindow(eastWall, 5.8, 0.45, 1, 1.7)
	b.addWindow(northWall, 7.7, 1.1, 2.1, 1.05)
	b.addWindow(westWall, 4.4, 0.95, 2.1, 1.2)
	partition := b.addWall(b.moveOnFloor(floor, 3.7, 0.3, north), "Kitchen wall", b.plaster, interiorThickness, 7.4, wallHeight, 0)
	b.addOpening(partition.product, b.addBox(finish{}, 3.4, -0.1, -0.1, 5.4, 0.3, 2.3))
	b.addStair(b.moveOnFloor(floor, 4.8, 6.7, east), 15, 0.27, storeyHeight/16, 1)
	for _, x := range []float64{5.9, 10.76} {
		post := b.addBox(b.frame, 0, 0, -0.02, 0.14, 0.14, wallHeight)
		b.addElement(b.moveOnFloor(floor, x, -1.7, east), "IFCCOLUMN", "Balcony post", b.frame, post)
	}
	b.addSpace(floor, "Kitchen", 0.3, 0.3, 3.58, 7.7)
	b.addSpace(floor, "Living room", 3.7, 0.3, 10.7, 7.7)

	b.addCounter(b.moveOnFloor(floor, 0.31, 7.04, east), "Kitchen counter", 3.26)
	b.addCounter(b.moveOnFloor(floor, 0.96, 4.6, north), "Sideboard", 2.4)
	b.addTable(b.moveOnFloor(floor, 1.1, 1.7, east), "Dining table", 1.7, 0.95, 0.75)
	for _, x := range []float64{1.35, 2.1} {
		b.addChair(b.moveOnFloor(floor, x, 2.55, east))
		b.addChair(b.moveOnFloor(floor, x+0.45, 1.8, west))
	}
	b.addSofa(b.moveOnFloor(floor, 7.2, 3.8, east))
	b.addTable(b.moveOnFloor(floor, 7.8, 2.5, east), "Coffee table", 1.2, 0.7, 0.4)
}

func (b *builder) addUpperFloor(floor product) {
	slab := b.addElement(floor, "IFCSLAB", "Floor slab", b.concrete, b.addBox(b.concrete, 0, 0, -slabThickness, houseLength, houseDepth, 0))
	b.addOpening(slab, b.addBox(finish{}, 5.2, 6.7, -0.5, 8.85, 7.7, 0.5))
	b.addBalustrade(b.moveOnFloor(floor, 5.15, 6.65, east), "Landing balustrade", 3.7, 0)
	b.addBalustrade(b.moveOnFloor(floor, 5.15, 6.68, north), "Landing balustrade", 1.02, 0)
	b.addElement(floor, "IFCSLAB", "Balcony", b.concrete, b.addBox(b.concrete, 5.8, -1.8, -slabThickness, houseLength, 0, 0))
	b.addBalustrade(b.moveOnFloor(floor, 5.85, -1.75, east), "Balcony balustrade", 5.1, 0)
	for _, x := range []float64{5.875, 10.925} {
		b.addBalustrade(b.moveOnFloor(floor, x, -1.725, north), "Balcony balustrade", 1.725, 0)
	}

	southWall, eastWall, northWall, westWall := b.addExteriorWalls(floor, b.cladding, eavesHeight, gableHeight)
	b.addWindow(southWall, 0.6, 0.85, 2.1, 1.2)
	b.addWindow(southWall, 3.8, 0.85, 1.1, 1.2)
	b.addDoor(southWall, "Balcony door", b.glass, 6.9, 2.2)
	b.addWindow(eastWall, 1.2, 0.85, 2.1, 1.2)
	b.addWindow(eastWall, 5.8, 0.35, 1, 1.7)
	b.addWindow(eastWall, 3.5, 2.9, 1, 1)
	b.addWindow(northWall, 2.4, 0.85, 2.1, 1.2)
	b.addWindow(westWall, 4.4, 0.85, 2.1, 1.2)
	landingWall := b.addWall(b.moveOnFloor(floor, 0.3, 5.1, east), "Landing wall", b.plaster, interiorThickness, innerLength, eavesHeight, 0)
	roomEdges := []float64{0.3, 3.7, 6.3, 10.7}
	for index, name := range []string{"Guest room", "Study", "Bedroom"} {
		left, right := roomEdges[index], roomEdges[index+1]
		b.addSpace(floor, name, left, 0.3, right, 5.1)
		b.addDoor(landingWall, name+" door", b.oak, left, 0.9)
		if index > 0 {
			b.addWall(b.moveOnFloor(floor, left, 0.3, north), name+" wall", b.plaster, interiorThickness, 4.8, eavesHeight, 0)
		}
	}
	b.addBed(b.moveOnFloor(floor, 2.3, 3.02, east), "Single bed", 1)
	b.addBed(b.moveOnFloor(floor, 8.2, 3.02, east), "Double bed", 1.8)
	b.addTable(b.moveOnFloor(floor, 4, 0.35, east), "Desk", 1.6, 0.75, 0.75)
	b.addChair(b.moveOnFloor(floor, 4.6, 1.1, east))
}

func (b *builder) addRoof(floor product) {
	const overhang, thickness = 0.45, 0.22
	const ridge, eaves = eavesHeight + gableHeight, eavesHeight - overhang*gableHeight/(houseDepth/2)
	// The outline lies across the house, from the ridge down to the eaves.
	const run, halfLength = houseDepth/2 + overhang, houseLength/2 + overhang
	pitch := b.addPrism(b.slate, -halfLength, halfLength, 0, ridge, run, eaves, run, eaves+thickness, 0, ridge+thickness)
	b.addElement(b.moveOnFloor(floor, houseLength/2, houseDepth/2, south), "IFCROOF", "South roof", b.slate, pitch)
	b.addElement(b.moveOnFloor(floor, houseLength/2, houseDepth/2, north), "IFCROOF", "North roof", b.slate, pitch)
	b.addElement(floor, "IFCCHIMNEY", "Chimney", b.plaster,
		b.addBox(b.plaster, 2.4, 2.6, 4.1, 3.3, 3.2, 5.6), b.addBox(b.frame, 2.34, 2.54, 5.6, 3.36, 3.26, 5.68))
}
