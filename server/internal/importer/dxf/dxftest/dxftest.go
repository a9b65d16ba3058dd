// Package dxftest writes the DXF files of tests, samples and benchmarks. Wherever it takes tags, they alternate group
// codes and values.
package dxftest

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

// The handles of the objects that every file has.
const (
	rootHandle             = "D000"
	layoutDictionaryHandle = "D001"
	modelLayoutHandle      = "D002"
	modelBlockHandle       = "D003"
)

// FormatTags returns tags as DXF text.
func FormatTags(tags ...any) string {
	var text strings.Builder
	for pair := range slices.Chunk(tags, 2) {
		fmt.Fprintf(&text, "%3d\n%v\n", pair[0], pair[1])
	}
	return text.String()
}

// File collects the sections of a drawing.
type File struct {
	// Version defaults to AutoCAD 2018.
	Version                                          string
	header, lineTypes, layers, blockRecords, objects strings.Builder
	blocks, entities, layoutEntries                  strings.Builder
	layoutCount                                      int
}

// SetVariable adds a header variable.
func (f *File) SetVariable(name string, code int, value any) {
	f.header.WriteString(FormatTags(9, name, code, value))
}

// AddLayer adds a layer. A negative colorIndex turns it off.
func (f *File) AddLayer(name string, colorIndex int, tags ...any) {
	f.layers.WriteString(formatTableEntry("LAYER", "", "AcDbLayerTableRecord", name) + FormatTags(62, colorIndex) + FormatTags(tags...))
}

// AddLineType adds a line type with the given dash and gap lengths.
func (f *File) AddLineType(name string, lengths ...float64) {
	f.lineTypes.WriteString(formatTableEntry("LTYPE", "", "AcDbLinetypeTableRecord", name) + FormatTags(72, 65, 73, len(lengths)))
	for _, length := range lengths {
		f.lineTypes.WriteString(FormatTags(49, length, 74, 0))
	}
}

func formatTableEntry(kind, handleTag, subclass, name string) string {
	return FormatTags(0, kind) + handleTag + FormatTags(100, "AcDbSymbolTableRecord", 100, subclass, 2, name)
}

// AddBlock defines a block.
func (f *File) AddBlock(name string, entities ...string) {
	f.addBlock(name, FormatTags(70, 0), entities)
}

// AddExternalBlock defines a block that is the drawing at path.
func (f *File) AddExternalBlock(name, path string) { f.addBlock(name, FormatTags(70, 4, 1, path), nil) }

func (f *File) addBlock(name, tags string, entities []string) {
	f.blocks.WriteString(NewPen("0").Entity("BLOCK", "AcDbBlockBegin", 2, name, 10, 0, 20, 0) + tags)
	f.blocks.WriteString(strings.Join(entities, "") + NewPen("0").Entity("ENDBLK", "AcDbBlockEnd"))
}

// AddLayout adds an A3 layout in millimetres, with the viewport that shows the paper itself.
func (f *File) AddLayout(name string, entities ...string) {
	blockName, blockHandle, layoutHandle := "*Paper_Space", fmt.Sprintf("F%03X", f.layoutCount), fmt.Sprintf("E%03X", f.layoutCount)
	if f.layoutCount++; f.layoutCount > 1 {
		blockName += fmt.Sprint(f.layoutCount)
	}
	f.blockRecords.WriteString(formatTableEntry("BLOCK_RECORD", FormatTags(5, blockHandle), "AcDbBlockTableRecord", blockName))
	f.blockRecords.WriteString(FormatTags(340, layoutHandle))
	paperViewport := NewPen("0").Entity("VIEWPORT", "AcDbViewport", 10, 210, 20, 148, 40, 420, 41, 297, 69, 1, 12, 210, 22, 148, 45, 297)
	f.AddBlock(blockName, append([]string{paperViewport}, entities...)...)
	f.layoutEntries.WriteString(FormatTags(3, name, 350, layoutHandle))
	f.AddObject(0, "LAYOUT", 5, layoutHandle, 330, layoutDictionaryHandle, 100, "AcDbPlotSettings", 44, 420, 45, 297, 142, 1, 143, 1, 72, 1,
		100, "AcDbLayout", 1, name, 71, f.layoutCount, 330, blockHandle)
}

// AddObject adds tags to the OBJECTS section.
func (f *File) AddObject(tags ...any) { f.objects.WriteString(FormatTags(tags...)) }

// Add puts entities in the model space.
func (f *File) Add(entities ...string) { f.entities.WriteString(strings.Join(entities, "")) }

// Bytes returns the file.
func (f *File) Bytes() []byte {
	formatTable := func(name, entries string) string {
		return FormatTags(0, "TABLE", 2, name, 100, "AcDbSymbolTable") + entries + FormatTags(0, "ENDTAB")
	}
	tables := formatTable("LTYPE", f.lineTypes.String()) + formatTable("LAYER", f.layers.String())
	dictionaries := FormatTags(0, "DICTIONARY", 5, rootHandle, 330, 0, 100, "AcDbDictionary", 3, "ACAD_LAYOUT", 350, layoutDictionaryHandle,
		0, "DICTIONARY", 5, layoutDictionaryHandle, 330, rootHandle, 100, "AcDbDictionary", 3, "Model", 350, modelLayoutHandle)
	modelLayout := FormatTags(0, "LAYOUT", 5, modelLayoutHandle, 330, layoutDictionaryHandle, 100, "AcDbPlotSettings",
		100, "AcDbLayout", 1, "Model", 330, modelBlockHandle)
	modelRecord := formatTableEntry("BLOCK_RECORD", FormatTags(5, modelBlockHandle), "AcDbBlockTableRecord", "*Model_Space") +
		FormatTags(340, modelLayoutHandle)
	var data []byte
	for _, section := range [][2]string{
		{"HEADER", FormatTags(9, "$ACADVER", 1, cmp.Or(f.Version, "AC1032"), 9, "$HANDSEED", 5, "10000") + f.header.String()},
		{"TABLES", tables + formatTable("BLOCK_RECORD", modelRecord+f.blockRecords.String())},
		{"BLOCKS", f.blocks.String()},
		{"ENTITIES", f.entities.String()},
		{"OBJECTS", dictionaries + f.layoutEntries.String() + modelLayout + f.objects.String()},
	} {
		data = fmt.Append(data, FormatTags(0, "SECTION", 2, section[0]), section[1], FormatTags(0, "ENDSEC"))
	}
	return append(data, FormatTags(0, "EOF")...)
}
