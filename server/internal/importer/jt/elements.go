package jt

// elementType is the first field of an element's type GUID, which tells all the types below apart.
type elementType uint32

const endOfElements elementType = 0xffffffff

// Nodes of the scene graph.
const (
	partitionNode    elementType = 0x10dd103e
	groupNode        elementType = 0x10dd101b
	instanceNode     elementType = 0x10dd102a
	partNode         elementType = 0xce357244
	metadataNode     elementType = 0xce357245
	lodNode          elementType = 0x10dd102c
	rangeLODNode     elementType = 0x10dd104c
	switchNode       elementType = 0x10dd10f3
	stripSetNode     elementType = 0x10dd1077
	polygonSetNode   elementType = 0x10dd1048
	polylineSetNode  elementType = 0x10dd1046
	pointSetNode     elementType = 0x98134716
	primitiveSetNode elementType = 0xe40373c1
)

// Attributes of nodes.
const (
	materialAttribute  elementType = 0x10dd1030
	transformAttribute elementType = 0x10dd1083
)

// Keys and values of properties.
const (
	stringAtom     elementType = 0x10dd106e
	integerAtom    elementType = 0x10dd102b
	floatAtom      elementType = 0x10dd1019
	lateLoadedAtom elementType = 0xe0b05be5
)

// Elements of the segments that are loaded on demand.
const (
	stripSetShape   elementType = 0x10dd10ab
	polygonSetShape elementType = 0x10dd109f
	topologicalMesh elementType = 0xf830a5ad
	propertyProxy   elementType = 0xce357247
)
