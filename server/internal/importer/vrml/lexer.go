package vrml

import (
	"bytes"
	"strconv"
	"strings"

	"cutaway/server/internal/importer/textscan"
)

// endOfText is the token after the last.
const endOfText = ""

var stringUnescaper = strings.NewReplacer(`\\`, `\`, `\"`, `"`)

// lexer splits text into words, quoted strings and brackets. Commas are whitespace.
type lexer struct {
	token     []byte
	remaining []byte
}

// ParseValues reads the numbers, words and quoted strings of a field value.
func ParseValues(text string) Field {
	var field Field
	tokens := lexer{remaining: []byte(text)}
	for tokens.advance(); !tokens.isAt(endOfText); {
		tokens.readValue(&field)
	}
	return field
}

func (l *lexer) isAt(token string) bool { return string(l.token) == token }

// skip advances past the current token if it is the given one.
func (l *lexer) skip(token string) bool {
	found := l.isAt(token)
	if found {
		l.advance()
	}
	return found
}

// readWord returns the current token, without any quotes, and advances.
func (l *lexer) readWord() string {
	word := textscan.DecodeName(l.token)
	l.advance()
	if content, isQuoted := strings.CutPrefix(word, `"`); isQuoted {
		return stringUnescaper.Replace(strings.TrimSuffix(content, `"`))
	}
	return word
}

// readValue appends the current token to field and advances.
func (l *lexer) readValue(field *Field) {
	if !l.readNumber(field) {
		field.Words = append(field.Words, l.readWord())
	}
}

// readNumber appends the current token to field and advances, if it is a number.
func (l *lexer) readNumber(field *Field) bool {
	if len(l.token) == 0 || l.token[0] > '9' {
		return false
	}
	number, err := strconv.ParseFloat(string(l.token), 64)
	if err != nil {
		hexadecimal, err := strconv.ParseInt(string(l.token), 0, 64)
		if err != nil {
			return false
		}
		number = float64(hexadecimal)
	}
	field.Numbers = append(field.Numbers, number)
	l.advance()
	return true
}

func (l *lexer) advance() {
	text := l.remaining
	for len(text) > 0 && (isSeparator(text[0]) || text[0] == '#') {
		length := 1
		if text[0] == '#' {
			if length = bytes.IndexAny(text, "\r\n"); length < 0 {
				length = len(text)
			}
		}
		text = text[length:]
	}
	length := measureToken(text)
	l.token, l.remaining = text[:length], text[length:]
}

func measureToken(text []byte) int {
	if len(text) == 0 || isBracket(text[0]) {
		return min(len(text), 1)
	}
	length := 1
	if text[0] == '"' {
		for ; length < len(text) && text[length] != '"'; length++ {
			if text[length] == '\\' {
				length++
			}
		}
		return min(length+1, len(text))
	}
	for length < len(text) && !isSeparator(text[length]) && !isBracket(text[length]) && text[length] != '"' && text[length] != '#' {
		length++
	}
	return length
}

func isSeparator(character byte) bool { return character <= ' ' || character == ',' }

func isBracket(character byte) bool {
	return character == '{' || character == '}' || character == '[' || character == ']'
}
