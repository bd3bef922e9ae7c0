package standin

import (
	"io"
	"net"
	"net/mail"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// SMTPServer receives the production binary's sign-in codes on loopback.
type SMTPServer struct {
	// URL is the value for SMTP_URL.
	URL            string
	server         *smtp.Server
	codesByAddress sync.Map
}

// StartSMTPServer listens on a free port.
func StartSMTPServer() (*SMTPServer, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	s := &SMTPServer{URL: "smtp://" + listener.Addr().String()}
	s.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{codesByAddress: &s.codesByAddress}, nil
	}))
	go func() { _ = s.server.Serve(listener) }()
	return s, nil
}

// GetCode returns the newest code that was sent to address, or "".
func (s *SMTPServer) GetCode(address string) string {
	stored, _ := s.codesByAddress.Load(address)
	code, _ := stored.(string)
	return code
}

// Close stops the server.
func (s *SMTPServer) Close() {
	_ = s.server.Close()
}

type smtpSession struct {
	codesByAddress *sync.Map
	recipient      string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	code, _, _ := strings.Cut(message.Header.Get("Subject"), " ")
	s.codesByAddress.Store(s.recipient, code)
	return nil
}
