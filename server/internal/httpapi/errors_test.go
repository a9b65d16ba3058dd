package httpapi

import (
	"os"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/api"
)

func TestEveryRequestErrorCodeIsDocumented(t *testing.T) {
	for _, mapping := range errorMappings {
		assert.True(t, mapping.code.Valid(), mapping.code)
	}
}

// Go cannot enumerate constants, so the test reads their declarations.
func TestEveryConversionErrorCodeIsDocumented(t *testing.T) {
	source, err := os.ReadFile("../failure/failure.go")
	require.NoError(t, err)
	declarations := regexp.MustCompile(`Code = "(\w+)"`).FindAllStringSubmatch(string(source), -1)
	require.NotEmpty(t, declarations)

	for _, declaration := range declarations {
		assert.True(t, api.ErrorCode(declaration[1]).Valid(), declaration[1])
	}
}
