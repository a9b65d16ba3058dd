package dgn

import (
	"bytes"
	"cmp"
	"compress/zlib"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/binread"
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/cfb"
	"cutaway/server/internal/scene"
)

const (
	fileHeaderStream  = "Dgn~H"
	modelHeaderStream = "Dgn~Mh"
	pageHeaderSize    = 16
	// modelHeaderOffset is where the element that describes a model starts in its stream.
	modelHeaderOffset = 0x1000
	levelTableID      = 1
)

var (
	// extendedColorsSignature is the handler ID of the attribute that holds the extended colours.
	extendedColorsSignature = []byte{0x00, 0x00, 0x09, 0x57}
	colorPattern            = regexp.MustCompile(`Color="\((\d+), ?(\d+), ?(\d+)\)"`)
)

// v8Record is an undecoded element.
type v8Record struct {
	typeAndFlags     uint32
	fields, linkages []byte
}

// parseV8 reads a compound file in which each model, and the tables that they share, is a series of compressed pages.
func parseV8(data []byte) (*design, error) {
	const encryptedFlag = 2
	container, err := cfb.Open(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, err
	}
	header, err := container.ReadStream(fileHeaderStream)
	if err != nil {
		return nil, err
	}
	if len(header) > 0 && header[0]&encryptedFlag != 0 {
		return nil, failure.New(failure.FileEncrypted, "file header flags %#x mark the pages as encrypted", header[0])
	}
	file := newDesign()
	if err := file.readTables(container); err != nil {
		return nil, err
	}
	for _, path := range container.ListStreams("Dgn-Md/") {
		if storage, isModel := strings.CutSuffix(path, modelHeaderStream); isModel {
			if err := file.readModel(container, storage); err != nil {
				return nil, fmt.Errorf("model %s: %w", storage, err)
			}
		}
	}
	return file, nil
}

func inflate(data []byte) ([]byte, error) {
	reader, err := zlib.NewReader(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	return archive.ReadAll(reader)
}

// readCompressedStream returns nothing for a stream that ends with its header.
func readCompressedStream(container *cfb.File, path string, headerSize int) ([]byte, error) {
	data, err := container.ReadStream(path)
	if err != nil || len(data) <= headerSize {
		return nil, err
	}
	return inflate(data[headerSize:])
}

// readPages returns the records of all pages in a storage.
func readPages(container *cfb.File, storage string) ([]v8Record, error) {
	var records []v8Record
	for _, path := range container.ListStreams(storage + "/$") {
		data, err := readCompressedStream(container, path, pageHeaderSize)
		reader := binread.NewLittleEndian(data)
		for reader.Remaining() > 0 && reader.Err() == nil {
			records = append(records, readRecord(reader))
		}
		if err := cmp.Or(err, reader.Err()); err != nil {
			return nil, fmt.Errorf("page %s: %w", path, err)
		}
	}
	return records, nil
}

func readRecord(reader *binread.Reader) v8Record {
	const minSize = 0x20
	reader.Skip(4)
	start := reader.Offset()
	typeAndFlags, size, fieldsSize := reader.ReadUint32(), 2*int(reader.ReadUint32()), 2*int(reader.ReadUint32())
	if fieldsSize < minSize {
		reader.Failf("element size %d is below %d", fieldsSize, minSize)
	}
	reader.SeekTo(start)
	return v8Record{typeAndFlags, reader.ReadBytes(fieldsSize), reader.ReadBytes(size - fieldsSize)}
}

func (r v8Record) getType() int { return int(r.typeAndFlags & 0x7FFF) }

func (r v8Record) isDeleted() bool { return r.typeAndFlags&0x8000 != 0 }

// getLevelID also tells the kinds of table entry and of group data apart.
func (r v8Record) getLevelID() uint32 { return r.readAt(0x0C).ReadUint32() }

func (r v8Record) readAt(offset int) fieldReader {
	reader := fieldReader{Reader: binread.NewLittleEndian(r.fields), isV8: true}
	reader.SeekTo(offset)
	return reader
}

func (d *design) readTables(container *cfb.File) error {
	const paletteOffset = 37
	records, err := readPages(container, "Dgn^Nm")
	for _, path := range container.ListStreams("Dgn^NmA/$") {
		// Without the extended colours, each element still has its nearest palette colour.
		attributes, _ := readCompressedStream(container, path, pageHeaderSize)
		d.readExtendedColors(attributes)
	}
	for _, record := range slices.DeleteFunc(slices.Clone(records), v8Record.isDeleted) {
		if record.getType() == groupDataType && record.getLevelID() == paletteLevel && len(record.fields) >= paletteOffset+paletteSize {
			d.palette = record.fields[paletteOffset:][:paletteSize]
		}
		// The file's own level table precedes those of its references.
		id := record.readAt(0x20).ReadUint32()
		if record.getType() == tableEntryType && record.getLevelID() == levelTableID && d.levels[id] == nil {
			declared := d.getLevel(id)
			declared.Name, declared.symbology = cmp.Or(findName(record.linkages), declared.Name), readV8Symbology(record.readAt(0x40))
		}
	}
	for _, declared := range d.levels {
		declared.Color = d.getColor(declared.color)
	}
	d.extractCellDefinitions(decodeRecords(records))
	return err
}

// readExtendedColors finds the attribute that holds the colours, as compressed UTF-16 XML.
func (d *design) readExtendedColors(attributes []byte) {
	const attributeHeaderSize = 20
	_, attribute, _ := bytes.Cut(attributes, extendedColorsSignature)
	text, _ := inflate(attribute[min(len(attribute), attributeHeaderSize):])
	for _, match := range colorPattern.FindAllSubmatch(bytes.ReplaceAll(text, []byte{0}, nil), -1) {
		rgb := 0
		for _, digits := range match[1:] {
			channel, _ := strconv.Atoi(string(digits))
			rgb = rgb<<8 | channel&0xFF
		}
		d.extendedColors = append(d.extendedColors, drawing.NewColor(rgb))
	}
}

func (d *design) readModel(container *cfb.File, storage string) error {
	headerData, headerErr := readCompressedStream(container, storage+modelHeaderStream, 0)
	reader := binread.NewLittleEndian(headerData)
	reader.SeekTo(modelHeaderOffset)
	header := readRecord(reader)
	graphics, graphicsErr := readPages(container, storage+"Dgn^G")
	controls, controlsErr := readPages(container, storage+"Dgn^C")
	if err := cmp.Or(headerErr, reader.Err(), graphicsErr, controlsErr); err != nil {
		return err
	}
	for _, record := range controls {
		if record.getType() == referenceType && !record.isDeleted() {
			d.referenceCount++
		}
	}

	// A unit is stored as the numerator and the denominator of its count per metre.
	readMetresPerUnit := func(offset int) float64 {
		return header.readAt(offset+8).ReadFloat64() / header.readAt(offset).ReadFloat64()
	}
	masterMetres, resolutionMetres := readMetresPerUnit(0x50), readMetresPerUnit(0xE8)/header.readAt(0xE0).ReadFloat64()
	current := model{
		name:      cmp.Or(findName(header.linkages), "Model"),
		elements:  d.extractCellDefinitions(decodeRecords(graphics)),
		transform: newModelTransform(header.readAt(0xC8).ReadVec3Float64(), masterMetres/resolutionMetres),
	}
	if masterMetres > 1e-12 && masterMetres < 1e12 {
		current.unit = scene.Unit(masterMetres) * scene.Metre
	}
	d.models = append(d.models, current)
	return nil
}
