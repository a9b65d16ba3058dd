package thumbnail

import (
	"image"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

// Directions towards the lights, in sample coordinates.
var (
	keyLight  = geom.Vec3{X: -0.45, Y: -0.6, Z: -0.66}.Normalize()
	fillLight = geom.Vec3{X: 0.75, Y: 0.1, Z: -0.65}.Normalize()
)

const (
	maxEdgeOpacity = 0.7
	// fullEdgeSpacing is the width in samples per edge of an instance from which its edges are drawn at full opacity.
	// Denser edges fade, so that a small or intricate part does not turn black.
	fullEdgeSpacing = 0.05
)

// RenderModel draws model shaded, with its feature edges and anti-aliasing.
func RenderModel(model *optimize.Model) image.Image {
	camera := fitCamera(model)
	target := newFramebuffer()
	var vertices []vertex
	for _, instance := range model.Instances {
		vertices = shadeVertices(vertices[:0], instance, camera)
		drawTriangles(target, vertices, instance.Geometry.Indices, true)
	}
	target.drawSilhouettes()
	for _, instance := range model.Instances {
		if slices.ContainsFunc(instance.Geometry.Colors, func(color scene.Color) bool { return color.A < 255 }) {
			vertices = shadeVertices(vertices[:0], instance, camera)
			drawTriangles(target, vertices, instance.Geometry.Indices, false)
		}
	}
	for _, instance := range model.Instances {
		drawEdges(target, instance, camera)
	}
	return target.resolveSamples()
}

func shadeVertices(vertices []vertex, instance optimize.Instance, camera geom.Matrix) []vertex {
	transform := camera.Multiply(instance.Transform)
	normalMatrix := transform.NormalMatrix()
	for index, position := range instance.Geometry.Positions {
		normal := normalMatrix.TransformVector(instance.Geometry.Normals[index].Float64()).Normalize()
		vertices = append(vertices, vertex{
			position: transform.TransformPoint(position.Float64()),
			color:    shadeColor(instance.Geometry.Colors[index], normal),
		})
	}
	return vertices
}

// shadeColor lights the side of a surface that faces the camera with a hemisphere, a key and a fill light.
func shadeColor(color scene.Color, normal geom.Vec3) sampleColor {
	if normal.Z > 0.2 {
		normal = normal.Scale(-1)
	}
	key := max(normal.Dot(keyLight), 0)
	brightness := 0.48 - 0.1*normal.Y + 0.46*key + 0.14*max(normal.Dot(fillLight), 0)
	// A little white keeps the faces of a black part apart.
	sheen := 0.02 + 0.07*key*key
	alpha := float64(color.A) / 255
	shade := func(channel uint8) float32 { return float32(min(float64(channel)/255*brightness+sheen, 1) * alpha) }
	return sampleColor{shade(color.R), shade(color.G), shade(color.B), float32(alpha)}
}

func drawTriangles(target *framebuffer, vertices []vertex, indices []uint32, opaque bool) {
	for triangle := range slices.Chunk(indices, 3) {
		if first := &vertices[triangle[0]]; (first.color.alpha == 1) == opaque {
			target.drawTriangle(first, &vertices[triangle[1]], &vertices[triangle[2]], opaque)
		}
	}
}

func drawEdges(target *framebuffer, instance optimize.Instance, camera geom.Matrix) {
	transform := camera.Multiply(instance.Transform)
	endpoints := make([]geom.Vec3, len(instance.Geometry.EdgeIndices))
	bounds := geom.NewEmptyBox()
	for index, vertexIndex := range instance.Geometry.EdgeIndices {
		endpoints[index] = transform.TransformPoint(instance.Geometry.Positions[vertexIndex].Float64())
		bounds = bounds.Extend(endpoints[index])
	}
	edgeSpacing := bounds.Size().Length() / float64(len(endpoints)/2)
	opacity := maxEdgeOpacity * min(max(edgeSpacing/fullEdgeSpacing, 0.4), 1)
	for edge := range slices.Chunk(endpoints, 2) {
		target.drawEdge(edge[0], edge[1], float32(opacity))
	}
}
