package mail_test

import (
	"context"
	"io"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/mail"
)

const fromAddress = "Threefold <hello@example.com>"

// inbox is an SMTP session that accepts mail for one address.
type inbox struct {
	address  string
	messages chan string
}

func (*inbox) Reset()                               {}
func (*inbox) Logout() error                        { return nil }
func (*inbox) Mail(string, *smtp.MailOptions) error { return nil }

func (i *inbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient != i.address {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	return nil
}

func (i *inbox) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	i.messages <- string(message)
	return err
}

func startSMTPServer(t *testing.T) (*mail.SMTPMailer, *inbox) {
	session := &inbox{address: "maya@example.com", messages: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	mailer, err := mail.NewSMTPMailer("smtp://"+listener.Addr().String(), fromAddress)
	require.NoError(t, err)
	return mailer, session
}

func TestTheCodeArrivesOverSMTP(t *testing.T) {
	mailer, session := startSMTPServer(t)

	require.NoError(t, mailer.SendSignInCode(t.Context(), "maya@example.com", "482913"))

	require.Contains(t, <-session.messages, "Your Threefold code is 482913.")
}

func TestARefusedRecipientStaysOutOfTheError(t *testing.T) {
	mailer, _ := startSMTPServer(t)

	err := mailer.SendSignInCode(t.Context(), "nobody@example.com", "482913")

	require.ErrorContains(t, err, "550")
	require.NotContains(t, err.Error(), "nobody")
}

func TestAMalformedURLIsRefusedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"", "http://user:secret@localhost:25", "smtp://user:secret@localhost", "smtp://user:secret%@localhost:25"} {
		_, err := mail.NewSMTPMailer(smtpURL, fromAddress)

		require.ErrorContains(t, err, "SMTP_URL must be")
		require.NotContains(t, err.Error(), "secret")
	}
}

func TestAServerThatHangsIsAbandonedWhenTheRequestEnds(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	mailer, err := mail.NewSMTPMailer("smtp://"+listener.Addr().String(), fromAddress)
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	require.ErrorIs(t, mailer.SendSignInCode(ctx, "maya@example.com", "482913"), context.DeadlineExceeded)
}
