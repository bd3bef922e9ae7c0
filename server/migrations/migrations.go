// Package migrations embeds the numbered SQL files that build the schema.
package migrations

import "embed"

// Files holds the migrations, which apply in file name order. A released file never changes.
//
//go:embed *.sql
var Files embed.FS
