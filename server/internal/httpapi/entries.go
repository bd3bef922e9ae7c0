package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) SaveEntry(c *fiber.Ctx, date api.EntryDate) error {
	request, err := decodeBody[api.SaveEntryRequest](c)
	if err != nil {
		return err
	}
	entry, err := h.Entries.SaveEntry(c.UserContext(), getUserID(c), date.Time, request)
	return sendJSON(c, entry, err)
}

func (h *Handlers) GetMyEntry(c *fiber.Ctx, date api.EntryDate) error {
	entry, err := h.Entries.GetOwnEntry(c.UserContext(), getUserID(c), date.Time)
	return sendJSON(c, entry, err)
}

func (h *Handlers) DeleteEntry(c *fiber.Ctx, date api.EntryDate, params api.DeleteEntryParams) error {
	return sendNoContent(c, h.Entries.DeleteEntry(c.UserContext(), getUserID(c), date.Time, params.BaseRevision))
}

func (h *Handlers) ListEntryDates(c *fiber.Ctx) error {
	dates, err := h.Entries.ListDates(c.UserContext(), getUserID(c))
	return sendJSON(c, dates, err)
}

func (h *Handlers) ListMyEntries(c *fiber.Ctx, params api.ListMyEntriesParams) error {
	page, err := h.Entries.ListOwnEntries(c.UserContext(), getUserID(c), params)
	return sendJSON(c, page, err)
}

func (h *Handlers) GetEntry(c *fiber.Ctx, id api.ID) error {
	entry, err := h.Entries.GetEntry(c.UserContext(), getUserID(c), id)
	return sendJSON(c, entry, err)
}
