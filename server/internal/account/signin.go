package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"net/mail"
	"net/netip"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/mailer"
	"cutaway/server/internal/ratelimit"
)

const (
	// CodeLifetime is how long a sign-in code is valid.
	CodeLifetime = 10 * time.Minute
	// ResendDelay is how long a client should wait for the mail before it offers another code.
	ResendDelay = 30 * time.Second

	maxCodeAttempts = 5
	maxEmailLength  = 254
	// One IPv6 subscriber controls at least a /64, so the client limit counts that prefix.
	ipv6ClientPrefixLength = 64
)

// The errors of signing in.
var (
	ErrEmailInvalid    = errors.New("email is not a valid address")
	ErrCodeIncorrect   = errors.New("code does not match")
	ErrCodeExpired     = errors.New("code is expired, used or out of attempts")
	ErrMailUnavailable = errors.New("sign-in mail could not be sent")
)

// Authenticator signs users in and verifies their access tokens.
type Authenticator struct {
	Pool   *pgxpool.Pool
	Sender mailer.Sender
	// Secret signs access tokens and keys the hash of sign-in codes.
	Secret []byte
	// AddressLimiter counts the codes sent to one email address.
	AddressLimiter ratelimit.Limiter
	// ClientLimiter counts all sign-in requests from one IP address.
	ClientLimiter ratelimit.Limiter
}

// SendCode mails a new sign-in code, which replaces any earlier one. It never reads the users table, so neither its
// result nor its duration shows whether the address has an account.
func (a *Authenticator) SendCode(ctx context.Context, address, clientIP string) error {
	email, err := normalizeEmail(address)
	if err != nil {
		return err
	}
	if err := a.ClientLimiter.CountRequest(ctx, identifyClient(clientIP)); err != nil {
		return err
	}
	if err := a.AddressLimiter.CountRequest(ctx, email); err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	_, err = a.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + $3::interval)
		ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
		email, a.hashCode(email, code), CodeLifetime)
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	if err := a.Sender.Send(ctx, mailer.ComposeSignInCode(email, code, CodeLifetime)); err != nil {
		return fmt.Errorf("%w: %w", ErrMailUnavailable, err)
	}
	return nil
}

// SignIn exchanges a sign-in code for an access token, and creates the user if the address is new.
func (a *Authenticator) SignIn(ctx context.Context, address, code, clientIP string) (accessToken string, user User, err error) {
	email, err := normalizeEmail(address)
	if err != nil {
		return "", User{}, err
	}
	if err := a.ClientLimiter.CountRequest(ctx, identifyClient(clientIP)); err != nil {
		return "", User{}, err
	}
	codeHash := a.hashCode(email, code)
	if err := a.verifyCode(ctx, email, codeHash); err != nil {
		return "", User{}, err
	}

	err = pgx.BeginFunc(ctx, a.Pool, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2`, email, codeHash)
		if err != nil {
			return fmt.Errorf("delete sign-in code: %w", err)
		}
		if result.RowsAffected() == 0 {
			return ErrCodeExpired
		}
		if user, err = FindOrCreateUser(ctx, tx, email); err != nil {
			return err
		}
		accessToken, err = a.createSession(ctx, tx, user.ID)
		return err
	})
	if err != nil {
		return "", User{}, err
	}
	return accessToken, user, nil
}

// verifyCode counts the attempt before it compares, so concurrent requests cannot exceed maxCodeAttempts.
func (a *Authenticator) verifyCode(ctx context.Context, email string, codeHash []byte) error {
	var expectedHash []byte
	err := a.Pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND expires_at > now() AND attempt_count < $2
		RETURNING code_hash`, email, maxCodeAttempts).Scan(&expectedHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrCodeExpired
	}
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if !hmac.Equal(codeHash, expectedHash) {
		return ErrCodeIncorrect
	}
	return nil
}

// hashCode is keyed, because an unkeyed hash of one million possible codes can be reversed by enumeration.
func (a *Authenticator) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, a.Secret)
	hash.Write([]byte("sign-in code\x00" + email + "\x00" + code))
	return hash.Sum(nil)
}

// normalizeEmail trims and lower-cases address. It rejects display names, comments and domains without a dot.
func normalizeEmail(address string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(address))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || len(email) > maxEmailLength || !strings.Contains(domain, ".") {
		return "", ErrEmailInvalid
	}
	return email, nil
}

func identifyClient(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixLength).Masked().String()
}
