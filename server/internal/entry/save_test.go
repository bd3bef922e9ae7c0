package entry_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/model"
)

const todayPath = "/me/entries/" + apitest.Today

func TestASavedEntryIsReadBackByDate(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	request := apitest.BuildEntryRequest(api.VisibilityPrivate, "Warm soup", "A call from Dad")
	request.Emotion = new(api.EmotionCalm)

	saved := maya.SaveEntry(apitest.Today, request)

	require.Equal(t, request.Items, saved.Items)
	require.Equal(t, request.Emotion, saved.Emotion)
	require.Equal(t, apitest.Today, saved.Date.String())
	require.Equal(t, "maya", saved.Author.Handle)
	require.Equal(t, saved, apitest.Decode[api.Entry](maya.Get(todayPath)))
}

func TestAnotherUsersEntryIsNotReadByDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("maya").CreateEntry(apitest.Today, api.VisibilityPublic)

	server.CreateUser("daniel").Get(todayPath).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestItemsAndEmotionAreEncryptedAtRest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.BuildEntryRequest(api.VisibilityPublic, "Warm soup")
	request.Emotion = new(api.EmotionAnxious)
	server.CreateUser("maya").SaveEntry(apitest.Today, request)

	var stored model.Entry
	require.NoError(t, server.DB.Take(&stored).Error)

	require.NotContains(t, string(stored.ContentCiphertext), "Warm soup")
	require.NotContains(t, string(stored.ContentCiphertext), "anxious")
}

func TestBlankItemsAreDropped(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	saved := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "", " Warm soup\n", "\u200b ")

	require.Equal(t, []string{"Warm soup"}, saved.Items)
}

func TestAnEntryOfBlankItemsIsRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Put(todayPath, apitest.BuildEntryRequest(api.VisibilityPrivate, " ", "\n")).RequireInvalidField("items")
}

func TestItemLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Put(todayPath, apitest.BuildEntryRequest(api.VisibilityPrivate, strings.Repeat("🙏", 501))).RequireStatus(http.StatusBadRequest)
	maya.Put(todayPath, apitest.BuildEntryRequest(api.VisibilityPrivate, strings.Repeat("🙏", 500))).RequireStatus(http.StatusOK)
}

func TestADateIsWritableOnceItHasBegunAnywhere(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2027, time.January, 15, 9, 55, 0, 0, time.UTC))
	maya := server.CreateUser("maya")
	request := apitest.BuildEntryRequest(api.VisibilityPrivate)

	maya.Put("/me/entries/2027-01-16", request).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeFutureDate)
	server.Clock.Advance(5 * time.Minute)
	maya.Put("/me/entries/2027-01-16", request).RequireStatus(http.StatusOK)
}

func TestAMalformedDateIsRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	for _, date := range []string{"2026-02-30", "0000-01-15", "15.01.2027", "today"} {
		maya.Put("/me/entries/"+date, apitest.BuildEntryRequest(api.VisibilityPrivate)).RequireInvalidField("date")
	}
}

func TestEntryDatesAreListedOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")
	server.CreateUser("daniel").CreateEntry("2026-06-01", api.VisibilityPublic)
	maya.CreateEntry(apitest.Today, api.VisibilityPrivate)
	maya.CreateEntry("1999-12-31", api.VisibilityPrivate)

	require.Equal(t, []string{"1999-12-31", apitest.Today}, apitest.ListAll[string](maya, "/me/entry-dates"))
}

func TestACommunityIDGoesOnlyWithCommunityVisibility(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	publicRequest := apitest.BuildEntryRequest(api.VisibilityPublic)
	publicRequest.CommunityID = new(uuid.New())

	maya.Put(todayPath, publicRequest).RequireInvalidField("communityId")
	maya.Put(todayPath, apitest.BuildEntryRequest(api.VisibilityCommunity)).RequireInvalidField("communityId")
}

func TestSharedAtIsTheTimeOfTheFirstSharing(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	unshared := maya.CreateEntry(apitest.Today, api.VisibilityPrivate)

	shared := maya.ChangeVisibility(unshared, api.VisibilityFollowers)
	sharedAgain := maya.ChangeVisibility(maya.ChangeVisibility(shared, api.VisibilityPrivate), api.VisibilityPublic)

	require.Nil(t, unshared.SharedAt)
	require.Equal(t, &shared.UpdatedAt, shared.SharedAt)
	require.Equal(t, shared.SharedAt, sharedAgain.SharedAt)
}
