package ifc_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/ifc"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// wallEntities is a 4000 x 200 x 2500 mm wall on a storey that lies 500 km east and 6000 km north of the origin.
const wallEntities = `#1=IFCPROJECT('0000000000000000000001',$,'Projekt',$,$,$,$,(#4),#2);
#2=IFCUNITASSIGNMENT((#3));
#3=IFCSIUNIT(*,.LENGTHUNIT.,.MILLI.,.METRE.);
#4=IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-5,#5,$);
#5=IFCAXIS2PLACEMENT3D(#6,$,$);
#6=IFCCARTESIANPOINT((0.,0.,0.));
#7=IFCCARTESIANPOINT((500000000.,6000000000.,1200.));
#8=IFCAXIS2PLACEMENT3D(#7,$,$);
#9=IFCLOCALPLACEMENT($,#8);
#10=IFCBUILDINGSTOREY('0000000000000000000002',$,'一层',$,$,#9,$,$,.ELEMENT.,1200.);
#11=IFCRELAGGREGATES('0000000000000000000003',$,$,$,#1,(#10));
#12=IFCCARTESIANPOINT((0.,0.));
#13=IFCAXIS2PLACEMENT2D(#12,$);
#14=IFCRECTANGLEPROFILEDEF(.AREA.,$,#13,4000.,200.);
#15=IFCDIRECTION((0.,0.,1.));
#16=IFCEXTRUDEDAREASOLID(#14,#5,#15,2500.);
#17=IFCSHAPEREPRESENTATION(#4,'Body','SweptSolid',(#16));
#18=IFCPRODUCTDEFINITIONSHAPE($,$,(#17));
#50=IFCWALLSTANDARDCASE('0000000000000000000004',$,'Au\X\DFenwand',$,$,#9,#18,$);
#51=IFCRELCONTAINEDINSPATIALSTRUCTURE('0000000000000000000005',$,$,$,(#50),#10);
`

const propertyEntities = `#60=IFCPROPERTYSINGLEVALUE('Rating',$,IFCLABEL('F30'),$);
#61=IFCPROPERTYSINGLEVALUE('Width',$,IFCPOSITIVELENGTHMEASURE(200.),$);
#62=IFCPROPERTYSET('0000000000000000000006',$,'Common',$,(#60,#61));
#63=IFCWALLTYPE('0000000000000000000007',$,'Brick 200',$,$,(#62),$,$,$,.STANDARD.);
#64=IFCRELDEFINESBYTYPE('0000000000000000000008',$,$,$,(#50),#63);
#65=IFCPROPERTYSINGLEVALUE('Rating',$,IFCLABEL('F90'),$);
#66=IFCPROPERTYSET('0000000000000000000009',$,'Common',$,(#65));
#67=IFCRELDEFINESBYPROPERTIES('000000000000000000000A',$,$,$,(#50),#66);
`

const beamEntities = `#30=IFCBEAM('000000000000000000000B',$,'Truss 1',$,$,#9,#18,$);
#31=IFCBEAM('000000000000000000000C',$,'Truss 2',$,$,#9,#18,$);
#32=IFCBEAMTYPE('000000000000000000000D',$,'Truss',$,$,$,$,$,$,.BEAM.);
#33=IFCRELDEFINESBYTYPE('000000000000000000000E',$,$,$,(#30,#31),#32);
`

func buildFile(schema, entities string) []byte {
	return []byte(fmt.Sprintf(part21.HeaderFormat, schema) + entities + part21.Footer)
}

func TestDistantWallKeepsItsSizeAndPositionInEverySchema(t *testing.T) {
	for _, schema := range []string{"IFC2X3", "IFC4", "IFC4X3_ADD2"} {
		t.Run(schema, func(t *testing.T) {
			model := importertest.MustImport(t, ifc.Import, "wall.ifc", buildFile(schema, wallEntities))

			assert.InDelta(t, 0, model.Bounds.Size().Sub(geom.NewVec3(4, 0.2, 2.5)).Length(), 1e-5)
			assert.InDelta(t, 0, model.Bounds.Center().Add(model.OriginOffset).Sub(geom.NewVec3(500_000, 6_000_000, 2.45)).Length(), 1e-5)
			assert.InDelta(t, model.Bounds.Min.Z, model.Storeys[0].Elevation, 1e-5)
		})
	}
}

func TestOwnPropertyReplacesThatOfType(t *testing.T) {
	model := importertest.MustImport(t, ifc.Import, "wall.ifc", buildFile("IFC2X3", wallEntities+propertyEntities))

	assert.Equal(t, []scene.Property{
		{Name: "IFC type", Value: "IfcWallStandardCase"},
		{Name: "Type name", Value: "Brick 200"},
		{Name: "Global ID", Value: "0000000000000000000004"},
		{Group: "Common", Name: "Rating", Value: "F90"},
		{Group: "Common", Name: "Width", Value: "200 mm"},
	}, importertest.FindComponent(t, model, "Außenwand").Properties)
}

