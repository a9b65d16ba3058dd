// Package topology decodes the connectivity of a JT 9 or JT 10 mesh (ISO 14306, "Polygon Mesh Topology Coder").
//
// The standard describes the coder on the dual mesh. This package uses the terms of the mesh itself: a "dual vertex"
// is a polygon here, and a "dual face" is a vertex with its ring of polygon corners.
package topology

import (
	"cmp"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/jt/codec"
)

// NoAttribute is the AttributeIndex of a vertex that has no attribute record.
const NoAttribute = -1

const (
	unset = -1
	// splitDegree is the symbol for a vertex that already exists.
	splitDegree = 0
	// searchWindowSize is the number of most recent active vertices from which the next one is chosen.
	searchWindowSize = 16
)

// Record is a distinct combination of a position and its attributes (normal, colour).
type Record struct{ PositionIndex, AttributeIndex int32 }

// Mesh is the decoded connectivity.
type Mesh struct {
	Records []Record
	// Polygons holds indices into Records.
	Polygons [][]uint32
	// FaceGroups holds, for each polygon, the index of the B-rep face that it belongs to.
	FaceGroups                    []int32
	PositionCount, AttributeCount int
}

type polygon struct{ firstCorner, size int32 }

// corner is a use of a vertex by a polygon. slot is its index in the vertex's ring.
type corner struct{ polygon, vertex, slot int32 }

type vertex struct {
	firstSlot, degree, emptySlotCount int32
	isComplete                        bool
}

type ringSlot struct{ corner, record int32 }

type decoder struct {
	symbols
	reader         *binread.Reader
	mesh           Mesh
	polygons       []polygon
	corners        []corner
	vertices       []vertex
	slots          []ringSlot
	activeVertices []int32
	maskBuffer     [3]int32
}

// Read decodes the topology at the position of reader, in which it records a failure.
func Read(reader *binread.Reader, packets *codec.Decoder, majorVersion int) Mesh {
	d := decoder{symbols: readSymbols(reader, packets, majorVersion), reader: reader}
	cornerCount := 0
	for _, size := range d.polygonSizes {
		if size < 1 {
			reader.Failf("polygon size %d is not positive", size)
		}
		cornerCount += int(size)
	}
	cornerCount = packets.ReserveValues(cornerCount)
	d.corners, d.slots = make([]corner, 0, cornerCount), make([]ringSlot, 0, cornerCount)
	for len(d.polygons) < len(d.polygonSizes) && reader.Err() == nil {
		d.decodeComponent()
	}
	if reader.Err() != nil {
		return Mesh{}
	}
	return d.buildMesh()
}

func (d *decoder) buildMesh() Mesh {
	records := make([]uint32, len(d.corners))
	for index, current := range d.corners {
		records[index] = uint32(d.getSlot(current.vertex, current.slot).record)
	}
	d.mesh.Polygons = make([][]uint32, 0, len(d.polygons))
	for index, current := range d.polygons {
		if d.coverFlags[index] == 0 && d.polygonGroups[index] >= 0 {
			d.mesh.Polygons = append(d.mesh.Polygons, records[current.firstCorner:current.firstCorner+current.size])
			d.mesh.FaceGroups = append(d.mesh.FaceGroups, d.polygonGroups[index])
		}
	}
	d.mesh.PositionCount = len(d.vertices)
	return d.mesh
}

// decodeComponent grows one connected component from a seed polygon.
func (d *decoder) decodeComponent() {
	seed := d.addPolygon()
	d.readCornerVertices(seed.firstCorner, seed.firstCorner+seed.size-1)
	for current := d.selectActiveVertex(); current != unset && d.reader.Err() == nil; current = d.selectActiveVertex() {
		for slot := range d.vertices[current].degree {
			if d.getSlot(current, slot).corner == unset && d.reader.Err() == nil {
				d.fillSlot(current, slot)
			}
		}
		d.vertices[current].isComplete = true
	}
}

