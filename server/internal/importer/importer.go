// Package importer defines the contract between the conversion pipeline and the per-format packages below it.
//
// An importer returns a *failure.Error for a cause that it can name. Any other error is reported as
// failure.FileCorrupt.
package importer

import (
	"context"
	"io"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/subprocess"
	"cutaway/server/internal/toolchain"
)

// SceneFunc reads a 3D format.
type SceneFunc func(ctx context.Context, source Source) (*scene.Scene, error)

// Document is the content of a file in a drawing format. Exactly one field is set.
type Document struct {
	Drawing *drawing.Drawing
	// Scene is set for a file whose content is 3D surfaces.
	Scene *scene.Scene
	PDF   *drawing.PDF
}

// DocumentFunc reads a drawing format.
type DocumentFunc func(ctx context.Context, source Source) (Document, error)

// ProbeFunc reports whether content is certainly in the importer's format. It must be quick.
type ProbeFunc func(content Content) bool

// ReferencesFunc lists the other files that file names, as they are written in it. The pipeline uses it to find the
// root file of a ZIP.
type ReferencesFunc func(ctx context.Context, source Source) ([]string, error)

// HeaderSize is the greatest length of Content.Header.
const HeaderSize = 8 << 10

// Content is the input of a ProbeFunc.
type Content struct {
	// Header holds the first bytes of the file.
	Header []byte
	// Reader covers the whole file, for formats that are told apart by the directory of their container.
	Reader *io.SectionReader
}

// Source is the input of an importer.
type Source struct {
	// File is the file to import.
	File
	// Upload resolves the references of File.
	Upload *Upload
	// WorkDirectory is an empty directory for intermediate files. The pipeline removes it.
	WorkDirectory string
	Tools         toolchain.Tools
	// ReportProgress takes the finished fraction of the import, from 0 to 1. It is safe for concurrent use.
	ReportProgress func(fraction float64)
	// ImportScene imports another file of the upload, in any registered 3D format.
	ImportScene func(ctx context.Context, file File) (*scene.Scene, error)
}

// AdapterCommand describes one run of a script of server/adapters.
type AdapterCommand struct {
	Name        string
	Arguments   []string
	NodeOptions []string
}

// RunAdapter runs an adapter in WorkDirectory and returns the end of its output.
func (s Source) RunAdapter(ctx context.Context, command AdapterCommand) (string, error) {
	arguments := append([]string{}, command.NodeOptions...)
	arguments = append(arguments, s.Tools.AdapterPath(command.Name))
	return subprocess.Run(ctx, subprocess.Command{
		Path:      s.Tools.Node,
		Arguments: append(arguments, command.Arguments...),
		Directory: s.WorkDirectory,
	})
}
