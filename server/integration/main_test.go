// Package integration tests the server through its HTTP API, on real PostgreSQL, Redis and SMTP connections. Each test
// has its own schema, Redis namespace and storage directory, and every response is validated against openapi.yaml.
package integration

import (
	"context"
	"log"
	"os"
	"testing"

	"cutaway/server/internal/engine"
)

// binaryDirectory receives the production binary, which is built once for all tests.
var binaryDirectory string

func TestMain(m *testing.M) {
	if engine.IsChild() {
		if err := engine.RunChild(context.Background(), convertOrMisbehave); err != nil {
			log.Fatal(err)
		}
		return
	}

	var err error
	if binaryDirectory, err = os.MkdirTemp("", "cutaway-binary-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}
