package stats_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

const statsPath = "/me/stats?from=2027-01-08&to=2027-01-14"

func TestEntriesAreCountedInTheRangeAndInThePreviousPeriod(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	for _, date := range []string{"2026-12-31", "2027-01-01", "2027-01-07", "2027-01-08", "2027-01-10", "2027-01-14", "2027-01-15"} {
		maya.CreateEntry(date, api.VisibilityPrivate)
	}

	stats := apitest.Decode[api.Stats](maya.Get(statsPath))

	assert.Equal(t, 3, stats.EntryCount)
	assert.Equal(t, 2, stats.PreviousEntryCount)
}

func TestEmotionsAreRankedAndEntriesWithoutOneAreSkipped(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	for date, emotion := range map[string]*api.Emotion{
		"2027-01-08": new(api.EmotionCalm), "2027-01-09": new(api.EmotionTired), "2027-01-10": new(api.EmotionTired), "2027-01-11": nil,
	} {
		request := apitest.BuildEntryRequest(api.VisibilityPrivate)
		request.Emotion = emotion
		maya.SaveEntry(date, request)
	}

	stats := apitest.Decode[api.Stats](maya.Get(statsPath))

	assert.Equal(t, []api.EmotionCount{{Emotion: api.EmotionTired, Count: 2}, {Emotion: api.EmotionCalm, Count: 1}}, stats.EmotionCounts)
}

func TestTopWordsComeFromEveryItemInTheRange(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.CreateEntry("2027-01-07", api.VisibilityPrivate, "Snow")
	maya.CreateEntry("2027-01-08", api.VisibilityPrivate, "Tea", "The rain")
	maya.CreateEntry("2027-01-09", api.VisibilityPublic, "More TEA")

	stats := apitest.Decode[api.Stats](maya.Get(statsPath))

	assert.Equal(t, []api.WordCount{{Word: "tea", Count: 2}, {Word: "rain", Count: 1}}, stats.TopWords)
}

func TestStatsIgnoreOtherUsersEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("noah").CreateEntry("2027-01-10", api.VisibilityPublic)

	stats := apitest.Decode[api.Stats](server.CreateUser("maya").Get(statsPath))

	assert.Equal(t, api.Stats{EmotionCounts: []api.EmotionCount{}, TopWords: []api.WordCount{}}, stats)
}

func TestARangeMustCover1To400Days(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Get("/me/stats?from=2026-01-01&to=2027-02-04").RequireStatus(http.StatusOK)
	maya.Get("/me/stats?from=2026-01-01&to=2027-02-05").RequireInvalidField("to")
	maya.Get("/me/stats?from=2026-01-01&to=2025-12-31").RequireInvalidField("to")
	maya.Get("/me/stats?from=1000-01-01&to=9999-12-31").RequireInvalidField("to")
}
