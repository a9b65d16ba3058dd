package stpx

import (
	"cmp"
	"slices"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
)

var unitsByName = map[string]scene.Unit{
	"millimetre": scene.Millimetre, "centimetre": scene.Centimetre, "metre": scene.Metre, "inch": scene.Inch, "foot": scene.Foot,
}

// document is an indexed file. Element names are those of the AP242 domain model schema.
type document struct {
	views         []*xmltree.Element
	elementsByUID map[string]*xmltree.Element
	parents       map[*xmltree.Element]*xmltree.Element
	numbers       textscan.Scanner
}

func readDocument(path string) (*document, error) {
	data, err := textscan.ReadFile(path)
	if err != nil {
		return nil, err
	}
	root, err := xmltree.Parse(data)
	if err != nil {
		return nil, err
	}
	parsed := &document{elementsByUID: map[string]*xmltree.Element{}, parents: map[*xmltree.Element]*xmltree.Element{}}
	parsed.indexChildren(root)
	return parsed, nil
}

func (d *document) indexChildren(parent *xmltree.Element) {
	for _, element := range parent.Children() {
		d.parents[element] = parent
		if uid := element.Attribute("uid"); uid != "" {
			d.elementsByUID[uid] = element
			if element.Name() == "PartView" {
				d.views = append(d.views, element)
			}
		}
		d.indexChildren(element)
	}
}

// resolveReference returns the target of the reference at path below element, or nil.
func (d *document) resolveReference(element *xmltree.Element, path ...string) *xmltree.Element {
	return d.elementsByUID[element.Find(path...).Attribute("uidRef")]
}

func (d *document) findAncestor(element *xmltree.Element, name string) *xmltree.Element {
	for element != nil && element.Name() != name {
		element = d.parents[element]
	}
	return element
}

// listFileNames returns the files of a part view: its defining geometry, then its assigned documents.
func (d *document) listFileNames(view *xmltree.Element) []string {
	files := []*xmltree.Element{d.resolveReference(d.resolveReference(view, "DefiningGeometry"), "ExternalFile")}
	for assignment := range view.FindAll("DocumentAssignment") {
		assigned := d.resolveReference(assignment, "AssignedDocument")
		if assigned.Name() == "File" {
			files = append(files, assigned)
		}
		for reference := range cmp.Or(assigned.Find("Views", "DocumentDefinition"), assigned).FindAll("Files", "DigitalFile") {
			files = append(files, d.resolveReference(reference))
		}
	}
	var names []string
	for _, file := range files {
		names = append(names,
			readIdentifier(file.Find("Locations", "ExternalItem", "Id")),
			file.Find("FileLocations", "FileLocationIdentification", "ExternalId").Text(),
			readIdentifier(file.Find("Id")),
		)
	}
	return slices.DeleteFunc(names, func(name string) bool { return importer.ParseFileName(name).Extension == "" })
}

// readPlacement returns the position, in millimetres, of a usage in the view that holds it.
func (d *document) readPlacement(view, usage *xmltree.Element) *geom.Matrix {
	unit := d.findUnit(d.resolveReference(view, "DefiningGeometry"))
	relationship := d.resolveReference(usage, "Placement", "GeometricRepresentationRelationship")
	transformation := cmp.Or(usage.Find("Placement", "CartesianTransformation"), relationship.Find("Transformation"))
	if transformation != nil {
		axes := d.scanNumbers(transformation.Find("RotationMatrix"), "1 0 0 0 1 0 0 0 1")
		transform := geom.Matrix{XAxis: axes.ReadVec3(), YAxis: axes.ReadVec3(), ZAxis: axes.ReadVec3()}
		transform.Origin = d.readVector(transformation.Find("TranslationVector")).Scale(float64(unit))
		return new(transform.Multiply(geom.NewUniformScale(d.scanNumbers(transformation.Find("Scale"), "1").ReadFloat())))
	}
	inverseOrigin, _ := d.readFrame(d.resolveReference(relationship, "Origin")).Invert() // A frame is never singular.
	return new(d.readFrame(d.resolveReference(relationship, "Target")).Multiply(inverseOrigin))
}

func (d *document) readFrame(placement *xmltree.Element) geom.Matrix {
	origin := d.readVector(placement.Find("Position")).Scale(float64(d.findUnit(placement)))
	return geom.NewFrame(origin, d.readVector(placement.Find("Axis")), d.readVector(placement.Find("RefDirection")))
}

// findUnit returns the length unit of the representation context that holds element.
func (d *document) findUnit(element *xmltree.Element) scene.Unit {
	for reference := range d.findAncestor(element, "RepresentationContext").FindAll("Units", "Unit") {
		definition := d.resolveReference(reference)
		name := strings.ToLower(readString(definition.Find("Prefix")) + readString(definition.Find("Name")))
		if unit, found := unitsByName[strings.Replace(name, "meter", "metre", 1)]; found {
			return unit
		}
	}
	return scene.Millimetre
}

func (d *document) readVector(element *xmltree.Element) geom.Vec3 {
	return d.scanNumbers(element, "0 0 0").ReadVec3()
}

// scanNumbers returns a scanner of numbers that spaces or commas separate.
func (d *document) scanNumbers(element *xmltree.Element, defaultText string) *textscan.Scanner {
	return d.numbers.Reset(strings.ReplaceAll(cmp.Or(element.Text(), defaultText), ",", " "))
}

func readIdentifier(id *xmltree.Element) string {
	return cmp.Or(id.Attribute("id"), id.Find("Identifier").Attribute("id"))
}

// readString returns the text of the CharacterString, LocalizedString or ClassString in element.
func readString(element *xmltree.Element) string {
	if children := element.Children(); len(children) > 0 {
		return children[0].Text()
	}
	return element.Text()
}
