package dgn

import (
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// surfaceWeight is the number of other elements that one surface outweighs when a model is classified as 2D or 3D.
const surfaceWeight = 20

// sceneBuilder converts each shared cell once, so that its placements become instances.
type sceneBuilder struct {
	*design
	definitionNodes map[*element][]*scene.Node
	// surfaceScore is the weight of the elements that make a model 3D, less the number of the others.
	surfaceScore  int
	skippedCounts map[string]int
}

// buildScene returns the surfaces of the first model, or nil if they are not its main content.
func buildScene(file *design) *scene.Scene {
	builder := sceneBuilder{
		design:          file,
		definitionNodes: map[*element][]*scene.Node{},
		skippedCounts:   map[string]int{referenceNoun: file.referenceCount, "further model": len(file.models) - 1},
	}
	first := file.models[0]
	root := &scene.Node{Transform: &first.transform, Children: builder.convertElements(first.elements)}
	if builder.surfaceScore <= 0 {
		return nil
	}
	return &scene.Scene{Roots: []*scene.Node{root}, Unit: first.unit, Warnings: drawing.DescribeSkipped(builder.skippedCounts)}
}

func (b *sceneBuilder) convertElements(elements []*element) []*scene.Node {
	var nodes []*scene.Node
	for _, current := range elements {
		if current.isHidden {
			continue
		}
		node := &scene.Node{Name: b.getLevel(current.levelID).Name}
		if current.color != byCell {
			node.Color = new(b.getColor(b.resolveSymbology(current, symbology{}).color).ToSurfaceColor())
		}
		switch current.elementType {
		case cellType:
			node.Name, node.Children, node.SingleComponent = "Cell", b.convertElements(current.children), true
		case sharedCellType:
			node.Transform, node.Children, node.SingleComponent = &current.frame, b.convertDefinition(current.text), true
		case extendedType:
			b.skippedCounts[extendedNoun]++
		default:
			node.Mesh = b.convertSurface(current)
			// Some programs nest further surfaces among the components of one.
			nodes = append(nodes, b.convertElements(current.listChildren(sweptSurfaceType, sweptSolidType, meshType))...)
		}
		nodes = append(nodes, node)
	}
	return nodes
}

func (b *sceneBuilder) convertDefinition(name string) []*scene.Node {
	definition := b.cellDefinitions[name]
	if _, isConverted := b.definitionNodes[definition]; !isConverted && definition != nil {
		// A cell that contains itself finds this empty entry.
		b.definitionNodes[definition] = nil
		b.definitionNodes[definition] = b.convertElements(definition.children)
	}
	return b.definitionNodes[definition]
}

func (b *sceneBuilder) convertSurface(source *element) *scene.Mesh {
	var mesh *scene.Mesh
	switch source.elementType {
	case sweptSurfaceType, sweptSolidType:
		mesh = meshSweep(source)
	case coneType:
		mesh = meshCone(source)
	case splineSurfaceType:
		mesh = meshSplineSurface(source)
		b.skippedCounts["surface trim"] += len(source.listChildren(trimBoundaryType))
	case meshType:
		mesh = meshFaces(source)
	default:
		return b.convertPlanarFace(source)
	}
	if mesh.TriangleCount() == 0 {
		b.skippedCounts["3D surface"]++
	} else {
		b.surfaceScore += surfaceWeight
	}
	return mesh
}

// convertPlanarFace returns nil unless source is a closed curve. A level one is no sign of a 3D model.
func (b *sceneBuilder) convertPlanarFace(source *element) *scene.Mesh {
	b.surfaceScore--
	if !source.isClosed() {
		b.skippedCounts["2D element"]++
		return nil
	}
	outline, bounds := sampleCurve(source), geom.NewEmptyBox()
	for _, point := range outline {
		bounds = bounds.Extend(point)
	}
	if bounds.Size().Z > 0.01*bounds.Size().Length() {
		b.surfaceScore += 2
	}
	return &scene.Mesh{Primitives: []scene.Primitive{buildCap(outline)}}
}
