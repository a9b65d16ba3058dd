// Package apiclient calls the HTTP API, for the integration tests and the benchmark.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"

	"cutaway/server/api"
)

// Client calls the API at BaseURL, as the owner of AccessToken if that is not empty.
type Client struct {
	HTTP        *http.Client
	BaseURL     string
	AccessToken string
}

// Request is one call. At most one of JSON and Body is set.
type Request struct {
	Method string
	Path   string
	Header http.Header
	JSON   any
	Body   io.Reader
	// ContentLength is the declared length of Body. With -1, Body is sent in chunks.
	ContentLength int64
}

// Response is an answer whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Error is an answer with a status of 400 or more.
type Error struct {
	Response
	Code api.ErrorCode
}

func (e *Error) Error() string {
	return fmt.Sprintf("status %d: %s", e.Status, e.Body)
}

// Send performs request. It returns an *Error if the server refuses it.
func (c Client) Send(ctx context.Context, request Request) (Response, error) {
	httpRequest, err := c.newHTTPRequest(ctx, request)
	if err != nil {
		return Response{}, err
	}
	httpResponse, err := c.HTTP.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	if err != nil || response.Status < http.StatusBadRequest {
		return response, err
	}
	var refusal api.Error
	if err := json.Unmarshal(body, &refusal); err != nil {
		return response, fmt.Errorf("decode body of status %d: %w", response.Status, err)
	}
	return response, &Error{Response: response, Code: refusal.Code}
}

func (c Client) newHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	header := http.Header{}
	if c.AccessToken != "" {
		header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	if request.JSON != nil {
		encoded, err := json.Marshal(request.JSON)
		if err != nil {
			return nil, err
		}
		request.Body = bytes.NewReader(encoded)
		header.Set("Content-Type", "application/json")
	}
	maps.Copy(header, request.Header)

	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.BaseURL+request.Path, request.Body)
	if err != nil {
		return nil, err
	}
	httpRequest.Header = header
	if request.ContentLength != 0 {
		httpRequest.ContentLength = request.ContentLength
	}
	return httpRequest, nil
}

// Call performs request and decodes its JSON answer.
func Call[T any](ctx context.Context, client Client, request Request) (T, error) {
	var result T
	response, err := client.Send(ctx, request)
	if err != nil {
		return result, err
	}
	err = json.Unmarshal(response.Body, &result)
	return result, err
}

// Get fetches path and decodes its JSON answer.
func Get[T any](ctx context.Context, client Client, path string) (T, error) {
	return Call[T](ctx, client, Request{Method: http.MethodGet, Path: path})
}
