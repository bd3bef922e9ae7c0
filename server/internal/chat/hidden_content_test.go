package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
)

func (d device) listHiddenContentChatIDs() []uuid.UUID {
	events := apitest.ListEvents[api.ChatContentHiddenEvent](d.socket, event.ChatContentHidden)
	return lo.Map(events, func(hidden api.ChatContentHiddenEvent, _ int) uuid.UUID { return hidden.ChatID })
}

func TestBlockIsPublishedOnlyToItsTwoUsersForTheChatsTheyShare(t *testing.T) {
	t.Parallel()
	leader, jon, ada, community := startGroup(t)
	sharedChatIDs := []uuid.UUID{community.ChatGroupID, jon.OpenConversation(ada.Client)}
	jon.OpenConversation(leader.Client)

	jon.Block(ada.Client)

	assert.ElementsMatch(t, sharedChatIDs, jon.listHiddenContentChatIDs())
	assert.ElementsMatch(t, sharedChatIDs, ada.listHiddenContentChatIDs())
	assert.Empty(t, leader.listHiddenContentChatIDs())
}

func TestRepeatedBlockIsPublishedOnce(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	maya.Block(jon.Client)
	maya.Block(jon.Client)

	assert.Equal(t, []uuid.UUID{chatID}, jon.listHiddenContentChatIDs())
}

func TestRemovalIsPublishedOnlyToTheRemovedMember(t *testing.T) {
	t.Parallel()
	leader, jon, ada, community := startGroup(t)

	leader.RemoveMember(community, jon.Client)

	assert.Equal(t, []uuid.UUID{community.ChatGroupID}, jon.listHiddenContentChatIDs())
	assert.Empty(t, ada.listHiddenContentChatIDs())
}

func TestCommunityDeletionIsPublishedToItsMembers(t *testing.T) {
	t.Parallel()
	leader, jon, _, community := startGroup(t)

	leader.Delete(apitest.FormatCommunityPath(community)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{community.ChatGroupID}, jon.listHiddenContentChatIDs())
}

func TestSuspensionIsPublishedToThePeer(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)

	require.NoError(t, maya.Server.Services.Moderation.SuspendUser(t.Context(), "jon"))

	assert.Equal(t, []uuid.UUID{chatID}, maya.listHiddenContentChatIDs())
}

func TestAccountDeletionIsPublishedToTheOtherMembers(t *testing.T) {
	t.Parallel()
	_, jon, ada, community := startGroup(t)

	jon.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{community.ChatGroupID}, ada.listHiddenContentChatIDs())
}
