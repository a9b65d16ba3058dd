package apiclient

import (
	"bytes"
	"context"
	"io"
	"net/http"

	"github.com/google/uuid"

	"cutaway/server/api"
)

// FormatModelPath returns the path of a model.
func FormatModelPath(modelID uuid.UUID) string {
	return "/models/" + modelID.String()
}

// RequestCode asks for a sign-in code.
func (c Client) RequestCode(ctx context.Context, email string) error {
	_, err := c.Send(ctx, Request{Method: http.MethodPost, Path: "/auth/code", JSON: api.SignInCodeRequest{Email: email}})
	return err
}

// CreateSession exchanges a sign-in code for a client that is signed in.
func (c Client) CreateSession(ctx context.Context, email, code string) (Client, error) {
	body := api.SessionRequest{Email: email, Code: code}
	session, err := Call[api.Session](ctx, c, Request{Method: http.MethodPost, Path: "/auth/session", JSON: body})
	c.AccessToken = session.AccessToken
	return c, err
}

// SignIn requests a code, reads it with getCode and returns a client that is signed in.
func (c Client) SignIn(ctx context.Context, email string, getCode func(email string) string) (Client, error) {
	if err := c.RequestCode(ctx, email); err != nil {
		return Client{}, err
	}
	return c.CreateSession(ctx, email, getCode(email))
}

// CreateModel confirms an upload.
func (c Client) CreateModel(ctx context.Context, fileName string, sizeBytes int64) (api.Model, error) {
	body := api.CreateModelRequest{FileName: fileName, SourceSizeBytes: sizeBytes}
	created, err := Call[api.CreatedModel](ctx, c, Request{Method: http.MethodPost, Path: "/models", JSON: body})
	return created.Model, err
}

// PutSource sends the source file.
func (c Client) PutSource(ctx context.Context, modelID uuid.UUID, body io.Reader, contentLength int64) error {
	path := FormatModelPath(modelID) + "/source"
	_, err := c.Send(ctx, Request{Method: http.MethodPut, Path: path, Body: body, ContentLength: contentLength})
	return err
}

// StartJob queues the conversion.
func (c Client) StartJob(ctx context.Context, modelID uuid.UUID) (api.Model, error) {
	return Call[api.Model](ctx, c, Request{Method: http.MethodPost, Path: FormatModelPath(modelID) + "/jobs"})
}

// RetryJob queues a failed conversion again.
func (c Client) RetryJob(ctx context.Context, modelID uuid.UUID) (api.Model, error) {
	return Call[api.Model](ctx, c, Request{Method: http.MethodPost, Path: FormatModelPath(modelID) + "/retry"})
}

// RenameModel sets the name of a model.
func (c Client) RenameModel(ctx context.Context, modelID uuid.UUID, name string) (api.Model, error) {
	body := api.RenameModelRequest{Name: name}
	return Call[api.Model](ctx, c, Request{Method: http.MethodPatch, Path: FormatModelPath(modelID), JSON: body})
}

// DeleteModel deletes a model.
func (c Client) DeleteModel(ctx context.Context, modelID uuid.UUID) error {
	_, err := c.Send(ctx, Request{Method: http.MethodDelete, Path: FormatModelPath(modelID)})
	return err
}

// CreateCheckout creates an order.
func (c Client) CreateCheckout(ctx context.Context) (api.Checkout, error) {
	return Call[api.Checkout](ctx, c, Request{Method: http.MethodPost, Path: "/credits/checkout"})
}

// UploadModel creates a model, sends content and starts the job.
func (c Client) UploadModel(ctx context.Context, fileName string, content []byte) (api.Model, error) {
	created, err := c.CreateModel(ctx, fileName, int64(len(content)))
	if err != nil {
		return api.Model{}, err
	}
	if err := c.PutSource(ctx, created.ID, bytes.NewReader(content), created.SourceSizeBytes); err != nil {
		return api.Model{}, err
	}
	return c.StartJob(ctx, created.ID)
}
