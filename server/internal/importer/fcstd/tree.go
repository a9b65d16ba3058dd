package fcstd

import (
	"bytes"
	"cmp"
	"errors"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// pendingShape is a BREP shape whose mesh, in metres, goes below node.
type pendingShape struct {
	owner *object
	node  *scene.Node
	data  []byte
}

type treeBuilder struct {
	upload *importer.Upload
	result *scene.Scene
	// documents holds nil for an unreadable file.
	documents map[importer.File]*document
	// nodes holds nil for an object that is being built, so a cycle ends there.
	nodes  map[*object]*scene.Node
	shapes []pendingShape
}

func (b *treeBuilder) buildVisible(objects []*object) []*scene.Node {
	// A part also lists the members of the plain groups in it.
	isNested := map[*object]bool{}
	for _, current := range objects {
		for _, member := range current.listMembers() {
			isNested[member] = true
		}
	}
	var nodes []*scene.Node
	for _, current := range objects {
		// Hiding a plain group hides its members one by one, so its own flag can be stale.
		isPlainGroup := current.properties["Group"] != nil && current.properties["Placement"] == nil
		if !isNested[current] && (isPlainGroup || current.isVisible()) {
			nodes = append(nodes, b.getNode(current))
		}
	}
	return nodes
}

func (b *treeBuilder) getNode(current *object) *scene.Node {
	if _, visited := b.nodes[current]; !visited {
		b.nodes[current] = nil
		b.nodes[current] = b.buildNode(current)
	}
	return cmp.Or(b.nodes[current], &scene.Node{})
}

// buildNode returns the object at its own placement.
func (b *treeBuilder) buildNode(current *object) *scene.Node {
	node := &scene.Node{Name: current.getLabel()}
	members := current.listMembers()
	switch {
	case current.properties["Tip"] != nil:
		// The shape of a Part Design body is the result of its members.
		return b.buildGeometry(current)
	case len(members) > 0:
		if current.properties["Origin"] != nil || current.properties["ElementList"] != nil {
			node.Transform = new(current.getPlacement())
		}
		node.Children = b.buildVisible(members)
	case current.properties["LinkedObject"] != nil:
		node.Transform, node.Children = new(current.getPlacement()), b.buildLinkCopies(current)
	default:
		return b.buildGeometry(current)
	}
	if len(node.Children) == 0 {
		return b.buildGeometry(current)
	}
	return node
}

// buildLinkCopies returns the target of a link, once or for each placement of a link array.
func (b *treeBuilder) buildLinkCopies(link *object) []*scene.Node {
	target := b.resolveLink(link)
	if target == nil {
		return nil
	}
	transform := geom.Identity()
	if scale := link.properties["ScaleVector"]; scale != nil {
		transform = geom.NewScale(geom.NewVec3(readNumber(scale, "valueX"), readNumber(scale, "valueY"), readNumber(scale, "valueZ")))
	}
	if link.properties["LinkTransform"].Attribute("value") != "true" {
		inversePlacement, _ := target.getPlacement().Invert() // A placement is never singular.
		transform = transform.Multiply(inversePlacement)
	}
	content := *b.getNode(target)
	content.Name = link.getLabel()
	placements := link.listArrayPlacements()
	if len(placements) == 0 {
		placements = []geom.Matrix{geom.Identity()}
	}
	var copies []*scene.Node
	for _, placement := range placements {
		copies = append(copies, &scene.Node{Transform: new(placement.Multiply(transform)), Children: []*scene.Node{&content}})
	}
	return copies
}

func (b *treeBuilder) resolveLink(link *object) *object {
	reference, owner := link.properties["LinkedObject"], link.document
	if fileName := reference.Attribute("file"); fileName != "" {
		file, found := b.upload.Resolve(owner.file, fileName)
		if !found {
			return nil
		}
		if _, visited := b.documents[file]; !visited {
			b.documents[file], _ = readDocument(file)
		}
		if owner = b.documents[file]; owner == nil {
			b.result.Warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(file.Name))
			return nil
		}
	}
	return owner.objectsByName[reference.Attribute("name")]
}

// buildGeometry returns the node of an object's mesh or shape. A saved shape includes the object's placement.
func (b *treeBuilder) buildGeometry(current *object) *scene.Node {
	node := &scene.Node{Name: current.getLabel(), Color: current.getColor(), SingleComponent: true}
	shapeData, shapeErr := current.readAttachment(current.properties["Shape"])
	meshData, meshErr := current.readAttachment(current.properties["Mesh"])
	if len(meshData) > 0 {
		node.Transform = new(current.getPlacement())
		node.Mesh, meshErr = parseMeshKernel(meshData)
	}
	if errors.Join(shapeErr, meshErr) != nil {
		b.result.Warnings.Add(warning.GeometrySkipped, "Left out %s, whose saved shape is damaged.", node.Name)
	}
	if hasFaces(shapeData) && !current.isDatum {
		node.Children = []*scene.Node{{Transform: new(geom.NewUniformScale(float64(scene.Metre)))}}
		b.shapes = append(b.shapes, pendingShape{owner: current, node: node.Children[0], data: shapeData})
	}
	return node
}

// hasFaces rules out the text shapes of sketches, wires and datum lines. A binary shape may have faces.
func hasFaces(shapeData []byte) bool {
	return bytes.Contains(shapeData, []byte("\nFa")) || bytes.IndexByte(shapeData, 0) >= 0
}
