// Package credit is the ledger. Every change of a balance writes one transaction row in the same SQL transaction, so
// a balance always equals the sum of its user's rows.
package credit

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	// SignupGrant is the balance of a new user.
	SignupGrant = 5
	// BytesPerCredit is the source size that one credit pays for.
	BytesPerCredit = 50 << 20
)

// Reason is why a balance changed.
type Reason string

// The reasons of a transaction.
const (
	ReasonSignup     Reason = "signup"
	ReasonPurchase   Reason = "purchase"
	ReasonProcessing Reason = "processing"
	ReasonRefund     Reason = "refund"
)

// The errors of this package.
var (
	ErrInsufficient = errors.New("credit balance is lower than the cost")
	ErrUserNotFound = errors.New("user does not exist")
)

// CalculateCost returns the credits that converting a file of sourceSizeBytes costs.
func CalculateCost(sourceSizeBytes int64) int {
	return max(1, int((sourceSizeBytes+BytesPerCredit-1)/BytesPerCredit))
}

// LockUser locks the user's row until tx ends. Every transaction that changes several rows of a user takes this lock
// first. That serializes them, which rules out both races and deadlocks among a user's models, jobs and credits.
func LockUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	result, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID)
	if err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return ErrUserNotFound
	}
	return nil
}

// Grant adds amount credits for a sign-up or a purchase.
func Grant(ctx context.Context, tx pgx.Tx, userID uuid.UUID, amount int, reason Reason) error {
	return recordTransaction(ctx, tx, userID, amount, reason, nil)
}

// Reserve subtracts cost credits for one attempt at a model. Charge or Refund settles the reservation.
func Reserve(ctx context.Context, tx pgx.Tx, userID, modelID uuid.UUID, cost int) error {
	return recordTransaction(ctx, tx, userID, -cost, ReasonProcessing, &modelID)
}

// Charge makes the model's reservation final.
func Charge(ctx context.Context, tx pgx.Tx, userID, modelID uuid.UUID) error {
	_, err := settleReservation(ctx, tx, userID, modelID)
	return err
}

// Refund returns the model's reservation to the balance. Without an open reservation it does nothing.
func Refund(ctx context.Context, tx pgx.Tx, userID, modelID uuid.UUID) error {
	cost, err := settleReservation(ctx, tx, userID, modelID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	return recordTransaction(ctx, tx, userID, cost, ReasonRefund, &modelID)
}

func settleReservation(ctx context.Context, tx pgx.Tx, userID, modelID uuid.UUID) (cost int, err error) {
	err = tx.QueryRow(ctx, `
		UPDATE credit_transactions SET reserved = false
		WHERE user_id = $1 AND model_id = $2 AND reserved
		RETURNING -amount`, userID, modelID).Scan(&cost)
	if err != nil {
		return 0, fmt.Errorf("settle reservation of model %s: %w", modelID, err)
	}
	return cost, nil
}

func recordTransaction(ctx context.Context, tx pgx.Tx, userID uuid.UUID, amount int, reason Reason, modelID *uuid.UUID) error {
	result, err := tx.Exec(ctx, `UPDATE users SET credits = credits + $2 WHERE id = $1 AND credits + $2 >= 0`, userID, amount)
	if err != nil {
		return fmt.Errorf("update balance of user %s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return fmt.Errorf("%w of %d", ErrInsufficient, -amount)
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO credit_transactions (user_id, amount, reason, model_id, reserved) VALUES ($1, $2, $3, $4, $5)`,
		userID, amount, reason, modelID, reason == ReasonProcessing)
	if err != nil {
		return fmt.Errorf("insert %s transaction: %w", reason, err)
	}
	return nil
}
