package nx

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/nx/objectmodel"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// emptyReferenceSet is the reference set of a component that shows nothing.
const emptyReferenceSet = "Empty"

// loadedPart is a file as it appears by itself.
type loadedPart struct {
	node       *scene.Node
	unit       scene.Unit
	bodies     []*scene.Node
	components []component
}

type component struct {
	instance
	part *loadedPart
}

// loader reads each file of an assembly once.
type loader struct {
	upload *importer.Upload
	// parts is nil for a file that is unreadable, or that is being loaded and so would contain itself.
	parts             map[importer.File]*loadedPart
	warnings          warning.List
	bodyCount         int
	meshlessBodyCount int
}

func (l *loader) loadPart(ctx context.Context, file importer.File) (*loadedPart, error) {
	l.parts[file] = nil
	stored, err := readPartFile(file.Path)
	if err != nil {
		return nil, err
	}
	// The meshes do not depend on the object stores. Without those, a part loses only its colours and visibility.
	model, modelError := objectmodel.Parse(stored.segments[modelSegmentType].data, stored.version)
	var colors palette
	var structure assembly
	if modelError == nil {
		colors = readPalette(model)
		if structure, err = stored.readAssembly(); err != nil {
			return nil, err
		}
	}
	bodies, err := stored.listBodies(model, colors)
	if err != nil || len(bodies) == 0 && modelError != nil {
		return nil, cmp.Or(err, modelError)
	}

	// A part that is opened by itself shows its hidden bodies if it has nothing else.
	visibleBodies := slices.DeleteFunc(slices.Clone(bodies), func(current body) bool { return current.isHidden })
	if isRoot := len(l.parts) == 1; !isRoot || len(visibleBodies)+len(structure.instances) > 0 {
		bodies = visibleBodies
	}

	part := &loadedPart{node: &scene.Node{Name: file.Stem(), Properties: stored.readProperties()}, unit: stored.unit}
	if part.bodies, err = l.buildBodies(ctx, file, bodies); err != nil {
		return nil, err
	}
	for _, placed := range structure.instances {
		if child := l.loadComponent(ctx, file, placed); child != nil {
			part.components = append(part.components, component{placed, child})
		}
	}
	part.node = part.buildNode(structure.root, colors)
	l.parts[file] = part
	return part, ctx.Err()
}

func (l *loader) buildBodies(ctx context.Context, file importer.File, bodies []body) ([]*scene.Node, error) {
	meshed := slices.DeleteFunc(slices.Clone(bodies), func(current body) bool { return current.document == nil })
	if meshlessCount := len(bodies) - len(meshed); meshlessCount > 0 {
		l.meshlessBodyCount += meshlessCount
		l.warnings.Add(warning.GeometrySkipped, "Left out %s of %s saved without display geometry.",
			warning.FormatCount(meshlessCount, "body", "bodies"), importer.GetBaseName(file.Name))
	}
	nodes := make([]*scene.Node, len(meshed))
	for index, current := range meshed {
		if len(meshed) > 1 {
			current.name = cmp.Or(current.name, fmt.Sprintf("Body %d", index+1))
		} else {
			current.name = file.Stem()
		}
		var err error
		if nodes[index], err = current.buildNode(ctx); err != nil {
			return nil, fmt.Errorf("mesh of body %d: %w", index, err)
		}
	}
	l.bodyCount += len(nodes)
	return nodes, nil
}

func (l *loader) loadComponent(ctx context.Context, referrer importer.File, placed instance) *loadedPart {
	if strings.EqualFold(placed.referenceSet, emptyReferenceSet) {
		return nil
	}
	file, found := l.upload.Resolve(referrer, placed.fileName)
	if !found {
		return nil
	}
	part, isVisited := l.parts[file]
	if !isVisited {
		part, _ = l.loadPart(ctx, file) // The part is nil on failure.
	}
	if part == nil {
		l.warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(file.Name))
	}
	return part
}

// buildNode returns the part with its components as shown, which may be nil, has them. colors is the palette of the
// file that holds shown.
func (p *loadedPart) buildNode(shown *occurrence, colors palette) *scene.Node {
	node := &scene.Node{Name: p.node.Name, Properties: p.node.Properties, Children: slices.Clone(p.bodies)}
	shown = cmp.Or(shown, &occurrence{})
	toLocal, isInvertible := shown.transform.Invert()
	for _, child := range p.components {
		placed := &scene.Node{Transform: &child.transform, Children: []*scene.Node{child.part.node}}
		if override := shown.children[child.objectID]; override != nil && isInvertible {
			delete(shown.children, child.objectID) // Using each occurrence once keeps the work linear in the file size.
			placed.Transform, placed.Hidden = new(toLocal.Multiply(override.transform)), override.IsHidden
			placed.Children[0] = child.part.buildNode(override, colors)
			if override.overridesColor {
				placed.Color, placed.OverridesColor = colors.getColor(override.ColorIndex), true
			}
		}
		node.Children = append(node.Children, placed)
	}
	return node
}
