package convert

import (
	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/importer/amf"
	"cutaway/server/internal/importer/brep"
	"cutaway/server/internal/importer/catia"
	"cutaway/server/internal/importer/creo"
	"cutaway/server/internal/importer/dae"
	"cutaway/server/internal/importer/dgn"
	"cutaway/server/internal/importer/dxf"
	"cutaway/server/internal/importer/fbx"
	"cutaway/server/internal/importer/fcstd"
	"cutaway/server/internal/importer/gltf"
	"cutaway/server/internal/importer/ifc"
	"cutaway/server/internal/importer/iges"
	"cutaway/server/internal/importer/inventor"
	"cutaway/server/internal/importer/jt"
	"cutaway/server/internal/importer/lwo"
	"cutaway/server/internal/importer/navisworks"
	"cutaway/server/internal/importer/nx"
	"cutaway/server/internal/importer/obj"
	"cutaway/server/internal/importer/off"
	"cutaway/server/internal/importer/pdf"
	"cutaway/server/internal/importer/ply"
	"cutaway/server/internal/importer/revit"
	"cutaway/server/internal/importer/rhino"
	"cutaway/server/internal/importer/solidedge"
	"cutaway/server/internal/importer/solidworks"
	"cutaway/server/internal/importer/step"
	"cutaway/server/internal/importer/stl"
	"cutaway/server/internal/importer/stpx"
	"cutaway/server/internal/importer/threeds"
	"cutaway/server/internal/importer/threedxml"
	"cutaway/server/internal/importer/threemf"
	"cutaway/server/internal/importer/u3d"
	"cutaway/server/internal/importer/vrml"
	"cutaway/server/internal/importer/x3d"
	"cutaway/server/internal/toolchain"
)

