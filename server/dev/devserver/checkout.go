package devserver

import (
	"bytes"
	_ "embed"
	"fmt"
	"html/template"
	"net/http"
	"net/http/httptest"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"cutaway/server/internal/payment"
)

const (
	checkoutPath        = "/dev/checkout"
	testPurchaseCredits = 20
)

var (
	//go:embed checkout.gohtml
	checkoutPageSource string
	checkoutPage       = template.Must(template.New("checkout").Parse(checkoutPageSource))
)

// testCheckout stands in for the operator's hosted checkout. It takes no money, and reports the order as paid through
// the real signed webhook.
type testCheckout struct {
	apiHandler    http.Handler
	webhookSecret string
}

func (t testCheckout) showOrder(c *gin.Context) {
	renderCheckoutPage(c, http.StatusOK, "open")
}

func (t testCheckout) payOrder(c *gin.Context) {
	if err := t.sendPaidEvent(c); err != nil {
		renderCheckoutPage(c, http.StatusBadRequest, "failed")
		return
	}
	renderCheckoutPage(c, http.StatusOK, "paid")
}

func (t testCheckout) sendPaidEvent(c *gin.Context) error {
	orderID, err := uuid.Parse(c.Query(payment.OrderIDParameter))
	if err != nil {
		return err
	}
	body := FormatPaidEvent(orderID, testPurchaseCredits)
	request := httptest.NewRequestWithContext(c.Request.Context(), http.MethodPost, "/credits/webhook", bytes.NewReader(body))
	if request.Header, err = SignEvent(t.webhookSecret, body, time.Now()); err != nil {
		return err
	}
	response := httptest.NewRecorder()
	t.apiHandler.ServeHTTP(response, request)
	if response.Code != http.StatusNoContent {
		return fmt.Errorf("webhook answered %d", response.Code)
	}
	return nil
}

func renderCheckoutPage(c *gin.Context, status int, state string) {
	c.Render(status, render.HTML{Template: checkoutPage, Data: gin.H{"State": state, "Credits": testPurchaseCredits}})
}

// FormatPaidEvent returns the body of the webhook that reports a paid order.
func FormatPaidEvent(orderID uuid.UUID, credits int) []byte {
	return fmt.Appendf(nil, `{"type":%q,"data":{"orderId":%q,"credits":%d}}`, payment.EventOrderPaid, orderID, credits)
}

// SignEvent returns the headers of a Standard Webhooks request with the given body.
func SignEvent(secret string, body []byte, timestamp time.Time) (http.Header, error) {
	webhook, err := standardwebhooks.NewWebhook(secret)
	if err != nil {
		return nil, err
	}
	eventID := uuid.NewString()
	signature, err := webhook.Sign(eventID, timestamp, body)
	if err != nil {
		return nil, err
	}
	header := http.Header{"Content-Type": {"application/json"}}
	header.Set(standardwebhooks.HeaderWebhookID, eventID)
	header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(timestamp.Unix(), 10))
	header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return header, nil
}
