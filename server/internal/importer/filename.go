package importer

import (
	"path"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// revisionPattern matches the revision number that Creo appends on every save, as in "base.prt.3".
var revisionPattern = regexp.MustCompile(`(?is)^(.*\.(?:prt|asm))\.(\d{1,9})$`)

// FileName is a base name split into its parts.
type FileName struct {
	Stem string
	// Extension is lower case, without the dot.
	Extension string
	// Revision is the number of a Creo file name, or 0.
	Revision int
}

// ParseFileName splits the base name of a Windows or POSIX path.
func ParseFileName(filePath string) FileName {
	baseName := GetBaseName(filePath)
	revision := 0
	if match := revisionPattern.FindStringSubmatch(baseName); match != nil {
		baseName = match[1]
		revision, _ = strconv.Atoi(match[2]) // The pattern admits only valid numbers.
	}
	suffix := path.Ext(baseName)
	return FileName{
		Stem:      strings.TrimSuffix(baseName, suffix),
		Extension: strings.ToLower(strings.TrimPrefix(suffix, ".")),
		Revision:  revision,
	}
}

// GetBaseName returns the last element of a Windows or POSIX path.
func GetBaseName(filePath string) string {
	return filePath[strings.LastIndexAny(filePath, `/\`)+1:]
}

// buildLookupKey returns the form in which base names are compared: without case, Unicode composition or revision.
func buildLookupKey(filePath string) string {
	name := ParseFileName(filePath)
	return foldName(name.Stem) + "." + name.Extension
}

func foldName(name string) string { return strings.ToLower(norm.NFC.String(name)) }
