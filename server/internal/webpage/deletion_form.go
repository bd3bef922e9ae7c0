package webpage

import (
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/contract"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

var (
	messagesByCode = map[api.ProblemCode]string{
		api.ProblemCodeCodeIncorrect: "That code doesn’t match. Check the email and try again.",
		api.ProblemCodeCodeExpired:   "That code has expired. Ask for a new one.",
		api.ProblemCodeRateLimited:   "That’s a lot of tries at once. Please come back a little later.",
	}
	messagesByField = map[string]string{
		"email":        "Enter an email address like name@example.com.",
		"code":         "Enter the 6 digits from the email.",
		"confirmation": "Type the word DELETE to confirm.",
	}
)

// DeletionForm holds what the visitor typed, so that a refusal can show it again.
type DeletionForm struct {
	Email        string
	Code         string
	Confirmation string
	Error        string
	ErrorField   string
}

// DeletionOutcome is shown only to a visitor who has proved to own Email.
type DeletionOutcome struct {
	Email      string
	HadAccount bool
}

// ValidateEmailStep applies the contract's limits to the first step.
func (f DeletionForm) ValidateEmailStep() error {
	if !utf8.ValidString(f.Email) {
		return problem.NewInvalidInput("email", "must be UTF-8")
	}
	return contract.ValidatePayload("CodeRequest", map[string]any{"email": f.Email})
}

// ValidateCodeStep applies the contract's limits to the second step, and requires the word DELETE.
func (f DeletionForm) ValidateCodeStep() error {
	if !strings.EqualFold(usertext.Trim(f.Confirmation), "DELETE") {
		return problem.NewInvalidInput("confirmation", "must be DELETE")
	}
	return contract.ValidatePayload("VerifyRequest", map[string]any{"email": f.Email, "code": f.Code})
}

// WithRefusal returns the form with the sentence that explains refusal to the visitor.
func (f DeletionForm) WithRefusal(refusal api.Problem) DeletionForm {
	f.ErrorField = lo.FromPtr(refusal.Field)
	f.Error = lo.CoalesceOrEmpty(
		messagesByCode[refusal.Code],
		messagesByField[f.ErrorField],
		"Something went wrong on our side. Please try again.",
	)
	return f
}
