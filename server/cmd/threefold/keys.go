package main

import (
	"crypto/rand"
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"threefold/server/internal/app"
	"threefold/server/internal/encryption"
	"threefold/server/internal/rotation"
)

func newKeysCommand() *cobra.Command {
	return newCommandGroup("keys", "Generate secrets and rotate the encryption key",
		&cobra.Command{
			Use:   "init",
			Short: "Print the three secrets of a new installation as environment variables",
			Args:  cobra.NoArgs,
			Run: func(command *cobra.Command, _ []string) {
				command.Printf("JWT_SECRET=%s\nENCRYPTION_KEYS=%s\nEMAIL_HASH_KEY=%s\n",
					encryption.GenerateKey(), generateEncryptionKey(), encryption.GenerateKey())
			},
		},
		&cobra.Command{
			Use:   "generate",
			Short: "Print one new key for ENCRYPTION_KEYS",
			Args:  cobra.NoArgs,
			Run:   func(command *cobra.Command, _ []string) { command.Println(generateEncryptionKey()) },
		},
		&cobra.Command{
			Use:   "rotate",
			Short: "Re-encrypt every stored value under the first key of ENCRYPTION_KEYS",
			Args:  cobra.NoArgs,
			RunE:  runWithApp(rotateKey),
		},
	)
}

// generateEncryptionKey gives the key an id that tells its age and differs from every earlier id.
func generateEncryptionKey() string {
	return fmt.Sprintf("%s-%.4s:%s", time.Now().UTC().Format("20060102"), rand.Text(), encryption.GenerateKey())
}

func rotateKey(command *cobra.Command, _ []string, application *app.App) error {
	service := rotation.Service{DB: application.DB, Keyring: application.Keyring}
	err := service.RotateKey(command.Context(), func(column encryption.Column, rotatedCount int) {
		command.Printf("%s: %d re-encrypted\n", column, rotatedCount)
	})
	return printOnSuccess(command, err, "Every value uses the first key. The other keys can be removed from ENCRYPTION_KEYS.")
}
