package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAPIHasNoDefaultSecret(t *testing.T) {
	_, err := Load[API](Environment{"PUBLIC_URL": "https://api.cutaway.test"})

	assert.ErrorContains(t, err, "JWT_SECRET")
}

func TestInvalidAPISettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":                "short",
		"CHECKOUT_URL":              "https://shop.cutaway.test",
		"SIGN_IN_CODES_PER_ADDRESS": "0",
		"HTTP_TIMEOUT":              "60",
	} {
		environment := Environment{"PUBLIC_URL": "https://api.cutaway.test", "JWT_SECRET": strings.Repeat("s", 32)}
		environment[name] = value

		_, err := Load[API](environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidWorkerSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"CONVERSION_CONCURRENCY": "0",
		"CONVERSION_TIMEOUT":     "13h",
		"CONVERSION_MEMORY_MB":   "8GB",
		"HEARTBEAT_TIMEOUT":      "1ms",
	} {
		_, err := Load[Worker](Environment{name: value})

		assert.ErrorContains(t, err, name)
	}
}

func TestPublicURLMustBeHTTPSOrLoopback(t *testing.T) {
	for publicURL, expected := range map[string]bool{
		"https://api.cutaway.test":      true,
		"http://localhost:8080":         true,
		"http://127.0.0.1:8080":         true,
		"http://[::1]:8080":             true,
		"http://api.cutaway.test":       false,
		"http://localhost.cutaway.test": false,
		"http://192.0.2.1":              false,
		"api.cutaway.test":              false,
		"https://":                      false,
	} {
		assert.Equal(t, expected, API{PublicURL: publicURL}.RequireSecureURLs() == nil, publicURL)
	}
}
