package stl

import (
	"bytes"
	"cmp"
	"errors"

	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/polygon"
	"cutaway/server/internal/scene"
)

// parseText returns one node per solid. Unnamed solids take defaultName.
func parseText(data []byte, defaultName string) ([]*scene.Node, error) {
	scanner := textscan.NewScanner(textscan.RemoveBOM(data))
	var nodes []*scene.Node
	for scanner.HasWord() {
		if !isKeyword(scanner.ReadWord(), "solid") {
			scanner.ReadLine()
			continue
		}
		name := cmp.Or(textscan.DecodeName(scanner.ReadLine()), defaultName)
		primitive, err := parseFacets(scanner)
		if err != nil {
			return nil, err
		}
		nodes = append(nodes, &scene.Node{Name: name, Mesh: &scene.Mesh{Primitives: []scene.Primitive{primitive}}})
	}
	return nodes, nil
}

func parseFacets(scanner *textscan.Scanner) (scene.Primitive, error) {
	var primitive scene.Primitive
	var loop []uint32
	for scanner.HasWord() && scanner.Err() == nil {
		switch word := scanner.ReadWord(); {
		case isKeyword(word, "vertex"):
			loop = append(loop, uint32(len(primitive.Positions)))
			primitive.Positions = append(primitive.Positions, scanner.ReadVec3())
		case word[0] == '#':
			scanner.ReadLine()
		case isKeyword(word, "endloop"), isKeyword(word, "endfacet"):
			primitive.Indices = polygon.AppendTriangles(primitive.Indices, primitive.Positions, loop)
			loop = loop[:0]
		case isKeyword(word, "endsolid"), isKeyword(word, "end"):
			scanner.ReadLine()
			return primitive, nil
		}
	}
	return primitive, cmp.Or(scanner.Err(), errors.New(`text STL ends without "endsolid"`))
}

func isKeyword(word []byte, keyword string) bool {
	return len(word) == len(keyword) && bytes.EqualFold(word, []byte(keyword))
}
