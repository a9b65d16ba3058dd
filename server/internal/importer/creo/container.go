package creo

import (
	"bytes"
	"fmt"
	"os"
	"strings"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/creo/psb"
)

const (
	fileSignature  = "#UGC:"
	tableSignature = "\n#UGC_TOC 2 "
	// nextTableName is the entry that locates the continuation of a table of contents.
	nextTableName = "NEXT_TOC_ENTRY"
)

// The sections that the importer reads.
const (
	unitsSection      = "BasicText"
	geometrySection   = "VisibGeom"
	displaySection    = "SolidPrimdata"
	partSection       = "NeuPrtSld"
	assemblySection   = "NeuAsmSld"
	componentsSection = "FeatDefsCmp"
)

// container holds the sections of a part or an assembly, keyed by name.
type container map[string]section

type section struct {
	data         []byte
	expandedSize int
}

func readContainer(path string) (container, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	if !bytes.HasPrefix(data, []byte(fileSignature)) {
		return nil, fmt.Errorf("file does not start with %q", fileSignature)
	}
	header, _, hasTable := bytes.Cut(data, []byte(tableSignature))
	if !hasTable {
		return nil, failure.New(failure.VersionNotSupported, "file has no table of contents of version 2")
	}
	// Offsets count from the product banner, which is the line before the first table.
	body := data[bytes.LastIndexByte(header, '\n')+1:]
	sections := container{}
	for table := data[len(header)+1:]; table != nil; {
		if table, err = sections.readTable(table, body); err != nil {
			return nil, err
		}
	}
	return sections, nil
}

// readTable adds the entries of one table of contents, and returns the rest of the file from the next table, or nil.
func (c container) readTable(table, body []byte) (nextTable []byte, err error) {
	var rowCount, rowSize int
	if _, err := fmt.Fscanf(bytes.NewReader(table), "#UGC_TOC 2 %d %d", &rowCount, &rowSize); err != nil {
		return nil, fmt.Errorf("table of contents: %w", err)
	}
	if rowSize < 1 || rowCount >= len(table)/rowSize {
		return nil, fmt.Errorf("%d table rows of %d bytes exceed the remaining %d bytes", rowCount, rowSize, len(table))
	}
	for index := 1; index <= rowCount; index++ {
		var name string
		var offset, size, expandedSize int
		row := string(table[index*rowSize : (index+1)*rowSize])
		if _, err := fmt.Sscanf(row, "%s %x %x %x", &name, &offset, &size, &expandedSize); err != nil || strings.HasPrefix(name, "ModelView") {
			continue // An unused row, or a saved view, which has another layout.
		}
		if offset < 0 || size < 0 || offset > len(body) || size > len(body)-offset && name != nextTableName {
			return nil, fmt.Errorf("section %q of %d bytes at offset %d exceeds body size %d", name, size, offset, len(body))
		}
		if name != nextTableName {
			c[name] = section{data: body[offset : offset+size], expandedSize: expandedSize}
		} else if len(body)-offset <= len(table)-(rowCount+1)*rowSize {
			nextTable = body[offset:]
		}
	}
	return nextTable, nil
}

// readSection returns the content of a section, after the line with its name. A missing section is empty.
func (c container) readSection(name string) ([]byte, error) {
	_, content, _ := bytes.Cut(c[name].data, []byte("\n"))
	if bytes.HasPrefix(content, []byte(compressSignature)) {
		return uncompress(content, c[name].expandedSize)
	}
	return content, nil
}

func (c container) parseSection(name string) (*psb.Node, error) {
	content, err := c.readSection(name)
	if err != nil {
		return nil, fmt.Errorf("section %s: %w", name, err)
	}
	root, err := psb.Parse(content)
	if err != nil {
		return root, fmt.Errorf("section %s: %w", name, err)
	}
	return root, nil
}
