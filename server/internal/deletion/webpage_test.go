package deletion_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
)

func submitForm(server *apitest.Server, path string, fields url.Values) *apitest.Response {
	headers := map[string]string{"Content-Type": "application/x-www-form-urlencoded"}
	return server.NewClient().SendRequest(http.MethodPost, path, headers, []byte(fields.Encode()))
}

func submitEmail(server *apitest.Server, email string) *apitest.Response {
	return submitForm(server, "/delete-account", url.Values{"email": {email}})
}

func receiveCode(server *apitest.Server, email string) string {
	submitEmail(server, email).RequireStatus(http.StatusOK)
	return server.Mailer.ListCodes()[0].Code
}

func submitCode(server *apitest.Server, email, code, confirmation string) string {
	return string(submitForm(server, "/confirm-deletion", url.Values{"email": {email}, "code": {code}, "confirmation": {confirmation}}).Body)
}

func TestTheWebPageDeletesAnAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")

	page := submitCode(server, " Maya@Example.com", receiveCode(server, maya.Email), "delete ")

	require.Contains(t, page, "Your account is deleted")
	maya.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestTheWebPageDeletesASuspendedAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")
	server.SuspendUser(maya)

	require.Contains(t, submitCode(server, maya.Email, receiveCode(server, maya.Email), "DELETE"), "Your account is deleted")
}

func TestTheWebPageCreatesNoAccountForAnUnknownAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	page := submitCode(server, "new@example.com", receiveCode(server, "new@example.com"), "DELETE")

	require.Contains(t, page, "nothing to delete")
	require.Empty(t, server.DumpTables()["users"])
}

func TestTheWebPageAnswersKnownAndUnknownAddressesAlike(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pageWithoutAccount := submitEmail(server, "maya@example.com").Body

	require.Equal(t, pageWithoutAccount, submitEmail(server, server.CreateUser("maya").Email).Body)
}

func TestTheCodeOfAnotherAddressDeletesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")

	page := submitCode(server, maya.Email, receiveCode(server, "sam@example.com"), "DELETE")

	require.Contains(t, page, "That code has expired")
	maya.Get("/me").RequireStatus(http.StatusOK)
}

func TestAMistypedConfirmationKeepsTheAccountAndTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")
	code := receiveCode(server, maya.Email)

	require.Contains(t, submitCode(server, maya.Email, code, "DELET"), "Type the word DELETE")
	require.Contains(t, submitCode(server, maya.Email, code, "DELETE"), "Your account is deleted")
}

func TestAMalformedAddressIsExplainedAndStaysText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{"", `"><script>`, "a\x00@example.com", "\xff@example.com", strings.Repeat("a", 400) + "@example.com"} {
		response := submitEmail(server, email)

		response.RequireStatus(http.StatusBadRequest)
		require.Contains(t, string(response.Body), "Enter an email address")
		require.NotContains(t, string(response.Body), "<script>")
	}
}
