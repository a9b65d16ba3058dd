// Package model holds a user's models: their creation, upload, listing, download and deletion.
package model

import (
	"errors"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/warning"
)

const (
	// MaxSourceSizeBytes is the size limit of an upload.
	MaxSourceSizeBytes = 500 << 20
	// maxFailedSourceBytes bounds the files that a user keeps without paying for them, since failures are refunded.
	maxFailedSourceBytes = 2 << 30

	maxNameLength = 120
)

// The errors of this package.
var (
	ErrNotFound             = errors.New("model does not exist")
	ErrNotReady             = errors.New("model is not ready")
	ErrNameInvalid          = errors.New("name must have 1 to 120 characters")
	ErrFormatNotSupported   = errors.New("extension of fileName is not supported")
	ErrFileEmpty            = errors.New("sourceSizeBytes is 0")
	ErrFileTooLarge         = errors.New("sourceSizeBytes exceeds 500 MB")
	ErrFailedStorageFull    = errors.New("source files of failed models exceed 2 GB")
	ErrSizeMismatch         = errors.New("body length differs from sourceSizeBytes")
	ErrIdempotencyKeyReused = errors.New("idempotency key was used for a different file")
)

// Status is the state of a model and of its job.
type Status string

// The statuses, in the order in which a model passes through them.
const (
	StatusUploading  Status = "uploading"
	StatusQueued     Status = "queued"
	StatusProcessing Status = "processing"
	StatusReady      Status = "ready"
	StatusFailed     Status = "failed"
)

// StatusChange is one entry of a model's history.
type StatusChange struct {
	Status Status    `json:"status"`
	At     time.Time `json:"at"`
}

// Failure is the part of a conversion error that the owner may see.
type Failure struct {
	Code           failure.Code `json:"code"`
	MissingFiles   []string     `json:"missingFiles"`
	RootCandidates []string     `json:"rootCandidates"`
}

// Package describes the package of a ready model.
type Package struct {
	ID                string       `json:"id"`
	UnpackedSizeBytes int64        `json:"unpackedSizeBytes"`
	ComponentCount    int          `json:"componentCount"`
	TriangleCount     int          `json:"triangleCount"`
	SheetCount        int          `json:"sheetCount"`
	HasThumbnail      bool         `json:"hasThumbnail"`
	Warnings          warning.List `json:"warnings"`
}

// Model is one uploaded file with the state of its conversion.
type Model struct {
	ID              uuid.UUID
	SequenceNumber  int64
	OwnerID         uuid.UUID
	Name            string
	FileName        string
	SourceFormat    string
	SourceSizeBytes int64
	SourceStored    bool
	Dimension       string
	Status          Status
	StatusHistory   []StatusChange
	Progress        int
	Attempt         int
	CreditCost      int
	// Failure is set only in StatusFailed.
	Failure *Failure
	// Package and PackageSizeBytes are set only in StatusReady.
	Package          *Package
	PackageSizeBytes *int64
	CreatedAt        time.Time
	UpdatedAt        time.Time
}

// normalizeName trims name and replaces each control character, such as a line break or NUL, with a space.
func normalizeName(name string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp) {
			return ' '
		}
		return character
	}, name))
}

func truncateName(name string) string {
	characters := []rune(name)
	return strings.TrimSpace(string(characters[:min(len(characters), maxNameLength)]))
}
