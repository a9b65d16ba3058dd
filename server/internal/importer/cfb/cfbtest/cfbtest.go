// Package cfbtest builds compound files for tests.
package cfbtest

import (
	"bytes"
	"encoding/binary"
	"maps"
	"slices"
	"strings"
	"unicode/utf16"

	"cutaway/server/internal/importer/cfb"
)

const (
	sectorSize       = 512
	miniSectorSize   = 64
	miniStreamCutoff = 4096

	tableSector = 0xFFFFFFFD
	endOfChain  = 0xFFFFFFFE
	unused      = 0xFFFFFFFF

	storageType = 1
	streamType  = 2
	rootType    = 5
)

type header struct {
	Signature                                      [8]byte
	_                                              [16]byte
	MinorVersion, MajorVersion, ByteOrder          uint16
	SectorShift, MiniSectorShift                   uint16
	_                                              [10]byte
	TableSectorCount, DirectoryStart, _            uint32
	MiniStreamCutoff                               uint32
	MiniTableStart, MiniTableSectorCount           uint32
	ExtraTableListStart, ExtraTableListSectorCount uint32
	TableSectors                                   [109]uint32
}

type directoryEntry struct {
	Name               [32]uint16
	NameByteCount      uint16
	Type, Color        uint8
	Left, Right, Child uint32
	_                  [36]byte
	StartSector        uint32
	Size               uint64
}

// sectorPool is a sequence of sectors with its allocation table.
type sectorPool struct {
	sectorSize int
	data       []byte
	table      []uint32
}

// allocate stores data as one chain and returns its first sector.
func (p *sectorPool) allocate(data []byte) uint32 {
	if len(data) == 0 {
		return endOfChain
	}
	start := uint32(len(p.table))
	for chunk := range slices.Chunk(data, p.sectorSize) {
		p.data = append(append(p.data, chunk...), make([]byte, p.sectorSize-len(chunk))...)
		p.table = append(p.table, uint32(len(p.table)+1))
	}
	p.table[len(p.table)-1] = endOfChain
	return start
}

type directory struct {
	entries       []directoryEntry
	indicesByPath map[string]int
}

// addEntry adds path and its missing storages, and returns its index. Siblings form a left-leaning list.
func (d *directory) addEntry(path string, entryType uint8) int {
	if index, found := d.indicesByPath[path]; found {
		return index
	}
	separator := strings.LastIndex(path, "/")
	parent := d.addEntry(path[:max(separator, 0)], storageType)
	entry := newDirectoryEntry(path[separator+1:], entryType)
	entry.Left, d.entries[parent].Child = d.entries[parent].Child, uint32(len(d.entries))
	d.indicesByPath[path] = len(d.entries)
	d.entries = append(d.entries, entry)
	return len(d.entries) - 1
}

func newDirectoryEntry(name string, entryType uint8) directoryEntry {
	entry := directoryEntry{Type: entryType, Color: 1, Left: unused, Right: unused, Child: unused}
	entry.NameByteCount = uint16(2 * (copy(entry.Name[:], utf16.Encode([]rune(name))) + 1))
	return entry
}

// Build returns a version 3 compound file with the given streams, keyed by slash-separated path.
// The streams may total 6 MB.
func Build(streams map[string][]byte) []byte {
	sectors, miniSectors := sectorPool{sectorSize: sectorSize}, sectorPool{sectorSize: miniSectorSize}
	tree := directory{entries: []directoryEntry{newDirectoryEntry("Root Entry", rootType)}, indicesByPath: map[string]int{"": 0}}
	for _, path := range slices.Sorted(maps.Keys(streams)) {
		pool := &sectors
		if len(streams[path]) < miniStreamCutoff {
			pool = &miniSectors
		}
		index := tree.addEntry(path, streamType)
		tree.entries[index].StartSector, tree.entries[index].Size = pool.allocate(streams[path]), uint64(len(streams[path]))
	}
	tree.entries[0].StartSector, tree.entries[0].Size = sectors.allocate(miniSectors.data), uint64(len(miniSectors.data))

	miniTable := encodeTable(miniSectors.table)
	fileHeader := header{
		Signature: [8]byte([]byte(cfb.Signature)), MinorVersion: 0x3E, MajorVersion: 3, ByteOrder: 0xFFFE,
		SectorShift: 9, MiniSectorShift: 6, MiniStreamCutoff: miniStreamCutoff, ExtraTableListStart: endOfChain,
		MiniTableStart:       sectors.allocate(miniTable),
		MiniTableSectorCount: uint32(len(miniTable) / sectorSize),
		DirectoryStart:       sectors.allocate(encode(tree.entries)),
		TableSectors:         [109]uint32(slices.Repeat([]uint32{unused}, 109)),
	}
	// The table comes last, and has an entry for each of its own sectors too.
	for ; int(fileHeader.TableSectorCount)*sectorSize < 4*len(sectors.table); fileHeader.TableSectorCount++ {
		fileHeader.TableSectors[fileHeader.TableSectorCount] = uint32(len(sectors.table))
		sectors.table = append(sectors.table, tableSector)
	}
	return slices.Concat(encode(fileHeader), sectors.data, encodeTable(sectors.table))
}

func encodeTable(table []uint32) []byte {
	data := encode(table)
	return append(data, bytes.Repeat([]byte{0xFF}, (sectorSize-len(data)%sectorSize)%sectorSize)...)
}

func encode(value any) []byte {
	data, err := binary.Append(nil, binary.LittleEndian, value)
	if err != nil {
		panic(err)
	}
	return data
}
