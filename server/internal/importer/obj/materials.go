package obj

import (
	"regexp"
	"slices"
	"strings"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/importer/texture"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

var (
	// libraryNamePattern splits the names of a "mtllib" statement, which may themselves hold spaces.
	libraryNamePattern = regexp.MustCompile(`(?i)[^\s"].*?(\.mtl\b|$)`)
	// mapOptionsPattern matches the options, such as "-s 2 2 1", before the file name of a texture.
	mapOptionsPattern = regexp.MustCompile(`^(-[a-z]+\s+(([-+.\d]+|on|off)\s+)*)+`)
)

type material struct {
	library     importer.File
	diffuse     *geom.Vec3
	opacity     float64
	textureName string
}

type materialSet struct {
	// materialsByName has lower-case keys.
	materialsByName map[string]*material
	textureLoader   *texture.Loader
}

func loadMaterials(source importer.Source, statements []string, warnings *warning.List) *materialSet {
	set := &materialSet{materialsByName: map[string]*material{}, textureLoader: texture.NewLoader(source.Upload, warnings)}
	for _, statement := range slices.Compact(slices.Sorted(slices.Values(statements))) {
		for _, name := range libraryNamePattern.FindAllString(statement, -1) {
			library, found := source.Upload.Resolve(source.File, name)
			if !found {
				continue
			}
			data, err := textscan.ReadFile(library.Path)
			if err != nil {
				warnings.Add(warning.FileUnreadable, "%s could not be read.", importer.GetBaseName(library.Name))
			}
			set.parseLibrary(library, data)
		}
	}
	return set
}

func (s *materialSet) parseLibrary(library importer.File, data []byte) {
	current, hasDissolve := &material{}, false
	for lines := textscan.NewScanner(data); lines.HasWord(); {
		words := textscan.NewScanner(lines.ReadLine())
		switch strings.ToLower(string(words.ReadWord())) {
		case "newmtl":
			current, hasDissolve = &material{library: library, opacity: 1}, false
			s.materialsByName[strings.ToLower(textscan.DecodeName(words.Remaining()))] = current
		case "kd":
			if channels := words.ReadVec3(); words.Err() == nil {
				current.diffuse = &channels
			}
		case "d":
			current.opacity, hasDissolve = words.ReadFloat(), true
		case "tr":
			if !hasDissolve {
				current.opacity = 1 - words.ReadFloat()
			}
		case "map_kd":
			current.textureName = strings.Trim(mapOptionsPattern.ReplaceAllString(textscan.DecodeName(words.Remaining()), ""), `"`)
		}
	}
}

// applyMaterial colours primitive with the material of the given name, if there is one.
func (s *materialSet) applyMaterial(name string, primitive *scene.Primitive, coordinates []texture.Coordinate) {
	definition := s.materialsByName[strings.ToLower(name)]
	if definition == nil {
		return
	}
	opacity := definition.opacity
	if opacity <= 0 {
		opacity = 1 // Exporters disagree on which end of "d" and "Tr" is opaque, and none means invisible.
	}
	if definition.diffuse != nil {
		primitive.Color = new(scene.NewColor(definition.diffuse.X, definition.diffuse.Y, definition.diffuse.Z, opacity))
	}
	if definition.textureName == "" {
		return
	}
	if image := s.textureLoader.LoadFile(definition.library, definition.textureName); image != nil {
		image.Apply(primitive, coordinates, scene.NewColor(1, 1, 1, opacity))
	}
}
