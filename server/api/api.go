// Package api holds the OpenAPI document and the types and Gin interface that are generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go -C .. tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument parses the embedded OpenAPI document.
func LoadDocument() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
}
