package solidedge

import (
	"bytes"
	"cmp"
	"fmt"
	"slices"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const (
	// entryMarker opens each entry of PartsLiteData. Entries have no length.
	entryMarker         = "QQQQ"
	currentEntryVersion = 8
	olderEntryVersion   = 4

	firstDesignBodyKind  = 1
	constructionBodyKind = 2
	laterDesignBodyKind  = 15

	displayedFlag = 0x800
	// activeFlag is clear if all features of the body are suppressed.
	activeFlag = 0x100000
)

type body struct {
	id, kind    uint32
	name        string
	isDisplayed bool
}

// listBodies returns the bodies to show. Sketch regions, flat patterns and simplified models have display caches too.
func (d document) listBodies() []body {
	data, _ := d.readStream("PartsLiteData") // Without it, the first cache is the part.
	var bodies []body
	for entry := range bytes.SplitSeq(data, []byte(entryMarker)) {
		if current, ok := parseBodyEntry(bytes.TrimLeft(entry, entryMarker[:1])); ok {
			bodies = append(bodies, current)
		}
	}
	if displayed := slices.DeleteFunc(slices.Clone(bodies), func(current body) bool { return !current.isDisplayed }); len(displayed) > 0 {
		return displayed
	}
	// A document that was saved while it showed its flat pattern or simplified model hides its design body.
	if index := slices.IndexFunc(bodies, func(current body) bool { return current.kind == firstDesignBodyKind }); index >= 0 {
		return bodies[index : index+1]
	}
	return []body{{kind: firstDesignBodyKind}}
}

func parseBodyEntry(data []byte) (body, bool) {
	reader := binread.NewLittleEndian(data)
	version, flags := reader.ReadUint32(), reader.ReadUint32()
	if version == currentEntryVersion && flags&activeFlag != 0 {
		reader.Skip(4)
	} else if version != olderEntryVersion {
		return body{}, false
	}
	current := body{kind: reader.ReadUint32(), id: reader.ReadUint32(), isDisplayed: flags&displayedFlag != 0}
	if version == currentEntryVersion {
		reader.Skip(4)                          // The ordinal.
		reader.Skip(2*reader.ReadCount(2) + 76) // The name of the creating feature, and undocumented fields.
		current.name = readString(reader)
	}
	return current, slices.Contains([]uint32{firstDesignBodyKind, constructionBodyKind, laterDesignBodyKind}, current.kind)
}

func (d document) readPart(source importer.File, warnings *warning.List) (*scene.Node, error) {
	styles, err := d.readStyles()
	if err != nil {
		return nil, err
	}
	defaults := d.openStream("Display/Styles/DefaultStyles")
	defaults.Skip(4)
	designColor := cmp.Or(styles.colorsByName[d.readProperty(materialStyleKey)], styles.findColor(defaults.ReadUint32()))
	constructionColor := styles.findColor(defaults.ReadUint32())
	styleKeys := d.readBodyStyleKeys()

	var meshes []*scene.Mesh
	isRead := map[string]bool{}
	missingBodyCount := 0
	for _, current := range d.listBodies() {
		cache := fmt.Sprintf("%s%d", cachePrefix, current.id)
		if current.kind == firstDesignBodyKind && !d.hasStream(cache) {
			cache = cachePrefix + "0"
		}
		defaultColor := designColor
		if current.kind == constructionBodyKind {
			defaultColor = constructionColor
		} else if !d.hasStream(cache) {
			missingBodyCount++
		}
		if !d.hasStream(cache) || isRead[cache] {
			continue // Curves are construction bodies without a cache.
		}
		isRead[cache] = true
		faces, err := d.readCache(cache, styles)
		if err != nil {
			return nil, fmt.Errorf("read %q: %w", cache, err)
		}
		for index := range faces {
			faces[index].Color = cmp.Or(faces[index].Color, styles.findColor(styleKeys[current.id]), defaultColor)
		}
		meshes = append(meshes, &scene.Mesh{Name: current.name, Primitives: faces})
	}
	if missingBodyCount > 0 && len(meshes) > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s of %s saved without display geometry.",
			warning.FormatCount(missingBodyCount, "body", "bodies"), importer.GetBaseName(source.Name))
	}
	return assembly.BuildPartNode(meshes)
}

// The optional fields of a body record.
const (
	absorbedBodiesMarker = 0x02
	functionNameMarker   = 0x08
	namedForm            = 1
	paddedForm           = 1 << 31
	textCreatorKind      = 2
)

// readBodyStyleKeys returns the style of each body, by ID, up to the first body record that cannot be read.
func (d document) readBodyStyleKeys() map[uint32]uint32 {
	const featureCountOffset, minRecordSize = 33, 29
	keys := map[uint32]uint32{}
	for _, owner := range d.objects["JMPartOwner"] {
		reader := owner.openAt(featureCountOffset)
		skipIDs := func() { reader.Skip(4 * reader.ReadCount(4)) }
		featureCount := reader.ReadCount(16)
		reader.Skip(22 + (featureCount+7)/8 + 16*featureCount + 399) // Settings, a bitmap, the features, more settings.
		for range reader.ReadCount(minRecordSize) {
			reader.Skip(3) // Flags and the kind.
			marker, form := reader.ReadUint8(), reader.ReadUint32()
			if form&paddedForm != 0 {
				reader.Skip(8)
			}
			id, key := reader.ReadUint32(), reader.ReadUint32()
			keys[id] = key
			if creatorKind, creator := reader.ReadUint8(), int(reader.ReadUint32()); creatorKind == textCreatorKind {
				reader.Skip(creator)
			}
			if marker&absorbedBodiesMarker != 0 {
				skipIDs()
			}
			skipIDs() // The features.
			if marker&functionNameMarker != 0 {
				reader.Skip(reader.ReadCount(1))
			}
			if form&namedForm != 0 {
				readString(reader)
			}
			reader.Skip(4) // The ordinal.
			if marker&absorbedBodiesMarker != 0 {
				for range reader.ReadCount(8) {
					reader.Skip(4)
					skipIDs()
				}
			}
		}
	}
	return keys
}
