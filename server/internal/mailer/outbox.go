package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/database"
	"cutaway/server/internal/queue"
)

const (
	outboxRetention = 72 * time.Hour
	// maxBackoffExponent caps the delay between two attempts at 2^8 times the base delay.
	maxBackoffExponent = 8
)

// Outbox delivers the notifications that Schedule has stored, at least once each.
type Outbox struct {
	Pool   *pgxpool.Pool
	Queue  *queue.Queue
	Sender Sender
}

// Schedule stores message in the transaction of the event that it reports, so that an SMTP or Redis outage neither
// loses the message nor fails the event. If modelID is not nil, deleting that model discards the message.
func Schedule(ctx context.Context, tx pgx.Tx, message Message, modelID *uuid.UUID) error {
	if _, err := tx.Exec(ctx, `INSERT INTO mail_outbox (message, model_id) VALUES ($1, $2)`, message, modelID); err != nil {
		return fmt.Errorf("schedule mail: %w", err)
	}
	return nil
}

// EnqueueDue enqueues each message that is due and schedules its next attempt with exponential backoff from baseDelay.
func (o *Outbox) EnqueueDue(ctx context.Context, baseDelay time.Duration) error {
	tasks, err := database.SelectAll[queue.Task](ctx, o.Pool, `
		UPDATE mail_outbox
		SET enqueue_count = enqueue_count + 1, due_at = now() + $1::interval * power(2, least(enqueue_count + 1, $2))
		WHERE id IN (SELECT id FROM mail_outbox WHERE due_at <= now() FOR UPDATE SKIP LOCKED)
		RETURNING id, enqueue_count`, baseDelay, maxBackoffExponent)
	if err != nil {
		return fmt.Errorf("select due mail: %w", err)
	}
	for _, task := range tasks {
		if err := o.Queue.Enqueue(ctx, task); err != nil {
			return err
		}
	}
	return nil
}

// Deliver sends and deletes the message with the given ID, unless it is already sent or another worker is sending it.
func (o *Outbox) Deliver(ctx context.Context, id uuid.UUID) error {
	var message Message
	err := o.Pool.QueryRow(ctx, `
		UPDATE mail_outbox SET locked_until = now() + interval '2 minutes'
		WHERE id = $1 AND locked_until <= now()
		RETURNING message`, id).Scan(&message)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("lock mail: %w", err)
	}

	if sendErr := o.Sender.Send(ctx, message); sendErr != nil {
		_, err := o.Pool.Exec(ctx, `UPDATE mail_outbox SET locked_until = now() WHERE id = $1`, id)
		return errors.Join(sendErr, err)
	}
	if _, err := o.Pool.Exec(context.WithoutCancel(ctx), `DELETE FROM mail_outbox WHERE id = $1`, id); err != nil {
		return fmt.Errorf("delete sent mail: %w", err)
	}
	return nil
}

// DeleteExpired discards the messages that could not be delivered within outboxRetention.
func (o *Outbox) DeleteExpired(ctx context.Context) error {
	if _, err := o.Pool.Exec(ctx, `DELETE FROM mail_outbox WHERE created_at < now() - $1::interval`, outboxRetention); err != nil {
		return fmt.Errorf("delete expired mail: %w", err)
	}
	return nil
}
