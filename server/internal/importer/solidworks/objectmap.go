package solidworks

import (
	"regexp"

	"cutaway/server/internal/binread"
)

// The words that open an object in an MFC archive. Any other word is the index of an earlier object, or 0 for none.
const (
	newClassTag  = 0xFFFF
	classTagFlag = 0x8000
	longIndexTag = 0x7FFF
)

// The classes of a display list that are read.
const (
	appearanceClass     = "moVisualProperties_c"
	partClass           = "uoTempPartTessData_c"
	bodyClass           = "uoTempBodyTessData_c"
	faceClass           = "uoTempFaceTessData_c"
	bodyPropertiesClass = "uoBodyPropInfo_c"
	instanceClassSuffix = "AssemblySHDData_c"
)

var classNamePattern = regexp.MustCompile(`^\w{3,}_c$`)

// objectMap follows the numbering of an MFC archive, which gives the next index to each new class and each new object.
// Counting starts at the declaration of appearanceClass, because the objects before it cannot be delimited.
type objectMap struct {
	nextIndex    int
	classIndices map[string]int
	appearances  map[int]*appearance
}

// newObjectMap takes the index of appearanceClass from the tag of the first later appearance.
func newObjectMap(data []byte) *objectMap {
	objects := &objectMap{classIndices: map[string]int{}, appearances: map[int]*appearance{}}
	for offset := range data {
		if tag := peekUint16(data, offset); isClassTag(tag) && hasPrefixAt(data, offset+2+appearanceNameOffset, stringMarker) {
			if _, ok := readAppearance(binread.NewLittleEndian(data[offset+2:])); ok {
				objects.classIndices[appearanceClass] = tag - classTagFlag
				break
			}
		}
	}
	return objects
}

func isClassTag(word int) bool { return word > classTagFlag && word != newClassTag }

// readClassDeclaration returns the name of the class that is declared at offset, or "", and the offset of its object.
func readClassDeclaration(data []byte, offset int) (string, int) {
	const headerSize, maxNameSize = 6, 63
	nameSize := peekUint16(data, offset+4)
	end := offset + headerSize + nameSize
	if peekUint16(data, offset) != newClassTag || nameSize > maxNameSize || end > len(data) ||
		!classNamePattern.Match(data[offset+headerSize:end]) {
		return "", offset
	}
	return string(data[offset+headerSize : end]), end
}

func (m *objectMap) addClass(name string) {
	if name == appearanceClass {
		m.nextIndex = m.classIndices[name]
	}
	m.classIndices[name] = m.addObject()
}

func (m *objectMap) addObject() int {
	m.nextIndex++
	return m.nextIndex - 1
}

// opensObject reports whether the tag or the declaration of class is at offset.
func (m *objectMap) opensObject(data []byte, offset int, class string) bool {
	if index, isDeclared := m.classIndices[class]; isDeclared {
		return peekUint16(data, offset) == classTagFlag+index
	}
	name, _ := readClassDeclaration(data, offset)
	return name == class
}

// findAppearance returns the earlier appearance that the pointer at offset names, or nil.
func (m *objectMap) findAppearance(data []byte, offset int) *appearance {
	index := peekUint16(data, offset)
	if index == longIndexTag {
		index = peekUint32(data, offset+2)
	}
	return m.appearances[index]
}

// encodePointer returns the bytes with which the archive points to the object at index.
func encodePointer(index int) []byte {
	if index < longIndexTag {
		return []byte{byte(index), byte(index >> 8)}
	}
	return []byte{0xFF, 0x7F, byte(index), byte(index >> 8), byte(index >> 16), byte(index >> 24)}
}
