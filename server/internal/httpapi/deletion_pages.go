package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/ratelimit"
	"threefold/server/internal/webpage"
)

// deletionPages lets someone without the app delete their account, as Google Play requires.
type deletionPages struct {
	*Handlers
	limiter *ratelimit.Limiter
	logger  *slog.Logger
}

func registerDeletionPages(server *fiber.App, handlers *Handlers, options Options) {
	pages := deletionPages{Handlers: handlers, limiter: options.Limiter, logger: options.Logger}
	server.Get("/delete-account", pages.showEmailStep)
	server.Post("/delete-account", pages.submitEmailStep)
	server.Post("/confirm-deletion", pages.submitCodeStep)
}

func (p deletionPages) showEmailStep(c *fiber.Ctx) error {
	return sendPage(c, webpage.DeletionEmail, webpage.DeletionForm{})
}

func (p deletionPages) submitEmailStep(c *fiber.Ctx) error {
	form := readDeletionForm(c)
	if err := p.requestCode(c, form); err != nil {
		return p.sendRefusedForm(c, webpage.DeletionEmail, form, err)
	}
	return sendPage(c, webpage.DeletionCode, form)
}

func (p deletionPages) submitCodeStep(c *fiber.Ctx) error {
	form := readDeletionForm(c)
	hadAccount, err := p.deleteAccount(c, form)
	if err != nil {
		return p.sendRefusedForm(c, webpage.DeletionCode, form, err)
	}
	return sendPage(c, webpage.DeletionResult, webpage.DeletionOutcome{Email: form.Email, HadAccount: hadAccount})
}

func (p deletionPages) requestCode(c *fiber.Ctx, form webpage.DeletionForm) error {
	if err := form.ValidateEmailStep(); err != nil {
		return err
	}
	if err := p.countSubmission(c); err != nil {
		return err
	}
	return p.Auth.RequestCode(c.UserContext(), form.Email, getClientIP(c))
}

func (p deletionPages) deleteAccount(c *fiber.Ctx, form webpage.DeletionForm) (hadAccount bool, err error) {
	if err := form.ValidateCodeStep(); err != nil {
		return false, err
	}
	if err := p.countSubmission(c); err != nil {
		return false, err
	}
	return p.Deletion.DeleteAccountByCode(c.UserContext(), api.VerifyRequest{Email: form.Email, Code: form.Code})
}

func (p deletionPages) countSubmission(c *fiber.Ctx) error {
	return p.limiter.CountRequest(c.UserContext(), "submitDeletionForm", getClientIP(c), defaultWriteLimit)
}

func readDeletionForm(c *fiber.Ctx) webpage.DeletionForm {
	// FormValue would also read the query string and parse multipart bodies.
	fields := c.Request().PostArgs()
	return webpage.DeletionForm{
		Email:        string(fields.Peek("email")),
		Code:         string(fields.Peek("code")),
		Confirmation: string(fields.Peek("confirmation")),
	}
}

func (p deletionPages) sendRefusedForm(c *fiber.Ctx, page webpage.Page[webpage.DeletionForm], form webpage.DeletionForm, err error) error {
	refusal := convertToProblem(err)
	if refusal.Status >= http.StatusInternalServerError {
		p.logger.Error("deletion form failed", "error", err)
	}
	return sendPage(c.Status(refusal.Status), page, form.WithRefusal(refusal))
}
