// Package floorplan draws the dimensioned ground floor of a house as DXF, for the sample library and the benchmarks.
// Lengths are in millimetres.
package floorplan

import (
	"fmt"
	"math"

	"cutaway/server/internal/importer/dxf/dxftest"
)

const (
	houseLength, houseDepth = 11000, 8000
	wallThickness           = 300
	partitionThickness      = 120
	plotSpacing             = 18000
)

var (
	walls      = dxftest.NewPen("A-WALL")
	wallFill   = dxftest.NewPen("A-WALL-PATT")
	doors      = dxftest.NewPen("A-DOOR")
	glazing    = dxftest.NewPen("A-GLAZ")
	furniture  = dxftest.NewPen("A-FURN")
	fixtures   = dxftest.NewPen("A-FIXT")
	notes      = dxftest.NewPen("A-NOTE")
	dimensions = dxftest.NewPen("A-DIMS")
	grid       = dxftest.NewPen("S-GRID")
	landscape  = dxftest.NewPen("L-SITE")
	lighting   = dxftest.NewPen("E-LITE")
)

// plan draws one house, whose south-west corner is at (x, y).
type plan struct {
	*dxftest.File
	x, y           float64
	dimensionCount int
}

// Build returns a drawing of houseCount houses on a square grid, with two layouts that show the first.
func Build(houseCount int) []byte {
	p := &plan{File: &dxftest.File{}}
	p.SetVariable("$INSUNITS", 70, 4)
	p.AddLineType("CENTER", 600, -120, 120, -120)
	p.AddLayer("A-WALL", 7, 370, 50)
	p.AddLayer("A-WALL-PATT", 8, 370, 13)
	p.AddLayer("A-DOOR", 11, 370, 25)
	p.AddLayer("A-GLAZ", 151, 370, 18)
	p.AddLayer("A-FURN", 41, 370, 18)
	p.AddLayer("A-FIXT", 111, 370, 18)
	p.AddLayer("A-NOTE", 131)
	p.AddLayer("A-DIMS", 9, 370, 13)
	p.AddLayer("A-TTLB", 7, 370, 35)
	p.AddLayer("S-GRID", 8, 6, "CENTER", 370, 13)
	p.AddLayer("L-SITE", 83, 370, 13)
	p.AddLayer("E-LITE", -2)
	p.AddLayer("Defpoints", 7, 290, 0)
	defineSymbols(p.File)
	addLayouts(p.File)

	columnCount := int(math.Ceil(math.Sqrt(float64(houseCount))))
	for index := range houseCount {
		p.x, p.y = float64(index%columnCount*plotSpacing), float64(index/columnCount*plotSpacing)
		p.addSite()
		p.addWalls()
		p.addInterior()
		p.addAnnotations(index + 1)
	}
	return p.Bytes()
}

func (p *plan) insert(pen dxftest.Pen, blockName string, x, y, angle float64, tags ...any) {
	p.Add(pen.Insert(blockName, p.x+x, p.y+y, append(tags, 50, angle)...))
}

func (p *plan) addSite() {
	terrace := dxftest.ListCorners(p.x, p.y-2600, 7000, 2600)
	planter := dxftest.ListCorners(p.x+5300, p.y-2200, 1300, 1300)
	decking := []any{53, 0, 43, 0, 44, 100, 45, 0, 46, 200, 79, 0}
	p.Add(landscape.Hatch(decking, terrace, planter), landscape.Polygon(terrace...), landscape.Polygon(planter...))
	p.insert(landscape, "Tree", 5950, -1550, 0, 41, 0.55, 42, 0.55)
	p.insert(landscape, "Tree", 9200, -1600, 10, 41, 1.1, 42, 1.1)
}

func (p *plan) addWalls() {
	const t, s = wallThickness, partitionThickness
	masonry := []any{53, 45, 43, 0, 44, 0, 45, -56.57, 46, 56.57, 79, 0}
	for _, outline := range [][]float64{
		{0, 0, 1000, 0, 1000, t, t, t, t, 1400, 0, 1400},
		dxftest.ListCorners(3400, 0, 600, t),
		{6400, 0, 8200, 0, 8200, t, 7000 + s, t, 7000 + s, 3000, 7000, 3000, 7000, t, 6400, t},
		{10000, 0, 11000, 0, 11000, 1400, 10700, 1400, 10700, t, 10000, t},
		{
			10700, 2800, 11000, 2800, 11000, 5600, 10700, 5600, 10700, 4200 + s, 8400 + s, 4200 + s, 8400 + s, 4600, 8400, 4600,
			8400, 4200 + s, 7000, 4200 + s, 7000, 3900, 7000 + s, 3900, 7000 + s, 4200, 10700, 4200,
		},
		{10700, 6600, 11000, 6600, 11000, 8000, 7900, 8000, 7900, 7700, 8400, 7700, 8400, 5400, 8400 + s, 5400, 8400 + s, 7700, 10700, 7700},
		{3000, 7700, 4800, 7700, 4800, 4800, 4800 + s, 4800, 4800 + s, 7700, 6900, 7700, 6900, 8000, 3000, 8000},
		{0, 3200, t, 3200, t, 7700, 1400, 7700, 1400, 8000, 0, 8000},
	} {
		for index := range outline {
			outline[index] += []float64{p.x, p.y}[index%2]
		}
		p.Add(wallFill.Hatch(masonry, outline), walls.Polygon(outline...))
	}
	for _, window := range [][4]float64{
		{1000, 0, 0, 2400}, {4000, 0, 0, 2400}, {8200, 0, 0, 1800}, {1400, 7700, 0, 1600},
		{t, 1400, 90, 1800}, {11000, 1400, 90, 1400}, {11000, 5600, 90, 1000},
	} {
		p.insert(glazing, "Window", window[0], window[1], window[2], 41, window[3]/1000)
	}
	p.insert(doors, "Door", 7900, 7700, 180)
	p.insert(doors, "Door", 7000+s, 3900, 270, 41, 0.9, 42, 0.9)
	p.insert(doors, "Door", 8400+s, 4600, 90, 41, 0.8, 42, -0.8)
}

