package nx

import (
	"fmt"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/nx/objectmodel"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

const (
	instanceClass   = "UGS::OCC_instance"
	occurrenceClass = "UGS::OCC_part_occurrence"
	// colorOverrideFlag marks an occurrence whose colour replaces those of its part.
	colorOverrideFlag = 0x1
)

var (
	instanceEntity   = objectmodel.EntityType{Type: 68, Subtype: 0}
	occurrenceEntity = objectmodel.EntityType{Type: 63, Subtype: 1}
)

// assembly is the component structure of one file.
type assembly struct {
	instances []instance
	// root is the tree of all components, at every level, as this file last showed them.
	root *occurrence
}

// instance places another file directly in an assembly.
type instance struct {
	objectID     int
	fileName     string
	transform    geom.Matrix
	referenceSet string
}

// occurrence is an instance as seen from the top of an assembly, which may hide, move or recolour it.
type occurrence struct {
	objectmodel.DisplayState
	overridesColor bool
	// transform maps to the coordinates of the top assembly.
	transform geom.Matrix
	// children is keyed by the object ID of their instance.
	children map[int]*occurrence
}

func (p *partFile) readAssembly() (assembly, error) {
	stored, found := p.segments[assemblySegmentType]
	if !found {
		return assembly{}, nil
	}
	section, err := objectmodel.Parse(stored.data, p.version)
	if err != nil {
		return assembly{}, err
	}
	records := section.ListRecords(instanceClass)
	if len(records) == 0 {
		return assembly{}, nil
	}
	if !section.IsCompact {
		return assembly{}, failure.New(failure.VersionNotSupported, "assembly of file version %d predates NX 9", p.version)
	}
	fileNames, err := readReferencedFiles(section.NewFieldReader(p.streams[referencesStream]), stored.id)
	if err != nil {
		return assembly{}, fmt.Errorf("external references: %w", err)
	}

	result := assembly{root: p.readOccurrences(section)}
	for _, record := range records {
		fields := record.ReadEntityFields(instanceEntity)
		if fields.Err() != nil {
			continue // A deleted instance.
		}
		current := instance{objectID: objectmodel.Link{Record: record}.GetObjectID(), transform: p.readTransform(fields)}
		fields.ReadLink() // The assembly.
		child := fields.ReadLink().External
		fields.ReadLink()   // Next instance.
		fields.ReadLink()   // Previous instance.
		fields.ReadString() // Name.
		fields.ReadString() // Unique ID of the child.
		current.referenceSet = fields.ReadString()
		if child == nil || child.SectionIndex < 0 || child.SectionIndex >= len(fileNames) {
			return assembly{}, fmt.Errorf("instance %d names none of the %d referenced files", current.objectID, len(fileNames))
		}
		current.fileName = fileNames[child.SectionIndex]
		result.instances = append(result.instances, current)
	}
	return result, nil
}

// readReferencedFiles returns the file name of each section that a segment refers to.
func readReferencedFiles(input objectmodel.FieldReader, segmentID uint32) ([]string, error) {
	input.Skip(len("EXTREFSTREAM") + 4) // Signature and version.
	stringTableOffset := int(input.ReadUint32())
	input.Skip(1) // Tag.
	offsetsBySegment := map[uint32]int{}
	for range input.ReadCount(8) {
		id := input.ReadUint32()
		offsetsBySegment[id] = int(input.ReadUint32())
	}

	input.SeekTo(stringTableOffset)
	table := binread.ReadSlice(input.Reader, input.ReadCount(2), 2, func(reader *binread.Reader) string {
		return textscan.DecodeName(reader.ReadBytes(int(reader.ReadUint16())))
	})

	input.SeekTo(offsetsBySegment[segmentID])
	input.Skip(1 + 4) // Tag and a reserved word.
	fileNames := make([]string, input.CheckCount(input.ReadNumber(), 17))
	for index := range fileNames {
		input.Skip(1) // Tag.
		if nameIndex := int(input.ReadUint32()); nameIndex < len(table) {
			fileNames[index] = table[nameIndex]
		}
		input.Skip(3 * 4)   // String indices of the section code, the directory and the load mode.
		input.ReadNumbers() // Times at which the file was saved.
		for range input.CheckCount(input.ReadNumber(), 1) {
			input.ReadNumber() // Tag of a save.
		}
	}
	return fileNames, input.Err()
}

// readTransform reads a homogeneous matrix in the unit of the file, and returns it in metres. Its weight only converts
// the unit of the child.
func (p *partFile) readTransform(fields objectmodel.FieldReader) geom.Matrix {
	var values [16]float64
	for row := range 4 {
		for column := range 4 {
			values[4*column+row] = fields.ReadReal()
		}
	}
	transform := geom.NewColumnMajorMatrix(values)
	transform.Origin = transform.Origin.Scale(float64(p.unit/scene.Metre) / values[15])
	return transform
}

// readOccurrences returns the root of the occurrence tree, without the occurrences that are unreadable.
func (p *partFile) readOccurrences(section *objectmodel.Section) *occurrence {
	records := section.ListRecords(occurrenceClass)
	occurrences := make(map[*objectmodel.Record]*occurrence, len(records))
	for _, record := range records {
		occurrences[record] = &occurrence{children: map[int]*occurrence{}}
	}
	var root *occurrence
	for _, record := range records {
		current, fields := occurrences[record], record.ReadEntityFields(occurrenceEntity)
		current.DisplayState, current.transform = fields.ReadDisplayState(), p.readTransform(fields)
		fields.ReadLink()  // First child.
		fields.ReadLink()  // Next sibling.
		fields.ReadShort() // Class of an absent value.
		fields.ReadLink()
		parent := occurrences[fields.ReadLink().Record]
		if parent == nil && fields.Err() == nil && root == nil {
			root = current
		}
		fields.ReadString() // Reference set.
		fields.ReadLink()
		fields.ReadLink()
		if section.Version >= objectmodel.ModernVersion {
			fields.ReadString() // Arrangement.
		}
		instanceID := fields.ReadLink().GetObjectID()
		if instanceID == 0 {
			instanceID = fields.ReadLink().GetObjectID() // Recent versions have one more link before it.
		}
		fields.ReadLink()
		fields.ReadLink()   // Part reference.
		fields.ReadNumber() // Time of the last change.
		fields.ReadLink()
		current.overridesColor = fields.ReadNumber()&colorOverrideFlag != 0
		if parent != nil && fields.Err() == nil {
			parent.children[instanceID] = current
		}
	}
	return root
}
