package convert

import (
	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/importer/gltf"
	"cutaway/server/internal/importer/step"
	"cutaway/server/internal/importer/stl"
	"cutaway/server/internal/toolchain"
)

// The headings under which the app lists the formats.
const (
	categoryExchange = "CAD exchange"
	categoryMesh     = "Meshes and scenes"
	categoryBundle   = "Assemblies"
)

// formats is the registry. Where formats share an extension, the first is the default.
var formats = []format{
	{
		name: "STEP", category: categoryExchange, extensions: []string{"step", "stp", "stpz", "p21"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.OCCTDraw},
		probe:         step.Probe, listReferences: step.ListReferences, importScene: step.Import,
	},
	{
		name: "glTF", category: categoryMesh, extensions: []string{"glb", "gltf"}, dimension: cadpkg.Dimension3D,
		probe: gltf.Probe, listReferences: gltf.ListReferences, importScene: gltf.Import,
	},
	{name: "STL", category: categoryMesh, extensions: []string{"stl"}, dimension: cadpkg.Dimension3D, probe: stl.Probe, importScene: stl.Import},
}
