package part21

import "bytes"

// stringDelimiter replaces the apostrophes around a string in normalized text, so that a string ends at the next
// delimiter whatever it holds.
const stringDelimiter = 0x01

// lexer normalizes statements in place: it removes comments and whitespace, and converts keywords to upper case.
type lexer struct {
	data        []byte
	readOffset  int
	writeOffset int
}

// readStatement normalizes the text up to the next semicolon and returns its range in data.
func (l *lexer) readStatement() (start, end int, ok bool) {
	data := l.data
	read, write := l.readOffset, l.writeOffset
	for read < len(data) {
		character := data[read]
		read++
		switch {
		case character == ';':
			start, l.readOffset, l.writeOffset = l.writeOffset, read, write
			return start, write, true
		case character <= ' ':
		case character == '\'':
			read, write = normalizeString(data, read, write)
		case character == '/' && read < len(data) && data[read] == '*':
			_, remaining, _ := bytes.Cut(data[read+1:], []byte("*/"))
			read = len(data) - len(remaining)
		case character >= 'a' && character <= 'z':
			data[write] = character - 'a' + 'A'
			write++
		default:
			data[write] = character
			write++
		}
	}
	return 0, 0, false
}

// normalizeString copies the string whose content starts at read, and returns the offsets after it.
func normalizeString(data []byte, read, write int) (nextRead, nextWrite int) {
	data[write] = stringDelimiter
	write++
	for read < len(data) {
		character := data[read]
		read++
		if character == '\'' {
			if read < len(data) && data[read] == '\'' {
				read++
			} else if isParameterEnd(data[read:]) {
				data[write] = stringDelimiter
				return read, write + 1
			}
		}
		if character >= ' ' || character == '\t' {
			data[write] = character
			write++
		}
	}
	return read, write
}

// isParameterEnd tells a closing apostrophe from one that the exporter failed to double, as in 'Bob's part'.
func isParameterEnd(following []byte) bool {
	for index, character := range following {
		if character > ' ' {
			return character == ',' || character == ')' || bytes.HasPrefix(following[index:], []byte("/*"))
		}
	}
	return true
}
