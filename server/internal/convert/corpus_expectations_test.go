package convert_test

import "cutaway/server/internal/failure"

// nativeFormatDirectories hold the files whose expected size is in the file's own axes, and is compared sorted.
var nativeFormatDirectories = []string{
	"3dxml", "catia", "creo", "iam", "ipt", "jt", "nwd", "nx", "rfa", "rvt", "sldasm", "sldprt", "solidedge", "u3d",
}

// expectedCorpusFailures gives the error code of each corpus file that is known not to convert.
var expectedCorpusFailures = map[string]failure.Code{
	// The R11 container, and files of only ACIS solids.
	"dwg/aceb10_r11.dwg":         failure.VersionNotSupported,
	"dwg/atmos_dc22s.dwg":        failure.GeometryNotSupported,
	"dxf/conic_pyramid.dxf":      failure.GeometryNotSupported,
	"dxf/ezdxf_3dsolids.dxf":     failure.GeometryNotSupported,
	"dxf/ezdxf_sphere_solid.dxf": failure.GeometryNotSupported,
}

// corpusCorrections replaces values of index.tsv. Each entry states why the index's value does not apply.
var corpusCorrections = map[string]corpusRow{
	// The index counts every layer that an entity names. A package lists only those that draw something: not Defpoints,
	// the layers of unused blocks, or layer 0 where it only passes on the layer of a block reference.
	"dwg/codepage_932.dwg":          {"layer_count": "1"},
	"dwg/facility_elevations.dwg":   {"layer_count": "93"},
	"dwg/facility_floor_plan.dwg":   {"layer_count": "73"},
	"dwg/facility_roof_framing.dwg": {"layer_count": "46"},
	"dwg/libredwg_example_2000.dwg": {"layer_count": "3"},
	"dwg/libredwg_example_2004.dwg": {"layer_count": "3"},
	"dwg/libredwg_example_2007.dwg": {"layer_count": "3"},
	"dwg/libredwg_example_2010.dwg": {"layer_count": "3"},
	"dwg/libredwg_example_2013.dwg": {"layer_count": "3"},
	"dwg/libredwg_example_2018.dwg": {"layer_count": "3"},
	"dwg/libredwg_example_r14.dwg":  {"layer_count": "3"},
	"dwg/lilygo_pcb.dwg":            {"layer_count": "13"},
	"dwg/zd_senior.dwg":             {"layer_count": "6"},
	"dxf/acadsharp_2018_binary.dxf": {"layer_count": "8"},
	"dxf/acadsharp_r12.dxf":         {"layer_count": "10"},
	"dxf/alu_profile.dxf":           {"layer_count": "6"},
	"dxf/ceco_architecture.dxf":     {"layer_count": "11"},
	"dxf/floorplan.dxf":             {"layer_count": "17"},
	"dxf/libredwg_example_2018.dxf": {"layer_count": "3"},
	// LibreDWG leaves out the blocks through which four of its layers are drawn. The package warns of them.
	"dwg/aspose_test1.dwg": {"layer_count": "15"},
	// The index lacks the layers of add-on objects, and the layouts whose only content is seen through a viewport.
	"dwg/bottom_plate.dwg":                  {"layer_count": "4"},
	"dwg/mapwize_floor.dwg":                 {"layer_count": "19", "sheet_count": "2"},
	"dxf/ezdxf_text_negative_extrusion.dxf": {"sheet_count": "3"},
	// Object IDs are local to a model part, but the reference tools give every ID 1 the same mesh. The second part is a
	// 5 mm tetrahedron at x = 20, and the gears are those of cube_gears.3mf.
	"3mf/production_components.3mf": {"size_mm": "25,10,10"},
	"3mf/cube_gears_prod_req.3mf":   {"size_mm": "167.996,125.102,33.601", "triangle_count": "25692"},
	// The index counts a part as one leaf. A part that is uploaded alone has a leaf for each body, so that it can explode.
	"catia/14650 7p4V battery pack.CATPart": {"leaf_count": "3"},
	"sldprt/nist_mtc_crada_plate.SLDPRT":    {"leaf_count": "5"},
	// The index counts triangles without area, which the pipeline drops.
	"dae/teapot_instancenodes.DAE": {"triangle_count": "1984"},
	"fbx/spider.fbx":               {"triangle_count": "1312"},
}
