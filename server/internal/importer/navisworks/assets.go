package navisworks

// asset stands for a rendering material. Its content is not used, but it has no length field to skip it by.
type asset struct{}

// The value types of a typed asset's properties.
const (
	assetBool      = 2
	assetColor     = 4
	assetInteger   = 6
	assetDouble    = 8
	assetDoubles   = 9
	assetString    = 10
	assetReference = 11
	assetURI       = 12
	assetChoice    = 15
	assetList      = 16
)

const guidSize = 16

// skipAssetSlot skips a pointer to an asset, or the single word that indexes a shared one.
func (r *objectReader) skipAssetSlot() {
	first, second := r.peekWord(0), r.peekWord(1)
	_, isAsset := r.objectsByID[second].(asset)
	if (first == backReference && isAsset) || (first == r.lastID+1 && (second == classTypedAsset || second == classJSONAsset)) {
		r.readObject()
	} else {
		r.skipWords(1)
	}
}

func (r *objectReader) skipAsset(class int) {
	switch class {
	case classJSONAsset:
		r.skipStrings(2) // Definition and metadata.
		for range r.ReadCount(wordSize) {
			r.skipImage()
		}
	case classAssetSchema:
		r.skipStrings(3)
		r.readObject() // Base schema.
	case classTypedAsset:
		r.skipStrings(2) // Library and type.
		for range r.ReadCount(wordSize) {
			r.skipAssetProperty()
		}
		r.readObject() // Schema.
		r.Skip(guidSize)
		for range 3 {
			r.skipStrings(r.ReadCount(wordSize))
		}
		r.skipStrings(3)
	}
}

func (r *objectReader) skipImage() {
	r.skipStrings(1) // Name.
	isEmbedded := r.readInt() != 0
	r.skipStrings(1) // Path.
	if isEmbedded {
		r.skipStrings(1) // File extension.
		r.readPaddedBytes(int(r.readLong()))
	}
}

func (r *objectReader) skipAssetProperty() {
	valueType := r.readInt()
	r.skipWords(1)
	r.skipStrings(1) // Name.
	itemCount := r.readInt()
	r.skipWords(1)
	for range r.ReadCount(wordSize) {
		r.readObject() // Connected asset.
	}
	switch valueType {
	case assetReference:
	case assetBool, assetInteger, assetList:
		r.skipWords(1)
	case assetColor:
		r.skipDoubles(4)
	case assetDouble:
		r.skipDoubles(1)
	case assetDoubles:
		r.skipDoubles(itemCount)
	case assetString, assetURI:
		r.skipStrings(1)
	case assetChoice:
		r.skipWords(1)
		for range r.CheckCount(itemCount, wordSize) {
			r.skipWords(1)
			r.skipStrings(1)
		}
	default:
		r.Failf("asset property type %d is not supported", valueType)
	}
}

// The older renderer's materials have five lists of shaders, with arguments of these types.
const (
	shaderListCount = 5
	shaderDouble    = 3
	shaderColor     = 7
	shaderString    = 10
)

func (r *objectReader) skipShaders() {
	for range shaderListCount {
		for range r.ReadCount(wordSize) {
			r.skipStrings(1)
			for range r.ReadCount(wordSize) {
				r.skipShaderArgument()
			}
		}
	}
}

func (r *objectReader) skipShaderArgument() {
	r.skipStrings(1)
	switch valueType := r.readInt(); valueType {
	case shaderDouble:
		r.skipDoubles(1)
	case shaderColor:
		r.skipDoubles(3)
	case shaderString:
		r.skipStrings(1)
	default:
		r.Failf("shader argument type %d is not supported", valueType)
	}
}
