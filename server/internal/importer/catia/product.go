package catia

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

const (
	productStream = "Data"
	// productClass is the class of a definition, which has no owner, and of an instance, which has one.
	productClass = "ASMPRODUCT"
	// representationClass is the class of the entity that holds the position of its owner.
	representationClass = "PRDBAGREP"
)

// instancePaths maps the ID of each instance of a document, nested or not, to the occurrence IDs that lead to it from
// its definition.
type instancePaths map[uint32][]uint32

type productBuilder struct {
	documentReader
	loader *assembly.Loader
	file   importer.File

	pathsByLink     map[uint32]string
	entitiesByID    map[uint32]*entity
	entitiesByOwner map[uint32][]*entity
	definitionNodes map[*entity]*scene.Node
}

func (r documentReader) readProduct(
	ctx context.Context, loader *assembly.Loader, file importer.File, document container,
) (*scene.Node, error) {
	entities, err := parseGraph(document.findStream(productStream))
	if err != nil {
		return nil, err
	}
	root := findRootDefinition(entities)
	if root == nil {
		return nil, errors.New("object graph has no product definition")
	}
	r.pathsByFile[file] = instancePaths{}
	builder := productBuilder{
		documentReader: r, loader: loader, file: file, pathsByLink: document.readLinks(),
		entitiesByID: map[uint32]*entity{}, entitiesByOwner: map[uint32][]*entity{}, definitionNodes: map[*entity]*scene.Node{},
	}
	for _, current := range entities {
		// Unique IDs make the owners a tree.
		if current.id != 0 && builder.entitiesByID[current.id] == nil {
			builder.entitiesByID[current.id] = current
			builder.entitiesByOwner[current.ownerID] = append(builder.entitiesByOwner[current.ownerID], current)
		}
	}
	return builder.buildDefinition(ctx, root, 0), nil
}

func findRootDefinition(entities []*entity) *entity {
	for _, current := range entities {
		if current.class == productClass && current.ownerID == 0 {
			return current
		}
	}
	return nil
}

func (e *entity) listProperties() []scene.Property {
	properties := assembly.AppendProperty(nil, assembly.PartNumberProperty, cmp.Or(e.values["_PartNumber"].text, e.name))
	properties = assembly.AppendProperty(properties, "Revision", e.values["_Revision"].text)
	properties = assembly.AppendProperty(properties, "Nomenclature", e.values["_Nomenclature"].text)
	return assembly.AppendProperty(properties, assembly.DescriptionProperty, e.values["_DescriptionRef"].text)
}

func (b *productBuilder) listInstances(owner *entity) []*entity {
	return slices.DeleteFunc(slices.Clone(b.entitiesByOwner[owner.id]), func(current *entity) bool { return current.class != productClass })
}

func (b *productBuilder) buildDefinition(ctx context.Context, definition *entity, depth int) *scene.Node {
	if node := b.definitionNodes[definition]; node != nil || depth > optimize.MaxTreeDepth {
		return cmp.Or(node, &scene.Node{})
	}
	node := &scene.Node{Properties: definition.listProperties()}
	b.definitionNodes[definition] = node
	for _, instance := range b.listInstances(definition) {
		occurrence, prototypePaths := b.loadComponent(ctx, instance, depth)
		occurrence.Name = cmp.Or(instance.values["_InstanceName"].text, instance.name)
		b.pathsByFile[b.file][instance.id] = []uint32{instance.id}
		override := &assembly.Override{}
		b.fillOverride(override, instance)
		// An instance owns a nested instance for each component below it that it moves, hides or recolours.
		for pending := b.listInstances(instance); len(pending) > 0; pending = pending[1:] {
			nested := pending[0]
			if path := prototypePaths[nested.prototypeID]; len(path) > 0 && len(path) < optimize.MaxTreeDepth {
				b.pathsByFile[b.file][nested.id] = append([]uint32{instance.id}, path...)
				b.fillOverride(override.GetMember(path...), nested)
			}
			pending = append(pending, b.listInstances(nested)...)
		}
		b.loader.ApplyOverride(occurrence, override)
		b.loader.AddOccurrence(node, occurrence, instance.id)
	}
	return node
}

// loadComponent returns a new node for what instance places: another document, or a definition in this one.
func (b *productBuilder) loadComponent(ctx context.Context, instance *entity, depth int) (*scene.Node, instancePaths) {
	if instance.linkNumber != nil && b.pathsByLink[*instance.linkNumber] != "" {
		path := b.pathsByLink[*instance.linkNumber]
		node := b.loader.LoadOccurrence(ctx, b.file, path)
		file, _ := b.upload.Find(b.file, path) // A missing file has no paths.
		return node, b.pathsByFile[file]
	}
	if definition := b.entitiesByID[instance.prototypeID]; definition != nil && instance.linkNumber == nil {
		return new(*b.buildDefinition(ctx, definition, depth+1)), b.pathsByFile[b.file]
	}
	b.loader.Warnings.Add(warning.GeometrySkipped, "%s does not name the file of %s.", importer.GetBaseName(b.file.Name), instance.name)
	return &scene.Node{}, nil
}

func (b *productBuilder) fillOverride(override *assembly.Override, instance *entity) {
	override.Hidden, override.Color = instance.display.isHidden, instance.display.color
	if state, isSet := instance.values["_ComponentActivationState"]; isSet && state.integer == 0 {
		override.Hidden = new(true)
	}
	for _, owned := range b.entitiesByOwner[instance.id] {
		if position := owned.values["_Position"].reals; owned.class == representationClass && len(position) == 12 {
			override.Transform = new(assembly.NewPlacement([12]float64(position)))
		}
	}
}
