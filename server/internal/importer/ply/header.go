package ply

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/textscan"
)

// propertyRole is what the importer uses a property for.
type propertyRole int

const (
	roleIgnored propertyRole = iota
	roleX
	roleY
	roleZ
	roleNormalX
	roleNormalY
	roleNormalZ
	roleVertexIndices
	roleRed
	roleGreen
	roleBlue
	roleAlpha
	roleCount
)

var rolesByName = map[string]propertyRole{
	"x": roleX, "y": roleY, "z": roleZ, "nx": roleNormalX, "ny": roleNormalY, "nz": roleNormalZ,
	"vertex_indices": roleVertexIndices, "vertex_index": roleVertexIndices,
	"red": roleRed, "green": roleGreen, "blue": roleBlue, "alpha": roleAlpha,
	"diffuse_red": roleRed, "diffuse_green": roleGreen, "diffuse_blue": roleBlue,
}

type header struct {
	elements    []element
	textureName string
}

type element struct {
	name       string
	count      int
	properties []property
}

type property struct {
	role propertyRole
	// countType is typeNone unless the property is a list.
	countType, valueType scalarType
	// scale brings a colour channel into the range 0 to 1.
	scale float64
}

// parseHeader returns the header of data and a reader of what follows it.
func parseHeader(data []byte) (header, valueReader, error) {
	var parsed header
	var encoding string
	lines := textscan.NewScanner(data)
	if !signaturePattern.Match(data) {
		return parsed, nil, errors.New(`file does not start with "ply"`)
	}
	for lines.HasWord() {
		words := textscan.NewScanner(lines.ReadLine())
		switch readKeyword(words) {
		case "format":
			encoding = readKeyword(words)
		case "comment":
			if readKeyword(words) == "texturefile" {
				parsed.textureName = textscan.DecodeName(words.Remaining())
			}
		case "element":
			parsed.elements = append(parsed.elements, element{name: readKeyword(words), count: words.ReadInt()})
		case "property":
			if err := parsed.addProperty(words); err != nil {
				return parsed, nil, err
			}
		case "end_header":
			body, err := newValueReader(encoding, lines.Remaining())
			return parsed, body, err
		}
	}
	return parsed, nil, errors.New(`PLY header ends without "end_header"`)
}

func (h *header) addProperty(words *textscan.Scanner) error {
	declaration := bytes.TrimSpace(words.Remaining())
	parsed := property{scale: 1}
	typeName := readKeyword(words)
	isList := typeName == "list"
	if isList {
		parsed.countType = scalarTypesByName[readKeyword(words)]
		typeName = readKeyword(words)
	}
	parsed.valueType, parsed.role = scalarTypesByName[typeName], rolesByName[readKeyword(words)]
	if len(h.elements) == 0 || parsed.valueType == typeNone || (isList && parsed.countType == typeNone) {
		return fmt.Errorf("PLY property %.60q has an unknown type or no element", declaration)
	}
	switch {
	case parsed.role < roleRed || parsed.valueType >= typeFloat32:
	case parsed.valueType == typeUint16:
		parsed.scale = 1.0 / 65535
	default:
		parsed.scale = 1.0 / 255
	}
	owner := &h.elements[len(h.elements)-1]
	owner.properties = append(owner.properties, parsed)
	return nil
}

func newValueReader(encoding string, body []byte) (valueReader, error) {
	switch encoding {
	case "ascii":
		reader := textReader{textscan.NewScanner(body)}
		reader.skipComments()
		return reader, nil
	case "binary_little_endian":
		return binaryReader{binread.New(body, binary.LittleEndian)}, nil
	case "binary_big_endian":
		return binaryReader{binread.New(body, binary.BigEndian)}, nil
	default:
		return nil, fmt.Errorf("PLY format %q is unknown", encoding)
	}
}

func readKeyword(words *textscan.Scanner) string { return strings.ToLower(string(words.ReadWord())) }
