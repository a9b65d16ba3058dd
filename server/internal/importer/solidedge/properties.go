package solidedge

import (
	"bytes"
	"encoding/binary"

	"golang.org/x/text/encoding/unicode"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/propertyset"
	"cutaway/server/internal/scene"
)

// propertyKey locates a value. The name of a property stream is an encoding of its format ID.
type propertyKey struct {
	stream string
	id     uint32
}

var (
	materialKey       = propertyKey{"K4teagxwOttdbfkuIaamtae3Ie", 3}
	materialStyleKey  = propertyKey{"K4teagxwOttdbfkuIaamtae3Ie", 20}
	documentNumberKey = propertyKey{"Rfunnyd1AvtdbfkuIaamtae3Ie", 2}
	titleKey          = propertyKey{"SummaryInformation", 2}

	// unitsByCode maps the length units that are not shown as millimetres.
	unitsByCode = map[uint32]scene.Unit{59: scene.Metre, 64: scene.Inch, 65: scene.Foot, 360: scene.Foot, 361: scene.Inch}
)

func (d document) readProperties() []scene.Property {
	properties := assembly.AppendProperty(nil, assembly.PartNumberProperty, d.readProperty(documentNumberKey))
	properties = assembly.AppendProperty(properties, assembly.DescriptionProperty, d.readProperty(titleKey))
	return assembly.AppendProperty(properties, assembly.MaterialProperty, d.readProperty(materialKey))
}

func (d document) readProperty(key propertyKey) string {
	data, _ := d.readStream(key.stream) // A model does not need its properties.
	for _, property := range propertyset.Parse(data) {
		if property.ID == key.id {
			return property.Value
		}
	}
	return ""
}

// readDisplayUnit finds a setting by its name, which follows the size of the name field. It returns 0 if there is none.
func (d document) readDisplayUnit() scene.Unit {
	cluster, _ := d.readStream(mainClusterStream) // openDocument has reported any error.
	name, _ := unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM).NewEncoder().Bytes([]byte("DefaultDistancePrimary\x00"))
	offset := bytes.Index(cluster, name)
	if offset < 4 {
		return 0
	}
	reader := binread.NewLittleEndian(cluster[offset:])
	reader.Skip(int(binary.LittleEndian.Uint32(cluster[offset-4:])) + 12) // The name, the ID, a flag and the value type.
	return unitsByCode[reader.ReadUint32()]
}
