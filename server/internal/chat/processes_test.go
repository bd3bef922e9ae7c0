package chat_test

import (
	"fmt"
	"net/url"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/apitest/tcpproxy"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/event"
)

func startPeerBehindRedisProxy(t *testing.T, server *apitest.Server) (*apitest.Server, *tcpproxy.Proxy) {
	redisURL := lo.Must(url.Parse(server.Config.RedisURL))
	proxy, err := tcpproxy.Start(redisURL.Host)
	require.NoError(t, err)
	t.Cleanup(proxy.Close)
	return server.StartPeer(func(settings *config.Config, _ *app.Dependencies) {
		redisURL.Host = proxy.Address()
		settings.RedisURL = redisURL.String()
	}), proxy
}

func TestMessagesReachASocketOfAnotherProcessInOrder(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	remoteSocket := jon.WithServer(maya.Server.StartPeer()).OpenSocket()

	sent := lo.Times(50, func(index int) api.Message { return maya.socket.SendText(chatID, fmt.Sprint("Message ", index)) })

	assert.Equal(t, sent, apitest.WaitForEvents[api.Message](remoteSocket, event.ChatMessage, 50))
}

func TestSequenceNumbersBecomeVisibleInOrderAcrossProcesses(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	var sends sync.WaitGroup
	for _, socket := range []*apitest.Socket{maya.socket, jon.WithServer(maya.Server.StartPeer()).OpenSocket()} {
		sends.Go(func() {
			for range 40 {
				socket.SendText(chatID, "Hello")
			}
		})
	}
	defer sends.Wait()

	for lastSequenceNumber := int64(0); lastSequenceNumber < 80 && !t.Failed(); {
		for _, message := range maya.listMessages(chatID, fmt.Sprint("after=", lastSequenceNumber)).Results {
			lastSequenceNumber++
			require.Equal(t, lastSequenceNumber, message.SequenceNumber)
		}
	}
}

func TestMessagesReachLocalSocketsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	peer, proxy := startPeerBehindRedisProxy(t, maya.Server)
	proxy.Disable()
	defer proxy.Enable()
	jon = connectDevice(jon.WithServer(peer))

	maya.WithServer(peer).OpenSocket().SendText(chatID, "Still here")

	assert.Equal(t, []string{"Still here"}, jon.listReceivedTexts())
}

func TestSocketThatMissedAMessageDuringARedisOutageIsClosed(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	peer, proxy := startPeerBehindRedisProxy(t, maya.Server)
	jon = connectDevice(jon.WithServer(peer))

	proxy.Disable()
	maya.socket.SendText(chatID, "Missed")
	proxy.Enable()

	jon.socket.WaitUntilClosed()
	assert.Equal(t, []string{"Missed"}, jon.listHistoryTexts(chatID))
}
