// Package mail sends sign-in codes.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"threefold/server/internal/config"
)

const sendTimeout = 10 * time.Second

const signInCodeBody = `Your Threefold code is %s.

It works once, for the next 10 minutes. Don't share it with anyone.

If you didn't ask for a code, you can ignore this email.
`

// Mailer delivers a sign-in code to an address.
type Mailer interface {
	SendSignInCode(ctx context.Context, address, code string) error
}

// SMTPMailer is the Mailer of a release.
type SMTPMailer struct {
	client      *gomail.Client
	fromAddress string
}

// NewSMTPMailer reads smtp://user:password@host:port, which requires STARTTLS except to loopback,
// or smtps://, which uses implicit TLS.
func NewSMTPMailer(smtpURL, fromAddress string) (*SMTPMailer, error) {
	// The parse errors are not wrapped, because they would print the password.
	formatError := errors.New("SMTP_URL must be smtp://[user:password@]host:port or the same with smtps://")
	serverURL, err := url.Parse(smtpURL)
	if err != nil || (serverURL.Scheme != "smtp" && serverURL.Scheme != "smtps") {
		return nil, formatError
	}
	port, err := strconv.Atoi(serverURL.Port())
	if err != nil {
		return nil, formatError
	}
	client, err := gomail.NewClient(serverURL.Hostname(), buildClientOptions(serverURL, port)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &SMTPMailer{client: client, fromAddress: fromAddress}, nil
}

func buildClientOptions(serverURL *url.URL, port int) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(sendTimeout)}
	switch {
	case serverURL.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case config.IsLoopback(serverURL.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if password, hasPassword := serverURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthPlain),
			gomail.WithUsername(serverURL.User.Username()),
			gomail.WithPassword(password),
		)
	}
	return options
}

// SendSignInCode sends one plain-text message.
func (m *SMTPMailer) SendSignInCode(ctx context.Context, address, code string) error {
	message := gomail.NewMsg()
	if errors.Join(message.From(m.fromAddress), message.To(address)) != nil {
		return errors.New("send sign-in code: the address is not valid in a mail header")
	}
	message.Subject(code + " is your Threefold code")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(signInCodeBody, code))

	err := m.sendMessage(ctx, message)
	// A SendError's text lists the recipient, which must not reach the log.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send sign-in code: failed %s with SMTP code %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}

// sendMessage returns when ctx ends. go-mail applies ctx only to the dial, and sendTimeout to each step.
func (m *SMTPMailer) sendMessage(ctx context.Context, message *gomail.Msg) error {
	result := make(chan error, 1)
	go func() { result <- m.client.DialAndSendWithContext(ctx, message) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}