// selectActiveVertex returns the recent vertex that has the fewest empty slots, and drops the complete ones it passes.
func (d *decoder) selectActiveVertex() int32 {
	selected := int32(unset)
	for index := len(d.activeVertices) - 1; index >= max(len(d.activeVertices)-searchWindowSize, 0); index-- {
		candidate := d.activeVertices[index]
		if d.vertices[candidate].isComplete {
			d.activeVertices = slices.Delete(d.activeVertices, index, index+1)
		} else if selected == unset || d.vertices[candidate].emptySlotCount < d.vertices[selected].emptySlotCount {
			selected = candidate
		}
	}
	return selected
}

func (d *decoder) addPolygon() polygon {
	added := polygon{firstCorner: int32(len(d.corners)), size: d.polygonSizes[len(d.polygons)]}
	for range added.size {
		d.corners = append(d.corners, corner{polygon: int32(len(d.polygons)), vertex: unset, slot: unset})
	}
	d.polygons = append(d.polygons, added)
	return added
}

// fillSlot adds the polygon at an empty slot of a ring. Its other vertices follow from the neighbouring polygons, in
// both directions as far as those exist. The rest come from the symbols.
func (d *decoder) fillSlot(vertexIndex, slot int32) {
	if len(d.polygons) == len(d.polygonSizes) {
		d.reader.Failf("vertex %d needs more than the %d stored polygons", vertexIndex, len(d.polygons))
		return
	}
	added := d.addPolygon()
	d.attachCorner(added.firstCorner, vertexIndex, slot)
	first, last := added.firstCorner+1, added.firstCorner+added.size-1
	for first <= last && d.attachAcrossEdge(first, 1) {
		first++
	}
	for first <= last && d.attachAcrossEdge(last, -1) {
		last--
	}
	d.readCornerVertices(first, last)
}

// attachAcrossEdge attaches a corner if the polygon across the edge that leads to it, in direction, is known.
func (d *decoder) attachAcrossEdge(cornerIndex, direction int32) bool {
	edgeStart := d.corners[d.rotateCorner(cornerIndex, -direction)]
	neighbour := d.getSlot(edgeStart.vertex, edgeStart.slot-direction).corner
	if d.corners[cornerIndex].vertex == unset || neighbour == unset {
		return false
	}
	edgeEnd := d.corners[d.rotateCorner(neighbour, -direction)]
	if edgeEnd.vertex != d.corners[cornerIndex].vertex || edgeEnd.slot == unset {
		d.reader.Failf("polygons %d and %d disagree on their shared edge", edgeStart.polygon, edgeEnd.polygon)
		return false
	}
	d.attachCorner(cornerIndex, edgeEnd.vertex, wrapIndex(edgeEnd.slot-direction, d.vertices[edgeEnd.vertex].degree))
	return true
}

// attachCorner puts a corner in a ring, and takes the vertices of its two edges from the polygons beside it.
func (d *decoder) attachCorner(cornerIndex, vertexIndex, slot int32) {
	d.linkCorner(cornerIndex, vertexIndex, slot)
	for _, direction := range [...]int32{1, -1} {
		adjacent := &d.corners[d.rotateCorner(cornerIndex, direction)]
		if neighbour := d.getSlot(vertexIndex, slot-direction).corner; neighbour != unset && adjacent.vertex == unset {
			adjacent.vertex = d.corners[d.rotateCorner(neighbour, -direction)].vertex
		}
	}
}

func (d *decoder) linkCorner(cornerIndex, vertexIndex, slot int32) {
	d.corners[cornerIndex].vertex, d.corners[cornerIndex].slot = vertexIndex, slot
	target := d.getSlot(vertexIndex, slot)
	if target.corner == unset {
		d.vertices[vertexIndex].emptySlotCount--
	}
	target.corner = cornerIndex
}

