package inventor

import (
	"context"
	"fmt"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const (
	assemblyGraphicsSegment = "AmGraphicsSegment"
	assemblyDesignSegment   = "AmDcSegment"

	partPlacementType        recordType = "a26371cad011b2d30008bfbb21eddc09"
	subassemblyPlacementType recordType = "07d0d0b9d4112d5f6000f8830e73fcb0"
	occurrenceType           recordType = "604d8790d011f8d10008cabc0663dc09"
	occurrenceStateType      recordType = "614d8790d011f8d10008cabc0663dc09"

	stateFlagsOffset = 10
	suppressedFlag   = 0x100
	transformPrefix  = "\x03\x02\x00\x00"
)

func readAssembly(ctx context.Context, loader *assembly.Loader, source importer.File, segments database) (*scene.Node, error) {
	transforms, err := readPlacements(segments)
	if err != nil {
		return nil, err
	}
	if err := removeSuppressed(segments, transforms); err != nil {
		return nil, err
	}
	documentReferences, err := readReferences(segments.file)
	if err != nil {
		return nil, err
	}
	view, err := readDesignView(segments, documentReferences.activeViewName)
	if err != nil {
		return nil, err
	}
	root := &scene.Node{}
	for _, current := range documentReferences.listOccurrences(func(id uint32) bool { return transforms[id] != nil }) {
		node := loader.LoadOccurrence(ctx, source, current.path)
		node.Name, node.Transform = current.name, transforms[current.id]
		loader.AddOccurrence(root, node, current.id)
	}
	if count := len(transforms) - len(root.Children); count > 0 {
		loader.Warnings.Add(warning.GeometrySkipped, "Left out %s of %s with no part file, such as welds or virtual components.",
			warning.FormatCount(count, "component", "components"), importer.GetBaseName(source.Name))
	}
	loader.ApplyOverride(root, view)
	return root, nil
}

// readPlacements returns the transform of each occurrence, by ID.
func readPlacements(segments database) (map[uint32]*geom.Matrix, error) {
	graphics, err := segments.readSegment(assemblyGraphicsSegment)
	if err != nil {
		return nil, err
	}
	transforms := map[uint32]*geom.Matrix{}
	for _, placementType := range []recordType{partPlacementType, subassemblyPlacementType} {
		for reference, reader := range graphics.findRecords(placementType) {
			reader.Skip(9) // The owner, the attributes and a state.
			transform := readTransform(reader)
			reader.Skip(2) // Two states.
			transforms[reader.ReadUint32()] = &transform
			if err := reader.Err(); err != nil {
				return nil, fmt.Errorf("read placement %d: %w", reference, err)
			}
		}
	}
	return transforms, nil
}

// readTransform reads a row-major 4x4 matrix for column vectors. Two masks give its elements that are 0, 1 or -1.
func readTransform(reader *binread.Reader) geom.Matrix {
	if string(reader.Peek(len(transformPrefix))) == transformPrefix {
		reader.Skip(len(transformPrefix))
	}
	oneMask, zeroMask := reader.ReadUint16(), reader.ReadUint16()
	var columnMajor [16]float64
	for bit := range columnMajor {
		element := &columnMajor[bit%4*4+bit/4]
		switch isOne, isZero := oneMask>>bit&1 == 1, zeroMask>>bit&1 == 1; {
		case isOne && isZero:
			*element = -1
		case isOne:
			*element = 1
		case !isZero:
			*element = reader.ReadFloat64()
		}
	}
	return geom.NewColumnMajorMatrix(columnMajor)
}

func removeSuppressed(segments database, transforms map[uint32]*geom.Matrix) error {
	design, err := segments.readSegment(assemblyDesignSegment)
	if err != nil {
		return err
	}
	for _, reader := range design.findRecords(occurrenceType) {
		reader.Skip(36) // Links, flags, states and an empty list.
		if design.majorVersion >= 28 {
			reader.Skip(4)
		}
		states := readReferenceList(reader)
		reader.Skip(6) // A child and the identity mode.
		id := reader.ReadUint32()
		for _, reference := range states {
			state := design.getRecord(reference)
			if state.recordType == occurrenceStateType && state.openAt(stateFlagsOffset).ReadUint32()&suppressedFlag != 0 {
				delete(transforms, id)
			}
		}
	}
	return nil
}
