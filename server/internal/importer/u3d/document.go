package u3d

import (
	"fmt"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/partinfo"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/u3d/clod"
	"cutaway/server/internal/scene"
)

// Block types.
const (
	headerBlock          = 0x00443355
	fileReferenceBlock   = 0xFFFFFF12
	modifierChainBlock   = 0xFFFFFF14
	groupNodeBlock       = 0xFFFFFF21
	modelNodeBlock       = 0xFFFFFF22
	lightNodeBlock       = 0xFFFFFF23
	viewNodeBlock        = 0xFFFFFF24
	meshDeclarationBlock = 0xFFFFFF31
	pointSetBlock        = 0xFFFFFF36
	lineSetBlock         = 0xFFFFFF37
	baseMeshBlock        = 0xFFFFFF3B
	progressiveMeshBlock = 0xFFFFFF3C
	shadingModifierBlock = 0xFFFFFF45
	shaderBlock          = 0xFFFFFF53
	materialBlock        = 0xFFFFFF54
	textureImageBlock    = 0xFFFFFF5C
	// lastExtensionBlock ends the range of types that a file may define for itself.
	lastExtensionBlock = 0x00FFFFFF
)

const (
	noCompressionProfile = 0x4
	definedUnitsProfile  = 0x8

	modelResourceChain = 1
	boundingSphereFlag = 0x1
	boundingBoxFlag    = 0x2

	binaryMetadataFlag = 0x1
)

// document holds the objects of a file. They refer to each other by name.
type document struct {
	unit         scene.Unit
	isCompressed bool
	nodes        []*node
	nodesByName  map[string]*node
	meshes       map[string]*clod.Mesh
	// meshShaders names the shader for each shading index of a mesh.
	meshShaders map[string][]string
	shaders     map[string]shader
	materials   map[string]scene.Color
	images      map[string][]byte

	lineSetCount, vendorMeshCount, fileReferenceCount int
}

type node struct {
	name       string
	parents    []parentLink
	meshName   string
	isVisible  bool
	shaders    []string
	properties []scene.Property
}

type parentLink struct {
	name      string
	transform geom.Matrix
}

func parseDocument(data []byte) (*document, error) {
	result := &document{
		nodesByName: map[string]*node{}, meshes: map[string]*clod.Mesh{}, meshShaders: map[string][]string{},
		shaders: map[string]shader{}, materials: map[string]scene.Color{}, images: map[string][]byte{},
	}
	input := binread.NewLittleEndian(data)
	header := readBlock(input)
	if header.blockType != headerBlock {
		return nil, fmt.Errorf("first block has type %#x, expected %#x", header.blockType, headerBlock)
	}
	if declaredSize := result.readHeader(header); declaredSize > uint64(len(data)) {
		return nil, fmt.Errorf("declared size %d exceeds file size %d", declaredSize, len(data))
	}
	for input.Remaining() > 0 {
		current := readBlock(input)
		if current.blockType == modifierChainBlock {
			result.readModifierChain(current)
		} else {
			result.addBlock(current, false)
		}
		if input.Err() == nil && current.Err() != nil {
			return nil, fmt.Errorf("block of type %#x: %w", current.blockType, current.Err())
		}
	}
	return result, input.Err()
}

type block struct {
	*binread.Reader
	blockType uint32
	metadata  []byte
}

func readBlock(input *binread.Reader) block {
	blockType, dataSize, metadataSize := input.ReadUint32(), int(input.ReadUint32()), int(input.ReadUint32())
	data := input.ReadBytes(dataSize)
	skipPadding(input)
	metadata := input.ReadBytes(metadataSize)
	skipPadding(input)
	return block{Reader: binread.NewLittleEndian(data), blockType: blockType, metadata: metadata}
}

func skipPadding(input *binread.Reader) { input.Skip(min(-input.Offset()&3, input.Remaining())) }

func readString(input *binread.Reader) string {
	return textscan.DecodeName(input.ReadBytes(int(input.ReadUint16())))
}

