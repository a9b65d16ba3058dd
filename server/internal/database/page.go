package database

import "math"

// FirstPageCursor precedes every row in descending order of sequence number.
const FirstPageCursor int64 = math.MaxInt64

// PageRequest selects up to Limit rows whose sequence number is less than Cursor.
type PageRequest struct {
	Cursor int64
	Limit  int
}

// Page is one page of a list, newest first. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *int64
}

// NewPage builds a page from a query that was limited to limit+1 rows. The extra row shows that a next page exists.
func NewPage[T any](rows []T, limit int, getSequenceNumber func(T) int64) Page[T] {
	if len(rows) <= limit {
		return Page[T]{Items: rows}
	}
	return Page[T]{Items: rows[:limit], NextCursor: new(getSequenceNumber(rows[limit-1]))}
}
