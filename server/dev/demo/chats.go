package demo

import (
	"context"
	"time"

	"github.com/google/uuid"

	"threefold/server/api"
)

const messageInterval = 2 * time.Minute

// exchange is a run of messages in a community's group chat, or between maya and peer.
type exchange struct {
	community *community
	peer      *account
	start     moment
	messages  []message
	// unreadCount is how many of the last messages maya has not read. Everyone else reads them all.
	unreadCount int64
}

// message has either a text or a picture.
type message struct {
	sender   *account
	text     string
	picture  *palette
	isThanks bool
}

func (s *seeder) scheduleChats() {
	for _, exchange := range exchanges {
		var lastMessage api.Message
		stepTime := s.timeline.resolveMoment(exchange.start)
		for _, message := range exchange.messages {
			s.timeline.addStep(stepTime, func(ctx context.Context) (err error) {
				lastMessage, err = s.sendMessage(ctx, exchange, message)
				return err
			})
			stepTime = stepTime.Add(messageInterval)
		}
		for _, reader := range exchange.listParticipants() {
			s.timeline.addStep(stepTime, func(ctx context.Context) error {
				request := api.ChatReadRequest{ChatID: lastMessage.ChatID, SequenceNumber: lastMessage.SequenceNumber}
				if reader == maya {
					request.SequenceNumber -= exchange.unreadCount
				}
				_, err := s.services.Chats.MarkChatRead(ctx, s.userIDs[reader], request)
				return err
			})
		}
		if exchange.community != nil {
			s.timeline.addStep(stepTime, func(ctx context.Context) error { return s.services.Chats.NotifyGroup(ctx, lastMessage.ChatID) })
		}
	}
}

func (e exchange) listParticipants() []*account {
	if e.community == nil {
		return []*account{maya, e.peer}
	}
	return append([]*account{e.community.leader}, e.community.members...)
}

func (s *seeder) sendMessage(ctx context.Context, exchange exchange, message message) (api.Message, error) {
	chatID, err := s.openChat(ctx, exchange)
	if err != nil {
		return api.Message{}, err
	}
	senderID := s.userIDs[message.sender]
	request := api.ChatSendRequest{ChatID: chatID, ClientID: uuid.New(), Text: &message.text, IsThanks: &message.isThanks}
	if message.picture != nil {
		mediaID, err := s.uploadPicture(ctx, senderID, message.picture, photoSize)
		if err != nil {
			return api.Message{}, err
		}
		request.Text, request.MediaID = nil, &mediaID
	}
	return s.services.Chats.SendMessage(ctx, senderID, request)
}

func (s *seeder) openChat(ctx context.Context, exchange exchange) (uuid.UUID, error) {
	if exchange.community != nil {
		return s.communities[exchange.community].ChatGroupID, nil
	}
	conversation, err := s.services.Chats.OpenConversation(ctx, s.userIDs[maya], s.userIDs[exchange.peer])
	return conversation.ChatID, err
}
