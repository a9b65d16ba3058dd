package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
)

const readinessTimeout = 3 * time.Second

// CheckLiveness handles GET /healthz.
func (h *Handlers) CheckLiveness(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}

// CheckReadiness handles GET /readyz.
func (h *Handlers) CheckReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.CheckDependencies(ctx); err != nil {
		respondError(c, fmt.Errorf("%w: %w", errDependencyUnavailable, err))
		return
	}
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}
