package inventor

import (
	"encoding/binary"
	"math"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
)

const (
	designViewSegment    = "DesignViewSegment"
	assemblyStyleSegment = "AmAppSegment"

	designViewType         recordType = "41a2c29dd211cc99a0002aa976d456c9"
	cameraType             recordType = "21368208d211c6b7a0003ba976d456c9"
	visibilityOverrideType recordType = "2123c271d21187a9a0002ea976d456c9"
	styleOverrideType      recordType = "2133049bd21187a9a0002ea976d456c9"
	renderingStyleType     recordType = "6fd85967d2113878600094b70b02ecb0"
)

// readDesignView returns what the named view of an assembly hides and recolours.
func readDesignView(segments database, name string) (*assembly.Override, error) {
	views, err := segments.readSegment(designViewSegment)
	if err != nil {
		return nil, err
	}
	colorsByStyle, err := readStyleColors(segments)
	if err != nil {
		return nil, err
	}
	root := &assembly.Override{}
	for _, view := range views.findRecords(designViewType) {
		if readString(view) != name {
			continue
		}
		for _, reference := range readReferenceList(view) {
			member := views.getRecord(reference)
			switch reader := member.openAt(recordHeaderSize); member.recordType {
			case visibilityOverrideType:
				if path := readOccurrencePath(views, reader); len(path) > 0 {
					root.GetMember(path...).Hidden = new(reader.ReadUint8() == 0)
				}
			case styleOverrideType:
				if path := readOccurrencePath(views, reader); len(path) > 0 {
					root.GetMember(path...).Color = colorsByStyle[readString(reader)]
				}
			}
		}
	}
	return root, nil
}

// readUpAxis returns Y, which most templates use, unless the saved camera is level with Z up.
func readUpAxis(segments database) scene.UpAxis {
	views, err := segments.readSegment(designViewSegment)
	if err != nil {
		return scene.YUp
	}
	for _, camera := range views.findRecords(cameraType) {
		target, eye := camera.ReadVec3Float64(), camera.ReadVec3Float64()
		camera.Skip(40) // The extent, the angle and the clipping planes.
		up := camera.ReadVec3Float64()
		const maxTilt = 0.05
		if right := target.Sub(eye).Cross(up).Normalize(); math.Abs(right.Z) < maxTilt && up.Z > max(up.Y, 0.5) {
			return scene.ZUp
		}
		break
	}
	return scene.YUp
}

// readOccurrencePath reads a list of occurrence IDs, or a reference to a record that holds one.
func readOccurrencePath(views *segment, reader *binread.Reader) []uint32 {
	if marker := reader.Peek(4); len(marker) == 4 && binary.LittleEndian.Uint32(marker) != listMarker {
		shared := views.getRecord(reader.ReadUint32()).openAt(recordHeaderSize)
		reader = binread.NewLittleEndian(shared.Peek(4 * optimize.MaxTreeDepth))
	}
	return readList(reader, 4, (*binread.Reader).ReadUint32)
}

func readStyleColors(segments database) (map[string]*scene.Color, error) {
	styles, err := segments.readSegment(assemblyStyleSegment)
	if err != nil {
		return nil, err
	}
	colors := map[string]*scene.Color{}
	for _, reader := range styles.findRecords(renderingStyleType) {
		reader.Skip(19) // States and the reference of the name.
		if styles.majorVersion > 23 {
			reader.Skip(2)
		}
		name := readString(reader)
		readString(reader) // The description.
		reader.Skip(2)
		for range 4 { // The label and three asset IDs.
			readString(reader)
		}
		reader.Skip(36) // Two values, an ID and the ambient colour.
		colors[name] = readColor(reader)
	}
	return colors, nil
}
