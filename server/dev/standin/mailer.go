// Package standin holds the development replacements for external services.
package standin

import (
	"context"
	"fmt"
	"io"
	"slices"
	"sync"
)

const maxRetainedCodeCount = 200

// SentCode is a sign-in code that FakeMailer received.
type SentCode struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

// FakeMailer prints sign-in codes to Output instead of sending them.
type FakeMailer struct {
	Output io.Writer

	mutex   sync.Mutex
	codes   []SentCode
	failure error
}

// SendSignInCode prints and records the code, or returns the error given to SetFailure.
func (m *FakeMailer) SendSignInCode(_ context.Context, address, code string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failure != nil {
		return m.failure
	}
	m.codes = slices.Insert(m.codes, 0, SentCode{Email: address, Code: code})
	m.codes = m.codes[:min(len(m.codes), maxRetainedCodeCount)]
	_, err := fmt.Fprintf(m.Output, "Sign-in code for %s: %s\n", address, code)
	return err
}

// ListCodes returns the recent codes, newest first.
func (m *FakeMailer) ListCodes() []SentCode {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]SentCode{}, m.codes...)
}

// SetFailure makes every send fail with failure, until it is called with nil.
func (m *FakeMailer) SetFailure(failure error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = failure
}
