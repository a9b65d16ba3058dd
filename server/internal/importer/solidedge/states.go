package solidedge

import (
	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene/optimize"
)

// Both streams are trees of occurrences.
const (
	// displayStateStream has the occurrences that the assembly hides or recolours.
	displayStateStream = "IOT/Default"
	// structureStream has the occurrences that are not suppressed.
	structureStream = "Preview/Structure/IOT"
)

const (
	styleFlag       = 0x1
	hiddenFlag      = 0x2
	placementFlag   = 0x8000
	extraWordFlag   = 0x80000
	subassemblyFlag = 0x80000000

	propertyListDetail = 0x10000
	styleDetail        = 0x400000

	displayPlacementSize   = 140
	structurePlacementSize = 160
	shortDisplayStateForm  = 1
)

func (d document) readDisplayStates(styles styleLibrary) (*assembly.Override, error) {
	reader := d.openStream(displayStateStream)
	isShort := reader.ReadUint32() == shortDisplayStateForm
	var readRecord func(parent *assembly.Override, depth int)
	readRecord = func(parent *assembly.Override, depth int) {
		flags, details := reader.ReadUint32(), uint32(0)
		if !isShort {
			details = reader.ReadUint32()
		}
		override := parent.GetMember(reader.ReadUint32())
		override.Hidden = new(flags&hiddenFlag != 0 && depth > 0)
		if flags&subassemblyFlag == 0 {
			if flags&styleFlag != 0 {
				override.Color = styles.findColor(reader.ReadUint32())
			}
			skipIfSet(reader, flags&extraWordFlag, 4)
			skipIfSet(reader, flags&placementFlag, displayPlacementSize)
		} else if !isShort {
			reader.Skip(12 * reader.ReadCount(12)) // The states of its planes and sketches.
		}
		if details&propertyListDetail != 0 {
			reader.Skip(8 * reader.ReadCount(8))
		}
		if flags&subassemblyFlag != 0 {
			for range readMemberCount(reader, depth) {
				readRecord(override, depth+1)
			}
		}
	}
	container := &assembly.Override{}
	readRecord(container, 0)
	if reader.Remaining() > 0 {
		reader.Failf("%d bytes follow the root record", reader.Remaining())
	}
	return container.GetMember(0), reader.Err()
}

// findActiveOccurrences returns nil if the document does not say which occurrences are active.
func (d document) findActiveOccurrences() map[uint32]bool {
	reader := d.openStream(structureStream)
	reader.Skip(16)
	isActive := map[uint32]bool{}
	for range readMemberCount(reader, 0) {
		isActive[readStructureItem(reader, 1)] = true
	}
	if reader.Err() != nil || reader.Remaining() > 0 {
		return nil
	}
	return isActive
}

// readStructureItem returns the ID of the occurrence.
func readStructureItem(reader *binread.Reader, depth int) uint32 {
	flags, details, id := reader.ReadUint32(), reader.ReadUint32(), reader.ReadUint32()
	if flags&subassemblyFlag == 0 {
		skipIfSet(reader, details&styleDetail, 8)
		skipIfSet(reader, flags&extraWordFlag, 4)
		skipIfSet(reader, flags&placementFlag, structurePlacementSize)
	}
	if details&propertyListDetail != 0 {
		reader.Skip(8 * reader.ReadCount(8))
	}
	if flags&subassemblyFlag != 0 {
		for range readMemberCount(reader, depth) {
			readStructureItem(reader, depth+1)
		}
	}
	return id
}

func readMemberCount(reader *binread.Reader, depth int) int {
	if depth > optimize.MaxTreeDepth {
		reader.Failf("occurrence depth exceeds %d", optimize.MaxTreeDepth)
	}
	return reader.ReadCount(8)
}

func skipIfSet(reader *binread.Reader, flag uint32, byteCount int) {
	if flag != 0 {
		reader.Skip(byteCount)
	}
}
