// Package webpage renders the public web pages: the terms, the privacy policy and account deletion.
// They use no script and no cookie.
package webpage

import (
	"embed"
	"html/template"
	"io"

	"threefold/server/api"
)

// Assets holds the directory "assets", which the pages expect at /assets.
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

// The pages.
var (
	Legal          = parsePage[api.LegalDocument]("legal")
	DeletionEmail  = parsePage[DeletionForm]("deletion_email")
	DeletionCode   = parsePage[DeletionForm]("deletion_code")
	DeletionResult = parsePage[DeletionOutcome]("deletion_result")
)

// Page is a template that takes Data.
type Page[Data any] struct {
	template *template.Template
}

func parsePage[Data any](name string) Page[Data] {
	return Page[Data]{template.Must(template.ParseFS(templateFiles, "templates/layout.gohtml", "templates/"+name+".gohtml"))}
}

// Render writes the page as HTML.
func (p Page[Data]) Render(output io.Writer, data Data) error {
	return p.template.ExecuteTemplate(output, "layout", data)
}
