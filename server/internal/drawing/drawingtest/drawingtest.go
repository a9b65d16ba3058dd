// Package drawingtest measures shapes for tests.
package drawingtest

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
)

const flatteningTolerance = 1e-6

// SelectShapes returns the shapes with a paint.
func SelectShapes(shapes []*drawing.Shape, paint drawing.Paint) []*drawing.Shape {
	return slices.DeleteFunc(slices.Clone(shapes), func(shape *drawing.Shape) bool { return shape.Style.Paint != paint })
}

// ListContours returns the contours of shapes as polylines in sheet coordinates.
func ListContours(shapes ...*drawing.Shape) [][]drawing.Point {
	var contours [][]drawing.Point
	for _, shape := range shapes {
		for contour := range shape.Path.Transform(shape.Transform).Contours() {
			contours = append(contours, contour.Flatten(flatteningTolerance))
		}
	}
	return contours
}

// MeasureLength returns the total length of the contours of shapes.
func MeasureLength(shapes ...*drawing.Shape) float64 {
	length := 0.0
	for _, points := range ListContours(shapes...) {
		for index, end := range points[1:] {
			length += end.Sub(points[index]).Length()
		}
	}
	return length
}

// MeasureArea returns the area of the counter-clockwise contours of shapes, less that of the clockwise ones.
func MeasureArea(shapes ...*drawing.Shape) float64 {
	area := 0.0
	for _, points := range ListContours(shapes...) {
		area += drawing.CalculateArea(points)
	}
	return area
}

// MeasureBounds returns the bounds of shapes without their control points.
func MeasureBounds(shapes ...*drawing.Shape) drawing.Rect {
	return drawing.NewRect(slices.Concat(ListContours(shapes...)...)...)
}

// RequireBounds asserts minimum X and Y, then maximum X and Y.
func RequireBounds(t testing.TB, expected [4]float64, shapes []*drawing.Shape, tolerance float64) {
	t.Helper()
	bounds := MeasureBounds(shapes...)
	actual := []float64{bounds.Min.X, bounds.Min.Y, bounds.Max.X, bounds.Max.Y}
	require.InDeltaSlice(t, expected[:], actual, tolerance, "expected %v, actual %v", expected, actual)
}
