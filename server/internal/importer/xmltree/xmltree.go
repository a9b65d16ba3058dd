// Package xmltree reads the XML formats, whole as a tree or as a stream of tokens.
package xmltree

import (
	"bytes"
	"encoding/xml"
	"fmt"
	"io"
	"iter"
	"strings"

	"golang.org/x/net/html/charset"

	"cutaway/server/internal/importer/textscan"
)

// maxDepth bounds the nesting of elements, and so the recursion of every reader of a tree.
const maxDepth = 500

// Element is an XML element. Names are local names. Every method accepts a nil receiver, which has no content.
type Element struct {
	name       string
	attributes []xml.Attr
	text       []byte
	children   []*Element
}

// newDecoder returns a decoder of data that honours its byte order mark or declared encoding.
func newDecoder(data []byte) *xml.Decoder {
	decoder := xml.NewDecoder(bytes.NewReader(textscan.RemoveBOM(data)))
	decoder.CharsetReader = func(label string, input io.Reader) (io.Reader, error) {
		if strings.HasPrefix(strings.ToLower(label), "utf-16") {
			return input, nil // RemoveBOM has converted it.
		}
		return charset.NewReaderLabel(label, input)
	}
	return decoder
}

// FindRootName returns the name of the root element of the document that starts with header, or "".
func FindRootName(header []byte) string {
	if !bytes.HasPrefix(bytes.TrimSpace(textscan.RemoveBOM(header)), []byte("<")) {
		return ""
	}
	start, _ := readRootStart(newDecoder(header)) // An error leaves the name empty.
	return start.Name.Local
}

// Parse returns the root element of a document.
func Parse(data []byte) (*Element, error) {
	return ParseStream(data, func(*Element) bool { return false })
}

// ParseStream is Parse for large documents. It calls consume for each element below the root as the element ends, and
// leaves those for which consume returns true out of the tree.
func ParseStream(data []byte, consume func(*Element) bool) (*Element, error) {
	decoder := newDecoder(data)
	start, err := readRootStart(decoder)
	if err != nil {
		return nil, fmt.Errorf("find XML root element: %w", err)
	}
	return readElement(decoder, start, consume, 0)
}

func readRootStart(decoder *xml.Decoder) (xml.StartElement, error) {
	for {
		token, err := decoder.RawToken()
		if start, ok := token.(xml.StartElement); ok || err != nil {
			return start, err
		}
	}
}

func readElement(decoder *xml.Decoder, start xml.StartElement, consume func(*Element) bool, depth int) (*Element, error) {
	if depth > maxDepth {
		return nil, fmt.Errorf("XML nesting depth exceeds %d", maxDepth)
	}
	element := &Element{name: start.Name.Local, attributes: start.Attr}
	for {
		token, err := decoder.RawToken()
		if err != nil {
			return nil, fmt.Errorf("read XML element %q: %w", element.name, err)
		}
		switch token := token.(type) {
		case xml.StartElement:
			child, err := readElement(decoder, token, consume, depth+1)
			if err != nil {
				return nil, err
			}
			element.text = element.text[:0]
			if !consume(child) {
				element.children = append(element.children, child)
			}
		case xml.CharData:
			element.text = append(element.text, token...)
		case xml.EndElement:
			return element, nil
		}
	}
}

// Name returns the element's name.
func (e *Element) Name() string {
	if e == nil {
		return ""
	}
	return e.name
}

// Text returns the trimmed character data after the last child.
func (e *Element) Text() string {
	if e == nil {
		return ""
	}
	return string(bytes.TrimSpace(e.text))
}

// Attributes returns all attributes.
func (e *Element) Attributes() []xml.Attr {
	if e == nil {
		return nil
	}
	return e.attributes
}

// Attribute returns the value of an attribute, or "".
func (e *Element) Attribute(name string) string {
	for _, attribute := range e.Attributes() {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}

// Children returns all child elements.
func (e *Element) Children() []*Element {
	if e == nil {
		return nil
	}
	return e.children
}

// FindAll yields the descendants that path, a sequence of child names, reaches.
func (e *Element) FindAll(path ...string) iter.Seq[*Element] {
	return func(yield func(*Element) bool) { e.visitPath(path, yield) }
}

// Find returns the first element of FindAll, or nil.
func (e *Element) Find(path ...string) *Element {
	for element := range e.FindAll(path...) {
		return element
	}
	return nil
}

func (e *Element) visitPath(path []string, yield func(*Element) bool) bool {
	if len(path) == 0 {
		return yield(e)
	}
	for _, child := range e.Children() {
		if child.name == path[0] && !child.visitPath(path[1:], yield) {
			return false
		}
	}
	return true
}
