package vrml

import (
	"maps"
	"slices"
	"strings"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
)

// maxCopyCount bounds the nodes that prototypes expand to, which can grow exponentially with the file size.
const maxCopyCount = 1_000_000

// Document is a parsed file.
type Document struct {
	Roots []*Node
	Unit  scene.Unit

	isVersion1  bool
	inlineNodes []*Node
	copyCount   int
}

// Node is a node of the scene graph, of any type. USE gives a node several parents, but never makes a cycle.
type Node struct {
	Type   string
	Name   string
	Fields map[string]Field

	isExternal bool
}

// Field is a value of any field type.
type Field struct {
	Numbers []float64
	// Words holds strings, booleans and enumeration values.
	Words []string
	Nodes []*Node
	// Parameter names the prototype field that replaces this one, for "IS".
	Parameter string
}

// Prototype is a node type that a file defines. An external one has no body.
type Prototype struct {
	Defaults map[string]Field
	Body     []*Node
}

// Scope holds the names that DEF and PROTO have defined.
type Scope struct {
	Nodes      map[string]*Node
	Prototypes map[string]Prototype
}

// NewScope returns an empty scope.
func NewScope() Scope { return Scope{Nodes: map[string]*Node{}, Prototypes: map[string]Prototype{}} }

// NewBodyScope returns the scope of a prototype body, which has its own node names.
func (s Scope) NewBodyScope() Scope {
	return Scope{Nodes: map[string]*Node{}, Prototypes: s.Prototypes}
}

// Err reports whether the document exceeded its limit while it was parsed.
func (d *Document) Err() error {
	if d.copyCount > maxCopyCount {
		return failure.New(failure.ModelTooLarge, "prototypes expand to more than %d nodes", maxCopyCount)
	}
	return nil
}

// FinishNode records a parsed node in scope and returns it, or its expansion if its type is a prototype.
func (d *Document) FinishNode(node *Node, scope Scope) *Node {
	name := node.Name
	prototype, isPrototype := scope.Prototypes[node.Type]
	node.isExternal = isPrototype && len(prototype.Body) == 0
	if len(prototype.Body) > 0 {
		arguments := maps.Clone(prototype.Defaults)
		maps.Copy(arguments, node.Fields)
		node = d.substituteArguments(prototype.Body[0], arguments, map[*Node]*Node{})
	}
	if name != "" {
		node.Name, scope.Nodes[name] = name, node
	}
	if node.Type == "Inline" || node.Type == "WWWInline" {
		d.inlineNodes = append(d.inlineNodes, node)
	}
	return node
}

// substituteArguments returns a copy of original in which arguments replace the parameters.
func (d *Document) substituteArguments(original *Node, arguments map[string]Field, copies map[*Node]*Node) *Node {
	if existing, found := copies[original]; found {
		return existing
	}
	result := &Node{Type: original.Type, Name: original.Name, Fields: map[string]Field{}, isExternal: original.isExternal}
	copies[original] = result
	if d.copyCount++; d.copyCount > maxCopyCount {
		return result
	}
	for name, field := range original.Fields {
		if field.Parameter != "" {
			result.Fields[name] = arguments[field.Parameter]
			continue
		}
		children := field.Nodes
		field.Nodes = nil
		for _, child := range children {
			field.Nodes = append(field.Nodes, d.substituteArguments(child, arguments, copies))
		}
		result.Fields[name] = field
	}
	return result
}

// ListInlinedFiles returns the URLs of all Inline nodes.
func (d *Document) ListInlinedFiles() []string {
	var urls []string
	for _, node := range d.inlineNodes {
		urls = append(urls, node.listURLs()...)
	}
	return urls
}

// getField accepts a nil receiver, as do the methods built on it.
func (n *Node) getField(name string) Field {
	if n == nil {
		return Field{}
	}
	return n.Fields[name]
}

func (n *Node) getChild(name string) *Node {
	if nodes := n.getField(name).Nodes; len(nodes) > 0 {
		return nodes[0]
	}
	return nil
}

func (n *Node) getNumber(name string, defaultValue float64) float64 {
	if numbers := n.getField(name).Numbers; len(numbers) > 0 {
		return numbers[0]
	}
	return defaultValue
}

func (n *Node) getVector(name string, defaultValue geom.Vec3) geom.Vec3 {
	if numbers := n.getField(name).Numbers; len(numbers) >= 3 {
		return geom.NewVec3(numbers[0], numbers[1], numbers[2])
	}
	return defaultValue
}

func (n *Node) listVectors(name string) []geom.Vec3 {
	numbers := n.getField(name).Numbers
	vectors := make([]geom.Vec3, len(numbers)/3)
	for index := range vectors {
		vectors[index] = geom.NewVec3(numbers[3*index], numbers[3*index+1], numbers[3*index+2])
	}
	return vectors
}

// getRotation returns the rotation at index in a list, or its last one.
func (n *Node) getRotation(name string, index int) geom.Matrix {
	numbers := n.getField(name).Numbers
	if len(numbers) < 4 {
		return geom.Identity()
	}
	numbers = numbers[4*min(index, len(numbers)/4-1):]
	return geom.NewRotation(geom.NewVec3(numbers[0], numbers[1], numbers[2]), numbers[3])
}

// getKeyword returns the words of a field, joined and in upper case.
func (n *Node) getKeyword(name string) string {
	return strings.ToUpper(strings.Join(n.getField(name).Words, " "))
}

// isEnabled returns a boolean field that defaults to TRUE.
func (n *Node) isEnabled(name string) bool { return n.getKeyword(name) != "FALSE" }

// listURLs returns the alternative locations of an inlined file or a texture, in either VRML version.
func (n *Node) listURLs() []string {
	urls := slices.Concat(n.getField("url").Words, n.getField("filename").Words, n.getField("name").Words)
	for index, url := range urls {
		urls[index] = importer.UnescapeURI(url)
	}
	return urls
}
