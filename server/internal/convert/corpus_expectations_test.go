package convert_test

import "cutaway/server/internal/failure"

// nativeFormatDirectories hold the files whose expected size is in the file's own axes, and is compared sorted.
var nativeFormatDirectories = []string{
	"3dxml", "catia", "creo", "iam", "ipt", "jt", "nwd", "nx", "rfa", "rvt", "sldasm", "sldprt", "solidedge", "u3d",
}

// expectedCorpusFailures gives the error code of each corpus file that is known not to convert.
var expectedCorpusFailures = map[string]failure.Code{}

// corpusCorrections replaces values of index.tsv. Each entry states why the index's value does not apply.
var corpusCorrections = map[string]corpusRow{
	// Object IDs are local to a model part, but the reference tools give every ID 1 the same mesh. The second part is a
	// 5 mm tetrahedron at x = 20, and the gears are those of cube_gears.3mf.
	"3mf/production_components.3mf": {"size_mm": "25,10,10"},
	"3mf/cube_gears_prod_req.3mf":   {"size_mm": "167.996,125.102,33.601", "triangle_count": "25692"},
	// The index counts triangles without area, which the pipeline drops.
	"dae/teapot_instancenodes.DAE": {"triangle_count": "1984"},
	"fbx/spider.fbx":               {"triangle_count": "1312"},
}
