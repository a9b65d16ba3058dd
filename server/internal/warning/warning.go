// Package warning describes what a successful conversion left out.
package warning

import (
	"fmt"
	"slices"
)

// Code classifies a warning. Readers of a package must accept codes that they do not know.
type Code string

// The warning codes.
const (
	FileMissing         Code = "FILE_MISSING"
	FileUnreadable      Code = "FILE_UNREADABLE"
	GeometrySkipped     Code = "GEOMETRY_SKIPPED"
	EntityUnsupported   Code = "ENTITY_UNSUPPORTED"
	TextureApproximated Code = "TEXTURE_APPROXIMATED"
)

// Warning is one omission.
type Warning struct {
	Code Code `json:"code"`
	// Detail is a complete sentence that the app shows to the user as it is.
	Detail string `json:"detail"`
}

// maxCount is the number of warnings that a List keeps.
const maxCount = 100

// List is an ordered set of warnings. The zero value is ready to use.
type List []Warning

// Add appends a warning with a formatted detail, unless the list is full or already holds it.
func (l *List) Add(code Code, format string, arguments ...any) {
	entry := Warning{Code: code, Detail: fmt.Sprintf(format, arguments...)}
	if len(*l) >= maxCount || slices.Contains(*l, entry) {
		return
	}
	if len(*l) == maxCount-1 {
		entry.Detail = "More was left out than can be listed here."
	}
	*l = append(*l, entry)
}

// Merge adds every warning of other.
func (l *List) Merge(other List) {
	for _, entry := range other {
		l.Add(entry.Code, "%s", entry.Detail)
	}
}

// FormatCount returns count with the matching noun, such as "1 face" or "3 faces".
func FormatCount(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return fmt.Sprintf("%d %s", count, plural)
}
