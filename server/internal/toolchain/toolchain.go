// Package toolchain locates the external programs that some importers run.
package toolchain

import (
	"cmp"
	"os"
	"os/exec"
	"path/filepath"
)

// Tool names an external dependency of an importer.
type Tool string

// The external dependencies.
const (
	OCCTDraw Tool = "occt-draw"
	Assimp   Tool = "assimp"
	Node     Tool = "node"
	// Adapters is the built server/adapters package.
	Adapters Tool = "adapters"
)

// Tools holds absolute paths. The path of a tool that is not installed is empty.
type Tools struct {
	OCCTDraw          string
	Assimp            string
	Node              string
	AdaptersDirectory string
}

// Discover finds the programs on PATH, and the built adapters in adaptersDirectory.
func Discover(adaptersDirectory string) Tools {
	return Tools{
		// Debian renames Open CASCADE's DRAWEXE to occt-draw.
		OCCTDraw:          findProgram("occt-draw", "DRAWEXE"),
		Assimp:            findProgram("assimp"),
		Node:              findProgram("node"),
		AdaptersDirectory: findAdapters(adaptersDirectory),
	}
}

// FindDefaultAdaptersDirectory looks for the built adapters beside the executable, then below the working directory
// of a source checkout. It returns "" if there are none.
func FindDefaultAdaptersDirectory() string {
	executablePath, _ := os.Executable() // An empty path leaves the other two candidates.
	return cmp.Or(
		findAdapters(filepath.Join(filepath.Dir(executablePath), "adapters")),
		findAdapters("adapters"),
		findAdapters(filepath.Join("server", "adapters")),
	)
}

// ListMissing returns the names of the tools in required that are not installed.
func (t Tools) ListMissing(required []Tool) []string {
	paths := map[Tool]string{OCCTDraw: t.OCCTDraw, Assimp: t.Assimp, Node: t.Node, Adapters: t.AdaptersDirectory}
	var missing []string
	for _, tool := range required {
		if paths[tool] == "" {
			missing = append(missing, string(tool))
		}
	}
	return missing
}

// AdapterPath returns the path of the built script of the adapter adapterName.
func (t Tools) AdapterPath(adapterName string) string {
	return filepath.Join(t.AdaptersDirectory, "dist", adapterName+".js")
}

// ListCJKFontPaths returns the Chinese, Japanese and Korean fonts that are installed with the adapters.
func (t Tools) ListCJKFontPaths() []string {
	if t.AdaptersDirectory == "" {
		return nil
	}
	return []string{
		filepath.Join(t.AdaptersDirectory, "node_modules/@embedpdf/fonts-sc/fonts/NotoSansHans-Regular.otf"),
		filepath.Join(t.AdaptersDirectory, "node_modules/@embedpdf/fonts-kr/fonts/NotoSansKR-Regular.otf"),
	}
}

func findProgram(names ...string) string {
	for _, name := range names {
		if path, err := exec.LookPath(name); err == nil {
			return path
		}
	}
	return ""
}

func findAdapters(directory string) string {
	absoluteDirectory, err := filepath.Abs(directory)
	if directory == "" || err != nil {
		return ""
	}
	if _, err := os.Stat(filepath.Join(absoluteDirectory, "dist")); err != nil {
		return ""
	}
	return absoluteDirectory
}
