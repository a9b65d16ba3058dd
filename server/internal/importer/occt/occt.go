// Package occt triangulates boundary representations with Open CASCADE's occt-draw program.
package occt

import (
	"bytes"
	"context"
	_ "embed"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"strconv"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/gltf"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/subprocess"
	"cutaway/server/internal/warning"
)

// Format is an input format of Mesh.
type Format string

// The input formats.
const (
	// STEP takes one input, which must not name other files. The second word of each product's name is the diagonal
	// from which its deflection follows, or 0 for its own.
	STEP Format = "step"
	// IGES takes one input.
	IGES Format = "iges"
	// BREP takes any number of inputs in millimetres. Each gives a root that is named by its index, with one primitive
	// per face.
	BREP Format = "brep"
)

var (
	//go:embed mesh.tcl
	meshScript []byte
	//go:embed STEP.resource
	healingResource []byte

	donePattern   = regexp.MustCompile(`MESH_DONE (\d+)\s*$`)
	failedPattern = regexp.MustCompile(`MESH_FAILED`)
	// generatedNamePattern matches the names that Open CASCADE gives to unnamed shapes.
	generatedNamePattern = regexp.MustCompile(
		`^(=>.*|Open CASCADE (STEP|IGES) (translator|processor).*|ASSEMBLY|COMPOUND|COMPSOLID|SOLID|SHELL|FACE)$`)
)

// Result is the outcome of Mesh.
type Result struct {
	// Roots is in metres, in the input's own axes.
	Roots           []*scene.Node
	FailedFaceCount int
}

// Mesh triangulates inputs in one run of occt-draw. Several calls may share a source.
func Mesh(ctx context.Context, source importer.Source, format Format, inputs ...[]byte) (Result, error) {
	directory, err := os.MkdirTemp(source.WorkDirectory, "occt-")
	if err != nil {
		return Result{}, failure.New(failure.StorageFailed, "%v", err)
	}
	defer os.RemoveAll(directory)
	files := map[string][]byte{"mesh.tcl": meshScript, "STEP": healingResource}
	for index, input := range inputs {
		if format == BREP {
			input = normalizeShape(input)
		}
		files[fmt.Sprintf("input-%d", index)] = input
	}
	for name, content := range files {
		if err := os.WriteFile(filepath.Join(directory, name), content, 0o600); err != nil {
			return Result{}, failure.New(failure.StorageFailed, "%v", err)
		}
	}

	output, err := subprocess.Run(ctx, subprocess.Command{
		Path:      source.Tools.OCCTDraw,
		Arguments: []string{"-b", "-f", "mesh.tcl"},
		Directory: directory,
		Environment: []string{
			"INPUT_FORMAT=" + string(format), "INPUT_COUNT=" + strconv.Itoa(len(inputs)), "CSF_STEPDefaults=" + directory,
		},
	})
	if err != nil {
		return Result{}, err
	}
	return readResult(source, filepath.Join(directory, "output.glb"), output)
}

// normalizeShape gives a text shape the first line and the line ends by which occt-draw tells it from a binary one.
func normalizeShape(shape []byte) []byte {
	start := bytes.Index(shape[:min(len(shape), 64)], []byte("CASCADE Topology"))
	if start < 0 || bytes.HasSuffix(shape[:start], []byte("Open ")) {
		return shape
	}
	return append([]byte("DBRep_DrawableShape\n\n"), bytes.ReplaceAll(shape[start:], []byte("\r\n"), []byte("\n"))...)
}

func readResult(source importer.Source, glbPath, output string) (Result, error) {
	match := donePattern.FindStringSubmatch(output)
	if match == nil && failedPattern.MatchString(output) {
		return Result{}, failure.New(failure.FileCorrupt, "occt-draw rejected the input: %s", output)
	}
	if match == nil {
		return Result{}, failure.New(failure.ConverterCrashed, "occt-draw stopped early: %s", output)
	}
	failedFaceCount, _ := strconv.Atoi(match[1]) // The pattern admits only numbers.
	converted, err := gltf.ReadConverted(source, glbPath, gltf.Options{})
	if errors.Is(err, fs.ErrNotExist) {
		return Result{FailedFaceCount: failedFaceCount}, nil
	}
	if err != nil {
		return Result{}, err
	}
	return Result{Roots: converted.Roots, FailedFaceCount: failedFaceCount}, nil
}

// IsGeneratedName reports whether Open CASCADE made name up, so that it means nothing to a user.
func IsGeneratedName(name string) bool { return generatedNamePattern.MatchString(name) }

// AddFailedFaceWarning tells the user about faces that could not be triangulated, if there are any.
func AddFailedFaceWarning(warnings *warning.List, failedFaceCount int) {
	if failedFaceCount > 0 {
		warnings.Add(warning.GeometrySkipped, "Left out %s that could not be meshed.", warning.FormatCount(failedFaceCount, "face", "faces"))
	}
}
