package integration

import (
	"archive/zip"
	"bytes"
	"encoding/binary"
	"fmt"
	"image/png"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/config"
)

func (u testUser) retryWithRoot(modelID uuid.UUID, rootPath string) error {
	return discardResult(u.Send(u.t.Context(), apiclient.Request{
		Method: http.MethodPost, Path: apiclient.FormatModelPath(modelID) + "/retry", JSON: api.RetryRequest{RootPath: &rootPath},
	}))
}

func TestUploadedFileBecomesPackage(t *testing.T) {
	server := startServer(t)
	server.startChildProcessWorker()
	user := server.signIn(adaEmail)

	ready := user.convertFile("Corner block.stl", validSTL)

	require.Equal(t, api.ModelStatusReady, ready.Status)
	packagePath := filepath.Join(t.TempDir(), "model.cadpkg")
	require.NoError(t, os.WriteFile(packagePath, user.downloadFile(*ready.ProcessedPath, nil).Body, 0o600))
	manifest, err := cadpkg.ReadManifest(packagePath)
	require.NoError(t, err)
	assert.Equal(t, "Corner block", manifest.Name)
	assert.Equal(t, manifest.PackageID, *ready.PackageID)
	assert.Equal(t, 4, *ready.TriangleCount)
	assert.NoError(t, discardResult(png.Decode(bytes.NewReader(user.downloadFile(*ready.ThumbnailPath, nil).Body))))
}

func TestChoosingRootFileUsesNoAttempt(t *testing.T) {
	server := startServer(t)
	server.startChildProcessWorker()
	user := server.signIn(adaEmail)
	ambiguous := user.convertFile("parts.zip", createZIP(map[string][]byte{"left.stl": validSTL, "spares/right.stl": validSTL}))
	requireFailed(t, "ROOT_FILE_AMBIGUOUS", ambiguous)
	require.ElementsMatch(t, []string{"left.stl", "spares/right.stl"}, ambiguous.RootCandidates)

	require.NoError(t, user.retryWithRoot(ambiguous.ID, "spares/right.stl"))

	actual := user.waitUntilFinished(ambiguous.ID)
	assert.Equal(t, api.ModelStatusReady, actual.Status)
	assert.Equal(t, 1, actual.Attempt)
	assert.Equal(t, []int{5, -1, 1, -1}, user.listAmounts())
}

func TestRootPathMustBeCandidate(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	user := server.signIn(adaEmail)
	failed := user.convertFile("corrupt.zip", validSTL)

	requireRefusal(t, user.retryWithRoot(failed.ID, "part.stl"), 400, "ROOT_FILE_NOT_FOUND")
}

func TestUnsafeZIPIsRefusedAndLeavesNoFile(t *testing.T) {
	var oversized bytes.Buffer
	writer := zip.NewWriter(&oversized)
	require.NoError(t, discardResult(writer.CreateRaw(&zip.FileHeader{Name: "part.stl", Method: zip.Deflate, UncompressedSize64: 1 << 40})))
	require.NoError(t, writer.Close())

	for expectedCode, content := range map[api.ErrorCode][]byte{
		"ARCHIVE_INVALID":   createZIP(map[string][]byte{"../../../escaped.stl": validSTL}),
		"ARCHIVE_TOO_LARGE": oversized.Bytes(),
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			server := startServer(t)
			server.startChildProcessWorker()
			user := server.signIn(adaEmail)

			requireFailed(t, expectedCode, user.convertFile("parts.zip", content))

			assert.Empty(t, server.listStoredFiles())
			assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
		})
	}
}

func TestRefusedZIPHasNoFurtherAttempt(t *testing.T) {
	server := startServer(t)
	server.startChildProcessWorker()

	actual := server.signIn(adaEmail).convertFile("parts.zip", []byte("not a ZIP"))

	assert.Equal(t, 1, actual.MaxAttempts)
}

func TestRefusedZIPDoesNotCountAsStorageUsed(t *testing.T) {
	server := startServer(t)
	server.startChildProcessWorker()
	user := server.signIn(adaEmail)

	user.convertFile("parts.zip", []byte("not a ZIP"))

	assert.Zero(t, getJSON[api.Account](user, "/me").StorageUsedBytes)
}

