// Package account holds users, sign-in by emailed code, and sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/credit"
	"cutaway/server/internal/database"
	"cutaway/server/internal/filestore"
	"cutaway/server/internal/mailer"
)

// User is one account.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	Credits     int
	CreatedAt   time.Time
}

// Service reads and deletes accounts.
type Service struct {
	Pool   *pgxpool.Pool
	Files  *filestore.Store
	Logger *slog.Logger
}

// GetUser returns credit.ErrUserNotFound if the user does not exist.
func GetUser(ctx context.Context, db database.Querier, userID uuid.UUID) (User, error) {
	user, err := database.SelectOne[User](ctx, db, `SELECT id, email, display_name, credits, created_at FROM users WHERE id = $1`, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, credit.ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("select user %s: %w", userID, err)
	}
	return user, nil
}

// FindOrCreateUser locks and returns the user with the normalized address email. A new user gets the sign-up grant.
func FindOrCreateUser(ctx context.Context, tx pgx.Tx, email string) (User, error) {
	displayName, _, _ := strings.Cut(email, "@")
	proposedID := uuid.New()
	var userID uuid.UUID
	// The update changes nothing. Unlike DO NOTHING, it locks and returns the existing row.
	err := tx.QueryRow(ctx, `
		INSERT INTO users (id, email, display_name) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET display_name = users.display_name
		RETURNING id`, proposedID, email, displayName).Scan(&userID)
	if err != nil {
		return User{}, fmt.Errorf("upsert user: %w", err)
	}
	if userID == proposedID {
		if err := credit.Grant(ctx, tx, userID, credit.SignupGrant, credit.ReasonSignup); err != nil {
			return User{}, err
		}
	}
	return GetUser(ctx, tx, userID)
}

// Get returns the user and the total size of their stored source files and packages.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (user User, storageUsedBytes int64, err error) {
	err = s.Pool.QueryRow(ctx, `
		SELECT coalesce(sum(source_size_bytes + coalesce(package_size_bytes, 0)), 0)::bigint
		FROM models WHERE owner_id = $1 AND source_stored`, userID).Scan(&storageUsedBytes)
	if err != nil {
		return User{}, 0, fmt.Errorf("sum storage of user %s: %w", userID, err)
	}
	user, err = GetUser(ctx, s.Pool, userID)
	return user, storageUsedBytes, err
}

// Delete removes the user with every row and file that belongs to them, and schedules the confirmation mail. A running
// conversion stops at its next heartbeat.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	user, err := GetUser(ctx, s.Pool, userID)
	if err != nil {
		return err
	}
	var modelIDs []uuid.UUID
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// Sign-in locks the code and then the user. The same order here prevents a deadlock.
		if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1`, user.Email); err != nil {
			return err
		}
		if err := credit.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if modelIDs, err = database.SelectIDs(ctx, tx, `DELETE FROM models WHERE owner_id = $1 RETURNING id`, userID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID); err != nil {
			return err
		}
		return mailer.Schedule(ctx, tx, mailer.ComposeAccountDeleted(user.Email), nil)
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}

	for _, modelID := range modelIDs {
		if err := s.Files.RemoveModel(modelID); err != nil {
			s.Logger.Warn("file removal deferred to periodic cleanup", "modelId", modelID, "error", err)
		}
	}
	return nil
}

// DeleteExpiredCredentials deletes the sign-in codes and sessions that have expired.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE expires_at <= now()`); err != nil {
		return fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= now()`); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
