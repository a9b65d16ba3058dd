package devserver

import (
	"context"
	"crypto/rand"
	"errors"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/apiclient"
	"cutaway/server/dev/devenv"
	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/convert"
	"cutaway/server/internal/engine"
)

func createData(t *testing.T) *devenv.Isolated {
	t.Chdir("../..")
	isolated, err := devenv.CreateIsolated(t.Context(), "test_"+strings.ToLower(rand.Text()))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, isolated.Remove(t.Context())) })
	isolated.Environment["LOG_LEVEL"] = "error"
	return isolated
}

func startServer(t *testing.T, data *devenv.Isolated) (client apiclient.Client, stop func()) {
	listener, err := bootstrap.Listen(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	options := Options{
		Environment: maps.Clone(data.Environment),
		Listener:    listener,
		Mailbox:     NewMailbox(io.Discard),
		WrapConverter: func(engine.ConvertFunc) engine.ConvertFunc {
			return func(context.Context, convert.Request) (convert.Result, error) {
				return convert.Result{}, errors.New("not converted")
			}
		},
	}
	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() {
		defer listener.Close()
		assert.NoError(t, Run(ctx, options))
	})
	stop = func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(stop)
	return apiclient.Client{HTTP: &http.Client{}, BaseURL: "http://" + listener.Addr().String()}, stop
}

func signIn(t *testing.T, anonymous apiclient.Client, email string) apiclient.Client {
	client, err := anonymous.SignIn(t.Context(), email, func(email string) string {
		answer, err := apiclient.Get[map[string]string](t.Context(), anonymous, "/dev/sign-in-code?email="+email)
		require.NoError(t, err)
		return answer["code"]
	})
	require.NoError(t, err)
	return client
}

func TestDemoLoginHasEachSampleOnceAfterRestart(t *testing.T) {
	data := createData(t)
	for range 2 {
		anonymous, stop := startServer(t, data)

		actual, err := apiclient.Get[api.ModelPage](t.Context(), signIn(t, anonymous, demoEmail), "/models")

		require.NoError(t, err)
		require.Len(t, actual.Models, len(samples))
		assert.Equal(t, samples[0].modelName, actual.Models[0].Name)
		stop()
	}
}

func TestCodeOfOrdinaryAddressIsNotExposed(t *testing.T) {
	anonymous, _ := startServer(t, createData(t))
	require.NoError(t, anonymous.RequestCode(t.Context(), "ada@cutaway.test"))

	actual, _ := anonymous.Send(t.Context(), apiclient.Request{Method: http.MethodGet, Path: "/dev/sign-in-code?email=ada@cutaway.test"})

	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func TestCheckoutPageGrantsTwentyCredits(t *testing.T) {
	anonymous, _ := startServer(t, createData(t))
	user := signIn(t, anonymous, emptyEmail)
	checkout, err := user.CreateCheckout(t.Context())
	require.NoError(t, err)
	pagePath := strings.TrimPrefix(checkout.CheckoutURL, anonymous.BaseURL)

	page, err := anonymous.Send(t.Context(), apiclient.Request{Method: http.MethodPost, Path: pagePath})

	require.NoError(t, err)
	assert.Contains(t, string(page.Body), "Payment complete")
	credits, err := apiclient.Get[api.CreditPage](t.Context(), user, "/credits")
	require.NoError(t, err)
	assert.Equal(t, 25, credits.Balance)
}

func TestOnlyLocalPagesMayCallServer(t *testing.T) {
	anonymous, _ := startServer(t, createData(t))
	for origin, expected := range map[string]int{"http://localhost:5173": http.StatusOK, "https://other.test": http.StatusForbidden} {
		request := apiclient.Request{Method: http.MethodGet, Path: "/formats", Header: http.Header{"Origin": {origin}}}

		actual, _ := anonymous.Send(t.Context(), request)

		assert.Equal(t, expected, actual.Status, origin)
	}
}