func TestUnstyledWindowIsTransparent(t *testing.T) {
	entities := strings.Replace(wallEntities, "IFCWALLSTANDARDCASE", "IFCWINDOW", 1)

	model := importertest.MustImport(t, ifc.Import, "window.ifc", buildFile("IFC2X3", entities))

	assert.Less(t, model.Instances[0].Geometry.Colors[0].A, uint8(128))
}

func TestTextVariantsGiveSameModel(t *testing.T) {
	importertest.RunTextVariants(t, ifc.Import, "wall.ifc", string(buildFile("IFC2X3", wallEntities)))
}

func TestLowerCaseKeywordsAreRead(t *testing.T) {
	model := importertest.MustImport(t, ifc.Import, "wall.ifc", buildFile("IFC2X3", strings.ToLower(wallEntities)))

	importertest.RequireSize(t, geom.NewVec3(4000, 200, 2500), model)
}

// writeFakeNode returns a program that runs a shell command in place of an adapter whose first element is #30.
func writeFakeNode(t *testing.T, command string) string {
	path := filepath.Join(t.TempDir(), "node")
	script := fmt.Sprintf("#!/bin/sh\nif grep -qF '[30' \"$3\"; then : > \"$4\"; %s; fi\nexec %s \"$@\"\n",
		command, importertest.DiscoverTools(t).Node)
	require.NoError(t, os.WriteFile(path, []byte(script), 0o700))
	return path
}

func TestTypeThatCrashesAdapterIsLeftOutAndListed(t *testing.T) {
	uncontainedWall, _, _ := strings.Cut(wallEntities, "#51=")
	importScene := ifc.NewImporter(time.Hour, writeFakeNode(t, "exit 134"))

	model := importertest.MustImport(t, importScene, "hall.ifc", buildFile("IFC2X3", uncontainedWall+beamEntities))

	assert.Equal(t, []string{"Außenwand"}, importertest.FormatTree(model))
	assert.Equal(t, warning.List{
		{Code: warning.GeometrySkipped, Detail: "Left out Truss 1, which could not be meshed."},
		{Code: warning.GeometrySkipped, Detail: "Left out Truss 2, which could not be meshed."},
	}, model.Warnings)
}

func TestTypeThatStallsAdapterIsStoppedAndListed(t *testing.T) {
	shapeEntities, _, _ := strings.Cut(wallEntities, "#50=")
	source := importertest.NewSource(t, "hall.ifc", importertest.Files{"hall.ifc": buildFile("IFC2X3", shapeEntities+beamEntities)})

	imported, err := ifc.NewImporter(10*time.Millisecond, writeFakeNode(t, "exec sleep 600"))(t.Context(), source)

	require.NoError(t, err)
	assert.Len(t, imported.Warnings, 2)
}

func TestInvalidFilesFail(t *testing.T) {
	for expected, data := range map[failure.Code][]byte{
		failure.FileCorrupt:         buildFile("IFC4", wallEntities)[:600],
		failure.VersionNotSupported: buildFile("IFC20_LONGFORM", wallEntities),
		failure.NoGeometry:          buildFile("IFC4", strings.Replace(wallEntities, "IFCWALLSTANDARDCASE", "IFCSPACE", 1)),
	} {
		_, err := importertest.Import(t, ifc.Import, "wall.ifc", importertest.Files{"wall.ifc": data})

		importertest.RequireFailure(t, expected, err)
	}
}

func FuzzReadStructure(f *testing.F) {
	f.Add(wallEntities + propertyEntities + beamEntities)
	f.Fuzz(func(t *testing.T, entities string) {
		if file, err := part21.Parse(buildFile("IFC4", entities)); err == nil {
			roots, _ := ifc.ReadStructure(file)
			require.NotContains(t, roots, (*scene.Node)(nil))
		}
	})
}

func TestOpeningCutsOnlyItsOwnWallOfThoseThatShareASolid(t *testing.T) {
	const doorWallEntities = `#70=IFCWALLSTANDARDCASE('000000000000000000000F',$,'Door wall',$,$,#9,#18,$);
#71=IFCRECTANGLEPROFILEDEF(.AREA.,$,#13,900.,400.);
#72=IFCEXTRUDEDAREASOLID(#71,#5,#15,2000.);
#73=IFCSHAPEREPRESENTATION(#4,'Body','SweptSolid',(#72));
#74=IFCPRODUCTDEFINITIONSHAPE($,$,(#73));
#75=IFCOPENINGELEMENT('000000000000000000000G',$,'Doorway',$,$,#9,#74,$);
#76=IFCRELVOIDSELEMENT('000000000000000000000H',$,$,$,#70,#75);
`

	model := importertest.MustImport(t, ifc.Import, "walls.ifc", buildFile("IFC2X3", wallEntities+doorWallEntities))

	require.Len(t, model.Instances, 2)
	assert.NotEqual(t, len(model.Instances[0].Geometry.Indices), len(model.Instances[1].Geometry.Indices))
}
