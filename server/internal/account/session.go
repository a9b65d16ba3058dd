package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const sessionLifetime = 30 * 24 * time.Hour

// ErrTokenInvalid reports an access token that does not belong to a current session.
var ErrTokenInvalid = errors.New("access token is missing, invalid, expired or revoked")

// Session is one signed-in device.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

func (a *Authenticator) createSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (accessToken string, err error) {
	sessionID := uuid.New()
	expiresAt := time.Now().Add(sessionLifetime)
	_, err = tx.Exec(ctx, `INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)`, sessionID, userID, expiresAt)
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(a.Secret)
}

// VerifyToken returns the session of accessToken. It reads the session's row on every call, so that revocation is
// immediate. A database error is not ErrTokenInvalid: an outage must not sign users out.
func (a *Authenticator) VerifyToken(ctx context.Context, accessToken string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return a.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	if err != nil {
		return Session{}, ErrTokenInvalid
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, ErrTokenInvalid
	}

	session := Session{ID: sessionID}
	err = a.Pool.QueryRow(ctx, `SELECT user_id FROM sessions WHERE id = $1 AND expires_at > now()`, sessionID).Scan(&session.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrTokenInvalid
	}
	if err != nil {
		return Session{}, fmt.Errorf("select session: %w", err)
	}
	return session, nil
}

// SignOut revokes the session's access token.
func (a *Authenticator) SignOut(ctx context.Context, session Session) error {
	if _, err := a.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}
