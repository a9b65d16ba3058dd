package optimize

import (
	"cmp"
	"math"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	// minMetreModelSize is the size from which a metric model is shown in metres.
	minMetreModelSize = 10 * scene.Metre
	// maxOriginDistance is the distance from the origin, in model diagonals, beyond which float32 loses visible detail.
	maxOriginDistance = 8
)

// buildUpAxisRotation returns the rotation that takes upAxis to +Z.
func buildUpAxisRotation(upAxis scene.UpAxis) geom.Matrix {
	switch upAxis {
	case scene.YUp:
		return geom.Matrix{XAxis: geom.Vec3{X: 1}, YAxis: geom.Vec3{Z: 1}, ZAxis: geom.Vec3{Y: -1}}
	case scene.XUp:
		return geom.Matrix{XAxis: geom.Vec3{Z: 1}, YAxis: geom.Vec3{X: -1}, ZAxis: geom.Vec3{Y: -1}}
	default:
		return geom.Identity()
	}
}

// calculateBounds sets the bounds of every component and of the model.
func calculateBounds(model *Model) {
	model.Bounds = geom.NewEmptyBox()
	for index := range model.Components {
		model.Components[index].Bounds = geom.NewEmptyBox()
	}
	for _, instance := range model.Instances {
		bounds := model.Components[instance.ComponentIndex].Bounds
		for _, position := range instance.Geometry.Positions {
			bounds = bounds.Extend(instance.Transform.TransformPoint(position.Float64()))
		}
		model.Components[instance.ComponentIndex].Bounds = bounds
	}
	// In pre-order every descendant follows its ancestors, so one backward pass completes each parent.
	for _, component := range slices.Backward(model.Components) {
		parentBounds := &model.Bounds
		if component.ParentIndex != NoParent {
			parentBounds = &model.Components[component.ParentIndex].Bounds
		}
		*parentBounds = parentBounds.Union(component.Bounds)
	}
}

// convertUnit scales model from the unit of source to its display unit, and adds the storeys.
func convertUnit(model *Model, source *scene.Scene) {
	model.Unit = scene.Millimetre
	model.UnitAssumed = !isValidUnit(source.Unit)
	factor := 1.0
	if !model.UnitAssumed {
		model.Unit = chooseDisplayUnit(source, model.Bounds.Size())
		factor = float64(source.Unit / model.Unit)
	}
	for _, storey := range source.Storeys {
		if math.Abs(storey.Elevation) < maxCoordinate {
			name := cmp.Or(cleanName(storey.Name), "Unnamed storey")
			model.Storeys = append(model.Storeys, scene.Storey{Name: name, Elevation: storey.Elevation})
		}
	}
	slices.SortStableFunc(model.Storeys, func(left, right scene.Storey) int {
		return cmp.Compare(left.Elevation, right.Elevation)
	})
	transformModel(model, geom.NewUniformScale(factor))
}

func isValidUnit(unit scene.Unit) bool { return unit > 1/maxCoordinate && unit < maxCoordinate }

// chooseDisplayUnit returns inches for an imperial file, metres for a building or site, and otherwise millimetres.
func chooseDisplayUnit(source *scene.Scene, size geom.Vec3) scene.Unit {
	authoringUnit := cmp.Or(source.DisplayUnit, source.Unit)
	for _, imperialUnit := range []scene.Unit{scene.Inch, scene.Foot} {
		if math.Abs(float64(authoringUnit/imperialUnit)-1) < 1e-4 {
			return scene.Inch
		}
	}
	if len(source.Storeys) > 0 || scene.Unit(max(size.X, size.Y, size.Z))*source.Unit >= minMetreModelSize {
		return scene.Metre
	}
	return scene.Millimetre
}

// moveNearOrigin moves a model that is far from the origin next to it, by a round offset.
func moveNearOrigin(model *Model) {
	center, diagonal := model.Bounds.Center(), model.Bounds.Size().Length()
	if diagonal == 0 || center.Length() <= maxOriginDistance*diagonal {
		return
	}
	step := math.Pow(10, math.Floor(math.Log10(diagonal)))
	model.OriginOffset = geom.NewVec3(math.Trunc(center.X/step), math.Trunc(center.Y/step), math.Trunc(center.Z/step)).Scale(step)
	transformModel(model, geom.NewTranslation(model.OriginOffset.Scale(-1)))
}

// transformModel applies a translation or a positive scale to every world coordinate of model.
func transformModel(model *Model, transform geom.Matrix) {
	transformBox := func(box geom.Box) geom.Box {
		return geom.Box{Min: transform.TransformPoint(box.Min), Max: transform.TransformPoint(box.Max)}
	}
	model.Bounds = transformBox(model.Bounds)
	for index := range model.Components {
		model.Components[index].Bounds = transformBox(model.Components[index].Bounds)
	}
	for index := range model.Instances {
		model.Instances[index].Transform = transform.Multiply(model.Instances[index].Transform)
	}
	for index, storey := range model.Storeys {
		model.Storeys[index].Elevation = transform.TransformPoint(geom.Vec3{Z: storey.Elevation}).Z
	}
}
