package fcstd

import (
	"bytes"
	"cmp"
	"os"
	"slices"
	"strconv"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/xmltree"
)

const (
	documentPath = "Document.xml"
	viewPath     = "GuiDocument.xml"
)

// datumTypes are reference geometry whose saved shape is an infinite face.
var datumTypes = []string{"PartDesign::Plane", "PartDesign::CoordinateSystem"}

type document struct {
	file          importer.File
	container     *archive.Archive
	objects       []*object
	objectsByName map[string]*object
}

// object is a document object. Its maps hold the value element of each property.
type object struct {
	document                   *document
	name                       string
	properties, viewProperties map[string]*xmltree.Element
	isDatum                    bool
}

func readDocument(file importer.File) (*document, error) {
	data, err := os.ReadFile(file.Path)
	if err != nil {
		return nil, err
	}
	container, err := archive.Open(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, err
	}
	parsed := &document{file: file, container: container, objectsByName: map[string]*object{}}
	root, err := parsed.parseEntry(documentPath)
	if err != nil {
		return nil, err
	}
	for element := range root.FindAll("ObjectData", "Object") {
		current := &object{document: parsed, name: element.Attribute("name"), properties: indexProperties(element)}
		parsed.objects, parsed.objectsByName[current.name] = append(parsed.objects, current), current
	}
	for element := range root.FindAll("Objects", "Object") {
		if current := parsed.objectsByName[element.Attribute("name")]; current != nil {
			current.isDatum = slices.Contains(datumTypes, element.Attribute("type"))
		}
	}
	views, _ := parsed.parseEntry(viewPath) // A document that was saved without the user interface has no views.
	for element := range views.FindAll("ViewProviderData", "ViewProvider") {
		if current := parsed.objectsByName[element.Attribute("name")]; current != nil {
			current.viewProperties = indexProperties(element)
		}
	}
	return parsed, nil
}

func (d *document) parseEntry(path string) (*xmltree.Element, error) {
	data, err := d.container.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return xmltree.Parse(data)
}

func indexProperties(owner *xmltree.Element) map[string]*xmltree.Element {
	properties := map[string]*xmltree.Element{}
	for property := range owner.FindAll("Properties", "Property") {
		if values := property.Children(); len(values) > 0 {
			properties[property.Attribute("name")] = values[0]
		}
	}
	return properties
}

// listRoots returns the objects that are in no group.
func (d *document) listRoots() []*object {
	isMember := map[*object]bool{}
	for _, current := range d.objects {
		for _, member := range current.listMembers() {
			isMember[member] = true
		}
	}
	return slices.DeleteFunc(slices.Clone(d.objects), func(current *object) bool { return isMember[current] })
}

// listMembers returns the content of a group, part, body or link array.
func (o *object) listMembers() []*object {
	var members []*object
	for link := range cmp.Or(o.properties["ElementList"], o.properties["Group"]).FindAll("Link") {
		if member := o.document.objectsByName[link.Attribute("value")]; member != nil {
			members = append(members, member)
		}
	}
	return members
}

func (o *object) getLabel() string { return cmp.Or(o.properties["Label"].Attribute("value"), o.name) }

func (o *object) isVisible() bool {
	return cmp.Or(o.viewProperties["Visibility"], o.properties["Visibility"]).Attribute("value") != "false"
}

func (o *object) getPlacement() geom.Matrix {
	placement := cmp.Or(o.properties["LinkPlacement"], o.properties["Placement"])
	transform := geom.NewQuaternionRotation(
		readNumber(placement, "Q0"), readNumber(placement, "Q1"), readNumber(placement, "Q2"), readNumber(placement, "Q3"))
	transform.Origin = geom.NewVec3(readNumber(placement, "Px"), readNumber(placement, "Py"), readNumber(placement, "Pz"))
	return transform
}

// readAttachment returns the entry that a property value names, or nil if there is none.
func (o *object) readAttachment(value *xmltree.Element) ([]byte, error) {
	if path := value.Attribute("file"); path != "" {
		return o.document.container.ReadFile(path)
	}
	return nil, nil
}

// readNumber returns a numeric attribute, or 0.
func readNumber(element *xmltree.Element, name string) float64 {
	number, _ := strconv.ParseFloat(element.Attribute(name), 64)
	return number
}
