package threedxml

import (
	"cmp"
	"fmt"
	"iter"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

// loadMesh returns nil for a representation that is missing or binary.
func (b *modelBuilder) loadMesh(target address) *scene.Mesh {
	if mesh, isKnown := b.meshes[target]; isKnown {
		return mesh
	}
	var root *xmltree.Element
	var isBinary bool
	if target.id == "" {
		member := b.parseDocument(target.member) // Only its mesh is kept.
		root, isBinary = member.root, member.isBinary
	} else {
		representation := b.loadDocument(target.member).representations[target.id]
		root = representation.Find("AssociatedXML")
		isBinary = representation != nil && root == nil
	}
	b.meshes[target] = nil
	if isBinary {
		b.binaryCount++
	} else if root != nil {
		b.meshCount++
		b.meshes[target] = &scene.Mesh{Primitives: b.appendFaces(nil, root, nil)}
	}
	return b.meshes[target]
}

// appendFaces adds the faces of a polygonal representation, or of the representations in a bag.
func (b *modelBuilder) appendFaces(primitives []scene.Primitive, representation *xmltree.Element, color *scene.Color) []scene.Primitive {
	color = cmp.Or(b.findColor(representation), color)
	for _, child := range representation.Children() {
		if child.Name() == "Root" || child.Name() == "Rep" {
			primitives = b.appendFaces(primitives, child, color)
		}
	}
	vertices := scene.Primitive{Positions: b.parseVectors(representation.Find("VertexBuffer", "Positions").Text())}
	if normals := b.parseVectors(representation.Find("VertexBuffer", "Normals").Text()); len(normals) == len(vertices.Positions) {
		vertices.Normals = normals
	}
	for faces := range b.findFinestLevel(representation).FindAll("Faces") {
		setColor := cmp.Or(b.findColor(faces), color)
		for face := range faces.FindAll("Face") {
			primitive := b.buildFace(face, vertices)
			primitive.Color = cmp.Or(b.findColor(face), setColor)
			primitives = append(primitives, primitive)
		}
	}
	return primitives
}

// findFinestLevel returns the representation itself, unless only its levels of detail have faces.
func (b *modelBuilder) findFinestLevel(representation *xmltree.Element) *xmltree.Element {
	levels := slices.Collect(representation.FindAll("PolygonalLOD"))
	if representation.Find("Faces") != nil || len(levels) == 0 {
		return representation
	}
	return slices.MinFunc(levels, func(left, right *xmltree.Element) int {
		return slices.Compare(b.parseNumbers(left.Attribute("accuracy")), b.parseNumbers(right.Attribute("accuracy")))
	})
}

// buildFace returns the triangles of face with only the vertices that they use, because many faces share one buffer.
func (b *modelBuilder) buildFace(face *xmltree.Element, shared scene.Primitive) scene.Primitive {
	shared.Indices = b.parseIndices(face.Attribute("triangles"))
	for strip := range strings.SplitSeq(face.Attribute("strips"), ",") {
		shared.AppendStrip(b.parseIndices(strip))
	}
	for fan := range strings.SplitSeq(face.Attribute("fans"), ",") {
		shared.AppendFan(b.parseIndices(fan))
	}
	if err := shared.Validate(); err != nil {
		b.recordError(err)
		return scene.Primitive{}
	}
	return assembly.SelectVertices(shared)
}

// findColor returns the colour in the SurfaceAttributes of element, else that of their material, else nil.
func (b *modelBuilder) findColor(element *xmltree.Element) *scene.Color {
	attributes := element.Find("SurfaceAttributes")
	if color := attributes.Find("Color"); color != nil {
		channels := []string{color.Attribute("red"), color.Attribute("green"), color.Attribute("blue"), cmp.Or(color.Attribute("alpha"), "1")}
		if values := b.parseNumbers(strings.Join(channels, " ")); len(values) == 4 {
			return new(scene.NewColor(values[0], values[1], values[2], values[3]))
		}
	}
	id := attributes.Find("MaterialApplication", "MaterialId").Attribute("id")
	if id == "" {
		return nil
	}
	material := parseAddress(id, b.members.rootMember)
	if _, isKnown := b.materials[material]; !isKnown {
		b.materials[material] = b.readMaterialColor(material)
	}
	return b.materials[material]
}

func (b *modelBuilder) readMaterialColor(material address) *scene.Color {
	library := b.loadDocument(material.member)
	values := map[string]string{"Transparency": "0"}
	for _, instance := range library.instancesByParent[material.id] {
		domain := library.elements[parseAddress(instance.Find("IsInstanceOf").Text(), material.member).id]
		if file := domain.Attribute("associatedFile"); file != "" {
			for attribute := range b.loadDocument(parseAddress(file, material.member).member).root.FindAll("Feature", "Attr") {
				values[attribute.Attribute("Name")] = attribute.Attribute("Value")
			}
		}
	}
	if numbers := b.parseNumbers(strings.Trim(values["DiffuseColor"], "[]") + " " + values["Transparency"]); len(numbers) == 4 {
		return new(scene.NewColor(numbers[0], numbers[1], numbers[2], 1-numbers[3]))
	}
	return nil
}

func splitList(text string) iter.Seq[string] {
	return strings.FieldsFuncSeq(text, func(character rune) bool { return character <= ' ' || character == ',' })
}

func (b *modelBuilder) parseNumbers(text string) []float64 {
	var numbers []float64
	for field := range splitList(text) {
		number, err := strconv.ParseFloat(field, 64)
		if err != nil {
			b.recordError(fmt.Errorf("%.40q is not a number", field))
			return nil
		}
		numbers = append(numbers, number)
	}
	return numbers
}

func (b *modelBuilder) parseIndices(text string) []uint32 {
	var indices []uint32
	for field := range splitList(text) {
		index, err := strconv.ParseUint(field, 10, 32)
		if err != nil {
			b.recordError(fmt.Errorf("%.40q is not a vertex index", field))
			return nil
		}
		indices = append(indices, uint32(index))
	}
	return indices
}

func (b *modelBuilder) parseVectors(text string) []geom.Vec3 {
	numbers := b.parseNumbers(text)
	vectors := make([]geom.Vec3, len(numbers)/3)
	for index := range vectors {
		vectors[index] = geom.NewVec3(numbers[3*index], numbers[3*index+1], numbers[3*index+2])
	}
	return vectors
}