func (p *plan) addInterior() {
	p.insert(furniture, "Sofa", 900, 2700, 0)
	p.insert(furniture, "Bed", 8500, 2100, 0)
	p.insert(furniture, "Chair", 4500, 1100, 0, 70, 3, 44, 600)
	p.insert(furniture, "Chair", 6100, 2900, 180, 70, 3, 44, 600)
	p.Add(furniture.Circle(p.x+2000, p.y+1900, 450), furniture.Rectangle(p.x+4300, p.y+1550, 2000, 900))
	p.insert(fixtures, "Kitchen", wallThickness, 4800, 0)
	p.insert(fixtures, "Bathroom", 8520, 4320, 0)
	p.insert(wallFill, "Stair", 4920, 4800, 0)
	p.insert(lighting, "Light", 2000, 2000, 0, 70, 3, 71, 2, 44, 3700, 45, 4000)
}

func (p *plan) addAnnotations(houseNumber int) {
	for _, room := range []struct {
		name       string
		x, y, area float64
	}{
		{"LIVING", 3600, 4050, 28.6}, {"KITCHEN", 3100, 6550, 13.1}, {"HALL", 7100, 5700, 11.2},
		{"BATH", 9500, 5950, 7.4}, {"BEDROOM", 8900, 1200, 14.0},
	} {
		p.Add(notes.MText(p.x+room.x, p.y+room.y, 200, fmt.Sprintf(`{\fArial|b1;%s}\P{\H0.75x;%.1f m²}`, room.name, room.area), 71, 5))
	}
	p.Add(notes.Text(p.x, p.y-3500, 320, fmt.Sprintf("%%%%uGROUND FLOOR, HOUSE %d", houseNumber)))
	for index, x := range []float64{150, 7060, 10850} {
		p.Add(grid.Line(p.x+x, p.y-600, p.x+x, p.y+10000), dimensions.Circle(p.x+x, p.y+10300, 300))
		p.Add(dimensions.MText(p.x+x, p.y+10300, 260, string(rune('A'+index)), 71, 5))
	}
	p.addDimensionChain(false, houseDepth, 700, 0, 1400, 3000, 6900, 7900, houseLength)
	p.addDimensionChain(false, houseDepth, 1400, 0, houseLength)
	p.addDimensionChain(true, 0, -600, 0, 1400, 3200, houseDepth)
	p.addDimensionChain(true, 0, -1200, 0, houseDepth)
	p.addDimensionChain(true, houseLength, 800, 0, 1400, 2800, 5600, 6600, houseDepth)
}

// addDimensionChain dimensions the gaps between positions along the wall face at base, from offset away.
func (p *plan) addDimensionChain(isVertical bool, base, offset float64, positions ...float64) {
	angle := 0
	locate := func(along, across float64) (x, y float64) { return p.x + along, p.y + base + across }
	if isVertical {
		angle, offset = 90, -offset
		locate = func(along, across float64) (x, y float64) { return p.x + base - across, p.y + along }
	}
	drawLine := func(startAlong, startAcross, endAlong, endAcross float64) string {
		startX, startY := locate(startAlong, startAcross)
		endX, endY := locate(endAlong, endAcross)
		return symbol.Line(startX, startY, endX, endY)
	}
	overshoot := math.Copysign(120, offset)
	for index, end := range positions[1:] {
		start := positions[index]
		textX, textY := locate((start+end)/2, offset+170)
		entities := []string{drawLine(start, offset, end, offset), symbol.MText(textX, textY, 180, fmt.Sprint(end-start), 71, 5, 50, angle)}
		for _, position := range []float64{start, end} {
			extensionLine := drawLine(position, overshoot, position, offset+overshoot)
			entities = append(entities, extensionLine, drawLine(position-70, offset-70, position+70, offset+70))
		}
		p.dimensionCount++
		blockName := fmt.Sprintf("*D%d", p.dimensionCount)
		p.AddBlock(blockName, entities...)
		lineX, lineY := locate(end, offset)
		startX, startY := locate(start, 0)
		endX, endY := locate(end, 0)
		p.Add(dimensions.Entity("DIMENSION", "AcDbDimension", 2, blockName, 10, lineX, 20, lineY, 11, textX, 21, textY, 70, 32,
			100, "AcDbAlignedDimension", 13, startX, 23, startY, 14, endX, 24, endY, 50, angle, 100, "AcDbRotatedDimension"))
	}
}
