package httpapi

import (
	"net/http"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/filesystem"

	"threefold/server/api"
	"threefold/server/internal/webpage"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

// registerPages adds the public web pages, which are not part of the contract.
func (h *Handlers) registerPages(server *fiber.App) {
	server.Use("/assets", filesystem.New(filesystem.Config{Root: http.FS(webpage.Assets), PathPrefix: "assets", MaxAge: 3600}))
	server.Get("/terms", h.newLegalPageHandler(api.LegalDocumentNameTerms))
	server.Get("/privacy", h.newLegalPageHandler(api.LegalDocumentNamePrivacy))
}

func (h *Handlers) newLegalPageHandler(name api.LegalDocumentName) fiber.Handler {
	return func(c *fiber.Ctx) error {
		return sendPage(c, webpage.Legal, h.Legal.GetDocument(name))
	}
}

func sendPage[Data any](c *fiber.Ctx, page webpage.Page[Data], data Data) error {
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	return page.Render(c, data)
}
