package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"cutaway/server/internal/config"
)

func newWorkerEnvironment() config.Environment {
	return config.Environment{
		"DATABASE_URL": "postgres:///cutaway",
		"REDIS_URL":    "redis://127.0.0.1:6379",
		"STORAGE_DIR":  "/var/lib/cutaway",
		"SMTP_HOST":    "mail.cutaway.test",
		"MAIL_FROM":    "no-reply@cutaway.test",
	}
}

func TestWorkerNeedsNoAPISettings(t *testing.T) {
	_, err := loadSettings(newWorkerEnvironment(), roles{worker: true})

	assert.NoError(t, err)
}

func TestAllMissingSettingsAreReportedAtOnce(t *testing.T) {
	_, err := loadSettings(config.Environment{}, roles{api: true, worker: true})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "STORAGE_DIR", "SMTP_HOST", "MAIL_FROM", "PUBLIC_URL", "JWT_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestAPIRefusesPublicURLWithoutTLS(t *testing.T) {
	environment := newWorkerEnvironment()
	environment["JWT_SECRET"] = strings.Repeat("s", 32)
	environment["PUBLIC_URL"] = "http://api.cutaway.test"

	_, err := loadSettings(environment, roles{api: true})

	assert.ErrorContains(t, err, "neither HTTPS nor loopback")
}
