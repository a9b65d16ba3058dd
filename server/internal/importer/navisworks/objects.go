package navisworks

// The class numbers of stored objects.
const (
	classFragment            = 13
	classTranslationPose     = 14
	classRigidPose           = 15
	classScaledPose          = 16
	classAffinePose          = 17
	classLeaf                = 22
	classMaterialAttribute   = 31
	classPartition           = 32
	classMatrixAttribute     = 39
	classOffsetAttribute     = 40
	classRotationAttribute   = 41
	classLabel               = 52
	classGroup               = 53
	classMaterial            = 54
	classAppearance          = 55
	classFloatNormals        = 59
	classIntegerAttribute    = 66
	classNameAttribute       = 70
	classTextAttribute       = 76
	classLinksAttribute      = 79
	classPropertiesAttribute = 86
	classPublishAttribute    = 92
	classGeometryReference   = 93
	classTriangles           = 94
	classLines               = 95
	classPoints              = 96
	classShaderAttribute     = 97
	classText                = 103
	classCircle              = 104
	classCylinder            = 105
	classGUIDAttribute       = 180
	classTypedAsset          = 182
	classAssetSchema         = 183
	classJSONAsset           = 185
	classAssetAttribute      = 200
)

const (
	nullPointer    = 0
	backReference  = 1
	firstObjectID  = 100
	maxObjectDepth = 256
)

// objectReader reads a graph of objects. A pointer is null, refers back to an ID, or gives an ID, a class and a body.
type objectReader struct {
	stream
	version int
	// hasElements is true for the versions whose nodes carry an index into a table of GUIDs.
	hasElements bool
	// detachedAttributes fill the null attribute slots of nodes, in order.
	detachedAttributes []attribute

	objectsByID map[int]any
	lastID      int
	depth       int
}

func (c *container) newObjectReader(content stream) *objectReader {
	return &objectReader{stream: content, version: c.version, hasElements: c.hasChunk(guidChunk), objectsByID: map[int]any{}}
}

// readPointer returns the zero value for a null pointer or an object of another type.
func readPointer[T any](r *objectReader) T {
	object, _ := r.readObject().(T)
	return object
}

func (r *objectReader) readObject() any {
	id := r.readInt()
	switch {
	case id == nullPointer:
		return nil
	case id == backReference:
		return r.objectsByID[r.readInt()]
	case id < firstObjectID || id <= r.lastID:
		r.Failf("object ID %d does not follow ID %d", id, r.lastID)
		return nil
	case r.depth == maxObjectDepth:
		r.Failf("object nesting exceeds depth %d", maxObjectDepth)
		return nil
	}
	r.lastID = id
	r.depth++
	object := r.readBody(r.readInt())
	r.depth--
	r.objectsByID[id] = object
	return object
}

func (r *objectReader) readBody(class int) any {
	switch class {
	case classLeaf, classGroup, classPartition:
		return r.readNode(class)
	case classLabel:
		displayName := r.readString()
		r.skipStrings(1) // Internal name.
		return displayName
	case classFragment:
		return r.readFragment()
	case classTranslationPose, classRigidPose, classScaledPose, classAffinePose:
		return r.readPose(class)
	case classAppearance:
		return r.readAppearance()
	case classMaterial:
		return r.readMaterial()
	case classGeometryReference:
		return r.readGeometryReference()
	case classTypedAsset, classAssetSchema, classJSONAsset:
		r.skipAsset(class)
		return asset{}
	}
	return r.readAttribute(class)
}
