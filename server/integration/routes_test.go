package integration

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
)

// listDocumentedRequests returns one request for each operation of openapi.yaml, so a new route is tested by default.
func listDocumentedRequests(t *testing.T, modelID uuid.UUID) []apiclient.Request {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var requests []apiclient.Request
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			request := apiclient.Request{Method: method, Path: strings.ReplaceAll(path, "{id}", modelID.String())}
			if operation.RequestBody != nil {
				request.JSON = api.RenameModelRequest{Name: "Renamed"}
			}
			requests = append(requests, request)
		}
	}
	return requests
}

func TestOnlyPublicRoutesAnswerWithoutCredentials(t *testing.T) {
	server := startServer(t)

	var actual []string
	for _, request := range listDocumentedRequests(t, uuid.New()) {
		if response, _ := server.anonymous.Send(t.Context(), request); response.Status != http.StatusUnauthorized {
			actual = append(actual, request.Path)
		}
	}

	assert.ElementsMatch(t, []string{"/auth/code", "/auth/session", "/formats", "/healthz", "/readyz"}, actual)
}

func TestAnotherUsersModelIsNotFoundOnEveryRoute(t *testing.T) {
	server := startServer(t)
	server.startWorker(convertFake)
	owner, other := server.signIn(adaEmail), server.signIn(graceEmail)
	models := []api.Model{
		owner.confirmUpload("part.stl", len(`{"name":"Renamed"}`)),
		owner.convertFile("part.stl", validSTL),
		owner.convertFile("corrupt.stl", validSTL),
	}

	for _, expected := range models {
		for _, request := range listDocumentedRequests(t, expected.ID) {
			if strings.Contains(request.Path, expected.ID.String()) {
				requireRefusal(t, discardResult(other.Send(t.Context(), request)), 404, "NOT_FOUND")
			}
		}
		assert.Equal(t, expected, owner.getModel(expected.ID))
	}
	assert.Empty(t, getJSON[api.ModelPage](other, "/models").Models)
	assert.Equal(t, []int{5}, other.listAmounts())
}

func TestInvalidRequestIsRefused(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	jsonHeader := http.Header{"Content-Type": {"application/json"}}
	requests := []apiclient.Request{
		{Method: http.MethodGet, Path: "/models?limit=0"},
		{Method: http.MethodGet, Path: "/models?limit=501"},
		{Method: http.MethodGet, Path: "/models?limit="},
		{Method: http.MethodGet, Path: "/models?limit=1&limit=-1"},
		{Method: http.MethodGet, Path: "/credits?cursor=abc"},
		{Method: http.MethodGet, Path: "/credits?cursor="},
		{Method: http.MethodPost, Path: "/models"},
	}
	for _, body := range []string{
		`{"fileName":`,
		`null`,
		`{"fileName": "part.stl"}`,
		`{"fileName": "part.stl", "sourceSizeBytes": -1}`,
		`{"fileName": "part.stl", "sourceSizeBytes": 1.5}`,
		`{"fileName": "part.stl", "sourceSizeBytes": 1e30}`,
	} {
		request := apiclient.Request{Method: http.MethodPost, Path: "/models", Header: jsonHeader, Body: strings.NewReader(body)}
		requests = append(requests, request)
	}

	for _, request := range requests {
		t.Log(request)
		requireRefusal(t, discardResult(user.Send(t.Context(), request)), 400, "INVALID_REQUEST")
	}
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	server := startServer(t)

	requireRefusal(t, server.anonymous.RequestCode(t.Context(), strings.Repeat("a", 70_000)), 413, "REQUEST_TOO_LARGE")
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	user := startServer(t).signIn(adaEmail)

	requireRefusal(t, user.sendRequest(http.MethodGet, "/dev/checkout"), 404, "NOT_FOUND")
	requireRefusal(t, user.sendRequest(http.MethodGet, "/models/not-a-uuid"), 404, "NOT_FOUND")
}

func TestFormatsListExtensionsAndLimits(t *testing.T) {
	actual, err := apiclient.Get[api.FormatList](t.Context(), startServer(t).anonymous, "/formats")
	require.NoError(t, err)

	var extensions []string
	for _, format := range actual.Formats {
		extensions = append(extensions, format.Extensions...)
	}
	assert.Subset(t, extensions, []string{"stl", "glb", "zip"})
	assert.EqualValues(t, 500*1024*1024, actual.MaxSourceSizeBytes)
	assert.EqualValues(t, 50*1024*1024, actual.BytesPerCredit)
}

func TestReadinessFailsWithoutDependency(t *testing.T) {
	for _, dependency := range []string{"postgres", "redis", "storage"} {
		t.Run(dependency, func(t *testing.T) {
			server := startServer(t)
			application := server.openApplication()
			client, _ := server.startAPI(application)
			require.NoError(t, discardResult(apiclient.Get[api.Health](t.Context(), client, "/readyz")))

			switch dependency {
			case "postgres":
				application.Pool.Close()
			case "redis":
				require.NoError(t, application.Redis.Close())
			case "storage":
				require.NoError(t, os.RemoveAll(server.Environment["STORAGE_DIR"]))
			}

			requireRefusal(t, discardResult(apiclient.Get[api.Health](t.Context(), client, "/readyz")), 503, "SERVICE_UNAVAILABLE")
			assert.NoError(t, discardResult(apiclient.Get[api.Health](t.Context(), client, "/healthz")))
		})
	}
}
