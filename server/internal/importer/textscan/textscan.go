// Package textscan reads the whitespace-separated words and numbers of text formats.
package textscan

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"os"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/geom"
)

// ReadFile reads a text file, which may be compressed with gzip as STPZ and WRZ are, and applies RemoveBOM to it.
func ReadFile(path string) ([]byte, error) {
	data, err := os.ReadFile(path)
	if err != nil || !bytes.HasPrefix(data, []byte{0x1F, 0x8B}) {
		return RemoveBOM(data), err
	}
	reader, err := gzip.NewReader(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	data, err = archive.ReadAll(reader)
	return RemoveBOM(data), err
}

// RemoveBOM returns data without its byte order mark, converted to UTF-8 if the mark announces UTF-16.
func RemoveBOM(data []byte) []byte {
	if bytes.HasPrefix(data, []byte{0xFF, 0xFE}) || bytes.HasPrefix(data, []byte{0xFE, 0xFF}) {
		decoded, _, _ := transform.Bytes(unicode.BOMOverride(transform.Nop), data) // Invalid input becomes U+FFFD.
		return decoded
	}
	return bytes.TrimPrefix(data, []byte("\uFEFF"))
}

// DecodeName returns a trimmed name from a format that declares no encoding: UTF-8 if valid, otherwise Windows-1252.
func DecodeName(name []byte) string {
	if !utf8.Valid(name) {
		name, _ = charmap.Windows1252.NewDecoder().Bytes(name) // Every byte has a mapping.
	}
	return strings.TrimSpace(string(name))
}

// Scanner splits text at whitespace. The first error is kept for Err, so a caller checks once per record.
type Scanner struct {
	remaining []byte
	err       error
}

// NewScanner returns a Scanner at the start of text.
func NewScanner(text []byte) *Scanner { return &Scanner{remaining: text} }

// Err returns the first error of ReadFloat or ReadInt.
func (s *Scanner) Err() error { return s.err }

// Remaining returns the unread text.
func (s *Scanner) Remaining() []byte { return s.remaining }

// HasWord skips whitespace and reports whether any text follows.
func (s *Scanner) HasWord() bool {
	start := 0
	for start < len(s.remaining) && s.remaining[start] <= ' ' {
		start++
	}
	s.remaining = s.remaining[start:]
	return len(s.remaining) > 0
}

// ReadWord returns the next word, which is empty at the end of the text.
func (s *Scanner) ReadWord() []byte {
	s.HasWord()
	length := 0
	for length < len(s.remaining) && s.remaining[length] > ' ' {
		length++
	}
	word := s.remaining[:length]
	s.remaining = s.remaining[length:]
	return word
}

// ReadLine returns the rest of the current line and moves past its LF, CRLF or CR.
func (s *Scanner) ReadLine() []byte {
	length := 0
	for length < len(s.remaining) && s.remaining[length] != '\n' && s.remaining[length] != '\r' {
		length++
	}
	line := s.remaining[:length]
	s.remaining = bytes.TrimPrefix(bytes.TrimPrefix(s.remaining[length:], []byte("\r")), []byte("\n"))
	return line
}

// ReadFloat returns the next word as a number. It accepts the decimal comma that some locales write.
func (s *Scanner) ReadFloat() float64 {
	word := s.ReadWord()
	value, err := strconv.ParseFloat(string(word), 64)
	if err != nil {
		value, err = strconv.ParseFloat(strings.Replace(string(word), ",", ".", 1), 64)
	}
	if err != nil {
		s.recordError("a number", word)
		return 0
	}
	return value
}

// ReadInt returns the next word as a decimal integer.
func (s *Scanner) ReadInt() int {
	word := s.ReadWord()
	value, err := strconv.Atoi(string(word))
	if err != nil {
		s.recordError("an integer", word)
		return 0
	}
	return value
}

// ReadVec3 returns the next three numbers.
func (s *Scanner) ReadVec3() geom.Vec3 {
	return geom.Vec3{X: s.ReadFloat(), Y: s.ReadFloat(), Z: s.ReadFloat()}
}

func (s *Scanner) recordError(expected string, word []byte) {
	if s.err == nil {
		s.err = fmt.Errorf("expected %s, found %.40q", expected, word)
	}
}

// Reset moves the scanner to the start of text and keeps its error, so that one check covers many short texts.
func (s *Scanner) Reset(text string) *Scanner {
	s.remaining = []byte(text)
	return s
}
