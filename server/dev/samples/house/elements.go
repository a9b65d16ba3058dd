package main

import (
	"fmt"
	"math"

	"cutaway/server/internal/geom"
)

const (
	exteriorThickness = 0.3
	interiorThickness = 0.12
	frameWidth        = 0.06
	doorHeight        = 2.15
)

var (
	up    = geom.Vec3{Z: 1}
	east  = geom.Vec3{X: 1}
	west  = geom.Vec3{X: -1}
	north = geom.Vec3{Y: 1}
	south = geom.Vec3{Y: -1}
)

// product is an entity with a placement. container is the storey or site that holds it, or itself if it is one.
type product struct{ entity, placement, container string }

// wall runs along its local X axis, with its thickness along Y.
type wall struct {
	product
	thickness float64
}

// builder adds building elements to a file.
type builder struct {
	*writer
	plaster, cladding, concrete, slate, oak, frame, glass, lawn, fabric, linen, foliage finish
}

// addContainer adds a site, building, storey or space. attributes are those after its long name.
func (b *builder) addContainer(parent product, typeName, name string, elevation float64, attributes string, solids ...string) product {
	placement := b.addPlacement(parent.placement, geom.Vec3{Z: elevation}, east)
	entity := b.addRooted(typeName, name, "$,%s,%s,$,%s", placement, b.addShape(solids), attributes)
	b.addRooted("IFCRELAGGREGATES", "", "%s,(%s)", parent.entity, entity)
	return product{entity, placement, entity}
}

// addElement adds an element at the placement of parent, in its container.
func (b *builder) addElement(parent product, typeName, name string, surface finish, solids ...string) product {
	attributes := "$,$"
	if typeName == "IFCDOOR" || typeName == "IFCWINDOW" {
		attributes = "$,$,$,$,$,$"
	}
	entity := b.addRooted(typeName, name, "$,%s,%s,%s", parent.placement, b.addShape(solids), attributes)
	b.addRooted("IFCRELCONTAINEDINSPATIALSTRUCTURE", "", "(%s),%s", entity, parent.container)
	b.addRooted("IFCRELASSOCIATESMATERIAL", "", "(%s),%s", entity, surface.material)
	return product{entity, parent.placement, parent.container}
}

// moveTo returns parent with its placement moved to origin and turned to xAxis.
func (b *builder) moveTo(parent product, origin, xAxis geom.Vec3) product {
	parent.placement = b.addPlacement(parent.placement, origin, xAxis)
	return parent
}

func (b *builder) addOpening(host product, solid string) string {
	opening := b.addRooted("IFCOPENINGELEMENT", "Opening", "$,%s,%s,$,.OPENING.", host.placement, b.addShape([]string{solid}))
	b.addRooted("IFCRELVOIDSELEMENT", "", "%s,%s", host.entity, opening)
	return opening
}

// addWall adds a wall at start whose top rises by gableHeight to its middle.
func (b *builder) addWall(start product, name string, surface finish, thickness, length, height, gableHeight float64) wall {
	outline := []float64{0, 0, length, 0, length, height, length / 2, height + gableHeight, 0, height}
	element := b.addElement(start, "IFCWALL", name, surface, b.addPrism(surface, 0, thickness, outline...))
	isExternal := "IFCBOOLEAN(.F.)"
	if thickness == exteriorThickness {
		isExternal = "IFCBOOLEAN(.T.)"
	}
	b.addProperties(element.entity, "Pset_WallCommon", "IsExternal", isExternal, "LoadBearing", isExternal, "FireRating", "IFCLABEL('EI 30')")
	b.addProperties(element.entity, "Dimensions", "Length", formatLength(length), "Thickness", formatLength(thickness))
	return wall{element, thickness}
}

// addFilling cuts an opening into host and fills it with a frame, mullions and a panel.
func (b *builder) addFilling(host wall, typeName, name string, panel finish, x, sill, width, height float64) {
	opening := b.addOpening(host.product, b.addBox(finish{}, x, -0.1, sill, x+width, host.thickness+0.1, sill+height))
	solids := []string{
		b.addBox(b.frame, 0, -0.05, height-frameWidth, width, 0.05, height),
		b.addBox(b.frame, 0, -0.05, 0, width, 0.05, frameWidth),
	}
	paneCount := math.Ceil(width / 1.15)
	paneWidth := (width - frameWidth) / paneCount
	for index := 0.0; index <= paneCount; index++ {
		left := index * paneWidth
		solids = append(solids, b.addBox(b.frame, left, -0.05, frameWidth, left+frameWidth, 0.05, height-frameWidth))
		if index < paneCount {
			solids = append(solids, b.addBox(panel, left+frameWidth, -0.02, frameWidth, left+paneWidth, 0.02, height-frameWidth))
		}
	}
	if panel != b.glass {
		solids = append(solids, b.addBox(b.frame, width-0.26, -0.07, 1.02, width-0.12, 0.07, 1.05))
	}
	element := b.addElement(b.moveTo(host.product, geom.NewVec3(x, host.thickness/2, sill), east), typeName, name, panel, solids...)
	b.addRooted("IFCRELFILLSELEMENT", "", "%s,%s", opening, element.entity)
	b.addProperties(element.entity, "Dimensions", "Width", formatLength(width), "Height", formatLength(height))
}

func (b *builder) addWindow(host wall, x, sill, width, height float64) {
	b.addFilling(host, "IFCWINDOW", fmt.Sprintf("Window %.0f x %.0f", width*1000, height*1000), b.glass, x, sill, width, height)
}

func (b *builder) addDoor(host wall, name string, panel finish, x, width float64) {
	b.addFilling(host, "IFCDOOR", name, panel, x, 0, width, doorHeight)
}

// addBalustrade adds a glass railing along X that rises by rise over its length.
func (b *builder) addBalustrade(start product, name string, length, rise float64) {
	b.addElement(start, "IFCRAILING", name, b.glass,
		b.addPrism(b.glass, -0.01, 0.01, 0, 0, length, rise, length, rise+1, 0, 1),
		b.addPrism(b.frame, -0.025, 0.025, 0, 1, length, rise+1, length, rise+1.04, 0, 1.04))
}

// addStair adds a straight flight along X, whose last riser is the edge of the floor above.
func (b *builder) addStair(start product, treadCount int, going, riser, width float64) {
	outline := []float64{0, 0}
	for index := range treadCount {
		step := float64(index)
		outline = append(outline, step*going, (step+1)*riser, (step+1)*going, (step+1)*riser)
	}
	length, rise := float64(treadCount)*going, float64(treadCount)*riser
	outline = append(outline, length, rise-riser, going, 0)
	stair := b.addElement(start, "IFCSTAIR", "Stair", b.oak, b.addPrism(b.oak, 0, width, outline...))
	b.addProperties(stair.entity, "Pset_StairCommon",
		"NumberOfTreads", fmt.Sprintf("IFCCOUNTMEASURE(%d)", treadCount), "RiserHeight", formatLength(riser), "TreadLength", formatLength(going))
	b.addBalustrade(b.moveTo(start, geom.Vec3{Y: 0.05, Z: 0.1}, east), "Stair balustrade", length, rise)
}

func formatLength(length float64) string { return "IFCLENGTHMEASURE(" + formatReals(length) + ")" }
