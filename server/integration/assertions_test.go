package integration

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
)

const waitTimeout = 2 * time.Minute

var loadDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// validatingTransport fails the test for each response that openapi.yaml does not describe.
type validatingTransport struct {
	t      *testing.T
	base   http.RoundTripper
	router routers.Router
}

func newValidatingClient(t *testing.T, baseURL string) apiclient.Client {
	router, err := loadDocumentRouter()
	require.NoError(t, err)
	transport := validatingTransport{t: t, base: &http.Transport{}, router: router}
	return apiclient.Client{BaseURL: baseURL, HTTP: &http.Client{Transport: transport, Timeout: waitTimeout}}
}

func (v validatingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := v.base.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, err
	}
	assert.NoError(v.t, v.validateResponse(response, body), "%s %s", request.Method, request.URL.Path)
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, nil
}

func (v validatingTransport) validateResponse(response *http.Response, body []byte) error {
	route, pathParameters, err := v.router.FindRoute(response.Request)
	if err != nil {
		if response.StatusCode == http.StatusNotFound {
			return nil
		}
		return err
	}
	isDefaultStatus := response.StatusCode == http.StatusRequestEntityTooLarge || response.StatusCode == http.StatusInternalServerError
	if route.Operation.Responses.Status(response.StatusCode) == nil && !isDefaultStatus {
		return fmt.Errorf("status %d is not documented", response.StatusCode)
	}
	contentType := response.Header.Get("Content-Type")
	return openapi3filter.ValidateResponse(v.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, PathParams: pathParameters, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(body)),
		// The validator has no decoder for files.
		Options: &openapi3filter.Options{ExcludeResponseBody: contentType == "application/zip" || strings.HasPrefix(contentType, "image/")},
	})
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", waitTimeout)
	}
}

func requireRefusal(t *testing.T, err error, expectedStatus int, expectedCode api.ErrorCode) apiclient.Response {
	t.Helper()
	var actual *apiclient.Error
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expectedStatus, actual.Status, actual.Error())
	require.Equal(t, expectedCode, actual.Code)
	return actual.Response
}

func requireFailed(t *testing.T, expectedCode api.ErrorCode, actual api.Model) {
	t.Helper()
	require.Equal(t, api.ModelStatusFailed, actual.Status)
	require.Equal(t, expectedCode, *actual.ErrorCode)
}

func listStatuses(model api.Model) []string {
	var statuses []string
	for _, change := range model.StatusHistory {
		statuses = append(statuses, string(change.Status))
	}
	return statuses
}

// countConcurrentResults makes callCount calls at once and counts their results by error code, with "OK" for success.
func countConcurrentResults(callCount int, call func() error) map[string]int {
	results := make([]error, callCount)
	var calls sync.WaitGroup
	for index := range results {
		calls.Go(func() { results[index] = call() })
	}
	calls.Wait()

	counts := make(map[string]int)
	for _, err := range results {
		if refusal, ok := errors.AsType[*apiclient.Error](err); ok {
			counts[string(refusal.Code)]++
		} else if err != nil {
			counts[err.Error()]++
		} else {
			counts["OK"]++
		}
	}
	return counts
}

func discardResult[T any](_ T, err error) error {
	return err
}
