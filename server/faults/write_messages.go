package main

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/apitest/socketclient"
)

// acknowledgementTimeout is the app's.
const acknowledgementTimeout = 12 * time.Second

type messageWriter struct {
	author       *device
	chatID       uuid.UUID
	socketOrigin string
	socket       *socketclient.Client
}

func (w *messageWriter) sendWrite(ctx context.Context, index int) error {
	message := api.ChatSendRequest{ChatID: w.chatID, ClientID: uuid.New(), Text: new(formatText(w.author, index))}
	_, err := retryAttempt(ctx, func() (json.RawMessage, error) { return w.emitMessage(ctx, message) })
	return err
}

// emitMessage connects if necessary, and discards a socket that gives no answer.
func (w *messageWriter) emitMessage(ctx context.Context, message api.ChatSendRequest) (reply json.RawMessage, err error) {
	ctx, cancel := context.WithTimeout(ctx, acknowledgementTimeout)
	defer cancel()
	if w.socket == nil {
		w.socket, err = socketclient.Connect(ctx, socketclient.Options{Origin: w.socketOrigin, AccessToken: w.author.accessToken})
		if err != nil {
			return nil, err
		}
	}
	reply, err = w.socket.Emit(ctx, "chat:send", message)
	if err != nil && getRefusalStatus(err) == 0 {
		w.socket.Close()
		w.socket = nil
	}
	return reply, err
}

func (w *messageWriter) listStoredTexts(ctx context.Context) ([]string, error) {
	messages, err := listMessagesAfter(ctx, w.author, w.chatID, 0)
	return lo.FilterMap(messages, func(message api.Message, _ int) (string, bool) {
		return lo.FromPtr(message.Text), message.Sender.Handle == w.author.handle
	}), err
}

func listMessagesAfter(ctx context.Context, member *device, chatID uuid.UUID, sequenceNumber int64) ([]api.Message, error) {
	path := fmt.Sprintf("/chats/%s/messages?limit=100", chatID)
	return fetchAllPages[api.Message](ctx, member, path, "after", new(fmt.Sprint(sequenceNumber)))
}
