package integration

import (
	"bytes"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
	"cutaway/server/dev/smtpsink"
	"cutaway/server/dev/timerengine"
)

const (
	adaEmail   = "ada@cutaway.test"
	graceEmail = "grace@cutaway.test"
)

var validSTL = timerengine.TetrahedronSTL

// testUser adds to a signed-in client the calls that a test expects to succeed.
type testUser struct {
	apiclient.Client
	t      *testing.T
	server *testServer
	email  string
}

func (s *testServer) signIn(email string) testUser {
	s.t.Helper()
	client, err := s.anonymous.SignIn(s.t.Context(), email, s.SMTP.GetSignInCode)
	require.NoError(s.t, err)
	return testUser{Client: client, t: s.t, server: s, email: email}
}

func (u testUser) sendRequest(method, path string) error {
	_, err := u.Send(u.t.Context(), apiclient.Request{Method: method, Path: path})
	return err
}

func getJSON[T any](user testUser, path string) T {
	user.t.Helper()
	result, err := apiclient.Get[T](user.t.Context(), user.Client, path)
	require.NoError(user.t, err)
	return result
}

func (u testUser) downloadFile(path string, header http.Header) apiclient.Response {
	u.t.Helper()
	response, err := u.Send(u.t.Context(), apiclient.Request{Method: http.MethodGet, Path: path, Header: header})
	require.NoError(u.t, err)
	return response
}

func (u testUser) getModel(modelID uuid.UUID) api.Model {
	u.t.Helper()
	return getJSON[api.Model](u, apiclient.FormatModelPath(modelID))
}

func (u testUser) getBalance() int {
	u.t.Helper()
	return getJSON[api.CreditPage](u, "/credits").Balance
}

// listAmounts returns the amounts of the user's transactions, oldest first.
func (u testUser) listAmounts() []int {
	u.t.Helper()
	var amounts []int
	for _, transaction := range slices.Backward(getJSON[api.CreditPage](u, "/credits").Transactions) {
		amounts = append(amounts, transaction.Amount)
	}
	return amounts
}

func (u testUser) buyCredits(credits int) {
	u.t.Helper()
	checkout, err := u.CreateCheckout(u.t.Context())
	require.NoError(u.t, err)
	require.NoError(u.t, u.server.payOrder(checkout.OrderID, credits))
}

func (u testUser) confirmUpload(fileName string, sizeBytes int) api.Model {
	u.t.Helper()
	created, err := u.CreateModel(u.t.Context(), fileName, int64(sizeBytes))
	require.NoError(u.t, err)
	return created
}

// storeFile uploads content without starting the job.
func (u testUser) storeFile(fileName string, content []byte) uuid.UUID {
	u.t.Helper()
	created := u.confirmUpload(fileName, len(content))
	require.NoError(u.t, u.PutSource(u.t.Context(), created.ID, bytes.NewReader(content), created.SourceSizeBytes))
	return created.ID
}

func (u testUser) queueFile(fileName string, content []byte) uuid.UUID {
	u.t.Helper()
	queued, err := u.UploadModel(u.t.Context(), fileName, content)
	require.NoError(u.t, err)
	return queued.ID
}

// convertFile uploads content and waits until its job is ready or failed.
func (u testUser) convertFile(fileName string, content []byte) api.Model {
	u.t.Helper()
	return u.waitUntilFinished(u.queueFile(fileName, content))
}

func (u testUser) waitUntilFinished(modelID uuid.UUID) api.Model {
	u.t.Helper()
	return u.waitForStatus(modelID, api.ModelStatusReady, api.ModelStatusFailed)
}

func (u testUser) waitForStatus(modelID uuid.UUID, statuses ...api.ModelStatus) (current api.Model) {
	u.t.Helper()
	waitUntil(u.t, func() bool {
		current = u.getModel(modelID)
		return slices.Contains(statuses, current.Status)
	})
	return current
}

// waitForNotification returns the first mail after the sign-in code.
func (u testUser) waitForNotification() smtpsink.Message {
	u.t.Helper()
	waitUntil(u.t, func() bool { return len(u.server.SMTP.ListMessages(u.email)) > 1 })
	return u.server.SMTP.ListMessages(u.email)[1]
}
