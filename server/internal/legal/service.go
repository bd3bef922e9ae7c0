// Package legal holds the terms and the privacy policy, which the app and the web pages both show.
package legal

import (
	_ "embed"
	"strings"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"threefold/server/api"
)

var (
	//go:embed documents/terms.md
	termsSource string
	//go:embed documents/privacy.md
	privacySource string

	documentsByName = map[api.LegalDocumentName]api.LegalDocument{
		api.LegalDocumentNameTerms:   parseDocument(termsSource),
		api.LegalDocumentNamePrivacy: parseDocument(privacySource),
	}
)

// Service completes the documents with the operator's address.
type Service struct {
	ContactEmail string
}

// GetDocument returns the document with a valid name.
func (s *Service) GetDocument(name api.LegalDocumentName) api.LegalDocument {
	document := documentsByName[name]
	document.ContactEmail = s.ContactEmail
	return document
}

// parseDocument reads "# Title", the date of the last change, and "## Heading" sections with one
// plain-text paragraph per line.
func parseDocument(source string) api.LegalDocument {
	blocks := strings.Split(source, "\n## ")
	header := splitLines(blocks[0])
	document := api.LegalDocument{
		Title:     strings.TrimPrefix(header[0], "# "),
		UpdatedOn: types.Date{Time: lo.Must(time.Parse(time.DateOnly, header[1]))},
	}
	for _, block := range blocks[1:] {
		lines := splitLines(block)
		document.Sections = append(document.Sections, api.LegalSection{Heading: lines[0], Paragraphs: lines[1:]})
	}
	return document
}

func splitLines(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool { return character == '\n' || character == '\r' })
}
