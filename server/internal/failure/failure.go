// Package failure defines the error codes with which a conversion can fail.
package failure

import (
	"errors"
	"fmt"
	"slices"
)

// Code identifies the cause of a failed conversion. The app maps each code to a message and advice.
type Code string

// Causes that lie in the uploaded file.
const (
	// FormatNotSupported: neither the content nor the extension matches a registered format.
	FormatNotSupported Code = "FORMAT_NOT_SUPPORTED"
	// FileCorrupt: the file is truncated or violates its format.
	FileCorrupt Code = "FILE_CORRUPT"
	// FileEncrypted: the file is password-protected.
	FileEncrypted Code = "FILE_ENCRYPTED"
	// VersionNotSupported: the importer does not read this version of the format.
	VersionNotSupported Code = "VERSION_NOT_SUPPORTED"
	// NoGeometry: the file is valid and holds nothing to draw.
	NoGeometry Code = "NO_GEOMETRY"
	// NoDisplayGeometry: a native CAD file was saved without its display mesh.
	NoDisplayGeometry Code = "NO_DISPLAY_GEOMETRY"
	// GeometryNotSupported: all or most of the geometry is of a kind that the importer cannot triangulate.
	GeometryNotSupported Code = "GEOMETRY_NOT_SUPPORTED"
	// ReferencedFilesMissing: an assembly was uploaded without its parts.
	ReferencedFilesMissing Code = "REFERENCED_FILES_MISSING"
	// RootFileAmbiguous: several files of a ZIP qualify as its root.
	RootFileAmbiguous Code = "ROOT_FILE_AMBIGUOUS"
	// RootFileNotFound: a ZIP holds no supported file, or not the requested root.
	RootFileNotFound Code = "ROOT_FILE_NOT_FOUND"
	// ArchiveInvalid: a ZIP is damaged or has an entry that escapes its directory.
	ArchiveInvalid Code = "ARCHIVE_INVALID"
	// ArchiveTooLarge: a ZIP exceeds the entry count or extracted size limit.
	ArchiveTooLarge Code = "ARCHIVE_TOO_LARGE"
	// ModelTooLarge: the model exceeds the component, triangle or output size limit.
	ModelTooLarge Code = "MODEL_TOO_LARGE"
)

// Causes that lie in the server or its limits.
const (
	ConversionTimeout     Code = "CONVERSION_TIMEOUT"
	ConversionOutOfMemory Code = "CONVERSION_OUT_OF_MEMORY"
	ConverterCrashed      Code = "CONVERTER_CRASHED"
	ConverterUnavailable  Code = "CONVERTER_UNAVAILABLE"
	StorageFailed         Code = "STORAGE_FAILED"
	WorkerLost            Code = "WORKER_LOST"
)

// Error is a conversion failure with a known cause.
type Error struct {
	Code Code `json:"code"`
	// Detail is the technical cause, for logs and the command line. The app never receives it.
	Detail string `json:"detail"`
	// MissingFiles lists base names, for ReferencedFilesMissing.
	MissingFiles []string `json:"missingFiles,omitempty"`
	// RootCandidates lists paths inside the ZIP, for RootFileAmbiguous.
	RootCandidates []string `json:"rootCandidates,omitempty"`
}

// Error returns the code followed by the detail.
func (e *Error) Error() string { return string(e.Code) + ": " + e.Detail }

// New returns an Error with a formatted detail.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewMissingFiles returns the ReferencedFilesMissing error for fileNames.
func NewMissingFiles(fileNames []string) *Error {
	uniqueNames := slices.Compact(slices.Sorted(slices.Values(fileNames)))
	missingFilesError := New(ReferencedFilesMissing, "referenced files are not in the upload: %q", uniqueNames)
	missingFilesError.MissingFiles = uniqueNames
	return missingFilesError
}

// From returns the Error in the chain of err, or a new one with defaultCode if there is none.
func From(err error, defaultCode Code) *Error {
	if conversionError, ok := errors.AsType[*Error](err); ok {
		return conversionError
	}
	return New(defaultCode, "%v", err)
}
