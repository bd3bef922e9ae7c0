package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/model"
)

func TestAnAddressIsTrimmedAndComparedWithoutCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")
	device := server.NewClient()

	request := api.VerifyRequest{Email: " Maya@Example.COM ", Code: receiveCode(server)}
	device.Tokens = apitest.Decode[api.Tokens](device.Post("/auth/verify", request))

	require.Equal(t, maya.ID, apitest.Decode[api.User](device.Get("/me")).ID)
}

func TestAnAddressIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verifyCode(server, receiveCode(server)).RequireStatus(http.StatusOK)

	var user model.User
	require.NoError(t, server.DB.Take(&user).Error)
	require.NotContains(t, string(user.EmailCiphertext)+string(user.EmailHash), "maya")
}

func TestAPastedCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveCode(server)

	verifyCode(server, " "+code[:3]+"\u00a0"+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestACodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveCode(server)
	verifyCode(server, code).RequireStatus(http.StatusOK)

	verifyCode(server, code).RequireProblem(http.StatusBadRequest, api.ProblemCodeCodeExpired)
}

func TestACodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireProblem(http.StatusBadRequest, api.ProblemCodeCodeExpired)
}

func TestANewCodeInvalidatesThePreviousOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousCode := receiveCode(server)

	receiveCode(server)

	verifyCode(server, previousCode).RequireProblem(http.StatusBadRequest, api.ProblemCodeCodeIncorrect)
}

func TestTheFifthAttemptCanSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveCode(server)

	guessWrongCode(server, code, 4)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestFiveWrongGuessesInvalidateACode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveCode(server)

	guessWrongCode(server, code, 5)

	verifyCode(server, code).RequireProblem(http.StatusBadRequest, api.ProblemCodeCodeExpired)
}

func TestParallelGuessesNeverExceedFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	wrongCode := buildWrongCode(receiveCode(server))

	apitest.CountStatuses(20, func(int) *apitest.Response { return verifyCode(server, wrongCode) })

	var storedCode model.SignInCode
	require.NoError(t, server.DB.Take(&storedCode).Error)
	require.Equal(t, 5, storedCode.WrongGuessCount)
}

func TestTwentyWrongGuessesLockAnAddressForADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 4 {
		guessWrongCode(server, receiveCode(server), 5)
	}

	verifyCode(server, receiveCode(server)).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	server.Clock.Advance(24 * time.Hour)
	verifyCode(server, receiveCode(server)).RequireStatus(http.StatusOK)
}
