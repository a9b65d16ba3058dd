// Package ratelimit counts requests in Redis, so that a limit holds across all API processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

// ExceededError reports that a subject has used up its window.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded; retry after %s", e.RetryAfter)
}

// Limiter allows Limit requests per subject in a fixed window that starts at the subject's first request.
type Limiter struct {
	Redis     *redis.Client
	KeyPrefix string
	Limit     int
	Window    time.Duration
}

// CountRequest records one request by subject and returns an *ExceededError if it is over the limit.
func (l Limiter) CountRequest(ctx context.Context, subject string) error {
	// The hash keeps email and IP addresses out of Redis.
	key := fmt.Sprintf("%s:%x", l.KeyPrefix, sha256.Sum256([]byte(subject)))
	pipeline := l.Redis.TxPipeline()
	pipeline.SetNX(ctx, key, 0, l.Window)
	requestCount := pipeline.Incr(ctx, key)
	timeToLive := pipeline.TTL(ctx, key)
	if _, err := pipeline.Exec(ctx); err != nil {
		return fmt.Errorf("increment rate limit counter %s: %w", l.KeyPrefix, err)
	}
	if requestCount.Val() > int64(l.Limit) {
		return &ExceededError{RetryAfter: max(timeToLive.Val(), time.Second)}
	}
	return nil
}
