package httpapi

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
	"cutaway/server/internal/model"
)

// UploadSource handles PUT /models/{id}/source.
func (h *Handlers) UploadSource(c *gin.Context, id api.ModelID) {
	body := transferReader{reader: c.Request.Body, controller: http.NewResponseController(c.Writer), idleTimeout: h.RequestTimeout}
	err := h.Models.StoreSource(c.Request.Context(), getModelKey(c, id), body, c.Request.ContentLength)
	respondNoContent(c, err)
}

// DownloadPackage handles GET /models/{id}/package.
func (h *Handlers) DownloadPackage(c *gin.Context, id api.ModelID) {
	ready, file, err := h.Models.OpenPackage(c.Request.Context(), getModelKey(c, id))
	if err != nil {
		respondError(c, err)
		return
	}
	defer file.Close()
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": ready.Name + ".cadpkg"}))
	h.serveContent(c, ready, "application/zip", file)
}

// DownloadThumbnail handles GET /models/{id}/thumbnail.
func (h *Handlers) DownloadThumbnail(c *gin.Context, id api.ModelID) {
	ready, image, err := h.Models.GetThumbnail(c.Request.Context(), getModelKey(c, id))
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Cache-Control", "private, max-age=31536000, immutable")
	h.serveContent(c, ready, "image/png", bytes.NewReader(image))
}

func (h *Handlers) serveContent(c *gin.Context, ready model.Model, contentType string, content io.ReadSeeker) {
	c.Header("Content-Type", contentType)
	// A ready model is never converted again, so its ID identifies the content.
	c.Header("ETag", strconv.Quote(ready.ID.String()))
	reader := transferReader{reader: content, controller: http.NewResponseController(c.Writer), idleTimeout: h.RequestTimeout}
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, struct {
		io.Reader
		io.Seeker
	}{reader, content})
}

// transferReader extends the connection's deadlines on each read. The server's timeouts then limit how long a file
// transfer may stall, instead of how long it may take.
type transferReader struct {
	reader      io.Reader
	controller  *http.ResponseController
	idleTimeout time.Duration
}

func (r transferReader) Read(buffer []byte) (int, error) {
	deadline := time.Now().Add(r.idleTimeout)
	if err := errors.Join(r.controller.SetReadDeadline(deadline), r.controller.SetWriteDeadline(deadline)); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
