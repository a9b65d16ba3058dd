package clod

import (
	"slices"

	"cutaway/server/internal/binread"
)

const (
	leftOrientation    = 1
	localThirdPosition = 1
	faceMoves          = 1
)

// Predictions of whether a face moves to the new position. Each has its own context.
const (
	noPrediction = iota
	moveByNewFace
	stayByNewFace
	moveByNeighbour
	stayByNeighbour
	predictionCount
)

// progressiveDecoder applies the vertex splits of one block.
type progressiveDecoder struct {
	*Mesh
	*stream

	faceCountContext, shadingContext, orientationContext histogram
	thirdTypeContext, localThirdContext                  histogram
	moveContexts                                         [predictionCount]histogram
	positionSignContext                                  histogram
	positionContexts                                     [3]histogram
	normalCountContext, normalSignContext                histogram
	normalContexts                                       [3]histogram
	normalIndexContext                                   histogram
	attributeStates                                      [attributeKindCount]attributeState

	// The sets of the current split: the third positions of the new faces on each side of the new edge, and the positions
	// of the faces that have moved or stayed.
	leftPositions, rightPositions, movedPositions, stayedPositions indexSet
}

// ReadProgressiveMesh reads a progressive mesh block. Each of its updates splits one position in two.
func (m *Mesh) ReadProgressiveMesh(block *binread.Reader) {
	block.Skip(4) // Index in the modifier chain.
	startResolution, endResolution := int(block.ReadUint32()), int(block.ReadUint32())
	if startResolution != len(m.Positions) {
		block.Failf("start resolution %d differs from position count %d", startResolution, len(m.Positions))
	}
	if m.facesByPosition == nil {
		m.facesByPosition = make([]indexSet, len(m.Positions))
		m.indexFaces(0)
	}
	decoder := progressiveDecoder{Mesh: m, stream: newStream(block, m.isCompressed), attributeStates: newAttributeStates()}
	for len(m.Positions) < endResolution && block.Err() == nil {
		m.normals = nil
		decoder.splitVertex()
	}
}

func (m *Mesh) indexFaces(firstFace int) {
	for faceIndex := firstFace; faceIndex < len(m.Faces); faceIndex++ {
		for _, position := range m.Faces[faceIndex].Positions {
			m.facesByPosition[position].add(faceIndex)
		}
	}
}

func (d *progressiveDecoder) splitVertex() {
	added, firstNewFace := len(d.Positions), len(d.Faces)
	split := d.readPosition(added)
	d.Positions, d.facesByPosition = append(d.Positions, Vector{}), append(d.facesByPosition, nil)
	for kind := range attributeKindCount {
		d.readNewAttributes(kind, split)
	}
	d.readNewFaces(split, added)
	movedFaces := d.readMovedFaces(split)
	changes := d.readAttributeChanges(movedFaces, split)
	for faceIndex := firstNewFace; faceIndex < len(d.Faces); faceIndex++ {
		d.readFaceAttributes(&d.Faces[faceIndex], split)
	}

	// Everything above refers to the mesh as it was before the split.
	for _, change := range changes {
		*change.target = change.poolIndex
	}
	for _, faceIndex := range movedFaces {
		positions := &d.Faces[faceIndex].Positions
		positions[slices.Index(positions[:], split)] = added
		d.facesByPosition[split].remove(faceIndex)
		d.facesByPosition[added].add(faceIndex)
	}
	d.indexFaces(firstNewFace)
	d.Positions[added] = d.Positions[split].add(d.readDifference(&d.positionSignContext, d.positionContexts[:], d.positionStepSize))
	if d.hasNormals {
		d.skipNormals(added)
	}
}

// readPosition reads the index of one of positionCount positions. The first split of an empty mesh names position 0.
func (d *progressiveDecoder) readPosition(positionCount int) int {
	position := d.readIndex(positionCount)
	if position >= max(positionCount, 1) {
		d.block.Failf("position index %d exceeds position count %d", position, positionCount)
		return 0
	}
	return position
}

// listNeighbourhood returns the positions of the faces that use position.
func (d *progressiveDecoder) listNeighbourhood(position int) indexSet {
	neighbourhood := make(indexSet, 0, len(d.facesByPosition[position])+2)
	for _, faceIndex := range d.facesByPosition[position] {
		for _, neighbour := range d.Faces[faceIndex].Positions {
			neighbourhood.add(neighbour)
		}
	}
	return neighbourhood
}

// readNewFaces reads the faces that share the edge between split and added.
func (d *progressiveDecoder) readNewFaces(split, added int) {
	d.leftPositions, d.rightPositions = d.leftPositions[:0], d.rightPositions[:0]
	localPositions := d.listNeighbourhood(split)
	localPositions.remove(split)
	for range d.readCount(&d.faceCountContext, uint32Size) {
		face, isValid := d.newFace(d.block, d.readValue(&d.shadingContext, uint32Size))
		if !isValid {
			return
		}
		orientation := d.readValue(&d.orientationContext, uint8Size)
		var third int
		if d.readValue(&d.thirdTypeContext, uint8Size) == localThirdPosition {
			third = d.readMember(&d.localThirdContext, localPositions)
		} else {
			third = d.readPosition(added)
			localPositions.add(third)
		}
		if orientation == leftOrientation {
			face.Positions = [3]int{split, added, third}
			d.leftPositions.add(third)
		} else {
			face.Positions = [3]int{added, split, third}
			d.rightPositions.add(third)
		}
		d.Faces = append(d.Faces, face)
	}
}

// readMovedFaces returns the faces whose corner moves from split to the new position.
func (d *progressiveDecoder) readMovedFaces(split int) []int {
	d.movedPositions, d.stayedPositions = d.movedPositions[:0], d.stayedPositions[:0]
	var movedFaces []int
	for _, faceIndex := range slices.Backward(d.facesByPosition[split]) {
		positions := d.Faces[faceIndex].Positions
		corner := slices.Index(positions[:], split)
		next, previous := positions[(corner+1)%3], positions[(corner+2)%3]
		group := &d.stayedPositions
		if d.readValue(&d.moveContexts[d.predictMove(next, previous)], uint8Size) == faceMoves {
			group, movedFaces = &d.movedPositions, append(movedFaces, faceIndex)
		}
		group.add(next)
		group.add(previous)
		group.remove(split)
	}
	return movedFaces
}

// predictMove takes the positions after and before the split position in a face.
func (d *progressiveDecoder) predictMove(next, previous int) int {
	switch {
	case d.rightPositions.contains(next):
		return moveByNewFace
	case d.rightPositions.contains(previous) || d.leftPositions.contains(next):
		return stayByNewFace
	case d.leftPositions.contains(previous):
		return moveByNewFace
	case d.movedPositions.contains(next) || d.movedPositions.contains(previous):
		return moveByNeighbour
	case d.stayedPositions.contains(next) || d.stayedPositions.contains(previous):
		return stayByNeighbour
	default:
		return noPrediction
	}
}

// skipNormals reads past the normals around a new position. They are differences from a prediction that picks among
// face normals, and so depends on the encoder's rounding wherever those tie. Computed normals are more reliable.
func (d *progressiveDecoder) skipNormals(added int) {
	for _, position := range slices.Backward(d.listNeighbourhood(added)) {
		for range d.readCount(&d.normalCountContext, uint32Size) {
			d.readDifference(&d.normalSignContext, d.normalContexts[:], 0)
		}
		for range d.facesByPosition[position] {
			d.readValue(&d.normalIndexContext, uint32Size)
		}
	}
}
