package demo

import (
	"context"

	"threefold/server/api"
)

const (
	announcementTitle = "You can now export your whole journal"
	announcementBody  = "Your entries are yours to keep. Open Settings and export your journal to get every entry, " +
		"photo and video in one file, with a page that you can read in any browser."
)

var (
	announcementMoment = moment{dayCount: 4, hour: 10}
	// lastReadMoment leaves every account with a few unread notifications.
	lastReadMoment = moment{dayCount: 1, hour: 17}
)

func (s *seeder) scheduleNotifications() {
	notifications := s.services.Notifications
	s.timeline.addStep(s.timeline.resolveMoment(announcementMoment), func(ctx context.Context) error {
		announcement, err := notifications.SendAnnouncement(ctx, announcementTitle, announcementBody)
		if err != nil {
			return err
		}
		return notifications.DeliverAnnouncement(ctx, announcement.ID)
	})
	for _, account := range accounts {
		s.timeline.addStep(s.timeline.resolveMoment(lastReadMoment), func(ctx context.Context) error {
			return notifications.MarkNotificationsRead(ctx, s.userIDs[account], api.MarkNotificationsReadRequest{})
		})
	}
}
