// Package config reads the server's settings from environment variables.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"net/mail"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting. No secret has a default.
type Config struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	// RedisPrefix starts the name of every Redis key, queue and channel.
	RedisPrefix string `env:"REDIS_PREFIX" envDefault:"threefold"`

	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:4000"`
	SocketAddress  string   `env:"SOCKET_ADDRESS" envDefault:"127.0.0.1:4001"`
	TLSCertFile    string   `env:"TLS_CERT_FILE"`
	TLSKeyFile     string   `env:"TLS_KEY_FILE"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	PprofAddress   string   `env:"PPROF_ADDRESS"`

	JWTSecret      string `env:"JWT_SECRET,notEmpty"`
	EncryptionKeys string `env:"ENCRYPTION_KEYS,notEmpty"`
	EmailHashKey   string `env:"EMAIL_HASH_KEY,notEmpty"`

	SMTPURL  string `env:"SMTP_URL"`
	MailFrom string `env:"MAIL_FROM,notEmpty"`
	// ContactEmail is where users reach the operator. It defaults to the address in MailFrom.
	ContactEmail string `env:"CONTACT_EMAIL"`

	MediaDirectory    string `env:"MEDIA_DIRECTORY"`
	S3Endpoint        string `env:"S3_ENDPOINT"`
	S3Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	S3Bucket          string `env:"S3_BUCKET"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`

	AIBaseURL string `env:"AI_BASE_URL"`
	AIModel   string `env:"AI_MODEL"`
	AIAPIKey  string `env:"AI_API_KEY"`
}

// Parse reads and validates the settings in variables.
func Parse(variables map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	sender, err := mail.ParseAddress(settings.MailFrom)
	if err != nil {
		return Config{}, fmt.Errorf("parse MAIL_FROM=%q: %w", settings.MailFrom, err)
	}
	settings.ContactEmail = cmp.Or(settings.ContactEmail, sender.Address)
	return settings, errors.Join(
		validateSecret("JWT_SECRET", settings.JWTSecret),
		validateSecret("EMAIL_HASH_KEY", settings.EmailHashKey),
		settings.validateListenAddress("HTTP_ADDRESS", settings.HTTPAddress),
		settings.validateListenAddress("SOCKET_ADDRESS", settings.SocketAddress),
		validatePprofAddress(settings.PprofAddress),
	)
}

// HasTLS reports whether the server terminates TLS itself.
func (c Config) HasTLS() bool {
	return c.TLSCertFile != "" || c.TLSKeyFile != ""
}

// IsLoopback reports whether traffic to host stays on this machine.
func IsLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

func validateSecret(name, secret string) error {
	if len(secret) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters, has %d", name, minSecretLength, len(secret))
	}
	return nil
}

func (c Config) validateListenAddress(name, address string) error {
	host, _, err := net.SplitHostPort(address)
	if err != nil {
		return fmt.Errorf("%s must be host:port: %w", name, err)
	}
	if !IsLoopback(host) && !c.HasTLS() && len(c.TrustedProxies) == 0 {
		return fmt.Errorf("%s=%s is not loopback: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES", name, address)
	}
	return nil
}

func validatePprofAddress(address string) error {
	if host, _, _ := net.SplitHostPort(address); address != "" && !IsLoopback(host) {
		return fmt.Errorf("PPROF_ADDRESS=%s must be a loopback host:port, because profiles need no token", address)
	}
	return nil
}
