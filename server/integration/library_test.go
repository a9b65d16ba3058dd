package integration

import (
	"mime"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
)

func TestModelsArePagedNewestFirst(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	first, second, third := user.confirmUpload("1.stl", 1), user.confirmUpload("2.stl", 1), user.confirmUpload("3.stl", 1)

	firstPage := getJSON[api.ModelPage](user, "/models?limit=2")
	user.confirmUpload("created between pages.stl", 1)
	lastPage := getJSON[api.ModelPage](user, "/models?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Model{third, second}, firstPage.Models)
	assert.Equal(t, api.ModelPage{Models: []api.Model{first}}, lastPage)
}

func TestRenameTrimsName(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 1).ID

	require.NoError(t, discardResult(user.RenameModel(t.Context(), modelID, "  Bracket'; DROP TABLE models; -- ")))

	assert.Equal(t, "Bracket'; DROP TABLE models; --", user.getModel(modelID).Name)
}

func TestNameHasOneTo120Characters(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 1).ID

	requireRefusal(t, discardResult(user.RenameModel(t.Context(), modelID, " \n")), 400, "NAME_INVALID")
	requireRefusal(t, discardResult(user.RenameModel(t.Context(), modelID, strings.Repeat("歯", 121))), 400, "NAME_INVALID")
	assert.NoError(t, discardResult(user.RenameModel(t.Context(), modelID, strings.Repeat("歯", 120))))
}

func TestStorageUsedCountsStoredSourcesAndPackages(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	user.convertFile("part.stl", validSTL)
	user.confirmUpload("not sent yet.stl", 1000)

	assert.EqualValues(t, len(validSTL)+len(fakePackage), getJSON[api.Account](user, "/me").StorageUsedBytes)
}

func TestDownloadsSupportRangeAndETag(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	ready := user.convertFile("part.stl", validSTL)

	for path, expected := range map[string][]byte{*ready.ProcessedPath: fakePackage, *ready.ThumbnailPath: []byte("fake thumbnail")} {
		whole := user.downloadFile(path, nil)
		partial := user.downloadFile(path, http.Header{"Range": {"bytes=5-"}, "If-Range": {whole.Header.Get("ETag")}})
		cached := user.downloadFile(path, http.Header{"If-None-Match": {whole.Header.Get("ETag")}})

		assert.Equal(t, expected, whole.Body)
		assert.Equal(t, http.StatusPartialContent, partial.Status)
		assert.Equal(t, expected[5:], partial.Body)
		assert.Equal(t, http.StatusNotModified, cached.Status)
	}
}

func TestDownloadNeedsReadyModel(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	modelPath := apiclient.FormatModelPath(user.queueFile("part.stl", validSTL))

	requireRefusal(t, user.sendRequest(http.MethodGet, modelPath+"/package"), 409, "MODEL_NOT_READY")
	requireRefusal(t, user.sendRequest(http.MethodGet, modelPath+"/thumbnail"), 409, "MODEL_NOT_READY")
}

func TestModelNameStaysTextInDownloadHeader(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	ready := user.convertFile("part.stl", validSTL)

	for name, expected := range map[string]string{
		"<b>2\" pipe\"; size=1\r\nX-Extra: 1": `<b>2" pipe"; size=1  X-Extra: 1.cadpkg`,
		"Café 歯車":                             "Café 歯車.cadpkg",
	} {
		require.NoError(t, discardResult(user.RenameModel(t.Context(), ready.ID, name)))
		header := user.downloadFile(*ready.ProcessedPath, nil).Header

		_, actual, err := mime.ParseMediaType(header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, map[string]string{"filename": expected}, actual)
		assert.Empty(t, header.Get("X-Extra"))
	}
}
