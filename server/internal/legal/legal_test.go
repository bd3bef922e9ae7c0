package legal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
)

func TestADocumentNamesTheConfiguredContactAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.ContactEmail = "help@example.org" })

	terms := apitest.Decode[api.LegalDocument](server.NewClient().Get("/legal/terms"))

	require.Equal(t, "help@example.org", terms.ContactEmail)
}

func TestAnUnknownDocumentIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewClient().Get("/legal/cookies").RequireInvalidField("document")
}

func TestTheWebPagesShowTheSameTextAsTheApp(t *testing.T) {
	t.Parallel()
	visitor := apitest.NewServer(t).NewClient()

	for _, name := range []string{"terms", "privacy"} {
		document := apitest.Decode[api.LegalDocument](visitor.Get("/legal/" + name))
		page := string(visitor.Get("/" + name).Body)

		require.NotEmpty(t, document.Sections)
		for _, section := range document.Sections {
			require.Contains(t, page, "<h2>"+section.Heading+"</h2>")
			for _, paragraph := range section.Paragraphs {
				require.Contains(t, page, "<p>"+paragraph+"</p>")
			}
		}
	}
}

func TestTheStylesheetIsServed(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).NewClient().Get("/assets/style.css")

	response.RequireStatus(http.StatusOK)
	require.Contains(t, response.Header.Get("Content-Type"), "text/css")
}
