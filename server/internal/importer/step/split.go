package step

import (
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// splitLargeBodies replaces each body that exceeds maxFaceCount or maxBodyBytes with pieces of about half that limit.
// Open CASCADE reads a body on one thread, in more than linear time.
func (s *Session) splitLargeBodies(groups []*bodyGroup) []*bodyGroup {
	var wholeGroups []*bodyGroup
	var pieces []*body
	for _, group := range groups {
		item := group.bodies[0].item
		faceCount := len(listFaces(item))
		isLarge := faceCount > s.maxFaceCount || (faceCount > 1 && group.byteCount > s.maxBodyBytes)
		// The faces of a void are reversed by their shell, which a piece does not carry.
		if !isLarge || item.Type() == "BREP_WITH_VOIDS" {
			wholeGroups = append(wholeGroups, group)
			continue
		}
		facesPerPiece := max(1, min(s.maxFaceCount, faceCount*s.maxBodyBytes/group.byteCount)/2)
		for _, whole := range group.bodies {
			pieces = append(pieces, splitBody(whole, facesPerPiece)...)
		}
	}
	return append(wholeGroups, groupEqualBodies(pieces, s.workerCount)...)
}

func splitBody(whole *body, facesPerPiece int) []*body {
	faces := listFaces(whole.item)
	bounds := geom.NewEmptyBox()
	for _, face := range faces {
		bounds = bounds.Extend(readFirstVertex(face))
	}
	colorsByFace := map[part21.Entity]faceColor{}
	for _, entry := range whole.faceColors {
		colorsByFace[entry.face] = entry
	}
	for run := range slices.Chunk(faces, facesPerPiece) {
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