// The headings under which the app lists the formats.
const (
	categoryNative   = "CAD systems"
	categoryExchange = "CAD exchange"
	categoryDrawing  = "Drawings and documents"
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
		name: "STEP XML", category: categoryExchange, extensions: []string{"stpx", "stpxz"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.OCCTDraw},
		probe:         stpx.Probe, listReferences: stpx.ListReferences, importScene: stpx.Import,
	},
	{
		name: "IGES", category: categoryExchange, extensions: []string{"iges", "igs"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.OCCTDraw}, probe: iges.Probe, importScene: iges.Import,
	},
	{
		name: "JT", category: categoryExchange, extensions: []string{"jt"}, dimension: cadpkg.Dimension3D,
		probe: jt.Probe, listReferences: jt.ListReferences, importScene: jt.Import,
	},
	{
		name: "Open CASCADE BREP", category: categoryExchange, extensions: []string{"brep", "brp"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.OCCTDraw}, probe: brep.Probe, importScene: brep.Import,
	},
	{
		name: "IFC", category: categoryExchange, extensions: []string{"ifc", "ifczip"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.Node, toolchain.Adapters}, probe: ifc.Probe, importScene: ifc.Import,
	},
	{
		name: "Revit", category: categoryNative, extensions: []string{"rvt", "rfa"}, dimension: cadpkg.Dimension3D,
		probe: revit.Probe, listReferences: revit.ListReferences, importScene: revit.Import,
	},
	{
		name: "Navisworks", category: categoryNative, extensions: []string{"nwd", "nwc"}, dimension: cadpkg.Dimension3D,
		probe: navisworks.Probe, importScene: navisworks.Import,
	},
	{
		name: "Rhino", category: categoryExchange, extensions: []string{"3dm"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.Node, toolchain.Adapters, toolchain.OCCTDraw}, probe: rhino.Probe, importScene: rhino.Import,
	},
	{
		name: "FreeCAD", category: categoryExchange, extensions: []string{"fcstd"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.OCCTDraw},
		probe:         fcstd.Probe, listReferences: fcstd.ListReferences, importScene: fcstd.Import,
	},
	{
		name: "AutoCAD DWG", category: categoryDrawing, extensions: []string{"dwg", "dwt"}, dimension: cadpkg.Dimension2D,
		requiredTools: []toolchain.Tool{toolchain.Node, toolchain.Adapters},
		probe:         dxf.ProbeDWG, listReferences: dxf.ListReferences, importDocument: dxf.Import,
	},
	{
		name: "AutoCAD DXF", category: categoryDrawing, extensions: []string{"dxf"}, dimension: cadpkg.Dimension2D,
		probe: dxf.Probe, listReferences: dxf.ListReferences, importDocument: dxf.Import,
	},
	{
		name: "MicroStation DGN", category: categoryDrawing, extensions: []string{"dgn"}, dimension: cadpkg.Dimension2D,
		probe: dgn.Probe, importDocument: dgn.Import,
	},
	{
		name: "PDF", category: categoryDrawing, extensions: []string{"pdf"}, dimension: cadpkg.Dimension2D,
		requiredTools: []toolchain.Tool{toolchain.Node, toolchain.Adapters}, probe: pdf.Probe, importDocument: pdf.Import,
	},
	{
		name: "SolidWorks", category: categoryNative, extensions: []string{"sldprt", "sldasm"}, dimension: cadpkg.Dimension3D,
		probe: solidworks.Probe, listReferences: solidworks.ListReferences, importScene: solidworks.Import,
	},
	{
		name: "Inventor", category: categoryNative, extensions: []string{"ipt", "iam"}, dimension: cadpkg.Dimension3D,
		probe: inventor.Probe, listReferences: inventor.ListReferences, importScene: inventor.Import,
	},
	{
		name: "Solid Edge", category: categoryNative, extensions: []string{"par", "psm", "asm"}, dimension: cadpkg.Dimension3D,
		probe: solidedge.Probe, listReferences: solidedge.ListReferences, importScene: solidedge.Import,
	},
	{
		name: "CATIA V5", category: categoryNative, extensions: []string{"catpart", "catproduct"}, dimension: cadpkg.Dimension3D,
		probe: catia.Probe, listReferences: catia.ListReferences, importScene: catia.Import,
	},
	{
		name: "3DXML", category: categoryExchange, extensions: []string{"3dxml"}, dimension: cadpkg.Dimension3D,
		probe: threedxml.Probe, listReferences: threedxml.ListReferences, importScene: threedxml.Import,
	},
	{
		name: "Siemens NX", category: categoryNative, extensions: []string{"prt"}, dimension: cadpkg.Dimension3D,
		probe: nx.Probe, listReferences: nx.ListReferences, importScene: nx.Import,
	},
	{
		name: "Creo", category: categoryNative, extensions: []string{"prt", "asm"}, dimension: cadpkg.Dimension3D,
		probe: creo.Probe, listReferences: creo.ListReferences, importScene: creo.Import,
	},
	{
		name: "glTF", category: categoryMesh, extensions: []string{"glb", "gltf"}, dimension: cadpkg.Dimension3D,
		probe: gltf.Probe, listReferences: gltf.ListReferences, importScene: gltf.Import,
	},
	{
		name: "STL", category: categoryMesh, extensions: []string{"stl"}, dimension: cadpkg.Dimension3D,
		probe: stl.Probe, importScene: stl.Import,
	},
	{
		name: "Wavefront OBJ", category: categoryMesh, extensions: []string{"obj"}, dimension: cadpkg.Dimension3D,
		importScene: obj.Import,
	},
	{
		name: "FBX", category: categoryMesh, extensions: []string{"fbx"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.Assimp}, probe: fbx.Probe, importScene: fbx.Import,
	},
	{
		name: "3MF", category: categoryMesh, extensions: []string{"3mf"}, dimension: cadpkg.Dimension3D,
		probe: threemf.Probe, importScene: threemf.Import,
	},
	{
		name: "AMF", category: categoryMesh, extensions: []string{"amf"}, dimension: cadpkg.Dimension3D,
		probe: amf.Probe, importScene: amf.Import,
	},
	{
		name: "PLY", category: categoryMesh, extensions: []string{"ply"}, dimension: cadpkg.Dimension3D,
		probe: ply.Probe, importScene: ply.Import,
	},
	{
		name: "OFF", category: categoryMesh, extensions: []string{"off"}, dimension: cadpkg.Dimension3D,
		probe: off.Probe, importScene: off.Import,
	},
	{
		name: "VRML", category: categoryMesh, extensions: []string{"wrl", "vrml", "wrz", "x3dv"}, dimension: cadpkg.Dimension3D,
		probe: vrml.Probe, listReferences: vrml.ListReferences, importScene: vrml.Import,
	},
	{
		name: "X3D", category: categoryMesh, extensions: []string{"x3d", "x3dz"}, dimension: cadpkg.Dimension3D,
		probe: x3d.Probe, listReferences: x3d.ListReferences, importScene: x3d.Import,
	},
	{
		name: "U3D", category: categoryMesh, extensions: []string{"u3d"}, dimension: cadpkg.Dimension3D,
		probe: u3d.Probe, importScene: u3d.Import,
	},
	{
		name: "COLLADA", category: categoryMesh, extensions: []string{"dae", "zae"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.Assimp}, probe: dae.Probe, importScene: dae.Import,
	},
	{
		name: "3D Studio", category: categoryMesh, extensions: []string{"3ds"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.Assimp}, probe: threeds.Probe, importScene: threeds.Import,
	},
	{
		name: "LightWave", category: categoryMesh, extensions: []string{"lwo"}, dimension: cadpkg.Dimension3D,
		requiredTools: []toolchain.Tool{toolchain.Assimp}, probe: lwo.Probe, importScene: lwo.Import,
	},
}
