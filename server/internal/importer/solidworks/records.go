package solidworks

import (
	"bytes"
	"encoding/binary"
	"math"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	// stringMarker opens an MFC Unicode string.
	stringMarker = "\xFF\xFE\xFF"
	// The descriptors of a table are its item size, its item kind and the constant 2.
	stripTableDescriptor  = "\x04\x00\x00\x00\x08\x00\x00\x00\x02\x00\x00\x00"
	vectorTableDescriptor = "\x0C\x00\x00\x00\x64\x00\x00\x00\x02\x00\x00\x00"
	// A face header is its triangle count and strip count, and in the extended form 32 more bytes.
	compactFaceHeaderSize  = 8
	extendedFaceHeaderSize = 40
	// boundsSize covers a centre, two corners and a radius.
	boundsSize = 80
)

func hasPrefixAt(data []byte, offset int, prefix string) bool {
	return offset <= len(data) && bytes.HasPrefix(data[offset:], []byte(prefix))
}

// peekUint16 returns the value at offset, or 0 past the end of data.
func peekUint16(data []byte, offset int) int {
	if offset+2 > len(data) {
		return 0
	}
	return int(binary.LittleEndian.Uint16(data[offset:]))
}

func peekUint32(data []byte, offset int) int {
	return peekUint16(data, offset) | peekUint16(data, offset+2)<<16
}

func expectBytes(reader *binread.Reader, expected string) {
	if actual := reader.ReadBytes(len(expected)); string(actual) != expected {
		reader.Failf("expected bytes %x, actual %x", expected, actual)
	}
}

func readString(reader *binread.Reader) string {
	const maxLength = 2048
	expectBytes(reader, stringMarker)
	length := int(reader.ReadUint8())
	if length == math.MaxUint8 {
		length = int(reader.ReadUint16())
	}
	if length > maxLength {
		reader.Failf("string length %d exceeds %d", length, maxLength)
	}
	return reader.ReadUTF16(length)
}

// findFaceTables returns the offset of the strip table of the face header at offset.
func findFaceTables(data []byte, offset int) (int, bool) {
	for _, start := range [...]int{offset + compactFaceHeaderSize, offset + extendedFaceHeaderSize} {
		if !hasPrefixAt(data, start, stripTableDescriptor) {
			continue
		}
		stripCount := peekUint32(data, start+len(stripTableDescriptor))
		if stripCount == peekUint32(data, offset+4) && hasPrefixAt(data, start+16+4*stripCount, vectorTableDescriptor) {
			return start, true
		}
	}
	return 0, false
}

// readFaceTables reads the strip lengths, positions and normals of a face.
func readFaceTables(reader *binread.Reader) scene.Primitive {
	expectBytes(reader, stripTableDescriptor)
	stripLengths := binread.ReadSlice(reader, int(reader.ReadUint32()), 4, (*binread.Reader).ReadUint32)
	face := scene.Primitive{Positions: readVectorTable(reader), Normals: readVectorTable(reader)}
	firstVertex := 0
	for _, length := range stripLengths {
		if int(length) > len(face.Positions)-firstVertex {
			reader.Failf("strip length %d exceeds the remaining vertex count %d", length, len(face.Positions)-firstVertex)
			break
		}
		face.AppendSequentialStrip(firstVertex, int(length))
		firstVertex += int(length)
	}
	return face
}

func readVectorTable(reader *binread.Reader) []geom.Vec3 {
	expectBytes(reader, vectorTableDescriptor)
	return binread.ReadSlice(reader, int(reader.ReadUint32()), 12, (*binread.Reader).ReadVec3Float32)
}

// appearance is the start of a moVisualProperties_c object.
type appearance struct {
	color    scene.Color
	material string
}

const appearanceNameOffset = 12

func readAppearance(reader *binread.Reader) (*appearance, bool) {
	color := scene.Color{R: reader.ReadUint8(), G: reader.ReadUint8(), B: reader.ReadUint8()}
	reader.Skip(appearanceNameOffset - 3)
	readString(reader) // The display name.
	// A material is "library|name|index". Any other text is a default that the author did not choose.
	materialFields := strings.Split(readString(reader), "|")
	var coefficients [6]float64 // Ambient, diffuse, specular, shininess, transparency and emission.
	for index := range coefficients {
		if coefficients[index] = reader.ReadFloat64(); !isCoefficient(coefficients[index]) {
			return nil, false
		}
	}
	const minOpacity = 0.15 // SolidWorks shows clear glass by its reflections, which a package does not have.
	color.A = scene.NewColor(0, 0, 0, max(1-coefficients[4], minOpacity)).A
	result := &appearance{color: color}
	if len(materialFields) > 1 {
		result.material = materialFields[1]
	}
	return result, reader.Err() == nil && coefficients != [6]float64{}
}

// isCoefficient tells a lighting coefficient from small integers that are read as a float64.
func isCoefficient(value float64) bool { return value == 0 || (value > 1e-9 && value < 1e3) }

// instance is the start of a uoTempAssemblySHDData_c or uoTempSubAssemblySHDData_c object.
type instance struct {
	// path has the form that normalizeInstancePath gives.
	path           string
	worldTransform geom.Matrix
	// override is the appearance that the assembly gives to the component, or nil.
	override *appearance
	// part has no bodies if an earlier instance holds them. content, the rest of the object, then points to that part.
	part    *part
	content []byte
}

// readInstance leaves reader at the pointer to the component's appearance. Only the root has a path without "@".
func readInstance(reader *binread.Reader, mayBeRoot bool) (*instance, bool) {
	path := readString(reader)
	if !mayBeRoot && !strings.Contains(path, "@") {
		return nil, false
	}
	transform := geom.Identity()
	hasRotation := reader.ReadUint8()
	if hasRotation == 1 {
		transform = geom.Matrix{XAxis: reader.ReadVec3Float64(), YAxis: reader.ReadVec3Float64(), ZAxis: reader.ReadVec3Float64()}
	}
	transform.Origin = reader.ReadVec3Float64()
	scale := reader.ReadFloat64()
	reader.Skip(1 + boundsSize)
	isRigid := math.Abs(scale-1) < 1e-6 && math.Abs(math.Abs(transform.Determinant())-1) < 1e-3
	if reader.Err() != nil || hasRotation > 1 || !isRigid {
		return nil, false
	}
	return &instance{path: normalizeInstancePath(path), worldTransform: transform, part: &part{}}, true
}

// normalizeInstancePath turns "Arm-1@Robot/Pin-2@Arm" into "/arm-1/pin-2". The names after "@" are stale once a
// document is renamed.
func normalizeInstancePath(path string) string {
	var normalized strings.Builder
	for segment := range strings.SplitSeq(strings.ToLower(path), "/") {
		if end := strings.LastIndex(segment, "@"); end >= 0 {
			segment = segment[:end]
		}
		normalized.WriteString("/" + segment)
	}
	return normalized.String()
}
