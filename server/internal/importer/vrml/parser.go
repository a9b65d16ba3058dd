package vrml

import (
	"fmt"
	"slices"
	"strings"

	"cutaway/server/internal/scene"
)

const maxDepth = 500

var (
	// argumentCounts gives the length of the statements that do not affect the scene.
	argumentCounts = map[string]int{"ROUTE": 3, "PROFILE": 1, "COMPONENT": 1, "META": 2, "IMPORT": 1, "EXPORT": 1, "AS": 1, "NULL": 0}
	// Interface declarations with one of these access types have a default value, and those with the others do not.
	valueAccessTypes = []string{"field", "exposedField", "initializeOnly", "inputOutput"}
	eventAccessTypes = []string{"eventIn", "eventOut", "inputOnly", "outputOnly"}
)

// parser reads both VRML versions without a schema: the syntax of a value shows where it ends.
type parser struct {
	lexer
	document *Document
	depth    int
	err      error
}

// fail records the first error and moves to the end of the text, which ends every loop.
func (p *parser) fail(format string, arguments ...any) {
	if p.err == nil {
		p.err = fmt.Errorf(format, arguments...)
	}
	p.lexer = lexer{}
}

func (p *parser) expect(token string) {
	if !p.skip(token) {
		p.fail("expected %q, found %.40q", token, p.token)
	}
}

// parseUntil calls parseItem until it meets the closing token, which it consumes.
func (p *parser) parseUntil(closing string, parseItem func()) {
	if p.depth++; p.depth > maxDepth {
		p.fail("nesting depth exceeds %d", maxDepth)
	}
	for !p.isAt(closing) && !p.isAt(endOfText) {
		parseItem()
	}
	p.expect(closing)
	p.depth--
}

func (p *parser) parseStatements(scope Scope, closing string) []*Node {
	var nodes []*Node
	p.parseUntil(closing, func() { nodes = p.appendStatement(nodes, scope) })
	return nodes
}

// appendStatement parses one statement and appends its node, if it is one.
func (p *parser) appendStatement(nodes []*Node, scope Scope) []*Node {
	keyword := p.readWord()
	if argumentCount, isIgnored := argumentCounts[keyword]; isIgnored {
		for range argumentCount {
			p.advance()
		}
		return nodes
	}
	switch keyword {
	case "PROTO":
		name, defaults := p.readWord(), p.parseInterface(scope, true)
		p.expect("{")
		scope.Prototypes[name] = Prototype{Defaults: defaults, Body: p.parseStatements(scope.NewBodyScope(), "}")}
	case "EXTERNPROTO":
		scope.Prototypes[p.readWord()] = Prototype{}
		p.parseInterface(scope, false)
		p.parseField(scope)
	case "UNIT":
		category, _, factor := p.readWord(), p.readWord(), p.parseField(scope).Numbers
		if category == "length" && len(factor) > 0 {
			p.document.Unit = scene.Metre * scene.Unit(factor[0])
		}
	case "USE":
		if node := scope.Nodes[p.readWord()]; node != nil {
			return append(nodes, node)
		}
	case "DEF":
		name, nodeType := p.readWord(), p.readWord()
		return append(nodes, p.parseNode(nodeType, name, scope))
	default:
		return append(nodes, p.parseNode(keyword, "", scope))
	}
	return nodes
}

func (p *parser) parseInterface(scope Scope, hasDefaults bool) map[string]Field {
	defaults := map[string]Field{}
	p.expect("[")
	p.parseUntil("]", func() {
		accessType, _, name := p.readWord(), p.readWord(), p.readWord()
		if hasDefaults && slices.Contains(valueAccessTypes, accessType) {
			defaults[name] = p.parseField(scope)
		}
	})
	return defaults
}

func (p *parser) parseNode(nodeType, name string, scope Scope) *Node {
	node := &Node{Type: nodeType, Name: name, Fields: map[string]Field{}}
	p.expect("{")
	p.parseUntil("}", func() {
		if p.isAtStatement() {
			// VRML 1.0 lists children without a field name.
			children := node.Fields["children"]
			if children.Nodes = p.appendStatement(children.Nodes, scope); len(children.Nodes) > 0 {
				node.Fields["children"] = children
			}
			return
		}
		fieldName := p.readWord()
		isEvent := slices.Contains(eventAccessTypes, fieldName)
		if isEvent || slices.Contains(valueAccessTypes, fieldName) {
			_, fieldName = p.readWord(), p.readWord() // Script and shader nodes declare their own fields.
		}
		if !isEvent || p.isAt("IS") {
			node.Fields[fieldName] = p.parseField(scope)
		}
	})
	return p.document.FinishNode(node, scope)
}

func (p *parser) parseField(scope Scope) Field {
	var field Field
	parseItem := func() {
		switch {
		case p.readNumber(&field):
		case p.isAtStatement():
			field.Nodes = p.appendStatement(field.Nodes, scope)
		default:
			p.readValue(&field)
		}
	}
	switch {
	case p.skip("IS"):
		field.Parameter = p.readWord()
	case p.skip("["):
		p.parseUntil("]", parseItem)
	case p.readNumber(&field):
		for p.readNumber(&field) {
			continue
		}
	case len(p.token) > 0 && p.token[0] == '(':
		// A VRML 1.0 bit mask, such as ( SIDES | BOTTOM ).
		for isOpen := true; isOpen && !p.isAt(endOfText); {
			field.Words = append(field.Words, p.readWord())
			isOpen = !strings.HasSuffix(field.Words[len(field.Words)-1], ")")
		}
	case !p.isAt("}"):
		parseItem()
	}
	return field
}

func (p *parser) isAtStatement() bool {
	switch string(p.token) {
	case "DEF", "USE", "PROTO", "EXTERNPROTO", "ROUTE", "NULL":
		return true
	}
	following := p.lexer
	following.advance()
	return following.isAt("{")
}
