package part21_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/part21"
)

func wrapEntities(entities string) string {
	return "ISO-10303-21;\nHEADER;\nFILE_SCHEMA(('Example'));\nENDSEC;\nDATA;\n" + entities + "\nENDSEC;\nEND-ISO-10303-21;\n"
}

func parseEntities(t *testing.T, entities string) *part21.File {
	file, err := part21.Parse([]byte(wrapEntities(entities)))
	require.NoError(t, err)
	return file
}

func TestTextDecodesEscapes(t *testing.T) {
	for encoded, expected := range map[string]string{
		`Caf\X\E9`:                "Café",
		`\X2\9F7F8F6E\X0\ 2`:      "齿轮 2",
		`\X4\0001F529\X0\`:        "🔩",
		`T\S\|r`:                  "Tür",
		`\PE\\S\2\S\P\S\[`:        "Вал",
		`C:\\parts`:               `C:\parts`,
		`Bob''s, (old); /* #1 */`: "Bob's, (old); /* #1 */",
		`Bob's part`:              "Bob's part",
		"wrapped\r\n name":        "wrapped name",
		"Geh\xE4use":              "Gehäuse",
	} {
		assert.Equal(t, expected, parseEntities(t, "#1=NAMED('"+encoded+"',2);").Find(1).At(0).Text())
	}
}

func TestParseIgnoresCommentsWhitespaceAndLetterCase(t *testing.T) {
	file := parseEntities(t, "#70 = point ( /* it's; x */ ( 1.5 ,\n -2.e1, 3 ) , .t. );")

	entity := file.Find(70)

	assert.Equal(t, "POINT", entity.Type())
	assert.Equal(t, geom.NewVec3(1.5, -20, 3), entity.At(0).Vec3())
	assert.Equal(t, "T", entity.At(1).Enum())
}

func TestFindRecordReadsComplexEntity(t *testing.T) {
	entity := parseEntities(t, "#1=(FIRST()SECOND('a)b',MEASURE(2.5))THIRD(*));").Find(1)

	assert.InDelta(t, 2.5, entity.FindRecord("SECOND").At(1).Float(), 0)
}

func TestMissingReferenceGivesZeroValues(t *testing.T) {
	missing := parseEntities(t, "#1=LINK(#99);").Find(1).Follow(0)

	assert.False(t, missing.Exists())
	assert.Empty(t, missing.Follow(3).At(1).Text())
}

func TestAppendCopyRenumbersReferencesAndEmptiesStrings(t *testing.T) {
	file := parseEntities(t, "#9=POINT();#5=LINE('edge #9',(#9,#404));")

	actual := file.Find(5).AppendCopy(nil, func(target part21.Entity) int { return target.ID() + 100 })

	assert.Equal(t, "LINE('',(#109,$))", string(actual))
}

func TestParseRejectsEveryTruncationOfTheData(t *testing.T) {
	text := wrapEntities("#1=A('x');\n#2=B(#1);")
	for length := range strings.LastIndex(text, "ENDSEC") {
		_, err := part21.Parse([]byte(text[:length]))

		assert.Error(t, err, "length %d", length)
	}
}

func FuzzParse(f *testing.F) {
	f.Add(`#1=(A('\X2\00E9\X0\')B((#1,$),C(1.E3),.T.));`)
	f.Fuzz(func(t *testing.T, entities string) {
		file, err := part21.Parse([]byte(wrapEntities(entities)))
		if err != nil {
			return
		}
		entity := file.Find(1)
		entity.AppendCopy(nil, part21.Entity.ID)
		for _, list := range []part21.Value{entity.Parameters(), entity.FindRecord("A"), entity.FindRecord("B")} {
			for value := range list.Items() {
				require.Equal(t, strings.ToValidUTF8(value.Text(), ""), value.Text())
				value.Vec3()
			}
		}
	})
}
