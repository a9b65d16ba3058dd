package step

import (
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// splitBody returns whole as the pieces to mesh: itself, or runs of maxFaceCount/2 of its faces if it has more than
// maxFaceCount. Open CASCADE reads a body on one thread, in more than linear time.
func splitBody(whole *body, maxFaceCount int) []*body {
	faces := listFaces(whole.item)
	// The faces of a void are reversed by their shell, which a piece does not carry.
	if len(faces) <= maxFaceCount || whole.item.Type() == "BREP_WITH_VOIDS" {
		return []*body{whole}
	}
	bounds := geom.NewEmptyBox()
	for _, face := range faces {
		bounds = bounds.Extend(readFirstVertex(face))
	}
	colorsByFace := map[part21.Entity]faceColor{}
	for _, entry := range whole.faceColors {
		colorsByFace[entry.face] = entry
	}
	for run := range slices.Chunk(faces, maxFaceCount/2) {
		piece := &body{
			node: &scene.Node{}, space: whole.space, offset: whole.offset,
			faces: run, diagonal: bounds.Size().Length() * float64(whole.space.unit),
		}
		for _, face := range run {
			if entry, found := colorsByFace[face]; found {
				piece.faceColors = append(piece.faceColors, entry)
			}
		}
		whole.pieces = append(whole.pieces, piece)
	}
	return whole.pieces
}

// joinPieces gives a split body the primitives of its pieces, and returns the number of faces in pieces without a mesh.
func (b *body) joinPieces() int {
	failedFaceCount := 0
	joined := &scene.Mesh{}
	for _, piece := range b.pieces {
		if piece.node.Mesh == nil {
			failedFaceCount += len(piece.faces)
			continue
		}
		joined.Primitives = append(joined.Primitives, piece.node.Mesh.Primitives...)
		b.node.Mesh, b.node.Transform = joined, piece.node.Transform
	}
	return failedFaceCount
}

func listFaces(item part21.Entity) []part21.Entity {
	var faces []part21.Entity
	for _, shell := range listShells(item) {
		faces = slices.AppendSeq(faces, shell.FollowAll(1))
	}
	return faces
}

func readFirstVertex(face part21.Entity) geom.Vec3 {
	loop := face.At(1).At(0).Entity().Follow(1)
	point := loop.At(1).At(0).Entity()
	if loop.Type() == "EDGE_LOOP" {
		edge := point.Follow(3)
		point = edge.Follow(1).Follow(1)
	}
	return point.At(1).Vec3()
}
