package nx_test

import (
	"maps"
	"slices"

	"cutaway/server/internal/importer/cfb/cfbtest"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/jt/jttest"
)

type fields = importertest.Fields

const (
	nullLink   = "\xFF"
	noString   = "\x00"
	redIndex   = 1
	blueIndex  = 2
	hiddenFlag = 4
)

// record is an object in the compact coding of NX 12. Its object ID is its index plus 1.
type record struct {
	className string
	content   fields
}

func encodeNumbers(values ...int) (data []byte) {
	for _, value := range values {
		if value < 0x7F {
			data = append(data, byte(value+1))
		} else {
			data = append(data, 0x80|byte(value>>8), byte(value))
		}
	}
	return data
}

func encodeText(text string) fields     { return fields{encodeNumbers(len(text)), text} }
func encodeLink(recordIndex int) []byte { return []byte{0x80, byte(recordIndex)} }

func encodeList(items ...any) fields {
	return fields{uint8(1), encodeNumbers(len(items)), fields(items)}
}

// encodeTranslation takes 0, 1 or 2, which are reals of one byte.
func encodeTranslation(offsetX byte) [16]byte { return [16]byte{0: 1, 3: offsetX, 5: 1, 10: 1, 15: 1} }

func newColorTable() record {
	encodeColor := func(rgb ...byte) fields { return fields{encodeNumbers(0), rgb, noString, encodeNumbers(0)} }
	colors := encodeList(encodeColor(0, 0, 0), encodeColor(1, 0, 0), encodeColor(0, 0, 1))
	return record{"UGS::COLOR_table", fields{"\xC0\x13\x0A\xC6", colors}}
}

func newBody(flags int) record {
	return record{"UGS::Solid::Body", fields{encodeNumbers(70, 0, 3, 0, flags, redIndex, 1)}}
}

func newBlueFace(bodyIndex int) record {
	return record{"UGS::Solid::Face", fields{encodeNumbers(70, 2, 3, 0, 0, blueIndex, 1, 0, 0, 0, 0), encodeLink(bodyIndex)}}
}

func encodeLevelOfDetail(faceIndex int) fields {
	return encodeList(fields{encodeNumbers(0), encodeList(encodeNumbers(faceIndex + 1))})
}

func newLightweightMesh(bodyIndex, faceIndex int) record {
	return record{"UGS::Facet::JT::Body", fields{
		"\xC4\x01\x6A\xA1", encodeLink(bodyIndex), encodeNumbers(139, 3, 3, 0, 0, 0, 1, 0, 0, 0), [3]byte{}, encodeLevelOfDetail(faceIndex),
	}}
}

func newDisplayMesh(faceIndex int) record {
	return record{"UGS::Facet::JT::DisplayBody", encodeLevelOfDetail(faceIndex)}
}

// newInstance places the only referenced file.
func newInstance(offsetX byte, referenceSet string) record {
	return record{"UGS::OCC_instance", fields{
		encodeNumbers(68, 0, 3, 0), encodeTranslation(offsetX), nullLink, "\xF0\x00", nullLink, nullLink,
		noString, noString, uint8(1), encodeText(referenceSet),
	}}
}

func newBlueOccurrence(offsetX byte, parentLink, instanceLink any) record {
	return record{"UGS::OCC_part_occurrence", fields{
		encodeNumbers(63, 1, 3, 0, 0, blueIndex, 1), encodeTranslation(offsetX), nullLink, nullLink, encodeNumbers(0), nullLink, parentLink,
		noString, nullLink, nullLink, noString, instanceLink, nullLink, nullLink, encodeNumbers(0), nullLink, encodeNumbers(1),
	}}
}

