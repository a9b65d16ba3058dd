// Package httpapi implements the operations of api/openapi.yaml on Gin. It translates between HTTP and the use cases,
// and holds no rules of its own.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
	"cutaway/server/internal/account"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/job"
	"cutaway/server/internal/model"
	"cutaway/server/internal/payment"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Handlers implements api.ServerInterface. The OpenAPI document describes each method.
type Handlers struct {
	Authenticator *account.Authenticator
	Accounts      *account.Service
	Models        *model.Service
	Jobs          *job.Service
	Credits       *credit.Service
	Payments      *payment.Service
	// CheckDependencies returns an error if PostgreSQL, Redis or the storage directory is unusable.
	CheckDependencies func(ctx context.Context) error
	// PublicURL has no trailing slash.
	PublicURL string
	// RequestTimeout is how long a file transfer may stall.
	RequestTimeout time.Duration
	Logger         *slog.Logger
}

// NewRouter returns the handler of the whole API. X-Forwarded-For is honored only from trustedProxies.
func NewRouter(handlers *Handlers, trustedProxies []string) (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}

	router.Use(handlers.logRequest, gin.CustomRecoveryWithWriter(nil, recoverPanic), setDefaultHeaders, handlers.newRequestGuard(routes))
	api.RegisterHandlersWithOptions(router, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			respondError(c, fmt.Errorf("%w: a path, query or header parameter is malformed", errInvalidRequest))
		},
	})
	return router, nil
}

func recoverPanic(c *gin.Context, recovered any) {
	respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// logRequest logs no header, query or body, which is where tokens, sign-in codes and addresses are.
func (h *Handlers) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("path", c.Request.URL.Path),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
	}
	if session, ok := c.Value(sessionKey).(account.Session); ok {
		attributes = append(attributes, slog.Any("userId", session.UserID))
	}
	if cause := c.Errors.Last(); cause != nil && !errors.Is(cause.Err, context.Canceled) {
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", cause.Err))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
