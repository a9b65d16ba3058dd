package httpapi

import (
	"errors"
	"fmt"
	"io"
	"strconv"

	"github.com/gin-gonic/gin"

	"cutaway/server/api"
	"cutaway/server/internal/account"
	"cutaway/server/internal/database"
	"cutaway/server/internal/model"
)

const defaultPageLimit = 100

// getSession returns the session that the request guard has verified.
func getSession(c *gin.Context) account.Session {
	return c.MustGet(sessionKey).(account.Session)
}

func getModelKey(c *gin.Context, id api.ModelID) model.Key {
	return model.Key{OwnerID: getSession(c).UserID, ModelID: id}
}

// bindBody decodes the JSON body, or answers with an error and returns false. The request guard has validated the
// body, so it is empty only where it is optional.
func bindBody[T any](c *gin.Context) (body T, ok bool) {
	if err := c.ShouldBindJSON(&body); err != nil && !errors.Is(err, io.EOF) {
		respondError(c, fmt.Errorf("%w: a value in the body is malformed or out of range", errInvalidRequest))
		return body, false
	}
	return body, true
}

func newPageRequest(cursor *api.Cursor, limit *api.Limit) database.PageRequest {
	page := database.PageRequest{Cursor: database.FirstPageCursor, Limit: defaultPageLimit}
	if cursor != nil {
		// The request guard has matched the cursor against its pattern of at most 18 digits.
		page.Cursor, _ = strconv.ParseInt(*cursor, 10, 64)
	}
	if limit != nil {
		page.Limit = *limit
	}
	return page
}

func formatCursor(cursor *int64) *api.Cursor {
	if cursor == nil {
		return nil
	}
	return new(strconv.FormatInt(*cursor, 10))
}
