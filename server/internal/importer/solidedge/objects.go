package solidedge

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"cutaway/server/internal/binread"
)

const (
	mainClusterStream = "PSMcluster0"
	serialBitCount    = 13
	formShift         = 6
	directClassFlag   = 0x2000
	noClass           = 0xFFFF
)

// object is an entry of the document's object store.
type object struct {
	id uint32
	// data starts with the 8-byte frame.
	data []byte
}

// objectTable is keyed by class name, without the prefix "CLSID_" that some releases add.
type objectTable map[string][]object

type spaceMapItem struct {
	offset      int
	id          uint32
	form, flags int
}

func (o object) openAt(offset int) *binread.Reader {
	reader := binread.NewLittleEndian(o.data)
	reader.Skip(offset)
	return reader
}

func (d document) readObjects() (objectTable, error) {
	cluster, clusterErr := d.readStream(mainClusterStream)
	classNames, classesByForm, typeErr := d.readTypeTable()
	items, mapErr := d.readSpaceMaps()
	if err := cmp.Or(clusterErr, typeErr, mapErr); err != nil {
		return nil, fmt.Errorf("read object store: %w", err)
	}
	slices.SortFunc(items, func(left, right spaceMapItem) int { return left.offset - right.offset })
	items = append(items, spaceMapItem{offset: len(cluster)})
	objects := objectTable{}
	for index, item := range items[:len(items)-1] {
		end := items[index+1].offset
		if item.offset > end || end > len(cluster) {
			return nil, fmt.Errorf("object %d at offset %d exceeds cluster size %d", item.id, item.offset, len(cluster))
		}
		class := item.form
		if item.flags&directClassFlag == 0 && item.form < len(classesByForm) && classesByForm[item.form] != noClass {
			class = classesByForm[item.form]
		}
		if class < len(classNames) {
			objects[classNames[class]] = append(objects[classNames[class]], object{id: item.id, data: cluster[item.offset:end]})
		}
	}
	return objects, nil
}

func (d document) readTypeTable() (classNames []string, classesByForm []int, err error) {
	reader := d.openStream("PSMtypetable")
	readSectionHeader := func() int {
		reader.Skip(10)
		count := int(reader.ReadUint16())
		reader.Skip(8)
		return count
	}
	classNames = binread.ReadSlice(reader, readSectionHeader(), 32, func(*binread.Reader) string {
		reader.Skip(28) // The class ID, the index and metadata.
		name := strings.TrimRight(string(reader.ReadBytes(int(reader.ReadUint16()))), "\x00")
		reader.Skip(int(reader.ReadUint16()))
		return strings.TrimPrefix(name, "CLSID_")
	})
	classesByForm = binread.ReadSlice(reader, readSectionHeader(), 26, func(*binread.Reader) int {
		reader.Skip(18)
		class := int(reader.ReadUint16())
		reader.Skip(6)
		return class
	})
	return classNames, classesByForm, reader.Err()
}

// listMainClusters returns the clusters whose objects are in mainClusterStream.
func (d document) listMainClusters() []uint32 {
	reader := d.openStream("PSMclustertable")
	reader.Skip(4)
	entryCount := reader.ReadCount(11)
	reader.Skip(4)
	for range entryCount {
		nameSize := int(reader.ReadUint32())
		reader.Skip(3) // A flag and the index.
		clusters := binread.ReadSlice(reader, int(reader.ReadUint32()), 4, (*binread.Reader).ReadUint32)
		if reader.ReadUTF16(nameSize/2) == mainClusterStream+"\x00" {
			return slices.Compact(slices.Sorted(slices.Values(clusters)))
		}
	}
	return []uint32{0}
}

func (d document) readSpaceMaps() ([]spaceMapItem, error) {
	const itemHeaderSize = 16
	var items []spaceMapItem
	for _, cluster := range d.listMainClusters() {
		reader := d.openStream(fmt.Sprintf("PSMspacemap/0x%08x", uint64(cluster)<<serialBitCount))
		reader.Skip(4)
		itemCount := int(reader.ReadUint16())
		reader.Skip(4)
		reader.Skip(2 * int(reader.ReadUint16())) // Free serial numbers.
		for range reader.CheckCount(itemCount, itemHeaderSize) {
			size := int(reader.ReadUint16())
			item := spaceMapItem{offset: int(reader.ReadUint32()), id: reader.ReadUint32(), form: int(reader.ReadUint16() >> formShift)}
			reader.Skip(4)
			item.flags = int(reader.ReadUint16())
			reader.Skip(size - itemHeaderSize)
			items = append(items, item)
		}
		if err := reader.Err(); err != nil {
			return nil, err
		}
	}
	return items, nil
}
