package assembly

import "cutaway/server/internal/scene"

// SelectVertices returns a face with only those vertices of a shared table that its indices use. The indices must be in
// range. The table may have fewer normals than positions, and a face that lacks one gets none.
func SelectVertices(shared scene.Primitive) scene.Primitive {
	face := scene.Primitive{Indices: make([]uint32, len(shared.Indices))}
	localIndices := map[uint32]uint32{}
	for corner, index := range shared.Indices {
		localIndex, isKnown := localIndices[index]
		if !isKnown {
			localIndex = uint32(len(face.Positions))
			localIndices[index] = localIndex
			face.Positions = append(face.Positions, shared.Positions[index])
			if int(index) < len(shared.Normals) {
				face.Normals = append(face.Normals, shared.Normals[index])
			}
		}
		face.Indices[corner] = localIndex
	}
	if len(face.Normals) != len(face.Positions) {
		face.Normals = nil
	}
	return face
}