// readCornerVertices gives each corner from first to last a new vertex, or the active one that the symbols name.
func (d *decoder) readCornerVertices(first, last int32) {
	for cornerIndex := first; cornerIndex <= last && d.reader.Err() == nil; cornerIndex++ {
		context := d.selectDegreeContext(d.polygons[d.corners[cornerIndex].polygon])
		if degree := d.takeSymbol(&d.vertexDegrees[context]); degree != splitDegree {
			d.addVertex(cornerIndex, degree)
			continue
		}
		activeIndex, slot := len(d.activeVertices)-int(d.takeSymbol(&d.splitOffsets)), d.takeSymbol(&d.splitSlots)
		if activeIndex < 0 || activeIndex >= len(d.activeVertices) || slot < 0 || slot >= d.vertices[d.activeVertices[activeIndex]].degree {
			d.reader.Failf("split symbol names slot %d of active vertex %d, which does not exist", slot, activeIndex)
			return
		}
		d.attachCorner(cornerIndex, d.activeVertices[activeIndex], slot)
	}
}

// selectDegreeContext returns the stream that holds the next degree. For triangles and quadrilaterals it depends on
// how the degrees of the known vertices compare with those of a regular mesh.
func (d *decoder) selectDegreeContext(current polygon) int {
	switch current.size {
	case 3:
		return 1 + d.compareDegrees(current, 6)
	case 4:
		return 4 + d.compareDegrees(current, 4)
	case 5:
		return 6
	default:
		return 7
	}
}

func (d *decoder) compareDegrees(current polygon, regularDegree int32) int {
	var excess int32
	for _, known := range d.corners[current.firstCorner : current.firstCorner+current.size] {
		if known.vertex != unset {
			excess += d.vertices[known.vertex].degree - regularDegree
		}
	}
	return cmp.Compare(excess, 0)
}

func (d *decoder) addVertex(cornerIndex, degree int32) {
	if degree < 0 || int(degree) > cap(d.slots)-len(d.slots) {
		d.reader.Failf("vertex degree %d is outside 1 to %d", degree, cap(d.slots)-len(d.slots))
		return
	}
	vertexIndex, firstSlot, firstRecord := int32(len(d.vertices)), len(d.slots), int32(len(d.mesh.Records))
	mask, wordWidth := d.takeAttributeMask(int(degree))
	for slot := range int(degree) {
		if mask[slot/wordWidth]>>(slot%wordWidth)&1 == 1 {
			d.mesh.Records = append(d.mesh.Records, Record{vertexIndex, int32(d.mesh.AttributeCount)})
			d.mesh.AttributeCount++
		}
		d.slots = append(d.slots, ringSlot{corner: unset, record: int32(len(d.mesh.Records) - 1)})
	}
	if int32(len(d.mesh.Records)) == firstRecord {
		d.mesh.Records = append(d.mesh.Records, Record{vertexIndex, NoAttribute})
	}
	// The ring is cyclic, so the slots before the first set bit continue the last record.
	for index := firstSlot; index < len(d.slots) && d.slots[index].record < firstRecord; index++ {
		d.slots[index].record = int32(len(d.mesh.Records) - 1)
	}
	d.vertices = append(d.vertices, vertex{firstSlot: int32(firstSlot), degree: degree, emptySlotCount: degree})
	d.activeVertices = append(d.activeVertices, vertexIndex)
	d.linkCorner(cornerIndex, vertexIndex, 0)
}

func (d *decoder) getSlot(vertexIndex, slot int32) *ringSlot {
	ring := d.vertices[vertexIndex]
	return &d.slots[ring.firstSlot+wrapIndex(slot, ring.degree)]
}

// rotateCorner returns the next (direction 1) or previous (direction -1) corner of the same polygon.
func (d *decoder) rotateCorner(cornerIndex, direction int32) int32 {
	owner := d.polygons[d.corners[cornerIndex].polygon]
	return owner.firstCorner + wrapIndex(cornerIndex-owner.firstCorner+direction, owner.size)
}

// wrapIndex maps an index from -1 to length into a cycle of that length.
func wrapIndex(index, length int32) int32 {
	switch index {
	case -1:
		return length - 1
	case length:
		return 0
	default:
		return index
	}
}
