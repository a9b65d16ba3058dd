// Command drawings writes floor-plan.dxf, and drawing-set.pdf, which is a plot of its sheets. In the server directory:
//
//	go run ./dev/samples/drawings
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"cutaway/server/dev/floorplan"
	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/dxf"
	"cutaway/server/internal/importer/pdf/pdftest"
)

const (
	paperWidth, paperHeight = 420, 297
	pointsPerMillimetre     = 72 / 25.4
)

var (
	outputDirectory = flag.String("output", "dev/samples", "output directory")
	houseCount      = flag.Int("houses", 1, "number of houses in the plan; more than 1 gives a benchmark input and no PDF")
)

func main() {
	flag.Parse()
	bootstrap.RunMain(writeSamples)
}

func writeSamples(ctx context.Context) error {
	planPath := filepath.Join(*outputDirectory, "floor-plan.dxf")
	if err := os.WriteFile(planPath, floorplan.Build(*houseCount), 0o644); err != nil || *houseCount > 1 {
		return err
	}
	document, err := dxf.Import(ctx, importer.Source{File: importer.File{Path: planPath}, ReportProgress: func(float64) {}})
	if err != nil {
		return err
	}
	var pages []pdftest.Page
	model, layouts := document.Drawing.Sheets[0], document.Drawing.Sheets[1:]
	for _, sheet := range append(layouts, model) {
		pages = append(pages, plotSheet(sheet))
	}
	return os.WriteFile(filepath.Join(*outputDirectory, "drawing-set.pdf"), pdftest.Build("", pages...), 0o644)
}

// plotSheet draws sheet in black on A3 paper: a layout at full size, and the model at 1:50.
func plotSheet(sheet drawing.Sheet) pdftest.Page {
	transform := drawing.NewFrame(drawing.Point{}, drawing.Point{X: pointsPerMillimetre})
	if center := sheet.FitBounds.Center(); !sheet.IsLayout {
		reduction := drawing.NewFrame(drawing.Point{X: paperWidth / 2, Y: paperHeight / 2}, drawing.Point{X: 1.0 / 50})
		transform = transform.Multiply(reduction).Translate(-center.X, -center.Y)
	}
	var content strings.Builder
	content.WriteString("1 J 1 j\n")
	for _, shape := range sheet.Shapes {
		if !shape.Style.Layer.Visible {
			continue
		}
		fmt.Fprintf(&content, "%.2f w\n", shape.Style.Weight*pointsPerMillimetre)
		for contour := range shape.Path.Transform(transform.Multiply(shape.Transform)).Contours() {
			operator := "m"
			for _, point := range contour.Flatten(2e-3) {
				fmt.Fprintf(&content, "%.2f %.2f %s\n", point.X, point.Y, operator)
				operator = "l"
			}
		}
		if shape.Style.Paint == drawing.Stroke {
			content.WriteString("S\n")
		} else {
			content.WriteString("f\n")
		}
	}
	return pdftest.Page{Width: paperWidth * pointsPerMillimetre, Height: paperHeight * pointsPerMillimetre, Content: content.String()}
}
