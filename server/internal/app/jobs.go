package app

import (
	"context"

	"threefold/server/internal/auth"
	"threefold/server/internal/chat"
	"threefold/server/internal/deletion"
	"threefold/server/internal/jobs"
	"threefold/server/internal/media"
	"threefold/server/internal/notification"
	"threefold/server/internal/outbox"
	"threefold/server/internal/redisclient"
)

func (a *App) runJobs(ctx context.Context) error {
	services := a.Services
	runner, err := jobs.Start(jobs.Options{
		Queue:       a.Queue,
		Redis:       redisclient.Unwrap(a.Redis),
		RedisPrefix: a.Config.RedisPrefix,
		Logger:      a.Logger,
		Handlers: map[outbox.Kind]jobs.Handler{
			chat.JobNotifyGroup:                 services.Chats.NotifyGroup,
			notification.JobPushBatch:           services.Notifications.PushBatch,
			notification.JobDeliverAnnouncement: services.Notifications.DeliverAnnouncement,

			media.JobDeleteChunks:     services.Media.DeleteChunks,
			media.JobDeleteFiles:      services.Media.DeleteFiles,
			media.JobDeleteUnattached: services.Media.DeleteUnattached,
			deletion.JobEraseUser:     services.Deletion.EraseUser,
			auth.JobCloseSockets:      services.Auth.CloseSockets,
		},
		Periodic: []jobs.Periodic{
			{Name: "auth:delete-expired", Schedule: "@hourly", Run: services.Auth.DeleteExpired},
			{Name: "media:delete-expired-uploads", Schedule: "@hourly", Run: services.Media.DeleteExpiredUploads},
		},
	})
	if err != nil {
		return err
	}
	<-ctx.Done()
	runner.Stop()
	return nil
}
