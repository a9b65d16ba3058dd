package credit

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/database"
)

// Transaction is one change of a balance. ModelID and ModelName are nil if it has no model or the model is deleted.
type Transaction struct {
	ID             uuid.UUID
	SequenceNumber int64
	UserID         uuid.UUID
	Amount         int
	Reason         Reason
	ModelID        *uuid.UUID
	ModelName      *string
	Reserved       bool
	CreatedAt      time.Time
}

// History is a balance and one page of the transactions behind it.
type History struct {
	Balance      int
	Transactions database.Page[Transaction]
}

// Service reads the ledger.
type Service struct {
	Pool *pgxpool.Pool
}

// GetHistory reads the balance and the transactions from one snapshot, so that they agree.
func (s *Service) GetHistory(ctx context.Context, userID uuid.UUID, page database.PageRequest) (History, error) {
	var history History
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.Pool, options, func(tx pgx.Tx) error {
		if err := tx.QueryRow(ctx, `SELECT credits FROM users WHERE id = $1`, userID).Scan(&history.Balance); err != nil {
			return err
		}
		rows, err := database.SelectAll[Transaction](ctx, tx, `
			SELECT id, sequence_number, user_id, amount, reason, model_id, reserved, created_at,
			       (SELECT name FROM models WHERE models.id = model_id) AS model_name
			FROM credit_transactions
			WHERE user_id = $1 AND sequence_number < $2
			ORDER BY sequence_number DESC LIMIT $3`, userID, page.Cursor, page.Limit+1)
		history.Transactions = database.NewPage(rows, page.Limit, func(row Transaction) int64 { return row.SequenceNumber })
		return err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return History{}, ErrUserNotFound
	}
	if err != nil {
		return History{}, fmt.Errorf("read credit history: %w", err)
	}
	return history, nil
}
