package solidedge

import (
	"bytes"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/zlibframe"
	"cutaway/server/internal/scene"
)

const (
	styleMagic = "\x07\x00"
	// styleHeaderWord follows the magic, the version and the form.
	styleHeaderWord    = 5
	viewStyleKind      = 3
	maxStyleNameLength = 256
	// packedColorPrefix is the high half of a key whose low half is 4 bits each of opacity, blue, green and red.
	packedColorPrefix = 0x4006
)

// styleLibrary holds the diffuse colours of a document's face styles.
type styleLibrary struct {
	colorsByKey  map[uint32]*scene.Color
	colorsByName map[string]*scene.Color
}

func (d document) readStyles() (styleLibrary, error) {
	library := styleLibrary{colorsByKey: map[uint32]*scene.Color{}, colorsByName: map[string]*scene.Color{}}
	for _, path := range d.file.ListStreams(d.storage + "Display/Styles/Library") {
		data, err := d.file.ReadStream(path)
		if err != nil {
			return library, err
		}
		if data, err = zlibframe.Inflate(data); err != nil {
			return library, err
		}
		// A style has no length, and its texture slots are only partly documented, so each is found by its header.
		for found := true; found; {
			if _, data, found = bytes.Cut(data, []byte(styleMagic)); found {
				library.addStyle(binread.NewLittleEndian(data))
			}
		}
	}
	return library, nil
}

func (l styleLibrary) addStyle(reader *binread.Reader) {
	reader.Skip(1) // The version.
	form, headerWord, kind, key := reader.ReadUint8(), reader.ReadUint32(), reader.ReadUint32(), reader.ReadUint32()
	nameLength := int(reader.ReadUint32())
	if form < 1 || form > 2 || headerWord != styleHeaderWord || kind == viewStyleKind || nameLength > maxStyleNameLength {
		return
	}
	name := reader.ReadUTF16(nameLength)
	reader.Skip(32) // An ID and the ambient colour.
	diffuse := reader.ReadVec3Float32()
	reader.Skip(56) // Alpha, three more colours and the shininess.
	color := scene.NewColor(diffuse.X, diffuse.Y, diffuse.Z, 1-float64(reader.ReadFloat32()))
	if reader.Err() == nil && key != 0 && name != "" {
		l.colorsByKey[key], l.colorsByName[name] = &color, &color
	}
}

// findColor returns nil for the key 0 and for an unknown key.
func (l styleLibrary) findColor(key uint32) *scene.Color {
	if color := l.colorsByKey[key]; color != nil || key>>16 != packedColorPrefix {
		return color
	}
	expandNibble := func(shift int) uint8 { return uint8(key>>shift&0xF) * 0x11 }
	return &scene.Color{R: expandNibble(0), G: expandNibble(4), B: expandNibble(8), A: expandNibble(12)}
}
