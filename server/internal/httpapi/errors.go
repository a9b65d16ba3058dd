package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
	"cutaway/server/internal/account"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/filestore"
	"cutaway/server/internal/job"
	"cutaway/server/internal/model"
	"cutaway/server/internal/payment"
	"cutaway/server/internal/ratelimit"
)

// statusClientClosedRequest is the status that nginx made the convention for logging a request whose client has left.
const statusClientClosedRequest = 499

var (
	errInvalidRequest        = errors.New("invalid request")
	errRequestTooLarge       = fmt.Errorf("request body exceeds %d bytes", maxJSONBodyBytes)
	errRouteNotFound         = errors.New("no operation has this method and path")
	errDependencyUnavailable = errors.New("PostgreSQL, Redis or the storage directory is unavailable")
	errInternal              = errors.New("internal server error")
)

type errorMapping struct {
	err    error
	status int
	code   api.ErrorCode
}

var errorMappings = []errorMapping{
	{errInvalidRequest, http.StatusBadRequest, "INVALID_REQUEST"},
	{errRequestTooLarge, http.StatusRequestEntityTooLarge, "REQUEST_TOO_LARGE"},
	{errRouteNotFound, http.StatusNotFound, "NOT_FOUND"},
	{errDependencyUnavailable, http.StatusServiceUnavailable, "SERVICE_UNAVAILABLE"},
	{account.ErrTokenInvalid, http.StatusUnauthorized, "UNAUTHORIZED"},
	{account.ErrEmailInvalid, http.StatusBadRequest, "EMAIL_INVALID"},
	{account.ErrCodeIncorrect, http.StatusBadRequest, "CODE_INCORRECT"},
	{account.ErrCodeExpired, http.StatusBadRequest, "CODE_EXPIRED"},
	{account.ErrMailUnavailable, http.StatusServiceUnavailable, "MAIL_UNAVAILABLE"},
	{credit.ErrUserNotFound, http.StatusUnauthorized, "UNAUTHORIZED"},
	{credit.ErrInsufficient, http.StatusPaymentRequired, "INSUFFICIENT_CREDITS"},
	{model.ErrNotFound, http.StatusNotFound, "NOT_FOUND"},
	{model.ErrNotReady, http.StatusConflict, "MODEL_NOT_READY"},
	{model.ErrNameInvalid, http.StatusBadRequest, "NAME_INVALID"},
	{model.ErrFormatNotSupported, http.StatusBadRequest, "FORMAT_NOT_SUPPORTED"},
	{model.ErrFileEmpty, http.StatusBadRequest, "FILE_EMPTY"},
	{model.ErrFileTooLarge, http.StatusBadRequest, "FILE_TOO_LARGE"},
	{model.ErrSizeMismatch, http.StatusBadRequest, "UPLOAD_SIZE_MISMATCH"},
	{model.ErrIdempotencyKeyReused, http.StatusConflict, "IDEMPOTENCY_KEY_REUSED"},
	{job.ErrUploadIncomplete, http.StatusConflict, "UPLOAD_INCOMPLETE"},
	{model.ErrFailedStorageFull, http.StatusBadRequest, "FAILED_STORAGE_FULL"},
	{job.ErrAttemptsExhausted, http.StatusConflict, "ATTEMPTS_EXHAUSTED"},
	{job.ErrRootPathInvalid, http.StatusBadRequest, "ROOT_FILE_NOT_FOUND"},
	{payment.ErrUnavailable, http.StatusServiceUnavailable, "CHECKOUT_UNAVAILABLE"},
	{payment.ErrInvalidSignature, http.StatusUnauthorized, "UNAUTHORIZED"},
	{payment.ErrOrderNotFound, http.StatusNotFound, "NOT_FOUND"},
	{filestore.ErrWriteFailed, http.StatusServiceUnavailable, "STORAGE_FAILED"},
	{context.Canceled, statusClientClosedRequest, "INVALID_REQUEST"},
}

// respondError answers with the status and code of err. The details of a client error go to the client; those of any
// other error go only to the log.
func respondError(c *gin.Context, err error) {
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		c.Header("Retry-After", strconv.Itoa(int(exceeded.RetryAfter.Seconds())))
		c.AbortWithStatusJSON(http.StatusTooManyRequests, api.Error{Code: "RATE_LIMITED", Message: err.Error()})
		return
	}
	mapping := findErrorMapping(err)
	message := err.Error()
	if mapping.status >= statusClientClosedRequest {
		_ = c.Error(err)
		message = mapping.err.Error()
	}
	c.AbortWithStatusJSON(mapping.status, api.Error{Code: mapping.code, Message: message})
}

func findErrorMapping(err error) errorMapping {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.err) {
			return mapping
		}
	}
	return errorMapping{errInternal, http.StatusInternalServerError, "INTERNAL_ERROR"}
}

// respondNoContent answers 204 if err is nil.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
