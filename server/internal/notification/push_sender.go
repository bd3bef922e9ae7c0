package notification

import (
	"context"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
)

// PushSender delivers one push to one device. An APNs or FCM gateway would implement it by sending to
// device.Token. After an error the batch is sent again, so the app displays each notification id once.
type PushSender func(ctx context.Context, device model.PushToken, message api.PushMessage) error

// NewSocketPushSender returns the sender that needs no vendor: it uses the device's open socket.
func NewSocketPushSender(bus *event.Bus) PushSender {
	return func(ctx context.Context, device model.PushToken, message api.PushMessage) error {
		bus.Publish(ctx, event.Event{Name: event.PushMessage, SignInIDs: []uuid.UUID{device.SignInID}, Payload: message})
		return nil
	}
}