// encodeSection gives each record a class of its own, and has one external object.
func encodeSection(records []record) []byte {
	encodeClass := func(name string, baseIndex int) fields {
		return fields{encodeNumbers(0), encodeText(name), encodeNumbers(1, baseIndex), [8]byte{}}
	}
	classes := fields{encodeClass("UGS::OM::StorableObject", -1), encodeClass("UGS::OM::TaggedObject", 0)}
	objectCounts := []int{0, 0}
	var objectIDs, contents fields
	for index, current := range records {
		classes, objectCounts = append(classes, encodeClass(current.className, 1)), append(objectCounts, 1)
		objectIDs, contents = append(objectIDs, index+1), append(contents, current.content)
	}
	encodeTables := func(offset int) []byte {
		var recordOffsets fields
		for _, current := range records {
			recordOffsets, offset = append(recordOffsets, offset), offset+len(current.content.Encode())
		}
		return fields{
			"OM\x01\x01", [4]byte{3: 10}, [4]byte{3: 4}, [15]byte{}, len(records), [8]byte{}, len(classes), 1, [12]byte{}, offset,
			encodeNumbers(0), classes, encodeNumbers(objectCounts...), make([]int32, len(classes)), recordOffsets, len(objectIDs), objectIDs,
		}.Encode()
	}
	return fields{0, encodeTables(len(encodeTables(0))), contents, uint8(0), encodeNumbers(0, 1, 0, 0), uint8(0)}.Encode()
}

func encodeReferences(segmentID int, fileName string) []byte {
	const headerSize = 33
	sections := fields{[5]byte{}, encodeNumbers(1), [17]byte{}, uint8(0), encodeNumbers(0)}.Encode()
	return fields{
		"EXTREFSTREAM", 3, headerSize + len(sections), uint8(0), 1, segmentID, headerSize, sections, 1, uint16(len(fileName)), fileName,
	}.Encode()
}

// part describes a file. Each record in meshIndices has a tetrahedron of 10 mm.
type part struct {
	model, assembly []record
	meshIndices     []int
	isInInches      bool
}

func newPart() part {
	return part{model: []record{newBody(0), newBlueFace(0), newLightweightMesh(0, 1), newColorTable()}, meshIndices: []int{2}}
}

func (p part) encodeHeader() []byte {
	header := [540]byte{8: 60}
	if p.isInInches {
		header[408] = 2
	}
	return header[:]
}

func (p part) listStreams(partStreamPrefix []byte, meshStreamName string) map[string][]byte {
	document := jttest.Version9.BuildUncompressed(jttest.NewPart("", 0.01))
	meshes := fields{7, len(p.meshIndices)}
	for index, recordIndex := range p.meshIndices {
		meshes = append(meshes, recordIndex+1, 8+8*len(p.meshIndices)+index*len(document))
	}
	const segmentTableSize = 44
	model, modelOffset := encodeSection(p.model), len(partStreamPrefix)+segmentTableSize
	segmentTable := fields{1, 2, 0, fields{1, 1, modelOffset, 0}, fields{2, 6, modelOffset + len(model), 0}}
	return map[string][]byte{
		"UG_PART/UG_PART":            fields{partStreamPrefix, segmentTable, model, encodeSection(p.assembly)}.Encode(),
		"UG_PART/ExternalReferences": encodeReferences(2, "pin.prt"),
		"part/attrs":                 []byte(`<UgAttributes><Attribute title="Material" value="Steel"/></UgAttributes>`),
		meshStreamName:               fields{meshes, slices.Repeat(document, len(p.meshIndices))}.Encode(),
	}
}

func (p part) buildCompoundFile() []byte {
	return cfbtest.Build(p.listStreams(p.encodeHeader(), "UG_PART/JT"))
}

func (p part) buildFile() []byte {
	streams := p.listStreams(nil, "FastLoad/JT")
	encodeStart := func(footerOffset int) []byte {
		return fields{"SPLMSSTR", [9]byte{}, int64(footerOffset), "HEADER", 0, uint16(270), p.encodeHeader()}.Encode()
	}
	contents, footer, offset := fields{}, fields{"FOOTER", len(streams)}, len(encodeStart(0))
	for _, name := range slices.Sorted(maps.Keys(streams)) {
		contents = append(contents, streams[name])
		footer = append(footer, len("/Root/"+name), "/Root/"+name, int64(offset), int64(len(streams[name])))
		offset += len(streams[name])
	}
	return fields{encodeStart(offset), contents, footer}.Encode()
}
