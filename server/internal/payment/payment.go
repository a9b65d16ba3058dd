// Package payment sells credits through the operator's hosted checkout, which reports a payment by a signed webhook.
package payment

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"cutaway/server/internal/credit"
)

const (
	// EventOrderPaid is the type of the webhook event that credits an order.
	EventOrderPaid = "order.paid"
	// OrderIDParameter is the query parameter that carries the order ID to the checkout.
	OrderIDParameter = "orderId"
)

// The errors of this package.
var (
	ErrUnavailable      = errors.New("checkout is not configured")
	ErrInvalidSignature = errors.New("webhook signature is invalid")
	ErrOrderNotFound    = errors.New("order does not exist")
)

// Order is a purchase that awaits payment at CheckoutURL.
type Order struct {
	ID          uuid.UUID
	CheckoutURL string
}

// Service creates and credits orders.
type Service struct {
	pool        *pgxpool.Pool
	checkoutURL *url.URL
	webhook     *standardwebhooks.Webhook
}

// NewService returns a service that sells nothing if checkoutURL is empty.
func NewService(pool *pgxpool.Pool, checkoutURL, webhookSecret string) (*Service, error) {
	if checkoutURL == "" {
		return &Service{pool: pool}, nil
	}
	parsedURL, err := url.Parse(checkoutURL)
	if err != nil {
		return nil, fmt.Errorf("CHECKOUT_URL is invalid: %w", err)
	}
	webhook, err := standardwebhooks.NewWebhook(webhookSecret)
	if err != nil {
		return nil, fmt.Errorf("CHECKOUT_WEBHOOK_SECRET is not whsec_ followed by base64: %w", err)
	}
	return &Service{pool: pool, checkoutURL: parsedURL, webhook: webhook}, nil
}

// IsAvailable reports whether this server sells credits.
func (s *Service) IsAvailable() bool {
	return s.checkoutURL != nil
}

// CreateOrder records an unpaid order. The checkout decides how many credits it is for.
func (s *Service) CreateOrder(ctx context.Context, userID uuid.UUID) (Order, error) {
	if !s.IsAvailable() {
		return Order{}, ErrUnavailable
	}
	var orderID uuid.UUID
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := credit.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		return tx.QueryRow(ctx, `INSERT INTO orders (user_id) VALUES ($1) RETURNING id`, userID).Scan(&orderID)
	})
	if err != nil {
		return Order{}, fmt.Errorf("create order: %w", err)
	}

	checkoutURL := *s.checkoutURL
	query := checkoutURL.Query()
	query.Set(OrderIDParameter, orderID.String())
	checkoutURL.RawQuery = query.Encode()
	return Order{ID: orderID, CheckoutURL: checkoutURL.String()}, nil
}

// VerifySignature checks the Standard Webhooks headers against body. A timestamp over 5 minutes off is rejected.
func (s *Service) VerifySignature(body []byte, header http.Header) error {
	if !s.IsAvailable() {
		return ErrInvalidSignature
	}
	if err := s.webhook.Verify(body, header); err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidSignature, err)
	}
	return nil
}

// CreditOrder marks an order as paid and grants its credits. For an order that is already paid it does nothing.
func (s *Service) CreditOrder(ctx context.Context, orderID uuid.UUID, credits int) error {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var userID uuid.UUID
		if err := tx.QueryRow(ctx, `SELECT user_id FROM orders WHERE id = $1`, orderID).Scan(&userID); err != nil {
			return fmt.Errorf("select order %s: %w", orderID, err)
		}
		if err := credit.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `UPDATE orders SET paid_at = now() WHERE id = $1 AND paid_at IS NULL`, orderID)
		if err != nil {
			return fmt.Errorf("mark order %s as paid: %w", orderID, err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		return credit.Grant(ctx, tx, userID, credits, credit.ReasonPurchase)
	})
	if errors.Is(err, pgx.ErrNoRows) || errors.Is(err, credit.ErrUserNotFound) {
		return ErrOrderNotFound
	}
	return err
}