func (d *document) readHeader(header block) (declaredSize uint64) {
	header.Skip(4) // Version.
	profile := header.ReadUint32()
	header.Skip(4) // Size of the declarations.
	declaredSize = header.ReadUint64()
	header.Skip(4) // Character encoding, which is always UTF-8.
	d.isCompressed = profile&noCompressionProfile == 0
	if profile&definedUnitsProfile != 0 {
		if metres := header.ReadFloat64(); metres > 1e-12 && metres < 1e12 {
			d.unit = scene.Unit(metres) * scene.Metre
		}
	}
	return declaredSize
}

func (d *document) readModifierChain(chain block) {
	readString(chain.Reader)
	chainType, flags := chain.ReadUint32(), chain.ReadUint32()
	if flags&boundingSphereFlag != 0 {
		chain.Skip(4 * 4)
	}
	if flags&boundingBoxFlag != 0 {
		chain.Skip(6 * 4)
	}
	skipPadding(chain.Reader)
	for range chain.ReadCount(12) {
		modifier := readBlock(chain.Reader)
		if d.addBlock(modifier, chainType == modelResourceChain); modifier.Err() != nil {
			chain.Failf("modifier of type %#x: %w", modifier.blockType, modifier.Err())
		}
	}
}

func (d *document) addBlock(current block, isModelResource bool) {
	input := current.Reader
	switch current.blockType {
	case groupNodeBlock, modelNodeBlock, lightNodeBlock, viewNodeBlock:
		d.addNode(current)
	case meshDeclarationBlock:
		name := readString(input)
		d.meshes[name] = clod.ReadDeclaration(input, d.isCompressed)
	case baseMeshBlock, progressiveMeshBlock:
		d.continueMesh(current)
	case shadingModifierBlock:
		if name := readString(input); isModelResource {
			d.meshShaders[name] = readShadingModifier(input)
		} else if owner := d.nodesByName[name]; owner != nil {
			owner.shaders = readShadingModifier(input)
		}
	case shaderBlock:
		name := readString(input)
		d.shaders[name] = readShader(input)
	case materialBlock:
		name := readString(input)
		d.materials[name] = readMaterial(input)
	case textureImageBlock:
		// A texture may be split by channel over several images. The first has the colours.
		if name := readString(input); input.ReadUint32() == 0 {
			d.images[name] = append(d.images[name], input.ReadBytes(input.Remaining())...)
		}
	case pointSetBlock, lineSetBlock:
		d.lineSetCount++
	case fileReferenceBlock:
		d.fileReferenceCount++
	default:
		if isModelResource && current.blockType <= lastExtensionBlock {
			d.vendorMeshCount++
		}
	}
}

func (d *document) addNode(current block) {
	added := &node{name: readString(current.Reader), properties: readProperties(current.metadata)}
	added.parents = binread.ReadSlice(current.Reader, current.ReadCount(66), 66, func(input *binread.Reader) parentLink {
		name := readString(input)
		var values [16]float64
		for index := range values {
			values[index] = float64(input.ReadFloat32())
		}
		return parentLink{name: name, transform: geom.NewColumnMajorMatrix(values)}
	})
	if current.blockType == modelNodeBlock {
		added.meshName, added.isVisible = readString(current.Reader), current.ReadUint32() != 0
	}
	d.nodes, d.nodesByName[added.name] = append(d.nodes, added), added
}

func (d *document) continueMesh(current block) {
	name := readString(current.Reader)
	switch mesh := d.meshes[name]; {
	case mesh == nil:
		current.Failf("mesh %q is not declared", name)
	case current.blockType == baseMeshBlock:
		mesh.ReadBaseMesh(current.Reader)
	default:
		mesh.ReadProgressiveMesh(current.Reader)
	}
}

func readProperties(metadata []byte) []scene.Property {
	if len(metadata) == 0 {
		return nil
	}
	input := binread.NewLittleEndian(metadata)
	var attributes []scene.Property
	for range input.ReadCount(8) {
		if flags, key := input.ReadUint32(), readString(input); flags&binaryMetadataFlag != 0 {
			input.Skip(input.ReadCount(1))
		} else {
			attributes = append(attributes, scene.Property{Name: key, Value: readString(input)})
		}
	}
	return partinfo.SelectProperties(attributes)
}
