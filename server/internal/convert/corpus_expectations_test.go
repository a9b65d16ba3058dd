package convert_test

import "cutaway/server/internal/failure"

// nativeFormatDirectories hold the files whose expected size is in the file's own axes, and is compared sorted.
var nativeFormatDirectories = []string{
	"3dxml", "catia", "creo", "iam", "ipt", "jt", "nwd", "nx", "rfa", "rvt", "sldasm", "sldprt", "solidedge", "u3d",
}

// expectedCorpusFailures gives the error code of each corpus file that is known not to convert.
var expectedCorpusFailures = map[string]failure.Code{}

// corpusCorrections replaces values of index.tsv. Each entry states why the index's value does not apply.
var corpusCorrections = map[string]corpusRow{}
