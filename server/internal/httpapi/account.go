package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
	"cutaway/server/internal/account"
)

// RequestSignInCode handles POST /auth/code.
func (h *Handlers) RequestSignInCode(c *gin.Context) {
	body, ok := bindBody[api.SignInCodeRequest](c)
	if !ok {
		return
	}
	if err := h.Authenticator.SendCode(c.Request.Context(), body.Email, c.ClientIP()); err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusAccepted, api.SignInCodeResponse{
		ExpiresInSeconds:   int(account.CodeLifetime.Seconds()),
		ResendAfterSeconds: int(account.ResendDelay.Seconds()),
	})
}

// CreateSession handles POST /auth/session.
func (h *Handlers) CreateSession(c *gin.Context) {
	body, ok := bindBody[api.SessionRequest](c)
	if !ok {
		return
	}
	accessToken, user, err := h.Authenticator.SignIn(c.Request.Context(), body.Email, body.Code, c.ClientIP())
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Session{
		AccessToken: accessToken,
		User: api.User{
			ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, Credits: user.Credits, CreatedAt: toAPITime(user.CreatedAt),
		},
	})
}

// DeleteSession handles POST /auth/logout.
func (h *Handlers) DeleteSession(c *gin.Context) {
	respondNoContent(c, h.Authenticator.SignOut(c.Request.Context(), getSession(c)))
}

// GetAccount handles GET /me.
func (h *Handlers) GetAccount(c *gin.Context) {
	user, storageUsedBytes, err := h.Accounts.Get(c.Request.Context(), getSession(c).UserID)
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Account{
		ID:               user.ID,
		Email:            user.Email,
		DisplayName:      user.DisplayName,
		Credits:          user.Credits,
		CreatedAt:        toAPITime(user.CreatedAt),
		StorageUsedBytes: storageUsedBytes,
	})
}

// DeleteAccount handles DELETE /me.
func (h *Handlers) DeleteAccount(c *gin.Context) {
	respondNoContent(c, h.Accounts.Delete(c.Request.Context(), getSession(c).UserID))
}
