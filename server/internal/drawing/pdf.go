package drawing

import "image"

// PDF is a document that is packaged as it is, because the phone draws it itself.
type PDF struct {
	Path      string
	PageCount int
	// PageSize is the size of the first page in millimetres.
	PageSize Point
	// Thumbnail is a picture of the first page.
	Thumbnail image.Image
}
