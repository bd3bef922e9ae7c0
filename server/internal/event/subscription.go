package event

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// Subscribe delivers every process's events to sockets until Close. Call it once, before the first
// Publish. If Redis is unreachable it keeps trying in the background.
func (b *Bus) Subscribe(ctx context.Context, sockets Sockets) {
	b.sockets = sockets

	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	subscription := b.redis.Subscribe(ctx, b.channel)
	// Reading the first confirmation here means that each later one follows an interruption.
	if _, err := subscription.Receive(ctx); err != nil {
		b.logger.Warn("not subscribed to events of other processes", "error", err)
	}
	b.workers.Go(func() { b.runSubscriber(subscription) })
}

func (b *Bus) runSubscriber(subscription *redis.PubSub) {
	replies := subscription.ChannelWithSubscriptions()
	processes := newProcessMonitor(b.processID, time.Now())
	checks := time.Tick(heartbeatInterval)
	for {
		select {
		case reply := <-replies:
			if message, ok := reply.(*redis.Message); ok {
				b.receiveEnvelope([]byte(message.Payload), processes)
			} else {
				b.resynchronizeClients("the subscription was interrupted")
			}
		case now := <-checks:
			if processes.detectTimeout(now) {
				b.resynchronizeClients("a process's heartbeats stopped")
			}
		case <-b.closed:
			_ = subscription.Close()
			return
		}
	}
}

func (b *Bus) receiveEnvelope(ciphertext []byte, processes *processMonitor) {
	message, err := b.decodeEnvelope(ciphertext)
	if err != nil {
		b.logger.Error("event not decoded", "error", err)
		return
	}
	processes.recordEnvelope(message, time.Now())
	if message.ProcessID == b.processID {
		return
	}
	if message.FollowsLoss {
		b.resynchronizeClients("another process could not publish")
	}
	b.applyToSockets(message)
}

func (b *Bus) decodeEnvelope(ciphertext []byte) (envelope, error) {
	plaintext, err := b.keyring.Decrypt(envelopeLabel, uuid.Nil, ciphertext)
	if err != nil {
		return envelope{}, err
	}
	var message envelope
	err = json.Unmarshal(plaintext, &message)
	return message, err
}

func (b *Bus) resynchronizeClients(reason string) {
	b.logger.Warn("closing sockets that may have missed events", "reason", reason)
	b.sockets.CloseAll()
}
