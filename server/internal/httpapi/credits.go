package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
	"cutaway/server/internal/payment"
)

// GetCredits handles GET /credits.
func (h *Handlers) GetCredits(c *gin.Context, params api.GetCreditsParams) {
	history, err := h.Credits.GetHistory(c.Request.Context(), getSession(c).UserID, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.CreditPage{
		Balance:           history.Balance,
		CheckoutAvailable: h.Payments.IsAvailable(),
		Transactions:      mapSlice(history.Transactions.Items, toAPITransaction),
		NextCursor:        formatCursor(history.Transactions.NextCursor),
	})
}

// CreateCheckout handles POST /credits/checkout.
func (h *Handlers) CreateCheckout(c *gin.Context) {
	order, err := h.Payments.CreateOrder(c.Request.Context(), getSession(c).UserID)
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusCreated, api.Checkout{OrderID: order.ID, CheckoutURL: order.CheckoutURL})
}

// ReceivePaymentEvent handles POST /credits/webhook. The request guard has verified the signature.
func (h *Handlers) ReceivePaymentEvent(c *gin.Context) {
	event, ok := bindBody[api.PaymentEvent](c)
	if !ok {
		return
	}
	switch {
	case event.Type != payment.EventOrderPaid:
		c.Status(http.StatusNoContent)
	case event.Data.OrderID == nil || event.Data.Credits == nil:
		respondError(c, fmt.Errorf("%w: event %s needs data.orderId and data.credits", errInvalidRequest, payment.EventOrderPaid))
	default:
		respondNoContent(c, h.Payments.CreditOrder(c.Request.Context(), *event.Data.OrderID, *event.Data.Credits))
	}
}
