package solidworks

import (
	"strings"

	"cutaway/server/internal/binread"
)

const displayListStream = "Contents/DisplayLists"

// displayList is what a document last displayed.
//
// Its stream is an MFC archive of nested objects:
//
//	instance = path, placement, appearance, part
//	part     = body count, bodies, state list of appearances
//	body     = face count, faces, state list of body properties, name
//	face     = tables, state list of appearances
//
// Objects have no length, and hold undocumented fields that change with each release. The scanner therefore advances
// to the next class tag or state list, and reads the documented start of the record there.
type displayList struct {
	// part holds the bodies of a part document.
	part *part
	// instances holds the components of an assembly document.
	instances       []*instance
	unreadFaceCount int
}

type displayScanner struct {
	data    []byte
	objects *objectMap
	list    *displayList
	err     error

	part          *part
	body          *body
	contentOffset int
	// stateTarget receives the appearance of the next state list.
	stateTarget **appearance
	// pointerTarget receives the appearance that starts at pointerOffset, if a new one does.
	pointerTarget **appearance
	pointerOffset int
	// bodyPropertiesOffset is where the first entry of the last state list has its object.
	bodyPropertiesOffset int
}

func readDisplayList(streams container) (*displayList, error) {
	data, err := streams.readStream(displayListStream)
	if err != nil {
		return nil, err
	}
	list := &displayList{part: &part{}}
	scanner := displayScanner{data: data, objects: newObjectMap(data), list: list, part: list.part}
	for offset := 0; offset < len(data) && scanner.err == nil; {
		scanner.scanStateList(offset)
		offset = max(scanner.scanObject(offset), offset+1)
	}
	scanner.closeInstance(len(data))
	if scanner.err != nil {
		return nil, scanner.err
	}
	return list, readFaceTessellations(streams, list)
}

// scanObject reads the object whose tag is at offset, if there is one, and returns the offset after what it read.
func (s *displayScanner) scanObject(offset int) int {
	tag := peekUint16(s.data, offset)
	if tag <= classTagFlag {
		return offset
	}
	declaredClass, start := readClassDeclaration(s.data, offset)
	if declaredClass != "" {
		s.objects.addClass(declaredClass)
	} else if start = offset + 2; tag == newClassTag {
		return offset
	}
	isOfClass := func(class string) bool { return class == declaredClass || s.objects.opensObject(s.data, offset, class) }

	end, isRead := s.readSelfDescribingObject(offset, start, declaredClass)
	switch {
	case isRead:
	case isOfClass(faceClass) && isStateList(s.data, start) && s.body != nil && !s.body.hasTables():
		s.addFace(&face{}) // Its tables are in a FaceTessellations stream.
	case isOfClass(bodyClass) && s.isFace(start+2):
		s.openBody(peekUint16(s.data, start))
	case isOfClass(partClass) && s.part.objectIndex == 0 &&
		(peekUint16(s.data, start) == 0 || s.objects.opensObject(s.data, start+2, bodyClass)):
		s.part.objectIndex = s.objects.nextIndex
	case isOfClass(bodyPropertiesClass) && s.isInBodyStateList(offset):
		s.readBodyProperties(start)
	case declaredClass == "":
		return offset
	}
	s.objects.addObject()
	return end
}

// readSelfDescribingObject reads a face, an appearance or an instance, whose fields identify it without its class.
func (s *displayScanner) readSelfDescribingObject(offset, start int, declaredClass string) (end int, isRead bool) {
	if tablesOffset, found := findFaceTables(s.data, start); found {
		reader := binread.NewLittleEndian(s.data[tablesOffset:])
		s.addFace(&face{mesh: readFaceTables(reader)})
		s.err = reader.Err()
		return tablesOffset + reader.Offset(), true
	}
	if hasPrefixAt(s.data, start+appearanceNameOffset, stringMarker) {
		reader := binread.NewLittleEndian(s.data[start:])
		if current, ok := readAppearance(reader); ok {
			s.objects.appearances[s.objects.nextIndex] = current
			if s.pointerTarget != nil && offset == s.pointerOffset {
				*s.pointerTarget = current
			}
			return start + reader.Offset(), true
		}
	}
	if hasPrefixAt(s.data, start, stringMarker) {
		reader := binread.NewLittleEndian(s.data[start:])
		if current, ok := readInstance(reader, strings.HasSuffix(declaredClass, instanceClassSuffix)); ok {
			s.closeInstance(offset)
			s.list.instances = append(s.list.instances, current)
			s.part, s.contentOffset = current.part, start+reader.Offset()
			s.readAppearancePointer(s.contentOffset, &current.override)
			return s.contentOffset, true
		}
	}
	return start, false
}

