package solidworks

import (
	"encoding/binary"
	"fmt"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/scene"
)

// Recent assemblies keep the tables of their faces in this storage, and everything else in the display list.
const tessellationStorage = "FaceTessellations/"

// blockKey is the ordinal and the stamp that open the block of one instance.
type blockKey [12]byte

// readFaceTessellations fills the meshes of the faces that the display list stores without tables.
func readFaceTessellations(streams container, list *displayList) error {
	directory, err := streams.readStream(tessellationStorage + "Directory")
	if err != nil || len(directory) == 0 {
		return err
	}
	sections, stampsByPath, err := parseTessellationDirectory(directory)
	if err != nil {
		return fmt.Errorf("read tessellation directory: %w", err)
	}
	facesByStamp := map[string][]scene.Primitive{}
	for name, stampsByKey := range sections {
		data, err := streams.readStream(tessellationStorage + name)
		if err != nil {
			return err
		}
		if err := readBlocks(data, stampsByKey, facesByStamp); err != nil {
			return fmt.Errorf("read tessellation section %q: %w", name, err)
		}
	}
	for _, current := range list.instances {
		// The instance that holds a part in the display list is not always the one that holds its block.
		if meshes := facesByStamp[stampsByPath[current.path]]; len(meshes) > 0 && len(current.part.bodies) > 0 {
			current.part.setFaceMeshes(meshes)
		}
	}
	return nil
}

// parseTessellationDirectory returns the stamp of each block by section name, and the stamp that each instance uses.
func parseTessellationDirectory(data []byte) (sections map[string]map[blockKey]string, stampsByPath map[string]string, err error) {
	const minEntrySize, bodySettingsSize = 48, 12
	sections, stampsByPath = map[string]map[blockKey]string{}, map[string]string{}
	reader := binread.NewLittleEndian(data)
	reader.Skip(8) // The version and the save count.
	for range reader.ReadCount(minEntrySize) {
		reader.Skip(4) // The ordinal of the instance.
		path := normalizeInstancePath(readString(reader))
		reader.Skip(12)                                  // Modification counters.
		stampsByPath[path] = string(reader.ReadBytes(8)) // The block that it shares, if it has none of its own.
		stamp, section, ordinal := reader.ReadBytes(8), readString(reader), reader.ReadBytes(4)
		reader.Skip(bodySettingsSize * reader.ReadCount(bodySettingsSize))
		if reader.Err() != nil || section == "" {
			continue
		}
		if sections[section] == nil {
			sections[section] = map[blockKey]string{}
		}
		sections[section][blockKey(slices.Concat(ordinal, stamp))] = string(stamp)
		stampsByPath[path] = string(stamp)
	}
	return sections, stampsByPath, reader.Err()
}

// readBlocks adds each face of a section to the stamp of its block. Blocks and faces have no length.
func readBlocks(data []byte, stampsByKey map[blockKey]string, facesByStamp map[string][]scene.Primitive) error {
	const maxOrdinal = 1 << 20
	reader := binread.NewLittleEndian(data)
	stamp := ""
	for offset := 0; offset+len(blockKey{}) <= len(data) && reader.Err() == nil; offset++ {
		if tablesOffset, found := findFaceTables(data, offset); found {
			reader.SeekTo(tablesOffset)
			facesByStamp[stamp] = append(facesByStamp[stamp], readFaceTables(reader))
			offset = reader.Offset() - 1
		} else if binary.LittleEndian.Uint32(data[offset:]) < maxOrdinal {
			if blockStamp, found := stampsByKey[blockKey(data[offset:])]; found {
				stamp = blockStamp
			}
		}
	}
	return reader.Err()
}

// setFaceMeshes gives meshes to the faces in stored order. If the counts differ, the meshes become one body.
func (p *part) setFaceMeshes(meshes []scene.Primitive) {
	var faces []*face
	for _, current := range p.bodies {
		faces = append(faces, current.faces...)
	}
	if len(faces) != len(meshes) {
		faces = make([]*face, len(meshes))
		for index := range faces {
			faces[index] = &face{}
		}
		p.bodies = []*body{{faces: faces}}
	}
	for index, mesh := range meshes {
		faces[index].mesh = mesh
	}
}
