package cadpkg

import (
	"encoding/binary"
	"encoding/json"
	"io"
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

// ComponentProperties is an element of properties.json. Volume and Area are in powers of the manifest's unit.
type ComponentProperties struct {
	Volume     float32    `json:"volume,omitempty"`
	Area       float32    `json:"area,omitempty"`
	Properties []Property `json:"properties,omitempty"`
}

// Property is a fact from the source file, formatted for display.
type Property struct {
	Group string `json:"group,omitempty"`
	Name  string `json:"name"`
	Value string `json:"value"`
}

// newPropertyEntries returns the properties entry, followed by the index of the byte offsets that writing it records.
func newPropertyEntries(model *optimize.Model) []Entry {
	byteOffsets := []uint32{1}
	writeProperties := func(writer io.Writer) error {
		measurements := measureComponents(model)
		separator := "["
		for index, component := range model.Components {
			element := ComponentProperties{Volume: float32(measurements[index].volume), Area: float32(measurements[index].area)}
			for _, property := range component.Properties {
				element.Properties = append(element.Properties, Property(property))
			}
			encoded, err := json.Marshal(element)
			if err != nil {
				return err
			}
			if _, err := writer.Write(append([]byte(separator), encoded...)); err != nil {
				return err
			}
			byteOffsets = append(byteOffsets, byteOffsets[index]+uint32(len(encoded))+1)
			separator = ","
		}
		_, err := io.WriteString(writer, "]")
		return err
	}
	writeIndex := func(writer io.Writer) error { return binary.Write(writer, binary.LittleEndian, byteOffsets) }
	return []Entry{{Name: PropertiesEntry, Write: writeProperties}, {Name: PropertyIndexEntry, Write: writeIndex}}
}

type measurement struct{ volume, area float64 }

// measureComponents returns the volume and area of each closed leaf, and zeros for the other components.
func measureComponents(model *optimize.Model) []measurement {
	// Volume and area depend on a transform only through the lengths of its axes and of their sums.
	type shape struct {
		geometry *optimize.Geometry
		lengths  [6]float32
	}
	shapeMeasurements := map[shape]measurement{}
	measurements := make([]measurement, len(model.Components))
	for _, instance := range model.Instances {
		if !model.Components[instance.ComponentIndex].Closed {
			continue
		}
		key := shape{geometry: instance.Geometry}
		x, y, z := instance.Transform.XAxis, instance.Transform.YAxis, instance.Transform.ZAxis
		for index, vector := range [6]geom.Vec3{x, y, z, x.Add(y), y.Add(z), z.Add(x)} {
			key.lengths[index] = float32(vector.Length())
		}
		result, isMeasured := shapeMeasurements[key]
		if !isMeasured {
			result = measureGeometry(instance.Geometry, instance.Transform)
			shapeMeasurements[key] = result
		}
		total := &measurements[instance.ComponentIndex]
		total.volume = min(total.volume+result.volume, math.MaxFloat32)
		total.area = min(total.area+result.area, math.MaxFloat32)
	}
	return measurements
}

func measureGeometry(geometry *optimize.Geometry, transform geom.Matrix) measurement {
	var volume, area float64
	for offset := 0; offset < len(geometry.Indices); offset += 3 {
		a := transform.TransformVector(geometry.Positions[geometry.Indices[offset]].Float64())
		b := transform.TransformVector(geometry.Positions[geometry.Indices[offset+1]].Float64())
		c := transform.TransformVector(geometry.Positions[geometry.Indices[offset+2]].Float64())
		normal := b.Sub(a).Cross(c.Sub(a))
		volume += a.Dot(normal) / 6
		area += normal.Length() / 2
	}
	return measurement{volume: math.Abs(volume), area: area}
}
