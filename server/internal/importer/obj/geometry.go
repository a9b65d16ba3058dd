package obj

import (
	"bytes"
	"fmt"
	"math"
	"slices"
	"strconv"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/scene"
)

// corner holds the one-based indices of a face vertex. An index of 0 is absent.
type corner struct{ position, coordinate, normal int32 }

// groupKey is the state that the statements "o", "g" and "usemtl" set.
type groupKey struct{ objectName, groupName, materialName string }

// faceGroup holds the faces of one groupKey.
type faceGroup struct {
	groupKey
	corners []corner
	// cornerCounts has one entry per face.
	cornerCounts []int32
}

// geometry is the content of an OBJ file.
type geometry struct {
	positions, normals []geom.Vec3
	// colors is used only if it has an entry for every position.
	colors              []scene.Color
	coordinates         []texture.Coordinate
	groups              []*faceGroup
	libraryNames        []string
	hasFreeFormSurfaces bool

	currentKey  groupKey
	groupsByKey map[groupKey]*faceGroup
}

func parseGeometry(data []byte) (*geometry, error) {
	parsed := &geometry{groupsByKey: map[groupKey]*faceGroup{}}
	for lines := textscan.NewScanner(data); lines.HasWord(); {
		line := slices.Clip(lines.ReadLine())
		for bytes.HasSuffix(line, []byte(`\`)) {
			line[len(line)-1] = ' '
			line = append(line, lines.ReadLine()...)
		}
		if err := parsed.parseStatement(textscan.NewScanner(line)); err != nil {
			return nil, fmt.Errorf("OBJ statement %.60q: %w", line, err)
		}
	}
	return parsed, parsed.checkPositionIndices()
}

func (g *geometry) parseStatement(words *textscan.Scanner) error {
	switch string(foldKeyword(words.ReadWord())) {
	case "v":
		g.positions = append(g.positions, words.ReadVec3())
		if extra := *words; extra.HasWord() {
			if channels := extra.ReadVec3(); extra.Err() == nil {
				g.colors = append(g.colors, convertVertexColor(channels))
			}
		}
	case "vn":
		optional := *words // Some exporters write "nan" or "-1.#IND" here. An invalid normal is computed later.
		g.normals = append(g.normals, optional.ReadVec3())
	case "vt":
		optional := *words
		g.coordinates = append(g.coordinates, texture.Coordinate{U: optional.ReadFloat(), V: 1 - optional.ReadFloat()})
	case "f":
		return g.parseFace(words)
	case "o":
		g.currentKey.objectName, g.currentKey.groupName = textscan.DecodeName(words.Remaining()), ""
	case "g":
		g.currentKey.groupName = textscan.DecodeName(words.Remaining())
	case "usemtl":
		g.currentKey.materialName = textscan.DecodeName(words.Remaining())
	case "mtllib":
		g.libraryNames = append(g.libraryNames, textscan.DecodeName(words.Remaining()))
	case "surf":
		g.hasFreeFormSurfaces = true
	}
	return words.Err()
}

func (g *geometry) parseFace(words *textscan.Scanner) error {
	group := g.groupsByKey[g.currentKey]
	if group == nil {
		group = &faceGroup{groupKey: g.currentKey}
		g.groupsByKey[g.currentKey] = group
		g.groups = append(g.groups, group)
	}
	firstCorner := len(group.corners)
	for words.HasWord() && words.Remaining()[0] != '#' {
		var indices [3]int32
		remaining := words.ReadWord()
		for slot, count := range [3]int{len(g.positions), len(g.coordinates), len(g.normals)} {
			var field []byte
			if field, remaining, _ = bytes.Cut(remaining, []byte("/")); len(field) == 0 {
				continue
			}
			index, err := strconv.Atoi(string(field))
			if err != nil {
				return err
			}
			if index < 0 {
				index += count + 1
			}
			indices[slot] = int32(min(max(index, 0), math.MaxInt32))
		}
		group.corners = append(group.corners, corner{indices[0], indices[1], indices[2]})
	}
	group.cornerCounts = append(group.cornerCounts, int32(len(group.corners)-firstCorner))
	return nil
}

func (g *geometry) checkPositionIndices() error {
	for _, group := range g.groups {
		for _, current := range group.corners {
			if current.position < 1 || int(current.position) > len(g.positions) {
				return fmt.Errorf("OBJ vertex index %d is outside 1 to %d", current.position, len(g.positions))
			}
		}
	}
	return nil
}

// foldKeyword returns word in lower case, without allocating if it already is.
func foldKeyword(word []byte) []byte {
	if len(word) > 0 && word[0] >= 'a' {
		return word
	}
	return bytes.ToLower(word)
}

// convertVertexColor accepts channels from 0 to 1 or from 0 to 255.
func convertVertexColor(channels geom.Vec3) scene.Color {
	if max(channels.X, channels.Y, channels.Z) > 1.5 {
		channels = channels.Scale(1.0 / 255)
	}
	return scene.NewColor(channels.X, channels.Y, channels.Z, 1)
}
