package demo

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
)

const (
	likeInterval    = 13 * time.Minute
	commentInterval = 31 * time.Minute
)

type entry struct {
	author     *account
	creation   moment
	items      []string
	emotion    api.Emotion
	visibility api.Visibility
	community  *community
	pictures   []*palette
	likers     []*account
	comments   []comment
}

type comment struct {
	author *account
	text   string
}

func (s *seeder) scheduleEntries() {
	// A scripted entry replaces the generated one of the same author and date.
	entries := lo.UniqBy(slices.Concat(scriptedEntries, s.generateEntries()), func(entry entry) string {
		return entry.author.Handle + s.timeline.resolveMoment(entry.creation).Format(time.DateOnly)
	})
	for _, entry := range entries {
		s.scheduleEntry(entry)
	}
}

func (s *seeder) scheduleEntry(entry entry) {
	var saved api.Entry
	creationTime := s.timeline.resolveMoment(entry.creation)
	s.timeline.addStep(creationTime, func(ctx context.Context) (err error) {
		saved, err = s.saveEntry(ctx, entry)
		return err
	})
	for index, liker := range entry.likers {
		s.timeline.addStep(creationTime.Add(time.Duration(index+1)*likeInterval), func(ctx context.Context) error {
			_, err := s.services.Likes.LikeEntry(ctx, s.userIDs[liker], saved.ID)
			return err
		})
	}
	for index, comment := range entry.comments {
		s.timeline.addStep(creationTime.Add(time.Duration(index+1)*commentInterval), func(ctx context.Context) error {
			request := api.CreateCommentRequest{ClientID: uuid.New(), Text: comment.text}
			_, err := s.services.Comments.CreateComment(ctx, s.userIDs[comment.author], saved.ID, request)
			return err
		})
	}
}

func (s *seeder) saveEntry(ctx context.Context, entry entry) (api.Entry, error) {
	authorID := s.userIDs[entry.author]
	var mediaIDs []uuid.UUID
	for _, palette := range entry.pictures {
		mediaID, err := s.uploadPicture(ctx, authorID, palette, photoSize)
		if err != nil {
			return api.Entry{}, err
		}
		mediaIDs = append(mediaIDs, mediaID)
	}
	year, month, day := s.timeline.getTime().Date()
	return s.services.Entries.SaveEntry(ctx, authorID, time.Date(year, month, day, 0, 0, 0, 0, time.UTC), api.SaveEntryRequest{
		IdempotencyKey: uuid.New(),
		Items:          entry.items,
		Emotion:        &entry.emotion,
		Visibility:     entry.visibility,
		CommunityID:    lo.EmptyableToPtr(s.communities[entry.community].ID),
		MediaIds:       &mediaIDs,
	})
}
