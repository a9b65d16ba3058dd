package solidworks

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

const componentTreeStream = "swXmlContents/COMPINSTANCETREE"

// assemblyBuilder joins the component tree, which has the names and states, to the instances of the display list.
type assemblyBuilder struct {
	// elements holds the swFile and swModel elements by ID. A model is one configuration of one document.
	elements  map[string]*xmltree.Element
	instances map[string]*instance
	// partsByModel lists the embedded shapes of each model. Assembly features give a model several.
	partsByModel map[*xmltree.Element][]*part
	leaves       []leaf
	nodeCount    int
}

// leaf is a visible component without components of its own.
type leaf struct {
	node     *scene.Node
	model    *xmltree.Element
	instance *instance
	// isVirtual marks a component that has no file of its own.
	isVirtual bool
}

// placement is the position of a component in the tree and in space.
type placement struct {
	path           string
	worldTransform geom.Matrix
	depth          int
	isHidden       bool
}

func buildAssembly(
	ctx context.Context, loader *assembly.Loader, file importer.File, tree *xmltree.Element, display *displayList,
) (*scene.Node, error) {
	builder := assemblyBuilder{
		elements: map[string]*xmltree.Element{}, instances: map[string]*instance{}, partsByModel: map[*xmltree.Element][]*part{},
	}
	for _, element := range slices.Concat(tree.Find("swHeader").Children(), tree.Find("swModelList").Children()) {
		builder.elements[element.Attribute("id")] = element
	}
	for _, current := range display.instances {
		builder.instances[current.path] = current
	}
	rootModel := builder.elements[findActiveConfiguration(tree).Attribute("swModelRef")]
	if rootModel == nil {
		return nil, errors.New("component tree has no active configuration")
	}
	root := &scene.Node{}
	if err := builder.addComponents(root, rootModel, placement{worldTransform: geom.Identity()}); err != nil {
		return nil, err
	}
	builder.fillLeaves(ctx, loader, file)
	return root, nil
}

func findActiveConfiguration(document *xmltree.Element) *xmltree.Element {
	for configuration := range document.FindAll("swConfigurationList", "swConfiguration") {
		if configuration.Attribute("swMostRecentConfiguration") == "YES" {
			return configuration
		}
	}
	return document.Find("swConfigurationList", "swConfiguration")
}

// addComponents also visits hidden components, because a visible one may share their mesh.
func (b *assemblyBuilder) addComponents(parentNode *scene.Node, parentModel *xmltree.Element, parent placement) error {
	if parent.depth > optimize.MaxTreeDepth {
		return fmt.Errorf("component tree is cyclic or deeper than %d levels", optimize.MaxTreeDepth)
	}
	for reference := range parentModel.FindAll("swReference") {
		if b.nodeCount++; b.nodeCount > optimize.MaxNodeCount {
			return failure.New(failure.ModelTooLarge, "component count exceeds %d", optimize.MaxNodeCount)
		}
		if reference.Attribute("swSuppressed") == "YES" {
			continue
		}
		transform, err := parseTransform(reference.Attribute("swTransform"))
		if err != nil {
			return err
		}
		node := &scene.Node{Name: reference.Attribute("swName") + "-" + reference.Attribute("swReferenceNumber")}
		parentNode.Children = append(parentNode.Children, node)
		current := placement{
			path: parent.path + "/" + strings.ToLower(node.Name), worldTransform: parent.worldTransform.Multiply(transform),
			depth: parent.depth + 1, isHidden: parent.isHidden || reference.Attribute("swHidden") == "YES",
		}
		model, displayed := b.elements[reference.Attribute("swModelRef")], b.instances[current.path]
		if displayed != nil {
			// Only the display list has the solved positions inside a flexible subassembly.
			current.worldTransform = displayed.worldTransform
			if displayed.override != nil {
				node.Color, node.OverridesColor = &displayed.override.color, true
			}
			if len(displayed.part.bodies) > 0 {
				b.partsByModel[model] = append(b.partsByModel[model], displayed.part)
			}
		}
		if model.Find("swReference") != nil {
			if err := b.addComponents(node, model, current); err != nil {
				return err
			}
		} else if !current.isHidden {
			node.Transform = &current.worldTransform
			isVirtual := reference.Attribute("swIsVirtualComponent") == "YES"
			b.leaves = append(b.leaves, leaf{node: node, model: model, instance: displayed, isVirtual: isVirtual})
		}
	}
	return nil
}

func parseTransform(text string) (geom.Matrix, error) {
	var values [16]float64
	fields := strings.Fields(text)
	if len(fields) != len(values) {
		return geom.Matrix{}, fmt.Errorf("swTransform has %d numbers, expected %d", len(fields), len(values))
	}
	for index, field := range fields {
		var err error
		if values[index], err = strconv.ParseFloat(field, 64); err != nil {
			return geom.Matrix{}, fmt.Errorf("swTransform: %w", err)
		}
	}
	return geom.NewColumnMajorMatrix(values), nil
}

// fillLeaves prefers the embedded mesh, which has the right configuration and the assembly's cuts, to the part file.
func (b *assemblyBuilder) fillLeaves(ctx context.Context, loader *assembly.Loader, file importer.File) {
	nodesByPart := map[*part]*scene.Node{}
	for _, parts := range b.partsByModel {
		for _, current := range parts {
			if _, isBuilt := nodesByPart[current]; !isBuilt {
				nodesByPart[current], _ = current.buildNode() // A part without triangles is read from its own file.
			}
		}
	}
	for _, current := range b.leaves {
		path := b.elements[current.model.Attribute("swFileRef")].Attribute("swPath")
		content := nodesByPart[b.findPart(current)]
		if content == nil && current.isVirtual {
			loader.Warnings.Add(warning.GeometrySkipped, "%s has no display geometry.", current.node.Name)
			continue
		}
		if content == nil {
			content = loader.LoadOccurrence(ctx, file, cmp.Or(path, current.node.Name))
		}
		node := current.node
		node.Mesh, node.Children, node.SingleComponent = content.Mesh, content.Children, true
		node.Properties = assembly.AppendProperty(content.Properties, "File", importer.GetBaseName(path))
		node.Properties = assembly.AppendProperty(node.Properties, "Configuration", current.model.Attribute("swConfigurationName"))
	}
}

// findPart returns the part that the instance holds or points to, else the first of its model, else nil.
func (b *assemblyBuilder) findPart(current leaf) *part {
	candidates := b.partsByModel[current.model]
	switch {
	case len(candidates) == 0:
		return nil
	case current.instance == nil:
		return candidates[0]
	case len(current.instance.part.bodies) > 0:
		return current.instance.part
	}
	const pointerSuffix = "\xFF\xFF\xFF\xFF"
	index := slices.IndexFunc(candidates, func(candidate *part) bool {
		return bytes.Contains(current.instance.content, append(encodePointer(candidate.objectIndex), pointerSuffix...))
	})
	return candidates[max(index, 0)]
}
