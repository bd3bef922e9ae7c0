package mail

import (
	"testing"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

func TestARemoteServerRequiresTLS(t *testing.T) {
	mailer, err := NewSMTPMailer("smtp://mail.example.com:587", "hello@example.com")

	require.NoError(t, err)
	require.Equal(t, gomail.TLSMandatory.String(), mailer.client.TLSPolicy())
}
