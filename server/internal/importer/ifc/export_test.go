package ifc

import (
	"context"
	"time"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

// NewImporter returns Import with the given stall timeout and Node program.
func NewImporter(stallTimeout time.Duration, nodePath string) importer.SceneFunc {
	return func(ctx context.Context, source importer.Source) (*scene.Scene, error) {
		source.Tools.Node = nodePath
		elementMesher := newMesher(source)
		elementMesher.stallTimeout = stallTimeout
		return importWith(ctx, elementMesher)
	}
}

// ReadStructure does the part of Import that needs no adapter.
func ReadStructure(file *part21.File) ([]*scene.Node, []scene.Storey) {
	building := newModel(file)
	return building.buildTree(nil, building.readProperties()), building.listStoreys()
}
