package u3d

import (
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/importer/u3d/clod"
	"cutaway/server/internal/scene"
)

type meshKey struct{ meshName, shaderNames string }

// meshBuilder builds one scene mesh for each combination of a mesh and its shaders.
type meshBuilder struct {
	*document
	textureLoader *texture.Loader
	textures      map[string]*texture.Texture
	built         map[meshKey]*scene.Mesh
}

// buildMesh returns the mesh of a node, or nil.
func (b *meshBuilder) buildMesh(owner *node) *scene.Mesh {
	source := b.meshes[owner.meshName]
	if source == nil || !owner.isVisible {
		return nil
	}
	key := meshKey{owner.meshName, strings.Join(owner.shaders, "\x00")}
	if mesh, found := b.built[key]; found {
		return mesh
	}
	shaderNames := owner.shaders
	if len(shaderNames) == 0 {
		shaderNames = b.meshShaders[owner.meshName]
	}
	var facesByShading [][]*clod.Face
	for index := range source.Faces {
		face := &source.Faces[index]
		for len(facesByShading) <= face.ShadingIndex {
			facesByShading = append(facesByShading, nil)
		}
		facesByShading[face.ShadingIndex] = append(facesByShading[face.ShadingIndex], face)
	}
	mesh := &scene.Mesh{}
	for shadingIndex, faces := range facesByShading {
		var assigned shader
		if len(shaderNames) > 0 {
			assigned = b.shaders[shaderNames[min(shadingIndex, len(shaderNames)-1)]]
		}
		mesh.Primitives = append(mesh.Primitives, b.buildPrimitive(source, faces, assigned))
	}
	b.built[key] = mesh
	return mesh
}

func (b *meshBuilder) buildPrimitive(source *clod.Mesh, faces []*clod.Face, assigned shader) scene.Primitive {
	var primitive scene.Primitive
	opacity := 1.0
	if color, found := b.materials[assigned.materialName]; found {
		primitive.Color, opacity = &color, float64(color.A)/255
	}
	image := b.loadTexture(assigned.textureName)
	var coordinates []texture.Coordinate
	for _, face := range faces {
		for corner, position := range face.Positions {
			primitive.Indices = append(primitive.Indices, uint32(len(primitive.Positions)))
			primitive.Positions = append(primitive.Positions, convertVector(source.Positions[position]))
			primitive.Normals = append(primitive.Normals, convertVector(source.GetNormal(face, corner)))
			if value, found := source.GetAttribute(face, corner, clod.DiffuseColor); found && !assigned.ignoresVertexColors {
				color := convertVector(value)
				primitive.VertexColors = append(primitive.VertexColors, scene.NewColor(color.X, color.Y, color.Z, opacity))
			}
			if value, found := source.GetAttribute(face, corner, clod.TextureCoordinate); found && image != nil {
				coordinates = append(coordinates, texture.Coordinate{U: float64(value[0]), V: 1 - float64(value[1])})
			}
		}
	}
	if len(primitive.VertexColors) != len(primitive.Positions) {
		primitive.VertexColors = nil
	}
	if image != nil {
		image.Apply(&primitive, coordinates, scene.NewColor(1, 1, 1, opacity))
	}
	return primitive
}

func (b *meshBuilder) loadTexture(name string) *texture.Texture {
	if _, isLoaded := b.textures[name]; !isLoaded && name != "" {
		b.textures[name] = b.textureLoader.LoadBytes(b.images[name])
	}
	return b.textures[name]
}

func convertVector(vector clod.Vector) geom.Vec3 {
	return geom.NewVec3(vector[0], vector[1], vector[2])
}
