package auth

import (
	"net/mail"
	"regexp"
	"strings"

	"golang.org/x/text/width"

	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

var (
	dottedDomainPattern  = regexp.MustCompile(`@[^@\[]+\.[^@.]+$`)
	codePattern          = regexp.MustCompile(`^[0-9]{6}$`)
	codeSeparatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Cf}-]`)
)

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(usertext.Trim(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !dottedDomainPattern.MatchString(email) {
		return "", problem.NewInvalidInput("email", "must be one address of the form name@domain.tld")
	}
	return email, nil
}

func normalizeCode(input string) (string, error) {
	code := codeSeparatorPattern.ReplaceAllString(width.Narrow.String(input), "")
	if !codePattern.MatchString(code) {
		return "", problem.NewInvalidInput("code", "must be 6 digits")
	}
	return code, nil
}
