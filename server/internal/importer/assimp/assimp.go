// Package assimp reads the scene formats of animation programs with the Open Asset Import Library's command-line tool.
package assimp

import (
	"cmp"
	"context"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/gltf"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/subprocess"
)

const outputName = "output.glb"

var (
	uniqueSuffixPattern  = regexp.MustCompile(`(_inst_\d+|_node(_\d+)?)$`)
	generatedNamePattern = regexp.MustCompile(`^(RootNode$|<.*>$|Pivot-|3DSMesh_|\$\$\$DUMMY|\$ColladaAutoName|nodes\[)|\$AssimpFbx\$`)
)

// Options describes an input format.
type Options struct {
	Extension string
	// HasNormals is true for a format that stores normals. Those that Assimp derives itself round off sharp edges.
	HasNormals bool
	// NodeNames and MeshNames give the file's own name of a node, by the name that Assimp gives to it or to its mesh.
	NodeNames, MeshNames map[string]string
}

// Convert reads data. The scene is marked as metres and Y up, which the caller corrects where Assimp does not convert
// to them.
//
// Assimp sees only a copy of the file. It passes texture names through, and package gltf looks them up in the upload.
func Convert(ctx context.Context, source importer.Source, data []byte, options Options) (*scene.Scene, error) {
	inputName := "input." + options.Extension
	if err := os.WriteFile(filepath.Join(source.WorkDirectory, inputName), data, 0o600); err != nil {
		return nil, failure.New(failure.StorageFailed, "%v", err)
	}
	output, err := subprocess.Run(ctx, subprocess.Command{
		Path:      source.Tools.Assimp,
		Arguments: []string{"export", inputName, outputName, "-fglb2", "-tri", "-jiv", "-sbpt"},
		Directory: source.WorkDirectory,
	})
	if _, reason, rejected := strings.Cut(output, "Failed to load file:"); rejected {
		return nil, failure.New(failure.FileCorrupt, "assimp rejected the file: %s", strings.TrimSpace(reason))
	}
	if err != nil {
		return nil, err
	}
	result, err := gltf.ReadConverted(source, filepath.Join(source.WorkDirectory, outputName), gltf.Options{LegacyMaterials: true})
	if err != nil {
		return nil, err
	}
	for _, root := range result.Roots {
		tidyTree(root, options)
	}
	return result, nil
}

// tidyTree undoes the changes of Assimp. Its nodes for roots and pivots lose their names, which merges them away.
func tidyTree(node *scene.Node, options Options) {
	name, isKnown := options.NodeNames[node.Name]
	if !isKnown {
		node.Name = uniqueSuffixPattern.ReplaceAllString(node.Name, "")
		name, isKnown = options.NodeNames[node.Name]
	}
	if isKnown || generatedNamePattern.MatchString(node.Name) {
		node.Name = name
	}
	if node.Mesh != nil {
		node.Name, node.Mesh.Name = cmp.Or(node.Name, options.MeshNames[node.Mesh.Name]), ""
		for index := 0; index < len(node.Mesh.Primitives) && !options.HasNormals; index++ {
			node.Mesh.Primitives[index].Normals = nil
		}
	}
	for _, child := range node.Children {
		tidyTree(child, options)
	}
}
