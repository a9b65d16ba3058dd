package threemf

import (
	"cmp"
	"fmt"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/faceset"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// unset stands for an absent property ID or index.
const unset = -1

var unitsByName = map[string]scene.Unit{
	"micron": 0.001, "millimeter": scene.Millimetre, "centimeter": scene.Centimetre,
	"meter": scene.Metre, "inch": scene.Inch, "foot": scene.Foot,
}

// modelPart is one model document of a package.
type modelPart struct {
	// root lacks the vertices and triangles.
	root        *xmltree.Element
	unit        scene.Unit
	objectsByID map[string]*xmltree.Element
	meshesByID  map[string]*scene.Mesh
}

type triangle struct {
	vertexIndices, propertyIndices [3]int
	propertyID                     int
}

// partParser consumes the elements of a model part as they end. Resources come before the objects that use them.
type partParser struct {
	*packageReader
	part      *modelPart
	numbers   textscan.Scanner
	palettes  map[int][]scene.Color
	textures  map[int]*xmltree.Element
	positions []geom.Vec3
	triangles []triangle
	err       error
}

func (r *packageReader) loadPart(path string) (*modelPart, error) {
	if part, found := r.partsByPath[path]; found {
		return part, nil
	}
	data, err := r.readEntry(path)
	if err != nil {
		return nil, err
	}
	part := &modelPart{objectsByID: map[string]*xmltree.Element{}, meshesByID: map[string]*scene.Mesh{}}
	parser := partParser{packageReader: r, part: part, palettes: map[int][]scene.Color{}, textures: map[int]*xmltree.Element{}}
	part.root, err = xmltree.ParseStream(data, parser.consumeElement)
	if err := cmp.Or(err, parser.numbers.Err(), parser.err); err != nil {
		return nil, fmt.Errorf("3MF part %q: %w", path, err)
	}
	part.unit = cmp.Or(unitsByName[part.root.Attribute("unit")], scene.Millimetre)
	r.partsByPath[path] = part
	return part, nil
}

// readEntry returns the entry that a part name denotes, with or without its percent escapes.
func (r *packageReader) readEntry(path string) ([]byte, error) {
	if _, found := r.container.Find(path); !found {
		path = importer.UnescapeURI(path)
	}
	return r.container.ReadFile(path)
}

func (p *partParser) consumeElement(element *xmltree.Element) bool {
	switch element.Name() {
	case "vertex":
		p.positions = append(p.positions, geom.NewVec3(p.readFloat(element, "x"), p.readFloat(element, "y"), p.readFloat(element, "z")))
	case "triangle":
		p.triangles = append(p.triangles, triangle{
			vertexIndices:   [3]int{p.readIndex(element, "v1"), p.readIndex(element, "v2"), p.readIndex(element, "v3")},
			propertyIndices: [3]int{p.readIndex(element, "p1"), p.readIndex(element, "p2"), p.readIndex(element, "p3")},
			propertyID:      p.readIndex(element, "pid"),
		})
	case "object":
		p.part.objectsByID[element.Attribute("id")] = element
		p.part.meshesByID[element.Attribute("id")] = p.buildMesh(element)
		p.positions, p.triangles = p.positions[:0], p.triangles[:0]
	case "slice":
		p.positions = p.positions[:0]
	case "beam":
		p.warnings.Add(warning.EntityUnsupported, "Beam lattices are not shown.")
	default:
		return p.consumeProperties(element)
	}
	return true
}

func (p *partParser) buildMesh(object *xmltree.Element) *scene.Mesh {
	objectPropertyID := p.readIndex(object, "pid")
	builder := faceset.Builder{Positions: p.positions}
	if palette, index := p.palettes[objectPropertyID], max(p.readIndex(object, "pindex"), 0); index < len(palette) {
		builder.BaseColor = &palette[index]
	}
	var colors []scene.Color
	for _, face := range p.triangles {
		if face.propertyID == unset {
			face.propertyID = objectPropertyID
		}
		colors = colors[:0]
		for _, index := range face.propertyIndices {
			if index >= 0 && index < len(p.palettes[face.propertyID]) {
				colors = append(colors, p.palettes[face.propertyID][index])
			}
		}
		p.err = cmp.Or(p.err, builder.AddFace(face.vertexIndices[:], colors...))
	}
	return builder.Build()
}

// readFloat returns a numeric attribute, or 0 if it is absent.
func (p *partParser) readFloat(element *xmltree.Element, name string) float64 {
	return p.numbers.Reset(cmp.Or(element.Attribute(name), "0")).ReadFloat()
}

// readIndex returns an integer attribute, or unset.
func (p *partParser) readIndex(element *xmltree.Element, name string) int {
	if text := element.Attribute(name); text != "" {
		return p.numbers.Reset(text).ReadInt()
	}
	return unset
}
