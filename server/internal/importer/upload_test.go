package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
)

func newUpload(names ...string) *importer.Upload {
	var files []importer.File
	for _, name := range names {
		files = append(files, importer.File{Name: name})
	}
	return importer.NewUpload(files)
}

func TestParseFileName(t *testing.T) {
	for filePath, expected := range map[string]importer.FileName{
		"Gear Box.v2.STEP":   {Stem: "Gear Box.v2", Extension: "step"},
		`C:\cad\base.PRT.12`: {Stem: "base", Extension: "prt", Revision: 12},
		"notes.txt.3":        {Stem: "notes.txt", Extension: "3"},
		"parts/no-extension": {Stem: "no-extension"},
	} {
		assert.Equal(t, expected, importer.ParseFileName(filePath))
	}
}

func TestFind(t *testing.T) {
	for name, testCase := range map[string]struct {
		files     []string
		reference string
		expected  string
	}{
		"ignores the author's path and case": {[]string{"parts/bolt.ipt"}, `D:\Work\BOLT.IPT`, "parts/bolt.ipt"},
		"ignores Unicode composition":        {[]string{"e\u0301crou.stp"}, "écrou.stp", "e\u0301crou.stp"},
		"prefers the exact relative path":    {[]string{"top/b.bin", "top/a/b.bin", "a/b.bin"}, "../a/b.bin", "a/b.bin"},
		"prefers the referenced directory":   {[]string{"m6/bolt.ipt", "m8/bolt.ipt"}, `C:\lib\M8\bolt.ipt`, "m8/bolt.ipt"},
		"prefers a file near the referrer":   {[]string{"old/bolt.ipt", "top/bolt.ipt"}, `C:\bolt.ipt`, "top/bolt.ipt"},
		"prefers the highest Creo revision":  {[]string{"base.prt.9", "base.prt.10"}, "BASE.PRT", "base.prt.10"},
		"finds nothing outside the upload":   {[]string{"a.mtl"}, "../../outside.mtl", ""},
	} {
		t.Run(name, func(t *testing.T) {
			actual, _ := newUpload(testCase.files...).Find(importer.File{Name: "top/root.iam"}, testCase.reference)

			assert.Equal(t, testCase.expected, actual.Name)
		})
	}
}

func TestEmptyImportIsExplainedByTheMissingFiles(t *testing.T) {
	upload := newUpload("root.stp")
	upload.Resolve(importer.File{}, `C:\cad\shaft.stp`)
	upload.Resolve(importer.File{}, "gear.stp")

	err := upload.ExplainFailure(failure.New(failure.NoGeometry, "empty"))

	assert.Equal(t, failure.NewMissingFiles([]string{"gear.stp", "shaft.stp"}), err)
}
