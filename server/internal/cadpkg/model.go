package cadpkg

import (
	"fmt"
	"io"
	"math"
	"strconv"

	"cutaway/server/internal/cadpkg/glb"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene/optimize"
)

// significantDigitCount is the resolution of component centres and sizes, relative to the size of the model.
const significantDigitCount = 7

// WriteModel writes the package of a 3D model and returns its manifest. Each element of reducedLevels replaces
// model.Instances at a lower level of detail, from the finest to the coarsest.
func WriteModel(writer io.Writer, model *optimize.Model, options Options, reducedLevels ...[]optimize.Instance) (*Manifest, error) {
	manifest := describeModel(model, options)
	componentTable := glb.EncodeComponentTable(model)
	var entries []Entry
	for levelIndex, instances := range append([][]optimize.Instance{model.Instances}, reducedLevels...) {
		file, err := glb.NewFile(instances, model.Unit, componentTable)
		if err != nil {
			return nil, err
		}
		path := fmt.Sprintf("levels/%d.glb", levelIndex)
		if levelIndex == 0 {
			path = GeometryEntry
			manifest.Precision = file.Precision
		}
		manifest.Levels = append(manifest.Levels, Level{Path: path, TriangleCount: file.TriangleCount, ByteLength: file.ByteLength})
		entries = append(entries, Entry{Name: path, Write: file.Write})
	}
	entries = append(entries, newPropertyEntries(model)...)
	if err := writeArchive(writer, manifest, options.ThumbnailPNG, entries); err != nil {
		return nil, err
	}
	return manifest, nil
}

func describeModel(model *optimize.Model, options Options) *Manifest {
	manifest := newManifest(Dimension3D, model.Unit, options)
	manifest.UnitAssumed = model.UnitAssumed
	manifest.OriginOffset = model.OriginOffset.Array()
	manifest.TriangleCount = model.TriangleCount
	manifest.Warnings = append(manifest.Warnings, model.Warnings...)
	for _, storey := range model.Storeys {
		manifest.Storeys = append(manifest.Storeys, Storey(storey))
	}

	// Short decimals halve the manifest, which the app parses before its first frame.
	factor := math.Pow10(significantDigitCount - int(math.Floor(math.Log10(model.Bounds.Size().Length()))))
	minimum, maximum := roundVector(model.Bounds.Min, factor), roundVector(model.Bounds.Max, factor)
	manifest.BBox = [6]float64(append(minimum[:], maximum[:]...))
	manifest.Components = make([]Component, len(model.Components))
	for index, component := range model.Components {
		manifest.Components[index] = Component{
			ID:           strconv.Itoa(index),
			Name:         component.Name,
			Center:       roundVector(component.Bounds.Center(), factor),
			BoundingSize: roundVector(component.Bounds.Size(), factor),
		}
		if component.ParentIndex != optimize.NoParent {
			manifest.Components[index].ParentID = &manifest.Components[component.ParentIndex].ID
		}
	}
	return manifest
}

// roundVector rounds each coordinate to a multiple of 1/factor.
func roundVector(vector geom.Vec3, factor float64) [3]float64 {
	coordinates := vector.Array()
	for axis, coordinate := range coordinates {
		// Adding zero turns negative zero into zero.
		coordinates[axis] = math.Round(coordinate*factor)/factor + 0
	}
	return coordinates
}
