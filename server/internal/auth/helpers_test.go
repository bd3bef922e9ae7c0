package auth_test

import (
	"net/http"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

const email = "maya@example.com"

func requestCode(server *apitest.Server, address string) *apitest.Response {
	return server.NewClient().Post("/auth/code", api.CodeRequest{Email: address})
}

func receiveCode(server *apitest.Server) string {
	requestCode(server, email).RequireStatus(http.StatusNoContent)
	return server.Mailer.ListCodes()[0].Code
}

func verifyCode(server *apitest.Server, code string) *apitest.Response {
	return server.NewClient().Post("/auth/verify", api.VerifyRequest{Email: email, Code: code})
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func guessWrongCode(server *apitest.Server, code string, guessCount int) {
	for range guessCount {
		verifyCode(server, buildWrongCode(code)).RequireProblem(http.StatusBadRequest, api.ProblemCodeCodeIncorrect)
	}
}
