package amf

import (
	"cmp"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/faceset"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// documentReader consumes the vertices and triangles of a document as their elements end.
type documentReader struct {
	numbers textscan.Scanner
	// builder holds the vertices of the current mesh and the triangles of its current volume.
	builder  faceset.Builder
	meshes   map[*xmltree.Element]*scene.Mesh
	warnings warning.List
	err      error
}

func (r *documentReader) consumeElement(element *xmltree.Element) bool {
	switch element.Name() {
	case "vertex":
		r.builder.Positions = append(r.builder.Positions, r.readVector(element.Find("coordinates"), "x", "y", "z"))
		r.builder.Colors = append(r.builder.Colors, listColor(element)...)
		return true
	case "triangle":
		var indices [3]int
		for corner, name := range [3]string{"v1", "v2", "v3"} {
			indices[corner] = r.numbers.Reset(element.Find(name).Text()).ReadInt()
		}
		r.err = cmp.Or(r.err, r.builder.AddFace(indices[:], listColor(element)...))
		return true
	case "volume":
		r.meshes[element] = r.builder.Build()
		r.builder = faceset.Builder{Positions: r.builder.Positions, Colors: r.builder.Colors}
	case "mesh":
		r.builder = faceset.Builder{}
	case "texture":
		r.warnings.Add(warning.TextureApproximated, "Textures are not shown.")
	}
	return false
}

// readVector reads three child elements. An absent one is 0.
func (r *documentReader) readVector(parent *xmltree.Element, xName, yName, zName string) geom.Vec3 {
	readNumber := func(name string) float64 { return r.numbers.Reset(cmp.Or(parent.Find(name).Text(), "0")).ReadFloat() }
	return geom.NewVec3(readNumber(xName), readNumber(yName), readNumber(zName))
}

func listColor(owner *xmltree.Element) []scene.Color {
	if color := readColor(owner); color != nil {
		return []scene.Color{*color}
	}
	return nil
}

// readColor returns the colour of owner, or nil if it has none or gives it as a formula.
func readColor(owner *xmltree.Element) *scene.Color {
	element := owner.Find("color")
	if element == nil {
		return nil
	}
	var numbers textscan.Scanner
	readChannel := func(name string) float64 { return numbers.Reset(cmp.Or(element.Find(name).Text(), "0")).ReadFloat() }
	// The standard defines "a" as transparency and many exporters write opacity, so both 0 and 1 mean opaque.
	color := scene.NewColor(readChannel("r"), readChannel("g"), readChannel("b"), cmp.Or(readChannel("a"), 1))
	if numbers.Err() != nil {
		return nil
	}
	return &color
}
