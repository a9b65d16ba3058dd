package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"cutaway/server/api"
	"cutaway/server/internal/account"
	"cutaway/server/internal/model"
)

const (
	sessionKey       = "session"
	maxJSONBodyBytes = 64 << 10
	// uploadRouteKey names the one route whose body is streamed. The validator would read it into memory.
	uploadRouteKey = "PUT /models/:id/source"
)

// loadRoutes indexes the operations of the OpenAPI document by method and Gin path, such as "GET /models/:id".
func loadRoutes() (map[string]*routers.Route, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := make(map[string]*routers.Route)
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
}

// newRequestGuard returns the middleware that authenticates a request and then validates it against its operation.
func (h *Handlers) newRequestGuard(routes map[string]*routers.Route) gin.HandlerFunc {
	return func(c *gin.Context) {
		routeKey := c.Request.Method + " " + c.FullPath()
		route, ok := routes[routeKey]
		if !ok {
			respondError(c, errRouteNotFound)
			return
		}
		err := h.authenticate(c, route.Operation.Security)
		if err == nil && routeKey != uploadRouteKey {
			err = validateRequest(c, route)
		}
		if err != nil {
			respondError(c, err)
		}
	}
}

// authenticate requires an access token unless the operation declares otherwise.
func (h *Handlers) authenticate(c *gin.Context, security *openapi3.SecurityRequirements) error {
	if security != nil && len(*security) == 0 {
		return nil
	}
	if security != nil && (*security)[0]["webhookSignature"] != nil {
		body, err := bufferBody(c)
		if err != nil {
			return err
		}
		return h.Payments.VerifySignature(body, c.Request.Header)
	}

	scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.ErrTokenInvalid
	}
	session, err := h.Authenticator.VerifyToken(c.Request.Context(), accessToken)
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	return nil
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	if id, ok := c.Params.Get("id"); ok && uuid.Validate(id) != nil {
		return model.ErrNotFound
	}
	if _, err := bufferBody(c); err != nil {
		return err
	}
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, SkipSettingDefaults: true}
	// The default message quotes the whole schema and the submitted value.
	options.WithCustomSchemaErrorFunc(func(err *openapi3.SchemaError) string {
		return strings.TrimSpace(strings.Join(err.JSONPointer(), ".") + " " + err.Reason)
	})
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: map[string]string{"id": c.Param("id")}, Route: route, Options: options,
	})
	if err != nil {
		return fmt.Errorf("%w: %w", errInvalidRequest, err)
	}
	return nil
}

// bufferBody reads a body of at most maxJSONBodyBytes and leaves it readable for the next reader.
func bufferBody(c *gin.Context) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, errRequestTooLarge
	}
	if err != nil {
		return nil, fmt.Errorf("%w: body is incomplete", errInvalidRequest)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}
