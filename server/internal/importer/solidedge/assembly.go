package solidedge

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const (
	occurrenceListClass = "References Collection Object"
	occurrenceClass     = "JAsmReference"
	// A site is the link to one placed document.
	siteClass = "JSite"

	fileMonikerID = "\x03\x03\x00\x00\x00\x00\x00\x00\xC0\x00\x00\x00\x00\x00\x00\x46"

	listFormOffset = 15
	countedForm    = 1
	emptyForm      = 2
)

// siteOffsets are where successive releases, the latest first, store the site ID in an occurrence.
var siteOffsets = []int{113, 109, 101}

type occurrenceEntry struct {
	id uint32
	// name is empty unless the author changed it.
	name string
}

func (d document) readAssembly(ctx context.Context, loader *assembly.Loader, source importer.File) (*scene.Node, error) {
	entries, err := parseOccurrenceList(d.objects[occurrenceListClass][0])
	if err != nil {
		return nil, fmt.Errorf("read occurrence list: %w", err)
	}
	styles, err := d.readStyles()
	if err != nil {
		return nil, err
	}
	occurrencesByID := map[uint32]object{}
	for _, occurrence := range d.objects[occurrenceClass] {
		occurrencesByID[occurrence.id] = occurrence
	}
	pathsBySite, isActive := d.readSitePaths(), d.findActiveOccurrences()

	root, fileName := &scene.Node{}, importer.GetBaseName(source.Name)
	instanceCounts := map[string]int{}
	for _, entry := range entries {
		path, transform := parsePlacement(occurrencesByID[entry.id], pathsBySite)
		instanceCounts[path]++
		switch {
		case isActive != nil && !isActive[entry.id]:
		case path == "":
			loader.Warnings.Add(warning.GeometrySkipped, "Left out components of %s whose file or position could not be read.", fileName)
		default:
			node := loader.LoadOccurrence(ctx, source, path)
			node.Name = cmp.Or(entry.name, fmt.Sprintf("%s:%d", importer.ParseFileName(path).Stem, instanceCounts[path]))
			node.Transform = &transform
			loader.AddOccurrence(root, node, entry.id)
		}
	}
	if override, err := d.readDisplayStates(styles); err == nil {
		loader.ApplyOverride(root, override)
	} else {
		loader.Warnings.Add(warning.EntityUnsupported, "The display settings of %s could not be read, so hidden components are shown.", fileName)
	}
	return root, nil
}

func parseOccurrenceList(list object) ([]occurrenceEntry, error) {
	reader := list.openAt(listFormOffset)
	form := reader.ReadUint8()
	if form == emptyForm {
		return nil, nil
	}
	entries := make([]occurrenceEntry, reader.ReadCount(4))
	if form == countedForm {
		for index := range entries {
			entries[index] = occurrenceEntry{name: decodeANSI(reader.ReadBytes(reader.ReadCount(1))), id: reader.ReadUint32()}
		}
		return entries, reader.Err()
	}
	unnamedBits := reader.ReadBytes((len(entries) + 7) / 8)
	for index := range entries {
		entries[index].id = reader.ReadUint32()
		if unnamedBits[index/8]>>(index%8)&1 == 0 {
			entries[index].name = decodeANSI(reader.ReadBytes(readPackedSize(reader)))
		}
	}
	return entries, reader.Err()
}

// readPackedSize reads an integer whose two low bits give the number of further bytes.
func readPackedSize(reader *binread.Reader) int {
	packed := int(reader.ReadUint8())
	for index := range packed & 3 {
		packed |= int(reader.ReadUint8()) << (8 * (index + 1))
	}
	return packed >> 2
}

func decodeANSI(text []byte) string { return textscan.DecodeName(bytes.TrimRight(text, "\x00")) }

// parsePlacement returns an empty path if the occurrence has none of the known layouts.
func parsePlacement(occurrence object, pathsBySite map[uint32]string) (string, geom.Matrix) {
	for _, offset := range siteOffsets {
		reader := occurrence.openAt(offset)
		path := pathsBySite[reader.ReadUint32()]
		reader.Skip(8)
		transform := geom.Matrix{
			XAxis: reader.ReadVec3Float64(), YAxis: reader.ReadVec3Float64(), ZAxis: reader.ReadVec3Float64(), Origin: reader.ReadVec3Float64(),
		}
		if scale := reader.ReadFloat64(); path != "" && float32(scale) == 1 {
			return path, transform
		}
	}
	return "", geom.Matrix{}
}

// readSitePaths returns the path that each readable link names, by site ID.
func (d document) readSitePaths() map[uint32]string {
	paths := map[uint32]string{}
	for _, site := range d.objects[siteClass] {
		data, _ := d.readStream(fmt.Sprintf("JSite%d/Ole", site.id)) // The occurrences of an unreadable site get a warning.
		// The stream has an absolute moniker and then a relative one. Either may hold only an 8.3 name.
		for _, moniker := range bytes.Split(data, []byte(fileMonikerID))[1:] {
			if path := parseFileMoniker(moniker); path != "" && (paths[site.id] == "" || !strings.Contains(importer.GetBaseName(path), "~")) {
				paths[site.id] = path
			}
		}
	}
	return paths
}

func parseFileMoniker(data []byte) string {
	reader := binread.NewLittleEndian(data)
	reader.Skip(2) // The number of parent directories.
	ansiPath := decodeANSI(reader.ReadBytes(reader.ReadCount(1)))
	reader.Skip(24) // The server length, the version and reserved bytes.
	if reader.ReadUint32() == 0 {
		return ansiPath
	}
	size := int(reader.ReadUint32())
	reader.Skip(2)
	return cmp.Or(strings.TrimRight(reader.ReadUTF16(size/2), "\x00"), ansiPath)
}
