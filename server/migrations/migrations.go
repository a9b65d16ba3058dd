// Package migrations embeds the SQL files that golang-migrate applies.
package migrations

import "embed"

// Files holds every migration. A released file is never edited: a schema change is a new pair of files.
//
//go:embed *.sql
var Files embed.FS
