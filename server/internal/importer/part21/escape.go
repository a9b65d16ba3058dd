package part21

import (
	"encoding/hex"
	"regexp"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/encoding/unicode/utf32"

	"cutaway/server/internal/importer/textscan"
)

var escapePattern = regexp.MustCompile(`(?i)\\\\|\\X\\[0-9A-F]{2}|\\X[24]\\[0-9A-F]*\\X0\\|(?-i:\\S\\[ -~]|\\P[A-I]\\)`)

// codePages holds the parts of ISO 8859 that the directives \PA\ to \PI\ select.
var codePages = []*charmap.Charmap{
	charmap.ISO8859_1, charmap.ISO8859_2, charmap.ISO8859_3, charmap.ISO8859_4, charmap.ISO8859_5,
	charmap.ISO8859_6, charmap.ISO8859_7, charmap.ISO8859_8, charmap.ISO8859_9,
}

// decodeString resolves the control directives of ISO 10303-21, clause 6.4.3.
func decodeString(content []byte) string {
	text := textscan.DecodeName(content)
	if !strings.Contains(text, `\`) {
		return text
	}
	codePage := codePages[0]
	return escapePattern.ReplaceAllStringFunc(text, func(escape string) string {
		switch {
		case escape == `\\`:
			return `\`
		case escape[1] == 'P':
			codePage = codePages[escape[2]-'A']
			return ""
		case escape[1] == 'S':
			return string(codePage.DecodeByte(escape[3] + 0x80))
		case escape[2] == '2':
			return decodeHex(escape[4:len(escape)-4], unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM))
		case escape[2] == '4':
			return decodeHex(escape[4:len(escape)-4], utf32.UTF32(utf32.BigEndian, utf32.IgnoreBOM))
		default:
			return decodeHex(escape[3:], charmap.ISO8859_1)
		}
	})
}

// decodeHex ignores errors: an odd last digit is dropped, and an invalid code point becomes U+FFFD.
func decodeHex(digits string, characterSet encoding.Encoding) string {
	encoded, _ := hex.DecodeString(digits)
	decoded, _ := characterSet.NewDecoder().Bytes(encoded)
	return string(decoded)
}
