// Package unionfind partitions a range of integers into disjoint sets.
package unionfind

// Forest holds the parent of each element. The root of a set is its lowest element.
type Forest[Element int | uint32] []Element

// NewForest returns the elements from 0 to elementCount-1, each in a set of its own.
func NewForest[Element int | uint32](elementCount int) Forest[Element] {
	forest := make(Forest[Element], elementCount)
	for element := range forest {
		forest[element] = Element(element)
	}
	return forest
}

// FindRoot returns the lowest element of the set that holds element.
func (f Forest[Element]) FindRoot(element Element) Element {
	for f[element] != element {
		f[element] = f[f[element]]
		element = f[element]
	}
	return element
}

// MergeSets joins the sets that hold left and right.
func (f Forest[Element]) MergeSets(left, right Element) {
	leftRoot, rightRoot := f.FindRoot(left), f.FindRoot(right)
	f[max(leftRoot, rightRoot)] = min(leftRoot, rightRoot)
}
