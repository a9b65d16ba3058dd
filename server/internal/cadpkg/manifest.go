// Package cadpkg writes .cadpkg packages, which docs/package-format.md specifies.
package cadpkg

import (
	"github.com/google/uuid"

	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

// formatVersion is the manifest version that this package writes.
const formatVersion = 1

// The entry names of a package.
const (
	ManifestEntry      = "manifest.json"
	ThumbnailEntry     = "thumbnail.png"
	GeometryEntry      = "geometry.glb"
	PropertiesEntry    = "properties.json"
	PropertyIndexEntry = "properties.idx"
	DocumentEntry      = "document.pdf"
)

// The values of Manifest.Dimension.
const (
	Dimension2D = "2d"
	Dimension3D = "3d"
)

var unitSymbols = map[scene.Unit]string{scene.Millimetre: "mm", scene.Metre: "m", scene.Inch: "in"}

// Options holds the inputs that every kind of package has.
type Options struct {
	Name string
	// SourceFormat is the lower-case extension of the source file, without a dot.
	SourceFormat string
	ThumbnailPNG []byte
}

// Manifest is the content of manifest.json.
type Manifest struct {
	Version       int          `json:"version"`
	PackageID     string       `json:"packageId"`
	Name          string       `json:"name"`
	SourceFormat  string       `json:"sourceFormat,omitempty"`
	Dimension     string       `json:"dimension"`
	Unit          string       `json:"unit"`
	UnitAssumed   bool         `json:"unitAssumed"`
	BBox          [6]float64   `json:"bbox"`
	OriginOffset  [3]float64   `json:"originOffset"`
	Precision     float64      `json:"precision,omitempty"`
	TriangleCount int          `json:"triangleCount"`
	Levels        []Level      `json:"levels,omitempty"`
	Storeys       []Storey     `json:"storeys"`
	Sheets        []Sheet      `json:"sheets"`
	DocumentPath  string       `json:"documentPath,omitempty"`
	Layers        []Layer      `json:"layers"`
	Warnings      warning.List `json:"warnings"`
	Components    []Component  `json:"components"`
}

// Component is a row of the model tree. A parent precedes its children.
type Component struct {
	ID           string     `json:"id"`
	Name         string     `json:"name"`
	ParentID     *string    `json:"parentId"`
	Center       [3]float64 `json:"center"`
	BoundingSize [3]float64 `json:"boundingSize"`
}

// Level describes one GLB entry. Level 0 is full detail.
type Level struct {
	Path          string `json:"path"`
	TriangleCount int    `json:"triangleCount"`
	ByteLength    int    `json:"byteLength"`
}

// Storey is a floor of a building.
type Storey struct {
	Name      string  `json:"name"`
	Elevation float64 `json:"elevation"`
}

// Sheet is the model space or a layout of a drawing, or a page of a PDF.
type Sheet struct {
	Name string `json:"name"`
	// Path is the SVG entry. It is empty for a PDF page.
	Path string `json:"path,omitempty"`
	// SheetGeometry is nil for a PDF page.
	*SheetGeometry
}

// Layer is a drawing layer.
type Layer struct {
	Name    string `json:"name"`
	Visible bool   `json:"visible"`
	// Color has the form #rrggbb. It is empty for the foreground colour.
	Color string `json:"color,omitempty"`
}

// newManifest returns a manifest with a new package ID and empty lists. unit is Millimetre, Metre or Inch.
func newManifest(dimension string, unit scene.Unit, options Options) *Manifest {
	return &Manifest{
		Version:      formatVersion,
		PackageID:    uuid.NewString(),
		Name:         options.Name,
		SourceFormat: options.SourceFormat,
		Dimension:    dimension,
		Unit:         unitSymbols[unit],
		Storeys:      []Storey{},
		Sheets:       []Sheet{},
		Layers:       []Layer{},
		Warnings:     warning.List{},
		Components:   []Component{},
	}
}