func formatTriangleGLTF(bufferURI string) []byte {
	return fmt.Appendf(nil, `{
		"asset": {"version": "2.0"}, "scene": 0, "scenes": [{"nodes": [0]}], "nodes": [{"mesh": 0}],
		"meshes": [{"primitives": [{"attributes": {"POSITION": 0}}]}],
		"accessors": [{"bufferView": 0, "componentType": 5126, "count": 3, "type": "VEC3", "min": [0, 0, 0], "max": [1, 1, 0]}],
		"bufferViews": [{"buffer": 0, "byteLength": 36}], "buffers": [{"byteLength": 36, "uri": %q}]
	}`, bufferURI)
}

func TestReferenceOutsideUploadIsNotRead(t *testing.T) {
	server := startServer(t)
	server.startChildProcessWorker()
	user := server.signIn(adaEmail)
	positions, err := binary.Append(nil, binary.LittleEndian, []float32{0, 0, 0, 1, 0, 0, 0, 1, 0})
	require.NoError(t, err)
	outsidePath := filepath.Join(t.TempDir(), "triangle.bin")
	require.NoError(t, os.WriteFile(outsidePath, positions, 0o600))
	var requestCount atomic.Int32
	fileServer := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }))
	defer fileServer.Close()
	bundle := createZIP(map[string][]byte{"model.gltf": formatTriangleGLTF("triangle.bin"), "triangle.bin": positions})
	require.Equal(t, api.ModelStatusReady, user.convertFile("same model with its buffer.zip", bundle).Status)

	relativePath := strings.Repeat("../", 20) + outsidePath[1:]
	for _, uri := range []string{outsidePath, relativePath, "file://" + outsidePath, fileServer.URL + "/triangle.bin"} {
		actual := user.convertFile("model.gltf", formatTriangleGLTF(uri))

		requireFailed(t, "REFERENCED_FILES_MISSING", actual)
		assert.Equal(t, []string{"triangle.bin"}, actual.MissingFiles)
	}
	assert.Zero(t, requestCount.Load())
}

// verifyConverterFault checks that the file fails with one refund and no leftover file, and that the next job succeeds.
func verifyConverterFault(t *testing.T, fileName string, limits config.Environment, expectedCode api.ErrorCode) {
	server := startServer(t, limits, config.Environment{"CONVERSION_CONCURRENCY": "1"})
	server.startChildProcessWorker()
	user := server.signIn(adaEmail)

	requireFailed(t, expectedCode, user.convertFile(fileName, fakePackage))

	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
	assert.Len(t, server.listStoredFiles(), 1)
	assert.Equal(t, api.ModelStatusReady, user.convertFile("part.stl", validSTL).Status)
}

func TestHangingConverterTimesOut(t *testing.T) {
	verifyConverterFault(t, "hang.stl", config.Environment{"CONVERSION_TIMEOUT": "6s"}, "CONVERSION_TIMEOUT")
}

func TestConverterOverDiskLimitFails(t *testing.T) {
	verifyConverterFault(t, "fill-disk.stl", config.Environment{"CONVERSION_DISK_MB": "1"}, "MODEL_TOO_LARGE")
}

func TestConverterWithoutValidOutputCountsAsCrashed(t *testing.T) {
	for _, fileName := range []string{"crash.stl", "exit-silently.stl", "write-garbage.stl", "write-symlink.zip"} {
		t.Run(fileName, func(t *testing.T) { verifyConverterFault(t, fileName, nil, "CONVERTER_CRASHED") })
	}
}

func TestStorageFailureFailsOnlyThatJob(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	require.NoError(t, os.Mkdir(server.application.Files.PackagePath(modelID), 0o700))

	server.startWorker(convertFake)

	requireFailed(t, "STORAGE_FAILED", user.waitUntilFinished(modelID))
	assert.Equal(t, []int{5, -1, 1}, user.listAmounts())
	assert.Equal(t, api.ModelStatusReady, user.convertFile("part.stl", validSTL).Status)
}
