package convert

import (
	"io"
	"os"
	"slices"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
)

// detection is what a file turned out to be.
type detection struct {
	// isBundle is true for a ZIP that is not itself a registered format. The other fields are then unset.
	isBundle bool
	format   format
	// extension is the file's own, unless its content is in another format.
	extension string
}

// detectFormat trusts the content of file first, and its extension only if no probe recognises the content.
func detectFormat(file importer.File) (detection, error) {
	input, err := os.Open(file.Path)
	if err != nil {
		return detection{}, failure.New(failure.StorageFailed, "%v", err)
	}
	defer input.Close()
	content, err := readContent(input)
	if err != nil {
		return detection{}, failure.New(failure.StorageFailed, "%v", err)
	}
	if len(content.Header) == 0 {
		return detection{}, failure.New(failure.FileCorrupt, "file %q is empty", file.Name)
	}

	extension := importer.ParseFileName(file.Name).Extension
	namedFormats := findFormatsByExtension(extension)
	matchesContent := func(row format) bool { return row.probe != nil && row.probe(content) }
	if index := slices.IndexFunc(namedFormats, matchesContent); index >= 0 {
		return detection{format: namedFormats[index], extension: extension}, nil
	}
	if index := slices.IndexFunc(formats, matchesContent); index >= 0 {
		return detection{format: formats[index], extension: formats[index].extensions[0]}, nil
	}
	if extension == bundleExtension || archive.HasZIPSignature(content.Header) {
		return detection{isBundle: true}, nil
	}
	if len(namedFormats) == 0 {
		return detection{}, failure.New(failure.FormatNotSupported, "file %q matches no registered format", file.Name)
	}
	return detection{format: namedFormats[0], extension: extension}, nil
}

func readContent(input *os.File) (importer.Content, error) {
	info, err := input.Stat()
	if err != nil {
		return importer.Content{}, err
	}
	header, err := io.ReadAll(io.LimitReader(input, importer.HeaderSize))
	return importer.Content{Header: header, Reader: io.NewSectionReader(input, 0, info.Size())}, err
}
