// Package assimp reads the scene formats of animation programs with the Open Asset Import Library's command-line tool.
package assimp

import (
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
	generatedNamePattern = regexp.MustCompile(`^(RootNode$|<.*>$|Pivot-|\$\$\$DUMMY|\$ColladaAutoName|nodes\[)|\$AssimpFbx\$`)
)

// Convert reads data, which is in the format that extension denotes. The scene is marked as metres and Y up, which the
// caller corrects where Assimp does not convert to them.
//
// Assimp sees only a copy of the file. It passes texture names through, and package gltf looks them up in the upload.
func Convert(ctx context.Context, source importer.Source, extension string, data []byte) (*scene.Scene, error) {
	inputName := "input." + extension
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
		tidyTree(root, extension == "fbx" || extension == "dae")
	}
	return result, nil
}

// tidyTree undoes the additions of Assimp. Its nodes for roots and pivots lose their names, which merges them away.
// The normals that it derives from smoothing groups round off sharp edges, so they are dropped.
func tidyTree(node *scene.Node, keepNormals bool) {
	node.Name = uniqueSuffixPattern.ReplaceAllString(node.Name, "")
	if generatedNamePattern.MatchString(node.Name) {
		node.Name = ""
	}
	if node.Mesh != nil {
		node.Mesh.Name = ""
		for index := 0; index < len(node.Mesh.Primitives) && !keepNormals; index++ {
			node.Mesh.Primitives[index].Normals = nil
		}
	}
	for _, child := range node.Children {
		tidyTree(child, keepNormals)
	}
}
