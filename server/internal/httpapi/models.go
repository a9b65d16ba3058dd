package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/job"
	"cutaway/server/internal/model"
)

// ListFormats handles GET /formats.
func (h *Handlers) ListFormats(c *gin.Context) {
	c.JSON(http.StatusOK, api.FormatList{
		Formats:            mapSlice(h.Models.Formats, toAPIFormat),
		MaxSourceSizeBytes: model.MaxSourceSizeBytes,
		BytesPerCredit:     credit.BytesPerCredit,
	})
}

// ListModels handles GET /models.
func (h *Handlers) ListModels(c *gin.Context, params api.ListModelsParams) {
	page, err := h.Models.List(c.Request.Context(), getSession(c).UserID, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.ModelPage{Models: mapSlice(page.Items, toAPIModel), NextCursor: formatCursor(page.NextCursor)})
}

// CreateModel handles POST /models.
func (h *Handlers) CreateModel(c *gin.Context, params api.CreateModelParams) {
	body, ok := bindBody[api.CreateModelRequest](c)
	if !ok {
		return
	}
	created, err := h.Models.Create(c.Request.Context(), model.CreateRequest{
		OwnerID:         getSession(c).UserID,
		FileName:        body.FileName,
		SourceSizeBytes: body.SourceSizeBytes,
		IdempotencyKey:  params.IdempotencyKey,
	})
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusCreated, api.CreatedModel{Model: toAPIModel(created), UploadURL: h.PublicURL + formatModelPath(created, "source")})
}

// GetModel handles GET /models/{id}.
func (h *Handlers) GetModel(c *gin.Context, id api.ModelID) {
	found, err := h.Models.Get(c.Request.Context(), getModelKey(c, id))
	respondModel(c, http.StatusOK, found, err)
}

// RenameModel handles PATCH /models/{id}.
func (h *Handlers) RenameModel(c *gin.Context, id api.ModelID) {
	body, ok := bindBody[api.RenameModelRequest](c)
	if !ok {
		return
	}
	renamed, err := h.Models.Rename(c.Request.Context(), getModelKey(c, id), body.Name)
	respondModel(c, http.StatusOK, renamed, err)
}

// DeleteModel handles DELETE /models/{id}.
func (h *Handlers) DeleteModel(c *gin.Context, id api.ModelID) {
	respondNoContent(c, h.Models.Delete(c.Request.Context(), getModelKey(c, id)))
}

// StartJob handles POST /models/{id}/jobs.
func (h *Handlers) StartJob(c *gin.Context, id api.ModelID) {
	queued, err := h.Jobs.Start(c.Request.Context(), getModelKey(c, id))
	respondModel(c, http.StatusAccepted, queued, err)
}

// RetryJob handles POST /models/{id}/retry.
func (h *Handlers) RetryJob(c *gin.Context, id api.ModelID, params api.RetryJobParams) {
	body, ok := bindBody[api.RetryRequest](c)
	if !ok {
		return
	}
	options := job.RetryOptions{RootPath: body.RootPath, IdempotencyKey: params.IdempotencyKey}
	queued, err := h.Jobs.Retry(c.Request.Context(), getModelKey(c, id), options)
	respondModel(c, http.StatusAccepted, queued, err)
}

func respondModel(c *gin.Context, status int, current model.Model, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(status, toAPIModel(current))
}
