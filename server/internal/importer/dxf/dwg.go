package dxf

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
)

const (
	// oldestDWGVersion is R13. LibreDWG writes no entities for older files.
	oldestDWGVersion = "AC1012"
	// firstEncryptableVersion is AutoCAD 2004, which has security flags at securityFlagsOffset.
	firstEncryptableVersion = "AC1018"
	securityFlagsOffset     = 0x18
)

var dwgSignaturePattern = regexp.MustCompile(`^AC(10\d\d|[12]\.\d\d)\x00`)

// dwgSupplement is what the adapter reports besides the DXF.
type dwgSupplement struct {
	OffLayerHandles []string
	CustomEntities  []customEntity
}

// customEntity is an entity of a class that LibreDWG may have left out of the DXF.
type customEntity struct {
	Handle, Type, OwnerHandle, LayerHandle string
	// Space is 1 for the paper space, 2 for the model space, and 0 for the block OwnerHandle.
	Space      int
	ColorIndex int
	Invisible  bool
	// Graphics holds proxy graphics.
	Graphics []byte
}

// ProbeDWG recognises a DWG file.
func ProbeDWG(content importer.Content) bool { return dwgSignaturePattern.Match(content.Header) }

// readDWG converts file, whose content is data, with LibreDWG. That library is GPL-3.0, and runs as a separate program.
func readDWG(ctx context.Context, source importer.Source, file importer.File, data []byte) (*document, error) {
	version := string(data[:6])
	if version < oldestDWGVersion || version[3] == '.' {
		return nil, failure.New(failure.VersionNotSupported, "DWG version %s is older than %s", version, oldestDWGVersion)
	}
	if version >= firstEncryptableVersion && len(data) > securityFlagsOffset && data[securityFlagsOffset]&1 != 0 {
		return nil, failure.New(failure.FileEncrypted, "DWG security flags mark the data as encrypted")
	}
	dxfPath, jsonPath := filepath.Join(source.WorkDirectory, "drawing.dxf"), filepath.Join(source.WorkDirectory, "drawing.json")
	defer os.Remove(dxfPath)
	output, err := source.RunAdapter(ctx, importer.AdapterCommand{
		Name:      "dwg",
		Arguments: []string{file.Path, dxfPath, jsonPath},
		// Optimizing LibreDWG's very large functions takes V8 far longer than running them unoptimized.
		NodeOptions: []string{"--liftoff-only"},
	})
	if err != nil {
		return nil, err
	}
	dxfData, dxfErr := os.ReadFile(dxfPath)
	if errors.Is(dxfErr, fs.ErrNotExist) {
		return nil, failure.New(failure.FileCorrupt, "LibreDWG cannot read the file: %s", output)
	}
	jsonData, jsonErr := os.ReadFile(jsonPath)
	var supplement dwgSupplement
	doc, parseErr := parseDocument(dxfData)
	if err := cmp.Or(dxfErr, jsonErr, parseErr, json.Unmarshal(jsonData, &supplement)); err != nil {
		return nil, err
	}
	doc.isFromDWG = true
	doc.restoreLayerStates(supplement.OffLayerHandles)
	doc.restoreCustomEntities(supplement.CustomEntities)
	return doc, nil
}

// restoreLayerStates corrects LibreDWG's DXF, which marks almost every layer as off.
func (d *document) restoreLayerStates(offLayerHandles []string) {
	for _, current := range d.layers.entries {
		current.Visible = !current.isFrozen
	}
	for _, text := range offLayerHandles {
		if current := d.layers.byHandle[parseHandle([]byte(text))]; current != nil {
			current.Visible = false
		}
	}
}

// restoreCustomEntities adds the entities that the DXF lacks, with only their proxy graphics.
func (d *document) restoreCustomEntities(customEntities []customEntity) {
	isWritten := map[handle]bool{}
	for _, current := range d.blocks.entries {
		for _, written := range current.entities {
			isWritten[written.handle] = true
		}
	}
	spaces := map[int]*block{1: d.paperSpace, 2: d.modelSpace}
	for _, custom := range customEntities {
		restored := &entity{kind: proxyKind, handle: parseHandle([]byte(custom.Handle))}
		owner := cmp.Or(spaces[custom.Space], d.blocks.byHandle[parseHandle([]byte(custom.OwnerHandle))])
		if owner == nil || custom.Invisible || isWritten[restored.handle] || isInvisibleKind(custom.Type) {
			continue
		}
		restored.tags = record{{code: 62, number: float64(custom.ColorIndex)}, {code: 310, text: custom.Graphics}}
		if current := d.layers.byHandle[parseHandle([]byte(custom.LayerHandle))]; current != nil {
			restored.tags = append(restored.tags, tag{code: 8, text: []byte(current.Name)})
		}
		owner.entities = append(owner.entities, restored)
	}
}
