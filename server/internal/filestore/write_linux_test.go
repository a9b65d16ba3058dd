package filestore

import (
	"io"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
)

func TestFullDiskIsWriteFailure(t *testing.T) {
	_, err := WriteFile("/dev/full", strings.NewReader("content"))

	assert.ErrorIs(t, err, ErrWriteFailed)
}

func TestReadErrorIsNotWriteFailure(t *testing.T) {
	_, err := WriteFile(filepath.Join(t.TempDir(), "source"), iotest.ErrReader(io.ErrUnexpectedEOF))

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.NotErrorIs(t, err, ErrWriteFailed)
}
