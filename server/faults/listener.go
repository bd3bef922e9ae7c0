package main

import (
	"context"
	"encoding/json"
	"fmt"
	"log"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/apitest/socketclient"
	"threefold/server/internal/event"
)

// listener has the group chat open. Like the app, it fetches the history only when it has connected,
// so it misses a message whose event is lost while its socket stays open.
type listener struct {
	member       *device
	chatID       uuid.UUID
	socketOrigin string
	// fetchedSequenceNumber is the end of the history that has been fetched.
	fetchedSequenceNumber int64

	mutex                 sync.Mutex
	receivedTexts         map[string]bool
	lastEventTimeBySender map[uuid.UUID]time.Time
}

func newListener(member *device, chatID uuid.UUID, socketOrigin string) *listener {
	return &listener{
		member:                member,
		chatID:                chatID,
		socketOrigin:          socketOrigin,
		receivedTexts:         map[string]bool{},
		lastEventTimeBySender: map[uuid.UUID]time.Time{},
	}
}

// followChat reconnects until ctx ends or the server refuses the listener for good.
func (l *listener) followChat(ctx context.Context) {
	_, err := retryAttempt(ctx, func() (any, error) { return nil, l.receiveUntilClosed(ctx) })
	if ctx.Err() == nil {
		log.Printf("listener %s has stopped: %v", l.member.handle, err)
	}
}

func (l *listener) receiveUntilClosed(ctx context.Context) error {
	socket, err := socketclient.Connect(ctx, socketclient.Options{Origin: l.socketOrigin, AccessToken: l.member.accessToken, OnEvent: l.recordEvent})
	if err != nil {
		return err
	}
	defer socket.Close()
	missedMessages, err := listMessagesAfter(ctx, l.member, l.chatID, l.fetchedSequenceNumber)
	if err != nil {
		return err
	}
	l.recordHistory(missedMessages)
	select {
	case <-socket.Done():
		return socketclient.ErrClosed
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (l *listener) recordHistory(messages []api.Message) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	for _, message := range messages {
		l.receivedTexts[*message.Text] = true
		l.fetchedSequenceNumber = message.SequenceNumber
	}
}

func (l *listener) recordEvent(name string, payload json.RawMessage) {
	if event.Name(name) != event.ChatMessage {
		return
	}
	var message api.Message
	lo.Must0(json.Unmarshal(payload, &message))
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.receivedTexts[*message.Text] = true
	l.lastEventTimeBySender[message.SenderID] = time.Now()
}

func (l *listener) requireMessages(expectedTexts []string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	missingTexts := lo.Reject(expectedTexts, func(text string, _ int) bool { return l.receivedTexts[text] })
	if len(missingTexts) > 0 {
		return fmt.Errorf("%s lacks %d messages, such as %q", l.member.handle, len(missingTexts), missingTexts[0])
	}
	return nil
}

// requireEventsSince fails unless every writer, in either process, has reached the socket after startTime.
func (l *listener) requireEventsSince(startTime time.Time) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if senderCount := lo.CountBy(lo.Values(l.lastEventTimeBySender), startTime.Before); senderCount < writerCount {
		return fmt.Errorf("%s receives events from %d of %d writers", l.member.handle, senderCount, writerCount)
	}
	return nil
}
