package gltf

// The types of this file hold the members of the glTF 2.0 schema that the importer reads.

type document struct {
	ExtensionsRequired []string
	Scene              int
	Scenes             []struct{ Nodes []int }
	Nodes              []node
	Meshes             []mesh
	Materials          []material
	Textures           []textureSource
	Images             []imageSource
	Accessors          []accessor
	BufferViews        []bufferView
	Buffers            []struct{ URI string }
}

type node struct {
	Name        string
	Children    []int
	Mesh        *int
	Matrix      *[16]float64
	Translation [3]float64
	Rotation    [4]float64
	Scale       *[3]float64
	Extensions  struct {
		Instancing struct{ Attributes map[string]int } `json:"EXT_mesh_gpu_instancing"`
	}
}

type mesh struct {
	Name       string
	Primitives []primitive
}

type primitive struct {
	Attributes map[string]int
	Indices    *int
	Material   *int
	Mode       *int
}

// Values of primitive.Mode. Lower values are points and lines.
const (
	modeTriangles     = 4
	modeTriangleStrip = 5
	modeTriangleFan   = 6
)

type material struct {
	AlphaMode            string
	PBRMetallicRoughness struct {
		BaseColorFactor  *[4]float64
		BaseColorTexture *textureReference
	}
	Extensions struct {
		SpecularGlossiness struct {
			DiffuseFactor  *[4]float64
			DiffuseTexture *textureReference
		} `json:"KHR_materials_pbrSpecularGlossiness"`
		Transmission struct{ TransmissionFactor float64 } `json:"KHR_materials_transmission"`
	}
}

type textureReference struct {
	Index      int
	TexCoord   int
	Extensions struct {
		Transform struct {
			Offset [2]float64
			Scale  *[2]float64
		} `json:"KHR_texture_transform"`
	}
}

type textureSource struct {
	Source     *int
	Extensions struct {
		WebP struct{ Source *int } `json:"EXT_texture_webp"`
	}
}

type imageSource struct {
	URI        string
	BufferView *int
}

type accessor struct {
	BufferView    *int
	ByteOffset    int
	ComponentType int
	Normalized    bool
	Count         int
	Type          string
	Sparse        *struct {
		Count           int
		Indices, Values accessor
	}
}

type bufferView struct {
	Buffer     int
	ByteOffset int
	ByteLength int
	ByteStride int
}
