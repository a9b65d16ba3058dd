package nx

import (
	"cutaway/server/internal/importer/nx/objectmodel"
	"cutaway/server/internal/scene"
)

const (
	colorTableClass      = "UGS::COLOR_table"
	colorTableAttachment = 0x130AC6
	nameAttachment       = 0x70166
)

// palette is the colour table of a part file.
type palette []scene.Color

func readPalette(model *objectmodel.Section) palette {
	var colors palette
	for _, record := range model.ListRecords(colorTableClass) {
		fields := record.ReadAttachment(colorTableAttachment)
		for range fields.ReadListLength() {
			fields.ReadShort() // Class of the entry.
			colors = append(colors, scene.NewColor(fields.ReadReal(), fields.ReadReal(), fields.ReadReal(), 1))
			fields.ReadString() // Colour name.
			fields.ReadNumber()
		}
		if fields.Err() != nil {
			return nil
		}
	}
	return colors
}

// getColor returns nil for an index outside the table, which is how a face inherits the colour of its body.
func (p palette) getColor(index int) *scene.Color {
	if index < 1 || index >= len(p) {
		return nil
	}
	return &p[index]
}

// readEntityName returns the name that the user gave an entity, or "".
func readEntityName(record *objectmodel.Record) string {
	fields := record.ReadAttachment(nameAttachment)
	fields.ReadShort() // Class of the value.
	return fields.ReadString()
}
