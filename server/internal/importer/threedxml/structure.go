package threedxml

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

// addressPrefixPattern matches what schema 3 ("urn:3DXML:Reference:loc:5") and schema 4 put before a member or an ID.
var addressPrefixPattern = regexp.MustCompile(`(?i)^urn:3DXML:(\w+:(loc|ext):)?`)

// address is an element of a member, or with an empty id the whole member.
type address struct{ member, id string }

func parseAddress(text, currentMember string) address {
	text = addressPrefixPattern.ReplaceAllString(text, "")
	if _, err := strconv.Atoi(text); err == nil {
		return address{member: currentMember, id: text}
	}
	if index := strings.LastIndex(text, "#"); index >= 0 && !strings.Contains(text[index:], ".") {
		return address{member: cmp.Or(text[:index], currentMember), id: text[index+1:]}
	}
	return address{member: text}
}

// document is a parsed member. One that is missing or binary has no root.
type document struct {
	root     *xmltree.Element
	isBinary bool
	// The maps are keyed by ID, which is unique within one section.
	elements          map[string]*xmltree.Element
	instancesByParent map[string][]*xmltree.Element
	formatsByOwner    map[string]*xmltree.Element
	representations   map[string]*xmltree.Element
}

type modelBuilder struct {
	loader    *assembly.Loader
	members   memberSet
	documents map[string]*document
	nodes     map[address]*scene.Node
	meshes    map[address]*scene.Mesh
	materials map[address]*scene.Color
	// meshCount and binaryCount count the representations that are XML, and those that are not.
	meshCount, binaryCount int
	// err is the first failure.
	err error
}

func newModelBuilder(loader *assembly.Loader, members memberSet) *modelBuilder {
	return &modelBuilder{
		loader: loader, members: members, documents: map[string]*document{},
		nodes: map[address]*scene.Node{}, meshes: map[address]*scene.Mesh{}, materials: map[address]*scene.Color{},
	}
}

func (b *modelBuilder) recordError(err error) { b.err = cmp.Or(b.err, err) }

func (b *modelBuilder) loadDocument(member string) *document {
	if b.documents[member] == nil {
		b.documents[member] = b.parseDocument(member)
	}
	return b.documents[member]
}

func (b *modelBuilder) parseDocument(member string) *document {
	data, err := b.members.readMember(member)
	if errors.Is(err, errMemberMissing) {
		return &document{}
	}
	if err == nil && member != b.members.rootMember && xmltree.FindRootName(data) == "" {
		return &document{isBinary: true}
	}
	parsed := &document{
		elements: map[string]*xmltree.Element{}, instancesByParent: map[string][]*xmltree.Element{},
		formatsByOwner: map[string]*xmltree.Element{}, representations: map[string]*xmltree.Element{},
	}
	b.recordError(err)
	if parsed.root, err = xmltree.Parse(data); err != nil {
		b.recordError(fmt.Errorf("read member %q: %w", member, err))
	}
	for _, element := range cmp.Or(parsed.root.Find("ProductStructure"), parsed.root.Find("CATMaterialRef")).Children() {
		parsed.elements[element.Attribute("id")] = element
		if parent := element.Find("IsAggregatedBy"); parent != nil {
			parentID := parseAddress(parent.Text(), member).id
			parsed.instancesByParent[parentID] = append(parsed.instancesByParent[parentID], element)
		}
		if element.Name() == "RepFormat" {
			parsed.formatsByOwner[element.Attribute("owner")] = element
		}
	}
	for representation := range parsed.root.FindAll("GeometricRepresentationSet", "Representation") {
		parsed.representations[representation.Attribute("id")] = representation
	}
	return parsed
}

// buildReference returns the shared node of a Reference3D or a ReferenceRep.
func (b *modelBuilder) buildReference(ctx context.Context, target address, depth int) *scene.Node {
	if node := b.nodes[target]; node != nil {
		return node
	}
	if depth > optimize.MaxTreeDepth {
		b.recordError(fmt.Errorf("product structure is cyclic or deeper than %d levels", optimize.MaxTreeDepth))
	}
	node := &scene.Node{}
	if b.recordError(ctx.Err()); b.err != nil {
		return node
	}
	owner := b.loadDocument(target.member)
	if reference := owner.elements[target.id]; reference.Name() == "ReferenceRep" {
		if file := cmp.Or(reference.Attribute("associatedFile"), owner.formatsByOwner[target.id].Attribute("associatedFile")); file != "" {
			node.Mesh = b.loadMesh(parseAddress(file, target.member))
		}
	} else {
		node.Name = cmp.Or(reference.Find("V_Name").Text(), reference.Attribute("name"))
		node.Properties = assembly.AppendProperty(nil, assembly.PartNumberProperty, reference.Find("PLM_ExternalID").Text())
		node.Properties = assembly.AppendProperty(node.Properties, assembly.DescriptionProperty, reference.Find("V_description").Text())
	}
	node.SingleComponent = true
	for _, instance := range owner.instancesByParent[target.id] {
		occurrence := new(*b.buildReference(ctx, parseAddress(instance.Find("IsInstanceOf").Text(), target.member), depth+1))
		if instance.Name() == "Instance3D" {
			node.SingleComponent = false
			// Some writers only number their instances, and the name of the reference then says more.
			if name := instance.Attribute("name"); strings.Contains(name, occurrence.Name) {
				occurrence.Name = name
			}
		}
		occurrence.Transform = b.parsePlacement(instance.Find("RelativeMatrix").Text())
		b.loader.AddOccurrence(node, occurrence, parseID(instance.Attribute("id")))
	}
	b.nodes[target] = node
	return node
}

func parseID(text string) uint32 {
	id, _ := strconv.ParseUint(text, 10, 32) // An invalid ID matches no occurrence.
	return uint32(id)
}

// parsePlacement returns nil for empty text.
func (b *modelBuilder) parsePlacement(text string) *geom.Matrix {
	values := b.parseNumbers(text)
	if len(values) == 12 {
		return new(assembly.NewPlacement([12]float64(values)))
	}
	if len(values) > 0 {
		b.recordError(fmt.Errorf("matrix has %d numbers, expected 12", len(values)))
	}
	return nil
}

// readDefaultView returns the occurrences that the model hides, recolours or moves.
func (b *modelBuilder) readDefaultView(model *xmltree.Element, rootID string) *assembly.Override {
	root := &assembly.Override{}
	for property := range model.FindAll("DefaultView", "DefaultViewProperty") {
		override := root
		for step := range property.FindAll("OccurenceId", "id") { // The schema has this spelling.
			if id := parseAddress(step.Text(), "").id; id != rootID {
				override = override.GetMember(parseID(id))
			}
		}
		if visible := property.Find("GraphicProperties", "GeneralAttributes").Attribute("visible"); visible != "" {
			override.Hidden = new(visible == "false")
		}
		override.Color = cmp.Or(b.findColor(property.Find("GraphicProperties")), override.Color)
		override.Transform = cmp.Or(b.parsePlacement(property.Find("RelativePosition").Text()), override.Transform)
	}
	return root
}
