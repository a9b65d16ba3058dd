package creo

import (
	"bytes"
	"cmp"
	"context"
	"math"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/creo/geometry"
	"cutaway/server/internal/importer/creo/psb"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const (
	assemblyMemberType = 1
	// plainGeometryPrefix starts a geometry section that is readable. Pro/ENGINEER scrambles its own.
	plainGeometryPrefix = "\xE0\x00Sld_VisGeom\x00"
)

// model is a part or an assembly.
type model struct {
	node *scene.Node
	unit scene.Unit
}

// member is a component of an assembly.
type member struct {
	featureID int
	name      string
	// fileName is that of the generic model if the member is an instance of a family table.
	fileName         string
	isFamilyInstance bool
	transform        geom.Matrix
}

func readMembers(assembly *psb.Node) []member {
	var members []member
	for _, stored := range assembly.Find("neut_assem", "members").Children() {
		name, extension := stored.GetText("name"), ".prt"
		if stored.GetInt("type") == assemblyMemberType {
			extension = ".asm"
		}
		familyName := cmp.Or(stored.GetText("family_name"), name)
		members = append(members, member{
			name: strings.ToLower(name), fileName: strings.ToLower(familyName) + extension, isFamilyInstance: familyName != name,
			featureID: stored.GetInt("id"), transform: geom.Matrix{
				XAxis: stored.GetVector("e1"), YAxis: stored.GetVector("e2"), ZAxis: stored.GetVector("e3"), Origin: stored.GetVector("origin"),
			},
		})
	}
	return members
}

// readPlacements returns the assembled position of each component, keyed by feature ID. The transform of a member is the
// position in which it was last shown, which may be exploded. Wildfire assemblies have only the latter.
func readPlacements(sections container) map[int]geom.Matrix {
	features, _ := sections.parseSection(componentsSection) // The features before an error are still valid.
	placements := map[int]geom.Matrix{}
	for _, feature := range features.Find("feat_defs_1000").Children() {
		if placement := feature.Find("place_rec_ptr"); len(placement.GetVectors("local_sys")) == 4 {
			frame := geometry.ReadFrame(placement) // Its scale converts the unit that the component had at the time.
			placements[feature.GetInt("id")] = frame.Multiply(geom.NewUniformScale(1 / frame.XAxis.Length()))
		}
	}
	return placements
}

// loader reads each file of an assembly once.
type loader struct {
	upload *importer.Upload
	// models is nil for a file that is unreadable, or that is being loaded and so would contain itself.
	models   map[importer.File]*model
	warnings warning.List
	// bodyCount counts the bodies of all parts, and memberError is the first failure of a component.
	bodyCount   int
	memberError error
}

func (l *loader) loadModel(ctx context.Context, file importer.File) (*model, error) {
	l.models[file] = nil
	sections, err := readContainer(file.Path)
	if err != nil {
		return nil, err
	}
	assembly, err := sections.parseSection(assemblySection)
	if err != nil {
		return nil, err
	}
	loaded := &model{node: &scene.Node{Name: file.Stem()}, unit: readUnit(sections)}
	description := assembly.Find("neut_assem", "assem_top")
	if description != nil {
		placements := readPlacements(sections)
		for _, component := range readMembers(assembly) {
			component.transform = cmp.Or(placements[component.featureID], component.transform)
			l.addMember(ctx, file, loaded, component)
		}
	} else {
		part, _ := sections.parseSection(partSection) // The colours and parameters before an error are still valid.
		description = part.Find("neut_part")
		if loaded.node.Children, err = l.readBodies(ctx, file, sections, description); err != nil {
			return nil, err
		}
		loaded.node.Color = readColors(description)[wholeModelID]
	}
	loaded.node.Properties = readProperties(description)
	l.models[file] = loaded
	return loaded, ctx.Err()
}

// readUnit reads the length unit, which is the first of the table and is given in inches.
func readUnit(sections container) scene.Unit {
	root, _ := sections.parseSection(unitsSection) // The table precedes everything that varies between versions.
	if inches := root.GetNumber("unit_arr", "unit_arr", "factor"); inches > 1e-9 && inches < 1e9 {
		return scene.Unit(math.Round(inches*float64(scene.Inch)*1e9) / 1e9)
	}
	return scene.UnitUnknown
}

func (l *loader) readBodies(ctx context.Context, file importer.File, sections container, description *psb.Node) ([]*scene.Node, error) {
	part, err := readPartGeometry(ctx, sections, description)
	if err != nil {
		return nil, err
	}
	if part.skippedFaceCount > 0 {
		l.warnings.Add(warning.GeometrySkipped, "Left out %s of %s that could not be read.",
			warning.FormatCount(part.skippedFaceCount, "face", "faces"), file.Stem())
	}
	if len(part.bodies) == 1 {
		part.bodies[0].Name = ""
	}
	l.bodyCount += len(part.bodies)
	return part.bodies, nil
}

func readPartGeometry(ctx context.Context, sections container, description *psb.Node) (partGeometry, error) {
	content, err := sections.readSection(geometrySection)
	if err != nil {
		return partGeometry{}, err
	}
	if bytes.HasPrefix(content, []byte(plainGeometryPrefix)) {
		root, err := psb.Parse(content)
		if err != nil {
			return partGeometry{}, err
		}
		return triangulateBodies(ctx, root.Find("active_geom"), description)
	}
	display, err := sections.parseSection(displaySection)
	if err != nil {
		return partGeometry{}, err
	}
	return readDisplayGeometry(display)
}

func (l *loader) addMember(ctx context.Context, referrer importer.File, parent *model, component member) {
	if component.isFamilyInstance {
		l.warnings.Add(warning.GeometrySkipped, "Left out %s, a family table instance that has no saved geometry.", component.name)
		return
	}
	file, found := l.upload.Resolve(referrer, component.fileName)
	if !found {
		return
	}
	child, isVisited := l.models[file]
	if !isVisited {
		var err error
		child, err = l.loadModel(ctx, file)
		l.memberError = cmp.Or(l.memberError, err)
	}
	if child == nil {
		l.warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(file.Name))
		return
	}
	scale := cmp.Or(child.unit, scene.Millimetre) / cmp.Or(parent.unit, scene.Millimetre)
	transform := component.transform.Multiply(geom.NewUniformScale(float64(scale)))
	parent.node.Children = append(parent.node.Children, &scene.Node{Transform: &transform, Children: []*scene.Node{child.node}})
}
