package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
	"cutaway/server/dev/devenv"
	"cutaway/server/dev/devserver"
	"cutaway/server/internal/config"
)

func (u testUser) getLastTransaction() api.CreditTransaction {
	u.t.Helper()
	return getJSON[api.CreditPage](u, "/credits").Transactions[0]
}

func (u testUser) createOrder() api.Checkout {
	u.t.Helper()
	checkout, err := u.CreateCheckout(u.t.Context())
	require.NoError(u.t, err)
	return checkout
}

func TestTransactionIsReservedUntilJobFinishes(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	modelID := user.queueFile("part.stl", validSTL)
	assert.True(t, user.getLastTransaction().Reserved)

	server.startWorker(convertFake)
	user.waitUntilFinished(modelID)

	assert.False(t, user.getLastTransaction().Reserved)
}

func TestTransactionHasCurrentModelName(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	modelID := user.confirmUpload("part.stl", 100).ID

	require.NoError(t, discardResult(user.RenameModel(t.Context(), modelID, "Bracket")))
	assert.Equal(t, "Bracket", *user.getLastTransaction().ModelName)

	require.NoError(t, user.DeleteModel(t.Context(), modelID))
	assert.Nil(t, user.getLastTransaction().ModelName)
}

func TestTransactionsArePagedNewestFirst(t *testing.T) {
	user := startServer(t).signIn(adaEmail)
	user.buyCredits(20)

	firstPage := getJSON[api.CreditPage](user, "/credits?limit=1")
	lastPage := getJSON[api.CreditPage](user, "/credits?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, api.CreditReasonPurchase, firstPage.Transactions[0].Reason)
	assert.Equal(t, api.CreditReasonSignup, lastPage.Transactions[0].Reason)
	assert.Nil(t, lastPage.NextCursor)
}

func TestCheckoutURLCarriesOrderID(t *testing.T) {
	user := startServer(t).signIn(adaEmail)

	actual := user.createOrder()

	assert.Equal(t, "https://shop.cutaway.test/checkout?locale=en&orderId="+actual.OrderID.String(), actual.CheckoutURL)
	assert.True(t, getJSON[api.CreditPage](user, "/credits").CheckoutAvailable)
	assert.Equal(t, 5, user.getBalance())
}

func TestBuyingIsUnavailableWithoutConfiguration(t *testing.T) {
	server := startServer(t, config.Environment{"CHECKOUT_URL": "", "CHECKOUT_WEBHOOK_SECRET": ""})
	user := server.signIn(adaEmail)

	assert.False(t, getJSON[api.CreditPage](user, "/credits").CheckoutAvailable)
	requireRefusal(t, discardResult(user.CreateCheckout(t.Context())), 503, "CHECKOUT_UNAVAILABLE")
	requireRefusal(t, server.payOrder(uuid.New(), 20), 401, "UNAUTHORIZED")
}

func TestRepeatedWebhookCreditsOrderOnce(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	orderID := user.createOrder().OrderID

	actual := countConcurrentResults(10, func() error { return server.payOrder(orderID, 20) })

	assert.Equal(t, map[string]int{"OK": 10}, actual)
	assert.Equal(t, []int{5, 20}, user.listAmounts())
}

func TestWebhookNeedsCurrentSignatureOfItsBody(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	orderID := user.createOrder().OrderID
	body := devserver.FormatPaidEvent(orderID, 20)
	signEvent := func(secret string, signedBody []byte, age time.Duration) http.Header {
		header, err := devserver.SignEvent(secret, signedBody, time.Now().Add(-age))
		require.NoError(t, err)
		return header
	}

	for _, header := range []http.Header{
		{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + user.AccessToken}},
		signEvent("whsec_YW5vdGhlciBzZWNyZXQ=", body, 0),
		signEvent(devenv.WebhookSecret, devserver.FormatPaidEvent(orderID, 1), 0),
		signEvent(devenv.WebhookSecret, body, 6*time.Minute),
	} {
		requireRefusal(t, server.sendWebhook(body, header), 401, "UNAUTHORIZED")
	}
	assert.Equal(t, 5, user.getBalance())
}

func TestWebhookRefusesInvalidPayment(t *testing.T) {
	server := startServer(t)
	orderID := server.signIn(adaEmail).createOrder().OrderID

	requireRefusal(t, server.payOrder(uuid.New(), 20), 404, "NOT_FOUND")
	requireRefusal(t, server.payOrder(orderID, -20), 400, "INVALID_REQUEST")
	requireRefusal(t, server.sendSignedWebhook([]byte(`{"type": "order.paid", "data": {}}`)), 400, "INVALID_REQUEST")
}

func TestWebhookIgnoresOtherEventTypes(t *testing.T) {
	server := startServer(t)
	user := server.signIn(adaEmail)
	body := `{"type": "order.expired", "data": {"orderId": "` + user.createOrder().OrderID.String() + `", "credits": 20}}`

	require.NoError(t, server.sendSignedWebhook([]byte(body)))

	assert.Equal(t, 5, user.getBalance())
}
