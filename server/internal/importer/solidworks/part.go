package solidworks

import (
	"cmp"

	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
)

type part struct {
	// objectIndex is the number by which later instances point to the part.
	objectIndex int
	bodies      []*body
	appearance  *appearance
}

type body struct {
	name string
	// faceCount is the declared length of faces.
	faceCount     int
	faces         []*face
	hasProperties bool
	appearance    *appearance
}

type face struct {
	mesh       scene.Primitive
	appearance *appearance
}

func (b *body) isComplete() bool { return len(b.faces) >= b.faceCount }

func (b *body) hasTables() bool { return len(b.faces) > 0 && b.faces[0].mesh.Positions != nil }

func (p *part) buildNode() (*scene.Node, error) {
	var meshes []*scene.Mesh
	for _, currentBody := range p.bodies {
		mesh := &scene.Mesh{Name: currentBody.name}
		for _, currentFace := range currentBody.faces {
			primitive := currentFace.mesh
			if nearest := cmp.Or(currentFace.appearance, currentBody.appearance, p.appearance); nearest != nil {
				primitive.Color = &nearest.color
			}
			mesh.Primitives = append(mesh.Primitives, primitive)
		}
		meshes = append(meshes, mesh)
	}
	node, err := assembly.BuildPartNode(meshes)
	if err == nil && p.appearance != nil {
		node.Properties = assembly.AppendProperty(nil, assembly.MaterialProperty, p.appearance.material)
	}
	return node, err
}
