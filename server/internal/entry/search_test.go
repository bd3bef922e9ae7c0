package entry_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func searchJournal(user *apitest.Client, query string) []uuid.UUID {
	return user.ListIDs("/me/entries?limit=2&query=" + url.QueryEscape(query))
}

func TestTheJournalListsEveryOwnEntryNewestDateFirst(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	middle := maya.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityPrivate)
	newest := maya.CreateEntry(apitest.Today, api.VisibilityPublic)
	oldest := maya.CreateEntry(apitest.FormatDaysAgo(400), api.VisibilityFollowers)

	require.Equal(t, []uuid.UUID{newest.ID, middle.ID, oldest.ID}, searchJournal(maya, " "))
}

func TestADateRangeIncludesBothEnds(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	var entryIDs []uuid.UUID
	for dayCount := range 4 {
		entryIDs = append(entryIDs, maya.CreateEntry(apitest.FormatDaysAgo(dayCount), api.VisibilityPrivate, "Tea").ID)
	}
	path := "/me/entries?from=" + apitest.FormatDaysAgo(2) + "&to=" + apitest.FormatDaysAgo(1)

	require.Equal(t, entryIDs[1:3], maya.ListIDs(path))
	require.Equal(t, entryIDs[1:3], maya.ListIDs(path+"&query=tea"))
}

func TestSearchFindsTextInAnyScriptWhateverItsCaseAndAccents(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	cases := []struct{ item, query string }{
		{"The Café on the corner", "cafe"},
		{"Creme brulee", "BRÛLÉE"},
		{"Die ruhige Straße", "strasse"},
		{"Mom’s soup", "mom's"},
		{"Тёплый вечер", "теплый"},
		{"따뜻한 커피를 마셨다", "커피"},
		{"今天和朋友散步", "朋友"},
		{"شُكْرًا لعائلتي", "شكرا"},
		{"100% rested", "%"},
		{"Grandma ❤️", "❤"},
	}
	entryIDs := make([]uuid.UUID, len(cases))
	for index, testCase := range cases {
		entryIDs[index] = maya.CreateEntry(apitest.FormatDaysAgo(index), api.VisibilityPrivate, testCase.item).ID
	}

	for index, testCase := range cases {
		require.Equal(t, []uuid.UUID{entryIDs[index]}, searchJournal(maya, testCase.query), testCase.query)
	}
}

func TestSearchRequiresEveryWordInAnyItem(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Green tea")
	match := maya.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityPrivate, "Green tea", "A walk")

	require.Equal(t, []uuid.UUID{match.ID}, searchJournal(maya, " walk  tea "))
}

func TestSearchReadsOnlyTheCallersJournal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("maya").CreateEntry(apitest.Today, api.VisibilityPublic, "Tea")

	require.Empty(t, searchJournal(server.CreateUser("daniel"), "tea"))
}

func TestSearchPagesThroughEveryMatchOnce(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	var expectedIDs []uuid.UUID
	for index := range 5 {
		expectedIDs = append(expectedIDs, maya.CreateEntry(apitest.FormatDaysAgo(2*index), api.VisibilityPrivate, "Tea").ID)
		maya.CreateEntry(apitest.FormatDaysAgo(2*index+1), api.VisibilityPrivate, "Soup")
	}

	require.Equal(t, expectedIDs, searchJournal(maya, "tea"))
}

func TestTheEmotionFilterWorksWithoutAQuery(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.CreateEntry(apitest.Today, api.VisibilityPrivate)
	request := apitest.BuildEntryRequest(api.VisibilityPrivate)
	request.Emotion = new(api.EmotionCalm)
	calm := maya.SaveEntry(apitest.FormatDaysAgo(1), request)

	require.Equal(t, []uuid.UUID{calm.ID}, maya.ListIDs("/me/entries?emotion=calm"))
	require.Empty(t, maya.ListIDs("/me/entries?emotion=sad"))
}