// A state list is a count, then a display state key and an object pointer for each state.
const (
	stateListHeaderSize = 8
	// singleStateHeader opens a list whose only entry applies to all display states.
	singleStateHeader = "\x01\x00\x00\x00\xFF\xFF\xFF\xFF"
	maxStateCount     = 255
	maxStateKey       = 1 << 12
)

func isStateList(data []byte, offset int) bool {
	count := peekUint32(data, offset)
	if count == 1 {
		return hasPrefixAt(data, offset, singleStateHeader)
	}
	return count > 1 && count <= maxStateCount && peekUint32(data, offset+4) < maxStateKey
}

// scanStateList applies the first entry of the state list at offset, if there is one.
func (s *displayScanner) scanStateList(offset int) {
	if s.body == nil || !isStateList(s.data, offset) {
		return
	}
	pointerOffset := offset + stateListHeaderSize
	pointer := peekUint16(s.data, pointerOffset)
	isNewAppearance := s.objects.opensObject(s.data, pointerOffset, appearanceClass)
	isBodyProperties := s.objects.opensObject(s.data, pointerOffset, bodyPropertiesClass)
	if !hasPrefixAt(s.data, offset, singleStateHeader) && !isNewAppearance && (!isBodyProperties || !s.body.isComplete()) {
		// Two small integers are common, so the header of several states counts only with a greater key after it.
		nextKey := peekUint32(s.data, pointerOffset+2)
		if nextKey <= peekUint32(s.data, offset+4) || nextKey >= maxStateKey || pointer != 0 && s.objects.appearances[pointer] == nil {
			return
		}
	}
	switch {
	case isBodyProperties:
		s.bodyPropertiesOffset = pointerOffset
	case s.stateTarget != nil:
		s.readAppearancePointer(pointerOffset, s.stateTarget)
		s.stateTarget = nil
		if s.body.isComplete() && s.part.appearance == nil && !s.body.hasProperties {
			s.stateTarget = &s.part.appearance
		}
	}
}

func (s *displayScanner) readAppearancePointer(offset int, target **appearance) {
	*target = s.objects.findAppearance(s.data, offset)
	s.pointerTarget, s.pointerOffset = target, offset
}

// isFace checks the fields as well as the tag, because the bytes of a tag also occur in coordinates.
func (s *displayScanner) isFace(offset int) bool {
	_, hasTables := findFaceTables(s.data, offset+2)
	return s.objects.opensObject(s.data, offset, faceClass) &&
		(hasTables || isStateList(s.data, offset+2) || peekUint16(s.data, offset) == newClassTag)
}

func (s *displayScanner) isInBodyStateList(offset int) bool {
	if s.body == nil || !s.body.hasProperties {
		return s.body != nil && offset == s.bodyPropertiesOffset
	}
	key := peekUint32(s.data, offset-4)
	return key > 0 && key < maxStateKey
}

// readBodyProperties reads a uoBodyPropInfo_c object: an appearance pointer and display settings.
func (s *displayScanner) readBodyProperties(start int) {
	const nameOffset = 22 // This holds unless a new appearance comes first.
	if !s.body.hasProperties {
		s.readAppearancePointer(start, &s.body.appearance)
		s.body.hasProperties, s.stateTarget = true, &s.part.appearance
	}
	if hasPrefixAt(s.data, start+nameOffset, stringMarker) {
		s.body.name = readString(binread.NewLittleEndian(s.data[start+nameOffset:]))
	}
}

func (s *displayScanner) addFace(current *face) {
	if s.body == nil || s.body.hasProperties {
		s.openBody(0)
	}
	s.body.faces = append(s.body.faces, current)
	s.stateTarget = &current.appearance
}

func (s *displayScanner) openBody(faceCount int) {
	s.closeBody()
	s.body = &body{faceCount: faceCount}
	s.part.bodies = append(s.part.bodies, s.body)
}

func (s *displayScanner) closeBody() {
	if s.body != nil && !s.body.isComplete() {
		s.list.unreadFaceCount += s.body.faceCount - len(s.body.faces)
	}
	s.body, s.stateTarget = nil, nil
}

func (s *displayScanner) closeInstance(end int) {
	s.closeBody()
	if count := len(s.list.instances); count > 0 {
		s.list.instances[count-1].content = s.data[s.contentOffset:end]
	}
}
