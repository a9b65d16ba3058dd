package floorplan

import (
	"math"

	"cutaway/server/internal/importer/dxf/dxftest"
)

// symbol draws on layer 0, so that a block takes the layer of its reference.
var symbol = dxftest.NewPen("0")

func defineSymbols(file *dxftest.File) {
	file.AddBlock("Door", symbol.Rectangle(0, 0, 40, 1000), symbol.Arc(0, 0, 1000, 0, 90))
	file.AddBlock("Window",
		symbol.Rectangle(0, 0, 1000, wallThickness), symbol.Rectangle(0, 120, 500, 60), symbol.Rectangle(500, 120, 500, 60))
	file.AddBlock("Chair", drawRoundedRectangle(0, 0, 400, 400, 80), symbol.Line(0, 90, 400, 90))
	file.AddBlock("Light", symbol.Circle(0, 0, 140), symbol.Line(-200, -200, 200, 200), symbol.Line(-200, 200, 200, -200))
	file.AddBlock("Sofa",
		drawRoundedRectangle(0, 0, 2200, 900, 100), drawRoundedRectangle(200, 0, 900, 680, 50), drawRoundedRectangle(1100, 0, 900, 680, 50))
	file.AddBlock("Bed",
		symbol.Rectangle(0, 0, 1600, 2050), symbol.Line(0, 1450, 1600, 1450), symbol.Line(0, 1200, 1600, 1200),
		drawRoundedRectangle(120, 1580, 620, 360, 90), drawRoundedRectangle(860, 1580, 620, 360, 90), symbol.Rectangle(1680, 1630, 420, 420))
	file.AddBlock("Kitchen",
		symbol.Polygon(0, 0, 600, 0, 600, 2300, 4500, 2300, 4500, 2900, 0, 2900), symbol.Rectangle(1700, 200, 2100, 900),
		drawRoundedRectangle(1480, 2400, 400, 380, 60), drawRoundedRectangle(1920, 2400, 400, 380, 60), symbol.Line(3850, 2300, 3850, 2900),
		symbol.Circle(2550, 500, 110), symbol.Circle(2900, 500, 90), symbol.Circle(2550, 820, 90), symbol.Circle(2900, 820, 110))
	file.AddBlock("Bathroom",
		symbol.Rectangle(0, 2580, 2180, 800), drawRoundedRectangle(200, 2670, 1780, 620, 280), symbol.Circle(1700, 2980, 35),
		symbol.Rectangle(1450, 0, 420, 180), symbol.Entity("ELLIPSE", "AcDbEllipse", 10, 1660, 20, 440, 11, 0, 21, 260, 40, 0.72),
		symbol.Rectangle(0, 1650, 440, 700), symbol.Entity("ELLIPSE", "AcDbEllipse", 10, 230, 20, 2000, 11, 0, 21, 250, 40, 0.6))

	arrowhead := symbol.Hatch(nil, []float64{475, 2800, 400, 2600, 550, 2600})
	stair := []string{symbol.Rectangle(0, 0, 950, 2900), symbol.Line(475, 120, 475, 2600), arrowhead}
	for y := 240.0; y < 2800; y += 240 {
		stair = append(stair, symbol.Line(0, y, 950, y))
	}
	file.AddBlock("Stair", stair...)

	const lobeCount = 11
	crown := []any{90, lobeCount, 70, 1}
	var branches []string
	for lobe := range lobeCount {
		sine, cosine := math.Sincos(2 * math.Pi * float64(lobe) / lobeCount)
		crown = append(crown, 10, math.Round(880*cosine), 20, math.Round(880*sine), 42, 0.5)
		branches = append(branches, symbol.Line(0, 0, math.Round(600*cosine), math.Round(600*sine)))
	}
	file.AddBlock("Tree", append(branches, symbol.Entity("LWPOLYLINE", "AcDbPolyline", crown...))...)
}

func drawRoundedRectangle(x, y, width, height, radius float64) string {
	const quarterBulge = 0.41421356
	right, top := x+width, y+height
	return symbol.Entity("LWPOLYLINE", "AcDbPolyline", 90, 8, 70, 1,
		10, x+radius, 20, y, 10, right-radius, 20, y, 42, quarterBulge, 10, right, 20, y+radius, 10, right, 20, top-radius, 42, quarterBulge,
		10, right-radius, 20, top, 10, x+radius, 20, top, 42, quarterBulge, 10, x, 20, top-radius, 10, x, 20, y+radius, 42, quarterBulge)
}

// addLayouts adds two A3 sheets. Lengths are millimetres on paper.
func addLayouts(file *dxftest.File) {
	titleBlock, unplotted := dxftest.NewPen("A-TTLB"), dxftest.NewPen("Defpoints")
	file.AddBlock("Title block",
		symbol.Rectangle(10, 10, 400, 277), symbol.Line(330, 10, 330, 287), symbol.Line(330, 40, 410, 40), symbol.Line(330, 70, 410, 70),
		symbol.Line(330, 252, 410, 252), symbol.Text(335, 33, 2.5, "SHEET"), symbol.Text(335, 63, 2.5, "TITLE"),
		symbol.MText(335, 280, 6, `{\fArial|b1;Garden house}\P{\H0.55x;New build, planning issue}`),
		symbol.MText(335, 245, 2.8, `{\LNotes}\P\pi-2,l2;1.^IAll dimensions are in millimetres.\P`+
			`2.^IExternal walls are 300 mm rendered masonry.\P3.^ICheck all openings on site before ordering windows.`, 41, 70))
	drawTitleBlock := func(number, title string) string {
		return titleBlock.Insert("Title block", 0, 0, 66, 1) +
			titleBlock.Entity("ATTRIB", "AcDbText", 10, 335, 20, 17, 40, 11, 1, number, 100, "AcDbAttribute", 2, "NUMBER", 70, 0) +
			titleBlock.Entity("ATTRIB", "AcDbText", 10, 335, 20, 50, 40, 4.5, 1, title, 100, "AcDbAttribute", 2, "TITLE", 70, 0) +
			dxftest.FormatTags(0, "SEQEND")
	}
	file.AddLayout("A-101 Plan", unplotted.Viewport(170, 148.5, 310, 267, 5300, 3400, 60), drawTitleBlock("A-101", "Ground floor, 1:60"))
	file.AddLayout("A-501 Details",
		titleBlock.Viewport(110, 155, 180, 140, 2450, 6250, 30), titleBlock.Text(20, 75, 5, "1  Kitchen"),
		titleBlock.Viewport(265, 155, 110, 140, 9600, 6100, 30), titleBlock.Text(210, 75, 5, "2  Bathroom"),
		drawTitleBlock("A-501", "Room details, 1:30"))
}
