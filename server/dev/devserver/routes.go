package devserver

import (
	"fmt"
	"io/fs"
	"net/http"
	"net/url"
	"os"
	"strings"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/config"
)

// newHandler puts the /dev routes and CORS, which only the browser preview needs, in front of the real API.
func newHandler(application *bootstrap.Application, settings config.API, options Options) (http.Handler, error) {
	apiHandler, err := application.NewAPIHandler(settings)
	if err != nil {
		return nil, err
	}
	publicURL, err := url.Parse(settings.PublicURL)
	if err != nil {
		return nil, fmt.Errorf("PUBLIC_URL is invalid: %w", err)
	}
	checkout := testCheckout{apiHandler: apiHandler, webhookSecret: settings.CheckoutWebhookSecret}

	router := gin.New()
	router.Use(newCORSMiddleware(publicURL.Hostname()))
	router.GET(checkoutPath, checkout.showOrder)
	router.POST(checkoutPath, checkout.payOrder)
	router.GET("/dev/sign-in-code", func(c *gin.Context) { respondSignInCode(c, options) })
	router.GET("/dev/models/:id/files", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"files": ListStoredFiles(application.Settings.StorageDirectory, c.Param("id"))})
	})
	router.NoRoute(gin.WrapH(apiHandler))
	return router, nil
}

func newCORSMiddleware(publicHost string) gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOriginFunc = func(origin string) bool {
		parsed, err := url.Parse(origin)
		return err == nil && (config.IsLoopbackHost(parsed.Hostname()) || parsed.Hostname() == publicHost)
	}
	corsConfig.AddAllowHeaders("Authorization", "Idempotency-Key", "Range", "If-Range", "If-None-Match")
	corsConfig.AddExposeHeaders("Retry-After", "ETag", "Content-Range", "Content-Disposition")
	return cors.New(corsConfig)
}

func respondSignInCode(c *gin.Context, options Options) {
	email := strings.ToLower(strings.TrimSpace(c.Query("email")))
	isExposed := options.ExposeAllSignInCodes || email == demoEmail || email == emptyEmail
	code := options.Mailbox.GetSignInCode(email)
	if !isExposed || code == "" {
		c.Status(http.StatusNotFound)
		return
	}
	c.Header("Cache-Control", "no-store")
	c.JSON(http.StatusOK, gin.H{"code": code})
}

// ListStoredFiles returns the relative paths of the files under storageDirectory that contain pathFragment.
func ListStoredFiles(storageDirectory, pathFragment string) []string {
	paths := []string{}
	// The callback returns no error, so neither does the walk.
	_ = fs.WalkDir(os.DirFS(storageDirectory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && strings.Contains(path, pathFragment) {
			paths = append(paths, path)
		}
		return nil
	})
	return paths
}
