package assembly

import (
	"cmp"
	"fmt"
	"slices"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// The names of the general properties.
const (
	PartNumberProperty  = "Part number"
	MaterialProperty    = "Material"
	DescriptionProperty = "Description"
)

// BuildPartNode returns the unnamed node of a part: its only body, or a named child for each of several.
func BuildPartNode(bodies []*scene.Mesh) (*scene.Node, error) {
	bodies = slices.DeleteFunc(slices.Clone(bodies), func(body *scene.Mesh) bool { return body.TriangleCount() == 0 })
	switch len(bodies) {
	case 0:
		return nil, failure.New(failure.NoDisplayGeometry, "part has no visible body with a display mesh")
	case 1:
		return &scene.Node{Mesh: bodies[0]}, nil
	}
	node := &scene.Node{}
	for index, body := range bodies {
		node.Children = append(node.Children, &scene.Node{Name: cmp.Or(body.Name, fmt.Sprintf("Body %d", index+1)), Mesh: body})
	}
	return node, nil
}

// AppendProperty adds a general property, unless value is empty.
func AppendProperty(properties []scene.Property, name, value string) []scene.Property {
	if value == "" {
		return properties
	}
	return append(slices.Clip(properties), scene.Property{Name: name, Value: value})
}

// WarnOfSkippedFaces adds a warning if faceCount faces of file have no readable mesh.
func WarnOfSkippedFaces(warnings *warning.List, file importer.File, faceCount int) {
	if faceCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s of %s with no readable display geometry.",
			warning.FormatCount(faceCount, "face", "faces"), importer.GetBaseName(file.Name))
	}
}

// NewPlacement reads the X, Y and Z axes and the origin, in that order.
func NewPlacement(values [12]float64) geom.Matrix {
	getVector := func(index int) geom.Vec3 { return geom.NewVec3(values[3*index], values[3*index+1], values[3*index+2]) }
	return geom.Matrix{XAxis: getVector(0), YAxis: getVector(1), ZAxis: getVector(2), Origin: getVector(3)}
}
