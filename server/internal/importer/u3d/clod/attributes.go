package clod

import "slices"

const attributeChanges = 1

// How an attribute index is given. Any other value is followed by the index itself.
const (
	newIndexType   = 1
	localIndexType = 2
)

// attributeState is the decoder's state for one kind of attribute.
type attributeState struct {
	countContext, signContext                                 histogram
	changeContext, changeTypeContext                          histogram
	newChangeContext, localChangeContext, globalChangeContext histogram
	*sharedContexts
	// firstNewIndex is the size of the pool before the current split.
	firstNewIndex int
	// previousIndices are those of the last new face: at the split, the new and the third position.
	previousIndices [3]int
}

// sharedContexts are the contexts that diffuse and specular colours have in common.
type sharedContexts struct {
	magnitudeContexts                     [4]histogram
	repeatContext, indexTypeContext       histogram
	localIndexContext, globalIndexContext histogram
}

func newAttributeStates() [attributeKindCount]attributeState {
	colorContexts := &sharedContexts{}
	return [...]attributeState{
		DiffuseColor:      {sharedContexts: colorContexts},
		specularColor:     {sharedContexts: colorContexts},
		TextureCoordinate: {sharedContexts: &sharedContexts{}},
	}
}

// listLocalIndices returns the pool indices that the corners at position use in a channel.
func (d *progressiveDecoder) listLocalIndices(target channel, position int) indexSet {
	var poolIndices indexSet
	if !d.spendWork(len(d.facesByPosition[position])) {
		return nil
	}
	for _, faceIndex := range d.facesByPosition[position] {
		face := &d.Faces[faceIndex]
		if indices := d.findAttributeIndices(face, target); indices != nil {
			poolIndices.add(indices[slices.Index(face.Positions[:], position)])
		}
	}
	return poolIndices
}

// readNewAttributes extends a pool with differences from the mean value at the split position.
func (d *progressiveDecoder) readNewAttributes(kind AttributeKind, split int) {
	state := &d.attributeStates[kind]
	state.firstNewIndex = len(d.pools[kind])
	newCount := d.readCount(&state.countContext, uint16Size)
	if newCount == 0 {
		return
	}
	var mean Vector
	localIndices := d.listLocalIndices(channel{kind: kind}, split)
	for _, poolIndex := range slices.Backward(localIndices) {
		if poolIndex < len(d.pools[kind]) {
			mean = mean.add(d.pools[kind][poolIndex])
		}
	}
	for component := range mean {
		mean[component] /= float32(max(len(localIndices), 1))
	}
	for range newCount {
		difference := d.readDifference(&state.signContext, state.magnitudeContexts[:], d.attributeStepSize[kind])
		d.pools[kind] = append(d.pools[kind], mean.add(difference))
	}
}

type attributeChange struct {
	target    *int
	poolIndex int
}

// readAttributeChanges reads the new attributes of the corners that move.
func (d *progressiveDecoder) readAttributeChanges(movedFaces []int, split int) []attributeChange {
	var changes []attributeChange
	for _, faceIndex := range movedFaces {
		face := &d.Faces[faceIndex]
		for index, current := range d.shadingChannels[face.ShadingIndex] {
			state := &d.attributeStates[current.kind]
			if d.readValue(&state.changeContext, uint8Size) != attributeChanges {
				continue
			}
			change := attributeChange{target: &face.attributes[index][slices.Index(face.Positions[:], split)]}
			switch d.readValue(&state.changeTypeContext, uint8Size) {
			case newIndexType:
				change.poolIndex = state.firstNewIndex + d.readValue(&state.newChangeContext, uint32Size)
			case localIndexType:
				change.poolIndex = d.readMember(&state.localChangeContext, d.listLocalIndices(current, split))
			default:
				change.poolIndex = d.readValue(&state.globalChangeContext, uint32Size)
			}
			changes = append(changes, change)
		}
	}
	return changes
}

// readFaceAttributes reads the attributes of a new face at its split, new and third corner.
func (d *progressiveDecoder) readFaceAttributes(face *Face, split int) {
	splitCorner := slices.Index(face.Positions[:], split)
	corners := [3]int{splitCorner, 1 - splitCorner, 2}
	// The new position has no faces yet, so its corner chooses among the values at the split position.
	sourcePositions := [3]int{split, split, face.Positions[2]}
	for index, current := range d.shadingChannels[face.ShadingIndex] {
		state := &d.attributeStates[current.kind]
		repeatFlags := d.readValue(&state.repeatContext, uint8Size)
		for order, corner := range corners {
			switch {
			case repeatFlags>>order&1 == 1:
			case d.readValue(&state.indexTypeContext, uint8Size) == localIndexType:
				state.previousIndices[order] = d.readMember(&state.localIndexContext, d.listLocalIndices(current, sourcePositions[order]))
			default:
				state.previousIndices[order] = d.readValue(&state.globalIndexContext, uint32Size)
			}
			face.attributes[index][corner] = state.previousIndices[order]
		}
	}
}
