package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/apitest/tcpproxy"
)

func TestSocketIsClosedWhenTheReplyToAMessageCommitIsLost(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	peer, proxy := maya.Server.StartPeerBehindDatabaseProxy()
	socket := maya.WithServer(peer).OpenSocket()

	proxy.RunBeforeReply(tcpproxy.CommitMarker, proxy.Disable)
	socket.RequireRefusal("chat:send", apitest.BuildTextMessage(chatID, "Committed"), api.ProblemCodeUnavailable)
	proxy.Enable()

	jon.socket.WaitUntilClosed()
	assert.Equal(t, []string{"Committed"}, jon.listHistoryTexts(chatID))
}

func TestSocketIsClosedWhenPostgreSQLFailsBetweenACommitAndItsEvent(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	peer, proxy := maya.Server.StartPeerBehindDatabaseProxy()
	socket := maya.WithServer(peer).OpenSocket()

	proxy.RunBeforeRequest("recipient_ids", proxy.Disable)
	socket.SendText(chatID, "Acknowledged")
	proxy.Enable()

	jon.socket.WaitUntilClosed()
	assert.Equal(t, []string{"Acknowledged"}, jon.listHistoryTexts(chatID))
}
