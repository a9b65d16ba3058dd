// Package psb reads the self-describing binary encoding of the sections of a Creo file.
//
// A section is a sequence of values that form a tree. A value's field and level are written only where they differ
// from those that last followed the previous field, and its dimensions only where they differ from the field's last.
package psb

import (
	"bytes"
	"strings"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/importer/textscan"
)

// Tokens before a value.
const (
	defineField    = 0xE0
	closeNoLevel   = 0xF0 // The next three tokens close one, two and three levels.
	closeLevels    = 0xF4
	selectField    = 0xF7
	oneDimension   = 0xF8
	twoDimensions  = 0xF9
	manyDimensions = 0xFA
	noDimension    = 0xFB
	newRowCount    = 0xFC
)

// Tokens in place of a value.
const (
	nullValue      = 0xE1
	structureValue = 0xE2
	pointerValue   = 0xE3
	repeatOnce     = 0xE4 // The next two tokens repeat twice and three times.
	repeatMany     = 0xE7
)

// Field types.
const (
	structureType = 0
	doubleType    = 2
	stringType    = 3
	characterType = 4
	floatType     = 6
	byteType      = 7
	wideTextType  = 10
)

const (
	// Repeated numbers take almost no bytes, so the arrays of a section share a budget that is linear in its size.
	baseNumberBudget    = 1 << 16
	numberBudgetPerByte = 8
)

type field struct {
	name, variant     string
	valueType         uint8
	isArray           bool
	rowCount, rowSize int
	// successor is the field that last followed this one, after closedLevelCount levels had ended.
	successor        *field
	closedLevelCount int
}

type parser struct {
	*binread.Reader
	fields []*field
	// openNodes is the path from the root to the structure or array that is being filled.
	openNodes    []*Node
	numberBudget int
}

// Parse returns the top-level value of a section. After an error it holds what preceded the error.
func Parse(data []byte) (*Node, error) {
	root := &Node{}
	p := parser{Reader: binread.NewBigEndian(data), openNodes: []*Node{root}, numberBudget: baseNumberBudget + numberBudgetPerByte*len(data)}
	for previous := (&field{}); ; previous = previous.successor {
		if p.readTransition(previous); p.Remaining() == 0 {
			break
		}
		if previous.successor == nil || previous.closedLevelCount < 0 || previous.closedLevelCount >= len(p.openNodes) {
			p.Failf("value after field %q has no field, or closes %d of %d levels", previous.name, previous.closedLevelCount, len(p.openNodes)-1)
			break
		}
		p.openNodes = p.openNodes[:len(p.openNodes)-previous.closedLevelCount]
		p.readDimensions(previous.successor)
		p.readValue(previous.successor)
	}
	return append(root.children, nil)[0], p.Err()
}

// peekToken returns the next byte, or 0 at the end.
func (p *parser) peekToken() byte {
	if next := p.Peek(1); len(next) > 0 {
		return next[0]
	}
	return 0
}

// readTransition updates what follows the previous field.
func (p *parser) readTransition(previous *field) {
	for {
		switch token := p.peekToken(); {
		case token == defineField:
			p.Skip(1)
			defined := &field{valueType: p.ReadUint8(), rowCount: 1, rowSize: 1}
			defined.name, defined.variant, _ = strings.Cut(strings.TrimSuffix(p.readText(), ")"), "(")
			p.fields, previous.successor = append(p.fields, defined), defined
		case token == selectField:
			p.Skip(1)
			if number := p.readInteger(); number >= 1 && number <= len(p.fields) {
				previous.successor = p.fields[number-1]
			} else {
				p.Failf("field number %d is outside 1 to %d", number, len(p.fields))
			}
		case token == closeLevels:
			p.Skip(1)
			previous.closedLevelCount = p.readInteger()
		case token >= closeNoLevel && token < closeLevels:
			previous.closedLevelCount = int(p.ReadUint8() - closeNoLevel)
		default:
			return
		}
	}
}

func (p *parser) readDimensions(current *field) {
	token := p.peekToken()
	if token < oneDimension || token > newRowCount {
		return
	}
	p.Skip(1)
	current.isArray = token != noDimension
	switch token {
	case noDimension:
		current.rowCount, current.rowSize = 1, 1
	case oneDimension:
		current.rowCount, current.rowSize = p.readInteger(), 1
	case twoDimensions:
		current.rowCount, current.rowSize = p.readInteger(), p.readInteger()
	case newRowCount:
		current.rowCount = p.readInteger()
	case manyDimensions:
		dimensionCount := p.CheckCount(p.readInteger(), 1)
		current.rowCount, current.rowSize = p.readInteger(), 1
		for range dimensionCount - 1 {
			current.rowSize *= p.readInteger()
		}
	}
}

func (p *parser) readValue(current *field) {
	parent, node := p.openNodes[len(p.openNodes)-1], &Node{field: current}
	parent.children = append(parent.children, node)
	switch {
	case current.valueType == structureType && current.isArray:
		p.openNodes = append(p.openNodes, node)
	case current.valueType == stringType || current.valueType == wideTextType:
		p.readTexts(node)
	case p.peekToken() == nullValue:
		p.Skip(1)
	case current.valueType == structureType:
		if token := p.ReadUint8(); token != structureValue && token != pointerValue {
			p.Failf("structure %q starts with token %#x", current.name, token)
		}
		p.openNodes = append(p.openNodes, node)
	default:
		node.numbers = p.readNumbers(current)
	}
}

// readRepeatCount returns how often the previous element is repeated, or 0 if a new element follows.
func (p *parser) readRepeatCount() int {
	token := p.peekToken()
	if token < repeatOnce || token > repeatMany {
		return 0
	}
	if p.Skip(1); token == repeatMany {
		return p.readInteger()
	}
	return int(token-repeatOnce) + 1
}

// readTexts keeps the last text of an array.
func (p *parser) readTexts(node *Node) {
	for textCount := 0; textCount < node.field.rowCount*node.field.rowSize && p.Err() == nil; textCount++ {
		if p.peekToken() == nullValue {
			p.Skip(1)
		} else {
			node.text = p.readText()
		}
	}
}

func (p *parser) readText() string {
	text := p.ReadBytes(bytes.IndexByte(p.Peek(p.Remaining()), 0))
	p.Skip(1)
	return textscan.DecodeName(text)
}

func (p *parser) readNumbers(current *field) []float64 {
	numberCount := current.rowCount * current.rowSize
	if numberCount < 0 || numberCount > p.numberBudget {
		p.Failf("%d numbers of field %q exceed the remaining budget of %d", numberCount, current.name, p.numberBudget)
		return nil
	}
	p.numberBudget -= numberCount
	numbers := make([]float64, 0, numberCount)
	for len(numbers) < numberCount && p.Err() == nil {
		repeatCount := p.readRepeatCount()
		if repeatCount == 0 {
			numbers = append(numbers, p.readNumber(current.valueType))
			continue
		}
		if len(numbers) == 0 || repeatCount > numberCount-len(numbers) {
			p.Failf("repeat count %d at index %d does not fit %d numbers", repeatCount, len(numbers), numberCount)
			break
		}
		for range repeatCount {
			numbers = append(numbers, numbers[len(numbers)-1])
		}
	}
	return numbers
}
