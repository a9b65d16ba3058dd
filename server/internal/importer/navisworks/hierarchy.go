package navisworks

import (
	"errors"
	"fmt"
	"math"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/warning"
)

// node is an item of the selection tree. It may have several parents.
type node struct {
	name, typeName string
	attributes     []attribute
	children       []*node
	// pathCount is the number of paths from this node to itself and its descendants.
	pathCount int
	// isElement marks a building element, whose descendants are only its pieces unless containsElement is set.
	isElement, containsElement bool
}

// readHierarchy returns the root of the selection tree.
func readHierarchy(file *container, warnings *warning.List) (*node, error) {
	content, _, err := file.readChunk(hierarchyChunk)
	if err != nil {
		return nil, err
	}
	reader := file.newObjectReader(content)
	attributeCounts := binread.ReadSlice(reader.Reader, reader.readInt(), wordSize, (*binread.Reader).ReadInt32)
	if reader.detachedAttributes, err = readDetachedAttributes(file, attributeCounts); err != nil {
		warnings.Add(warning.EntityUnsupported, "Some properties could not be read.")
	}
	root := &node{pathCount: 1}
	reader.lastID = reader.readInt()
	reader.readChildren(root)
	return root, reader.Err()
}

// readDetachedAttributes reads the attributes that only one node uses. With an error it returns those before the fault.
func readDetachedAttributes(file *container, countsByPage []int32) ([]attribute, error) {
	if len(countsByPage) == 0 {
		return nil, nil
	}
	index, compressed, err := file.readChunk(propertiesChunk)
	if err != nil {
		return nil, err
	}
	pages, err := file.readPages(index, compressed)
	if len(pages) != len(countsByPage) {
		return nil, errors.Join(err, fmt.Errorf("property page count %d differs from %d", len(pages), len(countsByPage)))
	}
	var attributes []attribute
	for pageIndex, page := range pages {
		reader := file.newObjectReader(newStream(page))
		for range countsByPage[pageIndex] {
			next := readPointer[attribute](reader)
			if reader.Err() != nil {
				return attributes, reader.Err()
			}
			attributes = append(attributes, next)
		}
	}
	return attributes, nil
}

func (r *objectReader) readNode(class int) *node {
	result := r.readNodeHeader(class)
	if class != classLeaf {
		r.readChildren(result)
	}
	if class == classPartition {
		r.readCoordinateSystem()
		r.skipPartitionSource()
	}
	return result
}

func (r *objectReader) readNodeHeader(class int) *node {
	if class == classPartition && r.hasElements {
		r.skipStrings(1)
	}
	result := &node{name: r.readString(), typeName: readPointer[string](r), pathCount: 1}
	r.skipWords(1) // Flags.
	result.isElement = r.hasElements && r.readInt() != 0
	for range r.ReadCount(wordSize) {
		if r.peekWord(0) == nullPointer && len(r.detachedAttributes) > 0 {
			result.attributes, r.detachedAttributes = append(result.attributes, r.detachedAttributes[0]), r.detachedAttributes[1:]
		}
		if inline := readPointer[attribute](r); len(inline) > 0 {
			result.attributes = append(result.attributes, inline)
		}
	}
	return result
}

func (r *objectReader) readChildren(parent *node) {
	for index := range r.ReadCount(wordSize) {
		child := readPointer[*node](r)
		if child == nil || parent.pathCount+child.pathCount > math.MaxInt32 {
			r.Failf("child %d of node %q is not a node, or has too many descendants", index, parent.name)
			return
		}
		parent.children = append(parent.children, child)
		parent.pathCount += child.pathCount
		parent.containsElement = parent.containsElement || child.isElement || child.containsElement
	}
}
