package dxf

import (
	"bytes"
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/ianaindex"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/traditionalchinese"
)

// firstUnicodeVersion is AutoCAD 2007, from which on DXF is UTF-8 whatever code page it declares.
const firstUnicodeVersion = "AC1021"

var doubleByteCodePages = map[string]encoding.Encoding{
	"ANSI_932": japanese.ShiftJIS, "DOS932": japanese.ShiftJIS,
	"ANSI_936": simplifiedchinese.GBK, "GB2312": simplifiedchinese.GBK,
	"ANSI_949": korean.EUCKR, "KSC5601": korean.EUCKR,
	"ANSI_950": traditionalchinese.Big5, "BIG5": traditionalchinese.Big5,
}

// escapeCodePages holds the code page of each digit n in the escape \M+nXXXX.
var escapeCodePages = map[byte]string{'1': "ANSI_932", '2': "ANSI_950", '3': "ANSI_949", '5': "ANSI_936"}

var escapePattern = regexp.MustCompile(`\\([Uu]\+|M\+[1235])[[:xdigit:]]{4}`)

// textDecoder converts the strings of a file to UTF-8. The zero value assumes Windows-1252.
type textDecoder struct {
	codePage encoding.Encoding
	// expectsDoubleByte is true for an old file in a CJK code page, whose characters can be valid UTF-8 by accident.
	expectsDoubleByte bool
}

func newTextDecoder(version, codePageName string) textDecoder {
	codePageName = strings.ToUpper(codePageName)
	if codePage, found := doubleByteCodePages[codePageName]; found {
		return textDecoder{codePage: codePage, expectsDoubleByte: strings.ToUpper(version) < firstUnicodeVersion}
	}
	standardName := strings.NewReplacer("ANSI_", "windows-", "DOS", "IBM", "ISO8859", "ISO-8859").Replace(codePageName)
	codePage, _ := ianaindex.IANA.Encoding(standardName) // An unknown code page is nil, which selects the default.
	return textDecoder{codePage: codePage}
}

func (d textDecoder) decode(raw []byte) string {
	if !d.isUTF8(raw) {
		raw, _ = cmp.Or[encoding.Encoding](d.codePage, charmap.Windows1252).NewDecoder().Bytes(raw) // Invalid input becomes U+FFFD.
	}
	if bytes.IndexByte(raw, '+') < 0 {
		return string(raw)
	}
	return escapePattern.ReplaceAllStringFunc(string(raw), decodeEscape)
}

// isUTF8 accepts UTF-8 in files of any version, because many exporters ignore the code page that they declare.
func (d textDecoder) isUTF8(raw []byte) bool {
	isTwoByteSequence := func(character rune) bool { return utf8.RuneLen(character) == 2 }
	return utf8.Valid(raw) && (!d.expectsDoubleByte || !bytes.ContainsFunc(raw, isTwoByteSequence))
}

func decodeEscape(escape string) string {
	value, _ := strconv.ParseUint(escape[len(escape)-4:], 16, 16) // The pattern admits only valid numbers.
	if escape[1] != 'M' {
		return string(rune(value))
	}
	decoded, _ := doubleByteCodePages[escapeCodePages[escape[3]]].NewDecoder().Bytes([]byte{byte(value >> 8), byte(value)})
	return string(decoded)
}
